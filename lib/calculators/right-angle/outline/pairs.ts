import { distance, leftOf, offLine, partInFrame, triangulate } from '@/lib/drawing/geometry';
import type { Point, Segment, Size } from '@/lib/drawing/scene';

import type { Stake, StakedOutline } from './stakes';

/** What decides whether two pulls will do. Lengths are in inches. */
export type Site = {
  tape: number | null;
  /** Pulls are rounded to this. */
  step: number;
  house: House | null;
  /** Each stake takes its surest pair, even where the baseline's ends would do. */
  surestPairs?: boolean;
  /** Its length. Points are from its first stake, with its second along x. */
  baseline: number;
};

/** It stands behind AB, where y has the sign of `side`. */
type House = Size & { side: number };

/** A stake that is set. `doubt` is its likely error, and `lands` is where its rounded pulls put it. */
export type Anchor = { stake: Stake; doubt: number; lands: Point };

export type Flaw = 'house' | 'angle' | 'tape';

/** Two stakes to pull from. The lowest `cost` is the best, and any flaw outweighs any doubt. */
export type Pair = Omit<Anchor, 'stake'> & { from: [Anchor, Anchor]; flaw: Flaw | null; cost: number };

// Under 30° or over 150°, a misread moves the stake more than twice as far as it would at 90°.
const GOOD_SINE = 0.5 - 1e-9;
// Under about 10°, the tapes hardly fix it at all, which is worse than finding a longer tape.
const USELESS_SINE = 0.17;
const COST = { angle: 100, tape: 1e4, useless: 1e6, house: 1e8 };

const toMark = ({ step }: Site, length: number) => Math.round(length / step) * step;

export function onString(site: Site, stake: Stake): Anchor {
  const { x } = stake.at;
  const hook = x > site.baseline / 2 ? site.baseline : 0;
  const lands = { x: toMark(site, hook) + toMark(site, x - hook), y: 0 };
  return { stake, doubt: x === 0 ? 0 : site.step / 2, lands };
}

/** It takes its name once all the work is in order. */
export const extraAt = (at: Point): Stake => ({ name: '', kind: 'extra', at });

/** In inches. */
const MOST_DRIFT = 1 / 4;

export const hasDrifted = ({ lands }: Pair, target: Point): boolean => distance(lands, target) > MOST_DRIFT;

/** In inches. A line this near to a wall runs along it, not through it. */
const GRAZE = 1;

function partInHouse(house: House, { from, to }: Segment, inset = 0): Segment | null {
  const inside = ({ x, y }: Point) => ({ x: x - inset, y: y * house.side - GRAZE });
  return partInFrame({ from: inside(from), to: inside(to) }, { ...house, width: house.width - 2 * inset });
}

/** The house is taken to be as wide as its wall, and to run straight back until the outline passes behind it. */
export function houseBehind({ sides, inward }: StakedOutline): House {
  const endless = { width: sides[0]?.to.x ?? 0, height: 1e6, side: -inward };
  const behind = sides.flatMap((side) => partInHouse(endless, side, GRAZE) ?? []);
  return {
    ...endless,
    height: Math.min(endless.height, ...behind.flatMap(({ from, to }) => [from.y, to.y])) - GRAZE,
  };
}

/** Where two tapes meet, on the same side of their stakes as `near`. */
export function crossing(one: Point, other: Point, lengths: [number, number], near: number): Point {
  const { x, y } = triangulate(distance(one, other), ...lengths);
  return offLine(one, other, x, near < 0 ? -y : y);
}

/** Whether any pair with this anchor could cost less than `toBeat`. */
export function mayBeat(
  { tape, step }: Site,
  target: Point,
  { stake, doubt }: Anchor,
  toBeat: number,
): boolean {
  const outOfReach = tape !== null && distance(stake.at, target) > tape + step / 2;
  return (outOfReach ? COST.tape : 0) + Math.min(doubt, COST.angle / 2) < toBeat;
}

/** Null when it can't cost less than `toBeat`, which most pairs show before the costly part. */
export function weighPair(
  site: Site,
  target: Point,
  one: Anchor,
  other: Anchor,
  toBeat = Infinity,
): Pair | null {
  const [p, q] = [one.stake.at, other.stake.at];
  const [first, second] = [distance(p, target), distance(q, target)];
  const area = (p.x - target.x) * (q.y - target.y) - (p.y - target.y) * (q.x - target.x);
  const sine = Math.max(1e-4, Math.abs(area) / (first * second) || 0);
  const doubt = Math.sqrt(site.step ** 2 / 2 + one.doubt ** 2 + other.doubt ** 2) / sine;
  const over = site.tape === null ? 0 : Math.max(first, second) - site.tape - site.step / 2;
  let cost = Math.min(doubt, COST.angle / 2);
  if (sine < GOOD_SINE) cost += sine < USELESS_SINE ? COST.useless - sine : COST.angle - sine;
  if (over > 0) cost += COST.tape + over;
  if (cost >= toBeat) return null;

  const { house } = site;
  const blocked = house !== null && [p, q].some((from) => partInHouse(house, { from, to: target }));
  const lands = crossing(
    one.lands,
    other.lands,
    [toMark(site, first), toMark(site, second)],
    leftOf(p, q, target),
  );
  cost += Math.min(distance(lands, target), COST.angle / 4) + (blocked ? COST.house : 0);
  const flaw = blocked ? 'house' : over > 0 ? 'tape' : sine < GOOD_SINE ? 'angle' : null;
  return cost < toBeat ? { from: [one, other], doubt, lands, flaw, cost } : null;
}
