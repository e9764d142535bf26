import { startTransition, useCallback, useState } from 'react';

import { runWhenIdle } from '@/stores/app/idle';

import { useWhileInFront } from './use-while-in-front';

type Work<Result> = (wanted: () => boolean) => Promise<Result | null>;

/**
 * What `work` finds between taps, once its screen is painted and while that is in front. Until then it is undefined,
 * or with `keepLast` the answer of the work just before.
 */
export function useWorkedOut<Result>(
  work: Work<Result> | null,
  { keepLast = false } = {},
): Result | undefined {
  const [found, setFound] = useState<{ work: Work<Result>; result: Result }>();
  if (found && !work) setFound(undefined);
  const isDone = found?.work === work;
  useWhileInFront(
    useCallback(() => {
      if (!work || isDone) return;
      let wanted = true;
      const stop = runWhenIdle([
        async () => {
          const result = await work(() => wanted);
          if (wanted && result !== null) startTransition(() => setFound({ work, result }));
        },
      ]);
      return () => {
        wanted = false;
        stop();
      };
    }, [isDone, work]),
  );
  return isDone || keepLast ? found?.result : undefined;
}
