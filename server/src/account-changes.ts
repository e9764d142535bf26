import type { AccountChange, Database } from './database/schema';
import { sha256 } from './sha256';

// Devices send their records again after a restore, but none can repeat a password reset or an account's deletion.

/** Of two changes to one account, the later is kept. */
export async function keepChange(db: Database, change: AccountChange): Promise<void> {
  await db
    .insertInto('account_changes')
    .values(change)
    .onConflict((conflict) =>
      conflict
        .column('uid_hash')
        .doUpdateSet(change)
        .where('account_changes.changed_at', '<', change.changed_at),
    )
    .execute();
}

/** A null `password_hash` is a deletion. */
export async function noteChange(
  db: Database,
  uid: string,
  password_hash: string | null,
  now: number,
): Promise<void> {
  const uid_hash = sha256(uid);
  // It takes the last one's place even if the clock has been set back since.
  await db.deleteFrom('account_changes').where('uid_hash', '=', uid_hash).execute();
  await keepChange(db, { uid_hash, password_hash, changed_at: now });
}

export async function wasDeleted(db: Database, uid: string): Promise<boolean> {
  const change = await db
    .selectFrom('account_changes')
    .select('password_hash')
    .where('uid_hash', '=', sha256(uid))
    .executeTakeFirst();
  return change?.password_hash === null;
}

export async function repeatChanges(db: Database): Promise<void> {
  const changes = await db.selectFrom('account_changes').selectAll().execute();
  const passwords = new Map(changes.map(({ uid_hash, password_hash }) => [uid_hash, password_hash]));
  for (const { uid } of await db.selectFrom('users').select('uid').execute()) {
    const password_hash = passwords.get(sha256(uid));
    if (password_hash === null) await db.deleteFrom('users').where('uid', '=', uid).execute();
    else if (password_hash)
      await db.updateTable('users').set({ password_hash }).where('uid', '=', uid).execute();
  }
}
