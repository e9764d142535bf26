import type Fraction from 'fraction.js';

import type { MaterialLine } from '@/lib/calculation/calculation';
import type { SheetGoods } from '@/lib/calculation/job-facts';
import { groupBy, total } from '@/lib/lists';
import { exact, ONE, sum } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';
import { onceEach } from '@/lib/once-each';
import type { TypedLine } from '@/lib/records/bodies';

import { addedByPlan } from './job/sheets';
import { percentOf, taxRateOf } from './money';
import { priceOf } from './prices';
import {
  calculatorOf,
  isInOrder,
  titleOf,
  type Project,
  type Readable,
  type SavedCalculation,
} from './project';
import { isCounted } from './trades';
import { boardInRooms, isBought, quantityFor, typedLinesOf } from './typed-lines';

export type Source = {
  saved: Readable;
  title: string;
  /** The calculation's share of a line, in buying units: whole for counted pieces, unrounded for bulk goods. */
  amount: Fraction;
  /** How much of that its plan takes beyond its formula. */
  added: number;
};

export type OrderLine = {
  /** A material's id, or a typed line's. */
  id: string;
  name: string;
  kind: MaterialLine['pooling'] | 'extra';
  /** The calculator that first ordered it. Empty for a typed line. */
  trade: string;
  board: SheetGoods | null;
  /** What to buy. */
  quantity: Fraction;
  /** Singular or plural to suit the quantity. */
  unit: string;
  units: MaterialLine['unit'];
  holds?: MaterialLine['holds'];
  /** The total before any rounding. */
  needed: Fraction;
  sources: Source[];
  /** Sheets in the quantity that belong to no room. */
  spares: number;
  /** For one unit. */
  cents: number | null;
  /** The price is another length's, by the square foot. */
  byArea?: boolean;
  /** When the price was typed, if that was in an earlier job. */
  carriedFrom?: number;
  /** For a typed line that goes by the board, how many to 1,000 sq ft. */
  perThousand?: string;
  totalCents: number | null;
};

/** What is to be bought. Labor and other typed lines are the bid's. */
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

/** One calculation's share of a line, in buying units: whole for counted pieces, unrounded for bulk goods. */
export function amountOf(material: MaterialLine): Fraction {
  const needed = exact(material.amount);
  return (material.pooling === 'counted' ? roundToStep(needed, material) : needed).add(addedByPlan(material));
}

const priced = (quantity: Fraction, cents: number | null) => ({
  cents,
  totalCents: cents === null ? null : quantity.mul(cents).round().valueOf(),
});

type Pool = {
  material: MaterialLine;
  trade: string;
  board: SheetGoods | null;
  sources: Source[];
  needed: Fraction;
  /** What to buy before spares, and how many sheets of that the plans hang. */
  taken: Fraction;
  planned: number;
};

/** A material's id is its kind, and then its size or product after a colon. */
const familyOf = ({ material }: Pool) => material.id.split(':')[0];

/** Trade by trade, with its pieces before its supplies, and the sizes of one thing together. */
function inListOrder(pools: Pool[]): Pool[] {
  const [trades, families] = [pools.map(({ trade }) => trade), pools.map(familyOf)];
  const rank = ({ trade, material }: Pool) => 2 * trades.indexOf(trade) + Number(material.pooling === 'bulk');
  return pools.sort(
    (a, b) =>
      rank(a) - rank(b) ||
      families.indexOf(familyOf(a)) - families.indexOf(familyOf(b)) ||
      (a.board && b.board ? a.board.rank - b.board.rank : 0),
  );
}

/** What one calculation brings to each line. */
const sharesOf = onceEach((saved: Readable) =>
  saved.calculation.results.materials.flatMap((material) => {
    const source = { saved, title: titleOf(saved), amount: amountOf(material), added: addedByPlan(material) };
    return source.amount.gt(0) ? { material, source, needed: exact(material.amount) } : [];
  }),
);

const poolMaterials = onceEach((calculations: readonly SavedCalculation[]): Pool[] => {
  const shares = calculations.filter(isInOrder).flatMap(sharesOf);
  const pools = [...groupBy(shares, ({ material }) => material.id).values()].map((own) => {
    const [{ material, source }] = own;
    const { calculation } = source.saved;
    const needed = sum(own.map((share) => share.needed));
    const sources = own.map((share) => share.source);
    return {
      material,
      trade: calculation.type,
      board: calculatorOf(calculation)?.job?.sheetGoods(material.id) ?? null,
      sources,
      needed,
      taken:
        material.pooling === 'bulk'
          ? roundToStep(needed, material)
          : sum(sources.map(({ amount }) => amount)),
      planned: total(own, (share) => share.material.planned ?? 0),
    };
  });
  return inListOrder(pools);
});

/** A planned job has no allowance for waste, so each length gets spares, rounded up. Extra sheets are spares already. */
const sparesFor = (planned: number, { lengths, spareEvery }: Project): number =>
  lengths && spareEvery ? Math.ceil(planned / spareEvery) : 0;

const carried = ({ createdAt }: Project, at = Infinity) => (at < createdAt ? at : undefined);

function typedLine(project: Project, line: TypedLine): OrderLine {
  const { id, name, unit, cents, perThousand, at } = line;
  const quantity = quantityFor(line, boardInRooms(project));
  return {
    id,
    name,
    kind: 'extra',
    trade: '',
    board: null,
    quantity,
    unit,
    units: { one: unit, many: unit },
    needed: quantity,
    sources: [],
    spares: 0,
    perThousand,
    carriedFrom: carried(project, at),
    ...priced(quantity, cents),
  };
}

export function orderFor(project: Project): Order {
  const { calculations, prices, incomplete = false } = project;
  const taxRate = taxRateOf(project);

  const lines = poolMaterials(calculations).map(({ material, taken, planned, ...pool }): OrderLine => {
    const { id, name, pooling, unit, holds } = material;
    const spares = pool.board ? sparesFor(planned, project) : 0;
    const quantity = taken.add(spares);
    const price = priceOf(prices, { id, trade: pool.trade });
    return {
      ...pool,
      id,
      name,
      kind: pooling,
      quantity,
      unit: quantity.equals(1) ? unit.one : unit.many,
      units: unit,
      holds,
      spares,
      byArea: price?.byArea,
      carriedFrom: carried(project, price?.at),
      ...priced(quantity, price?.cents ?? null),
    };
  });
  lines.push(
    ...typedLinesOf(project)
      .filter(isBought)
      .map((line) => typedLine(project, line)),
  );

  const totals = lines.flatMap((line) => line.totalCents ?? []);
  const subtotal = total(totals, Number);
  const tax = percentOf(subtotal, taxRate);
  const unpriced = lines.length - totals.length;
  return {
    lines,
    cost: totals.length ? { subtotal, taxRate, tax, total: subtotal + tax, unpriced } : null,
    leftOut: calculations.filter((saved) => !isCounted(saved)).length,
    unreadable: calculations.filter((saved) => !saved.calculation).length,
    incomplete,
  };
}

/** "55 sheets", "2.25 gallons". */
export const quantityText = ({ quantity, unit }: Pick<OrderLine, 'quantity' | 'unit'>): string =>
  `${formatAmount(quantity, 3)} ${unit}`.trim();

/** "18 sheets", or for bulk goods what is used up: "3.2 gal". */
export function shareText({ units, holds }: OrderLine, amount: Fraction): string {
  if (holds) return `${formatAmount(amount.mul(exact(holds.amount)))} ${holds.unit}`;
  return `${formatAmount(amount)} ${amount.equals(1) ? units.one : units.many}`;
}
