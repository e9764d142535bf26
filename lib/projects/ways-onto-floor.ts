import type { FloorRules } from '@/lib/calculation/floor-rules';
import type { Form } from '@/lib/forms/fields';
import { sameData } from '@/lib/same-data';

/** One way to save a room to a floor: the `changes` to the room, and those to the floor. */
export type WayOntoFloor = {
  value: 'follow' | 'keep' | 'take' | 'share';
  label: string;
  /** What the room then has. */
  detail: string;
  /** How it is then unlike the floor as that stands. */
  own: string;
  changes: Form;
  shared: Form;
};

type Move = {
  room: Form;
  /** The floor's choices that its form began with. Whatever else it holds was chosen for it on purpose. */
  from: Form;
  to: Form;
  floorName: string;
};

export const isEmpty = (form: Form): boolean => !Object.keys(form).length;

/** The usual way comes first. A room that is just as its floor has only the one. */
export function waysOntoFloor(rules: FloorRules, { room, from, to, floorName }: Move): WayOntoFloor[] {
  const where = floorName || 'the job';
  const way = (value: WayOntoFloor['value'], label: string, changes: Form, shared: Form = {}) => ({
    value,
    label,
    detail: rules.roomWords({ ...room, ...changes }),
    own: rules.departures({ ...room, ...changes }, to),
    changes,
    shared,
  });
  const [followed, taken] = [rules.follow(room, from, to), rules.take(room, to)];
  const shared = rules.share({ ...room, ...followed }, to);
  const asFloor = `The board of ${where}`;
  if (isEmpty(taken)) return [way('keep', asFloor, {})];
  const hasOwn = !sameData(followed, taken);
  return [
    !isEmpty(followed) && way('follow', hasOwn ? `${asFloor}, with your changes` : asFloor, followed),
    way('keep', `As calculated, unlike ${where}`, {}),
    hasOwn && way('take', asFloor, taken),
    !isEmpty(shared) && way('share', `Your changes, for the next rooms of ${where} too`, followed, shared),
  ].filter((each) => each !== false);
}
