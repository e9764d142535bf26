import type Fraction from 'fraction.js';

import type { DecimalField } from '@/lib/forms/fields';
import { readKeyed } from '@/lib/forms/read-field';
import { exact } from '@/lib/measure/exact';
import { formatDecimal, formatFixed } from '@/lib/measure/format';
import type { Parsed } from '@/lib/measure/parsed';

const OPTIONAL = { kind: 'decimal', optional: true, allowZero: true } as const;

export const PRICE_FIELD: DecimalField = {
  ...OPTIONAL,
  label: 'A price',
  max: 1_000_000,
  places: 2,
  written: /^\$|\$$/,
};
export const TAX_FIELD: DecimalField = {
  ...OPTIONAL,
  label: 'Tax',
  max: 100,
  places: 4,
  unit: '%',
  written: /%$/,
};
export const RATE_FIELD: DecimalField = { ...PRICE_FIELD, label: 'A rate', max: 1000, places: 3 };
export const MARKUP_FIELD: DecimalField = { ...TAX_FIELD, label: 'Markup', max: 1000, places: 3 };
export const DISCOUNT_FIELD: DecimalField = { ...MARKUP_FIELD, label: 'A discount', max: 100 };
export const TOTAL_FIELD: DecimalField = { ...PRICE_FIELD, max: 100_000_000 };
const QUANTITY_FIELD: DecimalField = { kind: 'decimal', label: 'A quantity', max: 1_000_000, places: 3 };

function readScaled<Empty>(
  field: DecimalField,
  typed: string,
  scale: number,
  empty: Empty,
): Parsed<number | Empty> {
  if (!typed.trim()) return { value: empty };
  const read = readKeyed(field, typed);
  return read.value ? { value: read.value.mul(scale).valueOf() } : read;
}

/** In cents; null for no price. */
export const readPrice = (typed: string, field = PRICE_FIELD) => readScaled(field, typed, 100, null);

/** The same, with a minus sign or an accountant's brackets for money off. */
export function readSignedPrice(typed: string, field = PRICE_FIELD): Parsed<number | null> {
  const unsigned = typed.replace(/^\s*(\$?)\s*[-−–](?=.*\d)/, '$1').replace(/^\s*\((.*\d.*)\)\s*$/, '$1');
  const read = readPrice(unsigned, field);
  return read.value && unsigned !== typed ? { value: -read.value } : read;
}

/** A tax, a markup or a labor rate, in thousandths of its unit; 0 for none. */
export const readRate = (field: DecimalField, typed: string) => readScaled(field, typed, 1000, 0);

/** Half a cent goes away from 0, so that a credit is the same size as its charge. */
export const toCents = (cents: Fraction): number => Number(cents.s) * cents.abs().round().valueOf() || 0;

/** To the nearest cent. `rate` is in thousandths of a percent. */
export const percentOf = (cents: number, rate: number): number =>
  toCents(exact(cents).mul(rate).div(100_000));

/** In thousandths of a percent, with any fourth decimal. */
export const taxRateOf = ({ taxRate, exactTaxRate }: { taxRate: number; exactTaxRate?: number }): number =>
  exactTaxRate !== undefined && Math.round(exactTaxRate) === taxRate ? exactTaxRate : taxRate;

export function readQuantity(typed: string): Parsed<string> {
  if (!typed.trim()) return { error: 'Enter a quantity' };
  const read = readKeyed(QUANTITY_FIELD, typed);
  return read.value ? { value: formatDecimal(read.value, 3) } : read;
}

/** "1234.50", as a field or a spreadsheet takes it. */
export const plainDollars = (cents: number): string => formatFixed(exact(cents, 100), 2);

/** "$1,234.50" or "−$35.50". */
export const formatMoney = (cents: number): string =>
  `${cents < 0 ? '−' : ''}$${plainDollars(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;

/** "+$120.00" or "−$35.50". */
export const formatMoneyChange = (cents: number): string => (cents < 0 ? '' : '+') + formatMoney(cents);

/** "8.25". */
export const formatThousandths = (rate: number): string =>
  formatDecimal(exact(Math.round(rate * 10), 10_000), 4);
