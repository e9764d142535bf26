import { calculate } from '@/testing/calculate';

import { readStock, stockedSizes, stockText } from './stock';

it.each(['8,10,12', "8', 10 ft; 4×12", '12 + 10 + 8'])('reads %s as everyday board', (text) => {
  expect(readStock(text)).toEqual({ sizes: ['4x8', '4x10', '4x12'], special: {}, unknown: [] });
});

it('reads a list for each kind of board, and writes it back', () => {
  const stock = readStock(`8 12 54"x12', Type X: 10' 54x12 ; moisture:8`);
  expect(stockText(stock)).toBe('8,12,54x12; moisture: 8; typeX: 10,54x12');
  expect(readStock(stockText(stock))).toEqual(stock);
  expect(readStock('8; plywood: 8; typeX: 11').unknown).toEqual(['plywood', '11']);
});

it.each([
  ['8,10,12,16,54x12', 'lightweight', ['4x8', '4x10', '4x12', '4x16', '54x12']],
  ['8,10,12,16,54x12', 'typeX', ['4x8', '4x12']],
  ['8,10', 'moisture', ['4x8']],
  ['14,16', 'moisture', ['4x8', '4x12']],
  ['8,10; typeX: 12,54x12', 'typeX', ['4x12', '54x12']],
])('gives from %s, for %s, %j', (text, type, sizes) => {
  expect(stockedSizes(text, type)).toEqual(sizes);
});

it("orders each board in its own kind's lengths", () => {
  const boards = (more) =>
    calculate('drywall', {
      length: 14,
      width: 10,
      height: 9,
      ceiling: 'yes',
      sheet: 'mixed',
      stock: '8,10,12,14,54x10,54x14',
      ...more,
    })
      .results.materials.map(({ id }) => id)
      .filter((id) => id.startsWith('board:'))
      .sort();
  expect(boards({ board: 'typeX' }).join()).toMatch(/^(board:typeX:4x(8|12),?)+$/);
  expect(boards({ board: 'moisture', ceilingBoard: 'regular' })).toContain('board:regular:4x14');
  expect(boards({ ceilingBoard: 'typeX' }).join()).toMatch(
    /^board:regular:54x10,board:regular:54x14(,board:typeX:4x(8|12))+$/,
  );
});
