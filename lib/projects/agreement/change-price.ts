import { groupBy, total } from '@/lib/lists';
import { exact, sum, ZERO } from '@/lib/measure/exact';
import type { PriceList } from '@/lib/records/agreement-content';
import type { TypedLine } from '@/lib/records/bodies';

import { centsIn, laborLine, pricedLine, typedBidLine, type BidLine } from '../bid-lines';
import { gapsIn, type Gap } from '../gaps';
import { squareFeetIn } from '../job/sheets';
import { pooledLabor } from '../labor';
import { percentOf } from '../money';
import { priceOf, sheetsOf } from '../prices';
import { isBySheet, MARKUP, paidRate, rateOf } from '../rates';
import { isBought, isDiscount, neededFor, priceEach } from '../typed-lines';
import type { JobState } from './agreement';
import { areAll, type LineChange, type PendingChange } from './pending';
import { sheetsAmong, type RoomWork } from './room-work';

/** What a change is priced against. Rates are in thousandths of a percent. */
export type Basis = {
  /** The job's square feet of board, and its typed lines. */
  board: number;
  lines: JobState['lines'];
  /** The first that has a price or a rate decides it. The very first has the markup. */
  priceLists: readonly PriceList[];
  taxRate: number;
  discountRate: number;
  notCharged: readonly { id: string }[];
  /** In cents, the largest credit that can be given. */
  mostCredit: number;
};

/** In cents. Quantities are differences, so any of them can be below 0. */
export type ChangePrice = {
  goods: BidLine[];
  tax: number;
  lines: BidLine[];
  markup: number;
  discount: number;
  discountLines: BidLine[];
  /** What the rules add or take off: more work never lowers the price, and no credit goes under the minimum. */
  held: number;
  price: number;
  gaps: Gap[];
};

export const boardIn = (rooms: readonly (RoomWork | null)[]): number =>
  total(rooms, (room) => (room ? squareFeetIn(sheetsAmong(room)) : 0));

const firstOf = <Found>(lists: Basis['priceLists'], find: (list: PriceList) => Found | null) =>
  lists.map(find).find((found) => found !== null) ?? null;

type Side = { room: RoomWork; sign: number };

function goodsLines(sides: readonly Side[], { priceLists }: Basis): BidLine[] {
  const used = sides.flatMap(({ room, sign }) =>
    room.goods.map((goods) => ({ ...goods, trade: room.type, sign })),
  );
  return [...groupBy(used, ({ id }) => id).values()].map((all) => {
    const [goods] = all;
    const quantity = sum(all.map(({ amount, sign }) => exact(sign * Math.round(amount * 1000), 1000)));
    const cents = firstOf(priceLists, ({ prices }) => priceOf(prices, goods))?.cents ?? null;
    const { one, many } = goods.units;
    const line = pricedLine({ ...goods, unit: quantity.abs().equals(1) ? one : many }, quantity, cents);
    return { ...line, per: one, kindOfBoard: sheetsOf(goods)?.kind };
  });
}

function laborLines(sides: readonly Side[], { priceLists }: Basis): BidLine[] {
  const all = sides.flatMap(({ room, sign }) =>
    room.labor.map(({ rate, quantity, sheets }) => ({
      rate,
      quantity: quantity.mul(sign),
      sheets: sheets && sheets * sign,
    })),
  );
  return pooledLabor(all).map((labor) => {
    const paid = firstOf(priceLists, ({ rates }) => paidRate(rates, labor.rate));
    return laborLine(labor, paid, paid?.bySheet ?? isBySheet(priceLists.at(-1)?.rates ?? [], labor.rate));
  });
}

/** The line at the price that it was agreed at, if it had one. */
export const atAgreedPrice = (before: TypedLine | null, after: TypedLine): TypedLine =>
  before && priceEach(before) !== null
    ? { ...after, kind: before.kind, cents: before.cents, off: before.off }
    : after;

/** A line that goes by the board moves with the rooms, though it has not changed itself. */
function typedChanges(changes: readonly LineChange[], basis: Basis, boardAdded: number) {
  const unchanged = [...basis.lines.values()].map((line) => ({ id: line.id, before: line, after: line }));
  const all = new Map([...unchanged, ...changes].map((change) => [change.id, change]));
  return [...all.values()].flatMap(({ before, after }) => {
    const line = after ? atAgreedPrice(before, after) : before;
    const now = after ? neededFor(after, basis.board + boardAdded) : ZERO;
    return line ? { line, quantity: now.sub(before ? neededFor(before, basis.board) : ZERO) } : [];
  });
}

export function priceChanges(changes: readonly PendingChange[], basis: Basis): ChangePrice {
  const rooms = changes.filter((change) => change.of === 'room');
  const sides = rooms.flatMap(({ before, after }) => [
    ...(after ? [{ room: after, sign: 1 }] : []),
    ...(before ? [{ room: before, sign: -1 }] : []),
  ]);
  const typed = typedChanges(
    changes.filter((change) => change.of === 'line'),
    basis,
    total(sides, ({ room, sign }) => sign * boardIn([room])),
  );
  const typedWhere = (wanted: (line: TypedLine) => boolean) =>
    typed.filter(({ line }) => wanted(line)).map(({ line, quantity }) => typedBidLine(line, quantity));
  const moved = (all: BidLine[]) => all.filter(({ quantity }) => !quantity.equals(0));
  const goods = moved([...goodsLines(sides, basis), ...typedWhere(isBought)]);
  const lines = moved([
    ...laborLines(sides, basis),
    ...typedWhere((line) => !isBought(line) && !isDiscount(line)),
  ]);
  const discountLines = moved(typedWhere(isDiscount));

  const tax = percentOf(centsIn(goods), basis.taxRate);
  const cost = centsIn(goods) + tax + centsIn(lines);
  const markupRate = rateOf(basis.priceLists[0]?.rates ?? [], MARKUP);
  const markup = percentOf(cost, markupRate);
  const discount = percentOf(cost + markup, basis.discountRate);
  const worked = cost + markup - discount + centsIn(discountLines);

  const least = areAll('more', changes) ? 0 : -basis.mostCredit;
  const price = Math.min(Math.max(worked, least), areAll('less', changes) ? 0 : Infinity) || 0;
  const gaps = gapsIn({ goods, lines, above: markupRate }, basis.notCharged);
  return { goods, tax, lines, markup, discount, discountLines, held: price - worked, price, gaps };
}
