import type Fraction from 'fraction.js';

import { grossArea, type GrossArea } from '@/lib/calculation/wall-area';
import { roundUp, squareFeet, sum, withWaste, ZERO } from '@/lib/measure/exact';

import { boardId, sheetArea, type Board } from './boards';
import type { RoomInput } from './fields';
import { ceilingArea, ceilingOf, faceArea, wallsOf } from './room';

/** In square feet: a 4×8 sheet. */
const LARGE_OPENING = 32;

/** All in square feet, for one layer. Extra areas count as wall or ceiling. */
export type Areas = {
  walls: Fraction;
  ceiling: Fraction;
  openings: Fraction;
  deducted: Fraction;
  net: Fraction;
};

const extraArea = ({ by, area, length, width }: RoomInput['extras'][number]): Fraction =>
  by === 'size' ? squareFeet(length, width) : area;

const extrasOf = (room: RoomInput, overhead: boolean): Fraction =>
  sum(room.extras.filter((extra) => extra.overhead === overhead).map(extraArea));

/** What is known only by its area, so that no drawing shows it. */
export const shapelessAreas = (room: RoomInput): GrossArea => ({
  walls: extrasOf(room, false).add(room.mode === 'area' ? room.wallArea : ZERO),
  ceiling: extrasOf(room, true).add(room.ceilingArea ?? ZERO),
});

export function measureRoom(room: RoomInput): Areas {
  const shaped = wallsOf(room);
  const overhead = ceilingOf(room);
  const shapeless = shapelessAreas(room);
  const measured =
    room.mode === 'perimeter'
      ? grossArea(room.mode, room).walls
      : sum(shaped.map((wall) => faceArea(wall).mul(wall.faces)));
  const walls = shapeless.walls.add(measured);
  const ceiling = shapeless.ceiling.add(overhead ? ceilingArea(overhead) : ZERO);

  const holes = [
    { area: room.doorArea, count: room.doors },
    { area: room.windowArea, count: room.windows },
    ...room.openings.map(({ width, height, wall }) => ({
      area: squareFeet(width, height),
      count: shaped[wall - 1]?.faces ?? 1,
    })),
  ];
  const total = (some: typeof holes) => sum(some.map(({ area, count }) => area.mul(count)));
  const deducted = total(
    holes.filter(({ area }) => room.deduct === 'all' || (room.deduct === 'large' && area.gt(LARGE_OPENING))),
  );
  return { walls, ceiling, openings: total(holes), deducted, net: walls.add(ceiling).sub(deducted) };
}

/** What goes on the walls, or on the ceiling. */
export type Covering = { board: Board; layers: number; spacing: RoomInput['framing'] };

const orAsWalls = <Value>(choice: Value | 'same', walls: Value): Value =>
  choice === 'same' ? walls : choice;

export function coveringsOf(room: RoomInput): { walls: Covering; ceiling: Covering } {
  return {
    walls: {
      board: { size: room.sheet, type: room.board },
      layers: Number(room.layers),
      spacing: room.framing,
    },
    ceiling: {
      board: {
        size: orAsWalls(room.ceilingSheet, room.sheet),
        type: orAsWalls(room.ceilingBoard, room.board),
      },
      layers: Number(orAsWalls(room.ceilingLayers, room.layers)),
      spacing: orAsWalls(room.ceilingFraming, room.framing),
    },
  };
}

export type BoardLine = {
  board: Board;
  /** Set when walls and ceiling take different boards. */
  place: 'walls' | 'ceiling' | null;
  /** Net square feet, times layers. */
  area: Fraction;
  extra: number;
  /** Sheets with waste and extras, not rounded. */
  amount: Fraction;
  sheets: number;
};

/** One line for each different board, rounded up on its own. */
export function orderBoard(room: RoomInput, areas: Areas): BoardLine[] {
  const { walls, ceiling } = coveringsOf(room);
  const onWalls = areas.walls.sub(areas.deducted).mul(walls.layers);
  const onCeiling = areas.ceiling.mul(ceiling.layers);
  const line = (board: Board, place: BoardLine['place'], area: Fraction, extra: number): BoardLine => {
    const amount = withWaste(area, room.waste).div(sheetArea(board.size)).add(extra);
    return { board, place, area, extra, amount, sheets: roundUp(amount) };
  };
  const [wallExtra, ceilingExtra] = [
    room.extraSheets + room.planSheets,
    room.extraCeilingSheets + room.planCeilingSheets,
  ];
  return boardId(walls.board) === boardId(ceiling.board)
    ? [line(walls.board, null, onWalls.add(onCeiling), wallExtra + ceilingExtra)]
    : [
        line(walls.board, 'walls', onWalls, wallExtra),
        line(ceiling.board, 'ceiling', onCeiling, ceilingExtra),
      ];
}

export const totalSheets = (lines: readonly { sheets: number }[]): number =>
  lines.reduce((total, { sheets }) => total + sheets, 0);
