import { StyleSheet, View } from 'react-native';

import { Figures } from '@/components/calculator/Summary';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Callout, useAnnouncement } from '@/components/ui/Callout';
import { colour, gap } from '@/constants/tokens';
import type { Step } from '@/lib/calculators/right-angle/outline/order';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { flawWords, placeWords, pullWords, stakeTitle } from '@/lib/calculators/right-angle/outline/wording';
import { vibrate } from '@/stores/app/vibrate';

import { Proofs } from './Proofs';
import { useStakeCheck } from './use-stake-check';
import type { StakeOut } from './use-stake-out';

type Props = { plan: StakePlan; work: StakeOut; stale: boolean };

function Pulls({ plan, work, stale, step }: Props & { step: Step }) {
  const askForReadings = useStakeCheck(plan, work);
  const { stake, pulls, flaw } = step;
  const set = work.isSet(step);
  const checked = plan.checks.some((check) => check.stake === stake);
  useAnnouncement(stale ? null : `${stakeTitle(stake, plan)}: ${pullWords(plan, pulls)}`);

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
      <Figures
        figures={pulls.map(({ from, length }) => ({
          label: `From ${from.name}`,
          value: plan.ruler.read(length),
        }))}
      />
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
        <Button
          testID="stake-check"
          icon="resize-outline"
          label={checked ? 'Check again' : 'Check it'}
          grow
          disabled={stale}
          onPress={() => askForReadings(stake)}
        />
      </ButtonRow>
      {flaw && <Callout tone="warning" message={flawWords(plan, flaw, stake.name)} />}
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
          <AppText variant="small" tint={set ? colour.good : undefined} centred>
            {`Step ${at + 1} of ${order.length}${set ? ', set' : ''}`}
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
