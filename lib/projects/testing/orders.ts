import { draftOrder, NO_CHOICES } from '../orders/draft';
import { suppliersOf } from '../suppliers';

/** What the job's first supplier, or the one named, would be sent next. */
export function nextOrder(job, { supplier, from, ...choices } = {}) {
  const suppliers = suppliersOf(job.project, job.order);
  const chosen = suppliers.find(({ id }) => id === supplier) ?? suppliers[0];
  const content = draftOrder(job, chosen, { ...NO_CHOICES, ...choices }, from);
  return { number: '1', date: new Date(2027, 0, 6).getTime(), content };
}

/** Resolves to the order as it was stored. */
export async function markOrdered(app, house, choices) {
  const id = await app.addNumbered('order', house.id, nextOrder(house.job(), choices).content);
  return house.project().orders.find((order) => order.id === id);
}
