import { useCallback, useMemo, useState } from 'react';

import { useWorkedOut } from '@/components/ui/use-worked-out';
import type { Calculation } from '@/lib/calculation/calculation';
import { findRoomPlan, knownRoomPlan, type RoomPlan } from '@/lib/calculators/drywall/room-plan';

/**
 * Plans once the gold number has been painted. Until then it gives the plan of the result before, or undefined.
 * Null means that the inputs can't be read.
 */
export function useRoomPlan(calculation: Calculation): RoomPlan | null | undefined {
  const known = useMemo(() => knownRoomPlan(calculation), [calculation]);
  const work = useCallback((wanted: () => boolean) => findRoomPlan(calculation, wanted), [calculation]);
  const found = useWorkedOut(known === undefined ? work : null);
  const now = known === undefined ? found : known;
  const [last, setLast] = useState(now);
  if (now !== undefined && now !== last) setLast(now);
  return now === undefined ? last : now;
}
