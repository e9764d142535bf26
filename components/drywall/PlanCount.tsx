import { StyleSheet } from 'react-native';

import { Summary } from '@/components/calculator/Summary';
import type { ResultViewProps } from '@/components/calculator/views';
import { useFormActions } from '@/components/form/form-context';
import { openPlan } from '@/components/plan/PlanButton';
import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap } from '@/constants/tokens';
import { countText, shortageText, type Cover } from '@/lib/calculators/drywall/cover';
import { hasPlan } from '@/lib/calculators/drywall/room-plan';
import { totalSheets } from '@/lib/calculators/drywall/takeoff';
import { formatCount } from '@/lib/measure/format';

import { useRoomPlan } from './use-room-plan';

function Shortage({ cover, stale }: { cover: Cover; stale: boolean }) {
  const { applyResultChoice } = useFormActions();
  const { shortages, topUp } = cover;
  const message = shortageText(cover);
  useAnnouncement(message);
  return (
    <Callout testID="plan-shortage" tone="warning" message={message}>
      <Button
        testID="add-sheets"
        label={`Add ${formatCount(totalSheets(shortages), 'sheet')}`}
        disabled={stale}
        onPress={() => applyResultChoice(topUp)}
      />
    </Callout>
  );
}

/** Under the gold number: what the hanging plan takes, and how to cover it when the order falls short. */
export function PlanCount({ calculation, stale, editing }: ResultViewProps) {
  const accent = useAccent();
  const roomPlan = useRoomPlan(calculation);
  const cover = roomPlan?.calculation === calculation ? roomPlan.hanging?.cover : undefined;
  const text = cover ? countText(cover) : 'Laying out the sheets…';
  return (
    <>
      {hasPlan(calculation) && roomPlan !== null && (
        <Touch
          testID="plan-count"
          label={`${text}. Show the plan`}
          onPress={() => openPlan(editing)}
          style={styles.line}
        >
          <Icon name="grid-outline" size={20} tint={accent} />
          <AppText variant="strong" style={styles.words}>
            {text}
          </AppText>
          <Icon name="chevron-forward" size={20} tint={colour.muted} />
        </Touch>
      )}
      {cover && cover.shortages.length > 0 && <Shortage cover={cover} stale={stale} />}
      <Summary calculation={calculation} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.tile,
    backgroundColor: colour.well,
  },
  words: { flex: 1 },
});
