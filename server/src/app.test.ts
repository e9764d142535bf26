import fc from 'fast-check';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { readConfig } from './config';
import { DATABASES, PASSWORD, pngOf, startStandIn, wireRecord } from './testing/stand-in';

const JSON_TYPE = { 'content-type': 'application/json' };
const DIAGNOSTIC = {
  appVersion: '1.0.0',
  platform: 'ios',
  error: 'TypeError',
  frames: ['main.jsbundle:1:20'],
};

describe.each(DATABASES)('bad requests on %s', (_, open) => {
  let server, user;
  beforeAll(async () => {
    server = await startStandIn({ open });
    user = await server.register();
  });
  afterAll(() => server.close());

  test.each([
    ['POST /auth/register', { json: { email: 'a@b.co', password: 'short' } }, 400, /password.*at least 8/],
    [
      'POST /auth/register',
      { json: { email: 'a@b.co,c@d.co', password: PASSWORD } },
      400,
      /email.*one email address/,
    ],
    ['POST /auth/login', { json: { email: 'a\u0000@b.co', password: PASSWORD } }, 400, /email/],
    ['POST /auth/login', { json: { email: 'a@b.co' } }, 400, /password.*missing/],
    ['POST /auth/login', { json: null }, 400, /not a JSON object/],
    ['POST /auth/login', { body: '{"email":', headers: JSON_TYPE }, 400, /not valid JSON/],
    ['POST /auth/login', { body: '<a/>', headers: { 'content-type': 'text/xml' } }, 415, /application\/json/],
    ['POST /sync/push', { json: { records: Array(51).fill(wireRecord()) } }, 400, /at most 50/],
    ['POST /sync/push', { json: { records: 'all' } }, 400, /must be a list/],
    [
      'PUT /entitlement',
      { json: { receipt: { id: 'a', plan: 'forever', expiresAt: 1 } } },
      400,
      /monthly or yearly/,
    ],
    ['GET /sync/pull?since=a&since=b', {}, 400, /one cursor/],
    ['POST /diagnostics', { json: { ...DIAGNOSTIC, error: 'No room called Kitchen' } }, 400, /error/],
    ['GET /%zz', {}, 400, /not a valid url/],
    ['PATCH /account', {}, 404, /no such route/],
  ])('%s names the cause (%#)', async (route, request, status, message) => {
    const reply = await user.call(route, request);
    expect(reply).toMatchObject({
      status,
      body: { code: expect.any(String), message: expect.stringMatching(message) },
    });
  });

  test.each([
    ['POST', '/auth/login', 8],
    ['POST', '/diagnostics', 8],
    ['PUT', '/media/logo', 1024],
    ['POST', '/sync/push', 8192],
  ])('%s %s refuses over %i kB before the body is sent', async (method, url, kilobytes) => {
    const headers = {
      ...JSON_TYPE,
      authorization: `Bearer ${user.token}`,
      'content-length': kilobytes * 1024 + 1,
    };
    const upload = httpRequest(server.address + url, { method, headers });
    upload.flushHeaders();
    const [reply] = await once(upload, 'response');
    expect([reply.statusCode, await text(reply)]).toEqual([413, expect.stringContaining(`${kilobytes} kB`)]);
    upload.destroy();
  });

  test.each([
    'POST /auth/logout',
    'DELETE /account',
    'PUT /entitlement',
    'POST /sync/push',
    'GET /sync/pull',
    'PUT /media/logo',
    'GET /media/logo',
  ])('%s needs a real token', async (route) => {
    for (const token of [undefined, 'made-up', user.uid]) {
      expect(await server.call(route, { token })).toMatchObject({
        status: 401,
        body: { code: 'signed_out' },
      });
    }
  });

  test('no value in any field causes a 5xx', async () => {
    const odd = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.string({ unit: 'binary' }),
      fc.constant('\u0000'),
      fc.double(),
    );
    const damaged = (sound) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(sound)), odd)
        .map(([field, value]) => ({ ...sound, [field]: value }));
    const to = (route, bodies) => bodies.map((json) => [route, json]);
    const credentials = { email: 'nobody@example.com', password: 'x', code: '12345678' };
    const requests = fc.oneof(
      ...['login', 'register', 'reset', 'reset/confirm'].map((name) =>
        to(`POST /auth/${name}`, damaged(credentials)),
      ),
      to('POST /sync/push', fc.record({ records: fc.array(damaged(wireRecord())) })),
      to('PUT /entitlement', fc.record({ receipt: damaged({ ...user.receipt, id: 'spare' }) })),
      to('POST /diagnostics', damaged(DIAGNOSTIC)),
    );
    await fc.assert(
      fc.asyncProperty(requests, async ([route, json]) => (await user.call(route, { json })).status < 500),
      { seed: 7, numRuns: 150 },
    );
  });
});

describe('the server', () => {
  let server;
  afterEach(() => server?.close());

  test.each([
    ['POST /auth/login', 10, () => ({ email: 'one@example.com', password: 'guess' })],
    ['POST /auth/login', 60, (n) => ({ email: `user${n}@example.com`, password: 'guess' })],
    ['POST /auth/reset', 5, (n) => ({ email: n % 2 ? 'one@example.com' : ' ONE@example.com' })],
    ['POST /diagnostics', 30, () => DIAGNOSTIC],
  ])('answers %s %i times, then says how long to wait', async (route, allowed, body) => {
    server = await startStandIn({ env: { RATE_LIMIT_SCALE: '1' } });
    const call = (n) => server.call(route, { json: body(n), headers: { 'x-forwarded-for': `10.0.0.${n}` } });
    for (let n = 0; n < allowed; n++) expect((await call(n)).status).not.toBe(429);
    const refused = await call(allowed);
    expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await server.call('GET /health')).body).toEqual({ status: 'ok' });
  });

  test('logs a diagnostic with its known fields only', async () => {
    server = await startStandIn();
    const reply = await server.call('POST /diagnostics', { json: { ...DIAGNOSTIC, deviceId: 'abc' } });
    expect(reply.status).toBe(204);
    expect(server.log.map((line) => JSON.parse(line).diagnostic).filter(Boolean)).toEqual([DIAGNOSTIC]);
  });

  test('answers a database fault with a plain 500, and logs nothing that was being written', async () => {
    server = await startStandIn();
    const user = await server.register();
    await server.db.schema.dropTable('logos').execute();
    expect(await user.call('PUT /media/logo', { body: pngOf('a') })).toMatchObject({
      status: 500,
      body: { code: 'server_error' },
    });
    expect(server.log.join()).toContain('SQLITE_ERROR');
    expect(server.log.join()).not.toContain('no such table');
  });

  test('serves the web build, with its page for every app route and long caching for hashed files', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'web-'));
    mkdirSync(join(folder, '_expo'));
    writeFileSync(join(folder, 'index.html'), 'page');
    writeFileSync(join(folder, '_expo', 'entry-abc.js'), 'code');
    server = await startStandIn({ env: { WEB_DIR: folder } });

    for (const path of ['/', '/account', "/calc/drywall?length=12'", '/projects/abc']) {
      const page = await server.call(`GET ${path}`, { headers: { accept: 'text/html' } });
      expect([String(page.body), page.headers.get('cache-control')]).toEqual(['page', 'no-cache']);
    }
    expect((await server.call('GET /_expo/entry-abc.js')).headers.get('cache-control')).toContain(
      'immutable',
    );
    expect((await server.call('GET /_expo/entry-old.js')).status).toBe(404);
    for (const path of ['/a%00b', `/${'a'.repeat(5000)}`, '/index.html/x']) {
      expect((await server.call(`GET ${path}`)).status).toBeLessThan(500);
    }
    rmSync(folder, { recursive: true });
  });

  test('lets another origin in only when told to', async () => {
    const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'DELETE' };
    const allowed = async () =>
      (await server.call('OPTIONS /account', { headers })).headers.get('access-control-allow-origin');
    server = await startStandIn();
    expect(await allowed()).toBeNull();
    await server.close();
    server = await startStandIn({ env: { CORS_ORIGIN: headers.origin } });
    expect(await allowed()).toBe(headers.origin);
  });
});

test('settings default to loopback, and a bad one is named without its secret', () => {
  expect(readConfig({ HOST: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  expect(() => readConfig({ PORT: 'eighty' })).toThrow(/^PORT/);
  expect(() => readConfig({ DATABASE_URL: 'mysql://me:secret@db' })).toThrow(/^DATABASE_URL(?!.*secret)/);
});

test('only wrong passwords count toward the sign-in lock, and a reset lifts it', async () => {
  const own = await startStandIn({ env: { RATE_LIMIT_SCALE: '1' } });
  const { email } = await own.register();
  const logIn = async (password) =>
    (await own.call('POST /auth/login', { json: { email, password } })).status;
  try {
    for (let tries = 0; tries < 11; tries++) expect(await logIn(PASSWORD)).toBe(200);
    for (let tries = 0; tries < 10; tries++) expect(await logIn('not the one')).toBe(401);
    expect(await logIn(PASSWORD)).toBe(429);
    await own.call('POST /auth/reset', { json: { email } });
    const [code] = /\d{8}/.exec(own.mail[0].text);
    await own.call('POST /auth/reset/confirm', { json: { email, code, password: 'a new password' } });
    expect(await logIn('a new password')).toBe(200);
  } finally {
    await own.close();
  }
});
