import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import type { Calculation } from '@/lib/calculation/calculation';
import { hasInputsOf, sameCalculation } from '@/lib/calculation/compare';
import type { Preset } from '@/lib/calculation/definition';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import type { Field, Form } from '@/lib/forms/fields';
import { keepFields } from '@/lib/forms/form';
import { StoredForm } from '@/lib/forms/stored';
import { choicesOn } from '@/lib/projects/floor-choices';
import { lastFloor, latestFirst } from '@/lib/projects/floors';
import { partInputs } from '@/lib/projects/job/catch-up';
import { canReopen } from '@/lib/projects/project';
import type { Recent } from '@/lib/records/recent';
import { sameData } from '@/lib/same-data';
import { attempt } from '@/stores/app/failures';
import { notify } from '@/stores/app/notice';
import { persisted } from '@/stores/app/persisted';
import { useSettings } from '@/stores/app/settings';
import { library } from '@/stores/projects/library';
import { records } from '@/stores/projects/records';
import { offerUndo } from '@/stores/projects/undo';

import { recordCoverage } from './coverage-record';
import { ticksOf } from './stored-ticks';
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
  /** The id of the room or layout, which its ticks go by and which it keeps when saved. Release 1's work has none. */
  tickOwner: v.optional(v.nullable(v.string()), null),
  /** The floor's choices that the form began with. Whatever else it holds was chosen for this room. */
  floorChoices: v.optional(StoredForm, {}),
  /** The fields that follow Settings, and hold an old result's choices only for as long as that result stands. */
  borrowed: v.optional(v.array(v.string()), []),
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

const isSameRoom = (one: Calculation, other: Calculation) =>
  sameData(partInputs(one).others, partInputs(other).others);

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
  const followsSettings = ({ initial }: Field) => typeof initial === 'function';
  const withoutBorrowed = (form: Form) =>
    Object.fromEntries(Object.entries(form).filter(([name]) => !draft().borrowed.includes(name)));
  const owner = () => draft().tickOwner ?? item.type;

  /** New numbers are most often the next room's. A ticked room stays itself for as long as it keeps most of its sides. */
  function ownerFor(form: Form) {
    const [{ shown }, id, settings] = [draft(), owner(), useSettings.getState()];
    const ticked = shown !== null && (ticksOf(id).marks.length > 0 || !records.isLoaded());
    if (
      shown &&
      (hasInputsOf(calculator, shown, form, settings) ||
        (ticked && calculator.isSameOnSite(shown, form, settings)))
    )
      return { id };
    const next = randomUUID();
    function begin() {
      void useDraft.update({ tickOwner: next });
      if (!ticksOf(id).marks.length) return;
      const run = () => owner() === next && useDraft.update({ tickOwner: id });
      notify({
        testID: 'ticks-left',
        message: 'This is taken for the next one. The check marks stay with the last, in Recent.',
        action: { label: 'Same one', run },
      });
    }
    return { id: next, begin };
  }

  const worksheet = createWorksheet(item, {
    draft,
    owner,
    ownerFor,
    update(changes, typed) {
      const habits = typed && keepFields(fields, typed, (field) => field.remember);
      if (habits && item.type === 'drywall') void attempt(() => recordCoverage(habits));
      const isNewInput = typed && !changes.shown && changes.form;
      void useDraft.update({
        ...changes,
        ...(typed && { borrowed: isNewInput ? [] : draft().borrowed.filter((name) => !(name in typed)) }),
        ...(isNewInput && {
          form: { ...withoutBorrowed(isNewInput), ...keepFields(fields, typed, followsSettings) },
        }),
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
    tickOwner: randomUUID(),
    floorChoices: {},
    borrowed: [],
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

  /** A fresh form for the project's next room, with the choices of the floor that its last room is on. */
  function nextIn(projectId: string | null, carried: Form): Work {
    const project = library.project(projectId ?? '');
    const floorChoices = choicesOn(project, lastFloor(project, item.type), item.type);
    const form = { ...carried, ...calculator.floor?.start(carried, floorChoices) };
    return workOn(form, 'fresh', { projectId, floorChoices });
  }

  /** The project's last room may have been made elsewhere, as in Room after room. */
  function carriedFromLastRoom(projectId: string): Form {
    const last = latestFirst(library.project(projectId), item.type).find(
      (saved) => !saved.excluded && canReopen(saved),
    )?.calculation;
    const carried = last && calculator.carryOver?.(calculator.formOf(last));
    return Object.fromEntries(Object.entries(carried ?? {}).filter(([, text]) => text));
  }

  /** Choices that were made before any result are for the room to come. After one, they were the last room's. */
  function presetWork(preset: Preset): Work {
    const { form, shown, floorChoices } = draft();
    const next = preset.form(form);
    const chosen = {
      ...floorChoices,
      ...(!shown && calculator.floor?.share(worksheet.filled(), floorChoices)),
    };
    return workOn({ ...next, ...calculator.floor?.start(next, chosen) }, 'filled', { floorChoices });
  }

  /** Keeps the choices that suit the next room of the same project, and clears the measurements. */
  function startNext(): void {
    const { form, projectId } = draft();
    const carried = {
      ...keepFields(fields, withoutBorrowed(form), (field) => field.carry),
      ...calculator.carryOver?.(worksheet.filled()),
    };
    replace(nextIn(projectId, carried), 'Started the next one');
  }

  const savedCopyOf = (calculation: Calculation) =>
    library
      .projects()
      .flatMap((project) => project.calculations)
      .find((saved) => saved.calculation && sameCalculation(calculator, calculation, saved.calculation));

  function savedAs(savedId: string | null) {
    const saved = library.calculation(savedId ?? '');
    return {
      savedId,
      base: saved?.calculation ? calculator.formOf(saved.calculation) : null,
      floorChoices: saved ? choicesOn(library.project(saved.projectId), saved.floor, item.type) : {},
    };
  }

  /** A room has one count, so work that is just as it was saved follows its record into the job's lengths. */
  function followSaved(): void {
    const { source, savedId, shown } = draft();
    const saved = source === 'saved' && shown && library.calculation(savedId ?? '')?.calculation;
    if (!saved || saved === shown || !isSameRoom(saved, shown)) return;
    if (sameData(saved.hung, shown.hung) && sameCalculation(calculator, saved, shown)) return;
    void useDraft.update({ shown: saved, form: calculator.formOf(saved), ...savedAs(savedId) });
  }
  if (calculator.planning) [records, useDraft].forEach((store) => store.subscribe(followSaved));

  return {
    ...worksheet,
    useDraft,
    startNext,

    clear: () => replace(workOn({}, 'fresh'), 'Cleared', true),

    openLink: (form: Form, message = 'The link replaced your inputs') =>
      replace(workOn(form, 'filled'), message),

    applyPreset: (preset: Preset) => replace(presetWork(preset), `${preset.label} replaced your inputs`),

    /** Shows a result from Recent with its inputs and ticks, at no cost. One that was saved says where. */
    restore({ calculation, owner: id }: Pick<Recent, 'calculation' | 'owner'>): void {
      const saved =
        library.calculation(id ?? '') ?? (id && ticksOf(id).marks.length ? null : savedCopyOf(calculation));
      const planned = saved?.beforePlan && saved.calculation;
      const shown = planned && isSameRoom(planned, calculation) ? planned : calculation;
      const isOnShow = sameData(draft().shown?.inputs, calculation.inputs);
      const tickOwner = saved?.id ?? id ?? (isOnShow ? owner() : randomUUID());
      replace(
        workOn(calculator.formOf(shown), 'filled', {
          shown,
          tickOwner,
          borrowed: Object.keys(keepFields(fields, calculator.formOf(shown), followsSettings)),
          ...savedAs(saved?.id ?? null),
        }),
        'Recent replaced your inputs',
      );
    },

    /** Moves the form from the floor's choices that it began with to these. */
    followFloor(floorChoices: Form): void {
      const { form, floorChoices: from } = draft();
      const changes = calculator.floor?.follow(worksheet.filled(), from, floorChoices);
      void useDraft.update({ form: { ...form, ...changes }, floorChoices });
    },

    bringBack: (form: Form) => replace(workOn(form, 'typed'), 'Your earlier inputs are back'),

    /** Readies the form for a project. Unsaved input stays, and one project's choices never reach another. */
    startFor(projectId: string): void {
      if (isUnsaved(draft())) return;
      if (draft().projectId !== projectId)
        replace(nextIn(projectId, carriedFromLastRoom(projectId)), 'Started afresh');
      else if (draft().source === 'saved' || calculator.floor) startNext();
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
