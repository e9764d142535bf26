import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import { hasInputsOf, underSettings } from '@/lib/calculation/compare';
import type { Refusal } from '@/lib/calculation/definition';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/forms/fields';
import { editedForm, fillForm, itemsAt, textAt, withChanges, type Changes } from '@/lib/forms/form';
import type { Clash } from '@/lib/forms/merge';
import { readForm, type FieldError } from '@/lib/forms/read-form';
import { StoredForm } from '@/lib/forms/stored';
import { sameData } from '@/lib/same-data';
import type { CalculationSettings } from '@/lib/settings';
import { freeUsesLeft, requirePro, spendCredit } from '@/stores/account/billing';
import { useSettings } from '@/stores/app/settings';
import { vibrate } from '@/stores/app/vibrate';
import { bringUpToDate } from '@/stores/projects/catch-up';
import { library } from '@/stores/projects/library';
import { records } from '@/stores/projects/records';

import { addRecent } from './recent';
import { loadTicks, ticksOf } from './stored-ticks';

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
  /** The id of the room or layout on it, which its ticks go by. */
  owner: () => string;
  /** Whose result a press of Calculate would give. `begin` is called once it has given one. */
  ownerFor?: (form: Form) => { id: string; begin?: () => void };
  /** It is worked with the rates that its result was made with, and not today's. */
  keepsSettings?: boolean;
};

export type Pressed = 'shown' | 'refused' | 'paywall' | 'dropped';

/** The tap shield does not cover a keyboard or a screen reader, and a repeated press here costs a credit. */
const REPEATED_PRESS_MS = 600;

/** What can be done to any draft, whether it is new work or an edit of a saved calculation. */
export function createWorksheet(
  item: CatalogueItem,
  { draft, update, owner, ownerFor, keepsSettings }: DraftStore,
) {
  const { type } = item;
  const calculator = item.load();
  const { fields } = calculator;
  const filled = () => fillForm(fields, draft().form, useSettings.getState());
  let lastPress: { at: number; form: Form } | null = null;
  let working: { form: Form; pressed: Promise<Pressed> } | null = null;

  const isOutOfDate = (
    { form, shown }: Pick<FormDraft, 'form' | 'shown'> = draft(),
    settings: CalculationSettings = useSettings.getState(),
  ): boolean =>
    shown !== null &&
    (!hasInputsOf(calculator, shown, form, settings) ||
      (!keepsSettings && underSettings(calculator, shown, settings) !== null));

  function settingsNow(): CalculationSettings {
    const today = useSettings.getState();
    const kept = keepsSettings && draft().shown?.settings;
    return kept ? { ...kept, fractionDenom: today.fractionDenom } : today;
  }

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
    id: string,
    show: (outcome: Calculation | Refusal) => Pressed,
  ): Pressed | Promise<Pressed> {
    const { form, shown } = draft();
    const site = { ticks: ticksOf(id), hung: shown?.hung };
    const outcome = calculator.calculate(type, input, settings, site, () => draft().form === form);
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
    owner,

    /** Keeps the result on show in step with what is hung, wherever that was ticked. */
    async followTicks(): Promise<void> {
      const id = owner();
      await records.load();
      const saved = library.calculation(id);
      await loadTicks([saved ?? { id, calculation: draft().shown }]);
      if (saved) await bringUpToDate(saved.projectId);
      const { shown } = draft();
      if (!shown || owner() !== id || calculator.holdsTicks(shown, ticksOf(id))) return;
      const current = await calculator.refresh(shown, ticksOf(id));
      if (draft().shown === shown) update({ shown: current });
    },

    /** Before Calculate, only what is there and wrong; a field that is merely empty has not been reached yet. */
    errorsIn(form: Form, refused: boolean, settings: CalculationSettings): FieldError[] {
      if (refused) return calculator.errorsIn(form, settings);
      const errors = Object.keys(form).length ? readForm(fields, form, settings).errors : [];
      return errors.filter(({ path }) => textAt(form, path) || itemsAt(form, path).length);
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
      const { id, begin } = ownerFor?.(pressed) ?? { id: owner() };
      return workOut(pressed, settingsNow(), id, (outcome) => {
        if ('errors' in outcome) {
          vibrate('error');
          update({ refused: true });
          return 'refused';
        }
        vibrate('success');
        lastPress = { at: Date.now(), form: pressed };
        begin?.();
        update({ form: pressed, shown: outcome, refused: false });
        if (!calculator.free) spendCredit();
        void addRecent(outcome, id);
        return 'shown';
      });
    },

    /** The result on show, as today's rates would give it. Null when they change nothing. */
    today(settings: CalculationSettings = useSettings.getState()): Calculation | null {
      const { shown } = draft();
      if (!keepsSettings || !shown || isOutOfDate()) return null;
      return underSettings(calculator, shown, { ...settings, fractionDenom: shown.settings.fractionDenom });
    },
    show: (shown: Calculation) => update({ shown }),

    /** A choice offered on a result that changes no measurement: free, and under the result's own settings. */
    applyResultChoice(changes: Changes): Pressed | Promise<Pressed> {
      const { form, shown } = draft();
      if (!shown || isOutOfDate()) return 'dropped';
      return workOut(changed(filled(), changes), shown.settings, owner(), (outcome) => {
        vibrate('choice');
        const refused = 'errors' in outcome;
        update({ form: changed(form, changes), ...(refused ? { refused } : { shown: outcome }) }, changes);
        if (!refused) void addRecent(outcome, owner(), shown);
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
