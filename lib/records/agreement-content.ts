// What was agreed with a client, as it is stored. Amounts are in cents.

import * as v from 'valibot';

import { StoredForm } from '@/lib/forms/stored';

import { Price, Rate, Terms, TypedLine } from './pricing';

const cents = v.pipe(v.number(), v.safeInteger());
const place = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const amount = v.pipe(v.number(), v.finite());
const text = v.string();

/** Rooms that get the same work: each one's name and size, and what is done in them. */
const ScopeRow = v.object({ floor: text, rooms: v.array(v.tuple([text, text])), work: text });
export type ScopeRow = v.InferOutput<typeof ScopeRow>;

/** All that a client's paper says. It is printed from this alone, so no cost or rate can reach it. */
const ClientPaper = v.object({
  /** The project's. */
  name: text,
  client: text,
  address: text,
  from: v.object({ name: text, phone: text, logoHash: v.nullable(text), license: text }),
  /** The bid's number, on a change order too. */
  bid: text,
  price: cents,
  discount: cents,
  scope: v.array(ScopeRow),
  options: v.array(v.object({ ...ScopeRow.entries, price: v.nullable(cents) })),
  terms: Terms,
  /** On a change order, the total that was agreed before it. */
  before: v.optional(cents),
});
export type ClientPaper = v.InferOutput<typeof ClientPaper>;

const BaseRate = v.object({
  name: text,
  label: text,
  unit: text,
  units: v.optional(text),
  premium: v.optional(v.literal(true)),
});

/** What rooms have in common is stored once and named by its place in a list, so that a large job fits a record. */
const PackedRooms = v.object({
  words: v.array(text),
  buying: v.array(StoredForm),
  goods: v.array(v.object({ id: text, name: text, units: v.object({ one: text, many: text }) })),
  rates: v.array(
    v.object({ ...BaseRate.entries, estimate: v.optional(v.object({ from: BaseRate, percent: amount })) }),
  ),
  /** Id, name and size; the places of its source, type, floor, work and buying; its measures, goods and labor. */
  rooms: v.array(
    v.tuple([
      text,
      text,
      text,
      v.tuple([place, place, place, place, place]),
      v.array(v.tuple([place, amount])),
      v.array(v.tuple([place, amount])),
      v.array(v.tuple([place, amount, v.nullable(amount)])),
    ]),
  ),
});
export type PackedRooms = v.InferOutput<typeof PackedRooms>;

const PriceList = v.object({ prices: v.array(Price), rates: v.array(Rate) });
export type PriceList = v.InferOutput<typeof PriceList>;

export const BidContent = v.object({
  paper: ClientPaper,
  /** Those named in `options` were offered, and are not in the price. */
  rooms: PackedRooms,
  options: v.array(text),
  lines: v.array(TypedLine),
  priceList: PriceList,
  /** In thousandths of a percent. */
  taxRate: amount,
  discountRate: amount,
});
export type BidContent = v.InferOutput<typeof BidContent>;

const Change = v.object({
  bidId: text,
  /** The rooms and lines as they now are, and the ids of those that are gone. */
  rooms: PackedRooms,
  lines: v.array(TypedLine),
  removed: v.array(text),
  /** By the id of an earlier change, the rooms and lines that it was the last to settle. */
  follows: v.record(text, v.array(text)),
  /** What it changed, in a few words. */
  summary: text,
});
export type Change = v.InferOutput<typeof Change>;

export const OwnCostContent = Change;

export const ChangeOrderContent = v.object({
  ...Change.entries,
  paper: ClientPaper,
  /** The prices and rates that it was the first to use. */
  priceList: PriceList,
  /** How its price was worked, for the contractor. */
  working: v.array(v.object({ label: text, detail: text, cents: v.nullable(cents) })),
});
export type ChangeOrderContent = v.InferOutput<typeof ChangeOrderContent>;
