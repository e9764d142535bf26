import { onceEach } from '@/lib/once-each';
import { roomSurfaces, type RoomSurface } from '@/lib/room/surfaces';

import { sizesOf, type Board, type BoardType, type SheetSize } from './boards';
import type { RoomInput } from './fields';
import { readStock } from './stock';

/** What goes on a surface. `sizes` is the one size chosen, or all that the yard carries. */
export type Covering = {
  type: BoardType;
  sizes: readonly [SheetSize, ...SheetSize[]];
  layers: number;
  spacing: RoomInput['framing'];
};

/** What a wall, a vault or an extra has chosen for itself. */
export type OwnBoard = { board: BoardType | 'same' | 'none'; sheet: SheetSize | 'same' };

const orAsWalls = <Value>(choice: Value | 'same', walls: Value): Value =>
  choice === 'same' ? walls : choice;

/** Backer comes in its own sizes, so unless one is named it takes its usual one, whatever the room's. */
function sizesFor(type: BoardType, sheet: OwnBoard['sheet'], base: Covering): Covering['sizes'] {
  if (sheet !== 'same') return [sheet];
  if ((type === 'backer') === (base.type === 'backer')) return base.sizes;
  return [type === 'backer' ? '3x5' : '4x8'];
}

function changed(base: Covering, board: BoardType | 'same', sheet: OwnBoard['sheet']): Covering {
  const type = orAsWalls(board, base.type);
  return { ...base, type, sizes: sizesFor(type, sheet, base) };
}

export function coveringsOf(room: RoomInput): { walls: Covering; ceiling: Covering } {
  const { sheet, board: type } = room;
  const stocked = () => (type === 'backer' ? sizesOf(type) : readStock(room.stock).sizes);
  const [first = '4x8', ...others] = sheet === 'mixed' ? stocked() : [sheet];
  const walls: Covering = {
    type,
    sizes: [first, ...others],
    layers: Number(room.layers),
    spacing: room.framing,
  };
  return {
    walls,
    ceiling: {
      ...changed(walls, room.ceilingBoard, room.ceilingSheet),
      layers: Number(orAsWalls(room.ceilingLayers, room.layers)),
      spacing: orAsWalls(room.ceilingFraming, room.framing),
    },
  };
}

/** The board of a covering that has one size. */
export const boardOf = ({ type, sizes: [size] }: Covering): Board => ({ type, size });

export type CoveredSurface = RoomSurface & { covering: Covering };

/** Everything in the room that takes board, in hanging order. Both the order and the plan are worked from these. */
export const coveredSurfaces = onceEach((room: RoomInput): readonly CoveredSurface[] => {
  const { walls, ceiling } = coveringsOf(room);
  return roomSurfaces(room).flatMap((surface) => {
    const { kind, wall = -1, vault = -1 } = surface;
    const extra = room.extras[surface.extra ?? -1];
    const { board = 'same', sheet = 'same' } =
      extra ?? (kind === 'wall' ? room.walls[wall] : room.vaults[vault]) ?? {};
    if (board === 'none') return [];
    const covering =
      extra?.kind === 'tub'
        ? changed({ ...walls, layers: 1 }, board === 'same' ? 'backer' : board, sheet)
        : changed(kind === 'wall' ? walls : ceiling, board, sheet);
    return { ...surface, covering };
  });
});
