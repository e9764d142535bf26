/** Under a frame, so that a tap never waits for long. */
const SLICE_MS = 12;

/** Call what this returns between the steps of long work. Once in a while it gives a promise, to let taps in. */
export function pace(): () => Promise<void> | undefined {
  let end = Date.now() + SLICE_MS;
  return () =>
    Date.now() < end
      ? undefined
      : new Promise((resolve) => setTimeout(resolve)).then(() => void (end = Date.now() + SLICE_MS));
}

/** Works through the items between taps, and stops early once the work is no longer `wanted`. */
export async function mapBetweenTaps<Item, Result>(
  items: readonly Item[],
  work: (item: Item, at: number) => Result | Promise<Result>,
  wanted = () => true,
): Promise<Result[]> {
  const [pause, results] = [pace(), [] as Result[]];
  for (const [at, item] of items.entries()) {
    if (!wanted()) break;
    results.push(await work(item, at));
    await pause();
  }
  return results;
}
