import { searchCalculators } from './search';

const found = (query) => searchCalculators(query).map(({ type }) => type);

it.each([
  ['drywall calculator', ['drywall']],
  ['Drywall calcu', ['drywall']],
  ['batter boards', ['right-angle']],
  ['roofing', ['rafter']],
  ['right-angle', ['right-angle']],
  ['3-4-5', ['right-angle']],
  ['missing side', ['right-angle']],
  ['nosing', ['stairs']],
  ['plumbing', []],
])('finds only what "%s" names', (query, types) => {
  expect(found(query)).toEqual(types);
});

it.each([
  ['triangle', ['right-angle']],
  ['foundation', ['right-angle', 'concrete', 'masonry']],
  ['slabs', ['right-angle', 'concrete']],
  ['add', ['fraction']],
  ['2×4s', ['studs']],
  ['decimal', ['right-angle', 'fraction']],
  ['rectangle', ['right-angle']],
  ['offset', ['right-angle']],
  ['pier', ['right-angle', 'concrete']],
])('finds "%s" in a listing, a mode or a field', (query, types) => {
  expect(found(query)).toEqual(expect.arrayContaining(types));
  expect(found(query)).not.toContain('rafter');
});
