// A room's stored result is its one count. Whatever outdates it (the job's lengths, a tick made on another plan, an
// earlier planner, a change to the room that it was measured in) is mended here and nowhere else, however it came about.

import type { Calculation } from '@/lib/calculation/calculation';
import type { Ticks } from '@/lib/calculation/ticks';
import type { Form } from '@/lib/forms/fields';
import { latestEach } from '@/lib/once-each';
import { mapBetweenTaps } from '@/lib/pace';
import { sameData } from '@/lib/same-data';

import { isOrdered, lengthsFor, orderedFor, type Sheeting } from '../orders/ordered';
import {
  calculatorOf,
  hasPlan,
  type Project,
  type Readable,
  type RoomEdit,
  type SavedCalculation,
} from '../project';
import { followSources } from '../trades';
import { isHung } from './progress';
import { boardFor } from './sheets';

export type TicksOf = (calculationId: string) => Ticks;

export function withEdits(project: Project, edits: readonly RoomEdit[]): Project {
  const byId = new Map(edits.map(({ saved, changes }) => [saved.id, changes]));
  const edited = (saved: SavedCalculation) =>
    byId.has(saved.id) ? { ...saved, ...byId.get(saved.id) } : saved;
  return { ...project, calculations: project.calculations.map(edited) };
}

/** Its inputs, parted into those that choose its sheets and the rest. */
export function partInputs(calculation: Calculation): { sheets: Form; others: Form } {
  const calculator = calculatorOf(calculation);
  const inputs = Object.entries(calculator?.formOf(calculation) ?? {});
  const part = (wanted: boolean) =>
    Object.fromEntries(
      inputs.filter(([name]) => !!calculator?.planning?.sheetFields.includes(name) === wanted),
    );
  return { sheets: part(true), others: part(false) };
}

function inLengths(calculation: Calculation, lengths: string): Form | null {
  const calculator = calculatorOf(calculation);
  const input = calculator?.inputOf(calculation);
  return (input ? calculator?.planning?.inLengths(input, lengths) : null) ?? null;
}

/**
 * The changes that put a room in its job's lengths, or back in its own sheets once the job has none. A hung room takes
 * none, and an ordered one stays as it was ordered.
 */
function sheetChanges(project: Sheeting, saved: Readable, ticks: Ticks): Form | null {
  if (project.standing !== 'ordinary' || isHung(saved, ticks)) return null;
  const lengths = lengthsFor(project, saved);
  if (!lengths) return saved.beforePlan ?? null;
  return saved.ownLengths ? null : inLengths(saved.calculation, lengths);
}

/** An ordered room that has come up short takes its extra sheets in a length that the yard still has. */
function extraChanges(project: Sheeting, saved: Readable): Form | null {
  if (!project.lengths || !isOrdered(project, saved)) return null;
  const lacking = boardFor(saved.calculation).flatMap(({ board: { id }, sheets }) =>
    sheets > orderedFor(project, saved, id) ? id : [],
  );
  const calculator = calculatorOf(saved.calculation);
  const input = calculator?.inputOf(saved.calculation);
  return (input ? calculator?.planning?.extrasInLengths(input, project.lengths, lacking) : null) ?? null;
}

const changesDue = (project: Sheeting, saved: Readable, ticks: Ticks) =>
  sheetChanges(project, saved, ticks) ?? extraChanges(project, saved);

/** Its board is on its way or on the wall, so the job's lengths no longer move it. */
export const isSettled = (project: Project, saved: SavedCalculation, ticks: Ticks): boolean =>
  isOrdered(project, saved) || isHung(saved, ticks);

const isRoomBehind = latestEach(
  (
    saved: SavedCalculation,
    ticks: Ticks,
    orders: Project['orders'],
    lengths: Project['lengths'],
    standing: Project['standing'],
  ) =>
    hasPlan(saved) &&
    (!calculatorOf(saved.calculation)?.isCurrent(saved.calculation, ticks) ||
      changesDue({ orders, lengths, standing }, saved, ticks) !== null),
);

const roomsBehind = ({ calculations, orders, lengths, standing }: Project, ticksOf: TicksOf): Readable[] =>
  calculations.filter((saved): saved is Readable =>
    isRoomBehind(saved, ticksOf(saved.id), orders, lengths, standing),
  );

export const isBehind = (project: Project, ticksOf: TicksOf): boolean =>
  roomsBehind(project, ticksOf).length + followSources(project).length > 0;

async function catchUpRoom(project: Project, saved: Readable, ticks: Ticks): Promise<RoomEdit | null> {
  const was = saved.calculation;
  const calculator = calculatorOf(was);
  const changes = changesDue(project, saved, ticks);
  const changed = changes && (await calculator?.change(was, changes, ticks));
  if (changed && !('errors' in changed)) {
    const beforePlan = lengthsFor(project, saved) ? (saved.beforePlan ?? partInputs(was).sheets) : undefined;
    return { saved, changes: { calculation: changed, beforePlan } };
  }
  const calculation = await calculator?.refresh(was, ticks);
  return calculation === was ? null : { saved, changes: { calculation } };
}

/** The edits that leave no room of the project behind. */
export async function catchUp(project: Project, ticksOf: TicksOf): Promise<RoomEdit[]> {
  const edits = await mapBetweenTaps(roomsBehind(project, ticksOf), (saved) =>
    catchUpRoom(project, saved, ticksOf(saved.id)),
  );
  return [...edits.filter((edit) => edit !== null), ...followSources(project)];
}

/** A user's own change to a room. In a planned job, other sheets chosen for it on purpose stay its own. */
export function userEdit(project: Project | null, saved: Readable, calculation: Calculation): RoomEdit {
  const lengths = project && lengthsFor(project, saved);
  if (!lengths || sameData(partInputs(saved.calculation).sheets, partInputs(calculation).sheets))
    return { saved, changes: { calculation } };
  const ownLengths = inLengths(calculation, lengths) ? true : undefined;
  return { saved, changes: { calculation, ownLengths, ...(ownLengths && { beforePlan: undefined }) } };
}
