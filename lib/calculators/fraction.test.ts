import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import { calculate, shownText } from '@/testing/calculate';

import { summaryOf } from './describe';
import { continueFrom } from './fraction';

const toFraction = (decimal, more) => calculate('fraction', { mode: 'toFraction', decimal, ...more });

it('shows a sum in every form', () => {
  const result = calculate('fraction', { value: `12'6" + 3'4"` });
  expect(result.results.goldText).toBe('190');
  expect(result.results.figures.map(({ value }) => value)).toEqual([`15' 10"`, '190"', '15.8333 ft']);
});

it('returns 32nds and 64ths on request', () => {
  expect(calculate('fraction', { value: '3/32' }).results.goldText).toBe('0.09375');
  expect(toFraction('0.09375').results.goldText).toBe('1/8"');
  expect(toFraction('0.09375', { precision: 32 }).results.goldText).toBe('3/32"');
  expect(toFraction('0.046875', { precision: 64 }).results.goldText).toBe('3/64"');
});

it('says when it rounds, and only then', () => {
  const seventh = calculate('fraction', { value: "10' ÷ 7" });
  expect(seventh.results.goldLabel).toContain('rounded');
  expect(seventh.results.sentence).toBe(`About 17.142857 inches is 1' 5 1/8", to the nearest 1/16".`);
  expect(shownText(calculate('fraction', { value: '6' }))).not.toMatch(/round|nearest|about/i);
  expect(calculate('fraction', { value: '1' }).results.sentence).toBe('1" is 1 inch.');
});

it('names its own field in an error, and its unit in Recent', () => {
  expect(toFraction('1001', { unit: 'ft' }).errors).toEqual([
    { path: 'decimal', message: "Decimal must be at most 1000'" },
  ]);
  expect(summaryOf(toFraction('6.5', { unit: 'ft' }))).toBe('6.5 ft');
});

it('continues from the result on show', () => {
  expect(continueFrom(toFraction('6.76438', { unit: 'ft' }))).toEqual({
    mode: 'toDecimal',
    value: `6' 9 3/16"`,
  });
  const { value } = continueFrom(calculate('fraction', { value: "1' ÷ 97" }));
  expect(calculate('fraction', { value: `${value} × 97` }).primaryQty).toBe(12);
});

it.each([
  [`12' 6 × 10' 3`, '128.13', 'sq ft', '14.24'],
  [`12' 6 × 10' 3 × 4"`, '42.71', 'ft³', '1.58 yd³'],
  [`120 SF x 4"`, '40.00', 'ft³', '1.48 yd³'],
  [`20' ÷ 14"`, '17.1429', 'times', '18'],
])('works %s, stores it, and continues from it unrounded', (value, gold, unit, lastFigure) => {
  const result = v.parse(Calculation, JSON.parse(JSON.stringify(calculate('fraction', { value }))));
  const { goldText, figures } = result.results;
  expect([goldText, result.primaryUnit, figures.at(-1).value]).toEqual([gold, unit, lastFigure]);
  expect(summaryOf(result)).toBe(`${gold} ${unit}`);
  expect(calculate('fraction', continueFrom(result)).primaryQty).toBe(result.primaryQty);
});
