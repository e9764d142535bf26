import { FieldGrid } from '@/components/form/FieldGrid';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { Button } from '@/components/ui/Button';
import { offsetDetail } from '@/lib/calculators/right-angle/outline/item-text';
import type { Form } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';

/** The offsets after the first, which has fields of its own. */
export function OffsetList() {
  const list = useItemList('offsets');
  const { form, items, full } = list;
  const titleOf = (item: Form, at: number) => textAt(item, 'name').trim() || `Offset ${at + 2}`;
  return (
    <ItemList
      list={list}
      describe={(item, at) => ({ title: titleOf(item, at), detail: offsetDetail(form, item) })}
      editor={(item, at) => (
        <>
          <FieldGrid>
            <ItemFields list="offsets" at={at} names={['by', 'way', 'name']} />
          </FieldGrid>
          <Button
            testID="remove-offset"
            icon="trash-outline"
            look="danger"
            label="Remove"
            onPress={() => list.remove(at, `Removed ${titleOf(item, at)}`)}
          />
        </>
      )}
    >
      <Button
        testID="add-offset"
        icon="add"
        label="Add another offset"
        disabled={full}
        onPress={() => list.append({ offsets: [...items, {}] })}
      />
    </ItemList>
  );
}
