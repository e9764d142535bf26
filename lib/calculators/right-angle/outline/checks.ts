import type Fraction from 'fraction.js';

import { distance, leftOf } from '@/lib/drawing/geometry';
import type { Form } from '@/lib/forms/fields';
import { itemsAt, type Changes } from '@/lib/forms/form';
import { fromFloat, ZERO } from '@/lib/measure/exact';

import type { CheckInput } from '../fields';
import { errorIn, type Shift, type Verdict } from '../judging';
import type { Ruler } from '../ruler';
import type { Step } from './order';
import { crossing } from './pairs';
import { spotOf, type Stake } from './stakes';

export type StakeVerdict = Exclude<Verdict, 'unproven'>;

export type StakeCheck = {
  stake: Stake;
  readings: { from: Stake; reading: Fraction; off: Fraction }[];
  verdict: StakeVerdict;
  /** `along` is toward B's end of the baseline, and `across` to the left of it. Null when there is none to make. */
  move: Shift | null;
  /** A stake that it was pulled from is out itself, so these readings can't say how to move it. */
  waitsFor: Stake | null;
};

const spotsOf = (stakes: Stake[]) => stakes.map(spotOf).join(' ');

/** Where the readings put the stake, or null when two tapes of those lengths can't meet. */
function placeByReadings({ at }: Stake, [first, second]: StakeCheck['readings']) {
  if (!first) return null;
  if (!second)
    return { x: first.from.at.x + Math.sign(at.x - first.from.at.x) * first.reading.valueOf(), y: 0 };
  const [p, q] = [first.from.at, second.from.at];
  const [one, other, apart] = [first.reading.valueOf(), second.reading.valueOf(), distance(p, q)];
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
  ruler: Ruler,
  tolerance: Fraction,
): StakeCheck[] {
  const named = new Map(stakes.map((stake) => [stake.name, stake]));
  const latest = new Map(inputs.map((input) => [input.stake, input]));
  const judged = steps.flatMap(({ stake, pulls }) => {
    const input = latest.get(stake.name);
    if (!input) return [];
    const from = input.from
      ? input.from.split(',').flatMap((name) => named.get(name) ?? [])
      : pulls.map((pull) => pull.from);
    const readings = from.flatMap((anchor, at) => {
      const reading = [input.first, input.second][at];
      return reading
        ? { from: anchor, reading, off: errorIn(ruler, fromFloat(distance(anchor.at, stake.at)), reading) }
        : [];
    });
    const moved = input.spot && input.spot !== spotsOf([stake, ...from]);
    if (moved || readings.length !== pulls.length || new Set([stake, ...from]).size <= from.length) return [];
    return { stake, readings, ...judge(stake, readings, ruler, tolerance) };
  });
  const out = new Set(judged.flatMap(({ stake, verdict }) => (verdict === 'out' ? stake : [])));
  return judged.map((check) => {
    const waitsFor = check.readings.find(({ from }) => out.has(from))?.from ?? null;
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
  kept: StakeCheck[],
  { stake, pulls }: Step,
  [first = '', second = '']: string[],
): Changes {
  const from = pulls.map((pull) => pull.from);
  const check = {
    stake: stake.name,
    from: from.map(({ name }) => name).join(),
    spot: spotsOf([stake, ...from]),
    first,
    second,
  };
  const counted = new Map(kept.map((one) => [one.stake.name, one]));
  const others = itemsAt(form, 'checks').flatMap((item): Form[] => {
    const other = item.stake !== stake.name && counted.get(String(item.stake));
    if (!other) return [];
    return [other.waitsFor === stake ? { ...item, spot: ANCHOR_MOVED } : item];
  });
  return { checks: [...others, check] };
}

export const withoutCheck = (form: Form, { name }: Stake): Changes => ({
  checks: itemsAt(form, 'checks').filter(({ stake }) => stake !== name),
});

export const isWrong = ({ verdict }: StakeCheck): boolean => verdict === 'out' || verdict === 'conflict';

const WORST_FIRST = ['conflict', 'out', 'within', 'square'] as const;

/** The layout is as good as its worst stake. */
export const worstOf = (checks: StakeCheck[]): StakeVerdict | undefined =>
  WORST_FIRST.find((verdict) => checks.some((check) => check.verdict === verdict));
