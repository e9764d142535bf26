import type { SheetGoods } from '@/lib/calculation/job-facts';
import { findCalculator } from '@/lib/calculators/catalogue';
import { exact } from '@/lib/measure/exact';
import type { Price } from '@/lib/records/bodies';

/** `trade` is the calculator that orders it. */
export type Goods = { id: string; trade: string };

export const sheetsOf = ({ id, trade }: Goods): SheetGoods | null =>
  findCalculator(trade)?.load().job?.sheetGoods(id) ?? null;

const basisOf = ({ basis, cents, at }: Price) =>
  basis === undefined && cents !== null ? { cents, at } : basis;

/** The price that a kind of board's other lengths follow: the last one that was typed for the kind as a whole. */
export function priceOfKind(prices: readonly Price[], goods: Goods) {
  const kind = sheetsOf(goods)?.kind;
  return prices
    .flatMap((price) => {
      const [board, basis] = [kind && sheetsOf({ ...goods, id: price.material }), basisOf(price)];
      return board && board.kind === kind && basis ? { board, ...basis } : [];
    })
    .sort((a, b) => b.at - a.at)
    .at(0);
}

/** For one unit, with when it was typed. Board sells by the square foot, so a length with no price follows its kind's. */
export function priceOf(
  prices: readonly Price[],
  goods: Goods,
): { cents: number; at: number; byArea: boolean } | null {
  const own = prices.find(({ material }) => material === goods.id);
  if (own && own.cents !== null) return { cents: own.cents, at: own.at, byArea: false };
  // A price that was cleared stays unset, unless it was one length's own.
  if (own && own.basis === undefined) return null;
  const [board, kind] = [sheetsOf(goods), priceOfKind(prices, goods)];
  if (!board || !kind) return null;
  const cents = exact(kind.cents * board.squareFeet, kind.board.squareFeet).round();
  return { cents: cents.valueOf(), at: kind.at, byArea: true };
}

/** With `alone`, the other lengths of its kind stay at the prices that they have. */
export function withPrice(prices: readonly Price[], price: Price, alone: boolean): Price[] {
  const before = prices.find(({ material }) => material === price.material);
  const basis = alone ? { basis: (before && basisOf(before)) ?? null } : {};
  return [...prices.filter((other) => other !== before), { ...price, ...basis }];
}

/** Whether it has a price, or was cleared of one, that the rest of its kind does not follow. */
export function isPricedAlone(prices: readonly Price[], goods: Goods): boolean {
  const [own, kind] = [prices.find(({ material }) => material === goods.id), priceOfKind(prices, goods)];
  if (!own || !kind) return false;
  return own.basis === undefined ? kind.board.id !== goods.id : own.cents !== null;
}
