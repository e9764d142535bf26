import type Fraction from 'fraction.js';

import { tidy } from '@/lib/measure/amount';
import {
  formatAmount,
  formatDecimalFeet,
  formatExactInches,
  formatExactLength,
  formatExactNumber,
  formatInches,
} from '@/lib/measure/format';
import { parseLength, parseNumber } from '@/lib/measure/parse';
import { MAX_TEXT_LENGTH, TOO_LONG, type Parsed } from '@/lib/measure/parsed';

import { isKeyed, type ChoiceField, type KeyedField, type LengthField, type SingleField } from './fields';

const MAX_FEET = 1000;
const MAX_COUNT = 999;

export const countRange = (field: { min?: number; max?: number }) => ({
  min: field.min ?? 0,
  max: field.max ?? MAX_COUNT,
});

/** Why the field can't hold this value, or null when it can. */
export function rangeError(field: KeyedField, value: Fraction): string | null {
  if (field.kind === 'count') {
    const { min, max } = countRange(field);
    const fits = value.d === 1n && value.gte(min) && value.lte(max);
    return fits ? null : `${field.label} must be a whole number from ${min} to ${max}`;
  }
  const allowZero = field.kind === 'length' ? field.offset : field.allowZero;
  if (allowZero ? value.lt(0) : value.lte(0)) {
    return `${field.label} must be ${allowZero ? '0 or greater' : 'greater than 0'}`;
  }
  if (field.kind === 'length')
    return value.gt(MAX_FEET * 12) ? `${field.label} must be at most ${MAX_FEET}'` : null;
  if (field.places !== undefined && value.mul(10 ** field.places).d !== 1n)
    return `${field.label} takes at most ${field.places} decimals`;
  return value.gt(field.max)
    ? `${field.label} must be at most ${withUnit(field, formatAmount(field.max))}`
    : null;
}

function parseKeyed(field: KeyedField, text: string): Parsed<Fraction> {
  const reading =
    field.kind === 'length'
      ? parseLength(text, field.bare)
      : parseNumber(
          text,
          field.kind === 'decimal' ? field.written : field.unit === '%' ? /%$|percent$/ : undefined,
        );
  const error = reading.value && rangeError(field, reading.value);
  return error ? { error } : reading;
}

// A job of 40 walls has hundreds of entries, and every edit reads them all again.
const KEPT_READINGS = 500;
const readings = new WeakMap<KeyedField, Map<string, Parsed<Fraction>>>();

export function readKeyed(field: KeyedField, text: string): Parsed<Fraction> {
  const kept = readings.get(field) ?? new Map<string, Parsed<Fraction>>();
  if (kept.size > KEPT_READINGS) kept.clear();
  const reading = kept.get(text) ?? parseKeyed(field, text);
  readings.set(field, kept.set(text, reading));
  return reading;
}

/** The text that a field keeps for a value. It reads back as exactly that value. */
export function textForValue(field: KeyedField, value: Fraction): string {
  if (field.kind !== 'length') return formatExactNumber(value);
  return field.inchesOnly ? formatExactInches(value) : formatExactLength(value);
}

export function withUnit(field: KeyedField, text: string): string {
  if (field.kind === 'length' || !field.unit) return text;
  return /^[%/]/.test(field.unit) ? text + field.unit : `${text} ${field.unit}`;
}

/** 4×8, "4 x 8", toDecimal and to-decimal are each one spelling. */
const spelling = (text: string) =>
  tidy(text)
    .replace(/[×*]/g, 'x')
    .replace(/[\s'"%_]|-(?=[a-z])|lbs?$/g, '');

export function readChoice(field: ChoiceField, text: string): Parsed<string> {
  if (field.options.some(({ value }) => value === text)) return { value: text };
  const wanted = text.length <= MAX_TEXT_LENGTH && spelling(text);
  const option = field.options.find(
    ({ value, label }) => spelling(value) === wanted || spelling(label) === wanted,
  );
  return option
    ? { value: option.value }
    : { error: `${field.label} must be one of: ${field.options.map(({ label }) => label).join(', ')}` };
}

export function readToggle(label: string, text: string): Parsed<boolean> {
  if (/^\s*(?:yes|y|true|on|1)\s*$/i.test(text)) return { value: true };
  return /^\s*(?:no|n|false|off|0)?\s*$/i.test(text)
    ? { value: false }
    : { error: `${label} must be yes or no` };
}

export type FieldValue = Fraction | number | string | boolean | null;

/** The one rule for a field's text, whether it was keyed, pasted, linked or stored. */
export function readField(field: SingleField, text: string): Parsed<FieldValue> {
  if (isKeyed(field)) {
    if (text.length > MAX_TEXT_LENGTH) return { error: TOO_LONG };
    if (!text.trim()) return field.optional ? { value: null } : { error: `${field.label} is needed` };
    const reading = readKeyed(field, text);
    return reading.value && field.kind === 'count' ? { value: reading.value.valueOf() } : reading;
  }
  if (field.kind === 'choice') return readChoice(field, text);
  if (field.kind === 'toggle') return readToggle(field.label, text);
  const trimmed = text.trim();
  return [...trimmed].length > field.maxLength
    ? { error: `${field.label} takes at most ${field.maxLength} characters` }
    : { value: trimmed };
}

/** How lengths are shown. */
export type Display = { decimalFeet?: boolean };

/** A field's text as the user should see it. Text that can't be read is shown as it came. */
export function showField(field: SingleField, text: string, display: Display = {}): string {
  if (isKeyed(field)) {
    const { value } = readKeyed(field, text);
    if (value && display.decimalFeet) return formatDecimalFeet(value);
    return value ? withUnit(field, textForValue(field, value)) : text;
  }
  if (field.kind === 'toggle') return readToggle(field.label, text).value ? 'Yes' : 'No';
  if (field.kind === 'text') return text;
  const { value } = readChoice(field, text);
  return field.options.find((option) => option.value === value)?.label ?? text;
}

/** Names the likely slip behind a valid but unlikely length: 96' where 96" was meant. */
export function unitSlip(field: LengthField, label: string, inches: Fraction): string | null {
  if (!field.usual || inches.equals(0)) return null;
  const [min, max] = field.usual;
  if (inches.gt(max)) {
    return `${label} is ${formatExactLength(inches)}, which is unusually large. Did you mean ${formatInches(inches.div(12), 16)}?`;
  }
  if (inches.lt(min)) {
    return `${label} is ${formatExactInches(inches)}, which is unusually small. Did you mean ${formatExactLength(inches.mul(12))}?`;
  }
  return null;
}
