import stored from '@/fixtures/layouts-v1.json';
import { hasInputsOf } from '@/lib/calculation/compare';
import { layoutOf, rightAngle } from '@/lib/calculators/right-angle';
import { answerFor } from '@/lib/calculators/right-angle/square/answer';

it.each(stored)("opens version 1's $results.sentence", (calculation) => {
  const today = answerFor(layoutOf(calculation));
  const results = rightAngle.resultsOf(calculation);
  expect(today.gold.text).toBe(results.goldText);
  expect(today.verdict).toBe(results.verdict);
  expect(today.figures.map(({ value }) => value)).toEqual(results.figures.map(({ value }) => value));
  // Decimal feet, remembered since, must not put it out of date.
  const form = { units: 'decimal', ...rightAngle.formOf(calculation) };
  expect(hasInputsOf(rightAngle, calculation, form, calculation.settings)).toBe(true);
});
