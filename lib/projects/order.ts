import type Fraction from 'fraction.js';

import type { Calculation, MaterialLine } from '@/lib/calculation/calculation';
import { sheetArea, type Board } from '@/lib/calculators/drywall/boards';
import { boardFromId, boardMaterial, longestFirst } from '@/lib/calculators/drywall/order';
import { total } from '@/lib/lists';
import { exact, ONE, sum, ZERO } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';
import type { Extra, Price } from '@/lib/records/bodies';

import { ownMaterials } from './job/room-facts';
import { boardsCounted, plannedRooms, sheetsByRoom, sparesFor, type SheetCounts } from './job/shares';
import { percentOf } from './money';
import { titleOf, type Project, type SavedCalculation } from './project';

export type Source = {
  saved: SavedCalculation;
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
  board: Board | null;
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
  totalCents: number | null;
};

/** What is to be bought. Labor and other typed lines are the bid's. */
export type Order = {
  lines: OrderLine[];
  /** Null until some line has a price. `unpriced` lines are not in it. */
  cost: { subtotal: number; taxRate: number; tax: number; total: number; unpriced: number } | null;
  /** The ids of the rooms that the job's plan orders. */
  planned: ReadonlySet<string>;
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

/** In the job's plan, a room's board is what is stocked there. Its supplies stay its own. */
function materialsOf(calculation: Calculation, stocked: SheetCounts | undefined): readonly MaterialLine[] {
  if (!stocked) return ownMaterials(calculation);
  const boards = boardsCounted(stocked).map(({ board, sheets }) => boardMaterial(board, exact(sheets)));
  return [...boards, ...calculation.results.materials.filter(({ id }) => !boardFromId(id))];
}

type Pool = {
  material: MaterialLine;
  trade: string;
  board: Board | null;
  sources: Source[];
  needed: Fraction;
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
      (a.board && b.board ? longestFirst(a.board, b.board) : 0),
  );
}

function poolMaterials(calculations: readonly SavedCalculation[], stocked: Map<string, SheetCounts>): Pool[] {
  const pools = new Map<string, Pool>();
  for (const saved of calculations) {
    if (!saved.calculation || saved.excluded) continue;
    for (const material of materialsOf(saved.calculation, stocked.get(saved.id))) {
      const { id, pooling, planned = 0 } = material;
      const needed = exact(material.amount);
      const own = pooling === 'counted' ? roundToStep(needed, material) : needed;
      const added = own.lt(planned) ? planned - own.valueOf() : 0;
      if (!own.gt(0) && !added) continue;
      const trade = saved.calculation.type;
      const pool = pools.get(id) ?? { material, trade, board: boardFromId(id), sources: [], needed: ZERO };
      pools.set(id, pool);
      pool.needed = pool.needed.add(needed);
      pool.sources.push({ saved, title: titleOf(saved), amount: own.add(added), added });
    }
  }
  return inListOrder([...pools.values()]);
}

/** Board sells by the square foot, so a length with no price of its own follows the last one typed for its kind. */
function priceByArea({ type, size }: Board, prices: readonly Price[]): number | null {
  const [latest] = prices
    .flatMap(({ material, cents, at }) => {
      const board = boardFromId(material);
      return board?.type === type && cents !== null ? { board, cents, at } : [];
    })
    .sort((a, b) => b.at - a.at);
  if (!latest) return null;
  return exact(latest.cents * sheetArea(size), sheetArea(latest.board.size))
    .round()
    .valueOf();
}

/** Release 1's lines have no kind. They were taxed with the materials, and still are. */
export const isBought = ({ kind = 'material' }: Extra): boolean => kind === 'material';

export function typedLine({ id, name, unit, cents, ...extra }: Extra): OrderLine {
  const quantity = exact(extra.quantity);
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
    ...priced(quantity, cents),
  };
}

export function orderFor(project: Project): Order {
  const { calculations, prices, taxRate, extras, spareEvery, incomplete = false } = project;
  const centsOf = new Map(prices.map(({ material, cents }) => [material, cents]));
  const stocked = sheetsByRoom(plannedRooms(project));
  const sparesOf = sparesFor(stocked.values(), spareEvery);

  const lines = poolMaterials(calculations, stocked).map(({ material, ...pool }): OrderLine => {
    const { id, name, pooling, unit, holds } = material;
    const spares = sparesOf.get(id) ?? 0;
    const quantity =
      pooling === 'bulk'
        ? roundToStep(pool.needed, material)
        : sum(pool.sources.map(({ amount }) => amount)).add(spares);
    const byArea = pool.board && !centsOf.has(id) ? priceByArea(pool.board, prices) : null;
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
      byArea: byArea !== null,
      ...priced(quantity, centsOf.get(id) ?? byArea),
    };
  });
  lines.push(...extras.filter(isBought).map(typedLine));

  const totals = lines.flatMap((line) => line.totalCents ?? []);
  const subtotal = total(totals, Number);
  const tax = percentOf(subtotal, taxRate);
  const unpriced = lines.length - totals.length;
  return {
    lines,
    cost: totals.length ? { subtotal, taxRate, tax, total: subtotal + tax, unpriced } : null,
    planned: new Set(stocked.keys()),
    leftOut: calculations.filter((saved) => saved.excluded).length,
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
