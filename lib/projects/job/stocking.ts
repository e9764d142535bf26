import type { SheetGoods } from '@/lib/calculation/job-facts';
import { total } from '@/lib/lists';

import { byFloor, floorTitle } from '../floors';
import type { OrderLine } from '../order';
import { titleOf, type Project, type Readable } from '../project';
import type { BoardCount, BoardHeading } from './sheets';

/** Sheets by board id. */
export type SheetCounts = Map<string, number>;

type ListedRoom = { key: string; title: string; sheets: SheetCounts };

/** Which board goes into which room, for a whole job or for one order. */
export type StockingList<Board = BoardHeading, Room = ListedRoom> = {
  boards: Board[];
  floors: { floor: string; rooms: Room[]; sheets: SheetCounts }[];
  spares: SheetCounts;
  /** What the rooms take from board that an earlier order left over. */
  onSite?: SheetCounts;
  sheets: SheetCounts;
};

export type StockedRoom = ListedRoom & { saved: Readable };

/** A job's. It is read off the order's own lines, so the two can't differ. */
export type Stocking = StockingList<SheetGoods, StockedRoom>;

export const countsIn = (boards: readonly BoardHeading[], rooms: readonly ListedRoom[]): SheetCounts =>
  new Map(boards.map(({ id }) => [id, total(rooms, ({ sheets }) => sheets.get(id) ?? 0)]));

/** A single room's list would only repeat the order. */
export const isWorthListing = ({ floors }: StockingList): boolean =>
  total(floors, ({ rooms }) => rooms.length) > 1;

export function stockingOf({ calculations }: Project, lines: readonly OrderLine[]): Stocking {
  const boardLines = lines.filter(({ board }) => board);
  const boards = boardLines.flatMap(({ board }) => board ?? []);
  const stocked = new Map<string, StockedRoom>();
  for (const { id, sources } of boardLines) {
    for (const { saved, amount } of sources) {
      const sheets: SheetCounts = stocked.get(saved.id)?.sheets ?? new Map();
      stocked.set(saved.id, {
        saved,
        key: saved.id,
        title: titleOf(saved),
        sheets: sheets.set(id, amount.valueOf()),
      });
    }
  }
  const rooms = calculations.flatMap(({ id }) => stocked.get(id) ?? []);
  return {
    boards,
    floors: byFloor(rooms, ({ saved }) => saved.floor).map(({ floor, items }) => ({
      floor,
      rooms: items,
      sheets: countsIn(boards, items),
    })),
    spares: new Map(boardLines.flatMap(({ id, spares }) => (spares ? [[id, spares] as const] : []))),
    sheets: new Map(boardLines.map(({ id, quantity }) => [id, quantity.valueOf()])),
  };
}

export const boardsIn = <Board extends BoardHeading>(
  boards: readonly Board[],
  sheets: SheetCounts,
): BoardCount<Board>[] =>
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
  { floors, spares, onSite = new Map(), sheets }: StockingList,
  boards: readonly BoardHeading[],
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
      ...rooms.map(({ key, title, sheets: its }) => row(key, 'room', title, its)),
    ]),
    row('spares', named ? 'floor' : 'room', 'Spares', spares),
    row('on site', named ? 'floor' : 'room', 'Less what is already on site', onSite),
    row('total', 'total', 'Total', sheets),
  ].filter(({ cells }) => cells.some(Boolean));
}
