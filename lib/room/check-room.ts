import type Fraction from 'fraction.js';

import type { FieldError } from '@/lib/forms/read-form';
import { ZERO } from '@/lib/measure/exact';
import { formatMeasured, formatLength } from '@/lib/measure/format';
import { TAPE_SLACK } from '@/lib/measure/tape';

import { ceilingsOf, type Ceilings } from './ceilings';
import { insideCloset, shared } from './holes';
import { hasShape, type RoomExtra, type MeasuredOpening, type Room } from './room';
import { extraName } from './surfaces';
import { surroundOf, tubWall } from './tub';
import { walkFault } from './walk';
import { headroom, levelFace, stairHeight, vaultRiseAt, wallsOf, type Wall } from './walls';

type Misfit = [field: keyof MeasuredOpening, message: string];

/** An opening with no position must at least fit where the wall is tallest. */
function tallestPlace(wall: Wall, { width }: MeasuredOpening) {
  const spare = wall.length.sub(width);
  if (wall.bottom) return wall.bottom.left.gt(0) ? spare : ZERO;
  if (wall.left.equals(wall.right)) return spare.div(2);
  return wall.left.gt(wall.right) ? ZERO : spare;
}

function misfit(opening: MeasuredOpening, wall: Wall | undefined): Misfit | null {
  if (!wall) return ['wall', `Wall: there is no wall ${opening.wall}`];
  const { width, height, sill } = opening;
  const whole = `${wall.name}, which is ${formatMeasured(wall.length)} long`;
  if (width.gt(wall.length)) return ['width', `Width is more than ${whole}`];

  const position = opening.position ?? tallestPlace(wall, opening);
  const far = position.add(width);
  if (far.gt(wall.length)) {
    return ['position', `From left puts the far side at ${formatMeasured(far)}, past the end of ${whole}`];
  }

  const stair = stairHeight(wall, position, far);
  if (opening.position && sill.lt(stair))
    return [
      'sill',
      `Sill height is from the foot of the stair, which rises to ${formatLength(stair, 16)} there`,
    ];

  const clear = headroom(wall, position, far);
  const top = `${wall.name}, which is ${formatLength(clear, 16)} high there`;
  if (height.gt(clear)) return ['height', `Height is more than ${top}`];
  const head = sill.add(height);
  return head.gt(clear)
    ? ['sill', `Sill height puts the top at ${formatMeasured(head)}, above ${top}`]
    : null;
}

function overlap(a: MeasuredOpening, b: MeasuredOpening): boolean {
  if (!a.position || !b.position) return false;
  return (
    a.position.lt(b.position.add(b.width)) &&
    b.position.lt(a.position.add(a.width)) &&
    a.sill.lt(b.sill.add(b.height)) &&
    b.sill.lt(a.sill.add(a.height))
  );
}

/** A window may stand over a tub, but nothing that reaches below its rim. */
function tubInTheWay(room: Room, opening: MeasuredOpening, walls: Wall[]): Misfit | null {
  const { position, width, sill } = opening;
  const wall = walls[opening.wall - 1];
  const tubs = room.extras
    .flatMap((extra) => (extra.kind === 'tub' ? surroundOf(room, extra, walls) : []))
    .flatMap(({ wall: at, hole }) =>
      at === opening.wall - 1 && (sill.lt(hole.sill) || sill.equals(0)) ? hole : [],
    );
  if (!wall || !tubs.length) return null;
  const isClear = (from: Fraction) =>
    from.add(width).lte(wall.length) &&
    tubs.every((tub) => from.add(width).lte(tub.from) || from.gte(tub.from.add(tub.width)));
  if (position ? isClear(position) : [ZERO, ...tubs.map((tub) => tub.from.add(tub.width))].some(isClear))
    return null;
  return position
    ? ['position', `From left puts this opening in the tub. Move it along ${wall.name}, or move the tub.`]
    : ['wall', `The tub leaves no room for this opening in ${wall.name}. Choose another wall.`];
}

function closetMisfit(room: Room, opening: MeasuredOpening, earlier: MeasuredOpening[]): Misfit | null {
  if (!opening.closet) return null;
  const closet = room.extras[opening.closet - 1];
  if (closet?.kind !== 'closet') return ['closet', "Closet: choose one of the room's closets"];
  const inside = insideCloset(opening, closet);
  const name = `the front of ${extraName(room.extras, opening.closet - 1)}`;
  const fault = misfit(inside, { ...levelFace(closet.length, closet.height ?? room.height), name, faces: 1 });
  if (fault) return [fault[0] === 'position' ? 'closetPosition' : fault[0], fault[1]];
  const other = earlier.findIndex(
    (each) => each.closet === opening.closet && overlap(insideCloset(each, closet), inside),
  );
  return other < 0
    ? null
    : ['closetPosition', `From left makes this opening overlap opening ${other + 1} in ${name}`];
}

function wallMisfit(
  room: Room,
  opening: MeasuredOpening,
  earlier: MeasuredOpening[],
  walls: Wall[],
): Misfit | null {
  const other = earlier.findIndex((each) => each.wall === opening.wall && overlap(each, opening));
  return (
    misfit(opening, walls[opening.wall - 1]) ??
    (other < 0
      ? tubInTheWay(room, opening, walls)
      : ['position', `From left makes this opening overlap opening ${other + 1}`])
  );
}

const openingFaults = (room: Room, walls: Wall[]): FieldError[] =>
  room.openings.flatMap((opening, at) => {
    const earlier = room.openings.slice(0, at);
    const fault =
      (hasShape(room) && wallMisfit(room, opening, earlier, walls)) || closetMisfit(room, opening, earlier);
    return fault ? { path: `openings.${at}.${fault[0]}`, message: fault[1] } : [];
  });

function tubMisfit(
  room: Room,
  tub: RoomExtra,
  walls: Wall[],
): [field: keyof RoomExtra, message: string] | null {
  const back = walls[tubWall(tub, walls)];
  if (!back) return ['wall', `Wall: there is no wall ${tub.wall ?? 'for the tub'}`];
  if (back.bottom) return ['wall', `Wall: ${back.name} slopes with a stair. Choose another.`];
  const far = tub.length.add(tub.position ?? ZERO);
  if (far.gt(back.length.add(TAPE_SLACK)) || tub.position?.gte(back.length)) {
    const message = `The tub ends at ${formatMeasured(far)}, past the end of ${back.name}, which is ${formatMeasured(back.length)} long`;
    return [tub.position ? 'position' : 'length', message];
  }
  const sides = surroundOf(room, tub, walls);
  const taken = room.extras
    .slice(0, room.extras.indexOf(tub))
    .flatMap((other) => (other.kind === 'tub' ? surroundOf(room, other, walls) : []));
  if (
    sides.some(({ wall, hole }) =>
      taken.some((other) => wall !== null && other.wall === wall && shared(hole, other.hole)),
    )
  )
    return ['wall', 'This surround overlaps another. Choose another wall, or move it along.'];

  const top = tub.rim.add(tub.surround);
  const [low] = sides.flatMap(({ wall: at, hole: { from, width } }) => {
    const wall = walls[at ?? -1];
    return wall && top.gt(headroom(wall, from, from.add(width))) ? wall : [];
  });
  return low
    ? ['surround', `The surround reaches ${formatMeasured(top)}, above the top of ${low.name}`]
    : null;
}

const tubFaults = (room: Room, walls: Wall[]): FieldError[] =>
  room.extras.flatMap((extra, at) => {
    const fault = extra.kind === 'tub' && tubMisfit(room, extra, walls);
    return fault ? { path: `extras.${at}.${fault[0]}`, message: fault[1] } : [];
  });

const gableFaults = (room: Room, ceilings: Ceilings): FieldError[] =>
  room.walls.flatMap(({ shape, peak, rise, height }, at) => {
    const plate = height ?? room.height;
    if (peak?.lte(plate))
      return {
        path: `walls.${at}.peak`,
        message: `Peak height must be above the wall's ${formatMeasured(plate)}`,
      };
    return shape === 'gable' && !peak && !rise && !vaultRiseAt(ceilings, at, true)
      ? { path: `walls.${at}.rise`, message: 'Gable rise is needed, as no vault ends on this wall' }
      : [];
  });

/** What stands in the way of measuring the room at all. */
function wallsFault(room: Room): FieldError | null {
  if (room.mode !== 'walls') return null;
  const needsWalls = room.ceilingShape === 'outline' || (room.ceilingShape === 'none' && !room.extras.length);
  if (needsWalls && !room.walls.length)
    return { path: 'walls', message: 'Walls: add at least one wall, or a ceiling by its size' };
  const fault = walkFault(room);
  return fault && { path: `walls.${fault.at}.length`, message: fault.message };
}

/** Measurements that are each valid but can't be true together. */
export function checkRoom(room: Room): FieldError[] {
  const first = wallsFault(room);
  if (first) return [first];
  if (room.wrappedDoors > room.doors)
    return [
      { path: 'wrappedDoors', message: `Wrapped doorways are among the doors, and Doors is ${room.doors}` },
    ];
  if (!hasShape(room)) return openingFaults(room, []);
  const ceilings = ceilingsOf(room);
  const faults = [...ceilings.faults, ...gableFaults(room, ceilings)];
  if (faults.length) return faults;
  const walls = wallsOf(room, ceilings);
  return [...openingFaults(room, walls), ...tubFaults(room, walls)];
}
