import type Fraction from 'fraction.js';

import { squareFeet, ZERO } from '@/lib/measure/exact';

import { ceilingsOf, type Ceilings } from './ceilings';
import type { Room } from './room';
import { wallName } from './walk';

/** Inches. The top runs straight from `left` to `middle` to `right`. */
export type Face = { length: Fraction; left: Fraction; middle: Fraction; right: Fraction };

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

/** The walls that have a shape: a room's four, or those measured one by one. */
export function wallsOf(room: Room, ceilings = ceilingsOf(room)): Wall[] {
  if (room.mode === 'room') {
    const { length, width, height } = room;
    return [length, width, length, width].map((side, at) => ({
      ...levelFace(side, height),
      name: wallName('', at),
      middle: height.add(vaultRiseAt(ceilings, at, false) ?? ZERO),
      faces: 1,
    }));
  }
  return room.walls.map((wall, at) => {
    const { name, length, shape, peak, rise, rightHeight, bothFaces } = wall;
    const left = wall.height ?? room.height;
    const right = shape === 'raked' ? rightHeight : left;
    const middle =
      shape === 'raked'
        ? left.add(right).div(2)
        : (peak ?? left.add(rise ?? vaultRiseAt(ceilings, at, shape === 'gable') ?? ZERO));
    return { name: wallName(name, at), length, left, middle, right, faces: bothFaces ? 2 : 1 };
  });
}

export function heightAt({ length, left, middle, right }: Face, fromLeft: Fraction): Fraction {
  const fromMiddle = fromLeft.div(length).mul(2).sub(1);
  return middle.add((fromMiddle.lt(0) ? left : right).sub(middle).mul(fromMiddle.abs()));
}

/** The height of a face's lowest point between two places. */
export function headroom(face: Face, from: Fraction, to: Fraction): Fraction {
  const [near, far] = [heightAt(face, from), heightAt(face, to)];
  return near.lt(far) ? near : far;
}

/** In square feet. */
export const faceArea = ({ length, left, middle, right }: Face): Fraction =>
  squareFeet(length, left.add(right).add(middle.mul(2)).div(4));

export const topOf = ({ left, middle, right }: Face): number =>
  Math.max(left.valueOf(), middle.valueOf(), right.valueOf());
