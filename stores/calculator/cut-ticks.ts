import * as v from 'valibot';

import type { Calculation } from '@/lib/calculation/calculation';
import { firstReleaseTicks } from '@/lib/migrations/release-1-plan/as-ticks';
import { surfacesOf } from '@/lib/calculators/drywall/surfaces';
import { roomOf } from '@/lib/projects/job/room-facts';
import { persisted } from '@/stores/app/persisted';

import { runSteps } from './run-steps';
import { changeTicks, ticksOf, useStoredTicks } from './stored-ticks';

const CutTicks = v.object({
  plans: v.optional(v.array(v.object({ fingerprint: v.string(), letters: v.array(v.string()) })), []),
});

/** What release 1 stored. It is only read. */
const useCutTicks = persisted('cut-ticks', 'cut list ticks', CutTicks);

const hasNone = (owner: string) => !Object.keys(ticksOf(owner)).length;

/**
 * What is hung must stay where it is, so no plan is made or shown before this. It also gives a room from release 1
 * the ticks that it showed then. The plan stays with them, so that happens only once.
 */
export async function loadTicks(rooms: readonly { id: string; calculation: Calculation }[]): Promise<void> {
  await Promise.all([useCutTicks.load(), useStoredTicks.load()]);
  const { plans } = useCutTicks.getState();
  for (const { id, calculation } of plans.length ? rooms : []) {
    const room = calculation.inputVersion === 1 && hasNone(id) && roomOf(calculation);
    const found = room && (await runSteps(firstReleaseTicks(surfacesOf(room), plans)));
    if (found && hasNone(id)) await changeTicks(id, () => found);
  }
}
