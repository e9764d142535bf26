import { WireRecord } from '@calc/contract';
import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import { Ticks } from '@/lib/calculation/ticks';
import { StoredForm } from '@/lib/forms/stored';

import { BidContent, ChangeOrderContent, OwnCostContent } from './agreement-content';
import { OrderContent } from './order-content';
import { Price, Rate, Terms, TypedLine } from './pricing';

export type { Price, Rate, Terms, TypedLine };

/** Raise it only for a change that older releases would misread; a new optional field needs none. */
export const RECORD_VERSION = 1;

/** Milliseconds, within what a Date can hold. */
export const Time = WireRecord.entries.updatedAt;

const text = v.optional(v.string(), '');
const whole = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** One choice for the rooms of a floor. Only the calculator of that `type` reads its `field` and `text`. */
const FloorChoice = v.looseObject({
  id: v.string(),
  floor: v.string(),
  type: v.string(),
  field: v.string(),
  text: v.string(),
});
export type FloorChoice = v.InferOutput<typeof FloorChoice>;

const BoardTotal = v.object({ sheets: whole, squareFeet: whole });

/**
 * How one part of a body merges. With `key` it is a list, and the item with each key is a field of its own.
 * A part `with` another changes only together with that one. `label` names it to the user.
 */
export type Rule = {
  label?: string;
  key?: string;
  with?: string;
  /** Each property of an item is a field too, and an item that is edited after its delete comes back `excluded`. */
  byProperty?: boolean;
  /** When two devices change it, the later stands with no notice. */
  quiet?: boolean;
};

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

/** What every order, agreed bid and change order has. Only `withdrawnAt` ever changes. */
const NUMBERED = { projectId: v.string(), number: v.string(), date: Time, withdrawnAt: v.optional(Time) };
const NUMBERED_RULES = { projectId: {}, number: {}, date: {}, withdrawnAt: { label: 'Withdrawn' } };

/** A numbered record of a project, whose `content` is stored as it was and never edited. */
const numberedKind = <Content extends v.GenericSchema>(label: string, content: Content) =>
  kind({ label, parent: 'project' }, { ...NUMBERED, content }, { ...NUMBERED_RULES, content: {} });

/** Every kind of record: how it stands to the others, the schema of its body, and how each part merges. */
export const KINDS = {
  project: kind(
    { label: 'Project' },
    {
      name: v.string(),
      createdAt: Time,
      /** The mark of the device that created it, whose orders and bids need none in their numbers. */
      createdOn: v.optional(v.string()),
      client: text,
      address: text,
      phone: text,
      notes: text,
      archived: v.optional(v.boolean(), false),
      prices: v.optional(v.array(Price), () => []),
      /** In thousandths of a percent: 8.875% is 8875. */
      taxRate: v.optional(whole, 0),
      /** With its fourth decimal, which release 2 can't hold: 8187.5. It counts while it rounds to `taxRate`. */
      exactTaxRate: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(100_000))),
      taxedAt: v.optional(Time, 0),
      /** In thousandths of a percent, off the price. */
      discountRate: v.optional(whole, 0),
      /** In cents, in place of the worked price. */
      typedPrice: v.optional(whole),
      /** The lines and rates that its price leaves out on purpose. */
      notCharged: v.optional(v.array(v.looseObject({ id: v.string(), name: v.string() })), () => []),
      /** Its own, once they have been edited here. */
      terms: v.optional(Terms),
      extras: v.optional(v.array(TypedLine), () => []),
      rates: v.optional(v.array(Rate), () => []),
      /** The yard's lengths that its rooms are planned in. Empty once the user has gone back to room by room. */
      lengths: v.optional(v.string()),
      floorChoices: v.optional(v.array(FloorChoice), () => []),
      /** What an upgrade added to its order, until the user has seen that. */
      orderGrew: v.optional(v.object({ from: BoardTotal, to: BoardTotal })),
      /** In a planned job, one spare for this many sheets of a length. 0 is none. */
      spareEvery: v.optional(whole, 40),
      /** The lines that don't go to their own trade's supplier. An empty `supplier` is nobody. */
      sentTo: v.optional(v.array(v.looseObject({ line: v.string(), supplier: v.string() })), () => []),
    },
    {
      name: { label: 'Name' },
      createdAt: { label: 'Date created' },
      createdOn: {},
      client: { label: 'Client' },
      address: { label: 'Address' },
      phone: { label: 'Phone' },
      notes: { label: 'Notes' },
      archived: { label: 'Archived' },
      prices: { label: 'Price', key: 'material' },
      taxRate: { label: 'Sales tax' },
      exactTaxRate: { with: 'taxRate' },
      taxedAt: { with: 'taxRate' },
      discountRate: { label: 'Discount' },
      typedPrice: { label: 'Typed price' },
      notCharged: { label: 'Not charged', key: 'id' },
      terms: { label: 'Terms of the bid' },
      extras: { label: 'Line', key: 'id', byProperty: true },
      rates: { label: 'Bid', key: 'name' },
      lengths: { label: 'Board lengths' },
      floorChoices: { label: "A floor's board", key: 'id' },
      orderGrew: {},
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
      /** The room or layout in the same project that its sizes follow. */
      sourceId: v.optional(v.string()),
      /** In a planned job, the sheets that it had before, which Order room by room gives back. */
      beforePlan: v.optional(StoredForm),
      /** In a planned job, it was given other sheets on purpose. */
      ownLengths: v.optional(v.boolean()),
    },
    {
      projectId: { label: 'Project' },
      createdAt: { with: 'projectId' },
      label: { label: 'Name' },
      note: { label: 'Note' },
      excluded: { label: 'Left out of the order' },
      leftOutBy: { with: 'excluded' },
      floor: { label: 'Floor' },
      position: { label: 'The order of the list', quiet: true },
      calculation: { label: 'Measurements' },
      sourceId: {},
      beforePlan: {},
      ownLengths: { label: 'Keeps its own sheet size' },
    },
  ),
  ticks: kind(
    { label: 'Ticks', parent: 'calculation', fixedId: true, partOfParent: true },
    { calculationId: v.string(), ...Ticks.entries },
    { calculationId: {}, layouts: { key: 'id' }, marks: { key: 'id' }, stages: { key: 'id' } },
  ),
  order: numberedKind('Order', OrderContent),
  bid: numberedKind('Agreed bid', BidContent),
  changeOrder: numberedKind('Change order', ChangeOrderContent),
  ownCost: numberedKind('Own cost', OwnCostContent),
  branding: kind(
    { label: 'Branding', fixedId: true },
    {
      companyName: text,
      companyPhone: text,
      license: text,
      /** The terms last typed, for any bid that has none of its own. */
      terms: v.optional(Terms),
      logoHash: v.optional(v.nullable(v.string()), null),
      /** The user's own drywall coverage rates and the yard's lengths, by field, as typed. */
      coverage: v.optional(v.array(v.looseObject({ field: v.string(), text: v.string() })), () => []),
    },
    {
      companyName: { label: 'Company name' },
      companyPhone: { label: 'Company phone' },
      license: { label: 'License number' },
      terms: { label: 'Terms of a bid', quiet: true },
      logoHash: { label: 'Logo', quiet: true },
      coverage: { label: 'Coverage', key: 'field' },
    },
  ),
};

export type Kind = keyof typeof KINDS;
export type Body<K extends Kind> = v.InferOutput<(typeof KINDS)[K]['schema']>;

export type NumberedKind = { [K in Kind]: Body<K> extends { number: string } ? K : never }[Kind];

export const isKind = (name: string): name is Kind => Object.hasOwn(KINDS, name);

/** A kind that only a later release knows has no traits, and each part of its body is one field. */
export const traitsOf = (name: string): Traits & { rules: Partial<Record<string, Rule>> } =>
  isKind(name) ? KINDS[name] : { label: 'Item', rules: {} };

export const BRANDING_ID = 'branding';
export const ticksId = (calculationId: string): string => `${calculationId}:ticks`;
