// An order in words, for its message, its paper, the screen and the CSV.

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type Fraction from 'fraction.js';

import { formatLongDate } from '@/lib/dates';
import { joinWithAnd, total } from '@/lib/lists';
import { exact } from '@/lib/measure/exact';
import type { OrderContent } from '@/lib/records/order-content';

import { boardsText } from '../job/sheets';
import { boardsIn, countsIn, isWorthListing, type SheetCounts, type StockingList } from '../job/stocking';
import { quantityText, type OrderLine } from '../order';
import { paragraphs } from '../text';
import { isDue } from './due';
import { floorsOf, type SupplierOrder } from './ordered';

export const orderTitle = ({ number }: Pick<SupplierOrder, 'number'>): string => `Order ${number}`;

export const unitFor = (quantity: Fraction, { one, many }: OrderLine['units']): string =>
  quantity.equals(1) ? one : many;

export const amountText = (quantity: Fraction, units: OrderLine['units']): string =>
  quantityText({ quantity, unit: unitFor(quantity, units) });

/** The lines that there is something to deliver of. */
export const linesOf = ({ lines }: OrderContent) =>
  lines.map((line) => ({ ...line, quantity: exact(line.quantity) })).filter(isDue);

/** Up to this many rooms are named; more are given by their floors. */
const ROOMS_NAMED = 3;

/** "1st floor and 2nd floor", or "Kitchen (1st floor)". Empty for the whole job, and where there is nothing to name. */
export function placesOf({ whole, floors }: OrderContent): string {
  if (whole) return '';
  const rooms = floors.flatMap(({ floor, rooms: own }) =>
    own.map(([, title]) => (floor ? `${title} (${floor})` : title)),
  );
  if (rooms.length <= ROOMS_NAMED) return joinWithAnd(rooms);
  return joinWithAnd(floors.map(({ floor, rooms: own }) => floor || `${own.length} rooms`));
}

/** "Thursday, January 14", from 2027-01-14. */
export const dayText = (day: string): string => format(parseISO(day), 'EEEE, MMMM d');

export function deliveryDetails(content: OrderContent): string[] {
  const { address, deliverOn, addsTo } = content;
  const places = placesOf(content);
  return [
    address && `Deliver to: ${address}`,
    deliverOn && `Deliver on: ${dayText(deliverOn)}`,
    places && `For: ${places}`,
    addsTo.length ? `In addition to ${addsTo.length > 1 ? 'orders' : 'order'} ${joinWithAnd(addsTo)}` : '',
  ].filter(Boolean);
}

export const withdrawalText = ({ withdrawnAt }: SupplierOrder): string =>
  withdrawnAt === undefined ? '' : `Withdrawn on ${formatLongDate(withdrawnAt)}. Do not deliver this order.`;

/** Where its board goes. What its rooms don't take is spare, and what they take beyond it is on site already. */
export function stockingOfOrder(content: OrderContent): StockingList {
  const boards = linesOf(content).flatMap(({ id, board, quantity }) =>
    board ? { id, ...board, count: quantity.valueOf() } : [],
  );
  const floors = floorsOf(content)
    .map(({ floor, rooms }) => {
      const stocked = rooms.filter(({ sheets }) => boards.some(({ id }) => sheets.has(id)));
      return { floor, rooms: stocked, sheets: countsIn(boards, stocked) };
    })
    .filter(({ rooms }) => rooms.length);
  const counts = (pick: (left: number) => number): SheetCounts =>
    new Map(boards.map(({ id, count }) => [id, pick(count - total(floors, (on) => on.sheets.get(id) ?? 0))]));
  return {
    boards,
    floors,
    spares: counts((left) => Math.max(0, left)),
    onSite: counts((left) => Math.max(0, -left)),
    sheets: new Map(boards.map(({ id, count }) => [id, count])),
  };
}

function stockingText(stocking: StockingList): string[][] {
  if (!isWorthListing(stocking)) return [];
  const { boards, floors, spares, onSite = new Map() } = stocking;
  const place = (name: string, sheets: SheetCounts) => {
    const counts = boardsIn(boards, sheets);
    return counts.length ? `${name}: ${boardsText(counts).join('; ')}` : '';
  };
  return [
    ...floors.map(({ floor, rooms }) => [
      floor ? `Stock on ${floor}` : 'Stock by room',
      ...rooms.map(({ title, sheets }) => place(title, sheets)),
    ]),
    [place('Spares', spares), place('Of these, already on site', onSite)],
  ];
}

export function supplierText(order: SupplierOrder): string {
  const { number, date, content } = order;
  const { name, note, warning, from } = content;
  return paragraphs([
    [withdrawalText(order)],
    [`Order for ${name}`, `No. ${number} · ${formatLongDate(date)}`, ...deliveryDetails(content)],
    [note && `Note: ${note}`],
    linesOf(content).map((line) => `${amountText(line.quantity, line.units)}: ${line.name}`),
    [warning],
    ...stockingText(stockingOfOrder(content)),
    [from.name, from.phone],
  ]);
}
