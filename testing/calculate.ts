import { findCalculator } from '@/lib/calculators/catalogue';
import { formFromLink } from '@/lib/forms/link';
import { INSTALLED_SETTINGS } from '@/lib/settings';

/** Runs a calculator on link fields, such as `{ length: "12'", 'walls.0.height': 8 }`. */
export function calculate(type, linkFields, settings = {}) {
  const calculator = findCalculator(type).load();
  const params = Object.fromEntries(Object.entries(linkFields).map(([name, value]) => [name, String(value)]));
  return calculator.run(type, formFromLink(calculator.fields, params) ?? {}, {
    ...INSTALLED_SETTINGS,
    ...settings,
  });
}

/** Everything on the results panel but the gold quantity. */
export function shownText({ results, warnings }) {
  const rows = [...results.figures, ...results.sections.flatMap((section) => section.rows)];
  return [
    results.sentence,
    ...rows.map((row) => `${row.label}: ${row.value}`),
    ...warnings,
    ...results.notes,
  ].join('\n');
}
