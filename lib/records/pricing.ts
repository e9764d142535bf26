// What a project is priced with. An agreement keeps copies of them.

import { WireRecord } from '@calc/contract';
import * as v from 'valibot';

const Time = WireRecord.entries.updatedAt;
const whole = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const decimal = v.pipe(v.string(), v.regex(/^\d{1,9}(?:\.\d{1,3})?$/));

/** For one buying unit of a material. `at` is when it was typed, so that the latest can be carried on. */
export const Price = v.looseObject({
  material: v.string(),
  cents: v.nullable(whole),
  at: Time,
  /** Set on a length of board that was priced alone: the price that the other lengths go on following, if any. */
  basis: v.optional(v.nullable(v.object({ cents: whole, at: Time }))),
});
export type Price = v.InferOutput<typeof Price>;

/** A labor rate or the minimum charge in thousandths of a dollar, or the markup in thousandths of a percent. */
export const Rate = v.looseObject({ name: v.string(), thousandths: whole, at: Time });
export type Rate = v.InferOutput<typeof Rate>;

export const TypedLine = v.looseObject({
  id: v.string(),
  /** `material`, `labor`, `other` or `discount`. Release 1 had no kinds. */
  kind: v.optional(v.string()),
  name: v.string(),
  quantity: decimal,
  /** So many for each 1,000 sq ft of board. `quantity` is then what that came to when it was saved, for release 2. */
  perThousand: v.optional(decimal),
  unit: v.string(),
  cents: v.nullable(whole),
  /** Left out of the order and the bid, since one device deleted it and another then edited it. */
  excluded: v.optional(v.boolean()),
  /** A discount's cents. */
  off: v.optional(whole),
  /** New projects start with it. Of its copies, the one with the latest `at` decides that, and is the one taken. */
  remembered: v.optional(v.boolean()),
  at: v.optional(Time),
});
export type TypedLine = v.InferOutput<typeof TypedLine>;

/** What a bid says besides its scope and price. It holds for `days`. */
export const Terms = v.object({ exclusions: v.string(), payment: v.string(), days: whole });
export type Terms = v.InferOutput<typeof Terms>;
