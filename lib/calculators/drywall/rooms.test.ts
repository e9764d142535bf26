import fc from 'fast-check';

import cases from '@/fixtures/drywall-outlines.json';
import { ceilingsOf } from '@/lib/room/ceilings';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate, shownText } from '@/testing/calculate';

import { drywall } from '.';
import { boardBought, boardsOrdered } from './order';
import { roomPlanOf } from './room-plan';
import { readStock } from './stock';
import { surfacesOf } from './surfaces';
import { measureRoom } from './takeoff';
import { jobFrom } from './testing/forms';

const run = (form) => drywall.run('drywall', form, INSTALLED_SETTINGS);
const areas = (form) => {
  const { walls, ceiling, net } = measureRoom(jobFrom(form));
  return { walls: walls.valueOf(), ceiling: ceiling.valueOf(), net: net.valueOf() };
};
const amounts = (form) =>
  Object.fromEntries(run(form).results.materials.map(({ id, amount }) => [id, amount]));
const surfaces = (form) => Object.fromEntries(surfacesOf(jobFrom(form)).map((one) => [one.name, one]));

const TURNS = { L: 'left', R: 'right', l: 'left45', r: 'right45' };
/** "24R 18R": a length in feet, and the turn after it. */
const walk = (text, more) => ({
  mode: 'walls',
  ceilingShape: 'outline',
  walls: text.split(' ').map((side) => ({ length: side.slice(0, -1), turn: TURNS[side.at(-1)] })),
  ...more,
});
const L_SHAPE = '24R 18R 12R 6L 12R 12R';
const BATH = { length: '8', width: '5', waste: '0' };
const TUB = { kind: 'tub', length: '5', depth: '30"' };

it.each(cases)('passes the case $fields', ({ fields, primary, shows = [], mostBoard, buttJoints }) => {
  const outcome = calculate('drywall', fields);
  for (const value of shows) expect(shownText(outcome)).toContain(value);
  if (primary) return expect(outcome.results.goldText).toBe(primary);
  expect(boardBought(boardsOrdered(outcome.results.materials))).toBeLessThanOrEqual(mostBoard);
  expect(roomPlanOf(outcome).hanging.plan.buttJoints).toBe(buttJoints);
});

it("stands 4×10s up whole on every 9' wall", () => {
  for (let length = 8; length <= 18; length++)
    for (let width = 8; width <= length; width++) {
      const { plan } = roomPlanOf(calculate('drywall', { length, width, height: 9, sheet: '4x10' })).hanging;
      expect([length, width, plan.buttJoints]).toEqual([length, width, 0]);
    }
});

describe('an outline', () => {
  it.each([
    ['an L walked to the right', L_SHAPE, 360, '1'],
    ['the same L to the left', '24L 18L 12L 6R 12L 12L', 360, '1'],
    ['a U', '30L 20L 10L 10R 10R 10L 10L 20L', 500, '2'],
    // A 3' by 3' corner is cut off a 12' square.
    ['a room with a 45° corner', '12L 9l 4.2426l 9L 12L', 139.5, undefined],
  ])('gives the ceiling and the corner bead of %s', (_, sides, ceiling, sticks) => {
    expect(areas(walk(sides)).ceiling).toBeCloseTo(ceiling, 1);
    expect(amounts(walk(sides))['corner-bead:8']).toBe(sticks);
  });

  it('takes up an inch of tape in the ceiling, and leaves the walls as entered', () => {
    const form = walk('12L 10L 145"L 10L');
    expect(areas(form).ceiling).toBeCloseTo((145 * 120) / 144, 4);
    expect(areas(form).walls).toBeCloseTo(((144 + 145 + 240) * 96) / 144, 6);
    expect(surfaces(form).Ceiling.outline).toBeUndefined();
  });

  it('leaves out a partition that comes after it has closed', () => {
    expect(areas(walk('12L 10L 12L 10L 6L'))).toMatchObject({ ceiling: 120, walls: 400 });
  });

  it.each([
    ['walls.3.length', walk('12L 10L 11L 10L'), "doesn't close: it is off by 1' along Wall 1 and Wall 3"],
    ['walls.3.length', walk('12R 6R 4R 10L 5L', { ceilingShape: 'none' }), 'Wall 4 crosses Wall 1'],
    [
      'vaults.0.length',
      walk(L_SHAPE, { vaults: [{ wall: '3', length: '19' }] }),
      "18' that is clear from Wall 3",
    ],
    [
      'vaults.1.wall',
      walk(L_SHAPE, { vaults: [{ wall: '6' }, { wall: '1' }] }),
      'Wall 1 is under another vault',
    ],
    ['walls.1.length', walk('12L 12000L 12L 10L'), "at most 1000'"],
    ['walls', walk(Array(41).fill('4L').join(' ')), 'Wall 41 is one too many: at most 40'],
    ['walls.0.rise', { mode: 'walls', walls: [{ length: '9', shape: 'gable' }] }, 'Gable rise is needed'],
  ])('is refused at %s', (path, form, words) => {
    expect(run(form).errors).toEqual([{ path, message: expect.stringContaining(words) }]);
  });

  it('need not close or keep clear of itself while it is a plain list of walls', () => {
    expect(run(walk('12L 6L 4L 10L 5L', { ceilingShape: 'none', waste: '0' })).results.goldText).toBe('10');
  });
});

describe('a ceiling that follows raked walls', () => {
  const raked = (form, rakes) => ({
    ...form,
    walls: form.walls.map((wall, at) => ({
      ...wall,
      ...(rakes[at] && { shape: 'raked', rightHeight: rakes[at] }),
    })),
  });

  it("is as long as a stairwell's slope", () => {
    // It rises 9' in 12', so it is 15' long.
    const stairwell = raked(walk('12L 3L 12L 3L'), { 0: '17', 2: '17' });
    expect(areas(stairwell).ceiling).toBe(45);
    expect(surfaces(stairwell)['Sloped ceiling']).toMatchObject({ length: 180 * 16, left: 36 * 16 });
    expect(run(stairwell).results.notes).toContainEqual(
      expect.stringContaining('slopes with the top of Wall 1'),
    );
  });

  it('covers an L under a shed roof', () => {
    // 7 1/2' in 18' is a 5-12-13.
    const shed = raked(walk(L_SHAPE), { 1: `15' 6"` });
    expect(areas(shed).ceiling).toBe((360 * 13) / 12);
    expect(surfaces(shed)['Sloped ceiling']).toMatchObject({ length: 288 * 16, left: 234 * 16 });
    expect(run(shed).warnings).toEqual([]);
  });

  it('stays flat, and says so, beside a rake that runs only part of the way, or a gable with no vault', () => {
    const partly = raked(walk(L_SHAPE), { 3: '10' });
    expect(areas(partly).ceiling).toBe(360);
    expect(run(partly).warnings).toEqual([expect.stringContaining('Wall 4 is raked')]);
    const gabled = walk(L_SHAPE);
    Object.assign(gabled.walls[5], { shape: 'gable', rise: '4' });
    expect(run(gabled).warnings).toEqual([expect.stringContaining('Wall 6 is a gable')]);
  });
});

describe('a vault', () => {
  const vaulted = (more) => walk(L_SHAPE, { vaults: [{ wall: '6', rise: `2' 6"` }], ...more });

  it('stands beside a flat, with a gable at one end and a triangle to hang at the other', () => {
    // Rafters of 6' 6" on a 5-12-13 for 24', and 12' × 6' flat. Each triangle is 15 sq ft.
    expect(areas(vaulted())).toMatchObject({ ceiling: 2 * 6.5 * 24 + 72, walls: 84 * 8 + 30 });
    expect(surfaces(vaulted())).toMatchObject({
      Ceiling: { length: 144 * 16, left: 72 * 16 },
      'Vault end': { length: 144 * 16, left: 0, peak: 30 * 16 },
      'Wall 6': { peak: 126 * 16 },
    });
  });

  it("lifts its gable with the room's height", () => {
    expect(surfaces(vaulted({ height: '9' }))['Wall 6']).toMatchObject({ left: 108 * 16, peak: 138 * 16 });
  });

  it('and the flats left beside it cover the floor exactly', () => {
    const rooms = [
      L_SHAPE,
      '30L 20L 10L 10R 10R 10L 10L 20L',
      '10L 8R 8L 10L 26L 10L 8R 8L',
      '12L 9l 4.2426l 9L 12L',
    ];
    const vault = fc.record({
      wall: fc.integer({ min: 1, max: 8 }).map(String),
      length: fc.constantFrom('', '', '4'),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...rooms),
        fc.array(vault, { minLength: 1, maxLength: 3 }),
        (sides, wanted) => {
          const { flats, vaults } = ceilingsOf(jobFrom(walk(sides, { vaults: wanted })));
          const floor = [
            ...flats.map(({ area }) => area),
            ...vaults.map(({ length, width }) => length.mul(width).div(144)),
          ];
          expect(floor.reduce((total, area) => total + area.valueOf(), 0)).toBeCloseTo(
            areas(walk(sides)).ceiling,
            1,
          );
        },
      ),
      { seed: 2, numRuns: 200 },
    );
  });
});

describe('extras', () => {
  const added = (extra) => areas({ ...BATH, extras: [extra] }).net - areas(BATH).net;

  it('give a closet four walls and a ceiling, and a soffit its face, underside and bead', () => {
    expect(added({ kind: 'closet', length: '6', depth: '2' })).toBe(140);
    const soffit = { kind: 'soffit', length: '12', depth: '18"', drop: '12' };
    expect(added(soffit)).toBe(30);
    expect(amounts({ ...BATH, extras: [soffit] })['corner-bead:8']).toBe('2');
  });

  it("swap a tub surround's area for backer", () => {
    // 208 sq ft of wall, of which (5' + 2 × 2' 6") × 5' is the surround.
    const form = { ...BATH, extras: [TUB] };
    expect(amounts(form)).toMatchObject({
      'board:regular:4x8': '79/16',
      'board:backer:3x5': '10/3',
      'backer-screws': '100',
    });
    const tub = { label: 'Tub', y0: 0, y1: 76 * 16 };
    expect(surfaces(form)).toMatchObject({
      'Wall 1': { openings: [{ ...tub, x0: 0, x1: 30 * 16 }] },
      'Wall 2': { openings: [{ ...tub, x0: 0, x1: 60 * 16 }] },
      'Wall 3': { openings: [{ ...tub, x0: 66 * 16, x1: 96 * 16 }] },
    });
  });

  it('take a window in the surround off the backer, and only its top off the wall', () => {
    // Of a 2' × 3' window with its sill at 4' 4", 2' is in the surround.
    const window = { kind: 'window', wall: '2', position: '1', width: '2', height: '3', sill: `4' 4"` };
    expect(amounts({ ...BATH, extras: [TUB], openings: [window] })).toMatchObject({
      'board:regular:4x8': '39/8',
      'board:backer:3x5': '46/15',
    });
  });

  it('refuse two surrounds in one place, and order the backer for one that has no wall around it', () => {
    expect(run({ ...BATH, extras: [TUB, TUB] }).errors).toMatchObject([{ path: 'extras.1.wall' }]);
    expect(amounts({ mode: 'area', wallArea: '0', waste: '0', extras: [TUB] })['board:backer:3x5']).toBe(
      '10/3',
    );
  });

  it('refuse a tub that is longer than its wall', () => {
    expect(run({ ...BATH, extras: [{ ...TUB, length: '6', wall: '2' }] }).errors[0].message).toContain(
      'Wall 2',
    );
  });
});

describe('board', () => {
  it("may be a wall's own, or none", () => {
    const walls = [
      { length: '8' },
      { length: '12', board: 'typeX', sheet: '4x12' },
      { length: '20', board: 'none' },
    ];
    const form = { mode: 'walls', waste: '0', walls, openings: [{ wall: '2', width: '4', height: '6' }] };
    expect(amounts(form)).toMatchObject({ 'board:regular:4x8': '2', 'board:typeX:4x12': '3/2' });
    expect(Object.keys(surfaces(form))).toEqual(['Wall 1', 'Wall 2']);
  });

  it.each([
    [{ sheet: '4x9', height: '9' }, true],
    [{ sheet: '4x9', height: '9', hang: 'across' }, false],
    [{ sheet: '4x9', height: '10' }, false],
    [{ sheet: '4x10', height: '8' }, false],
    [{ sheet: '4x8', hang: 'upright' }, true],
  ])('with %j is stood up: %s', (choices, standUp) => {
    expect(surfaces({ ...BATH, ...choices })['Wall 1'].standUp).toBe(standUp);
  });

  it('in mixed lengths is the plan and the extra sheets, with no waste', () => {
    const form = {
      mode: 'walls',
      walls: [{ length: '12' }, { length: '8' }],
      sheet: 'mixed',
      stock: '8,12',
      waste: '30',
    };
    const { primaryQty, results } = run({ ...form, extraSheets: '1' });
    expect(primaryQty).toBe(5);
    expect(results.materials.reduce((total, { planned = 0 }) => total + planned, 0)).toBe(4);
  });

  it.each([
    [{ mode: 'area', wallArea: '99', sheet: 'mixed' }, 'Mixed lengths need the walls'],
    [{ ...BATH, sheet: 'mixed', stock: '8,11' }, 'no sheet of "11"'],
    [{ ...BATH, sheet: 'mixed', stock: ' ' }, 'Tick at least one'],
    [{ ...BATH, sheet: '3x5' }, "doesn't come in 3×5"],
    [{ mode: 'tally' }, 'at least one sheet'],
  ])('is refused for %j', (form, words) => {
    expect(run(form).errors[0].message).toContain(words);
  });

  it("is read from the yard's list however that is written", () => {
    expect(readStock(`12', 4 x 8; 54"×12' 10 ft`)).toMatchObject({
      sizes: ['4x8', '4x10', '4x12', '54x12'],
      unknown: [],
    });
  });

  it('is ordered just as it was tallied', () => {
    const tally = [
      { sheet: '4x12', count: '20' },
      { board: 'typeX', sheet: '4x10', count: '1' },
    ];
    // 1,000 sq ft in all.
    expect(amounts({ mode: 'tally', tally })).toMatchObject({
      'board:regular:4x12': '20',
      'board:typeX:4x10': '1',
      'joint-tape:250': '37/25',
    });
  });
});

it.each([
  ['0', undefined, undefined],
  ['3', '37/25', '5/3'],
  ['4', '37/25', '20/9'],
  ['5', '37/25', '10/3'],
])('finish level %s sets the tape and compound', (finish, tape, compound) => {
  const bought = amounts({ mode: 'area', wallArea: '1000', finish });
  expect([bought['joint-tape:250'], bought['joint-compound:4.5']]).toEqual([tape, compound]);
});

it('says so when a garage under rooms has no ceiling in its order', () => {
  expect(run({ ...BATH, use: 'garageUnder' }).warnings).toEqual([expect.stringContaining('has no ceiling')]);
});

it('names a length that a sum left uneven as a tape reads it', () => {
  const wall = { mode: 'walls', 'walls.0.length': "10' ÷ 7" };
  const door = {
    'openings.0.wall': 1,
    'openings.0.width': 1,
    'openings.0.height': 2,
    'openings.0.position': 1,
  };
  expect(calculate('drywall', { ...wall, ...door }).errors[0].message).toContain(`1' 5 1/8" long`);
});
