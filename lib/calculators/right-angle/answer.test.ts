import { fillForm, withChanges } from '@/lib/forms/form';
import { restoreForm } from '@/lib/forms/stored';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate, shownText } from '@/testing/calculate';

import { layoutOf, rightAngle } from '.';
import { copyText } from '../describe';
import { nextReading } from './run';

const solve = (fields, settings) => calculate('right-angle', fields, settings);
const said = (fields, settings) => solve(fields, settings).results.sentence;
const shown = (fields) => shownText(solve(fields));
const rows = ({ results }, title) => results.sections.find((section) => section.title === title)?.rows ?? [];

describe('a corner', () => {
  const corner = { a: 16, b: 12 };

  // (240.5² − 192² − 144²) ÷ 384 = 0.626, and asin(0.626 ÷ 144) = 0.249°.
  it('closes when the diagonal is long', () => {
    const fields = { ...corner, measured: `20' 0 1/2"` };
    expect(said(fields)).toBe(
      `Out of square. BD reads 1/2" long. Move D 5/8" toward B's end, parallel to AB.`,
    );
    expect(shown(fields)).toContain('Angle at A: 90.25°');
    expect(copyText(solve(fields))).toContain(`Move D 5/8" toward B's end, parallel to AB.`);
  });

  it('opens when the diagonal is short', () => {
    expect(said({ ...corner, measured: `19' 11"` })).toContain(
      `BD reads 1" short. Move D 1 1/4" toward A's end`,
    );
  });

  // 240.25 ÷ 288 = 0.834.
  it('moves B when AD is held', () => {
    expect(said({ ...corner, measured: `20' 0 1/2"`, held: 'AD' })).toContain(
      `Move B 13/16" toward D's end, parallel to AD.`,
    );
  });

  // (244² − 57,600) ÷ 384 = 5.042, and 144 − √(144² − 5.042²) = 0.088.
  it('also moves outward once the swing is large', () => {
    expect(said({ ...corner, measured: `20' 4"` })).toContain(
      `Move D 5 1/16" toward B's end, parallel to AB, and 1/16" away from AB.`,
    );
  });

  // 0.626 × 16 ÷ 12 = 0.834.
  it('gives the move at the batter board', () => {
    expect(said({ ...corner, measured: `20' 0 1/2"`, batter: 4 })).toContain(
      `At the batter board 4' past D, move the string 13/16" the same way.`,
    );
  });

  it('advises holding the long side only when it is over twice the held one', () => {
    expect(solve({ a: 3, b: 100 }).warnings).toEqual([expect.stringContaining('Hold AD instead')]);
    expect(solve({ a: 100, b: 3, held: 'b' }).warnings).toEqual([expect.stringContaining('Hold AB instead')]);
    expect(solve({ a: 3, b: 100, held: 'b' }).warnings).toEqual([]);
    expect(solve({ a: 12, b: 24 }).warnings).toEqual([]);
  });

  it('doubts a reading that is feet out', () => {
    expect(solve({ ...corner, measured: 22 }).warnings).toEqual([expect.stringContaining('Check the tape')]);
  });
});

describe('the verdict', () => {
  it.each([
    [`20' 0 1/8"`, '1/8', 'Within tolerance'],
    [`20' 0 3/16"`, '1/8', 'Out of square'],
    [`19' 11 3/4"`, '1/4', 'Within tolerance'],
    [`19' 11 11/16"`, '1/4', 'Out of square'],
    [`20' 0 1/2"`, '1/2', 'Within tolerance'],
    // 3/4" per 100' allows 0.15" in 20'.
    [`20' 0 1/8"`, 'per100', 'Within tolerance'],
    [`20' 0 3/16"`, 'per100', 'Out of square'],
  ])('on %s at a tolerance of %s is "%s", with its move', (measured, tolerance, verdict) => {
    expect(said({ a: 16, b: 12, measured, tolerance })).toMatch(new RegExp(`^${verdict}\\..* Move D `));
  });

  // The true diagonal of 16' 4" × 13' 7" is 254.921".
  it.each([
    [16, `21' 2 15/16"`],
    [8, `21' 2 7/8"`],
    [8, `21' 2 15/16"`],
  ])('at 1/%i" calls the rounded diagonal %s square, with no move', (fractionDenom, measured) => {
    expect(said({ a: `16' 4"`, b: `13' 7"`, measured }, { fractionDenom })).toBe(
      'Square. BD reads true. Leave the stakes where they are.',
    );
  });

  it('shows a move that 1/8" precision would round away', () => {
    // The true diagonal of 100' × 10' is 1205.985", so 1206 1/32" moves D by 0.046".
    expect(said({ a: 100, b: 10, measured: `1206 1/32"` }, { fractionDenom: 8 })).toContain('Move D 1/16"');
  });
});

describe('the 3-4-5', () => {
  it.each([
    [{ a: 40, b: 24 }, '24-32-40 ft', '27-36-45 ft'],
    [{ a: 24, b: 40, tape: 25 }, '15-20-25 ft', '27-36-45 ft'],
    [{ a: 24, b: 40, tape: `35'` }, '21-28-35 ft', '27-36-45 ft'],
    [{ a: 1, b: 100 }, '12-16-20 in', '60-80-100 ft'],
    [{ a: `20"`, b: `30"` }, '18-24-30 in', '21-28-35 in'],
    // A diagonal of 12' 6" is as near 10' as 15'.
    [{ a: `3' 6"`, b: 12 }, '3-4-5 ft', '6-8-10 ft'],
  ])('for %j is at largest %s and at nearest %s', (fields, largest, nearest) => {
    expect(solve(fields).results.figures).toEqual([
      { label: 'Largest 3-4-5', value: largest },
      { label: 'Nearest 3-4-5', value: nearest },
    ]);
  });

  it('puts the 4 on the longer side, and lists the smaller ones', () => {
    const text = shown({ a: 12, b: 16 });
    expect(text).toMatch(/mark 12' along AB.*\n.*mark 16' along AD.*\n.*swing D until the tape reads 20'/);
    expect(text).toContain('Smaller: 9-12-15 ft, 6-8-10 ft, 3-4-5 ft');
    expect(text).not.toContain('Nearest');
  });

  it('offers none to pull where none fits', () => {
    expect(shown({ a: `2"`, b: `2"` })).not.toMatch(/Largest|Step/);
  });
});

describe('a rectangle', () => {
  const forms = { mode: 'rectangle', a: 40, b: 24 };
  const trapezoid = { mode: 'rectangle', a: `24' 1"`, b: 20, d1: `31' 2 7/8"`, d2: `31' 2 7/8"` };

  it('slides its far side away from the long diagonal', () => {
    expect(said({ ...forms, d1: `46' 8 1/4"`, d2: `46' 7 1/4"` })).toBe(
      `Out of square. AC is 1" longer than BD. Move C and D 9/16" toward A's end, parallel to AB.`,
    );
  });

  it('holds the difference between the diagonals to the tolerance too', () => {
    expect(said({ ...forms, d1: `46' 7 9/16"`, d2: `46' 7 15/16"` })).toMatch(/^Out of square/);
    expect(said({ ...forms, d1: `46' 7 5/8"`, d2: `46' 7 7/8"` })).toMatch(/^Within tolerance.*Move C and D/);
  });

  it('says what it assumed when it calls two diagonals square', () => {
    const { results } = solve({ ...forms, d1: `46' 7 3/4"`, d2: `46' 7 3/4"` });
    expect(results.sentence).toMatch(/^Square/);
    expect(results.notes).toEqual([expect.stringContaining('DC matches AB and BC matches AD')]);
  });

  it.each([[{ a2: `23' 11"`, b2: 20 }], [{ a2: `23' 11"` }]])(
    'catches the trapezoid whose diagonals are equal, given %j',
    (opposite) => {
      expect(said({ ...trapezoid, ...opposite })).toBe(
        `Out of square. The diagonals are equal, but DC reads 2" short: this is a trapezoid, not a rectangle. ` +
          `Move C 1" toward B's end, parallel to AB. Move D 1" toward A's end, parallel to AB.`,
      );
    },
  );

  it('asks for the opposite sides of that trapezoid when it has only the diagonals', () => {
    expect(said(trapezoid)).toMatch(/^Readings don't agree.*add the opposite sides DC and BC\.$/);
  });

  it.each([[{}], [{ a2: 28, b2: 28 }]])(
    'gives no move for readings that cannot all be true, given %j',
    (opposite) => {
      const text = said({ mode: 'rectangle', a: 28, b: 28, d1: `39' 6"`, d2: 40, ...opposite });
      expect(text).toMatch(/^Readings don't agree\. They can't all be true.*Measure AC and BD again/);
      expect(text).not.toMatch(/move|square/i);
    },
  );

  it('names the one reading that stands out', () => {
    const square = { ...forms, d1: `46' 7 3/4"`, d2: `46' 7 3/4"`, a2: 40, b2: 24 };
    expect(said({ ...square, b2: `24' 6"` })).toContain('Measure BC again');
    expect(said({ ...square, d1: `47' 7 3/4"` })).toContain('Measure AC again');
  });

  it('gives no move for readings too wild to fit', () => {
    expect(said({ ...forms, d1: 17, d2: 17, a2: 40, b2: 24 })).toMatch(/^Readings don't agree/);
  });
});

describe('a missing side', () => {
  it('comes with both angles', () => {
    expect(solve({ mode: 'side', a: 12, diagonal: 20 }).results.figures).toEqual([
      { label: 'Angle at B', value: '53.13°' },
      { label: 'Angle at D', value: '36.87°' },
    ]);
  });

  it('is doubted when the diagonal is barely the longer', () => {
    expect(solve({ mode: 'side', a: 40, diagonal: `40' 1"` }).warnings).toHaveLength(1);
  });
});

it.each([
  [
    { a: 16, b: 12, measured: 28 },
    'measured',
    `BD can't be 28': with AB at 16' and AD at 12', it must be shorter than 28'`,
  ],
  [{ a: 16, b: 12, measured: `20"` }, 'measured', `it must be longer than 4'`],
  [{ mode: 'rectangle', a: 16, b: 12, d1: 200, d2: 20 }, 'd1', `diagonal AC can't be 200'`],
  [{ mode: 'rectangle', a: 16, b: 12, d1: 20, d2: 4 }, 'd2', `diagonal BD can't be 4'`],
  [{ mode: 'side', a: 12, diagonal: 12 }, 'diagonal', `must be longer than side AB, 12'`],
])('refuses the diagonal in %j, which no triangle has', (fields, path, message) => {
  expect(solve(fields)).toEqual({ errors: [{ path, message: expect.stringContaining(message) }] });
});

describe('the run of readings', () => {
  /** Presses Calculate after each set of edits, going through the stored record each time. */
  const press = (...edits) =>
    edits.reduce((last, edit) => {
      const fill = (form) => fillForm(rightAngle.fields, form, INSTALLED_SETTINGS);
      const previous = last && fill(restoreForm(rightAngle.fields, JSON.parse(JSON.stringify(last.inputs))));
      const form = fill(withChanges(previous ?? {}, edit));
      return rightAngle.run(
        'right-angle',
        withChanges(form, rightAngle.onCalculate(form, previous)),
        INSTALLED_SETTINGS,
      );
    }, null);
  const run = (...edits) => rows(press(...edits), 'Readings').map(({ value }) => value);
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
    expect(run(first, { measured: '20' }, { b: `12' 1"` })).toHaveLength(1);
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

  it('asks again for opposite sides only when the moves changed them', () => {
    const again = (fields) => nextReading(layoutOf(solve({ mode: 'rectangle', ...fields }))).changes;
    expect(again({ a: 40, b: 24, d1: `46' 8 1/4"`, d2: `46' 7 1/4"`, a2: 40, b2: 24 })).toEqual({
      d1: '',
      d2: '',
    });
    expect(again({ a: `24' 1"`, b: 20, d1: `31' 2 7/8"`, d2: `31' 2 7/8"`, a2: `23' 11"`, b2: 20 })).toEqual({
      d1: '',
      d2: '',
      a2: '',
      b2: '',
    });
  });
});
