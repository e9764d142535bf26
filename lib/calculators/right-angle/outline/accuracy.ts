import { alongLine, distance, leftOf } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';
import { total } from '@/lib/lists';

import type { Step } from './order';
import { fallOf, type Ground } from './rods';
import type { Baseline, Stake } from './stakes';

// How far off each stake can land. Errors are small, so each one moves a stake in proportion to its size.

/** In inches: a tape or a rod that is read to 1/16" is up to this far off. */
const MISREAD = 1 / 32;

/** Stands for the rounding of the pulls as they are written, which is known and can't go the other way. */
const ROUNDING = 0;

/** What each source of error does at its worst, by the source's number. */
type Errors<Amount> = Map<number, Amount>;

/** One thing that holds a stake: how far the errors push it along `way`. */
type Hold = { way: Point; pushes: Errors<number> };

/** In inches. `inShape` leaves out the part that shifts or turns the whole outline, as errors from the lot's pins do. */
export type Miss = { onGround: number; inShape: number };

const WAYS_TRIED = 32;

const STILL = { x: 0, y: 0 };

const unit = (from: Point, to: Point): Point => {
  const length = distance(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
};

/** The farthest that the errors can add up to, in any direction. Under `small`, a rough figure that errs high will do. */
function reachOf(errors: Errors<Point>, small: number): number {
  const allOneWay = total([...errors.values()], ({ x, y }) => Math.sqrt(x * x + y * y));
  if (allOneWay < small) return allOneWay;
  let most = 0;
  for (let step = 0; step < WAYS_TRIED; step++) {
    const [cos, sin] = [Math.cos((step * Math.PI) / WAYS_TRIED), Math.sin((step * Math.PI) / WAYS_TRIED)];
    let reach = 0;
    for (const { x, y } of errors.values()) reach += Math.abs(x * cos + y * sin);
    most = Math.max(most, reach);
  }
  return most / Math.cos(Math.PI / WAYS_TRIED / 2);
}

/**
 * The stakes that can land past the tolerance, with every pull rounded as it is written and then misread, from stakes
 * that were set in the same way. The miss is infinite where the tapes don't fix the stake at all.
 * An extra stake's miss shows only in those that are pulled from it.
 */
export function unsureStakes(
  ground: Ground,
  steps: Step[],
  baseline: Baseline,
  tolerance: number,
): Map<Stake, Miss> {
  const errorsAt = new Map<Stake, Errors<Point>>();
  const misses = new Map<Stake, number>();
  let sources = ROUNDING;

  function carried(way: Point, ...shares: [Stake, number][]): Hold {
    const pushes: Errors<number> = new Map();
    for (const [stake, share] of shares)
      for (const [source, { x, y }] of errorsAt.get(stake) ?? [])
        pushes.set(source, (pushes.get(source) ?? 0) + share * (x * way.x + y * way.y));
    return { way, pushes };
  }

  const { step: mark } = ground.ruler;
  const roundingOf = (length: number) => Math.round(length / mark) * mark - length;

  /** With a fall, the crew may pull either the level length or the sloped one, which also takes two rod readings. */
  function pulled(from: Stake, stake: Stake, way = unit(from.at, stake.at)): Hold {
    const level = distance(from.at, stake.at);
    const fall = fallOf(ground, from, stake)?.valueOf() ?? 0;
    const sloped = Math.hypot(level, fall);
    const [stretch, rods] = fall ? [sloped / level, (2 * MISREAD * (fall + MISREAD)) / level] : [1, 0];
    const ends = [-1, 1].flatMap((sign) => [
      roundingOf(level) + sign * MISREAD,
      (roundingOf(sloped) + sign * MISREAD) * stretch + sign * rods,
    ]);
    const [least, most] = [Math.min(...ends), Math.max(...ends)];
    const { pushes } = carried(way, [from, 1]);
    pushes.set(ROUNDING, (pushes.get(ROUNDING) ?? 0) + (least + most) / 2).set(++sources, (most - least) / 2);
    return { way, pushes };
  }

  function holdsOn({ stake, pulls: [first, second], baseline: [start, end] }: Step): [Hold, Hold] {
    const hook = first?.from ?? start;
    if (second) return [pulled(hook, stake), pulled(second.from, stake)];
    const [way, along] = [unit(start.at, end.at), (at: Point) => alongLine(start.at, end.at, at)];
    const sign = along(stake.at) < along(hook.at) ? -1 : 1;
    const share = along(stake.at) / along(end.at);
    return [
      pulled(hook, stake, { x: sign * way.x, y: sign * way.y }),
      carried({ x: -way.y, y: way.x }, [start, 1 - share], [end, share]),
    ];
  }

  for (const step of steps) {
    const [one, other] = holdsOn(step);
    const sine = one.way.x * other.way.y - one.way.y * other.way.x;
    const errors: Errors<Point> = new Map();
    for (const source of new Set([...one.pushes.keys(), ...other.pushes.keys()])) {
      const [a, b] = [one.pushes.get(source) ?? 0, other.pushes.get(source) ?? 0];
      errors.set(source, {
        x: (a * other.way.y - b * one.way.y) / sine,
        y: (b * one.way.x - a * other.way.x) / sine,
      });
    }
    errorsAt.set(step.stake, errors);

    // Tapes swing in arcs, which shows when the miss is not small beside the triangle that they make.
    const [first, second] = step.pulls;
    const room = first && second ? Math.abs(leftOf(first.from.at, second.from.at, step.stake.at)) : Infinity;
    const reach = reachOf(errors, Math.min(0.8 * tolerance, room / 4));
    const miss = reach + reach ** 2 / room;
    const fromLostStake = step.pulls.some(({ from }) => misses.get(from) === Infinity);
    misses.set(step.stake, reach < room / 4 && !fromLostStake ? miss : Infinity);
  }

  function besideBaseline(stake: Stake): Errors<Point> {
    const [start, end] = baseline;
    const way = unit(start.at, end.at);
    const swings = carried({ x: -way.y, y: way.x }, [end, 1], [start, -1]).pushes;
    const [dx, dy] = [stake.at.x - start.at.x, stake.at.y - start.at.y];
    const errors: Errors<Point> = new Map();
    for (const source of new Set([...swings.keys(), ...(errorsAt.get(stake)?.keys() ?? [])])) {
      const [own = STILL, base = STILL] = [stake, start].map((one) => errorsAt.get(one)?.get(source));
      const turn = (swings.get(source) ?? 0) / distance(start.at, end.at);
      errors.set(source, { x: own.x - base.x + turn * dy, y: own.y - base.y - turn * dx });
    }
    return errors;
  }
  const isPlaced = misses.has(baseline[0]);
  return new Map(
    [...misses]
      .filter(([{ kind }, miss]) => kind !== 'extra' && miss > tolerance)
      .map(([stake, onGround]) => [
        stake,
        {
          onGround,
          inShape: isPlaced && onGround < Infinity ? reachOf(besideBaseline(stake), tolerance) : onGround,
        },
      ]),
  );
}
