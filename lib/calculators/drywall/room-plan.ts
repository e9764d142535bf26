import type { Calculation } from '@/lib/calculation/calculation';
import { runToEnd, type Steps } from '@/lib/steps';

import { drywall } from '.';
import { coverPlan, type Cover } from './cover';
import type { RoomInput } from './fields';
import type { HangingPlan } from './plan';
import { canPlan, planOf } from './planning';

export type Hanging = { plan: HangingPlan; cover: Cover };

/** What is worked out afresh from a drywall result, and never stored with it. */
export type RoomPlan = { calculation: Calculation; room: RoomInput; hanging: Hanging | null };

export const hasPlan = ({ inputs }: Calculation): boolean => canPlan(inputs);

const planned = new WeakMap<Calculation, RoomPlan>();

export const knownRoomPlan = (calculation: Calculation): RoomPlan | undefined => planned.get(calculation);

/** Planned once for each calculation. Null when its inputs can't be read. */
export function* roomPlanInSteps(calculation: Calculation): Steps<RoomPlan | null> {
  const known = planned.get(calculation);
  if (known) return known;
  const room = drywall.inputOf(calculation);
  if (!room) return null;
  const plan = canPlan(room) ? yield* planOf(room) : null;
  const hanging = plan && { plan, cover: coverPlan(room, plan, calculation.results.materials) };
  const roomPlan = { calculation, room, hanging };
  planned.set(calculation, roomPlan);
  return roomPlan;
}

export const roomPlanOf = (calculation: Calculation): RoomPlan | null =>
  runToEnd(roomPlanInSteps(calculation));
