import { useEffect } from 'react';
import * as v from 'valibot';
import { create, useStore } from 'zustand';

import type { Calculation } from '@/lib/calculation/calculation';
import { hasInputsOf, sameCalculation } from '@/lib/calculation/compare';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/forms/fields';
import { fillForm, keepFields, withChanges } from '@/lib/forms/form';
import { mergeForms, sideOf, type Clash } from '@/lib/forms/merge';
import { onceEach } from '@/lib/once-each';
import { canReopen, titleOf, type SavedCalculation } from '@/lib/projects/project';
import { sameData } from '@/lib/same-data';
import { persisted } from '@/stores/app/persisted';
import { library, useSavedCalculation } from '@/stores/projects/library';
import { offerUndo } from '@/stores/projects/undo';

import { createWorksheet, FormDraft, type Worksheet } from './worksheet';

const Edit = v.object({
  ...FormDraft.entries,
  version: v.number(),
  /** The calculation's name, for when it is deleted before the edit is saved. */
  title: v.string(),
});
type Edit = v.InferOutput<typeof Edit>;

const Edits = v.object({ byId: v.optional(v.record(v.string(), Edit), {}) });

type MergedDraft = FormDraft & { clashes?: Clash[] };

const NOTHING: FormDraft = v.parse(FormDraft, {});

function createSavedEdits(item: CatalogueItem) {
  const calculator = item.load();
  const upToDate = (edit: Edit): Edit => ({
    ...edit,
    form: calculator.migrateForm(edit.form, edit.version),
    base: edit.base && calculator.migrateForm(edit.base, edit.version),
    version: Math.max(calculator.version, edit.version),
  });
  const migrated = v.transform(({ byId }: v.InferOutput<typeof Edits>) => ({
    byId: Object.fromEntries(Object.entries(byId).map(([id, edit]) => [id, upToDate(edit)])),
  }));
  const useEdits = persisted(
    `edits:${item.type}`,
    `changes to saved ${item.title} calculations`,
    v.pipe(Edits, migrated),
  );
  const editOf = (id: string): Edit | undefined => useEdits.getState().byId[id];

  function keep(id: string, edit: Edit | undefined): void {
    const { [id]: _before, ...others } = useEdits.getState().byId;
    void useEdits.update({ byId: edit ? { ...others, [id]: edit } : others });
  }

  // Until it is changed, a saved calculation is shown straight from its record, so it follows sync and Undo.
  const untouched = onceEach(({ id, calculation }: SavedCalculation): FormDraft => {
    const form = calculation && calculator.formOf(calculation);
    return form ? { form, base: form, shown: calculation, savedId: id, refused: false } : NOTHING;
  });
  const asSaved = (saved: SavedCalculation | null) => (saved ? untouched(saved) : NOTHING);

  /** The edit, with whatever its record has gained since in the fields that it left alone. */
  function mergedWith(edit: Edit, saved: Calculation): MergedDraft {
    const { fields } = calculator;
    const now = calculator.formOf(saved);
    if (sameData(edit.base, now)) return edit;
    const lasting = (form: Form) =>
      fillForm(
        fields,
        keepFields(fields, form, (field) => !field.oneResult),
        saved.settings,
      );
    const mine = lasting(edit.form);
    const { form, clashes } = mergeForms(fields, {
      base: lasting(edit.base ?? {}),
      mine,
      theirs: lasting(now),
    });
    return {
      ...edit,
      form: sameData(form, mine) ? edit.form : form,
      shown: hasInputsOf(calculator, saved, form, saved.settings) ? saved : edit.shown,
      // A clash keeps its old base, so that it is still one after more keying or a restart.
      base: withChanges(now, sideOf(clashes, 'base')),
      clashes,
    };
  }

  // Work under way is dropped when the form is another object, so a merge is kept until its record really changes.
  const merges = new WeakMap<Edit, { from: Calculation; draft: MergedDraft }>();
  function draftOf(edit: Edit | undefined, saved: SavedCalculation | null): MergedDraft {
    if (!edit) return asSaved(saved);
    if (!saved?.calculation || !canReopen(saved)) return edit;
    const from = saved.calculation;
    const last = merges.get(edit);
    const draft = last && sameData(last.from, from) ? last.draft : mergedWith(edit, from);
    merges.set(edit, { from, draft });
    return draft;
  }

  function createEdit(id: string) {
    const draft = () => draftOf(editOf(id), library.calculation(id));
    function edited(changes: Partial<FormDraft>): Edit {
      const saved = library.calculation(id);
      const { clashes: _clashes, ...now } = draft();
      return {
        ...now,
        ...changes,
        version: calculator.version,
        title: saved ? titleOf(saved) : (editOf(id)?.title ?? item.title),
      };
    }

    /** Puts an earlier edit back. A later one in its place can then be had back in the same way. */
    function swapFor(edit: Edit | undefined, message: string): void {
      const before = editOf(id);
      keep(id, edit);
      if (before) offerUndo(message, () => swapFor(before, 'Your earlier changes are back'));
    }

    const worksheet = createWorksheet(item, {
      draft,
      update: (changes) => keep(id, edited(changes)),
      owner: () => id,
      keepsSettings: true,
    });
    return {
      ...worksheet,
      useDraft: () =>
        draftOf(
          useEdits(({ byId }) => byId[id]),
          useSavedCalculation(id),
        ),
      /** Answers every clash with the user's own value, or with the record's. */
      settle(side: 'mine' | 'theirs'): void {
        const saved = asSaved(library.calculation(id));
        const { form: mine, clashes = [] } = draft();
        const form = withChanges(mine, sideOf(clashes, side));
        const isSaved = !worksheet.isOutOfDate({ form, shown: saved.shown });
        const settled = isSaved ? undefined : edited({ form, base: saved.base });
        if (side === 'mine') keep(id, settled);
        else swapFor(settled, 'Took the saved values');
      },
      clear: () => swapFor(undefined, 'Changes discarded'),
      markSaved() {
        const edit = editOf(id);
        keep(id, undefined);
        return () => void (editOf(id) || keep(id, edit));
      },
      /** Forgets an edit that has come back to what is saved. */
      dropIfUnchanged(): void {
        const [shown, saved] = [editOf(id) && draft().shown, library.calculation(id)?.calculation];
        if (shown && saved && !worksheet.isOutOfDate() && sameCalculation(calculator, shown, saved))
          keep(id, undefined);
      },
    } satisfies Worksheet & { dropIfUnchanged: unknown; settle: unknown };
  }

  const worksheets = new Map<string, ReturnType<typeof createEdit>>();
  return {
    useEdits,
    worksheetFor(id: string) {
      const worksheet = worksheets.get(id) ?? createEdit(id);
      worksheets.set(id, worksheet);
      return worksheet;
    },
  };
}

const made = new Map<string, ReturnType<typeof createSavedEdits>>();

/** The unsaved changes to one calculator's saved calculations. Each is kept apart from the others, and from new work. */
export function savedEditsFor(item: CatalogueItem) {
  const edits = made.get(item.type) ?? createSavedEdits(item);
  made.set(item.type, edits);
  return edits;
}

const useNoEdits = create<v.InferOutput<typeof Edits>>(() => ({ byId: {} }));

/** `item` is undefined for a calculation from a calculator that this release lacks. */
export function useHasUnsavedChanges(item: CatalogueItem | undefined, id: string): boolean {
  const edits = item && savedEditsFor(item).useEdits;
  useEffect(() => void edits?.load(), [edits]);
  return useStore(edits ?? useNoEdits, ({ byId }) => id in byId);
}
