import type Fraction from 'fraction.js';

import { larger, smaller, squareFeet, ZERO } from '@/lib/measure/exact';

import { ceilingsOf, type Ceilings } from './ceilings';
import { isStairwell } from './conditions';
import type { Room } from './room';
import { wallName } from './walk';

export type Face = {
  /** All in inches. The top runs straight from `left` to `middle` to `right`, measured from the lowest point. */
  length: Fraction;
  left: Fraction;
  middle: Fraction;
  right: Fraction;
  /** Beside a stair: how far its bottom edge is above the lowest point, at each end. */
  bottom?: { left: Fraction; right: Fraction };
};

export type Wall = Face & { name: string; faces: 1 | 2 };

export const levelFace = (length: Fraction, height: Fraction): Face => ({
  length,
  left: height,
  middle: height,
  right: height,
});

/** The rise of the vault that a wall closes. A vault that is given by its size closes the walls marked as gables. */
export function vaultRiseAt({ vaults }: Ceilings, at: number, isGable: boolean): Fraction | undefined {
  return vaults.find(({ gables }) => gables.includes(at) || (isGable && !gables.length))?.rise;
}

/** A level top, with each end's height measured down from it. */
function stairFace(length: Fraction, left: Fraction, right: Fraction): Face {
  const top = larger(left, right);
  return {
    ...levelFace(length, top),
    ...(!left.equals(right) && { bottom: { left: top.sub(left), right: top.sub(right) } }),
  };
}

/** The walls that have a shape: a room's four, or those measured one by one. A stairwell's top end is wall 2. */
export function wallsOf(room: Room, ceilings = ceilingsOf(room)): Wall[] {
  if (room.mode === 'room') {
    const { length, width, height } = room;
    const atFoot = isStairwell(room) ? height.add(room.stairRise) : height;
    const faces = [
      stairFace(length, height, atFoot),
      levelFace(width, height),
      stairFace(length, atFoot, height),
      levelFace(width, atFoot),
    ];
    return faces.map((face, at) => ({
      ...face,
      name: wallName('', at),
      middle: face.middle.add(vaultRiseAt(ceilings, at, false) ?? ZERO),
      faces: 1,
    }));
  }
  return room.walls.map((wall, at) => {
    const { name, length, shape, peak, rise, rightHeight: right, bothFaces } = wall;
    const left = wall.height ?? room.height;
    const named = { name: wallName(name, at), faces: bothFaces ? 2 : 1 } as const;
    if (shape === 'stair') return { ...named, ...stairFace(length, left, right) };
    if (shape === 'raked') return { ...named, length, left, middle: left.add(right).div(2), right };
    const middle = peak ?? left.add(rise ?? vaultRiseAt(ceilings, at, shape === 'gable') ?? ZERO);
    return { ...named, ...levelFace(length, left), middle };
  });
}

export function heightAt({ length, left, middle, right }: Face, fromLeft: Fraction): Fraction {
  const fromMiddle = fromLeft.div(length).mul(2).sub(1);
  return middle.add((fromMiddle.lt(0) ? left : right).sub(middle).mul(fromMiddle.abs()));
}

/** The height of a face's lowest point between two places. */
export const headroom = (face: Face, from: Fraction, to: Fraction): Fraction =>
  smaller(heightAt(face, from), heightAt(face, to));

/** The height of the bottom edge's highest point between two places. */
export function stairHeight({ length, bottom }: Face, from: Fraction, to: Fraction): Fraction {
  if (!bottom) return ZERO;
  const { left, right } = bottom;
  return left.add(
    right
      .sub(left)
      .mul(right.gt(left) ? to : from)
      .div(length),
  );
}

/** In square feet. */
export function faceArea({ length, left, middle, right, bottom }: Face): Fraction {
  const meanTop = left.add(right).add(middle.mul(2)).div(4);
  return squareFeet(length, bottom ? meanTop.sub(bottom.left.add(bottom.right).div(2)) : meanTop);
}

export const topOf = ({ left, middle, right }: Face): number =>
  Math.max(left.valueOf(), middle.valueOf(), right.valueOf());
