import type Fraction from 'fraction.js';

import { distance } from '@/lib/drawing/geometry';
import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { fromFloat } from '@/lib/measure/exact';

import { MAX_STEPS, type RightAngleInput } from '../fields';
import type { Ruler } from '../ruler';
import { alongSlope, fallBetween } from '../slope';
import { spotOf, type Stake } from './stakes';

/** The stakes that have a rod reading, with the tape that the pulls are read on. */
export type Ground = { rods: ReadonlyMap<Stake, Fraction>; ruler: Ruler };

/** A reading stays with its stake's place in the outline, as a corner's stays with its side. */
const rodSpot = (stake: Stake) =>
  stake.kind === 'pin' ? stake.name : spotOf({ ...stake, onLot: undefined });

/** A walked outline keeps a corner's reading with the side that starts there. Otherwise -1. */
const sideOf = (mode: unknown, corners: Stake[], stake: Stake) =>
  mode === 'outline' ? corners.indexOf(stake) : -1;

export function rodsAt(input: RightAngleInput, corners: Stake[], stakes: Stake[]): Ground['rods'] {
  const bySpot = new Map(input.rods.map(({ spot, rod }) => [spot, rod]));
  const rods = new Map<Stake, Fraction>();
  for (const stake of stakes) {
    const rod = input.sides[sideOf(input.mode, corners, stake)]?.rod ?? bySpot.get(rodSpot(stake));
    if (rod) rods.set(stake, rod);
  }
  return rods;
}

export function rodText(form: Form, corners: Stake[], stake: Stake): string {
  const side = sideOf(form.mode, corners, stake);
  if (side >= 0) return textAt(form, `sides.${side}.rod`);
  return textAt(itemsAt(form, 'rods').find(({ spot }) => spot === rodSpot(stake)) ?? {}, 'rod');
}

/** An empty reading removes it. Past the limit, the oldest go, which are of stakes that the plan no longer has. */
export function withRod(form: Form, corners: Stake[], stake: Stake, rod: string): Changes {
  const [side, spot] = [sideOf(form.mode, corners, stake), rodSpot(stake)];
  if (side >= 0) return { [`sides.${side}.rod`]: rod };
  const others = itemsAt(form, 'rods').filter((item) => item.spot !== spot);
  return { rods: rod ? [...others, { spot, rod }].slice(-MAX_STEPS) : others };
}

export const fallOf = ({ rods }: Ground, one: Stake, other: Stake): Fraction | null =>
  fallBetween(rods.get(one), rods.get(other));

/** What a tape reads along the slope between two stakes. Null where that is not known, or reads the same as level. */
export function slopeLength(ground: Ground, one: Stake, other: Stake): Fraction | null {
  const fall = fallOf(ground, one, other);
  if (!fall) return null;
  const level = fromFloat(distance(one.at, other.at));
  const sloped = alongSlope(level, fall);
  return ground.ruler.round(sloped).equals(ground.ruler.round(level)) ? null : sloped;
}
