import type Fraction from 'fraction.js';

import { sum } from '@/lib/measure/exact';

import { sheetArea, SHEETS, sizesOf, wallCourses, type SheetSize } from './boards';
import type { RoomInput } from './fields';
import { surfaceJointFeet } from './plan/joint-feet';
import { surfacesOf } from './surfaces';
import { coveringsOf, measureRoom, orderBoard, shapelessAreas, totalSheets } from './takeoff';

export type SizeOption = {
  size: SheetSize;
  sheets: number;
  /** Board bought less board hung, in square feet. */
  leftOver: Fraction;
  jointFeet: number;
};

/** With no shape to go by, each sheet is taken to add one long edge and one end. */
function areaJointFeet(area: Fraction, size: SheetSize): number {
  const { length, width } = SHEETS[size];
  return ((area.valueOf() / sheetArea(size)) * (length + width)) / 12;
}

function perimeterJointFeet({ perimeter, height, sheet }: RoomInput): number {
  const [around, high] = [perimeter.valueOf(), height.valueOf()];
  return (
    ((wallCourses(high, sheet) - 1) * around + (Math.ceil(around / SHEETS[sheet].length) - 1) * high) / 12
  );
}

function jointFeet(room: RoomInput): number {
  const shapeless = shapelessAreas(room);
  return (
    surfacesOf(room).reduce((feet, surface) => feet + surfaceJointFeet(surface), 0) +
    (room.mode === 'perimeter' ? perimeterJointFeet(room) : 0) +
    areaJointFeet(shapeless.walls, room.sheet) +
    areaJointFeet(shapeless.ceiling, coveringsOf(room).ceiling.board.size)
  );
}

/** The same room in every sheet size. A ceiling that has its own size keeps it. */
export function compareSizes(room: RoomInput): SizeOption[] {
  const areas = measureRoom(room);
  return sizesOf(room.board).map((size) => {
    const resized =
      size === room.sheet ? room : { ...room, sheet: size, planSheets: 0, planCeilingSheets: 0 };
    const lines = orderBoard(resized, areas);
    return {
      size,
      sheets: totalSheets(lines),
      leftOver: sum(lines.map(({ board, sheets, area }) => area.neg().add(sheets * sheetArea(board.size)))),
      jointFeet: Math.round(jointFeet(resized)),
    };
  });
}
