import cases from '@/fixtures/drywall-repairs.json';
import { fillForm, withChanges } from '@/lib/forms/form';
import { roomAreas } from '@/lib/room/areas';
import { INSTALLED_SETTINGS } from '@/lib/settings';
import { calculate, shownText } from '@/testing/calculate';

import { drywall } from '.';
import { asFloodCut } from './flood-cut';
import { withPatch } from './patches';
import { surfacesOf } from './surfaces';
import { measureRoom } from './takeoff';
import { jobFrom } from './testing/forms';

const run = (form) => drywall.run('drywall', form, INSTALLED_SETTINGS);
const filled = (form) => fillForm(drywall.fields, form, INSTALLED_SETTINGS);
const net = (form) => measureRoom(jobFrom(form)).net.valueOf();
const amount = (form, id) => run(form).results.materials.find((line) => line.id === id)?.amount;

const ROOM = { length: '15', width: '12' };
const DOOR = { kind: 'door', width: '3', height: '7', position: '1' };
const WINDOW = { kind: 'window', width: '3', height: '4', sill: '3', position: '6' };

it.each(cases)('passes the case $fields', ({ fields, primary, shows }) => {
  const outcome = calculate('drywall', fields);
  expect(outcome.results.goldText).toBe(primary);
  for (const value of shows) expect(shownText(outcome)).toContain(value);
});

describe('a flood cut', () => {
  const raked = { length: '12', height: '1', shape: 'raked', rightHeight: '5' };
  it.each([
    ['counted openings', { ...ROOM, cutHeight: '4', doors: '2', windows: '1' }, 216 - 24 - 3.75],
    ['measured openings', { ...ROOM, cutHeight: '4', openings: [DOOR, WINDOW] }, 216 - 12 - 3],
    [
      'a perimeter',
      { mode: 'perimeter', perimeter: '54', cutHeight: '2', openings: [DOOR, WINDOW] },
      108 - 6,
    ],
    [
      'a closet',
      { ...ROOM, cutHeight: '2', extras: [{ kind: 'closet', length: '6', depth: '2' }] },
      108 + 32 + 12,
    ],
    ['a vault, whose gables it leaves', { ...ROOM, cutHeight: '2', ceiling: 'yes', rise: '8' }, 108 + 300],
    ['a wall that rises through it', { mode: 'walls', walls: [raked], cutHeight: '2' }, 3 * 1.5 + 9 * 2],
    ['walls lower than itself', { ...ROOM, height: '3', cutHeight: '4' }, 162],
  ])('takes the walls below it, with %s', (_name, form, area) => expect(net(form)).toBe(area));

  it('is planned as low walls, and leaves the room whole for paint', () => {
    const room = jobFrom({ ...ROOM, cutHeight: '2', openings: [DOOR, WINDOW] });
    const [first] = surfacesOf(room);
    expect([first.left, first.right, first.openings.map(({ y1 }) => y1)]).toEqual([384, 384, [384]]);
    expect(roomAreas(room).net.valueOf()).toBe(432 - 21 - 12);
  });

  it('is taped along the whole cut', () => {
    // 54' of cut, four 2' corners, and 6.75 butt joints of 2', from a 250 ft roll.
    expect(amount({ ...ROOM, cutHeight: '2' }, 'joint-tape:250')).toBe('151/500');
  });

  it("cuts four corners' bead from one stick", () => {
    expect(amount({ ...ROOM, height: '10', cutHeight: '2', corners: '4' }, 'corner-bead:8')).toBe('1');
  });

  it.each([
    { ...ROOM, height: '2' },
    { mode: 'perimeter', perimeter: '54', height: '2' },
    { mode: 'walls', walls: ['15', '12', '15', '12'].map((length) => ({ length, height: '24"' })) },
  ])('is offered for walls lower than their doors: %j', (walls) => {
    const form = { ...walls, doors: '2' };
    expect(net(form)).toBe(66);
    const mended = withChanges(form, asFloodCut(filled(form)).changes);
    expect(net(mended)).toBe(96);
    expect(run(mended).results.sentence).toContain("96 sq ft, walls only, up to a 2' flood cut");
    expect(asFloodCut(filled(mended))).toBeNull();
  });

  it('is not offered for a knee wall, or with nothing counted', () => {
    const walls = [{ length: '12', height: '3' }, { length: '12' }];
    expect(asFloodCut(filled({ mode: 'walls', walls, doors: '1' }))).toBeNull();
    expect(asFloodCut(filled({ ...ROOM, height: '2' }))).toBeNull();
  });
});

describe('patches', () => {
  const alone = (width, height, count) => withChanges({}, withPatch(filled({}), { width, height, count }));

  it.each([
    ['1', '1', '6', 1],
    // 45 sq ft, but a sheet gives only one.
    ['3', '5', '3', 3],
    ['3', '3', '5', 3],
    // 64 sq ft and its 10%.
    ['4', '4', '4', 3],
    ['6', '10', '1', 3],
  ])("of %s' by %s', %s of them, take %i sheets", (width, height, count, sheets) => {
    expect(run(alone(width, height, count)).primaryQty).toBe(sheets);
  });

  it('are taped along every edge, and say what they are', () => {
    const form = alone('1', '1', '10');
    // 40 ft of a 250 ft roll.
    expect(amount(form, 'joint-tape:250')).toBe('4/25');
    expect(run(form).results.sentence).toBe('1/2" regular 4×8 for 10 patches, 10 sq ft, with 10% waste.');
    expect(drywall.summarise(form)).toBe('10 patches');
  });

  it('add to a room, in a board of their own, and take none of its doors', () => {
    const form = {
      ...ROOM,
      doors: '1',
      sheet: 'mixed',
      patches: [{ width: '3', height: '5', count: '2', board: 'typeX', sheet: '4x8' }],
    };
    expect(net(form)).toBe(432 - 21 + 30);
    expect(amount(form, 'board:typeX:4x8')).toBe('2');
  });
});

describe('a wrapped opening', () => {
  it('adds bead and returns when it is counted', () => {
    const form = { ...ROOM, doors: '2', windows: '2', wrappedDoors: '1', wrapWindows: 'yes' };
    // Jambs of 7' and a head of 3', and two windows of 4' by 3' 9": 48' of return, 4 1/2" deep.
    expect(net(form)).toBe(432 - 72 + 18);
    // A stick for each door jamb, two for each window, and one for the head.
    expect(amount(form, 'corner-bead:8')).toBe('7');
    expect(run({ ...form, wrappedDoors: '3' }).errors[0].path).toBe('wrappedDoors');
  });

  it('takes bead on both faces of a partition, and its returns once', () => {
    const form = {
      mode: 'walls',
      returnDepth: '6',
      walls: [{ length: '12', bothFaces: 'yes' }],
      openings: [{ ...DOOR, width: '4', wrapped: 'yes' }],
    };
    expect(net(form)).toBe(2 * (96 - 28) + 9);
    expect(amount(form, 'corner-bead:8')).toBe('5');
  });

  it("is ripped from the plan's scrap while that lasts", () => {
    const wall = {
      mode: 'walls',
      walls: [{ length: '12' }],
      sheet: 'mixed',
      windows: '1',
      wrapWindows: 'yes',
    };
    // Two 12s cover the wall, and leave a cut-out of 15 sq ft for 5.8 of returns, or for 15.5.
    expect(run(wall).primaryQty).toBe(2);
    expect(run({ ...wall, returnDepth: '12' }).primaryQty).toBe(3);
  });
});

describe('the result', () => {
  it('gives the perimeter and the floor, and says when there is no ceiling', () => {
    const text = shownText(run(ROOM));
    for (const words of ['432 sq ft, walls only,', "Perimeter: 54'", 'Floor area: 180 sq ft'])
      expect(text).toContain(words);
    expect(shownText(run({ ...ROOM, ceiling: 'yes' }))).not.toContain('walls only');
  });

  it('orders screws by the box', () => {
    // 4,000 sq ft at 28 to a sheet is 3,500 screws, or 14.7 lb.
    const form = { mode: 'area', wallArea: '4000' };
    expect(shownText(run(form))).toContain('Screws, 1 1/4", 5 lb: 3 boxes (3,500 screws)');
    expect(shownText(run({ ...form, screwBox: '25' }))).toContain('25 lb: 1 box');
  });

  it.each([
    // 1/4" of board, 1/2" of old wall and 5/8" into the stud are 1 3/8".
    ['quarter', '1 5/8"', 538],
    ['threeEighths', '1 1/4"', 628],
    ['thickMoisture', '1 5/8"', 986],
  ])('knows the screws and weight of %s board', (board, screw, pounds) => {
    // 14 sheets are 448 sq ft.
    const text = shownText(run({ ...ROOM, board, waste: '0' }));
    expect(text).toContain(`Screws, ${screw}`);
    expect(text).toContain(`Weight of the board: ${pounds} lb`);
  });

  it('takes two layers of 1/4" board to be on bare framing', () => {
    const text = shownText(run({ ...ROOM, board: 'quarter', layers: '2' }));
    expect(text.match(/Screws, [^,]+/g)).toEqual(['Screws, 1 1/4"', 'Screws, 1 5/8"']);
    expect(text).not.toContain('old plaster');
  });

  it('warns of 3/8" board on 24" framing, and orders thin board only in sizes that are made', () => {
    expect(run({ ...ROOM, board: 'threeEighths', framing: '24' }).warnings).toHaveLength(1);
    expect(run({ ...ROOM, board: 'quarter', sheet: '54x12' }).errors[0].path).toBe('sheet');
    const lid = { ...ROOM, ceiling: 'yes', ceilingBoard: 'quarter', sheet: '54x12', waste: '0' };
    expect(amount(lid, 'board:quarter:4x8')).toBe('45/8');
  });
});
