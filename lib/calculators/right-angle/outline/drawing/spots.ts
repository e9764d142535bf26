import { between, shifted } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';

export type Size = { width: number; height: number };

const AROUND = [-1, 0, 1].flatMap((x) => [-1, 0, 1].flatMap((y) => (x || y ? { x, y } : [])));

/** Spots at each reach from a point, starting from the way that faces `toward`. Those on a slant stand farther off, so they come last. */
export const spotsAround =
  (at: Point, reaches: number[], toward: Point) =>
  (box: Size): Point[] => {
    const facing = ({ x, y }: Point) => x * toward.x + y * toward.y;
    const slants = ({ x, y }: Point) => Math.abs(x * y);
    const ways = [...AROUND].sort((one, other) => slants(one) - slants(other) || facing(other) - facing(one));
    return reaches.flatMap((reach) =>
      ways.map(({ x, y }) => shifted(at, x * (reach + box.width / 2), y * (reach + box.height / 2))),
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
