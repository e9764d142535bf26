import { distance, leftOf } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';

import {
  crossing,
  extraAt,
  hasDrifted,
  onString,
  weighPair,
  type Anchor,
  type Pair,
  type Site,
} from './pairs';

/** A stake to pull from, with the extra ones that must be set to have it. An extra with no `from` is on the string. */
export type Support = { anchor: Anchor; from?: Pair['from']; needs: Support[] };

// In marks of the tape. A misread grows with each row of stakes, and past this only a longer tape will do.
const MOST_DOUBT = 4;
const MOST_ROWS = 3;
const SPOTS_PER_TAPE = 4;
/** In inches, from every other stake. */
const ELBOW_ROOM = 24;

type Supported = Pair & Pick<Support, 'needs'>;

function extra(anchor: Anchor, pair?: Supported): Support {
  const support: Support = { anchor, from: pair?.from, needs: [...(pair?.needs ?? [])] };
  support.needs.push(support);
  return support;
}

/** Evenly spaced whole feet across these values. They span a tape at the least, so that a narrow lot has good angles. */
function spread(values: number[], tape: number): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(high - low, tape);
  const count = Math.ceil((span / tape) * SPOTS_PER_TAPE);
  return Array.from(
    { length: count + 1 },
    (_, at) => Math.round(((low + high) / 2 + span * (at / count - 0.5)) / 12) * 12,
  );
}

/** The good pair that takes the fewest extra stakes, and then the surest. */
function supportFor(site: Site, tape: number, target: Point, all: Support[]) {
  const inReach = all.filter(({ anchor }) => distance(anchor.stake.at, target) <= tape);
  let best: Supported | undefined;
  for (const [at, other] of inReach.entries()) {
    for (const one of inReach.slice(0, at)) {
      const needs = one.needs.concat(other.needs.filter((need) => !one.needs.includes(need)));
      if (best && needs.length > best.needs.length) continue;
      const toBeat = needs.length === best?.needs.length ? best.cost : Infinity;
      const pair = weighPair(site, target, one.anchor, other.anchor, toBeat);
      if (pair && !pair.flaw && pair.doubt <= MOST_DOUBT * site.step && !hasDrifted(pair, target))
        best = { ...pair, needs };
    }
  }
  return best;
}

/**
 * Extra stakes that bring a far one within a short tape's reach, in the order to set them: some on the baseline's
 * string, and then rows across the lot. Each stands where two whole-foot pulls cross, so it adds no rounding.
 */
export function bridgeTo(
  site: Site,
  target: Point,
  anchors: Anchor[],
  stakes: Point[],
): Support[] | undefined {
  const { tape } = site;
  if (tape === null) return undefined;
  const taken = [...stakes, ...anchors.map(({ stake }) => stake.at)];
  const isFree = (spot: Point) => taken.every((at) => distance(at, spot) >= ELBOW_ROOM);
  const along = (axis: keyof Point) =>
    spread(
      stakes.map((at) => at[axis]),
      tape,
    );

  const onBaseline = along('x').map((x) => ({ x, y: 0 }));
  const supports: Support[] = [
    ...anchors.map((anchor) => ({ anchor, needs: [] })),
    ...onBaseline.filter(isFree).map((at) => extra(onString(site, extraAt(at)))),
  ];
  const spots = new Set(along('y').flatMap((y) => onBaseline.map(({ x }) => ({ x, y }))));
  for (let rows = MOST_ROWS; ; rows--) {
    const found = supportFor(site, tape, target, supports);
    if (found || !rows) return found?.needs;
    const before = [...supports];
    for (const spot of spots) {
      const pair = distance(spot, target) < rows * tape && supportFor(site, tape, spot, before);
      if (!pair) continue;
      spots.delete(spot);
      const [p, q] = [pair.from[0].stake.at, pair.from[1].stake.at];
      const inFeet = (from: Point) => Math.round(distance(from, spot) / 12) * 12;
      const at = crossing(p, q, [inFeet(p), inFeet(q)], leftOf(p, q, spot));
      const pulled = isFree(at) && weighPair(site, at, ...pair.from);
      if (pulled && !pulled.flaw) supports.push(extra({ ...pulled, stake: extraAt(at) }, pair));
    }
  }
}
