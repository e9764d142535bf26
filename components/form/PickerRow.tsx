import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Labelled, type LabelledProps } from '@/components/ui/Labelled';
import { Touch } from '@/components/ui/Touch';
import { colour, gap } from '@/constants/tokens';
import type { Option } from '@/lib/forms/fields';
import { fieldAt, textAt, type Path } from '@/lib/forms/form';
import { pick } from '@/stores/app/prompts';

import { useFieldMarks, useFormActions, useFormState } from './form-context';

type RowProps = LabelledProps & {
  label: string;
  options: readonly Option[];
  value: string;
  onChange: (value: string) => unknown;
  testID: string;
};

/** A rare choice among many: one row that shows its value and opens a picker. It needs no form around it. */
export function PickerRow({ label, options, value, onChange, testID, ...marks }: RowProps) {
  const shown = options.find((option) => option.value === value)?.label ?? value;

  async function choose() {
    const picked = await pick({ title: label, options, selected: value });
    if (picked !== null && picked !== value) await onChange(picked);
  }
  return (
    <Labelled {...marks} style={styles.field}>
      <Touch testID={testID} label={`${label}, ${shown}`} onPress={choose} style={styles.row}>
        <View style={styles.words}>
          <AppText>{label}</AppText>
          <AppText variant="strong">{shown}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} tint={useAccent()} />
      </Touch>
    </Labelled>
  );
}

type FieldProps = Partial<Pick<RowProps, 'label' | 'options' | 'onChange'>> & { path: Path };

/** A form's field as a PickerRow, with the field's own label and options unless others are given. */
export function PickerField({ path, ...given }: FieldProps) {
  const { fields, edit } = useFormActions();
  const field = fieldAt(fields, path);
  return (
    <PickerRow
      {...useFieldMarks(path)}
      testID={`field-${path}`}
      label={field?.label ?? ''}
      hint={field?.hint}
      options={field?.kind === 'choice' ? field.options : []}
      value={textAt(useFormState().form, path)}
      onChange={(value) => edit({ [path]: value })}
      {...given}
    />
  );
}

const styles = StyleSheet.create({
  // Takes back most of the grid's gap, so that each row stands midway between two rules.
  field: {
    width: '100%',
    marginTop: -gap.sm,
    paddingBottom: gap.xs,
    borderBottomWidth: 1,
    borderBottomColor: colour.edge,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: gap.sm,
  },
});
