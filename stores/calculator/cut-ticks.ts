import * as v from 'valibot';

import { firstReleaseTicks } from '@/lib/calculators/drywall/plan/first-release';
import type { Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { persisted } from '@/stores/app/persisted';

import { runSteps } from './run-steps';
import { changeTicks, ticksOf, useStoredTicks } from './stored-ticks';

const CutTicks = v.object({
  plans: v.optional(v.array(v.object({ fingerprint: v.string(), letters: v.array(v.string()) })), []),
});

/** What release 1 stored. It is only read. */
const useCutTicks = persisted('cut-ticks', 'cut list ticks', CutTicks);

export async function hasReleasedTicks(): Promise<boolean> {
  await useCutTicks.load();
  return useCutTicks.getState().plans.length > 0;
}

const hasNone = (owner: string) => !Object.keys(ticksOf(owner)).length;

/** Gives a room from release 1 the ticks that it showed then. The plan stays with them, so this happens only once. */
export async function adoptReleasedTicks(owner: string, surfaces: readonly Surface[]): Promise<void> {
  await Promise.all([useCutTicks.load(), useStoredTicks.load()]);
  const { plans } = useCutTicks.getState();
  if (!plans.length || !hasNone(owner)) return;
  const found = await runSteps(firstReleaseTicks(surfaces, plans));
  if (found && hasNone(owner)) await changeTicks(owner, () => found);
}
