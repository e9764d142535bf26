import type Fraction from 'fraction.js';

import {
  formatAsTyped,
  formatDecimal,
  formatDecimalFeet,
  formatExactInches,
  formatExactLength,
  formatExactNumber,
  formatFixed,
  formatInches,
  formatLength,
  formatQuotient,
  isOnATape,
} from '@/lib/measure/format';
import { isProduct, type Measure, type Operand, type Product } from '@/lib/measure/sums';

import {
  AREA,
  PRODUCTS,
  showsDecimalFeet,
  type Entry,
  type Field,
  type Form,
  type KeyedField,
} from './fields';

/** How lengths are shown. `precision` rounds only what a sum left uneven. */
export type Display = { precision?: number; decimalFeet?: boolean };

/** How a field asks to be shown, given the whole form. */
export const ownDisplay = (field: Field, whole: Form): Display => ({
  decimalFeet: showsDecimalFeet(field, whole),
  precision: field.kind === 'length' ? field.precision?.(whole) : undefined,
});

export function measureOf(field: KeyedField): Measure {
  if (field.kind === 'length') return field.scratchPad ? 'any' : field.bare;
  return field.unit === AREA.unit ? 'area' : 'number';
}

const NUMBER_PLACES = 4;

/** Eighths show the same at every precision, so they need no marking as worked. */
const evenSteps = (field: KeyedField) => (field.kind === 'length' ? 8n : 10n ** BigInt(NUMBER_PLACES));

export const workedEntry = (field: KeyedField, value: Fraction): Entry =>
  evenSteps(field) % value.d === 0n ? { value } : { value, style: 'worked' };

/** A sum's total as its field holds it. */
export const entryOf = (field: KeyedField, { amount, mark }: Operand): Entry =>
  field.kind === 'length' && isProduct(mark) ? { value: amount, style: mark } : workedEntry(field, amount);

/** The other way round, for a sum that carries on from a field's value. */
export const operandOf = (field: KeyedField, { value, style }: Entry): Operand => ({
  amount: value,
  mark: isProduct(style) ? style : field.kind === 'length' ? 'feet' : 'none',
});

/** Exactly: a decimal where one ends, and else a division, since a fraction here would be read as inches. */
function textForProduct(value: Fraction, product: Product): string {
  const write = (even: Fraction) => withUnit(PRODUCTS[product], formatExactNumber(even));
  return 10n ** 18n % value.d === 0n ? write(value) : formatQuotient(value, write, 1n);
}

const showProduct = (value: Fraction, product: Product): string =>
  withUnit(
    PRODUCTS[product],
    product === 'volume'
      ? formatFixed(value, 2)
      : formatDecimal(value, product === 'area' ? 2 : NUMBER_PLACES),
  );

/** The text that a field keeps for a value. It reads back as exactly that value. */
export function textForValue(field: KeyedField, value: Fraction): string {
  if (field.kind !== 'length') return formatExactNumber(value);
  const decimalInches = field.bare === 'in' && !isOnATape(value) && 10n ** 18n % value.d === 0n;
  return field.inchesOnly || decimalInches ? formatExactInches(value) : formatExactLength(value);
}

/** The text that a field keeps for an entry. It reads back as that value, in that style. */
export function textForEntry(field: KeyedField, { value, style }: Entry): string {
  if (isProduct(style)) return textForProduct(value, style);
  if (style === 'worked')
    return formatQuotient(value, (even) => textForValue(field, even), field.kind === 'length' ? 8n : 1n);
  const asTyped = style && field.kind === 'length' && !field.inchesOnly;
  return asTyped ? formatAsTyped(value, style) : textForValue(field, value);
}

/** An entry as the user should see it, without a number's unit. */
export function showEntry(field: KeyedField, entry: Entry, { precision = 16, decimalFeet }: Display): string {
  const { value, style } = entry;
  if (isProduct(style)) return showProduct(value, style);
  if (field.kind === 'length' && decimalFeet) return formatDecimalFeet(value);
  if (style !== 'worked') return textForEntry(field, entry);
  if (field.kind === 'length') return (field.inchesOnly ? formatInches : formatLength)(value, precision);
  return formatDecimal(value, measureOf(field) === 'area' ? 2 : NUMBER_PLACES);
}

/** What the keypad says that an entry was read as: in feet and inches, unless it is a decimal that no tape has. */
export function previewEntry(field: KeyedField, { value, style }: Entry, display: Display): string {
  if (field.kind !== 'length') return withUnit(field, showEntry(field, { value, style }, display));
  if (style === 'volume') return `${showProduct(value, style)} = ${formatFixed(value.div(27), 2)} yd³`;
  if (isProduct(style)) return showProduct(value, style);
  const entry = style === 'worked' || !isOnATape(value) ? { value, style } : { value };
  return showEntry({ ...field, inchesOnly: false }, entry, display);
}

/** A running total, which need not be what its field takes. */
export function showTotal(field: KeyedField, total: Operand, display: Display): string {
  if (total.mark === 'none') return formatDecimal(total.amount, NUMBER_PLACES);
  if (isProduct(total.mark)) return showProduct(total.amount, total.mark);
  const length =
    field.kind === 'length' ? field : ({ kind: 'length', label: field.label, bare: 'ft' } as const);
  return showEntry(length, workedEntry(length, total.amount), display);
}

export function withUnit(field: KeyedField, text: string): string {
  if (field.kind === 'length' || !field.unit) return text;
  return /^[%/°]/.test(field.unit) ? text + field.unit : `${text} ${field.unit}`;
}
