import { useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { Calculation } from '@/lib/calculation/calculation';
import { isSavedAs, worksheetFor, type Editing } from '@/stores/calculator/editing';
import { useTicks } from '@/stores/calculator/ticks';
import { useSavedCalculation } from '@/stores/projects/library';

/** Says which ticks a change has cost, whatever made the change. They stay stored, so taking it back restores them. */
export function LostTicks({ editing, calculation }: { editing: Editing; calculation: Calculation }) {
  const { owner, ticks, clear } = useTicks(editing);
  const saved = useSavedCalculation(owner);
  const lost = useMemo(
    () => editing.item.load().lostTicks(calculation, ticks),
    [calculation, editing, ticks],
  );
  if (!lost) return null;
  return (
    <Callout testID="ticks-lost" tone="warning" message={lost.message}>
      {(!saved || isSavedAs(worksheetFor(editing), saved)) && (
        <Button testID="forget-ticks" label="Got it" onPress={() => clear(lost.marks)} />
      )}
    </Callout>
  );
}
