import { BOARD_TYPES, boardId, SHEETS, type Board } from '@/lib/calculators/drywall/boards';
import type { BoardCount } from '@/lib/calculators/drywall/order';
import { isWide, lengthLabel } from '@/lib/calculators/drywall/stock';
import { groupBy } from '@/lib/lists';

import { byFloor, floorTitle } from '../floors';
import type { OrderLine } from '../order';
import { titleOf, type Project, type SavedCalculation } from '../project';
import type { SheetCounts } from './shares';

export type StockedRoom = { saved: SavedCalculation; sheets: SheetCounts; added: number };

/** Which board goes into which room. It is read off the order's own lines, so the two can't differ. */
export type Stocking = {
  boards: Board[];
  floors: { floor: string; rooms: StockedRoom[]; sheets: SheetCounts }[];
  spares: SheetCounts;
  sheets: SheetCounts;
};

const countsOf = (boards: readonly Board[], count: (id: string) => number): SheetCounts =>
  new Map(boards.map(boardId).map((id) => [id, count(id)]));

export function stockingOf({ calculations }: Project, lines: readonly OrderLine[]): Stocking {
  const boardLines = lines.filter(({ board }) => board);
  const boards = boardLines.flatMap(({ board }) => board ?? []);
  const stocked = new Map<string, StockedRoom>();
  for (const { id, sources } of boardLines) {
    for (const { saved, amount, added } of sources) {
      const room = stocked.get(saved.id) ?? { saved, sheets: new Map(), added: 0 };
      room.sheets.set(id, amount.valueOf());
      stocked.set(saved.id, { ...room, added: room.added + added });
    }
  }
  const rooms = calculations.flatMap(({ id }) => stocked.get(id) ?? []);
  return {
    boards,
    floors: byFloor(rooms, ({ saved }) => saved.floor).map(({ floor, items }) => ({
      floor,
      rooms: items,
      sheets: countsOf(boards, (id) => items.reduce((sum, { sheets }) => sum + (sheets.get(id) ?? 0), 0)),
    })),
    spares: new Map(boardLines.flatMap(({ id, spares }) => (spares ? [[id, spares] as const] : []))),
    sheets: new Map(boardLines.map(({ id, quantity }) => [id, quantity.valueOf()])),
  };
}

export const boardsIn = (boards: readonly Board[], sheets: SheetCounts): BoardCount[] =>
  boards.flatMap((board) => {
    const count = sheets.get(boardId(board));
    return count ? { board, sheets: count } : [];
  });

/** A column's heading under its type of board: 12', or the whole size where it is not 4' wide. */
export const sizeHeading = ({ size }: Board): string =>
  isWide(size) || size === '3x5' ? SHEETS[size].label : lengthLabel(size);

/** `1/2" regular 6 @ 12', 3 @ 10'`, for each type. */
export const boardsText = (counts: readonly BoardCount[]): string[] =>
  [...groupBy(counts, ({ board }) => board.type)].map(([type, own]) => {
    const sizes = own.map(({ board, sheets }) => `${sheets} @ ${sizeHeading(board)}`);
    return `${BOARD_TYPES[type].label} ${sizes.join(', ')}`;
  });

/** `kind` sets a row's look. */
export type StockingRow = {
  key: string;
  kind: 'floor' | 'room' | 'total';
  title: string;
  cells: number[];
};

/** The table for some of the boards, for the screen and for paper. A floor's row leads its rooms, with their total. */
export function stockingRows({ floors, spares, sheets }: Stocking, boards: readonly Board[]): StockingRow[] {
  const row = (key: string, kind: StockingRow['kind'], title: string, counts: SheetCounts): StockingRow => ({
    key,
    kind,
    title,
    cells: boards.map((board) => counts.get(boardId(board)) ?? 0),
  });
  const named = floors.some(({ floor }) => floor);
  return [
    ...floors.flatMap(({ floor, rooms, sheets: own }) => [
      ...(named ? [row(`floor ${floor}`, 'floor', floorTitle(floor), own)] : []),
      ...rooms.map(({ saved, sheets: its }) => row(saved.id, 'room', titleOf(saved), its)),
    ]),
    row('spares', named ? 'floor' : 'room', 'Spares', spares),
    row('total', 'total', 'Total', sheets),
  ].filter(({ cells }) => cells.some(Boolean));
}
