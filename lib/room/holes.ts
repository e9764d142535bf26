import type Fraction from 'fraction.js';

import { exact, larger, smaller, squareFeet, ZERO } from '@/lib/measure/exact';

import { OPENING_KINDS } from './item-fields';
import type { MeasuredOpening, Room, RoomExtra } from './room';

/** Inches from a face's left end and its floor. `from` is null for an opening that is not located yet. */
export type Hole = {
  label: string;
  from: Fraction | null;
  width: Fraction;
  sill: Fraction;
  height: Fraction;
};

/** The part of one hole that lies in the other. */
export function shared(one: Hole, other: Hole): Omit<Hole, 'label'> | null {
  if (!one.from || !other.from) return null;
  const overlap = (a: Fraction, aSize: Fraction, b: Fraction, bSize: Fraction): [Fraction, Fraction] => {
    const start = larger(a, b);
    return [start, smaller(a.add(aSize), b.add(bSize)).sub(start)];
  };
  const [from, width] = overlap(one.from, one.width, other.from, other.width);
  const [sill, height] = overlap(one.sill, one.height, other.sill, other.height);
  return width.gt(0) && height.gt(0) ? { from, width, sill, height } : null;
}

export const areaOf = (hole: Pick<Hole, 'width' | 'height'> | null) =>
  hole ? squareFeet(hole.width, hole.height) : ZERO;

const holeOf = ({ kind, position, width, sill, height }: MeasuredOpening): Hole => ({
  label: OPENING_KINDS[kind].label,
  from: position,
  width,
  sill,
  height,
});

export const holesIn = (room: Room, wall: number | null): Hole[] =>
  room.openings.filter((opening) => opening.wall - 1 === wall).map(holeOf);

/** An opening as it stands in the front of the closet that it leads into. */
export const insideCloset = (opening: MeasuredOpening, { length }: RoomExtra): MeasuredOpening => ({
  ...opening,
  position: opening.closetPosition ?? length.sub(opening.width).div(2),
});

export const holesInCloset = (room: Room, closet: RoomExtra): Hole[] =>
  room.openings
    .filter((opening) => room.extras[(opening.closet ?? 0) - 1] === closet)
    .map((opening) => holeOf(insideCloset(opening, closet)));

/** Where a counted door or window is taken to stand, in inches. Its width follows from its area. */
export function countedHole(kind: 'door' | 'window', area: Fraction): Hole {
  const [sill, height] = kind === 'door' ? [0, 84] : [36, 48];
  return {
    label: OPENING_KINDS[kind].label,
    from: null,
    width: area.mul(144).div(height),
    sill: exact(sill),
    height: exact(height),
  };
}
