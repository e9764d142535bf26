import { formatAmount, formatCount } from '@/lib/measure/format';
import { upgrade } from '@/lib/migrations/orders';
import { catchUp, isBehind, isSettled, withEdits } from '@/lib/projects/job/catch-up';
import { jobOf } from '@/lib/projects/job/job';
import { hasPlan, isInOrder, type Project } from '@/lib/projects/project';
import { createQueue } from '@/lib/storage/queue';
import { yardStock } from '@/stores/calculator/coverage-record';
import { loadTicks, ticksOf } from '@/stores/calculator/stored-ticks';

import { library, operations } from './library';
import { records } from './records';
import { offerUndo } from './undo';

const inTurn = createQueue();

export const isCurrent = (project: Project): boolean => !isBehind(project, ticksOf);

async function upgradeOf(project: Project) {
  await loadTicks(project.calculations);
  return upgrade(project, { ticksOf, bodyOf: (id) => records.get(id)?.body, yardStock: yardStock() });
}

/** The project as it will be once its rooms have caught up. Nothing is stored. */
export async function currentProject(project: Project): Promise<Project> {
  const { changes, edits } = await upgradeOf(project);
  return withEdits({ ...project, ...changes }, edits);
}

/** Stores that. The order is right even where it can't be stored, or must wait for the rest of a download. */
export const bringUpToDate = (id: string): Promise<Project | null> =>
  inTurn(async () => {
    const project = library.project(id);
    if (!project || isCurrent(project)) return project;
    const { changes, edits } = await upgradeOf(project);
    if (!project.incomplete) await operations.catchUp(id, changes, edits).catch(() => undefined);
    return withEdits({ ...project, ...changes }, edits);
  });

/** Puts the job's rooms in these lengths, or with none back in their own sheets. Resolves to the job before and after. */
export async function setLengths(id: string, lengths: string) {
  const before = await bringUpToDate(id);
  return inTurn(async () => {
    const project = library.project(id);
    if (!before || !project) return null;
    const edits = await catchUp({ ...project, lengths }, ticksOf);
    await operations.setLengths(id, lengths, edits);
    return { before: jobOf(before), after: jobOf(library.project(id) ?? project) };
  });
}

export async function planWholeJob(id: string, lengths: string): Promise<void> {
  const { before, after } = (await setLengths(id, lengths)) ?? {};
  if (!before || !after) return;
  const drawn = after.project.calculations.filter(isInOrder).filter(hasPlan);
  const settled = drawn.filter((saved) => isSettled(after.project, saved, ticksOf(saved.id))).length;
  const rooms = formatCount(drawn.length - settled, 'room');
  const which = settled ? ' not yet ordered or hung' : '';
  const less = before.board.squareFeet - after.board.squareFeet;
  const saving = less ? `: ${formatAmount(Math.abs(less))} sq ft ${less > 0 ? 'less' : 'more'} board` : '';
  const message =
    (lengths ? `Planned ${rooms}${which}` : `Each room${which} is back in its own sheet size`) + saving;
  offerUndo(message, () => setLengths(id, before.project.lengths ?? ''), 'rooms-changed');
}
