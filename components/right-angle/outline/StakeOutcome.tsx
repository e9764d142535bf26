import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figures } from '@/components/calculator/Summary';
import type { ResultViewProps } from '@/components/calculator/views';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { gap } from '@/constants/tokens';
import { marksIn } from '@/lib/calculation/ticks';
import { footprintAlong, sizeRows } from '@/lib/calculators/right-angle/footprint';
import { layoutVerdict, moveCaution, moveWords } from '@/lib/calculators/right-angle/outline/check-words';
import { isWrong } from '@/lib/calculators/right-angle/outline/checks';
import type { Step } from '@/lib/calculators/right-angle/outline/order';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { movedBehind, standingOf } from '@/lib/calculators/right-angle/outline/progress';
import { pullAgainWords } from '@/lib/calculators/right-angle/outline/wording';
import { worksheetFor } from '@/stores/calculator/editing';
import { loadTicks, ticksOf } from '@/stores/calculator/stored-ticks';

import { HalfRead } from '../HalfRead';
import { VerdictPanel } from '../Verdict';
import { PlanDrawing } from './PlanDrawing';
import { StepCard } from './StepCard';
import { useRods } from './use-rods';
import { useStakeCheck } from './use-stake-check';
import { usePicked, useStakeOut } from './use-stake-out';

/** Asks for the stakes that it is pulled from too, since a slope takes a reading at both ends. */
function RodButton({ plan: { rods, corners }, step: { stake, pulls } }: { plan: StakePlan; step: Step }) {
  const askFor = useRods();
  return (
    <Button
      testID="stake-rod"
      label={`${rods.has(stake) ? 'Change the' : 'Add a'} rod reading at ${stake.name}`}
      onPress={() => askFor(corners, [stake, ...pulls.flatMap(({ from }) => (rods.has(from) ? [] : from))])}
    />
  );
}

/** What the user needs at the stake: the verdict, the plan with its two tapes, and the way on. */
export function StakeOutcome({ plan, stale, editing }: ResultViewProps & { plan: StakePlan }) {
  const work = useStakeOut(plan, editing);
  const askForReadings = useStakeCheck(plan, work);
  const { focus, done, wrong, toPullAgain } = work;
  const verdict = layoutVerdict(plan);
  const check = plan.checks.find(({ stake }) => focus !== 'proofs' && stake === focus.stake) ?? wrong;
  const toCheck = check && (check.waitsFor ?? (isWrong(check) && check.stake));

  const card = <StepCard plan={plan} work={work} stale={stale} />;

  const box = useRef<ViewHandle>(null);
  const reveal = useReveal();
  useEffect(
    () => usePicked.subscribe(({ jumps }, before) => jumps !== before.jumps && reveal(box.current, 'top')),
    [reveal],
  );
  // A stake-out that is under way opens at its step, which is screens below the sides.
  const resume = useEffectEvent(async () => {
    await loadTicks([]);
    const ticked = marksIn(ticksOf(worksheetFor(editing).owner()));
    const left = plan.steps.filter((step) => standingOf(plan, ticked, step) !== 'set').length;
    if (!stale && left > 0 && left < plan.steps.length) reveal(box.current, 'top');
  });
  // A failure to read the ticks is shown by `useTicks`.
  useEffect(() => void resume().catch(() => undefined), []);

  return (
    <View ref={box} collapsable={false} style={styles.stack}>
      {verdict && (
        <VerdictPanel
          verdict={verdict.verdict}
          title={verdict.title}
          finding={[verdict.detail, check && moveCaution(plan, check)].filter(Boolean).join(' ')}
          instructions={check ? [moveWords(plan, check)] : []}
          large={Boolean(check?.move)}
          stale={stale}
        >
          {toCheck && (
            <Button
              testID="check-again"
              icon="resize-outline"
              label={`Check ${toCheck.name} again`}
              disabled={stale}
              onPress={() => askForReadings(toCheck)}
            />
          )}
        </VerdictPanel>
      )}
      {toPullAgain.length > 0 && (
        <Callout
          testID="pull-again"
          tone="warning"
          message={pullAgainWords(
            toPullAgain,
            toPullAgain.flatMap((stake) => movedBehind(plan, stake)),
          )}
        />
      )}
      {/* The step comes first, so that its button is in reach and stays put. A move is read beside its arrow. */}
      {!wrong && card}
      <PlanDrawing plan={plan} focus={focus} done={done} />
      {wrong && card}
      {plan.rods.size > 0 && focus !== 'proofs' && <RodButton plan={plan} step={focus} />}
      <HalfRead resumeWith="Check it, at that stake," />
      <Figures figures={sizeRows(plan.ruler, footprintAlong(plan.walk))} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.md } });
