import type Fraction from 'fraction.js';

import type { Row } from '@/lib/calculation/calculation';
import type { Point } from '@/lib/drawing/scene';
import { sum } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';
import { areaOf, cornersOf, type Side } from '@/lib/outline/outline';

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
