import type Fraction from 'fraction.js';

import { exact } from '@/lib/measure/exact';

import type { Ruler } from '../ruler';

/** A 3-4-5 triangle, `times` feet or inches to the unit. */
export type Triple = { times: number; unit: 'ft' | 'in' };

export type Triples = {
  /** Null when the sides are under 3" × 4". */
  largest: Triple | null;
  /** Largest first. */
  smaller: Triple[];
  nearest: Triple;
  fourOn: 'AB' | 'AD';
};

/** In inches, from A along each side, and between the two marks. */
export type Marks = { AB: Fraction; AD: Fraction; across: Fraction };

export function marksOf(triple: Triple, fourOn: Triples['fourOn']): Marks {
  const step = exact(inchesToTheUnit(triple));
  const [onAB, onAD] = fourOn === 'AB' ? [4, 3] : [3, 4];
  return { AB: step.mul(onAB), AD: step.mul(onAD), across: step.mul(5) };
}

export const inchesToTheUnit = ({ times, unit }: Triple): number => times * (unit === 'ft' ? 12 : 1);

/** 12-16-20 ft. An engineer's tape has no inches. */
export function tripleName({ times, unit }: Triple, { units }: Ruler): string {
  const sides = [3, 4, 5].map((part) => part * times);
  return unit === 'in' && units === 'decimal'
    ? `${sides.map((inches) => (inches / 12).toFixed(2)).join('-')} ft`
    : `${sides.join('-')} ${unit}`;
}

function largestTriple(short: Fraction, long: Fraction, tape: Fraction | null): Triple | null {
  const limits = [short.div(3), long.div(4), ...(tape ? [tape.div(5)] : [])];
  const inches = Math.min(...limits.map((limit) => limit.floor().valueOf()));
  if (inches >= 12) return { times: Math.floor(inches / 12), unit: 'ft' };
  return inches ? { times: inches, unit: 'in' } : null;
}

function nearestTriple(diagonal: Fraction): Triple {
  const unit = diagonal.lt(60) ? 'in' : 'ft';
  const fives = diagonal.div(unit === 'ft' ? 60 : 5);
  // Ties go down.
  return { times: Math.max(1, fives.sub(1, 2).ceil().valueOf()), unit };
}

/** Every multiple to 10, then only round ones, so that a field-sized layout still has a short table. */
const worthListing = (times: number) => times <= 10 || times % (times <= 50 ? 5 : 50) === 0;

export function findTriples(a: Fraction, b: Fraction, diagonal: Fraction, tape: Fraction | null): Triples {
  const fourOn = a.gte(b) ? 'AB' : 'AD';
  const largest = fourOn === 'AB' ? largestTriple(b, a, tape) : largestTriple(a, b, tape);
  const smaller = largest
    ? Array.from({ length: largest.times - 1 }, (_, at) => ({ ...largest, times: largest.times - 1 - at }))
    : [];
  return {
    largest,
    smaller: smaller.filter(({ times }) => worthListing(times)),
    nearest: nearestTriple(diagonal),
    fourOn,
  };
}
