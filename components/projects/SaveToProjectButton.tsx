import { Button } from '@/components/ui/Button';
import { findCalculator, type CatalogueEntry } from '@/lib/calculators/catalogue';
import { requirePro } from '@/stores/billing';
import { worksheetFor } from '@/stores/calculator';
import { goTo } from '@/stores/navigation';

import { SavedAs } from './SavedAs';

function Standing({ entry, stale }: { entry: CatalogueEntry; stale: boolean }) {
  const { useDraft } = worksheetFor(entry);
  const savedId = useDraft((draft) => draft.savedId);
  const shown = useDraft((draft) => draft.shown);
  return savedId && shown ? <SavedAs savedId={savedId} shown={shown} stale={stale} /> : null;
}

/** For a ButtonRow. A result that has been saved says where, on a line above. */
export function SaveToProjectButton({ type, disabled }: { type: string; disabled: boolean }) {
  const entry = findCalculator(type);
  const save = () => requirePro() && goTo(`/save/${type}`);
  return (
    <>
      {entry && <Standing entry={entry} stale={disabled} />}
      <Button
        testID="save-to-project"
        icon="folder-outline"
        label="Save to project"
        grow
        disabled={disabled}
        onPress={save}
      />
    </>
  );
}
