import { StyleSheet } from 'react-native';

import { FieldGrid } from '@/components/form/FieldGrid';
import { useFieldMarks, useFormActions } from '@/components/form/form-context';
import { ItemFields, type useItemList } from '@/components/form/ItemList';
import { KeyedField } from '@/components/keypad/KeyedField';
import { TurnChoice } from '@/components/outline/TurnChoice';
import { Button, ButtonRow } from '@/components/ui/Button';
import { duplicateWall } from '@/lib/calculators/drywall/edits';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { textScale } from '@/lib/device/text-scale';
import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import { slopes } from '@/lib/room/conditions';
import { centredPosition } from '@/lib/room/opening-edits';
import { wallFormName } from '@/lib/room/room-form';

import { OwnBoardFields } from './choices';
import { toOpening } from './jumps';
import { pickOpening } from './pick-opening';
import { RemoveButton } from './RemoveButton';
import { WallSketch } from './WallSketch';

type Props = {
  list: ReturnType<typeof useItemList>;
  wall: Form;
  at: number;
  /** Where the sketch was tapped, in inches from the wall's start. A new opening goes there. */
  along?: number;
};

/** Shows the room's height until the wall is given another. */
function WallHeight({ list: { form }, wall, at }: Props) {
  const { edit } = useFormActions();
  const path = `walls.${at}.height`;
  const { height } = DRYWALL_FIELDS.walls.fields;
  const label = slopes(wall) ? 'Left height' : height.label;
  const roomHeight = showField(height, textAt(form, 'height'));
  return (
    <KeyedField
      {...useFieldMarks(path)}
      id={path}
      field={{
        ...height,
        label,
        hint:
          wall.shape === 'stair'
            ? 'From the level top down to the stair'
            : wall.height
              ? undefined
              : 'As the room',
      }}
      fullLabel={`${wallFormName(wall, at)}: ${label}`}
      text={textAt(wall, 'height') || roomHeight}
      onChange={(text) => edit({ [path]: text === roomHeight ? '' : text })}
      style={[styles.shared, { flexBasis: 120 * textScale() }]}
    />
  );
}

export function WallEditor(props: Props) {
  const { list, wall, at, along } = props;
  const { edit, currentForm } = useFormActions();
  const { form, full } = list;

  async function addOpening() {
    const picked = await pickOpening(form);
    if (!picked) return;
    const opening = { ...picked, wall: String(at + 1) };
    const position = (along !== undefined && centredPosition(currentForm(), opening, along)) || '';
    const others = itemsAt(currentForm(), 'openings');
    edit({ openings: [...others, { ...opening, position }] });
    toOpening.go(others.length);
  }
  return (
    <>
      <Button
        testID="add-wall-opening"
        icon="add"
        label={along === undefined ? 'Door or window' : 'Door or window here'}
        disabled={itemsAt(form, 'openings').length >= DRYWALL_FIELDS.openings.max}
        onPress={addOpening}
      />
      <FieldGrid>
        <ItemFields list="walls" at={at} names={['length']} />
        <WallHeight {...props} />
        <ItemFields list="walls" at={at} names={['shape', 'rise', 'peak', 'rightHeight']} />
      </FieldGrid>
      <WallSketch form={form} wall={at} />
      <FieldGrid>
        <TurnChoice path={`walls.${at}.turn`} />
        <OwnBoardFields item={`walls.${at}`} />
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
        <RemoveButton
          testID="remove-wall"
          onPress={() => list.remove(at, `Removed ${wallFormName(wall, at)}`)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ shared: { flexGrow: 1, flexShrink: 1 } });
