import { ceilingsOf } from './ceilings';
import type { Room } from './room';
import { rakesOf } from './slope';
import { walkOf, wallName } from './walk';

/** What a ceiling that follows the walls has made of their rakes and gables. */
export function ceilingNotes(room: Room): { notes: string[]; warnings: string[] } {
  if (room.ceilingShape !== 'outline' || room.vaults.length) return { notes: [], warnings: [] };
  const { sides } = walkOf(room);
  const named = (at: number) => wallName(room.walls[at]?.name ?? '', at);
  const slope = ceilingsOf(room).flats[0]?.slope;
  const [rake] = slope ? [] : rakesOf(room, sides);
  const gable = room.walls.slice(0, sides.length).findIndex(({ shape }) => shape === 'gable');
  return {
    notes: slope
      ? [`The ceiling slopes with the top of ${named(slope.wall)}, and is measured along the slope.`]
      : [],
    warnings: [
      ...(gable < 0
        ? []
        : [`${named(gable)} is a gable, but the ceiling has no vault. If it rises there, add one.`]),
      ...(rake
        ? [
            `${named(rake.wall)} is raked for only part of the room, so the ceiling is flat. Measure a sloped part as a room of its own.`,
          ]
        : []),
    ],
  };
}
