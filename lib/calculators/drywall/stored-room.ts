import type Fraction from 'fraction.js';

import type { Calculation } from '@/lib/calculation/calculation';
import type { Refusal } from '@/lib/calculation/definition';
import { keepFields } from '@/lib/forms/form';
import { finish } from '@/lib/steps';

import { drywall } from '.';
import type { BoardType } from './boards';
import type { RoomInput } from './fields';
import { followingTheRoom } from './migrate';
import { boardsOrdered, undrawnBoards, type BoardCount } from './order';
import type { Surface } from './plan/surfaces';
import { canPlan } from './planning';
import { boardWeight } from './supplies';
import { surfacesOf } from './surfaces';
import { areaHung, measureRoom } from './takeoff';

// What a project needs to know of a saved drywall calculation, from this release or an earlier one.

/** The calculation with `planned` on its board lines, which release 1 did not store. `drywall.withPlan` is the same in steps. */
export const withPlannedSheets = (calculation: Calculation): Calculation =>
  finish(drywall.withPlan(calculation));

export type StoredRoom = {
  room: RoomInput;
  /** Empty for a room that was measured by totals, or tallied. */
  surfaces: Surface[];
  /** Whole sheets for what a plan of `surfaces` leaves out. For a room with no plan, that is its whole order. */
  undrawn: BoardCount[];
  /** The board that it orders by itself. */
  ordered: BoardCount[];
  /** Net square feet, times layers. */
  areaHung: Fraction;
  /** In pounds, at the room's own rates: of `ordered`, unless other sheets are given. */
  weightOf: (boards?: readonly BoardCount[]) => Fraction;
};

/** Null for another calculator's result, or one that this release can't read. */
export function storedRoom(calculation: Calculation, roomId = ''): StoredRoom | null {
  const room = calculation.type === 'drywall' ? drywall.inputOf(calculation) : null;
  if (!room) return null;
  const ordered = boardsOrdered(calculation.results.materials).filter(({ sheets }) => sheets > 0);
  return {
    room,
    surfaces: surfacesOf(room, roomId),
    undrawn: canPlan(room) ? undrawnBoards(room) : ordered,
    ordered,
    areaHung: areaHung(measureRoom(room)),
    weightOf: (boards = ordered) => boardWeight(room, boards),
  };
}

/** Each as a link gives it: `height: "9'"`, `waste: '15'`, `stock: '8,12'`. */
export type RoomChanges = {
  height?: string;
  board?: BoardType;
  sheet?: RoomInput['sheet'];
  stock?: string;
  waste?: string;
  finish?: RoomInput['finish'];
};

/**
 * The room worked again under its own settings, with its plan. Gables follow a new height. A surface with its own
 * height or board keeps it, and a change that means nothing to the room, such as a tally's height, is left out.
 */
export function changeRoom(calculation: Calculation, changes: RoomChanges): Calculation | Refusal {
  const form = keepFields(
    drywall.fields,
    followingTheRoom(drywall.formOf(calculation)),
    (field) => !field.oneResult,
  );
  const wanted = Object.entries(changes).filter(
    ([, text]) => text !== undefined && (text !== 'mixed' || canPlan(form)),
  );
  const outcome = drywall.run(
    calculation.type,
    { ...form, ...Object.fromEntries(wanted) },
    calculation.settings,
  );
  return 'errors' in outcome ? outcome : withPlannedSheets(outcome);
}
