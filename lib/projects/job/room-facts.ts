import type { Calculation, MaterialLine } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import { boardFromId, withPlanned } from '@/lib/calculators/drywall/order';
import { hashOf } from '@/lib/calculators/drywall/plan/stored';
import { canPlan } from '@/lib/calculators/drywall/planning';
import { runToEnd, reportProgress, type StepsWithProgress, type Steps } from '@/lib/steps';

import { isInOrder, type Project } from '../project';
import { boardsCounted, plannedRooms } from './shares';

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
 * write could beat a real edit on another device. These are its sheets by board id, under a hash of the room's inputs.
 */
export const planCounts = new Map<string, Record<string, number>>();

const contentOf = ({ inputVersion, inputs }: Calculation) => hashOf(JSON.stringify([inputVersion, inputs]));

/** Undefined while the room's plan has still to be worked out. */
function knownMaterials(calculation: Calculation): readonly MaterialLine[] | undefined {
  const { type, inputs, results } = calculation;
  const lacksPlan = results.materials.some(({ id, planned }) => planned === undefined && boardFromId(id));
  if (type !== 'drywall' || !canPlan(inputs) || !lacksPlan) return results.materials;
  const counts = !withPlans.has(calculation) && planCounts.get(contentOf(calculation));
  if (counts)
    withPlans.set(calculation, withPlanned(results.materials, boardsCounted(Object.entries(counts))));
  return withPlans.get(calculation);
}

function* planMaterials(calculation: Calculation): Steps<readonly MaterialLine[]> {
  const { materials } = (yield* drywall.withPlan(calculation)).results;
  const counts = materials.flatMap(({ id, planned }) => (planned ? [[id, planned] as const] : []));
  planCounts.set(contentOf(calculation), Object.fromEntries(counts));
  return materials;
}

/** What a calculation orders outside the job's plan. A room's lines carry what its own plan takes. */
export const ownMaterials = (calculation: Calculation): readonly MaterialLine[] =>
  knownMaterials(calculation) ?? runToEnd(planMaterials(calculation));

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
export function* readRooms(project: Project): StepsWithProgress<void> {
  for (const calculation of unread(project)) {
    roomOf(calculation);
    yield 0;
  }
  const alone = orderedAlone(project);
  for (const [at, calculation] of alone.entries()) {
    if (!knownMaterials(calculation)) yield* reportProgress(at / alone.length, planMaterials(calculation));
    yield (at + 1) / alone.length;
  }
}
