import type { Changes } from '@/lib/forms/form';
import { roundUp, sum } from '@/lib/measure/exact';
import { formatAmount, formatCount } from '@/lib/measure/format';

import { boardId, sheetArea, type Board } from './boards';
import type { RoomInput } from './fields';
import type { Plan } from './plan';
import { largestBoard } from './plan/surfaces';
import { coveringsOf, measureRoom, orderBoard, shapelessAreas, totalSheets } from './takeoff';

export type Shortage = { board: Board; place: 'walls' | 'ceiling' | null; sheets: number };

/** How the order stands against the plan. */
export type Cover = {
  planned: number;
  /** Sheets by area for what is not drawn. */
  undrawn: number;
  spare: number;
  /** One board's spare sheets don't make up for another's shortage. */
  shortages: Shortage[];
  /** Adds just the missing sheets. */
  topUp: Changes;
  /** Openings with no position, whose walls are hung solid. */
  unplaced: number;
};

export function coverPlan(room: RoomInput, plan: Plan): Cover {
  const areas = measureRoom(room);
  const { walls, ceiling } = coveringsOf(room);
  const shapeless = shapelessAreas(room);
  const notDrawn = [
    { ...walls, area: shapeless.walls },
    { ...ceiling, area: shapeless.ceiling },
    ...plan.tooLarge.map(({ surface }) => ({ ...surface, board: largestBoard(surface) })),
  ];

  const lines = orderBoard(room, areas).map((line) => {
    const isSame = ({ board }: { board: Board }) => boardId(board) === boardId(line.board);
    const area = sum(notDrawn.filter(isSame).map((part) => part.area.mul(part.layers)));
    const needed = plan.sheets.filter(isSame).length + roundUp(area.div(sheetArea(line.board.size)));
    return { ...line, needed };
  });
  const needed = lines.reduce((total, line) => total + line.needed, 0);
  const shortages = lines
    .filter((line) => line.needed > line.sheets)
    .map(({ board, place, sheets, needed: own }) => ({ board, place, sheets: own - sheets }));

  const topUp: Changes = {
    planSheets: String(room.planSheets),
    planCeilingSheets: String(room.planCeilingSheets),
  };
  for (const { place, sheets } of shortages) {
    const field = place === 'ceiling' ? 'planCeilingSheets' : 'planSheets';
    topUp[field] = String(room[field] + sheets);
  }
  return {
    planned: plan.sheets.length,
    undrawn: needed - plan.sheets.length,
    spare: Math.max(0, totalSheets(lines) - needed),
    shortages,
    topUp,
    unplaced: room.doors + room.windows + room.openings.filter(({ position }) => !position).length,
  };
}

export function countText({ planned, undrawn, spare, shortages }: Cover): string {
  if (!planned) return 'No hanging plan';
  const rest = undrawn ? `, plus ${formatAmount(undrawn)} for areas not drawn` : '';
  const over = spare && !shortages.length ? `, ${formatAmount(spare)} spare` : '';
  return `Hanging plan: ${formatCount(planned, 'sheet')}${rest}${over}`;
}

export function shortageText({ shortages, unplaced }: Cover): string {
  const missing = shortages.map(
    ({ place, sheets }) => `${formatCount(sheets, 'more sheet')}${place ? ` for the ${place}` : ''}`,
  );
  const why = unplaced ? ' It hangs over the openings that have no position.' : '';
  return `The plan needs ${missing.join(' and ')} than this order has.${why}`;
}
