import { shareAsFile, shareText } from '@/lib/device/files';
import type { Job } from '@/lib/projects/job/job';
import type { OrderLine } from '@/lib/projects/order';
import { orderCsv, supplierText } from '@/lib/projects/order-export';
import { suppliersOf, unsentLines } from '@/lib/projects/suppliers';
import { attempt } from '@/stores/app/failures';
import { goTo } from '@/stores/app/navigation';
import { notify } from '@/stores/app/notice';

import { signature } from './branding';

/** `what` names the text in the notice that a browser shows, which copies it. */
export const shareMessage = (text: string, what: string): Promise<void> =>
  attempt(async () => {
    if ((await shareText(text)) === 'copied') notify({ message: `${what} Paste it into a message.` });
  }, "That couldn't be shared. Try again.");

export const sendLines = (job: Job, lines: readonly OrderLine[]): Promise<void> =>
  shareMessage(supplierText(job, lines, signature()), 'The order is copied, without prices.');

/** An order that is all for one supplier goes at once. */
export function sendToSupplier(job: Job): unknown {
  const { project, order } = job;
  const suppliers = suppliersOf(project, order);
  return suppliers.length === 1 && !unsentLines(suppliers, order).length
    ? sendLines(job, order.lines)
    : goTo(`/projects/${project.id}/suppliers`);
}

export const shareCsv = (job: Job): Promise<void> =>
  attempt(
    () => shareAsFile(`${job.project.name} order`, 'csv', orderCsv(job)),
    "The order couldn't be shared. Try again.",
  );
