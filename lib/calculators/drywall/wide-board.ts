import { wallCourses } from './boards';
import type { RoomInput } from './fields';
import { wallsOf } from './room';

/** Whether 54" board covers some wall in fewer courses than 48" board does. */
export function wideBoardSavesSeam(room: RoomInput): boolean {
  if (room.sheet === '54x12') return false;
  const heights =
    room.mode === 'perimeter'
      ? [room.height.valueOf()]
      : wallsOf(room).map(({ left, middle, right }) => Math.max(...[left, middle, right].map(Number)));
  return heights.some((height) => wallCourses(height, '54x12') < wallCourses(height, room.sheet));
}
