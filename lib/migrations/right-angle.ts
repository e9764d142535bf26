import type { Results } from '@/lib/calculation/calculation';
import { verdictAfter } from '@/lib/calculators/right-angle/square/wording';
import type { Form } from '@/lib/forms/fields';

/** Version 1 had only feet and inches, so its results must not follow units that were chosen since. */
export const migrateForm = (form: Form): Form => ({ units: 'feet', ...form });

/** Release 1 stored a verdict only as the first row under "Check", and its readings as rows under "Readings". */
export function migrateResults(results: Results): Results {
  if (results.verdict) return results;
  const rowsUnder = (title: string) =>
    results.sections.find((section) => section.title === title)?.rows ?? [];
  const [verdict] = rowsUnder('Check');
  return verdict
    ? { ...results, verdict: verdictAfter(verdict.value, rowsUnder('Readings').length || 1) }
    : results;
}
