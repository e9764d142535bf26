import type { Form, KeyedField } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { readKeyed } from '@/lib/forms/read-field';

import { TURNS, type Side, type Turn } from './outline';

/** Give it to a list of sides as `turn`, beside a `length`. */
export const TURN_FIELD = {
  kind: 'choice',
  label: 'Turn at its end',
  options: [
    { value: 'left', label: 'Left' },
    { value: 'right', label: 'Right' },
    { value: 'left45', label: '45° left' },
    { value: 'right45', label: '45° right' },
  ],
} as const;

export const turnOf = (item: Form): Turn => TURNS.find((turn) => turn === item.turn) ?? 'left';

/** Each item of a list as a side, with null for a length that is missing or can't be read yet. */
export const readSides = (items: readonly Form[], lengthField: KeyedField) =>
  items.map((item) => ({
    length: readKeyed(lengthField, textAt(item, 'length')).value ?? null,
    turn: turnOf(item),
  }));

/** The sides before the first that has no length. */
export function measuredSides(sides: ReturnType<typeof readSides>): Side[] {
  const gap = sides.findIndex(({ length }) => !length);
  return sides
    .slice(0, gap < 0 ? undefined : gap)
    .flatMap(({ length, turn }) => (length ? { length, turn } : []));
}
