import fc from 'fast-check';
import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import { isKeyed } from '@/lib/forms/fields';
import { activeFields, fillForm, itemsAt, withChanges } from '@/lib/forms/form';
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

it('refuses a polygon too small to have sides', () => {
  const speck = { mode: 'polygon', sizeBy: 'flats', size: '0.000000000000000001' };
  expect(calculate('right-angle', speck).errors).toEqual([
    { path: 'size', message: 'Each side must be at least 1"' },
  ]);
});

const square = Array(4).fill({ length: '10' });

/** What a mode needs besides a 10 in each empty field, to be accepted. */
const STARTS = {
  'drywall walls': { walls: square, openings: [{ wall: '1', width: '3', height: '4' }] },
  'drywall tally': { tally: [{ count: '10' }] },
  'right-angle walls': { ac: `14' 1 11/16"` },
  'right-angle side': { diagonal: '20' },
  'right-angle outline': { sides: square },
};

const MODES = CATALOGUE.flatMap(({ type, load }) =>
  (load().fields.mode?.options ?? [{}]).map(({ value: mode = '' }) => ({ type, mode, calculator: load() })),
);

/** Each field that applies and that a user can set, with the texts to try in it. */
function textsToTry(fields, own, whole = own, prefix = '') {
  return activeFields(fields, own, whole).flatMap(([name, field]) => {
    const path = prefix + name;
    if (path === 'mode' || field.hidden || field.remember) return [];
    if (field.kind === 'list')
      return itemsAt(own, name).flatMap((item, at) =>
        textsToTry(field.fields, item, whole, `${path}.${at}.`),
      );
    if (field.kind === 'choice') return { path, texts: field.options.map(({ value }) => value) };
    if (field.kind === 'toggle') return { path, texts: ['yes', 'no'] };
    if (!isKeyed(field)) return [];
    return {
      path,
      texts: EXTREMES.filter((text) => field.kind === 'length' || !text.endsWith('"')),
      extreme: true,
    };
  });
}

// Random forms are nearly all refused. So each run starts from an ordinary one, and keeps each change that is accepted.
it.each(MODES)(
  '$type $mode works, stores and reads back whatever it accepts',
  ({ type, mode, calculator }) => {
    const run = (form) => calculator.run(type, form, INSTALLED_SETTINGS);
    const withNeeded = (form) => {
      const empty = (run(form).errors ?? []).filter(({ message }) => message.endsWith('is needed'));
      return withChanges(form, Object.fromEntries(empty.map(({ path }) => [path, '10'])));
    };
    const start = withNeeded({ ...(mode && { mode }), ...STARTS[`${type} ${mode}`] });
    expect(run(start).errors).toBeUndefined();

    let extremesAccepted = 0;
    const changes = fc.array(fc.noBias(fc.tuple(fc.nat(), fc.nat())), { minLength: 8, maxLength: 8 });
    fc.assert(
      fc.property(changes, (picks) => {
        let form = start;
        for (const [field, text] of picks) {
          const tries = textsToTry(calculator.fields, fillForm(calculator.fields, form, INSTALLED_SETTINGS));
          const { path, texts, extreme } = tries[field % tries.length];
          const changed = withNeeded(withChanges(form, { [path]: texts[text % texts.length] }));
          const outcome = run(changed);
          if (outcome.errors) continue;
          form = changed;
          if (extreme) extremesAccepted++;
          const stored = v.parse(Calculation, JSON.parse(JSON.stringify(outcome)));
          expect(calculator.run(type, calculator.formOf(stored), stored.settings)).toEqual(outcome);
          expect(JSON.stringify([outcome, calculator.drawingsOf(stored, 'sketch')])).not.toMatch(
            /NaN|Infinity|null/,
          );
        }
      }),
      { seed: 3, numRuns: 15 },
    );
    expect(extremesAccepted).toBeGreaterThan(0);
  },
);
