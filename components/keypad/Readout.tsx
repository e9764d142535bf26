import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText, textStyles } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { FieldError, useAnnouncement } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { keepFocus } from '@/components/ui/TapShield';
import { colour, gap, size } from '@/constants/tokens';
import { measureOf, previewEntry } from '@/lib/forms/entry';
import { chooseReading, typedText } from '@/lib/forms/keyed-text';
import { readKeyed } from '@/lib/forms/read-field';
import { formatExactLength } from '@/lib/measure/format';
import { changeKeyed, closeKeypad, displayOf, useKeypad, type KeypadStop } from '@/stores/app/keypad';

import { TextCatcher } from './TextCatcher';

type Props = { stop: KeypadStop };

const PROMPTS = {
  ft: 'Type feet',
  in: 'Type inches',
  area: `Type sq ft, or 12' × 10'`,
  number: 'Type a number',
};

/** A longer expression is set smaller, so that the sheet grows less. */
const FITS_ONE_LINE = 26;

// Each part follows only its own text, so that a key draws two texts again and nothing else.

function Preview({ stop: { field } }: Props) {
  const preview = useKeypad((keypad) => {
    const { reading, held } = keypad;
    if (reading.kind === 'error' || reading.kind === 'ask') return null;
    const { value, style } =
      reading.kind === 'value' ? reading : readKeyed(field, reading.kind === 'empty' ? '' : held);
    return value ? previewEntry(field, { value, style }, displayOf(keypad)) : '';
  });
  const touched = useKeypad(({ keyed }) => keyed.length > 0);
  useAnnouncement(preview);
  return (
    <AppText
      testID="keypad-preview"
      role="status"
      variant="figure"
      tint={touched ? colour.text : colour.muted}
      // With nothing to preview, the cause takes this room and the sheet keeps its height.
      style={preview === null ? styles.gone : styles.preview}
    >
      {preview}
    </AppText>
  );
}

function Expression({ stop }: Props) {
  const typed = useKeypad(({ keyed }) => typedText(keyed));
  return (
    <AppText
      testID="keypad-expression"
      tint={typed ? colour.second : colour.muted}
      style={typed.length > FITS_ONE_LINE ? styles.longExpression : styles.expression}
    >
      {typed || PROMPTS[measureOf(stop.field)]}
    </AppText>
  );
}

function Cause() {
  const error = useKeypad(({ reading }) => reading.kind === 'error' && reading.error);
  return error ? <FieldError testID="keypad-error" message={error} /> : null;
}

function Offers() {
  const reading = useKeypad(({ reading: now }) => ('offers' in now && now.offers.length ? now : null));
  const asks = reading?.kind === 'ask';
  useAnnouncement(asks ? 'Choose which length you mean' : null);
  if (!reading) return null;
  return (
    <View {...keepFocus} style={styles.offers}>
      <AppText variant="small">{asks ? 'Which one?' : 'Or'}</AppText>
      {reading.offers.map(({ term, index, length }) => (
        <Chip
          key={index}
          testID="keypad-reading"
          label={formatExactLength(length)}
          grow={asks}
          onPress={() => changeKeyed((keyed) => chooseReading(keyed, term, index))}
        />
      ))}
    </View>
  );
}

/** The field's name, the value so far, what was typed, and the way out that changes nothing. */
export const Readout = memo(function Readout({ stop }: Props) {
  const accent = useAccent();
  return (
    <View style={styles.readout}>
      <View style={styles.top}>
        <View style={styles.words}>
          <TextCatcher stop={stop} />
          <View style={styles.lines}>
            <View style={styles.firstLine}>
              <AppText variant="label" role="heading" aria-level={1} tint={accent} style={styles.name}>
                {stop.label}
              </AppText>
              <Preview stop={stop} />
            </View>
            <Expression stop={stop} />
            <Cause />
          </View>
        </View>
        <IconButton testID="keypad-cancel" look="plain" icon="close" label="Cancel" onPress={closeKeypad} />
      </View>
      <Offers />
    </View>
  );
});

const sized = (points: number, leading: number) => ({
  fontSize: points,
  lineHeight: Math.round(points * leading),
});
const preview = sized(textStyles.figure.fontSize * 1.2, 1.15);

const styles = StyleSheet.create({
  readout: { gap: gap.xs, paddingLeft: gap.sm, paddingBottom: gap.xs },
  top: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, minHeight: size.target + gap.xs },
  // A long press goes through to the input, for its Paste menu.
  lines: { pointerEvents: 'none' },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
  name: { flexShrink: 1 },
  preview: { ...preview, minHeight: preview.lineHeight, flexShrink: 1, marginLeft: 'auto' },
  gone: { display: 'none' },
  expression: sized(textStyles.title.fontSize, 1.2),
  longExpression: sized(textStyles.body.fontSize, 1.2),
  offers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
});
