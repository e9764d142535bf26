import Constants from 'expo-constants';
import * as v from 'valibot';

import { planCounts } from '@/lib/projects/job/room-facts';
import { parseJson } from '@/lib/records/record';
import type { Steps } from '@/lib/steps';
import { onProfileSwitch, profileStorage } from '@/stores/app/profile-storage';
import { runSteps } from '@/stores/calculator/run-steps';

// What the plans of release 1's rooms take, kept between starts. Losing it costs only time, so no failure is shown.

const KEY = 'plan-counts';
/** About 500 kB. */
const MOST_KEPT = 10_000;
/** Another release may plan a room another way. */
const release = Constants.expoConfig?.version ?? '';

const Kept = v.object({
  release: v.literal(release),
  rooms: v.array(
    v.tuple([v.string(), v.record(v.string(), v.pipe(v.number(), v.safeInteger(), v.minValue(0)))]),
  ),
});

let reading: Promise<void> | null = null;
let stored = 0;

onProfileSwitch(() => {
  planCounts.clear();
  [reading, stored] = [null, 0];
});

async function read(): Promise<void> {
  const kept = v.safeParse(Kept, parseJson((await profileStorage().getItem(KEY)) ?? ''));
  if (!kept.success) return;
  for (const [room, counts] of kept.output.rooms) planCounts.set(room, counts);
  stored = kept.output.rooms.length;
}

/** `runSteps` for work that adds up an order. What it plans is kept even when it is left half done. */
export async function runJobSteps<Result>(steps: Steps<Result>, wanted = () => true): Promise<Result | null> {
  await (reading ??= read().catch(() => undefined));
  const result = await runSteps(steps, wanted);
  if (planCounts.size > stored) {
    stored = planCounts.size;
    const text = JSON.stringify({ release, rooms: [...planCounts].slice(-MOST_KEPT) });
    await profileStorage()
      .setItem(KEY, text)
      .catch(() => undefined);
  }
  return result;
}
