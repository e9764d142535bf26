import type { Order, OrderLine } from './order';
import type { Project } from './project';

/** By the calculator whose materials they sell. */
const NAMES: Partial<Record<string, string>> = {
  drywall: 'Drywall yard',
  studs: 'Lumber yard',
  concrete: 'Concrete plant',
  masonry: 'Masonry yard',
  paint: 'Paint store',
  flooring: 'Flooring store',
  'area-volume': 'Stone and soil',
};

export const supplierName = (id: string): string => NAMES[id] ?? 'Supplier';

/** For a job with typed lines alone. */
const ANY_SUPPLIER = 'supplier';

export type Supplier = { id: string; name: string; lines: OrderLine[] };

/**
 * Each trade has a supplier, and a typed material goes to the first. A line typed in release 1 may be labor or a
 * markup, so it goes to nobody until it is ticked.
 */
export function suppliersOf({ extras, sentTo }: Project, { lines }: Order): [Supplier, ...Supplier[]] {
  const [first = ANY_SUPPLIER, ...others] = new Set(lines.map(({ trade }) => trade).filter(Boolean));
  const unsorted = new Set(extras.flatMap(({ id, kind }) => (kind ? [] : id)));
  const chosen = new Map(
    sentTo.flatMap(({ line, supplier }) =>
      ['', first, ...others].includes(supplier) ? [[line, supplier]] : [],
    ),
  );
  const supplierOf = ({ id, trade }: OrderLine) => chosen.get(id) ?? (unsorted.has(id) ? '' : trade || first);
  const supplier = (id: string): Supplier => ({
    id,
    name: supplierName(id),
    lines: lines.filter((line) => supplierOf(line) === id),
  });
  return [supplier(first), ...others.map(supplier)];
}

export const unsentLines = (suppliers: readonly Supplier[], { lines }: Order): OrderLine[] =>
  lines.filter((line) => !suppliers.some((supplier) => supplier.lines.includes(line)));
