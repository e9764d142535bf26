/** Long work that pauses often, so that whoever runs it can let a tap in between. */
export type Steps<Result> = Generator<unknown, Result>;

export const isSteps = <Result>(value: object | Steps<Result>): value is Steps<Result> => 'next' in value;

/** Runs to the end without a pause. */
export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs work that can't say how far it has got, as one part of work that is `done` of the way. */
export function* standingAt<Result>(done: number, steps: Steps<Result>): Generator<number, Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield done;
  }
}
