import type Fraction from 'fraction.js';

import { larger, smaller, squareFeet, sum, ZERO } from '@/lib/measure/exact';
import { areaOf } from '@/lib/outline/outline';

import type { Room } from './room';
import { roomSurfaces, type RoomSurface } from './surfaces';
import { closedExactly, walkOf } from './walk';

/** In square feet, with extras as wall or ceiling. `walls` is gross, and each of `parts` has its openings taken off. */
export type Areas<Part> = Record<'walls' | 'ceiling' | 'openings' | 'deducted' | 'net', Fraction> & {
  parts: Part[];
};

export const totalArea = (some: readonly { area: Fraction }[] = []) => sum(some.map(({ area }) => area));

const atLeastZero = (area: Fraction) => larger(area, ZERO);

export const countedOpenings = (
  room: Pick<Room, 'doors' | 'doorArea' | 'windows' | 'windowArea'>,
  isDeducted = (_each: Fraction) => true,
): Fraction =>
  room.doorArea
    .mul(isDeducted(room.doorArea) ? room.doors : 0)
    .add(room.windowArea.mul(isDeducted(room.windowArea) ? room.windows : 0));

/** Openings that have no wall, or more area than theirs, come off the `isMain` surfaces first. */
export function areasOf<Part extends RoomSurface>(
  room: Room,
  surfaces: readonly Part[],
  isDeducted = (_opening: Fraction) => true,
  isMain = (_surface: Part) => true,
): Areas<Part> {
  const gross = ({ area, surrounds }: Part) => atLeastZero(area.sub(totalArea(surrounds)));
  const ownDeduction = ({ openings }: Part) =>
    totalArea(openings?.filter(({ width, height }) => isDeducted(squareFeet(width, height))));
  const counted = countedOpenings(room, isDeducted);

  const parts = surfaces.map((surface) => ({ ...surface, area: gross(surface).sub(ownDeduction(surface)) }));
  const upright = parts.filter(({ kind }) => kind === 'wall');
  let loose = counted.sub(totalArea(upright.filter(({ area }) => area.lt(0))));
  for (const part of upright.sort((a, b) => Number(isMain(b)) - Number(isMain(a)))) {
    const left = atLeastZero(part.area);
    const taken = smaller(left, loose);
    [part.area, loose] = [left.sub(taken), loose.sub(taken)];
  }

  const walls = sum(surfaces.filter(({ kind }) => kind === 'wall').map(gross));
  const ceiling = totalArea(surfaces.filter(({ kind }) => kind !== 'wall'));
  const deducted = counted.add(sum(surfaces.map(ownDeduction)));
  const openings = countedOpenings(room).add(sum(surfaces.map((surface) => totalArea(surface.openings))));
  return { walls, ceiling, openings, deducted, net: walls.add(ceiling).sub(deducted), parts };
}

/** Every wall and ceiling, less the openings and tub surrounds. */
export const roomAreas = (room: Room): Areas<RoomSurface> =>
  areasOf(
    room,
    roomSurfaces(room).filter(({ extra = -1 }) => room.extras[extra]?.kind !== 'tub'),
  );

/** In inches, without partitions or closets. Null when the walls' lengths are not known. */
export function perimeterOf(room: Room): Fraction | null {
  const { sides } = walkOf(room);
  return room.mode === 'perimeter'
    ? room.perimeter
    : sides.length
      ? sum(sides.map(({ length }) => length))
      : null;
}

/** In square feet, without closets: inside the walls if they close, or else under the ceiling. Null with neither. */
export function floorAreaOf(room: Room): Fraction | null {
  const { sides, closed } = walkOf(room);
  if (closed) return areaOf(closedExactly(sides)).div(144);
  const bySize = room.ceilingShape === 'flat' || room.ceilingShape === 'vaulted';
  return bySize ? squareFeet(room.ceilingLength, room.ceilingWidth) : room.ceilingArea;
}
