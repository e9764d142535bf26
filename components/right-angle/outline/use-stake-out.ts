import { useMemo } from 'react';
import { create } from 'zustand';

import type { Focus } from '@/lib/calculators/right-angle/outline/drawing/picture';
import type { Step } from '@/lib/calculators/right-angle/outline/order';
import type { StakePlan } from '@/lib/calculators/right-angle/outline/plan';
import { spotOf } from '@/lib/calculators/right-angle/outline/stakes';
import type { Editing } from '@/stores/calculator/editing';
import { useTicks } from '@/stores/calculator/ticks';

/** The step in hand, which the drawing and the list share. `jumps` counts the picks made from the list. */
export const usePicked = create(() => ({ footprint: '', spot: '', jumps: 0 }));

const spotFor = (focus: Focus) => (focus === 'proofs' ? focus : spotOf(focus.stake));

/** Where the work stands: which stakes are set, and which step is in hand. */
export function useStakeOut(plan: StakePlan, editing: Editing) {
  const ticks = useTicks(editing, 'stakes');
  const footprint = useMemo(() => plan.corners.map(spotOf).join(), [plan]);
  const picked = usePicked((state) => (state.footprint === footprint ? state.spot : null));

  return useMemo(() => {
    const { steps, checks, stakes } = plan;
    const order: Focus[] = [...steps, 'proofs'];
    const isSet = (step: Step) => ticks.ticked.has(spotOf(step.stake));
    const done = steps.filter(isSet).map(({ stake }) => stake);
    const wrong = checks.find(({ verdict }) => verdict === 'out' || verdict === 'conflict');
    const focus: Focus =
      order.find((one) => spotFor(one) === picked) ??
      steps.find((step) => (wrong ? step.stake === wrong.stake : !isSet(step))) ??
      'proofs';
    return {
      order,
      focus,
      /** A is set with B, in the first step. */
      done: new Set(steps[0] && isSet(steps[0]) ? [...stakes.slice(0, 1), ...done] : done),
      setCount: done.length,
      isSet,
      toggle: (step: Step) => ticks.toggle(spotOf(step.stake)),
      clear: ticks.clear,
      pick: (next: Focus, jump = false) =>
        usePicked.setState(({ jumps }) => ({ footprint, spot: spotFor(next), jumps: jumps + Number(jump) })),
    };
  }, [footprint, picked, plan, ticks]);
}

export type StakeOut = ReturnType<typeof useStakeOut>;
