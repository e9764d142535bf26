import type { Hole } from '@/lib/room/holes';
import { hasShape } from '@/lib/room/room';
import { topOf } from '@/lib/room/walls';

import { FLOOR_GAP, SHEETS } from './boards';
import { coveredSurfaces, type CoveredSurface } from './coverings';
import type { RoomInput } from './fields';
import { heightOf, INCH, toSixteenths, type Opening, type Surface } from './plan/surfaces';

/** 4×9 and 4×10 are made to reach from floor to ceiling on walls that two courses won't cover. */
function standsUp({ hang }: RoomInput, { kind, face, covering: { type, sizes } }: CoveredSurface): boolean {
  if (kind !== 'wall' || !face || type === 'backer' || hang === 'across') return false;
  if (hang === 'upright')
    return face.left.gt(SHEETS[sizes[0]].width) || face.right.gt(SHEETS[sizes[0]].width);
  const toCover = topOf(face) - FLOOR_GAP;
  return sizes.every(
    (size) => (size === '4x9' || size === '4x10') && toCover > 96 && toCover <= SHEETS[size].length,
  );
}

function placed({ label, from, width, sill, height }: Hole): Opening[] {
  if (!from) return [];
  const [x0, x1] = [toSixteenths(from), toSixteenths(from.add(width))];
  const [y0, y1] = [toSixteenths(sill), toSixteenths(sill.add(height))];
  return x1 > x0 && y1 > y0 ? [{ label, x0, x1, y0, y1 }] : [];
}

/** The wall's board stops at a surround, and at the tub under it. What a window has outside of those is still cut out. */
function openingsOf({ openings = [], surrounds = [] }: CoveredSurface): Opening[] {
  const tubs = surrounds.flatMap(placed).map((tub) => ({ ...tub, y0: 0 }));
  const others = openings.flatMap(placed).flatMap((hole) => {
    const around = tubs.find(({ x0, x1 }) => x0 <= hole.x0 && hole.x1 <= x1);
    const y0 = Math.max(hole.y0, around?.y1 ?? 0);
    return y0 < hole.y1 ? { ...hole, y0 } : [];
  });
  return [...others, ...tubs];
}

const turnedRound = (surface: Surface): Surface => ({
  ...surface,
  left: surface.right,
  right: surface.left,
  reversed: true,
  ...(surface.outline && { outline: surface.outline.map(({ x, y }) => ({ x: surface.length - x, y })) }),
  openings: surface.openings.map((hole) => ({
    ...hole,
    x0: surface.length - hole.x1,
    x1: surface.length - hole.x0,
  })),
});

/** What has a shape, in hanging order: the ceiling first. */
export function surfacesOf(room: RoomInput): Surface[] {
  if (!hasShape(room)) return [];
  return coveredSurfaces(room).flatMap((covered) => {
    const { id, name, kind, area, face, corners, covering } = covered;
    if (!face) return [];
    const [left, middle, right] = [
      toSixteenths(face.left),
      toSixteenths(face.middle),
      toSixteenths(face.right),
    ];
    const front: Surface = {
      id,
      name,
      kind,
      board: { type: covering.type, sizes: covering.sizes },
      layers: covering.layers,
      standUp: standsUp(room, covered),
      length: toSixteenths(face.length),
      left,
      right,
      peak: middle > Math.max(left, right) ? middle : null,
      ...(corners && {
        outline: corners.map(({ x, y }) => ({ x: Math.round(x * INCH), y: Math.round(y * INCH) })),
      }),
      bay: Number(covering.spacing) * INCH,
      reversed: false,
      openings: openingsOf(covered),
      area,
    };
    if (!front.length || !heightOf(front)) return [];
    return covered.back ? turnedRound(front) : front;
  });
}
