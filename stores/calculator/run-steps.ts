import type { Steps } from '@/lib/steps';

/** Under a frame, so that a tap never waits for long. */
const SLICE_MS = 12;

function runSlice<Result>(steps: Steps<Result>) {
  const end = Date.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done && Date.now() < end) step = steps.next();
  return step;
}

/** Gives the result at once when the work is short. Longer work goes on between taps, for as long as it is `wanted`. */
export function runSteps<Result>(steps: Steps<Result>): Result | Promise<Result>;
export function runSteps<Result>(
  steps: Steps<Result>,
  wanted: () => boolean,
): Result | Promise<Result | null>;
export function runSteps<Result>(steps: Steps<Result>, wanted = () => true): Result | Promise<Result | null> {
  async function carryOn() {
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve));
      if (!wanted()) return null;
      const step = runSlice(steps);
      if (step.done) return step.value;
    }
  }
  const first = runSlice(steps);
  return first.done ? first.value : carryOn();
}
