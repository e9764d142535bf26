import type Fraction from 'fraction.js';

import type { Point } from '@/lib/drawing/scene';
import { serialsOf } from '@/lib/forms/serials';
import { squareFeet, sum, ZERO } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';

import { ceilingsOf, slopeLength, type Ceilings, type Flat } from './ceilings';
import { coveringsOf, ownCovering, type Covering } from './coverings';
import type { Extra, RoomInput } from './fields';
import { areaOf, holesIn, shared, type Hole } from './holes';
import { EXTRA_KINDS } from './item-fields';
import { faceArea, levelFace, wallsOf, type Face, type Wall } from './room';
import { surroundOf } from './tub';

/** One thing to hang, from which both the order and the plan are worked out. Areas are in square feet. */
export type Panel = {
  /** Unique in its room, and the same after another wall, vault or extra is removed. */
  id: string;
  name: string;
  kind: 'wall' | 'ceiling' | 'slope';
  covering: Covering;
  area: Fraction;
  /** Absent when only the area is known. A ceiling's joists run up it. */
  face?: Face;
  /** A ceiling that is not a rectangle, seen from below. */
  corners?: Point[];
  /** The far side of the framing, so that it is seen the other way round. */
  back?: boolean;
  closet?: boolean;
  /** Where it is in the room: on this wall, or part of this vault, counted from 0. */
  wall?: number;
  vault?: number;
  /** Each opening, with the part of its area that falls on this panel. */
  openings?: (Hole & { area: Fraction })[];
  /** The tub surrounds on it, which take its board's place. */
  surrounds?: (Hole & { area: Fraction })[];
};

type Draft = Omit<Panel, 'covering' | 'area'> & { covering: Covering | null; area?: Fraction };

/** The panels that take board. Those with a face have its area unless they give their own. */
const hung = (drafts: Draft[]): Panel[] =>
  drafts.flatMap(({ covering, area, ...panel }) =>
    covering ? { ...panel, covering, area: area ?? (panel.face ? faceArea(panel.face) : ZERO) } : [],
  );

const numbered = (name: string, at: number, count: number) => (count > 1 ? `${name} ${at + 1}` : name);

function flatShape({ length, width, area, corners }: Flat, joists: RoomInput['joists']) {
  const spansWidth = width.lte(length) === (joists === 'short');
  // Either change mirrors it, which turns the view from above into the view from below.
  const fromBelow = ({ x, y }: Point) => (spansWidth ? { x: length.valueOf() - x, y } : { x: y, y: x });
  const face = spansWidth ? levelFace(length, width) : levelFace(width, length);
  return { kind: 'ceiling' as const, area, face, corners: corners?.map(fromBelow) };
}

function ceilingPanels(room: RoomInput, { flats, vaults }: Ceilings): Draft[] {
  const { walls, ceiling } = coveringsOf(room);
  const slopes = vaults.flatMap((vault, at): Draft[] => {
    const { length, width, rise, own } = vault;
    const id = own ? `vault:${serialsOf(room.vaults)[at]}` : 'ceiling';
    const vaultName = numbered('Vault', at, vaults.length);
    const named = (side: number) => (vaults.length > 1 ? `${vaultName}, slope ${side}` : `Slope ${side}`);
    const slope = {
      kind: 'slope',
      vault: at,
      covering: ownCovering(ceiling, own),
      face: levelFace(length, slopeLength(vault)),
    } as const;
    const end = { ...levelFace(width, ZERO), middle: rise };
    return [
      { ...slope, id, name: named(1) },
      { ...slope, id: `${id}:back`, name: named(2), back: true },
      {
        id: `${id}:end`,
        name: `${vaultName} end`,
        kind: 'wall',
        vault: at,
        covering: vault.openEnd ? walls : null,
        face: end,
      },
    ];
  });
  return [
    ...flats.map((flat, at) => ({
      ...flatShape(flat, room.joists),
      id: at ? `ceiling:${at}` : 'ceiling',
      name: flat.slope ? 'Sloped ceiling' : numbered('Ceiling', at, flats.length),
      covering: ceiling,
    })),
    ...slopes,
    {
      id: 'ceiling-area',
      name: 'Ceiling',
      kind: 'ceiling',
      covering: ceiling,
      area: room.ceilingArea ?? ZERO,
    },
  ];
}

function wallPanels(room: RoomInput, walls: Wall[]): Draft[] {
  const base = coveringsOf(room).walls;
  const sides = room.extras
    .filter(({ kind }) => kind === 'tub')
    .flatMap((tub) => surroundOf(room, tub, walls));
  const serials = serialsOf(room.walls);
  return walls.flatMap((wall, at) => {
    const id = `wall:${serials[at] ?? at}`;
    const holes = holesIn(room, at);
    const tubs = sides.filter((side) => side.wall === at).map(({ hole }) => hole);
    const face = { kind: 'wall', covering: ownCovering(base, wall.own), face: wall, wall: at } as const;
    const whole = (hole: Hole) => ({ ...hole, area: areaOf(hole) });
    const besideTubs = (hole: Hole) => ({
      ...hole,
      area: areaOf(hole).sub(sum(tubs.map((tub) => areaOf(shared(hole, tub))))),
    });
    return [
      {
        ...face,
        id,
        name: wall.name,
        openings: holes.map(besideTubs),
        surrounds: tubs.map(whole),
      },
      { ...face, id: `${id}:back`, name: `${wall.name}, back`, back: true, openings: holes.map(whole) },
    ].slice(0, wall.faces);
  });
}

/** "Closet", or "Closet 2" where there are several. */
export function extraName(extras: readonly Pick<Extra, 'name' | 'kind'>[], at: number): string {
  const { name = '', kind = 'area' } = extras[at] ?? {};
  const alike = (some: typeof extras) => some.filter((extra) => extra.kind === kind).length;
  return name.trim() || numbered(EXTRA_KINDS[kind].label, alike(extras.slice(0, at)), alike(extras));
}

function extraPanels(room: RoomInput, extra: Extra, at: number, walls: Wall[]): Draft[] {
  const { kind, length, depth } = extra;
  const base = coveringsOf(room);
  const [upright, overhead] = [ownCovering(base.walls, extra), ownCovering(base.ceiling, extra)];
  const part = (what: string) => ({
    id: `${kind}:${serialsOf(room.extras)[at]}:${what}`,
    name: `${extraName(room.extras, at)}, ${what}`,
  });
  const wall = (what: string, width: Fraction, height: Fraction, covering = upright): Draft => ({
    ...part(what),
    kind: 'wall',
    covering,
    face: levelFace(width, height),
  });
  const lid = (what: string): Draft => ({
    ...part(what),
    ...flatShape({ length, width: depth, area: squareFeet(length, depth) }, 'short'),
    covering: overhead,
  });

  if (kind === 'closet') {
    const sides = Object.entries({ back: length, 'left side': depth, 'right side': depth, front: length });
    const closet = [
      lid('ceiling'),
      ...sides.map(([what, width]) => wall(what, width, extra.height ?? room.height)),
    ];
    return closet.map((panel) => ({ ...panel, closet: true }));
  }
  if (kind === 'soffit') return [lid('underside'), wall('face', length, extra.drop)];
  if (kind === 'tub') {
    const board = extra.board === 'same' ? 'backer' : extra.board;
    const backer = ownCovering({ ...base.walls, layers: 1 }, { board, sheet: extra.sheet });
    return surroundOf(room, extra, walls).map(({ side, wall: on, hole: patch }) => ({
      ...wall(side, patch.width, patch.height, backer),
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
  return [
    {
      ...part('area'),
      kind: extra.overhead ? 'ceiling' : 'wall',
      covering: extra.overhead ? overhead : upright,
      area,
    },
  ];
}

/** Walls that are known only by a total. They hold all the openings and tubs. */
function wallTotal(room: RoomInput): Draft {
  const tubs = room.extras.filter(({ kind }) => kind === 'tub').flatMap((tub) => surroundOf(room, tub, []));
  return {
    id: 'wall-area',
    name: 'Walls',
    kind: 'wall',
    covering: coveringsOf(room).walls,
    area: room.mode === 'area' ? room.wallArea : squareFeet(room.perimeter, room.height),
    openings: holesIn(room, 0).map((hole) => ({ ...hole, area: areaOf(hole) })),
    surrounds: tubs.map(({ hole }) => ({ ...hole, area: areaOf(hole) })),
  };
}

/** Everything in the room that takes board, in hanging order: ceilings, walls, and then the extras. */
export const panelsOf = onceEach((room: RoomInput): readonly Panel[] => {
  const ceilings = ceilingsOf(room);
  const walls = wallsOf(room, ceilings);
  return hung([
    ...ceilingPanels(room, ceilings),
    ...(room.mode === 'area' || room.mode === 'perimeter' ? [wallTotal(room)] : wallPanels(room, walls)),
    ...room.extras.flatMap((extra, at) => extraPanels(room, extra, at, walls)),
  ]);
});
