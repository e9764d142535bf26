import type Fraction from 'fraction.js';

import { MAX_DECIMAL_PLACES } from './amount';
import { ONE, ZERO } from './exact';
import type { Parsed } from './parsed';

export const OPERATORS = { plus: '+', minus: '−', times: '×', divide: '÷' } as const;
export type Operator = keyof typeof OPERATORS;

/**
 * What a field takes: a length whose bare numbers are feet or inches, square feet, or a plain number.
 * The scratch pad takes `any`: a length in inches, or whatever lengths multiply and divide to.
 */
export type Measure = 'ft' | 'in' | 'area' | 'number' | 'any';

/** Square feet, cubic feet, or how many times one length goes into another. */
export type Product = 'area' | 'volume' | 'times';

export const isProduct = (mark: string | undefined): mark is Product =>
  mark === 'area' || mark === 'volume' || mark === 'times';

/** One number of a sum. Marked `feet` or `inches` it is a length, and its amount is in inches. Any other is as written. */
export type Operand = { amount: Fraction; mark: 'feet' | 'inches' | 'fraction' | 'none' | Product };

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

function multiply(terms: readonly Term[]): Parsed<Fraction> {
  let product = ONE;
  for (const { operator, amount } of terms) {
    if (operator !== 'divide') product = product.mul(operator === 'minus' ? amount.neg() : amount);
    else if (amount.n === 0n) return { error: "Can't divide by zero" };
    else product = product.div(amount);
  }
  return { value: product };
}

/** Factors that are multiplied and divided, as a field of one measure takes them. */
function workProduct(terms: readonly Term[], measure: Exclude<Measure, 'any'>): Parsed<Operand> {
  const factors = terms.filter(({ operator }) => operator !== 'divide');
  const scale =
    measure === 'number'
      ? { value: ONE }
      : measure === 'area'
        ? areaScale(factors)
        : lengthScale(factors, measure);
  if (!scale.value) return scale;
  if (terms.some((term) => term.operator === 'divide' && (isLength(term) || term.mark === 'area')))
    return { error: 'Divide by a plain number, with no unit' };
  const product = multiply(terms);
  const mark = measure === 'number' ? 'none' : measure === 'area' ? 'area' : 'inches';
  return product.value ? { value: { amount: product.value.mul(scale.value), mark } } : product;
}

/** By how many lengths each is the product of. */
const BY_DIMENSIONS = ['times', 'inches', 'area', 'volume'] as const;

const dimensionsOf = (operand: Operand): number =>
  Math.max(0, isLength(operand) ? 1 : BY_DIMENSIONS.findIndex((mark) => mark === operand.mark));

/** A length's amount is in inches, but an area's is in square feet and a volume's in cubic feet. */
const inchesIn = (dimensions: number) => (dimensions > 1 ? 12 ** dimensions : 1);

/** The same on the scratch pad, where the lengths among the factors decide what comes out. */
function workAnyProduct(terms: readonly Term[]): Parsed<Operand> {
  const product = multiply(
    terms.map((term) => ({ ...term, amount: term.amount.mul(inchesIn(dimensionsOf(term))) })),
  );
  if (!product.value) return product;
  if (!terms.some((term) => isLength(term) || isProduct(term.mark)))
    return { value: { amount: product.value, mark: 'none' } };

  const count = (dividing: boolean) =>
    terms.reduce(
      (sum, term) => sum + ((term.operator === 'divide') === dividing ? dimensionsOf(term) : 0),
      0,
    );
  const below = count(true);
  // In 92 5/8 ÷ 16", the number with no unit is inches.
  const dimensions = (count(false) || Math.min(below, 1)) - below;
  const mark = BY_DIMENSIONS[dimensions];
  if (mark) return { value: { amount: product.value.div(inchesIn(dimensions)), mark } };
  return {
    error:
      dimensions < 0 ? 'That divides by too many lengths' : 'A volume is three lengths multiplied, no more',
  };
}

/** The exact total, with × and ÷ before + and −. It is marked `inches` if it is a length, and `none` if nothing had a unit. */
export function workSum(terms: readonly Term[], measure: Measure): Parsed<Operand> {
  const products: Term[][] = [];
  for (const term of terms) {
    if (term.operator === 'plus' || term.operator === 'minus') products.push([term]);
    else products.at(-1)?.push(term);
  }
  let total: Operand = { amount: ZERO, mark: 'none' };
  for (const factors of products) {
    const { value, error } = measure === 'any' ? workAnyProduct(factors) : workProduct(factors, measure);
    if (!value) return { error };
    if (value.mark !== 'none' && total.mark !== 'none' && value.mark !== total.mark)
      return { error: 'Add like to like: lengths to lengths, and areas to areas' };
    total = { amount: total.amount.add(value.amount), mark: value.mark === 'none' ? total.mark : value.mark };
  }
  return total.amount.d > FINEST
    ? { error: 'The result is too fine to keep exactly. Use fewer digits' }
    : { value: total };
}

/**
 * What the = key carries on from, as if the terms stood in brackets. Plain numbers stay one, so that 2 + 3 = × 8"
 * is five of them, and an area field keeps a total of lengths, so that a perimeter can be multiplied by a height.
 */
export function subtotal(terms: readonly Term[], measure: Measure): Parsed<Operand> {
  if (terms.every(({ mark }) => mark === 'none')) return workSum(terms, 'number');
  const total = workSum(terms, measure);
  // On the scratch pad, a total of fractions is inches.
  if (total.value?.mark === 'none') return { value: { ...total.value, mark: 'inches' } };
  if (total.value || measure !== 'area' || marked(terms, 'area')) return total;
  const length = workSum(terms, 'ft');
  return length.value ? length : total;
}

const WRITTEN = new Map<string, Operator>([
  ['+', 'plus'],
  ['−', 'minus'],
  ['×', 'times'],
  ['*', 'times'],
  ['x', 'times'],
  ['÷', 'divide'],
]);

/** Cuts written text at its operators. A true minus sign is one, but a dash is not, since 12-6 is 12' 6". */
export function splitSum(text: string, measure: Measure): { operator: Operator; text: string }[] {
  // In a length field, a bare 12 x 10 is more likely a room or a board than 120'.
  const takesX = measure === 'area' || measure === 'number' || /['"’”′″/]|f(?:ee|oo)?t|in|\d-\d/i.test(text);
  const pieces = text
    .replace(/^\s*\+(?=\s*[\d.])/, '')
    .replace(/^\s*−(?=\s*[\d.])/, '-')
    .split(takesX ? /([+−×*÷]|x(?![a-z]))/i : /([+−×*÷])/);
  return pieces.flatMap((piece, at) =>
    at % 2 ? [] : { operator: WRITTEN.get(pieces[at - 1]?.toLowerCase() ?? '') ?? 'plus', text: piece },
  );
}
