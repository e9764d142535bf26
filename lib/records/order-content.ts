import * as v from 'valibot';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const Line = v.object({
  /** A material's id, or a typed line's. */
  id: v.string(),
  name: v.string(),
  /** A decimal, as text. It is 0 for board that rooms are to take from what is over on site. */
  quantity: v.pipe(v.string(), v.regex(/^\d+(?:\.\d+)?$/)),
  units: v.object({ one: v.string(), many: v.string() }),
  /** Its headings in the stocking list. */
  board: v.optional(v.object({ kind: v.string(), size: v.string() })),
});

/** A hash of its id, its name, and its sheets by the line's place in the list. A tuple, so that a large job fits a record. */
const Room = v.tuple([v.string(), v.string(), v.record(v.string(), count)]);

/** An order as its supplier was sent it. */
export const OrderContent = v.object({
  supplier: v.string(),
  /** The project's. */
  name: v.string(),
  address: v.string(),
  from: v.object({ name: v.string(), phone: v.string() }),
  /** A day, as 2027-01-14, or empty. */
  deliverOn: v.pipe(v.string(), v.regex(/^(?:\d{4}-\d\d-\d\d)?$/)),
  note: v.string(),
  warning: v.string(),
  /** It is the supplier's first, and is for every room. */
  whole: v.boolean(),
  /** The numbers of the orders that this supplier already had. */
  addsTo: v.array(v.string()),
  /** The yard's lengths that its rooms were planned in, and stay in. Empty for a job that was not planned. */
  lengths: v.string(),
  lines: v.array(Line),
  floors: v.array(v.object({ floor: v.string(), rooms: v.array(Room) })),
});
export type OrderContent = v.InferOutput<typeof OrderContent>;
