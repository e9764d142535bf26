import type Fraction from 'fraction.js';

import { edgesOf, radians } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';
import { fromFloat, sum, ZERO } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';

// An outline is a walk seen from above. It starts at corner A, (0, 0), heading along x, with y to the walker's left.

export type Way = 'left' | 'right';

/** A square corner, or one with the degrees turned: `left`, `right22.5`. */
export type Turn = Way | `${Way}${number}`;

/** Counterclockwise, so a right turn is negative. */
export function degreesOf(turn: Turn): number {
  const way = turn.startsWith('left') ? 'left' : 'right';
  return Number(turn.slice(way.length) || 90) * (way === 'left' ? 1 : -1);
}

/** To a millionth of a degree, which is a thousandth of an inch in a mile. */
export function turnOf(angle: number): Turn {
  const [way, size] = [angle > 0 ? 'left' : 'right', Number(Math.abs(angle).toFixed(6))] as const;
  return size === 90 ? way : `${way}${size}`;
}

/** A length in inches, and the turn at its end. The last side's turn is never used: the walk itself settles it. */
export type Side = { length: Fraction; turn: Turn };

/** A direction in degrees, counterclockwise from the first side's, from 0 up to 360. */
export type Heading = number;

/** Rounded, so that turns which add up to a square corner make exactly that. */
const settled = (angle: number): Heading => (Math.round(((angle % 360) + 360) * 1e9) % 360e9) / 1e9;

export const turned = (heading: Heading, turn: Turn): Heading => settled(heading + degreesOf(turn));

/** The turn from one heading to another, or undefined when they are in line. */
export function turnBetween(from: Heading, to: Heading): Turn | undefined {
  const angle = settled(to - from);
  return Math.abs(Math.sin(radians(angle))) < 1e-6 ? undefined : turnOf(angle > 180 ? angle - 360 : angle);
}

export const isSquareTo = (one: Heading, other: Heading): boolean => settled(other - one) % 90 === 0;

export function headingsOf(sides: readonly Pick<Side, 'turn'>[]): Heading[] {
  let next = 0;
  return sides.map(({ turn }) => {
    const heading = next;
    next = turned(heading, turn);
    return heading;
  });
}

/** The heading, under 90°, that most of the outline's square corners keep to. With none, it is the first side's. */
export function gridOf(sides: readonly Side[]): Heading {
  const headings = headingsOf(sides);
  const lengths = new Map([[0, 0]]);
  headings.forEach((heading, at) => {
    const beside = [headings[at - 1], headings[at + 1]];
    if (!beside.some((other) => other !== undefined && isSquareTo(heading, other))) return;
    const grid = settled(heading % 90);
    lengths.set(grid, (lengths.get(grid) ?? 0) + (sides[at]?.length.valueOf() ?? 0));
  });
  return [...lengths].reduce((one, other) => (other[1] > one[1] ? other : one))[0];
}

/** One inch along a heading. A square one is exact. */
export function directionOf(heading: Heading): Point {
  const [x, y] = [Math.cos(radians(heading)), Math.sin(radians(heading))];
  return heading % 90 ? { x, y } : { x: Math.round(x) || 0, y: Math.round(y) || 0 };
}

export type ExactPoint = { x: Fraction; y: Fraction };

/** Where each side ends. It is exact where the sides are square, and good to a billionth past an angled one. */
export const exactEndsOf = onceEach((sides: readonly Side[]): readonly ExactPoint[] => {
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
});

/** Each side's two ends, in inches. */
export function segmentsOf(sides: readonly Side[]): Segment[] {
  let from = { x: 0, y: 0 };
  return exactEndsOf(sides).map(({ x, y }) => {
    const segment = { from, to: { x: x.valueOf(), y: y.valueOf() } };
    from = segment.to;
    return segment;
  });
}

export const endOf = (sides: readonly Side[]): Point => segmentsOf(sides).at(-1)?.to ?? { x: 0, y: 0 };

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
export const windingOf = (sides: readonly Pick<Side, 'turn'>[]): Way =>
  sides.slice(0, -1).reduce((angle, { turn }) => angle + degreesOf(turn), 0) < 0 ? 'right' : 'left';

/** The sides that end at a corner that juts into the room. The corner at A counts only once the outline is closed. */
export function outsideCorners(sides: readonly Side[], closed: boolean): number[] {
  const lastTurn = closed ? turnBetween(headingsOf(sides).at(-1) ?? 0, 0) : undefined;
  const turns = [...sides.slice(0, -1).map(({ turn }) => turn), lastTurn];
  const inward = windingOf(sides);
  return turns.flatMap((turn, at) => (turn && !turn.startsWith(inward) ? at : []));
}
