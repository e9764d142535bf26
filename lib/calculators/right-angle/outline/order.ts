import { distance, offLine, seenFrom } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';

import { bridgeTo } from './bridge';
import {
  extraAt,
  hasDrifted,
  mayBeat,
  onString,
  weighPair,
  type Anchor,
  type Flaw,
  type Pair,
  type Site,
} from './pairs';
import type { Baseline, Stake } from './stakes';

export type Pull = { from: Stake; length: number };

/** One stake to set. One on the baseline's string takes one pull, along it; every other stake takes two. */
export type Step = {
  stake: Stake;
  baseline: Baseline;
  pulls: Pull[];
  /** What is still wrong with these pulls, when there are no better ones. */
  flaw: Flaw | null;
  /** The pulls from the baseline's ends, and why they gave way to better ones. */
  passedOver: { pulls: Pull[]; flaw: Flaw } | null;
};

/** `weighed` counts the anchors whose pairs have all been tried, and `hopefuls` are those that were worth it. */
type Waiting = { stake: Stake; fromBaseline: Pair; best: Pair; weighed: number; hopefuls: Anchor[] };

const pullsTo = ({ at }: Stake, from: Stake[]): Pull[] =>
  from.map((stake) => ({ from: stake, length: distance(stake.at, at) }));

/** A stake on the baseline's string is taped from the nearer end. */
export function stringStep(baseline: Baseline, stake: Stake): Step {
  const [start, end] = baseline;
  const hook = stake !== end && distance(end.at, stake.at) < distance(start.at, stake.at) ? end : start;
  return { stake, baseline, pulls: pullsTo(stake, [hook]), flaw: null, passedOver: null };
}

// In marks of the tape. Past this, errors have built up over too many stakes, as they do from a short baseline.
const MOST_DOUBT = 3;
// Work is bounded by count: a tape that is far too short fails for most stakes.
const MOST_FAILED_BRIDGES = 3;

/** Whole feet along the baseline from which a pull to this point is in reach, and well off square to it. */
function lineSpots({ tape, baseline }: Site, { x, y }: Point): number[] {
  const reach = Math.min(Math.abs(y), tape === null ? Infinity : Math.sqrt(Math.max(0, tape ** 2 - y ** 2)));
  const outside = (spot: number) => Math.max(0, -spot, spot - baseline);
  return [Math.ceil((x - reach) / 12) * 12, Math.floor((x + reach) / 12) * 12].sort(
    (a, b) => outside(a) - outside(b),
  );
}

/**
 * Takes the stakes as seen from the baseline, whose ends are called A and B here.
 * A stake is pulled from those wherever that will do. Of the other corners, the surest goes next,
 * so that errors build up least. `later` stakes follow the corners, and keep their own order where they can.
 */
function orderAlongX(site: Site, baseline: Baseline, corners: Stake[], later: Stake[]): Step[] {
  const [A, B] = baseline;
  const ends = [onString(site, A), onString(site, B)] as const;
  const anchors: Anchor[] = [...ends];
  const steps: Step[] = [stringStep(baseline, B)];

  const isSure = (pair: Pair | null) => pair?.flaw === null && pair.doubt <= MOST_DOUBT * site.step;

  const keepsBaseline = ({ fromBaseline }: Waiting) => !fromBaseline.flaw && !site.surestPairs;

  const waitingFor = (stakes: Stake[]): Waiting[] =>
    stakes.flatMap((stake) => {
      const fromBaseline = weighPair(site, stake.at, ...ends);
      return fromBaseline ? { stake, fromBaseline, best: fromBaseline, weighed: 2, hopefuls: [...ends] } : [];
    });

  function weighUpTo(one: Waiting, count: number): void {
    if (keepsBaseline(one)) return;
    for (const latest of anchors.slice(one.weighed, count)) {
      one.weighed++;
      if (!mayBeat(site, one.stake.at, latest, one.best.cost)) continue;
      const before = one.best;
      for (const earlier of one.hopefuls)
        one.best = weighPair(site, one.stake.at, earlier, latest, one.best.cost) ?? one.best;
      one.hopefuls.push(latest);
      if (one.best !== before)
        one.hopefuls = one.hopefuls.filter((anchor) => mayBeat(site, one.stake.at, anchor, one.best.cost));
    }
  }

  function set({ stake, best, fromBaseline }: Waiting): void {
    const passedOver =
      best !== fromBaseline && fromBaseline.flaw && !site.surestPairs
        ? { pulls: pullsTo(stake, [A, B]), flaw: fromBaseline.flaw }
        : null;
    steps.push({
      stake,
      baseline,
      pulls: pullsTo(
        stake,
        best.from.map((anchor) => anchor.stake),
      ),
      flaw: best.flaw,
      passedOver,
    });
    anchors.push({ stake, doubt: best.doubt, lands: best.lands });
  }

  function addExtra(anchor: Anchor, from?: Pair['from']): void {
    const { stake } = anchor;
    const step = stringStep(baseline, stake);
    steps.push(
      from
        ? {
            ...step,
            pulls: pullsTo(
              stake,
              from.map((one) => one.stake),
            ),
          }
        : step,
    );
    anchors.push(anchor);
  }

  /** Adds one or two stakes on the baseline's string, if that gives this stake a good pair. */
  function addLineStakes({ stake }: Waiting): boolean {
    const lineStake = (x: number) => onString(site, extraAt({ x, y: 0 }));
    const spots = lineSpots(site, stake.at).filter((x) =>
      anchors.every((anchor) => distance(anchor.stake.at, { x, y: 0 }) >= 12),
    );
    const added = [...spots.map((x) => [x]), spots]
      .map((xs) => xs.map(lineStake))
      .find((extra) =>
        extra.some((one) =>
          [...anchors, ...extra].some((other) => isSure(weighPair(site, stake.at, other, one))),
        ),
      );
    for (const anchor of added ?? []) addExtra(anchor);
    return added !== undefined;
  }

  let failedBridges = 0;
  function addBridge({ stake, best }: Waiting): boolean {
    if (failedBridges >= MOST_FAILED_BRIDGES || !(best.flaw || hasDrifted(best, stake.at))) return false;
    const bridge = bridgeTo(
      site,
      stake.at,
      anchors,
      [A, B, ...corners, ...later].map(({ at }) => at),
    );
    if (!bridge) failedBridges++;
    for (const { anchor, from } of bridge ?? []) addExtra(anchor, from);
    return bridge !== undefined;
  }

  function surest(waiting: Waiting[]): Waiting {
    const cheapest = () => {
      for (const one of waiting) weighUpTo(one, anchors.length);
      return waiting.reduce((one, other) => (other.best.cost < one.best.cost ? other : one));
    };
    const next = cheapest();
    if (isSure(next.best)) return next;
    // Line stakes for the farthest corner make a baseline long enough for the rest too.
    const farthestFirst = [...waiting].sort(
      (one, other) => distance(other.stake.at, A.at) - distance(one.stake.at, A.at),
    );
    const best = farthestFirst.some(addLineStakes) ? cheapest() : next;
    return addBridge(best) ? cheapest() : best;
  }

  function setAll(stakes: Stake[], ready: (one: Waiting) => boolean): void {
    const waiting = waitingFor(stakes);
    while (waiting.length) {
      const next = waiting.find(ready) ?? surest(waiting);
      set(next);
      waiting.splice(waiting.indexOf(next), 1);
    }
  }

  setAll(corners, keepsBaseline);
  const afterCorners = anchors.length;
  setAll(later, (one) => {
    weighUpTo(one, afterCorners);
    if (one.best.flaw) weighUpTo(one, anchors.length);
    return !one.best.flaw;
  });
  return steps;
}

/** Puts the stakes in an order in which each can be pulled from two that are already set. The first step is the baseline. */
export function orderWork(
  site: Omit<Site, 'baseline'>,
  baseline: Baseline,
  corners: Stake[],
  later: Stake[],
): Step[] {
  const [from, to] = [baseline[0].at, baseline[1].at];
  const onGround = new Map<Stake, Stake>();
  function seen(stake: Stake, at = seenFrom({ from, to }, stake.at)): Stake {
    const copy = { ...stake, at };
    onGround.set(copy, stake);
    return copy;
  }
  function real(stake: Stake): Stake {
    const found = onGround.get(stake) ?? { ...stake, at: offLine(from, to, stake.at.x, stake.at.y) };
    onGround.set(stake, found);
    return found;
  }
  const realPulls = (pulls: Pull[]) => pulls.map((pull) => ({ ...pull, from: real(pull.from) }));
  const length = distance(from, to);
  return orderAlongX(
    { ...site, baseline: length },
    [seen(baseline[0], { x: 0, y: 0 }), seen(baseline[1], { x: length, y: 0 })],
    corners.map((stake) => seen(stake)),
    later.map((stake) => seen(stake)),
  ).map(({ stake, pulls, flaw, passedOver }) => ({
    stake: real(stake),
    baseline,
    pulls: realPulls(pulls),
    flaw,
    passedOver: passedOver && { ...passedOver, pulls: realPulls(passedOver.pulls) },
  }));
}
