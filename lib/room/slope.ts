import type Fraction from 'fraction.js';

import type { Point } from '@/lib/drawing/scene';
import { hypotenuse } from '@/lib/measure/exact';
import { TAPE_SLACK } from '@/lib/measure/tape';
import { cornersOf, directionOf, headingsOf, type Side } from '@/lib/outline/outline';

import type { Room } from './room';

/** A ceiling in one plane that rises along a raked wall. `stretch` is its length for each inch of floor along `way`. */
export type Slope = { wall: number; way: Point; stretch: Fraction };

/** The walls of the walk whose two ends differ in height, counted from 0, with how much they differ. */
export const rakesOf = ({ walls, height }: Room, sides: readonly Side[]) =>
  walls.slice(0, sides.length).flatMap((wall, at) => {
    const rise = wall.shape === 'raked' && wall.rightHeight.sub(wall.height ?? height).abs();
    return rise && rise.gt(0) ? { wall: at, length: wall.length, rise } : [];
  });

/** The steepest slope that raked walls give from one end of the room to the other, as over a stair or under a shed roof. */
export function slopeOver(room: Room, sides: readonly Side[]): Slope | undefined {
  const [headings, corners, rakes] = [headingsOf(sides), cornersOf(sides), rakesOf(room, sides)];
  const slopes = rakes.flatMap(({ wall, length, rise }): Slope | [] => {
    const way = directionOf(headings[wall] ?? 0);
    const reach = corners.map(({ x, y }) => x * way.x + y * way.y);
    const raked = rakes
      .filter((other) => headings[other.wall] === headings[wall])
      .reduce((total, other) => total + other.length.valueOf(), 0);
    const runsThrough = raked + TAPE_SLACK >= Math.max(...reach) - Math.min(...reach);
    return runsThrough ? { wall, way, stretch: hypotenuse(length, rise).div(length) } : [];
  });
  return slopes.sort((a, b) => b.stretch.compare(a.stretch))[0];
}

/** A point of the floor, as it lies on the sloped ceiling over it. */
export function onSlope({ way, stretch }: Slope, { x, y }: Point): Point {
  const more = (x * way.x + y * way.y) * (stretch.valueOf() - 1);
  return { x: x + way.x * more, y: y + way.y * more };
}
