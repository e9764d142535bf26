import fc from 'fast-check';

import cases from '@/fixtures/layout-sites.json';
import { calculate, shownText } from '@/testing/calculate';

import { footprintOf } from '..';
import {
  angledFootprints,
  distance,
  flaggedIn,
  followList,
  footprints,
  inchesIn,
  letter,
  outline,
  rowsOf,
} from '../testing/site';

const solve = (fields) => calculate('right-angle', fields);
const lines = (calculation, title) =>
  rowsOf(calculation, title).map(({ label, value }) => `${label}: ${value}`);
const toSixteenth = (inches) => `${Math.round(inches * 16) / 16}"`;
const rods = (...readings) => Object.fromEntries(readings.map((rod, at) => [`sides.${at}.rod`, rod]));

const BAY = `48 left 28 left 18 right45 2'10" left45 6 left45 2'10" right45 20 left 28 left`;
const SLAB = '32 left 24 left 32 left 24 left';

it.each(cases)('gives $primary for a published site', ({ fields, primary, corners, pulls, verdict }) => {
  const calculation = solve(fields);
  expect(calculation.results.goldText).toBe(primary);
  if (verdict) return expect(calculation.results.verdict).toBe(`${verdict} after 1 reading`);
  expect(calculation.results.sentence).toContain(`${corners} corners`);
  for (let at = 2; at < corners; at++)
    expect(lines(calculation, 'Stake-out').find((line) => line.includes(`Corner ${letter(at)}:`))).toContain(
      `${pulls[2 * at - 4]} from A, ${pulls[2 * at - 3]} from B`,
    );
});

describe('following the words alone, with every tape and rod read to 1/16"', () => {
  const tilt = fc.integer({ min: -25, max: 25 }).map((percent) => percent / 100);
  const site = fc.record({
    shape: fc.oneof(angledFootprints, footprints),
    slope: fc.option(fc.tuple(tilt, tilt), { freq: 2 }),
    lot: fc.option(
      fc.record({
        pins: fc.integer({ min: 50, max: 200 }),
        along: fc.integer({ min: 0, max: 40 }),
        beyond: fc.integer({ min: 0, max: 40 }),
        skew: fc.integer({ min: -15, max: 15 }),
      }),
      { freq: 2 },
    ),
    tape: fc.constantFrom('any', 'any', '100', '50', '35', '25'),
    tolerance: fc.constantFrom('1/8', '1/4', '1/4', '1/2'),
    units: fc.constantFrom('feet', 'feet', 'decimal'),
    misreads: fc.array(fc.constantFrom(-1 / 32, 1 / 32), { minLength: 97, maxLength: 97 }),
  });

  /** The corners as seen from the lot's first pin, and the fields that put them there. */
  function placed(corners, lot) {
    if (!lot) return { places: corners, fields: {} };
    const twice = corners.reduce(
      (sum, p, at) => sum + p.x * (corners[(at + 1) % corners.length].y - corners.at(at - 1).y),
      0,
    );
    const [inward, angle] = [Math.sign(twice), (lot.skew * Math.PI) / 180];
    const turned = corners.map(({ x, y }) => ({
      x: x * Math.cos(angle) - y * Math.sin(angle),
      y: x * Math.sin(angle) + y * Math.cos(angle),
    }));
    const setback = lot.beyond * 12 - Math.min(...turned.map(({ y }) => y * inward));
    const places = turned.map(({ x, y }) => ({ x: x + lot.along * 12, y: y + setback * inward }));
    const [setbackA, setbackB] = places.map(({ y }) => `${Math.abs(y).toFixed(6)}"`);
    return { places, fields: { pins: lot.pins, fromPin: lot.along, setbackA, setbackB } };
  }

  it('lands every corner within tolerance, or says so at that corner', () => {
    const seen = { corners: 0, flagged: 0 };
    const lands = fc.property(site, ({ shape, slope, lot, misreads, ...choices }) => {
      const { places, fields } = placed(shape.corners, lot);
      const heights = Object.fromEntries(
        places.map(({ x, y }, at) => [letter(at), slope ? x * slope[0] + y * slope[1] : 0]),
      );
      const level = Math.max(...Object.values(heights)) + 20.03;
      const shot = slope ? rods(...Object.values(heights).map((height) => toSixteenth(level - height))) : {};
      const calculation = solve({ ...shape.fields, ...fields, ...shot, ...choices });
      const allowed = inchesIn(`${choices.tolerance}"`);
      const flagged = flaggedIn(calculation);
      let read = 0;
      for (let crew = 0; crew < 10; crew++) {
        const stakes = followList(calculation, {
          heights,
          misread: () => misreads[read++ % misreads.length],
        });
        const astray = places.flatMap((place, at) =>
          distance(stakes[letter(at)], place) <= allowed ? [] : letter(at),
        );
        expect(flagged).toEqual(expect.arrayContaining(astray));
      }
      if (choices.tape !== 'any' || choices.tolerance === '1/8' || lot) return;
      seen.corners += places.length;
      seen.flagged += places.filter((_, at) => flagged.includes(letter(at))).length;
    });
    fc.assert(lands, { seed: 28, numRuns: 150, endOnFailure: true });
    // Flagging everything would pass too.
    expect(seen.flagged).toBeLessThan(seen.corners / 4);
  });

  it('warns of nothing on a house with a bay, on a hillside, from its lot line', () => {
    const lot = { pins: 90, fromPin: 15, setbackA: 25 };
    expect(solve(outline(BAY, { ...lot, ...rods(2, 3, 6, 5.5, 5.5, 5.2, 5, 4.5) })).warnings).toEqual([]);
  });

  it("flags every stake that misses behind a house, with a 25' tape", () => {
    const calculation = solve(
      outline('42 left 31 left 42 right 23 right 70 right 86 right 70 right 32 right', {
        ...{ house: 'yes', tape: '25', offset: '11"', offsetTo: 'in' },
        ...{ 'rows.0.side': 3, 'rows.0.count': 5, 'rows.0.setback': '23"', 'rows.0.inset': '11"' },
      }),
    );
    const stakes = followList(calculation);
    const places = { D: [0, 372], E: [0, 648], F: [840, 648], 'D in': [11, 383], 'E in': [11, 637] };
    [493, 372.5, 252, 131.5, 11].forEach((x, at) => (places[`P${at + 1}`] = [x, 395]));
    const misses = Object.entries(places).map(([name, [x, y]]) => [name, distance(stakes[name], { x, y })]);
    expect(flaggedIn(calculation)).toEqual(
      expect.arrayContaining(misses.flatMap(([name, miss]) => (miss > 1 / 4 ? name : []))),
    );
    // The outline passes behind the house, so the house is not in the way there.
    expect(Math.max(...misses.map(([, miss]) => miss))).toBeLessThan(1 / 2);
  });
});

describe('shapes', () => {
  // 48 × 28, and a bay of (10 + 6) ÷ 2 × 2.
  it('gives the lengths that close a bay, and the perimeter and area', () => {
    const calculation = solve(outline(BAY));
    expect(calculation.results.notes).toEqual([
      expect.stringContaining(`DE and FG at 2' 9 15/16", not 2' 10"`),
    ]);
    expect(shownText(calculation)).toContain(`Perimeter: 153' 7 7/8"\nArea: 1,360 sq ft`);
    expect(footprintOf(calculation).corners[4]).toEqual({
      x: expect.closeTo(336, 5),
      y: expect.closeTo(360, 5),
    });
    expect(footprintOf(solve({ mode: 'rectangle', a: 32, b: 24 })).area.valueOf()).toBe(768);
  });

  it('stakes a triangle, and proves it by its sides', () => {
    const calculation = solve(outline('16 left 12 left126.87 20 left'));
    expect([calculation.results.goldLabel, calculation.results.goldText]).toEqual([
      'Longest side, C to A',
      "20'",
    ]);
    expect(rowsOf(calculation, 'Prove it square')).toHaveLength(3);
  });

  it('does not call a line that is parallel to AB a diagonal', () => {
    const house = solve(outline('40 left 10 left45 7.071 left45 30 left45 7.071 left45 10 left'));
    expect(lines(house, 'Prove it square')).toContain("Across C to F: 40'");
  });

  it.each([3, 5, 6, 8, 12, 40])('stakes %i equal sides from their center', (sideCount) => {
    const calculation = solve({ mode: 'polygon', sideCount, size: '5' });
    const radius = 30 / Math.sin(Math.PI / sideCount);
    const stakes = followList(calculation);
    for (let at = 0; at < sideCount; at++) {
      const angle = (at * 2 * Math.PI) / sideCount;
      const place = { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
      expect(distance(stakes[letter(at)], place)).toBeLessThan(1 / 8);
    }
    expect(calculation.warnings).toEqual([]);
  });

  it('takes a hexagon by its width, from a house wall, with a post at each corner', () => {
    const calculation = solve({
      mode: 'polygon',
      size: `14' 8"`,
      sizeBy: 'corners',
      stakeFrom: 'side',
      house: 'yes',
    });
    expect(lines(calculation, 'Stake-out')[0]).toMatch(/^1. Marks A and B: 7' 4" from A/);
    expect(shownText(calculation)).toContain('Area: 139.72 sq ft');
  });
});

describe('a slope', () => {
  const hillside = (more) => solve(outline(SLAB, { ...rods(4, 4, 8, 3), ...more }));

  // √(40² + 4²) = 40.1995, and √(24² + 4²) = 24.331.
  it('gives each pull along it, and judges readings by those', () => {
    expect(lines(hillside(), 'Stake-out')[1]).toBe(
      `2. Corner C: 40' from A (40' 2 3/8" on the slope), 24' from B (24' 4" on the slope)`,
    );
    const checked = (first) =>
      hillside({ 'checks.0.stake': 'C', 'checks.0.first': first, 'checks.0.second': `24' 4"` });
    expect(checked(`40' 2 3/8"`).results.verdict).toMatch(/^Square/);
    // 40' 3 3/8" is 480.99" level, and 24' 4" is 288.03": (480.99² − 288.03² − 384²) ÷ 768 = 1.21.
    expect(shownText(checked(`40' 3 3/8"`))).toContain(`Move C by 1 3/16" toward A's end`);
  });

  it('gives the height from each stake to one level line', () => {
    expect(lines(hillside({ levelLine: '6"' }), 'Heights to one level line')).toEqual([
      'Level line: The line is 6" above D, the highest corner. Measure from where the rod stood.',
      `A, rod 4': 1' 6" up`,
      `B, rod 4': 1' 6" up`,
      `C, rod 8': 5' 6" up`,
      `D, rod 3': 6" up`,
    ]);
  });

  it('says when it takes a pull past the tape', () => {
    const fields = outline('28 left 21 left 28 left 21 left', { tape: '35' });
    expect(solve(fields).warnings).toEqual([]);
    expect(solve({ ...fields, ...rods(2, 2, 8, 2) }).warnings).toEqual([
      expect.stringContaining("can't reach C"),
    ]);
  });

  // D is 1" toward A's end, and 4' low: √(385² + 288² + 48²) = 483.19.
  it('moves the stakes of a corner by level distances', () => {
    const corner = solve({ a: 32, b: 24, measured: '483.19"', rodB: 2, rodD: 6 });
    expect(corner.results.sentence).toContain(`Move D by 1" toward B's end`);
    expect(lines(corner, 'Along the slope')).toEqual([
      `BD, 40' level: 40' 2 3/8"`,
      "AB, 32' level: Hold it level",
      "AD, 24' level: Hold it level",
    ]);
    expect(solve({ a: 4, b: 3, measured: 5, rodB: 2, rodD: 8 }).errors[0].message).toContain(
      'longer than its fall',
    );
  });

  it('calls a true rectangle square on any ground, with all four sides taped along it', () => {
    const [side, rod] = [fc.integer({ min: 96, max: 900 }), fc.integer({ min: 0, max: 60 })];
    const square = fc.property(side, side, fc.tuple(rod, rod, rod, rod), (a, b, [A, B, C, D]) => {
      const tape = (...parts) => toSixteenth(Math.hypot(...parts));
      const readings = {
        d1: tape(a, b, A - C),
        d2: tape(a, b, B - D),
        a2: tape(a, D - C),
        b2: tape(b, B - C),
      };
      const shot = { rodA: `${A}"`, rodB: `${B}"`, rodC: `${C}"`, rodD: `${D}"` };
      expect(
        solve({ mode: 'rectangle', a: `${a}"`, b: `${b}"`, ...readings, ...shot }).results.verdict,
      ).toMatch(/^Square/);
    });
    fc.assert(square, { seed: 28, numRuns: 60 });
  });
});

describe('the lot line', () => {
  const LOT = { pins: 100, fromPin: 20, setbackA: 15 };

  // √(80² + 15²) = 81.394, √(52² + 15²) = 54.120 and √(48² + 15²) = 50.289.
  it('places A and B from two pins, and gives each corner its distance', () => {
    const calculation = solve(outline(SLAB, LOT));
    expect(lines(calculation, 'Stake-out').slice(1, 3)).toEqual([
      `2. Corner A: 25' from Pin 1, 81' 4 3/4" from Pin 2. On your left, facing from Pin 1 to Pin 2.`,
      `3. Corner B: 54' 1 7/16" from Pin 1, 50' 3 1/2" from Pin 2. On your left, facing from Pin 1 to Pin 2.`,
    ]);
    expect(rowsOf(calculation, 'From the lot line').map(({ value }) => value)).toEqual([
      "15'",
      "15'",
      "39'",
      "39'",
    ]);
  });

  it('takes a wall that stands on the line', () => {
    const stakes = followList(solve(outline(SLAB, { ...LOT, fromPin: 0, setbackA: 0 })));
    expect(distance(stakes.C, { x: 384, y: 288 })).toBeLessThan(1 / 16);
  });

  it('warns of a corner inside the setback, and refuses one over the line', () => {
    const porch = '20 right 6 left 12 left 30 left 32 left 24 left';
    expect(solve(outline(porch, LOT)).warnings).toContain(
      "Inside the setback: C and D, as near as 9' to the lot line.",
    );
    expect(solve(outline(porch, { ...LOT, setbackA: 5 })).errors[0].message).toBe(
      "That puts corner C 1' over the lot line",
    );
    expect(solve(outline(SLAB, { pins: 100 })).errors[0].path).toBe('setbackA');
  });
});

it('lays out several offsets at once, each by its name', () => {
  const offsets = {
    offset: '8"',
    offsetName: 'Footing',
    'offsets.0.by': 4,
    'offsets.0.name': 'Batter boards',
  };
  const calculation = solve(outline(SLAB, { ...offsets, 'offsets.1.by': '6"', 'offsets.1.way': 'in' }));
  const stakes = followList(calculation);
  for (const [name, by] of [
    ['C out', 8],
    ['C out 2', 48],
    ['C in', -6],
  ])
    expect(distance(stakes[name], { x: 384 + by, y: 288 + by })).toBeLessThan(1 / 8);
  expect(shownText(calculation)).toContain('Batter boards: C out 2');
  expect(lines(calculation, 'Footing, 8" outside')[0]).toBe(`Line A out to B out: 33' 4"`);
  expect(solve(outline(SLAB, { ...offsets, offset: 4 })).errors[0].path).toBe('offsets.0.by');
});

it('keeps the largest layout inside the 64 kB that a record may take, and refuses a larger one', () => {
  const rows = [2, 10, 18, 26, 34].flatMap((setback, at) =>
    Object.entries({ side: 1, count: 20, setback, inset: 1 }).map(([name, value]) => [
      `rows.${at}.${name}`,
      value,
    ]),
  );
  const comb = outline(`95 left 40 left ${'5 left 4 right 5 right 4 left '.repeat(9)}5 left 40 left`, {
    ...Object.fromEntries(rows),
    ...rods(...Array.from({ length: 40 }, (_, at) => 2 + (at % 5))),
    ...{ offset: 1, tape: '25', tolerance: '1/8', pins: 200, fromPin: 10, setbackA: 20 },
  });
  expect(Buffer.byteLength(JSON.stringify(solve(comb)))).toBeLessThan(63_000);
  expect(solve({ ...comb, 'offsets.0.by': 2 }).errors[0].message).toContain('at most 180');
});
