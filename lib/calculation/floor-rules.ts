import type { Form } from '@/lib/forms/fields';

/**
 * For a calculator whose rooms take choices that are made once for their floor. A `floor` is those choices as a form,
 * empty until any is made. A `room` is a filled form.
 */
export type FloorRules = {
  /** What a new room of this kind starts with there. */
  start(kind: Form, floor: Form): Form;
  /** The changes that take a room from one floor's choices to another's. What it chose for itself stays. */
  follow(room: Form, from: Form, to: Form): Form;
  /** The changes that leave it with no choice of its own. */
  take(room: Form, floor: Form): Form;
  /** The changes to the floor that make the room's own choices everyone's. */
  share(room: Form, floor: Form): Form;
  floorWords(floor: Form): string;
  roomWords(room: Form): string;
  /** How a room differs from its floor. Empty when it doesn't. */
  departures(room: Form, floor: Form): string;
};
