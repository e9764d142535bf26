import cases from '@/fixtures/calculators.json';
import { calculate, shownText } from '@/testing/calculate';

import { findCalculator } from './catalogue';

// Each calculator's cases run once it takes all of their fields.
const takes = ({ type, fields }) =>
  Object.keys(fields).every((name) => findCalculator(type)?.load().fields[name]);

describe.each(cases.filter(takes))('$type: $why', ({ type, fields, primary, shows, error }) => {
  it(error ? `is refused with "${error}"` : `gives ${primary}`, () => {
    const outcome = calculate(type, fields);
    if (error) {
      expect(outcome.errors.map(({ message }) => message).join('\n')).toContain(error);
      return;
    }
    expect(outcome.results.goldText).toBe(primary);
    for (const value of shows) expect(shownText(outcome)).toContain(value);
  });
});
