import { FieldGrid } from '@/components/form/FieldGrid';
import { useFormActions } from '@/components/form/form-context';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { Button } from '@/components/ui/Button';
import { describePatch } from '@/lib/calculators/drywall/item-text';
import { PATCH_SIZES, withPatch } from '@/lib/calculators/drywall/patches';
import { pick } from '@/stores/app/prompts';

import { OwnBoardFields } from './choices';
import { RemoveButton } from './RemoveButton';

export function PatchList() {
  const { currentForm } = useFormActions();
  const list = useItemList('patches');

  async function add() {
    const sizes = PATCH_SIZES.map(([width, height], at) => ({
      value: String(at),
      label: `${width} × ${height}`,
      patch: { width, height },
    }));
    const options = [...sizes, { value: 'other', label: 'Another size', patch: {} }];
    const size = await pick({ title: 'Add a patch', options });
    const picked = options.find(({ value }) => value === size);
    if (picked) list.append(withPatch(currentForm(), picked.patch));
  }
  return (
    <ItemList
      list={list}
      describe={describePatch}
      editor={(_, at) => (
        <>
          <FieldGrid>
            <ItemFields list="patches" at={at} names={['width', 'height', 'count']} />
            <OwnBoardFields item={`patches.${at}`} />
          </FieldGrid>
          <RemoveButton testID="remove-patch" onPress={() => list.remove(at, 'Removed the patch')} />
        </>
      )}
    >
      <Button testID="add-patch" icon="add" label="Add a patch" disabled={list.full} onPress={add} />
    </ItemList>
  );
}
