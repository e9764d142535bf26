import { restoreForm } from '@/lib/forms/stored';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate, shownText } from '@/testing/calculate';

import { drywall } from '.';

const ROOM = { length: 12, width: 10, height: 8 };
const take = (fields) => calculate('drywall', fields);
const figure = (fields, label) => take(fields).results.figures.find((row) => row.label === label).value;
const amounts = (fields) =>
  Object.fromEntries(take(fields).results.materials.map(({ id, amount }) => [id, amount]));
const item = (list, at, fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [`${list}.${at}.${name}`, value]));
const wall = (at, fields) => ({ mode: 'walls', ...item('walls', at, fields) });
const opening = (at, fields) => item('openings', at, fields);

describe('measuring', () => {
  it.each([
    ['a gable', wall(0, { length: 20, height: 8, shape: 'gable', peak: 14 }), 160 + 60],
    ['a rake', wall(0, { length: 10, height: 3, shape: 'raked', rightHeight: 9 }), 60],
    ['both faces', wall(0, { length: 10, bothFaces: 'yes' }), 160],
    // Rafters of 13' on a 5-12-13, and a 60 sq ft gable at each end.
    ['a vaulted room', { length: 30, width: 24, height: 8, ceiling: 'yes', rise: 5 }, '1,764'],
    ['a ceiling by area', { ...wall(0, { length: 10 }), ceilingShape: 'area', ceilingArea: 55 }, 135],
    ['a ceiling alone', { mode: 'walls', ceilingShape: 'flat', ceilingLength: 9, ceilingWidth: 7 }, 63],
    [
      'a soffit and a closet',
      { ...ROOM, ...item('extras', 0, { by: 'size', length: 12, width: '30"' }), 'extras.1.area': 64 },
      352 + 30 + 64,
    ],
  ])('finds the gross area of %s', (_, fields, area) => {
    expect(figure(fields, 'Gross sq ft')).toBe(String(area));
  });

  it.each([
    ['all', 21 + 32 + 40],
    ['large', 40],
    ['none', 0],
  ])('deducts %s', (deduct, area) => {
    const openings = { ...opening(0, { width: 8, height: 4 }), ...opening(1, { width: 8, height: 5 }) };
    expect(figure({ ...ROOM, doors: 1, ...openings, deduct }, 'Openings')).toBe(String(area));
  });

  it("deducts a partition's door from both faces", () => {
    const fields = { ...wall(0, { length: 10, bothFaces: 'yes' }), ...opening(0, { width: 3, height: 7 }) };
    expect(figure(fields, 'Net sq ft')).toBe('118');
  });
});

describe('refusals', () => {
  const door = { width: 3, height: 7, position: 1 };
  const gable = wall(0, { length: 20, height: 4, shape: 'gable', peak: 14 });

  it.each([
    ['walls', { mode: 'walls' }, 'at least one wall'],
    ['walls', wall(40, { length: 8 }), 'at most 40'],
    ['openings', { ...ROOM, ...opening(100, door) }, 'at most 100'],
    ['walls.0.peak', wall(0, { length: 8, shape: 'gable', peak: 4 }), "above the wall's 8'"],
    ['openings.0.wall', { ...ROOM, ...opening(0, { ...door, wall: 5 }) }, 'no wall 5'],
    [
      'openings.0.width',
      { ...ROOM, ...opening(0, { ...door, wall: 2, width: 11 }) },
      "Wall 2, which is 10' long",
    ],
    ['openings.0.position', { ...ROOM, ...opening(0, { ...door, position: `9' 1"` }) }, `12' 1"`],
    ['openings.0.sill', { ...ROOM, ...opening(0, { ...door, sill: 2 }) }, "top at 9'"],
    ['openings.0.height', { ...gable, ...opening(0, door) }, "5' high there"],
    [
      'openings.1.position',
      { ...ROOM, ...opening(0, door), ...opening(1, { ...door, position: 3 }) },
      'opening 1',
    ],
  ])('name %s', (path, fields, words) => {
    expect(take(fields).errors).toEqual([{ path, message: expect.stringContaining(words) }]);
  });

  it('let openings touch each other, the ends and the rake', () => {
    const beside = { ...opening(0, { ...door, position: 6 }), ...opening(1, { ...door, position: 9 }) };
    expect(take({ ...ROOM, ...beside }).errors).toBeUndefined();
    expect(take({ ...gable, ...opening(0, { ...door, position: 3 }) }).errors).toBeUndefined();
  });
});

it('stores the largest job well inside the 64 kB that a record may take', () => {
  const fields = {};
  for (let at = 0; at < 100; at++) {
    const size = { name: '𝒲'.repeat(30), length: `99' 11 15/16"`, height: `9' 1 15/16"` };
    Object.assign(fields, wall(at % 40, { ...size, shape: 'gable', peak: `15' 1 15/16"` }));
    Object.assign(fields, item('extras', at % 20, { ...size, by: 'size', width: `2' 1 15/16"` }));
    const [width, height, sill] = Array(3).fill(`2' 1 15/16"`);
    Object.assign(
      fields,
      opening(at, { wall: (at % 40) + 1, position: `${at * 11} 1/16"`, width, height, sill }),
    );
  }
  const calculation = take(fields);
  expect(calculation.inputs.openings).toHaveLength(100);
  expect(Buffer.byteLength(JSON.stringify(calculation))).toBeLessThan(55_000);
});

describe('board', () => {
  it.each(Object.entries({ '4x9': 28, '4x14': 18, '4x16': 16, '54x12': 19 }))('in %s', (sheet, sheets) => {
    expect(take({ mode: 'area', wallArea: 1000, waste: 0, sheet }).primaryQty).toBe(sheets);
  });

  it('rounds up each board on its own line, and only when the boards differ', () => {
    const job = { mode: 'area', wallArea: 33, ceilingArea: 33, waste: 0 };
    expect(take({ ...job, ceilingBoard: 'regular' }).primaryQty).toBe(3);
    expect(take({ ...job, ceilingBoard: 'typeX' }).primaryQty).toBe(4);
    expect(amounts({ ...job, ceilingBoard: 'typeX', ceilingSheet: '4x12', ceilingLayers: 2 })).toMatchObject({
      'board:regular:4x8': '33/32',
      'board:typeX:4x12': '11/8',
    });
  });

  it('never shows working that reads as fewer sheets than the order', () => {
    expect(shownText(take({ mode: 'area', wallArea: 352.1, waste: 0 }))).toContain('352.1 ÷ 32 = 11.01');
  });
});

describe('supplies', () => {
  it('follow the published rates', () => {
    // 20 sheets of wall at 28 screws and 11.25 of ceiling at 35; 35 sheets ordered, at 51.2 lb.
    const shown = shownText(take({ mode: 'area', wallArea: 640, ceilingArea: 360, corners: 3 }));
    expect(shown).toContain('Screws, 1 1/4", 5 lb: 1 box (954 screws)');
    expect(shown).toContain('Joint tape, 250 ft: 2 rolls (370 ft)');
    expect(shown).toContain('Joint compound, 4.5 gal: 3 pails (10 gal)');
    expect(shown).toContain("Corner bead, 8': 3 sticks");
    expect(shown).toContain('Weight of the board: 1,792 lb');
  });

  it('take longer screws for a second layer, and no more tape', () => {
    expect(
      amounts({ mode: 'area', wallArea: 1000, layers: 2, board: 'typeX', framing: 24, waste: 0 }),
    ).toEqual({
      'board:typeX:4x8': '125/2',
      'drywall-screws:1-5/8': '125/24',
      'drywall-screws:2': '625/96',
      'joint-tape:250': '37/25',
      'joint-compound:4.5': '20/9',
    });
  });

  it.each([
    ['97 1/8"', 'corner-bead:8', '2'],
    ["9'", 'corner-bead:10', '2'],
    ["12'", 'corner-bead:10', '4'],
  ])('bead two corners %s high', (height, id, sticks) => {
    expect(amounts({ ...ROOM, height, corners: 2 })[id]).toBe(sticks);
  });

  it('use edited rates, and store them with the result', () => {
    const first = take({
      mode: 'area',
      wallArea: 1000,
      compoundRate: 14,
      compoundPack: 'carton',
      wallScrews16: 32,
    });
    expect(shownText(first)).toContain('4 cartons (14 gal)');
    expect(shownText(first)).toContain('1,000 screws');
    expect(first.inputs).toMatchObject({ compoundRate: '14', tapeRate: '370', regularWeight: '1.6' });
    expect(drywall.run('drywall', restoreForm(drywall.fields, first.inputs), INSTALLED_SETTINGS)).toEqual(
      first,
    );
  });
});

describe('notes', () => {
  const withCeiling = { ...ROOM, ceiling: 'yes' };

  it('stay quiet for a plain room', () => {
    expect(take(withCeiling)).toMatchObject({ warnings: [], results: { notes: [] } });
  });

  it('warn of 1/2" on a garage ceiling under rooms, and fasten Type X at 6"', () => {
    const garage = { ...withCeiling, use: 'garageUnder' };
    expect(take(garage).warnings).toEqual([expect.stringContaining('must be 5/8" Type X')]);
    const typeX = take({ ...garage, ceilingBoard: 'typeX' });
    expect(typeX.warnings).toEqual([]);
    // 3.75 sheets, with 9 screws on each of 7 joists.
    expect(shownText(typeX)).toContain('Screws, 1 5/8", 5 lb: 1 box (237 screws)');
  });

  it('mention a 1/2" ceiling on 24" framing', () => {
    expect(shownText(take({ ...withCeiling, ceilingFraming: 24 }))).toContain('sag-resistant');
    expect(shownText(take({ ...withCeiling, ceilingFraming: 24, board: 'typeX' }))).not.toContain('sag');
  });

  it.each([
    ["8'", false],
    ['97 1/8"', false],
    ["9'", true],
    ['109 1/8"', true],
    ["10'", false],
  ])('suggest 54" board for %s walls: %s', (height, suggested) => {
    expect(shownText(take({ ...ROOM, height })).includes('54" board')).toBe(suggested);
  });
});
