import Fraction from 'fraction.js';

import { exact, toRatio } from '@/lib/measure/exact';
import { formatExactNumber } from '@/lib/measure/format';
import type { CalculationSettings } from '@/lib/settings';

import type { StoredInputs } from '@/lib/calculation/calculation';
import type { Fields, Form, Values } from './fields';
import { fillForm, initialText, itemsAt, labelAt, textAt, type Path } from './form';
import { textForValue, readField, unitSlip } from './read-field';

export type FieldError = { path: Path; message: string };

export type ReadForm<Input> = {
  /** Complete only while there are no errors. */
  input: Input;
  /** The fields that apply, as a record keeps them. */
  stored: StoredInputs;
  errors: FieldError[];
  slips: string[];
};

export function readForm<F extends Fields>(
  fields: F,
  form: Form,
  settings: CalculationSettings,
): ReadForm<Values<F>> {
  const whole = fillForm(fields, form, settings);
  const errors: FieldError[] = [];
  const slips: string[] = [];

  function readGroup(group: Fields, own: Form, prefix: string) {
    const input: Record<string, unknown> = {};
    const stored: StoredInputs = {};
    for (const [name, field] of Object.entries(group)) {
      const path = prefix + name;
      if (field.when && !field.when(own, whole)) {
        input[name] = field.kind === 'list' ? [] : readField(field, initialText(field, settings)).value;
      } else if (field.kind === 'list') {
        const items = itemsAt(own, name);
        const tooMany = items.length > field.max;
        if (tooMany) errors.push({ path, message: `${field.label}: at most ${field.max} are allowed` });
        const read = tooMany ? [] : items.map((item, at) => readGroup(field.fields, item, `${path}.${at}.`));
        input[name] = read.map((item) => item.input);
        stored[name] = read.map((item) => item.stored);
      } else {
        const text = textAt(own, name);
        const { value, error } = readField(field, text);
        if (error) errors.push({ path, message: error });
        input[name] = value;
        if (!(value instanceof Fraction)) {
          stored[name] = field.kind === 'toggle' || error ? text : String(value ?? '');
        } else if (field.kind === 'length') {
          stored[name] = { totalInches: value.valueOf(), ratio: toRatio(value) };
          const slip = unitSlip(field, labelAt(fields, path), value);
          if (slip) slips.push(slip);
        } else {
          stored[name] = formatExactNumber(value);
        }
      }
    }
    return { input, stored };
  }

  const { input, stored } = readGroup(fields, whole, '');
  // Each value was read by its own field's kind, which is all that Values<F> says.
  return { input: input as Values<F>, stored, errors, slips };
}

/** The form that a record's inputs came from. */
export function restoreForm(fields: Fields, stored: StoredInputs): Form {
  const form: Form = {};
  for (const [name, field] of Object.entries(fields)) {
    const content = stored[name];
    if (typeof content === 'string') form[name] = content;
    else if (Array.isArray(content))
      form[name] = field.kind === 'list' ? content.map((item) => restoreForm(field.fields, item)) : [];
    else if (content && field.kind === 'length') form[name] = textForValue(field, exact(content.ratio));
  }
  return form;
}
