import type Fraction from 'fraction.js';

import { OPENING_KINDS, type MeasuredOpening, type RoomInput } from './fields';
import { planSurfaces, type Plan } from './plan';
import { heightOf, INCH, toSixteenths, type Opening, type Surface } from './plan/surfaces';
import { ceilingArea, ceilingOf, faceArea, slopeLength, wallsOf } from './room';
import { coveringsOf, type Covering } from './takeoff';

const framed = ({ board, layers, spacing }: Covering) => ({
  board: { type: board.type, sizes: [board.size] },
  layers,
  bay: Number(spacing) * INCH,
  standUp: false,
  closet: false,
});

const turnedRound = (surface: Surface, name: string): Surface => ({
  ...surface,
  id: `${surface.id}:back`,
  name,
  left: surface.right,
  right: surface.left,
  reversed: true,
  openings: surface.openings.map((hole) => ({
    ...hole,
    x0: surface.length - hole.x1,
    x1: surface.length - hole.x0,
  })),
});

function ceilingSurfaces(room: RoomInput, roomId: string): Surface[] {
  const ceiling = ceilingOf(room);
  if (!ceiling) return [];
  const { length, width, rise } = ceiling;
  const plane = (name: string, kind: Surface['kind'], along: Fraction, across: Fraction, area: Fraction) => ({
    ...framed(coveringsOf(room).ceiling),
    id: 'ceiling',
    roomId,
    name,
    kind,
    length: toSixteenths(along),
    left: toSixteenths(across),
    right: toSixteenths(across),
    peak: null,
    reversed: false,
    openings: [],
    area,
  });
  if (rise) {
    const slope = plane('Slope 1', 'slope', length, slopeLength(width, rise), ceilingArea(ceiling).div(2));
    return [slope, turnedRound(slope, 'Slope 2')];
  }
  const spansWidth = width.lte(length) === (room.joists === 'short');
  const [along, across] = spansWidth ? [length, width] : [width, length];
  return [plane('Ceiling', 'ceiling', along, across, ceilingArea(ceiling))];
}

function placed({ kind, position, width, sill, height }: MeasuredOpening): Opening[] {
  if (!position) return [];
  const [x0, x1] = [toSixteenths(position), toSixteenths(position.add(width))];
  const [y0, y1] = [toSixteenths(sill), toSixteenths(sill.add(height))];
  return x1 > x0 && y1 > y0 ? [{ label: OPENING_KINDS[kind].label, x0, x1, y0, y1 }] : [];
}

/** In hanging order: the ceiling first. */
export function surfacesOf(room: RoomInput, roomId = ''): Surface[] {
  const walls = wallsOf(room).flatMap((wall, at) => {
    const [left, middle, right] = [
      toSixteenths(wall.left),
      toSixteenths(wall.middle),
      toSixteenths(wall.right),
    ];
    const front: Surface = {
      ...framed(coveringsOf(room).walls),
      id: `wall:${at}`,
      roomId,
      name: wall.name,
      kind: 'wall',
      length: toSixteenths(wall.length),
      left,
      right,
      peak: middle > Math.max(left, right) ? middle : null,
      reversed: false,
      openings: room.openings.filter((opening) => opening.wall === at + 1).flatMap(placed),
      area: faceArea(wall),
    };
    return wall.faces === 2 ? [front, turnedRound(front, `${wall.name}, back`)] : [front];
  });
  return [...ceilingSurfaces(room, roomId), ...walls].filter(
    (surface) => surface.length > 0 && heightOf(surface) > 0,
  );
}

export const planRoom = (room: RoomInput): Plan => planSurfaces(surfacesOf(room));
