import { createQueue } from '@/lib/storage/queue';
import { createJournal, writeMany, type KeyWrites } from '@/lib/storage/write-together';

import { parentIdOf } from './deleted';
import { NOT_READ, NOT_WRITTEN, RecordError } from './errors';
import type { News } from './news';
import { createOutbox } from './outbox';
import { profilesChange, readProfiles, type Profiles } from './profiles';
import { isSettledDelete, keyFor, readProfile, type Reader } from './read-profile';
import { recordText, type StoredRecord } from './record';
import type { Tools } from './write-batch';

export type RecordStoreOptions = Tools & Reader;

/**
 * After a `load`, or a `switch` to another profile, any record may have changed.
 * An `edit` is the user's own, and is a reason to sync.
 */
export type Change = {
  cause: 'load' | 'switch' | 'edit' | 'sync';
  ids: readonly string[];
  news?: readonly News[];
};

type Contents = Awaited<ReturnType<typeof readProfile>>;

/** The profile in use, in memory and in storage. The record store's parts share it. */
export function createTable(options: RecordStoreOptions) {
  const { storage } = options;
  const inTurn = createQueue();
  const journal = createJournal(storage);
  const listeners = new Set<(change: Change) => void>();
  const state = {
    profiles: null as Profiles | null,
    byId: new Map<string, StoredRecord>(),
    /** Tombstones that the server has acknowledged. */
    deleted: new Map<string, StoredRecord>(),
    pending: createOutbox(),
    error: new Map<string, StoredRecord>(),
    cursor: '',
    incomplete: new Set<string>(),
    setAside: 0,
  };
  /** The live records, by their parent's id and then their own. */
  const byParent = new Map<string, Map<string, StoredRecord>>();
  const indexes = [state.byId, state.deleted, state.pending, state.error];

  const announce = (change: Change) => listeners.forEach((listener) => listener(change));
  const find = (id: string) => state.byId.get(id) ?? state.deleted.get(id);

  function remember(stored: StoredRecord) {
    const parentId = stored.deleted ? '' : parentIdOf(stored);
    byParent.get(parentIdOf(find(stored.id) ?? stored))?.delete(stored.id);
    if (parentId) byParent.set(parentId, (byParent.get(parentId) ?? new Map()).set(stored.id, stored));
    const home = isSettledDelete(stored) ? state.deleted : state.byId;
    for (const index of indexes) if (index !== home) index.delete(stored.id);
    home.set(stored.id, stored);
    if (stored.syncState !== 'synced') state[stored.syncState].set(stored.id, stored);
  }

  function show(profiles: Profiles, { records, cursor, incomplete, damaged }: Contents) {
    const switched = state.profiles !== null && state.profiles[0].id !== profiles[0].id;
    [byParent, ...indexes].forEach((index) => index.clear());
    records.forEach(remember);
    Object.assign(state, { profiles, cursor, incomplete: new Set(incomplete), setAside: damaged });
    announce({ cause: switched ? 'switch' : 'load', ids: [] });
  }

  async function readAll() {
    try {
      await journal.recover();
      const profiles = await readProfiles(storage);
      return { profiles, contents: await readProfile(options, profiles[0]) };
    } catch (cause) {
      throw new RecordError(NOT_READ, { cause });
    }
  }

  /** Runs a job in its turn, once the records are loaded. */
  const loaded = <T>(job: (profiles: Profiles) => Promise<T>): Promise<T> =>
    inTurn(async () => {
      if (state.profiles) return job(state.profiles);
      const { profiles, contents } = await readAll();
      show(profiles, contents);
      return job(profiles);
    });

  /**
   * Stores records, and only then shows them. With `together`, they and those other keys change whole or not
   * at all. Sync does without, since it can repeat whatever was cut short.
   */
  async function commit(
    [profile]: Profiles,
    records: readonly StoredRecord[],
    { together, ...change }: Omit<Change, 'ids'> & { together?: KeyWrites },
  ): Promise<void> {
    const stamped = records.map((stored) => ({ ...stored, round: profile.round }));
    const changes = stamped.flatMap((stored): KeyWrites => {
      const key = keyFor(profile.id, stored);
      const oldKey = keyFor(profile.id, find(stored.id) ?? stored);
      return [[key, recordText(stored)], ...(oldKey === key ? [] : [[oldKey, null] as const])];
    });
    try {
      await journal.recover();
      await (together ? journal.writeTogether([...changes, ...together]) : writeMany(storage, changes));
    } catch (cause) {
      throw new RecordError(NOT_WRITTEN, { cause });
    }
    stamped.forEach(remember);
    if (stamped.length) announce({ ...change, ids: stamped.map(({ id }) => id) });
  }

  return {
    options,
    state,
    find,
    children: (id: string): StoredRecord[] => [...(byParent.get(id)?.values() ?? [])],
    everything: (): StoredRecord[] => [...state.byId.values(), ...state.deleted.values()],
    announce,
    show,
    loaded,
    commit,
    writeTogether: journal.writeTogether,
    /** For a change that leaves the same profile in use. */
    async keepProfiles(profiles: Profiles): Promise<void> {
      await journal.writeTogether([profilesChange(profiles)]);
      state.profiles = profiles;
    },
    /** A sync that outlives a switch of accounts must not touch the other account's records. */
    pinned: (uid: string, job: (profiles: Profiles) => Promise<void>): Promise<void> =>
      loaded(async (current) => (current[0].uid === uid ? job(current) : undefined)),
    subscribe(listener: (change: Change) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Table = ReturnType<typeof createTable>;
