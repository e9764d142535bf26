import type { MaterialLine } from '@/lib/calculation/calculation';
import type { Changes } from '@/lib/forms/form';
import { exact, roundUp } from '@/lib/measure/exact';
import { formatCount } from '@/lib/measure/format';

import { boardName } from './boards';
import { boardOf, coveringsOf } from './coverings';
import type { RoomInput } from './fields';
import {
  boardFromId,
  boardsOrdered,
  boardsToHang,
  isSameBoard,
  sheetsOf,
  totalSheets,
  withPlanned,
  type BoardCount,
} from './order';
import type { HangingPlan } from './plan';
import { isOrderedByPlan } from './planning';

/** How the order stands against the plan. */
export type Cover = {
  /** The plan's sheets, and `undrawn`. */
  toHang: number;
  /** Sheets by area for what is not drawn. */
  undrawn: number;
  /** One board's spare sheets don't make up for another's shortage. */
  shortages: BoardCount[];
  /** The shortages in words, or empty. */
  shortage: string;
  /** Adds just the missing sheets. */
  topUp: Changes;
  /** Openings with no position, whose walls are hung solid. */
  unplaced: number;
};

const shortagesIn = (materials: readonly MaterialLine[]): BoardCount[] =>
  materials.flatMap(({ id, amount, planned = 0 }) => {
    const [board, sheets] = [boardFromId(id), planned - roundUp(exact(amount))];
    return board && sheets > 0 ? { board, sheets } : [];
  });

/** For lines that carry what their plan takes. */
export function shortageText(materials: readonly MaterialLine[]): string {
  const several = boardsOrdered(materials).length > 1;
  const missing = shortagesIn(materials).map(
    ({ board, sheets }) => formatCount(sheets, 'more sheet') + (several ? ` of ${boardName(board)}` : ''),
  );
  return missing.length ? `The plan needs ${missing.join(' and ')} than this order has.` : '';
}

function topUpFor(room: RoomInput, shortages: BoardCount[]): Changes {
  // Mixed lengths are ordered by the plan, so working them again is enough.
  if (isOrderedByPlan(room)) return {};
  const coverings = coveringsOf(room);
  const [walls, ceiling] = [boardOf(coverings.walls), boardOf(coverings.ceiling)];
  const others = shortages.filter(({ board }) => !isSameBoard(board, walls) && !isSameBoard(board, ceiling));
  return {
    planSheets: String(room.planSheets + sheetsOf(walls, shortages)),
    planCeilingSheets: String(
      room.planCeilingSheets + (isSameBoard(walls, ceiling) ? 0 : sheetsOf(ceiling, shortages)),
    ),
    planOthers: [
      ...room.planOthers.map(({ board, sheet, count }) => ({ board, sheet, count: String(count) })),
      ...others.map(({ board, sheets }) => ({ board: board.type, sheet: board.size, count: String(sheets) })),
    ],
  };
}

export function coverPlan(room: RoomInput, plan: HangingPlan, materials: readonly MaterialLine[]): Cover {
  const boards = boardsToHang(room, plan);
  const lines = withPlanned(materials, boards);
  const shortages = shortagesIn(lines);
  return {
    toHang: totalSheets(boards),
    undrawn: totalSheets(boards) - plan.sheets.length,
    shortages,
    shortage: shortageText(lines),
    topUp: topUpFor(room, shortages),
    unplaced: room.doors + room.windows + room.openings.filter(({ position }) => !position).length,
  };
}
