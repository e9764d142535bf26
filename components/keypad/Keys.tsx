import { memo, useEffect, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { Icon } from '@/components/ui/Icon';
import { absorbTouches, keepFocus } from '@/components/ui/TapShield';
import type { ViewHandle } from '@/components/ui/Touch';
import { colour, corner, size, tintedEdge, tintedFill, typeface } from '@/constants/tokens';
import { OPERATORS } from '@/lib/measure/sums';
import { useTapShield } from '@/stores/app/tap-shield';

import { forgetFingers, isOperator, pressCap, useFingers } from './fingers';
import { keyEvents } from './key-events';
import { KEY_GAP, PAD_MARGIN, PADS, type Cap, type Pad } from './pads';

const FACES: Partial<Record<Cap, [face: string, spoken: string]>> = {
  ft: ["ft '", 'ft, feet'],
  in: ['in "', 'in, inches'],
  slash: ['/', 'Fraction slash'],
  dot: ['.', 'Decimal point'],
  '1/2': ['1/2', 'Add 1/2'],
  '1/4': ['1/4', 'Add 1/4'],
  '1/8': ['1/8', 'Add 1/8'],
  '1/16': ['1/16', 'Add 1/16'],
  plus: [OPERATORS.plus, 'Plus'],
  minus: [OPERATORS.minus, 'Minus'],
  times: [OPERATORS.times, 'Times'],
  divide: [OPERATORS.divide, 'Divided by'],
  equals: ['=', 'Equals'],
  back: ['', 'Backspace'],
  clear: ['C', 'C, clear'],
  done: ['Done', 'Done'],
};

const isDigit = (cap: Cap) => /^\d$|dot/.test(cap);
const isArithmetic = (cap: Cap) => isOperator(cap) || cap === 'equals';

function fillOf(cap: Cap, accent: string) {
  if (cap === 'done') return { backgroundColor: accent, borderColor: accent };
  if (isDigit(cap) || cap === 'back') return styles.digit;
  if (isArithmetic(cap)) return { backgroundColor: colour.well, borderColor: tintedEdge(accent) };
  const tint = cap === 'clear' ? colour.error : accent;
  return { backgroundColor: tintedFill(tint), borderColor: cap === 'next' ? accent : tintedEdge(tint) };
}

type KeyProps = { cap: Cap; columns: number; label?: string };

/** The part of a key that a press draws again. Its face comes in ready made. */
function KeyBody({
  cap,
  columns,
  label,
  onPress,
  children,
}: KeyProps & { onPress: () => void; children: ReactNode }) {
  const accent = useAccent();
  const pressed = useFingers(({ down }) => down.some((finger) => finger.cap === cap));
  const shielded = useTapShield(({ key }) => key?.name === cap);
  const width = { flexGrow: columns, flexBasis: columns * (size.target + KEY_GAP) - KEY_GAP };
  return (
    <View
      {...keyEvents(cap, onPress)}
      testID={`key-${cap}`}
      role="button"
      aria-label={label}
      style={[styles.key, width, fillOf(cap, accent), pressed && styles.pressed, shielded && styles.shielded]}
    >
      {children}
    </View>
  );
}

const KeyCap = memo(function KeyCap({ cap, label = cap, ...rest }: KeyProps) {
  const accent = useAccent();
  const [face, spoken] = FACES[cap] ?? [label, label];
  const color = cap === 'done' ? colour.ink : isArithmetic(cap) ? accent : colour.text;
  return (
    <KeyBody {...rest} cap={cap} label={spoken} onPress={() => pressCap(cap, null)}>
      {cap === 'back' ? (
        <Icon name="backspace-outline" size={26} />
      ) : (
        <Text
          aria-hidden
          numberOfLines={1}
          allowFontScaling={false}
          style={[isDigit(cap) || isArithmetic(cap) ? styles.largeFace : styles.face, { color }]}
        >
          {face}
        </Text>
      )}
    </KeyBody>
  );
});

type Props = { pad: Pad; nextLabel: string; ref: Ref<ViewHandle> };

export const Keys = memo(function Keys({ pad, nextLabel, ref }: Props) {
  useEffect(() => forgetFingers, [pad]);
  return (
    <View ref={ref} collapsable={false} {...keepFocus} testID="keypad-keys" style={styles.pad}>
      {PADS[pad].map((caps) => (
        <View key={caps[0]} ref={absorbTouches} style={styles.row}>
          {[...new Set(caps)].map((cap) => (
            <KeyCap
              key={cap}
              cap={cap}
              columns={caps.filter((other) => other === cap).length}
              label={cap === 'next' ? nextLabel : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // A browser would take a glove's small slide for a scroll, and cancel the key.
  pad: { gap: KEY_GAP, marginHorizontal: PAD_MARGIN, ...(Platform.OS === 'web' && { touchAction: 'none' }) },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    height: size.key,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tile,
    borderWidth: 1,
    userSelect: 'none',
    cursor: 'pointer',
  },
  pressed: { opacity: 0.6 },
  shielded: { pointerEvents: 'none' },
  digit: { backgroundColor: colour.card, borderColor: colour.chipEdge },
  // Key faces are already large, and six must fit across, so they don't follow the text size.
  largeFace: { fontFamily: typeface.bold, fontSize: 28, lineHeight: 34 },
  face: { fontFamily: typeface.bold, fontSize: 18, lineHeight: 24 },
});
