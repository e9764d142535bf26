import type Fraction from 'fraction.js';

import type { Point } from '@/lib/drawing/scene';
import { exact, fromFloat, ZERO } from '@/lib/measure/exact';
import { roundLength, type Precision } from '@/lib/measure/format';

import type { Held, Mode, Reading } from './fields';
import { degrees, surveyParallelogram, surveyQuadrilateral, triangulate } from './geometry';

export type Stake = 'A' | 'B' | 'C' | 'D';
export type Line = 'AB' | 'AD' | 'DC' | 'BC' | 'AC' | 'BD';

/** The letters as they stand to the held side, which runs from A to `end`. C is always over `end`. */
export const LETTERING = {
  a: { base: 'AB', side: 'AD', farSide: 'DC', endSide: 'BC', end: 'B', overA: 'D' },
  b: { base: 'AD', side: 'AB', farSide: 'BC', endSide: 'DC', end: 'D', overA: 'B' },
} as const;

/** The square layout that readings are checked against. Lengths are in inches. */
export type Target = {
  mode: Mode;
  AB: Fraction;
  AD: Fraction;
  diagonal: Fraction;
  held: Held;
  tolerance: Fraction;
  precision: Precision;
  /** From the free stake on to its batter board. */
  batter: Fraction | null;
};

/** `off` is positive when the line reads long, and is rounded as it is shown. */
export type TapedLine = { line: Line; length: Fraction; off: Fraction };

/** `along` is positive away from A's end of the held side; `across` is positive away from the held side. */
export type Move = { stake: Stake; along: Fraction; across: Fraction };

/** `conflict`: no layout has these readings. */
export type Verdict = 'square' | 'within' | 'out' | 'conflict';

export type Check = {
  verdict: Verdict;
  diagonals: TapedLine[];
  /** Those that were measured. */
  oppositeSides: TapedLine[];
  /** AC less BD; 0 for a corner. */
  difference: Fraction;
  /** At A, in degrees. */
  angle: number;
  moves: Move[];
  /** The string's move at the batter board, signed like `along`. */
  batterMove: Fraction | null;
};

/** Rounds to the user's precision, or to 1/16" where that would hide the amount. */
function roundToShow(inches: Fraction, precision: Precision): Fraction {
  const rounded = roundLength(inches, precision);
  return rounded.equals(0) ? roundLength(inches, 16) : rounded;
}

export function toleranceFor(choice: string, diagonal: Fraction): Fraction {
  if (choice !== 'per100') return exact(choice);
  const allowed = diagonal.div(100 * 12).mul(3, 4);
  return exact(Math.max(1, allowed.mul(16).floor().valueOf()), 16);
}

/** Every side of a rectangle, where one that was not measured is taken to match its opposite. */
export const sidesOf = ({ AB, AD }: Target, { a2, b2 }: Reading) => ({ AB, AD, DC: a2 ?? AB, BC: b2 ?? AD });

const readsTrue = ({ diagonal, precision }: Target, length: Fraction) =>
  [diagonal, roundLength(diagonal, precision), roundLength(diagonal, 16)].some((mark) => mark.equals(length));

const tapedDiagonal = (target: Target, line: Line, length: Fraction): TapedLine => ({
  line,
  length,
  off: readsTrue(target, length) ? ZERO : roundToShow(length.sub(target.diagonal), target.precision),
});

function verdictOn(target: Target, diagonals: TapedLine[], otherErrors: Fraction[]): Verdict {
  const onTheMark = diagonals.every(({ length }) => readsTrue(target, length));
  if (onTheMark && otherErrors.every((error) => error.equals(0))) return 'square';
  const errors = [...diagonals.map(({ off }) => off), ...otherErrors];
  return errors.every((error) => error.abs().lte(target.tolerance)) ? 'within' : 'out';
}

function movesHome({ precision }: Target, stakes: { stake: Stake; now: Point; home: Point }[]): Move[] {
  const rounded = (per: number) =>
    stakes
      .map(({ stake, now, home }) => ({
        stake,
        along: roundLength(fromFloat(home.x - now.x), per),
        across: roundLength(fromFloat(home.y - now.y), per),
      }))
      .filter(({ along, across }) => !along.equals(0) || !across.equals(0));
  const moves = rounded(precision);
  return moves.length ? moves : rounded(16);
}

const angleAtA = ({ x, y }: Point) => degrees(Math.atan2(y, x));

function checkCorner(target: Target, measured: Fraction): Check {
  const letters = LETTERING[target.held];
  const side = target[letters.side].valueOf();
  const now = triangulate(target[letters.base].valueOf(), side, measured.valueOf());
  const diagonals = [tapedDiagonal(target, 'BD', measured)];
  const verdict = verdictOn(target, diagonals, []);
  const square = verdict === 'square';
  const atBoard = target.batter && fromFloat((-now.x * (side + target.batter.valueOf())) / side);
  return {
    verdict,
    diagonals,
    oppositeSides: [],
    difference: ZERO,
    angle: square ? 90 : angleAtA(now),
    moves: square ? [] : movesHome(target, [{ stake: letters.overA, now, home: { x: 0, y: side } }]),
    batterMove: atBoard && !square ? roundToShow(atBoard, target.precision) : null,
  };
}

function checkRectangle(target: Target, reading: Reading): Check | null {
  const { d1, d2, a2, b2 } = reading;
  if (!d1 || !d2) return null;
  const letters = LETTERING[target.held];
  const sides = sidesOf(target, reading);
  const [base, side] = [sides[letters.base].valueOf(), sides[letters.side].valueOf()];
  const { stakes, misfit } = (a2 || b2 ? surveyQuadrilateral : surveyParallelogram)(base, {
    side,
    endSide: sides[letters.endSide].valueOf(),
    farSide: sides[letters.farSide].valueOf(),
    fromA: d1.valueOf(),
    fromEnd: d2.valueOf(),
  });

  const opposite = (line: Line, length: Fraction | null, wanted: Fraction): TapedLine[] =>
    length ? [{ line, length, off: roundLength(length.sub(wanted), 16) }] : [];
  const oppositeSides = [...opposite('DC', a2, target.AB), ...opposite('BC', b2, target.AD)];
  const diagonals = [tapedDiagonal(target, 'AC', d1), tapedDiagonal(target, 'BD', d2)];
  const difference = roundLength(d1.sub(d2), 16);
  const verdict = verdictOn(target, diagonals, [d1.sub(d2), sides.DC.sub(sides.AB), sides.BC.sub(sides.AD)]);
  const found = { diagonals, oppositeSides, difference, angle: 90, moves: [], batterMove: null };

  if (verdict === 'square') return { ...found, verdict };
  // Errors are shown to the nearest 1/16", so one that shows as the tolerance itself must pass.
  const agree = Math.abs(misfit) < target.tolerance.valueOf() + 1 / 32;
  if (!agree) return { ...found, verdict: 'conflict' };
  const moves = movesHome(target, [
    { stake: 'C', now: stakes.overEnd, home: { x: base, y: side } },
    { stake: letters.overA, now: stakes.overA, home: { x: 0, y: side } },
  ]);
  return { ...found, verdict, angle: angleAtA(stakes.overA), moves };
}

/** Null when there is nothing to check. */
export function checkReading(target: Target, reading: Reading): Check | null {
  if (target.mode === 'rectangle') return checkRectangle(target, reading);
  return reading.measured ? checkCorner(target, reading.measured) : null;
}
