import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { colour, corner, gap } from '@/constants/tokens';
import type { SurfacePlan } from '@/lib/calculators/drywall/plan';
import { total } from '@/lib/lists';
import { formatAmount, formatCount } from '@/lib/measure/format';

type Props = { surfacePlans: readonly SurfacePlan[]; sheets: number; done: number };

export function Progress({ surfacePlans, sheets, done }: Props) {
  const accent = useAccent();
  const count = total(surfacePlans, ({ pieces }) => pieces.length);
  const joints = total(surfacePlans, ({ buttJoints }) => buttJoints);
  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        <AppText variant="small">{`${formatCount(sheets, 'sheet')} · ${formatCount(joints, 'butt joint')}`}</AppText>
        <AppText
          testID="plan-progress"
          variant="strong"
        >{`${formatAmount(done)} of ${formatCount(count, 'piece')} hung`}</AppText>
      </View>
      <View style={styles.track}>
        <View style={{ flex: done, backgroundColor: accent }} />
        <View style={{ flex: count - done }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: gap.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.md,
  },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: corner.pill,
    overflow: 'hidden',
    backgroundColor: colour.edge,
  },
});
