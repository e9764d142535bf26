import { shareAsFile, shareText } from '@/lib/device/files';
import type { Job } from '@/lib/projects/job/job';
import { orderCsv } from '@/lib/projects/order-export';
import { attempt } from '@/stores/app/failures';
import { notify } from '@/stores/app/notice';

/** `what` names the text in the notice that a browser shows, which copies it. */
export const shareMessage = (text: string, what: string): Promise<void> =>
  attempt(async () => {
    if ((await shareText(text)) === 'copied') notify({ message: `${what} Paste it into a message.` });
  }, "That couldn't be shared. Try again.");

export const shareCsv = (job: Job): Promise<void> =>
  attempt(
    () => shareAsFile(`${job.project.name} order`, 'csv', orderCsv(job)),
    "The order couldn't be shared. Try again.",
  );
