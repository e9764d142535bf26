import type { FieldError } from '@/lib/forms/read-form';
import { ZERO } from '@/lib/measure/exact';
import { formatMeasured, formatLength } from '@/lib/measure/format';

import { BOARD_TYPES, SHEETS, sizesOf, type BoardType, type SheetSize } from './boards';
import { ceilingsOf, type Ceilings } from './ceilings';
import { coveringsOf, type OwnBoard } from './coverings';
import type { Extra, RoomInput, MeasuredOpening } from './fields';
import { shared } from './holes';
import { canPlan } from './planning';
import { headroom, vaultRiseAt, wallsOf, type Wall } from './room';
import { readStock } from './stock';
import { surroundOf, tubWall } from './tub';
import { TAPE_SLACK, walkFault } from './walk';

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

const openingFaults = ({ openings }: RoomInput, walls: Wall[]): FieldError[] =>
  openings.flatMap((opening, at) => {
    const other = openings.slice(0, at).findIndex((earlier) => overlap(earlier, opening));
    const fault: Misfit | null =
      misfit(opening, walls[opening.wall - 1]) ??
      (other < 0 ? null : ['position', `From left makes this opening overlap opening ${other + 1}`]);
    return fault ? { path: `openings.${at}.${fault[0]}`, message: fault[1] } : [];
  });

function tubMisfit(room: RoomInput, tub: Extra, walls: Wall[]): [field: keyof Extra, message: string] | null {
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

const tubFaults = (room: RoomInput, walls: Wall[]): FieldError[] =>
  room.extras.flatMap((extra, at) => {
    const fault = extra.kind === 'tub' && tubMisfit(room, extra, walls);
    return fault ? { path: `extras.${at}.${fault[0]}`, message: fault[1] } : [];
  });

const gableFaults = (room: RoomInput, ceilings: Ceilings): FieldError[] =>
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

function unmade(path: string, type: BoardType | 'none', size: SheetSize | 'same' | 'mixed'): FieldError[] {
  if (type === 'none' || size === 'same' || size === 'mixed' || sizesOf(type).includes(size)) return [];
  return [{ path, message: `Sheet: ${BOARD_TYPES[type].label} doesn't come in ${SHEETS[size].label}` }];
}

function boardFaults(room: RoomInput): FieldError[] {
  const { ceiling } = coveringsOf(room);
  const own = <Item extends OwnBoard>(list: string, items: Item[], usual: (item: Item) => BoardType) =>
    items.flatMap((item, at) =>
      unmade(`${list}.${at}.sheet`, item.board === 'same' ? usual(item) : item.board, item.sheet),
    );
  return [
    ...unmade('sheet', room.board, room.sheet),
    ...unmade('ceilingSheet', ceiling.type, room.ceilingSheet),
    ...own('walls', room.walls, () => room.board),
    ...own('vaults', room.vaults, () => ceiling.type),
    ...own('extras', room.extras, ({ kind }) => (kind === 'tub' ? 'backer' : room.board)),
    ...own('tally', room.tally, () => room.board),
  ];
}

/** What stands in the way of measuring the room at all. */
function firstFault(room: RoomInput): FieldError | null {
  if (room.mode === 'tally' && !room.tally.some(({ count }) => count))
    return { path: 'tally', message: 'Tally: count at least one sheet' };
  if (room.sheet === 'mixed') {
    const { sizes, unknown } = readStock(room.stock);
    if (!canPlan(room))
      return {
        path: 'sheet',
        message: 'Mixed lengths need the walls. Measure by Room or Walls, or choose one size.',
      };
    if (unknown.length)
      return { path: 'stock', message: `The yard's lengths: there is no sheet of "${unknown[0]}"` };
    if (!sizes.length) return { path: 'stock', message: 'Tick at least one length that the yard carries' };
  }
  if (room.mode !== 'walls') return null;
  const needsWalls = room.ceilingShape === 'outline' || (room.ceilingShape === 'none' && !room.extras.length);
  if (needsWalls && !room.walls.length)
    return { path: 'walls', message: 'Walls: add at least one wall, or a ceiling by its size' };
  const fault = walkFault(room);
  return fault && { path: `walls.${fault.at}.length`, message: fault.message };
}

/** Measurements that are each valid but can't be true together. */
export function checkRoom(room: RoomInput): FieldError[] {
  const first = firstFault(room);
  if (first) return [first];
  if (!canPlan(room)) return boardFaults(room);
  const ceilings = ceilingsOf(room);
  const faults = [...boardFaults(room), ...ceilings.faults, ...gableFaults(room, ceilings)];
  if (faults.length) return faults;
  const walls = wallsOf(room, ceilings);
  return [...openingFaults(room, walls), ...tubFaults(room, walls)];
}
