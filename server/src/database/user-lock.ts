import type { Database, UserRow } from './schema';
import { signedOut } from '../refusal';

/**
 * One transaction that holds the user's row, so a user's writes commit in counter order and none
 * outlives the account. `reserve` moves the counter on by that many.
 */
export function withUserLocked<Result>(
  db: Database,
  uid: string,
  work: (trx: Database, user: UserRow) => Promise<Result>,
  reserve = 0,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable('users')
      .set((row) => ({ counter: row('counter', '+', reserve) }))
      .where('uid', '=', uid)
      .returningAll()
      .executeTakeFirst();
    if (!user) throw signedOut();
    return work(trx, user);
  });
}
