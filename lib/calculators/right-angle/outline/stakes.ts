import { distance, edgesOf, leftOf, nearestOn } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';
import type { OutlineRules } from '@/lib/outline/faults';
import { cornerName, cornersOf, windingOf, type Side } from '@/lib/outline/outline';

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

export function footprintOf(walk: readonly Side[], house: boolean): Footprint {
  const points = cornersOf(walk);
  return {
    corners: points.map((at, index) => ({ name: cornerName(index), kind: 'corner', at })),
    sides: edgesOf(points),
    inward: windingOf(walk) === 'left' ? 1 : -1,
    house,
  };
}

export const distanceToSide = (side: Segment, point: Point): number =>
  distance(point, nearestOn(side, point));

/** A point on a side counts as inside. */
export function isInside({ sides }: Footprint, point: Point): boolean {
  const crossed = sides.filter(
    ({ from, to }) => from.y > point.y !== to.y > point.y && leftOf(from, to, point) > 0 === to.y > from.y,
  );
  return crossed.length % 2 === 1 || sides.some((side) => distanceToSide(side, point) <= SAME_SPOT);
}
