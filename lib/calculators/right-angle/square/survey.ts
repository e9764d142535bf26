import { leg, triangulate } from '@/lib/drawing/geometry';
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
