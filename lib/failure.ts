/** A failure whose message is written for the user. */
export class ExplainedError extends Error {}

/** Any other failure's message is for programmers, so `otherwise` stands in for it. */
export const causeOf = (failure: unknown, otherwise = 'That could not be done. Try again.'): string =>
  failure instanceof ExplainedError ? failure.message : otherwise;
