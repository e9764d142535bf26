import fc from 'fast-check';
import * as v from 'valibot';

import { Calculation, goldQuantity } from '@/lib/calculation/calculation';
import { restoreForm } from '@/lib/forms/stored';
import { parseLength } from '@/lib/measure/parse';
import { calculate, shownText } from '@/testing/calculate';

import { findCalculator } from './catalogue';
import { copyText, summaryOf } from './describe';

const gold = (...job) => goldQuantity(calculate(...job));
const figure = (calculation, label) => calculation.results.figures.find((row) => row.label === label)?.value;
const errors = (...job) => calculate(...job).errors.map(({ path, message }) => `${path}: ${message}`);
const ids = (...job) => calculate(...job).results.materials.map(({ id }) => id);

describe('stairs', () => {
  it('acceptance check 1: 14 risers at 7 9/16", 13 treads, 10\' 10" and no warning', () => {
    const stair = calculate('stairs', { rise: `8' 10"` });
    expect(goldQuantity(stair)).toBe('14 risers');
    expect(stair.results.figures.map(({ value }) => value)).toEqual(['7 9/16"', '13', `10' 10"`]);
    // √(106² + 130²) = 167.738
    expect(shownText(stair)).toContain(`Stringer length: 13' 11 3/4"`);
    expect(stair.warnings).toEqual([]);
  });

  it.each([
    [{ rise: 93, risers: 12 }, []],
    [{ rise: '93 1/64', risers: 12 }, [/riser is over the 7 3\/4".*at least 13/]],
    [{ rise: 93, tread: '9 15/16' }, [/tread is under the 10"/]],
    [{ rise: 151 }, []],
    [{ rise: '151 1/16' }, [/needs a landing/]],
    [{ rise: 93, nosing: '1 1/4' }, []],
    [{ rise: 93, nosing: '1 5/16' }, [/needs a nosing/]],
    [{ rise: 93, nosing: '11/16' }, [/needs a nosing/]],
    [{ rise: 93, nosing: '0', tread: '10 15/16' }, [/needs a nosing/]],
    [{ rise: 93, nosing: '0', tread: 11 }, []],
    [{ rise: 160, risers: 18, tread: 9, nosing: 2 }, [/riser/, /tread/, /landing/, /nosing/]],
  ])('warns on %j with %p', (fields, expected) => {
    expect(calculate('stairs', fields).warnings).toEqual(expected.map((text) => expect.stringMatching(text)));
  });

  it.each([
    // 108.5625 ÷ 14 = 7.75446, and 108.501 ÷ 14 = 7.750071
    [{ rise: '108 9/16', risers: 14 }, 'At 7.754", the riser is over'],
    [{ rise: '108.501', risers: 14 }, 'At 7.7501", the riser is over'],
    [{ rise: 112, risers: 14 }, 'At 8", the riser is over'],
    [{ rise: 93, tread: '9 63/64' }, 'At 9 63/64", the tread is under'],
    [{ rise: 93, tread: '69 15/16 ÷ 7' }, 'At 9.991", the tread is under'],
    [{ rise: '151.01' }, 'At 151.01", the rise is over'],
    [{ rise: 93, tread: '10.99', nosing: '1.26' }, 'This one is 10.99", with a nosing of 1.26"'],
  ])('shows the figure that breaks a limit in %j', (fields, words) => {
    expect(calculate('stairs', fields).warnings).toEqual([expect.stringContaining(words)]);
  });

  it('never shows a riser that is over the limit as the limit', () => {
    const stair = calculate('stairs', { rise: '108 9/16', risers: 14 });
    expect(figure(stair, 'Riser height')).toBe('7.754"');
    expect(stair.results.sentence).toContain('14 risers at 7.754"');
  });

  it('takes a single step', () => {
    expect(calculate('stairs', { rise: 7 }).results.sentence).toBe(
      '1 riser at 7", 0 treads and a total run of 0".',
    );
  });
});

describe('rafter', () => {
  it.each(['7', '7/12', '7:12', '7 in 12', '7 / 12', '7" in 12"', '7 on 12', '7-12', '7/12 pitch', '7"'])(
    'reads a pitch of %s as 7',
    (pitch) => expect(gold('rafter', { run: 14, pitch })).toBe(`16' 2 1/2"`),
  );

  // 144 × √(1 + (pitch/12)²): 203.647, 169.812, 144.125
  it.each([
    ['12/12', `16' 11 5/8"`],
    ['12', `16' 11 5/8"`],
    ['7 1/2', `14' 1 13/16"`],
    ['7.5/12', `14' 1 13/16"`],
    ['1/2:12', `12' 0 1/8"`],
  ])('reads a pitch of %s', (pitch, length) => expect(gold('rafter', { run: 12, pitch })).toBe(length));

  it.each([
    ['0', /greater than 0/],
    ['49', /at most 48/],
    ['30°', /Not a number/],
  ])('refuses a pitch of %s', (pitch, cause) => {
    expect(errors('rafter', { run: 12, pitch })).toEqual([expect.stringMatching(cause)]);
  });

  it.each([
    ['common', 9, `13' 9"`, `12' 6"`, `1' 3"`],
    ['hip', 6, `16' 6"`, `15'`, `1' 6"`],
    ['valley', 6, `16' 6"`, `15'`, `1' 6"`],
  ])('puts the overhang of a %s through the same formula as its run', (mode, pitch, total, length, tail) => {
    const cut = calculate('rafter', { mode, run: 10, pitch, overhang: 12 });
    expect([goldQuantity(cut), figure(cut, 'Ridge to wall'), figure(cut, 'Tail')]).toEqual([
      total,
      length,
      tail,
    ]);
  });

  it('shows parts that add up to the total', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: 12, max: 400 }),
        fc.integer({ min: 1, max: 24 }),
        fc.integer({ min: 3, max: 36 }),
        fc.constantFrom('common', 'hip'),
        fc.constantFrom(8, 16),
        (run, pitch, overhang, mode, fractionDenom) => {
          const cut = calculate('rafter', { mode, run: `${run}"`, pitch, overhang }, { fractionDenom });
          const [toWall, tail] = cut.results.figures.map(({ value }) =>
            parseLength(value, 'in').value.valueOf(),
          );
          const stretch = Math.sqrt((mode === 'hip' ? 2 : 1) + (pitch / 12) ** 2);
          expect(toWall + tail).toBe(cut.primaryQty);
          for (const [shown, level] of [
            [toWall, run],
            [cut.primaryQty, run + overhang],
          ])
            expect(Math.abs(shown - level * stretch)).toBeLessThan(0.5001 / fractionDenom);
        },
      ),
      { seed: 6, numRuns: 150 },
    ));

  it('rounds half up, to the chosen precision', () => {
    // 120 3/8 × 13/12 = 130 13/32
    const job = { run: `10' 3/8"`, pitch: 5 };
    expect(gold('rafter', job)).toBe(`10' 10 7/16"`);
    expect(gold('rafter', job, { fractionDenom: 8 })).toBe(`10' 10 3/8"`);
  });
});

describe('studs', () => {
  it.each([
    [0, '5'],
    [7, '5'],
    [8, '10'],
    [12, '10'],
    [13, '15'],
    [30, '15'],
  ])('opens a default waste of %i at %s', (wastePct, waste) => {
    expect(calculate('studs', { length: 20 }, { wastePct }).inputs.waste).toBe(waste);
  });

  it('takes no other waste', () => {
    expect(errors('studs', { length: 20, waste: 7 })).toEqual(['waste: Waste must be one of: 5%, 10%, 15%']);
  });

  it('fits five bays of 19.2" in 8 feet', () => {
    expect(figure(calculate('studs', { length: 8, spacing: 19.2 }), 'Field studs')).toBe('6');
  });
});

describe('paint', () => {
  it.each([
    [1, '0.25 gallons', '1 quart'],
    [262.5, '0.75 gallons', '3 quarts'],
    [263, '1 gallon', '1 gallon'],
    [350, '1 gallon', '1 gallon'],
    [351, '1.25 gallons', '1 gallon + 1 quart'],
    [875, '2.5 gallons', '2 gallons + 2 quarts'],
  ])('buys %d sq ft as %s, which is %s', (wallArea, gallons, cans) => {
    const job = calculate('paint', { mode: 'area', wallArea, coats: 1 });
    expect(goldQuantity(job)).toBe(gallons);
    expect(job.results.sentence.split(' for ')[0]).toBe(cans);
  });

  it('takes openings off, and the coverage from Settings', () => {
    // (352 + 120 − 21 − 30) × 2 coats ÷ 400 = 2.105
    const room = { length: 12, width: 10, ceiling: 'yes', doors: 1, windows: 2 };
    expect(gold('paint', room, { paintCoverage: 400 })).toBe('2.25 gallons');
  });

  it('refuses a job with no area, but takes a ceiling alone, or walls that are all openings', () => {
    for (const more of [{}, { ceilingArea: 0 }, { doors: 1 }])
      expect(errors('paint', { mode: 'area', wallArea: 0, ...more })).toEqual([
        'wallArea: Wall area or ceiling area must be greater than 0',
      ]);
    expect(gold('paint', { mode: 'area', wallArea: 0, ceilingArea: 175 })).toBe('1 gallon');
    expect(gold('paint', { mode: 'area', wallArea: 21, doors: 1 })).toBe('0 gallons');
  });

  it('shows areas that add up', () => {
    // 100.333 − 17.778 = 82.556
    const job = calculate('paint', { mode: 'area', wallArea: '301 ÷ 3', doors: 1, doorArea: '32" × 80"' });
    expect(job.results.figures.map(({ value }) => value)).toEqual([
      '100.33 sq ft',
      '17.77 sq ft',
      '82.56 sq ft',
    ]);
  });

  it('sets openings against the walls alone', () => {
    expect(errors('paint', { mode: 'area', wallArea: 40, ceilingArea: 100, doors: 3 })).toEqual([
      'doors: Openings exceed wall area',
    ]);
  });
});

const SLAB = { length: 10, width: 10, thickness: 4 };
const TILED = { area: 100, tileLength: 12, tileWidth: 24 };

it('gives concrete with no waste its order with 5% more', () => {
  // 33 1/3 ft³ × 1.05 is 35 ft³: 1.296 yd³, or 58.3 bags.
  expect(calculate('concrete', SLAB).results.sentence).toContain(
    'With 5% for spillage and grade, order 1.30 yd³ or 59 bags.',
  );
  expect(shownText(calculate('concrete', { ...SLAB, waste: 10 }))).not.toContain('spillage');
});

it.each([
  ['rafter', { run: 10, pitch: 6 }, "Common, run 10', 6/12"],
  ['rafter', { mode: 'HIP', run: 10, pitch: 6 }, "Hip, run 10', 6/12"],
  ['concrete', SLAB, `Slab, 10' × 10' × 4"`],
  ['concrete', { mode: 'footing', length: 10, width: 2, depth: 8 }, `Footing, 10' × 2' × 8"`],
  ['masonry', { mode: 'brick', length: 20, height: 8 }, "Brick, 20' × 8'"],
])('names the kind of %s in Recent: %j', (type, fields, summary) => {
  expect(summaryOf(calculate(type, fields))).toBe(summary);
});

// 100' ÷ 7 is 171.43", and 1000' ÷ 7 is 1714.29".
it.each([
  ['rafter', { run: "100' ÷ 7", pitch: 6 }, `a run of 14' 3 7/16" at`],
  ['rafter', { run: "1000' ÷ 7", pitch: 6 }, `Run is 142' 10 5/16", which`],
  ['studs', { length: "100' ÷ 7", spacing: '96 ÷ 7' }, `14' 3 7/16" of wall at 13 11/16"`],
  ['area-volume', { length: "100' ÷ 7", width: 57.23 }, `14' 3 7/16" × 57.23'`],
])('%s words a sum as its field shows it: %j', (type, fields, words) => {
  expect(shownText(calculate(type, fields))).toContain(words);
});

describe('waste and rates from Settings', () => {
  it('adds none to concrete or paint until a default is set', () => {
    const wall = { mode: 'area', wallArea: 350 };
    const chosen = { wasteChosen: true, wastePct: 10 };
    expect([gold('concrete', SLAB), gold('paint', wall)]).toEqual(['1.23 yd³', '2 gallons']);
    expect([gold('concrete', SLAB, chosen), gold('paint', wall, chosen)]).toEqual([
      '1.36 yd³',
      '2.25 gallons',
    ]);
  });

  it.each([
    [40, '112'],
    [60, '75'],
    [80, '56'],
  ])('fills 33 1/3 ft³ from %i lb bags', (bagLb, bags) => {
    expect(figure(calculate('concrete', SLAB, { bagLb }), `${bagLb} lb bags`)).toBe(bags);
  });

  it('counts mortar by the ratio, with pre-mix beside it', () => {
    // 160 − 20 sq ft at 1.125 and 10% is 173.25 blocks.
    const wall = calculate('masonry', { length: 20, height: 8, openingArea: 20 }, { blocksPerMortarBag: 35 });
    expect([goldQuantity(wall), figure(wall, 'Mortar bags'), figure(wall, 'Or 80 lb pre-mix')]).toEqual([
      '174 blocks',
      '5',
      '14',
    ]);
  });
});

describe('refusals and slips', () => {
  it.each([
    ['masonry', { length: 4, height: 4, openingArea: 17 }, 'openingArea: Openings exceed wall area'],
    ['flooring', { width: 10, tileLength: 12, tileWidth: 12 }, 'length: Length is needed'],
    ['flooring', { ...TILED, perBox: 0 }, 'perBox: Tiles per box must be a whole number from 1 to 999'],
    [
      'flooring',
      { ...TILED, tileLength: `0.${'0'.repeat(17)}1` },
      'tileLength: The tile is too small to count by',
    ],
    ['drywall', { mode: 'area', wallArea: 0 }, 'wallArea: Wall area or ceiling area must be greater than 0'],
    ['paint', { length: 9, width: 9, coats: 0 }, 'coats: Coats must be a whole number from 1 to 999'],
  ])('%s names the cause', (type, fields, error) => expect(errors(type, fields)).toEqual([error]));

  it.each([
    ['concrete', { ...SLAB, thickness: "4'" }, '4"'],
    ['concrete', { mode: 'footing', length: 40, width: 16, depth: 8 }, '16"'],
    ['concrete', { mode: 'column', diameter: 12, height: 48 }, '48"'],
    ['stairs', { rise: 9 }, "9'"],
    ['studs', { length: 20, spacing: "16'" }, '16"'],
    ['flooring', { ...TILED, tileLength: "12'" }, '12"'],
    ['masonry', { length: 20, height: 96 }, '96"'],
    ['rafter', { run: 168, pitch: 6 }, '168"'],
  ])('%s asks about a unit slip in %j', (type, fields, meant) => {
    expect(calculate(type, fields).warnings).toEqual([expect.stringContaining(`Did you mean ${meant}?`)]);
  });
});

describe('material lines', () => {
  it('orders concrete once: as yards or as bags', () => {
    const lines = (fields) =>
      calculate('concrete', fields).results.materials.map(({ amount, unit }) => [amount, unit.many]);
    expect(lines(SLAB)).toEqual([['100/81', 'yd³']]);
    expect(lines({ ...SLAB, orderAs: 'bags' })).toEqual([['500/9', 'bags']]);
  });

  it('keeps different products apart', () => {
    const all = [
      ids('flooring', TILED),
      ids('flooring', { ...TILED, perBox: 8 }),
      ids('flooring', { ...TILED, perBox: 10 }),
      ids('flooring', { ...TILED, tileWidth: 12 }),
      ids('flooring', { ...TILED, product: 'Slate' }),
      ids('flooring', { mode: 'box', area: 100, boxArea: 20 }),
      ids('flooring', { mode: 'box', area: 100, boxArea: 23.5 }),
      ids('concrete', SLAB),
      ids('concrete', { ...SLAB, orderAs: 'bags' }),
      ids('concrete', { ...SLAB, orderAs: 'bags', bag: 60 }),
      ids('area-volume', { length: 10, width: 10 }),
      ids('area-volume', { length: 10, width: 10, depth: 4 }),
      ids('area-volume', { length: 10, width: 12, depth: 4 }),
      ids('studs', { length: 20 }),
      ids('studs', { length: 20, product: '2x6' }),
    ].flat();
    expect(new Set(all).size).toBe(all.length);
  });

  it('knows one product by any spelling', () => {
    expect(ids('flooring', TILED)).toEqual(ids('flooring', { ...TILED, tileLength: 24, tileWidth: "1'" }));
    expect(ids('studs', { length: 9, product: '2×6 SPF' })).toEqual(
      ids('studs', { length: 20, product: ' 2 X 6  spf' }),
    );
  });
});

describe('against whole-number arithmetic', () => {
  const up = (top, bottom) => Number((top + bottom - 1n) / bottom);
  const whole = (max) => fc.bigInt({ min: 1n, max });
  const percent = fc.bigInt({ min: 0n, max: 30n });
  const holds = (...property) => fc.assert(fc.property(...property), { seed: 6, numRuns: 150 });
  const inches = (length) => `${length}"`;

  it('studs', () =>
    holds(whole(12000n), whole(48n), whole(9n), whole(9n), whole(9n), whole(3n), (l, s, c, t, o, w) => {
      const wall = { length: inches(l), spacing: s, corners: c, tees: t, openings: o, waste: w * 5n };
      const framed = BigInt(up(l, s)) + 1n + 2n * c + 2n * t + 4n * o;
      expect(calculate('studs', wall).primaryQty).toBe(up(framed * (100n + w * 5n), 100n));
    }));

  it('tiles and boxes', () =>
    holds(whole(5000n), whole(48n), whole(48n), whole(40n), percent, (area, l, w, perBox, waste) => {
      const floor = { area, tileLength: l, tileWidth: w, waste };
      const tiles = up(area * 144n * (100n + waste), l * w * 100n);
      expect(calculate('flooring', floor).primaryQty).toBe(tiles);
      expect(calculate('flooring', { ...floor, perBox }).primaryQty).toBe(up(BigInt(tiles), perBox));
      expect(calculate('flooring', { mode: 'box', area, boxArea: perBox, waste }).primaryQty).toBe(
        up(area * (100n + waste), perBox * 100n),
      );
    }));

  it('footings', () =>
    holds(whole(400n), whole(48n), whole(48n), percent, (length, width, depth, waste) => {
      const pour = calculate('concrete', {
        mode: 'footing',
        length,
        width: inches(width),
        depth,
        waste,
        bag: 60,
      });
      expect(figure(pour, '60 lb bags')).toBe(
        up(length * width * depth * (100n + waste), 144n * 45n).toLocaleString('en-US'),
      );
    }));

  it('bricks and mortar', () =>
    holds(whole(400n), whole(30n), percent, (length, height, waste) => {
      const wall = calculate('masonry', { mode: 'brick', length, height, waste });
      const bricks = up(length * height * 675n * (100n + waste), 10_000n);
      expect([wall.primaryQty, Number(figure(wall, 'Mortar bags'))]).toEqual([
        bricks,
        Math.ceil(bricks / 100),
      ]);
    }));
});

it.each([
  ['stairs', { rise: '105 3/64', risers: 15 }, 'Stairs: 15 risers'],
  ['rafter', { mode: 'hip', run: 10, pitch: '6/12', overhang: 12 }, `Rafters: 16' 6"`],
  ['studs', { length: 20, corners: 2, openings: 1, product: '2×4' }, 'Studs: 27 studs'],
  ['paint', { mode: 'perimeter', perimeter: 44 }, 'Paint: 2.25 gallons'],
  ['flooring', TILED, 'Flooring and Tile: 55 tiles'],
  ['flooring', { mode: 'box', length: 12, width: 10, boxArea: 22 }, 'Flooring and Tile: 6 boxes'],
  ['concrete', { mode: 'column', diameter: 12, height: 4, count: 6 }, 'Concrete: 0.70 yd³'],
  ['masonry', { length: 152, height: 8, waste: 0 }, 'Block and Brick: 1,368 blocks'],
  ['area-volume', { length: 20, width: `12' 6"` }, 'Area and Volume: 275 sq ft'],
])('%s copies, stores and reopens whole under other settings', (type, fields, firstLine) => {
  const made = calculate(type, fields);
  const stored = v.parse(Calculation, JSON.parse(JSON.stringify(made)));
  const calculator = findCalculator(type).load();
  const form = restoreForm(calculator.fields, stored.inputs);
  const changed = { ...made.settings, wastePct: 25, wasteChosen: true, bagLb: 40 };
  expect(copyText(stored).split('\n')[0]).toBe(firstLine);
  expect(calculator.run(type, form, changed).results).toEqual(made.results);
});

it('orders something for the smallest pour', () => {
  const column = calculate('concrete', { mode: 'column', diameter: 4, height: 1 });
  expect([column.results.goldText, column.results.sentence]).toEqual([
    '0.01',
    expect.stringContaining('order 0.01 yd³ or 1 bag'),
  ]);
});

it('warns of risers too low to climb, and gives a tread one figure', () => {
  // 108 ÷ 41 is 2.63, and 108 ÷ 7.75 is 13.9.
  expect(calculate('stairs', { rise: 108, risers: 41 }).warnings).toEqual([
    expect.stringMatching(/^At 2 5\/8".*only 14 risers/),
  ]);
  const { warnings } = calculate('stairs', { rise: 108, tread: '9 63/64"', nosing: 2 });
  expect(warnings).toEqual([
    expect.stringContaining('9 63/64"'),
    expect.stringContaining('This one is 9 63/64"'),
  ]);
});

it.each([
  ['common', 6, '26.6°', '63.4°'],
  ['common', 12, '45.0°', '45.0°'],
  // A hip rises its pitch in 16.97".
  ['hip', 12, '35.3°', '54.7°'],
])('gives the cuts of a %s rafter at %i in 12', (mode, pitch, plumb, seat) => {
  expect(calculate('rafter', { mode, run: 10, pitch }).results.sections[0].rows).toEqual([
    { label: 'Plumb cut', value: plumb },
    { label: 'Seat cut', value: seat },
  ]);
});
