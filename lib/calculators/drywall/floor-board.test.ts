import fc from 'fast-check';

import { roomForm } from '@/lib/projects/floor-choices';
import { calculate } from '@/testing/calculate';

import { coveringsOf } from './coverings';
import { FLOOR_BOARD, FLOOR_FIELDS, floorOptions, lostChoices } from './floor-board';
import { habitsText, houseForm, quickRoomForm, ROOM_KINDS } from './quick-room';
import { roomOf } from './room-plan';

const UPSTAIRS = { ceilingBoard: 'typeX', ceilingFraming: '24' };
const SIZE = { length: 10, width: 8, height: 8 };
const room = (fields = {}) => roomForm(calculate('drywall', { ...SIZE, ceiling: 'yes', ...fields }));
const kind = (title) => ROOM_KINDS.find((each) => (each.title ?? each.label) === title);
const plain = (text) => text.replaceAll('\u00a0', ' ');

/** What the order is worked from. */
function hung(form) {
  const input = roomOf(calculate('drywall', { ...form, ...SIZE }));
  const { walls, ceiling } = coveringsOf(input);
  return [
    ...[walls, ceiling].map(({ layers, type, spacing }) => `${layers} ${type} ${spacing}`),
    input.finish,
  ];
}

test.each([
  ['Bedroom', UPSTAIRS, ['1 regular 16', '1 typeX 24', '4']],
  ['Bath', UPSTAIRS, ['1 moisture 16', '1 typeX 24', '4']],
  ['Bath', { board: 'typeX', finish: '5' }, ['1 thickMoisture 16', '1 thickMoisture 16', '5']],
  ['Garage', { board: 'lightweight' }, ['1 lightweight 16', '1 lightweight 16', '4']],
  ['Garage under rooms', { ceilingBoard: 'ceiling' }, ['1 regular 16', '1 typeX 16', '4']],
  ['Office', { board: 'from a later release', layers: '2' }, ['2 regular 16', '2 regular 16', '4']],
])('a %s on a floor of %j', (title, floor, expected) => {
  expect(hung(quickRoomForm(kind(title), {}, floor))).toEqual(expected);
});

test('the last room passes on its habits, in words, and none of its board', () => {
  const own = { board: 'lightweight', ceilingBoard: 'typeX', framing: 24, layers: 2, finish: 0, doors: 1 };
  const last = calculate('drywall', { ...SIZE, height: 9, ceiling: 'yes', sheet: '4x12', ...own });
  const kitchen = quickRoomForm(kind('Kitchen'), houseForm(last), {});
  expect(kitchen).toMatchObject({ height: "9'", sheet: '4x12', ceiling: 'yes' });
  expect(Object.keys(kitchen).filter((name) => name in own)).toEqual([]);
  expect(habitsText(houseForm(last), last.settings)).toBe('Sheet: 4×12');
});

test('a room follows its floor in all but what was chosen for it', () => {
  const to = { board: 'lightweight', ceilingBoard: 'ceiling', finish: '5' };
  const moved = (fields) => hung({ ...room(fields), ...FLOOR_BOARD.follow(room(fields), {}, to) });
  expect(moved({})).toEqual(['1 lightweight 16', '1 ceiling 16', '5']);
  expect(moved({ finish: 0 })).toEqual(['1 lightweight 16', '1 ceiling 16', '0']);
  // Its lid is Type X through "As walls", and as much its own as the walls are.
  expect(moved({ board: 'typeX' })).toEqual(['1 typeX 16', '1 typeX 16', '5']);
  expect(moved({ use: 'bath', board: 'moisture' })).toEqual(['1 moisture 16', '1 ceiling 16', '5']);
  expect(moved({ use: 'garageUnder', ceilingBoard: 'typeX' })).toEqual([
    '1 lightweight 16',
    '1 typeX 16',
    '5',
  ]);
});

test('a room is the same whether its floor was set before or after it was measured', () => {
  const anyFloor = fc.record(
    Object.fromEntries(
      FLOOR_FIELDS.map((name) => [name, fc.constantFrom(...floorOptions(name).map(({ value }) => value))]),
    ),
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.constantFrom(...ROOM_KINDS), anyFloor, anyFloor, (each, from, to) => {
      const first = room({ ...quickRoomForm(each, {}, from), ...SIZE });
      expect(hung({ ...first, ...FLOOR_BOARD.follow(first, from, to) })).toEqual(
        hung(quickRoomForm(each, {}, to)),
      );
    }),
    { seed: 25, numRuns: 150 },
  );
});

test('the words say the floor, and only how a room departs from it', () => {
  const unlike = (fields, floor = UPSTAIRS) => plain(FLOOR_BOARD.departures(room(fields), floor));
  expect(plain(FLOOR_BOARD.floorWords({}))).toBe('1/2" regular walls and lids on 16", level 4');
  expect(plain(FLOOR_BOARD.floorWords(UPSTAIRS))).toBe(
    '1/2" regular walls on 16", 5/8" Type X lids on 24", level 4',
  );
  expect(unlike(UPSTAIRS)).toBe('');
  expect(unlike({ ceiling: 'no' })).toBe('');
  expect(unlike({ ...UPSTAIRS, board: 'moisture', finish: 2 })).toBe(
    '1/2" moisture-resistant walls, level 2',
  );
  expect(unlike({ layers: 2 }, {})).toBe('2-layer walls and lid');
  expect(unlike({}, { layers: '2', ceilingLayers: '1' })).toBe('1-layer walls');
  expect(lostChoices(room({ board: 'moisture', finish: 2 }), {}, { ceilingBoard: 'typeX' })).toBe(
    '1/2" moisture-resistant lid',
  );
});
