import { useCallback } from 'react';

import { useWorkedOut } from '@/components/ui/use-worked-out';
import { causeOf } from '@/lib/failure';
import type { Project } from '@/lib/projects/project';
import { reportUnexplained } from '@/stores/app/failures';
import { workOutRevision } from '@/stores/projects/job';

type Changes = Parameters<typeof workOutRevision>[2];

/** What these changes would do to those rooms, or why that can't be told. Undefined while it is being worked out. */
export function useRevision(project: Project, ids: ReadonlySet<string>, changes: Changes, isAsked: boolean) {
  const work = useCallback(
    (wanted: () => boolean) =>
      workOutRevision(project.id, ids, changes, wanted).catch((cause: unknown) => {
        reportUnexplained(cause);
        return causeOf(cause);
      }),
    [project, ids, changes],
  );
  return useWorkedOut(isAsked ? work : null);
}
