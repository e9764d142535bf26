import type Fraction from 'fraction.js';

import { degrees } from '@/lib/drawing/geometry';
import { fromFloat, ZERO } from '@/lib/measure/exact';
import { roundLength } from '@/lib/measure/format';

import { firstCrossing } from './faults';
import { closes, type Slack } from './fit';
import {
  directionOf,
  endOf,
  exactEndsOf,
  gridOf,
  headingsOf,
  isSquareTo,
  turnBetween,
  turned,
  type Heading,
  type Side,
} from './outline';

/** In inches. A shorter gap is a slip in some other side, not a side of its own. */
const LEAST_SIDE = 1;

/** A length that angled sides have made endless is rounded to the tape. Any other stays exact. */
const forTheTape = (length: Fraction, headings: Heading[]) =>
  headings.some((heading) => heading % 90) ? roundLength(length, 16) : length;

/** How far back A lies along a heading, from the end of these sides. */
function backAlong(sides: readonly Side[], heading: Heading): Fraction {
  const [way, { x, y } = { x: ZERO, y: ZERO }] = [directionOf(heading), exactEndsOf(sides).at(-1)];
  return x
    .mul(fromFloat(way.x))
    .add(y.mul(fromFloat(way.y)))
    .neg();
}

/** The length for the side at `at` that closes the outline, whatever it holds now. Null when no length would. */
export function closingLength(sides: readonly Side[], at: number, slack: Slack): Fraction | null {
  const withLength = (length: Fraction) =>
    sides.map((side, index) => (index === at ? { ...side, length } : side));
  const headings = headingsOf(sides);
  const length = forTheTape(backAlong(withLength(ZERO), headings[at] ?? 0), headings);
  return length.gte(LEAST_SIDE) && closes(withLength(length), slack) ? length : null;
}

/** The lengths along one or two headings that lead back to A. */
function lengthsHome(sides: readonly Side[], [first = 0, second]: Heading[]): Fraction[] {
  if (second === undefined) return [backAlong(sides, first)];
  const along = (one: Heading, other: Heading) => {
    const across = turned(other, 'left');
    const [own, way] = [directionOf(one), directionOf(across)];
    return backAlong(sides, across).div(fromFloat(own.x * way.x + own.y * way.y));
  };
  return [along(first, second), along(second, first)];
}

/** The outline with a side along each of these headings, if that closes it. */
function closedAlong(sides: readonly Side[], route: Heading[], slack: Slack): Side[] | null {
  const walked = headingsOf(sides);
  const turns = [...route, 0].map((heading, at) => turnBetween(route[at - 1] ?? walked.at(-1) ?? 0, heading));
  if (!turns.every((turn) => turn !== undefined)) return null;
  const added = lengthsHome(sides, route).map((length) => forTheTape(length, [...walked, ...route]));
  if (added.some((length) => length.lt(LEAST_SIDE))) return null;
  const whole = [...sides, ...added.map((length) => ({ length, turn: 'left' as const }))].map((side, at) => ({
    length: side.length,
    turn: at < sides.length - 1 ? side.turn : (turns[at - sides.length + 1] ?? side.turn),
  }));
  return closes(whole, slack) && !firstCrossing(whole) ? whole : null;
}

/**
 * The outline with the one or two sides that close it, or null when it takes more. The last side's turn is chosen too.
 * An angled side is offered only where the last turn asks for one, or where nothing square will do.
 */
export function withClosingSides(sides: readonly Side[], slack: Slack): Side[] | null {
  const last = sides.at(-1);
  if (!last || sides.length < 2) return null;
  const [from, grid] = [headingsOf(sides).at(-1) ?? 0, gridOf(sides)];
  const square = [0, 90, 180, 270].map((heading) => grid + heading);
  const next = turned(from, last.turn);
  const asked = isSquareTo(from, next) ? [] : [next];
  const routes = [
    ...asked.map((first) => [first]),
    ...asked.flatMap((first) => [...square, turned(first, last.turn)].map((second) => [first, second])),
    ...square.map((first) => [first]),
    ...square.flatMap((first) => square.map((second) => [first, second])),
    ...(['left', 'right', 'left45', 'right45'] as const).map((turn) => [turned(from, turn)]),
  ];
  for (const route of routes) {
    const whole = closedAlong(sides, route, slack);
    if (whole) return whole;
  }
  return null;
}

/** The outline with one more side, straight back to A at whatever angle that takes. */
export function withSideToStart(sides: readonly Side[], slack: Slack): Side[] | null {
  const { x, y } = endOf(sides);
  return closedAlong(sides, [degrees(Math.atan2(-y, -x))], slack);
}
