import { StyleSheet, TextInput, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText, textStyles } from '@/components/ui/AppText';
import { FieldError, useAnnouncement } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { colour, gap, size } from '@/constants/tokens';
import type { KeyedField } from '@/lib/forms/fields';
import { readKeyedText, typedText, typeText, type KeyedValue } from '@/lib/forms/keyed-text';
import { readKeyed, withUnit } from '@/lib/forms/read-field';
import { formatDecimalFeet, formatExactLength, formatExactNumber } from '@/lib/measure/format';
import { attempt } from '@/stores/app/failures';
import { changeKeyed, confirmKeyed, useKeypad, type KeypadStop } from '@/stores/app/keypad';

function previewOf({ field, text }: KeypadStop, reading: KeyedValue, decimalFeet: boolean): string {
  const value =
    reading.kind === 'value' ? reading.value : reading.kind === 'untouched' && readKeyed(field, text).value;
  if (!value) return '';
  if (decimalFeet && field.kind === 'length') return formatDecimalFeet(value);
  return field.kind === 'length' ? formatExactLength(value) : withUnit(field, formatExactNumber(value));
}

const promptFor = (field: KeyedField) =>
  field.kind !== 'length' ? 'Type a number' : field.bare === 'ft' ? 'Type feet' : 'Type inches';

/** The field's name, what was typed, and what it was read as. */
export function Readout({ stop }: { stop: KeypadStop }) {
  const accent = useAccent();
  const keyed = useKeypad((keypad) => keypad.keyed);
  const reading = readKeyedText(stop.field, keyed);
  const decimalFeet = useKeypad((keypad) => stop.decimalFeet ?? keypad.decimalFeet);
  const preview = previewOf(stop, reading, decimalFeet);
  const offers = 'offers' in reading ? reading.offers : [];
  useAnnouncement(reading.kind === 'ask' ? 'Choose which length you mean' : preview);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.typed}>
          <AppText variant="label" role="heading" aria-level={1} tint={accent}>
            {stop.label}
          </AppText>
          <TextInput
            testID="keypad-input"
            aria-label={stop.label}
            value={typedText(keyed)}
            placeholder={promptFor(stop.field)}
            placeholderTextColor={colour.muted}
            selectionColor={accent}
            onChangeText={(text) => changeKeyed((before) => typeText(before, text))}
            onSubmitEditing={() => attempt(() => confirmKeyed('next'))}
            submitBehavior="submit"
            blurOnSubmit={false}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            autoComplete="off"
            inputMode="none"
            showSoftInputOnFocus={false}
            style={styles.input}
          />
        </View>
        <AppText
          testID="keypad-preview"
          role="status"
          variant="figure"
          tint={keyed.touched ? colour.text : colour.muted}
          style={styles.preview}
        >
          {preview}
        </AppText>
      </View>
      {reading.kind === 'error' && (
        <View style={styles.under}>
          <FieldError testID="keypad-error" message={reading.error} />
        </View>
      )}
      {offers.length > 0 && (
        <View style={[styles.row, styles.under]}>
          <AppText variant="small">{reading.kind === 'ask' ? 'Which one?' : 'Or'}</AppText>
          {offers.map(({ index, length }) => (
            <Chip
              key={index}
              testID="keypad-reading"
              label={formatExactLength(length)}
              grow={reading.kind === 'ask'}
              onPress={() => changeKeyed((before) => ({ ...before, chosen: index }))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.sm,
    paddingHorizontal: gap.sm,
  },
  typed: { flexGrow: 1, flexBasis: 100 },
  input: {
    minHeight: size.target,
    marginTop: -gap.sm,
    padding: 0,
    color: colour.second,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.title.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  preview: {
    flexShrink: 1,
    marginLeft: 'auto',
    fontSize: textStyles.figure.fontSize * 1.3,
    lineHeight: textStyles.figure.lineHeight * 1.3,
  },
  under: { paddingHorizontal: gap.sm, paddingBottom: gap.sm },
});
