import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldGrid } from '@/components/form/FieldGrid';
import { useFormActions, useFormState } from '@/components/form/form-context';
import { PickerRow } from '@/components/form/PickerRow';
import { KeyedField } from '@/components/keypad/KeyedField';
import { AppText } from '@/components/ui/AppText';
import { Labelled } from '@/components/ui/Labelled';
import { Toggle } from '@/components/ui/Toggle';
import { gap } from '@/constants/tokens';
import { boardName, SHEETS, sizesOf, type BoardType } from '@/lib/calculators/drywall/boards';
import { COUNT_FIELDS } from '@/lib/calculators/drywall/fields';
import { isWide } from '@/lib/calculators/drywall/stock';
import { setTally, tallyOf } from '@/lib/calculators/drywall/tally';
import { textScale } from '@/lib/device/text-scale';
import { formatCount } from '@/lib/measure/format';

const TYPES = COUNT_FIELDS.board.options;

/** Counts sheets by length and board, a tap for each, while walking a framed house. */
export function Tally() {
  const { edit, currentForm } = useFormActions();
  const { form, errors, refusals } = useFormState();
  const sheetsOf = (type: BoardType, sizes = sizesOf(type)) =>
    sizes.reduce((total, size) => total + (Number(tallyOf(form, { type, size })) || 0), 0);
  const [type, setType] = useState(() => TYPES.find(({ value }) => sheetsOf(value))?.value ?? 'regular');
  const [wantsWide, setWantsWide] = useState(false);
  const wide = sizesOf(type).filter(isWide);
  const hasWide = sheetsOf(type, wide) > 0;
  const error = errors.find(({ path }) => path.startsWith('tally'));
  const boards = TYPES.map(({ value, label }) => ({
    value,
    label,
    detail: sheetsOf(value) ? formatCount(sheetsOf(value), 'sheet') : undefined,
  }));

  return (
    <View style={styles.stack}>
      <PickerRow
        label="Board"
        options={boards}
        value={type}
        onChange={(chosen) => setType(TYPES.find(({ value }) => value === chosen)?.value ?? type)}
        testID="tally-board"
      />
      <FieldGrid>
        {sizesOf(type)
          .filter((size) => wantsWide || hasWide || !isWide(size))
          .map((size) => (
            <KeyedField
              key={`${type}-${size}`}
              id={`tally-${size}`}
              field={{ ...COUNT_FIELDS.count, label: SHEETS[size].label }}
              fullLabel={boardName({ type, size })}
              text={tallyOf(form, { type, size })}
              onChange={(count) => edit(setTally(currentForm(), { type, size }, count))}
              style={[styles.count, { flexBasis: 150 * textScale() }]}
            />
          ))}
      </FieldGrid>
      {wide.length > 0 && !hasWide && (
        <Toggle label={'Count 54" board too'} value={wantsWide} onChange={setWantsWide} testID="tally-wide" />
      )}
      <Labelled error={error?.message} attention={error !== undefined && refusals}>
        <AppText testID="tally-total" variant="title">
          {`${formatCount(
            TYPES.reduce((total, { value }) => total + sheetsOf(value), 0),
            'sheet',
          )} so far`}
        </AppText>
        {boards.map(
          ({ label, detail }) =>
            detail && <AppText key={label} variant="small">{`${label}: ${detail}`}</AppText>,
        )}
      </Labelled>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.md }, count: { flexGrow: 1, flexShrink: 1 } });
