import { planInSteps, type HangingPlan } from '@/lib/calculators/drywall/plan';
import { rebuildPlan } from '@/lib/calculators/drywall/plan/stored';
import type { Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { hasTicks, keptByTicks, planAsTicked, type Ticks } from '@/lib/calculators/drywall/plan/ticks';
import { planOf } from '@/lib/calculators/drywall/planning';
import { surfacesOf } from '@/lib/calculators/drywall/surfaces';
import { groupBy } from '@/lib/lists';
import type { Steps } from '@/lib/steps';

import type { Project, Readable } from '../project';
import { asShared, joinShares } from './pieces';
import { asTicked, keptFromShares } from './plan-job';
import { roomOf } from './room-facts';
import { plannedRooms, type PlannedRoom } from './shares';

/** `roomId` picks the room's surfaces out of the plan. A room outside the job's plan also has its `own`, unticked. */
export type RoomInPlan = { plan: HangingPlan; roomId: string; own: HangingPlan | null };

function* rebuilt(rooms: PlannedRoom[]): Steps<HangingPlan | null> {
  const surfaces: Surface[] = [];
  for (const { id, calculation, share } of rooms.sort((a, b) => a.share.place - b.share.place)) {
    const room = roomOf(calculation);
    yield surfaces.push(...(room ? surfacesOf(room, id) : []).map((surface) => asShared(surface, share)));
  }
  return rebuildPlan(joinShares(rooms), surfaces);
}

type FloorPlan = { rooms: PlannedRoom[]; plan?: HangingPlan | null };
const floorPlans = new WeakMap<Project, Map<string, FloorPlan>>();

/** By room id. The rooms of one plan share one entry, so it is rebuilt once. */
function floorPlansOf(project: Project): Map<string, FloorPlan> {
  const byRoom =
    floorPlans.get(project) ??
    new Map(
      [...groupBy(plannedRooms(project), ({ share }) => share.planId).values()]
        .map((rooms) => ({ rooms }))
        .flatMap((floor) => floor.rooms.map(({ id }) => [id, floor] as const)),
    );
  floorPlans.set(project, byRoom);
  return byRoom;
}

/** The plan that a saved room is hung from: the job's, or else its own with every ticked piece where it was hung. */
export function* roomInPlan(project: Project, saved: Readable, ticks: Ticks): Steps<RoomInPlan | null> {
  const { id, share, calculation } = saved;
  const floor = floorPlansOf(project).get(id);
  if (floor) floor.plan ??= yield* rebuilt(floor.rooms);
  if (floor?.plan) return { plan: floor.plan, roomId: id, own: null };

  const room = roomOf(calculation);
  if (!room) return null;
  const own = yield* planOf(room);
  const surfaces = share
    ? surfacesOf(room, id).map((each) => asTicked(each, [asShared(each, share)], ticks))
    : [];
  const isTicked = (surface: Surface) => hasTicks(ticks, surface);
  if (!surfaces.some(isTicked)) return { plan: yield* planAsTicked(own, ticks), roomId: '', own };
  const keep = [...keptFromShares([saved], isTicked), keptByTicks(ticks, id) ?? []].flat();
  return { plan: yield* planInSteps(surfaces, keep), roomId: id, own };
}
