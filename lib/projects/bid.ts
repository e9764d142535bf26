import { onceEach } from '@/lib/once-each';

import { centsIn, laborLine, typedBidLine, type BidLine } from './bid-lines';
import { gapsIn, gapsText, pricesMissing, type Gap } from './gaps';
import { laborFor, pooledLabor } from './labor';
import { percentOf } from './money';
import type { Order } from './order';
import { missingFromOrder } from './order-notes';
import { canReopen, isInOrder, type Project } from './project';
import { isBySheet, MARKUP, minimumOf, paidRate, rateOf } from './rates';
import { boardInRooms, isBought, isDiscount, quantityFor, typedLinesOf } from './typed-lines';

/** Amounts are in cents, and rates in thousandths of a percent. */
export type Bid = {
  /** Labor and other lines. The materials and their tax are the order's. */
  lines: BidLine[];
  cost: number;
  markupRate: number;
  markup: number;
  /** What the minimum charge adds. */
  toMinimum: number;
  /** The percentage comes off first, and then the lines. */
  discountRate: number;
  discount: number;
  discountLines: BidLine[];
  /** Null until something has a price. */
  worked: number | null;
  /** The typed price, or else the worked one. */
  price: number | null;
  isTyped: boolean;
  /** Materials and typed lines that the worked price leaves out. */
  unpriced: number;
  gaps: Gap[];
  /** Why some of the job is not in the price at all. Empty when it all is. */
  unread: string;
};

const laborIn = onceEach((calculations: Project['calculations']) =>
  pooledLabor(calculations.filter(isInOrder).flatMap(({ calculation }) => laborFor(calculation))),
);

export function bidFor(project: Project, order: Order): Bid {
  const { rates, notCharged, discountRate, typedPrice } = project;
  const counted = project.calculations.filter(isInOrder);
  const labor = laborIn(project.calculations).map((each) =>
    laborLine(each, paidRate(rates, each.rate), isBySheet(rates, each.rate)),
  );
  const typedLines = (wanted: boolean) =>
    typedLinesOf(project)
      .filter((line) => !isBought(line) && isDiscount(line) === wanted)
      .map((line) => typedBidLine(line, quantityFor(line, boardInRooms(project))));
  const [lines, discountLines] = [[...labor, ...typedLines(false)], typedLines(true)];

  const cost = (order.cost?.total ?? 0) + centsIn(lines);
  const markupRate = rateOf(rates, MARKUP);
  const markup = percentOf(cost, markupRate);
  const isPriced = order.cost !== null || lines.some(({ cents }) => cents !== null);
  const toMinimum = isPriced ? Math.max(0, minimumOf(rates) - cost - markup) : 0;
  const full = cost + markup + toMinimum;
  const discount = percentOf(full, discountRate);
  const worked = isPriced ? Math.max(0, full - discount + centsIn(discountLines)) : null;

  const goods = order.lines.map(({ id, name, units, board, totalCents }) => ({
    id,
    name,
    per: units.one,
    kindOfBoard: board?.kind,
    cents: totalCents,
  }));
  const gaps = gapsIn({ goods, lines, above: markup + toMinimum }, notCharged);
  const newer = counted.filter((saved) => !canReopen(saved)).length;
  return {
    ...{ lines, cost, markupRate, markup, toMinimum, discountRate, discount, discountLines, worked, gaps },
    price: typedPrice ?? worked,
    isTyped: typedPrice !== undefined,
    unpriced: pricesMissing(gaps),
    unread: missingFromOrder({ ...order, unreadable: order.unreadable + newer }),
  };
}

/** Whether the price is anything but the materials and their tax. */
export const addsToOrder = ({ lines, price, cost }: Bid): boolean =>
  (price ?? 0) !== cost || lines.some(({ rate, cents }) => !rate || cents !== null);

/** Why the price can't go to a client. Empty when it can. */
export function missingFromBid({ price, isTyped, gaps, unread }: Bid): string {
  if (price === null) return 'There is no price yet. Set prices and rates, or type a price.';
  return unread || (isTyped ? '' : gapsText(gaps));
}

/** Null while it may not go to a client. */
export const clientPrice = (bid: Bid): number | null => (missingFromBid(bid) ? null : bid.price);
