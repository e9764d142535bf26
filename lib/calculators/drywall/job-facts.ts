import type { JobFacts, SheetGoods } from '@/lib/calculation/job-facts';
import type { Form } from '@/lib/forms/fields';
import { ZERO } from '@/lib/measure/exact';

import { BOARD_TYPES, boardName, sheetArea, SHEETS, type Board, type SheetSize } from './boards';
import { COVERAGE_FIELDS } from './coverage-fields';
import type { RoomInput } from './fields';
import { laborIn, measuresOf } from './labor';
import { boardFromId } from './order';
import { surfacesIn } from './planning';
import { scopeOf } from './scope';
import { isWide, lengthLabel, readStock, stockedSizes } from './stock';
import { boardWeight } from './supplies';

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

const SPARES = ['extraSheets', 'extraCeilingSheets'];

export const JOB_FACTS: JobFacts<RoomInput> = {
  sheetGoods,
  poundsEach(room, { id }) {
    const board = boardFromId(id);
    return board ? boardWeight(room, [{ board, sheets: 1 }]) : ZERO;
  },
  labor: laborIn,
  scope: scopeOf,
  measures: measuresOf,
  buying: [
    'sheet',
    'stock',
    'extraStock',
    'waste',
    'ceilingSheet',
    'hang',
    'joists',
    ...SPARES,
    ...Object.keys(COVERAGE_FIELDS),
  ],
  spares: SPARES,
};

/** A room in one size keeps it where that saves its seams: stood-up sheets, or 54" board that the yard's list lacks. */
export function inYardLengths(room: RoomInput, stock: string): Form | null {
  if (room.sheet === 'mixed') return room.stock === stock ? null : { stock };
  const lacksWidth = isWide(room.sheet) && !readStock(stock).sizes.some(isWide);
  const standsUp = room.hang === 'auto' && surfacesIn(room).some(({ standUp }) => standUp);
  return lacksWidth || standsUp ? null : { sheet: 'mixed', stock };
}

export const isAtYard = ({ type, size }: Board, stock: string): boolean =>
  stockedSizes(stock, type).includes(size);

export function extrasInYardLengths(room: RoomInput, stock: string, lacking: readonly string[]): Form | null {
  const hasExtras = room.sheet === 'mixed' && (room.extraSheets > 0 || room.extraCeilingSheets > 0);
  const isGone = lacking.flatMap((id) => boardFromId(id) ?? []).some((board) => !isAtYard(board, stock));
  return hasExtras && isGone && room.extraStock !== stock ? { extraStock: stock } : null;
}
