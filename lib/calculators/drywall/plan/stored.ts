import * as v from 'valibot';

import { groupBy } from '@/lib/lists';

import { BOARD_TYPES, SHEETS, type BoardType, type SheetSize } from '../boards';
import { assemble, type CutPiece, type HungSurface, type HangingPlan } from './assemble';
import { withinLimits } from './limits';
import type { Surface } from './surfaces';

const Numbers = v.array(v.pipe(v.number(), v.integer()));

/** A plan as plain data. It holds the pieces themselves, so it reads the same whatever the search becomes. */
export const StoredPlan = v.object({
  boards: v.array(
    v.object({
      type: v.picklist(Object.keys(BOARD_TYPES) as BoardType[]),
      size: v.picklist(Object.keys(SHEETS) as SheetSize[]),
    }),
  ),
  /** Each sheet's place in `boards`. */
  sheets: Numbers,
  /**
   * By room id and surface id: its shape, its butt joints, its pieces and its marks.
   * A piece is [sheet, width, height, x, y, x in the sheet, y in the sheet, layer], without its trailing zeros.
   * A mark is [x0, x1, y0, y1, layer, 1 at a corner].
   */
  rooms: v.record(
    v.string(),
    v.record(v.string(), v.tuple([v.string(), v.number(), v.array(Numbers), v.array(Numbers)])),
  ),
});
export type StoredPlan = v.InferOutput<typeof StoredPlan>;

export function hashOf(text: string): string {
  let hash = 0;
  // The largest prime under 2^45 keeps each step within a double's whole numbers.
  for (let at = 0; at < text.length; at++) hash = (hash * 131 + text.charCodeAt(at)) % 35_184_372_088_777;
  return hash.toString(36);
}

/** Changes with whatever changes how a surface is hung, and so not with its name. */
export function shapeOf(surface: Surface): string {
  const { kind, board, layers, standUp, length, left, right, peak, bay, reversed, openings, outline } =
    surface;
  const holes = openings.map(({ x0, x1, y0, y1 }) => [x0, x1, y0, y1].join()).sort();
  const corners = outline?.map(({ x, y }) => [x, y]);
  const sizes = [...board.sizes].sort();
  return hashOf(
    [kind, board.type, sizes, layers, standUp, length, left, right, peak, bay, reversed, holes, corners].join(
      ';',
    ),
  );
}

function withoutTrailingZeros(numbers: number[]): number[] {
  while (numbers.at(-1) === 0) numbers.pop();
  return numbers;
}

export function storePlan({ surfacePlans, sheets }: HangingPlan): StoredPlan {
  const boards = [...new Map(sheets.map(({ board }) => [board.type + board.size, board])).values()];
  const rooms = [...groupBy(surfacePlans, ({ surface }) => surface.roomId)].map(([roomId, own]) => [
    roomId,
    Object.fromEntries(
      own.map(({ surface, buttJoints, pieces, marked }) => [
        surface.id,
        [
          shapeOf(surface),
          buttJoints,
          pieces.map(({ sheet, x0, x1, y0, y1, cutAt, layer }) =>
            withoutTrailingZeros([sheet - 1, x1 - x0, y1 - y0, x0, y0, cutAt.x, cutAt.y, layer]),
          ),
          marked.map(({ x0, x1, y0, y1, layer, fault }) => [
            x0,
            x1,
            y0,
            y1,
            layer,
            fault === 'corner' ? 1 : 0,
          ]),
        ],
      ]),
    ),
  ]);
  return {
    boards,
    sheets: sheets.map(({ board }) =>
      boards.findIndex(({ type, size }) => type === board.type && size === board.size),
    ),
    rooms: Object.fromEntries(rooms),
  };
}

/** Those of the surfaces that the stored plan holds, unchanged, as it hangs them. */
export function hungIn(stored: StoredPlan, surfaces: readonly Surface[]): HungSurface[] {
  const sheets = stored.sheets.map((at) => {
    const board = stored.boards[at];
    return board && { board };
  });
  return surfaces.flatMap((surface): HungSurface | [] => {
    const [shape, buttJoints = 0, pieces = [], marks = []] = stored.rooms[surface.roomId]?.[surface.id] ?? [];
    if (shape !== shapeOf(surface)) return [];
    const cuts = pieces.flatMap(
      ([sheet = 0, width = 0, height = 0, x0 = 0, y0 = 0, x = 0, y = 0, layer = 0]): CutPiece | [] => {
        const from = sheets[sheet];
        return from ? { x0, x1: x0 + width, y0, y1: y0 + height, layer, from, cutAt: { x, y } } : [];
      },
    );
    const marked = marks.map(([x0 = 0, x1 = 0, y0 = 0, y1 = 0, layer = 0, atCorner]) => ({
      x0,
      x1,
      y0,
      y1,
      layer,
      fault: atCorner ? ('corner' as const) : ('stagger' as const),
    }));
    return cuts.length === pieces.length ? { surface, cuts, marked, buttJoints } : [];
  });
}

/**
 * The stored plan for these surfaces, without searching. Null when one of them is new or has changed.
 * Given only some of its rooms, it holds the sheets that those are cut from.
 */
export function rebuildPlan(stored: StoredPlan, all: readonly Surface[]): HangingPlan | null {
  const { surfaces, tooLarge } = withinLimits(all);
  const hung = hungIn(stored, surfaces);
  return hung.length === surfaces.length ? assemble(hung, tooLarge) : null;
}
