import type Fraction from 'fraction.js';

import type { MaterialLine } from '@/lib/calculation/calculation';
import { exact, larger, roundUp, sum, toRatio, withWaste, ZERO } from '@/lib/measure/exact';
import { totalArea } from '@/lib/room/areas';

import {
  BOARD_TYPES,
  boardId,
  boardName,
  sheetArea,
  SHEETS,
  type Board,
  type BoardType,
  type SheetSize,
} from './boards';
import { boardOf, coveredSurfaces, coveringsOf, type Covering } from './coverings';
import type { RoomInput } from './fields';
import { sheetsForPatch } from './patches';
import type { HangingPlan } from './plan';
import { isWide, stockedSizes } from './stock';
import { areaHung, measureRoom, type CoveredArea, type Takeoff } from './takeoff';

export const SHEET = { one: 'sheet', many: 'sheets' };

export type BoardCount = { board: Board; sheets: number };

export type BoardLine = BoardCount & {
  /** Sheets with waste, not rounded, before the extras. */
  needed: Fraction;
  extra: number;
};

export const isSameBoard = (one: Board, other: Board): boolean =>
  one.type === other.type && one.size === other.size;

export const totalSheets = (lines: readonly { sheets: number }[]): number =>
  lines.reduce((total, { sheets }) => total + sheets, 0);

/** In square feet. */
export const boardBought = (lines: readonly BoardCount[]): number =>
  lines.reduce((total, { board, sheets }) => total + sheets * sheetArea(board.size), 0);

export const sheetsOf = (board: Board, lines: readonly BoardCount[]): number =>
  totalSheets(lines.filter((line) => isSameBoard(line.board, board)));

const distinct = (lines: readonly { board: Board }[]): Board[] => [
  ...new Map(lines.map(({ board }) => [boardId(board), board])).values(),
];

const TYPES = Object.keys(BOARD_TYPES);
export const longestFirst = (a: Board, b: Board): number =>
  TYPES.indexOf(a.type) - TYPES.indexOf(b.type) || SHEETS[b.size].length - SHEETS[a.size].length;

/** One line for each board, by type and then from the longest. */
const merged = (counts: readonly BoardCount[]): BoardCount[] =>
  distinct(counts)
    .sort(longestFirst)
    .map((board) => ({ board, sheets: sheetsOf(board, counts) }));

const countsIn = (list: RoomInput['tally']): BoardCount[] =>
  list.map(({ board: type, sheet: size, count }) => ({ board: { type, size }, sheets: count }));

/** One line for each different board, rounded up on its own. Extras go to the boards of the walls and the ceiling. */
function linesFor(
  room: RoomInput,
  needs: { board: Board; amount: Fraction }[],
  walls: Board,
  ceiling: Board,
): BoardLine[] {
  const extras = [
    { board: walls, sheets: room.extraSheets + room.planSheets },
    { board: ceiling, sheets: room.extraCeilingSheets + room.planCeilingSheets },
    ...countsIn(room.planOthers),
  ];
  return distinct([...needs, ...extras])
    .map((board) => {
      const needed = sum(needs.filter((need) => isSameBoard(need.board, board)).map(({ amount }) => amount));
      const extra = sheetsOf(board, extras);
      return { board, needed, extra, sheets: roundUp(needed) + extra };
    })
    .filter(({ sheets }) => sheets > 0);
}

/** For one layer, not rounded. */
const sheetsFor = ({ area, patch }: Pick<CoveredArea, 'area' | 'patch'>, size: SheetSize): Fraction =>
  larger(area.div(sheetArea(size)), patch ? sheetsForPatch(patch, size) : ZERO);

/** The formula, for a room in one sheet size. */
export function orderByArea(room: RoomInput, { parts }: Takeoff): BoardLine[] {
  const { walls, ceiling } = coveringsOf(room);
  const needs = parts.map(({ covering, area, patch }) => ({
    board: boardOf(covering),
    amount: sheetsFor({ area: withWaste(area, room.waste), patch }, covering.sizes[0]).mul(covering.layers),
  }));
  const first = [walls, ceiling].map((covering) => ({ board: boardOf(covering), amount: ZERO }));
  return linesFor(room, [...first, ...needs], boardOf(walls), boardOf(ceiling));
}

/** Just these sheets, and any extras in the length that is used most. */
export function orderByCount(room: RoomInput, counts: readonly BoardCount[]): BoardLine[] {
  const { walls, ceiling } = coveringsOf(room);
  function mostUsed(covering: Covering): Board {
    const { type } = covering;
    const atYard = room.extraStock ? stockedSizes(room.extraStock, type) : [];
    const sizes = atYard.length ? atYard : covering.sizes;
    const [used] = counts
      .filter(({ board }) => board.type === type && sizes.includes(board.size))
      .sort((a, b) => b.sheets - a.sheets);
    const [longest] = atYard.flatMap((size) => (isWide(size) ? [] : { type, size })).sort(longestFirst);
    return used?.board ?? longest ?? boardOf(covering);
  }
  const needs = counts.map(({ board, sheets }) => ({ board, amount: exact(sheets) }));
  return linesFor(room, needs, mostUsed(walls), mostUsed(ceiling));
}

export const tallied = (room: RoomInput): BoardCount[] => merged(countsIn(room.tally));

/** Whole sheets by area for what has no shape or is too large to plan, in the 4' size that buys the least board. */
export function undrawnBoards(room: RoomInput, tooLarge: HangingPlan['tooLarge'] = []): BoardCount[] {
  const parts = [
    ...coveredSurfaces(room).flatMap(({ face, returns, covering, area, patch }) =>
      face || returns ? [] : { ...covering, area, patch },
    ),
    ...tooLarge.map(({ surface: { board, layers, area } }) => ({ ...board, layers, area })),
  ];
  const kindOf = ({ type, sizes }: (typeof parts)[number]) => [type, ...sizes].join();
  return [...new Map(parts.map((part) => [kindOf(part), part]))].flatMap(([kind, { type, sizes }]) => {
    const alike = parts.filter((part) => kindOf(part) === kind);
    const sheetsIn = (size: SheetSize) =>
      roundUp(sum(alike.map((part) => sheetsFor(part, size).mul(part.layers))));
    const usual = sizes.filter((size) => !isWide(size));
    const ways = (usual.length ? usual : sizes).map((size) => ({
      board: { type, size },
      sheets: sheetsIn(size),
    }));
    return totalArea(alike).gt(0)
      ? ways.sort((a, b) => boardBought([a]) - boardBought([b]) || a.sheets - b.sheets).slice(0, 1)
      : [];
  });
}

/** Returns are ripped from cut-outs and offcuts, taking half of those to be of use. What they lack is whole sheets. */
function boardForReturns(room: RoomInput, others: readonly BoardCount[]): BoardCount[] {
  const returns = coveredSurfaces(room).find((surface) => surface.returns);
  if (!returns) return [];
  const board = boardOf(returns.covering);
  const takeoff = measureRoom({ ...room, deduct: 'all' });
  const parts = takeoff.parts.filter((part) => !part.returns && part.covering.type === board.type);
  const scrap = areaHung({ ...takeoff, parts })
    .neg()
    .add(boardBought(others.filter((each) => each.board.type === board.type)));
  const sheets = roundUp(returns.area.sub(larger(scrap, ZERO).div(2)).div(sheetArea(board.size)));
  return sheets > 0 ? [{ board, sheets }] : [];
}

/** What it takes to hang the room: the plan's sheets, and those that no drawing shows. */
export function boardsToHang(room: RoomInput, plan: HangingPlan): BoardCount[] {
  const boards = [
    ...plan.sheets.map(({ board }) => ({ board, sheets: 1 })),
    ...undrawnBoards(room, plan.tooLarge),
  ];
  return merged([...boards, ...boardForReturns(room, boards)]);
}

export const boardMaterial = (board: Board, amount: Fraction): MaterialLine => ({
  id: boardId(board),
  name: `Drywall, ${boardName(board)}`,
  unit: SHEET,
  amount: toRatio(amount),
  pooling: 'counted',
});

const isType = (text: string): text is BoardType => Object.hasOwn(BOARD_TYPES, text);
const isSize = (text: string): text is SheetSize => Object.hasOwn(SHEETS, text);

/** The board that a material line's id names, or null for any other goods. */
export function boardFromId(id: string): Board | null {
  const [kind, type = '', size = ''] = id.split(':');
  return kind === 'board' && isType(type) && isSize(size) ? { type, size } : null;
}

/** The board in a stored order. */
export const boardsOrdered = (materials: readonly MaterialLine[]): BoardCount[] =>
  materials.flatMap(({ id, amount }) => {
    const board = boardFromId(id);
    return board ? { board, sheets: roundUp(exact(amount)) } : [];
  });

/** The lines with what the plan takes of each board. A board that only the plan takes gets a line of 0. */
export function withPlanned(
  materials: readonly MaterialLine[],
  toHang: readonly BoardCount[],
): MaterialLine[] {
  const missing = toHang.filter(({ board }) => !materials.some(({ id }) => id === boardId(board)));
  return [...missing.map(({ board }) => boardMaterial(board, ZERO)), ...materials].map((line) => {
    const board = boardFromId(line.id);
    return board ? { ...line, planned: sheetsOf(board, toHang) } : line;
  });
}
