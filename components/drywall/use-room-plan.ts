import { startTransition, useEffect, useState } from 'react';

import type { Calculation } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import { fingerprint, planRoom, type Plan } from '@/lib/calculators/drywall/plan';
import { coverPlan, type Cover } from '@/lib/calculators/drywall/plan/cover';
import { compareSizes, type SizeOption } from '@/lib/calculators/drywall/sizes';
import { runWhenIdle } from '@/stores/app/idle';

export type Hanging = { plan: Plan; planId: string; cover: Cover };

/** What is worked out afresh for a result, and never stored with it. */
type RoomPlan = { calculation: Calculation; job: RoomInput; sizes: SizeOption[]; hanging: Hanging | null };

export const hasPlan = ({ inputs }: Calculation): boolean =>
  inputs.mode === 'room' || inputs.mode === 'walls';

const workups = new WeakMap<Calculation, RoomPlan | null>();

function workUp(calculation: Calculation): RoomPlan | null {
  const job = drywall.inputOf(calculation);
  if (!job) return null;
  const plan = hasPlan(calculation) ? planRoom(job) : null;
  const hanging = plan && { plan, planId: fingerprint(plan), cover: coverPlan(job, plan) };
  return { calculation, job, sizes: compareSizes(job), hanging };
}

/**
 * Starts once the gold number has been painted. Until then it gives the workup of the result before, or undefined.
 * Null means that the inputs can't be read.
 */
export function useRoomPlan(calculation: Calculation): RoomPlan | null | undefined {
  const [workup, setWorkup] = useState<RoomPlan | null>();
  useEffect(() => {
    function work() {
      if (!workups.has(calculation)) workups.set(calculation, workUp(calculation));
      startTransition(() => setWorkup(workups.get(calculation)));
    }
    return runWhenIdle([work]);
  }, [calculation]);
  return workup;
}
