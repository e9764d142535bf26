import type { Calculation } from '@/lib/calculation/calculation';
import type { Refusal } from '@/lib/calculation/definition';
import type { Form } from '@/lib/forms/fields';
import { keepFields } from '@/lib/forms/form';
import { followingTheRoom } from '@/lib/room/edits';
import type { CalculationSettings } from '@/lib/settings';
import { isSteps, type Steps } from '@/lib/steps';

import { drywall } from '.';
import type { BoardType } from './boards';
import type { RoomInput } from './fields';
import { canPlan } from './planning';

/** A room as a project stores it, with what its plan takes. */
export function* workRoom(form: Form, settings: CalculationSettings): Steps<Calculation | Refusal> {
  const started = drywall.start('drywall', form, settings);
  const outcome = isSteps(started) ? yield* started : started;
  return 'errors' in outcome ? outcome : yield* drywall.withPlan(outcome);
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

/** Those of the changes that this room can take, as its fields. */
export const changesFor = (form: Form, changes: RoomChanges): Form =>
  Object.fromEntries(
    Object.entries(changes).filter(([, text]) => text !== undefined && (text !== 'mixed' || canPlan(form))),
  );

/**
 * The room worked again under its own settings, with its plan. Gables follow a new height. A surface with its own
 * height or board keeps it, and a change that means nothing to the room, such as a tally's height, is left out.
 */
export function changeRoom(calculation: Calculation, changes: RoomChanges): Steps<Calculation | Refusal> {
  const form = keepFields(
    drywall.fields,
    followingTheRoom(drywall.formOf(calculation)),
    (field) => !field.oneResult,
  );
  return workRoom({ ...form, ...changesFor(form, changes) }, calculation.settings);
}
