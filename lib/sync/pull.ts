import type { PullReply } from '@calc/contract';

import { unreadableReply } from '@/lib/account/server-error';

import type { Link } from './link';

/** Takes pages until there are no more, and returns the last. */
export async function pullChanges({ backend, records, uid, caller }: Link): Promise<PullReply> {
  for (let since = records.cursor(); ;) {
    const page = await backend.pull(caller, since);
    if (page.more && page.cursor === since) throw unreadableReply();
    await records.takePulled(uid, page.records, page.cursor, page.more, page.unfinished);
    if (!page.more) return page;
    since = page.cursor;
  }
}
