import type Fraction from 'fraction.js';

import { edgesOf } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';
import { fromFloat, sum, ZERO } from '@/lib/measure/exact';

// An outline is a walk seen from above. It starts at corner A, (0, 0), heading along x, with y to the walker's left.

/** Each turn in eighths of a circle, counterclockwise. */
export const TURN_EIGHTHS = { left: 2, right: -2, left45: 1, right45: -1 } as const;
export type Turn = keyof typeof TURN_EIGHTHS;
export const TURNS = Object.keys(TURN_EIGHTHS) as Turn[];

/** A length in inches, and the turn at its end. The last side's turn is never used: the walk itself settles it. */
export type Side = { length: Fraction; turn: Turn };

/** A direction in eighths of a circle from the first side's, 0 to 7. Odd ones are the 45° sides. */
export type Heading = number;

export const turned = (heading: Heading, turn: Turn): Heading => (heading + TURN_EIGHTHS[turn] + 8) % 8;

/** The turn from one heading to another, or undefined when it is neither square nor 45°. */
export const turnBetween = (from: Heading, to: Heading): Turn | undefined =>
  TURNS.find((turn) => turned(from, turn) === to);

export function headingsOf(sides: readonly Pick<Side, 'turn'>[]): Heading[] {
  let next = 0;
  return sides.map(({ turn }) => {
    const heading = next;
    next = turned(heading, turn);
    return heading;
  });
}

const ROOT_HALF = Math.SQRT1_2;
const ACROSS = [1, ROOT_HALF, 0, -ROOT_HALF, -1, -ROOT_HALF, 0, ROOT_HALF];

/** One inch along a heading. */
export const directionOf = (heading: Heading): Point => ({
  x: ACROSS[heading] ?? 0,
  y: ACROSS[(heading + 6) % 8] ?? 0,
});

export type ExactPoint = { x: Fraction; y: Fraction };

/** Where each side ends. It is exact where the sides are square, and good to a billionth past a 45° one. */
export function exactEndsOf(sides: readonly Side[]): ExactPoint[] {
  const headings = headingsOf(sides);
  const step = (from: Fraction, length: Fraction, share: number) =>
    share === 0
      ? from
      : share === -1
        ? from.sub(length)
        : from.add(share === 1 ? length : fromFloat(length.valueOf() * share));
  let at = { x: ZERO, y: ZERO };
  return sides.map(({ length }, index) => {
    const { x, y } = directionOf(headings[index] ?? 0);
    at = { x: step(at.x, length, x), y: step(at.y, length, y) };
    return at;
  });
}

/** Each side's two ends, in inches. */
export function segmentsOf(sides: readonly Side[]): Segment[] {
  let from = { x: 0, y: 0 };
  return exactEndsOf(sides).map(({ x, y }) => {
    const segment = { from, to: { x: x.valueOf(), y: y.valueOf() } };
    from = segment.to;
    return segment;
  });
}

/** The corner at the start of each side: A, B, C and so on. */
export const cornersOf = (sides: readonly Side[]): Point[] => segmentsOf(sides).map(({ from }) => from);

/** A to Z, and then A2. */
export const cornerName = (at: number): string =>
  String.fromCharCode(65 + (at % 26)) + (at < 26 ? '' : Math.floor(at / 26) + 1);

/** The shoelace formula, in square inches. */
const areaWithin = (corners: readonly ExactPoint[]): Fraction =>
  sum(edgesOf(corners).map(({ from, to }) => from.x.mul(to.y).sub(to.x.mul(from.y))))
    .abs()
    .div(2);

export const areaInside = (corners: readonly Point[]): Fraction =>
  areaWithin(corners.map(({ x, y }) => ({ x: fromFloat(x), y: fromFloat(y) })));

/** A walk that ends a little off A is taken to end on it. */
export const areaOf = (sides: readonly Side[]): Fraction =>
  areaWithin([{ x: ZERO, y: ZERO }, ...exactEndsOf(sides).slice(0, -1)]);

/** Which way the walk goes round. With left turns, the inside is on the walker's left. */
export const windingOf = (sides: readonly Pick<Side, 'turn'>[]): 'left' | 'right' =>
  sides.slice(0, -1).reduce((eighths, { turn }) => eighths + TURN_EIGHTHS[turn], 0) < 0 ? 'right' : 'left';

/** The sides that end at a corner that juts into the room. The corner at A counts only once the outline is closed. */
export function outsideCorners(sides: readonly Side[], closed: boolean): number[] {
  const lastTurn = closed ? turnBetween(headingsOf(sides).at(-1) ?? 0, 0) : undefined;
  const turns = [...sides.slice(0, -1).map(({ turn }) => turn), lastTurn];
  const inward = windingOf(sides);
  return turns.flatMap((turn, at) => (turn && !turn.startsWith(inward) ? at : []));
}
