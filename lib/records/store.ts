import { isNewer, type WireRecord } from '@calc/contract';

import type { KeyValue } from '@/lib/storage/key-value';
import { createQueue } from '@/lib/storage/queue';

import type { Body, Kind } from './bodies';
import { NOT_READ, NOT_WRITTEN, RecordError } from './errors';
import { cursorKey, readProfiles, recordPrefix, writeCursor, writeProfiles, type Profiles } from './profiles';
import { asPending, readProfile } from './read-profile';
import { dataOf, parseJson, readRecord, toWire, recordText, type StoredRecord } from './record';
import { createWriteBatch, stampAbove, type WriteBatch, type Stamper } from './write-batch';

export type RecordStoreOptions = Stamper & {
  storage: KeyValue;
  /** Awaited between batches of a load, to let taps through. */
  yieldToUi?: () => Promise<void>;
};

/** `load` means that any record may have changed. An `edit` is the user's own, and is a reason to sync. */
export type Change = { cause: 'load' | 'edit' | 'sync'; ids: readonly string[] };

export type PushOutcome = {
  acked?: readonly string[];
  newer?: readonly WireRecord[];
  refused?: readonly { editId: string; reason: string }[];
};

/** Null removes the record's key. */
type Writes = Map<string, StoredRecord | null>;

const asAcked = (stored: StoredRecord, round: string): StoredRecord | null =>
  stored.deleted
    ? null
    : { ...stored, syncState: 'synced', syncError: undefined, round, restored: undefined };

/**
 * Every record of the profile in use, in memory and under one key each. Reads are synchronous, and empty
 * until `load` is done; every write loads first, waits its turn, and shows in memory only once it is stored.
 */
export function createRecordStore(options: RecordStoreOptions) {
  const { storage, newId } = options;
  const inTurn = createQueue();
  const listeners = new Set<(change: Change) => void>();
  let profiles: Profiles | null = null;
  let byId = new Map<string, StoredRecord>();
  let cursor = '';
  let setAside = 0;
  const unsynced = { pending: new Map<string, StoredRecord>(), error: new Map<string, StoredRecord>() };

  const announce = (change: Change) => listeners.forEach((listener) => listener(change));

  function remember(id: string, stored: StoredRecord | null) {
    unsynced.pending.delete(id);
    unsynced.error.delete(id);
    if (stored) byId.set(id, stored);
    else byId.delete(id);
    if (stored && stored.syncState !== 'synced') unsynced[stored.syncState].set(id, stored);
  }

  function show(next: Profiles, read: Awaited<ReturnType<typeof readProfile>>) {
    profiles = next;
    byId = new Map();
    unsynced.pending.clear();
    unsynced.error.clear();
    read.byId.forEach((stored, id) => remember(id, stored));
    cursor = read.cursor;
    setAside = read.damaged;
    announce({ cause: 'load', ids: [] });
  }

  const loaded = <T>(job: (profiles: Profiles) => Promise<T>): Promise<T> =>
    inTurn(async () => {
      if (profiles) return job(profiles);
      const { found, read } = await readAll();
      show(found, read);
      return job(found);
    });

  async function readAll() {
    try {
      const found = await readProfiles(storage, newId);
      return { found, read: await readProfile(options, found[0]) };
    } catch (cause) {
      throw new RecordError(NOT_READ, { cause });
    }
  }

  const store = (profile: string, id: string, stored: StoredRecord | null | undefined) =>
    stored
      ? storage.setItem(recordPrefix(profile) + id, recordText(stored))
      : storage.removeItem(recordPrefix(profile) + id);

  async function commit([{ id: profile }]: Profiles, writes: Writes, cause: Change['cause']) {
    const written: [string, StoredRecord | null][] = [];
    try {
      for (const [id, stored] of writes) {
        await store(profile, id, stored);
        written.push([id, stored]);
      }
    } catch (failure) {
      // Half a copied job would give a wrong order, so an edit is taken back as far as storage allows.
      try {
        for (const [id] of cause === 'edit' ? [...written].reverse() : []) {
          await store(profile, id, byId.get(id));
          written.pop();
        }
      } catch {}
      throw new RecordError(NOT_WRITTEN, { cause: failure });
    } finally {
      written.forEach(([id, stored]) => remember(id, stored));
      if (written.length) announce({ cause, ids: written.map(([id]) => id) });
    }
  }

  /** A sync that outlives a switch of accounts must not touch the other account's records. */
  const pinned = (uid: string, job: (profiles: Profiles) => Promise<void>): Promise<void> =>
    loaded(async (current) => (current[0].uid === uid ? job(current) : undefined));

  function merge(records: readonly WireRecord[], round: string): Writes {
    const writes: Writes = new Map();
    for (const record of records) {
      const own = writes.get(record.id) ?? byId.get(record.id);
      if (own && !isNewer(record, own)) {
        if (own.editId === record.editId && own.syncState !== 'synced')
          writes.set(own.id, asAcked(own, round));
      } else if (!record.deleted) {
        const body = parseJson(record.body ?? '');
        // A damaged record stays on the server, and never replaces a sound one here.
        const stored = body !== undefined && readRecord({ ...record, body, syncState: 'synced', round });
        if (stored) writes.set(record.id, stored);
      } else if (own) {
        const survivor = own.restored && asPending({ ...own, ...stampAbove(options, record.updatedAt) });
        writes.set(record.id, survivor || null);
      }
    }
    return writes;
  }

  async function startRound([active, ...others]: Profiles, uid: string | null) {
    const next: Profiles = [{ ...active, uid, round: newId() }, ...others];
    await writeProfiles(storage, next);
    const pending = new Map([...byId].map(([id, stored]) => [id, asPending(stored)]));
    show(next, { byId: pending, cursor: '', damaged: setAside });
  }

  async function switchTo(uid: string, [active, ...others]: Profiles) {
    const target = others.find((profile) => profile.uid === uid) ?? { id: newId(), uid, round: newId() };
    const read = await readProfile(options, target);
    // The account has a profile here already, so work that belongs to no account moves into it.
    const moving = active.uid === null ? [...byId.values()] : [];
    for (const stored of moving) {
      const own = read.byId.get(stored.id);
      if (own && !isNewer(stored, own)) continue;
      await store(target.id, stored.id, asPending(stored));
      read.byId.set(stored.id, asPending(stored));
    }
    const kept = [...(active.uid === null ? [] : [active]), ...others.filter((other) => other !== target)];
    await writeProfiles(storage, [target, ...kept]);
    show([target, ...kept], read);
    for (const { id } of moving) await store(active.id, id, null);
  }

  return {
    /** Safe to call again: it reads only until it has once succeeded. */
    load: (): Promise<void> => loaded(async () => undefined),
    isLoaded: (): boolean => profiles !== null,
    /** How many damaged records the load found. */
    setAside: (): number => setAside,
    subscribe(listener: (change: Change) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Tombstones included. */
    get: (id: string): StoredRecord | undefined => byId.get(id),
    all: (): StoredRecord[] => [...byId.values()],
    read: <K extends Kind>(kind: K, id: string): Body<K> | null => dataOf(kind, byId.get(id)),

    /** Resolves once all that `plan` drafted is stored. If it rejects, with a RecordError, none of it is. */
    edit: <T>(plan: (batch: WriteBatch) => T): Promise<T> =>
      loaded(async (current) => {
        const batch = createWriteBatch(options, (id) => byId.get(id));
        const result = plan(batch);
        await commit(current, batch.edits, 'edit');
        return result;
      }),

    profileId: (): string | null => profiles?.[0].id ?? null,
    /** The account that the profile in use belongs to, signed in or not. */
    owner: (): string | null => profiles?.[0].uid ?? null,

    /** On sign-in. Signing out needs no call: the profile stays, for that account's return. */
    join: (uid: string): Promise<void> =>
      loaded(async (current) => {
        if (current[0].uid === uid) return;
        const known = current.some((profile) => profile.uid === uid);
        return current[0].uid === null && !known ? startRound(current, uid) : switchTo(uid, current);
      }),

    /** When the account is deleted. Every record stays, pending for the next account. */
    leave: (uid: string): Promise<void> =>
      pinned(uid, async (current) => {
        await startRound(current, null);
        await storage.removeItem(cursorKey(current[0].id));
      }),

    counts: () => ({ pending: unsynced.pending.size, error: unsynced.error.size }),
    refused: (): StoredRecord[] => [...unsynced.error.values()],
    cursor: (): string => cursor,

    /** The oldest edits first. */
    pending(uid: string, limit = Infinity): WireRecord[] {
      const batch: WireRecord[] = [];
      if (profiles?.[0].uid !== uid) return batch;
      for (const stored of unsynced.pending.values()) {
        if (batch.length >= limit) break;
        batch.push(toWire(stored));
      }
      return batch;
    },

    /** Applies a push's reply. An ack or a refusal counts only while the record is still at that edit. */
    settle: (uid: string, { acked = [], newer = [], refused = [] }: PushOutcome): Promise<void> =>
      pinned(uid, async (current) => {
        const { round } = current[0];
        const writes = merge(newer, round);
        const acks = new Set(acked);
        const reasons = new Map(refused.map(({ editId, reason }) => [editId, reason]));
        for (const [id, stored] of unsynced.pending) {
          if (writes.has(id)) continue;
          const syncError = reasons.get(stored.editId);
          if (syncError !== undefined) writes.set(id, { ...stored, syncState: 'error', syncError, round });
          else if (acks.has(stored.editId)) writes.set(id, asAcked(stored, round));
        }
        await commit(current, writes, 'sync');
      }),

    /** Applies one page of a pull: the records first, and the cursor last. */
    takePulled: (uid: string, records: readonly WireRecord[], next: string): Promise<void> =>
      pinned(uid, async (current) => {
        await commit(current, merge(records, current[0].round), 'sync');
        if (next !== cursor) await writeCursor(storage, current[0], next);
        cursor = next;
      }),

    /** Clears the cursor too. */
    markAllPending: (uid: string): Promise<void> => pinned(uid, (current) => startRound(current, uid)),

    /** Makes every refused record pending again. */
    retryRefused: (): Promise<void> =>
      loaded((current) =>
        commit(current, new Map([...unsynced.error].map(([id, stored]) => [id, asPending(stored)])), 'sync'),
      ),
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
