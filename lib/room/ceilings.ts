import type Fraction from 'fraction.js';

import { distance, edgesOf } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';
import type { FieldError } from '@/lib/forms/read-form';
import { total } from '@/lib/lists';
import { fromFloat, hypotenuse, squareFeet } from '@/lib/measure/exact';
import { formatLength, roundLength } from '@/lib/measure/format';
import { TAPE_SLACK } from '@/lib/measure/tape';
import { onceEach } from '@/lib/once-each';
import {
  areaInside,
  areaOf,
  cornersOf,
  directionOf,
  headingsOf,
  isSquareTo,
  windingOf,
  type Side,
} from '@/lib/outline/outline';

import { depthFrom, piecesOf, rectangleOn, without } from './flat-part';
import type { Room } from './room';
import { onSlope, slopeOver, type Slope } from './slope';
import { closedExactly, walkOf, wallName } from './walk';

/**
 * A ceiling in one plane, in inches and square feet, measured along its `slope` if it has one. One that is not a
 * rectangle has `corners`, seen from above, in a box of this size.
 */
export type Flat = { length: Fraction; width: Fraction; area: Fraction; corners?: Point[]; slope?: Slope };

/** Inches. The ridge runs the length, `rise` above the walls. */
export type Vault = {
  length: Fraction;
  width: Fraction;
  rise: Fraction;
  /** The walls that close its ends, counted from 0. */
  gables: number[];
  /** One end stands over a flat ceiling or a longer wall, and is a triangle to hang by itself. */
  openEnd: boolean;
  /** From above, when it is part of an outline: its wall's two ends, then the far two. */
  corners?: [Point, Point, Point, Point];
};

export type Ceilings = { flats: Flat[]; vaults: Vault[]; faults: FieldError[] };

/** From the top of the wall to the ridge, along the rafter. */
export const slopeLength = ({ width, rise }: Vault): Fraction => hypotenuse(width.div(2), rise);

const onTape = (inches: number) => roundLength(fromFloat(inches), 64);

function rectangle(length: Fraction, width: Fraction, rise: Fraction | null, gables: number[]): Ceilings {
  return rise
    ? { flats: [], vaults: [{ length, width, rise, gables, openEnd: false }], faults: [] }
    : { flats: [{ length, width, area: squareFeet(length, width) }], vaults: [], faults: [] };
}

/** Joists are square to most of the walls, even when the walk began along an angled one. */
function squareToJoists(corners: Point[], sides: readonly Side[]): Point[] {
  const walls = headingsOf(sides).map((heading, at) => ({
    heading,
    length: sides[at]?.length.valueOf() ?? 0,
  }));
  const lengthSquareTo = (grid: number) =>
    total(walls, ({ heading, length }) => (isSquareTo(grid, heading) ? length : 0));
  const grid = walls.reduce(
    (best, { heading }) => (lengthSquareTo(heading) > lengthSquareTo(best) ? heading : best),
    0,
  );
  if (!grid) return corners;
  const way = directionOf(90 - (grid % 90));
  return corners.map(({ x, y }) => ({ x: x * way.x - y * way.y, y: x * way.y + y * way.x }));
}

function flatOver(corners: Point[], squareInches: Fraction): Flat {
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x0, y0] = [Math.min(...xs), Math.min(...ys)];
  const [length, width] = [Math.max(...xs) - x0, Math.max(...ys) - y0];
  const fillsItsBox = length * width - squareInches.valueOf() < 0.1;
  return {
    length: onTape(length),
    width: onTape(width),
    area: squareInches.div(144),
    ...(!fillsItsBox && { corners: corners.map(({ x, y }) => ({ x: x - x0, y: y - y0 })) }),
  };
}

/** Each wall, turned so that the room is on its left. */
function wallEdges(sides: readonly Side[]): Segment[] {
  const edges = edgesOf(cornersOf(sides));
  return windingOf(sides) === 'left' ? edges : edges.map(({ from, to }) => ({ from: to, to: from }));
}

/** The ceiling over a closed walk, with its vaults taken out. `flatEdges` bound what is left. */
export function overWalk(walk: readonly Side[], wanted: Room['vaults'], names: readonly string[] = []) {
  const sides = closedExactly(walk);
  const walls = wallEdges(sides);
  const faults: FieldError[] = [];
  let flatEdges = walls;

  const vaults = wanted.flatMap(({ wall: number, rise, length }, at): Vault | [] => {
    const refuse = (field: string, message: string): [] => (
      faults.push({ path: `vaults.${at}.${field}`, message }),
      []
    );
    const [wall, name] = [walls[number - 1], wallName(names[number - 1] ?? '', number - 1)];
    if (!wall) return refuse('wall', `From wall: the outline has no wall ${number}`);
    const most = depthFrom(wall, flatEdges);
    if (!most) return refuse('wall', `From wall: ${name} is under another vault`);
    if (length?.gt(most + TAPE_SLACK))
      return refuse(
        'length',
        `Ridge length is more than the ${formatLength(onTape(most), 16)} that is clear from ${name}`,
      );

    const depth = length?.lt(most - TAPE_SLACK) ? length.valueOf() : most;
    const corners = rectangleOn(wall, depth);
    flatEdges = without(flatEdges, corners);
    const far = walls.findIndex(
      ({ from, to }) => Math.max(distance(from, corners[2]), distance(to, corners[3])) <= TAPE_SLACK,
    );
    return {
      length: onTape(depth),
      width: onTape(distance(wall.from, wall.to)),
      rise,
      gables: far < 0 ? [number - 1] : [number - 1, far],
      openEnd: far < 0,
      corners,
    };
  });

  const flats = piecesOf(flatEdges).map((corners) =>
    flatOver(squareToJoists(corners, sides), vaults.length ? areaInside(corners) : areaOf(sides)),
  );
  return { flats, vaults, faults, walls, flatEdges };
}

const overWalls = onceEach((room: Room): Ceilings => {
  const { sides: walk } = walkOf(room);
  const slope = room.vaults.length ? undefined : slopeOver(room, walk);
  if (!slope)
    return overWalk(
      walk,
      room.vaults,
      room.walls.map(({ name }) => name),
    );
  const sides = closedExactly(walk);
  const corners = wallEdges(sides).map(({ from }) => onSlope(slope, from));
  const flat = flatOver(squareToJoists(corners, sides), areaOf(sides).mul(slope.stretch));
  return { flats: [{ ...flat, slope }], vaults: [], faults: [] };
});

/** The ceilings that have a shape. The walk must close when they follow it. */
export function ceilingsOf(room: Room): Ceilings {
  const { ceilingShape, ceilingLength, ceilingWidth } = room;
  if (room.mode === 'room' && room.ceiling) return rectangle(room.length, room.width, room.rise, [1, 3]);
  if (ceilingShape === 'outline') return overWalls(room);
  if (ceilingShape !== 'flat' && ceilingShape !== 'vaulted') return { flats: [], vaults: [], faults: [] };
  return rectangle(ceilingLength, ceilingWidth, ceilingShape === 'vaulted' ? room.ceilingRise : null, []);
}

/** Where one more vault fits best: the largest whose ridge runs the longer way. Counted from 0, or -1 for nowhere. */
export function wallForVault(walk: readonly Side[], vaults: Room['vaults']): number {
  const { walls, flatEdges } = overWalk(walk, vaults);
  const merits = walls.map((wall) => {
    const [span, depth] = [distance(wall.from, wall.to), depthFrom(wall, flatEdges)];
    return Math.round(span * depth) * (depth >= span ? 1 : 0.001);
  });
  return Math.max(...merits) > 0 ? merits.indexOf(Math.max(...merits)) : -1;
}
