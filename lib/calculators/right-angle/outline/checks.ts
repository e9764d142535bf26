import type Fraction from 'fraction.js';

import { distance, leftOf, offLine } from '@/lib/drawing/geometry';
import type { Form } from '@/lib/forms/fields';
import { itemsAt, type Changes } from '@/lib/forms/form';
import { fromFloat, ZERO } from '@/lib/measure/exact';

import { MAX_STEPS, type CheckInput } from '../fields';
import { errorIn, type Shift, type Verdict } from '../judging';
import type { Ruler } from '../ruler';
import { alongSlope, levelOf } from '../slope';
import type { Step } from './order';
import { crossing } from './pairs';
import { fallOf, slopeLength, type Ground } from './rods';
import { spotOf, type Stake } from './stakes';

export type StakeVerdict = Exclude<Verdict, 'unproven'>;

export type StakeCheck = {
  stake: Stake;
  /** A `reading` is along the slope where both ends have a rod reading. */
  readings: { from: Stake; reading: Fraction; level: Fraction; off: Fraction }[];
  verdict: StakeVerdict;
  /** `along` is toward B's end of the baseline, and `across` to the left of it. Null when there is none to make. */
  move: Shift | null;
  /** A stake that it was pulled from, at any remove, is out itself, so these readings can't say how to move it. */
  waitsFor: Stake | null;
  keepsTicks: boolean;
};

/** Changes when the plan moves any of the stakes, or when a rod reading changes what a tape should read. */
const spotsOf = (ground: Ground, stake: Stake, from: Stake[]) =>
  [
    ...[stake, ...from].map(spotOf),
    ...from.flatMap((anchor) => {
      const sloped = slopeLength(ground, anchor, stake);
      return sloped ? `${anchor.name}~${sloped.mul(16).round()}` : [];
    }),
  ].join(' ');

/** The stakes that this one was pulled from, and those that they were pulled from in turn. */
export function pulledFrom(steps: Step[], stake: Stake): Set<Stake> {
  const behind = new Set([stake]);
  for (const step of [...steps].reverse())
    if (behind.has(step.stake)) for (const { from } of step.pulls) behind.add(from);
  behind.delete(stake);
  return behind;
}

/** Where the readings put the stake, or null when two tapes of those lengths can't meet. */
function placeByReadings({ at }: Stake, [first, second]: StakeCheck['readings']) {
  if (!first || !distance(first.from.at, at)) return null;
  if (!second) return offLine(first.from.at, at, first.level.valueOf(), 0);
  const [p, q] = [first.from.at, second.from.at];
  const [one, other, apart] = [first.level.valueOf(), second.level.valueOf(), distance(p, q)];
  if (one + other < apart || Math.abs(one - other) > apart) return null;
  return crossing(p, q, [one, other], leftOf(p, q, at));
}

function judge(
  stake: Stake,
  readings: StakeCheck['readings'],
  ruler: Ruler,
  tolerance: Fraction,
): Pick<StakeCheck, 'verdict' | 'move'> {
  if (readings.every(({ off }) => off.equals(0))) return { verdict: 'square', move: null };
  const now = placeByReadings(stake, readings);
  if (!now) return { verdict: 'conflict', move: null };
  const [move] = [ruler.round, ruler.roundFinest]
    .map((round) => ({
      along: round(fromFloat(stake.at.x - now.x)),
      across: round(fromFloat(stake.at.y - now.y)),
    }))
    .filter(({ along, across }) => !along.equals(ZERO) || !across.equals(ZERO));
  const within = ruler.roundFinest(fromFloat(distance(now, stake.at))).lte(tolerance);
  return { verdict: within ? 'within' : 'out', move: move ?? null };
}

/** The latest check of each stake, in the order of work. One taken before the plan moved its stakes is left out. */
export function judgeChecks(
  inputs: CheckInput[],
  steps: Step[],
  stakes: Stake[],
  ground: Ground,
  tolerance: Fraction,
): StakeCheck[] {
  const { ruler } = ground;
  const named = new Map(stakes.map((stake) => [stake.name, stake]));
  const latest = new Map(inputs.map((input) => [input.stake, input]));
  const judged = steps.flatMap(({ stake, pulls }) => {
    const input = latest.get(stake.name);
    if (!input || stake.kind === 'pin') return [];
    const from = input.from
      ? input.from.split(',').flatMap((name) => named.get(name) ?? [])
      : pulls.map((pull) => pull.from);
    const readings = from.flatMap((anchor, at) => {
      const reading = [input.first, input.second][at];
      if (!reading) return [];
      const fall = fallOf(ground, anchor, stake);
      const wanted = alongSlope(fromFloat(distance(anchor.at, stake.at)), fall);
      return { from: anchor, reading, level: levelOf(reading, fall), off: errorIn(ruler, wanted, reading) };
    });
    const moved = input.spot && input.spot !== spotsOf(ground, stake, from);
    if (moved || readings.length !== pulls.length || new Set([stake, ...from]).size <= from.length) return [];
    return { stake, readings, keepsTicks: input.keepsTicks, ...judge(stake, readings, ruler, tolerance) };
  });
  const out = judged.flatMap(({ stake, verdict }) => (verdict === 'out' ? stake : []));
  return judged.map((check) => {
    const hooks = out.length ? check.readings.flatMap(({ from }) => [from, ...pulledFrom(steps, from)]) : [];
    const waitsFor = out.find((stake) => stake !== check.stake && hooks.includes(stake)) ?? null;
    return { ...check, waitsFor, move: waitsFor ? null : check.move };
  });
}

/** In place of a check's spot, which then matches no plan. */
const ANCHOR_MOVED = 'moved';

/**
 * The form with these readings as the stake's check, and without any that no longer count.
 * A stake that was out has been moved since, which spoils the readings that were pulled from it.
 */
export function withCheck(
  form: Form,
  plan: Ground & { steps: Step[]; checks: StakeCheck[] },
  { stake, pulls }: Step,
  [first = '', second = '']: string[],
): Changes {
  const from = pulls.map((pull) => pull.from);
  const check = {
    stake: stake.name,
    from: from.map(({ name }) => name).join(),
    spot: spotsOf(plan, stake, from),
    first,
    second,
  };
  const counted = new Map(plan.checks.map((one) => [one.stake.name, one]));
  const before = counted.get(stake.name);
  const wasOut = before?.verdict === 'out' && !before.waitsFor;
  const others = itemsAt(form, 'checks').flatMap((item): Form[] => {
    const other = item.stake !== stake.name && counted.get(String(item.stake));
    if (!other) return [];
    const isSpoiled = other.waitsFor === stake || (wasOut && pulledFrom(plan.steps, other.stake).has(stake));
    return [isSpoiled ? { ...item, spot: ANCHOR_MOVED } : item];
  });
  const moves = [...itemsAt(form, 'moves'), ...(wasOut ? [{ spot: spotOf(stake) }] : [])].slice(-MAX_STEPS);
  return { checks: [...others, check], moves };
}

export const withoutCheck = (form: Form, { name }: Stake): Changes => ({
  checks: itemsAt(form, 'checks').filter(({ stake }) => stake !== name),
});

export const isWrong = ({ verdict }: StakeCheck): boolean => verdict === 'out' || verdict === 'conflict';

const WORST_FIRST = ['conflict', 'out', 'within', 'square'] as const;

/** The layout is as good as its worst stake. */
export const worstOf = (checks: StakeCheck[]): StakeVerdict | undefined =>
  WORST_FIRST.find((verdict) => checks.some((check) => check.verdict === verdict));
