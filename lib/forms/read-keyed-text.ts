import type Fraction from 'fraction.js';

import { hasFraction, readKeyedLength, type Key } from '@/lib/measure/keyed-length';
import { excessInches } from '@/lib/measure/parse';
import { TOO_LONG, type Parsed } from '@/lib/measure/parsed';
import { missingNumber, subtotal, type Operand, type Term } from '@/lib/measure/sums';
import { onceEach } from '@/lib/once-each';

import { measureOf, operandOf, showTotal, type Display } from './entry';
import type { Entry, KeyedField } from './fields';
import { CLEARED, isTooLong, termText, withTotal, type KeyedTerm, type KeyedText } from './keyed-text';
import { asWritten, readOperand, readSum } from './read-field';

/** Another way to read the digits of one term. `chooseReading` takes it. */
export type Offer = { term: number; index: number; length: Fraction };

type NoValue =
  { kind: 'untouched' | 'empty' } | { kind: 'error'; error: string } | { kind: 'ask'; offers: Offer[] };

/** `summed` is false for a lone number. A `caution` names a likely slip in a value that is valid. */
export type KeyedValue =
  NoValue | ({ kind: 'value'; offers: Offer[]; summed: boolean; caution?: string } & Entry);

function markOfKeys(keys: readonly Key[]): Operand['mark'] {
  if (keys.includes('ft')) return 'feet';
  if (keys.includes('in')) return 'inches';
  return hasFraction(keys) ? 'fraction' : 'none';
}

type TermReading = Parsed<{ operands: Operand[]; ask: boolean }>;

const only = (operand: Operand): TermReading => ({ value: { operands: [operand], ask: false } });

/** Every operand that a term can mean. With `ask`, none is the obvious one. */
function readTerm(term: KeyedTerm, field: KeyedField, alone: boolean): TermReading {
  const { keys, text, exact, total } = term;
  if (total) return only(total);
  if (exact) return only(operandOf(field, exact));
  if (text !== null || measureOf(field) === 'number') {
    const operand = readOperand(field, termText(term), alone);
    return operand.value ? only(operand.value) : operand;
  }
  // Read as inches, a number with no unit keeps the amount that was typed.
  const reading = readKeyedLength(keys, 'in');
  if (!reading.value) return reading;
  const mark = markOfKeys(keys);
  return {
    value: { operands: reading.value.lengths.map((amount) => ({ amount, mark })), ask: reading.value.ask },
  };
}

const termReaderFor = onceEach((field: KeyedField) =>
  onceEach((term: KeyedTerm) => readTerm(term, field, false)),
);

type Terms = { kind: 'terms'; first: KeyedTerm; terms: Term[]; offers: Offer[]; caution?: string };

function readTerms(field: KeyedField, keyed: KeyedText): NoValue | Terms {
  const last = keyed.at(-1);
  if (!last) return { kind: 'untouched' };
  if (isTooLong(keyed)) return { kind: 'error', error: TOO_LONG };
  // An operator that still waits for its number leaves the running value as it is.
  const typed = termText(last).trim() ? keyed : keyed.slice(0, -1);
  const [first] = typed;
  if (!first) return { kind: 'empty' };
  if (!termText(first).trim()) return { kind: 'error', error: missingNumber((keyed[1] ?? last).operator) };

  const terms: Term[] = [];
  let offers: Offer[] = [];
  let caution: string | undefined;
  for (const [at, term] of typed.entries()) {
    const reading = typed.length > 1 ? termReaderFor(field)(term) : readTerm(term, field, true);
    if (!reading.value) return { kind: 'error', error: reading.error };
    const { operands, ask } = reading.value;
    const taken = term.chosen ?? (ask ? -1 : 0);
    const others = operands
      .map(({ amount }, index) => ({ term: at, index, length: amount }))
      .filter(({ index }) => index !== taken);
    const operand = operands[taken];
    if (!operand) return { kind: 'ask', offers: others };
    terms.push({ ...operand, operator: term.operator });
    offers = others;
    if (operand.mark === 'feet' && !term.old) caution ??= excessInches(termText(term), operand.amount);
  }
  return { kind: 'terms', first, terms, offers, caution };
}

export function readKeyedText(field: KeyedField, keyed: KeyedText): KeyedValue {
  const read = readTerms(field, keyed);
  if (read.kind !== 'terms') return read;
  const { first, terms, offers, caution } = read;
  const total = readSum(field, terms);
  if (!total.value) return { kind: 'error', error: total.error };
  const summed = terms.length > 1 || Boolean(first.total);
  const entry = summed ? total : (first.exact ?? asWritten(field, total, termText(first)));
  return { kind: 'value', offers, summed, caution, value: entry.value, style: entry.style };
}

/** The = key. Its total may be out of the field's range, for the sum to go on from. With nothing to work, it changes nothing. */
export function pressEquals(field: KeyedField, keyed: KeyedText, display: Display): KeyedText {
  const read = readTerms(field, keyed);
  const total =
    read.kind === 'terms' && read.terms.length > 1 && subtotal(read.terms, measureOf(field)).value;
  return total ? withTotal(CLEARED, total, showTotal(field, total, display)) : keyed;
}
