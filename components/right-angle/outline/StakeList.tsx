import { memo, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Heading } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, gap, size, tintedFill } from '@/constants/tokens';
import { unusualPlace } from '@/lib/calculators/right-angle/outline/answer';
import type { Step } from '@/lib/calculators/right-angle/outline/order';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { pullWords, stakeTitle } from '@/lib/calculators/right-angle/outline/wording';
import { vibrate } from '@/stores/app/vibrate';

import { TapeChoice } from '../Choices';
import { PassedOver } from './PassedOver';
import { Proofs } from './Proofs';
import type { StakeOut } from './use-stake-out';

const BATCH = 10;

/** How many rows to draw so far. The list starts below the plan, so the plan never waits for it. */
function useRowsDrawn(total: number): number {
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    if (drawn < total) startTransition(() => setDrawn(drawn + BATCH));
  }, [drawn, total]);
  return drawn;
}

type RowProps = Pick<StakeOut, 'pick' | 'toggle'> & {
  plan: StakePlan;
  step: Step;
  set: boolean;
  inHand: boolean;
};

const StakeRow = memo(function StakeRow({ plan, step, set, inHand, pick, toggle }: RowProps) {
  const accent = useAccent();
  const { stake, pulls } = step;
  const title = stakeTitle(stake, plan);
  const place = unusualPlace(plan, step);
  return (
    <View style={[styles.row, inHand && { backgroundColor: tintedFill(accent) }]}>
      <Touch
        testID={`stake-${stake.name}`}
        label={[title, pullWords(plan, pulls), place].filter(Boolean).join(', ')}
        onPress={() => pick(step, true)}
        style={styles.words}
      >
        <AppText variant="small" tint={inHand ? accent : undefined}>
          {title}
        </AppText>
        <View style={styles.pulls}>
          {pulls.map(({ from, length }) => (
            <AppText
              key={from.name}
              variant="strong"
              tint={set ? colour.muted : undefined}
              style={styles.pull}
            >
              {`${plan.ruler.read(length)} from ${from.name}`}
            </AppText>
          ))}
        </View>
        {place ? (
          <AppText variant="small" tint={colour.second}>
            {place}
          </AppText>
        ) : null}
        <PassedOver plan={plan} step={step} />
      </Touch>
      <Touch
        testID={`tick-${stake.name}`}
        role="checkbox"
        aria-checked={set}
        label={`${title} is set`}
        onPress={() => {
          vibrate('choice');
          toggle(step);
        }}
        style={styles.tick}
      >
        <Icon name={set ? 'checkbox' : 'square-outline'} size={28} tint={set ? colour.good : colour.muted} />
      </Touch>
    </View>
  );
});

/** Every pull in the order of work, ending with the checks that prove it square. */
export function StakeList({ plan, work, stale }: { plan: StakePlan; work: StakeOut; stale: boolean }) {
  const { steps, choices } = plan;
  const drawn = useRowsDrawn(steps.length);
  return (
    <Card title={`Stake-out: ${work.setCount} of ${steps.length} set`}>
      <TapeChoice value={choices.tape} stale={stale} />
      <View testID="stake-out">
        {steps.slice(0, drawn).map((step) => (
          <StakeRow
            key={step.stake.name}
            plan={plan}
            step={step}
            set={work.isSet(step)}
            inHand={step === work.focus}
            pick={work.pick}
            toggle={work.toggle}
          />
        ))}
        <View style={styles.proofs}>
          <Heading>Prove it square</Heading>
          {drawn >= steps.length && <Proofs plan={plan} />}
        </View>
      </View>
      {work.setCount > 0 && (
        <Button testID="clear-ticks" look="plain" label="Clear the check marks" onPress={work.clear} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginHorizontal: -gap.lg,
    paddingLeft: gap.lg,
    paddingRight: gap.sm,
    borderTopWidth: 1,
    borderTopColor: colour.edge,
  },
  words: { flex: 1, justifyContent: 'center', paddingVertical: gap.sm },
  pulls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.lg },
  pull: { flexShrink: 1 },
  tick: { width: size.target, alignItems: 'center', justifyContent: 'center' },
  proofs: {
    marginHorizontal: -gap.lg,
    paddingHorizontal: gap.lg,
    gap: gap.sm,
    paddingTop: gap.md,
    borderTopWidth: 1,
    borderTopColor: colour.edge,
  },
});
