import { LIMITS } from '@calc/contract';

import { RECORD_VERSION, type Body, type Kind } from './bodies';
import { NEEDS_UPDATE, RecordError } from './errors';
import { fitsRecord, portable, readRecord, type StoredRecord, type Portable } from './record';

export type Stamper = { now: () => number; newId: () => string };

/** What undoing a delete needs: the tombstone itself may be purged by then. */
export type Removed = { record: Portable; deletedAt: number };

export const stampAbove = ({ now, newId }: Stamper, previous = -1) => ({
  updatedAt: Math.max(now(), previous + 1),
  editId: newId(),
});

/** The edits of one action. They are checked as they are made, and written afterwards in this order. */
export function createWriteBatch(stamper: Stamper, find: (id: string) => StoredRecord | undefined) {
  const edits = new Map<string, StoredRecord>();
  const get = (id: string) => edits.get(id) ?? find(id);

  function stage(record: Portable, restored?: boolean) {
    if (!fitsRecord(record.body)) {
      throw new RecordError(
        `Not saved: it is larger than the ${LIMITS.recordBytes / 1024} kB that a record can hold.`,
      );
    }
    const stored = readRecord({ ...record, syncState: 'pending', restored });
    if (!stored) throw new RecordError('Not saved: part of it is missing or out of range.');
    edits.set(stored.id, stored);
  }

  function write<K extends Kind>(
    kind: K,
    id: string,
    base: StoredRecord | undefined,
    fields: Partial<Body<K>>,
  ) {
    if (base && !base.deleted && !base.data)
      throw new RecordError(`${NEEDS_UPDATE} what a newer version saved.`);
    const before = get(id);
    const body = Object.assign({}, base?.body, fields);
    const stamp = stampAbove(stamper, before?.updatedAt);
    stage({ id, kind, v: RECORD_VERSION, ...stamp, deleted: false, body }, before?.restored);
  }

  return {
    edits,
    get,

    /** Creates a record, or changes the given fields of one and keeps the rest. */
    put: <K extends Kind>(kind: K, id: string, fields: Partial<Body<K>>): void =>
      write(kind, id, get(id), fields),

    copy: <K extends Kind>(kind: K, fromId: string, id: string, fields: Partial<Body<K>>): void =>
      write(kind, id, get(fromId), fields),

    /** Null when there was nothing to delete. */
    remove(id: string): Removed | null {
      const before = get(id);
      if (!before || before.deleted) return null;
      const stamp = stampAbove(stamper, before.updatedAt);
      stage({ ...portable(before), ...stamp, deleted: true, body: null });
      return { record: portable(before), deletedAt: stamp.updatedAt };
    },

    undo({ record, deletedAt }: Removed): void {
      const current = get(record.id);
      if (current && !current.deleted) return;
      stage({ ...record, ...stampAbove(stamper, Math.max(deletedAt, current?.updatedAt ?? 0)) });
    },

    /** Adds a record from a backup with its own id and stamp. A live record is never overwritten. */
    restore(record: Portable): void {
      const current = get(record.id);
      if (current && !current.deleted) return;
      const stamp = current && stampAbove(stamper, Math.max(current.updatedAt, record.updatedAt));
      stage({ ...record, ...stamp }, true);
    },
  };
}

export type WriteBatch = ReturnType<typeof createWriteBatch>;
