import type Fraction from 'fraction.js';

import { refuse, type Refusal } from '@/lib/calculation/definition';
import { between, distance, edgesOf, leftOf, offLine } from '@/lib/drawing/geometry';
import type { Point, Segment } from '@/lib/drawing/scene';

import type { RightAngleInput } from '../fields';
import type { Ruler } from '../ruler';
import { distanceToSide, SAME_SPOT, sideName, type StakedOutline, type Stake } from './stakes';

/** Lines parallel to the sides, and a stake where each two meet. At a house they end on the wall. */
export type Offset = { name: string; by: Fraction; way: 'out' | 'in'; stakes: Stake[] };

function meeting(before: Segment, after: Segment): Point {
  const [start, end] = [before.from, before.to].map((point) => leftOf(after.from, after.to, point));
  if (start === undefined || end === undefined || Math.abs(start - end) < SAME_SPOT) return after.from;
  return between(before.from, before.to, start / (start - end));
}

/** `suffix` follows a corner's letter in the name of its stake. */
function layOutOffset(
  { corners, sides, inward, house }: StakedOutline,
  { name, by, way, path }: Omit<Offset, 'stakes'> & { path: string },
  suffix: string,
  { write }: Ruler,
): Offset | Refusal {
  const widthAt = (side: number) => (house && side === 0 ? 0 : by.valueOf());
  const lines = sides.map(({ from, to }, at) => {
    const left = widthAt(at) * (way === 'in' ? inward : -inward);
    return { from: offLine(from, to, 0, left), to: offLine(from, to, distance(from, to), left) };
  });
  const stakes = lines.map((line, at): Stake => ({
    name: `${corners[at]?.name} ${suffix}`,
    kind: 'offset',
    at: meeting(lines.at(at - 1) ?? line, line),
  }));

  const runsBackward = edgesOf(stakes).findIndex(({ from: start, to: end }, at) => {
    const { from, to } = sides[at] ?? { from: start.at, to: end.at };
    return (end.at.x - start.at.x) * (to.x - from.x) + (end.at.y - start.at.y) * (to.y - from.y) <= SAME_SPOT;
  });
  const crowded = sides.findIndex((side, at) =>
    stakes.some((stake) => distanceToSide(side, stake.at) < widthAt(at) - SAME_SPOT),
  );
  const lost = runsBackward >= 0 ? runsBackward : crowded;
  return lost < 0
    ? { name, by, way, stakes }
    : refuse(
        path,
        `At ${write(by)}, the offset lines run into each other by side ${sideName(lost, sides.length)}. Use a smaller offset`,
      );
}

/** The first offset to each side has stakes such as "A out", and the next "A out 2". */
export function layOutOffsets(
  input: RightAngleInput,
  outline: StakedOutline,
  ruler: Ruler,
): Offset[] | Refusal {
  const { offset, offsetTo, offsetName } = input;
  const offsets: Offset[] = [];
  for (const wanted of [
    ...(offset?.gt(0) ? [{ name: offsetName, by: offset, way: offsetTo, path: 'offset' }] : []),
    ...input.offsets.map((more, at) => ({ ...more, path: `offsets.${at}.by` })),
  ]) {
    const { by, way, path } = wanted;
    const sameWay = offsets.filter((other) => other.way === way);
    if (sameWay.some((other) => other.by.equals(by)))
      return refuse(path, `Another offset is already ${ruler.write(by)} ${way}side`);
    const laid = layOutOffset(outline, wanted, sameWay.length ? `${way} ${sameWay.length + 1}` : way, ruler);
    if ('errors' in laid) return laid;
    offsets.push(laid);
  }
  return offsets;
}
