import type Fraction from 'fraction.js';

import { squareFeet, sum } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';
import { roomSurfaces, type RoomSurface } from '@/lib/room/surfaces';
import { wrappedEdges, type WrappedEdge } from '@/lib/room/wraps';

import { sizesOf, type Board, type BoardType, type SheetSize } from './boards';
import type { RoomInput } from './fields';
import { belowCut } from './flood-cut';
import { patchJoints, type Patch } from './patches';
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

/** Backer comes in its own sizes, and thin board in only a few. Either takes its usual one in place of the room's. */
function changed(
  room: RoomInput,
  base: Covering,
  board: BoardType | 'same',
  own: OwnBoard['sheet'],
): Covering {
  const type = orAsWalls(board, base.type);
  const isAlike =
    (type === 'backer') === (base.type === 'backer') && (base.mixed || sizesOf(type).includes(base.sizes[0]));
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

export type CoveredSurface = RoomSurface & {
  covering: Covering;
  /** Set on what is no surface of the room: so many patches of one size, or the returns of its wrapped openings. */
  patch?: Patch;
  returns?: true;
  /** The feet of joint that a repair has, which are more than its area would say. */
  joints?: Fraction;
};

/** The edges of wrapped openings that take bead and a return. */
export const edgesToWrap = (room: RoomInput): WrappedEdge[] =>
  wrappedEdges(room, room.cutHeight).filter(({ wall = -1 }) => room.walls[wall]?.board !== 'none');

function patchesAndReturns(room: RoomInput, walls: Covering): CoveredSurface[] {
  const patches = room.patches.flatMap((patch, at): CoveredSurface | [] => {
    const { width, height, count, board, sheet } = patch;
    if (board === 'none') return [];
    const area = squareFeet(width, height).mul(count);
    return {
      id: `patch:${at}`,
      name: 'Patches',
      kind: 'wall',
      area,
      covering: changed(room, walls, board, sheet),
      patch,
      joints: patchJoints(patch),
    };
  });
  const area = squareFeet(sum(edgesToWrap(room).map(({ length }) => length)), room.returnDepth);
  const covering = { ...walls, layers: 1 };
  return area.gt(0)
    ? [...patches, { id: 'returns', name: 'Returns', kind: 'wall', area, covering, returns: true }]
    : patches;
}

/** Everything in the room that takes board, in hanging order. Both the order and the plan are worked from these. */
export const coveredSurfaces = onceEach((room: RoomInput): readonly CoveredSurface[] => {
  const { walls, ceiling } = coveringsOf(room);
  const surfaces = roomSurfaces(room).flatMap((whole) => {
    const { kind, wall = -1, vault = -1 } = whole;
    const extra = room.extras[whole.extra ?? -1];
    const { board = 'same', sheet = 'same' } =
      extra ?? (kind === 'wall' ? room.walls[wall] : room.vaults[vault]) ?? {};
    const surface = belowCut(room, whole);
    if (!surface || board === 'none') return [];
    const covering =
      extra?.kind === 'tub'
        ? changed(room, { ...walls, layers: 1 }, board === 'same' ? 'backer' : board, sheet)
        : changed(room, kind === 'wall' ? walls : ceiling, board, sheet);
    return { ...surface, covering };
  });
  return [...surfaces, ...patchesAndReturns(room, walls)];
});
