import { attempt } from './failures';

const LONGEST_WAIT_MS = 1000;

/** Resolves once taps and drawing have had their turn, to the time left idle. Safari has no idle callback. */
export const untilIdle = (): Promise<{ timeRemaining: () => number } | void> =>
  new Promise((resolve) => {
    if (typeof requestIdleCallback === 'undefined') setTimeout(() => resolve());
    else requestIdleCallback(resolve, { timeout: LONGEST_WAIT_MS });
  });

/**
 * Runs the steps in order after the next frame, as many at a time as the app stays idle for.
 * One that throws stops no other. Returns how to stop.
 */
export function runWhenIdle(steps: (() => unknown)[]): () => void {
  let stopped = false;
  const frame = requestAnimationFrame(async () => {
    let idle;
    for (const step of steps) {
      if (!idle || idle.timeRemaining() <= 0) idle = await untilIdle();
      if (stopped) return;
      void attempt(step, 'A background task failed. Your measurements and projects are safe.');
    }
  });
  return () => {
    stopped = true;
    cancelAnimationFrame(frame);
  };
}
