import type Fraction from 'fraction.js';

import { total } from '@/lib/lists';
import { exact } from '@/lib/measure/exact';
import { formatCount } from '@/lib/measure/format';

import { boardsIn, type Stocking } from './job/stocking';
import { formatMoney, percentOf } from './money';
import { isBought, typedLine, type Order } from './order';
import { calculatorOf, type Project } from './project';
import { RATE_NAMES, rateOf, RATES, rateText, type RateName } from './rates';

export type BidLine = {
  /** A rate's name, or a typed line's id. */
  id: string;
  typed: boolean;
  name: string;
  quantity: Fraction;
  unit: string;
  /** Null for a line with no rate or price, as is `cents`. */
  each: string | null;
  cents: number | null;
};

export type Bid = {
  /** Labor and other lines. The materials and their tax are the order's. */
  lines: BidLine[];
  /** All in cents. */
  cost: number;
  markupRate: number;
  markup: number;
  /** Null until something has a price. */
  price: number | null;
  /** Materials and typed lines that the price leaves out. */
  unpriced: number;
};

/** Square feet of the rooms' own board that each rate is paid on. Spares earn none. */
function laborAreas({ boards, floors }: Stocking): [RateName, number][] {
  const rooms = floors
    .flatMap((floor) => floor.rooms)
    .map(({ saved: { calculation }, sheets }) => {
      const calculator = calculatorOf(calculation);
      const input = calculator?.inputOf(calculation);
      return (input ? calculator?.job?.labor(input, boardsIn(boards, sheets)) : undefined) ?? [];
    })
    .flat();
  return RATE_NAMES.map((name) => [
    name,
    total(rooms, ({ rate, quantity }) =>
      (rate.estimate?.from ?? rate).name === name ? quantity.valueOf() : 0,
    ),
  ]);
}

export function bidFor({ rates, extras }: Project, order: Order, stocking: Stocking): Bid {
  const labor = laborAreas(stocking).flatMap(([name, area]): BidLine | [] => {
    const thousandths = rateOf(rates, name);
    if (!area) return [];
    return {
      id: name,
      typed: false,
      name: RATES[name].label,
      quantity: exact(area),
      unit: 'sq ft',
      each: thousandths ? rateText({ name, thousandths }) : null,
      cents: thousandths
        ? exact(area * thousandths, 10)
            .round()
            .valueOf()
        : null,
    };
  });
  const typed = extras
    .filter((extra) => !isBought(extra) && !extra.excluded)
    .map(typedLine)
    .map((line): BidLine => ({
      id: line.id,
      typed: true,
      name: line.name,
      quantity: line.quantity,
      unit: line.unit,
      each: line.cents === null ? null : formatMoney(line.cents),
      cents: line.totalCents,
    }));
  const lines = [...labor, ...typed];
  const amounts = [order.cost?.total ?? null, ...lines.map(({ cents }) => cents)].filter(
    (each) => each !== null,
  );
  const cost = total(amounts, Number);
  const markupRate = rateOf(rates, 'markup');
  const markup = percentOf(cost, markupRate);
  return {
    lines,
    cost,
    markupRate,
    markup,
    price: amounts.length ? cost + markup : null,
    unpriced: [...order.lines, ...typed].filter(({ cents }) => cents === null).length,
  };
}

/** Whether the price is more than the materials and their tax. */
export const addsToOrder = ({ lines, markup }: Bid): boolean =>
  markup > 0 || lines.some(({ typed, cents }) => typed || cents !== null);

/** What to know before the price goes to a client. Empty when nothing is missing from it. */
export function missingFromBid({ lines, price, markup, unpriced }: Bid): string {
  if (price === null) return 'There is no price yet. Set prices and rates in the project.';
  const priced = lines.filter(({ cents }) => cents !== null);
  // Typed lines may be the labor, in place of rates.
  const unrated = priced.some(({ typed }) => typed)
    ? []
    : lines.filter(({ id, cents }) => cents === null && (id === 'hanging' || id === 'finishing'));
  const left = [
    ...unrated.map(({ id }) => id),
    ...(unpriced ? [`${formatCount(unpriced, 'line')} with no price`] : []),
  ];
  return [
    !priced.length && !markup && 'This is your own cost, with no labor or markup.',
    left.length > 0 && `The price leaves out ${left.join(left.length > 2 ? ', ' : ' and ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
