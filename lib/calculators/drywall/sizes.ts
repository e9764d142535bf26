import type Fraction from 'fraction.js';

import { sum } from '@/lib/measure/exact';

import { FLOOR_GAP, sheetArea, SHEETS, wallCourses, type SheetSize } from './boards';
import type { RoomInput } from './fields';
import { faceStretches, sheetLength } from './plan/runs';
import { INCH, surfacesOf, type Surface } from './plan/surfaces';
import { coveringsOf, measureRoom, orderBoard, shapelessAreas, totalSheets } from './takeoff';

export type SizeOption = {
  size: SheetSize;
  sheets: number;
  /** Board bought less board hung, in square feet. */
  leftOver: Fraction;
  jointFeet: number;
};

/** Long seams, and the fewest end joints that the sheet's length allows. Corners are the same in every size. */
function surfaceJointFeet(surface: Surface): number {
  let length = 0;
  for (const { x0, x1, y0, y1 } of faceStretches(surface)) {
    length += (Math.ceil((x1 - x0) / sheetLength(surface)) - 1) * (y1 - y0);
    if (y0 <= (surface.kind === 'wall' ? FLOOR_GAP * INCH : 0)) continue;
    length += x1 - x0;
    for (const hole of surface.openings) {
      if (hole.y0 <= y0 && hole.y1 >= y0)
        length -= Math.max(0, Math.min(hole.x1, x1) - Math.max(hole.x0, x0));
    }
  }
  return length / INCH / 12;
}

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
  return (Object.keys(SHEETS) as SheetSize[]).map((size) => {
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
