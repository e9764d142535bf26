import type { Point } from '@/lib/drawing/scene';
import type { KeyedField } from '@/lib/forms/fields';
import type { Key } from '@/lib/measure/keyed-length';
import type { Operator } from '@/lib/measure/sums';

export type Cap = Key | Operator | 'equals' | 'back' | 'clear' | 'next' | 'done';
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
    ['0', 'dot', 'equals', 'plus', 'done', 'done'],
  ],
  decimal: [
    ['7', '8', '9', 'divide', 'back', 'back'],
    ['4', '5', '6', 'times', 'clear', 'clear'],
    ['1', '2', '3', 'minus', 'next', 'next'],
    ['0', 'dot', 'equals', 'plus', 'done', 'done'],
  ],
  count: [
    ['7', '8', '9', 'divide', 'back', 'back'],
    ['4', '5', '6', 'times', 'clear', 'clear'],
    ['1', '2', '3', 'minus', 'next', 'next'],
    ['0', '0', 'equals', 'plus', 'done', 'done'],
  ],
};

/** The key at a point that is measured from the pad's top left corner. A gap belongs to the keys beside it. */
export function keyAt(pad: Pad, width: number, height: number, { x, y }: Point): Cap | undefined {
  const place = (along: number, length: number, count: number) =>
    Math.floor(((along + KEY_GAP / 2) * count) / (length + KEY_GAP));
  const rows = PADS[pad];
  return rows[place(y, height, rows.length)]?.[place(x, width, COLUMNS)];
}
