import type { Calculation, MaterialLine } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import { boardFromId } from '@/lib/calculators/drywall/order';
import { hashOf } from '@/lib/calculators/drywall/plan/stored';
import { canPlan } from '@/lib/calculators/drywall/planning';
import { finish, type Steps } from '@/lib/steps';

import type { Project } from '../project';

/** `materials` carry what the room's own plan takes. `room` is null for anything but a readable drywall room. */
export type RoomFacts = { materials: readonly MaterialLine[]; room: RoomInput | null };

/** About as many rooms as a phone reads in a frame or two. */
const READ_AT_ONCE = 30;

const known = new WeakMap<Calculation, RoomFacts>();

/**
 * Release 1 did not store what a room's plan takes. That is worked out on reading and never written back, since the
 * write could beat a real edit on another device. It goes by content, so renaming a room doesn't plan it again.
 */
const plannedSinceStart = new Map<string, readonly MaterialLine[]>();

const contentOf = ({ inputs, results }: Calculation) => hashOf(JSON.stringify([inputs, results.materials]));

/** Undefined while the room's plan has still to be worked out. */
function plannedMaterials(calculation: Calculation): readonly MaterialLine[] | undefined {
  const { type, inputs, results } = calculation;
  const lacksPlan = results.materials.some(({ id, planned }) => planned === undefined && boardFromId(id));
  return type === 'drywall' && canPlan(inputs) && lacksPlan
    ? plannedSinceStart.get(contentOf(calculation))
    : results.materials;
}

function* factsInSteps(calculation: Calculation): Steps<RoomFacts> {
  let materials = plannedMaterials(calculation);
  if (!materials) {
    materials = (yield* drywall.withPlan(calculation)).results.materials;
    plannedSinceStart.set(contentOf(calculation), materials);
  }
  const facts = { materials, room: calculation.type === 'drywall' ? drywall.inputOf(calculation) : null };
  known.set(calculation, facts);
  return facts;
}

export const factsOf = (calculation: Calculation): RoomFacts =>
  known.get(calculation) ?? finish(factsInSteps(calculation));

const unread = ({ calculations }: Project): Calculation[] =>
  calculations.flatMap(({ calculation }) =>
    calculation?.type === 'drywall' && !known.has(calculation) ? calculation : [],
  );

/** Whether the project's order can be added up with no pause for taps. */
export function isQuickToRead(project: Project): boolean {
  const rooms = unread(project);
  return rooms.length <= READ_AT_ONCE && rooms.every(plannedMaterials);
}

/** Does the slow part of `factsOf` for every room. */
export function* readRooms(project: Project): Steps<void> {
  for (const calculation of unread(project)) yield yield* factsInSteps(calculation);
}
