import { formatDecimal } from '@/lib/measure/format';
import type { OrderContent } from '@/lib/records/order-content';

import { byFloor } from '../floors';
import type { Job } from '../job/job';
import { missingFromOrder } from '../order-notes';
import { titleOf, type SavedCalculation } from '../project';
import type { Supplier } from '../suppliers';
import { coveredBy, dueLines, earlierOrders, isDue, onFloors } from './due';
import { roomKey } from './ordered';

/** What the user says of an order. With no floors, it is for all that is still to order. */
export type OrderChoices = Pick<OrderContent, 'deliverOn' | 'note'> & { floors: string[] };

export const NO_CHOICES: OrderChoices = { floors: [], deliverOn: '', note: '' };

function roomsFor({ project }: Job, { lines }: Supplier): SavedCalculation[] {
  const ids = new Set(lines.flatMap(({ sources }) => sources.map(({ saved }) => saved.id)));
  return project.calculations.filter(({ id }) => ids.has(id));
}

/** The floors that take any of this supplier's goods. */
export const floorsFor = (job: Job, supplier: Supplier): string[] =>
  byFloor(roomsFor(job, supplier), ({ floor }) => floor).map(({ floor }) => floor);

/** The supplier's next order. It holds no price, and none of the client's details but where to deliver. */
export function draftOrder(
  job: Job,
  supplier: Supplier,
  { floors, deliverOn, note }: OrderChoices = NO_CHOICES,
  from: OrderContent['from'] = { name: '', phone: '' },
): OrderContent {
  const { name, address, lengths = '' } = job.project;
  const due = dueLines(job, supplier, floors).filter((each) => isDue(each) || each.rooms.length);
  const stocked = new Map<string, Record<string, number>>();
  due.forEach(({ rooms }, at) => {
    for (const { saved, sheets } of rooms) stocked.set(saved.id, { ...stocked.get(saved.id), [at]: sheets });
  });
  const [all, isChosen, isCovered] = [roomsFor(job, supplier), onFloors(floors), coveredBy(job, supplier)];
  const rooms = all.filter((saved) => stocked.has(saved.id) || (isChosen(saved) && !isCovered(saved)));
  const earlier = earlierOrders(job, supplier);
  return {
    supplier: supplier.id,
    name,
    address,
    from,
    deliverOn,
    note,
    warning: missingFromOrder(job.order),
    whole: !earlier.length && rooms.length === all.length,
    addsTo: earlier.flatMap(({ number, content }) => (content.supplier === supplier.id ? number : [])),
    lengths,
    lines: due.map(({ line: { id, name: material, units, board }, quantity }) => ({
      id,
      name: material,
      quantity: formatDecimal(quantity, 3),
      units,
      ...(board && { board: { kind: board.kind, size: board.size } }),
    })),
    floors: byFloor(rooms, ({ floor }) => floor).map(({ floor, items }) => ({
      floor,
      rooms: items.map((saved) => [roomKey(saved), titleOf(saved), stocked.get(saved.id) ?? {}]),
    })),
  };
}
