import fc from 'fast-check';
import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import { isKeyed } from '@/lib/forms/fields';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate } from '@/testing/calculate';

import { CATALOGUE } from './catalogue';

it('names the cause for a number with 160 decimal places, and takes trailing zeros', () => {
  expect(calculate('stairs', { rise: `9.${'1'.repeat(160)}` }).errors).toEqual([
    { path: 'rise', message: 'A number takes at most 18 decimal places' },
  ]);
  expect(calculate('stairs', { rise: `106.${'0'.repeat(160)}` }).primaryQty).toBe(14);
});

const EXTREMES = [
  '0.000000000000000001',
  '0.000000000000000001"',
  '9.123456789123456789',
  '29.999999999999999999',
  '999',
  '1/63',
  '1',
  '12',
];

function anyForm(fields) {
  const anyText = (field) => {
    if (field.kind === 'list') return fc.array(anyForm(field.fields), { maxLength: field.hidden ? 0 : 2 });
    if (field.kind === 'choice') return fc.constantFrom(...field.options.map(({ value }) => value));
    if (field.kind === 'toggle') return fc.constantFrom('yes', 'no');
    if (!isKeyed(field) || field.kind === 'count' || field.remember || field.hidden)
      return fc.constant(undefined);
    const texts = EXTREMES.filter((text) => field.kind === 'length' || !text.endsWith('"'));
    return fc.constantFrom(...texts, ...(field.optional ? ['', '', '', ''] : []));
  };
  return fc.record(Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, anyText(field)])));
}

it.each(CATALOGUE)('$type works, stores and reads back whatever it accepts', ({ type, load }) => {
  const calculator = load();
  fc.assert(
    fc.property(anyForm(calculator.fields), (form) => {
      const outcome = calculator.run(type, form, INSTALLED_SETTINGS);
      if (outcome.errors) return;
      const stored = v.parse(Calculation, JSON.parse(JSON.stringify(outcome)));
      expect(calculator.run(type, calculator.formOf(stored), stored.settings)).toEqual(outcome);
      expect(JSON.stringify([outcome, calculator.drawingsOf(stored, 'sketch')])).not.toMatch(
        /NaN|Infinity|null/,
      );
    }),
    { seed: 3, numRuns: 150 },
  );
});
