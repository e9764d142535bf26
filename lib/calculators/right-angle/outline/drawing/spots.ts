import { isClear, labelBox, type Label } from '@/lib/drawing/labels';
import type { Bounds, Point, Segment, Tone } from '@/lib/drawing/scene';

import { between, distance, offLine, shifted } from '../../geometry';

const SMALL = 13;

type Size = { width: number; height: number };
type Wanted = { text: string; tone: Tone; size?: number; turned?: boolean };

// Clockwise from the right, in screen terms.
const AROUND = Array.from({ length: 8 }, (_, at) => ({
  x: Math.cos((at * Math.PI) / 4),
  y: Math.sin((at * Math.PI) / 4),
}));

/** Spots at each reach from a point, starting from the way that faces `toward`. */
export const spotsAround =
  (at: Point, reaches: number[], toward: Point) =>
  (box: Size): Point[] => {
    const facing = (way: Point) => way.x * toward.x + way.y * toward.y;
    const ways = [...AROUND].sort((one, other) => facing(other) - facing(one));
    return reaches.flatMap((reach) =>
      ways.map(({ x, y }) =>
        shifted(
          at,
          x * reach + (Math.round(x) * box.width) / 2,
          y * reach + (Math.round(y) * box.height) / 2,
        ),
      ),
    );
  };

/** Spots that just clear a line, at each share of its length, on the side of each sign. */
export const spotsBeside =
  ({ from, to }: Segment, shares: number[], sides: number[]) =>
  (box: Size): Point[] => {
    const length = distance(from, to) || 1;
    const clearance =
      (Math.abs(to.y - from.y) * box.width + Math.abs(to.x - from.x) * box.height) / (2 * length) + 2;
    return shares.flatMap((share) =>
      sides.map((side) => offLine(from, to, share * length, side * clearance)),
    );
  };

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

/** Takes labels one at a time, the most needed first. A label with no clear spot is left out, never moved far. */
export function createLabeller(frame: Size, marks: Bounds[], lines: Segment[]) {
  const taken = [...marks];
  const labels: Label[] = [];
  function place(
    { text, tone, size = SMALL, turned = false }: Wanted,
    spots: (box: Size) => Point[],
  ): boolean {
    const { width, height } = labelBox(text, size, turned);
    for (const { x, y } of spots({ width, height })) {
      const inFrame =
        Math.min(x, frame.width - x) >= width / 2 && Math.min(y, frame.height - y) >= height / 2;
      const label = { x, y, width, height, text, tone, size, turned };
      if (!inFrame || !isClear(label, taken, lines)) continue;
      taken.push(label);
      labels.push(label);
      return true;
    }
    return false;
  }
  return { labels, place };
}
