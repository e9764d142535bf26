import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { FieldGrid } from '@/components/form/FieldGrid';
import { FormStateContext, useFormActions, useFormState } from '@/components/form/form-context';
import { ItemFields, useItemList } from '@/components/form/ItemList';
import { OutlineEditor } from '@/components/outline/OutlineEditor';
import { TurnChoice } from '@/components/outline/TurnChoice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { gap } from '@/constants/tokens';
import {
  rectangleSides,
  rulesFor,
  sideDetail,
  sideLength,
  sideNames,
} from '@/lib/calculators/right-angle/outline/item-text';
import { cornerName } from '@/lib/outline/outline';

const ADD = { first: 'Walk the outline', next: 'Add a side', testID: 'add-side' };

const Sides = memo(function Sides() {
  const { edit } = useFormActions();
  const list = useItemList('sides');
  const { form, items } = list;
  const names = sideNames(form);
  const rectangle = items.length ? null : rectangleSides(form);
  return (
    <>
      {!items.length && (
        <AppText style={styles.intro}>
          Go around the plan from corner A, one side and one turn at a time. Start with the longest side, or
          the house wall. For a bay or another angle, tap More.
        </AppText>
      )}
      <OutlineEditor
        list={list}
        rules={rulesFor(form)}
        add={ADD}
        cornerLabel={cornerName}
        sideLabel={(side) => sideLength(form, side)}
        describe={(side, at) => ({ title: `Side ${names[at]}`, detail: sideDetail(form, side) })}
        editor={(_, at) => (
          <>
            <FieldGrid>
              <ItemFields list="sides" at={at} names={['length', 'rod']} />
              <TurnChoice path={`sides.${at}.turn`} />
            </FieldGrid>
            <Button
              testID="remove-side"
              icon="trash-outline"
              look="danger"
              label="Remove"
              onPress={() => list.remove(at, `Removed side ${names[at]}`)}
            />
          </>
        )}
      >
        {rectangle && (
          <Button
            testID="use-rectangle"
            icon="square-outline"
            label={rectangle.label}
            grow
            onPress={() => edit({ sides: rectangle.sides })}
          />
        )}
      </OutlineEditor>
    </>
  );
});

/** Drawing 40 sides again is slow, so it waits for a change that concerns them. Calculate is not one. */
export function SideList() {
  const state = useFormState();
  const { sides, rows, units, a, b } = state.form;
  const shownParts = JSON.stringify([sides, rows, units, a, b, state.errors, state.refusals]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `shownParts` is all that the list reads of the state
  const settled = useMemo(() => state, [shownParts]);
  return (
    <FormStateContext value={settled}>
      <Sides />
    </FormStateContext>
  );
}

const styles = StyleSheet.create({ intro: { marginBottom: gap.md } });
