import { searchCalculators } from './catalogue';

it.each([
  ['drywall calculator', ['drywall']],
  ['Drywall calcu', ['drywall']],
  ['triangle', ['right-angle']],
  ['foundation', ['right-angle', 'concrete', 'masonry']],
  ['batter boards', ['right-angle']],
  ['slabs', ['right-angle', 'concrete']],
  ['roofing', ['rafter']],
  ['right-angle', ['right-angle']],
  ['3-4-5', ['right-angle']],
  ['add', ['fraction']],
  ['2×4s', ['studs']],
  ['plumbing', []],
])('finds "%s"', (query, types) => {
  expect(searchCalculators(query).map(({ type }) => type)).toEqual(types);
});
