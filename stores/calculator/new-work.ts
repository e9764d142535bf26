import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import type { Calculation } from '@/lib/calculation/calculation';
import { sameCalculation } from '@/lib/calculation/compare';
import type { Preset } from '@/lib/calculation/definition';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import type { Field, Form } from '@/lib/forms/fields';
import { keepFields } from '@/lib/forms/form';
import { StoredForm } from '@/lib/forms/stored';
import { sameData } from '@/lib/same-data';
import { attempt } from '@/stores/app/failures';
import { persisted } from '@/stores/app/persisted';
import { library } from '@/stores/projects/library';
import { offerUndo } from '@/stores/projects/undo';

import { recordCoverage } from './coverage-record';
import { moveTicks } from './stored-ticks';
import { createWorksheet, FormDraft } from './worksheet';

const MOST_PUT_ASIDE = 5;

const Work = v.object({
  ...FormDraft.entries,
  /**
   * Where the form came from. `typed` and `filled` (by a link, a preset or Recent) are unsaved input;
   * `saved` is in a project as it stands; `fresh` holds only what the last room left.
   */
  source: v.optional(v.picklist(['typed', 'filled', 'saved', 'fresh']), 'typed'),
  /** The project that a `saved` or `fresh` form's choices were made for. */
  projectId: v.optional(v.nullable(v.string()), null),
  /** Whose ticks it shows: its own id, or once saved, that calculation's. A calculator's first work goes by its type. */
  tickOwner: v.optional(v.nullable(v.string()), null),
});
type Work = v.InferOutput<typeof Work>;

const StoredWork = v.object({
  ...Work.entries,
  /** The calculator's version when the forms were stored. */
  version: v.optional(v.number(), 1),
  /** The user's own rates and habits, which every fresh form starts from. */
  remembered: v.optional(StoredForm, {}),
  /** Typed forms that were replaced before Calculate had put them in Recent, the latest first. */
  putAside: v.optional(v.array(v.object({ at: v.number(), form: StoredForm })), []),
});

function createNewWork(item: CatalogueItem) {
  const calculator = item.load();
  const { fields, version, migrateForm } = calculator;
  const migrated = v.transform((work: v.InferOutput<typeof StoredWork>) => ({
    ...work,
    version: Math.max(version, work.version),
    form: migrateForm(work.form, work.version),
    tickOwner: work.tickOwner ?? (work.source === 'saved' ? work.savedId : null),
    putAside: work.putAside.map(({ at, form }) => ({ at, form: migrateForm(form, work.version) })),
  }));
  const useDraft = persisted(`draft:${item.type}`, `${item.title} inputs`, v.pipe(StoredWork, migrated));
  const draft = useDraft.getState;
  const showsSavedTicks = () => draft().savedId !== null && draft().tickOwner === draft().savedId;

  const worksheet = createWorksheet(item, {
    draft,
    update(changes, typed) {
      const habits = typed && keepFields(fields, typed, (field) => field.remember);
      if (habits && item.type === 'drywall') void attempt(() => recordCoverage(habits));
      // What is keyed over a saved result is taken for the next room, as the save sheet takes it.
      const startsNext = typed && !changes.shown && showsSavedTicks();
      void useDraft.update({
        ...changes,
        ...(startsNext && { tickOwner: randomUUID() }),
        ...(typed && { source: 'typed', remembered: { ...draft().remembered, ...habits } }),
      });
    },
  });

  const withoutHabits = (form: Form) => keepFields(fields, form, (field) => !field.remember);
  const isEmpty = ({ form, shown }: Work) => !shown && !Object.keys(withoutHabits(form)).length;
  const isUnsaved = (work: Work) => (work.source === 'typed' || work.source === 'filled') && !isEmpty(work);

  const workOn = (form: Form, source: Work['source'], rest?: Partial<Work>): Work => ({
    form: { ...draft().remembered, ...form },
    shown: null,
    savedId: null,
    base: null,
    refused: false,
    projectId: null,
    tickOwner: rest?.savedId ?? randomUUID(),
    source,
    ...rest,
  });

  /** The one way that anything takes the form's place, so that unsaved input can always be had back. */
  function replace(next: Work, message: string, alwaysOfferUndo = false): void {
    const { version: _version, remembered: _remembered, putAside, ...before } = draft();
    const differs = !sameData(withoutHabits(before.form), withoutHabits(next.form));
    const isInRecent = before.shown !== null && !worksheet.isOutOfDate();
    const keep = differs && before.source === 'typed' && isUnsaved(before) && !isInRecent;
    const others = putAside.filter(({ form }) => !sameData(form, next.form) && !sameData(form, before.form));
    void useDraft.update({
      ...next,
      putAside: [...(keep ? [{ at: Date.now(), form: before.form }] : []), ...others].slice(
        0,
        MOST_PUT_ASIDE,
      ),
    });
    if (alwaysOfferUndo ? !isEmpty(before) : differs && isUnsaved(before))
      offerUndo(message, () => replace(before, 'Your earlier inputs are back'));
  }

  /** Keeps the choices that suit the next room of the same project, and clears the measurements. */
  function startNext(): void {
    const { form, projectId } = draft();
    const carried = {
      ...keepFields(fields, form, (field) => field.carry),
      ...calculator.carryOver?.(worksheet.filled()),
    };
    replace(workOn(carried, 'fresh', { projectId }), 'Started the next one');
  }

  const savedCopyOf = (calculation: Calculation) =>
    library
      .projects()
      .flatMap((project) => project.calculations)
      .find((saved) => saved.calculation && sameCalculation(calculator, calculation, saved.calculation));

  function savedAs(savedId: string | null) {
    const calculation = savedId && library.calculation(savedId)?.calculation;
    return { savedId, base: calculation ? calculator.formOf(calculation) : null };
  }

  return {
    ...worksheet,
    useDraft,
    startNext,

    clear: () => replace(workOn({}, 'fresh'), 'Cleared', true),

    openLink: (form: Form) => replace(workOn(form, 'filled'), 'The link replaced your inputs'),

    applyPreset: ({ label, form }: Preset) =>
      replace(workOn(form(draft().form), 'filled'), `${label} replaced your inputs`),

    /** Shows a result from Recent with its inputs, at no cost. One that was saved says where. */
    restore: (shown: Calculation) =>
      replace(
        workOn(calculator.formOf(shown), 'filled', { shown, ...savedAs(savedCopyOf(shown)?.id ?? null) }),
        'Recent replaced your inputs',
      ),

    bringBack: (form: Form) => replace(workOn(form, 'typed'), 'Your earlier inputs are back'),

    /** Readies the form for a project. Unsaved input stays, and one project's choices never reach another. */
    startFor(projectId: string): void {
      if (isUnsaved(draft())) return;
      if (draft().projectId !== projectId) replace(workOn({}, 'fresh'), 'Started afresh');
      else if (draft().source === 'saved') startNext();
    },

    /** Lets these fields follow Settings again. Returns how to undo it, when that dropped an unsaved choice. */
    followSettings(follows: (field: Field) => boolean): (() => void) | null {
      const before = draft();
      const dropped = keepFields(fields, before.form, follows);
      if (!Object.keys(dropped).length) return null;
      void useDraft.update({ form: keepFields(fields, before.form, (field) => !follows(field)) });
      return isUnsaved(before) ? () => void useDraft.update({ form: { ...dropped, ...draft().form } }) : null;
    },

    markSaved(savedId: string, projectId: string) {
      const { base } = draft();
      if (!showsSavedTicks()) void moveTicks(draft().tickOwner ?? item.type, savedId);
      void useDraft.update({ ...savedAs(savedId), projectId, source: 'saved', tickOwner: savedId });
      return () => void (draft().savedId === savedId && useDraft.update({ source: 'typed', base }));
    },

    /** A stored result that breaks its screen would break it at every visit. The inputs stay, and Recent has the result. */
    putAwayResult: () => void useDraft.update({ shown: null, refused: false }),
  };
}

/** A calculator's one form for work that is not yet in a project. */
export type NewWork = ReturnType<typeof createNewWork>;

const made = new Map<string, NewWork>();

export function newWorkFor(item: CatalogueItem): NewWork {
  const work = made.get(item.type) ?? createNewWork(item);
  made.set(item.type, work);
  return work;
}
