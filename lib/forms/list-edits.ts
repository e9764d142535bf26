import type { CountField, Fields, Form } from './fields';
import { itemsAt, textAt, type Changes } from './form';
import { readKeyed } from './read-field';
import { withFewestSerials, withSerials } from './serials';

/** A field in another list that holds the number of one of this list's items. */
type Reference = { list: string; name: string; field: CountField };

export const referencesTo = (fields: Fields, target: string): Reference[] =>
  Object.entries(fields).flatMap(([list, outer]) =>
    Object.entries(outer.kind === 'list' ? outer.fields : {}).flatMap(([name, field]) =>
      field.kind === 'count' && field.itemOf === target ? { list, name, field } : [],
    ),
  );

/** Counted from 0, and -1 when the number can't be read. */
const targetOf = (item: Form, { name, field }: Reference): number =>
  (readKeyed(field, textAt(item, name)).value?.valueOf() ?? 0) - 1;

const pointedAt = (item: Form, { name }: Reference, at: number): Form => ({
  ...item,
  [name]: String(at + 1),
});

/** Keeps references on their own items when every item from `from` on moves by one place. */
const renumbered = (items: Form[], reference: Reference, from: number, by: 1 | -1): Form[] =>
  items.map((item) => {
    const target = targetOf(item, reference);
    return target >= from ? pointedAt(item, reference, target + by) : item;
  });

const inserted = (items: Form[], at: number, item: Form) => [...items.slice(0, at), item, ...items.slice(at)];

export type Removal = {
  changes: Changes;
  /** Returns only what was removed, to the form as it is by then, so that edits made since are kept. */
  putBack: (later: Form) => Changes;
};

/** Removes one item from a filled form's list, along with the items of other lists that belong to it. */
export function removeItem(fields: Fields, filled: Form, list: string, at: number): Removal {
  const form = withSerials(fields, filled);
  const items = itemsAt(form, list);
  const references = referencesTo(fields, list);
  const changes: Changes = { [list]: items.filter((_, other) => other !== at) };
  for (const reference of references) {
    const staying = itemsAt(form, reference.list).filter((item) => targetOf(item, reference) !== at);
    changes[reference.list] = renumbered(staying, reference, at, -1);
  }

  function putBack(since: Form): Changes {
    const later = withSerials(fields, since);
    const place = Math.min(at, itemsAt(later, list).length);
    const back: Changes = { [list]: inserted(itemsAt(later, list), place, items[at] ?? {}) };
    for (const reference of references) {
      back[reference.list] = itemsAt(form, reference.list).reduce(
        (all, item, was) =>
          targetOf(item, reference) === at ? inserted(all, was, pointedAt(item, reference, place)) : all,
        renumbered(itemsAt(later, reference.list), reference, place, 1),
      );
    }
    return withFewestSerials(fields, back);
  }
  return { changes: withFewestSerials(fields, changes), putBack };
}

/** Adds a copy at the end, with copies of what belongs to it, so that no item changes its number. */
export function duplicateItem(
  fields: Fields,
  form: Form,
  list: string,
  at: number,
  differences: Form = {},
): Changes {
  const items = itemsAt(form, list);
  const changes: Changes = { [list]: [...items, { ...items[at], ...differences }] };
  for (const reference of referencesTo(fields, list)) {
    const others = itemsAt(form, reference.list);
    const own = others.filter((item) => targetOf(item, reference) === at);
    changes[reference.list] = [...others, ...own.map((item) => pointedAt(item, reference, items.length))];
  }
  return changes;
}
