import type Fraction from 'fraction.js';

import { degrees, triangulate } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';
import { fromFloat, ZERO } from '@/lib/measure/exact';

import type { Reading } from '../fields';
import { errorIn, readsTrue, type Shift, type Verdict } from '../judging';
import { roundToShow, type Ruler } from '../ruler';
import { leveled } from './on-slope';
import { surveyParallelogram, surveyQuadrilateral } from './survey';
import { LETTERING, type Letter, type LineName, type Target } from './target';

/** `length` is as it was taped. `off` is positive when the line reads long, and is level and rounded as it is shown. */
export type TapedLine = { line: LineName; length: Fraction; off: Fraction };

export type Move = Shift & { stake: Letter };

export type Check = {
  verdict: Verdict;
  diagonals: TapedLine[];
  /** Those that were measured. */
  oppositeSides: TapedLine[];
  /** Those that were not, and are taken to match. */
  unmeasured: LineName[];
  /** AC less BD; 0 for a corner. */
  difference: Fraction;
  /** At A, in degrees. */
  angle: number;
  moves: Move[];
  /** The string's move at the batter board, signed like `along`. */
  batterMove: Fraction | null;
};

/** Every side of a rectangle, where one that was not measured is taken to match its opposite. */
export const sidesOf = ({ AB, AD }: Target, { a2, b2 }: Reading) => ({ AB, AD, DC: a2 ?? AB, BC: b2 ?? AD });

const tapedDiagonal = (target: Target, line: LineName, length: Fraction): TapedLine => ({
  line,
  length,
  off: errorIn(target.ruler, target.diagonal, length),
});

function verdictOn(target: Target, diagonals: TapedLine[], otherErrors: Fraction[]): Verdict {
  const onTheMark = diagonals.every(({ length }) => readsTrue(target.ruler, target.diagonal, length));
  if (onTheMark && otherErrors.every((error) => error.equals(0))) return 'square';
  const errors = [...diagonals.map(({ off }) => off), ...otherErrors];
  return errors.every((error) => error.abs().lte(target.tolerance)) ? 'within' : 'out';
}

function movesHome({ ruler }: Target, stakes: { stake: Letter; now: Point; home: Point }[]): Move[] {
  const rounded = (round: Ruler['round']) =>
    stakes
      .map(({ stake, now, home }) => ({
        stake,
        along: round(fromFloat(home.x - now.x)),
        across: round(fromFloat(home.y - now.y)),
      }))
      .filter(({ along, across }) => !along.equals(0) || !across.equals(0));
  const moves = rounded(ruler.round);
  return moves.length ? moves : rounded(ruler.roundFinest);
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
    unmeasured: [],
    difference: ZERO,
    angle: square ? 90 : angleAtA(now),
    moves: square ? [] : movesHome(target, [{ stake: letters.overA, now, home: { x: 0, y: side } }]),
    batterMove: atBoard && !square ? roundToShow(target.ruler, atBoard) : null,
  };
}

/** Whether the readings say where the stakes stand. */
export const placesStakes = ({ verdict }: Check): boolean => verdict !== 'conflict' && verdict !== 'unproven';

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

  const opposite = (line: LineName, length: Fraction | null, wanted: Fraction): TapedLine[] =>
    length ? [{ line, length, off: target.ruler.roundFinest(length.sub(wanted)) }] : [];
  const oppositeSides = [...opposite('DC', a2, target.AB), ...opposite('BC', b2, target.AD)];
  const diagonals = [tapedDiagonal(target, 'AC', d1), tapedDiagonal(target, 'BD', d2)];
  const difference = target.ruler.roundFinest(d1.sub(d2));
  const verdict = verdictOn(target, diagonals, [d1.sub(d2), sides.DC.sub(sides.AB), sides.BC.sub(sides.AD)]);
  const unmeasured = (['DC', 'BC'] as const).filter(
    (line) => !oppositeSides.some((side) => side.line === line),
  );
  const found = { diagonals, oppositeSides, unmeasured, difference, angle: 90, moves: [], batterMove: null };

  if (verdict === 'square') return { ...found, verdict };
  // Errors are shown to the nearest mark, so one that shows as the tolerance itself must pass.
  const beyondRounding = Math.abs(misfit) - target.ruler.finest.valueOf() / 2;
  const agree = beyondRounding < target.tolerance.valueOf();
  // Equal diagonals that are both a little off hide an opposite side that is off by several times as much.
  const hidden = (beyondRounding * 2 * target.diagonal.valueOf()) / Math.min(base, side);
  const doubted = !agree || (verdict === 'within' && hidden > target.tolerance.valueOf());
  if (doubted && unmeasured.length && target.asksForSides) return { ...found, verdict: 'unproven' };
  if (!agree) return { ...found, verdict: 'conflict' };
  const moves = movesHome(target, [
    { stake: 'C', now: stakes.overEnd, home: { x: base, y: side } },
    { stake: letters.overA, now: stakes.overA, home: { x: 0, y: side } },
  ]);
  return { ...found, verdict, angle: angleAtA(stakes.overA), moves };
}

/** Null when there is nothing to check. */
export function checkReading(target: Target, reading: Reading): Check | null {
  const level = leveled(target, reading);
  const check =
    target.mode === 'rectangle'
      ? checkRectangle(target, level)
      : level.measured && checkCorner(target, level.measured);
  const taped: Partial<Record<LineName, Fraction | null>> = {
    AC: reading.d1,
    BD: reading.measured ?? reading.d2,
    DC: reading.a2,
    BC: reading.b2,
  };
  const asTaped = (one: TapedLine) => ({ ...one, length: taped[one.line] ?? one.length });
  return (
    check && {
      ...check,
      diagonals: check.diagonals.map(asTaped),
      oppositeSides: check.oppositeSides.map(asTaped),
    }
  );
}
