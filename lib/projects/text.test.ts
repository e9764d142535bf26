import fc from 'fast-check';

import { readPrice, readQuantity, readRate, TAX_FIELD } from './money';
import { clip, readText, safeFileName, TEXT_RULES, withSuffix } from './text';

const readTaxRate = (typed) => readRate(TAX_FIELD, typed);

test.each([
  ['  Smith \t kitchen\n', 'Smith kitchen'],
  ['منزل أحمد', 'منزل أحمد'],
  ['🏠'.repeat(60), '🏠'.repeat(60)],
  ['Jose\u0301 \ud83c', 'José'],
])('the name %j is kept as %j', (typed, value) =>
  expect(readText(TEXT_RULES.name, typed)).toEqual({ value }),
);

test('a name is refused, never cut, when it is blank or too long', () => {
  expect(readText(TEXT_RULES.name, ' \u200b ').error).toBe("Project name can't be empty");
  expect(readText(TEXT_RULES.name, '🏠'.repeat(62)).error).toMatch('at most 60 characters: remove 2');
});

test('clipping stops only between characters', () => {
  const characters = fc.constantFrom('a', '家', '🏠', '👷🏽‍♀️', '👨‍👩‍👧', '🇲🇽', 'e\u0301', '1️⃣', 'कि');
  fc.assert(
    fc.property(fc.array(characters, { maxLength: 12 }), fc.nat(40), (parts, max) => {
      const fitting = parts
        .map((_, at) => parts.slice(0, at + 1).join(''))
        .filter((text) => [...text].length <= max);
      expect(clip(parts.join(''), max)).toBe(fitting.at(-1) ?? '');
    }),
    { seed: 5 },
  );
  expect(withSuffix(`${'a'.repeat(53)}👨‍👩‍👧`, 'copy')).toBe(`${'a'.repeat(53)} copy`);
});

test.each([
  ['../../etc/passwd', 'etc passwd.csv'],
  ['Smith: 50% "done" #2?', 'Smith 50 done 2.csv'],
  ['...', 'Project.csv'],
  ['con', 'con_.csv'],
  ['山田 🏠', '山田 🏠.csv'],
])('the file for %j is %j', (name, file) => expect(safeFileName(name, 'csv')).toBe(file));

test('amounts are read as people type them', () => {
  expect(['14.98', ' $1,204.5 ', '.07', '19.99', '0', ''].map((typed) => readPrice(typed).value)).toEqual([
    1498,
    120450,
    7,
    1999,
    0,
    null,
  ]);
  expect(['8.875 %', '7 1/4', ''].map((typed) => readTaxRate(typed).value)).toEqual([8875, 7250, 0]);
  expect(readQuantity('2 1/2').value).toBe('2.5');
});

test.each([
  [readPrice, '14,98', 'Use a point'],
  [readPrice, '1.999', 'at most 2 decimals'],
  [readPrice, '-4', '0 or greater'],
  [readTaxRate, '101', 'at most 100'],
  [readQuantity, '0', 'greater than 0'],
])('a bad amount names its cause (%#)', (read, typed, cause) => expect(read(typed).error).toMatch(cause));
