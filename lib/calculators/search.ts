import type { Fields } from '@/lib/forms/fields';
import { onceEach } from '@/lib/once-each';

import { CATALOGUE, type CatalogueItem } from './catalogue';

/** Words that fit every calculator, and "calculator" as far as it has been typed. */
const FILLER = /^(?:|a|an|the|for|of|to|and|my|how|many|much|estimat\w*|cal|calc\w*)$/;

const wordsIn = (text: string) =>
  text
    .toLowerCase()
    .replace(/×/g, 'x')
    .split(/[\s,.:?&()/\-‐-―]+/);

/** "Slabs" finds slab, and "roofing" roof. */
const stem = (word: string) => word.replace(/^(.{3,}?)(?:ing|es|s)$/, '$1');

const labelsIn = (fields: Fields): string[] =>
  Object.values(fields).flatMap((field) => [
    field.label,
    field.fold ?? '',
    ...(field.kind === 'choice' ? field.options.map(({ label }) => label) : []),
    ...(field.kind === 'list' ? labelsIn(field.fields) : []),
  ]);

/** The words of a calculator's modes and fields. Numbers are left out, since every calculator has some. */
const formWordsOf = onceEach((item: CatalogueItem) =>
  wordsIn(labelsIn(item.load().fields).join(' ')).filter((word) => /^[a-z]/.test(word)),
);

/** The calculators that have every word of the query. With no query, none of their code is loaded. */
export function searchCalculators(query: string): CatalogueItem[] {
  const stems = wordsIn(query)
    .filter((word) => !FILLER.test(word))
    .map(stem);
  return CATALOGUE.filter((item) => {
    const listing = `${item.title} ${item.blurb} ${item.category} ${item.keywords}`.toLowerCase();
    return stems.every(
      (wanted) => listing.includes(wanted) || formWordsOf(item).some((word) => word.startsWith(wanted)),
    );
  });
}
