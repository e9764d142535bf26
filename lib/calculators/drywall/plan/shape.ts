import type { Corner, Rectangle, Surface } from './surfaces';

export function outlineOf({ outline, length, left, right, peak }: Surface): readonly Corner[] {
  return (
    outline ?? [
      { x: 0, y: 0 },
      { x: 0, y: left },
      ...(peak === null ? [] : [{ x: length / 2, y: peak }]),
      { x: length, y: right },
      { x: length, y: 0 },
    ]
  );
}

export type Side = [from: Corner, to: Corner];

export const sidesOf = (corners: readonly Corner[]): Side[] =>
  corners.map((corner, at) => [corner, corners[(at + 1) % corners.length] ?? corner]);

/** An upright slice of an outline, between two of its sides. */
export type Slice = { x0: number; x1: number; low: Side; high: Side };

export const heightOn = ([from, to]: Side, x: number): number =>
  from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);

export const ascending = (values: Iterable<number>): number[] => [...new Set(values)].sort((a, b) => a - b);

/** Cuts an outline at each of its corners, left to right. */
export function slicesOf(corners: readonly Corner[]): Slice[] {
  const sides = sidesOf(corners);
  const cuts = ascending(corners.map(({ x }) => x));
  return cuts.slice(1).flatMap((x1, at) => {
    const x0 = cuts[at] ?? x1;
    const middle = (x0 + x1) / 2;
    const crossed = sides
      .filter(([from, to]) => from.x < middle !== to.x < middle)
      .sort((a, b) => heightOn(a, middle) - heightOn(b, middle));
    return crossed.flatMap((low, side) => {
      const high = crossed[side + 1];
      return side % 2 === 0 && high ? [{ x0, x1, low, high }] : [];
    });
  });
}

// Rounding outward must not turn a float's last digit into another sixteenth.
const down = (value: number) => Math.floor(value + 1e-6);
const up = (value: number) => Math.ceil(value - 1e-6);

/** The part of `x0` to `x1` where a side is above (1) or below (-1) the height `y`. */
function beyond([from, to]: Side, y: number, way: 1 | -1, x0: number, x1: number): [number, number] {
  if (from.y === to.y) return (from.y - y) * way > 0 ? [x0, x1] : [x0, x0];
  const run = (to.x - from.x) / (to.y - from.y);
  const crossing = from.x + (y - from.y) * run;
  return run * way > 0 ? [Math.max(x0, crossing), x1] : [x0, Math.min(x1, crossing)];
}

/** The smallest rectangle of whole sixteenths around what a slice has inside `box`. Null when it has nothing. */
export function boxAround({ x0, x1, low, high }: Slice, box: Rectangle): Rectangle | null {
  const above = beyond(high, box.y0, 1, Math.max(x0, box.x0), Math.min(x1, box.x1));
  const [from, to] = beyond(low, box.y1, -1, above[0], above[1]);
  if (to - from < 1e-6) return null;
  return {
    x0: down(from),
    x1: up(to),
    y0: Math.max(box.y0, down(Math.min(heightOn(low, from), heightOn(low, to)))),
    y1: Math.min(box.y1, up(Math.max(heightOn(high, from), heightOn(high, to)))),
  };
}

export const around = (boxes: readonly Rectangle[]): Rectangle => ({
  x0: Math.min(...boxes.map(({ x0 }) => x0)),
  x1: Math.max(...boxes.map(({ x1 }) => x1)),
  y0: Math.min(...boxes.map(({ y0 }) => y0)),
  y1: Math.max(...boxes.map(({ y1 }) => y1)),
});

export const overlap = (a: Rectangle, b: Rectangle): boolean =>
  a.x0 < b.x1 && b.x0 < a.x1 && a.y0 < b.y1 && b.y0 < a.y1;

/** A stood-up wall is planned on its side, so that its sheets lie along `x` like any others. */
export const onItsSide = ({ x0, x1, y0, y1 }: Rectangle): Rectangle => ({ x0: y0, x1: y1, y0: x0, y1: x1 });
