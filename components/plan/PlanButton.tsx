import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { attempt } from '@/stores/app/failures';
import { goTo } from '@/stores/app/navigation';
import { loadTicks } from '@/stores/calculator/cut-ticks';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';
import { useTickOwner } from '@/stores/calculator/ticks';

export const openPlan = ({ savedId }: Editing): void =>
  goTo({ pathname: '/plan', params: savedId ? { saved: savedId } : {} });

export function PlanButton({ editing }: { editing: Editing }) {
  const { shown } = worksheetFor(editing).useDraft();
  const owner = useTickOwner(editing);
  // Release 1's ticks can be told only from the room as it was, so they are read before any edit.
  useEffect(() => {
    if (shown?.inputVersion === 1) void attempt(() => loadTicks([{ id: owner, calculation: shown }]));
  }, [owner, shown]);
  return (
    <Button
      testID="hanging-plan"
      icon="grid-outline"
      label="Hanging plan"
      onPress={() => openPlan(editing)}
    />
  );
}
