import { WireRecord } from '@calc/contract';
import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';

/** Raise it only for a change that older releases would misread; a new optional field needs none. */
export const RECORD_VERSION = 1;

/** Milliseconds, within what a Date can hold. */
export const Time = WireRecord.entries.updatedAt;

const text = v.optional(v.string(), '');
const whole = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** For one buying unit of a material. `at` is when it was typed, so that the latest can be carried on. */
const Price = v.looseObject({ material: v.string(), cents: v.nullable(whole), at: Time });
export type Price = v.InferOutput<typeof Price>;

const Extra = v.looseObject({
  id: v.string(),
  name: v.string(),
  /** A decimal, as text. */
  quantity: v.pipe(v.string(), v.regex(/^\d{1,9}(?:\.\d{1,3})?$/)),
  unit: v.string(),
  cents: v.nullable(whole),
});
export type Extra = v.InferOutput<typeof Extra>;

export const BODIES = {
  project: v.object({
    name: v.string(),
    createdAt: Time,
    client: text,
    address: text,
    phone: text,
    notes: text,
    archived: v.optional(v.boolean(), false),
    prices: v.optional(v.array(Price), () => []),
    /** In thousandths of a percent: 8.875% is 8875. */
    taxRate: v.optional(whole, 0),
    taxedAt: v.optional(Time, 0),
    extras: v.optional(v.array(Extra), () => []),
  }),
  calculation: v.object({
    projectId: v.string(),
    label: text,
    note: text,
    /** An alternative, left out of the order. */
    excluded: v.optional(v.boolean(), false),
    /** When the user didn't leave it out: it came back from a backup, or by an edit on another device. */
    leftOutBy: v.optional(v.string()),
    createdAt: Time,
    calculation: Calculation,
  }),
  branding: v.object({
    companyName: text,
    companyPhone: text,
    logoHash: v.optional(v.nullable(v.string()), null),
  }),
};

export type Kind = keyof typeof BODIES;
export type Body<K extends Kind> = v.InferOutput<(typeof BODIES)[K]>;

export const isKind = (kind: string): kind is Kind => Object.hasOwn(BODIES, kind);

/** There is one branding record, so every device must give it the same id. */
export const BRANDING_ID = 'branding';
