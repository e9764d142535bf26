import { leftOf } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';
import { joinWithAnd } from '@/lib/lists';
import { fromFloat } from '@/lib/measure/exact';
import { formatLength } from '@/lib/measure/format';

import { closes, NOTHING, type Slack } from './fit';
import { directionOf, endOf, gridOf, headingsOf, turnBetween, segmentsOf, type Side } from './outline';

/** How one calculator speaks of its outline, and how well it must close. */
export type OutlineRules = Slack & {
  /** "Wall 3", or "CD". */
  sideName: (at: number, count: number) => string;
  /** A gap's length in words. The default is feet and inches. */
  formatGap?: (inches: number) => string;
};

/** `at` is the side that the message should stand beside. */
export type OutlineFault = { at: number; message: string };

const sideOf = (a: Point, b: Point, c: Point) => {
  const offLine = leftOf(a, b, c);
  return Math.abs(offLine) < NOTHING ? 0 : Math.sign(offLine);
};

const isBefore = (axis: 'x' | 'y', a: Segment, b: Segment) =>
  Math.max(a.from[axis], a.to[axis]) + NOTHING < Math.min(b.from[axis], b.to[axis]);

const straddles = (a: Segment, b: Segment) => sideOf(a.from, a.to, b.from) * sideOf(a.from, a.to, b.to) <= 0;

/** Touching counts, since it pinches the outline in two. */
const meet = (a: Segment, b: Segment): boolean =>
  !(isBefore('x', a, b) || isBefore('x', b, a) || isBefore('y', a, b) || isBefore('y', b, a)) &&
  straddles(a, b) &&
  straddles(b, a);

/** The first side that runs into an earlier one, and that one. The last side may meet the first, as it does at A. */
export function firstCrossing(sides: readonly Side[]): [later: number, earlier: number] | null {
  const segments = segmentsOf(sides);
  for (const [later, segment] of segments.entries()) {
    const earlier = segments.findIndex(
      (other, at) => at < later - 1 && (at > 0 || later < segments.length - 1) && meet(segment, other),
    );
    if (earlier >= 0) return [later, earlier];
  }
  return null;
}

export function crossingFault(sides: readonly Side[], { sideName }: OutlineRules): OutlineFault | null {
  const [later, earlier] = firstCrossing(sides) ?? [];
  if (later === undefined || earlier === undefined) return null;
  const [one, other] = [later, earlier].map((at) => sideName(at, sides.length));
  return { at: later, message: `${one} crosses ${other}. Check the turns and lengths up to ${one}.` };
}

const MOST_NAMED = 4;

function listed(names: string[]): string {
  if (names.length > MOST_NAMED) return `${names[0]} and the sides parallel to it`;
  return joinWithAnd(names);
}

/** By how much the walk misses A, and which sides run that way, since one of those holds the mistake. */
export function closureFault(sides: readonly Side[], rules: OutlineRules): OutlineFault | null {
  const { sideName, formatGap = (inches) => formatLength(fromFloat(inches), 16) } = rules;
  if (closes(sides, rules)) return null;
  const at = Math.max(0, sides.length - 1);
  if (sides.length < 3) return { at, message: "The outline doesn't close: it takes at least 3 sides." };

  const end = endOf(sides);
  const headings = headingsOf(sides);
  const grid = gridOf(sides);
  const ways = [...new Set([grid, grid + 90, ...headings.map((heading) => heading % 180)])].map((heading) => {
    const { x, y } = directionOf(heading);
    const names = headings.flatMap((own, index) =>
      !turnBetween(own, heading) ? sideName(index, sides.length) : [],
    );
    return { off: Math.abs(end.x * x + end.y * y), aside: Math.abs(end.x * y - end.y * x), names };
  });
  // A single wrong length leaves a gap parallel to its own side.
  const single = ways.find(({ aside, names }) => names.length && aside < 1 / 32);
  const gaps = (single ? [single] : ways.slice(0, 2).filter(({ off }) => off >= 1 / 32)).map(
    ({ off, names }) => `${formatGap(off)} ${names.length ? `along ${listed(names)}` : 'crosswise'}`,
  );
  return { at, message: `The outline doesn't close: it is off by ${gaps.join(', and by ')}.` };
}
