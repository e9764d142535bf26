import type { Results } from '@/lib/calculation/calculation';
import { verdictAfter } from '@/lib/calculators/right-angle/square/wording';
import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';

/**
 * Version 1 had only feet and inches, so its results must not follow units that were chosen since.
 * Version 2 staked 45° sides exactly as they were entered, and those stakes may be in the ground. Its stakes stay set.
 */
export function migrateForm(form: Form, fromVersion: number): Form {
  if (fromVersion < 2) return { units: 'feet', ...form };
  const isAngled = itemsAt(form, 'sides').some((side) => textAt(side, 'turn').includes('45'));
  const checks = itemsAt(form, 'checks').map((check) => ({ ...check, keepsTicks: 'yes' }));
  return { ...form, ...(isAngled && { exactSides: 'yes' }), ...(checks.length > 0 && { checks }) };
}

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
