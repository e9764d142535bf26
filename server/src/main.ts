import { setTimeout as pause } from 'node:timers/promises';

import { createApp } from './app';
import { type Config, readConfig } from './config';
import { backUpSqlite, restoreSqlite, startNewEpoch } from './database/backup';
import { openDatabase } from './database/open';
import { trustLocalReceipt } from './entitlements';
import { createMailer } from './mail';

const USAGE = 'Usage: npm run server [-- backup <file> | restore <file> | new-epoch]';
const SHUTDOWN_GRACE_MS = 10_000;

async function serve(config: Config): Promise<string> {
  const app = await createApp(config, {
    db: await openDatabase(config),
    mailer: createMailer(config),
    verifyReceipt: trustLocalReceipt,
    now: Date.now,
  });
  const stop = () => {
    // Requests under way may finish, but a stalled upload does not hold the process.
    void pause(SHUTDOWN_GRACE_MS, null, { ref: false }).then(() => app.server.closeAllConnections());
    void app.close();
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return `Listening on ${await app.listen({ host: config.HOST, port: config.PORT })}`;
}

async function run([command, file]: string[]): Promise<string> {
  const config = readConfig(process.env);
  if (command === undefined) return serve(config);
  if (command === 'new-epoch') {
    const db = await openDatabase(config);
    await startNewEpoch(db).finally(() => db.destroy());
    return 'Every device will sign in and send its records again.';
  }
  if (!file || (command !== 'backup' && command !== 'restore')) throw new Error(USAGE);
  if (config.DATABASE_URL) throw new Error('On PostgreSQL, use pg_dump and pg_restore: see docs/server.md.');
  if (command === 'backup') {
    await backUpSqlite(config.DATA_DIR, file);
    return `Backed up to ${file}`;
  }
  const { kept, knewChanges } = await restoreSqlite(config.DATA_DIR, file);
  return [
    `Restored ${file}`,
    kept && `The database that it replaced is ${kept}`,
    !knewChanges &&
      'No later list of password resets and deleted accounts could be read, so they are as in the backup.',
  ]
    .filter(Boolean)
    .join('. ');
}

run(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
