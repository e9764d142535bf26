import { refuse, type Refusal } from '@/lib/calculation/definition';
import { leg, seenFrom } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';

import { FIELDS, type RightAngleInput } from '../fields';
import type { Ruler } from '../ruler';
import { SAME_SPOT, type Baseline, type Stake, type StakedOutline } from './stakes';

/** The lot line that AB faces. Its first pin is at A's end. */
export type Lot = {
  pins: Baseline;
  /** The lesser of the two that were entered, in inches. */
  setback: number;
  /** How far each corner stands from the line. */
  distances: { corner: Stake; inches: number }[];
};

/** Null when the layout is not placed from a lot line. */
export function layOutLot(
  { pins, fromPin, setbackA, setbackB }: RightAngleInput,
  { corners, sides, inward }: StakedOutline,
  ruler: Ruler,
): Lot | Refusal | null {
  if (!pins && !fromPin && !setbackA && !setbackB) return null;
  const missing = (name: 'pins' | 'setbackA' | 'fromPin') =>
    refuse(name, `${FIELDS[name].label} is needed to place A and B from the lot line`);
  if (!pins) return missing('pins');
  if (!setbackA) return missing('setbackA');
  if (!fromPin) return missing('fromPin');

  const [atA, atB, AB] = [setbackA.valueOf(), (setbackB ?? setbackA).valueOf(), sides[0]?.to.x ?? 0];
  if (Math.abs(atB - atA) >= AB)
    return refuse('setbackB', `The two setbacks must differ by less than AB, which is ${ruler.read(AB)}`);
  const baselineOnLot = {
    from: { x: fromPin.valueOf(), y: inward * atA },
    to: { x: fromPin.valueOf() + leg(AB, atB - atA), y: inward * atB },
  };
  const pin = (name: string, x: number): Stake => ({
    name,
    kind: 'pin',
    at: seenFrom(baselineOnLot, { x, y: 0 }),
  });
  const ends: Baseline = [pin('Pin 1', 0), pin('Pin 2', pins.valueOf())];

  const distances = corners.map((corner) => ({ corner, inches: inward * onLot(ends, corner.at).y }));
  const over = distances.find(({ inches }) => inches < -SAME_SPOT);
  return over
    ? refuse('setbackA', `That puts corner ${over.corner.name} ${ruler.read(over.inches)} over the lot line`)
    : { pins: ends, setback: Math.min(atA, atB), distances };
}

/** From the first pin, with the second along x. */
export const onLot = ([first, second]: Baseline, point: Point): Point =>
  seenFrom({ from: first.at, to: second.at }, point);
