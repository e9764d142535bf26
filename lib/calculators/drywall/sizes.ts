import { mapBetweenTaps } from '@/lib/pace';

import { sizesOf } from './boards';
import type { RoomInput } from './fields';
import {
  boardBought,
  boardsToHang,
  orderByArea,
  orderByCount,
  sheetsOf,
  totalSheets,
  type BoardCount,
} from './order';
import { canPlan, findPlanAhead, isOrderedByPlan, planOf } from './planning';
import { isWide, readStock } from './stock';
import { measureRoom } from './takeoff';
import { wideBoardSavesSeam } from './wide-board';

export type SizeOption = {
  sheet: RoomInput['sheet'];
  /** What it would order. */
  sheets: number;
  /** In square feet: the order, and whatever more its plan takes. */
  bought: number;
  /** Null for a room with no shape. */
  hanging: { sheets: number; buttJoints: number } | null;
};

/** 54" board is listed in every length only where it is of use. */
export function sheetsToCompare(room: RoomInput): RoomInput['sheet'][] {
  const everyWide = wideBoardSavesSeam(room) || (room.sheet !== 'mixed' && isWide(room.sheet));
  const sizes = sizesOf(room.board).filter((size) => everyWide || !isWide(size) || size === '54x12');
  return canPlan(room) && readStock(room.stock).sizes.length ? ['mixed', ...sizes] : sizes;
}

const shortOf = (order: BoardCount[], toHang: BoardCount[]) =>
  toHang.map(({ board, sheets }) => ({ board, sheets: Math.max(0, sheets - sheetsOf(board, order)) }));

/** The same room in each sheet size. A surface that has its own size keeps it. */
export const compareSizes = (room: RoomInput, wanted?: () => boolean): Promise<SizeOption[]> =>
  mapBetweenTaps(
    sheetsToCompare(room),
    async (sheet) => {
      const resized =
        sheet === room.sheet ? room : { ...room, sheet, planSheets: 0, planCeilingSheets: 0, planOthers: [] };
      const plan = canPlan(room) && (await findPlanAhead(resized, wanted)) ? planOf(resized) : null;
      const toHang = plan ? boardsToHang(resized, plan) : [];
      const order = isOrderedByPlan(resized)
        ? orderByCount(resized, toHang)
        : orderByArea(resized, measureRoom(resized));
      return {
        sheet,
        sheets: totalSheets(order),
        bought: boardBought([...order, ...shortOf(order, toHang)]),
        hanging: plan && { sheets: totalSheets(toHang), buttJoints: plan.buttJoints },
      };
    },
    wanted,
  );
