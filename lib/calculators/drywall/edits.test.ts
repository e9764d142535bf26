import { fillForm, withChanges } from '@/lib/forms/form';
import { removeItem } from '@/lib/forms/list-edits';
import { roomToWalls, withCeilingShape } from '@/lib/room/edits';
import { centredPosition, measureCounted, OPENING_PRESETS } from '@/lib/room/opening-edits';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { drywall } from '.';
import { duplicateWall } from './edits';
import { surfacesOf } from './surfaces';
import { jobFrom } from './testing/forms';

const filled = (form) => fillForm(drywall.fields, form, INSTALLED_SETTINGS);
const edited = (form, edit, ...rest) => withChanges(form, edit(filled(form), ...rest));
const results = (form) => drywall.run('drywall', form, INSTALLED_SETTINGS).results;

const ROOM = { length: `14' 3"`, width: "11'", height: "9'", doors: '1', windows: '2' };
const WALLS = {
  mode: 'walls',
  walls: [{ length: '10' }, { name: 'North', length: '11' }, { length: '12' }],
  openings: ['1', '2', '3'].map((wall) => ({ wall, width: wall, height: '4' })),
};
const places = ({ openings }) => openings.map(({ wall, width }) => `${width} on ${wall}`);

it.each([{}, { ceiling: 'yes' }, { ceiling: 'yes', rise: `3' 7"` }, { rise: "4'" }])(
  'a room with %j gives the same answer as its four walls',
  (more) => {
    const walls = edited({ ...ROOM, ...more }, roomToWalls);
    expect([walls.mode, walls.walls.length]).toEqual(['walls', 4]);
    expect(results(walls)).toEqual(results({ ...ROOM, ...more }));
  },
);

it('removing a wall takes its openings, and keeps the others on their walls', () => {
  expect(places(edited(WALLS, (form) => removeItem(drywall.fields, form, 'walls', 1).changes))).toEqual([
    '1 on 1',
    '3 on 2',
  ]);
});

it('duplicating a wall copies its openings', () => {
  const form = edited(WALLS, duplicateWall, 1);
  expect(form.walls[3]).toMatchObject({ name: 'North copy', length: '11' });
  expect(places(form)).toEqual(['1 on 1', '2 on 2', '3 on 3', '2 on 4']);
});

it('counted openings become measured ones of the same area, up to the limit', () => {
  const form = edited(ROOM, measureCounted);
  expect([form.doors, form.windows, form.openings.length]).toEqual(['0', '0', 3]);
  expect(results(form)).toEqual(results(ROOM));
  expect(edited({ ...ROOM, doors: '99' }, measureCounted)).toMatchObject({ doors: '0', windows: '1' });
});

it('centres an opening on its own wall', () => {
  expect(centredPosition(filled(ROOM), { wall: '2', width: "3'" })).toBe("4'");
  expect(centredPosition(filled(ROOM), { wall: '2', width: "16'" })).toBeNull();
});

it.each(OPENING_PRESETS)("$label fits an 8' wall with no warning", ({ opening }) => {
  const form = { length: '20', width: '20', openings: [{ ...opening, position: '1' }] };
  expect(drywall.run('drywall', form, INSTALLED_SETTINGS).warnings).toEqual([]);
});

describe('a surface keeps its id, and so its ticks,', () => {
  const whole = filled({
    mode: 'walls',
    walls: ['North', 'East', 'South'].map((name) => ({ name, length: '12' })),
    extras: [
      { kind: 'tub', name: 'Tub', length: '5', depth: '30"', wall: '1' },
      { kind: 'closet', name: 'Linen', length: '3', depth: '2' },
    ],
  });
  const ids = (form) => Object.fromEntries(surfacesOf(jobFrom(form)).map(({ name, id }) => [name, id]));
  const { changes, putBack } = removeItem(drywall.fields, whole, 'walls', 0);
  const less = { ...whole, ...changes };

  it('when a wall before it is removed, with its tub', () => {
    expect(Object.keys(ids(less))).toEqual(expect.arrayContaining(['East', 'South', 'Linen, back']));
    expect(ids(whole)).toMatchObject(ids(less));
  });

  it('and shares it with no copy', () => {
    const copied = ids({ ...less, ...duplicateWall(less, 0) });
    expect(copied).toMatchObject(ids(less));
    expect(new Set(Object.values(copied)).size).toBe(Object.keys(ids(less)).length + 1);
  });

  it('and Undo leaves the room just as it was', () => {
    expect({ ...less, ...putBack(less) }).toEqual(whole);
  });
});

it('vaults a ceiling that follows a gable', () => {
  const walls = [
    { length: '20' },
    { length: '16', shape: 'gable', rise: '6' },
    { length: '20' },
    { length: '16' },
  ];
  const room = edited({ mode: 'walls', walls }, withCeilingShape, 'outline');
  // Each slope is 20' by √(8² + 6²), where a flat ceiling would be 320 sq ft.
  expect(results(room).sections.at(-1).rows).toContainEqual({ label: 'Ceiling', value: '400 sq ft' });
  expect(edited({ ...room, vaults: [] }, withCeilingShape, 'outline').vaults).toEqual([]);
});
