import { sameData } from '@/lib/same-data';

import { traitsOf, type Rule } from './bodies';

export const ruleFor = (kind: string, name: string): Rule => traitsOf(kind).rules[name] ?? {};

/** Where a body keeps the time of each field's last change, by path. */
export const STAMPS = 'changedAt';
/** Where it names the last few edits on the server that it was made from. */
export const BUILT_ON = 'builtOn';
/** Where it keeps the values that lost a conflict, so that every device can show them. */
export const OVERRULED = 'overruled';

export const isBookkeeping = (name: string): boolean => [STAMPS, BUILT_ON, OVERRULED].includes(name);

export type Plain = Record<string, unknown>;

export const asPlain = (value: unknown): Plain =>
  value && typeof value === 'object' ? (value as Plain) : {};

/** One thing that is edited, merged and restored as a whole: a list's item, or a few top-level values. */
export type BodyField = { name: string; item?: Plain; values?: Plain };

/** By path: `notes`, or `prices/<material>`. */
export function splitBody(kind: string, body: unknown): Map<string, BodyField> {
  const fields = new Map<string, BodyField>();
  for (const [part, value] of Object.entries(asPlain(body))) {
    if (isBookkeeping(part) || value === undefined) continue;
    const { key, with: name = part } = ruleFor(kind, part);
    if (key && Array.isArray(value)) {
      for (const item of value.map(asPlain)) fields.set(`${name}/${String(item[key])}`, { name, item });
    } else {
      fields.set(name, { name, values: { ...fields.get(name)?.values, [part]: value } });
    }
  }
  return fields;
}

export function joinBody(fields: Iterable<BodyField>): Plain {
  const lists = new Map<string, Plain[]>();
  let body: Plain = {};
  for (const { name, item, values } of fields) {
    if (!item) body = { ...body, ...values };
    else if (!lists.get(name)?.push(item)) lists.set(name, [item]);
  }
  return { ...body, ...Object.fromEntries(lists) };
}

/** The top-level values to put in a body, so that it has this field at `path`, or none. */
export function withField(kind: string, body: unknown, path: string, field: BodyField | undefined): Plain {
  const fields = splitBody(kind, body);
  const old = fields.get(path);
  const name = (field ?? old)?.name;
  if (name === undefined) return {};
  if (field) fields.set(path, field);
  else fields.delete(path);
  const emptied = Object.keys(old?.values ?? { [name]: null }).map((part) => [part, undefined]);
  return {
    ...Object.fromEntries(emptied),
    ...joinBody([...fields.values()].filter((each) => each.name === name)),
  };
}

/** The names under which two objects hold different values. */
export const differingNames = (one: Plain, other: Plain): string[] =>
  Object.keys({ ...one, ...other }).filter((name) => !sameData(one[name], other[name]));
