import type Fraction from 'fraction.js';

import { tidy } from '@/lib/measure/amount';
import { exact, larger, roundUp, toRatio } from '@/lib/measure/exact';
import { formatFixed, markThousands } from '@/lib/measure/format';
import { MAX_WASTE, type CalculationSettings } from '@/lib/settings';

import type { MaterialLine } from './calculation';
import { refuse, type Answer, type Refusal } from './definition';

// What the plain calculators share in turning an amount into an order.

type Unit = MaterialLine['unit'];
type Goods = Omit<MaterialLine, 'amount'>;

export const BAGS = { one: 'bag', many: 'bags' };

/** Loose material is sold by the quarter yard. */
export const BY_THE_YARD = { unit: { one: 'yd³', many: 'yd³' }, pooling: 'bulk', step: '1/4' } as const;

export const ORDER_FOLD = 'For the order list';

/** Tells apart goods that measure alike, such as two colours of paint. Spread into a field, with its label. */
export const PRODUCT = { kind: 'text', maxLength: 40, fold: ORDER_FOLD, carry: true } as const;

export const WASTE = {
  kind: 'count',
  label: 'Waste',
  max: MAX_WASTE,
  unit: '%',
  stepper: true,
  carry: true,
  initial: (settings: CalculationSettings) => String(settings.wastePct),
} as const;

/** For formulas that have no waste in them: none goes on until the user has set a default. */
export const OPTIONAL_WASTE = {
  ...WASTE,
  initial: ({ wasteChosen, wastePct }: CalculationSettings) => String(wasteChosen ? wastePct : 0),
} as const;

export const wasteWords = (percent: number): string => `with ${percent ? `${percent}%` : 'no'} waste`;

/** "2×4", "2 x 4" and "2X4" are one product. */
const productKey = (product: string) => tidy(product).replace(/(\d) ?[x×] ?(?=\d)/g, '$1x');

export const materialLine = (goods: Goods, amount: Fraction, product = ''): MaterialLine => ({
  ...goods,
  ...(product && { id: `${goods.id}:${productKey(product)}`, name: `${goods.name}: ${product}` }),
  amount: toRatio(amount),
});

export function piecesToOrder(amount: Fraction, unit: Unit): Answer['gold'] {
  const quantity = roundUp(amount);
  return { label: 'Order', text: String(quantity), quantity, unit: quantity === 1 ? unit.one : unit.many };
}

export const cubicYards = (cubicFeet: Fraction): Fraction => cubicFeet.div(27);

export const formatCubicFeet = (cubicFeet: Fraction): string =>
  `${markThousands(formatFixed(cubicFeet, 2))} ft³`;

/** Never 0.00 for something that takes material. */
export function yardsToOrder(cubicFeet: Fraction): Answer['gold'] {
  const text = formatFixed(larger(cubicYards(cubicFeet), exact(1, 100)), 2);
  return { label: 'Volume', text, quantity: Number(text), unit: 'yd³' };
}

// Far past any job, and well inside what a stored number holds exactly.
const MAX_PIECES = 1e12;

/** Any size above 0 is valid, but dividing by a tiny one gives a count that can't be stored. */
export const refuseTinySize = (pieces: Fraction, path: string, label: string): Refusal | null =>
  pieces.gt(MAX_PIECES) ? refuse(path, `${label} is too small to count by`) : null;
