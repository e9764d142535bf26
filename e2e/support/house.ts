import { startWithProject } from './saved-project';

/** A twelve-room house: each room's floor, kind, length and width, as they are keyed. */
export const HOUSE = [
  ['1st floor', 'Living', "21'4", "15'6"],
  ['1st floor', 'Kitchen', '14', "12'8"],
  ['1st floor', 'Hall', '17', "3'6"],
  ['1st floor', 'Bath', '8', '5'],
  ['1st floor', 'Closet', '4', '2'],
  ['1st floor', 'Garage', '22', '21'],
  ['2nd floor', 'Bedroom', "15'6", "13'4"],
  ['2nd floor', 'Bedroom', '12', "11'2"],
  ['2nd floor', 'Bedroom', '11', '10'],
  ['2nd floor', 'Bath', "9'6", '7'],
  ['2nd floor', 'Closet', '6', '2'],
  ['2nd floor', 'Closet', '7', '5'],
];

const OPENINGS = { Bedroom: { doors: 2, windows: 1 }, Bath: { doors: 1, board: 'moisture', use: 'bath' } };

/** Stores that house before the app starts, as release 1 would have: with no word of what its plans take. */
export function startWithHouse(page, details, others = []) {
  const seen = {};
  const rooms = HOUSE.map(([floor, kind, length, width]) => {
    seen[kind] = (seen[kind] ?? 0) + 1;
    const fields = { length, width, height: 8, ceiling: 'yes', ...OPENINGS[kind] };
    return [seen[kind] > 1 ? `${kind} ${seen[kind]}` : kind, 'drywall', fields, { floor }];
  });
  return startWithProject(page, 'Alder Court', [...rooms, ...others], details);
}
