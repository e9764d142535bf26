import type { Results } from '@/lib/calculation/calculation';

import { verdictAfter } from './wording';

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
