import type Fraction from 'fraction.js';

import type { MaterialLine } from '@/lib/calculation/calculation';
import { exact, ONE, sum } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';

import { titleOf, type Project, type SavedCalculation } from './project';

/** One calculation's share of a line, in buying units: whole for counted pieces, unrounded for bulk goods. */
export type Source = { saved: SavedCalculation; title: string; amount: Fraction };

export type OrderLine = {
  /** A material's id, or an extra line's. */
  id: string;
  name: string;
  kind: MaterialLine['pooling'] | 'extra';
  /** What to buy. */
  quantity: Fraction;
  /** Singular or plural to suit the quantity. */
  unit: string;
  units: MaterialLine['unit'];
  holds?: MaterialLine['holds'];
  /** The total before any rounding. */
  needed: Fraction;
  /** Counted pieces that rounding once, instead of in each calculation, would save. */
  poolingSaves: number;
  sources: Source[];
  /** For one unit. */
  cents: number | null;
  totalCents: number | null;
};

export type Order = {
  lines: OrderLine[];
  /** Null until some line has a price. `unpriced` lines are not in it. */
  cost: { subtotal: number; taxRate: number; tax: number; total: number; unpriced: number } | null;
  /** Alternatives that the user left out. */
  leftOut: number;
  /** Calculations from a newer release, whose materials are missing from the list. */
  unreadable: number;
  /** Part of the project may not have been downloaded yet. */
  incomplete: boolean;
};

function roundToStep(amount: Fraction, { step }: MaterialLine): Fraction {
  const size = step && exact(step).gt(0) ? exact(step) : ONE;
  return amount.div(size).ceil().mul(size);
}

const priced = (quantity: Fraction, cents: number | null) => ({
  cents,
  totalCents: cents === null ? null : quantity.mul(cents).round().valueOf(),
});

type Pool = { material: MaterialLine; trade: number; sources: Source[]; amounts: Fraction[] };

/** A material's id is its kind, and then its size or product after a colon. */
const familyOf = (id: string) => id.split(':')[0];

function poolMaterials(calculations: readonly SavedCalculation[]): Pool[] {
  const pools = new Map<string, Pool>();
  const trades: string[] = [];
  for (const saved of calculations) {
    if (!saved.calculation || saved.excluded) continue;
    const { type, results } = saved.calculation;
    if (!trades.includes(type)) trades.push(type);
    for (const material of results.materials) {
      const amount = exact(material.amount);
      if (!amount.gt(0)) continue;
      const pool = pools.get(material.id) ?? {
        material,
        trade: trades.indexOf(type),
        sources: [],
        amounts: [],
      };
      pools.set(material.id, pool);
      pool.amounts.push(amount);
      const share = material.pooling === 'counted' ? roundToStep(amount, material) : amount;
      pool.sources.push({ saved, title: titleOf(saved), amount: share });
    }
  }
  // Trade by trade, with its pieces before its supplies, and the sizes of one thing together.
  const rank = ({ trade, material }: Pool) => 2 * trade + Number(material.pooling === 'bulk');
  const families = [...pools.keys()].map(familyOf);
  const place = ({ material }: Pool) => families.indexOf(familyOf(material.id));
  return [...pools.values()].sort((a, b) => rank(a) - rank(b) || place(a) - place(b));
}

export function orderFor({ calculations, prices, taxRate, extras, incomplete = false }: Project): Order {
  const centsOf = new Map(prices.map(({ material, cents }) => [material, cents]));

  const lines = poolMaterials(calculations).map(({ material, sources, amounts }): OrderLine => {
    const needed = sum(amounts);
    const pooled = roundToStep(needed, material);
    const quantity = material.pooling === 'bulk' ? pooled : sum(sources.map((source) => source.amount));
    return {
      id: material.id,
      name: material.name,
      kind: material.pooling,
      quantity,
      unit: quantity.equals(1) ? material.unit.one : material.unit.many,
      units: material.unit,
      holds: material.holds,
      needed,
      poolingSaves: quantity.sub(pooled).valueOf(),
      sources,
      ...priced(quantity, centsOf.get(material.id) ?? null),
    };
  });

  for (const { id, name, unit, cents, ...extra } of extras) {
    const quantity = exact(extra.quantity);
    lines.push({
      id,
      name,
      kind: 'extra',
      quantity,
      unit,
      units: { one: unit, many: unit },
      needed: quantity,
      poolingSaves: 0,
      sources: [],
      ...priced(quantity, cents),
    });
  }

  const totals = lines.flatMap((line) => line.totalCents ?? []);
  const subtotal = totals.reduce((total, cents) => total + cents, 0);
  const tax = exact(subtotal).mul(taxRate).div(100_000).round().valueOf();
  const unpriced = lines.length - totals.length;
  return {
    lines,
    cost: totals.length ? { subtotal, taxRate, tax, total: subtotal + tax, unpriced } : null,
    leftOut: calculations.filter((saved) => saved.excluded).length,
    unreadable: calculations.filter((saved) => !saved.calculation).length,
    incomplete,
  };
}

/** "55 sheets", "2.25 gallons". */
export const quantityText = ({ quantity, unit }: OrderLine): string =>
  `${formatAmount(quantity, 3)} ${unit}`.trim();

/** "18 sheets", or for bulk goods what is used up: "3.2 gal". */
export function shareText({ units, holds }: OrderLine, amount: Fraction): string {
  if (holds) return `${formatAmount(amount.mul(exact(holds.amount)))} ${holds.unit}`;
  return `${formatAmount(amount)} ${amount.equals(1) ? units.one : units.many}`;
}
