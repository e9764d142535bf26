import { changeRoom, type RoomChanges } from '@/lib/calculators/drywall/change-room';
import { formatCount } from '@/lib/measure/format';
import { reviseRooms, type Revision } from '@/lib/projects/job/revision';
import { yardStock } from '@/stores/calculator/coverage-record';
import { ticksOf } from '@/stores/calculator/stored-ticks';

import { bringUpToDate } from './catch-up';
import { operations } from './library';
import { offerUndo } from './undo';

/** Null once it is no longer `wanted`. */
export async function workOutRevision(
  projectId: string,
  ids: ReadonlySet<string>,
  changes: RoomChanges,
  wanted: () => boolean,
): Promise<Revision | null> {
  const project = await bringUpToDate(projectId);
  if (!project) return null;
  const inStock = changes.sheet === 'mixed' ? { ...changes, stock: project.lengths || yardStock() } : changes;
  return reviseRooms(
    project,
    ids,
    (calculation, ticks) => changeRoom(calculation, inStock, ticks),
    ticksOf,
    wanted,
  );
}

export async function applyRevision({ edits }: Revision): Promise<void> {
  await operations.editRooms(edits);
  offerUndo(
    `Changed ${formatCount(edits.length, 'room')}`,
    () => operations.undoRoomEdits(edits),
    'rooms-changed',
  );
}
