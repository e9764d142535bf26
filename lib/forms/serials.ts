import type { Fields, Form } from './fields';
import { itemsAt, textAt, type Changes } from './form';

// An item's serial number stays the same when one before it is removed, so that what is stored about it still finds it.

/** Give it to a list's items as `serial`. It is empty while an item just follows on from the one before. */
export const SERIAL_FIELD = {
  kind: 'count',
  label: 'Serial number',
  max: 1_000_000,
  optional: true,
  hidden: true,
  quiet: true,
  when: (item: Form) => Boolean(item.serial),
} as const;

/** Each item's serial number, counted from 0. No two are the same, even after an item is copied. */
export function serialsOf(items: readonly { serial: number | null }[]): number[] {
  let last = -1;
  return items.map(({ serial }) => (last = Math.max(last + 1, serial ?? 0)));
}

function rewritten(fields: Fields, form: Form, textOf: (serial: number, before: number) => string): Form {
  const lists = Object.keys(form).flatMap((name) => {
    const field = fields[name];
    if (field?.kind !== 'list' || !field.fields.serial) return [];
    const items = itemsAt(form, name);
    const serials = serialsOf(items.map((item) => ({ serial: Number(textAt(item, 'serial')) || null })));
    const numbered = serials.map((serial, at) => ({
      ...items[at],
      serial: textOf(serial, serials[at - 1] ?? -1),
    }));
    return [[name, numbered] as const];
  });
  return { ...form, ...Object.fromEntries(lists) };
}

/** Writes every serial number out, before items are taken from their lists or put back. */
export const withSerials = (fields: Fields, form: Form): Form => rewritten(fields, form, String);

/** Keeps only those that follow a gap, so that a removal that is undone leaves the form as it was. */
export const withFewestSerials = (fields: Fields, changes: Changes): Changes =>
  rewritten(fields, changes, (serial, before) => (serial > before + 1 ? String(serial) : ''));
