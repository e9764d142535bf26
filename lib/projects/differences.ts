import { describeContent } from '@/lib/forms/describe';
import type { Fields, Form } from '@/lib/forms/fields';
import { contentAt, fieldAt, labelAt, type Changes } from '@/lib/forms/form';
import { differingPaths } from '@/lib/forms/merge';
import { groupBy } from '@/lib/lists';
import type { Body } from '@/lib/records/bodies';
import { asPlain, ruleFor, splitBody, type BodyField } from '@/lib/records/fields';
import { CALCULATION } from '@/lib/records/inputs';
import { dataOf, type StoredRecord } from '@/lib/records/record';
import { sameData } from '@/lib/same-data';

import { floorChoiceText } from './floor-choices';
import { formatMoney, formatThousandths } from './money';
import { perThousandText } from './order-notes';
import { rateText } from './rates';
import { supplierName } from './suppliers';
import { priceEach } from './typed-lines';

type Item<Value> = Value extends readonly (infer Each)[] ? Each : Value;

const priceText = (cents: number | null) => (cents === null ? 'no price' : formatMoney(cents));

/** A project's values, or its lists' items, where plain text would not do. */
const PROJECT_WORDS: { [Name in keyof Body<'project'>]?: (value: Item<Body<'project'>[Name]>) => string } = {
  prices: ({ cents }) => priceText(cents),
  taxRate: (rate) => `${formatThousandths(rate)}%`,
  discountRate: (rate) => `${formatThousandths(rate)}%`,
  typedPrice: (cents) => priceText(cents ?? null),
  notCharged: () => 'yes',
  terms: (terms) =>
    [terms?.exclusions, terms?.payment, `holds for ${terms?.days} days`].filter(Boolean).join('; '),
  extras: (line) =>
    [
      line.name,
      line.perThousand ? perThousandText(line.perThousand) : `${line.quantity} ${line.unit}`.trim(),
      priceText(priceEach(line)),
      line.kind,
      line.excluded && 'left out',
    ]
      .filter(Boolean)
      .join(', '),
  rates: rateText,
  floorChoices: floorChoiceText,
  spareEvery: (every) => (every ? `1 in ${every}` : 'none'),
  sentTo: ({ supplier }) => (supplier ? supplierName(supplier) : 'nobody'),
};

const wordsFor = (kind: string, name: string) =>
  kind === 'project' ? (asPlain(PROJECT_WORDS)[name] as ((value: unknown) => string) | undefined) : undefined;

/** One value as this device has it, and as another copy does. The words are null where it can't be put in any. */
export type Compared = { label: string; here: string | null; there: string | null };

/** What to call an id that a field holds: a project's, or a material's. */
export type Names = (id: string) => string | undefined;

/** The names of the projects, typed lines and materials in these records. */
export function namesIn(records: readonly StoredRecord[]): Names {
  const names = new Map<string, string>();
  for (const stored of records) {
    const project = dataOf('project', stored);
    if (project) names.set(stored.id, project.name);
    const lines = project?.extras ?? dataOf('calculation', stored)?.calculation.results.materials ?? [];
    for (const { id, name } of lines) names.set(id, name);
  }
  return (id) => names.get(id);
}

function inWords(kind: string, name: string, field: BodyField | undefined, names: Names): string | null {
  if (!field) return name === 'sentTo' ? 'the usual one' : 'none';
  if (name === 'position') return null;
  const value = field.item ?? field.values?.[name];
  const shown = wordsFor(kind, name)?.(value) ?? value;
  if (typeof shown === 'boolean') return shown ? 'yes' : 'no';
  if (typeof shown === 'number') return String(shown);
  return typeof shown === 'string' ? (names(shown) ?? shown) || 'none' : null;
}

/** The fields that users know by a name, apart from a calculation's inputs. Both bodies must have been checked. */
export function fieldDifferences(
  kind: string,
  own: unknown,
  other: unknown,
  names: Names,
): (Compared & { path: string })[] {
  const [here, there] = [splitBody(kind, own), splitBody(kind, other)];
  return [...new Map([...there, ...here])].flatMap(([path, { name, item }]) => {
    const { label, key } = ruleFor(kind, name);
    const show = wordsFor(kind, name);
    // What only goes along with a field, such as when a price was typed, is no difference.
    const [a, b] = [here, there].map((fields) => {
      const value = fields.get(path)?.item ?? fields.get(path)?.values?.[name];
      return show && value !== undefined ? show(value) : value;
    });
    if (!label || path === CALCULATION || sameData(a, b)) return [];
    const itemName = item && key && (names(String(item[key])) ?? item.name);
    return {
      path,
      label: typeof itemName === 'string' ? `${label}: ${itemName}` : label,
      here: inWords(kind, name, here.get(path), names),
      there: inWords(kind, name, there.get(path), names),
    };
  });
}

/** Each input in words, as it is in a form and as some changes would leave it. */
export function compareInputs(fields: Fields, form: Form, changes: Changes): Compared[] {
  const paths = Object.keys(changes);
  const shown = paths.filter((path) => !fieldAt(fields, path)?.hidden);
  return (shown.length ? shown : paths).map((path) => ({
    label: labelAt(fields, path),
    here: describeContent(fields, path, contentAt(form, path)),
    there: describeContent(fields, path, changes[path]),
  }));
}

/** The changes that make one form the other, in groups that can each be taken without the rest. */
export function inputChanges(fields: Fields, own: Form, other: Form): Changes[] {
  const paths = differingPaths(fields, own, other);
  const isInList = (path: string) => fields[path.split('.')[0] ?? '']?.kind === 'list';
  // A mode decides which inputs apply, and the items of one list can be numbered by another.
  const listResized = paths.some((path) => fields[path]?.kind === 'list');
  const groups = groupBy(paths, (path) =>
    paths.includes('mode') || (listResized && isInList(path)) ? '' : path,
  );
  return [...groups.values()].map((group) =>
    Object.fromEntries(group.map((path) => [path, contentAt(other, path) ?? ''])),
  );
}
