import { sameData } from '@/lib/same-data';

import type { Fields, Form, ListField } from './fields';
import { activeFields, itemsAt, type Path } from './form';
import { referencesTo } from './list-edits';

type Content = Form[string];

/** Two forms that were made from one `base`. */
type Versions<Value> = { base: Value; mine: Value; theirs: Value };

/** A field that the two hold differently, and that only the user can settle. */
export type Clash = Versions<Content> & { path: Path };

type Merged = { form: Form; clashes: Clash[] };

const each = <From, To>({ base, mine, theirs }: Versions<From>, get: (from: From) => To): Versions<To> => ({
  base: get(base),
  mine: get(mine),
  theirs: get(theirs),
});

const bothChanged = <Value>({ base, mine, theirs }: Versions<Value>) =>
  !sameData(base, mine) && !sameData(base, theirs) && !sameData(mine, theirs);

const changedOne = <Value>({ base, mine, theirs }: Versions<Value>) => (sameData(base, mine) ? theirs : mine);

const serials = (items: Form[]) => items.map(({ serial }) => serial).join();

/** Place by place. Null when both changed a place that may no longer hold the same item. */
function mergeList({ fields }: ListField, lists: Versions<Form[]>, path: Path): Merged[] | null {
  const merged: Merged[] = [];
  for (let at = 0; at < Math.max(lists.mine.length, lists.theirs.length); at++) {
    const items = each(lists, (list) => list[at]);
    const { base, mine, theirs } = items;
    const order = Object.values(each(lists, (list) => serials(list.slice(0, at + 1))));
    if (!bothChanged(items)) {
      const form = changedOne(items);
      if (form) merged.push({ form, clashes: [] });
    } else if (base && mine && theirs && fields.serial && new Set(order).size === 1) {
      merged.push(mergeForms(fields, { base, mine, theirs }, `${path}.${at}.`));
    } else return null;
  }
  return merged;
}

/** Whether one side's changes would strand the other's: in a mode that is gone, or on walls that are renumbered. */
function strands(fields: Fields, base: Form, one: Form, other: Form, merged: Form): boolean {
  const applying = new Map(activeFields(fields, merged));
  const changed = (name: string) => !sameData(base[name], other[name]);
  return activeFields(fields, other).some(
    ([name, { hidden }]) =>
      (changed(name) && !hidden && !applying.has(name)) ||
      (serials(itemsAt(base, name)) !== serials(itemsAt(one, name)) &&
        referencesTo(fields, name).some(({ list }) => changed(list))),
  );
}

/** Each field of three filled forms from the side that changed it. A field that clashes stays as it is in `mine`. */
export function mergeForms(fields: Fields, forms: Versions<Form>, prefix = ''): Merged {
  const { base, mine, theirs } = forms;
  const contents = (name: string) => ({ ...each(forms, (form) => form[name] ?? ''), path: prefix + name });
  const form: Form = {};
  const clashes: Clash[] = [];
  for (const [name, field] of Object.entries(fields)) {
    const content = contents(name);
    form[name] = changedOne(content);
    if (!bothChanged(content)) continue;
    const lists = each(forms, (version) => itemsAt(version, name));
    const items = field.kind === 'list' && mergeList(field, lists, content.path);
    if (items) form[name] = items.map((item) => item.form);
    clashes.push(...(items ? items.flatMap((item) => item.clashes) : [content]));
  }
  if (prefix || !(strands(fields, base, mine, theirs, form) || strands(fields, base, theirs, mine, form)))
    return { form, clashes };
  const differing = Object.keys(fields).filter((name) => !sameData(mine[name], theirs[name]));
  return { form: mine, clashes: differing.map(contents) };
}

/** One side's values at the clashes, as changes to a form. */
export const sideOf = (clashes: readonly Clash[], side: keyof Versions<Content>): Form =>
  Object.fromEntries(clashes.map((clash) => [clash.path, clash[side]]));

/** Where two filled forms differ. A list that has gained or lost an item differs as a whole. */
export const differingPaths = (fields: Fields, one: Form, other: Form, prefix = ''): Path[] =>
  Object.entries(fields).flatMap(([name, field]) => {
    if (sameData(one[name], other[name])) return [];
    const [items, others] = [itemsAt(one, name), itemsAt(other, name)];
    return field.kind === 'list' && items.length === others.length && serials(items) === serials(others)
      ? items.flatMap((item, at) =>
          differingPaths(field.fields, item, others[at] ?? {}, `${prefix}${name}.${at}.`),
        )
      : prefix + name;
  });
