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

/** A labor rate in thousandths of a dollar a square foot, or the markup in thousandths of a percent. */
const Rate = v.looseObject({ name: v.string(), thousandths: whole, at: Time });
export type Rate = v.InferOutput<typeof Rate>;

const Extra = v.looseObject({
  id: v.string(),
  /** `material`, `labor` or `other`. Release 1 had no kinds. */
  kind: v.optional(v.string()),
  name: v.string(),
  /** A decimal, as text. */
  quantity: v.pipe(v.string(), v.regex(/^\d{1,9}(?:\.\d{1,3})?$/)),
  unit: v.string(),
  cents: v.nullable(whole),
});
export type Extra = v.InferOutput<typeof Extra>;

/** One room's share of a job's plan. It is whole in itself, so any mix of shares that a merge leaves can be hung. */
const PlanShare = v.object({
  /** Rooms with the same one are cut from the same sheets. */
  planId: v.string(),
  /** The room's place in that plan. */
  place: whole,
  /** A hash of the measurements that were planned. */
  measured: v.string(),
  /** By board id, each sheet that it is cut from: [the sheet's number, how many pieces are cut from it first]. */
  sheets: v.record(v.string(), v.array(v.tuple([whole, whole]))),
  /** By board id, whole sheets beside the plan: what no drawing shows, and the room's own extras. */
  loose: v.record(v.string(), whole),
  buttJoints: whole,
  /** JSON text, which is read only when the plan is drawn. */
  pieces: v.string(),
});
export type PlanShare = v.InferOutput<typeof PlanShare>;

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
    rates: v.optional(v.array(Rate), () => []),
    /** One spare sheet for this many in the job's plan. 0 is none. */
    spareEvery: v.optional(whole, 40),
    /** The lines that don't go to their own trade's supplier. An empty `supplier` is nobody. */
    sentTo: v.optional(v.array(v.looseObject({ line: v.string(), supplier: v.string() })), () => []),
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
    floor: text,
    /** Where the user has put it in the list, in place of `createdAt`. */
    position: v.optional(v.number()),
    calculation: Calculation,
    // Without its share, a room is ordered on its own, so a damaged one need not cost the measurements.
    share: v.fallback(v.optional(PlanShare), undefined),
  }),
  branding: v.object({
    companyName: text,
    companyPhone: text,
    logoHash: v.optional(v.nullable(v.string()), null),
    /** The user's own drywall coverage rates and the yard's lengths, by field, as typed. */
    coverage: v.optional(v.array(v.looseObject({ field: v.string(), text: v.string() })), () => []),
  }),
};

export type Kind = keyof typeof BODIES;
export type Body<K extends Kind> = v.InferOutput<(typeof BODIES)[K]>;

export const isKind = (kind: string): kind is Kind => Object.hasOwn(BODIES, kind);

/** There is one branding record, so every device must give it the same id. */
export const BRANDING_ID = 'branding';
