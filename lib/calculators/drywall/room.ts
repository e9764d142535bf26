import type Fraction from 'fraction.js';

import { hypotenuse, squareFeet, ZERO } from '@/lib/measure/exact';

import type { RoomInput } from './fields';

/** Inches. The top runs straight from `left` to `middle` to `right`. */
export type Wall = {
  name: string;
  length: Fraction;
  left: Fraction;
  middle: Fraction;
  right: Fraction;
  faces: 1 | 2;
};

/** A vault's ridge runs the length, `rise` above the walls. */
export type Ceiling = { length: Fraction; width: Fraction; rise: Fraction | null };

export const wallName = (name: string, at: number): string => name.trim() || `Wall ${at + 1}`;

/** The walls that have a shape: a room's four, or those measured one by one. */
export function wallsOf(room: RoomInput): Wall[] {
  if (room.mode === 'room') {
    const { length, width, height, rise } = room;
    return [length, width, length, width].map((side, at) => ({
      name: wallName('', at),
      length: side,
      left: height,
      middle: at % 2 ? height.add(rise ?? ZERO) : height,
      right: height,
      faces: 1,
    }));
  }
  return room.walls.map(({ name, length, height, shape, peak, rightHeight, bothFaces }, at) => {
    const right = shape === 'raked' ? rightHeight : height;
    const middle = shape === 'gable' ? peak : height.add(right).div(2);
    return { name: wallName(name, at), length, left: height, middle, right, faces: bothFaces ? 2 : 1 };
  });
}

/** Null when there is no ceiling, or only its area is known. */
export function ceilingOf(room: RoomInput): Ceiling | null {
  if (room.mode === 'room')
    return room.ceiling ? { length: room.length, width: room.width, rise: room.rise } : null;
  if (room.ceilingShape !== 'flat' && room.ceilingShape !== 'vaulted') return null;
  const rise = room.ceilingShape === 'vaulted' ? room.ceilingRise : null;
  return { length: room.ceilingLength, width: room.ceilingWidth, rise };
}

export function heightAt({ length, left, middle, right }: Wall, fromLeft: Fraction): Fraction {
  const fromMiddle = fromLeft.div(length).mul(2).sub(1);
  return middle.add((fromMiddle.lt(0) ? left : right).sub(middle).mul(fromMiddle.abs()));
}

/** One face, in square feet. */
export const faceArea = ({ length, left, middle, right }: Wall): Fraction =>
  squareFeet(length, left.add(right).add(middle.mul(2)).div(4));

/** From the top of the wall to the ridge, along the rafter. */
export const slopeLength = (width: Fraction, rise: Fraction): Fraction => hypotenuse(width.div(2), rise);

export const ceilingArea = ({ length, width, rise }: Ceiling): Fraction =>
  squareFeet(length, rise ? slopeLength(width, rise).mul(2) : width);
