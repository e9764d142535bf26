import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useEffect, useState } from 'react';

import type { Steps } from '@/lib/steps';
import { runWhenIdle } from '@/stores/app/idle';
import { runSteps } from '@/stores/calculator/run-steps';

type Start<Input, Result> = (input: Input) => Steps<Result>;

function useWork<Input, Result>(start: Start<Input, Result>, input: Input, known?: Result) {
  const [found, setFound] = useState<{ input: Input; result: Result } | null>(
    known === undefined ? null : { input, result: known },
  );
  const isDone = found?.input === input;
  const effect = useCallback(() => {
    if (isDone) return;
    let wanted = true;
    async function work() {
      const result = (await runSteps(start(input), () => wanted)) as Result;
      if (wanted) startTransition(() => setFound({ input, result }));
    }
    const stop = runWhenIdle([work]);
    return () => {
      wanted = false;
      stop();
    };
  }, [input, isDone, start]);
  return { result: found?.result, effect };
}

/**
 * Works through the steps between taps, once the screen is painted. Until then it gives the result before, or
 * undefined. `known` is the first input's result, where that is at hand.
 */
export function useSteps<Input, Result>(start: Start<Input, Result>, input: Input, known?: Result) {
  const { result, effect } = useWork(start, input, known);
  useEffect(() => effect(), [effect]);
  return result;
}

/** The same, but it waits while another screen or a sheet is in front. */
export function useStepsInFront<Input, Result>(start: Start<Input, Result>, input: Input) {
  const { result, effect } = useWork(start, input);
  useFocusEffect(effect);
  return result;
}
