// What is due is always what the job takes less what has been ordered, so the orders add up to the job and pooled
// supplies and spares are rounded only once.

import type Fraction from 'fraction.js';

import { findCalculator } from '@/lib/calculators/catalogue';
import { total } from '@/lib/lists';
import { exact, larger, smaller, ZERO } from '@/lib/measure/exact';

import type { Job } from '../job/job';
import { stands } from '../numbered';
import { orderFor, type OrderLine } from '../order';
import type { Readable, SavedCalculation } from '../project';
import { suppliersOf, type Supplier } from '../suppliers';
import { folded } from '../text';
import { orderedFor, orderedSoFar, roomKey } from './ordered';

export type DueLine = {
  line: OrderLine;
  quantity: Fraction;
  /** For board, the rooms that lack some. What they lack may be more than the quantity, where board is over on site. */
  rooms: { saved: Readable; sheets: number }[];
};

/** The orders that went to this supplier, or that held one of its lines while that went to another. */
export const earlierOrders = ({ project }: Job, { id, lines }: Supplier) =>
  project.orders
    .filter(stands)
    .filter(
      ({ content }) =>
        content.supplier === id || content.lines.some((sent) => lines.some((line) => line.id === sent.id)),
    );

/** Whether a room's supplies are in one of those. */
export function coveredBy(job: Job, supplier: Supplier): (saved: SavedCalculation) => boolean {
  const floors = earlierOrders(job, supplier).flatMap(({ content }) => content.floors);
  const keys = new Set(floors.flatMap(({ rooms }) => rooms.map(([key]) => key)));
  return (saved) => keys.has(roomKey(saved));
}

/** With no floors named, every room is. */
export function onFloors(floors: readonly string[]): (saved: SavedCalculation) => boolean {
  const named = new Set(floors.map(folded));
  return ({ floor }) => !named.size || named.has(folded(floor));
}

const spoils = ({ trade, id }: OrderLine) => findCalculator(trade)?.load().job?.spoils?.includes(id);

/** Each of a supplier's lines, with how much these floors still take of it. A typed line goes with any floor. */
export function dueLines(job: Job, supplier: Supplier, floors: readonly string[] = []): DueLine[] {
  const { project } = job;
  const ordered = orderedSoFar(project.orders);
  const [isCovered, isChosen] = [coveredBy(job, supplier), onFloors(floors)];
  function takenBy(isIn: (saved: SavedCalculation) => boolean) {
    const { lines } = orderFor({ ...project, calculations: project.calculations.filter(isIn) });
    return (id: string) => lines.find((line) => line.id === id) ?? { quantity: ZERO, spares: 0 };
  }
  const together = takenBy((saved) => isChosen(saved) || isCovered(saved));
  const elsewhere = takenBy((saved) => !isChosen(saved) && isCovered(saved));
  const fresh = takenBy((saved) => isChosen(saved) && !isCovered(saved));

  return supplier.lines.map((line) => {
    const { id, board, sources } = line;
    const sent = ordered.quantities.get(id) ?? ZERO;
    // What another floor has come to lack waits for an order that has that floor.
    const setAside = line.kind === 'extra' ? sent : larger(sent, elsewhere(id).quantity);
    const quantity = larger(together(id).quantity.sub(setAside), spoils(line) ? fresh(id).quantity : ZERO);
    if (!board) return { line, quantity, rooms: [] };

    const stocked = (saved: Readable) => orderedFor(project, saved, id);
    const rooms = sources
      .filter(({ saved }) => isChosen(saved))
      .map(({ saved, amount }) => ({ saved, sheets: amount.valueOf() - stocked(saved) }))
      .filter(({ sheets }) => sheets > 0);
    if (sources.every(({ saved }) => isChosen(saved))) return { line, quantity, rooms };
    const loose = sent.valueOf() - total(sources, ({ saved }) => stocked(saved));
    const lacking = total(rooms, ({ sheets }) => sheets) + Math.max(0, together(id).spares - loose);
    return { line, quantity: smaller(quantity, exact(lacking)), rooms };
  });
}

export const isDue = ({ quantity }: Pick<DueLine, 'quantity'>): boolean => quantity.gt(0);

/** Over all suppliers. A line that goes to none is not counted. */
export const stillToOrder = (job: Job): DueLine[] =>
  suppliersOf(job.project, job.order).flatMap((supplier) => dueLines(job, supplier).filter(isDue));

/** What has been ordered beyond what the job now takes. */
export function overOrdered({ project: { orders }, order }: Job) {
  const sent = new Map(orders.flatMap(({ content }) => content.lines.map((line) => [line.id, line])));
  return [...sent.values()]
    .map(({ id, name, units }) => {
      const taken = order.lines.find((line) => line.id === id)?.quantity ?? ZERO;
      return { id, name, units, quantity: (orderedSoFar(orders).quantities.get(id) ?? ZERO).sub(taken) };
    })
    .filter(isDue);
}
