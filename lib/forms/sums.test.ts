import fc from 'fast-check';
import * as v from 'valibot';

import cases from '@/fixtures/sums.json';
import { Calculation } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { describeInputs } from '@/lib/calculators/describe';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate } from '@/testing/calculate';

import { previewEntry, textForEntry } from './entry';
import { AREA } from './fields';
import { chooseReading, typedText, typeText, UNTOUCHED } from './keyed-text';
import { readKeyed, showField } from './read-field';
import { readForm } from './read-form';
import { readKeyedText } from './read-keyed-text';
import { keyed, length } from './testing/keys';

const FIELDS = {
  ft: length('ft'),
  in: length('in'),
  any: { ...length('in'), scratchPad: true },
  area: { ...AREA, label: 'Area' },
  count: { kind: 'count', label: 'Doors' },
  price: { kind: 'decimal', label: 'Price', max: 1000, places: 2 },
};

const MORE = [
  { keys: '1 0 ft divide 3 times 3', preview: "10'" },
  { keys: '3 minus 4 plus 2', preview: "1'" },
  { keys: '9 0 0 times 2 divide 3', preview: "600'" },
  { keys: '2 times 8 in', preview: `1' 4"` },
  { keys: '1 2 ft times 1/2', preview: "6'" },
  { keys: '3 1/2 1/8 times 2', preview: '7 1/4"' },
  { keys: '8 plus', preview: "8'" },
  { keys: '8 plus minus 2', preview: "6'" },
  { keys: '8 plus 2 back back 1', preview: "81'" },
  { keys: '5 7 dot 2 3', preview: "57.23'" },
  { keys: 'minus 5', error: '− needs a number' },
  { keys: '9 9 9 plus 2', error: "at most 1000'" },
  { keys: `${'1 plus '.repeat(100)}1`, error: '200 characters' },
  { bare: 'area', keys: '1 2 ft times 1 0 ft plus 4 ft times 6 ft', preview: '144 sq ft' },
  { bare: 'area', keys: '1 2 ft times 1 0 minus 2 0', preview: '100 sq ft' },
  { bare: 'area', keys: '1 2 ft times 4 1/2', preview: '4.5 sq ft' },
  { bare: 'area', keys: '3 0 in times 8 ft times 2', preview: '40 sq ft' },
  { bare: 'area', keys: '1/2 times 2 0 ft times 6', preview: '60 sq ft' },
  { bare: 'area', keys: '2 0 ft times 6 times 1/2', preview: '60 sq ft' },
  { bare: 'area', keys: '2 times 1 2 ft times 4 1/2', preview: '9 sq ft' },
  { bare: 'area', keys: '3 6 in times 8 0 in', preview: '20 sq ft' },
  { bare: 'area', keys: '3 6 in times 8 0', error: 'both lengths a unit' },
  { bare: 'area', keys: '1 0 0 divide 3', preview: '33.33 sq ft' },
  { bare: 'area', keys: '1 2 ft', error: 'That is a length' },
  { bare: 'area', keys: '2 ft times 2 ft times 2 ft', error: 'two lengths' },
  { keys: '1 2 plus 1 0 plus 1 3 plus 1 0 equals divide 4', preview: `11' 3"` },
  { keys: '1 2 ft 6 plus 3 in equals times 2', preview: `25' 6"` },
  { keys: '1 0 ft divide 7 equals times 7', preview: "10'" },
  { keys: '9 0 0 plus 9 0 0 equals divide 4', preview: "450'" },
  { keys: '3 ft minus 4 ft equals plus 2', preview: "1'" },
  { keys: '2 plus 3 equals times 8 in', preview: `3' 4"` },
  { keys: '2 plus 3 plus equals equals', preview: "5'" },
  { keys: '2 plus 3 equals 7', preview: "7'" },
  { keys: '2 ft plus 3 in equals back', preview: "2'" },
  { keys: '2 divide 0 equals', error: 'zero' },
  { bare: 'area', keys: '1 2 ft plus 1 0 ft equals times 8 ft', preview: '176 sq ft' },
  { bare: 'area', keys: '1 2 ft times 1 0 ft minus 2 0 equals times 2', preview: '200 sq ft' },
  { bare: 'area', keys: '1 2 ft times 1 0 ft equals times 8 ft', error: 'two lengths' },
  { bare: 'count', keys: '3 plus 4 equals times 2', preview: '14' },
  { bare: 'any', keys: '1 2 ft 6 times 1 0 ft 3', preview: '128.13 sq ft' },
  { bare: 'any', keys: '1 2 ft 6 times 1 0 ft 3 equals times 4 in', preview: '42.71 ft³ = 1.58 yd³' },
  { bare: 'any', keys: '1 2 ft times 1 0 ft times 2 minus 2 0', preview: '220 sq ft' },
  { bare: 'any', keys: '1 2 ft times 1 0', preview: "120'" },
  { bare: 'any', keys: '1 0 ft divide 1 6 in', preview: '7.5 times' },
  { bare: 'any', keys: '9 6 divide 1 6 in plus 1 equals times 8 ft', preview: "56'" },
  { bare: 'any', keys: '1 2 ft times 1 0 ft divide 4 ft', preview: "30'" },
  { bare: 'any', keys: '1 2 ft times 1 0 ft divide 4 ft divide 8 ft', preview: '3.75 times' },
  { bare: 'any', keys: '3 1/2 plus 2 1/4 equals times 2 ft', preview: '0.96 sq ft' },
  { bare: 'any', keys: '2 ft times 2 ft plus 2 ft', error: 'like to like' },
  { bare: 'any', keys: '2 ft times 2 ft times 2 ft times 2 ft', error: 'three lengths' },
  { bare: 'any', keys: '2 ft divide 2 ft divide 2 ft', error: 'too many lengths' },
  { bare: 'any', keys: '2 ft times 2 ft minus 5', error: 'An area must be greater than 0' },
  { bare: 'count', keys: '2 times 3 plus 1', preview: '7' },
  { bare: 'count', keys: '7 divide 2', error: 'whole number' },
  { bare: 'price', keys: '1 0 divide 3', error: '2 decimals' },
].map((row) => ({ bare: 'ft', ...row, keys: row.keys.split(' ') }));

it.each([...cases, ...MORE])('works the keys of case %#', ({ keys, bare, preview, error }) => {
  const reading = readKeyedText(FIELDS[bare], keyed(keys, undefined, FIELDS[bare]));
  if (error) expect(reading.error).toContain(error);
  else expect(previewEntry(FIELDS[bare], reading, {})).toBe(preview);
});

it.each([
  [`12' x 10' + 4'×6'`, 144],
  ['12-6 x 10-0', 125],
  ['100 sq ft + 20 SF', 120],
  ['12 1/2', 12.5],
])('reads %s as an area, linked or pasted', (text, squareFeet) => {
  expect(readKeyed(FIELDS.area, text).value.valueOf()).toBe(squareFeet);
  expect(readKeyedText(FIELDS.area, typeText(UNTOUCHED, text, 'area')).value.valueOf()).toBe(squareFeet);
});

it.each([
  ['ft', '120 ft²', 'an area'],
  ['ft', '120 sq ft', 'an area'],
  ['ft', '1 000', 'under 12'],
  ['ft', `10' - 18"`, "doesn't subtract"],
  ['ft', "20' - 3'", "doesn't subtract"],
  ['ft', `12'6" - 3"`, "doesn't subtract"],
  ['in', '96" - 1/2"', "doesn't subtract"],
  ['area', "12' x 10' - 20", "doesn't subtract"],
  ['area', '36 x 80"', 'both lengths a unit'],
])('refuses to guess in a field of %s at %s', (field, text, cause) => {
  expect(readKeyed(FIELDS[field], text).error).toContain(cause);
});

it.each([
  ["2 x 12'", 288],
  ['12-6 x 2', 300],
  [`6'³⁄₄"`, 72.75],
])('reads %s the same pasted or typed on a hardware keyboard', (text, inches) => {
  for (const pieces of [[text], [...text]]) {
    const typed = pieces.reduce((sofar, piece) => typeText(sofar, piece, 'ft'), UNTOUCHED);
    expect(readKeyedText(length(), typed).value.valueOf()).toBe(inches);
  }
});

it('waits for the choice in an earlier term', () => {
  const entry = keyed('1 1 3 slash 1 6 plus 1 in'.split(' '));
  expect(readKeyedText(length(), entry).offers.map(({ term }) => term)).toEqual([0, 0]);
  expect(readKeyedText(length(), chooseReading(entry, 0, 1)).value.valueOf()).toBe(12 + 3 / 16);
});

it.each([
  [`24' 6 3/4"`, 'back', `24' 6"`, 294],
  [`24' 6 3/4"`, 'back 1/2', `24' 6" 1/2`, 294.5],
  [`24' 6 3/4"`, 'back back', "24'", 288],
  [`24' 6 3/4"`, 'back back 5 3 slash 8', "24' 53/8", 293.375],
  [`24' 6 3/4"`, 'back back back', '', undefined],
  [`24' 0 3/4"`, 'back', "24'", 288],
  [`24' 3/4"`, 'back', "24'", 288],
  ["57.23'", 'back', "57.2'", 686.4],
  ["46.65'", 'back back 7 5', "46.75'", 561],
  ["46.65'", 'back dot 7 5', "46.75'", 561],
  ["46.65'", 'back back back ft 9', "46' 9", 561],
  ["6.5'", 'back back back', '', undefined],
  ['3.6"', 'back 7', '3.7"', 3.7],
  [`5' 2.5"`, 'back 2 5', `5' 2.25"`, 62.25],
  [`5' 2.5"`, 'back back back 3 1/2', "5' 3 1/2", 63.5],
  [`24' 6 3/4"`, 'plus 3 in', `24' 6 3/4" + 3"`, 297.75],
  [`24' 6 3/4"`, '9', '9', 108],
])('mends %s with %s', (text, keys, typed, inches) => {
  const entry = keyed(keys.split(' '), { text, exact: readKeyed(length(), text) });
  expect([typedText(entry), readKeyedText(length(), entry).value?.valueOf()]).toEqual([typed, inches]);
});

it('keeps the point when a plain decimal loses its last digit', () => {
  const old = { text: '12.5', exact: readKeyed(FIELDS.price, '12.5') };
  expect(readKeyedText(FIELDS.price, keyed(['back', '7'], old)).value.valueOf()).toBe(12.7);
});

it.each([
  ['1 2 ft 6 6', '66" is a foot or more. Check the inches'],
  ['3 ft 1 2 1/2 plus 4', '12 1/2" is a foot or more. Check the inches'],
  ['1 2 ft 1 1 1/2', undefined],
  ['3 ft 5 3 slash 8', undefined],
  ['1 dot 5 ft', undefined],
  ['6 6 in', undefined],
])('cautions, or not, at %s', (keys, caution) => {
  expect(readKeyedText(length(), keyed(keys.split(' ')))).toMatchObject({ kind: 'value', caution });
});

it('continues from the exact value, not the rounded one on show', () => {
  const old = { text: `1' 5 1/8"`, exact: readKeyed(length(), "10' ÷ 7") };
  expect(readKeyedText(length(), keyed(['times', '7'], old)).value.toFraction()).toBe('120');
});

it('leaves a value as it was written when an operator gets no number', () => {
  const old = { text: "57.23'", exact: readKeyed(length(), "57.23'") };
  expect(textForEntry(length(), readKeyedText(length(), keyed(['plus'], old)))).toBe("57.23'");
});

it.each([
  ["10' ÷ 7", '120/7', `1' 5 1/8"`],
  ["1' ÷ 97", '12/97', '1/8"'],
  [`57.23' + 1"`, '17194/25', `57' 3 3/4"`],
  ['57.23', '17169/25', "57.23'"],
  ['3 1/3"', '10/3', '3 1/3"'],
])('keeps %s exactly through a saved record, and shows it as before', (typed, ratio, shown) => {
  const calculator = findCalculator('studs').load();
  const field = calculator.fields.length;
  const text = textForEntry(field, readKeyedText(field, typeText(UNTOUCHED, typed, 'ft')));
  const saved = v.parse(Calculation, JSON.parse(JSON.stringify(calculate('studs', { length: text }))));
  expect(saved.inputs.length.ratio).toBe(ratio);
  expect(calculator.inputOf(saved).length.toFraction()).toBe(ratio);
  expect([showField(field, text, {}), describeInputs(saved)[0].value]).toEqual([shown, shown]);
});

it('shows a decimal as typed, a sum at the chosen precision, and decimal feet on request', () => {
  const shown = (text, display = {}) => showField(length(), text, display);
  expect(['12.5', '100.8"', `5' 2.5"`].map((text) => shown(text))).toEqual(["12.5'", '100.8"', `5' 2.5"`]);
  expect([8, 16].map((precision) => shown('106" ÷ 14', { precision }))).toEqual(['7 5/8"', '7 9/16"']);
  expect(shown(`24' 6"`, { decimalFeet: true })).toBe("24.50'");
});

it('refuses a job whose many different divisions could not be stored', () => {
  const fields = {
    walls: { kind: 'list', label: 'Walls', itemLabel: 'Wall', max: 40, fields: { length: length() } },
  };
  const errorsWith = (divisor) =>
    readForm(
      fields,
      { walls: Array.from({ length: 40 }, (_, at) => ({ length: `900 ÷ ${divisor(at)}` })) },
      INSTALLED_SETTINGS,
    ).errors;
  expect(errorsWith((at) => 61 + at)).toEqual([]);
  expect(errorsWith((at) => 100_001 + at)[0].message).toContain('uneven divisions');
});

it('works random sums as separate whole-number arithmetic does', () => {
  const digits = (number) => [...String(number)];
  const aLength = fc
    .tuple(fc.nat(40), fc.nat(11), fc.subarray([2, 4, 8, 16]))
    .map(([feet, inches, parts]) => ({
      keys: [...digits(feet), 'ft', ...digits(inches), ...parts.map((part) => `1/${part}`)],
      sixteenths: feet * 192 + inches * 16 + parts.reduce((total, part) => total + 16 / part, 0),
    }));
  const bareFeet = fc.nat(40).map((feet) => ({ keys: digits(feet), sixteenths: feet * 192 }));
  const step = fc.tuple(fc.constantFrom('times', 'divide'), fc.nat(99));
  const product = fc.tuple(
    fc.constantFrom('plus', 'plus', 'minus'),
    fc.oneof(aLength, bareFeet),
    fc.array(step, { maxLength: 2 }),
  );
  let values = 0;
  fc.assert(
    fc.property(fc.array(product, { minLength: 1, maxLength: 4 }), (products) => {
      const keys = [];
      let [top, bottom] = [0n, 1n];
      for (const [at, [sign, first, steps]] of products.entries()) {
        keys.push(...(at ? [sign] : []), ...first.keys);
        let [n, d] = [BigInt(at && sign === 'minus' ? -first.sixteenths : first.sixteenths), 16n];
        for (const [operator, number] of steps) {
          keys.push(operator, ...digits(number));
          if (operator === 'times') n *= BigInt(number);
          else d *= BigInt(number);
        }
        [top, bottom] = [top * d + n * bottom, bottom * d];
      }
      const reading = readKeyedText(length(), keyed(keys));
      if (bottom === 0n) return void expect(reading.error).toContain('zero');
      if (top <= 0n) return void expect(reading.error).toContain('greater than 0');
      if (top > 12_000n * bottom) return void expect(reading.error).toContain("at most 1000'");
      values++;
      const { n, d } = readKeyed(length(), textForEntry(length(), reading)).value;
      expect(String(n * bottom)).toBe(String(top * d));
    }),
    { seed: 2027, numRuns: 3000 },
  );
  expect(values).toBeGreaterThan(1000);
});
