import * as v from 'valibot';

import { deviceStorage } from '@/lib/device/storage';
import { latestJobs } from '@/lib/projects/search';
import { holdsRecords } from '@/lib/records/profiles';
import { sameData } from '@/lib/same-data';
import { persisted } from '@/stores/app/persisted';

import { library } from './library';
import { records } from './records';

const LatestJob = v.object({ id: v.string(), name: v.string(), calculations: v.number() });

/**
 * What Home lists, kept apart so that a start need not read the records. Null until those have once been read.
 * The device has one list, of the profile in use, so that no name stays behind when a project leaves or is erased.
 */
export const useLatestJobs = persisted(
  'latest-jobs',
  null,
  v.object({ jobs: v.optional(v.nullable(v.array(LatestJob)), null) }),
);

export async function loadLatestJobs(): Promise<void> {
  await useLatestJobs.load();
  if (useLatestJobs.getState().jobs || (await holdsRecords(deviceStorage).catch(() => true))) return;
  useLatestJobs.setState({ jobs: [] });
}

/** Keeps them in step with the records. Returns how to stop. */
export function followLatestJobs(): () => void {
  function follow() {
    const jobs = latestJobs(library.projects());
    if (!sameData(jobs, useLatestJobs.getState().jobs)) void useLatestJobs.update({ jobs });
  }
  if (records.isLoaded()) follow();
  // After the other listeners, of which the library is one.
  return records.subscribe(() => queueMicrotask(follow));
}
