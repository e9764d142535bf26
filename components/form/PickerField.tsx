import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Labelled, wellStyles } from '@/components/ui/Labelled';
import { Touch } from '@/components/ui/Touch';
import { colour, gap } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import type { Option } from '@/lib/forms/fields';
import { textAt, type Path } from '@/lib/forms/form';
import { pick } from '@/stores/app/prompts';

import { useFieldMarks, useFormActions, useFormState } from './form-context';

type Props = { path: Path; label: string; options: readonly Option[]; onChange?: (value: string) => void };

/** One of many, shown on one line and chosen in a sheet. Put it in a FieldGrid. */
export function PickerField({ path, label, options, onChange }: Props) {
  const { edit } = useFormActions();
  const selected = textAt(useFormState().form, path);
  const shown = options.find(({ value }) => value === selected)?.label ?? selected;

  async function choose() {
    const value = await pick({ title: label, options, selected });
    if (value) (onChange ?? (() => edit({ [path]: value })))(value);
  }
  return (
    <Labelled {...useFieldMarks(path)} label={label} style={[styles.field, { flexBasis: 130 * textScale() }]}>
      <Touch
        testID={`field-${path}`}
        label={`${label}, ${shown}`}
        onPress={choose}
        style={[wellStyles.well, styles.well]}
      >
        <AppText variant="strong" style={styles.value}>
          {shown}
        </AppText>
        <Icon name="chevron-down" size={18} tint={colour.muted} />
      </Touch>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  well: { flexDirection: 'row', alignItems: 'center', gap: gap.xs, paddingRight: gap.sm },
  value: { flex: 1 },
});
