import { startTransition, useEffect, useState } from 'react';

import type { Steps } from '@/lib/steps';
import { runWhenIdle } from '@/stores/app/idle';
import { runSteps } from '@/stores/calculator/run-steps';

/** Works through the steps between taps, once the screen is painted. Until then it gives the result before, or undefined. */
export function useSteps<Input, Result>(
  start: (input: Input) => Steps<Result>,
  input: Input,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    let wanted = true;
    async function work() {
      const found = await runSteps(start(input), () => wanted);
      if (wanted) startTransition(() => setResult(found as Result));
    }
    const stop = runWhenIdle([work]);
    return () => {
      wanted = false;
      stop();
    };
  }, [input, start]);
  return result;
}
