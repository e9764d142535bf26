import { useState } from 'react';

import { FieldGrid } from '@/components/form/FieldGrid';
import { FieldInput } from '@/components/form/FieldInput';
import { useFormActions, useFormState } from '@/components/form/form-context';
import { ItemList, useItemList } from '@/components/form/ItemList';
import { OutlineEditor } from '@/components/outline/OutlineEditor';
import { Button } from '@/components/ui/Button';
import { describeWall } from '@/lib/calculators/drywall/item-text';
import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { roomToWalls } from '@/lib/room/edits';
import { openingMarks, vaultRiseIn, vaultsIn, walkIn } from '@/lib/room/room-form';
import { wallRules } from '@/lib/room/walk';
import { notify } from '@/stores/app/notice';

import { WallEditor } from './WallEditor';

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
  const list = useItemList('walls');
  const { form, items, open } = list;
  const [tapped, setTapped] = useState<{ wall: number; along: number } | null>(null);
  if (tapped && tapped.wall !== open) setTapped(null);
  const { sides, closed } = walkIn(form);
  const vaults = vaultsIn(form);
  const around = closed ? items.slice(0, sides.length) : items;

  const rows = {
    describe: (wall: Form, at: number) => describeWall(form, wall, at, vaultRiseIn(form, at, vaults)),
    editor: (wall: Form, at: number) => <WallEditor list={list} wall={wall} at={at} along={tapped?.along} />,
  };
  return (
    <>
      <OutlineEditor
        {...rows}
        list={{ ...list, items: around }}
        rules={wallRules(items.map((wall) => textAt(wall, 'name')))}
        add={{ first: 'Walk the room', next: closed ? 'Add a partition' : 'Add a wall', testID: 'add-wall' }}
        numbered
        marks={openingMarks(form, sides)}
        onSidePress={(wall, along) => {
          setTapped({ wall, along });
          list.setOpen(wall);
        }}
      >
        {!items.length && <RoomToWalls label="Use the room's four walls" />}
      </OutlineEditor>
      {around.length < items.length && (
        <ItemList {...rows} list={list} rest={{ label: 'Partitions', from: around.length }} />
      )}
    </>
  );
}
