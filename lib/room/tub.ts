import type Fraction from 'fraction.js';

import { ZERO } from '@/lib/measure/exact';
import { TAPE_SLACK } from '@/lib/measure/tape';
import { headingsOf, turnBetween, windingOf } from '@/lib/outline/outline';

import type { RoomExtra, Room } from './room';
import { walkOf } from './walk';
import type { Wall } from './walls';

/** One of a surround's three sides. `wall` is the room's wall that it stands on, and null for a wing wall. */
type TubSide = {
  side: 'back' | 'left end' | 'right end';
  width: Fraction;
  wall: number | null;
  from: Fraction;
};

/** The shortest wall that a tub fits along, counted from 0. With none, the first. */
export function wallForTub(walls: readonly Fraction[], tub: Fraction): number {
  const spare = walls.map((length) => (length.add(TAPE_SLACK).gte(tub) ? length.valueOf() : Infinity));
  return Math.max(0, spare.indexOf(Math.min(...spare)));
}

export const tubWall = (tub: RoomExtra, walls: readonly Wall[]): number =>
  tub.wall
    ? tub.wall - 1
    : wallForTub(
        walls.map(({ length }) => length),
        tub.length,
      );

/** The wall that meets this one in a square inside corner, at its left or right end as seen from the room. */
function neighbour(room: Room, at: number, end: 'left' | 'right'): number | null {
  const { sides, closed } = walkOf(room);
  const [winding, headings] = [windingOf(sides), headingsOf(sides)];
  const step = end === winding ? 1 : -1;
  const other = closed ? (at + step + sides.length) % sides.length : at + step;
  const [own, beside] = [headings[at], headings[other]];
  if (own === undefined || beside === undefined) return null;
  return (step > 0 ? turnBetween(own, beside) : turnBetween(beside, own)) === winding ? other : null;
}

function tubSides(room: Room, tub: RoomExtra, walls: readonly Wall[]): TubSide[] {
  const at = tubWall(tub, walls);
  const back = walls[at];
  const from = tub.position ?? ZERO;
  const toRight = back?.length.sub(from).sub(tub.length);

  function end(which: 'left' | 'right'): TubSide {
    const inCorner = back && (which === 'left' ? from : toRight)?.lte(TAPE_SLACK);
    const beside = inCorner ? neighbour(room, at, which) : null;
    const spare = beside === null ? undefined : walls[beside]?.length.sub(tub.depth);
    const onWall = spare?.gte(0) ? beside : null;
    return {
      side: `${which} end`,
      width: tub.depth,
      wall: onWall,
      from: which === 'left' && spare ? spare : ZERO,
    };
  }
  // A 60" tub goes in an alcove that tapes a little under 60".
  const width = toRight?.lt(0) ? tub.length.add(toRight) : tub.length;
  return [{ side: 'back', width, wall: back ? at : null, from }, end('left'), end('right')];
}

/** Each side of a tub's surround, and where it lies on its wall. */
export const surroundOf = (room: Room, tub: RoomExtra, walls: readonly Wall[]) =>
  tubSides(room, tub, walls).map(({ side, wall, from, width }) => ({
    side,
    wall,
    hole: { label: 'Tub', from, width, sill: tub.rim, height: tub.surround },
  }));
