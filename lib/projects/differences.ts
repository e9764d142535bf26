import { goldQuantity } from '@/lib/calculation/calculation';
import type { Body } from '@/lib/records/bodies';
import { stampOf } from '@/lib/records/field-stamps';
import { asPlain, joinBody, ruleFor, splitBody, type BodyField, type Plain } from '@/lib/records/fields';
import { dataOf, type StoredRecord } from '@/lib/records/record';
import { sameData } from '@/lib/same-data';

import { formatMoney, formatThousandths } from './money';
import { rateText } from './rates';
import { supplierName } from './suppliers';
import { clip } from './text';

const WORDS_SHOWN = 60;

type Item<Value> = Value extends readonly (infer Each)[] ? Each : Value;

const priceText = (cents: number | null) => (cents === null ? 'no price' : formatMoney(cents));

/** A project's values, or its lists' items, where plain text would not do. */
const PROJECT_WORDS: { [Name in keyof Body<'project'>]?: (value: Item<Body<'project'>[Name]>) => string } = {
  prices: ({ cents }) => priceText(cents),
  taxRate: (rate) => `${formatThousandths(rate)}%`,
  extras: ({ name, kind, quantity, unit, cents }) =>
    [name, `${quantity} ${unit}`.trim(), priceText(cents), kind].filter(Boolean).join(', '),
  rates: rateText,
  spareEvery: (every) => (every ? `1 in ${every}` : 'none'),
  sentTo: ({ supplier }) => (supplier ? supplierName(supplier) : 'nobody'),
};

const wordsFor = (kind: string, name: string) =>
  kind === 'project' ? (asPlain(PROJECT_WORDS)[name] as ((value: unknown) => string) | undefined) : undefined;

/** One field of a record that a backup has otherwise than this device. */
export type FieldDifference = {
  path: string;
  label: string;
  /** The two values in a few words. Null when they can't be put so. */
  here: string | null;
  inBackup: string | null;
  newer: 'here' | 'backup';
};

/** What to call an id that a field holds: a project's, or a material's. */
export type Names = (id: string) => string | undefined;

function inWords(stored: StoredRecord, name: string, field: BodyField | undefined, names: Names) {
  if (!field) return name === 'sentTo' ? 'the usual one' : 'none';
  const value = field.item ?? field.values?.[name];
  const saved = name === 'calculation' && dataOf('calculation', stored);
  if (saved) return goldQuantity(saved.calculation);
  if (name === 'position') return null;
  const shown = wordsFor(stored.kind, name)?.(value) ?? value;
  if (typeof shown === 'boolean') return shown ? 'yes' : 'no';
  if (typeof shown === 'number') return String(shown);
  if (typeof shown !== 'string') return null;
  const text = (names(shown) ?? shown).replace(/\s+/g, ' ');
  const start = clip(text, WORDS_SHOWN);
  return start === text ? text || 'none' : `${start}…`;
}

/** Both records must be readable. */
export function fieldDifferences(own: StoredRecord, backed: StoredRecord, names: Names): FieldDifference[] {
  const { kind } = own;
  const [here, inBackup] = [splitBody(kind, own.data), splitBody(kind, backed.data)];
  return [...new Map([...inBackup, ...here])].flatMap(([path, { name, item }]) => {
    const { label = name, key } = ruleFor(kind, name);
    const show = wordsFor(kind, name);
    // What only goes along with a field, such as when a price was typed, is no difference.
    const [a, b] = [here, inBackup].map((fields) => {
      const value = fields.get(path)?.item ?? fields.get(path)?.values?.[name];
      return show && value !== undefined ? show(value) : value;
    });
    if (sameData(a, b)) return [];
    const itemName = item && key && (names(String(item[key])) ?? item.name);
    const lead = stampOf(backed.body, path) - stampOf(own.body, path) || backed.updatedAt - own.updatedAt;
    return {
      path,
      label: typeof itemName === 'string' ? `${label}: ${itemName}` : label,
      here: inWords(own, name, here.get(path), names),
      inBackup: inWords(backed, name, inBackup.get(path), names),
      newer: lead > 0 ? 'backup' : 'here',
    } as const;
  });
}

/** The top-level values to put in `own`, so that one field is as the backup has it. */
export function takingField(own: StoredRecord, backed: StoredRecord, path: string): Plain {
  const [fields, inBackup] = [own, backed].map(({ kind, body, data }) =>
    splitBody(kind, { ...data, ...asPlain(body) }),
  );
  const [mine, taken] = [fields?.get(path), inBackup?.get(path)];
  const name = (taken ?? mine)?.name;
  if (!fields || name === undefined) return {};
  if (taken) fields.set(path, taken);
  else fields.delete(path);
  const emptied = Object.keys(mine?.values ?? { [name]: null }).map((part) => [part, undefined]);
  return {
    ...Object.fromEntries(emptied),
    ...joinBody([...fields.values()].filter((field) => field.name === name)),
  };
}
