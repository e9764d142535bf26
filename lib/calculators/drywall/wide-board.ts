import { topOf, wallsOf } from '@/lib/room/walls';

import { wallCourses } from './boards';
import { coveringsOf } from './coverings';
import type { RoomInput } from './fields';
import { isWide } from './stock';

/** Whether 54" board covers some wall in fewer courses than 48" board does. */
export function wideBoardSavesSeam(room: RoomInput): boolean {
  if (room.board === 'backer' || coveringsOf(room).walls.sizes.some(isWide)) return false;
  const heights = room.mode === 'perimeter' ? [room.height.valueOf()] : wallsOf(room).map(topOf);
  return heights.some((height) => wallCourses(height, '54x12') < wallCourses(height, '4x8'));
}
