import type { Calculation } from '@/lib/calculation/calculation';

import { drywall } from '.';
import { coverPlan, type Cover } from './cover';
import type { RoomInput } from './fields';
import { fingerprint, type Plan } from './plan';
import { compareSizes, type SizeOption } from './sizes';
import { planRoom } from './surfaces';

export type Hanging = { plan: Plan; planId: string; cover: Cover };

/** What is worked out afresh from a drywall result, and never stored with it. */
export type RoomPlan = {
  calculation: Calculation;
  room: RoomInput;
  sizes: SizeOption[];
  hanging: Hanging | null;
};

export const hasPlan = ({ inputs }: Calculation): boolean =>
  inputs.mode === 'room' || inputs.mode === 'walls';

function planCalculation(calculation: Calculation): RoomPlan | null {
  const room = drywall.inputOf(calculation);
  if (!room) return null;
  const plan = hasPlan(calculation) ? planRoom(room) : null;
  const hanging = plan && { plan, planId: fingerprint(plan), cover: coverPlan(room, plan) };
  return { calculation, room, sizes: compareSizes(room), hanging };
}

const planned = new WeakMap<Calculation, RoomPlan | null>();

/** Planned once for each calculation. Null when its inputs can't be read. */
export function roomPlanOf(calculation: Calculation): RoomPlan | null {
  if (!planned.has(calculation)) planned.set(calculation, planCalculation(calculation));
  return planned.get(calculation) ?? null;
}
