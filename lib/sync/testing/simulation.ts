import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';

import { BRANDING_ID } from '@/lib/records/bodies';
import { projectIdOf } from '@/lib/records/deleted';
import { toWire } from '@/lib/records/record';
import { memoryStorage } from '@/lib/records/testing/device';
import { insertUser } from '@/server/src/accounts';
import { keepReceipt } from '@/server/src/entitlements';
import { logoOf } from '@/server/src/logos';
import { pullRecords } from '@/server/src/pull';

import { startEarlierPhones } from './earlier-releases';
import { createLedger } from './ledger';
import { createNetwork } from './network';
import { startPhone } from './phone';
import { createWork } from './work';

const STEPS = 120;
const WEIGHTS = {
  deliver: 30,
  lose: 3,
  delay: 2,
  work: 38,
  dieAtWork: 6,
  wake: 6,
  crash: 4,
  switchAccount: 3,
  logOut: 1,
  revoke: 1,
  resetClock: 1,
  pushFromEarlierRelease: 4,
  updateEarlierRelease: 2,
  backUpOrRestoreServer: 2,
};
const HOUR = 3_600_000;
const byId = (a, b) => a.id.localeCompare(b.id);

function seededDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 30 });
  let next = 0;
  const below = (limit) => rolls[next++] % limit;
  return { below, pick: (list) => list[below(list.length || 1)] };
}

/**
 * Three devices, two more on earlier releases, and two accounts go through one seeded run of edits and faults, and are then left to
 * sync in peace. Throws if they differ, or if a field was erased, an order moved, an action
 * was left half done or anything leaked. `tamper`
 * wraps the record store that the engine sees, to take a rule out.
 */
export async function simulate(db, seed, tamper?) {
  const dice = seededDice(seed);
  const { below, pick } = dice;
  const uids = {};
  for (const email of ['ana', 'ben']) {
    const { uid } = await insertUser(db, randomUUID(), 'unused');
    await keepReceipt(db, uid, { id: uid, plan: 'yearly', expiresAt: 8e15 });
    uids[email] = uid;
  }
  const { backend, inFlight, sessions } = createNetwork(db, uids);
  const onServer = async (uid) => {
    const records = [];
    for (let page = { more: true, cursor: '' }; page.more; records.push(...page.records))
      page = await pullRecords(db, uid, page.cursor, Date.now());
    return records;
  };
  const ledger = createLedger();
  const earlier = await startEarlierPhones(db, uids.ana, ledger);
  const newsOfEachStart = [];
  let time = 1_800_000_000_000;
  let made = 0;
  const unique = () => `${(++made * 7919 + seed) % 10_007}-${made}`;

  /** The old app is cut off from storage for good, as a killed process would be. */
  async function boot(device) {
    const storage = memoryStorage(device.phone?.storage.data);
    if (device.phone) Object.assign(device.phone, { online: false }).storage.faults.writesLeft = 0;
    device.phone = startPhone({ backend, storage, now: () => time + device.skew, newId: unique, tamper });
    newsOfEachStart.push(device.phone.news);
    device.removed = null;
    await device.phone.records.load();
    await device.phone.account.load();
    void device.phone.engine.sync();
  }

  async function logIn(device, email) {
    await device.phone.account.logIn({ email });
    const last = device.owner;
    device.owner = uids[email];
    for (const { profileId } of await device.phone.records.unclaimed())
      await device.phone.records.claim(profileId);
    if (last !== device.owner) ledger.handOver(last, device, device.madeSignedOut);
    device.madeSignedOut.clear();
    device.removed = null;
    ledger.join(device);
    void device.phone.engine.restart();
  }

  const jobs = createWork(dice, unique).flatMap((job) => Array(job.weight).fill(job));
  const snapshot = ({ phone }) => new Map(phone.records.all().map((stored) => [stored.id, stored]));
  const stampsOf = (records) => [...records.values()].map(({ editId }) => editId).sort();

  /** Does one thing as a user, and notes what it changed. */
  async function work(device) {
    const { act, deed, indirect } = pick(jobs);
    const before = snapshot(device);
    await act(device);
    for (const [id, stored] of snapshot(device)) {
      const { body, editId } = stored;
      const old = before.get(id);
      if (old?.editId === editId) continue;
      const { records, session } = device.phone;
      const inNewProject =
        !before.has(id) &&
        deed !== 'undone' &&
        (stored.kind === 'project' || device.madeSignedOut.has(projectIdOf(stored, records.get)));
      if (device.owner && !session && inNewProject) device.madeSignedOut.add(id);
      if (body && !indirect && (old || stored.kind === 'ticks')) ledger.noteDeed(device, id, 'edited');
      if (deed) ledger.noteDeed(device, id, deed);
      if (body?.projectId) ledger.noteDeed(device, id, `in ${body.projectId}`);
      if (body?.excluded && !old) ledger.noteDeed(device, id, 'left out');
      if (deed === 'restored') ledger.noteRestored(device, id, body);
      else if (body && deed !== 'undone') ledger.noteEdit(device, id, old?.body, body);
    }
    void device.phone.engine.sync();
  }

  const takeMessage = () => inFlight.splice(below(inFlight.length || 1), 1)[0];
  async function deliverSome(count, done = () => false) {
    for (; count > 0 && inFlight.length > 0 && !done(); count--, await settle())
      await takeMessage().deliver();
  }

  const ownRows = (query) => query.where('uid', 'in', Object.values(uids)).execute();
  let serverBackup = null;
  let serverRestored = false;

  async function updateEarlierRelease() {
    const [old] = earlier.splice(below(earlier.length || 1), 1);
    if (!old) return;
    const device = { owner: uids.ana, skew: 0, madeSignedOut: new Set(), phone: { storage: old.storage } };
    devices.push(device);
    await boot(device);
    await logIn(device, 'ana');
  }

  const actions = {
    deliver: () => deliverSome(1 + below(5)),
    lose: () => takeMessage()?.timeOut(),
    // The device gives up, but the message is still on its way.
    delay: () => pick(inFlight)?.timeOut(),
    work,
    // Promise 3.
    async dieAtWork(device) {
      const before = stampsOf(snapshot(device));
      device.phone.storage.faults.writesLeft = below(6);
      const expected = await work(device).then(
        () => stampsOf(snapshot(device)),
        (error) => (error instanceof assert.AssertionError ? Promise.reject(error) : before),
      );
      await boot(device);
      assert.deepEqual(stampsOf(snapshot(device)), expected, 'half done: an action was cut short');
    },
    wake: ({ phone }) => void (phone.timer ? phone.timer.fire() : phone.engine.sync()),
    async crash(device) {
      device.phone.storage.faults.writesLeft = below(3);
      await deliverSome(12, () => device.phone.storage.faults.writesLeft < 0);
      await boot(device);
    },
    switchAccount: (device) => logIn(device, below(3) ? 'ana' : 'ben'),
    logOut: ({ phone }) => phone.account.logOut(),
    revoke: ({ phone }) => sessions.delete(phone.session?.token),
    resetClock: (device) => (device.skew = (below(5) - 2) * HOUR),
    pushFromEarlierRelease: () => pick(earlier)?.push(),
    updateEarlierRelease,
    async backUpOrRestoreServer() {
      if (!serverBackup) return void (serverBackup = await ownRows(db.selectFrom('records').selectAll()));
      await ownRows(db.deleteFrom('records'));
      for (const row of serverBackup) await db.insertInto('records').values(row).execute();
      await ownRows(db.updateTable('users').set({ epoch: randomUUID() }));
      [serverBackup, serverRestored] = [null, true];
      sessions.clear();
      for (const device of devices.filter(({ owner }) => owner && below(3)))
        await logIn(device, device.owner === uids.ana ? 'ana' : 'ben');
    },
  };
  const weighted = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(actions[name]));

  const devices = [0, 1, 2].map(() => ({
    owner: null,
    madeSignedOut: new Set(),
    skew: (below(3) - 1) * HOUR,
  }));
  for (const device of devices) await boot(device);
  for (const device of devices.slice(1)) await logIn(device, 'ana');

  for (let step = 0; step < STEPS; step++) {
    // A clock that often stands still makes ties.
    time += below(4) ? 0 : 1;
    const device = pick(devices);
    await pick(weighted)(device);
    await settle();
    device.phone.records.all().forEach((entry) => ledger.assertOwned(device.owner ?? device, entry));
  }

  while (earlier.length) await updateEarlierRelease();

  async function syncInPeace(device, email) {
    await logIn(device, email);
    await settle();
    for (; inFlight.length > 0; await settle()) await inFlight.shift().deliver();
  }
  for (const [email, uid] of Object.entries(uids)) {
    // Three rounds spread every record and what merging made of it; the last looks at what each device ended with.
    for (const device of [...devices, ...devices, ...devices]) await syncInPeace(device, email);
    const held = await onServer(uid);
    ledger.assertEnding(uid, held, serverRestored, JSON.stringify(newsOfEachStart));
    for (const device of devices) {
      await syncInPeace(device, email);
      const { records, logos, status } = device.phone;
      assert.deepEqual(
        { phase: status.phase, problem: status.problem, ...records.counts() },
        { phase: 'idle', problem: null, pending: 0, error: 0 },
      );
      const differs = 'a device differs from the server';
      assert.equal(
        JSON.stringify(records.all().map(toWire).sort(byId)),
        JSON.stringify(held.filter(({ deleted }) => !deleted).sort(byId)),
        differs,
      );
      const logoHash = records.read('branding', BRANDING_ID)?.logoHash;
      if (logoHash)
        assert.deepEqual(await logos.read(logoHash), (await logoOf(db, uid)).image, 'a logo differs');
    }
  }
}
