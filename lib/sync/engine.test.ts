import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';

import { createBackend } from '@/lib/account/backend';
import { ServerError } from '@/lib/account/server-error';
import { contents, room } from '@/lib/projects/testing/jobs';
import { BRANDING_ID, ticksId } from '@/lib/records/bodies';
import { readKeyPrefix } from '@/lib/records/profiles';
import { startNewEpoch } from '@/server/src/database/backup';
import { DAY, PASSWORD, pngOf, startStandIn, wireRecord } from '@/server/src/testing/stand-in';

import { startPhone } from './testing/phone';

let server, backend, user, phone;
const FAIR = { delay: 0, offline: false, refuse: null, retryAfter: null, only: null };
const weather = (conditions) => Object.assign(server.conditions, FAIR, conditions);
const credentials = ({ email }) => ({ email, password: PASSWORD });
const namesOnServer = async (who = user) =>
  (await who.pullAll()).records
    .filter(({ kind, deleted }) => kind === 'project' && !deleted)
    .map(({ body }) => JSON.parse(body).name)
    .sort();

async function signedInPhone(who = user, changes = {}) {
  const started = startPhone({ backend: { ...backend, ...changes } });
  await started.account.logIn(credentials(who));
  await started.engine.sync();
  return started;
}

async function setLogo(on, text) {
  const logoHash = text && (await on.logos.write(pngOf(text)));
  await on.records.edit((batch) => batch.put('branding', BRANDING_ID, { logoHash }));
  return logoHash;
}

beforeAll(async () => {
  server = await startStandIn();
  backend = createBackend(() => server.address);
});
beforeEach(async () => {
  weather();
  user = await server.register();
  phone = await signedInPhone();
});
afterAll(() => server.close());

describe('when the server is out of reach', () => {
  test.each([
    ['offline', { offline: true }],
    ['failing', { refuse: 503, only: '/sync/push' }],
    ['busy', { refuse: 429, only: '/sync/push' }],
  ])('%s: a save stays pending, and tries come further apart', async (_, conditions) => {
    weather(conditions);
    await phone.putProject('Oak');
    const waits = [];
    for (let tries = 0; tries < 10; tries++) {
      await phone.engine.sync();
      waits.push(phone.timer.afterMs / 1000);
    }
    expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect([phone.projects(), phone.status.phase]).toEqual([['Oak: pending'], 'waiting']);

    weather();
    phone.timer.fire();
    await phone.engine.sync();
    expect([phone.projects(), phone.timer]).toEqual([['Oak: synced'], null]);
  });

  test('slow: a push that timed out and landed anyway is sent again harmlessly', async () => {
    const hasty = await signedInPhone(user, {
      push: createBackend(() => server.address, { transfer: 20 }).push,
    });
    weather({ delay: 300, only: '/sync/push' });
    await hasty.putProject('Oak');
    await hasty.engine.sync();
    expect([hasty.projects(), hasty.status.phase]).toEqual([['Oak: pending'], 'waiting']);

    weather();
    const restarted = startPhone({ backend, storage: hasty.storage });
    await restarted.engine.sync();
    expect([restarted.projects(), await namesOnServer()]).toEqual([['Oak: synced'], ['Oak']]);
  });

  test('Retry-After is honoured, even by a save', async () => {
    weather({ refuse: 429, retryAfter: 90 });
    await phone.engine.sync();
    weather();
    await phone.putProject('Oak');
    await phone.engine.sync();
    expect([phone.projects(), phone.timer.afterMs]).toEqual([['Oak: pending'], 90_000]);
  });

  test("a Wi-Fi sign-in page's 200 acks nothing", async () => {
    const portal = createServer((_, reply) => reply.end('<html>Welcome</html>')).listen(0, '127.0.0.1');
    await once(portal, 'listening');
    const caught = await signedInPhone(user, {
      push: createBackend(() => `http://127.0.0.1:${portal.address().port}`).push,
    });
    await caught.putProject('Oak');
    await caught.engine.sync().finally(() => portal.close());
    expect([caught.projects(), caught.status.phase]).toEqual([['Oak: pending'], 'waiting']);
  });

  test('with no connection nothing is tried', async () => {
    phone.online = false;
    await phone.putProject('Oak');
    await phone.engine.sync();
    expect([phone.status.phase, phone.timer, await namesOnServer()]).toEqual(['offline', null, []]);
  });
});

describe('refusals', () => {
  test('401 signs out and keeps the data, which syncs when the account returns', async () => {
    await phone.putProject('Oak');
    weather({ refuse: 401 });
    await phone.engine.sync();
    expect(phone).toMatchObject({ session: null, expired: true, entitlement: null });
    weather();
    await phone.account.logIn(credentials(user));
    await phone.engine.sync();
    expect(phone.projects()).toEqual(['Oak: synced']);
  });

  test("an old token's 401 leaves the new sign-in alone", async () => {
    const old = phone.session;
    await phone.account.logIn(credentials(user));
    await phone.account.expire(old);
    expect(phone.session.uid).toBe(user.uid);
  });

  test('403 stays pending and shows the Paywall once', async () => {
    weather({ refuse: 403, only: '/sync/push' });
    await phone.putProject('Oak');
    for (let tries = 0; tries < 3; tries++) await phone.engine.sync();
    expect([phone.projects(), phone.paywalls, phone.status.phase]).toEqual([['Oak: pending'], 1, 'barred']);
  });

  test.each([400, 413, 422])('%i halves the batch until the one bad record is found', async (status) => {
    let picky = true;
    const push = async (caller, batch) => {
      if (picky && batch.some(({ id }) => id === 'c')) throw new ServerError(status, 'Not that one.');
      return backend.push(caller, batch);
    };
    const sender = await signedInPhone(user, { push });
    for (const id of 'abcde') await sender.putProject(id);
    await sender.engine.sync();
    expect(await namesOnServer()).toEqual([...'abde']);
    expect(sender.records.refused()).toMatchObject([{ id: 'c', syncError: 'Not that one.' }]);

    picky = false;
    await sender.engine.retry();
    expect(await namesOnServer()).toEqual([...'abcde']);
  });

  test('a refused record says why, and an edit sends it again', async () => {
    const fill = (record_count) =>
      server.db.updateTable('users').set({ record_count }).where('uid', '=', user.uid).execute();
    await fill(500_000);
    await phone.putProject('Oak');
    await phone.engine.sync();
    expect(phone.records.get('Oak')).toMatchObject({
      syncState: 'error',
      syncError: expect.stringMatching(/full/),
    });
    await fill(0);
    await phone.putProject('Oak', 'Oak Street');
    await phone.engine.sync();
    expect(phone.projects()).toEqual(['Oak Street: synced']);
  });

  test('a damaged newer copy on the server replaces nothing and blocks nothing', async () => {
    await user.push(wireRecord({ id: 'Oak', updatedAt: Date.now() + DAY, body: '{"name":' }));
    await phone.putProject('Oak');
    await phone.putProject('Elm');
    await phone.engine.sync();
    expect(phone.projects()).toEqual(['Elm: synced', 'Oak: error']);
  });

  test('after the server is restored, sign-ins end, what it lost is sent again, and deletes stand', async () => {
    await phone.putProject('Elm');
    await phone.engine.sync();
    const backup = await server.db.selectFrom('records').selectAll().where('uid', '=', user.uid).execute();
    await phone.putProject('Oak');
    await phone.remove('Elm');
    await phone.engine.sync();
    await server.db.deleteFrom('records').where('uid', '=', user.uid).execute();
    await server.db.insertInto('records').values(backup).execute();
    await startNewEpoch(server.db);

    const restarted = startPhone({ backend, storage: phone.storage });
    await restarted.engine.sync();
    expect([restarted.session, (await user.pull()).status]).toEqual([null, 401]);
    await restarted.account.logIn(credentials(user));
    await restarted.engine.sync();
    const names = await namesOnServer(server.as(restarted.session.token));
    expect([restarted.projects(), names]).toEqual([['Oak: synced'], ['Oak']]);
  });
});

describe('subscriptions', () => {
  test('a lapsed user gets one download at sign-in, and no more', async () => {
    await phone.putProject('Oak');
    await phone.engine.sync();
    phone.receipt = { ...user.receipt, expiresAt: Date.now() };
    await phone.remove('Oak');
    await phone.engine.sync();
    expect(phone).toMatchObject({ entitlement: { expiresAt: phone.receipt.expiresAt }, paywalls: 0 });

    weather({ offline: true, only: '/sync/pull' });
    const { storage } = await signedInPhone();
    weather();
    const newPhone = startPhone({ backend, storage });
    await newPhone.engine.sync();
    await user.push(wireRecord());
    await newPhone.engine.sync();
    expect([newPhone.projects(), newPhone.status.phase]).toEqual([['Oak: synced'], 'barred']);
  });

  test("another account's receipt is named, and opens nothing", async () => {
    const other = await signedInPhone(await server.register({ subscribed: false }));
    other.receipt = user.receipt;
    await other.engine.sync();
    expect(other.status).toMatchObject({
      phase: 'barred',
      receiptRefusal: expect.stringMatching(/another account/),
    });
    expect(other.entitlement).toBeNull();
  });
});

describe('the logo', () => {
  test('reaches a second device, and is cleared', async () => {
    const hash = await setLogo(phone, 'first');
    await phone.engine.sync();
    expect(await (await signedInPhone()).logos.read(hash)).toEqual(pngOf('first'));
    await setLogo(phone, null);
    await phone.engine.sync();
    expect((await user.call('GET /media/logo')).status).toBe(404);
  });

  test('when refused holds no record back, and goes again on Retry', async () => {
    weather({ refuse: 415, only: '/media/logo' });
    await setLogo(phone, 'first');
    await phone.putProject('Oak');
    await phone.engine.sync();
    expect([phone.projects(), phone.status.problem]).toEqual([
      ['Oak: synced'],
      expect.stringMatching(/logo/),
    ]);
    weather();
    await phone.engine.retry();
    expect([(await user.call('GET /media/logo')).body, phone.status.problem]).toEqual([pngOf('first'), null]);
  });
});

test('a logo that its device has not sent yet is not called synced', async () => {
  await phone.records.edit((batch) => batch.put('branding', BRANDING_ID, { logoHash: 'a'.repeat(64) }));
  await phone.engine.sync();
  expect(phone.status.problem).toMatch(/logo hasn't arrived/);
});

describe('accounts on one device', () => {
  test('the next person gets none of the last one, who loses nothing', async () => {
    const other = await server.register();
    await setLogo(phone, 'first');
    await phone.putProject('Oak');
    await phone.account.logOut();
    await phone.save({ projectId: 'Oak' }, 'Den', room());
    await phone.account.logIn(credentials(other));
    await phone.engine.sync();
    expect([
      phone.records.all(),
      await phone.account.findUnclaimed(),
      (await other.pull()).body,
    ]).toMatchObject([[], [], { records: [], logoHash: null }]);

    await phone.account.logIn(credentials(user));
    expect(contents(phone)).toEqual({ Oak: ['Den'] });
  });

  test('a project made while signed out joins the last account if that returns, and anyone else is asked', async () => {
    const other = await server.register();
    await phone.account.logOut();
    await phone.putProject('Oak');
    await phone.account.logIn(credentials(user));
    await phone.account.logOut();
    phone = startPhone({ backend, storage: phone.storage });
    await phone.save({ newName: 'Elm' }, 'Den', room());

    await phone.account.logIn(credentials(other));
    const [work] = await phone.account.findUnclaimed();
    expect([work, phone.projects()]).toMatchObject([
      { from: 'signed-out', projects: 1, calculations: 1 },
      [],
    ]);
    await phone.records.decline(work.profileId);
    expect(await phone.account.findUnclaimed()).toEqual([]);

    await phone.account.logIn(credentials(user));
    await phone.engine.sync();
    expect([await namesOnServer(), await phone.account.findUnclaimed()]).toEqual([['Oak'], [work]]);
    await phone.account.logIn(credentials(other));
    await phone.records.claim(work.profileId);
    expect(contents(phone)).toEqual({ Elm: ['Den'] });
  });

  test('a wrong password does not delete the account or sign it out', async () => {
    await expect(phone.account.erase(phone.session, 'not it')).rejects.toThrow('That password is wrong.');
    expect(phone.session.uid).toBe(user.uid);
  });

  test("a deleted account's records that its owner handed on go to the next account, when claimed", async () => {
    await phone.putProject('Oak');
    await phone.records.edit((batch) =>
      batch.put('branding', BRANDING_ID, { companyName: 'Ana', companyPhone: '1' }),
    );
    await phone.engine.sync();
    await phone.account.erase(phone.session, PASSWORD, 'hand-on');
    expect([phone.projects(), phone.session, phone.last]).toEqual([['Oak: pending'], null, null]);
    const next = await server.register();
    await next.push(wireRecord({ id: BRANDING_ID, kind: 'branding', body: '{"companyName":"Ben"}' }));
    await phone.account.logIn(credentials(next));
    await phone.engine.sync();
    expect([phone.projects(), await namesOnServer(next)]).toEqual([[], []]);

    const [work] = await phone.account.findUnclaimed();
    expect(work).toMatchObject({ from: 'earlier-account', projects: 1 });
    await phone.records.claim(work.profileId);
    await phone.engine.sync();
    expect([await namesOnServer(next), await phone.account.findUnclaimed()]).toEqual([['Oak'], []]);
    expect(phone.records.read('branding', BRANDING_ID)).toMatchObject({
      companyName: 'Ben',
      companyPhone: '1',
    });
  });

  test("a deleted account's work is offered only to its address, and merges with drafts and unsent edits", async () => {
    const { id: den, projectId } = await phone.save({ newName: 'Oak' }, 'Den', room());
    await phone.engine.sync();
    const tablet = startPhone({ backend });
    await tablet.account.logIn(credentials(user));
    await tablet.engine.sync();
    await tablet.editProject(projectId, { notes: 'Dog' });
    await phone.editProject(projectId, { client: 'Ortiz' });
    await phone.records.edit((batch) =>
      batch.put('ticks', ticksId(den), { calculationId: den, marks: [{ id: 'A1' }] }),
    );
    const draft = '{"v":1,"data":{"form":{"length":"12"}}}';
    await phone.storage.setItem('calc:draft:drywall', draft);
    await phone.account.erase(phone.session, PASSWORD);

    const stranger = credentials(await server.register());
    for (const device of [phone, tablet]) {
      await device.account.logIn(stranger);
      expect([device.projects(), await device.account.findUnclaimed()]).toEqual([[], []]);
    }

    phone.receipt = { id: 'again', plan: 'monthly', expiresAt: Date.now() + DAY };
    await phone.account.register(credentials(user));
    await tablet.account.logIn(credentials(user));
    for (const device of [phone, tablet]) {
      await device.engine.sync();
      const [work] = await device.account.findUnclaimed();
      await device.records.claim(work.profileId);
      await device.engine.sync();
    }
    await phone.engine.sync();
    for (const device of [phone, tablet]) {
      expect(device.library.projects()).toMatchObject([
        { client: 'Ortiz', notes: 'Dog', syncState: 'synced' },
      ]);
      expect([device.library.ticks(den).marks, device.news]).toEqual([[{ id: 'A1' }], []]);
    }
    expect(await phone.storage.getItem(`${await readKeyPrefix(phone.storage)}calc:draft:drywall`)).toBe(
      draft,
    );
  });

  test("a delete whose reply is lost is confirmed after a restart, and erases the device's copy as asked", async () => {
    await phone.putProject('Oak');
    await phone.storage.setItem('recent/drywall', 'Oak');
    await phone.storage.setItem('calc:settings', 'kept');
    const lost = () => Promise.reject(new ServerError(null, 'Lost'));
    const deleteAccount = (...request) => backend.deleteAccount(...request).then(lost);
    const cutOff = startPhone({
      backend: { ...backend, deleteAccount, wasDeleted: lost },
      storage: phone.storage,
    });
    await expect(cutOff.account.erase(phone.session, PASSWORD, 'erase')).rejects.toThrow('Lost');

    const restarted = startPhone({ backend, storage: phone.storage });
    await restarted.engine.sync();
    expect([restarted.deleted, restarted.last, restarted.projects()]).toEqual(['erase', null, []]);
    expect([...phone.storage.data].join()).not.toMatch(new RegExp(`Oak|${user.email}`));
    expect(phone.storage.data.get('calc:settings')).toBe('kept');
  });

  test('being signed out by the server outlasts a restart', async () => {
    await server.as(phone.session.token).call('POST /auth/logout');
    await phone.engine.sync();
    const restarted = startPhone({ backend, storage: phone.storage });
    expect(await restarted.account.load()).toMatchObject({ session: null, expired: true });
    expect(phone.deleted).toBeUndefined();
  });

  test('with the list of profiles lost, the next account still gets nothing', async () => {
    await phone.putProject('Oak');
    await phone.account.logOut();
    phone.storage.data.delete('profiles');
    const [restarted, next] = [startPhone({ backend, storage: phone.storage }), await server.register()];
    await restarted.account.logIn(credentials(next));
    await restarted.engine.sync();
    expect([restarted.projects(), await namesOnServer(next)]).toEqual([[], []]);
    await restarted.account.logIn(credentials(user));
    expect(restarted.projects()).toEqual(['Oak: pending']);
  });

  test('a sign-out made offline reaches the server later, through a restart', async () => {
    const signedOut = server.as(phone.session.token);
    weather({ offline: true });
    await phone.account.logOut();
    await phone.account.finishSignOuts();
    weather();
    expect((await signedOut.pull()).status).toBe(200);
    const restarted = startPhone({ backend, storage: phone.storage });
    await restarted.engine.sync();
    while (phone.storage.data.has('vault')) await pause(5);
    expect((await signedOut.pull()).status).toBe(401);
  });

  test('a token left in the keychain by an earlier install signs nobody in', async () => {
    const reinstalled = startPhone({ backend });
    await reinstalled.storage.setItem('vault', await phone.storage.getItem('vault'));
    expect((await reinstalled.account.load()).session).toBeNull();
  });
});
