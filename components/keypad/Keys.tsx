import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { keepFocus } from '@/components/ui/TapShield';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, tintedEdge, size, tintedFill } from '@/constants/tokens';
import type { KeyedField } from '@/lib/forms/fields';
import { backspace, CLEARED, pressKey } from '@/lib/forms/keyed-text';
import type { Key } from '@/lib/measure/keyed-length';
import { changeKeyed, confirmKeyed } from '@/stores/app/keypad';
import { useTapShield } from '@/stores/app/tap-shield';

type Cap = Key | 'back' | 'clear' | 'next' | 'done';

// Digits, Next and Done keep their places on every pad, so that they can be hit without looking.
// A key written twice is two columns wide.
const PADS: Record<KeyedField['kind'], Cap[][]> = {
  length: [
    ['1/2', '1/4', '1/8', '1/16', 'slash'],
    ['7', '8', '9', 'ft', 'back'],
    ['4', '5', '6', 'in', 'clear'],
    ['1', '2', '3', 'next', 'next'],
    ['0', '0', 'dot', 'done', 'done'],
  ],
  decimal: [
    ['7', '8', '9', 'back', 'back'],
    ['4', '5', '6', 'clear', 'clear'],
    ['1', '2', '3', 'next', 'next'],
    ['0', '0', 'dot', 'done', 'done'],
  ],
  count: [
    ['7', '8', '9', 'back', 'back'],
    ['4', '5', '6', 'clear', 'clear'],
    ['1', '2', '3', 'next', 'next'],
    ['0', '0', '0', 'done', 'done'],
  ],
};

const FACES: Partial<Record<Cap, [face: string, spoken: string]>> = {
  ft: ["ft '", 'ft, feet'],
  in: ['in "', 'in, inches'],
  slash: ['/', 'Fraction slash'],
  dot: ['.', 'Decimal point'],
  '1/2': ['1/2', 'Add 1/2'],
  '1/4': ['1/4', 'Add 1/4'],
  '1/8': ['1/8', 'Add 1/8'],
  '1/16': ['1/16', 'Add 1/16'],
  back: ['', 'Backspace'],
  clear: ['C', 'C, clear'],
  done: ['Done', 'Done'],
};

function press(cap: Cap): void {
  if (cap === 'next' || cap === 'done') confirmKeyed(cap);
  else
    changeKeyed((keyed) =>
      cap === 'back' ? backspace(keyed) : cap === 'clear' ? CLEARED : pressKey(keyed, cap),
    );
}

const KeyCap = memo(function KeyCap({
  cap,
  columns,
  label = cap,
  closes,
}: {
  cap: Cap;
  columns: number;
  label?: string;
  /** Pressing it closes the sheet. */
  closes: boolean;
}) {
  const accent = useAccent();
  const [face, spoken] = FACES[cap] ?? [label, label];
  const shielded = useTapShield(({ key }) => key === cap);
  const cover = closes ? 'spot' : cap === 'next' ? { key: cap } : 'nothing';
  const digit = /^\d$|dot/.test(cap);
  const tint = cap === 'clear' ? colour.error : accent;
  const fill =
    cap === 'done'
      ? { backgroundColor: accent, borderColor: accent }
      : digit || cap === 'back'
        ? styles.digit
        : { backgroundColor: tintedFill(tint), borderColor: cap === 'next' ? accent : tintedEdge(tint) };
  return (
    <View style={[styles.cell, { width: `${columns * 20}%` }]}>
      <Touch
        testID={`key-${cap}`}
        label={spoken}
        cover={cover}
        onPress={() => press(cap)}
        style={[styles.key, fill, shielded && styles.shielded]}
      >
        {cap === 'back' ? (
          <Icon name="backspace-outline" size={26} />
        ) : (
          <AppText
            aria-hidden
            variant={digit ? 'figure' : 'title'}
            tint={cap === 'done' ? colour.ink : undefined}
            numberOfLines={1}
            style={digit ? styles.digitFace : styles.face}
            allowFontScaling={false}
          >
            {face}
          </AppText>
        )}
      </Touch>
    </View>
  );
});

export const Keys = memo(function Keys({
  pad,
  nextLabel,
  last,
}: {
  pad: KeyedField['kind'];
  nextLabel: string;
  last: boolean;
}) {
  const caps = PADS[pad].flat();
  return (
    <View style={styles.pad} {...keepFocus}>
      {[...new Set(caps)].map((cap) => (
        <KeyCap
          key={cap}
          cap={cap}
          columns={caps.filter((other) => other === cap).length}
          closes={cap === 'done' || (cap === 'next' && last)}
          label={cap === 'next' ? nextLabel : undefined}
        />
      ))}
    </View>
  );
});

const MARGIN = 2.5;

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -MARGIN },
  cell: { padding: MARGIN },
  key: {
    height: size.key,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tile,
    borderWidth: 1,
  },
  shielded: { pointerEvents: 'none' },
  digit: { backgroundColor: colour.card, borderColor: colour.chipEdge },
  // Key faces are already large, and five must fit across, so they don't follow the text size.
  digitFace: { fontSize: 28, lineHeight: 34 },
  face: { fontSize: 20, lineHeight: 26 },
});
