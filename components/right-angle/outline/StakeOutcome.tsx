import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResultViewProps } from '@/components/calculator/views';
import { Button } from '@/components/ui/Button';
import { useReveal } from '@/components/ui/reveal';
import type { ViewHandle } from '@/components/ui/Touch';
import { gap } from '@/constants/tokens';
import { isWrong } from '@/lib/calculators/right-angle/outline/checks';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { layoutVerdict, moveCaution, moveWords } from '@/lib/calculators/right-angle/outline/wording';

import { VerdictPanel } from '../Verdict';
import { PlanDrawing } from './PlanDrawing';
import { StepCard } from './StepCard';
import { useStakeCheck } from './use-stake-check';
import { usePicked, useStakeOut } from './use-stake-out';

/** What the user needs at the stake: the verdict, the plan with its two tapes, and the way on. */
export function StakeOutcome({ plan, stale, editing }: ResultViewProps & { plan: StakePlan }) {
  const work = useStakeOut(plan, editing);
  const askForReadings = useStakeCheck(plan, work);
  const { focus, done, wrong } = work;
  const verdict = layoutVerdict(plan);
  const check = plan.checks.find(({ stake }) => focus !== 'proofs' && stake === focus.stake) ?? wrong;
  const toCheck = check && (check.waitsFor ?? (isWrong(check) && check.stake));

  const box = useRef<ViewHandle>(null);
  const reveal = useReveal();
  useEffect(
    () => usePicked.subscribe(({ jumps }, before) => jumps !== before.jumps && reveal(box.current, 'top')),
    [reveal],
  );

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
      <PlanDrawing plan={plan} focus={focus} done={done} />
      <StepCard plan={plan} work={work} stale={stale} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.md } });
