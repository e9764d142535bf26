import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormActions, useFormState } from '@/components/form/form-context';
import { ItemList } from '@/components/form/ItemList';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { gap } from '@/constants/tokens';
import { textForValue } from '@/lib/forms/entry';
import { showsDecimalFeet, type Form } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import { ZERO } from '@/lib/measure/exact';
import { closingLength, withClosingSides } from '@/lib/outline/closing';
import { closureFault, crossingFault, type OutlineRules } from '@/lib/outline/faults';
import { closes, fitAngledSides } from '@/lib/outline/fit';
import { measuredSides, readSides } from '@/lib/outline/form';
import type { SideMark } from '@/lib/outline/sketch';

import { FloorSketch } from './FloorSketch';
import { useWalk, type SideList } from './use-walk';

const NO_MORE = (): Form => ({});

type Props = {
  /** A list whose items have a `length` and a `turn`. */
  list: SideList;
  rules: OutlineRules;
  /** The button that opens the keypad on a new side. */
  add: { first: string; next: string; testID: string };
  /** What a new side holds besides its length and turn. */
  newSide?: (form: Form) => Form;
  /** The words beside a side in the sketch. The default is its length. */
  sideLabel?: (item: Form, at: number) => string;
  numbered?: boolean;
  cornerLabel?: (at: number) => string;
  marks?: readonly SideMark[];
  /** A tap on the sketch, `along` inches from the side's start. The default opens that side's row. */
  onSidePress?: (side: number, along: number) => void;
  describe: (item: Form, at: number) => { title: string; detail: string };
  editor: (item: Form, at: number) => ReactNode;
  /** More buttons, beside the one that adds a side. */
  children?: ReactNode;
};

/** A sketch that grows as the outline is walked, the sides that would close it, and a row for each side. */
export function OutlineEditor({
  list,
  rules,
  add,
  newSide = NO_MORE,
  sideLabel,
  numbered,
  cornerLabel,
  marks,
  onSidePress = list.setOpen,
  describe,
  editor,
  children,
}: Props) {
  const { edit } = useFormActions();
  const { errors } = useFormState();
  const { name, field, items, open, full } = list;
  const { lengthField, walking, start, extendTo } = useWalk(list, rules, newSide);
  const read = readSides(items.slice(0, field.max), lengthField);
  const sides = measuredSides(read);
  const measured = sides.length === items.length;
  const closed = measured && closes(sides, rules);

  function closingButton() {
    const shown = (text: string) =>
      showField(lengthField, text, { decimalFeet: showsDecimalFeet(lengthField, list.form) });
    const unmeasured = read.flatMap(({ length }, at) => (length ? [] : at));
    const [at] = unmeasured;
    if (at !== undefined) {
      const length =
        unmeasured.length === 1 &&
        closingLength(
          read.map((side) => ({ ...side, length: side.length ?? ZERO })),
          at,
          rules,
        );
      const text = length && textForValue(lengthField, length);
      return (
        text && {
          label: `Close it: ${rules.sideName(at, items.length)} is ${shown(text)}`,
          onPress: () => edit({ [`${name}.${at}.length`]: text }),
        }
      );
    }
    const whole = closed ? null : withClosingSides(sides, rules);
    if (!whole || whole.length > field.max) return null;
    const lengths = whole.slice(sides.length).map(({ length }) => textForValue(lengthField, length));
    return { label: `Close it with ${lengths.map(shown).join(' and ')}`, onPress: () => extendTo(whole) };
  }

  const closing = closingButton();
  // A walk that is still under way is not expected to close yet.
  const fault =
    measured &&
    sides.length > 2 &&
    (crossingFault(closed ? fitAngledSides(sides, rules) : sides, rules) ??
      (walking === null && closureFault(sides, rules)));
  const lengthAt = (at: number) => showField(lengthField, textAt(items[at] ?? {}, 'length'));
  const last = sides.length - 1;
  // After Calculate the same words may stand beside a side, as an error.
  const standing = fault
    ? !errors.some(({ message }) => message === fault.message) && fault.message
    : closed && 'The outline closes. Tap a side to edit.';

  return (
    <View style={styles.stack}>
      {(sides.length > 0 || walking !== null) && (
        <FloorSketch
          sides={sides}
          closed={closed}
          walking={walking !== null}
          selected={walking ?? open}
          lastKeyed={last < 0 ? '' : `${rules.sideName(last, Infinity)} is ${lengthAt(last)}`}
          sideLabel={(at) => sideLabel?.(items[at] ?? {}, at) ?? lengthAt(at)}
          numbered={numbered}
          cornerLabel={cornerLabel}
          marks={marks}
          onSidePress={onSidePress}
        />
      )}
      {standing ? (
        <AppText testID="outline-standing" variant="small">
          {standing}
        </AppText>
      ) : null}
      <ButtonRow>
        {closing ? <Button testID="close-outline" icon="square-outline" grow {...closing} /> : null}
        <Button
          testID={add.testID}
          icon={items.length ? 'add' : 'walk-outline'}
          label={items.length ? add.next : add.first}
          grow
          disabled={full}
          onPress={start}
        />
        {children}
      </ButtonRow>
      <ItemList list={list} describe={describe} editor={editor}>
        {null}
      </ItemList>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.sm } });
