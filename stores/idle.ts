const PAUSE_MS = 50;

/** Runs the steps one by one, with room for a tap and a frame before each. Returns how to stop. */
export function inQuietMoments(steps: (() => unknown)[]): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function runFrom(at: number) {
    timer = setTimeout(() => {
      steps[at]?.();
      if (at + 1 < steps.length) runFrom(at + 1);
    }, PAUSE_MS);
  }
  runFrom(0);
  return () => clearTimeout(timer);
}
