import type { Body, Kind } from './bodies';
import { createExchange } from './exchange';
import { createOwnership } from './ownership';
import type { Profiles } from './profiles';
import { dataOf, type StoredRecord } from './record';
import { createTable, type RecordStoreOptions } from './table';
import { createUnclaimed } from './unclaimed';
import { createWriteBatch, type WriteBatch } from './write-batch';

/**
 * Every record of the profile in use, in memory and under one key each. Reads are synchronous, and empty
 * until `load` is done; every write loads first, waits its turn, and shows in memory only once it is stored.
 */
export function createRecordStore(options: RecordStoreOptions) {
  const table = createTable(options);
  const { state, loaded, commit } = table;

  async function commitEdits(current: Profiles, edits: readonly StoredRecord[]) {
    try {
      await commit(current, edits, { cause: 'edit', together: [] });
    } catch (failure) {
      if (!edits.every(({ deleted }) => deleted)) throw failure;
      // Deleting is how a full store is emptied, so it gives up the bodies and the journal that need room.
      const bare = edits.map((tombstone) => ({ ...tombstone, lastBody: undefined, seenAt: undefined }));
      await commit(current, bare, { cause: 'edit' });
    }
  }

  return {
    /** Safe to call again: it reads only until it has once succeeded. */
    load: (): Promise<void> => loaded(async () => undefined),
    isLoaded: (): boolean => state.profiles !== null,
    /** How many damaged records the load found. */
    setAside: (): number => state.setAside,
    subscribe: table.subscribe,

    /** Tombstones included, until the server has acknowledged them. */
    get: (id: string): StoredRecord | undefined => state.byId.get(id),
    /** As `get`, with the acknowledged deletes that this device remembers. */
    find: table.find,
    all: (): StoredRecord[] => [...state.byId.values()],
    read: <K extends Kind>(kind: K, id: string): Body<K> | null => dataOf(kind, state.byId.get(id)),
    /** The live records that a project or a calculation holds directly. */
    children: table.children,
    calculatorFor: options.calculatorFor,
    /** Every delete that this device remembers. */
    tombstones: (): StoredRecord[] => table.everything().filter(({ deleted }) => deleted),

    /** Stores all that `plan` drafted, or else none of it: when it rejects with a RecordError, or the app dies. */
    edit: <T>(plan: (batch: WriteBatch) => T): Promise<T> =>
      loaded(async (current) => {
        const batch = createWriteBatch(options, table);
        const result = plan(batch);
        const madeIn = current[0].signedOut;
        const edits = [...batch.edits.values()].map((edit) =>
          edit.kind === 'project' && !table.find(edit.id) ? { ...edit, madeIn } : edit,
        );
        await commitEdits(current, edits);
        return result;
      }),

    /** What `edit` would store. */
    preview(plan: (batch: WriteBatch) => unknown): ReadonlyMap<string, StoredRecord> {
      const batch = createWriteBatch(options, table);
      plan(batch);
      return batch.edits;
    },

    ...createOwnership(table),
    ...createUnclaimed(table),
    ...createExchange(table),
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
