import fc from 'fast-check';
import Fraction from 'fraction.js';

import { exact, sum } from './exact';

const ratio = fc
  .tuple(fc.integer({ min: -1e9, max: 1e9 }), fc.integer({ min: 1, max: 5000 }))
  .map(([top, bottom]) => new Fraction(top, bottom));

it('adds up as fraction.js does one at a time, in lowest terms', () => {
  expect(sum(['1/2', '1/3', '1/6', '-1/4'].map((text) => exact(text))).toFraction()).toBe('3/4');
  fc.assert(
    fc.property(fc.array(ratio, { maxLength: 30 }), (values) => {
      const added = values.reduce((total, value) => total.add(value), new Fraction(0));
      expect(sum(values).toFraction()).toBe(added.toFraction());
    }),
    { seed: 20_270_110, numRuns: 200 },
  );
});
