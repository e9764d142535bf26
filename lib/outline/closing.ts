import type Fraction from 'fraction.js';

import { fromFloat, ZERO } from '@/lib/measure/exact';
import { roundLength } from '@/lib/measure/format';

import { firstCrossing, isClosed } from './faults';
import {
  directionOf,
  exactEndsOf,
  headingsOf,
  turnBetween,
  turned,
  TURNS,
  type ExactPoint,
  type Heading,
  type Side,
  type Turn,
} from './outline';

/** Offered lengths close the outline to a tape's finest mark. */
const WITHIN = 1 / 16;

const endOf = (sides: readonly Side[]): ExactPoint => exactEndsOf(sides).at(-1) ?? { x: ZERO, y: ZERO };

/** A length that 45° sides have made endless is rounded to the tape. Any other stays exact. */
const forTheTape = (length: Fraction, headings: Heading[]) =>
  headings.some((heading) => heading % 2) ? roundLength(length, 16) : length;

/** How far back A lies along a heading. */
function backAlong({ x, y }: ExactPoint, heading: Heading): Fraction {
  const way = directionOf(heading);
  return x
    .mul(fromFloat(way.x))
    .add(y.mul(fromFloat(way.y)))
    .neg();
}

/** The length for the side at `at` that closes the outline, whatever it holds now. Null when no length would. */
export function closingLength(sides: readonly Side[], at: number, within = WITHIN): Fraction | null {
  const withLength = (length: Fraction) =>
    sides.map((side, index) => (index === at ? { ...side, length } : side));
  const headings = headingsOf(sides);
  const length = forTheTape(backAlong(endOf(withLength(ZERO)), headings[at] ?? 0), headings);
  return length.gt(0) && isClosed(withLength(length), within) ? length : null;
}

/** The lengths along one or two headings that lead from `end` back to A. */
function lengthsHome(end: ExactPoint, [first = 0, second]: Heading[]): Fraction[] {
  if (second === undefined) return [backAlong(end, first)];
  const along = (one: Heading, other: Heading) => {
    const [own, across] = [directionOf(one), directionOf((other + 2) % 8)];
    return backAlong(end, (other + 2) % 8).div(fromFloat(own.x * across.x + own.y * across.y));
  };
  return [along(first, second), along(second, first)];
}

/** One more side before two, and square turns before 45° ones. */
const ROUTES: Turn[][] = [
  ...TURNS.map((turn) => [turn]),
  ...TURNS.flatMap((first) => TURNS.map((second) => [first, second])),
].sort((a, b) => Number(a.join().includes('45')) - Number(b.join().includes('45')) || a.length - b.length);

/**
 * The outline with the one or two sides that close it, or null when it takes more. The last side's turn is chosen too.
 * A 45° side is offered only where the last turn asks for one, or where nothing square will do.
 */
export function withClosingSides(sides: readonly Side[]): Side[] | null {
  const last = sides.at(-1);
  if (!last || sides.length < 2) return null;
  const walked = headingsOf(sides);
  const from = walked.at(-1) ?? 0;
  const end = endOf(sides);

  const asked = last.turn.endsWith('45') ? ROUTES.filter(([first]) => first === last.turn) : [];
  for (const route of [...asked.sort((a, b) => a.length - b.length), ...ROUTES]) {
    const headings = route.map((_, at) => route.slice(0, at + 1).reduce(turned, from));
    if (route.length > 1 && !asked.includes(route) && headings.some((heading) => heading % 2)) continue;
    const turnAtA = turnBetween(headings.at(-1) ?? 0, 0);
    const lengths = lengthsHome(end, headings).map((length) => forTheTape(length, [...walked, ...headings]));
    if (!turnAtA || lengths.some((length) => length.lte(0))) continue;
    const [firstTurn = last.turn, ...turns] = route;
    const added = lengths.map((length, at) => ({ length, turn: turns[at] ?? turnAtA }));
    const whole = [...sides.slice(0, -1), { ...last, turn: firstTurn }, ...added];
    if (isClosed(whole, WITHIN) && !firstCrossing(whole)) return whole;
  }
  return null;
}
