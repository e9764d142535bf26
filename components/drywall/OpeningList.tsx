import { StyleSheet, View } from 'react-native';

import { FieldGrid } from '@/components/form/FieldGrid';
import { useFormActions } from '@/components/form/form-context';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { PickerField } from '@/components/form/PickerRow';
import { Button, ButtonRow } from '@/components/ui/Button';
import { gap } from '@/constants/tokens';
import { closetOptions, describeOpening } from '@/lib/calculators/drywall/item-text';
import { canPlan } from '@/lib/calculators/drywall/planning';
import type { Form } from '@/lib/forms/fields';
import { hasCloset } from '@/lib/room/conditions';
import { centredPosition } from '@/lib/room/opening-edits';
import { wallOf } from '@/lib/room/room-form';

import { FloodCutOffer } from './FloodCutOffer';
import { InWall } from './InWall';
import { toOpening } from './jumps';
import { pickOpening } from './pick-opening';
import { RemoveButton } from './RemoveButton';
import { WallSketch } from './WallSketch';

export function OpeningList() {
  const { edit } = useFormActions();
  const list = useItemList('openings');
  const { form, items, full } = list;
  const onWalls = canPlan(form);
  toOpening.useArrival(list.setOpen);

  async function add() {
    const opening = await pickOpening(form);
    if (opening) list.append({ openings: [...items, { ...opening, wall: items.at(-1)?.wall ?? '1' }] });
  }

  function editor(opening: Form, at: number) {
    const centred = onWalls ? centredPosition(form, opening) : null;
    return (
      <>
        {onWalls && <InWall path={`openings.${at}.wall`} label="In which wall" />}
        {onWalls && <WallSketch form={form} wall={wallOf(opening)} editing={opening} />}
        <FieldGrid>
          <ItemFields
            list="openings"
            at={at}
            names={['width', 'height', 'position', 'sill', 'kind', 'wrapped']}
          />
          {hasCloset(opening, form) && (
            <PickerField path={`openings.${at}.closet`} label="Leads into" options={closetOptions(form)} />
          )}
          <ItemFields list="openings" at={at} names={['closetPosition']} />
        </FieldGrid>
        <ButtonRow>
          {onWalls && (
            <Button
              testID="center-opening"
              icon="contract-outline"
              label="Center it"
              grow
              disabled={centred === null}
              onPress={() => edit({ [`openings.${at}.position`]: centred ?? '' })}
            />
          )}
          <RemoveButton
            testID="remove-opening"
            onPress={() => list.remove(at, `Removed opening ${at + 1}`)}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <View style={styles.stack}>
      <FloodCutOffer />
      <ItemList list={list} describe={(opening, at) => describeOpening(form, opening, at)} editor={editor}>
        <Button
          testID="add-opening"
          icon="add"
          label="Add a measured opening"
          disabled={full}
          onPress={add}
        />
      </ItemList>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.md } });
