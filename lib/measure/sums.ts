import type Fraction from 'fraction.js';

import { MAX_DECIMAL_PLACES } from './amount';
import { ONE, ZERO } from './exact';
import type { Parsed } from './parsed';

export const OPERATORS = { plus: '+', minus: '−', times: '×', divide: '÷' } as const;
export type Operator = keyof typeof OPERATORS;

/** What a field takes: a length whose bare numbers are feet or inches, square feet, or a plain number. */
export type Measure = 'ft' | 'in' | 'area' | 'number';

/** One number of a sum. With a `length` mark the amount is in inches; with any other it is as written. */
export type Operand = { amount: Fraction; mark: 'length' | 'area' | 'fraction' | 'none' };

/** An operand with the operator before it, which for the first is `plus`. */
export type Term = Operand & { operator: Operator };

export const missingNumber = (operator: Operator): string =>
  `The ${OPERATORS[operator]} needs a number on each side`;

/** As fine as the longest decimal that can be typed. Finer values would overflow a root or a stored number. */
const FINEST = 10n ** BigInt(MAX_DECIMAL_PLACES);

const marked = (factors: readonly Operand[], mark: Operand['mark']) =>
  factors.filter((factor) => factor.mark === mark).length;

/** What the product of the factors' amounts is multiplied by to give inches. */
function lengthScale(factors: readonly Operand[], bare: 'ft' | 'in'): Parsed<Fraction> {
  const lengths = marked(factors, 'length');
  if (lengths > 1) return { error: 'A length times a length is an area. Multiply by a plain number' };
  return { value: bare === 'ft' && !lengths && !marked(factors, 'fraction') ? ONE.mul(12) : ONE };
}

/** The same, to give square feet. Beside one length, a fraction is inches and a bare number is feet. */
function areaScale(factors: readonly Operand[]): Parsed<Fraction> {
  const lengths = marked(factors, 'length');
  if (lengths + 2 * marked(factors, 'area') > 2)
    return { error: 'An area is two lengths multiplied, no more' };
  if (!lengths) return { value: ONE };
  if (factors.length === 1) return { error: `That is a length. Multiply it by another, as in 12' × 10'` };
  return { value: ONE.div(lengths === 2 || marked(factors, 'fraction') ? 144 : 12) };
}

function multiply(terms: readonly Term[], measure: Measure): Parsed<Fraction> {
  const factors = terms.filter(({ operator }) => operator !== 'divide');
  const scale =
    measure === 'number'
      ? { value: ONE }
      : measure === 'area'
        ? areaScale(factors)
        : lengthScale(factors, measure);
  if (!scale.value) return scale;
  let product = scale.value;
  for (const { operator, amount, mark } of terms) {
    if (operator !== 'divide') product = product.mul(operator === 'minus' ? amount.neg() : amount);
    else if (mark === 'length' || mark === 'area') return { error: 'Divide by a plain number, with no unit' };
    else if (amount.n === 0n) return { error: "Can't divide by zero" };
    else product = product.div(amount);
  }
  return { value: product };
}

/** The exact value, with × and ÷ before + and −. A length is in inches, and an area in square feet. */
export function workSum(terms: readonly Term[], measure: Measure): Parsed<Fraction> {
  const products: Term[][] = [];
  for (const term of terms) {
    if (term.operator === 'plus' || term.operator === 'minus') products.push([term]);
    else products.at(-1)?.push(term);
  }
  let total = ZERO;
  for (const factors of products) {
    const product = multiply(factors, measure);
    if (!product.value) return product;
    total = total.add(product.value);
  }
  return total.d > FINEST
    ? { error: 'The result is too fine to keep exactly. Use fewer digits' }
    : { value: total };
}

const WRITTEN = new Map<string, Operator>([
  ['+', 'plus'],
  ['×', 'times'],
  ['*', 'times'],
  ['x', 'times'],
  ['÷', 'divide'],
]);

/** Cuts written text at its operators. A dash is none of them, since 12-6 is 12' 6". */
export function splitSum(text: string, measure: Measure): { operator: Operator; text: string }[] {
  // In a length field, a bare 12 x 10 is more likely a room or a board than 120'.
  const takesX = measure === 'area' || measure === 'number' || /['"’”′″/]|f(?:ee|oo)?t|in/i.test(text);
  const pieces = text.replace(/^\s*\+(?=\s*[\d.])/, '').split(takesX ? /([+×*÷]|x(?![a-z]))/i : /([+×*÷])/);
  return pieces.flatMap((piece, at) =>
    at % 2 ? [] : { operator: WRITTEN.get(pieces[at - 1]?.toLowerCase() ?? '') ?? 'plus', text: piece },
  );
}
