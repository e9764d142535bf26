import { Button } from '@/components/ui/Button';
import { findCalculator, type CatalogueItem } from '@/lib/calculators/catalogue';
import { requirePro } from '@/stores/account/billing';
import { worksheetFor } from '@/stores/calculator/worksheet';
import { goTo } from '@/stores/app/navigation';

import { SavedAs } from './SavedAs';

function Standing({ item, stale }: { item: CatalogueItem; stale: boolean }) {
  const { useDraft } = worksheetFor(item);
  const savedId = useDraft((draft) => draft.savedId);
  const shown = useDraft((draft) => draft.shown);
  return savedId && shown ? <SavedAs savedId={savedId} shown={shown} stale={stale} /> : null;
}

/** For a ButtonRow. A result that has been saved says where, on a line above. */
export function SaveToProjectButton({ type, disabled }: { type: string; disabled: boolean }) {
  const item = findCalculator(type);
  const save = () => requirePro() && goTo(`/save/${type}`);
  return (
    <>
      {item && <Standing item={item} stale={disabled} />}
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
