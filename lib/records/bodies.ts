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

/**
 * How one part of a body merges. With `key` it is a list, and the item with each key is a field of its own.
 * A part `with` another changes only together with that one. `label` names it to the user.
 */
export type Rule = { label?: string; key?: string; with?: string };

type Traits = {
  label: string;
  /** The kind that holds it, named in its body as `projectId` or `calculationId`. It is deleted and comes back with that. */
  parent?: 'project' | 'calculation';
  /** A copy of its parent gets a copy of it. */
  duplicated?: boolean;
  /** Every device gives it the same id, so two can create it at once. */
  fixedId?: boolean;
  /** Users see it only as a part of its parent, so it has no notices or deletes of its own. */
  partOfParent?: boolean;
};

const kind = <Entries extends v.ObjectEntries>(
  traits: Traits,
  entries: Entries,
  rules: { [Name in keyof Entries]: Rule },
) => ({ ...traits, schema: v.object(entries), rules });

const itemsById = v.optional(v.array(v.looseObject({ id: v.string() })), () => []);

/** Every kind of record: how it stands to the others, the schema of its body, and how each part merges. */
export const KINDS = {
  project: kind(
    { label: 'Project' },
    {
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
    },
    {
      name: { label: 'Name' },
      createdAt: { label: 'Date created' },
      client: { label: 'Client' },
      address: { label: 'Address' },
      phone: { label: 'Phone' },
      notes: { label: 'Notes' },
      archived: { label: 'Archived' },
      prices: { label: 'Price', key: 'material' },
      taxRate: { label: 'Sales tax' },
      taxedAt: { with: 'taxRate' },
      extras: { label: 'Line', key: 'id' },
      rates: { label: 'Bid', key: 'name' },
      spareEvery: { label: 'Spares' },
      sentTo: { label: 'Supplier', key: 'line' },
    },
  ),
  calculation: kind(
    { label: 'Calculation', parent: 'project', duplicated: true },
    {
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
    },
    {
      projectId: { label: 'Project' },
      createdAt: { with: 'projectId' },
      label: { label: 'Name' },
      note: { label: 'Note' },
      excluded: { label: 'Left out of the order' },
      leftOutBy: { with: 'excluded' },
      floor: { label: 'Floor' },
      position: { label: 'The order of the list' },
      calculation: { label: 'Measurements' },
      share: { label: "The job's plan" },
    },
  ),
  ticks: kind(
    { label: 'Ticks', parent: 'calculation', fixedId: true, partOfParent: true },
    { calculationId: v.string(), layouts: itemsById, marks: itemsById },
    { calculationId: {}, layouts: { key: 'id' }, marks: { key: 'id' } },
  ),
  branding: kind(
    { label: 'Branding', fixedId: true },
    {
      companyName: text,
      companyPhone: text,
      logoHash: v.optional(v.nullable(v.string()), null),
      /** The user's own drywall coverage rates and the yard's lengths, by field, as typed. */
      coverage: v.optional(v.array(v.looseObject({ field: v.string(), text: v.string() })), () => []),
    },
    {
      companyName: { label: 'Company name' },
      companyPhone: { label: 'Company phone' },
      logoHash: { label: 'Logo' },
      coverage: { label: 'Coverage', key: 'field' },
    },
  ),
};

export type Kind = keyof typeof KINDS;
export type Body<K extends Kind> = v.InferOutput<(typeof KINDS)[K]['schema']>;

export const isKind = (name: string): name is Kind => Object.hasOwn(KINDS, name);

/** A kind that only a later release knows has no traits, and each part of its body is one field. */
export const traitsOf = (name: string): Traits & { rules: Partial<Record<string, Rule>> } =>
  isKind(name) ? KINDS[name] : { label: 'Item', rules: {} };

export const BRANDING_ID = 'branding';
export const ticksId = (calculationId: string): string => `${calculationId}:ticks`;
