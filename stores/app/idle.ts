import { attempt } from './failures';

const LONGEST_WAIT_MS = 1000;

/** Resolves once taps and drawing have had their turn. Safari has no idle callback. */
export const untilIdle = (): Promise<void> =>
  new Promise((resolve) => {
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve);
    else requestIdleCallback(() => resolve(), { timeout: LONGEST_WAIT_MS });
  });

/** Runs the steps one by one, starting after the next frame. One that throws stops no other. Returns how to stop. */
export function runWhenIdle(steps: (() => unknown)[]): () => void {
  let stopped = false;
  const frame = requestAnimationFrame(async () => {
    for (const step of steps) {
      await untilIdle();
      if (stopped) return;
      void attempt(step, 'A background task failed. Your measurements and projects are safe.');
    }
  });
  return () => {
    stopped = true;
    cancelAnimationFrame(frame);
  };
}
