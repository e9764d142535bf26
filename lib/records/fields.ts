import { formatMoney, formatThousandths } from '@/lib/projects/money';
import { rateText } from '@/lib/projects/rates';
import { supplierName } from '@/lib/projects/suppliers';

import { isKind, type Body, type Kind } from './bodies';

type Rule<Value> =
  /** Changes only together with that other field. */
  | { with: string }
  | {
      /** Its name in a restore's preview. */
      label: string;
      /** For a list: the property that names an item. Each item is then a field of its own. */
      key?: string;
      /** What its absence means, where that is not "none". */
      unset?: string;
      /** The value, or a list's item, in a few words. */
      show?(value: Value extends readonly (infer Item)[] ? Item : Value): string;
    };

const priceText = (cents: number | null) => (cents === null ? 'no price' : formatMoney(cents));

/** How each part of a body merges, and is previewed. A part that only a later release knows is one field. */
const RULES: { [K in Kind]: { [Name in keyof Body<K>]-?: Rule<NonNullable<Body<K>[Name]>> } } = {
  project: {
    name: { label: 'Name' },
    createdAt: { label: 'Date created' },
    client: { label: 'Client' },
    address: { label: 'Address' },
    phone: { label: 'Phone' },
    notes: { label: 'Notes' },
    archived: { label: 'Archived' },
    prices: { label: 'Price', key: 'material', show: ({ cents }) => priceText(cents) },
    taxRate: { label: 'Sales tax', show: (rate) => `${formatThousandths(rate)}%` },
    taxedAt: { with: 'taxRate' },
    extras: {
      label: 'Line',
      key: 'id',
      show: ({ name, kind, quantity, unit, cents }) =>
        [name, `${quantity} ${unit}`.trim(), priceText(cents), kind].filter(Boolean).join(', '),
    },
    rates: { label: 'Bid', key: 'name', show: rateText },
    spareEvery: { label: 'Spares', show: (every) => (every ? `1 in ${every}` : 'none') },
    sentTo: {
      label: 'Supplier',
      key: 'line',
      unset: 'the usual one',
      show: ({ supplier }) => (supplier ? supplierName(supplier) : 'nobody'),
    },
  },
  calculation: {
    projectId: { label: 'Project' },
    createdAt: { with: 'projectId' },
    label: { label: 'Name' },
    note: { label: 'Note' },
    excluded: { label: 'Left out of the order' },
    leftOutBy: { with: 'excluded' },
    floor: { label: 'Floor' },
    position: { label: 'The order of the list' },
    calculation: { label: 'Measurements' },
    share: { label: "The job's plan" },
  },
  branding: {
    companyName: { label: 'Company name' },
    companyPhone: { label: 'Company phone' },
    logoHash: { label: 'Logo' },
    coverage: { label: 'Coverage', key: 'field', show: ({ text }) => text },
  },
};

type AnyRule = { with?: string; label?: string; key?: string; unset?: string; show?(value: unknown): string };

export function ruleFor(kind: string, name: string): AnyRule {
  const rules: Record<string, AnyRule> = isKind(kind) ? RULES[kind] : {};
  return (Object.hasOwn(rules, name) && rules[name]) || {};
}

/** Where a body keeps the time of each field's last change, by path. */
export const STAMPS = 'changedAt';

export type Plain = Record<string, unknown>;

export const asPlain = (value: unknown): Plain =>
  value && typeof value === 'object' ? (value as Plain) : {};

/** One thing that is edited, merged and restored as a whole: a list's item, or a few top-level values. */
export type BodyField = { name: string; item?: Plain; values?: Plain };

/** By path: `notes`, or `prices/<material>`. */
export function splitBody(kind: string, body: unknown): Map<string, BodyField> {
  const fields = new Map<string, BodyField>();
  for (const [part, value] of Object.entries(asPlain(body))) {
    if (part === STAMPS || value === undefined) continue;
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
