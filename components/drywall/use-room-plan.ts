import type { Calculation } from '@/lib/calculation/calculation';
import { knownRoomPlan, roomPlanInSteps, type RoomPlan } from '@/lib/calculators/drywall/room-plan';

import { useSteps } from './use-steps';

/**
 * Plans once the gold number has been painted. Until then it gives the plan of the result before, or undefined.
 * Null means that the inputs can't be read.
 */
export const useRoomPlan = (calculation: Calculation): RoomPlan | null | undefined =>
  useSteps(roomPlanInSteps, calculation, knownRoomPlan(calculation));
