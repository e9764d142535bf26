import { useEffect } from 'react';
import * as v from 'valibot';
import { create, useStore } from 'zustand';

import { sameCalculation } from '@/lib/calculation/compare';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { titleOf, type SavedCalculation } from '@/lib/projects/project';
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

const NOTHING: FormDraft = v.parse(FormDraft, {});

function createSavedEdits(item: CatalogueItem) {
  const calculator = item.load();
  const upToDate = (edit: Edit): Edit => ({
    ...edit,
    form: calculator.migrateForm(edit.form, edit.version),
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
  const untouched = new WeakMap<SavedCalculation, FormDraft>();
  function asSaved(saved: SavedCalculation | null): FormDraft {
    if (!saved?.calculation) return NOTHING;
    const draft = untouched.get(saved) ?? {
      form: calculator.formOf(saved.calculation),
      shown: saved.calculation,
      savedId: saved.id,
      refused: false,
    };
    untouched.set(saved, draft);
    return draft;
  }

  function createEdit(id: string) {
    const draft = () => editOf(id) ?? asSaved(library.calculation(id));
    function update(changes: Partial<FormDraft>): void {
      const saved = library.calculation(id);
      keep(id, {
        ...draft(),
        ...changes,
        version: calculator.version,
        title: saved ? titleOf(saved) : (editOf(id)?.title ?? item.title),
      });
    }

    /** Puts an earlier edit back. A later one in its place can then be had back in the same way. */
    function swapFor(edit: Edit | undefined, message: string): void {
      const before = editOf(id);
      keep(id, edit);
      if (before) offerUndo(message, () => swapFor(before, 'Your earlier changes are back'));
    }

    const worksheet = createWorksheet(item, { draft, update });
    return {
      ...worksheet,
      useDraft(): FormDraft {
        const saved = useSavedCalculation(id);
        return useEdits(({ byId }) => byId[id]) ?? asSaved(saved);
      },
      clear: () => swapFor(undefined, 'Changes discarded'),
      markSaved() {
        const edit = editOf(id);
        keep(id, undefined);
        return () => void (editOf(id) || keep(id, edit));
      },
      /** Forgets an edit that has come back to what is saved. */
      dropIfUnchanged(): void {
        const [shown, saved] = [editOf(id)?.shown, library.calculation(id)?.calculation];
        if (shown && saved && !worksheet.isOutOfDate() && sameCalculation(calculator, shown, saved))
          keep(id, undefined);
      },
    } satisfies Worksheet & { dropIfUnchanged: unknown };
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
