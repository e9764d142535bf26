/** Work that pauses between short steps, and yields the share of it that is done. */
export type Steps<Result> = Generator<number, Result>;

/** Runs work that takes the whole from `from` to `to`. */
export function* share<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}
