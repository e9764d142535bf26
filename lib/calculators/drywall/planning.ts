import type { Layout, Ticks } from '@/lib/calculation/ticks';
import { onceEach } from '@/lib/once-each';
import { pace } from '@/lib/pace';
import { hashOf, sameData } from '@/lib/same-data';

import type { RoomInput } from './fields';
import { planInSteps, type HangingPlan, type Piece } from './plan';
import { asHung, layoutOf, markOf, shapeOf, tickedLayouts } from './plan/ticks';
import { surfacesOf } from './surfaces';

/** Raise it when a room would get another plan. Saved rooms are then planned again, and their orders never shrink. */
export const PLANNER_VERSION = 3;

/** Enough for one room in every size, so that the result, the size table, Save and Copy plan each only once. */
const KEPT_PLANS = 16;

type Search = { steps: ReturnType<typeof planInSteps>; plan?: HangingPlan };
const searches = new Map<string, Search>();

export const canPlan = ({ mode }: { mode?: unknown }): boolean => mode === 'room' || mode === 'walls';

export const surfacesIn = onceEach((room: RoomInput) => surfacesOf(room));

const keyFor = (room: RoomInput, hung: readonly Layout[] = []) =>
  hashOf([PLANNER_VERSION, surfacesIn(room).map((surface) => ({ ...surface, name: '' })), hung]);

/** The same for any two rooms that get the same pieces. */
export const planKey = onceEach((room: RoomInput): string => keyFor(room, room.hung));

/** Whoever asks for a plan while it is under way shares the work. */
function searchFor(room: RoomInput): Search {
  const surfaces = surfacesIn(room);
  const key = [planKey(room), ...surfaces.map(({ name }) => name)].join();
  const search = searches.get(key) ?? { steps: planInSteps(surfaces, asHung(surfaces, room.hung ?? [])) };
  searches.delete(key);
  searches.set(key, search);
  for (const oldest of [...searches.keys()].slice(0, -KEPT_PLANS)) searches.delete(oldest);
  return search;
}

function step(search: Search): void {
  const { done, value } = search.steps.next();
  // A generator that has thrown has nothing more to give.
  if (done && !value) throw new Error('The hanging plan could not be worked out');
  if (done) search.plan = value;
}

export const isPlanFound = (room: RoomInput): boolean => searchFor(room).plan !== undefined;

/** Finds the plan between taps, so that `planOf` has it at once. Resolves to false if it stopped being `wanted`. */
export async function findPlanAhead(room: RoomInput, wanted = () => true): Promise<boolean> {
  const [search, pause] = [searchFor(room), pace()];
  while (!search.plan) {
    step(search);
    const turn = pause();
    if (turn && !(await turn.then(wanted))) return false;
  }
  return true;
}

export function planOf(room: RoomInput): HangingPlan {
  const search = searchFor(room);
  while (!search.plan) step(search);
  return search.plan;
}

/** The layouts that the room's plan must be worked around. A tick made on that very plan adds none, so it moves no piece. */
export function hungIn(room: RoomInput, ticks: Ticks): Layout[] {
  const ticked = tickedLayouts(surfacesIn(room), ticks);
  const kept = ticked.filter((layout) => room.hung?.some((other) => sameData(other, layout)));
  const key = keyFor(room, kept);
  return ticked.every((layout) => kept.includes(layout) || layout.madeOn === key) ? kept : ticked;
}

/** What to store with a piece's tick: its surface, as the room's plan hangs it. */
export function layoutUnder({ surface }: Piece, room: RoomInput, plan: HangingPlan): Layout | undefined {
  const surfacePlan = plan.surfacePlans.find((each) => each.surface === surface);
  return (
    room.hung?.find(({ id }) => id === shapeOf(surface)) ??
    (surfacePlan && layoutOf(surfacePlan, plan, planKey(room)))
  );
}

/** A tick on every piece of the plan. */
export function allTicks(room: RoomInput, plan: HangingPlan): Ticks {
  const drawn = plan.surfacePlans.filter(({ pieces }) => pieces.length);
  return {
    layouts: drawn.flatMap(({ pieces: [first] }) => (first && layoutUnder(first, room, plan)) ?? []),
    marks: drawn.flatMap(({ pieces }) => pieces.map((piece) => ({ id: markOf(piece) }))),
  };
}

/** In mixed lengths there is no formula. That includes a room that was part hung in another size than its own. */
export function isOrderedByPlan(room: RoomInput): boolean {
  if (!canPlan(room)) return false;
  const surfaces = room.hung ? surfacesIn(room) : [];
  const isOwnSize = ({ id, board }: (typeof surfaces)[number]) =>
    board.sizes.every((size) => surfaces.find((own) => own.id === id)?.board.sizes.includes(size));
  return (
    room.sheet === 'mixed' || !asHung(surfaces, room.hung ?? []).every(({ surface }) => isOwnSize(surface))
  );
}
