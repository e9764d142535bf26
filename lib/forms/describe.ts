import { formatCount } from '@/lib/measure/format';
import type { CalculationSettings } from '@/lib/settings';

import { ownDisplay } from './entry';
import type { ChoiceField, Field, Fields, Form, SingleField } from './fields';
import { activeFields, fieldAt, initialText, itemsAt, textAt, type Path } from './form';
import { showField } from './read-field';

/** A field's value in words, or nothing for a quiet one that still holds its initial text. */
export function describeField(
  field: SingleField,
  text: string,
  settings: CalculationSettings,
  whole: Form = {},
): string {
  const { precision = settings.fractionDenom, decimalFeet } = ownDisplay(field, whole);
  const display = { precision, decimalFeet };
  const value = showField(field, text, display);
  return field.quiet && value === showField(field, initialText(field, settings), display) ? '' : value;
}

/** A filled form, or one of its list items, in words. */
export function describeForm(
  fields: Fields,
  own: Form,
  settings: CalculationSettings,
  whole = own,
): { label: string; value: string }[] {
  return activeFields(fields, own, whole).flatMap(([name, field]) => {
    if (field.quiet && (field.hidden || field.kind === 'list')) return [];
    if (field.kind === 'list') {
      return itemsAt(own, name).map((item, at) => ({
        label: `${field.itemLabel} ${at + 1}`,
        value: describeForm(field.fields, item, settings, whole)
          .map(({ label, value }) => `${label} ${value}`)
          .join(', '),
      }));
    }
    const value = describeField(field, textAt(own, name), settings, whole);
    return value ? [{ label: field.label, value }] : [];
  });
}

function briefField(field: Field, form: Form, name: string): string {
  if (field.kind === 'list') {
    const { length } = itemsAt(form, name);
    return length ? formatCount(length, field.itemLabel.toLowerCase()) : '';
  }
  if (field.kind !== 'length' && field.kind !== 'decimal') return '';
  const value = showField(field, textAt(form, name), ownDisplay(field, form));
  return value && field.brief ? `${field.brief} ${value}` : value;
}

/** Enough of a form to tell it from the next: 12' × 10' × 8'. */
export function summariseForm(fields: Fields, form: Form): string {
  const parts: string[] = [];
  let afterLength = false;
  for (const [name, field] of Object.entries(fields)) {
    const text = field.fold || field.hidden ? '' : briefField(field, form, name);
    if (!text) continue;
    const isNextSide = afterLength && field.kind === 'length' && !field.brief;
    parts.push(isNextSide ? `${parts.pop()} × ${text}` : text);
    afterLength = field.kind === 'length';
  }
  return parts.join(', ');
}

/** What one field of a form holds, in a few words, for setting beside another version of it. */
export function describeContent(fields: Fields, path: Path, content: Form[string] = ''): string {
  const field = fieldAt(fields, path);
  const words =
    field?.kind === 'list'
      ? itemsAt({ content }, 'content')
          .map((item) => summariseForm(field.fields, item) || field.itemLabel)
          .join('; ')
      : field && showField(field, String(content));
  return words || 'none';
}

/** A summary that starts with the mode, for modes that are measured alike: Hip, run 10', 6/12. */
export const namingMode =
  (mode: ChoiceField) =>
  (form: Form, measurements: string): string =>
    measurements &&
    `${showField(mode, textAt(form, 'mode') || (mode.options[0]?.value ?? ''))}, ${measurements}`;
