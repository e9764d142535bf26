import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { fillForm, withChanges } from './form';
import { mergeForms } from './merge';

const wall = (length, serial = '') => ({ length, serial });
const door = (width, at = '1') => ({ width, height: '7', wall: at });
const ROOM = { mode: 'walls', walls: [wall('10'), wall('11'), wall('12')], openings: [door('2'), door('3')] };

function merge(mine, theirs, base = ROOM) {
  const filled = (changes) => fillForm(DRYWALL_FIELDS, withChanges(base, changes), INSTALLED_SETTINGS);
  const { form, clashes } = mergeForms(DRYWALL_FIELDS, {
    base: filled({}),
    mine: filled(mine),
    theirs: filled(theirs),
  });
  return { form, lengths: form.walls.map(({ length }) => length), clashes: clashes.map(({ path }) => path) };
}

it('keeps changes to different walls, and to different fields of one wall', () => {
  const { form, lengths, clashes } = merge(
    { 'walls.0.length': '20', 'walls.3.length': '5' },
    { 'walls.0.height': '4', 'walls.2.length': '30' },
  );
  expect([lengths, form.walls[0].height, clashes]).toEqual([['20', '11', '30', '5'], '4', []]);
});

it('names the one field that both changed, unless they agree', () => {
  expect(
    merge({ 'walls.1.length': '20', height: '9' }, { 'walls.1.length': '21', height: '9' }),
  ).toMatchObject({
    lengths: ['10', '20', '12'],
    clashes: ['walls.1.length'],
  });
});

it('keeps a change to a wall before one that was removed', () => {
  expect(merge({ walls: [wall('10'), wall('12', '2')] }, { 'walls.0.length': '9' })).toMatchObject({
    lengths: ['9', '12'],
    clashes: [],
  });
});

it.each([
  [
    'a wall that has moved up',
    { walls: [wall('11', '1'), wall('12')] },
    { 'walls.1.height': '4' },
    ['walls'],
  ],
  ['a removed wall', { walls: [wall('10'), wall('11')] }, { 'walls.2.height': '4' }, ['walls']],
  ['a wall that both added', { 'walls.3.length': '5' }, { 'walls.3.length': '6' }, ['walls']],
  [
    'an opening that has moved up',
    { openings: [door('3'), door('4')] },
    { 'openings.0.sill': '1' },
    ['openings'],
  ],
  [
    'a door in a renumbered wall',
    { walls: [wall('11', '1'), wall('12')] },
    { openings: [...ROOM.openings, door('4', '2')] },
    ['walls', 'openings'],
  ],
  [
    'a wall, when the room is now measured by area',
    { mode: 'area' },
    { 'walls.0.length': '9' },
    ['mode', 'walls'],
  ],
])('asks, from either side, about %s', (_, one, other, clashes) => {
  expect([merge(one, other).clashes, merge(other, one).clashes]).toEqual([clashes, clashes]);
});
