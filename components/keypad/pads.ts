import { size } from '@/constants/tokens';
import type { Point } from '@/lib/drawing/scene';
import type { KeyedField } from '@/lib/forms/fields';
import type { Key } from '@/lib/measure/keyed-length';
import type { Operator } from '@/lib/measure/sums';

export type Cap = Key | Operator | 'back' | 'clear' | 'next' | 'done';
export type Pad = KeyedField['kind'];

const COLUMNS = 6;
export const KEY_GAP = 4;
/** The pad reaches into the sheet's margins, so that six keys of 48 px fit across 320. */
export const PAD_MARGIN = -2;

// Digits, operators, Next and Done keep their places on every pad, so that they can be hit without looking.
// A key written twice is two columns wide.
export const PADS: Record<Pad, Cap[][]> = {
  length: [
    ['1/2', '1/4', '1/8', '1/16', 'slash', 'slash'],
    ['7', '8', '9', 'divide', 'ft', 'back'],
    ['4', '5', '6', 'times', 'in', 'clear'],
    ['1', '2', '3', 'minus', 'next', 'next'],
    ['0', '0', 'dot', 'plus', 'done', 'done'],
  ],
  decimal: [
    ['7', '8', '9', 'divide', 'back', 'back'],
    ['4', '5', '6', 'times', 'clear', 'clear'],
    ['1', '2', '3', 'minus', 'next', 'next'],
    ['0', '0', 'dot', 'plus', 'done', 'done'],
  ],
  count: [
    ['7', '8', '9', 'divide', 'back', 'back'],
    ['4', '5', '6', 'times', 'clear', 'clear'],
    ['1', '2', '3', 'minus', 'next', 'next'],
    ['0', '0', '0', 'plus', 'done', 'done'],
  ],
};

/** The key at a point that is measured from the top left corner of another key. */
export function keyFrom(pad: Pad, width: number, from: Cap, { x, y }: Point): Cap | undefined {
  const rows = PADS[pad];
  const row = rows.findIndex((caps) => caps.includes(from));
  const column = rows[row]?.indexOf(from) ?? 0;
  const down = Math.floor((y + KEY_GAP / 2) / (size.key + KEY_GAP));
  const across = Math.floor((x + KEY_GAP / 2) / ((width + KEY_GAP) / COLUMNS));
  return rows[row + down]?.[column + across];
}
