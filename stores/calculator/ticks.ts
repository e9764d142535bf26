import { useEffect, useMemo } from 'react';

import { marksIn, withoutMarks, withTicks, type Ticks } from '@/lib/calculation/ticks';
import { attempt } from '@/stores/app/failures';
import { useRecords } from '@/stores/projects/records';
import { offerUndo } from '@/stores/projects/undo';

import { worksheetFor, type Editing } from './editing';
import { changeTicks, ticksOf, useUnsavedTicks } from './stored-ticks';

/** Takes these marks off, or else all of them along with Room hung, and offers Undo. */
export async function clearTicks(owner: string, only?: string[]): Promise<void> {
  const { stages } = ticksOf(owner);
  const marks = only ?? [...marksIn(ticksOf(owner))];
  await changeTicks(owner, (ticks) => ({
    ...withoutMarks(ticks, marks),
    ...(!only && { stages: undefined }),
  }));
  const cleared = { layouts: [], marks: marks.map((id) => ({ id })) };
  offerUndo('Check marks cleared', () =>
    changeTicks(owner, (ticks) => ({ ...withTicks(ticks, cleared), ...(!only && { stages }) })),
  );
}

/** The ticks of the room or layout on a worksheet. They outlast its edits, so a mark must hold all that would make it untrue. */
export function useTicks(editing: Editing) {
  const worksheet = worksheetFor(editing);
  const { shown } = worksheet.useDraft();
  const owner = worksheet.owner();
  const read = () => ticksOf(owner);
  useUnsavedTicks(read);
  const ticks: Ticks = useRecords(read);
  useEffect(() => void attempt(worksheet.followTicks), [worksheet, shown, ticks]);
  // These outlast a tick, so that ticking one row of a list draws no other.
  const actions = useMemo(
    () => ({
      change: (change: (before: Ticks) => Ticks) => void attempt(() => changeTicks(owner, change)),
      clear: (marks?: string[]) => void attempt(() => clearTicks(owner, marks)),
    }),
    [owner],
  );
  return useMemo(() => ({ owner, ticks, ticked: marksIn(ticks), ...actions }), [actions, owner, ticks]);
}
