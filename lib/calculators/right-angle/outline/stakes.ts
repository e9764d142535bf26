import { alongLine, between, distance, leftOf } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';
import type { OutlineRules } from '@/lib/outline/faults';
import { cornerName } from '@/lib/outline/outline';

import type { Ruler } from '../ruler';

// Points are in inches, from A at (0, 0), with B along x and y to the left of AB.

/** An `extra` stake is there only to be pulled from. */
export type Stake = { name: string; kind: 'corner' | 'pier' | 'offset' | 'extra'; at: Point };

export const CLOSES_WITHIN = 1 / 16;

/** Two points this close share a stake. */
export const SAME_SPOT = 1 / 16;

/** Changes when the plan moves the stake, so that a tick or a reading never outlives its spot. */
export const spotOf = ({ name, at }: Stake): string =>
  `${name}@${Math.round(at.x * 16)},${Math.round(at.y * 16)}`;

export const sideName = (at: number, count: number): string => {
  const ends = [cornerName(at), cornerName(at + 1 === count ? 0 : at + 1)];
  return ends.join(ends.some((name) => name.length > 1) ? '-' : '');
};

export const lineName = (one: Stake, other: Stake): string => `${one.name} to ${other.name}`;

export const outlineRules = (ruler: Ruler): OutlineRules => ({
  closesWithin: CLOSES_WITHIN,
  sideName,
  // A gap of half a mark would be written 0.00'.
  formatGap: ruler.units === 'decimal' ? (inches) => ruler.read(Math.max(inches, ruler.step)) : undefined,
});

/** A closed outline. `inward` is 1 when its inside is on the left of each side, and -1 on the right. */
export type Footprint = { corners: Stake[]; sides: Segment[]; inward: 1 | -1; house: boolean };

/** Each item with the one after it, and the last with the first. */
export const aroundLoop = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.map((item, at) => [item, items[(at + 1) % items.length] ?? item]);

export function footprintOf(points: Point[], house: boolean): Footprint {
  const sides = aroundLoop(points).map(([from, to]) => ({ from, to }));
  const doubledArea = sides.reduce((total, { from, to }) => total + from.x * to.y - to.x * from.y, 0);
  return {
    corners: points.map((at, index) => ({ name: cornerName(index), kind: 'corner', at })),
    sides,
    inward: doubledArea > 0 ? 1 : -1,
    house,
  };
}

export function distanceToSide({ from, to }: Segment, point: Point): number {
  const share = alongLine(from, to, point) / distance(from, to);
  return distance(point, between(from, to, Math.min(1, Math.max(0, share))));
}

/** A point on a side counts as inside. */
export function isInside({ sides }: Footprint, point: Point): boolean {
  const crossed = sides.filter(
    ({ from, to }) => from.y > point.y !== to.y > point.y && leftOf(from, to, point) > 0 === to.y > from.y,
  );
  return crossed.length % 2 === 1 || sides.some((side) => distanceToSide(side, point) <= SAME_SPOT);
}
