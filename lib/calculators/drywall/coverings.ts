import { onceEach } from '@/lib/once-each';
import { roomSurfaces, type RoomSurface } from '@/lib/room/surfaces';

import { type Board, type BoardType, type SheetSize } from './boards';
import type { RoomInput } from './fields';
import { stockedSizes } from './stock';

/** What goes on a surface. `sizes` is the one size chosen, or if `mixed`, all that the yard carries of its type. */
export type Covering = {
  type: BoardType;
  sizes: readonly [SheetSize, ...SheetSize[]];
  mixed?: boolean;
  layers: number;
  spacing: RoomInput['framing'];
};

/** What a wall, a vault or an extra has chosen for itself. */
export type OwnBoard = { board: BoardType | 'same' | 'none'; sheet: SheetSize | 'same' };

const orAsWalls = <Value>(choice: Value | 'same', walls: Value): Value =>
  choice === 'same' ? walls : choice;

function sizesIn({ stock }: RoomInput, type: BoardType, sheet: RoomInput['sheet']): Covering['sizes'] {
  const [first = '4x8', ...others] = sheet === 'mixed' ? stockedSizes(stock, type) : [sheet];
  return [first, ...others];
}

/** Backer comes in its own sizes, so unless one is named it takes its usual one, whatever the room's. */
function changed(
  room: RoomInput,
  base: Covering,
  board: BoardType | 'same',
  own: OwnBoard['sheet'],
): Covering {
  const type = orAsWalls(board, base.type);
  const isAlike = (type === 'backer') === (base.type === 'backer');
  const usual = isAlike ? (base.mixed ? 'mixed' : base.sizes[0]) : type === 'backer' ? '3x5' : '4x8';
  const sheet = orAsWalls(own, usual);
  return { ...base, type, sizes: sizesIn(room, type, sheet), mixed: sheet === 'mixed' };
}

export function coveringsOf(room: RoomInput): { walls: Covering; ceiling: Covering } {
  const { sheet, board: type } = room;
  const walls: Covering = {
    type,
    sizes: sizesIn(room, type, sheet),
    mixed: sheet === 'mixed',
    layers: Number(room.layers),
    spacing: room.framing,
  };
  return {
    walls,
    ceiling: {
      ...changed(room, walls, room.ceilingBoard, room.ceilingSheet),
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
        ? changed(room, { ...walls, layers: 1 }, board === 'same' ? 'backer' : board, sheet)
        : changed(room, kind === 'wall' ? walls : ceiling, board, sheet);
    return { ...surface, covering };
  });
});
