import type { FieldError } from '@/lib/forms/read-form';
import { ZERO } from '@/lib/measure/exact';
import { formatMeasured, formatLength } from '@/lib/measure/format';

import { ceilingsOf, type Ceilings } from './ceilings';
import { shared } from './holes';
import { hasShape, type RoomExtra, type MeasuredOpening, type Room } from './room';
import { surroundOf, tubWall } from './tub';
import { TAPE_SLACK, walkFault } from './walk';
import { headroom, vaultRiseAt, wallsOf, type Wall } from './walls';

type Misfit = [field: keyof MeasuredOpening, message: string];

/** An opening with no position must at least fit where the wall is tallest. */
function tallestPlace(wall: Wall, { width }: MeasuredOpening) {
  const spare = wall.length.sub(width);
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

  const clear = headroom(wall, position, far);
  const top = `${wall.name}, which is ${formatLength(clear, 16)} high there`;
  if (height.gt(clear)) return ['height', `Height is more than ${top}`];
  const head = sill.add(height);
  return head.gt(clear)
    ? ['sill', `Sill height puts the top at ${formatMeasured(head)}, above ${top}`]
    : null;
}

function overlap(a: MeasuredOpening, b: MeasuredOpening): boolean {
  if (a.wall !== b.wall || !a.position || !b.position) return false;
  return (
    a.position.lt(b.position.add(b.width)) &&
    b.position.lt(a.position.add(a.width)) &&
    a.sill.lt(b.sill.add(b.height)) &&
    b.sill.lt(a.sill.add(a.height))
  );
}

const openingFaults = ({ openings }: Room, walls: Wall[]): FieldError[] =>
  openings.flatMap((opening, at) => {
    const other = openings.slice(0, at).findIndex((earlier) => overlap(earlier, opening));
    const fault: Misfit | null =
      misfit(opening, walls[opening.wall - 1]) ??
      (other < 0 ? null : ['position', `From left makes this opening overlap opening ${other + 1}`]);
    return fault ? { path: `openings.${at}.${fault[0]}`, message: fault[1] } : [];
  });

function tubMisfit(
  room: Room,
  tub: RoomExtra,
  walls: Wall[],
): [field: keyof RoomExtra, message: string] | null {
  const back = walls[tubWall(tub, walls)];
  if (!back) return ['wall', `Wall: there is no wall ${tub.wall ?? 'for the tub'}`];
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
  if (!hasShape(room)) return [];
  const ceilings = ceilingsOf(room);
  const faults = [...ceilings.faults, ...gableFaults(room, ceilings)];
  if (faults.length) return faults;
  const walls = wallsOf(room, ceilings);
  return [...openingFaults(room, walls), ...tubFaults(room, walls)];
}
