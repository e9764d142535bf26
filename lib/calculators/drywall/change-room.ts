import type { Calculation } from '@/lib/calculation/calculation';
import type { Refusal } from '@/lib/calculation/definition';
import type { Ticks } from '@/lib/calculation/ticks';
import type { Form } from '@/lib/forms/fields';
import { readForm } from '@/lib/forms/read-form';
import { followingTheRoom } from '@/lib/room/edits';
import { sameData } from '@/lib/same-data';

import { drywall } from '.';
import { FLOOR_FIELDS, type FloorField } from './floor-board';
import { canPlan } from './planning';

/** Each as a link gives it: `height: "9'"`, `waste: '15'`, `stock: '8,12'`. */
export type RoomChanges = Partial<Record<'height' | 'sheet' | 'stock' | 'waste' | FloorField, string>>;

/** Those of the changes that this room can take, as its fields. */
const changesFor = (form: Form, changes: RoomChanges): Form =>
  Object.fromEntries(
    Object.entries(changes).filter(([, text]) => text !== undefined && (text !== 'mixed' || canPlan(form))),
  );

/**
 * The room worked again under its own settings, with its plan. Gables follow a new height. A surface with its own
 * height or board keeps it, and a change that means nothing to the room, such as a tally's height, is left out.
 * Null when it already has the changes.
 */
export async function changeRoom(
  calculation: Calculation,
  changes: RoomChanges,
  ticks: Ticks,
): Promise<Calculation | Refusal | null> {
  const before = followingTheRoom(drywall.formOf(calculation));
  const after = { ...before, ...changesFor(before, changes) };
  // Working a room from release 1 again rewords it, so its result can't tell whether anything changed.
  const inputs = (from: Form) => readForm(drywall.fields, from, calculation.settings).stored;
  if (sameData(inputs(before), inputs(after))) return null;
  // The walls are rewritten only for a new height, since any change to them drops the sheets added for the plan.
  return drywall.change(calculation, changes.height ? after : changesFor(before, changes), ticks);
}

/** Those of the changes that a floor can take too. */
export const boardChanges = (changes: RoomChanges): Form =>
  Object.fromEntries(FLOOR_FIELDS.flatMap((name) => (changes[name] ? [[name, changes[name]]] : [])));
