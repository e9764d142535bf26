import * as v from 'valibot';

import { Calculation } from '@/lib/calculators/calculation';
import { findCalculator, type CatalogueEntry } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/calculators/fields';
import { fillForm, itemsAt, keepEntries, textAt, withChanges, type Changes } from '@/lib/calculators/form';
import { readForm, restoreForm, type FieldError } from '@/lib/calculators/read-form';
import type { CalculationSettings } from '@/lib/settings';

import { freeUsesLeft, requirePro, spendCredit } from './billing';
import { feel } from './feel';
import { goTo } from './navigation';
import { persisted } from './persisted';
import { addRecent } from './records';
import { useSettings } from './settings';

const StoredForm: v.GenericSchema<Form> = v.record(
  v.string(),
  v.union([v.string(), v.array(v.lazy(() => StoredForm))]),
);

const Draft = v.object({
  /** Only what the user has touched, so that the rest follows Settings. */
  form: v.optional(StoredForm, {}),
  /** The user's own rates and habits, which every fresh form starts from. */
  remembered: v.optional(StoredForm, {}),
  shown: v.optional(v.nullable(Calculation), null),
  /** The saved calculation that the form was opened from or last saved as. */
  savedId: v.optional(v.nullable(v.string()), null),
  /** Calculate was refused, so every error shows until it succeeds. */
  refused: v.optional(v.boolean(), false),
});
export type Draft = v.InferOutput<typeof Draft>;

const DOUBLE_TAP_MS = 600;

function createWorksheet({ type, title, load }: CatalogueEntry) {
  const calculator = load();
  const { fields } = calculator;
  const useDraft = persisted(`draft:${type}`, `${title} inputs`, Draft);
  const filled = () => fillForm(fields, useDraft.getState().form, useSettings.getState());
  let lastPress: { at: number; form: Form } | null = null;

  function isOutOfDate(
    { form, shown }: Pick<Draft, 'form' | 'shown'>,
    settings: CalculationSettings,
  ): boolean {
    if (!shown) return false;
    const inputs = (of: Form, given: CalculationSettings) =>
      JSON.stringify(readForm(fields, of, given).stored);
    const now = inputs(form, settings);
    // A record from another version may hold other fields, or the same in another order.
    return (
      now !== JSON.stringify(shown.inputs) &&
      now !== inputs(restoreForm(fields, shown.inputs), shown.settings)
    );
  }

  /** Before Calculate, only what is there and wrong; a field that is merely empty has not been reached yet. */
  function errorsIn(form: Form, refused: boolean, settings: CalculationSettings): FieldError[] {
    if (!refused)
      return readForm(fields, form, settings).errors.filter(
        ({ path }) => textAt(form, path) || itemsAt(form, path).length,
      );
    const outcome = calculator.run(type, form, settings);
    return 'errors' in outcome ? outcome.errors : [];
  }

  function withEdits(changes: Changes): Partial<Draft> {
    const { form, remembered } = useDraft.getState();
    const habits = keepEntries(fields, changes, (field) => field.remember);
    return { form: withChanges(form, changes), remembered: { ...remembered, ...habits } };
  }

  const start = (form: Form, shown: Calculation | null = null, savedId: string | null = null) =>
    useDraft.update({ form: { ...useDraft.getState().remembered, ...form }, shown, savedId, refused: false });

  return {
    type,
    calculator,
    useDraft,
    filled,
    isOutOfDate,
    errorsIn,
    /** Puts a form in place of the draft. */
    start,

    edit: (changes: Changes): void => void useDraft.update(withEdits(changes)),

    /** Keeps the fields marked `carry` and clears the measurements. */
    nextRoom: () => start(keepEntries(fields, useDraft.getState().form, (field) => field.carry)),

    /** Shows a stored result with its inputs, at no cost. */
    restore: (calculation: Calculation, savedId: string | null = null) =>
      start(restoreForm(fields, calculation.inputs), calculation, savedId),

    calculate(): 'shown' | 'refused' | 'paywall' {
      const { form, shown } = useDraft.getState();
      if (lastPress?.form === form && Date.now() - lastPress.at < DOUBLE_TAP_MS) return 'shown';
      if (!calculator.free && !freeUsesLeft() && !requirePro()) return 'paywall';

      const previous = shown && fillForm(fields, restoreForm(fields, shown.inputs), shown.settings);
      const pressed = withChanges(form, calculator.onCalculate?.(filled(), previous) ?? {});
      const outcome = calculator.run(type, pressed, useSettings.getState());
      if ('errors' in outcome) {
        feel('refused');
        void useDraft.update({ refused: true });
        return 'refused';
      }
      feel('done');
      lastPress = { at: Date.now(), form: pressed };
      void useDraft.update({ form: pressed, shown: outcome, refused: false });
      if (!calculator.free) spendCredit();
      void addRecent(outcome);
      return 'shown';
    },

    /** A choice offered on a result that changes no measurement: free, and under the result's own settings. */
    adopt(changes: Changes): void {
      const draft = useDraft.getState();
      if (!draft.shown || isOutOfDate(draft, useSettings.getState())) return;
      const outcome = calculator.run(type, withChanges(filled(), changes), draft.shown.settings);
      feel('choice');
      void useDraft.update({
        ...withEdits(changes),
        ...('errors' in outcome ? { refused: true } : { shown: outcome }),
      });
    },
  };
}

/** One calculator's draft and all that can be done to it. */
export type Worksheet = ReturnType<typeof createWorksheet>;

const worksheets = new Map<string, Worksheet>();

export function worksheetFor(entry: CatalogueEntry): Worksheet {
  const worksheet = worksheets.get(entry.type) ?? createWorksheet(entry);
  worksheets.set(entry.type, worksheet);
  return worksheet;
}

/** A stored result that breaks its screen would break it at every visit. The inputs stay, and Recent has the result. */
export function putAwayResult(type: string): void {
  void worksheets.get(type)?.useDraft.update({ shown: null });
}

/** Opens a saved calculation in its calculator. False when it needs a newer version of the app. */
export async function reopen(calculation: Calculation, savedId: string): Promise<boolean> {
  const entry = findCalculator(calculation.type);
  const worksheet = entry && worksheetFor(entry);
  if (!worksheet || calculation.inputVersion > worksheet.calculator.version) return false;
  await worksheet.useDraft.load();
  void worksheet.restore(calculation, savedId);
  goTo(`/calc/${calculation.type}`);
  return true;
}
