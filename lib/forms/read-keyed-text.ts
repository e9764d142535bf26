import type Fraction from 'fraction.js';

import { hasFraction, readKeyedLength, type Key } from '@/lib/measure/keyed-length';
import { decimalStyleOf } from '@/lib/measure/parse';
import { TOO_LONG, type Parsed } from '@/lib/measure/parsed';
import { missingNumber, type Operand, type Term } from '@/lib/measure/sums';
import { onceEach } from '@/lib/once-each';

import { measureOf, workedEntry, type Entry } from './entry';
import type { KeyedField } from './fields';
import { isTooLong, termText, type KeyedTerm, type KeyedText } from './keyed-text';
import { readOperand, readSum } from './read-field';

/** Another way to read the digits of one term. `chooseReading` takes it. */
export type Offer = { term: number; index: number; length: Fraction };

export type KeyedValue =
  | { kind: 'untouched' | 'empty' }
  | { kind: 'error'; error: string }
  | { kind: 'ask'; offers: Offer[] }
  | ({ kind: 'value'; offers: Offer[] } & Entry);

function markOfKeys(keys: readonly Key[]): Operand['mark'] {
  if (keys.includes('ft')) return 'feet';
  if (keys.includes('in')) return 'inches';
  return hasFraction(keys) ? 'fraction' : 'none';
}

/** Every operand that a term can mean. With `ask`, none is the obvious one. */
function readTerm(term: KeyedTerm, field: KeyedField): Parsed<{ operands: Operand[]; ask: boolean }> {
  const { keys, text, exact } = term;
  if (exact)
    return {
      value: {
        operands: [{ amount: exact.value, mark: field.kind === 'length' ? 'feet' : 'none' }],
        ask: false,
      },
    };
  if (text !== null || measureOf(field) === 'number') {
    const operand = readOperand(field, termText(term));
    return operand.value ? { value: { operands: [operand.value], ask: false } } : operand;
  }
  // Read as inches, a number with no unit keeps the amount that was typed.
  const reading = readKeyedLength(keys, 'in');
  if (!reading.value) return reading;
  const mark = markOfKeys(keys);
  return {
    value: { operands: reading.value.lengths.map((amount) => ({ amount, mark })), ask: reading.value.ask },
  };
}

const termReaderFor = onceEach((field: KeyedField) => onceEach((term: KeyedTerm) => readTerm(term, field)));

export function readKeyedText(field: KeyedField, keyed: KeyedText): KeyedValue {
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
  for (const [at, term] of typed.entries()) {
    const reading = termReaderFor(field)(term);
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
  }

  const { value, error } = readSum(field, terms);
  if (!value) return { kind: 'error', error };
  if (terms.length > 1) return { kind: 'value', offers, ...workedEntry(field, value) };
  if (first.exact) return { kind: 'value', offers, ...first.exact };
  const style = field.kind === 'length' ? decimalStyleOf(termText(first), field.bare) : undefined;
  return { kind: 'value', offers, value, style };
}
