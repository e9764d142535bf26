import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { gap } from '@/constants/tokens';
import type { Step } from '@/lib/calculators/right-angle/outline/order';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { passedOverParts } from '@/lib/calculators/right-angle/outline/wording';

/** The pulls from A and B, in small type under the better ones that took their place. */
export function PassedOver({ plan, step }: { plan: StakePlan; step: Step }) {
  if (!step.passedOver) return null;
  return (
    <View style={styles.parts}>
      {passedOverParts(plan, step).map((part) => (
        <AppText key={part} variant="small" style={styles.part}>
          {part}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.xs },
  part: { flexShrink: 1 },
});
