import type { Calculation, MaterialLine } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import { boardFromId } from '@/lib/calculators/drywall/order';
import { hashOf } from '@/lib/calculators/drywall/plan/stored';
import { canPlan } from '@/lib/calculators/drywall/planning';
import { finish, type Steps } from '@/lib/steps';

import { isInOrder, type Project } from '../project';
import { plannedRooms } from './shares';

/** About as many rooms as a phone reads in a frame or two. */
const READ_AT_ONCE = 30;

const rooms = new WeakMap<Calculation, RoomInput | null>();

/** Null for anything but a readable drywall room. */
export function roomOf(calculation: Calculation | null): RoomInput | null {
  if (calculation?.type !== 'drywall') return null;
  if (!rooms.has(calculation)) rooms.set(calculation, drywall.inputOf(calculation));
  return rooms.get(calculation) ?? null;
}

const withPlans = new WeakMap<Calculation, readonly MaterialLine[]>();

/**
 * Release 1 did not store what a room's plan takes. That is worked out on reading and never written back, since the
 * write could beat a real edit on another device. It goes by content, so renaming a room doesn't plan it again.
 */
const plannedSinceStart = new Map<string, readonly MaterialLine[]>();

const contentOf = ({ inputs, results }: Calculation) => hashOf(JSON.stringify([inputs, results.materials]));

/** Undefined while the room's plan has still to be worked out. */
function knownMaterials(calculation: Calculation): readonly MaterialLine[] | undefined {
  const { type, inputs, results } = calculation;
  const lacksPlan = results.materials.some(({ id, planned }) => planned === undefined && boardFromId(id));
  if (type !== 'drywall' || !canPlan(inputs) || !lacksPlan) return results.materials;
  const materials = withPlans.get(calculation) ?? plannedSinceStart.get(contentOf(calculation));
  if (materials) withPlans.set(calculation, materials);
  return materials;
}

function* planMaterials(calculation: Calculation): Steps<readonly MaterialLine[]> {
  const { materials } = (yield* drywall.withPlan(calculation)).results;
  plannedSinceStart.set(contentOf(calculation), materials);
  return materials;
}

/** What a calculation orders outside the job's plan. A room's lines carry what its own plan takes. */
export const ownMaterials = (calculation: Calculation): readonly MaterialLine[] =>
  knownMaterials(calculation) ?? finish(planMaterials(calculation));

const unread = ({ calculations }: Project): Calculation[] =>
  calculations
    .filter(isInOrder)
    .flatMap(({ calculation }) =>
      calculation.type === 'drywall' && !rooms.has(calculation) ? calculation : [],
    );

/** A room in the job's plan has no use for a plan of its own. */
function orderedAlone(project: Project): Calculation[] {
  const planned = new Set(plannedRooms(project).map(({ id }) => id));
  return project.calculations
    .filter(isInOrder)
    .flatMap(({ id, calculation }) => (planned.has(id) ? [] : calculation));
}

/** Whether the project's order can be added up with no pause for taps. */
export const isQuickToRead = (project: Project): boolean =>
  unread(project).length <= READ_AT_ONCE && orderedAlone(project).every(knownMaterials);

/** Does the slow part of `roomOf` and `ownMaterials` for every room in the order. */
export function* readRooms(project: Project): Steps<void> {
  for (const calculation of unread(project)) yield roomOf(calculation);
  for (const calculation of orderedAlone(project)) {
    if (!knownMaterials(calculation)) yield yield* planMaterials(calculation);
  }
}
