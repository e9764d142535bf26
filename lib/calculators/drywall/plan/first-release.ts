// Release 1 kept ticks as letters under a fingerprint of the whole plan. Only that plan says which pieces they were.

import { groupBy } from '@/lib/lists';
import type { StepsWithProgress } from '@/lib/steps';

import { boardId } from '../boards';
import { assemble, type HangingPlan } from './assemble';
import { hang } from './hang';
import { withinLimits } from './limits';
import type { Rules } from './rules';
import { search } from './search';
import { hashOf } from './stored';
import { supplied, supplyId } from './supply';
import { largestBoard, type Surface } from './surfaces';
import { groupOf, planGroup, tickOf } from './ticks';

const NO_LIMITS: Rules = {
  hiddenGap: 0,
  leastWallCourse: 0,
  leastCeilingCourse: 0,
  leastCeilingBays: 0,
  leastMiddleBays: 0,
  spareJoints: Infinity,
};

/** The search alone, without the rules on small pieces, gives release 1's plan. */
function* firstReleasePlan(all: readonly Surface[]): StepsWithProgress<HangingPlan> {
  const { surfaces, tooLarge } = withinLimits(all);
  const hung = [];
  for (const group of groupBy(
    surfaces.map((surface) => supplied(surface, NO_LIMITS)),
    supplyId,
  ).values())
    hung.push(...hang(group, yield* search(group, 0)));
  return assemble(
    hung.sort((a, b) => surfaces.indexOf(a.surface) - surfaces.indexOf(b.surface)),
    tooLarge,
  );
}

const fingerprint = ({ surfacePlans }: HangingPlan): string =>
  hashOf(
    surfacePlans
      .map(({ surface, pieces }) =>
        [
          surface.name,
          boardId(largestBoard(surface)),
          ...pieces.map((p) => [p.x0, p.x1, p.y0, p.y1, p.sheet]),
        ].join(),
      )
      .join(''),
  );

export type LetteredTicks = { fingerprint: string; letters: readonly string[] };

/** The ticks that release 1 showed for these surfaces, with the plan that they were made on. Null when it had none. */
export function* firstReleaseTicks(
  surfaces: readonly Surface[],
  stored: readonly LetteredTicks[],
): StepsWithProgress<Record<string, string[]> | null> {
  const plan = yield* firstReleasePlan(surfaces);
  const own = fingerprint(plan);
  const letters = stored.find((each) => each.fingerprint === own)?.letters;
  if (!letters?.length) return null;
  const groups = plan.surfacePlans.map(({ surface, pieces }) => [
    groupOf(surface),
    pieces.filter(({ letter }) => letters.includes(letter)).map(tickOf),
  ]);
  return { ...Object.fromEntries(groups), ...planGroup(plan) };
}
