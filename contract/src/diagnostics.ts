import * as v from 'valibot';

const matching = (pattern: RegExp) => v.pipe(v.string(), v.regex(pattern, 'That is not the expected form.'));

/** An error's message can quote a name or a measurement, so no field here takes free text. */
export const Diagnostic = v.object({
  appVersion: matching(/^[\w.+-]{1,32}$/),
  platform: matching(/^[a-z]{1,16}$/),
  /** The error's class, such as TypeError. */
  error: matching(/^\w{1,64}$/),
  /** Places in the app's code, innermost first, as `file:line:column`. */
  frames: v.pipe(v.array(matching(/^[\w.-]{1,100}:\d{1,9}:\d{1,9}$/)), v.maxLength(30)),
});
export type Diagnostic = v.InferOutput<typeof Diagnostic>;
