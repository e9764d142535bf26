import { topOf, wallsOf } from '@/lib/room/walls';

import { sizesOf, wallCourses } from './boards';
import { coveringsOf } from './coverings';
import type { RoomInput } from './fields';
import { isWide } from './stock';

/** Whether 54" board covers some wall in fewer courses than 48" board does. */
export function wideBoardSavesSeam(room: RoomInput): boolean {
  if (!sizesOf(room.board).some(isWide) || coveringsOf(room).walls.sizes.some(isWide)) return false;
  const heights = room.mode === 'perimeter' ? [room.height.valueOf()] : wallsOf(room).map(topOf);
  const cut = room.cutHeight?.valueOf() ?? Infinity;
  return heights
    .map((height) => Math.min(height, cut))
    .some((height) => wallCourses(height, '54x12') < wallCourses(height, '4x8'));
}
