import Fraction from 'fraction.js';

import { toRatio } from '@/lib/measure/exact';
import { roundLength } from '@/lib/measure/format';
import { isProduct } from '@/lib/measure/sums';
import type { CalculationSettings } from '@/lib/settings';

import { showEntry, textForEntry } from './entry';
import { isKeyed, type Fields, type Form, type Values } from './fields';
import { fieldAt, fillForm, initialText, itemsAt, labelAt, textAt, type Path } from './form';
import { readField, storedEntry, unitSlip } from './read-field';
import type { StoredInputs } from './stored';

export type FieldError = { path: Path; message: string };

export type ReadForm<Input> = {
  /** Complete only while there are no errors. */
  input: Input;
  /** The fields that apply, as a record keeps them. */
  stored: StoredInputs;
  errors: FieldError[];
  slips: string[];
  /** A length or a number as its field shows it, without a number's unit, for a result's words. */
  shown: (path: Path) => string;
};

/**
 * A job's totals have the common denominator of all its entries, which dozens of different divisions would grow
 * past what a root or a stored number holds. Typed decimals and fractions stay far below this.
 */
const FINEST_TOGETHER = 10n ** 60n;
const TOO_FINE_TOGETHER = 'Too many uneven divisions in one job: type this one as the tape reads';

export function readForm<F extends Fields>(
  fields: F,
  form: Form,
  settings: CalculationSettings,
): ReadForm<Values<F>> {
  const whole = fillForm(fields, form, settings);
  const errors: FieldError[] = [];
  const slips: string[] = [];
  let denominator = 1n;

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
        if (tooMany) {
          const first = `${field.itemLabel} ${field.max + 1}`;
          errors.push({ path, message: `${first} is one too many: at most ${field.max} are allowed` });
        }
        const read = tooMany ? [] : items.map((item, at) => readGroup(field.fields, item, `${path}.${at}.`));
        input[name] = read.map((item) => item.input);
        stored[name] = read.map((item) => item.stored);
      } else {
        const text = textAt(own, name);
        const { value, error } = readField(field, text);
        if (error) errors.push({ path, message: error });
        input[name] = value;
        const entry = isKeyed(field) && value instanceof Fraction && storedEntry(field, text);
        if (!entry) {
          stored[name] = field.kind === 'toggle' || error ? text : String(value ?? '');
          continue;
        }
        if (denominator % value.d !== 0n) {
          const common = denominator * value.mul(denominator).d;
          if (common > FINEST_TOGETHER) errors.push({ path, message: TOO_FINE_TOGETHER });
          else denominator = common;
        }
        if (field.kind === 'length' && field.scratchPad) input[name] = entry;
        if (field.kind === 'length' && !isProduct(entry.style)) {
          stored[name] = {
            totalInches: value.valueOf(),
            ratio: toRatio(value),
            ...(entry.style && { worked: true }),
          };
          const onShow = entry.style ? roundLength(value, settings.fractionDenom) : value;
          const slip = unitSlip(field, labelAt(fields, path), onShow.equals(0) ? value : onShow);
          if (slip) slips.push(slip);
        } else {
          stored[name] = textForEntry(field, entry);
        }
      }
    }
    return { input, stored };
  }

  function shown(path: Path) {
    const field = fieldAt(fields, path);
    if (!field || !isKeyed(field)) return '';
    const entry = storedEntry(field, textAt(whole, path));
    return entry ? showEntry(field, entry, { precision: settings.fractionDenom }) : '';
  }

  const { input, stored } = readGroup(fields, whole, '');
  // Each value was read by its own field's kind, which is all that Values<F> says.
  return { input: input as Values<F>, stored, errors, slips, shown };
}
