import { memo } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccent } from '@/components/ui/accent';
import { AppText, pointsToFit, textStyles } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { FieldError, useAnnouncement } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { keepFocus } from '@/components/ui/TapShield';
import { colour, gap, size } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { measureOf, previewEntry } from '@/lib/forms/entry';
import { chooseReading, typedText } from '@/lib/forms/keyed-text';
import { readKeyed } from '@/lib/forms/read-field';
import type { KeyedValue } from '@/lib/forms/read-keyed-text';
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

const PREVIEW_POINTS = 26;
/** The preview is large already, so it follows the text size only this far. */
const PREVIEW_GROWTH = 1.4;
/** The margins and the Cancel button beside the readout's words. */
const BESIDE_WORDS = 3 * gap.sm + size.target;
/** The title bar, the field, the rest of the readout and five rows of keys. The expression has what is left. */
const BESIDE_EXPRESSION = 484;

const TWO_LINES = 44;

const hasOffers = (reading: KeyedValue): reading is Extract<KeyedValue, { offers: unknown }> =>
  'offers' in reading && reading.offers.length > 0;

// Each part follows only its own text, so that a key draws two texts again and nothing else.

function Preview({ stop: { field }, room }: Props & { room: number }) {
  const preview = useKeypad((keypad) => {
    const { reading, fieldText } = keypad;
    if (reading.kind === 'error' || reading.kind === 'ask') return null;
    const { value, style } =
      reading.kind === 'value' ? reading : readKeyed(field, reading.kind === 'empty' ? '' : fieldText);
    return value ? previewEntry(field, { value, style }, displayOf(keypad)) : '';
  });
  const touched = useKeypad(({ keyed }) => keyed.length > 0);
  useAnnouncement(preview);
  const largest = Math.round(PREVIEW_POINTS * Math.min(textScale(), PREVIEW_GROWTH));
  const fontSize = Math.min(largest, pointsToFit(preview ?? '', room));
  const { lineHeight } = sized(largest, 1.15);
  return (
    <AppText
      testID="keypad-preview"
      role="status"
      variant="figure"
      tint={touched ? colour.text : colour.muted}
      maxFontSizeMultiplier={1}
      // With nothing to preview, the cause takes this room and the sheet keeps its height.
      style={
        preview === null ? styles.gone : [styles.preview, { fontSize, lineHeight, minHeight: lineHeight }]
      }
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

/** Where a long expression has no room, its start goes out at the top, and the keys and the field stay in view. */
function ExpressionWindow({ stop }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const buttonRows = useKeypad(({ reading }) => Number(hasOffers(reading)) + Number(Boolean(stop.actions)));
  const left =
    useWindowDimensions().height - top - bottom - BESIDE_EXPRESSION - buttonRows * (size.target + gap.xs);
  return (
    <View style={[styles.window, { maxHeight: Math.max(left, TWO_LINES * textScale()) }]}>
      <Expression stop={stop} />
    </View>
  );
}

function Cause() {
  const error = useKeypad(({ reading }) => reading.kind === 'error' && reading.error);
  return error ? <FieldError testID="keypad-error" message={error} /> : null;
}

function Offers() {
  const reading = useKeypad(({ reading: now }) => (hasOffers(now) ? now : null));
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
  const room = useWindowDimensions().width - BESIDE_WORDS;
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
              <Preview stop={stop} room={room} />
            </View>
            <ExpressionWindow stop={stop} />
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

const styles = StyleSheet.create({
  readout: { gap: gap.xs, paddingLeft: gap.sm, paddingBottom: gap.xs },
  top: { flexDirection: 'row', alignItems: 'center' },
  // As high as the name, the expression and a cause, so that a half-typed fraction does not move the sheet.
  words: { flex: 1, minHeight: size.key, justifyContent: 'flex-end' },
  // A long press goes through to the input, for its Paste menu.
  lines: { pointerEvents: 'none' },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
  name: { flexShrink: 1 },
  preview: { flexShrink: 1, marginLeft: 'auto' },
  // On a phone `scroll` only clips, and lets the text keep its full height. With `hidden` it would lose its end.
  window: { justifyContent: 'flex-end', overflow: Platform.OS === 'web' ? 'hidden' : 'scroll' },
  gone: { display: 'none' },
  expression: sized(textStyles.title.fontSize, 1.2),
  longExpression: sized(textStyles.body.fontSize, 1.2),
  offers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
});
