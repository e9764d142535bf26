import fc from 'fast-check';
import Fraction from 'fraction.js';

import lengths from '@/fixtures/lengths.json';
import { typeText, UNTOUCHED } from '@/lib/forms/keyed-text';
import { readKeyed } from '@/lib/forms/read-field';
import { readKeyedText } from '@/lib/forms/read-keyed-text';

import { exact, hypotenuse, roundUp, withWaste } from './exact';
import { formatAmount, formatExactLength, formatFixed, formatLength } from './format';
import { parseLength, parseNumber } from './parse';
import { speak } from './speak';

const SEEDED = { seed: 2027, numRuns: 1000 };
const FIELD = { kind: 'length', label: 'Length', bare: 'ft' };

const MORE = [
  { text: ' 10 feet, 3 inches ', inches: 123 },
  { text: '10 Ft. 3 In.', inches: 123 },
  { text: '10 foot and 3 1/2 inch', inches: 123.5 },
  { text: '10′–3 5⁄8″', inches: 123.625 },
  { text: '3⁵⁄₈"', inches: 3.625 },
  { text: '½', inches: 0.5 },
  { text: '5" 11/16', inches: 5.6875 },
  { text: '3 5 / 8', inches: 3.625 },
  { text: '5/8ths', inches: 0.625 },
  { text: '１２\u00A0＇', inches: 144 },
  { text: '\u200E12’’', inches: 12 },
  { text: '.5', inches: 6 },
  { text: '12.', inches: 144 },
  { text: '92 5/8', inches: 92.625 },
  { text: "1000'", inches: 12000 },
  { text: `1000' 1/64"`, error: '1000' },
  { text: '0', error: 'greater than 0' },
  { text: '53/8', error: 'numerator' },
  { text: '1/65', error: 'denominator' },
  { text: '1/0', error: 'denominator' },
  { text: '3.5 1/2', error: "don't mix" },
  { text: `3.5' 2"`, error: 'whole feet' },
  { text: '0,500', error: 'decimal' },
  { text: '250cm', error: 'feet' },
  { text: '10 3', inches: 123 },
  { text: '12 - 6', inches: 150 },
  { text: '12–6"', inches: 150 },
  { text: '12-6.5', inches: 150.5 },
  { text: "7-0-1/2'", inches: 84.5 },
  { text: '7 0 1/2 in', inches: 84.5 },
  { text: '7-3 ½', inches: 87.5 },
  { text: '97-1/8', inches: 97.125 },
  { text: '12-6 + 3-4', inches: 190 },
  { text: `12' + 3 + 1/2`, inches: 180.5 },
  { text: `3'4" x 3`, inches: 120 },
  { text: '2*3 + 15 ÷ 4', inches: 117 },
  { text: '+5', inches: 60 },
  { text: `10' − 3"`, inches: 117 },
  { text: `10'−3"`, inches: 117 },
  { text: '−5', error: 'greater than 0' },
  { text: `[12-6] + ( 3' 4" )`, inches: 190 },
  { text: `(2' + 3') × 2`, error: 'Use =' },
  { text: `6'-9''`, inches: 81 },
  { text: `6'9''`, inches: 81 },
  { text: '12 12', error: 'under 12' },
  { text: '12 + -3', error: "doesn't subtract" },
  { text: '12 +', error: 'each side' },
  { text: '× 12', error: '× needs' },
  { text: `12 ÷ 3'`, error: 'plain number' },
  { text: '1 ÷ 999999937 ÷ 999999929 ÷ 999999893', error: 'too fine' },
  { text: '12 x 10', error: 'Not a length' },
  { text: '1e3', error: 'Not a length' },
  { text: '12²', error: 'Not a length' },
  { text: `3" 5'`, error: 'Not a length' },
  { text: '1'.repeat(201), error: '200 characters' },
];

it.each([...lengths, ...MORE])('reads $text', ({ text, inches, error }) => {
  const reading = readKeyed(FIELD, text);
  if (error) expect(reading.error).toContain(error);
  else expect(reading.value.valueOf()).toBe(inches);
});

// Typed first, a + carries on from the field's old value.
it.each([...lengths, ...MORE].filter(({ text, inches }) => inches && text !== '+5'))(
  'reads $text the same on the keypad, pasted or typed',
  ({ text, inches }) => {
    for (const pieces of [[text], [...text]]) {
      const typed = pieces.reduce((sofar, piece) => typeText(sofar, piece, 'ft'), UNTOUCHED);
      expect(readKeyedText(FIELD, typed).value?.valueOf()).toBe(inches);
    }
  },
);

it.each([
  ['123.625', 16, `10' 3 5/8"`],
  ['720', 16, "60'"],
  ['120.5', 16, `10' 0 1/2"`],
  ['106/14', 16, '7 9/16"'],
  ['0.5', 16, '1/2"'],
  ['35.99', 16, "3'"],
  ['11.97', 16, "1'"],
  ['1/32', 16, '1/16"'],
  ['1/16', 8, '1/8"'],
  ['1/33', 16, '0"'],
])('shows %s inches at 1/%d as %s', (inches, precision, text) => {
  expect(formatLength(exact(inches), precision)).toBe(text);
});

const onATape = fc
  .tuple(fc.nat(11_999), fc.integer({ min: 2, max: 64 }), fc.nat(63))
  .map(([whole, d, n]) => new Fraction(whole * d + (n % d), d));
const decimal = fc
  .tuple(fc.nat(12_000_000), fc.nat(6))
  .map(([digits, places]) => new Fraction(digits, 10 ** places));

it('parses any entered length back from its text exactly', () => {
  fc.assert(
    fc.property(fc.oneof(onATape, decimal), fc.constantFrom('ft', 'in'), (length, bare) => {
      expect(parseLength(formatExactLength(length), bare).value.toFraction()).toBe(length.toFraction());
    }),
    SEEDED,
  );
});

it('shows a worked-out length within half a step, with nothing left to carry or reduce', () => {
  fc.assert(
    fc.property(fc.oneof(onATape, decimal), fc.constantFrom(8, 16), (length, precision) => {
      const text = formatLength(length, precision);
      expect(text).toMatch(
        /^(?:\d+'|(?:\d+' )?(?:(?:\d|1[01])(?: \d?[13579]\/(?:2|4|8|16))?|\d?[13579]\/(?:2|4|8|16))")$/,
      );
      expect(
        parseLength(text, 'ft')
          .value.sub(length)
          .abs()
          .lte(1, 2 * precision),
      ).toBe(true);
    }),
    SEEDED,
  );
});

it('orders by exact arithmetic where floating point is one over', () => {
  expect(Math.ceil((1600 * 1.1) / 32)).toBe(56);
  expect(roundUp(withWaste(exact(1600), 10).div(32))).toBe(55);
  expect(hypotenuse(exact('0.3'), exact('0.4')).toFraction()).toBe('1/2');
});

it('reads and shows plain numbers', () => {
  expect(parseNumber('1,600 SQ FT', /sq ft$/).value.valueOf()).toBe(1600);
  expect(parseNumber('7 1/2').value.valueOf()).toBe(7.5);
  expect(parseNumber('lots').error).toContain('Not a number');
  expect(formatFixed(exact('0.695'), 2)).toBe('0.70');
  expect(formatAmount(exact('1234567.5'))).toBe('1,234,567.5');
  expect(formatAmount(exact(100))).toBe('100');
});

it.each([
  [`10' 3 5/8"`, '10 feet 3 and 5 eighths inches'],
  [`1' 0 1/2"`, '1 foot 1 half of an inch'],
  [`Move D 1" toward B's end`, "Move D 1 inch toward B's end"],
  ['4×8, 352 sq ft', '4 by 8, 352 square feet'],
])('speaks %s', (text, words) => expect(speak(text)).toBe(words));
