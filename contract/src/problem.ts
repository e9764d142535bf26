import * as v from 'valibot';

/** The body of every reply that is not a success. `message` is fit to show. */
export const Problem = v.object({ code: v.string(), message: v.string() });
export type Problem = v.InferOutput<typeof Problem>;
