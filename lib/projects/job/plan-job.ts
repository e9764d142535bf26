import type { RoomInput } from '@/lib/calculators/drywall/fields';
import { orderByCount, undrawnBoards } from '@/lib/calculators/drywall/order';
import { planInSteps, type Keep, type HangingPlan } from '@/lib/calculators/drywall/plan';
import { stockedIn } from '@/lib/calculators/drywall/plan/assemble';
import { MAX_JOB_SHEETS } from '@/lib/calculators/drywall/plan/limits';
import { sheetsByArea, type Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { hasTicks, keptByTicks, type Ticks } from '@/lib/calculators/drywall/plan/ticks';
import { canPlan } from '@/lib/calculators/drywall/planning';
import { isWide, readStock } from '@/lib/calculators/drywall/stock';
import { surfacesOf } from '@/lib/calculators/drywall/surfaces';
import { ExplainedError } from '@/lib/failure';
import { groupBy, total } from '@/lib/lists';
import { squareFeet } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';
import type { PlanShare } from '@/lib/records/bodies';
import { scaleProgress, type StepsWithProgress } from '@/lib/steps';

import { byFloor } from '../floors';
import { isInOrder, type Project, type Readable, type SavedCalculation } from '../project';
import { folded } from '../text';
import { asShared, joinShares, splitPlan } from './pieces';
import { roomOf } from './room-facts';
import { measurementsHash, plannedRooms } from './shares';

export const MAX_JOB_ROOMS = 500;
/** A larger room's share would not fit its record, and it has little to gain from another room's offcuts. */
const MAX_SHARED_SHEETS = 400;
/** In square feet of floor. */
const LARGEST_CLOSET = 32;

export type PlanOptions = {
  /** The lengths that the yard carries, as the calculator's field holds them. */
  stock: string;
  ticksOf: (roomId: string) => Ticks;
  newId: () => string;
  /** Leaves every room that is still in the plan as it is, ticked or not. */
  onlyChanged?: boolean;
};

/** The rooms in the order that have walls to lay out. */
export const drawnRooms = ({ calculations }: Pick<Project, 'calculations'>): Readable[] =>
  calculations
    .filter(isInOrder)
    .filter(({ calculation: { type, inputs } }) => type === 'drywall' && canPlan(inputs));

const fitsAShare = (surfaces: readonly Surface[]) =>
  surfaces.length > 0 && total(surfaces, sheetsByArea) <= MAX_SHARED_SHEETS;

const joinable = new WeakMap<RoomInput, boolean>();

/** Whether planning the job would take this room in. */
export function canJoinPlan({ calculation }: Readable): boolean {
  const room = roomOf(calculation);
  if (!room) return false;
  const joins = joinable.get(room) ?? fitsAShare(surfacesOf(room));
  joinable.set(room, joins);
  return joins;
}

const isCloset = (label: string, room: RoomInput) =>
  /closet|pantry|linen|\bwic\b/.test(folded(label)) ||
  (room.mode === 'room' && squareFeet(room.length, room.width).lte(LARGEST_CLOSET));

/** In the yard's lengths. A surface that is stood up, or is in a width that the yard lacks, keeps its own. */
function inYardLengths(room: RoomInput, own: readonly Surface[], stock: string): Surface[] {
  const mixed = new Map(surfacesOf({ ...room, sheet: 'mixed', stock }).map(({ id, board }) => [id, board]));
  const hasWide = readStock(stock).sizes.some(isWide);
  return own.map((surface) =>
    surface.standUp || (!hasWide && surface.board.sizes.some(isWide))
      ? surface
      : { ...surface, board: mixed.get(surface.id) ?? surface.board },
  );
}

/** Ticks are made on a surface in certain lengths, so a ticked one stays in those. */
export const asTicked = (surface: Surface, earlier: readonly Surface[], ticks: Ticks): Surface => ({
  ...surface,
  board: (earlier.find((version) => hasTicks(ticks, version)) ?? surface).board,
});

/** For each earlier plan that these rooms were in, those of its surfaces that must not move. */
export function keptFromShares(rooms: readonly SavedCalculation[], isKept: Keep['surfaces']): Keep[] {
  const shared = rooms.flatMap(({ id, share }) => (share ? { id, share } : []));
  return [...groupBy(shared, ({ share }) => share.planId).values()].map((own) => ({
    from: joinShares(own),
    surfaces: isKept,
  }));
}

/** Sheets by area for what is not drawn, and the extras that the user asked for. */
function looseSheets(room: RoomInput, tooLarge: HangingPlan['tooLarge'], used: HangingPlan['sheets']) {
  const ownChoices = { ...room, planSheets: 0, planCeilingSheets: 0, planOthers: [] };
  const extras = orderByCount(
    ownChoices,
    used.map(({ board }) => ({ board, sheets: 1 })),
  ).flatMap(({ board, extra }) => (extra ? { board, sheets: extra } : []));
  return [...undrawnBoards(room, tooLarge), ...extras];
}

function prepare(saved: Readable, { stock, ticksOf }: PlanOptions, stays: boolean) {
  const { id, label, calculation, share } = saved;
  const room = roomOf(calculation);
  if (!room) return null;
  const own = surfacesOf(room, id);
  if (!fitsAShare(own)) return null;
  const closet = isCloset(label, room);
  const surfaces = inYardLengths(room, own, stock).map((surface, at) => {
    const alone = own[at] ?? surface;
    const shared = share && asShared(alone, share);
    const chosen = (stays && shared) || asTicked(surface, shared ? [shared, alone] : [alone], ticksOf(id));
    return { ...chosen, closet: alone.closet || closet };
  });
  return { saved, room, closet, surfaces, sheets: total(surfaces, sheetsByArea) };
}
type Prepared = NonNullable<ReturnType<typeof prepare>>;

function* planFloor(rooms: readonly Prepared[], staying: ReadonlySet<string>, options: PlanOptions) {
  const { ticksOf, newId } = options;
  const keep = [
    ...keptFromShares(
      rooms.map(({ saved }) => saved),
      (surface) => staying.has(surface.roomId) || hasTicks(ticksOf(surface.roomId), surface),
    ),
    ...rooms.flatMap(({ saved: { id } }) => keptByTicks(ticksOf(id), id) ?? []),
  ];
  const plan = yield* planInSteps(
    rooms.flatMap(({ surfaces }) => surfaces),
    keep,
  );
  const sheetsIn = groupBy(plan.sheets, stockedIn);
  return splitPlan(
    plan,
    newId(),
    rooms.map(({ saved: { id, calculation }, room, closet }) => ({
      id,
      closet,
      measured: measurementsHash(calculation),
      loose: looseSheets(
        room,
        plan.tooLarge.filter(({ surface }) => surface.roomId === id),
        sheetsIn.get(id) ?? [],
      ),
    })),
  );
}

function refuse(limit: string): never {
  throw new ExplainedError(`A job's plan takes at most ${limit}. Move some rooms to another project.`);
}

/** Every room's share of one new plan for each floor, by room id. Between steps it yields how far it has got. */
export function* planJob(
  project: Pick<Project, 'calculations'>,
  options: PlanOptions,
): StepsWithProgress<Map<string, PlanShare>> {
  const drawn = drawnRooms(project);
  if (drawn.length > MAX_JOB_ROOMS) refuse(`${MAX_JOB_ROOMS} rooms`);
  const staying = new Set(options.onlyChanged ? plannedRooms(project).map(({ id }) => id) : []);
  const rooms: Prepared[] = [];
  let sheets = 0;
  for (const saved of drawn) {
    const room = prepare(saved, options, staying.has(saved.id));
    if (room) {
      rooms.push(room);
      sheets += room.sheets;
    }
    if (sheets > MAX_JOB_SHEETS) refuse(`${formatAmount(MAX_JOB_SHEETS)} sheets`);
    yield 0;
  }

  const shares = new Map<string, PlanShare>();
  for (const { items } of byFloor(rooms, ({ saved }) => saved.floor)) {
    const [from, to] = [shares.size / rooms.length, (shares.size + items.length) / rooms.length];
    for (const [id, share] of yield* scaleProgress(planFloor(items, staying, options), from, to))
      shares.set(id, share);
  }
  return shares;
}
