import { release1Ticks, type LetteredTicks } from '.';
import type { Steps } from '@/lib/steps';

import { assemble } from '@/lib/calculators/drywall/plan/assemble';
import type { Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { groupOf, planGroup, tickOf } from '@/lib/calculators/drywall/plan/ticks';

/** The ticks that release 1 showed for these surfaces, with the plan that they were made on. Null when it had none. */
export function* firstReleaseTicks(
  surfaces: readonly Surface[],
  stored: readonly LetteredTicks[],
): Steps<Record<string, string[]> | null> {
  yield;
  const found = release1Ticks(surfaces, stored);
  if (!found) return null;
  const groups = found.hung.map(({ surface, cuts }) => [
    groupOf(surface),
    cuts.filter((cut) => found.ticked.has(cut)).map(tickOf),
  ]);
  return { ...Object.fromEntries(groups), ...planGroup(assemble(found.hung, [])) };
}
