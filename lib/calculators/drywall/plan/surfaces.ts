import type Fraction from 'fraction.js';

import { exact } from '@/lib/measure/exact';

import { sheetArea } from '../boards';
import type { RoomInput, MeasuredOpening } from '../fields';
import { ceilingArea, ceilingOf, faceArea, slopeLength, wallsOf } from '../room';
import { coveringsOf, type Covering } from '../takeoff';

/** The plan works in whole sixteenths of an inch, the finest mark on a tape. */
export const INCH = 16;

const toSixteenths = (inches: Fraction): number => inches.mul(INCH).round().valueOf();
export const toInches = (sixteenths: number): Fraction => exact(Math.round(sixteenths), INCH);

/** `x` runs from a surface's left end, and `y` up from its floor or its lower edge. */
export type Rectangle = { x0: number; x1: number; y0: number; y1: number };
export type Opening = Rectangle & { kind: MeasuredOpening['kind'] };

/** One flat face, as the hanger looks at it. Framing always runs up it, and sheets along it. */
export type Surface = Pick<Covering, 'board' | 'layers'> & {
  /** The id of the room that it is in, so that one plan can cover several rooms. */
  roomId: string;
  name: string;
  kind: 'wall' | 'ceiling' | 'slope';
  length: number;
  left: number;
  right: number;
  /** A gable's height at its middle. */
  peak: number | null;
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

export const sheetsByArea = ({ area, layers, board }: Surface): number =>
  (area.valueOf() * layers) / sheetArea(board.size);

const framed = ({ board, layers, spacing }: Covering) => ({ board, layers, bay: Number(spacing) * INCH });

const turnedRound = (surface: Surface, name: string): Surface => ({
  ...surface,
  name,
  left: surface.right,
  right: surface.left,
  reversed: true,
  openings: surface.openings.map((hole) => ({
    ...hole,
    x0: surface.length - hole.x1,
    x1: surface.length - hole.x0,
  })),
});

function ceilingSurfaces(room: RoomInput, roomId: string): Surface[] {
  const ceiling = ceilingOf(room);
  if (!ceiling) return [];
  const { length, width, rise } = ceiling;
  const plane = (name: string, kind: Surface['kind'], along: Fraction, across: Fraction, area: Fraction) => ({
    ...framed(coveringsOf(room).ceiling),
    roomId,
    name,
    kind,
    length: toSixteenths(along),
    left: toSixteenths(across),
    right: toSixteenths(across),
    peak: null,
    reversed: false,
    openings: [],
    area,
  });
  if (rise) {
    const slope = plane('Slope 1', 'slope', length, slopeLength(width, rise), ceilingArea(ceiling).div(2));
    return [slope, turnedRound(slope, 'Slope 2')];
  }
  const spansWidth = width.lte(length) === (room.joists === 'short');
  const [along, across] = spansWidth ? [length, width] : [width, length];
  return [plane('Ceiling', 'ceiling', along, across, ceilingArea(ceiling))];
}

function placed({ kind, position, width, sill, height }: MeasuredOpening): Opening[] {
  if (!position) return [];
  const [x0, x1] = [toSixteenths(position), toSixteenths(position.add(width))];
  const [y0, y1] = [toSixteenths(sill), toSixteenths(sill.add(height))];
  return x1 > x0 && y1 > y0 ? [{ kind, x0, x1, y0, y1 }] : [];
}

/** In hanging order: the ceiling first. */
export function surfacesOf(room: RoomInput, roomId = ''): Surface[] {
  const walls = wallsOf(room).flatMap((wall, at) => {
    const [left, middle, right] = [
      toSixteenths(wall.left),
      toSixteenths(wall.middle),
      toSixteenths(wall.right),
    ];
    const front: Surface = {
      ...framed(coveringsOf(room).walls),
      roomId,
      name: wall.name,
      kind: 'wall',
      length: toSixteenths(wall.length),
      left,
      right,
      peak: middle > Math.max(left, right) ? middle : null,
      reversed: false,
      openings: room.openings.filter((opening) => opening.wall === at + 1).flatMap(placed),
      area: faceArea(wall),
    };
    return wall.faces === 2 ? [front, turnedRound(front, `${wall.name}, back`)] : [front];
  });
  return [...ceilingSurfaces(room, roomId), ...walls].filter(
    (surface) => surface.length > 0 && heightOf(surface) > 0,
  );
}
