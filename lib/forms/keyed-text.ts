import { DIGIT_KEYS, isFractionKey, type Key } from '@/lib/measure/keyed-length';
import { MAX_TEXT_LENGTH } from '@/lib/measure/parsed';
import { OPERATORS, splitSum, type Measure, type Operand, type Operator } from '@/lib/measure/sums';
import { onceEach } from '@/lib/once-each';

import type { Entry } from './fields';

/** One number of what is being typed, with the operator before it. */
export type KeyedTerm = {
  operator: Operator;
  keys: Key[];
  /** Takes over from `keys` once there is a paste or a real separator. */
  text: string | null;
  /** Which reading of ambiguous digits the user chose. */
  chosen: number | null;
  /** The text is the field's old value, so backspace takes it off part by part. */
  old?: boolean;
  /** The old value itself, which its text may round. It holds until the text is changed. */
  exact?: Entry;
  /** The same for what the = key gave, or an earlier result. A digit starts a new number in its place. */
  total?: Operand;
  /** An old decimal is being mended, so digits go in before the unit that ends `keys`. */
  mending?: boolean;
};

/** What has been typed since the keypad came to a field. With no terms, the field keeps its old value. */
export type KeyedText = readonly KeyedTerm[];

/** What the field held when the keypad came to it. */
export type OldValue = Pick<KeyedTerm, 'exact'> & { text: string };

const emptyTerm = (operator: Operator): KeyedTerm => ({ operator, keys: [], text: null, chosen: null });

export const UNTOUCHED: KeyedText = [];
export const CLEARED: KeyedText = [emptyTerm('plus')];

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

/** A key changes only the last term, so what was worked out for the others is kept. */
export const termText = onceEach(({ text, keys }: KeyedTerm) => text ?? keys.reduce(appendKey, ''));

/** The whole expression. Fraction keys add up first, so among other terms they stand in brackets. */
export const typedText = (keyed: KeyedText): string =>
  keyed
    .map((term, at) => {
      const text = termText(term).trim();
      const number = keyed.length > 1 && text.includes('+') ? `(${text})` : text;
      return at ? `${OPERATORS[term.operator]} ${number}` : number;
    })
    .join(' ')
    .trim();

/** Counted as a paste would be, without the spaces that are shown around operators. */
export const isTooLong = (keyed: KeyedText): boolean =>
  keyed.reduce((length, term) => length + termText(term).length + 1, -1) > MAX_TEXT_LENGTH;

const lastTerm = (keyed: KeyedText) => keyed.at(-1) ?? emptyTerm('plus');

const withLast = (keyed: KeyedText, content: Partial<KeyedTerm>): KeyedText => [
  ...keyed.slice(0, -1),
  { ...emptyTerm(lastTerm(keyed).operator), ...content },
];

const startFrom = (keyed: KeyedText, old?: OldValue): KeyedText =>
  keyed.length ? keyed : old?.text ? withLast(keyed, { ...old, old: true }) : CLEARED;

const keysFor = (text: string) => [...text].flatMap((character) => KEY_FOR_CHARACTER.get(character) ?? []);

/** What is left of an old value carries on as keys, so that `24'` `5` `3` `/` `8` splits as it always does. */
function asKeys(term: KeyedTerm): KeyedTerm {
  if (term.total) return emptyTerm(term.operator);
  if (!term.old || !/^(?:[\d.]+' ?)?[\d.]*"?$/.test(termText(term))) return term;
  return { ...emptyTerm(term.operator), keys: keysFor(termText(term)) };
}

const isInNumber = (key: Key | undefined) => /^(?:\d|dot)$/.test(key ?? '');

function mendDecimal(keys: Key[], key: Key): Partial<KeyedTerm> {
  const [number, unit] = [keys.slice(0, -1), keys.slice(-1)];
  if (key === 'ft' || key === 'in') return { keys: [...number, key] };
  if (!isInNumber(key)) return { keys: [...keys, key] };
  // A point starts the decimals again, so that 46.6' and then .75 is 46.75'.
  const kept = key === 'dot' && number.includes('dot') ? number.slice(0, number.indexOf('dot')) : number;
  return { keys: [...kept, key, ...unit], mending: true };
}

export function pressKey(keyed: KeyedText, key: Key): KeyedText {
  if (isTooLong(keyed)) return keyed;
  const { keys, text, chosen, mending } = asKeys(lastTerm(keyed));
  if (text !== null) return withLast(keyed, { text: appendKey(text, key) });
  if (mending) return withLast(keyed, mendDecimal(keys, key));
  // A unit or a fraction key leaves the digits, and so the choice between their readings, as they were.
  const keepsDigits = key === 'ft' || key === 'in' || isFractionKey(key);
  return withLast(keyed, { keys: [...keys, key], chosen: keepsDigits ? chosen : null });
}

/** Pressed first, an operator continues from the old value. Pressed after another, it replaces that one. */
export function pressOperator(before: KeyedText, operator: Operator, old?: OldValue): KeyedText {
  const keyed = startFrom(before, old);
  if (isTooLong(keyed)) return keyed;
  const replaces = keyed.length > 1 && !termText(lastTerm(keyed)).trim();
  return [...(replaces ? keyed.slice(0, -1) : keyed), emptyTerm(operator)];
}

/** Puts a total in place of the number being typed. */
export const withTotal = (keyed: KeyedText, total: Operand, text: string): KeyedText =>
  withLast(keyed, { total, text, old: true });

/** 24' 6 3/4" loses its fraction, then its inches, then its feet. A plain number loses a digit, and 120 sq ft goes whole. */
function withoutLastPart(text: string): string {
  if (/[a-z]/.test(text)) return '';
  if (!/['"]$/.test(text)) return text.slice(0, -1);
  const shorter = text.replace(/(\d) \d+\/\d+"$/, '$1"');
  return shorter === text ? text.replace(/ ?\S+$/, '') : shorter.replace(/ ?\b0"$/, '');
}

/** 46.65' loses a digit and stays in feet, whatever unit a bare number would take. */
function withoutLastDigit(keys: Key[]): Partial<KeyedTerm> {
  const rest = keys.slice(0, -2);
  return isInNumber(rest.at(-1)) ? { keys: [...rest, ...keys.slice(-1)], mending: true } : { keys: rest };
}

export function backspace(before: KeyedText, oldValue?: OldValue): KeyedText {
  const keyed = startFrom(before, oldValue);
  const { keys, text, old, mending } = lastTerm(keyed);
  if (mending) return withLast(keyed, withoutLastDigit(keys));
  if (text !== null) {
    if (old && /^(?:\d+' )?\d+\.\d+['"]$/.test(text)) return withLast(keyed, withoutLastDigit(keysFor(text)));
    const rest = old ? withoutLastPart(text) : text.slice(0, -1);
    return withLast(keyed, rest ? { text: rest, old } : {});
  }
  return keys.length || keyed.length === 1
    ? withLast(keyed, { keys: keys.slice(0, -1) })
    : keyed.slice(0, -1);
}

export const chooseReading = (keyed: KeyedText, term: number, chosen: number): KeyedText =>
  keyed.map((each, at) => (at === term ? { ...each, chosen } : each));

/** Adds a paste, or a character from a hardware keyboard, which acts as its key where it has one. */
export function typeText(before: KeyedText, added: string, measure: Measure, old?: OldValue): KeyedText {
  const key = KEY_FOR_CHARACTER.get(added);
  const last = lastTerm(before);
  const sofar = termText(last);
  // Two apostrophes are an inch mark.
  if (key === 'ft' && last.keys.at(-1) === 'ft' && !last.mending) return pressKey(backspace(before), 'in');
  // Once there is a real separator, the rest is read just as if it had been pasted.
  if (key && (last.text === null || last.old)) return pressKey(before, key);
  if (isTooLong(before) || !(sofar + added).trim()) return before;

  const pasted = added.slice(0, MAX_TEXT_LENGTH + 1);
  // A total may be shown rounded, so its text is never read again: an operator goes on from it, and a number replaces it.
  const [first, ...rest] = splitSum(last.total ? pasted : sofar + pasted, measure);
  const unchanged = !first || (last.total ? !first.text.trim() : first.text === sofar);
  const start = unchanged ? before : withLast(before, { text: first.text });
  return rest.reduce((keyed, { operator, text }) => {
    const next = pressOperator(keyed, operator, old);
    return text && next !== keyed ? withLast(next, { text }) : next;
  }, start);
}
