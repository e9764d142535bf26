import type { Calculation } from '@/lib/calculation/calculation';
import type { Ticks } from '@/lib/calculation/ticks';
import { changeRoom, type RoomChanges } from '@/lib/calculators/drywall/change-room';
import { ExplainedError } from '@/lib/failure';
import { formatCount } from '@/lib/measure/format';
import { changesToMatchFloor, departureText, type FloorEdit } from '@/lib/projects/floor-choices';
import { reviseRooms, type Revision } from '@/lib/projects/job/revision';
import { titleOf } from '@/lib/projects/project';
import { notify } from '@/stores/app/notice';
import { yardStock } from '@/stores/calculator/coverage-record';
import { ticksOf } from '@/stores/calculator/stored-ticks';

import { bringUpToDate } from './catch-up';
import { library, operations } from './library';
import { offerUndo } from './undo';

/** The same changes for every room, or each room's own. Null once it is no longer `wanted`. */
export async function workOutRevision(
  projectId: string,
  ids: ReadonlySet<string>,
  changes: RoomChanges | ((calculation: Calculation) => RoomChanges),
  wanted: () => boolean,
): Promise<Revision | null> {
  const project = await bringUpToDate(projectId);
  if (!project) return null;
  const stock = project.lengths || yardStock();
  function change(calculation: Calculation, ticks: Ticks) {
    const own = typeof changes === 'function' ? changes(calculation) : changes;
    return changeRoom(calculation, own.sheet === 'mixed' ? { ...own, stock } : own, ticks);
  }
  return reviseRooms(project, ids, change, ticksOf, wanted);
}

/** With `floors`, their new rooms take the change too. One Undo takes it all back. */
export async function applyRevision({ edits }: Pick<Revision, 'edits'>, floors?: FloorEdit): Promise<void> {
  await operations.editRooms(edits, floors);
  offerUndo(
    edits.length ? `Changed ${formatCount(edits.length, 'room')}` : 'The board is set for new rooms',
    () => operations.undoRoomEdits(edits, floors),
    'rooms-changed',
  );
}

/** Drops whatever board a room has of its own. */
export async function matchFloor(id: string): Promise<void> {
  const saved = library.calculation(id);
  const changes = saved && changesToMatchFloor(library.project(saved.projectId), saved);
  const revision = changes && (await workOutRevision(saved.projectId, new Set([id]), changes, () => true));
  const [refused] = revision?.refused ?? [];
  if (refused) throw new ExplainedError(`${titleOf(refused.saved)} was not changed. ${refused.message}.`);
  if (revision) await applyRevision(revision);
}

/** A room keeps its board on another floor, and is offered that floor's. */
export async function moveToFloor(id: string, floor: string): Promise<void> {
  await operations.editCalculation(id, { floor });
  const saved = library.calculation(id);
  const project = library.project(saved?.projectId ?? '');
  if (!saved || !changesToMatchFloor(project, saved) || !departureText(project, saved)) return;
  notify({
    testID: 'board-kept',
    message: `${titleOf(saved)} keeps its board. ${departureText(project, saved)}.`,
    action: { label: 'Match', run: () => matchFloor(id) },
  });
}
