import type { Form, KeyedField, Option } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { readKeyed } from '@/lib/forms/read-field';
import { formatAmount } from '@/lib/measure/format';

import { degreesOf, turnOf, type Side, type Turn } from './outline';

const OPTIONS: readonly Option<Turn>[] = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'left45', label: '45° left' },
  { value: 'right45', label: '45° right' },
];

/** In degrees. Any less is a straight side, and any nearer to 180° doubles back on it. */
const LEAST_TURN = 0.1;

/** `left22.5`, `R 30` or `30° right`. Undefined for anything that is not a turn. */
export function readTurn(text: string): Option<Turn> | undefined {
  const [, before = '', way, after = ''] =
    /^([\d.]*)(l|left|r|right)([\d.]*)$/.exec(text.toLowerCase().replace(/\s|°|deg(?:rees)?/g, '')) ?? [];
  const size = before && after ? NaN : Number(before || after || 90);
  if (!way || !(size >= LEAST_TURN && size <= 180 - LEAST_TURN)) return undefined;
  const value = turnOf(way.startsWith('l') ? size : -size);
  return { value, label: turnWords(value) };
}

/** `left`, or `22.5° right`. */
export function turnWords(turn: Turn): string {
  const angle = degreesOf(turn);
  const way = angle > 0 ? 'left' : 'right';
  return Math.abs(angle) === 90 ? way : `${formatAmount(Math.abs(angle))}° ${way}`;
}

/** Give it to a list of sides as `turn`, beside a `length`. */
export const TURN_FIELD = {
  kind: 'choice',
  label: 'Turn at its end',
  options: OPTIONS,
  others: { read: readTurn, words: 'or left or right with the degrees turned, under 180' },
} as const;

/** For keying the degrees of a turn. */
export const DEGREES_FIELD = {
  kind: 'decimal',
  label: 'Degrees turned',
  max: 180 - LEAST_TURN,
  unit: '°',
  written: /°$/,
} as const;

export const turnIn = (item: Form): Turn => readTurn(textAt(item, 'turn'))?.value ?? 'left';

/** Each item of a list as a side, with null for a length that is missing or can't be read yet. */
export const readSides = (items: readonly Form[], lengthField: KeyedField) =>
  items.map((item) => ({
    length: readKeyed(lengthField, textAt(item, 'length')).value ?? null,
    turn: turnIn(item),
  }));

/** The sides before the first that has no length. */
export function measuredSides(sides: ReturnType<typeof readSides>): Side[] {
  const gap = sides.findIndex(({ length }) => !length);
  return sides
    .slice(0, gap < 0 ? undefined : gap)
    .flatMap(({ length, turn }) => (length ? { length, turn } : []));
}
