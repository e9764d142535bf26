import type { Stage } from '@/lib/calculation/job-facts';
import { withTicks, type Ticks } from '@/lib/calculation/ticks';
import { backFromStage, withStage } from '@/lib/projects/job/progress';
import { titleOf, type SavedCalculation } from '@/lib/projects/project';
import { changeTicks, loadTicks, ticksOf } from '@/stores/calculator/stored-ticks';

import { useRecords } from './records';
import { offerUndo } from './undo';

export const useTicksOf = (id: string): Ticks => useRecords(() => ticksOf(id));

/** Room hung and Room finished, or the taking back of either. */
export async function setStage(saved: SavedCalculation, stage: Stage, isDone: boolean): Promise<void> {
  await loadTicks([saved]);
  const before = ticksOf(saved.id);
  await changeTicks(saved.id, (ticks) =>
    isDone ? withStage(ticks, stage, Date.now()) : backFromStage(saved, ticks, stage),
  );
  const cleared = ticksOf(saved.id).marks.length < before.marks.length ? before.marks : [];
  const undo = () =>
    changeTicks(saved.id, (ticks) => ({
      ...withTicks(ticks, { layouts: [], marks: cleared }),
      stages: before.stages,
    }));
  offerUndo(`${titleOf(saved)} is ${isDone ? '' : 'not '}${stage}`, undo, 'stage-set');
}
