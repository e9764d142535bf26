import { distance, edgesOf, seenFrom } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';

// What is left flat of a ceiling, as edges with the inside on their left. A vault takes a rectangle out of it.

/** In inches. Anything smaller is rounding in the arithmetic. */
const NOTHING = 1e-3;

const meets = (a: Point, b: Point) => distance(a, b) < NOTHING;

/** How far the flat part runs from the whole of a wall. 0 when some of that wall is under a vault already. */
export function depthFrom(wall: Segment, edges: readonly Segment[]): number {
  const span = distance(wall.from, wall.to);
  let [depth, covered] = [Infinity, 0];
  for (const edge of edges) {
    const [a, b] = [seenFrom(wall, edge.from), seenFrom(wall, edge.to)];
    const [low, high] = [Math.max(0, Math.min(a.x, b.x)), Math.min(span, Math.max(a.x, b.x))];
    if (high - low < NOTHING) continue;
    const heights = [low, high].map((x) => a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x));
    if (heights.every((y) => Math.abs(y) < NOTHING)) covered += b.x > a.x ? high - low : 0;
    else if (Math.max(...heights) > 0) depth = Math.min(depth, ...heights);
  }
  return covered > span - NOTHING && depth > NOTHING ? depth : 0;
}

/** The corners of the rectangle that stands on a wall: the wall's two ends, then the far two. */
export function rectangleOn({ from, to }: Segment, depth: number): [Point, Point, Point, Point] {
  const share = depth / distance(from, to);
  const inward = ({ x, y }: Point) => ({ x: x - (to.y - from.y) * share, y: y + (to.x - from.x) * share });
  return [from, to, inward(to), inward(from)];
}

function splitAt(edge: Segment, corners: readonly Point[]): Segment[] {
  const length = distance(edge.from, edge.to);
  const stops = corners
    .map((corner) => ({ corner, ...seenFrom(edge, corner) }))
    .filter(({ x, y }) => Math.abs(y) < NOTHING && x > NOTHING && x < length - NOTHING)
    .sort((a, b) => a.x - b.x);
  return edgesOf([edge.from, ...stops.map(({ corner }) => corner), edge.to])
    .slice(0, -1)
    .filter(({ from, to }) => !meets(from, to));
}

/** The rectangle's edges are added backward, and any stretch that is then walked both ways drops out. */
export function without(edges: readonly Segment[], rectangle: readonly Point[]): Segment[] {
  const all = [...edges, ...edgesOf([...rectangle].reverse())];
  const corners = all.map(({ from }) => from);
  const split = all.flatMap((edge) => splitAt(edge, corners));
  return split.filter(
    ({ from, to }) => !split.some((other) => meets(other.from, to) && meets(other.to, from)),
  );
}

/** Each separate piece, by its corners. */
export function piecesOf(edges: readonly Segment[]): Point[][] {
  const left = [...edges];
  const pieces: Point[][] = [];
  for (let edge = left.shift(); edge; edge = left.shift()) {
    const loop = [edge];
    for (let last = edge; !meets(last.to, edge.from);) {
      const before = last;
      const leftward = (next: Segment) => seenFrom(before, next.to).y / distance(next.from, next.to);
      // Where two pieces touch at a corner, the turn to the left stays in this one.
      const [next] = left
        .filter(({ from }) => meets(from, before.to))
        .sort((a, b) => leftward(b) - leftward(a));
      if (!next) break;
      left.splice(left.indexOf(next), 1);
      loop.push((last = next));
    }
    const turns = (one: Segment, at: number) =>
      Math.abs(seenFrom(loop.at(at - 1) ?? one, one.to).y) > NOTHING;
    pieces.push(loop.filter(turns).map(({ from }) => from));
  }
  return pieces;
}
