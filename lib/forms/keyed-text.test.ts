import fc from 'fast-check';

import cases from '@/fixtures/keypad.json';
import { formatExactLength } from '@/lib/measure/format';
import { DIGIT_KEYS, FRACTION_KEYS } from '@/lib/measure/keyed-length';
import { isProduct, OPERATORS } from '@/lib/measure/sums';

import { measureOf, previewEntry, showEntry, textForEntry } from './entry';
import { AREA } from './fields';
import { backspace, chooseReading, pressKey, typeText, UNTOUCHED } from './keyed-text';
import { readKeyed } from './read-field';
import { readKeyedText } from './read-keyed-text';
import { keyed, length, press } from './testing/keys';

const offered = (reading) => reading.offers.map((offer) => formatExactLength(offer.length));

const MORE = [
  { keys: '3 1 slash 2 ft', preview: `3' 6"` },
  { keys: '3 1/2 ft', preview: `3' 6"` },
  { keys: '3 1/2', preview: '3 1/2"' },
  { keys: '1/2 1/2 1/4', preview: '1 1/4"' },
  { keys: '5 in 1/2 1/16 in', preview: '5 9/16"' },
  { keys: '8 ft 0 1 slash 2', preview: `8' 0 1/2"` },
  { keys: '1 0 slash 1 6', preview: '5/8"' },
  { keys: '1 2 slash 1 6', preview: '3/4"', offers: ['1 1/8"'] },
  { keys: '1 2 1 slash 1 6', preview: `1' 0 1/16"` },
  { keys: '5 1 1 slash 1 6', asks: ['5 11/16"', `4' 3 1/16"`] },
  { keys: 'dot 3 ft', preview: '3.6"' },
  { keys: '9 9 clear 4', preview: "4'" },
  { keys: '5 in 1 7 slash 1 6', error: 'numerator' },
  { keys: '1 dot 5 1/2', error: "don't mix" },
  { keys: '1 dot 5 ft 3', error: 'whole feet' },
  { keys: '1 slash 6 3 1/16', error: 'denominator' },
  { keys: '3 in 5 ft', error: 'Feet come before' },
  { keys: '1/2 3', error: 'before the fraction keys' },
  { keys: '1 0 0 1', error: "at most 1000'" },
  { keys: '0', error: 'greater than 0' },
].map((row) => ({ ...row, keys: row.keys.split(' ') }));

it.each([...cases, ...MORE])('reads the keys $keys', ({ keys, bare, preview, offers = [], asks, error }) => {
  const reading = readKeyedText(length(bare), keyed(keys));
  if (error) expect(reading.error).toContain(error);
  else if (asks) expect([reading.kind, offered(reading)]).toEqual(['ask', asks]);
  else expect([formatExactLength(reading.value), offered(reading)]).toEqual([preview, offers]);
});

it('keeps a chosen reading through the inch key, and asks again after another digit', () => {
  const chosen = chooseReading(keyed(['1', '1', '3', 'slash', '1', '6']), 0, 1);
  expect(readKeyedText(length(), pressKey(chosen, 'in')).value.valueOf()).toBe(11 + 3 / 16);
  expect(readKeyedText(length(), pressKey(backspace(chosen), '6')).kind).toBe('ask');
});

it('takes a hardware keyboard as keys, and a paste as text that is never split', () => {
  const typing = (text) =>
    [...text].reduce((entry, character) => typeText(entry, character, 'ft'), UNTOUCHED);
  for (const text of [`3'53/8"`, `3' 5 3/8"`, '3 ft 5 3/8 in', '3-5-3/8', `1' * 3 + 5 3/8`])
    expect(readKeyedText(length(), typing(text)).value.valueOf()).toBe(41.375);
  expect(readKeyedText(length(), typeText(UNTOUCHED, '53/8', 'ft')).error).toContain('numerator');
  expect(readKeyedText(length(), typeText(UNTOUCHED, '9'.repeat(100_000), 'ft')).error).toContain(
    '200 characters',
  );
});

it('holds a count to whole numbers in range', () => {
  const doors = { kind: 'count', label: 'Doors' };
  expect(readKeyedText(doors, keyed(['9', '9', '9'])).value.valueOf()).toBe(999);
  expect(readKeyedText(doors, keyed(['1', '0', '0', '0'])).error).toContain('0 to 999');
  expect(readKeyedText(doors, typeText(UNTOUCHED, '2.5', 'number')).error).toContain('whole number');
});

it('never throws, and gives the field exactly what the preview shows, for any keys and pastes over any old value', () => {
  const key = fc.oneof(
    fc.constantFrom(...DIGIT_KEYS),
    fc.constantFrom(
      ...FRACTION_KEYS,
      'ft',
      'in',
      'slash',
      'dot',
      'back',
      'equals',
      ...Object.keys(OPERATORS),
    ),
  );
  const paste = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.string({ unit: fc.constantFrom(...`0123456789 '"/.,-+x÷⅝’`, 'ft', 'in'), maxLength: 7 }),
  );
  const step = fc.oneof(
    { arbitrary: key, weight: 9 },
    { arbitrary: paste.map((text) => ({ text })), weight: 1 },
  );
  const valuesIn = { ft: 0, in: 0, any: 0, area: 0 };
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 8 }),
      fc.constantFrom(
        length('ft'),
        length('in'),
        { ...length('in'), inchesOnly: true },
        { ...length('in'), scratchPad: true },
        { ...AREA, label: 'Area' },
      ),
      fc.constantFrom('', '', '57.23', '294 3/4', '100 ÷ 7', '1 ÷ 97'),
      (steps, field, text) => {
        const exact = readKeyed(field, text);
        const old = exact.value && { text: showEntry(field, exact, {}), exact };
        const entry = steps.reduce(
          (before, next) =>
            next.text === undefined
              ? press(before, next, old, field)
              : typeText(before, next.text, measureOf(field), old),
          UNTOUCHED,
        );
        const reading = readKeyedText(field, entry);
        if (reading.kind === 'error') expect(reading.error).not.toBe('');
        if (reading.kind !== 'value') return;
        valuesIn[measureOf(field)]++;
        const held = readKeyed(field, textForEntry(field, reading));
        expect(held.value.toFraction()).toBe(reading.value.toFraction());
        if (isProduct(reading.style)) return void expect(held.style).toBe(reading.style);
        const previewed = readKeyed(
          { ...field, offset: true, allowZero: true },
          previewEntry(field, reading, {}),
        ).value;
        expect(
          previewed
            .sub(held.value)
            .abs()
            .lte(reading.style === 'worked' ? '1/32' : 0),
        ).toBe(true);
      },
    ),
    { seed: 2027, numRuns: 10_000 },
  );
  expect(Math.min(...Object.values(valuesIn))).toBeGreaterThan(200);
});
