import { startTransition, useEffect, useState } from 'react';

import type { Calculation } from '@/lib/calculators/calculation';
import { drywall } from '@/lib/calculators/drywall';
import type { Job } from '@/lib/calculators/drywall/fields';
import { fingerprint, planJob, type Plan } from '@/lib/calculators/drywall/plan';
import { coverPlan, type Cover } from '@/lib/calculators/drywall/plan/cover';
import { compareSizes, type SizeOption } from '@/lib/calculators/drywall/sizes';
import { inQuietMoments } from '@/stores/idle';

export type Hanging = { plan: Plan; planId: string; cover: Cover };

/** What is worked out afresh for a result, and never stored with it. */
type Workup = { calculation: Calculation; job: Job; sizes: SizeOption[]; hanging: Hanging | null };

export const hasPlan = ({ inputs }: Calculation): boolean =>
  inputs.mode === 'room' || inputs.mode === 'walls';

const workups = new WeakMap<Calculation, Workup | null>();

function workUp(calculation: Calculation): Workup | null {
  const job = drywall.inputOf(calculation);
  if (!job) return null;
  const plan = hasPlan(calculation) ? planJob(job) : null;
  const hanging = plan && { plan, planId: fingerprint(plan), cover: coverPlan(job, plan) };
  return { calculation, job, sizes: compareSizes(job), hanging };
}

/**
 * Starts once the gold number has been painted. Until then it gives the workup of the result before, or undefined.
 * Null means that the inputs can't be read.
 */
export function useWorkup(calculation: Calculation): Workup | null | undefined {
  const [workup, setWorkup] = useState<Workup | null>();
  useEffect(() => {
    function work() {
      if (!workups.has(calculation)) workups.set(calculation, workUp(calculation));
      startTransition(() => setWorkup(workups.get(calculation)));
    }
    return inQuietMoments([work]);
  }, [calculation]);
  return workup;
}
