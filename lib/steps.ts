/** Long work that pauses often, so that whoever runs it can let a tap in between. */
export type Steps<Result> = Generator<unknown, Result>;
/** Steps that yield how much of the work is done, from 0 to 1. */
export type StepsWithProgress<Result> = Generator<number, Result>;

export const isSteps = <Result>(value: object | Steps<Result>): value is Steps<Result> => 'next' in value;

/** Runs to the end without a pause. */
export function runToEnd<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs work that can't say how far it has got, as one part of work that is `done` of the way. */
export function* reportProgress<Result>(done: number, steps: Steps<Result>): StepsWithProgress<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield done;
  }
}

/** Runs the part that takes the whole work from `from` to `to`. */
export function* scaleProgress<Result>(
  steps: StepsWithProgress<Result>,
  from: number,
  to: number,
): StepsWithProgress<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}
