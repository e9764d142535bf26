import { createHash, randomUUID } from 'node:crypto';

import { createAccount } from '@/lib/account/account';
import { calculatorFor } from '@/lib/calculators/catalogue';
import { createLibrary } from '@/lib/projects/library';
import { createOperations } from '@/lib/projects/operations';
import { createRecordStore } from '@/lib/records/store';
import { memoryStorage } from '@/lib/records/testing/device';

import { createSyncEngine } from '../engine';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

let phones = 0;

/** The app's records, account and sync engine, as stores/ wires them, on a device held in memory. */
export function startPhone({
  backend,
  storage = memoryStorage(),
  now = Date.now,
  newId = randomUUID,
  tamper = (records) => records,
}) {
  const records = createRecordStore({ storage, now, newId, calculatorFor });
  const logos = {
    read: (hash) => storage.getItem(`logo/${hash}`).then((hex) => hex && Buffer.from(hex, 'hex')),
    write: (image) =>
      storage.setItem(`logo/${sha256(image)}`, Buffer.from(image).toString('hex')).then(() => sha256(image)),
  };
  const library = createLibrary(records);
  const mark = `P${++phones}`;
  const news = [];
  records.subscribe((change) => news.push(...(change.news ?? [])));
  const phone = {
    storage,
    records,
    library,
    news,
    now,
    logos,
    online: true,
    receipt: null,
    paywalls: 0,
    timer: null,
  };
  const account = createAccount({
    backend,
    records,
    storage,
    vault: {
      read: () => storage.getItem('vault'),
      write: (secret) => storage.setItem('vault', secret),
      clear: () => storage.removeItem('vault'),
    },
    onChange: (state) => Object.assign(phone, state),
    onDeleted: (after) => (phone.deleted = after),
    onEntitlement: (entitlement) => (phone.entitlement = entitlement),
  });
  const engine = createSyncEngine({
    account,
    backend,
    records: tamper(records),
    logos,
    receipt: async () => phone.receipt,
    isOnline: async () => phone.online,
    now,
    random: () => 0,
    schedule(job, afterMs) {
      phone.timer = { afterMs, fire: () => ((phone.timer = null), job()) };
      return () => (phone.timer = null);
    },
    onProgress: (status) => (phone.status = status),
    onPaywall: () => phone.paywalls++,
  });

  return Object.assign(phone, {
    account,
    engine,
    ...createOperations(records, library, { now, newId }, () => mark),
    putProject: (id, name = id) => records.edit((batch) => batch.put('project', id, { name, createdAt: 1 })),
    remove: (id) => records.edit((batch) => batch.remove(id)),
    /** Each project's name and sync state, such as "Oak Street: synced". */
    projects: () =>
      records
        .all()
        .filter(({ kind, deleted }) => kind === 'project' && !deleted)
        .map(({ body, syncState }) => `${body.name}: ${syncState}`)
        .sort(),
  });
}
