import { formatCount } from '@/lib/measure/format';
import type { CalculationSettings } from '@/lib/settings';

import { goldQuantity, type Calculation, type Row } from '@/lib/calculation/calculation';
import { findCalculator } from './catalogue';
import type { Field, Fields, Form, SingleField } from '@/lib/forms/fields';
import { activeFields, fillForm, initialText, itemsAt, textAt } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import { restoreForm } from '@/lib/forms/read-form';

/** A field's value in words, or nothing for a quiet one that still holds its initial text. */
export function describeField(field: SingleField, text: string, settings: CalculationSettings): string {
  const value = showField(field, text);
  return field.quiet && value === showField(field, initialText(field, settings)) ? '' : value;
}

function describeGroup(fields: Fields, own: Form, whole: Form, settings: CalculationSettings): Row[] {
  return activeFields(fields, own, whole).flatMap(([name, field]) => {
    if (field.hidden && field.quiet) return [];
    if (field.kind === 'list') {
      return itemsAt(own, name).map((item, at) => ({
        label: `${field.itemLabel} ${at + 1}`,
        value: describeGroup(field.fields, item, whole, settings)
          .map(({ label, value }) => `${label} ${value}`)
          .join(', '),
      }));
    }
    const value = describeField(field, textAt(own, name), settings);
    return value ? [{ label: field.label, value }] : [];
  });
}

/** A calculation's inputs in words, for Copy and the PDF. */
export function describeInputs({ type, inputs, settings }: Calculation): Row[] {
  const fields = findCalculator(type)?.load().fields ?? {};
  const form = fillForm(fields, restoreForm(fields, inputs), settings);
  return describeGroup(fields, form, form, settings);
}

function briefField(field: Field, form: Form, name: string): string {
  if (field.kind === 'list') {
    const { length } = itemsAt(form, name);
    return length ? formatCount(length, field.itemLabel.toLowerCase()) : '';
  }
  if (field.kind !== 'length' && field.kind !== 'decimal') return '';
  const value = showField(field, textAt(form, name));
  return value && field.kind === 'length' && field.brief ? `${field.brief} ${value}` : value;
}

/** Enough of the inputs to tell one calculation from the next: 12' × 10' × 8'. */
export function briefInputs({ type, inputs, results }: Calculation): string {
  const fields = findCalculator(type)?.load().fields ?? {};
  const form = restoreForm(fields, inputs);
  const parts: string[] = [];
  let afterLength = false;
  for (const [name, field] of Object.entries(fields)) {
    const text = field.fold || field.hidden ? '' : briefField(field, form, name);
    if (!text) continue;
    const isNextSide = afterLength && field.kind === 'length' && !field.brief;
    parts.push(isNextSide ? `${parts.pop()} × ${text}` : text);
    afterLength = field.kind === 'length';
  }
  return parts.join(', ') || results.goldLabel;
}

const line = ({ label, value }: Row) => `${label}: ${value}`;

/** What Copy puts on the clipboard: the answer first, so that it shows in a message's preview. */
export function copyText(calculation: Calculation): string {
  const { type, results, warnings } = calculation;
  return [
    [
      `${findCalculator(type)?.title ?? type}: ${goldQuantity(calculation)}`,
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
