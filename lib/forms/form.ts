import type { CalculationSettings } from '@/lib/settings';

import { isKeyed, type Field, type Fields, type Form, type SingleField } from './fields';
import { readChoice, readToggle, showField } from './read-field';

/** A field's place in a form: `height`, or `walls.2.height` inside a list. */
export type Path = string;
export type Changes = Record<Path, string | Form[]>;

export function contentAt(form: Form, path: Path): string | Form[] | undefined {
  const [name = '', index, ...rest] = path.split('.');
  const content = form[name];
  if (index === undefined) return content;
  const item = Array.isArray(content) ? content[Number(index)] : undefined;
  return item && contentAt(item, rest.join('.'));
}

export function textAt(form: Form, path: Path): string {
  const content = contentAt(form, path);
  return typeof content === 'string' ? content : '';
}

export function itemsAt(form: Form, path: Path): Form[] {
  const content = contentAt(form, path);
  return Array.isArray(content) ? content : [];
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

function withContent(form: Form, path: Path, content: string | Form[]): Form {
  const [name = '', index, ...rest] = path.split('.');
  if (index === undefined) return { ...form, [name]: content };
  const items = itemsAt(form, name);
  const at = Number(index);
  const changed = Array.from({ length: Math.max(items.length, at + 1) }, (_, i) => items[i] ?? {});
  changed[at] = withContent(items[at] ?? {}, rest.join('.'), content);
  return { ...form, [name]: changed };
}

export const withChanges = (form: Form, changes: Changes): Form =>
  Object.entries(changes).reduce((changed, [path, content]) => withContent(changed, path, content), form);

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
    const content = form[name];
    filled[name] =
      field.kind === 'list'
        ? itemsAt(form, name).map((item) => fillForm(field.fields, item, settings))
        : typeof content === 'string'
          ? settled(field, content)
          : initialText(field, settings);
  }
  return filled;
}

/** The fields that apply to a filled form, or to one of its list items. */
export const activeFields = (fields: Fields, own: Form, whole: Form = own): [string, Field][] =>
  Object.entries(fields).filter(([, field]) => field.when?.(own, whole) ?? true);

/** Only the entries whose fields pass `keep`. */
export const keepFields = (fields: Fields, form: Form, keep: (field: Field) => boolean | undefined): Form =>
  Object.fromEntries(Object.entries(form).filter(([name]) => fields[name] && keep(fields[name])));

/** The form with these changes, less its `oneResult` choices once a change gives a field another value. */
export function editedForm(fields: Fields, form: Form, changes: Changes, filled = form): Form {
  const keepsChoices = Object.entries(changes).every(([path, content]) => {
    const field = fieldAt(fields, path);
    if (!field || field.kind === 'list' || typeof content !== 'string') return false;
    return field.keepsChoices || showField(field, content) === showField(field, textAt(filled, path));
  });
  return withChanges(
    keepFields(fields, form, (field) => keepsChoices || !field.oneResult),
    changes,
  );
}

/** The fields that the keypad's Next key runs through from `path`: its neighbours in the same fold or list. */
export function nextKeyFields(fields: Fields, form: Form, path: Path): Path[] {
  const inRun = ([, field]: [string, Field]) =>
    isKeyed(field) && !field.hidden && !field.alternative && !('stepper' in field && field.stepper);
  const [name = ''] = path.split('.');
  const top = fields[name];
  const run =
    top?.kind === 'list'
      ? itemsAt(form, name).flatMap((item, at) =>
          activeFields(top.fields, item, form)
            .filter((content) => inRun(content) && content[1].fold === fieldAt(fields, path)?.fold)
            .map(([inner]) => `${name}.${at}.${inner}`),
        )
      : activeFields(fields, form)
          .filter((content) => inRun(content) && content[1].fold === top?.fold)
          .map(([other]) => other);
  return run.includes(path) ? run : [path];
}
