import { calculate, shownText } from '@/testing/calculate';

import { rightAngle } from '..';
import { copyText } from '../../describe';

const solve = (fields, settings) => calculate('right-angle', fields, settings);
const said = (fields, settings) => solve(fields, settings).results.sentence;
const shown = (fields) => shownText(solve(fields));

describe('a corner', () => {
  const corner = { a: 16, b: 12 };

  // (240.5² − 192² − 144²) ÷ 384 = 0.626, and asin(0.626 ÷ 144) = 0.249°.
  it('closes when the diagonal is long', () => {
    const fields = { ...corner, measured: `20' 0 1/2"` };
    expect(said(fields)).toBe(
      `Out of square. BD reads 1/2" long. Move D by 5/8" toward B's end, parallel to AB.`,
    );
    expect(shown(fields)).toContain('Angle at A: 90.25°');
    expect(copyText(solve(fields))).toContain(`Move D by 5/8" toward B's end, parallel to AB.`);
  });

  it('opens when the diagonal is short', () => {
    expect(said({ ...corner, measured: `19' 11"` })).toContain(
      `BD reads 1" short. Move D by 1 1/4" toward A's end`,
    );
  });

  // 240.25 ÷ 288 = 0.834.
  it('moves B when AD is held', () => {
    expect(said({ ...corner, measured: `20' 0 1/2"`, held: 'AD' })).toContain(
      `Move B by 13/16" toward D's end, parallel to AD.`,
    );
  });

  // (244² − 57,600) ÷ 384 = 5.042, and 144 − √(144² − 5.042²) = 0.088.
  it('also moves outward once the swing is large', () => {
    expect(said({ ...corner, measured: `20' 4"` })).toContain(
      `Move D by 5 1/16" toward B's end, parallel to AB, and 1/16" away from AB.`,
    );
  });

  // 0.626 × 16 ÷ 12 = 0.834.
  it('gives the move at the batter board', () => {
    expect(said({ ...corner, measured: `20' 0 1/2"`, batter: 4 })).toContain(
      `At the batter board 4' past D, move the string by 13/16" the same way.`,
    );
  });

  it('advises holding the long side only when it is over twice the held one', () => {
    expect(solve({ a: 3, b: 100 }).warnings).toEqual([expect.stringContaining('Keep side AD fixed instead')]);
    expect(solve({ a: 100, b: 3, held: 'b' }).warnings).toEqual([
      expect.stringContaining('Keep side AB fixed instead'),
    ]);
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
    expect(said({ a: 100, b: 10, measured: `1206 1/32"` }, { fractionDenom: 8 })).toContain(
      'Move D by 1/16"',
    );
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
      { label: "Nearest 3-4-5 (doesn't fit)", value: nearest },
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
      `Out of square. AC is 1" longer than BD. Move C and D by 9/16" toward A's end, parallel to AB.`,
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
          `Move C by 1" toward B's end, parallel to AB. Move D by 1" toward A's end, parallel to AB.`,
      );
    },
  );

  it('asks for the opposite sides of that trapezoid when it has only the diagonals', () => {
    expect(said(trapezoid)).toMatch(/^Measure DC and BC\./);
  });

  // With legs of 40', d² = 40² + 24 × DC, so 46' 7 1/2" is a DC 1" short.
  it.each([`46' 7 1/2"`, `46' 7 1/4"`])('asks for DC and BC when both diagonals read %s', (reading) => {
    const text = said({ mode: 'rectangle', a: 24, b: 40, d1: reading, d2: reading });
    expect(text).toMatch(/^Measure DC and BC\./);
    expect(text).not.toMatch(/Within|can't all be true/);
  });

  it('gives the target before any reading, and needs both diagonals after that', () => {
    expect(said(forms)).toBe(`The 40' × 24' rectangle is square when AC and BD both read 46' 7 3/4".`);
    expect(solve({ ...forms, d1: 46 }).errors).toEqual([
      { path: 'd2', message: 'Diagonal BD is needed too' },
    ]);
  });

  it.each([[{ a2: 28, b2: 28 }]])(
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

describe('decimal feet', () => {
  // (20.05² − 400) ÷ 32 = 0.063.
  it('give the error, the move and the tolerance in hundredths', () => {
    const fields = { units: 'decimal', a: 16, b: 12, measured: 20.05 };
    expect(said(fields)).toBe(
      `Out of square. BD reads 0.05' long. Move D by 0.06' toward B's end, parallel to AB.`,
    );
    expect(shown(fields)).toContain("Tolerance: 0.02'");
    expect(said({ units: 'decimal', mode: 'rectangle', a: 40, b: 24, d1: 46.65, d2: 46.65 })).toMatch(
      /^Square/,
    );
  });

  it.each([
    { a: 1, b: 100, measured: 100.02, batter: 4 },
    { mode: 'rectangle', a: 40, b: 24, d1: 46.7, d2: 46.6, a2: 40.01, b2: 24 },
    { mode: 'side', a: 12.5, diagonal: 20 },
    { mode: 'walls', a: 16, b: 12, dc: 16.1, bc: 12, ac: 20.05 },
  ])('leave no inches in the words or the drawing of %j', (fields) => {
    const calculation = solve({ units: 'decimal', ...fields });
    const [{ scene, notes }] = rightAngle.drawingsOf(calculation, 'sketch');
    const labels = scene.shapes.map(({ text }) => text);
    expect([copyText(calculation), scene.words, ...labels, ...notes].join()).not.toContain('"');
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
