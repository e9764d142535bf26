import type Fraction from 'fraction.js';

import { DIGIT_KEYS, isFractionKey, readKeyedLength, type Key } from '@/lib/measure/keyed-length';
import { MAX_TEXT_LENGTH, TOO_LONG } from '@/lib/measure/parsed';

import type { KeyedField } from './fields';
import { rangeError, readKeyed } from './read-field';

/** What has been typed since the keypad came to a field. */
export type KeyedText = {
  keys: Key[];
  /** Takes over from `keys` once there is a paste or a real separator. */
  text: string | null;
  /** Until then the field keeps its old value. */
  touched: boolean;
  /** Which reading of ambiguous digits the user chose. */
  chosen: number | null;
};

export const UNTOUCHED: KeyedText = { keys: [], text: null, touched: false, chosen: null };
export const CLEARED: KeyedText = { ...UNTOUCHED, touched: true };

const MARKS: Partial<Record<Key, string>> = { ft: "'", in: '"', slash: '/', dot: '.' };
const KEY_FOR_CHARACTER = new Map<string, Key>([
  ...DIGIT_KEYS.map((digit) => [digit, digit] as const),
  ...(['ft', 'in', 'slash', 'dot'] as const).map((key) => [MARKS[key] ?? key, key] as const),
]);

function appendKey(text: string, key: Key): string {
  if (isFractionKey(key))
    return text + (/\/\d+"?$/.test(text) ? ' + ' : text && !text.endsWith(' ') ? ' ' : '') + key;
  return text + (/['"]$/.test(text) ? ' ' : '') + (MARKS[key] ?? key);
}

export const typedText = (keyed: KeyedText): string => keyed.text ?? keyed.keys.reduce(appendKey, '');

export function pressKey(keyed: KeyedText, key: Key): KeyedText {
  if (typedText(keyed).length > MAX_TEXT_LENGTH) return keyed;
  if (keyed.text !== null) return { ...CLEARED, text: appendKey(keyed.text, key) };
  // A unit or a fraction key leaves the digits, and so the choice between their readings, as they were.
  const chosen = key === 'ft' || key === 'in' || isFractionKey(key) ? keyed.chosen : null;
  return { ...CLEARED, keys: [...keyed.keys, key], chosen };
}

export const backspace = ({ keys, text }: KeyedText): KeyedText =>
  text === null ? { ...CLEARED, keys: keys.slice(0, -1) } : { ...CLEARED, text: text.slice(0, -1) || null };

/** A hardware keyboard's single characters act as keys; anything else is read as written text. */
export function typeText(keyed: KeyedText, text: string): KeyedText {
  const before = typedText(keyed);
  if (!text) return CLEARED;
  if (text === before.slice(0, -1)) return backspace(keyed);
  const key = text.startsWith(before) && KEY_FOR_CHARACTER.get(text.slice(before.length));
  if (key && keyed.text === null) return pressKey(keyed, key);
  return { ...CLEARED, text: text.slice(0, MAX_TEXT_LENGTH + 1) };
}

/** Another way to read the digits; `index` goes into `KeyedText.chosen`. */
export type Offer = { index: number; length: Fraction };

export type KeyedValue =
  | { kind: 'untouched' | 'empty' }
  | { kind: 'error'; error: string }
  | { kind: 'ask'; offers: Offer[] }
  | { kind: 'value'; value: Fraction; offers: Offer[] };

export function readKeyedText(field: KeyedField, keyed: KeyedText): KeyedValue {
  if (!keyed.touched) return { kind: 'untouched' };
  const text = typedText(keyed);
  if (text.length > MAX_TEXT_LENGTH) return { kind: 'error', error: TOO_LONG };
  if (!text.trim()) return { kind: 'empty' };

  if (field.kind !== 'length' || keyed.text !== null) {
    const reading = readKeyed(field, text);
    return reading.value
      ? { kind: 'value', value: reading.value, offers: [] }
      : { kind: 'error', error: reading.error };
  }
  const reading = readKeyedLength(keyed.keys, field.bare);
  if (!reading.value) return { kind: 'error', error: reading.error };
  const offers = reading.value.lengths.map((length, index) => ({ index, length }));
  const taken = offers[keyed.chosen ?? (reading.value.ask ? -1 : 0)];
  if (!taken) return { kind: 'ask', offers };
  const error = rangeError(field, taken.length);
  if (error) return { kind: 'error', error };
  return { kind: 'value', value: taken.length, offers: offers.filter((offer) => offer !== taken) };
}
