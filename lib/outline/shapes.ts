import type Fraction from 'fraction.js';

import { degrees, radians } from '@/lib/drawing/geometry';
import { fromFloat } from '@/lib/measure/exact';
import { roundLength } from '@/lib/measure/format';

import { turnOf, type Side, type Turn, type Way } from './outline';

/** With an odd number of sides, a flat faces a corner, and `flats` is the distance between those. */
export type RegularSize = 'side' | 'flats' | 'corners';

/** From the center of a regular shape to a corner, for each inch of side. */
export const radiusPerSide = (count: number): number => 1 / (2 * Math.sin(Math.PI / count));

export function regularSides(count: number, by: RegularSize, size: Fraction): Side[] {
  const [radius, half] = [radiusPerSide(count), Math.PI / count];
  const toFlat = radius * Math.cos(half);
  const perSide = {
    side: 1,
    flats: toFlat + (count % 2 ? radius : toFlat),
    corners: 2 * radius * Math.sin(half * Math.floor(count / 2)),
  }[by];
  const length = by === 'side' ? size : fromFloat(size.valueOf() / perSide);
  return Array.from({ length: count }, () => ({ length, turn: `left${360 / count}` }));
}

/** The angle of a bay's sides to its wall, given its width where it meets the wall. */
export const bayAngle = (out: Fraction, face: Fraction, atWall: Fraction): number =>
  degrees(Math.atan2(out.valueOf(), atWall.sub(face).valueOf() / 2));

/** A bay that stands out to one side of the walk: the turn off the wall, and its three sides, which end along it again. */
export function baySides(way: Way, out: Fraction, face: Fraction, angle: number): [Turn, Side[]] {
  const away = way === 'left' ? angle : -angle;
  const length = angle === 90 ? out : roundLength(fromFloat(out.valueOf() / Math.sin(radians(angle))), 16);
  return [
    turnOf(away),
    [
      { length, turn: turnOf(-away) },
      { length: face, turn: turnOf(-away) },
      { length, turn: turnOf(away) },
    ],
  ];
}
