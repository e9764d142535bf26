import type { Calculation } from '@/lib/calculation/calculation';
import { COVERAGE_FIELDS } from '@/lib/calculators/drywall/coverage-fields';
import { boardFromId, type BoardCount } from '@/lib/calculators/drywall/order';
import { hashOf } from '@/lib/calculators/drywall/plan/stored';
import { groupBy, total } from '@/lib/lists';
import type { PlanShare } from '@/lib/records/bodies';

import type { Project, Readable } from '../project';

/** Sheets by board id. */
export type SheetCounts = Map<string, number>;

export const boardsCounted = (counts: Iterable<[string, number]>): BoardCount[] =>
  [...counts].flatMap(([id, sheets]) => {
    const board = boardFromId(id);
    return board ? { board, sheets } : [];
  });

export type PlannedRoom = Readable & { share: PlanShare };

/** These change the supplies and leave every piece of board where it is. */
const BESIDE_THE_BOARD = new Set(['finish', 'corners', ...Object.keys(COVERAGE_FIELDS)]);

const hashes = new WeakMap<Calculation, string>();

export function measurementsHash(calculation: Calculation): string {
  const hash =
    hashes.get(calculation) ??
    hashOf(
      JSON.stringify(Object.entries(calculation.inputs).filter(([name]) => !BESIDE_THE_BOARD.has(name))),
    );
  hashes.set(calculation, hash);
  return hash;
}

/** The rooms that the job's plan still orders: those in the order and unchanged since it was made. */
export function plannedRooms({ calculations }: Pick<Project, 'calculations'>): PlannedRoom[] {
  const taken = new Set<string>();
  return calculations.filter((saved): saved is PlannedRoom => {
    const { share, calculation, excluded } = saved;
    if (!share || !calculation || excluded || share.measured !== measurementsHash(calculation)) return false;
    // A copy that kept its original's share can't be hung from the same pieces.
    const place = `${share.planId} ${share.place}`;
    return !taken.has(place) && Boolean(taken.add(place));
  });
}

const add = (counts: SheetCounts | undefined, board: string, sheets: number) =>
  counts?.set(board, (counts.get(board) ?? 0) + sheets);

/** What to stock in each room, by its id. A sheet goes to the room that cuts it first. */
export function sheetsByRoom(rooms: readonly PlannedRoom[]): Map<string, SheetCounts> {
  const stocked = new Map(rooms.map(({ id, share }) => [id, new Map(Object.entries(share.loose))]));
  const uses = rooms.flatMap(({ id, share: { planId, sheets } }) =>
    Object.entries(sheets).flatMap(([board, own]) =>
      own.map(([number, turn]) => ({ id, board, turn, sheet: `${planId} ${number}` })),
    ),
  );
  for (const users of groupBy(uses, ({ sheet }) => sheet).values()) {
    const { id, board } = users.reduce((first, other) => (other.turn < first.turn ? other : first));
    add(stocked.get(id), board, 1);
  }
  return stocked;
}

/** One spare for `every` sheets, rounded up, shared among the boards by how many of each there are. */
export function sparesFor(stocked: Iterable<SheetCounts>, every: number): SheetCounts {
  const sheets: SheetCounts = new Map();
  for (const own of stocked) own.forEach((count, board) => add(sheets, board, count));
  if (!every) return new Map();
  const spares: SheetCounts = new Map(
    [...sheets].map(([board, count]) => [board, Math.floor(count / every)]),
  );
  const left = Math.ceil(total([...sheets.values()], Number) / every) - total([...spares.values()], Number);
  const nearest = [...sheets].sort(
    ([a, one], [b, other]) => (other % every) - (one % every) || (a < b ? -1 : 1),
  );
  for (const [board] of nearest.slice(0, left)) add(spares, board, 1);
  return spares;
}
