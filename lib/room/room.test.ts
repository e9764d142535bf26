import { fillForm, withChanges } from '@/lib/forms/form';
import { removeItem } from '@/lib/forms/list-edits';
import { readForm } from '@/lib/forms/read-form';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { floorAreaOf, perimeterOf, roomAreas } from './areas';
import { checkRoom } from './check-room';
import { followingTheRoom, roomToWalls, withCeilingShape } from './edits';
import { ROOM_FIELDS } from './fields';
import { followWalls } from './following';
import { measureCounted } from './opening-edits';
import { roomSurfaces } from './surfaces';
import { wallsOf } from './walls';
import { wrappedEdges } from './wraps';

const filled = (form) => fillForm(ROOM_FIELDS, form, INSTALLED_SETTINGS);
function roomOf(form) {
  const { input, errors } = readForm(ROOM_FIELDS, form, INSTALLED_SETTINGS);
  expect(errors).toEqual([]);
  return input;
}
const areas = (form) => {
  const { walls, ceiling, net } = roomAreas(roomOf(form));
  return [walls, ceiling, net].map(Number);
};
const faults = (form) => checkRoom(roomOf(form)).map(({ path }) => path);
const split = (form) => withChanges(form, roomToWalls(filled(form)));
/** Each edit in turn, with what follows from it. */
const mend = (start, ...edits) =>
  edits.reduce((before, changes) => {
    const after = withChanges(before, changes);
    return withChanges(after, followWalls(filled(before), filled(after)));
  }, start);

const L_SHAPE = [
  [24, 'right'],
  [18, 'right'],
  [12, 'right'],
  [6, 'left'],
  [12, 'right'],
  [12, 'right'],
].map(([length, turn]) => ({ length: String(length), turn }));
const TUB = { kind: 'tub', length: '5', depth: '30"' };
const DOOR = { kind: 'door', width: '30"', height: '80"' };

it.each([
  [{ length: '12', width: '10' }, 44, 120],
  [{ mode: 'walls', walls: [...L_SHAPE, { length: '6' }] }, 84, 360],
  [{ mode: 'walls', walls: L_SHAPE.slice(0, 2) }, 42, undefined],
  [{ mode: 'perimeter', perimeter: '60', ceilingArea: '200' }, 60, 200],
  [{ mode: 'area', wallArea: '400' }, undefined, undefined],
])('gives the perimeter and floor of %j', (form, feet, floor) => {
  const room = roomOf(form);
  expect([perimeterOf(room)?.div(12).valueOf(), floorAreaOf(room)?.valueOf()]).toEqual([feet, floor]);
});

it("leaves a tub's surround and the openings out of a room's areas", () => {
  expect(areas({ length: '8', width: '5', ceiling: 'yes', doors: '1', extras: [TUB] })).toEqual([
    158, 40, 177,
  ]);
});

describe('a stairwell', () => {
  const STAIR = { length: '12', width: `3' 6"`, ceiling: 'yes', use: 'stairwell' };

  it('has a level lid over two walls that slope at the bottom, split or not', () => {
    // Sides of 8' to 17', and ends of 8' and 17'.
    const walls = 2 * 12 * 12.5 + 3.5 * 25;
    expect(areas(STAIR)).toEqual([walls, 42, walls + 42]);
    expect(areas({ ...split(STAIR), ceilingShape: 'outline' })).toEqual([walls, 42, walls + 42]);
    expect(roomSurfaces(roomOf(split(STAIR)))).toEqual(roomSurfaces(roomOf(STAIR)));
    expect(followingTheRoom(split(STAIR)).height).toBe("8'");
  });

  it('meets each end wall at its own height', () => {
    const [first, , third] = roomSurfaces(roomOf({ ...STAIR, ceiling: 'no' }));
    const points = ({ corners }) => corners.map(({ x, y }) => [x / 12, y / 12].join());
    // Wall 2, at the top of the stair, is to the left of wall 1 and to the right of wall 3.
    expect(points(first)).toEqual(['0,9', '0,17', '12,17', '12,0']);
    expect(points(third)).toEqual(['0,0', '0,17', '12,17', '12,9']);
  });

  it('refuses a window that the stair runs through', () => {
    const window = { kind: 'window', width: '2', height: '3', position: '4' };
    expect(faults({ ...STAIR, openings: [{ ...window, sill: '5' }] })).toEqual(['openings.0.sill']);
    expect(faults({ ...STAIR, openings: [{ ...window, sill: '6' }] })).toEqual([]);
  });
});

describe('a ceiling follows its walls', () => {
  const ROOM = { length: '17', width: '13', ceiling: 'yes' };
  const ceiling = (form) => areas(form)[1];
  const peaks = (form) => wallsOf(roomOf(form)).map(({ middle }) => middle.valueOf() / 12);

  it('when they are lengthened or shortened after a split', () => {
    expect(ceiling(mend(split(ROOM), { 'walls.0.length': '21' }, { 'walls.2.length': '21' }))).toBe(273);
    expect(ceiling(mend(split(ROOM), { 'walls.3.length': '10' }, { 'walls.1.length': '10' }))).toBe(170);
  });

  it('after an open side is removed', () => {
    const open = mend(split(ROOM), removeItem(ROOM_FIELDS, filled(split(ROOM)), 'walls', 1).changes);
    expect(ceiling(mend(open, { 'walls.2.length': '15' }))).toBe(255);
  });

  it('into an L', () => {
    const begun = mend(
      split(ROOM),
      { 'walls.1.length': '7' },
      { 'walls.2.length': '5' },
      { 'walls.2.turn': 'right' },
      { 'walls.3.length': '6' },
    );
    expect(ceiling(mend(begun, { 'walls.4.length': '12' }, { 'walls.5.length': '13' }))).toBe(221 - 30);
  });

  it('but not when it was given a size of its own', () => {
    expect(ceiling(mend(split(ROOM), { ceilingLength: '10' }, { 'walls.0.length': '21' }))).toBe(130);
  });

  const gable = { length: '16', shape: 'gable', rise: "4'" };
  const walked = { mode: 'walls', walls: [{ length: '20' }, gable, { length: '20' }, gable] };
  const outlined = withChanges(walked, withCeilingShape(filled(walked), 'outline'));
  const vaulted = split({ length: '20', width: '16', ceiling: 'yes', rise: '4' });
  it.each([
    ['a gable under an outline', outlined, { 'walls.1.rise': '6' }],
    ['the far gable', outlined, { 'walls.3.rise': '6' }],
    ['the vault', outlined, { 'vaults.0.rise': '6' }],
    ['a peak', withChanges(outlined, { 'walls.1.rise': '', 'walls.1.peak': '12' }), { 'walls.1.peak': '14' }],
    ['a gable of a split room', vaulted, { 'walls.1.rise': '6' }],
    ['its ceiling', mend(vaulted, { 'walls.1.rise': '5' }), { ceilingRise: '6' }],
  ])('when the rise is mended on %s', (_name, form, changes) => {
    const mended = mend(form, changes);
    // Two slopes of 20' by 10'.
    expect([ceiling(mended), peaks(mended)]).toEqual([400, [8, 14, 8, 14]]);
  });

  it('and leaves a gable of its own span or height alone', () => {
    const dormer = mend(
      vaulted,
      { 'walls.4.length': '5', 'walls.4.shape': 'gable' },
      { 'walls.4.rise': '2' },
    );
    expect(peaks(dormer)).toEqual([8, 12, 8, 12, 10]);
    const form = mend(outlined, { 'walls.1.height': '7' }, { 'walls.1.rise': '5' });
    expect([form.vaults[0].rise, peaks(form)]).toEqual(["4'", [8, 12, 8, 12]]);
  });
});

describe('a door', () => {
  // The tub lies along wall 2, with an end at the left of wall 1 and at the right of wall 3.
  it.each([
    [{ ...DOOR, wall: '2', position: '1' }, ['openings.0.position']],
    [{ ...DOOR, wall: '2' }, ['openings.0.wall']],
    [{ ...DOOR, wall: '1', position: '29"' }, ['openings.0.position']],
    [{ ...DOOR, wall: '3', position: '5' }, ['openings.0.position']],
    [{ ...DOOR, wall: '1', position: '30"' }, []],
    [{ ...DOOR, wall: '1' }, []],
    [{ kind: 'window', width: '2', height: '2', sill: '5', wall: '2', position: '1' }, []],
  ])("can't stand in a tub: %j", (opening, paths) => {
    expect(faults({ length: '8', width: '5', extras: [TUB], openings: [opening] })).toEqual(paths);
  });

  const CLOSET = { length: '12', width: '10', extras: [{ kind: 'closet', length: '6', depth: '2' }] };
  const bifold = { kind: 'door', width: '4', height: '7', position: '1', closet: '1' };

  it("into a closet is cut from the room's wall and from the closet's front", () => {
    const form = { ...CLOSET, openings: [bifold] };
    expect(areas(form)).toEqual([352 + 128, 12, 492 - 56]);
    const front = roomSurfaces(roomOf(form)).find(({ id }) => id === 'closet:0:front');
    expect(front.openings.map(({ from }) => Number(from))).toEqual([12]);
    expect(removeItem(ROOM_FIELDS, filled(form), 'extras', 0).changes.openings).toEqual([]);
  });

  it.each([
    [[{ ...bifold, width: '7' }], 'openings.0.width'],
    [[{ ...bifold, closetPosition: '3' }], 'openings.0.closetPosition'],
    [[bifold, { ...bifold, position: '6' }], 'openings.1.closetPosition'],
    [[{ ...bifold, closet: '2' }], 'openings.0.closet'],
  ])('must fit the closet: %j', (openings, path) => expect(faults({ ...CLOSET, openings })).toEqual([path]));

  it('stays wrapped when it is located', () => {
    const form = {
      length: '12',
      width: '10',
      doors: '2',
      wrappedDoors: '1',
      windows: '1',
      wrapWindows: 'yes',
    };
    const located = withChanges(form, measureCounted(filled(form)));
    expect([wrappedEdges(roomOf(located)).length, faults(located)]).toEqual([3 + 4, []]);
  });
});
