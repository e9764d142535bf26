import { withChanges } from './form';
import { duplicateItem, removeItem } from './list-edits';

const list = (fields) => ({ kind: 'list', label: '', itemLabel: '', max: 9, fields });
const FIELDS = {
  walls: list({ length: { kind: 'length', label: '', bare: 'ft' } }),
  doors: list({ wall: { kind: 'count', label: '', itemOf: 'walls' } }),
};
const walls = (...lengths) => lengths.map((length) => ({ length }));
const FORM = {
  walls: walls('1', '2', '3', '4', '5'),
  doors: [{ wall: '5' }, { wall: '4', name: 'slider' }, { wall: '1' }],
};

it('removes a wall with its doors, and keeps the others on their own walls', () => {
  expect(removeItem(FIELDS, FORM, 'walls', 3).changes).toEqual({
    walls: walls('1', '2', '3', '5'),
    doors: [{ wall: '4' }, { wall: '1' }],
  });
});

it('puts back only the removed wall and its doors, keeping an edit made since', () => {
  const { changes, putBack } = removeItem(FIELDS, FORM, 'walls', 3);
  const later = withChanges(FORM, { ...changes, 'walls.0.length': '99' });
  expect(putBack(later)).toEqual({ walls: walls('99', '2', '3', '4', '5'), doors: FORM.doors });
});

it('puts a wall back last when the list has since become shorter', () => {
  const { putBack } = removeItem(FIELDS, FORM, 'walls', 3);
  expect(putBack({ walls: walls('1'), doors: [] })).toEqual({
    walls: walls('1', '4'),
    doors: [{ wall: '2', name: 'slider' }],
  });
});

it('copies a wall with its doors to the end', () => {
  expect(duplicateItem(FIELDS, FORM, 'walls', 3)).toEqual({
    walls: [...FORM.walls, { length: '4' }],
    doors: [...FORM.doors, { wall: '6', name: 'slider' }],
  });
});
