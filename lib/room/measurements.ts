import type { Measurements } from '@/lib/calculation/source';
import { serialsOf } from '@/lib/forms/serials';
import { total } from '@/lib/lists';
import { squareFeet } from '@/lib/measure/exact';

import { floorAreaOf, perimeterOf, roomAreas } from './areas';
import { countedHole, holesIn } from './holes';
import { hasShape, type Room } from './room';
import { walkOf } from './walk';
import { wallsOf } from './walls';

function wallList(room: Room): Measurements['walls'] {
  const [{ sides, closed }, serials] = [walkOf(room), serialsOf(room.walls)];
  const idAt = (at: number) => String(serials[at] ?? at);
  return wallsOf(room).map(({ name, length }, at) => ({
    id: idAt(at),
    name,
    length: length.valueOf(),
    openings: holesIn(room, at).length,
    ...(at < sides.length - (closed ? 0 : 1) && { next: idAt((at + 1) % sides.length) }),
  }));
}

/** Along every wall's foot, both faces of a partition and the insides of closets, less the doorways. */
function baseboardOf(room: Room, around: number): number {
  const walls = wallsOf(room);
  const doorways = room.openings.filter(({ kind, sill }) => kind !== 'window' && sill.equals(0));
  const closets = room.extras.filter(({ kind }) => kind === 'closet');
  const foot =
    (hasShape(room) ? total(walls, ({ length, faces }) => faces * length.valueOf()) : around) +
    total(closets, ({ length, depth }) => 2 * length.add(depth).valueOf());
  const gaps =
    room.doors * countedHole('door', room.doorArea).width.valueOf() +
    total(
      doorways,
      ({ width, wall, closet }) => width.valueOf() * (closet ? 2 : (walls[wall - 1]?.faces ?? 1)),
    );
  return Math.max(0, foot - gaps);
}

/** What other trades take from a room. A ceiling that was not measured is flat over the floor. */
export function measurementsOf(room: Room): Measurements | null {
  if (room.mode === 'tally') return null;
  const { walls, ceiling, deducted, parts } = roomAreas(room);
  const [floor, perimeter] = [floorAreaOf(room)?.valueOf(), perimeterOf(room)?.valueOf()];
  const hasCeiling = parts.some(({ kind, extra }) => kind !== 'wall' && extra === undefined);
  const closets = total(room.extras, ({ kind, length, depth }) =>
    kind === 'closet' ? squareFeet(length, depth).valueOf() : 0,
  );
  return {
    of: 'room',
    wallArea: Math.max(0, walls.sub(deducted).valueOf()),
    ceilingArea: ceiling.valueOf() + (hasCeiling ? 0 : (floor ?? 0)),
    floorArea: floor ? floor + closets : undefined,
    perimeter,
    baseboard: perimeter && baseboardOf(room, perimeter),
    walls: hasShape(room) ? wallList(room) : undefined,
    openings: room.doors + room.windows + (hasShape(room) ? 0 : room.openings.length),
  };
}
