import type Fraction from 'fraction.js';

import type { Labor, LaborRate } from '@/lib/calculation/job-facts';
import { total } from '@/lib/lists';
import { exact } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';
import type { TypedLine } from '@/lib/records/bodies';

import { formatMoney, toCents } from './money';
import { rateText, type PaidRate } from './rates';
import { priceEach } from './typed-lines';

/** One line of the working behind a bid or a change order. A client never sees it. */
export type BidLine = {
  /** A rate's name, a material's id or a typed line's. */
  id: string;
  name: string;
  quantity: Fraction;
  unit: string;
  /** Null for a line with no rate or price, as is `cents`. */
  each: string | null;
  cents: number | null;
  /** Set on a trade's labor. */
  rate?: LaborRate;
  canGoBySheet?: boolean;
  estimated?: boolean;
  /** Set on a material: what its price is for one of. */
  per?: string;
  /** Set on board, whose lengths all follow one price. */
  kindOfBoard?: string;
};

export const centsIn = (lines: readonly BidLine[]): number => total(lines, ({ cents }) => cents ?? 0);

/** "544 sq ft at $1.425, an estimate". */
export function detailOf({ quantity, unit, each, rate, estimated }: BidLine): string {
  const amount = `${quantity.lt(0) ? '−' : ''}${formatAmount(quantity.abs(), 3)} ${unit}`.trim();
  const share = estimated
    ? `, an estimate: ${rate?.estimate?.percent}% of ${rate?.estimate?.from.label.toLowerCase()}`
    : '';
  return each ? `${amount} at ${each}${share}` : amount;
}

export function laborLine(
  { rate, quantity: area, sheets }: Labor,
  paid: PaidRate | null,
  bySheet: boolean,
): BidLine {
  const [quantity, one, many] =
    bySheet && sheets !== undefined ? [exact(sheets), 'sheet', 'sheets'] : [area, rate.unit, rate.units];
  return {
    id: rate.name,
    name: rate.label,
    quantity,
    unit: quantity.abs().equals(1) ? one : (many ?? one),
    each: paid && rateText({ name: rate.name, ...paid }),
    cents: paid && toCents(quantity.mul(paid.thousandths).div(10)),
    rate,
    canGoBySheet: sheets !== undefined,
    estimated: paid?.estimated,
  };
}

export const pricedLine = (
  { id, name, unit }: Pick<BidLine, 'id' | 'name' | 'unit'>,
  quantity: Fraction,
  cents: number | null,
): BidLine => ({
  ...{ id, name, quantity, unit },
  each: cents === null ? null : formatMoney(cents),
  cents: cents === null ? null : toCents(quantity.mul(cents)),
});

export const typedBidLine = (line: TypedLine, quantity: Fraction): BidLine =>
  pricedLine(line, quantity, priceEach(line));
