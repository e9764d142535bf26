/** Long work that pauses often, so that whoever runs it can let a tap in between. */
export type Steps<Result> = Generator<void, Result>;
