import { goldQuantity, type Calculation, type Row } from '@/lib/calculation/calculation';
import { describeForm } from '@/lib/forms/describe';
import { fillForm } from '@/lib/forms/form';
import { markThousands } from '@/lib/measure/format';

import { findCalculator } from './catalogue';

// A stored calculation in words, whichever calculator made it. That calculator may be unknown to this release.

const calculatorOf = ({ type }: Calculation) => findCalculator(type)?.load();

/** A calculation's inputs in words, for Copy and the PDF. */
export function describeInputs(calculation: Calculation): Row[] {
  const calculator = calculatorOf(calculation);
  if (!calculator) return [];
  const { fields } = calculator;
  const { settings } = calculation;
  return describeForm(fields, fillForm(fields, calculator.formOf(calculation), settings), settings);
}

/** Its inputs on one line: 12' × 10' × 8'. */
export function summaryOf(calculation: Calculation): string {
  const calculator = calculatorOf(calculation);
  return calculator?.summarise(calculator.formOf(calculation)) || calculation.results.goldLabel;
}

/** Empty for a result that judges nothing. */
export const verdictOf = (calculation: Calculation): string =>
  calculatorOf(calculation)?.resultsOf(calculation).verdict ?? '';

const line = ({ label, value }: Row) => `${label}: ${value}`;

const rowsOf = (calculation: Calculation): string[] =>
  [
    { label: calculation.results.goldLabel, value: markThousands(goldQuantity(calculation)) },
    ...calculation.results.figures,
    ...calculation.results.sections.flatMap(({ rows }) => rows),
  ].map(line);

/** The lines of one result that another lacks, or its sentence when they share them all. */
export function whatIsNew(result: Calculation, before: Calculation): string {
  const known = new Set(rowsOf(before));
  const changed = rowsOf(result).filter((row) => !known.has(row));
  return changed.join('; ') || result.results.sentence;
}

/** What Copy puts on the clipboard: the answer first, so that it shows in a message's preview. */
export function copyText(calculation: Calculation): string {
  const { type, results, warnings } = calculation;
  return [
    [
      `${findCalculator(type)?.title ?? type}: ${markThousands(goldQuantity(calculation))}`,
      results.sentence,
      ...results.figures.map(line),
    ],
    warnings.map((warning) => `Warning: ${warning}`),
    describeInputs(calculation).map(line),
    ...results.sections.map(({ title, rows }) => [title, ...rows.map(line)]),
    results.notes,
  ]
    .filter((block) => block.length)
    .map((block) => block.join('\n'))
    .join('\n\n');
}
