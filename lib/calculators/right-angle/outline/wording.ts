import { formatCount } from '@/lib/measure/format';

import { leftOf } from '../geometry';
import { listed, offWords, shiftWords, VERDICT_WORDS } from '../judging';
import { worstOf, type StakeCheck } from './checks';
import type { Pull, Step } from './order';
import type { Flaw } from './pairs';
import type { PierRow } from './piers';
import type { StakePlan } from './plan';
import { SAME_SPOT, type Stake } from './stakes';

const BASELINE = { base: 'AB', end: 'B' };

export function stakeTitle({ name, kind }: Stake, { house }: StakePlan): string {
  if (name === 'B') return house ? 'Wall marks A and B' : 'Baseline A and B';
  return `${{ corner: 'Corner', pier: 'Pier', offset: 'Offset', line: 'Extra stake' }[kind]} ${name}`;
}

export const pullWords = ({ ruler }: StakePlan, pulls: Pull[]): string =>
  pulls.map(({ from, length }) => `${ruler.read(length)} from ${from.name}`).join(', ');

/** Two tapes cross in two places, so this says which. */
export function placeWords({ house, sides }: StakePlan, { stake, pulls: [first, second] }: Step): string {
  if (!first) return '';
  if (stake.name === 'B')
    return house ? 'Mark both on the wall.' : 'Drive both, and run a string between them.';
  if (!second) {
    const inside = stake.at.x > 0 && stake.at.x < (sides[0]?.to.x ?? 0);
    return `On the line through A and B, ${inside ? 'toward' : 'away from'} ${first.from.name === 'A' ? 'B' : 'A'}.`;
  }
  const left = leftOf(first.from.at, second.from.at, stake.at);
  return Math.abs(left) < SAME_SPOT
    ? `In line with ${first.from.name} and ${second.from.name}.`
    : `On your ${left > 0 ? 'left' : 'right'}, facing from ${first.from.name} to ${second.from.name}.`;
}

const FLAW_WORDS: Record<Flaw, string> = {
  angle: 'poor angle',
  tape: 'tape too short',
  house: 'house in the way',
  drift: 'errors add up',
};

/** The pulls from A and B, where better ones took their place, in parts that must each stay on one line. */
export const passedOverParts = (plan: StakePlan, { passedOver }: Step): string[] =>
  passedOver
    ? [
        ...passedOver.pulls.map((pull, at) => `${at ? '' : '('}${pullWords(plan, [pull])}${at ? ':' : ','}`),
        `${FLAW_WORDS[passedOver.flaw]}.)`,
      ]
    : [];

/** Why the best pulls that there are for these stakes are still not good. */
export const flawWords = ({ choices }: StakePlan, flaw: Flaw, names: string): string =>
  ({
    tape: `Your ${choices.tape}' tape can't reach ${names} from two stakes. Use a longer one.`,
    angle: `The tapes cross at a poor angle for ${names}. Check against the sides.`,
    drift: `Small errors add up on the way to ${names}. Use a longer tape if you can.`,
    house: `The house is in the way of a pull to ${names}. Measure along the sides instead.`,
  })[flaw];

export function flawWarnings(plan: StakePlan): string[] {
  return (['tape', 'angle', 'drift', 'house'] as const).flatMap((flaw) => {
    const names = plan.steps.filter((step) => step.flaw === flaw).map(({ stake }) => stake.name);
    return names.length ? flawWords(plan, flaw, fewOf(names)) : [];
  });
}

const fewOf = (names: string[]) =>
  listed(names.length > 5 ? [...names.slice(0, 4), `${names.length - 4} more`] : names);

export const readingWords = ({ ruler }: StakePlan, { readings }: StakeCheck): string =>
  `${readings.map(({ from, reading, off }) => `From ${from.name} ${ruler.write(reading)}, ${offWords(ruler, off)}`).join('. ')}.`;

/** What to do with one checked stake. */
export function moveWords(
  { ruler, checks }: StakePlan,
  { stake, verdict, move, readings }: StakeCheck,
): string {
  const { name, at } = stake;
  if (verdict === 'conflict') return `Two tapes of those lengths can't meet. Measure ${name} again.`;
  const loose = readings.find(({ from }) =>
    checks.some((other) => other.stake === from && other.verdict === 'out'),
  );
  if (loose) return `${loose.from.name} is out too. Move it first, then check ${name} again.`;
  if (!move) return `Leave ${name} where it is.`;
  const toLeft = move.across.gt(0);
  // For a stake on or beside the baseline, "away from AB" could be either way.
  const way =
    Math.abs(at.y) <= 12 + move.across.abs().valueOf()
      ? `to your ${toLeft ? 'left' : 'right'}, facing from A to B`
      : `${toLeft === at.y > 0 ? 'away from' : 'toward'} AB`;
  return `Move ${name} by ${shiftWords(ruler, move, BASELINE, way)}.`;
}

/** One verdict for the layout, which says "so far" until every corner and pier has been checked. */
export function layoutVerdict({ checks, steps }: StakePlan) {
  const verdict = worstOf(checks);
  if (!verdict) return null;
  const checked = new Set(checks.map(({ stake }) => stake));
  const unchecked = steps.filter(
    ({ stake }) =>
      (stake.kind === 'corner' || stake.kind === 'pier') && stake.name !== 'B' && !checked.has(stake),
  ).length;
  const count = unchecked
    ? `${checks.length} of ${checks.length + unchecked} stakes checked`
    : `${formatCount(checks.length, 'stake')} checked`;
  const good = verdict === 'square' || verdict === 'within';
  const worst = fewOf(checks.filter((check) => check.verdict === verdict).map(({ stake }) => stake.name));
  return {
    verdict,
    title: VERDICT_WORDS[verdict] + (good && unchecked ? ' so far' : ''),
    count,
    detail: good
      ? `${count}.`
      : `${count}. ${verdict === 'out' ? `Out of place: ${worst}.` : `Measure ${worst} again.`}`,
  };
}

export const rowTitle = ({ ruler }: StakePlan, { side, setback }: PierRow): string =>
  setback.equals(0) ? `Piers along ${side}` : `Piers ${ruler.write(setback)} in from ${side}`;

export const rowWords = ({ ruler }: StakePlan, { start, spacing, marks }: PierRow): string =>
  `${formatCount(marks.length, 'pier')}${spacing ? `, ${ruler.read(spacing)} on center` : ''}. Hook the tape at ${start}'s end and leave it there.`;
