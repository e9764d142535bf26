import cases from '@/fixtures/layout-outlines.json';
import { copyText } from '@/lib/calculators/describe';
import { withChanges } from '@/lib/forms/form';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate, shownText } from '@/testing/calculate';

import { layoutOf, rightAngle } from '..';
import { withCheck } from './checks';
import { spotTicked, standingOf, ticksToToggle } from './progress';
import { spotOf } from './stakes';
import { distance, followList, outline, rowsOf } from '../testing/site';

const solve = (fields) => calculate('right-angle', fields);
const lines = (fields, title) => rowsOf(solve(fields), title).map(({ label, value }) => `${label}: ${value}`);

const ELL = '48 left 30 left 26 left 8 right 22 left 22 left';
const DECK = '20 left 12 left 20 left 12 left';

it.each(cases)('gives $primary$error for a published outline', ({ fields, primary, pulls, error }) => {
  const outcome = solve(fields);
  if (error) return expect(outcome.errors[0].message).toContain(error);
  expect(outcome.results.goldText).toBe(primary);
  const listed = rowsOf(outcome, 'Stake-out')
    .slice(1)
    .flatMap(({ value }) => value.split(/ from \w,? ?/));
  expect(listed.filter(Boolean)).toEqual(pulls);
});

it('says by how much an outline misses, and along which sides', () => {
  expect(solve(outline('40 left 24 left 39 left 24 left')).errors).toEqual([
    { path: 'sides.3.length', message: expect.stringContaining("1' along AB and CD") },
  ]);
  expect(
    solve(outline('40 left 24 left 39.5 left 24 left', { units: 'decimal' })).errors[0].message,
  ).toContain("0.50'");
});

it('never gives a gap of 0.00 feet', () => {
  const [{ message }] = solve(
    outline('40 left 24 left 40.008 left 24.008 left', { units: 'decimal' }),
  ).errors;
  expect(message).toContain("0.01' along AB and CD, and by 0.01' along BC and DA");
});

it('gives no turn for the last side, whichever was entered', () => {
  expect(lines(outline('16 right 12 right 16 right 12 left'), 'Sides').slice(2)).toEqual([
    "Side CD: 16', then right",
    "Side DA: 12', back to A",
  ]);
});

it('stakes and mends a clockwise outline with a 45° corner, in decimal feet', () => {
  // C is at (30, −10) and D at (22, −18). The readings put C at (30.10, −10.10).
  const fields = outline('30 right 10 right45 11.3137 right45 22 right 18 right', {
    units: 'decimal',
    'checks.0.stake': 'C',
    'checks.0.first': '31.75',
    'checks.0.second': '10.1',
  });
  expect(lines(fields, 'Stake-out')[2]).toBe("3. Corner D: 28.43' from A, 19.70' from B");
  expect(lines(fields, 'Check')[2]).toContain("0.10' toward A's end, parallel to AB, and 0.10' toward AB");
});

it('copies the sides by their letters, after the pulls', () => {
  const text = copyText(solve(outline(ELL, { 'rows.0.side': '2' })));
  expect(text).toMatch(/Corner F: 22' from A[^]*Side DE: 8', then right/);
  expect(text).not.toMatch(/Side 1|Row 1/);
});

it('ends with the diagonals, and the sides that set no stake', () => {
  expect(lines(outline('40 left 30 left 40 left 30 left'), 'Prove it square')).toEqual([
    "Diagonal A to C: 50'",
    "Diagonal B to D: 50'",
    "Side C to D: 40'",
  ]);
});

describe('a better pair', () => {
  // E is at (22', 22') and F at (0, 22'), so B to F is √(48² + 22²).
  it('replaces a pull that is longer than the tape, from stakes already set', () => {
    const list = lines(outline(ELL, { tape: '35' }), 'Stake-out');
    expect(list[1]).toBe(`2. Corner E: 31' 1 3/8" from A, 34' 0 11/16" from B`);
    expect(list.join('\n')).toContain(
      `Corner F: 22' from A, 22' from E. On your left, facing from A to E. (22' from A, 52' 9 5/8" from B: tape too short.)`,
    );
    expect(solve(outline(ELL, { tape: '35' })).warnings).toEqual([]);
  });

  it('fixes a corner that is in line with the baseline', () => {
    const list = lines(
      outline('12 left 8 right 10 right 8 left 12 left 30 left 34 left 30 left'),
      'Stake-out',
    );
    expect(list.find((line) => line.includes('Corner E'))).toMatch(/22' from A, 10' from B: poor angle/);
  });

  it('comes from an extra stake on the baseline when no two corners will do', () => {
    const calculation = solve(outline('48 left 30 left 48 left 30 left', { tape: '35' }));
    expect(shownText(calculation)).toContain(
      "Extra stake T1: 18' from B. On the line through A and B, toward A.",
    );
    expect(calculation.warnings).toEqual([]);
  });

  it('still proves a layout square when the tape reaches no diagonal', () => {
    const calculation = solve(outline('80 left 60 left 80 left 60 left', { tape: '50' }));
    expect(shownText(calculation)).toContain("Diagonal A to C: 100'");
  });

  it('is not made up when the tape reaches nothing', () => {
    expect(solve(outline('100 left 100 left 100 left 100 left', { tape: '25' })).warnings[0]).toMatch(
      /^Your 25' tape can't reach/,
    );
  });

  it('keeps clear of the house on a deck that wraps around it', () => {
    const wrap = '20 right 10 left 8 left 22 left 28 left 12 left';
    expect(shownText(solve(outline(wrap, { house: 'yes' })))).toMatch(/Corner D:.*house in the way/);
  });
});

describe('piers', () => {
  const row = (fields, at = 0) =>
    Object.fromEntries(Object.entries(fields).map(([name, value]) => [`rows.${at}.${name}`, value]));

  // 18' in 7 bays is 30.857": adding up 2' 6 7/8" would end 1/8" long.
  it('have running marks that are each worked from the end', () => {
    const fields = outline(DECK, row({ side: 3, count: 8, inset: 1, setback: 2 }));
    expect(
      rowsOf(solve(fields), "Piers 2' in from CD")
        .slice(1)
        .map(({ value }) => value),
    ).toEqual([
      "1'",
      `3' 6 7/8"`,
      `6' 1 11/16"`,
      `8' 8 9/16"`,
      `11' 3 7/16"`,
      `13' 10 5/16"`,
      `16' 5 1/8"`,
      "19'",
    ]);
  });

  it.each([
    [6, 4],
    [`5' 11"`, 5],
    [30, 2],
  ])("at most %s apart over 18' number %i", (spacing, count) => {
    expect(
      solve(outline(DECK, row({ side: 3, by: 'spacing', spacing, inset: 1 }))).results.sentence,
    ).toContain(`${count} piers`);
  });

  it.each([
    ['left', 1],
    ['right', -1],
  ])('land inside a deck that is walked to the %s', (turn, way) => {
    const rows = {
      ...row({ side: 3, count: 3, inset: 1, setback: 2 }),
      ...row({ side: 1, count: 3, inset: 1, setback: `6"` }, 1),
    };
    const stakes = followList(solve(outline(DECK.replaceAll('left', turn), { house: 'yes', ...rows })));
    [
      [228, 120],
      [120, 120],
      [12, 120],
      [12, 6],
      [120, 6],
      [228, 6],
    ].forEach(([x, y], at) => expect(distance(stakes[`P${at + 1}`], { x, y: y * way })).toBeLessThan(1 / 8));
  });

  it("share a corner's stake", () => {
    expect(lines(outline(DECK, row({ side: 3, count: 3 })), 'Piers along CD').slice(1)).toEqual([
      'On corner C: 0"',
      "P1: 10'",
      "On corner D: 20'",
    ]);
  });

  it.each([
    [{ side: 3, setback: 13 }, 'setback', 'outside the outline'],
    [{ side: 3, inset: 10 }, 'inset', 'under half of CD'],
    [{ side: 5 }, 'side', 'Choose the side'],
    [{ side: 3, by: 'spacing', spacing: '1"' }, 'spacing', 'at most 100 piers'],
  ])('refuse %j', (fields, name, words) => {
    expect(solve(outline(DECK, row(fields))).errors).toEqual([
      { path: `rows.0.${name}`, message: expect.stringContaining(words) },
    ]);
  });
});

describe('offset lines', () => {
  it('stand outside every side, at an inside corner too', () => {
    const stakes = followList(solve(outline(ELL, { offset: 4 })));
    for (const [name, x, y] of [
      ['A', -4, -4],
      ['B', 52, -4],
      ['D', 18, 34],
      ['E', 18, 26],
    ])
      expect(distance(stakes[`${name} out`], { x: x * 12, y: y * 12 })).toBeLessThan(1 / 4);
  });

  // 19' 4" × 11' 4" is 268.92" across.
  it('run from the footing in to the wall face', () => {
    expect(lines(outline(DECK, { offset: '4"', offsetTo: 'in' }), 'Offset lines, 4" inside')).toEqual(
      expect.arrayContaining([
        `Line A in to B in: 19' 4"`,
        `Line B in to C in: 11' 4"`,
        `Diagonal A in to C in: 22' 4 15/16"`,
      ]),
    );
  });

  it('end on a house wall', () => {
    const stakes = followList(solve(outline(DECK, { offset: 2, house: 'yes' })));
    expect(distance(stakes['A out'], { x: -24, y: 0 })).toBeLessThan(1 / 4);
  });

  it('are refused where they would run into each other', () => {
    expect(solve(outline(DECK, { offset: 6, offsetTo: 'in' })).errors[0].path).toBe('offset');
  });
});

describe('checking', () => {
  const run = (form) => rightAngle.run('right-angle', form, INSTALLED_SETTINGS);
  const start = rightAngle.formOf(solve(outline('40 left 30 left 40 left 30 left')));
  function check(form, name, readings) {
    const plan = layoutOf(run(form));
    return withChanges(
      form,
      withCheck(
        form,
        plan,
        plan.steps.find(({ stake }) => stake.name === name),
        readings,
      ),
    );
  }
  const trueC = check(start, 'C', ['50', '30']);

  // (601² − 600²) ÷ 960 = 1.251.
  it('gives the move, and one verdict for the layout', () => {
    const form = check(trueC, 'D', ['30', `50' 1"`]);
    expect(run(trueC).results.verdict).toBe('Square so far, 1 of 3 stakes checked');
    expect(run(form).results.verdict).toBe('Out of square, 2 of 3 stakes checked');
    expect(shownText(run(form))).toContain(`Move D by 1 1/4" toward B's end, parallel to AB.`);
    expect(run(check(check(form, 'D', ['30', '50']), 'B', ['40'])).results.verdict).toBe(
      'Square, 3 stakes checked',
    );
  });

  it('does not call it square on a baseline that was never checked', () => {
    expect(run(check(trueC, 'D', ['30', '50'])).results.sentence).toMatch(
      /^Square so far.*Still to check: B\./,
    );
  });

  it('gives no move from a stake that is out, nor from where it stood once it is moved', () => {
    const bothOut = check(check(start, 'C', ['50', `30' 1"`]), 'B', [`40' 2"`]);
    expect(shownText(run(bothOut))).toContain('Move B first');
    const moved = run(check(bothOut, 'B', ['40']));
    for (const calculation of [run(bothOut), moved]) expect(shownText(calculation)).not.toContain('Move C');
    expect(moved.results.notes).toEqual([expect.stringContaining('readings for C no longer count')]);
  });

  it('doubts the tape before a long move, and the baseline before several', () => {
    expect(shownText(run(check(start, 'C', ['51', '30'])))).toContain('That is a long way');
    const twoOut = check(check(start, 'C', ['50', `30' 1"`]), 'D', ['30', `50' 1"`]);
    expect(shownText(run(twoOut))).toContain('check A to B first');
  });

  it('says which stakes to pull again once the one that they came from is moved', () => {
    const ticked = new Set();
    const standings = (form) => {
      const plan = layoutOf(run(form));
      return plan.steps.map((step) => standingOf(plan, ticked, step)).join(' ');
    };
    function tick(form, ...places) {
      const plan = layoutOf(run(form));
      for (const at of places)
        for (const mark of ticksToToggle(plan, ticked, plan.steps[at]))
          if (!ticked.delete(mark)) ticked.add(mark);
      expect(plan.stakes.map(spotOf)).toEqual(expect.arrayContaining([...ticked].map(spotTicked)));
    }
    tick(start, 0, 1);
    const moved = check(check(start, 'B', [`40' 2"`]), 'B', ['40']);
    expect(standings(moved)).toBe('set again unset');
    expect(standings(check(moved, 'C', ['50', '30']))).toBe('set set unset');
    tick(moved, 1, 2);
    expect(standings(moved)).toBe('set set set');
    expect(standings(check(moved, 'B', [`40' 1"`]))).toBe('set again again');
  });

  it('drops a level reading once rods put a slope under it', () => {
    const shot = run(withChanges(trueC, { 'sides.0.rod': '2', 'sides.2.rod': '6' }));
    expect(shot.results.notes).toContainEqual(expect.stringContaining('readings for C no longer count'));
  });

  it('checks the baseline itself', () => {
    expect(shownText(run(check(start, 'B', [`40' 1"`])))).toContain(`Move B by 1" toward A's end`);
  });

  it('gives no move for tapes that cannot meet', () => {
    expect(run(check(start, 'D', ['3', '50'])).results.sentence).toMatch(
      /^Readings don't agree.*Measure D again/,
    );
  });

  it('drops a reading when the plan moves its stake, and only then', () => {
    const deeper = run(withChanges(trueC, { 'sides.1.length': '31', 'sides.3.length': '31' }));
    expect(deeper.results.verdict).toBeUndefined();
    expect(deeper.results.notes).toEqual([expect.stringContaining('no longer count')]);
    expect(run(withChanges(trueC, { offset: '3', tape: '35' })).results.verdict).toMatch(/^Square so far/);
  });
});
