import type { SheetGoods } from '@/lib/calculation/job-facts';

import { byFloor, floorTitle } from '../floors';
import type { OrderLine } from '../order';
import { titleOf, type Project, type Readable } from '../project';
import type { BoardCount } from './sheets';

/** Sheets by board id. */
export type SheetCounts = Map<string, number>;

export type StockedRoom = { saved: Readable; sheets: SheetCounts };

/** Which board goes into which room. It is read off the order's own lines, so the two can't differ. */
export type Stocking = {
  boards: SheetGoods[];
  floors: { floor: string; rooms: StockedRoom[]; sheets: SheetCounts }[];
  spares: SheetCounts;
  sheets: SheetCounts;
};

const countsOf = (boards: readonly SheetGoods[], count: (id: string) => number): SheetCounts =>
  new Map(boards.map(({ id }) => [id, count(id)]));

export function stockingOf({ calculations }: Project, lines: readonly OrderLine[]): Stocking {
  const boardLines = lines.filter(({ board }) => board);
  const boards = boardLines.flatMap(({ board }) => board ?? []);
  const stocked = new Map<string, StockedRoom>();
  for (const { id, sources } of boardLines) {
    for (const { saved, amount } of sources) {
      const sheets: SheetCounts = stocked.get(saved.id)?.sheets ?? new Map();
      stocked.set(saved.id, { saved, sheets: sheets.set(id, amount.valueOf()) });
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

export const boardsIn = (boards: readonly SheetGoods[], sheets: SheetCounts): BoardCount[] =>
  boards.flatMap((board) => {
    const count = sheets.get(board.id);
    return count ? { board, sheets: count } : [];
  });

/** `kind` sets a row's look. */
export type StockingRow = {
  key: string;
  kind: 'floor' | 'room' | 'total';
  title: string;
  cells: number[];
};

/** The table for some of the boards, for the screen and for paper. A floor's row leads its rooms, with their total. */
export function stockingRows(
  { floors, spares, sheets }: Stocking,
  boards: readonly SheetGoods[],
): StockingRow[] {
  const row = (key: string, kind: StockingRow['kind'], title: string, counts: SheetCounts): StockingRow => ({
    key,
    kind,
    title,
    cells: boards.map((board) => counts.get(board.id) ?? 0),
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
