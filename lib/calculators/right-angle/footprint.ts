import type Fraction from 'fraction.js';

import type { Row } from '@/lib/calculation/calculation';
import type { Measurements } from '@/lib/calculation/source';
import type { Point } from '@/lib/drawing/scene';
import { total } from '@/lib/lists';
import { sum } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';
import { areaOf, cornersOf, degreesOf, type Side } from '@/lib/outline/outline';

import type { Ruler } from './ruler';

/** The ground that a layout covers, as on the plan. Lengths are in inches, and the area in square feet. */
export type Footprint = { sides: readonly Side[]; corners: Point[]; perimeter: Fraction; area: Fraction };

export const footprintAlong = (sides: readonly Side[]): Footprint => ({
  sides,
  corners: cornersOf(sides),
  perimeter: sum(sides.map(({ length }) => length)),
  area: areaOf(sides).div(144),
});

export const rectangleFootprint = (AB: Fraction, AD: Fraction): Footprint =>
  footprintAlong([AB, AD, AB, AD].map((length) => ({ length, turn: 'left' })));

export const sizeRows = (ruler: Ruler, { perimeter, area }: Footprint): Row[] => [
  { label: 'Perimeter', value: ruler.read(perimeter) },
  { label: 'Area', value: `${formatAmount(area)} sq ft` },
];

/** With no rows of piers, there is one at each corner. */
export function footprintMeasurements({ sides, perimeter, area }: Footprint, piers: number): Measurements {
  const overlap = Math.abs(total(sides, ({ turn }) => Math.tan((degreesOf(turn) * Math.PI) / 360)));
  return {
    of: 'layout',
    floorArea: area.valueOf(),
    perimeter: perimeter.valueOf(),
    // Engines differ in a tangent's last digit, and two phones must give the same figure.
    overlap: Number(overlap.toFixed(6)),
    piers: piers || sides.length,
  };
}
