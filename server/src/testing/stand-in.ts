import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Client } from 'pg';

import { createApp } from '../app';
import { readConfig } from '../config';
import { openPostgres, openSqlite } from '../database/open';
import { trustLocalReceipt } from '../entitlements';
import { Refusal } from '../refusal';

export const DAY = 24 * 60 * 60 * 1000;
export const PASSWORD = 'plumb and level';

async function openFreshPostgres() {
  const url = new URL(process.env.TEST_DATABASE_URL);
  const admin = new Client(url.href);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  url.pathname = name;
  return openPostgres(url.href);
}

const inMemory = () => openSqlite(':memory:');

/** For `describe.each`. scripts/with-postgres.sh sets the variable. */
export const DATABASES = [
  ['SQLite', inMemory],
  ...(process.env.TEST_DATABASE_URL ? [['PostgreSQL', openFreshPostgres]] : []),
];

/**
 * The real server on an in-memory database, with its mail, log and clock in the test's hands.
 * Set `conditions` to make it slow, offline or refusing; `only` narrows them to one route.
 */
export async function startStandIn({ open = inMemory, env = {} } = {}) {
  const db = await open();
  const mail = [];
  const log = [];
  const clock = { ahead: 0, now: () => Date.now() + clock.ahead };
  const conditions = { delay: 0, offline: false, refuse: null, retryAfter: null, only: null };
  const app = await createApp(
    readConfig({ RATE_LIMIT_SCALE: '1000', ...env }),
    {
      db,
      mailer: { send: async (message) => void mail.push(message), forget: async () => {} },
      verifyReceipt: trustLocalReceipt,
      now: clock.now,
    },
    { write: (line) => log.push(line) },
  );
  app.addHook('onRequest', async (request, reply) => {
    if (conditions.only && !request.url.startsWith(conditions.only)) return;
    if (conditions.delay) await pause(conditions.delay);
    if (conditions.offline) reply.hijack().raw.destroy();
    if (conditions.retryAfter) reply.header('retry-after', conditions.retryAfter);
    if (conditions.refuse) throw new Refusal(conditions.refuse, 'refused', 'The stand-in refused.');
  });
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return { app, address, db, mail, log, clock, conditions, ...httpClient(address), close: () => app.close() };
}

/** Plain HTTP calls to a running server. */
export function httpClient(address) {
  async function call(route, { token, json, body = JSON.stringify(json), headers = {} } = {}) {
    const [method, path] = route.split(' ');
    const response = await fetch(address + path, {
      method,
      body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  /** A new account, subscribed unless told otherwise, with calls that carry its token. */
  async function register({ subscribed = true } = {}) {
    const email = `${randomUUID()}@example.com`;
    const { body: account } = await call('POST /auth/register', { json: { email, password: PASSWORD } });
    const receipt = { id: randomUUID(), plan: 'monthly', expiresAt: Date.now() + 30 * DAY };
    const user = { ...account, receipt, ...as(account.token) };
    if (subscribed) await user.call('PUT /entitlement', { json: { receipt } });
    return user;
  }

  function as(token) {
    const own = (route, options) => call(route, { token, ...options });
    const pull = (since = '') => own(`GET /sync/pull?since=${encodeURIComponent(since)}`);
    return {
      call: own,
      push: (...records) => own('POST /sync/push', { json: { records } }),
      pull,
      async pullAll(since = '') {
        const records = [];
        for (let page = { more: true, cursor: since }; ;) {
          page = (await pull(page.cursor)).body;
          records.push(...page.records);
          if (!page.more) return { records, cursor: page.cursor };
        }
      },
    };
  }

  return { call, register, as };
}

export const wireRecord = (fields = {}) => ({
  id: randomUUID(),
  kind: 'project',
  v: 1,
  updatedAt: 1000,
  editId: randomUUID(),
  deleted: false,
  body: '{"name":"Oak Street","createdAt":1}',
  ...fields,
});

/** Starts like a PNG, which is all that the server reads. */
export const pngOf = (text) => Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), Buffer.from(text)]);
