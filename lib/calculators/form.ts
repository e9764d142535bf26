import type { CalculationSettings } from '@/lib/settings';

import { isKeyed, type Field, type Fields, type Form, type SingleField } from './fields';
import { readChoice, readToggle } from './read-field';

/** A field's place in a form: `height`, or `walls.2.height` inside a list. */
export type Path = string;
export type Changes = Record<Path, string | Form[]>;

function entryAt(form: Form, path: Path): string | Form[] | undefined {
  const [name = '', index, ...rest] = path.split('.');
  const entry = form[name];
  if (index === undefined) return entry;
  const item = Array.isArray(entry) ? entry[Number(index)] : undefined;
  return item && entryAt(item, rest.join('.'));
}

export function textAt(form: Form, path: Path): string {
  const entry = entryAt(form, path);
  return typeof entry === 'string' ? entry : '';
}

export function itemsAt(form: Form, path: Path): Form[] {
  const entry = entryAt(form, path);
  return Array.isArray(entry) ? entry : [];
}

export function fieldAt(fields: Fields, path: Path): Field | undefined {
  const [name = '', index, ...rest] = path.split('.');
  const field = Object.hasOwn(fields, name) ? fields[name] : undefined;
  if (index === undefined) return field;
  return field?.kind === 'list' && /^\d+$/.test(index) ? fieldAt(field.fields, rest.join('.')) : undefined;
}

/** "Height", or "Wall 3: Height" inside a list. */
export function labelAt(fields: Fields, path: Path): string {
  const [name = '', index, ...rest] = path.split('.');
  const field = fields[name];
  if (field?.kind !== 'list' || index === undefined) return field?.label ?? name;
  return `${field.itemLabel} ${Number(index) + 1}: ${labelAt(field.fields, rest.join('.'))}`;
}

function withEntry(form: Form, path: Path, entry: string | Form[]): Form {
  const [name = '', index, ...rest] = path.split('.');
  if (index === undefined) return { ...form, [name]: entry };
  const items = itemsAt(form, name);
  const at = Number(index);
  const changed = Array.from({ length: Math.max(items.length, at + 1) }, (_, i) => items[i] ?? {});
  changed[at] = withEntry(items[at] ?? {}, rest.join('.'), entry);
  return { ...form, [name]: changed };
}

export const withChanges = (form: Form, changes: Changes): Form =>
  Object.entries(changes).reduce((changed, [path, entry]) => withEntry(changed, path, entry), form);

export function initialText(field: SingleField, settings: CalculationSettings): string {
  if (typeof field.initial === 'function') return field.initial(settings);
  if (field.initial !== undefined) return field.initial;
  if (field.kind === 'choice') return field.options[0]?.value ?? '';
  return field.kind === 'toggle' ? 'no' : '';
}

/** Choices and toggles take one spelling, so that `when` can compare them. */
function settled(field: SingleField, text: string): string {
  if (field.kind === 'choice') return readChoice(field, text).value ?? text;
  if (field.kind !== 'toggle') return text;
  const { value } = readToggle(field.label, text);
  return value === undefined ? text : value ? 'yes' : 'no';
}

/** The form as the user sees it: every untouched field holds its initial text. */
export function fillForm(fields: Fields, form: Form, settings: CalculationSettings): Form {
  const filled: Form = {};
  for (const [name, field] of Object.entries(fields)) {
    const entry = form[name];
    filled[name] =
      field.kind === 'list'
        ? itemsAt(form, name).map((item) => fillForm(field.fields, item, settings))
        : typeof entry === 'string'
          ? settled(field, entry)
          : initialText(field, settings);
  }
  return filled;
}

/** The fields that apply to a filled form, or to one of its list items. */
export const activeFields = (fields: Fields, own: Form, whole: Form = own): [string, Field][] =>
  Object.entries(fields).filter(([, field]) => field.when?.(own, whole) ?? true);

/** Only the entries whose fields pass `keep`. */
export const keepEntries = (fields: Fields, form: Form, keep: (field: Field) => boolean | undefined): Form =>
  Object.fromEntries(Object.entries(form).filter(([name]) => fields[name] && keep(fields[name])));

/** The fields that the keypad's Next key runs through from `path`: its neighbours in the same fold or list. */
export function keypadRun(fields: Fields, form: Form, path: Path): Path[] {
  const inRun = ([, field]: [string, Field]) =>
    isKeyed(field) && !field.hidden && !('stepper' in field && field.stepper);
  const [name = ''] = path.split('.');
  const top = fields[name];
  const run =
    top?.kind === 'list'
      ? itemsAt(form, name).flatMap((item, at) =>
          activeFields(top.fields, item, form)
            .filter((entry) => inRun(entry) && entry[1].fold === fieldAt(fields, path)?.fold)
            .map(([inner]) => `${name}.${at}.${inner}`),
        )
      : activeFields(fields, form)
          .filter((entry) => inRun(entry) && entry[1].fold === top?.fold)
          .map(([other]) => other);
  return run.includes(path) ? run : [path];
}
