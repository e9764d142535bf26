import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colour, corner, gap, tintedEdge, tintedFill } from '@/constants/tokens';
import type { Check, Verdict } from '@/lib/calculators/right-angle/check';
import type { Layout } from '@/lib/calculators/right-angle/layout';
import { finding, instructions, VERDICT_WORDS } from '@/lib/calculators/right-angle/wording';

const LOOKS: Record<Verdict, { icon: IconName; tint: string }> = {
  square: { icon: 'checkmark-done-circle', tint: colour.good },
  within: { icon: 'checkmark-circle-outline', tint: colour.good },
  out: { icon: 'warning-outline', tint: colour.warning },
  conflict: { icon: 'help-circle-outline', tint: colour.error },
};

export const VerdictIcon = ({ verdict }: { verdict: Verdict }) => (
  <Icon name={LOOKS[verdict].icon} tint={LOOKS[verdict].tint} size={26} />
);

/** The verdict, what the tape showed, and what to do about it in the largest words. */
export function VerdictPanel({ layout, check, stale }: { layout: Layout; check: Check; stale: boolean }) {
  const tint = stale ? colour.muted : LOOKS[check.verdict].tint;
  return (
    <View
      role="status"
      style={[styles.box, { backgroundColor: tintedFill(tint), borderColor: tintedEdge(tint) }]}
    >
      <View style={styles.head}>
        <VerdictIcon verdict={check.verdict} />
        <AppText testID="verdict" variant="title" style={styles.words}>
          {VERDICT_WORDS[check.verdict]}
        </AppText>
      </View>
      <AppText tint={colour.text}>{finding(layout, check)}</AppText>
      {instructions(layout, check).map((sentence) => (
        <AppText
          key={sentence}
          testID="instruction"
          variant={check.moves.length && !stale ? 'input' : 'strong'}
        >
          {sentence}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: gap.xs + 2, padding: gap.md, borderRadius: corner.tile, borderWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1 },
});
