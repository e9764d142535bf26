import * as v from 'valibot';

import { StoredForm } from '@/lib/forms/stored';

import { asPlain, OVERRULED, type Plain } from './fields';

const KEPT_MS = 30 * 24 * 60 * 60 * 1000;
/** A quarter of what a record can hold. */
const MOST_CHARACTERS = 16_000;

const Values = v.optional(v.record(v.string(), v.unknown()));

/** What lost when two devices changed one field. */
export const Overruled = v.object({
  id: v.string(),
  at: v.number(),
  path: v.string(),
  /** The field as the other device had it. Of a typed line that is still there, only the properties that lost. */
  field: v.optional(v.object({ name: v.string(), item: Values, values: Values })),
  /** Of a calculation, the inputs that lost and those that took their places, by path. */
  inputs: v.optional(v.object({ lost: StoredForm, kept: StoredForm })),
  /** It was the delete of a typed line that lost. */
  returned: v.optional(v.boolean()),
});
export type Overruled = v.InferOutput<typeof Overruled>;

export const overruledIn = (body: unknown): Overruled[] =>
  [asPlain(body)[OVERRULED] ?? []].flat().filter((each) => v.is(Overruled, each));

/** Those of the last 30 days, as many as fit, as a part of a body. */
export function keepOverruled(all: readonly Overruled[], now: number): Plain {
  let characters = 0;
  const kept = [...new Map(all.map((each) => [each.id, each])).values()]
    .sort((a, b) => b.at - a.at || (a.id < b.id ? -1 : 1))
    .filter(
      (each, at) =>
        now - each.at < KEPT_MS &&
        ((characters += JSON.stringify(each).length) < MOST_CHARACTERS || at === 0),
    );
  return { [OVERRULED]: kept.length ? kept : undefined };
}
