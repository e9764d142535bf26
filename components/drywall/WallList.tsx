import { FieldGrid } from '@/components/form/FieldGrid';
import { FieldInput } from '@/components/form/FieldInput';
import { useFormActions, useFormState } from '@/components/form/form-context';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { Button, ButtonRow } from '@/components/ui/Button';
import { addWall, duplicateWall, roomToWalls, wallFormName } from '@/lib/calculators/drywall/edits';
import { describeWall } from '@/lib/calculators/drywall/item-text';
import { itemsAt } from '@/lib/forms/form';
import { notify } from '@/stores/app/notice';

import { WallSketch } from './WallSketch';

function RoomToWalls({ label }: { label: string }) {
  const { edit } = useFormActions();
  const { form } = useFormState();
  if (!form.length || !form.width) return null;

  function split() {
    const changes = roomToWalls(form);
    const before = Object.fromEntries(Object.keys(changes).map((name) => [name, form[name] ?? '']));
    edit(changes);
    if (itemsAt(form, 'walls').length) {
      notify({
        message: 'The room has replaced the walls',
        action: { label: 'Undo', run: () => edit(before) },
      });
    }
  }
  return <Button testID="room-to-walls" icon="grid-outline" label={label} grow onPress={split} />;
}

/** A room's ceiling switch, and the way on to measuring its walls one by one. */
export const RoomCeiling = () => (
  <FieldGrid>
    <FieldInput path="ceiling" />
    <RoomToWalls label="Split into four walls" />
  </FieldGrid>
);

export function WallList() {
  const { openField } = useFormActions();
  const list = useItemList('walls');
  const { form, items, full } = list;

  function add() {
    list.append(addWall(form));
    openField(`walls.${items.length}.length`);
  }
  return (
    <ItemList
      list={list}
      describe={(wall, at) => describeWall(form, wall, at)}
      editor={(wall, at) => (
        <>
          <FieldGrid>
            <ItemFields list="walls" at={at} names={['length', 'height', 'shape', 'peak', 'rightHeight']} />
          </FieldGrid>
          <WallSketch form={form} wall={at} />
          <FieldGrid>
            <ItemFields list="walls" at={at} names={['bothFaces', 'name']} />
          </FieldGrid>
          <ButtonRow>
            <Button
              testID="duplicate-wall"
              icon="copy-outline"
              label="Duplicate"
              grow
              disabled={full}
              onPress={() => list.append(duplicateWall(form, at))}
            />
            <Button
              testID="remove-wall"
              icon="trash-outline"
              look="danger"
              label="Remove"
              grow
              onPress={() => list.remove(at, `Removed ${wallFormName(wall, at)}`)}
            />
          </ButtonRow>
        </>
      )}
    >
      <ButtonRow>
        <Button testID="add-wall" icon="add" label="Add a wall" grow disabled={full} onPress={add} />
        {!items.length && <RoomToWalls label="Use the room's four walls" />}
      </ButtonRow>
    </ItemList>
  );
}
