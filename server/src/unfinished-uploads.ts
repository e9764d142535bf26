import type { UnfinishedUpload } from '@calc/contract';

import type { Database } from './database/schema';

/** After a week the sender is taken to be lost, and what has arrived is all there is. */
export const AWAITED_MS = 7 * 24 * 60 * 60 * 1000;
const KEPT_PER_ACCOUNT = 100;

/** Ends the wait for the records that a push has brought, and begins one for the record that it says is next. */
export async function noteUpload(
  trx: Database,
  uid: string,
  arrived: string[],
  unfinished: UnfinishedUpload | undefined,
  now: number,
): Promise<void> {
  const own = trx.deleteFrom('unfinished_uploads').where('uid', '=', uid);
  const awaited = trx.selectFrom('unfinished_uploads').select('next_id').where('uid', '=', uid);
  // There is seldom one, and asking costs less than a statement that names every record of the push.
  const ended = (await awaited.execute())
    .map(({ next_id }) => next_id)
    .filter((id) => id === unfinished?.nextId || arrived.includes(id));
  if (ended.length > 0) await own.where('next_id', 'in', ended).execute();
  if (!unfinished) return;

  await trx
    .insertInto('unfinished_uploads')
    .values({ uid, next_id: unfinished.nextId, project_id: unfinished.projectId, stopped_at: now })
    .execute();
  const kept = awaited.orderBy('stopped_at', 'desc').limit(KEPT_PER_ACCOUNT);
  await own.where('next_id', 'not in', kept).execute();
}
