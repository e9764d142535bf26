import { memo, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Heading } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, gap, size, tintedFill } from '@/constants/tokens';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import type { Step } from '@/lib/calculators/right-angle/outline/order';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import type { Standing } from '@/lib/calculators/right-angle/outline/progress';
import { slopeLength } from '@/lib/calculators/right-angle/outline/rods';
import {
  cautionsAt,
  levelPullWords,
  pullWords,
  slopeWords,
  stakeTitle,
  unusualPlace,
  type Caution,
} from '@/lib/calculators/right-angle/outline/wording';
import { vibrate } from '@/stores/app/vibrate';

import { TapeChoice, ToleranceChoice } from '../Choices';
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

const AGAIN = { tone: 'warning', brief: 'Pull it again.' } as const;

const SmallCaution = ({ tone, brief }: Pick<Caution, 'tone' | 'brief'>) => (
  <View style={styles.caution}>
    {tone === 'warning' && <Icon name="warning-outline" size={18} tint={colour.warning} />}
    <AppText variant="small" tint={tone === 'warning' ? colour.warning : undefined} style={styles.pull}>
      {brief}
    </AppText>
  </View>
);

type RowProps = Pick<StakeOut, 'pick' | 'toggle'> & {
  plan: StakePlan;
  step: Step;
  standing: Standing;
  inHand: boolean;
};

const StakeRow = memo(function StakeRow({ plan, step, standing, inHand, pick, toggle }: RowProps) {
  const accent = useAccent();
  const { stake, pulls } = step;
  const title = stakeTitle(stake, plan);
  const place = unusualPlace(plan, step);
  const set = standing === 'set';
  const cautions = [...(standing === 'again' ? [AGAIN] : []), ...cautionsAt(plan, step)];
  return (
    <View style={[styles.row, inHand && { backgroundColor: tintedFill(accent) }]}>
      <Touch
        testID={`stake-${stake.name}`}
        label={[title, pullWords(plan, step), place, ...cautions.map(({ brief }) => brief)]
          .filter(Boolean)
          .join(', ')}
        onPress={() => pick(step, true)}
        style={styles.words}
      >
        <AppText variant="small" tint={inHand ? accent : undefined}>
          {title}
        </AppText>
        <View style={styles.pulls}>
          {pulls.map((pull) => (
            <View key={pull.from.name} style={styles.pull}>
              <AppText variant="strong" tint={set ? colour.muted : undefined}>
                {levelPullWords(plan, pull)}
              </AppText>
              {slopeLength(plan, pull.from, stake) && (
                <AppText variant="small" tint={colour.second}>
                  {slopeWords(plan, pull.from, stake).trim()}
                </AppText>
              )}
            </View>
          ))}
        </View>
        {place ? (
          <AppText variant="small" tint={colour.second}>
            {place}
          </AppText>
        ) : null}
        {cautions.map((caution) => (
          <SmallCaution key={caution.brief} {...caution} />
        ))}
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

export const StakeTolerance = ({
  plan: { choices, ruler, tolerance },
  stale,
}: {
  plan: StakePlan;
  stale: boolean;
}) => (
  <ToleranceChoice
    value={choices.tolerance}
    stale={stale}
    ruler={ruler}
    hint={`A stake may stand ${ruler.write(tolerance)} from its place.`}
  />
);

/** Every pull in the order of work, ending with the checks that prove it square. */
export function StakeList({ plan, work, stale }: { plan: StakePlan; work: StakeOut; stale: boolean }) {
  const { steps, choices } = plan;
  const drawn = useRowsDrawn(steps.length);
  return (
    <Card
      title={`Stake-out: ${work.setCount} of ${steps.length} set${work.toPullAgain.length ? `, ${work.toPullAgain.length} to pull again` : ''}`}
    >
      <TapeChoice value={choices.tape} stale={stale} />
      {!plan.checks.length && (plan.unsure.size > 0 || choices.tolerance !== FIELDS.tolerance.initial) && (
        <StakeTolerance plan={plan} stale={stale} />
      )}
      <View testID="stake-out">
        {steps.slice(0, drawn).map((step) => (
          <StakeRow
            key={step.stake.name}
            plan={plan}
            step={step}
            standing={work.standingOf(step)}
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
      {work.setCount + work.toPullAgain.length > 0 && (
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
  caution: { flexDirection: 'row', gap: gap.xs },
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
