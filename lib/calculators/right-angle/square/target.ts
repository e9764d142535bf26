import type Fraction from 'fraction.js';

import type { Held, SquareMode } from '../fields';
import type { Ruler } from '../ruler';

export type Letter = 'A' | 'B' | 'C' | 'D';
export type LineName = 'AB' | 'AD' | 'DC' | 'BC' | 'AC' | 'BD';

/** The letters as they stand to the held side, which runs from A to `end`. C is always over `end`. */
export const LETTERING = {
  a: { base: 'AB', side: 'AD', farSide: 'DC', endSide: 'BC', end: 'B', overA: 'D' },
  b: { base: 'AD', side: 'AB', farSide: 'BC', endSide: 'DC', end: 'D', overA: 'B' },
} as const;

/** The square layout that readings are checked against. Lengths are in inches. */
export type Target = {
  mode: SquareMode;
  AB: Fraction;
  AD: Fraction;
  diagonal: Fraction;
  held: Held;
  tolerance: Fraction;
  ruler: Ruler;
  /** From the free stake on to its batter board. */
  batter: Fraction | null;
  rods: Record<Letter, Fraction | null>;
  /** Above the highest corner. */
  levelLine: Fraction | null;
  /** False for a result stored before there was such a verdict, which keeps the one that it had. */
  asksForSides: boolean;
};
