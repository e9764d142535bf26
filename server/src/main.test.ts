import Sqlite from 'better-sqlite3';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';

import { readConfig } from './config';
import { restoreSqlite } from './database/backup';
import { sqliteFile } from './database/open';
import { createMailer } from './mail';
import { runMain, startServerProcess } from './testing/server-process';
import { httpClient, PASSWORD, wireRecord } from './testing/stand-in';

let folder, env, server;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'server-'));
  env = { DATA_DIR: join(folder, 'data') };
});
afterEach(async () => {
  await server?.stop('SIGKILL');
  rmSync(folder, { recursive: true });
});

const start = () =>
  startServerProcess(env).then((running) => ({ ...running, ...httpClient(running.address) }));

const everyByte = () =>
  readdirSync(env.DATA_DIR, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join();

test('killing the server 20 times during pushes loses no acknowledged record', async () => {
  server = await start();
  const { token } = await server.register();
  const acknowledged = [];

  for (let kill = 0; kill < 20; kill++) {
    const user = server.as(token);
    let killed;
    // Three writers keep pushes in flight; the kill comes a varying moment after the first ack.
    const writer = async () => {
      for (;;) {
        const records = Array.from({ length: 10 }, () => wireRecord());
        const { body } = await user.push(...records);
        acknowledged.push(...records.filter(({ editId }) => body.acked.includes(editId)));
        killed ??= pause(kill * 2).then(() => server.stop('SIGKILL'));
      }
    };
    await Promise.allSettled([writer(), writer(), writer()]);
    await killed;
    server = await start();
  }

  const stored = new Map((await server.as(token).pullAll()).records.map((record) => [record.id, record]));
  expect(acknowledged.length).toBeGreaterThanOrEqual(200);
  expect(acknowledged.map(({ id }) => stored.get(id))).toEqual(acknowledged);
  expect(stored.size % 10).toBe(0);
}, 240_000);

test('a backup taken while serving restores under a new epoch, and a stop is clean', async () => {
  server = await start();
  const user = await server.register();
  const early = wireRecord();
  await user.push(early);
  const { cursor } = await user.pullAll();
  const backup = join(folder, 'backup.sqlite');
  expect(await runMain(env, 'backup', backup).ended).toEqual({ code: 0, errors: '' });
  await user.push(wireRecord());
  expect(await server.stop()).toEqual({ code: 0, errors: '' });
  expect(readdirSync(env.DATA_DIR)).toEqual(['server.sqlite']);

  writeFileSync(join(folder, 'notes.txt'), 'not a database');
  await expect(restoreSqlite(env.DATA_DIR, join(folder, 'notes.txt'))).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
  expect(readdirSync(env.DATA_DIR)).toEqual(['server.sqlite']);

  expect(await runMain(env, 'restore', backup).ended).toEqual({ code: 0, errors: '' });
  server = await start();
  expect((await server.as(user.token).pull(cursor)).status).toBe(401);
  const again = await server.call('POST /auth/login', { json: { email: user.email, password: PASSWORD } });
  expect((await server.as(again.body.token).pull(cursor)).status).toBe(409);
  expect((await server.as(again.body.token).pullAll()).records).toEqual([early]);
});

test('a restore keeps deleted accounts deleted and reset passwords reset, and so does the next', async () => {
  server = await start();
  const [gone, forgetful, other] = [
    await server.register(),
    await server.register(),
    await server.register(),
  ];
  await gone.push(wireRecord({ body: '{"name":"Harbour Lane"}' }));
  const backup = join(folder, 'backup.sqlite');
  await runMain(env, 'backup', backup).ended;
  await gone.call('DELETE /account', { json: { password: PASSWORD } });
  const { email } = forgetful;
  await server.call('POST /auth/reset', { json: { email } });
  const [, code] = /Your code is (\d+)/.exec(everyByte());
  await server.call('POST /auth/reset/confirm', { json: { email, code, password: 'a new password' } });
  await server.stop('SIGKILL');

  for (let time = 0; time < 2; time++)
    expect((await restoreSqlite(env.DATA_DIR, backup)).knewChanges).toBe(true);
  expect(everyByte()).not.toContain('Harbour Lane');
  server = await start();
  const logIn = async ({ email }, password = PASSWORD) =>
    (await server.call('POST /auth/login', { json: { email, password } })).status;
  expect([
    await logIn(gone),
    await logIn(forgetful),
    await logIn(forgetful, 'a new password'),
    await logIn(other),
  ]).toEqual([401, 401, 200, 200]);
  await server.stop();

  writeFileSync(sqliteFile(env.DATA_DIR), 'not a database');
  expect((await restoreSqlite(env.DATA_DIR, backup)).knewChanges).toBe(false);
  server = await start();
  expect(await logIn(other)).toBe(200);
});

test('while the database is locked, writes and /health answer 503 and reads go on', async () => {
  server = await start();
  const user = await server.register();
  const other = new Sqlite(sqliteFile(env.DATA_DIR));
  other.exec('begin immediate');
  const replies = [await user.push(wireRecord()), await server.call('GET /health'), await user.pull()];
  other.close();
  expect(replies.map(({ status }) => status)).toEqual([503, 503, 200]);
  expect((await server.call('GET /health')).status).toBe(200);
});

test('TRUST_PROXY takes addresses, and refuses what would trust nothing', () => {
  expect(readConfig({ TRUST_PROXY: '127.0.0.1, 10.0.0.0/8,::1' }).TRUST_PROXY).toBeDefined();
  for (const TRUST_PROXY of ['1', 'true'])
    expect(() => readConfig({ TRUST_PROXY })).toThrow("proxy's addresses");
});

test('a deleted account leaves no trace in the data folder', async () => {
  server = await start();
  const user = await server.register();
  await user.push(wireRecord({ body: '{"name":"Harbour Lane"}' }));
  await server.call('POST /auth/reset', { json: { email: user.email } });
  const traces = () =>
    [user.email, user.uid, 'Harbour Lane', 'Your code is'].filter((text) => everyByte().includes(text));
  expect(traces()).toHaveLength(4);
  await user.call('DELETE /account', { json: { password: PASSWORD } });
  expect(traces()).toEqual([]);
});

test('mail goes to SMTP_URL when it is set', async () => {
  const heard = [];
  const smtp = createServer((socket) => {
    let inMessage = false;
    socket.write('220 ready\r\n');
    createInterface(socket).on('line', (line) => {
      heard.push(line);
      if (inMessage && line !== '.') return;
      inMessage = line === 'DATA';
      socket.write(inMessage ? '354 go on\r\n' : '250 ok\r\n');
    });
  }).listen(0, '127.0.0.1');
  await once(smtp, 'listening');
  const mailer = createMailer(readConfig({ ...env, SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}` }));
  await mailer
    .send({ to: 'ana@example.com', subject: 'Code', text: 'Your code is 12345678' })
    .finally(() => smtp.close());
  expect(heard).toEqual(expect.arrayContaining(['RCPT TO:<ana@example.com>', 'Your code is 12345678']));
});
