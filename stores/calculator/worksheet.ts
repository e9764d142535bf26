import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import { hasInputsOf } from '@/lib/calculation/compare';
import type { Refusal } from '@/lib/calculation/definition';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/forms/fields';
import { editedForm, fillForm, itemsAt, textAt, withChanges, type Changes } from '@/lib/forms/form';
import type { Clash } from '@/lib/forms/merge';
import { readForm, type FieldError } from '@/lib/forms/read-form';
import { StoredForm } from '@/lib/forms/stored';
import { sameData } from '@/lib/same-data';
import type { CalculationSettings } from '@/lib/settings';
import { isSteps } from '@/lib/steps';
import { freeUsesLeft, requirePro, spendCredit } from '@/stores/account/billing';
import { useSettings } from '@/stores/app/settings';
import { vibrate } from '@/stores/app/vibrate';

import { addRecent } from './recent';
import { runSteps } from './run-steps';

/** A form as the user left it, with the result on show. */
export const FormDraft = v.object({
  /** Only what the user has touched, so that the rest follows Settings. */
  form: v.optional(StoredForm, {}),
  shown: v.optional(v.nullable(Calculation), null),
  /** The saved calculation that the form was opened from or last saved as. */
  savedId: v.optional(v.nullable(v.string()), null),
  /** What that calculation's form then held, so that a change to it since is not written over. */
  base: v.optional(v.nullable(StoredForm), null),
  /** Calculate was refused, so every error shows until it succeeds. */
  refused: v.optional(v.boolean(), false),
});
export type FormDraft = v.InferOutput<typeof FormDraft>;

/** Where a worksheet's draft is kept. */
type DraftStore = {
  draft: () => FormDraft;
  /** `typed` is what the user changed in the form, when that is the cause. */
  update: (changes: Partial<FormDraft>, typed?: Changes) => void;
};

export type Pressed = 'shown' | 'refused' | 'paywall' | 'dropped';

/** The tap shield does not cover a keyboard or a screen reader, and a repeated press here costs a credit. */
const REPEATED_PRESS_MS = 600;

/** What can be done to any draft, whether it is new work or an edit of a saved calculation. */
export function createWorksheet(item: CatalogueItem, { draft, update }: DraftStore) {
  const { type } = item;
  const calculator = item.load();
  const { fields } = calculator;
  const filled = () => fillForm(fields, draft().form, useSettings.getState());
  let lastPress: { at: number; form: Form } | null = null;
  let working: { form: Form; pressed: Promise<Pressed> } | null = null;

  const isOutOfDate = (
    { form, shown }: Pick<FormDraft, 'form' | 'shown'> = draft(),
    settings: CalculationSettings = useSettings.getState(),
  ): boolean => shown !== null && !hasInputsOf(calculator, shown, form, settings);

  function previous(): Form | null {
    const { shown } = draft();
    return shown && fillForm(fields, calculator.formOf(shown), shown.settings);
  }

  function changed(form: Form, changes: Changes): Form {
    const before = filled();
    const edited = editedForm(fields, form, changes, before);
    const after = () => fillForm(fields, edited, useSettings.getState());
    return withChanges(edited, calculator.follow?.(before, after(), { changes, previous }) ?? {});
  }

  function workOut(
    input: Form,
    settings: CalculationSettings,
    show: (outcome: Calculation | Refusal) => Pressed,
  ): Pressed | Promise<Pressed> {
    const { form } = draft();
    const started = calculator.start(type, input, settings);
    const outcome = isSteps(started) ? runSteps(started, () => draft().form === form) : started;
    if (!(outcome instanceof Promise)) return show(outcome);
    const pressed: Promise<Pressed> = outcome
      .then((found) => (found ? show(found) : 'dropped'))
      .finally(() => {
        if (working?.pressed === pressed) working = null;
      });
    working = { form, pressed };
    return pressed;
  }

  return {
    item,
    calculator,
    draft,
    filled,
    isOutOfDate,

    /** Before Calculate, only what is there and wrong; a field that is merely empty has not been reached yet. */
    errorsIn(form: Form, refused: boolean, settings: CalculationSettings): FieldError[] {
      if (!refused)
        return readForm(fields, form, settings).errors.filter(
          ({ path }) => textAt(form, path) || itemsAt(form, path).length,
        );
      const outcome = calculator.start(type, form, settings);
      return 'errors' in outcome ? outcome.errors : [];
    },

    edit(changes: Changes): void {
      const { form } = draft();
      const edited = changed(form, changes);
      const isNew = ([path, content]: [string, Changes[string]]) =>
        content === '' || content !== textAt(form, path);
      if (Object.entries(changes).some(isNew) || !sameData(edited, form)) update({ form: edited }, changes);
    },

    /** A promise only while a long plan is being found. Changing the form meanwhile drops it, at no cost. */
    calculate(): Pressed | Promise<Pressed> {
      const { form } = draft();
      if (working?.form === form) return working.pressed;
      if (lastPress?.form === form && Date.now() - lastPress.at < REPEATED_PRESS_MS) return 'shown';
      if (!calculator.free && !freeUsesLeft() && !requirePro('calculating')) return 'paywall';

      const pressed = withChanges(form, calculator.onCalculate?.(filled(), previous()) ?? {});
      return workOut(pressed, useSettings.getState(), (outcome) => {
        if ('errors' in outcome) {
          vibrate('error');
          update({ refused: true });
          return 'refused';
        }
        vibrate('success');
        lastPress = { at: Date.now(), form: pressed };
        update({ form: pressed, shown: outcome, refused: false });
        if (!calculator.free) spendCredit();
        void addRecent(outcome);
        return 'shown';
      });
    },

    /** A choice offered on a result that changes no measurement: free, and under the result's own settings. */
    applyResultChoice(changes: Changes): Pressed | Promise<Pressed> {
      const { form, shown } = draft();
      if (!shown || isOutOfDate()) return 'dropped';
      return workOut(changed(filled(), changes), shown.settings, (outcome) => {
        vibrate('choice');
        const refused = 'errors' in outcome;
        update({ form: changed(form, changes), ...(refused ? { refused } : { shown: outcome }) }, changes);
        if (!refused) void addRecent(outcome, shown);
        return refused ? 'refused' : 'shown';
      });
    },
  };
}

export type Worksheet = ReturnType<typeof createWorksheet> & {
  useDraft: () => FormDraft & { clashes?: Clash[] };
  /** Tells it that its result is now this saved calculation. Returns how to take that back. */
  markSaved: (id: string, projectId: string) => () => void;
  /** Empties new work, or discards the changes to a saved calculation. Either can be undone. */
  clear: () => void;
};
