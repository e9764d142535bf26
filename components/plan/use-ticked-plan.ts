import { useCallback } from 'react';

import { useRoomPlan } from '@/components/drywall/use-room-plan';
import { useWorkedOut } from '@/components/ui/use-worked-out';
import type { Calculation } from '@/lib/calculation/calculation';
import { planAsTicked } from '@/lib/calculators/drywall/plan/ticks';
import { loadTicks } from '@/stores/calculator/cut-ticks';
import { runSteps } from '@/stores/calculator/run-steps';
import { ticksOf } from '@/stores/calculator/stored-ticks';

/**
 * A room's plan with its ticked pieces where they were hung, beside the plan that its order rests on. It is settled
 * once for each visit, so no tick moves a piece. Undefined while it is worked out, and null for a room with no plan.
 */
export function useTickedPlan(calculation: Calculation, owner: string) {
  const roomPlan = useRoomPlan(calculation);
  const fresh = roomPlan?.calculation === calculation ? roomPlan.hanging?.plan : undefined;
  const work = useCallback(
    async (wanted: () => boolean) => {
      if (!fresh) return null;
      await loadTicks([{ id: owner, calculation }]);
      return runSteps(planAsTicked(fresh, ticksOf(owner)), wanted);
    },
    [calculation, fresh, owner],
  );
  const plan = useWorkedOut(work);
  if (roomPlan === null || roomPlan?.hanging === null) return null;
  return plan && fresh && { plan, fresh, room: roomPlan?.room };
}
