import type Fraction from 'fraction.js';

import { readAmount, tidy } from '@/lib/measure/amount';
import { exact } from '@/lib/measure/exact';
import { formatDecimal, formatFixed } from '@/lib/measure/format';
import type { Reading } from '@/lib/measure/reading';

type AmountRule = { label: string; example: string; places: number; max: number; marks?: RegExp };

/** Null for an empty field. */
function readTyped(
  { label, example, places, max, marks }: AmountRule,
  typed: string,
): Reading<Fraction | null> {
  const text = tidy(typed);
  if (!text) return { value: null };
  const read = readAmount(marks ? text.replace(marks, '').trim() : text);
  if (!read) return { error: `${label} must be a number, such as ${example}` };
  if (!read.value) return read;
  if (read.value.gt(max)) return { error: `${label} can be at most ${max}` };
  return read.value.mul(10 ** places).d === 1n
    ? read
    : { error: `${label} takes at most ${places} decimals` };
}

/** In cents. */
export function readPrice(typed: string): Reading<number | null> {
  const rule = { label: 'A price', example: '14.98', places: 2, max: 1_000_000, marks: /^\$|\$$/ };
  const { value, error } = readTyped(rule, typed);
  return error === undefined ? { value: value && value.mul(100).valueOf() } : { error };
}

/** In thousandths of a percent. */
export function readTaxRate(typed: string): Reading<number> {
  const { value, error } = readTyped(
    { label: 'Tax', example: '8.25', places: 3, max: 100, marks: /%$/ },
    typed,
  );
  return error === undefined ? { value: value?.mul(1000).valueOf() ?? 0 } : { error };
}

export function readQuantity(typed: string): Reading<string> {
  const { value, error } = readTyped({ label: 'A quantity', example: '2', places: 3, max: 1_000_000 }, typed);
  if (error !== undefined) return { error };
  return value?.gt(0) ? { value: formatDecimal(value, 3) } : { error: 'Enter a quantity above 0' };
}

/** "1234.50", as a field or a spreadsheet takes it. */
export const plainDollars = (cents: number): string => formatFixed(exact(cents, 100), 2);

/** "$1,234.50". */
export const formatMoney = (cents: number): string =>
  `$${plainDollars(cents).replace(/\B(?=(\d{3})+\.)/g, ',')}`;

/** "8.25". */
export const formatTaxRate = (rate: number): string => formatDecimal(exact(rate, 1000), 3);
