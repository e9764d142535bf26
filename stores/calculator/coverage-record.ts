import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import type { Form } from '@/lib/forms/fields';
import { BRANDING_ID } from '@/lib/records/bodies';
import { records } from '@/stores/projects/records';

// Drywall's remembered fields are kept in the account's one record too, so that they sync and are backed up.

export const coverageInRecords = (): Record<string, string> =>
  Object.fromEntries(
    records.read('branding', BRANDING_ID)?.coverage.map(({ field, text }) => [field, text]) ?? [],
  );

/** The lengths that the yard carries, as the calculator's field holds them. */
export const yardStock = (): string => coverageInRecords().stock ?? DRYWALL_FIELDS.stock.initial;

export async function recordCoverage(typed: Form): Promise<void> {
  if (!Object.keys(typed).length) return;
  await records.edit((batch) => {
    const before = coverageInRecords();
    const coverage = Object.entries({ ...before, ...typed }).flatMap(([field, text]) =>
      typeof text === 'string' ? { field, text } : [],
    );
    if (coverage.some(({ field, text }) => before[field] !== text))
      batch.put('branding', BRANDING_ID, { coverage });
  });
}
