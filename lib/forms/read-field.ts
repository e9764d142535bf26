import type Fraction from 'fraction.js';

import { tidy } from '@/lib/measure/amount';
import { formatAmount, formatExactInches, formatExactLength, formatInches } from '@/lib/measure/format';
import { DASH_FOR_MINUS, decimalStyleOf, markOf, parseLength, parseNumber } from '@/lib/measure/parse';
import { MAX_TEXT_LENGTH, TOO_LONG, type Parsed } from '@/lib/measure/parsed';
import {
  isLength,
  isProduct,
  missingNumber,
  splitSum,
  workSum,
  type Operand,
  type Term,
} from '@/lib/measure/sums';
import { onceEach } from '@/lib/once-each';

import { entryOf, measureOf, showEntry, withUnit, type Display } from './entry';
import {
  isKeyed,
  PRODUCTS,
  type ChoiceField,
  type Entry,
  type KeyedField,
  type LengthField,
  type SingleField,
} from './fields';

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

/** 120 sq ft, 40 ft³ or 7 times. Null for any other text. */
function readProduct(text: string): Parsed<Operand> | null {
  for (const [mark, { written }] of Object.entries(PRODUCTS)) {
    if (!isProduct(mark) || !written?.test(text)) continue;
    const amount = parseNumber(text.replace(written, ''));
    return amount.value ? { value: { amount: amount.value, mark } } : amount;
  }
  return null;
}

function readWritten(field: KeyedField, text: string): Parsed<Operand> {
  const unit =
    field.kind === 'decimal'
      ? field.written
      : field.kind === 'count' && field.unit === '%'
        ? /%$|percent$/
        : undefined;
  const measure = measureOf(field);
  const mark = measure === 'number' ? 'none' : unit?.test(tidy(text)) ? 'area' : markOf(text);
  // Read as inches, a number with no unit keeps the amount that was written.
  const amount =
    field.kind === 'length' || isLength({ mark }) ? parseLength(text, 'in') : parseNumber(text, unit);
  return amount.value ? { value: { amount: amount.value, mark } } : amount;
}

/** One written number of a sum. A sign is for the range check to name, so it can't stand among other numbers. */
export function readOperand(field: KeyedField, text: string, alone: boolean): Parsed<Operand> {
  const operand = (measureOf(field) === 'any' && readProduct(text)) || readWritten(field, text);
  return !alone && operand.value?.amount.lt(0) ? { error: DASH_FOR_MINUS } : operand;
}

type Reading = Parsed<Fraction> & Pick<Entry, 'style'>;

/** Works a sum, of one term or many. Only its final value is held to the field's range. */
export function readSum(field: KeyedField, terms: readonly Term[]): Reading {
  const total = workSum(terms, measureOf(field));
  if (!total.value) return { error: total.error };
  const entry = entryOf(field, total.value);
  const error = rangeError(isProduct(entry.style) ? PRODUCTS[entry.style] : field, entry.value);
  return error ? { error } : entry;
}

/** A lone number is shown as it was written, however uneven. */
export function asWritten(field: KeyedField, { value, style }: Entry, text: string): Entry {
  if (isProduct(style)) return { value, style };
  return field.kind === 'length' ? { value, style: decimalStyleOf(text, field.bare) } : { value };
}

function parseKeyed(field: KeyedField, text: string): Reading {
  if (text.length > MAX_TEXT_LENGTH) return { error: TOO_LONG };
  const written = splitSum(text, measureOf(field));
  const terms: Term[] = [];
  for (const [at, { operator, text: number }] of written.entries()) {
    if (written.length > 1 && !number.trim())
      return { error: missingNumber((written[at || 1] ?? { operator }).operator) };
    const operand = readOperand(field, number, written.length === 1);
    if (!operand.value) return operand;
    terms.push({ ...operand.value, operator });
  }
  const total = readSum(field, terms);
  return total.value && terms.length === 1 ? asWritten(field, total, text) : total;
}

// A job of 40 walls has hundreds of entries, and every edit reads them all again.
const KEPT_READINGS = 500;
const readingsOf = onceEach((_field: KeyedField) => new Map<string, Reading>());

export function readKeyed(field: KeyedField, text: string): Reading {
  const kept = readingsOf(field);
  if (kept.size > KEPT_READINGS) kept.clear();
  const reading = kept.get(text) ?? parseKeyed(field, text);
  kept.set(text, reading);
  return reading;
}

/** The entry as a record keeps it: a sum is still marked as worked, but a typed decimal is only its value. */
export function storedEntry(field: KeyedField, text: string): Entry | undefined {
  const { value, style } = readKeyed(field, text);
  return value && (style === 'worked' || isProduct(style) ? { value, style } : { value });
}

/** 4×8, "4 x 8", toDecimal and to-decimal are each one spelling. */
const spelling = (text: string) =>
  tidy(text)
    .replace(/[×*]/g, 'x')
    .replace(/[\s'"%_]|-(?=[a-z])|lbs?$/g, '');

export function readChoice(field: ChoiceField, text: string): Parsed<string> {
  if (field.options.some(({ value }) => value === text)) return { value: text };
  const wanted = text.length <= MAX_TEXT_LENGTH && spelling(text);
  const option =
    field.options.find(({ value, label }) => spelling(value) === wanted || spelling(label) === wanted) ??
    field.others?.read(wanted || '');
  if (option) return { value: option.value };
  const allowed = [...field.options.map(({ label }) => label), ...(field.others ? [field.others.words] : [])];
  return { error: `${field.label} must be one of: ${allowed.join(', ')}` };
}

export function readToggle(label: string, text: string): Parsed<boolean> {
  if (/^\s*(?:yes|y|true|on|1)\s*$/i.test(text)) return { value: true };
  return /^\s*(?:no|n|false|off|0)?\s*$/i.test(text)
    ? { value: false }
    : { error: `${label} must be yes or no` };
}

type ReadValue = Fraction | number | string | boolean | null;

/** The one rule for a field's text, whether it was keyed, pasted, linked or stored. */
export function readField(field: SingleField, text: string): Parsed<ReadValue> {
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

/**
 * A field's text as the user should see it. Text that can't be read is shown as it came.
 * Without a `display`, it is the same before and after saving: 12.5' and 150" are both 12' 6".
 */
export function showField(field: SingleField, text: string, display?: Display): string {
  if (isKeyed(field)) {
    const entry = display ? readKeyed(field, text) : storedEntry(field, text);
    if (!entry?.value) return text;
    return withUnit(field, showEntry(field, { value: entry.value, style: entry.style }, display ?? {}));
  }
  if (field.kind === 'toggle') return readToggle(field.label, text).value ? 'Yes' : 'No';
  if (field.kind === 'text') return text;
  const { value } = readChoice(field, text);
  return (field.options.find((option) => option.value === value) ?? field.others?.read(text))?.label ?? text;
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
