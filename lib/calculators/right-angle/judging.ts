import type Fraction from 'fraction.js';

import { exact, ZERO } from '@/lib/measure/exact';

import { roundToShow, type Ruler } from './ruler';

/** `conflict`: no layout has these readings. `unproven`: only the opposite sides can say what is wrong. */
export type Verdict = 'square' | 'within' | 'out' | 'conflict' | 'unproven';

export const VERDICT_WORDS: Record<Exclude<Verdict, 'unproven'>, string> = {
  square: 'Square',
  within: 'Within tolerance',
  out: 'Out of square',
  conflict: "Readings don't agree",
};

/** Rounded down to a mark on the tape, and never under one. */
export function toleranceFor(choice: string, diagonal: Fraction, { finest }: Ruler): Fraction {
  const allowed = choice === 'per100' ? diagonal.div(100 * 12).mul(3, 4) : exact(choice);
  return finest.mul(Math.max(1, allowed.div(finest).floor().valueOf()));
}

/** Whether a reading is the true length, as near as the tape can show it. */
export const readsTrue = (ruler: Ruler, wanted: Fraction, reading: Fraction): boolean =>
  [wanted, ruler.round(wanted), ruler.roundFinest(wanted)].some((mark) => mark.equals(reading));

/** Positive when the reading is long, and rounded as it is shown. */
export const errorIn = (ruler: Ruler, wanted: Fraction, reading: Fraction): Fraction =>
  readsTrue(ruler, wanted, reading) ? ZERO : roundToShow(ruler, reading.sub(wanted));

export const offWords = (ruler: Ruler, off: Fraction): string =>
  off.equals(0) ? 'true' : `${ruler.write(off)} ${off.gt(0) ? 'long' : 'short'}`;

/** `along` is positive away from A's end of the fixed side, and `across` away from that side. */
export type Shift = { along: Fraction; across: Fraction };

/** `1/2" toward B's end, parallel to AB, and 1/8" away from AB`. `base` runs from A to `end`. */
export function shiftWords(
  ruler: Ruler,
  { along, across }: Shift,
  { base, end }: { base: string; end: string },
  acrossWay = `${across.gt(0) ? 'away from' : 'toward'} ${base}`,
): string {
  return [
    !along.equals(0) && `${ruler.write(along)} toward ${along.gt(0) ? end : 'A'}'s end, parallel to ${base}`,
    !across.equals(0) && `${ruler.write(across)} ${acrossWay}`,
  ]
    .filter(Boolean)
    .join(', and ');
}

export type NamedLength = [name: string, length: Fraction];

/** Why this diagonal can't close a triangle with one of these pairs of sides, or null when it can. */
export function triangleFault(
  { write }: Ruler,
  [line, diagonal]: NamedLength,
  pairs: [NamedLength, NamedLength][],
): string | null {
  for (const [[oneName, one], [otherName, other]] of pairs) {
    const [least, most] = [one.sub(other).abs(), one.add(other)];
    if (diagonal.gt(least) && diagonal.lt(most)) continue;
    const limit = diagonal.gte(most) ? `shorter than ${write(most)}` : `longer than ${write(least)}`;
    const sides = `${oneName} at ${write(one)} and ${otherName} at ${write(other)}`;
    return `The diagonal ${line} can't be ${write(diagonal)}: with ${sides}, it must be ${limit}`;
  }
  return null;
}
