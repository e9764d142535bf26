import type Fraction from 'fraction.js';

import { refuse, type Refusal } from '@/lib/calculation/definition';
import { distance, offLine } from '@/lib/drawing/geometry';
import { ZERO } from '@/lib/measure/exact';
import type { Side } from '@/lib/outline/outline';

import { MAX_PIERS, type PierRowInput } from '../fields';
import type { Ruler } from '../ruler';
import { isInside, SAME_SPOT, sideName, type StakedOutline, type Stake } from './stakes';

export type PierRow = {
  side: string;
  /** The corner whose end of the side the marks run from. */
  start: string;
  setback: Fraction;
  /** On center. Null for a single pier. */
  spacing: Fraction | null;
  /** A pier that falls on a corner, or on a pier of an earlier row, is that stake. */
  marks: { stake: Stake; along: Fraction }[];
};

const TOO_MANY = `One layout takes at most ${MAX_PIERS} piers`;

export function layOutPiers(
  inputs: PierRowInput[],
  sides: readonly Side[],
  outline: StakedOutline,
  center: Stake | null,
  { write }: Ruler,
): { rows: PierRow[]; piers: Stake[] } | Refusal {
  const piers: Stake[] = [];
  const rows: PierRow[] = [];
  for (const [index, row] of inputs.entries()) {
    const path = (name: keyof PierRowInput) => `rows.${index}.${name}`;
    const at = row.side - 1;
    const [line, length, start] = [outline.sides[at], sides[at]?.length, outline.corners[at]];
    if (!line || !length || !start) return refuse(path('side'), 'Choose the side that this row runs along');
    const side = sideName(at, sides.length);
    const [setback, inset] = [row.setback ?? ZERO, row.inset ?? ZERO];
    const span = length.sub(inset.mul(2));
    if (span.lte(0))
      return refuse(path('inset'), `End inset must be under half of ${side}, which is ${write(length)}`);

    const bays = row.by === 'count' ? row.count - 1 : span.div(row.spacing).ceil().valueOf();
    if (bays >= MAX_PIERS) return refuse(path(row.by), TOO_MANY);
    const spacing = bays ? span.div(bays) : null;
    if (spacing?.lt(1)) return refuse(path(row.by), `That many piers don't fit along ${side}`);

    const marks: PierRow['marks'] = [];
    for (let bay = 0; bay <= bays; bay++) {
      // Each mark is worked from the end, so no rounding adds up.
      const along = spacing ? inset.add(spacing.mul(bay)) : length.div(2);
      const spot = offLine(line.from, line.to, along.valueOf(), setback.valueOf() * outline.inward);
      if (!isInside(outline, spot))
        return refuse(
          path('setback'),
          `A setback of ${write(setback)} from ${side} puts a pier outside the outline`,
        );
      const shared = [...outline.corners, ...(center ? [center] : []), ...piers].find(
        (other) => distance(other.at, spot) <= SAME_SPOT,
      );
      const stake: Stake = shared ?? { name: `P${piers.length + 1}`, kind: 'pier', at: spot };
      if (!shared) piers.push(stake);
      marks.push({ stake, along });
    }
    if (piers.length > MAX_PIERS) return refuse(path(row.by), TOO_MANY);
    rows.push({ side, start: start.name, setback, spacing, marks });
  }
  return { rows, piers };
}
