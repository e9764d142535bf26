import type { FieldError } from '@/lib/forms/read-form';
import { ZERO } from '@/lib/measure/exact';
import { formatExactLength, formatLength } from '@/lib/measure/format';

import type { RoomInput, MeasuredOpening } from './fields';
import { heightAt, wallsOf, type Wall } from './room';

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
  const whole = `${wall.name}, which is ${formatExactLength(wall.length)} long`;
  if (width.gt(wall.length)) return ['width', `Width is more than ${whole}`];

  const position = opening.position ?? tallestPlace(wall, opening);
  const far = position.add(width);
  if (far.gt(wall.length)) {
    return ['position', `From left puts the far side at ${formatExactLength(far)}, past the end of ${whole}`];
  }

  const [atNear, atFar] = [heightAt(wall, position), heightAt(wall, far)];
  const headroom = atNear.lt(atFar) ? atNear : atFar;
  const top = `${wall.name}, which is ${formatLength(headroom, 16)} high there`;
  if (height.gt(headroom)) return ['height', `Height is more than ${top}`];
  const head = sill.add(height);
  return head.gt(headroom)
    ? ['sill', `Sill height puts the top at ${formatExactLength(head)}, above ${top}`]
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

/** Measurements that are each valid but can't be true together. */
export function checkRoom(room: RoomInput): FieldError[] {
  if (room.mode !== 'room' && room.mode !== 'walls') return [];
  if (room.mode === 'walls' && !room.walls.length && room.ceilingShape === 'none' && !room.extras.length) {
    return [{ path: 'walls', message: 'Walls: add at least one wall, or a ceiling' }];
  }

  const lowPeaks = room.walls.flatMap(({ shape, peak, height }, at) =>
    shape === 'gable' && peak.lte(height)
      ? {
          path: `walls.${at}.peak`,
          message: `Peak height must be above the wall's ${formatExactLength(height)}`,
        }
      : [],
  );
  if (lowPeaks.length) return lowPeaks;

  const walls = wallsOf(room);
  return room.openings.flatMap((opening, at) => {
    const other = room.openings.slice(0, at).findIndex((earlier) => overlap(earlier, opening));
    const fault: Misfit | null =
      misfit(opening, walls[opening.wall - 1]) ??
      (other < 0 ? null : ['position', `From left makes this opening overlap opening ${other + 1}`]);
    return fault ? { path: `openings.${at}.${fault[0]}`, message: fault[1] } : [];
  });
}
