import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';

import { BRANDING_ID } from '@/lib/records/bodies';
import { portable, toWire } from '@/lib/records/record';
import { memoryStorage } from '@/lib/records/testing/device';
import { insertUser } from '@/server/src/accounts';
import { keepReceipt } from '@/server/src/entitlements';
import { logoOf } from '@/server/src/logos';
import { pullRecords } from '@/server/src/pull';
import { pngOf } from '@/server/src/testing/stand-in';

import { createLedger } from './ledger';
import { createNetwork } from './network';
import { startPhone } from './phone';

const STEPS = 120;
const WEIGHTS = {
  deliver: 30,
  lose: 3,
  delay: 2,
  create: 4,
  rename: 8,
  remove: 4,
  undo: 3,
  restore: 3,
  brand: 2,
  wake: 6,
  crash: 4,
  switchAccount: 3,
  logOut: 1,
  revoke: 1,
  resetClock: 1,
};
const HOUR = 3_600_000;
const byId = (a, b) => a.id.localeCompare(b.id);

function seededDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 20 });
  let next = 0;
  const below = (limit) => rolls[next++] % limit;
  return { below, pick: (list) => list[below(list.length || 1)] };
}

/**
 * Three devices and two accounts go through one seeded run of edits and faults, and are then left to
 * sync in peace. Throws if they differ, or if anything was lost, brought back or leaked. `tamper`
 * wraps the record store that the engine sees, to take a rule out.
 */
export async function simulate(db, seed, tamper?) {
  const { below, pick } = seededDice(seed);
  const uids = {};
  for (const email of ['ana', 'ben']) {
    const { uid } = await insertUser(db, randomUUID(), 'unused');
    await keepReceipt(db, uid, { id: uid, plan: 'yearly', expiresAt: 8e15 });
    uids[email] = uid;
  }
  const { backend, inFlight, sessions } = createNetwork(db, uids);
  const onServer = async (uid) => (await pullRecords(db, uid, '')).records;
  const ledger = createLedger();
  let time = 1_800_000_000_000;
  let made = 0;
  const unique = () => `${(++made * 7919 + seed) % 10_007}-${made}`;

  /** The old app is cut off from storage for good, as a killed process would be. */
  async function boot(device) {
    const storage = memoryStorage(device.phone?.storage.data);
    if (device.phone) Object.assign(device.phone, { online: false }).storage.faults.writesLeft = 0;
    device.phone = startPhone({ backend, storage, now: () => time + device.skew, newId: unique, tamper });
    device.removed = null;
    await device.phone.records.load();
    await device.phone.account.load();
    void device.phone.engine.sync();
  }

  async function logIn(device, email) {
    await device.phone.account.logIn({ email });
    device.owner = uids[email];
    device.removed = null;
    ledger.applyResultChoice(device);
    void device.phone.engine.restart();
  }

  async function edit(device, id, plan, replaced = device.phone.records.get(id), extra?) {
    const { records, engine } = device.phone;
    const result = await records.edit(plan);
    ledger.note(device, records.get(id), replaced, extra);
    void engine.sync();
    return result;
  }

  const live = ({ phone }) =>
    phone.records.all().filter(({ kind, deleted }) => kind === 'project' && !deleted);
  const isLive = (device, id) => live(device).some((entry) => entry.id === id);
  const put = (device, id) =>
    edit(device, id, (draft) => draft.put('project', id, { name: unique(), createdAt: 1 }));
  const takeMessage = () => inFlight.splice(below(inFlight.length || 1), 1)[0];
  async function deliverSome(count, done = () => false) {
    for (; count > 0 && inFlight.length > 0 && !done(); count--, await settle())
      await takeMessage().deliver();
  }
  const backups = [];

  const actions = {
    deliver: () => deliverSome(1 + below(5)),
    lose: () => takeMessage()?.timeOut(),
    // The device gives up, but the message is still on its way.
    delay: () => pick(inFlight)?.timeOut(),
    create: (device) => put(device, `project-${unique()}`),
    rename: (device, target) => target && put(device, target.id),
    async remove(device, target) {
      if (!target) return;
      backups.push({ device, owner: device.owner, record: portable(target) });
      const removed = await edit(device, target.id, (draft) => draft.remove(target.id));
      device.removed = { removed, tombstone: device.phone.records.get(target.id) };
    },
    async undo(device) {
      const { removed, tombstone } = device.removed ?? {};
      if (!removed || isLive(device, tombstone.id)) return;
      await edit(device, tombstone.id, (draft) => draft.undo(removed), tombstone);
    },
    async restore(device) {
      const { record } = pick(backups.filter(({ owner }) => owner && owner === device.owner)) ?? {};
      if (!record || isLive(device, record.id)) return;
      const held = (await onServer(device.owner)).find(({ id }) => id === record.id);
      const outlives = ledger.deletesKnown(device, record.id, held);
      await edit(device, record.id, (draft) => draft.restore(record), undefined, { outlives });
    },
    async brand(device) {
      const fields = {
        companyName: unique(),
        logoHash: below(4) ? await device.phone.logos.write(pngOf(unique())) : null,
      };
      await edit(device, BRANDING_ID, (draft) => draft.put('branding', BRANDING_ID, fields));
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
  };
  const weighted = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(actions[name]));

  const devices = [0, 1, 2].map(() => ({ owner: null, skew: (below(3) - 1) * HOUR }));
  for (const device of devices) await boot(device);
  for (const device of devices.slice(1)) await logIn(device, 'ana');

  for (let step = 0; step < STEPS; step++) {
    // A clock that often stands still makes ties.
    time += below(4) ? 0 : 1;
    const device = pick(devices);
    await pick(weighted)(device, pick(live(device)));
    await settle();
    for (const { owner, phone } of devices)
      phone.records.all().forEach((entry) => ledger.assertOwned(owner, toWire(entry)));
  }

  async function syncInPeace(device, email) {
    await logIn(device, email);
    await settle();
    for (; inFlight.length > 0; await settle()) await inFlight.shift().deliver();
  }
  for (const [email, uid] of Object.entries(uids)) {
    // Twice round spreads every record; the last looks at what each device ended with.
    for (const device of [...devices, ...devices]) await syncInPeace(device, email);
    const held = await onServer(uid);
    ledger.assertEnding(uid, held);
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
