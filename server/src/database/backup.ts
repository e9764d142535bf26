import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';

import { openSqlite, sqliteFile } from './open';
import type { Database } from './schema';

/**
 * Voids every cursor, so that each device sends again what a restored database lacks.
 * Sign-ins and reset codes end too, since the backup holds some that had been ended since.
 */
export async function startNewEpoch(db: Database): Promise<void> {
  await db.transaction().execute(async (trx) => {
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

/** Returns where the replaced database was kept, if there was one. */
export async function restoreSqlite(dataFolder: string, file: string): Promise<string | null> {
  mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
  const live = sqliteFile(dataFolder);
  // The epoch changes in a copy, so the live file never holds old records under the old epoch.
  const staged = `${live}.restoring`;
  try {
    await copy(file, staged);
    const db = await openSqlite(staged);
    await startNewEpoch(db).finally(() => db.destroy());
    const kept = existsSync(live) ? `${live}.replaced-${Date.now()}` : null;
    // Moved, not copied: the file being replaced may be too damaged to open.
    for (const suffix of ['', '-wal', '-shm']) {
      if (kept && existsSync(live + suffix)) renameSync(live + suffix, kept + suffix);
    }
    renameSync(staged, live);
    return kept;
  } finally {
    rmSync(staged, { force: true });
  }
}
