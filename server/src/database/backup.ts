import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';

import { openSqlite, sqliteFile } from './open';
import type { AccountChange, Database } from './schema';
import { keepChange, repeatChanges } from '../account-changes';

/**
 * Voids every cursor, so that each device sends again what a restored database lacks.
 * Sign-ins and reset codes end too, since the backup holds some that had been ended since.
 * Password resets and deleted accounts stand: those that the database knows of, and those made `since` it.
 */
export async function startNewEpoch(db: Database, since: readonly AccountChange[] = []): Promise<void> {
  await db.transaction().execute(async (trx) => {
    for (const change of since) await keepChange(trx, change);
    await repeatChanges(trx);
    await trx.updateTable('users').set({ epoch: randomUUID() }).execute();
    await trx.deleteFrom('sessions').execute();
    await trx.deleteFrom('reset_codes').execute();
  });
}

/** SQLite's online backup: one consistent copy, even while the server writes. */
async function copy(from: string, to: string): Promise<void> {
  if (!existsSync(from)) throw new Error(`${from} does not exist.`);
  const source = new Sqlite(from);
  try {
    const whole = source.pragma('quick_check', { simple: true }) === 'ok';
    if (!whole || !source.prepare("select 1 from sqlite_master where name = 'records'").get()) {
      throw new Error(`${from} is damaged, or is not this server's database.`);
    }
    await source.backup(to);
    chmodSync(to, 0o600);
  } finally {
    source.close();
  }
}

export async function backUpSqlite(dataFolder: string, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  await copy(sqliteFile(dataFolder), file);
}

/** Null when the database is gone or too damaged to tell. */
function accountChangesIn(file: string): AccountChange[] | null {
  let source: Sqlite.Database | undefined;
  try {
    source = new Sqlite(file, { readonly: true });
    return source.prepare<[], AccountChange>('select * from account_changes').all();
  } catch {
    return null;
  } finally {
    source?.close();
  }
}

/** `kept` is where the replaced database went, if there was one, and `knewChanges` whether it could be read. */
export async function restoreSqlite(dataFolder: string, file: string) {
  mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
  const live = sqliteFile(dataFolder);
  // The epoch changes in a copy, so the live file never holds old records under the old epoch.
  const staged = `${live}.restoring`;
  try {
    await copy(file, staged);
    const db = await openSqlite(staged);
    const changes = accountChangesIn(live);
    await startNewEpoch(db, changes ?? []).finally(() => db.destroy());
    const kept = existsSync(live) ? `${live}.replaced-${Date.now()}` : null;
    // Moved, not copied: the file being replaced may be too damaged to open.
    for (const suffix of ['', '-wal', '-shm']) {
      if (kept && existsSync(live + suffix)) renameSync(live + suffix, kept + suffix);
    }
    renameSync(staged, live);
    return { kept, knewChanges: changes !== null };
  } finally {
    rmSync(staged, { force: true });
  }
}
