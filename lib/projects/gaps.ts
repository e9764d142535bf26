import type { LaborRate } from '@/lib/calculation/job-facts';
import { joinWithAnd } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';

import type { BidLine } from './bid-lines';
import { baseOf, MARKUP } from './rates';

/** Something that keeps a price from a client: a `line` with no price, a `rate` that is not set, or else bare cost. */
export type Gap = { id: string; name: string; line?: Pick<BidLine, 'id' | 'name' | 'per'>; rate?: LaborRate };

type Line = Pick<BidLine, 'id' | 'name' | 'cents' | 'rate' | 'per' | 'kindOfBoard'>;

type Working = {
  goods: readonly Line[];
  /** Labor, and the typed lines that are not goods. */
  lines: readonly Line[];
  /** The markup, or anything else that lifts the price above its cost. */
  above: number;
};

function gapFor({ id, name, cents, rate, per, kindOfBoard }: Line): Gap | [] {
  if (cents !== null || rate?.premium) return [];
  if (rate) return { id: baseOf(rate).name, name: baseOf(rate).label, rate: baseOf(rate) };
  return { id: kindOfBoard ?? id, name: kindOfBoard ?? name, line: { id, name, per } };
}

export const onceEachGap = (gaps: readonly Gap[]): Gap[] =>
  gaps.filter((gap, at) => gaps.findIndex(({ id }) => id === gap.id) === at);

/** `notCharged` names the parts that the user has said are left out on purpose. */
export function gapsIn({ goods, lines, above }: Working, notCharged: readonly { id: string }[]): Gap[] {
  const isBare = !above && !lines.some(({ cents }) => cents) && goods.some(({ cents }) => cents);
  const all = [...[...goods, ...lines].flatMap(gapFor), ...(isBare ? [{ id: MARKUP, name: 'Markup' }] : [])];
  return onceEachGap(all).filter((gap) => !notCharged.some(({ id }) => id === gap.id));
}

export const pricesMissing = (gaps: readonly Gap[]): number => gaps.filter(({ line }) => line).length;

/** Empty when there are none. */
export function gapsText(gaps: readonly Gap[]): string {
  const prices = pricesMissing(gaps);
  const named = gaps.flatMap(({ name, line }) => (line ? `${name}, which has no price` : []));
  const left = [
    ...gaps.flatMap(({ rate }) => rate?.name ?? []),
    ...(prices > 1 ? [`${formatCount(prices, 'line')} with no price`] : named),
  ];
  return [
    gaps.some(({ id }) => id === MARKUP) && 'This is your own cost, with no labor or markup.',
    left.length > 0 && `The price leaves out ${joinWithAnd(left)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
