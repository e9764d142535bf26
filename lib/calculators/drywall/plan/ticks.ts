import * as v from 'valibot';

import type { StepsWithProgress } from '@/lib/steps';

import { planInSteps, type Keep } from '.';
import type { Piece, HangingPlan } from './assemble';
import { rebuildPlan, shapeOf, StoredPlan, storePlan } from './stored';
import type { Surface } from './surfaces';

/** One room's ticks, by group. */
export type Ticks = Readonly<Record<string, readonly string[]>>;

/** Holds the plan that the ticks were made on, since an edit of one wall can move the joints of the others. */
export const PLAN_GROUP = 'plan';

export const groupOf = (surface: Surface): string => `${surface.id}@${shapeOf(surface)}`;

/** A piece goes by its place on the surface, which outlasts its letter. */
export const tickOf = ({ layer, x0, x1, y0, y1 }: Pick<Piece, 'layer' | 'x0' | 'x1' | 'y0' | 'y1'>): string =>
  [layer, x0, x1, y0, y1].join();

export const hasTicks = (ticks: Ticks, surface: Surface): boolean => groupOf(surface) in ticks;

export const tickedPieces = (surfacePlans: HangingPlan['surfacePlans'], ticks: Ticks): Set<Piece> =>
  new Set(
    surfacePlans.flatMap(({ surface, pieces }) => {
      const own = new Set(ticks[groupOf(surface)]);
      return pieces.filter((piece) => own.has(tickOf(piece)));
    }),
  );

/** What to store with the ticks of a room's own plan. A job's plan is stored with the job. */
export function planGroup(plan: HangingPlan): Record<string, string[]> {
  const stored = storePlan(plan);
  return Object.keys(stored.rooms).length === 1 ? { [PLAN_GROUP]: [JSON.stringify(stored)] } : {};
}

/** Keeps a room's ticked surfaces as its own plan hung them, for planning it again alone or in a job. */
export function keptByTicks(ticks: Ticks, roomId: string): Keep | null {
  const read = v.safeParse(v.pipe(v.string(), v.parseJson(), StoredPlan), ticks[PLAN_GROUP]?.[0]);
  if (!read.success) return null;
  const [room = {}] = Object.values(read.output.rooms);
  return {
    from: { ...read.output, rooms: { [roomId]: room } },
    surfaces: (surface) => hasTicks(ticks, surface),
  };
}

/** A room's plan with every ticked piece still in it. That is `fresh`, unless an edit has moved some. */
export function* planAsTicked(fresh: HangingPlan, ticks: Ticks): StepsWithProgress<HangingPlan> {
  const surfaces = fresh.surfacePlans.map(({ surface }) => surface);
  const keep = keptByTicks(ticks, surfaces[0]?.roomId ?? '');
  if (!keep || !surfaces.some(keep.surfaces)) return fresh;
  const unedited = rebuildPlan(keep.from, surfaces);
  const made = surfaces.flatMap((surface) => ticks[groupOf(surface)] ?? []);
  if (!unedited && tickedPieces(fresh.surfacePlans, ticks).size === made.length) return fresh;
  return { ...(unedited ?? (yield* planInSteps(surfaces, [keep]))), tooLarge: fresh.tooLarge };
}
