import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Labelled } from '@/components/ui/Labelled';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import type { Option } from '@/lib/forms/fields';
import { fieldAt, labelAt, textAt, type Path } from '@/lib/forms/form';
import { vibrate } from '@/stores/app/vibrate';

import { useFieldMarks, useFormActions, useFormState } from './form-context';

export type Cell = Option & { spokenLabel?: string; testID?: string };

export const inRowsOf = <Item,>(count: number, items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / count) }, (_, row) =>
    items.slice(row * count, (row + 1) * count),
  );

type Props = {
  label: string;
  rows: readonly (readonly Cell[])[];
  isChosen: (value: string) => boolean;
  onPress: (value: string) => unknown;
  /** Any number may be ticked. */
  several?: boolean;
  disabled?: boolean;
  /** One bar of tabs in place of separate cells, for the choice that changes the whole form. */
  tabs?: boolean;
  /** The cells of a row are equal, and at least this wide at the usual text size. Left out, each fits its words. */
  cellWidth?: number;
  /** Each cell takes this, a hyphen and its value. */
  testID: string;
};

/** Choices in set rows that each fill the width, for when chips would wrap raggedly. */
export function ChoiceGrid({
  label,
  rows,
  isChosen,
  onPress,
  several,
  disabled,
  tabs,
  cellWidth,
  testID,
}: Props) {
  const accent = useAccent();
  const width = cellWidth ? { flexBasis: cellWidth * textScale() } : null;
  const tabPadding = textScale() > 1.3 && { paddingHorizontal: gap.md };
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      testID={testID}
      style={[styles.grid, tabs && styles.bar]}
    >
      {rows.map((row, at) => (
        <View key={at} style={[styles.row, tabs && styles.tabs]}>
          {row.map(({ value, label: words, spokenLabel = words, testID: ownID }) => {
            const chosen = isChosen(value);
            return (
              <Touch
                key={value}
                role={several ? 'checkbox' : 'radio'}
                aria-checked={chosen}
                disabled={disabled}
                label={spokenLabel}
                testID={ownID ?? `${testID}-${value}`}
                onPress={() => {
                  vibrate('choice');
                  return onPress(value);
                }}
                style={[
                  styles.cell,
                  width,
                  tabs && [styles.tab, tabPadding],
                  chosen && { backgroundColor: accent, borderColor: accent },
                ]}
              >
                <AppText
                  variant="strong"
                  tint={chosen ? colour.ink : disabled ? colour.muted : colour.text}
                  centred
                >
                  {words}
                </AppText>
              </Touch>
            );
          })}
        </View>
      ))}
    </View>
  );
}

type FieldProps = Pick<Props, 'cellWidth' | 'tabs'> & {
  path: Path;
  /** Lays the field's options out. */
  arrange: (options: readonly Option[]) => Props['rows'];
  /** In place of just setting the field. */
  onChange?: (value: string) => unknown;
};

/** A choice field as a grid, with its label and error. With a steady `arrange`, no other field's edit redraws it. */
export const GridField = (props: FieldProps) => (
  <ChosenGrid {...props} {...useFieldMarks(props.path)} chosen={textAt(useFormState().form, props.path)} />
);

const ChosenGrid = memo(function ChosenGrid({
  path,
  arrange,
  onChange,
  cellWidth,
  tabs,
  chosen,
  ...marks
}: FieldProps & ReturnType<typeof useFieldMarks> & { chosen: string }) {
  const { fields, edit } = useFormActions();
  const field = fieldAt(fields, path);
  if (field?.kind !== 'choice') return null;
  return (
    <Labelled
      {...marks}
      label={path === 'mode' ? undefined : field.label}
      hint={field.hint}
      style={styles.whole}
    >
      <ChoiceGrid
        label={labelAt(fields, path)}
        rows={arrange(field.options)}
        isChosen={(value) => value === chosen}
        onPress={onChange ?? ((value) => edit({ [path]: value }))}
        cellWidth={cellWidth}
        tabs={tabs}
        testID={`field-${path}`}
      />
    </Labelled>
  );
});

/** Five targets then fit across a card on a 320 px screen. */
const GAP = gap.xs - 1;

const styles = StyleSheet.create({
  whole: { width: '100%' },
  grid: { gap: GAP },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  bar: {
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: colour.chipEdge,
    backgroundColor: colour.well,
  },
  tabs: { gap: 0 },
  tab: { borderWidth: 0, borderRadius: corner.panel, backgroundColor: 'transparent' },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: gap.xs / 2,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: colour.chipEdge,
    backgroundColor: colour.bar,
  },
});
