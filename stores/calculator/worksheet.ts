import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import { findCalculator, type CatalogueItem } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/forms/fields';
import { fillForm, itemsAt, keepFields, textAt, withChanges, type Changes } from '@/lib/forms/form';
import { readForm, restoreForm, type FieldError } from '@/lib/forms/read-form';
import type { CalculationSettings } from '@/lib/settings';

import { freeUsesLeft, requirePro, spendCredit } from '@/stores/account/billing';
import { vibrate } from '@/stores/app/vibrate';
import { goTo } from '@/stores/app/navigation';
import { persisted } from '@/stores/app/persisted';
import { addRecent } from '@/stores/projects/records';
import { useSettings } from '@/stores/app/settings';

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

function createWorksheet({ type, title, load }: CatalogueItem) {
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
    const habits = keepFields(fields, changes, (field) => field.remember);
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
    nextRoom: () => start(keepFields(fields, useDraft.getState().form, (field) => field.carry)),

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
        vibrate('error');
        void useDraft.update({ refused: true });
        return 'refused';
      }
      vibrate('success');
      lastPress = { at: Date.now(), form: pressed };
      void useDraft.update({ form: pressed, shown: outcome, refused: false });
      if (!calculator.free) spendCredit();
      void addRecent(outcome);
      return 'shown';
    },

    /** A choice offered on a result that changes no measurement: free, and under the result's own settings. */
    applyResultChoice(changes: Changes): void {
      const draft = useDraft.getState();
      if (!draft.shown || isOutOfDate(draft, useSettings.getState())) return;
      const outcome = calculator.run(type, withChanges(filled(), changes), draft.shown.settings);
      vibrate('choice');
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

export function worksheetFor(item: CatalogueItem): Worksheet {
  const worksheet = worksheets.get(item.type) ?? createWorksheet(item);
  worksheets.set(item.type, worksheet);
  return worksheet;
}

/** A stored result that breaks its screen would break it at every visit. The inputs stay, and Recent has the result. */
export function putAwayResult(type: string): void {
  void worksheets.get(type)?.useDraft.update({ shown: null });
}

/** Opens a saved calculation in its calculator. False when it needs a newer version of the app. */
export async function reopen(calculation: Calculation, savedId: string): Promise<boolean> {
  const item = findCalculator(calculation.type);
  const worksheet = item && worksheetFor(item);
  if (!worksheet || calculation.inputVersion > worksheet.calculator.version) return false;
  await worksheet.useDraft.load();
  void worksheet.restore(calculation, savedId);
  goTo(`/calc/${calculation.type}`);
  return true;
}
