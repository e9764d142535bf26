import { fillForm, withChanges } from '@/lib/forms/form';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate } from '@/testing/calculate';

import { layoutOf, rightAngle } from '..';
import { nextReading, removeReading } from './run';
import { rowsOf } from '../testing/site';

describe('the run of readings', () => {
  const fill = (form) => fillForm(rightAngle.fields, form, INSTALLED_SETTINGS);
  const calculated = (form) => rightAngle.run('right-angle', form, INSTALLED_SETTINGS);
  /** Presses Calculate after each set of edits, going through the stored record each time. */
  const press = (...edits) =>
    edits.reduce((last, edit) => {
      const previous = last && fill(rightAngle.formOf(JSON.parse(JSON.stringify(last.shown))));
      const before = fill(last?.form ?? {});
      const after = withChanges(before, edit);
      const typed = withChanges(
        after,
        rightAngle.follow(before, after, { changes: edit, previous: () => previous }),
      );
      const form = withChanges(typed, rightAngle.onCalculate(typed, previous));
      return { form, shown: calculated(form) };
    }, null);
  const readingsIn = (shown) => rowsOf(shown, 'Readings').map(({ value }) => value);
  const run = (...edits) => readingsIn(press(...edits).shown);
  const first = { a: '16', b: '12', measured: `20' 1/2"` };

  it('is kept in the record, oldest first', () => {
    expect(
      run({ a: '16', b: '12' }, first, { measured: `19' 11 7/8` }, { measured: '20', a: `192"` }),
    ).toEqual([
      `BD 20' 0 1/2". Out of square, BD 1/2" long`,
      `BD 19' 11 7/8". Within tolerance, BD 1/8" short`,
      `BD 20'. Square`,
    ]);
  });

  it('does not count the same reading twice', () => {
    expect(run(first, { measured: `240.5"` }, { batter: '4' })).toHaveLength(1);
  });

  it('starts again for new sides or a new mode', () => {
    expect(run(first, { measured: '20' }, { b: `12' 1"`, measured: `20' 1"` })).toHaveLength(1);
    expect(run(first, { mode: 'rectangle', d1: '20', d2: '20' })).toEqual([`AC 20', BD 20'. Square`]);
  });

  it("does not hide a refusal's cause behind readings from another mode", () => {
    const form = { mode: 'rectangle', a: '16', b: '12', d1: '200', d2: '20', earlier: [{ measured: '20' }] };
    expect(rightAngle.run('right-angle', form, INSTALLED_SETTINGS).errors.map(({ path }) => path)).toEqual([
      'd1',
    ]);
  });

  it('keeps its first reading and its latest when it is full', () => {
    const readings = run(first, ...Array.from({ length: 40 }, (_, at) => ({ measured: `${241 + at}"` })));
    expect(readings).toHaveLength(30);
    expect([readings[0], readings[1], readings[29]].map((text) => text.split('.')[0])).toEqual([
      `BD 20' 0 1/2"`,
      `BD 21'`,
      `BD 23' 4"`,
    ]);
  });

  it('clears a reading that was taken before a side changed, and says so', () => {
    const { form, shown } = press({ a: '16', b: '12', measured: '20' }, { b: `12' 6"` });
    expect(form.measured).toBe('');
    expect(shown.results.verdict).toBeUndefined();
    expect(shown.warnings).toEqual([expect.stringContaining('old reading was cleared')]);
  });

  it('keeps a reading that is keyed again after a side is mended', () => {
    expect(run({ a: '16', b: '21', measured: '20' }, { b: '12', measured: '20' })).toEqual([
      "BD 20'. Square",
    ]);
  });

  const forms = { mode: 'rectangle', a: '32', b: '24', d1: `40' 1"`, d2: `39' 11"` };

  it('gives no move from one new diagonal and one that is older than the sides', () => {
    const resized = { a: `32' 2"`, d1: `40' 2"` };
    const { form, shown } = press(forms, resized);
    expect([form.d1, form.d2, shown.results.verdict]).toEqual([`40' 2"`, '', undefined]);
    expect(shown.warnings).toEqual([expect.stringContaining('old BD was cleared')]);
    expect(nextReading(layoutOf(shown)).needed).toEqual(['d2']);
    expect(run(forms, resized, { d2: `40' 1"` })).toHaveLength(1);
  });

  it('comes back with its own sides after a corner is worked on others', () => {
    const aside = [forms, { d1: '40', d2: '40' }, { mode: 'corner', ...first }];
    expect(run(...aside, { mode: 'rectangle' })).toHaveLength(2);
    expect(press(...aside, { mode: 'rectangle' }, { mode: 'corner' }).form).toMatchObject({
      ...first,
      a: "16'",
      b: "12'",
    });
  });

  it('is kept while Missing side is used, on other lengths too', () => {
    const aside = { mode: 'side', a: '9', diagonal: '15' };
    expect(
      run(
        first,
        { measured: `20' 1/4"` },
        aside,
        { diagonal: '16' },
        { mode: 'corner', a: '16', measured: '20' },
      ),
    ).toHaveLength(3);
  });

  it('loses a mistyped reading, whether the latest or an earlier one', () => {
    const { form } = press(first, { measured: '21' }, { measured: '20' });
    const without = (at) =>
      readingsIn(calculated(withChanges(form, removeReading(form, at)))).map((text) => text.split('.')[0]);
    expect(without(1)).toEqual([`BD 20' 0 1/2"`, `BD 20'`]);
    expect(without(2)).toEqual([`BD 20' 0 1/2"`, `BD 21'`]);
  });

  describe('with opposite sides', () => {
    const forms = {
      mode: 'rectangle',
      a: '24',
      b: '40',
      d1: `46' 8 1/4"`,
      d2: `46' 7 1/4"`,
      a2: '24',
      b2: '40',
    };
    const again = { d1: `46' 7 1/2"`, d2: `46' 7 1/2"` };

    it('asks for them again', () => {
      expect(nextReading(layoutOf(calculate('right-angle', forms)))).toEqual({
        needed: ['d1', 'd2'],
        optional: ['a2', 'b2'],
      });
    });

    it('drops the old ones from beside two new diagonals, and says so', () => {
      const { shown } = press(forms, again);
      expect(readingsIn(shown)[1]).toBe(`AC 46' 7 1/2", BD 46' 7 1/2". Measure DC and BC`);
      expect(shown.warnings).toEqual([expect.stringContaining('dropped')]);
    });

    it('keeps them when they were taped again, or when one diagonal is corrected', () => {
      expect(run(forms, { ...again, a2: '24', b2: '40' })[1]).toContain("DC 24', BC 40'");
      expect(run(forms, { d1: `46' 8 1/8"` })[1]).toContain("DC 24', BC 40'");
    });
  });
});
