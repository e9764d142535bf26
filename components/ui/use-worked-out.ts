import { useEffect, useState } from 'react';

import { attempt } from '@/stores/app/failures';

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
