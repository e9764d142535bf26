import { inNumberOrder, markFrom, nextNumber } from './numbered';

const made = (...numbers) => numbers.map((number, at) => ({ id: number, number, date: 100 - at }));
const project = { createdOn: 'K7F' };

it('counts on from the highest number, whoever made it and whether or not it stands', () => {
  expect(nextNumber([], project, 'K7F')).toBe('1');
  expect(nextNumber([...made('1', '9-X2A'), { number: '10', withdrawnAt: 5 }], project, 'K7F')).toBe('11');
});

it("marks the numbers of every device but the project's own", () => {
  expect(nextNumber(made('1'), project, 'X2A')).toBe('2-X2A');
  expect(nextNumber([], {}, 'K7F')).toBe('1-K7F');
});

it('lists by number before the clock', () => {
  expect(inNumberOrder(made('1', '10', '2', '2-X2A')).map(({ id }) => id)).toEqual(['1', '2-X2A', '2', '10']);
});

it('makes a mark of a letter, a digit and a letter', () => {
  expect(markFrom('00000000-0000-4000-9000-000000000000')).toBe('A2A');
  expect(markFrom('ffffffff-ffff-4fff-9fff-ffffffffffff')).toMatch(/^[A-Z]\d[A-Z]$/);
});
