import * as v from 'valibot';

import type { Form } from '@/lib/forms/fields';
import { readForm } from '@/lib/forms/read-form';
import { sameData } from '@/lib/same-data';
import { CalculationSettings } from '@/lib/settings';

import type { Calculation, Results } from './calculation';
import type { Calculator } from './definition';

/** Whether a form, read under these settings, holds the inputs that the calculation was made from. */
export function hasInputsOf(
  calculator: Calculator,
  calculation: Calculation,
  form: Form,
  settings: CalculationSettings,
): boolean {
  const inputs = JSON.stringify(readForm(calculator.fields, form, settings).stored);
  if (inputs === JSON.stringify(calculation.inputs)) return true;
  // A record from another version may hold other fields, so it is read again through today's.
  const again = readForm(calculator.fields, calculator.formOf(calculation), calculation.settings);
  return inputs === JSON.stringify(again.stored);
}

/** What a plan takes is added on saving, so it tells nothing about whether two results are the same. */
const withoutPlan = (results: Results): Results => ({
  ...results,
  materials: results.materials.flatMap(({ planned: _planned, ...line }) => (line.amount === '0' ? [] : line)),
});

/** Whether two calculations have the same inputs, and show and order the same. */
export const sameCalculation = (calculator: Calculator, one: Calculation, other: Calculation): boolean =>
  one === other ||
  (one.type === other.type &&
    one.primaryQty === other.primaryQty &&
    sameData(withoutPlan(calculator.resultsOf(one)), withoutPlan(calculator.resultsOf(other))) &&
    hasInputsOf(calculator, one, calculator.formOf(other), other.settings));

/** The calculation worked with other settings. Null when it used none of those that differ. */
export function underSettings(
  calculator: Calculator,
  calculation: Calculation,
  settings: CalculationSettings,
): Calculation | null {
  const { type, settings: own } = calculation;
  // No setting moves a plan, and finding one twice would stall the screen.
  if (calculator.planning || sameData(own, v.parse(CalculationSettings, settings))) return null;
  const [before, after] = [own, settings].map((each) =>
    calculator.run(type, calculator.formOf(calculation), each),
  );
  return before &&
    after &&
    'results' in before &&
    'results' in after &&
    !sameData(before.results, after.results)
    ? after
    : null;
}
