import { catalogueItem } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/forms/fields';
import { BRANDING_ID } from '@/lib/records/bodies';
import { attempt } from '@/stores/app/failures';
import { records } from '@/stores/projects/records';

import { coverageInRecords, recordCoverage } from './coverage-record';
import { newWorkFor } from './new-work';

const drywallWork = () => newWorkFor(catalogueItem('drywall'));

/** The user's own coverage rates and the yard's lengths, as a form. */
export async function ownCoverage(): Promise<Form> {
  const { useDraft } = drywallWork();
  await Promise.all([useDraft.load(), records.load()]);
  return { ...useDraft.getState().remembered, ...coverageInRecords() };
}

/** Gives the calculator the rates that a sync or a backup brought, and the record those that release 1 kept here. */
async function reconcile(): Promise<void> {
  const profile = records.profileId();
  // Whoever else hears of a switch of accounts must first have put the other account's draft away.
  await Promise.resolve();
  const { useDraft } = drywallWork();
  if (!(await useDraft.load()) || records.profileId() !== profile) return;
  const { remembered, form } = useDraft.getState();
  const recorded = coverageInRecords();
  const arrived = Object.entries(recorded).filter(([field, text]) => remembered[field] !== text);
  if (arrived.length) {
    const inForm = arrived.filter(
      ([field]) => form[field] === undefined || form[field] === remembered[field],
    );
    await useDraft.update({
      remembered: { ...remembered, ...recorded },
      form: { ...form, ...Object.fromEntries(inForm) },
    });
  }
  await recordCoverage(
    Object.fromEntries(Object.entries(remembered).filter(([field]) => !(field in recorded))),
  );
}

/** Call it once the records are loaded. Returns how to stop. */
export function followCoverage(): () => void {
  const follow = () => void attempt(reconcile);
  if (records.isLoaded()) follow();
  return records.subscribe(({ cause, ids }) => {
    if (cause === 'load' || cause === 'switch' || ids.includes(BRANDING_ID)) follow();
  });
}
