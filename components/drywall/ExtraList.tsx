import { FieldGrid } from '@/components/form/FieldGrid';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { Button } from '@/components/ui/Button';
import { describeExtra } from '@/lib/calculators/drywall/item-text';

export function ExtraList() {
  const list = useItemList('extras');
  return (
    <ItemList
      list={list}
      describe={describeExtra}
      editor={(extra, at) => (
        <>
          <FieldGrid>
            <ItemFields list="extras" at={at} names={['by', 'area', 'length', 'width', 'overhead', 'name']} />
          </FieldGrid>
          <Button
            testID="remove-extra"
            icon="trash-outline"
            look="danger"
            label="Remove"
            onPress={() => list.remove(at, `Removed ${describeExtra(extra, at).title}`)}
          />
        </>
      )}
    >
      <Button
        testID="add-extra"
        icon="add"
        label="Add a soffit or closet"
        disabled={list.full}
        onPress={() => list.append({ extras: [...list.items, { by: 'size' }] })}
      />
    </ItemList>
  );
}
