import { total } from '@/lib/lists';
import { fromFloat } from '@/lib/measure/exact';

import { directionOf, endOf, gridOf, headingsOf, isSquareTo, type Side } from './outline';

/** In inches. Anything smaller is rounding in the arithmetic. */
export const NOTHING = 1e-6;

/** How well a walk must close, in inches. Each angled side may also be `angledWithin` off, as plans round them. */
export type Slack = { closesWithin: number; angledWithin?: number };

export function isClosed(sides: readonly Side[], within: number): boolean {
  const { x, y } = endOf(sides);
  return sides.length >= 3 && Math.hypot(x, y) <= within + NOTHING;
}

/** Keeps the equations solvable when the angled sides all run one way. */
const DAMPING = 1e-9;

/** The square sides as they are, and the angled ones changed as little as brings the walk nearest to A. */
export function fitAngledSides(sides: readonly Side[], { angledWithin }: Slack): readonly Side[] {
  if (!angledWithin) return sides;
  const [grid, gap] = [gridOf(sides), endOf(sides)];
  let free = headingsOf(sides).flatMap((heading, at) =>
    isSquareTo(grid, heading) ? [] : { at, ...directionOf(heading) },
  );
  const changes = new Map<number, number>();
  while (free.length) {
    // Least squares. A side that would change too much is held at the limit, and the rest are solved again.
    const xx = total(free, ({ x }) => x * x) + DAMPING;
    const yy = total(free, ({ y }) => y * y) + DAMPING;
    const xy = total(free, ({ x, y }) => x * y);
    const wanted = free.map((side) => ({
      side,
      by: (side.x * (xy * gap.y - yy * gap.x) + side.y * (xy * gap.x - xx * gap.y)) / (xx * yy - xy * xy),
    }));
    const most = wanted.reduce((one, other) => (Math.abs(other.by) > Math.abs(one.by) ? other : one));
    if (Math.abs(most.by) <= angledWithin) {
      for (const { side, by } of wanted) changes.set(side.at, by);
      break;
    }
    const held = Math.sign(most.by) * angledWithin;
    changes.set(most.side.at, held);
    gap.x += held * most.side.x;
    gap.y += held * most.side.y;
    free = free.filter((side) => side !== most.side);
  }
  return sides.map((side, at) => {
    const length = side.length.add(fromFloat(changes.get(at) ?? 0));
    return changes.has(at) && length.gt(0) ? { ...side, length } : side;
  });
}

export const closes = (sides: readonly Side[], slack: Slack): boolean =>
  isClosed(fitAngledSides(sides, slack), slack.closesWithin);
