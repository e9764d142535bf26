import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText, pointsToFit } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { keepFocus } from '@/components/ui/TapShield';
import { colour, gap, size, typeSize } from '@/constants/tokens';
import { measureOf, previewEntry } from '@/lib/forms/entry';
import { chooseReading, typedText } from '@/lib/forms/keyed-text';
import { readKeyed } from '@/lib/forms/read-field';
import type { KeyedValue } from '@/lib/forms/read-keyed-text';
import { formatExactLength } from '@/lib/measure/format';
import { changeKeyed, closeKeypad, displayOf, useKeypad, type KeypadStop } from '@/stores/app/keypad';

import { useFit, type Fit } from './fit';
import { TextCatcher } from './TextCatcher';

type Props = { stop: KeypadStop; fit: Fit };

const PROMPTS = {
  ft: 'Type feet',
  in: 'Type inches',
  area: `Type sq ft, or 12' × 10'`,
  number: 'Type a number',
  any: 'Type inches, or a sum',
};

/** A longer expression is set smaller, so that the sheet grows less. */
const FITS_ONE_LINE = 26;

const PREVIEW_POINTS = 26;
/** The preview is large already, so it follows the text size only this far. */
const PREVIEW_GROWTH = 1.4;
/** The margins and the Cancel button beside the readout's words. */
const BESIDE_WORDS = 3 * gap.sm + size.target;

/** The words follow the text size only as far as there is room, so their size is set here and not by the system. */
function sized(points: number, leading: number) {
  const fontSize = Math.round(points);
  return { fontSize, lineHeight: Math.round(fontSize * leading) };
}

const hasOffers = (reading: KeyedValue): reading is Extract<KeyedValue, { offers: unknown }> =>
  'offers' in reading && reading.offers.length > 0;

// Each part follows only its own text, so that a key draws two texts again and nothing else.

function Preview({ stop: { field }, fit }: Props) {
  const preview = useKeypad((keypad) => {
    const { reading, fieldText } = keypad;
    if (reading.kind === 'error' || reading.kind === 'ask') return null;
    const { value, style } =
      reading.kind === 'value' ? reading : readKeyed(field, reading.kind === 'empty' ? '' : fieldText);
    return value ? previewEntry(field, { value, style }, displayOf(keypad)) : '';
  });
  const touched = useKeypad(({ keyed }) => keyed.length > 0);
  useAnnouncement(preview);
  const largest = Math.round(PREVIEW_POINTS * Math.min(fit.textGrowth, PREVIEW_GROWTH));
  const fontSize = Math.min(largest, pointsToFit(preview ?? '', fit.readoutWidth - BESIDE_WORDS));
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

/** Where a long expression has no room, its first lines go out at the top, and the keys and the field stay in view. */
function Expression({ stop, fit }: Props) {
  const typed = useKeypad(({ keyed }) => typedText(keyed));
  const measure = measureOf(stop.field);
  const ownButtons = Boolean(stop.actions) || measure === 'any';
  const buttonRows = useKeypad(({ reading }) => Number(hasOffers(reading)) + Number(ownButtons));
  const type = sized((typed.length > FITS_ONE_LINE ? typeSize.body : typeSize.title) * fit.textGrowth, 1.2);
  const room = fit.roomForExpression - buttonRows * (size.target + gap.xs);
  const lines = Math.max(1, Math.floor(room / type.lineHeight));
  return (
    <View style={[styles.window, { maxHeight: lines * type.lineHeight }]}>
      <AppText
        testID="keypad-expression"
        tint={typed ? colour.second : colour.muted}
        maxFontSizeMultiplier={1}
        style={type}
      >
        {typed || PROMPTS[measure]}
      </AppText>
    </View>
  );
}

const REMARKS = {
  error: { testID: 'keypad-error', icon: 'alert-circle-outline', tint: colour.error },
  caution: { testID: 'keypad-caution', icon: 'warning-outline', tint: colour.warning },
} as const;

/** Why what was keyed can't be read, or a likely slip in what can. */
function Remark({ fit }: Pick<Props, 'fit'>) {
  const error = useKeypad(({ reading }) => (reading.kind === 'error' ? reading.error : undefined));
  const caution = useKeypad(({ reading }) => (reading.kind === 'value' ? reading.caution : undefined));
  const message = error ?? caution;
  useAnnouncement(message);
  if (!message) return null;
  const { testID, icon, tint } = REMARKS[error ? 'error' : 'caution'];
  return (
    <View role="alert" style={styles.remark}>
      <Icon name={icon} size={18} tint={tint} />
      <AppText
        testID={testID}
        variant="small"
        tint={tint}
        maxFontSizeMultiplier={1}
        style={[styles.remarkWords, sized(typeSize.small * fit.textGrowth, 1.35)]}
      >
        {message}
      </AppText>
    </View>
  );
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
export const Readout = memo(function Readout({ stop }: Pick<Props, 'stop'>) {
  const accent = useAccent();
  const fit = useFit();
  return (
    <View style={styles.readout}>
      <View style={styles.top}>
        <View style={styles.words}>
          <TextCatcher stop={stop} />
          <View style={styles.lines}>
            <View style={styles.firstLine}>
              <AppText
                variant="label"
                role="heading"
                aria-level={1}
                tint={accent}
                maxFontSizeMultiplier={1}
                style={[styles.name, sized(typeSize.label * fit.textGrowth, 1.35)]}
              >
                {stop.label}
              </AppText>
              <Preview stop={stop} fit={fit} />
            </View>
            <Expression stop={stop} fit={fit} />
            <Remark fit={fit} />
          </View>
        </View>
        <IconButton testID="keypad-cancel" look="plain" icon="close" label="Cancel" onPress={closeKeypad} />
      </View>
      <Offers />
    </View>
  );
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
  remark: { flexDirection: 'row', gap: gap.sm },
  remarkWords: { flex: 1, minWidth: 0 },
  offers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
});
