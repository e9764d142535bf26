import { compareSizes } from './sizes';
import { jobFrom } from './testing/forms';

const option = (form, wanted) => {
  const { sheets, leftOver, jointFeet } = compareSizes(jobFrom(form)).find(({ size }) => size === wanted);
  return [sheets, leftOver.valueOf(), jointFeet];
};

it("compares sheets, left-over and joint for a 12' × 10' room with 9' walls", () => {
  // 396 sq ft, 44' round. Sheets of 8' need one end joint in each course of each wall.
  const room = { length: '12', width: '10', height: '9' };
  expect(option(room, '4x8')).toEqual([14, 52, 2 * 44 + 4 * 9]);
  expect(option(room, '4x12')).toEqual([10, 84, 2 * 44]);
  expect(option(room, '54x12')).toEqual([9, 90, 44]);
});

it('counts no seam across a doorway', () => {
  const door = { width: '3', height: '7', position: '2' };
  expect(option({ mode: 'walls', walls: [{ length: '12' }], openings: [door] }, '4x12')[2]).toBe(9);
});

it('estimates joints from a perimeter or an area', () => {
  expect(option({ mode: 'perimeter', perimeter: '48' }, '4x12')[2]).toBe(48 + 3 * 8);
  expect(option({ mode: 'area', wallArea: '320' }, '4x8')[2]).toBe(10 * (8 + 4));
});
