import type Fraction from 'fraction.js';

import { MAX_DECIMAL_PLACES } from './amount';
import { ONE, ZERO } from './exact';
import type { Parsed } from './parsed';

export const OPERATORS = { plus: '+', minus: '−', times: '×', divide: '÷' } as const;
export type Operator = keyof typeof OPERATORS;

/** What a field takes: a length whose bare numbers are feet or inches, square feet, or a plain number. */
export type Measure = 'ft' | 'in' | 'area' | 'number';

/** One number of a sum. Marked `feet` or `inches` it is a length, and its amount is in inches. Any other is as written. */
export type Operand = { amount: Fraction; mark: 'feet' | 'inches' | 'area' | 'fraction' | 'none' };

export const isLength = ({ mark }: Pick<Operand, 'mark'>): boolean => mark === 'feet' || mark === 'inches';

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
  const lengths = factors.filter(isLength).length;
  if (lengths > 1) return { error: 'A length times a length is an area. Multiply by a plain number' };
  return { value: bare === 'ft' && !lengths && !marked(factors, 'fraction') ? ONE.mul(12) : ONE };
}

/** The same, to give square feet. Beside one length, a fraction is inches, and beside feet a bare number is feet. */
function areaScale(factors: readonly Operand[]): Parsed<Fraction> {
  const lengths = factors.filter(isLength).length;
  if (lengths + 2 * marked(factors, 'area') > 2)
    return { error: 'An area is two lengths multiplied, no more' };
  if (!lengths) return { value: ONE };
  if (factors.length === 1) return { error: `That is a length. Multiply it by another, as in 12' × 10'` };
  // The 1/2 in a gable's 1/2 × 20' × 6 halves it, and is not its second length.
  const isInches = ({ mark, amount }: Operand) =>
    mark === 'fraction' && (amount.gte(1) || !marked(factors, 'none'));
  if (lengths === 2 || factors.some(isInches)) return { value: ONE.div(144) };
  // 36" × 80 is a door, but 54" × 12 is a sheet.
  return marked(factors, 'inches')
    ? { error: `Give both lengths a unit, as in 36" × 80" or 54" × 12'` }
    : { value: ONE.div(12) };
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
    else if (isLength({ mark }) || mark === 'area')
      return { error: 'Divide by a plain number, with no unit' };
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
  const takesX = measure === 'area' || measure === 'number' || /['"’”′″/]|f(?:ee|oo)?t|in|\d-\d/i.test(text);
  const pieces = text.replace(/^\s*\+(?=\s*[\d.])/, '').split(takesX ? /([+×*÷]|x(?![a-z]))/i : /([+×*÷])/);
  return pieces.flatMap((piece, at) =>
    at % 2 ? [] : { operator: WRITTEN.get(pieces[at - 1]?.toLowerCase() ?? '') ?? 'plus', text: piece },
  );
}
