import { Button } from '@/components/ui/Button';
import { requirePro } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';

import { Clashes } from './Clashes';
import { SavedAs } from './SavedAs';

/** For a ButtonRow. A result that has been saved says where, on a line above. */
export function SaveToProjectButton({ editing, disabled }: { editing: Editing; disabled: boolean }) {
  const worksheet = worksheetFor(editing);
  const { savedId, clashes } = worksheet.useDraft();
  const params = { type: editing.item.type, ...(editing.savedId && { saved: editing.savedId }) };
  if (savedId && clashes?.length) return <Clashes item={editing.item} savedId={savedId} clashes={clashes} />;
  return (
    <>
      {savedId && <SavedAs savedId={savedId} worksheet={worksheet} />}
      <Button
        testID="save-to-project"
        icon="folder-outline"
        label="Save to project"
        grow
        disabled={disabled}
        onPress={() => requirePro() && goTo({ pathname: '/save/[type]', params })}
      />
    </>
  );
}
