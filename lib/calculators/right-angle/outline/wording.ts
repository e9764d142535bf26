import { alongLine, distance, leftOf } from '@/lib/drawing/geometry';
import { joinWithAnd } from '@/lib/lists';
import { fromFloat } from '@/lib/measure/exact';
import { turnWords } from '@/lib/outline/form';
import type { Turn } from '@/lib/outline/outline';

import type { Miss } from './accuracy';
import type { Pull, Step } from './order';
import type { Flaw } from './pairs';
import type { StakePlan } from './plan';
import type { Plot } from './plot';
import { slopeLength } from './rods';
import { SAME_SPOT, type Stake } from './stakes';

export function stakeTitle(stake: Stake, { house, lot, baseline, offsets }: Plot): string {
  const { name, kind } = stake;
  if (kind === 'pin') return 'Lot pins';
  if (kind === 'center') return name;
  if (!lot && stake === baseline[1])
    return name === 'A' ? 'Center and A' : `${house ? 'Marks' : 'Stakes'} A and B`;
  const offset = offsets.find(({ stakes }) => stakes.includes(stake));
  if (offset?.name) return `${offset.name}: ${name}`;
  return `${{ corner: 'Corner', pier: 'Pier', offset: 'Offset', extra: 'Extra stake' }[kind]} ${name}`;
}

/** To follow a level length. Empty where the slope is not known, or changes nothing. */
export function slopeWords(plan: StakePlan, from: Stake, to: Stake): string {
  const sloped = slopeLength(plan, from, to);
  return sloped ? ` (${plan.ruler.read(sloped)} on the slope)` : '';
}

export const levelPullWords = ({ ruler }: Plot, { from, length }: Pull): string =>
  `${ruler.read(length)} from ${from.name}`;

export const pullWords = (plan: StakePlan, { stake, pulls }: Step): string =>
  pulls.map((pull) => levelPullWords(plan, pull) + slopeWords(plan, pull.from, stake)).join(', ');

function baselineWords({ house }: StakePlan, { kind, name }: Stake): string {
  if (kind === 'pin') return 'Find both pins, and string the lot line between them.';
  if (name === 'A') return 'Drive the center, and then A where you want a corner.';
  return house ? 'Mark both on the house wall.' : 'Drive both, and string the baseline.';
}

/** Two tapes cross in two places, so this says which. */
export function placeWords(
  plan: StakePlan,
  { stake, pulls: [first, second], baseline: [start, end] }: Step,
): string {
  if (!first) return '';
  if (!second) {
    if (stake === end) return baselineWords(plan, stake);
    const along = alongLine(start.at, end.at, stake.at);
    const inside = along > -SAME_SPOT && along < distance(start.at, end.at) + SAME_SPOT;
    const other = first.from === start ? end : start;
    return `On the line through ${start.name} and ${end.name}, ${inside ? 'toward' : 'away from'} ${other.name}.`;
  }
  const left = leftOf(first.from.at, second.from.at, stake.at);
  return Math.abs(left) < SAME_SPOT
    ? `In line with ${first.from.name} and ${second.from.name}.`
    : `On your ${left > 0 ? 'left' : 'right'}, facing from ${first.from.name} to ${second.from.name}.`;
}

/** Where the stake lies. Empty for one that is pulled from A and B toward the inside, as most are. */
export function unusualPlace(plan: StakePlan, step: Step): string {
  const { stake, pulls } = step;
  const isUsual = pulls.map(({ from }) => from.name).join() === 'A,B' && stake.kind !== 'extra';
  return isUsual && stake.at.y * plan.inward > 1 ? '' : placeWords(plan, step);
}

const FLAW_WORDS: Record<Flaw, string> = {
  angle: 'poor angle',
  tape: 'tape too short',
  house: 'house in the way',
};

/** The pulls from the baseline, where better ones took their place, in parts that must each stay on one line. */
export const passedOverParts = (plan: StakePlan, { passedOver }: Step): string[] =>
  passedOver
    ? [
        ...passedOver.pulls.map(
          (pull, at) => `${at ? '' : '('}${levelPullWords(plan, pull)}${at ? ':' : ','}`,
        ),
        `${FLAW_WORDS[passedOver.flaw]}.)`,
      ]
    : [];

/** Why the best pulls that there are for these stakes are still not good. */
const flawWords = ({ choices }: StakePlan, flaw: Flaw, names: string): string =>
  ({
    tape: `Your ${choices.tape}' tape can't reach ${names} from two stakes. Use a longer one.`,
    angle: `The tapes cross at a poor angle for ${names}. Check against the sides.`,
    house: `The house is in the way of a pull to ${names}. Measure along the sides instead.`,
  })[flaw];

/** In inches. Past this, the figure says no more than that the pulls can't be trusted. */
const FAR_OFF = 3;

/** A miss that only shifts the whole outline a little on its lot leaves it square. */
const isHarmless = ({ tolerance }: StakePlan, { onGround, inShape }: Miss) =>
  inShape <= tolerance.valueOf() && onGround <= 1;

function howFar({ ruler: { finest, write } }: StakePlan, { onGround }: Miss): string {
  return onGround > FAR_OFF
    ? 'far off'
    : `up to ${write(finest.mul(fromFloat(onGround).div(finest).ceil()))} off`;
}

function missWords(plan: StakePlan, names: string, miss: Miss): string {
  const { ruler, tolerance, choices } = plan;
  const off = `Read to 1/16", the pulls can put ${names} ${howFar(plan, miss)}`;
  if (isHarmless(plan, miss))
    return `${off} on the lot. The outline itself stays within ${ruler.write(tolerance)}.`;
  const advice =
    choices.tape === 'any' ? 'Check against the sides' : 'Use a longer tape, or check against the sides';
  return `${off}, past the ${ruler.write(tolerance)} tolerance. ${advice}.`;
}

/** `brief` is for a list of every stake, and `message` for the stake in hand. */
export type Caution = { tone: 'warning' | 'note'; brief: string; message: string };

export function cautionsAt(plan: StakePlan, { stake, flaw }: Step): Caution[] {
  const cautions: Caution[] = [];
  if (flaw)
    cautions.push({
      tone: 'warning',
      brief: `Careful: ${FLAW_WORDS[flaw]}.`,
      message: flawWords(plan, flaw, stake.name),
    });
  const miss = plan.unsure.get(stake);
  if (miss) {
    const [tone, where] = isHarmless(plan, miss)
      ? (['note', ' on the lot'] as const)
      : (['warning', ''] as const);
    cautions.push({
      tone,
      brief: `Can land ${howFar(plan, miss)}${where}.`,
      message: missWords(plan, stake.name, miss),
    });
  }
  return cautions;
}

export function stepWarnings(plan: StakePlan): string[] {
  const flaws = (['tape', 'angle', 'house'] as const).flatMap((flaw) => {
    const names = plan.steps.filter((step) => step.flaw === flaw).map(({ stake }) => stake.name);
    return names.length ? flawWords(plan, flaw, fewOf(names)) : [];
  });
  const unsure = [...plan.unsure].filter(([, miss]) => !isHarmless(plan, miss));
  if (!unsure.length) return flaws;
  const [, worst] = unsure.reduce((one, other) => (other[1].onGround > one[1].onGround ? other : one));
  return [...flaws, missWords(plan, fewOf(unsure.map(([{ name }]) => name)), worst)];
}

export const fewOf = (names: string[]) =>
  joinWithAnd(names.length > 5 ? [...names.slice(0, 4), `${names.length - 4} more`] : names);

/** For stakes that were set from others which have been found out of place since. */
export function pullAgainWords(stakes: Stake[], moved: Stake[]): string {
  const names = (some: Stake[]) => [...new Set(some)].map(({ name }) => name);
  return `Pull ${joinWithAnd(names(stakes))} again: ${stakes.length > 1 ? 'they were' : 'it was'} set from ${fewOf(names(moved))}, found out of place since.`;
}

export const proofWords = ({ ruler, tolerance, proofs, choices }: StakePlan): string =>
  `Tape each of these${
    proofs.diagonals.some(({ length }) => length > Number(choices.tape) * 12)
      ? ', along a string where your tape is short'
      : ''
  }. If one is off by more than ${ruler.write(tolerance)}, check the stakes at its ends.`;

/** `48', then left`. */
export const sideWords = (length: string, turn: Turn): string => `${length}, then ${turnWords(turn)}`;
