import type { JobFacts, SheetGoods } from '@/lib/calculation/job-facts';
import type { Form } from '@/lib/forms/fields';
import { ZERO } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';
import { ceilingsOf } from '@/lib/room/ceilings';
import { topOf, wallsOf } from '@/lib/room/walls';

import { BOARD_TYPES, boardName, sheetArea, SHEETS, type SheetSize } from './boards';
import type { RoomInput } from './fields';
import { boardFromId } from './order';
import { surfacesIn } from './planning';
import { isWide, lengthLabel, readStock } from './stock';
import { boardWeight } from './supplies';
import { measureRoom } from './takeoff';

/** In inches. From here up, the top course is out of reach from a bench or stilts. */
export const HIGH_WORK = 120;

/** In inches: each wall's top, and each ridge, which may have no gable under it. */
function topsOf(room: RoomInput): number[] {
  if (room.cutHeight && measureRoom(room).ceiling.equals(0)) return [room.cutHeight.valueOf()];
  if (room.mode === 'perimeter') return [room.height.valueOf()];
  const ceilings = ceilingsOf(room);
  const walls = wallsOf(room, ceilings);
  const plate = Math.max(...walls.map(({ left }) => left.valueOf()));
  return [...walls.map(topOf), ...ceilings.vaults.map(({ rise }) => plate + rise.valueOf())];
}

/** 12', or the whole size where it is not 4' wide. */
const sizeHeading = (size: SheetSize): string =>
  isWide(size) || size === '3x5' ? SHEETS[size].label : lengthLabel(size);

function sheetGoods(id: string): SheetGoods | null {
  const board = boardFromId(id);
  return (
    board && {
      id,
      kind: BOARD_TYPES[board.type].label,
      size: sizeHeading(board.size),
      name: boardName(board),
      squareFeet: sheetArea(board.size),
      rank: 1000 * Object.keys(BOARD_TYPES).indexOf(board.type) - SHEETS[board.size].length,
    }
  );
}

export const JOB_FACTS: JobFacts<RoomInput> = {
  sheetGoods,
  poundsEach(room, { id }) {
    const board = boardFromId(id);
    return board ? boardWeight(room, [{ board, sheets: 1 }]) : ZERO;
  },
  labor: onceEach((room: RoomInput) => [
    'hanging',
    ...(room.finish === '0' ? [] : ['finishing']),
    ...(topsOf(room).some((top) => top >= HIGH_WORK) ? ['high work'] : []),
  ]),
  scope: ({ finish }) => [`Finish\u00a0level\u00a0${finish}`],
};

/** A room in one size keeps it where that saves its seams: stood-up sheets, or 54" board that the yard's list lacks. */
export function inYardLengths(room: RoomInput, stock: string): Form | null {
  if (room.sheet === 'mixed') return room.stock === stock ? null : { stock };
  const lacksWidth = isWide(room.sheet) && !readStock(stock).sizes.some(isWide);
  const standsUp = room.hang === 'auto' && surfacesIn(room).some(({ standUp }) => standUp);
  return lacksWidth || standsUp ? null : { sheet: 'mixed', stock };
}
