import type Fraction from 'fraction.js';

import { exact, fromFloat } from '@/lib/measure/exact';
import { formatDecimalFeet, formatExactLength, roundLength, type Precision } from '@/lib/measure/format';

export type Units = 'feet' | 'decimal';

/** The marks on the user's tape. Every length is in inches, whichever way it is written. */
export type Ruler = {
  units: Units;
  /** The distance between the tape's finest marks. */
  finest: Fraction;
  /** The distance between the marks that `round` keeps to. */
  step: number;
  /** To the precision in Settings. */
  round: (inches: Fraction) => Fraction;
  roundFinest: (inches: Fraction) => Fraction;
  /** A length that was entered or is already rounded, without its sign, which words or an arrow carry. */
  write: (inches: Fraction) => string;
  /** A worked-out length, as it is read off the tape. */
  read: (inches: Fraction | number) => string;
};

const SIXTEENTH_LENGTHS = {
  write: formatExactLength,
  roundFinest: (inches: Fraction) => roundLength(inches, 16),
};
const HUNDREDTH_LENGTHS = {
  write: formatDecimalFeet,
  roundFinest: (inches: Fraction) => roundLength(inches.div(12), 100).mul(12),
};

export function rulerFor(units: Units, precision: Precision): Ruler {
  const decimal = units === 'decimal';
  const { write, roundFinest } = decimal ? HUNDREDTH_LENGTHS : SIXTEENTH_LENGTHS;
  const round = decimal ? roundFinest : (inches: Fraction) => roundLength(inches, precision);
  return {
    units,
    finest: decimal ? exact(12, 100) : exact(1, 16),
    step: decimal ? 0.12 : 1 / precision,
    round,
    roundFinest,
    write: (inches) => write(inches.abs()),
    read: (inches) => write(round(typeof inches === 'number' ? fromFloat(inches) : inches).abs()),
  };
}

/** Rounds to the user's precision, or to the finest mark where that would hide the amount. */
export function roundToShow(ruler: Ruler, inches: Fraction): Fraction {
  const rounded = ruler.round(inches);
  return rounded.equals(0) ? ruler.roundFinest(inches) : rounded;
}
