import { formatCount } from '@/lib/measure/format';

import { offWords, shiftWords, VERDICT_WORDS } from '../judging';
import { worstOf, type StakeCheck } from './checks';
import type { StakePlan } from './plan';
import { lineName, type Stake } from './stakes';
import { fewOf } from './wording';

const BASELINE = { base: 'AB', end: 'B' };
/** In inches. A stake is seldom knocked farther than this, but a foot mark is often misread. */
const LIKELY_KNOCK = 9;

export const readingWords = ({ ruler }: StakePlan, { readings }: StakeCheck): string =>
  `${readings.map(({ from, reading, off }) => `From ${from.name} ${ruler.write(reading)}, ${offWords(ruler, off)}`).join('. ')}.`;

/** What to do with one checked stake. */
export function moveWords({ ruler }: StakePlan, { stake, verdict, move, waitsFor }: StakeCheck): string {
  const { name, at } = stake;
  if (verdict === 'conflict') return `Two tapes of those lengths can't meet. Measure ${name} again.`;
  if (waitsFor)
    return `${name} was laid out from ${waitsFor.name}, which is out. Move ${waitsFor.name} first, then check both again.`;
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
export function moveCaution({ checks, baseline }: StakePlan, { verdict, move }: StakeCheck): string | null {
  if (verdict !== 'out' || !move) return null;
  if (Math.hypot(move.along.valueOf(), move.across.valueOf()) > LIKELY_KNOCK)
    return 'That is a long way. Read the tape again before you move it.';
  const severalOut = checks.filter((check) => check.verdict === 'out').length > 1;
  return severalOut && !checks.some(({ stake }) => stake === baseline[1])
    ? `The baseline may have moved, so check ${lineName(...baseline)} first.`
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
    .filter(
      (stake) =>
        stake.kind !== 'pin' && !checked.has(stake) && (stake.kind !== 'offset' || pulledFrom.has(stake)),
    );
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
