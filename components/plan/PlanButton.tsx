import { useEffect } from 'react';

import { useRoomPlan } from '@/components/drywall/use-room-plan';
import { Button } from '@/components/ui/Button';
import type { Calculation } from '@/lib/calculation/calculation';
import { attempt } from '@/stores/app/failures';
import { goTo } from '@/stores/app/navigation';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';
import { useTickOwner } from '@/stores/calculator/ticks';

import { loadTicks } from './use-ticked-plan';

export const openPlan = ({ savedId }: Editing): void =>
  goTo({ pathname: '/plan', params: savedId ? { saved: savedId } : {} });

/** Release 1's ticks can be told only from the room as it was, so they are read before any edit. */
function ReleasedTicks({ calculation, owner }: { calculation: Calculation; owner: string }) {
  const roomPlan = useRoomPlan(calculation);
  useEffect(() => {
    const plan = roomPlan?.calculation === calculation && roomPlan.hanging?.plan;
    if (plan) void attempt(() => loadTicks(owner, calculation, plan));
  }, [calculation, owner, roomPlan]);
  return null;
}

export function PlanButton({ editing }: { editing: Editing }) {
  const { shown } = worksheetFor(editing).useDraft();
  const owner = useTickOwner(editing);
  return (
    <>
      <Button
        testID="hanging-plan"
        icon="grid-outline"
        label="Hanging plan"
        onPress={() => openPlan(editing)}
      />
      {shown?.inputVersion === 1 && <ReleasedTicks calculation={shown} owner={owner} />}
    </>
  );
}
