import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, Migrator, PostgresDialect, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Pool, types } from 'pg';

import type { Config } from '../config';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './schema';

export const sqliteFile = (dataFolder: string): string => join(dataFolder, 'server.sqlite');

async function migrated(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({ dialect });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}

export async function openSqlite(file: string): Promise<Database> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // An ack promises that the record is on disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  const db = await migrated(new SqliteDialect({ database }));
  // SQLite waits for a lock on the one thread that serves everyone, so a write fails at once instead.
  database.pragma('busy_timeout = 0');
  return db;
}

export function openPostgres(connectionString: string): Promise<Database> {
  // Every bigint here is a time or a count, well inside a number's exact range.
  types.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query and is replaced; unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return migrated(new PostgresDialect({ pool }));
}

export function openDatabase({ DATABASE_URL, DATA_DIR }: Config): Promise<Database> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFile(DATA_DIR));
}

/** SQLite's write-ahead log keeps old copies of deleted rows until it is emptied. */
export async function scrubDeletedRows(db: Database): Promise<void> {
  if (db.getExecutor().adapter instanceof SqliteAdapter)
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
