import { startTransition, useEffect, useState } from 'react';

import type { Calculation } from '@/lib/calculation/calculation';
import { roomPlanOf, type RoomPlan } from '@/lib/calculators/drywall/room-plan';
import { runWhenIdle } from '@/stores/app/idle';

/**
 * Plans once the gold number has been painted. Until then it gives the plan of the result before, or undefined.
 * Null means that the inputs can't be read.
 */
export function useRoomPlan(calculation: Calculation): RoomPlan | null | undefined {
  const [roomPlan, setRoomPlan] = useState<RoomPlan | null>();
  useEffect(() => {
    function plan() {
      const planned = roomPlanOf(calculation);
      startTransition(() => setRoomPlan(planned));
    }
    return runWhenIdle([plan]);
  }, [calculation]);
  return roomPlan;
}
