import { useMemo } from 'react';
import { create } from 'zustand';

import { marksIn, toggled } from '@/lib/calculation/ticks';
import { isWrong } from '@/lib/calculators/right-angle/outline/checks';
import type { Focus } from '@/lib/calculators/right-angle/outline/drawing/picture';
import type { Step } from '@/lib/calculators/right-angle/outline/order';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { standingOf, ticksToToggle } from '@/lib/calculators/right-angle/outline/progress';
import { spotOf } from '@/lib/calculators/right-angle/outline/stakes';
import type { Editing } from '@/stores/calculator/editing';
import { useTicks } from '@/stores/calculator/ticks';

/** The step in hand, which the drawing and the list share. `jumps` counts the picks made from the list. */
export const usePicked = create(() => ({ job: '', spot: '', jumps: 0 }));

const spotFor = (focus: Focus) => (focus === 'proofs' ? focus : spotOf(focus.stake));

/** Where the work stands: which stakes are set, and which step is in hand. */
export function useStakeOut(plan: StakePlan, editing: Editing) {
  const ticks = useTicks(editing);
  const { owner, change } = ticks;
  const job = useMemo(() => [owner, ...plan.corners.map(spotOf)].join(), [owner, plan]);
  const picked = usePicked((state) => (state.job === job ? state.spot : null));

  // These outlast a tick, so that ticking one row of the list draws no other.
  const actions = useMemo(
    () => ({
      toggle: (step: Step) =>
        change((before) =>
          ticksToToggle(plan, marksIn(before), step).reduce((all, mark) => toggled(all, mark), before),
        ),
      pick: (next: Focus, jump = false) =>
        usePicked.setState(({ jumps }) => ({ job, spot: spotFor(next), jumps: jumps + Number(jump) })),
    }),
    [change, job, plan],
  );

  return useMemo(() => {
    const { steps, checks, stakes } = plan;
    const order: Focus[] = [...steps, 'proofs'];
    const standing = (step: Step) => standingOf(plan, ticks.ticked, step);
    const isSet = (step: Step) => standing(step) === 'set';
    const done = steps.filter(isSet).map(({ stake }) => stake);
    const wrong = checks.find(isWrong);
    const focus: Focus =
      order.find((one) => spotFor(one) === picked) ??
      steps.find((step) => (wrong ? step.stake === wrong.stake : !isSet(step))) ??
      'proofs';
    return {
      order,
      focus,
      /** The first step sets both ends of its baseline. */
      done: new Set(steps[0] && isSet(steps[0]) ? [...stakes.slice(0, 1), ...done] : done),
      setCount: done.length,
      isSet,
      standingOf: standing,
      toPullAgain: steps.flatMap((step) => (standing(step) === 'again' ? step.stake : [])),
      /** The first stake that needs moving or measuring again. */
      wrong,
      ...actions,
      clear() {
        ticks.clear();
        usePicked.setState({ spot: '' });
      },
    };
  }, [actions, picked, plan, ticks]);
}

export type StakeOut = ReturnType<typeof useStakeOut>;
