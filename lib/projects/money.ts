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
  places: 3,
  unit: '%',
  written: /%$/,
};
export const RATE_FIELD: DecimalField = { ...PRICE_FIELD, label: 'A rate', max: 1000, places: 3 };
export const MARKUP_FIELD: DecimalField = { ...TAX_FIELD, label: 'Markup', max: 1000 };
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
export const readPrice = (typed: string) => readScaled(PRICE_FIELD, typed, 100, null);

/** A tax, a markup or a labor rate, in thousandths of its unit; 0 for none. */
export const readRate = (field: DecimalField, typed: string) => readScaled(field, typed, 1000, 0);

/** To the nearest cent. `rate` is in thousandths of a percent. */
export const percentOf = (cents: number, rate: number): number =>
  exact(cents).mul(rate).div(100_000).round().valueOf();

export function readQuantity(typed: string): Parsed<string> {
  if (!typed.trim()) return { error: 'Enter a quantity' };
  const read = readKeyed(QUANTITY_FIELD, typed);
  return read.value ? { value: formatDecimal(read.value, 3) } : read;
}

/** "1234.50", as a field or a spreadsheet takes it. */
export const plainDollars = (cents: number): string => formatFixed(exact(cents, 100), 2);

/** "$1,234.50". */
export const formatMoney = (cents: number): string =>
  `$${plainDollars(cents).replace(/\B(?=(\d{3})+\.)/g, ',')}`;

/** "+$120.00" or "−$35.50". */
export const formatMoneyChange = (cents: number): string =>
  (cents < 0 ? '−' : '+') + formatMoney(Math.abs(cents));

/** "8.25". */
export const formatThousandths = (rate: number): string => formatDecimal(exact(rate, 1000), 3);
