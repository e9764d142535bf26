import { StyleSheet } from 'react-native';

import { FieldGrid } from '@/components/form/FieldGrid';
import { useFormActions } from '@/components/form/form-context';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { Button, ButtonRow } from '@/components/ui/Button';
import { describeExtra } from '@/lib/calculators/drywall/item-text';
import { canPlan } from '@/lib/calculators/drywall/planning';
import { textScale } from '@/lib/device/text-scale';
import { itemsAt } from '@/lib/forms/form';
import { newExtra } from '@/lib/room/edits';
import { ROOM_FIELDS } from '@/lib/room/fields';
import { OPENING_PRESETS } from '@/lib/room/opening-edits';
import type { RoomExtra } from '@/lib/room/room';

import { OwnBoardFields } from './choices';
import { InWall } from './InWall';
import { toOpening } from './jumps';
import { pickOpening } from './pick-opening';
import { RemoveButton } from './RemoveButton';

const SIZES = [
  'by',
  'area',
  'length',
  'width',
  'depth',
  'drop',
  'height',
  'surround',
  'rim',
  'position',
  'overhead',
];

const KINDS: { kind: RoomExtra['kind']; label: string; testID: string }[] = [
  { kind: 'closet', label: 'Closet', testID: 'add-closet' },
  { kind: 'tub', label: 'Tub', testID: 'add-tub' },
  { kind: 'soffit', label: 'Soffit', testID: 'add-soffit' },
  { kind: 'area', label: 'Area', testID: 'add-extra' },
];

export function ExtraList() {
  const { openField, edit, currentForm } = useFormActions();
  const list = useItemList('extras');
  const { form, items } = list;

  function add(kind: RoomExtra['kind']) {
    list.append({
      extras: [...items, { ...newExtra(form, kind), ...(kind === 'tub' && { board: 'backer' }) }],
    });
    const length = `extras.${items.length}.length`;
    if (kind === 'soffit') openField(length, [length]);
  }

  async function addDoor(closet: number) {
    const door = await pickOpening(
      form,
      OPENING_PRESETS.filter(({ opening }) => opening.kind === 'door'),
    );
    if (!door) return;
    const others = itemsAt(currentForm(), 'openings');
    edit({ openings: [...others, { ...door, closet: String(closet + 1) }] });
    toOpening.go(others.length);
  }
  return (
    <ItemList
      list={list}
      describe={(extra, at) => describeExtra(form, extra, at)}
      editor={(extra, at) => (
        <>
          {extra.kind === 'tub' && canPlan(form) && (
            <InWall path={`extras.${at}.wall`} label="Along which wall" />
          )}
          <FieldGrid>
            <ItemFields list="extras" at={at} names={SIZES} />
          </FieldGrid>
          {extra.kind === 'closet' && (
            <Button
              testID="add-closet-door"
              icon="add"
              label="Its door"
              disabled={itemsAt(form, 'openings').length >= ROOM_FIELDS.openings.max}
              onPress={() => addDoor(at)}
            />
          )}
          <FieldGrid>
            <OwnBoardFields item={`extras.${at}`} />
            <ItemFields list="extras" at={at} names={['name']} />
          </FieldGrid>
          <RemoveButton
            testID="remove-extra"
            onPress={() => list.remove(at, `Removed ${describeExtra(form, extra, at).title}`)}
          />
        </>
      )}
    >
      {[KINDS.slice(0, 2), KINDS.slice(2)].map((row, at) => (
        <ButtonRow key={at}>
          {row.map(({ kind, ...button }) => (
            <Button
              key={kind}
              {...button}
              icon="add"
              disabled={list.full}
              onPress={() => add(kind)}
              style={[styles.add, { flexBasis: 110 * textScale() }]}
            />
          ))}
        </ButtonRow>
      ))}
    </ItemList>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 } });
