import { isWrong, pulledFrom } from './checks';
import type { Step } from './order';
import type { StakePlan } from './plan';
import { spotOf, type Stake } from './stakes';

// A stake's tick is its spot. One that was pulled after a stake behind it had moved has a second tick that says so.

/** `again`: it was set, but from a stake that has been found out of place since. */
export type Standing = 'set' | 'again' | 'unset';

/** The stakes that this one was pulled from, at any remove, once for each time that one was found out of place. */
export function movedBehind({ steps, moved }: StakePlan, stake: Stake): Stake[] {
  if (!moved.length) return [];
  const behind = pulledFrom(steps, stake);
  return moved.filter((one) => behind.has(one));
}

const tickAfter = (stake: Stake, moves: number) => (moves ? `${spotOf(stake)}#${moves}` : spotOf(stake));

export const spotTicked = (tick: string): string => tick.replace(/#\d+$/, '');

export function standingOf(plan: StakePlan, ticked: ReadonlySet<string>, { stake }: Step): Standing {
  if (!ticked.has(spotOf(stake))) return 'unset';
  if (ticked.has(tickAfter(stake, movedBehind(plan, stake).length))) return 'set';
  // Readings from before a move no longer count, so a good check was made since.
  const check = plan.checks.find((one) => one.stake === stake);
  return check && !check.waitsFor && !isWrong(check) ? 'set' : 'again';
}

/** The ticks that change when a stake is set, or when one that is set is unticked. */
export function ticksToToggle(plan: StakePlan, ticked: ReadonlySet<string>, step: Step): string[] {
  const { stake } = step;
  const own = [...new Set([spotOf(stake), tickAfter(stake, movedBehind(plan, stake).length)])];
  const isSet = standingOf(plan, ticked, step) === 'set';
  return own.filter((tick) => ticked.has(tick) === isSet);
}
