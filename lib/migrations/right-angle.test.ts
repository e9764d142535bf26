import stored from '@/fixtures/layouts-v1.json';
import released from '@/fixtures/layouts-v2.json';
import { hasInputsOf } from '@/lib/calculation/compare';
import { layoutOf, rightAngle } from '@/lib/calculators/right-angle';
import { outlineAnswer } from '@/lib/calculators/right-angle/outline/answer';
import { standingOf } from '@/lib/calculators/right-angle/outline/progress';
import { answerFor } from '@/lib/calculators/right-angle/square/answer';
import { wallsAnswer } from '@/lib/calculators/right-angle/walls/answer';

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

it.each(released)(
  "opens version 2's $calculation.results.goldText, with its draft and its ticks",
  (stored) => {
    const { calculation, form, ticks } = stored;
    const { results, settings } = calculation;
    const solved = layoutOf(calculation);
    const today = ({ outline: outlineAnswer, walls: wallsAnswer }[solved.mode] ?? answerFor)(solved);
    expect([today.gold.text, today.verdict, today.sentence]).toEqual([
      results.goldText,
      results.verdict,
      results.sentence,
    ]);
    const pulls = ({ sections }) => sections[0].rows.map(({ label, value }) => label + value.split('. ')[0]);
    expect(pulls(today)).toEqual(pulls(results));

    const draft = rightAngle.migrateForm(form, 2);
    expect(hasInputsOf(rightAngle, calculation, draft, settings)).toBe(true);
    // Pressing Calculate again moves no stake either.
    for (const plan of [solved, layoutOf(rightAngle.run('right-angle', draft, settings))])
      expect(
        (plan.steps ?? []).filter((step) => standingOf(plan, new Set(ticks), step) === 'set'),
      ).toHaveLength(ticks.length);
  },
);
