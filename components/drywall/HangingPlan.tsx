import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormActions, useFormState } from '@/components/form/form-context';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { gap } from '@/constants/tokens';
import { measureCounted } from '@/lib/calculators/drywall/edits';
import { tooLargeText } from '@/lib/calculators/drywall/plan/wording';
import type { Hanging } from '@/lib/calculators/drywall/room-plan';
import { itemsAt } from '@/lib/forms/form';
import { formatCount } from '@/lib/measure/format';
import { useCutTicks } from '@/stores/calculator/cut-ticks';

import { CutList } from './CutList';
import { toOpening, toPlan } from './jumps';
import { SurfacePlans } from './SurfacePlans';

function Unplaced({ count, stale }: { count: number; stale: boolean }) {
  const { edit } = useFormActions();
  const { form } = useFormState();
  function place() {
    const changes = measureCounted(form);
    edit(changes);
    toOpening.go(itemsAt(changes, 'openings').findIndex(({ position }) => !position));
  }
  return (
    <Callout
      testID="plan-unplaced"
      tone="note"
      message={`${formatCount(count, 'opening has', 'openings have')} no position, so the plan hangs the walls solid there.`}
    >
      <Button
        testID="place-openings"
        label={count === 1 ? 'Place it' : 'Place them'}
        disabled={stale}
        onPress={place}
      />
    </Callout>
  );
}

export const HangingPlan = memo(function HangingPlan({
  plan,
  planId,
  cover,
  stale,
}: Hanging & { stale: boolean }) {
  const reveal = useReveal();
  const top = useRef<ViewHandle>(null);
  toPlan.useArrival(() => reveal(top.current, 'top'));
  useEffect(() => void useCutTicks.load(), []);
  const drawn = plan.sheets.length > 0;

  return (
    <View ref={top} collapsable={false} testID="hanging-plan" style={styles.stack}>
      <Card title="Hanging plan">
        {stale && (
          <Callout tone="warning" message="Out of date: don't cut from it until you press Calculate." />
        )}
        {tooLargeText(plan.tooLarge).map((message) => (
          <Callout key={message} tone="note" message={message} />
        ))}
        {!drawn && !plan.tooLarge.length && (
          <Callout
            tone="note"
            message="There is nothing to draw: a plan needs a wall, or a ceiling's length and width."
          />
        )}
        {drawn && cover.unplaced > 0 && <Unplaced count={cover.unplaced} stale={stale} />}
        {drawn && <SurfacePlans plan={plan} planId={planId} />}
      </Card>
      {drawn && <CutList plan={plan} planId={planId} />}
    </View>
  );
});

const styles = StyleSheet.create({ stack: { gap: gap.md } });
