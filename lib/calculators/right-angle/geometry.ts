import type { Point } from '@/lib/drawing/scene';

// Points are in inches. The held side runs from A at (0, 0) to (base, 0), and the layout lies on the
// positive side of it. A square layout has its free stakes at (0, side) and (base, side).

/** `overA` is the free stake joined to A; `overEnd` is the one joined to the held side's other end. */
export type FreeStakes = { overA: Point; overEnd: Point };

export type Taped = {
  /** From A to `overA`. */
  side: number;
  /** From the held side's other end to `overEnd`. */
  endSide: number;
  /** Between the free stakes. */
  farSide: number;
  /** The diagonals. */
  fromA: number;
  fromEnd: number;
};

/** `misfit` is how much longer both diagonals read than the sides allow: 0 when the readings agree. */
export type Survey = { stakes: FreeStakes; misfit: number };

export const degrees = (radians: number): number => (radians * 180) / Math.PI;

/** The other leg of a right triangle. */
const leg = (longest: number, known: number) => Math.sqrt(Math.max(0, longest ** 2 - known ** 2));

/** The point at these distances from the two ends of the held side. */
export function triangulate(base: number, fromA: number, fromEnd: number): Point {
  const x = (base ** 2 + fromA ** 2 - fromEnd ** 2) / (2 * base);
  return { x, y: leg(fromA, x) };
}

/** Takes opposite sides to be equal, so the far side can only have slid. */
export function surveyParallelogram(base: number, { side, fromA, fromEnd }: Taped): Survey {
  const slide = (fromA ** 2 - fromEnd ** 2) / (4 * base);
  const y = leg(side, slide);
  return {
    stakes: { overA: { x: slide, y }, overEnd: { x: base + slide, y } },
    misfit: Math.sqrt((fromA ** 2 + fromEnd ** 2) / 2) - Math.hypot(base, side),
  };
}

const LINES = ['side', 'endSide', 'farSide', 'fromA', 'fromEnd'] as const;
const FIT_PASSES = 8;
const NUDGE = 1e-4;

const eachLine = (length: (line: keyof Taped) => number): Taped => ({
  side: length('side'),
  endSide: length('endSide'),
  farSide: length('farSide'),
  fromA: length('fromA'),
  fromEnd: length('fromEnd'),
});

const dot = (one: Taped, other: Taped) => LINES.reduce((total, line) => total + one[line] * other[line], 0);

/**
 * Least squares. Five readings place two stakes with one to spare, so they must meet one condition: the
 * triangulated stakes are the far side apart. Each pass finds the smallest corrections that meet it.
 */
export function surveyQuadrilateral(base: number, taped: Taped): Survey {
  const place = (lines: Taped): FreeStakes => ({
    overA: triangulate(base, lines.side, lines.fromEnd),
    overEnd: triangulate(base, lines.fromA, lines.endSide),
  });
  // Signed, so that a long thin layout can't be fitted with its free stakes crossed.
  const gap = (lines: Taped) => {
    const { overA, overEnd } = place(lines);
    return overEnd.x - overA.x - leg(lines.farSide, overEnd.y - overA.y);
  };

  let fitted = taped;
  let misfit = 0;
  for (let pass = 0; pass < FIT_PASSES; pass++) {
    const last = fitted;
    const nudged = (line: keyof Taped, by: number) => gap({ ...last, [line]: last[line] + by });
    const slope = eachLine((line) => (nudged(line, NUDGE) - nudged(line, -NUDGE)) / (2 * NUDGE));
    const open = gap(last) + dot(slope, taped) - dot(slope, last);
    fitted = eachLine((line) => taped[line] - (slope[line] * open) / dot(slope, slope));
    misfit = open / (slope.fromA + slope.fromEnd);
  }
  // Readings too wild to settle agree with no layout at all.
  return { stakes: place(fitted), misfit: Math.abs(gap(fitted)) < NUDGE ? misfit : Infinity };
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

/** The point `along` the line from one point toward another, and then `left` of it. */
export function offLine(from: Point, to: Point, along: number, left: number): Point {
  const length = distance(from, to);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return shifted(from, along * dx - left * dy, along * dy + left * dx);
}
