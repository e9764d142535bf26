import type { Steps } from '@/lib/steps';

import type { RoomInput } from './fields';
import { planInSteps, type HangingPlan } from './plan';
import { surfacesOf } from './surfaces';

/** Enough for one room in every size, so that the result, the size table, Save and Copy plan each only once. */
const KEPT_PLANS = 16;

const jobs = new Map<string, { steps: Steps<HangingPlan>; plan?: HangingPlan }>();

export const canPlan = ({ mode }: { mode?: unknown }): boolean => mode === 'room' || mode === 'walls';

/** The room's plan. Whoever asks while it is under way shares the work. */
export function* planOf(room: RoomInput): Steps<HangingPlan> {
  const surfaces = surfacesOf(room);
  const key = JSON.stringify(surfaces.map((surface) => ({ ...surface, area: surface.area.valueOf() })));
  const job = jobs.get(key) ?? { steps: planInSteps(surfaces) };
  jobs.delete(key);
  jobs.set(key, job);
  for (const oldest of [...jobs.keys()].slice(0, -KEPT_PLANS)) jobs.delete(oldest);

  while (!job.plan) {
    const step = job.steps.next();
    if (!step.done) yield;
    else if (step.value) job.plan = step.value;
    else {
      // A generator that has thrown has nothing more to give.
      jobs.delete(key);
      throw new Error('The hanging plan could not be worked out');
    }
  }
  return job.plan;
}
