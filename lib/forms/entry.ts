import type Fraction from 'fraction.js';

import {
  formatAsTyped,
  formatDecimal,
  formatDecimalFeet,
  formatExactInches,
  formatExactLength,
  formatExactNumber,
  formatInches,
  formatLength,
  formatQuotient,
  isOnATape,
  type DecimalStyle,
} from '@/lib/measure/format';
import type { Measure } from '@/lib/measure/sums';

import { AREA, showsDecimalFeet, type Field, type Form, type KeyedField } from './fields';

/** An exact value and how it came: `worked` by a sum that left it uneven, or typed as a decimal length. */
export type Entry = { value: Fraction; style?: 'worked' | DecimalStyle };

/** How lengths are shown. `precision` rounds only what a sum left uneven. */
export type Display = { precision?: number; decimalFeet?: boolean };

/** How a field asks to be shown, given the whole form. */
export const ownDisplay = (field: Field, whole: Form): Display => ({
  decimalFeet: showsDecimalFeet(field, whole),
  precision: field.kind === 'length' ? field.precision?.(whole) : undefined,
});

export const measureOf = (field: KeyedField): Measure =>
  field.kind === 'length' ? field.bare : field.unit === AREA.unit ? 'area' : 'number';

const NUMBER_PLACES = 4;

/** Eighths show the same at every precision, so they need no marking as worked. */
const evenSteps = (field: KeyedField) => (field.kind === 'length' ? 8n : 10n ** BigInt(NUMBER_PLACES));

export const workedEntry = (field: KeyedField, value: Fraction): Entry =>
  evenSteps(field) % value.d === 0n ? { value } : { value, style: 'worked' };

/** The text that a field keeps for a value. It reads back as exactly that value. */
export function textForValue(field: KeyedField, value: Fraction): string {
  if (field.kind !== 'length') return formatExactNumber(value);
  const decimalInches = field.bare === 'in' && !isOnATape(value) && 10n ** 18n % value.d === 0n;
  return field.inchesOnly || decimalInches ? formatExactInches(value) : formatExactLength(value);
}

/** The text that a field keeps for an entry. It reads back as that value, in that style. */
export function textForEntry(field: KeyedField, { value, style }: Entry): string {
  if (style === 'worked')
    return formatQuotient(value, (even) => textForValue(field, even), field.kind === 'length' ? 8n : 1n);
  const asTyped = style && field.kind === 'length' && !field.inchesOnly;
  return asTyped ? formatAsTyped(value, style) : textForValue(field, value);
}

/** An entry as the user should see it, without a number's unit. */
export function showEntry(field: KeyedField, entry: Entry, { precision = 16, decimalFeet }: Display): string {
  const { value, style } = entry;
  if (field.kind === 'length' && decimalFeet) return formatDecimalFeet(value);
  if (style !== 'worked') return textForEntry(field, entry);
  if (field.kind === 'length') return (field.inchesOnly ? formatInches : formatLength)(value, precision);
  return formatDecimal(value, measureOf(field) === 'area' ? 2 : NUMBER_PLACES);
}

/** What the keypad says that an entry was read as: in feet and inches, unless it is a decimal that no tape has. */
export function previewEntry(field: KeyedField, { value, style }: Entry, display: Display): string {
  if (field.kind !== 'length') return withUnit(field, showEntry(field, { value, style }, display));
  const entry = style === 'worked' || !isOnATape(value) ? { value, style } : { value };
  return showEntry({ ...field, inchesOnly: false }, entry, display);
}

export function withUnit(field: KeyedField, text: string): string {
  if (field.kind === 'length' || !field.unit) return text;
  return /^[%/°]/.test(field.unit) ? text + field.unit : `${text} ${field.unit}`;
}
