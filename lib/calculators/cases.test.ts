import cases from '@/fixtures/calculators.json';
import { calculate, shownText } from '@/testing/calculate';

describe.each(cases)('$type: $why', ({ type, fields, primary, shows, error }) => {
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
