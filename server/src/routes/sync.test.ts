import { createHash } from 'node:crypto';

import { startNewEpoch } from '../database/backup';
import { DATABASES, DAY, PASSWORD, pngOf, startStandIn, wireRecord } from '../testing/stand-in';

const many = (count, fields?) => Array.from({ length: count }, () => wireRecord(fields));
const idsOf = (records) => records.map(({ id }) => id);

describe.each(DATABASES)('sync routes on %s', (_, open) => {
  let server, user;
  beforeAll(async () => (server = await startStandIn({ open })));
  beforeEach(async () => (user = await server.register()));
  afterEach(() => (server.clock.ahead = 0));
  afterAll(() => server.close());

  test('a release is refused once a later one has written to the account, and a pull never is', async () => {
    const push = async (fields, protocol?) =>
      (await user.call('POST /sync/push', { json: { records: [wireRecord(fields)], protocol } })).status;
    const start = async (protocol?) =>
      (await user.call('PUT /entitlement', { json: { receipt: null, protocol } })).status;
    const [release1, release2] = [{}, { base: null }];
    expect([await push(release1), await push(release2), await push(release1), await start()]).toEqual([
      200, 200, 426, 200,
    ]);
    expect([await push(release2, 3), await push(release2), await start(), await start(3)]).toEqual([
      200, 426, 426, 200,
    ]);
    expect((await user.pullAll()).records).toHaveLength(3);
  });

  test('a delete that is based on the stored edit is written, though its time is earlier', async () => {
    const held = wireRecord({ updatedAt: 2000 });
    await user.push(held);
    await user.push(wireRecord({ id: held.id, base: held.editId, deleted: true, body: null }));
    expect((await user.pullAll()).records).toMatchObject([{ deleted: true, updatedAt: 1000 }]);
  });

  test('a body comes back exactly as it was sent', async () => {
    const bodies = [
      '{"name":"屋根 🏠 \'; drop table records --"}',
      'raw \u0000 and half an emoji \ud83c',
      '',
    ];
    const records = bodies.map((body) => wireRecord({ body, updatedAt: 8.64e15 }));
    expect((await user.push(...records)).body).toEqual({
      acked: records.map(({ editId }) => editId),
      newer: [],
      rejected: [],
    });
    expect((await user.pullAll()).records).toEqual(records);
  });

  test('two accounts that use the same record id never see each other', async () => {
    const other = await server.register();
    const [mine, theirs] = [
      wireRecord({ id: 'same', updatedAt: 5 }),
      wireRecord({ id: 'same', updatedAt: 9 }),
    ];
    await other.push({ ...theirs, uid: user.uid });
    expect((await user.push(mine)).body.acked).toEqual([mine.editId]);
    expect((await other.pullAll()).records).toEqual([theirs]);
    await other.push(wireRecord({ id: 'same', updatedAt: 20, deleted: true, body: null }));
    expect((await user.pullAll()).records).toEqual([mine]);
    expect((await user.pull((await other.pullAll()).cursor)).status).toBe(409);
  });

  test('the newer stamp wins, a tie goes to the greater edit id, and the loser is told', async () => {
    const edit = (updatedAt, editId) => wireRecord({ id: 'job', updatedAt, editId });
    await user.push(edit(10, 'B'));
    for (const stale of [edit(9, 'z'), edit(10, 'A')]) {
      expect((await user.push(stale)).body).toMatchObject({ acked: [], newer: [edit(10, 'B')] });
    }
    await user.push(edit(10, 'a'), edit(12, 'c'), edit(11, 'd'));
    expect((await user.pullAll()).records).toEqual([edit(12, 'c')]);
  });

  test('a repeated push is acked again and is no new change', async () => {
    const record = wireRecord();
    await user.push(record);
    const { cursor } = await user.pullAll();
    expect((await user.push(record)).body.acked).toEqual([record.editId]);
    expect((await user.pullAll(cursor)).records).toEqual([]);
  });

  test('an old offline edit that arrives late is still pulled', async () => {
    await user.push(wireRecord({ updatedAt: 9000 }));
    const { cursor } = await user.pullAll();
    const late = wireRecord({ updatedAt: 1 });
    await user.push(late);
    expect((await user.pullAll(cursor)).records).toEqual([late]);
  });

  test('a tombstone is kept without its body, and holds off an older copy', async () => {
    const record = wireRecord();
    const tombstone = { ...record, updatedAt: 2000, editId: 'delete', deleted: true, body: null };
    await user.push(record, { ...tombstone, body: record.body });
    expect((await user.push(record)).body.newer).toEqual([tombstone]);
    expect((await user.pullAll()).records).toEqual([tombstone]);
  });

  test('a bad record is refused alone', async () => {
    const largest = wireRecord({ body: 'é'.repeat(32 * 1024) });
    const { body } = await user.push(
      null,
      wireRecord({ id: 'a\u0000b' }),
      wireRecord({ updatedAt: 1.5 }),
      wireRecord({ v: 2 ** 40 }),
      wireRecord({ body: null }),
      wireRecord({ kind: 'no kind' }),
      wireRecord({ body: `${largest.body}!` }),
      largest,
    );
    expect(body.acked).toEqual([largest.editId]);
    expect(body.rejected).toEqual(
      [...Array(6).fill('invalid_record'), 'record_too_large'].map((code, index) => ({
        index,
        code,
      })),
    );
  });

  test.each([
    ['records', { record_count: 500_000 }],
    ['bytes', { stored_bytes: 500 * 1024 * 1024 }],
  ])('an account at its limit of %s takes no more, but can delete', async (_limit, full) => {
    const kept = wireRecord();
    await user.push(kept);
    await server.db.updateTable('users').set(full).where('uid', '=', user.uid).execute();
    const tombstone = { ...kept, updatedAt: 2000, editId: 'delete', deleted: true, body: null };
    expect((await user.push(wireRecord(), tombstone)).body).toMatchObject({
      acked: ['delete'],
      rejected: [{ index: 0, code: 'account_full' }],
    });
  });

  test('a pull comes in pages of 200 records or 1 MB', async () => {
    const [small, large] = [many(201), many(17, { body: 'x'.repeat(64 * 1024) })];
    for (let from = 0; from < small.length; from += 50) await user.push(...small.slice(from, from + 50));
    const first = (await user.pull()).body;
    expect([first.records.length, first.more]).toEqual([200, true]);
    const last = (await user.pull(first.cursor)).body;
    expect([idsOf(last.records), last.more]).toEqual([[small[200].id], false]);

    await user.push(...large);
    expect((await user.pull(last.cursor)).body.records).toHaveLength(16);
    expect(idsOf((await user.pullAll()).records)).toEqual(idsOf([...small, ...large]));
  });

  test('a reader misses none of many concurrent writes', async () => {
    const records = many(200);
    const queue = [...records];
    let writing = true;
    const writer = async () => {
      while (queue.length > 0) await user.push(...queue.splice(0, 2));
    };
    const writers = Promise.all(Array.from({ length: 8 }, writer)).then(() => (writing = false));
    const seen = [];
    for (let cursor = '', again = true; again;) {
      again = writing;
      const pulled = await user.pullAll(cursor);
      seen.push(...pulled.records);
      cursor = pulled.cursor;
    }
    await writers;
    expect(idsOf(seen).sort()).toEqual(idsOf(records).sort());
  });

  test('a cursor from the future, from before a restore, or from nowhere gets 409', async () => {
    await user.push(wireRecord());
    const { cursor } = await user.pullAll();
    const refused = { status: 409, body: { code: 'unknown_cursor' } };
    for (const bad of [`${cursor}9`, '2027-01-06T00:00:00Z', '\u0000'])
      expect(await user.pull(bad)).toMatchObject(refused);
    await startNewEpoch(server.db);
    expect((await user.pull(cursor)).status).toBe(401);
    const { body } = await server.call('POST /auth/login', {
      json: { email: user.email, password: PASSWORD },
    });
    expect(await server.as(body.token).pull(cursor)).toMatchObject(refused);
  });

  test('a push based on an edit that the server no longer holds writes nothing', async () => {
    const first = wireRecord();
    const after = (base, updatedAt) => ({ ...wireRecord({ id: first.id, updatedAt }), base });
    await user.push({ ...first, base: null });
    for (const base of [null, 'another']) {
      expect((await user.push(after(base, 2000))).body).toEqual({ acked: [], newer: [first], rejected: [] });
    }
    const second = after(first.editId, 2000);
    for (let times = 0; times < 2; times++)
      expect((await user.push(second)).body.acked).toEqual([second.editId]);
    expect((await user.pullAll()).records).toEqual([{ ...second, base: undefined }]);
  });

  test('an unfinished upload is told to its own account, until the next record comes or a week has gone', async () => {
    const [user, other] = [await server.register(), await server.register()];
    const stopAt = (nextId) =>
      user.call('POST /sync/push', {
        json: { records: [wireRecord()], unfinished: { projectId: 'oak', nextId } },
      });
    const told = async (who = user) => (await who.pull()).body.unfinished;
    await stopAt('den');
    await stopAt('den');
    await other.push(wireRecord({ id: 'den' }));
    expect([await told(), await told(other)]).toEqual([[{ projectId: 'oak', nextId: 'den' }], undefined]);
    await user.push(wireRecord({ id: 'den' }));
    expect(await told()).toBeUndefined();

    await stopAt('hall');
    server.clock.ahead = 7 * DAY;
    expect(await told()).toBeUndefined();
  });

  describe('entitlement', () => {
    const send = (who, receipt) => who.call('PUT /entitlement', { json: { receipt } });
    const statuses = async (who) => [
      (await who.push(wireRecord())).status,
      (await who.call('PUT /media/logo', { body: pngOf('a') })).status,
      (await who.pull()).status,
    ];

    test('writing needs one, with 7 days of grace; reading never does', async () => {
      expect(await statuses(await server.register({ subscribed: false }))).toEqual([403, 403, 200]);
      server.clock.ahead = 36.9 * DAY;
      expect(await statuses(user)).toEqual([200, 200, 200]);
      server.clock.ahead = 37.1 * DAY;
      expect(await statuses(user)).toEqual([403, 403, 200]);
    });

    test('another device learns of it, and a null receipt clears nothing', async () => {
      const entitlement = { plan: 'monthly', expiresAt: user.receipt.expiresAt };
      expect((await send(user, null)).body).toEqual({ entitlement });
      const signedIn = await server.call('POST /auth/login', {
        json: { email: user.email, password: PASSWORD },
      });
      expect(signedIn.body.entitlement).toEqual(entitlement);
      expect((await user.pull()).body.entitlement).toEqual(entitlement);
    });

    test("a receipt can end itself, but not another device's", async () => {
      const stale = await send(user, { id: `old-${user.uid}`, plan: 'yearly', expiresAt: 5 });
      expect(stale.body.entitlement.expiresAt).toBe(user.receipt.expiresAt);
      expect((await send(user, { ...user.receipt, expiresAt: 7 })).body.entitlement.expiresAt).toBe(7);
    });

    test('one receipt serves one account, for one term at most', async () => {
      const other = await server.register({ subscribed: false });
      expect(await send(other, { ...user.receipt, expiresAt: 0 })).toMatchObject({
        status: 409,
        body: { code: 'receipt_in_use' },
      });
      expect((await send(user, null)).body.entitlement.expiresAt).toBe(user.receipt.expiresAt);
      const forever = await send(user, { ...user.receipt, expiresAt: 8e15 });
      expect(forever.body.entitlement.expiresAt).toBeLessThanOrEqual(Date.now() + 32 * DAY);
    });
  });

  test('a logo is judged by its content, kept for its owner alone, and cleared by an empty upload', async () => {
    const put = (body, type = 'image/png') =>
      user.call('PUT /media/logo', { body, headers: { 'content-type': type } });
    const jpeg = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.alloc(1024 * 1024 - 4)]);
    const hash = createHash('sha256').update(jpeg).digest('hex');
    expect((await put(jpeg, 'application/json')).body).toEqual({ hash });
    expect((await put('<svg onload="alert(1)"/>')).body.code).toBe('not_an_image');

    const got = await user.call('GET /media/logo');
    expect([got.headers.get('content-type'), got.body.equals(jpeg)]).toEqual(['image/jpeg', true]);
    expect((await user.pull()).body.logoHash).toBe(hash);
    expect((await (await server.register()).call('GET /media/logo')).status).toBe(404);

    expect((await user.call('PUT /media/logo')).body).toEqual({ hash: null });
    expect((await user.call('GET /media/logo')).status).toBe(404);
  });
});
