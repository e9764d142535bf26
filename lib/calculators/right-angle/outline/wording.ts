import { leftOf } from '@/lib/drawing/geometry';
import { showField } from '@/lib/forms/read-field';
import { joinWithAnd } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';
import { TURN_FIELD } from '@/lib/outline/form';

import { offWords, shiftWords, VERDICT_WORDS } from '../judging';
import { worstOf, type StakeCheck } from './checks';
import type { Pull, Step } from './order';
import type { Flaw } from './pairs';
import type { PierRow } from './piers';
import type { Plot, StakePlan } from './plan';
import { SAME_SPOT, type Stake } from './stakes';

const BASELINE = { base: 'AB', end: 'B' };
/** In inches. A stake is seldom knocked farther than this, but a foot mark is often misread. */
const LIKELY_KNOCK = 9;

export function stakeTitle({ name, kind }: Stake, { house }: Plot): string {
  if (name === 'B') return house ? 'Marks A and B' : 'Stakes A and B';
  return `${{ corner: 'Corner', pier: 'Pier', offset: 'Offset', extra: 'Extra stake' }[kind]} ${name}`;
}

export const pullWords = ({ ruler }: Plot, pulls: Pull[]): string =>
  pulls.map(({ from, length }) => `${ruler.read(length)} from ${from.name}`).join(', ');

/** Two tapes cross in two places, so this says which. */
export function placeWords({ house, sides }: StakePlan, { stake, pulls: [first, second] }: Step): string {
  if (!first) return '';
  if (stake.name === 'B')
    return house ? 'Mark both on the house wall.' : 'Drive both, and string the baseline.';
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

export const fewOf = (names: string[]) =>
  joinWithAnd(names.length > 5 ? [...names.slice(0, 4), `${names.length - 4} more`] : names);

export const readingWords = ({ ruler }: StakePlan, { readings }: StakeCheck): string =>
  `${readings.map(({ from, reading, off }) => `From ${from.name} ${ruler.write(reading)}, ${offWords(ruler, off)}`).join('. ')}.`;

/** What to do with one checked stake. */
export function moveWords({ ruler }: StakePlan, { stake, verdict, move, waitsFor }: StakeCheck): string {
  const { name, at } = stake;
  if (verdict === 'conflict') return `Two tapes of those lengths can't meet. Measure ${name} again.`;
  if (waitsFor)
    return `${name} was pulled from ${waitsFor.name}, which is out. Move ${waitsFor.name} first, then check both again.`;
  if (!move) return `Leave ${name} where it is.`;
  const toLeft = move.across.gt(0);
  // For a stake on or beside the baseline, "away from AB" could be either way.
  const way =
    Math.abs(at.y) <= 12 + move.across.abs().valueOf()
      ? `to your ${toLeft ? 'left' : 'right'}, facing from A to B`
      : `${toLeft === at.y > 0 ? 'away from' : 'toward'} AB`;
  return `Move ${name} by ${shiftWords(ruler, move, BASELINE, way)}.`;
}

/** Why a move should wait for another look, or null. */
export function moveCaution({ checks }: StakePlan, { verdict, move }: StakeCheck): string | null {
  if (verdict !== 'out' || !move) return null;
  if (Math.hypot(move.along.valueOf(), move.across.valueOf()) > LIKELY_KNOCK)
    return 'That is a long way. Read the tape again before you move it.';
  const severalOut = checks.filter((check) => check.verdict === 'out').length > 1;
  return severalOut && !checks.some(({ stake }) => stake.name === 'B')
    ? 'The baseline may have moved, so check A to B first.'
    : null;
}

/**
 * One verdict for the layout. It says "so far" until every corner and pier has been checked, and every stake that
 * they were pulled from: from a wrong baseline, true pulls make a skewed layout.
 */
export function layoutVerdict({ checks, steps }: StakePlan) {
  const verdict = worstOf(checks);
  if (!verdict) return null;
  const checked = new Set(checks.map(({ stake }) => stake));
  const pulledFrom = new Set(steps.flatMap(({ pulls }) => pulls.map(({ from }) => from)));
  const unchecked = steps
    .map(({ stake }) => stake)
    .filter((stake) => !checked.has(stake) && (stake.kind !== 'offset' || pulledFrom.has(stake)));
  const count = unchecked.length
    ? `${checks.length} of ${checks.length + unchecked.length} stakes checked`
    : `${formatCount(checks.length, 'stake')} checked`;
  const names = (stakes: Stake[]) => fewOf(stakes.map(({ name }) => name));
  const worst = names(
    checks.flatMap((check) =>
      check.verdict === verdict && !(verdict === 'out' && check.waitsFor) ? check.stake : [],
    ),
  );
  const good = verdict === 'square' || verdict === 'within';
  const next = good
    ? unchecked.length > 0 && `Still to check: ${names(unchecked)}.`
    : verdict === 'out'
      ? `Out of place: ${worst}.`
      : `Measure ${worst} again.`;
  return {
    verdict,
    title: VERDICT_WORDS[verdict] + (good && unchecked.length ? ' so far' : ''),
    count,
    detail: next ? `${count}. ${next}` : `${count}.`,
  };
}

export const proofWords = ({ ruler, tolerance, proofs, choices }: StakePlan): string =>
  `Tape each of these${
    proofs.diagonals.some(({ length }) => length > Number(choices.tape) * 12)
      ? ', along a string where your tape is short'
      : ''
  }. If one is off by more than ${ruler.write(tolerance)}, check the stakes at its ends.`;

/** `48', then left`. */
export const sideWords = (length: string, turn: string): string =>
  `${length}, then ${showField(TURN_FIELD, turn).toLowerCase()}`;

export const rowTitle = ({ ruler }: StakePlan, { side, setback }: PierRow): string =>
  setback.equals(0) ? `Piers along ${side}` : `Piers ${ruler.write(setback)} in from ${side}`;

export function rowWords({ ruler }: StakePlan, { side, start, setback, spacing, marks }: PierRow): string {
  const hook = setback.equals(0)
    ? `Hook the tape on ${start}`
    : `Run a string ${ruler.write(setback)} in from ${side}. Hook the tape on it, even with ${start},`;
  return `${formatCount(marks.length, 'pier')}${spacing ? `, ${ruler.read(spacing)} on center` : ''}. ${hook} and read every mark from there.`;
}
