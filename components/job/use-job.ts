import { useCallback } from 'react';

import { useWorkedOut } from '@/components/ui/use-worked-out';
import { latestEach } from '@/lib/once-each';
import { jobOf, type Job } from '@/lib/projects/job/job';
import type { Project } from '@/lib/projects/project';
import { bringUpToDate, isCurrent } from '@/stores/projects/catch-up';
import { useRecords } from '@/stores/projects/records';

/** A tick changes the records and not the project. */
const isCurrentAt = latestEach((project: Project, _revision: number) => isCurrent(project));

/** Undefined for as long as some of its rooms are being worked again. */
export function useJob(project: Project): Job | undefined {
  const current = useRecords(({ revision }) => isCurrentAt(project, revision));
  const work = useCallback(() => bringUpToDate(project.id), [project]);
  const caughtUp = useWorkedOut(current ? null : work);
  return current ? jobOf(project) : caughtUp && jobOf(caughtUp);
}
