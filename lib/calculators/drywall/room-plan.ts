import type { Calculation } from '@/lib/calculation/calculation';
import { onceEach } from '@/lib/once-each';

import { drywall } from '.';
import { coverPlan, type Cover } from './cover';
import type { RoomInput } from './fields';
import type { HangingPlan } from './plan';
import { canPlan, findPlanAhead, isPlanFound, planOf } from './planning';

export type Hanging = { plan: HangingPlan; cover: Cover };

/** What is worked out afresh from a drywall result, and never stored with it. */
export type RoomPlan = { calculation: Calculation; room: RoomInput; hanging: Hanging | null };

/** Null for anything but a readable drywall room. */
export const roomOf = (calculation: Calculation | null): RoomInput | null =>
  calculation?.type === 'drywall' ? drywall.inputOf(calculation) : null;

export const roomPlanOf = onceEach((calculation: Calculation): RoomPlan | null => {
  const room = roomOf(calculation);
  if (!room) return null;
  const plan = canPlan(room) ? planOf(room) : null;
  const hanging = plan && { plan, cover: coverPlan(room, plan, calculation.results.materials) };
  return { calculation, room, hanging };
});

/** Undefined while there is a plan still to find. */
export function knownRoomPlan(calculation: Calculation): RoomPlan | null | undefined {
  const room = roomOf(calculation);
  return room && canPlan(room) && !isPlanFound(room) ? undefined : roomPlanOf(calculation);
}

/** `roomPlanOf`, between taps. Null too once it is no longer `wanted`. */
export async function findRoomPlan(
  calculation: Calculation,
  wanted?: () => boolean,
): Promise<RoomPlan | null> {
  const room = roomOf(calculation);
  return room && canPlan(room) && !(await findPlanAhead(room, wanted)) ? null : roomPlanOf(calculation);
}
