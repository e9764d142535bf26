import { boardName } from '@/lib/calculators/drywall/boards';
import { boardBought, totalSheets } from '@/lib/calculators/drywall/order';
import { boardWeight } from '@/lib/calculators/drywall/supplies';
import { total } from '@/lib/lists';
import { roundUp, sum, ZERO } from '@/lib/measure/exact';
import { formatCount } from '@/lib/measure/format';
import type { StepsWithProgress } from '@/lib/steps';

import { bidFor, type Bid } from '../bid';
import { orderFor, type Order } from '../order';
import type { Project, SavedCalculation } from '../project';
import { canJoinPlan, drawnRooms } from './plan-job';
import { readRooms, roomOf } from './room-facts';
import { boardsIn, boardsText, stockingOf, type StockedRoom, type Stocking } from './stocking';

/** Everything that follows from a project's records. The screen, the CSV and the documents all read this. */
export type Job = {
  project: Project;
  order: Order;
  stocking: Stocking;
  bid: Bid;
  /** By calculation id. A room that is hung wholly from offcuts has none. */
  stocked: Map<string, StockedRoom>;
  board: { sheets: number; squareFeet: number; pounds: number };
  /** Null until the job is planned. `outside` are the rooms that were changed or added since. */
  plan: { buttJoints: number; outside: SavedCalculation[] } | null;
};

/** At each room's own weights. Spares weigh what the first planned room says. */
function weightOf({ boards, spares }: Stocking, rooms: readonly StockedRoom[], { planned }: Order): number {
  const first = rooms.find(({ saved }) => planned.has(saved.id));
  const weights = [...rooms, ...(first ? [{ ...first, sheets: spares }] : [])].map(({ saved, sheets }) => {
    const room = roomOf(saved.calculation);
    return room ? boardWeight(room, boardsIn(boards, sheets)) : ZERO;
  });
  return roundUp(sum(weights));
}

function planStatus(project: Project, { planned }: Order): Job['plan'] {
  const rooms = drawnRooms(project);
  if (!rooms.some(({ share }) => share)) return null;
  return {
    buttJoints: total(rooms, ({ id, share }) => (planned.has(id) && share?.buttJoints) || 0),
    outside: rooms.filter((saved) => !planned.has(saved.id) && canJoinPlan(saved)),
  };
}

// A project is rebuilt whenever it changes, so its job never goes stale.
const jobs = new WeakMap<Project, Job>();

export function jobOf(project: Project): Job {
  const known = jobs.get(project);
  if (known) return known;
  const order = orderFor(project);
  const stocking = stockingOf(project, order.lines);
  const rooms = stocking.floors.flatMap((floor) => floor.rooms);
  const boards = boardsIn(stocking.boards, stocking.sheets);
  const job = {
    project,
    order,
    stocking,
    bid: bidFor(project, order, stocking),
    stocked: new Map(rooms.map((room) => [room.saved.id, room])),
    board: {
      sheets: totalSheets(boards),
      squareFeet: boardBought(boards),
      pounds: weightOf(stocking, rooms, order),
    },
    plan: planStatus(project, order),
  };
  jobs.set(project, job);
  return job;
}

/** The project with just those rooms that settle what it orders for this one, so that a large job costs no more. */
export const bearingOn = (project: Project, { id, share }: SavedCalculation): Project => ({
  ...project,
  calculations: project.calculations.filter(
    (saved) => saved.id === id || (share && saved.share?.planId === share.planId),
  ),
});

/** What the order has for one room, in words. Empty for anything that orders no board. */
export function roomWords(
  { order, stocking, stocked }: Job,
  id: string,
): { quantity?: string; board?: string } {
  const room = stocked.get(id);
  if (!room) return order.planned.has(id) ? { quantity: '0 sheets', board: 'Hung from offcuts' } : {};
  const boards = boardsIn(stocking.boards, room.sheets);
  const sheets = totalSheets(boards);
  const [only, ...others] = boards;
  const lines = only && !others.length ? [boardName(only.board)] : boardsText(boards);
  if (room.added)
    lines.push(`${formatCount(sheets - room.added, 'sheet')} by area, and ${room.added} more for its plan`);
  return { quantity: formatCount(sheets, 'sheet'), board: lines.join('\n') };
}

/** `jobOf`, with pauses for taps while it reads many rooms or plans release 1's. */
export function* jobInSteps(project: Project): StepsWithProgress<Job> {
  yield* readRooms(project);
  return jobOf(project);
}
