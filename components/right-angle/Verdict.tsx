import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/Callout';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colour, corner, gap, tintedEdge, tintedFill } from '@/constants/tokens';
import type { Verdict } from '@/lib/calculators/right-angle/judging';

const LOOKS: Record<Verdict, { icon: IconName; tint: string }> = {
  square: { icon: 'checkmark-done-circle', tint: colour.good },
  within: { icon: 'checkmark-circle-outline', tint: colour.good },
  out: { icon: 'warning-outline', tint: colour.warning },
  conflict: { icon: 'help-circle-outline', tint: colour.error },
  unproven: { icon: 'help-circle-outline', tint: colour.warning },
};

export const VerdictIcon = ({ verdict }: { verdict: Verdict }) => (
  <Icon name={LOOKS[verdict].icon} tint={LOOKS[verdict].tint} size={26} />
);

type Props = {
  verdict: Verdict;
  title: string;
  finding: string;
  instructions?: string[];
  /** The instructions are moves, to be read from the stake. */
  large?: boolean;
  stale: boolean;
  children?: ReactNode;
};

/** The verdict, what the tape showed, and what to do about it in the largest words. */
export function VerdictPanel({ verdict, title, finding, instructions = [], large, stale, children }: Props) {
  useAnnouncement(stale ? null : [`${title}.`, finding, ...instructions].join(' '));
  const tint = stale ? colour.muted : LOOKS[verdict].tint;
  return (
    <View
      role="status"
      style={[styles.box, { backgroundColor: tintedFill(tint), borderColor: tintedEdge(tint) }]}
    >
      <View style={styles.head}>
        <VerdictIcon verdict={verdict} />
        <AppText testID="verdict" variant="title" style={styles.words}>
          {title}
        </AppText>
      </View>
      <AppText tint={colour.text}>{finding}</AppText>
      {instructions.map((sentence) => (
        <AppText key={sentence} testID="instruction" variant={large && !stale ? 'input' : 'strong'}>
          {sentence}
        </AppText>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: gap.xs + 2, padding: gap.md, borderRadius: corner.tile, borderWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1 },
});
