import type Fraction from 'fraction.js';

import { smaller } from '@/lib/measure/exact';

import { countedHole, type Hole } from './holes';
import type { Room } from './room';

/** One jamb, head or sill of an opening that is wrapped in place of being cased. */
export type WrappedEdge = {
  /** In inches. */
  length: Fraction;
  /** The corners along it that show in this room: two where both sides of the wall are its own. */
  corners: 1 | 2;
  /** The wall that it is in, counted from 0. Absent for a counted opening. */
  wall?: number;
};

/** A window is wrapped on all four sides, and a doorway on three. Only what lies below `upTo` is given. */
function edgesOf(
  { width, sill, height }: Omit<Hole, 'label' | 'from'>,
  isWindow: boolean,
  upTo: Fraction | null,
): Fraction[] {
  const head = sill.add(height);
  const jamb = smaller(head, upTo ?? head).sub(sill);
  if (jamb.lte(0)) return [];
  return [jamb, jamb, ...(jamb.equals(height) ? [width] : []), ...(isWindow || sill.gt(0) ? [width] : [])];
}

export function wrappedEdges(room: Room, upTo: Fraction | null = null): WrappedEdge[] {
  const counted = (kind: 'door' | 'window', count: number) =>
    Array.from({ length: count }, () =>
      edgesOf(countedHole(kind, room[`${kind}Area`]), kind === 'window', upTo),
    )
      .flat()
      .map((length): WrappedEdge => ({ length, corners: 1 }));
  const measured = room.openings
    .filter(({ wrapped }) => wrapped)
    .flatMap((opening) => {
      const wall = opening.wall - 1;
      const corners = room.walls[wall]?.bothFaces || opening.closet ? 2 : 1;
      return edgesOf(opening, opening.kind === 'window', upTo).map((length): WrappedEdge => ({
        length,
        corners,
        wall,
      }));
    });
  return [
    ...counted('door', room.wrappedDoors),
    ...counted('window', room.wrapWindows ? room.windows : 0),
    ...measured,
  ];
}
