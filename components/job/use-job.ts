import { useCallback } from 'react';

import { useWorkedOut } from '@/components/ui/use-worked-out';
import { jobInSteps, jobOf, type Job } from '@/lib/projects/job/job';
import { isQuickToRead } from '@/lib/projects/job/room-facts';
import type { Project } from '@/lib/projects/project';
import { runJobSteps } from '@/stores/projects/plan-counts';

/** Undefined for as long as a large job is being read, or release 1's rooms planned. */
export function useJob(project: Project): Job | undefined {
  const work = useCallback((wanted: () => boolean) => runJobSteps(jobInSteps(project), wanted), [project]);
  const quick = isQuickToRead(project);
  const slow = useWorkedOut(quick ? null : work);
  return quick ? jobOf(project) : slow;
}
