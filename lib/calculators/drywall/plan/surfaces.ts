import type Fraction from 'fraction.js';

import { exact } from '@/lib/measure/exact';

import { sheetArea, SHEETS, type Board, type BoardType, type SheetSize } from '../boards';

/** The plan works in whole sixteenths of an inch, the finest mark on a tape. */
export const INCH = 16;

export const toSixteenths = (inches: Fraction): number => inches.mul(INCH).round().valueOf();
export const toInches = (sixteenths: number): Fraction => exact(Math.round(sixteenths), INCH);

/** `x` runs from a surface's left end, and `y` up from its floor or its lower edge. */
export type Rectangle = { x0: number; x1: number; y0: number; y1: number };
export type Corner = { x: number; y: number };

/** Where no board of this surface goes. `label` names it on the drawing: "Door", "Tub". */
export type Opening = Rectangle & { label: string };

/** One flat face, as the hanger looks at it, in sixteenths. Its studs or joists always run up it. */
export type Surface = {
  /** Unique in its room, and the same after a rename or a new measurement: ticks go by it. */
  id: string;
  name: string;
  kind: 'wall' | 'ceiling' | 'slope';
  /**
   * `sizes` is the one size chosen, or all that the yard carries; it is never empty. Given more than one width,
   * the plan takes one for all of a room's walls, and the narrowest for a ceiling.
   */
  board: { type: BoardType; sizes: readonly SheetSize[] };
  layers: number;
  /** The sheets go up with their length along the studs. Only a wall can be stood up. */
  standUp: boolean;
  length: number;
  /** The heights of its ends. On a ceiling, both are its size along the joists. */
  left: number;
  right: number;
  /** A gable's height at its middle. */
  peak: number | null;
  /**
   * A ceiling that is not a rectangle, or a stairwell wall that slopes at the bottom: its corners in order, either way round.
   * They just fill the box from 0, 0 to `length`, `left`, turned so that the framing runs along `y`.
   */
  outline?: readonly Corner[];
  /** The spacing of its framing, on center. */
  bay: number;
  /** The back of a partition, or a vault's second slope: the same framing, so it is laid out from the right. */
  reversed: boolean;
  openings: Opening[];
  /** Gross, in square feet, for one layer. */
  area: Fraction;
};

export const heightOf = ({ left, right, peak }: Surface): number => peak ?? Math.max(left, right);

export function topAt({ length, left, right, peak }: Surface, x: number): number {
  if (peak === null) return left + ((right - left) * x) / length;
  return peak - ((peak - left) * Math.abs(2 * x - length)) / length;
}

/** The centres of the studs or joists between two points, the points themselves included. */
export function framingBetween({ length, bay, reversed }: Surface, from: number, to: number): number[] {
  const first = reversed ? length % bay : 0;
  const centres = [];
  for (let x = first + Math.ceil((from - first) / bay) * bay; x <= to; x += bay) centres.push(x);
  return centres;
}

/** The largest sheet that a surface may take, by which it is counted when it is too large to plan. */
export const largestBoard = ({ board: { type, sizes } }: Surface): Board => ({
  type,
  size: sizes.reduce((best, size) => (SHEETS[size].length > SHEETS[best].length ? size : best)),
});

export const sheetsByArea = (surface: Surface): number =>
  (surface.area.valueOf() * surface.layers) / sheetArea(largestBoard(surface).size);
