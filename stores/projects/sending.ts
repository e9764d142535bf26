import * as v from 'valibot';

import { formatFileDate } from '@/lib/dates';
import { ExplainedError } from '@/lib/failure';
import type { Job } from '@/lib/projects/job/job';
import { draftOrder, floorsFor, NO_CHOICES, type OrderChoices } from '@/lib/projects/orders/draft';
import type { SupplierOrder } from '@/lib/projects/orders/ordered';
import { orderTitle, supplierText } from '@/lib/projects/orders/wording';
import type { SentOrder } from '@/lib/projects/project';
import { suppliersOf, unsentLines, type Supplier } from '@/lib/projects/suppliers';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { fitsRecord } from '@/lib/records/record';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';
import { persisted } from '@/stores/app/persisted';

import { currentBranding } from './branding';
import { operations } from './library';
import { askToWithdraw } from './numbered';
import { shareMessage } from './order';

const Choices = v.object({ floors: v.array(v.string()), deliverOn: v.string(), note: v.string() });

/** What has been chosen and typed for each supplier's next order, until that is marked as ordered. */
export const useOrderChoices = persisted(
  'order-choices',
  'notes for suppliers',
  v.object({ choices: v.optional(v.record(v.string(), Choices), () => ({})) }),
);

const keyFor = ({ project }: Job, { id }: Supplier) => `${project.id}/${id}`;

/** Without a floor that has gone since, or a day that has passed. */
export function choicesFor(
  job: Job,
  supplier: Supplier,
  { choices } = useOrderChoices.getState(),
): OrderChoices {
  const { floors, deliverOn, note } = choices[keyFor(job, supplier)] ?? NO_CHOICES;
  return {
    floors: floorsFor(job, supplier).filter((floor) => floors.includes(floor)),
    deliverOn: deliverOn < formatFileDate(Date.now()) ? '' : deliverOn,
    note,
  };
}

export function choose(job: Job, supplier: Supplier, changes: Partial<OrderChoices> | null): void {
  const key = keyFor(job, supplier);
  const { [key]: chosen = NO_CHOICES, ...others } = useOrderChoices.getState().choices;
  void useOrderChoices.update({
    choices: changes ? { ...others, [key]: { ...chosen, ...changes } } : others,
  });
}

export function nextOrder(
  job: Job,
  supplier: Supplier,
  choices: OrderChoices,
  { companyName: name, companyPhone: phone } = currentBranding(),
): SupplierOrder {
  const note = readText(TEXT_RULES.note, choices.note).value ?? choices.note;
  return {
    number: operations.nextNumber('order', job.project),
    date: Date.now(),
    content: draftOrder(job, supplier, { ...choices, note }, { name, phone }),
  };
}

export const sendAsText = (order: SupplierOrder): Promise<void> =>
  shareMessage(supplierText(order), 'The order is copied, without prices.');

/** A first order for one supplier and one floor leaves nothing to choose. */
export function goesAtOnce(job: Job): boolean {
  const suppliers = suppliersOf(job.project, job.order);
  const isSimple = suppliers.length === 1 && floorsFor(job, suppliers[0]).length < 2;
  return isSimple && !unsentLines(suppliers, job.order).length && !job.project.orders.length;
}

export const openSuppliers = ({ project }: Job, supplier?: string): void =>
  goTo({ pathname: '/projects/[id]/suppliers', params: { id: project.id, ...(supplier && { supplier }) } });

export async function sendToSupplier(job: Job): Promise<void> {
  if (!goesAtOnce(job)) return openSuppliers(job);
  const [supplier] = suppliersOf(job.project, job.order);
  // A browser lets only the tap itself copy or share, so there is no wait once the choices have been read.
  if (!useOrderChoices.isLoaded()) await useOrderChoices.load();
  await sendAsText(nextOrder(job, supplier, choicesFor(job, supplier)));
}

export async function markOrdered(job: Job, supplier: Supplier, order: SupplierOrder): Promise<void> {
  const { number, content } = order;
  if (!fitsRecord(order))
    throw new ExplainedError('That is too many rooms to keep as one order. Order a few floors at a time.');
  await operations.addNumbered('order', job.project.id, content, number);
  choose(job, supplier, null);
  notify({ testID: 'order-marked', message: `${orderTitle(order)} is marked as ordered` });
}

export const withdrawOrder = (order: SentOrder): Promise<void> =>
  askToWithdraw(
    'order',
    order.id,
    orderTitle(order),
    'What was on it will be still to order. The supplier is not told, so call them too.',
  );
