import { distance, edgesOf, leftOf, nearestOn } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';
import type { OutlineRules } from '@/lib/outline/faults';
import { cornerName, cornersOf, windingOf, type Side } from '@/lib/outline/outline';

import type { Ruler } from '../ruler';

// Points are in inches, from A at (0, 0), with B along x and y to the left of AB.

/** An `extra` stake is there only to be pulled from. */
export type Stake = {
  name: string;
  kind: 'corner' | 'pier' | 'offset' | 'extra' | 'center' | 'pin';
  at: Point;
  /** Where it stands from the lot's first pin, when the layout is placed from a lot line. */
  onLot?: Point;
};

/** Two stakes with a string between them, which others are pulled from. */
export type Baseline = readonly [Stake, Stake];

/** Two points this close share a stake. */
export const SAME_SPOT = 1 / 16;

/** Changes when the plan moves the stake, so that a tick or a reading never outlives its spot. */
export function spotOf({ name, kind, at, onLot = at }: Stake): string {
  // An offset's number changes when another is removed, and its stakes stay where they are.
  const lasting = kind === 'offset' ? name.replace(/ \d$/, '') : name;
  return `${lasting}@${Math.round(onLot.x * 16)},${Math.round(onLot.y * 16)}`;
}

export const sideName = (at: number, count: number): string => {
  const ends = [cornerName(at), cornerName(at + 1 === count ? 0 : at + 1)];
  return ends.join(ends.some((name) => name.length > 1) ? '-' : '');
};

export const lineName = (one: Stake, other: Stake): string => `${one.name} to ${other.name}`;

export const outlineRules = (ruler: Ruler): OutlineRules => ({
  closesWithin: ruler.finest.valueOf(),
  angledWithin: 1 / 2,
  sideName,
  // A gap of half a mark would be written 0.00'.
  formatGap: ruler.units === 'decimal' ? (inches) => ruler.read(Math.max(inches, ruler.step)) : undefined,
});

/** A closed outline. `inward` is 1 when its inside is on the left of each side, and -1 on the right. */
export type StakedOutline = { corners: Stake[]; sides: Segment[]; inward: 1 | -1; house: boolean };

export function stakeOutline(walk: readonly Side[], house: boolean): StakedOutline {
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
export function isInside({ sides }: StakedOutline, point: Point): boolean {
  const crossed = sides.filter(
    ({ from, to }) => from.y > point.y !== to.y > point.y && leftOf(from, to, point) > 0 === to.y > from.y,
  );
  return crossed.length % 2 === 1 || sides.some((side) => distanceToSide(side, point) <= SAME_SPOT);
}
