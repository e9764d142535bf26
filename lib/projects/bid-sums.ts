import type { Bid } from './bid';
import { formatThousandths } from './money';

export type Sum = { label: string; cents: number | null };

/** From the cost down to the price, for the file's copy and the spreadsheet. */
export function bidSums(bid: Bid): Sum[] {
  const { markupRate, markup, toMinimum, discountRate, discount, discountLines, isTyped, unpriced } = bid;
  return [
    { label: `Markup ${formatThousandths(markupRate)}%`, cents: markup },
    ...(toMinimum ? [{ label: 'Up to the minimum charge', cents: toMinimum }] : []),
    ...(discount ? [{ label: `Discount ${formatThousandths(discountRate)}%`, cents: -discount }] : []),
    ...discountLines.map(({ name, cents }) => ({ label: name, cents })),
    {
      label: `${isTyped ? 'Worked price' : 'Price'}${unpriced ? ' of the priced lines' : ''}`,
      cents: bid.worked,
    },
    ...(isTyped ? [{ label: 'Price, as typed', cents: bid.price }] : []),
  ];
}
