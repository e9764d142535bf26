import type { Point, Segment, Size } from './scene';

export const degrees = (angle: number): number => (angle * 180) / Math.PI;
export const radians = (angle: number): number => (angle * Math.PI) / 180;

/** The other leg of a right triangle. */
export const leg = (longest: number, known: number): number =>
  Math.sqrt(Math.max(0, longest ** 2 - known ** 2));

/** The point at these distances from (0, 0) and (base, 0), on the side where y is positive. */
export function triangulate(base: number, fromA: number, fromEnd: number): Point {
  const x = (base ** 2 + fromA ** 2 - fromEnd ** 2) / (2 * base);
  return { x, y: leg(fromA, x) };
}

export const distance = (one: Point, other: Point): number =>
  Math.sqrt((one.x - other.x) ** 2 + (one.y - other.y) ** 2);

export const between = (from: Point, to: Point, share = 0.5): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export const shifted = ({ x, y }: Point, dx: number, dy: number): Point => ({ x: x + dx, y: y + dy });

/** How far a point lies to the left of the line from one point through another. */
export const leftOf = (from: Point, to: Point, point: Point): number =>
  ((to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x)) / distance(from, to);

/** How far a point lies along the line from one point through another. */
export const alongLine = (from: Point, to: Point, point: Point): number =>
  ((to.x - from.x) * (point.x - from.x) + (to.y - from.y) * (point.y - from.y)) / distance(from, to);

/** How far a point is along a line from its start, as `x`, and how far to its left, as `y`. */
export function seenFrom({ from, to }: Segment, point: Point): Point {
  const [length, dx, dy] = [distance(from, to), point.x - from.x, point.y - from.y];
  const [ux, uy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return { x: dx * ux + dy * uy, y: dy * ux - dx * uy };
}

/** The point `along` the line from one point toward another, and then `left` of it. */
export function offLine(from: Point, to: Point, along: number, left: number): Point {
  const length = distance(from, to);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return shifted(from, along * dx - left * dy, along * dy + left * dx);
}

/** Each corner to the next, and the last to the first. */
export const edgesOf = <Corner>(corners: readonly Corner[]): { from: Corner; to: Corner }[] =>
  corners.map((from, at) => ({ from, to: corners[(at + 1) % corners.length] ?? from }));

/** The point of a line that is nearest to this one. */
export const nearestOn = ({ from, to }: Segment, point: Point): Point =>
  between(from, to, Math.min(1, Math.max(0, alongLine(from, to, point) / distance(from, to) || 0)));

/** The part of a line that is inside the frame, or null. */
export function partInFrame({ from, to }: Segment, frame: Size): Segment | null {
  let [enters, leaves] = [0, 1];
  for (const [start, end, extent] of [
    [from.x, to.x, frame.width],
    [from.y, to.y, frame.height],
  ] as const) {
    const [one, other] = [-start / (end - start), (extent - start) / (end - start)];
    enters = Math.max(enters, Math.min(one, other));
    leaves = Math.min(leaves, Math.max(one, other));
  }
  return enters < leaves ? { from: between(from, to, enters), to: between(from, to, leaves) } : null;
}
