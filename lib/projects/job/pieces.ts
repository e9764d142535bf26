import * as v from 'valibot';

import { boardId, SHEETS, type Board, type SheetSize } from '@/lib/calculators/drywall/boards';
import { boardFromId, type BoardCount } from '@/lib/calculators/drywall/order';
import type { HangingPlan } from '@/lib/calculators/drywall/plan';
import { StoredPlan, storePlan } from '@/lib/calculators/drywall/plan/stored';
import type { Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { groupBy, total } from '@/lib/lists';
import type { PlanShare } from '@/lib/records/bodies';

// A plan of several rooms is stored as a share in each room's record, and joined again to be drawn.

const Pieces = v.object({
  closet: v.boolean(),
  /** By surface id, the lengths that it was planned from. */
  sizes: v.record(v.string(), v.array(v.picklist(Object.keys(SHEETS) as SheetSize[]))),
  surfaces: StoredPlan.entries.rooms.value,
});
type Pieces = v.InferOutput<typeof Pieces>;

const NO_PIECES: Pieces = { closet: false, sizes: {}, surfaces: {} };
const read = new WeakMap<PlanShare, Pieces>();

function piecesOf(share: PlanShare): Pieces {
  const pieces =
    read.get(share) ??
    v.parse(v.fallback(v.pipe(v.string(), v.parseJson(), Pieces), NO_PIECES), share.pieces);
  read.set(share, pieces);
  return pieces;
}

export type RoomToShare = { id: string; measured: string; closet: boolean; loose: readonly BoardCount[] };

/** Each room's share of the plan, by room id. */
export function splitPlan(
  plan: HangingPlan,
  planId: string,
  rooms: readonly RoomToShare[],
): [string, PlanShare][] {
  const stored = storePlan(plan);
  const byRoom = groupBy(plan.surfacePlans, ({ surface }) => surface.roomId);
  return rooms.map(({ id, measured, closet, loose }, place) => {
    const surfacePlans = byRoom.get(id) ?? [];
    const sheets: PlanShare['sheets'] = {};
    for (const number of new Set(surfacePlans.flatMap(({ pieces }) => pieces.map(({ sheet }) => sheet)))) {
      const sheet = plan.sheets[number - 1];
      const turn = sheet?.pieces.findIndex(({ surface }) => surface.roomId === id) ?? 0;
      if (sheet) (sheets[boardId(sheet.board)] ??= []).push([number, turn]);
    }
    const pieces: Pieces = {
      closet,
      sizes: Object.fromEntries(surfacePlans.map(({ surface }) => [surface.id, [...surface.board.sizes]])),
      surfaces: stored.rooms[id] ?? {},
    };
    const looseByBoard = [...groupBy(loose, ({ board }) => boardId(board))];
    return [
      id,
      {
        planId,
        place,
        measured,
        sheets,
        loose: Object.fromEntries(
          looseByBoard.map(([board, own]) => [board, total(own, ({ sheets }) => sheets)]),
        ),
        buttJoints: total(surfacePlans, ({ buttJoints }) => buttJoints),
        pieces: JSON.stringify(pieces),
      },
    ];
  });
}

/** The shares of one plan, as that plan. */
export function joinShares(rooms: readonly { id: string; share: PlanShare }[]): StoredPlan {
  const boards: Board[] = [];
  const sheets: number[] = [];
  for (const [id, own] of rooms.flatMap(({ share }) => Object.entries(share.sheets))) {
    const board = boardFromId(id);
    if (!board) continue;
    const known = boards.findIndex((other) => boardId(other) === id);
    const at = known < 0 ? boards.push(board) - 1 : known;
    for (const [number] of own) sheets[number - 1] = at;
  }
  return {
    boards,
    sheets,
    rooms: Object.fromEntries(rooms.map(({ id, share }) => [id, piecesOf(share).surfaces])),
  };
}

/** A room's surface with the lengths that its share was planned from. */
export function asShared(surface: Surface, share: PlanShare): Surface {
  const { closet, sizes } = piecesOf(share);
  const own = sizes[surface.id];
  return {
    ...surface,
    closet: surface.closet || closet,
    board: own?.length ? { ...surface.board, sizes: own } : surface.board,
  };
}
