import type Fraction from 'fraction.js';

import { squareFeet, ZERO } from '@/lib/measure/exact';

import { OPENING_KINDS } from './item-fields';
import type { Room } from './room';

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
    const [start, aEnd, bEnd] = [a.gt(b) ? a : b, a.add(aSize), b.add(bSize)];
    return [start, (aEnd.lt(bEnd) ? aEnd : bEnd).sub(start)];
  };
  const [from, width] = overlap(one.from, one.width, other.from, other.width);
  const [sill, height] = overlap(one.sill, one.height, other.sill, other.height);
  return width.gt(0) && height.gt(0) ? { from, width, sill, height } : null;
}

export const areaOf = (hole: Pick<Hole, 'width' | 'height'> | null) =>
  hole ? squareFeet(hole.width, hole.height) : ZERO;

export const holesIn = (room: Room, wall: number | null): Hole[] =>
  room.openings
    .filter((opening) => opening.wall - 1 === wall)
    .map(({ kind, position, width, sill, height }) => ({
      label: OPENING_KINDS[kind].label,
      from: position,
      width,
      sill,
      height,
    }));
