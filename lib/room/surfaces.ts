import type Fraction from 'fraction.js';

import type { Point } from '@/lib/drawing/scene';
import { serialsOf } from '@/lib/forms/serials';
import { squareFeet, sum, ZERO } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';

import { ceilingsOf, slopeLength, type Ceilings, type Flat } from './ceilings';
import { areaOf, holesIn, holesInCloset, shared, type Hole } from './holes';
import { EXTRA_KINDS } from './item-fields';
import type { RoomExtra, Room } from './room';
import { surroundOf } from './tub';
import { faceArea, levelFace, wallsOf, type Face, type Wall } from './walls';

/** One wall, ceiling or slope of a room or of its extras. Areas are in square feet. */
export type RoomSurface = {
  /** Unique in its room, and the same after another wall, vault or extra is removed. */
  id: string;
  name: string;
  kind: 'wall' | 'ceiling' | 'slope';
  area: Fraction;
  /** Absent when only the area is known. A ceiling's joists run up it. */
  face?: Face;
  /** A ceiling that is not a rectangle, seen from below, or a wall beside a stair. */
  corners?: Point[];
  /** The far side of the framing, so that it is seen the other way round. */
  back?: boolean;
  /** The wall that it is on, and the vault or extra that it is part of, each counted from 0. */
  wall?: number;
  vault?: number;
  extra?: number;
  /** Each opening, with the part of its area that falls on this surface. */
  openings?: (Hole & { area: Fraction })[];
  /** The tub surrounds on it, which are surfaces of their own. */
  surrounds?: (Hole & { area: Fraction })[];
};

function withArea(face: Face): Pick<RoomSurface, 'face' | 'area' | 'corners'> {
  const { length, left: top, bottom } = face;
  const at = (x: Fraction, y: Fraction) => ({ x: x.valueOf(), y: y.valueOf() });
  const corners = bottom && [at(ZERO, bottom.left), at(ZERO, top), at(length, top), at(length, bottom.right)];
  return { face, area: faceArea(face), corners };
}

const whole = (hole: Hole) => ({ ...hole, area: areaOf(hole) });

const numbered = (name: string, at: number, count: number) => (count > 1 ? `${name} ${at + 1}` : name);

function flatShape({ length, width, area, corners }: Flat, joists: Room['joists']) {
  const spansWidth = width.lte(length) === (joists === 'short');
  // Either change mirrors it, which turns the view from above into the view from below.
  const fromBelow = ({ x, y }: Point) => (spansWidth ? { x: length.valueOf() - x, y } : { x: y, y: x });
  const face = spansWidth ? levelFace(length, width) : levelFace(width, length);
  return { kind: 'ceiling' as const, area, face, corners: corners?.map(fromBelow) };
}

function ceilingSurfaces(room: Room, { flats, vaults }: Ceilings): RoomSurface[] {
  if (room.ceilingArea)
    return [{ id: 'ceiling-area', name: 'Ceiling', kind: 'ceiling', area: room.ceilingArea }];
  const slopes = vaults.flatMap((vault, at): RoomSurface[] => {
    const { length, width, rise, corners, openEnd } = vault;
    const id = corners ? `vault:${serialsOf(room.vaults)[at]}` : 'ceiling';
    const vaultName = numbered('Vault', at, vaults.length);
    const named = (side: number) => (vaults.length > 1 ? `${vaultName}, slope ${side}` : `Slope ${side}`);
    const slope = { kind: 'slope', vault: at, ...withArea(levelFace(length, slopeLength(vault))) } as const;
    const end = {
      kind: 'wall',
      vault: at,
      ...withArea({ ...levelFace(width, ZERO), middle: rise }),
    } as const;
    return [
      { ...slope, id, name: named(1) },
      { ...slope, id: `${id}:back`, name: named(2), back: true },
      ...(openEnd ? [{ ...end, id: `${id}:end`, name: `${vaultName} end` }] : []),
    ];
  });
  return [
    ...flats.map((flat, at) => ({
      ...flatShape(flat, room.joists),
      id: at ? `ceiling:${at}` : 'ceiling',
      name: flat.slope ? 'Sloped ceiling' : numbered('Ceiling', at, flats.length),
    })),
    ...slopes,
  ];
}

const surroundsIn = (room: Room, walls: Wall[]) =>
  room.extras.flatMap((extra) => (extra.kind === 'tub' ? surroundOf(room, extra, walls) : []));

function wallSurfaces(room: Room, walls: Wall[]): RoomSurface[] {
  const sides = surroundsIn(room, walls);
  const serials = serialsOf(room.walls);
  return walls.flatMap((wall, at) => {
    const id = `wall:${serials[at] ?? at}`;
    const holes = holesIn(room, at);
    const tubs = sides.filter((side) => side.wall === at).map(({ hole }) => hole);
    const face = { kind: 'wall', ...withArea(wall), wall: at } as const;
    const besideTubs = (hole: Hole) => ({
      ...hole,
      area: areaOf(hole).sub(sum(tubs.map((tub) => areaOf(shared(hole, tub))))),
    });
    return [
      { ...face, id, name: wall.name, openings: holes.map(besideTubs), surrounds: tubs.map(whole) },
      { ...face, id: `${id}:back`, name: `${wall.name}, back`, back: true, openings: holes.map(whole) },
    ].slice(0, wall.faces);
  });
}

/** "Closet", or "Closet 2" where there are several. */
export function extraName(extras: readonly Pick<RoomExtra, 'name' | 'kind'>[], at: number): string {
  const { name = '', kind = 'area' } = extras[at] ?? {};
  const alike = (some: typeof extras) => some.filter((extra) => extra.kind === kind).length;
  return name.trim() || numbered(EXTRA_KINDS[kind].label, alike(extras.slice(0, at)), alike(extras));
}

function extraSurfaces(room: Room, extra: RoomExtra, at: number, walls: Wall[]): RoomSurface[] {
  const { kind, length, depth } = extra;
  const part = (what: string) => ({
    id: `${kind}:${serialsOf(room.extras)[at]}:${what}`,
    name: `${extraName(room.extras, at)}, ${what}`,
    extra: at,
  });
  const wall = (what: string, width: Fraction, height: Fraction): RoomSurface => ({
    ...part(what),
    kind: 'wall',
    ...withArea(levelFace(width, height)),
  });
  const lid = (what: string): RoomSurface => ({
    ...part(what),
    ...flatShape({ length, width: depth, area: squareFeet(length, depth) }, 'short'),
  });

  if (kind === 'closet') {
    const height = extra.height ?? room.height;
    const sides = Object.entries({ back: length, 'left side': depth, 'right side': depth });
    const front = { ...wall('front', length, height), openings: holesInCloset(room, extra).map(whole) };
    return [lid('ceiling'), ...sides.map(([what, width]) => wall(what, width, height)), front];
  }
  if (kind === 'soffit') return [lid('underside'), wall('face', length, extra.drop)];
  if (kind === 'tub') {
    return surroundOf(room, extra, walls).map(({ side, wall: on, hole: patch }) => ({
      ...wall(side, patch.width, patch.height),
      wall: on ?? undefined,
      openings: holesIn(room, on).flatMap((hole) => {
        const inside = shared(hole, patch);
        if (!inside?.from) return [];
        const place = { from: inside.from.sub(patch.from), sill: inside.sill.sub(patch.sill) };
        return { ...inside, ...place, label: hole.label, area: areaOf(inside) };
      }),
    }));
  }
  const area = extra.by === 'size' ? squareFeet(length, extra.width) : extra.area;
  return [{ ...part('area'), kind: extra.overhead ? 'ceiling' : 'wall', area }];
}

/** Walls that are known only by a total. They hold all the openings and tubs. */
const wallTotal = (room: Room & { mode: 'area' | 'perimeter' }): RoomSurface => ({
  id: 'wall-area',
  name: 'Walls',
  kind: 'wall',
  area: room.mode === 'area' ? room.wallArea : squareFeet(room.perimeter, room.height),
  openings: holesIn(room, 0).map(whole),
  surrounds: surroundsIn(room, []).map(({ hole }) => whole(hole)),
});

/** Ceilings, then walls, and then the extras. */
export const roomSurfaces = onceEach((room: Room): readonly RoomSurface[] => {
  const ceilings = ceilingsOf(room);
  const walls = wallsOf(room, ceilings);
  return [
    ...ceilingSurfaces(room, ceilings),
    ...(room.mode === 'area' || room.mode === 'perimeter' ? [wallTotal(room)] : wallSurfaces(room, walls)),
    ...room.extras.flatMap((extra, at) => extraSurfaces(room, extra, at, walls)),
  ];
});
