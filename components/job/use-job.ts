import { useCallback, useEffect, useState } from 'react';

import { jobInSteps, jobOf, type Job } from '@/lib/projects/job/job';
import { isQuickToRead } from '@/lib/projects/job/room-facts';
import type { Project } from '@/lib/projects/project';
import { attempt } from '@/stores/app/failures';
import { runSteps } from '@/stores/calculator/run-steps';

type Work<Result> = (wanted: () => boolean) => Result | null | Promise<Result | null>;

/** What `work` finds between taps. It is undefined until then, and never the answer of an earlier `work`. */
export function useWorkedOut<Result>(work: Work<Result> | null): Result | undefined {
  const [found, setFound] = useState<{ work: Work<Result>; result: Result }>();
  useEffect(() => {
    if (!work) return;
    let wanted = true;
    void attempt(async () => {
      const result = await work(() => wanted);
      if (wanted && result !== null) setFound({ work, result });
    });
    return () => {
      wanted = false;
    };
  }, [work]);
  return found?.work === work ? found.result : undefined;
}

/** Undefined for as long as a large job is being read, or release 1's rooms planned. */
export function useJob(project: Project): Job | undefined {
  const work = useCallback((wanted: () => boolean) => runSteps(jobInSteps(project), wanted), [project]);
  const quick = isQuickToRead(project);
  const slow = useWorkedOut(quick ? null : work);
  return quick ? jobOf(project) : slow;
}
