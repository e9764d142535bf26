import { useCallback } from 'react';

import { useWorkedOut } from '@/components/ui/use-worked-out';
import { jobOf, type Job } from '@/lib/projects/job/job';
import type { Project } from '@/lib/projects/project';
import { bringUpToDate, isCurrent } from '@/stores/projects/catch-up';
import { useRecords } from '@/stores/projects/records';

/** Undefined for as long as some of its rooms are being worked again. */
export function useJob(project: Project): Job | undefined {
  const current = useRecords(() => isCurrent(project));
  const work = useCallback(() => bringUpToDate(project.id), [project]);
  const caughtUp = useWorkedOut(current ? null : work);
  return current ? jobOf(project) : caughtUp && jobOf(caughtUp);
}
