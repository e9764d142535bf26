import { StyleSheet, View } from 'react-native';

import { Figures } from '@/components/calculator/Summary';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import { colour, gap } from '@/constants/tokens';
import type { Row } from '@/lib/calculation/calculation';
import type { Pull, Step } from '@/lib/calculators/right-angle/outline/order';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { slopeLength } from '@/lib/calculators/right-angle/outline/rods';
import type { Stake } from '@/lib/calculators/right-angle/outline/stakes';
import { cautionsAt, placeWords, pullWords, stakeTitle } from '@/lib/calculators/right-angle/outline/wording';
import { vibrate } from '@/stores/app/vibrate';

import { Proofs } from './Proofs';
import { useStakeCheck } from './use-stake-check';
import type { StakeOut } from './use-stake-out';

type Props = { plan: StakePlan; work: StakeOut; stale: boolean };

/** On a slope the tape lies along it, so that length is the large one. */
function pullFigure(plan: StakePlan, stake: Stake, { from, length }: Pull): Row {
  const [sloped, level] = [slopeLength(plan, from, stake), plan.ruler.read(length)];
  if (sloped)
    return { label: `From ${from.name}, on the slope\n${level} level`, value: plan.ruler.read(sloped) };
  return { label: `From ${from.name}${plan.rods.size ? ', level' : ''}`, value: level };
}

function Pulls({ plan, work, stale, step }: Props & { step: Step }) {
  const askForReadings = useStakeCheck(plan, work);
  const { stake, pulls } = step;
  const cautions = cautionsAt(plan, step);
  const set = work.isSet(step);
  const checked = plan.checks.some((check) => check.stake === stake);
  useAnnouncement(
    stale
      ? null
      : `${stakeTitle(stake, plan)}: ${[pullWords(plan, step), ...cautions.map(({ message }) => message)].join('. ')}`,
  );

  function setAndGoOn() {
    vibrate('choice');
    const { steps } = plan;
    const at = steps.indexOf(step);
    if (!set) work.toggle(step);
    work.pick(
      [...steps.slice(at + 1), ...(set ? [] : steps.slice(0, at))].find(
        (other) => set || !work.isSet(other),
      ) ?? 'proofs',
    );
  }

  return (
    <>
      <Figures figures={pulls.map((pull) => pullFigure(plan, stake, pull))} />
      <AppText testID="stake-place" centred>
        {placeWords(plan, step)}
      </AppText>
      <ButtonRow>
        <Button
          testID="stake-set"
          look="filled"
          icon={set ? 'arrow-forward' : 'checkmark'}
          label={set ? 'Next stake' : 'Stake is set'}
          grow
          disabled={stale}
          onPress={setAndGoOn}
        />
        {stake.kind !== 'pin' && (
          <Button
            testID="stake-check"
            icon="resize-outline"
            label={checked ? 'Check again' : 'Check it'}
            grow
            disabled={stale}
            onPress={() => askForReadings(stake)}
          />
        )}
      </ButtonRow>
      {cautions.map(({ tone, message }) => (
        <Callout key={message} testID="stake-caution" tone={tone} message={message} />
      ))}
    </>
  );
}

/** The step in hand, large enough to read from the stake. */
export function StepCard(props: Props) {
  const { plan, work } = props;
  const { order, focus, pick } = work;
  const at = order.indexOf(focus);
  const [before, after] = [order[at - 1], order[at + 1]];
  const set = focus !== 'proofs' && work.isSet(focus);
  const again = focus !== 'proofs' && work.standingOf(focus) === 'again';
  return (
    <View testID="stake-step" style={styles.card}>
      <View style={styles.head}>
        <IconButton
          testID="step-back"
          icon="chevron-back"
          label="Previous step"
          disabled={!before}
          onPress={() => before && pick(before)}
        />
        <View role="status" style={styles.title}>
          <AppText testID="stake-title" variant="title" centred>
            {focus === 'proofs' ? 'Prove it square' : stakeTitle(focus.stake, plan)}
          </AppText>
          <AppText variant="small" tint={set ? colour.good : again ? colour.warning : undefined} centred>
            {`Step ${at + 1} of ${order.length}${set ? ', set' : again ? ', pull it again' : ''}`}
          </AppText>
        </View>
        <IconButton
          testID="step-on"
          icon="chevron-forward"
          label="Next step"
          disabled={!after}
          onPress={() => after && pick(after)}
        />
      </View>
      {focus === 'proofs' ? <Proofs plan={plan} /> : <Pulls {...props} step={focus} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: gap.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  title: { flex: 1 },
});
