import { LIMITS } from '@calc/contract';

import { isKind, KINDS, RECORD_VERSION, type Body, type Kind } from './bodies';
import { editIdWithParent, parentIdOf } from './deleted';
import { NEEDS_UPDATE, RecordError } from './errors';
import {
  EDITED,
  editedAt,
  editStamps,
  replacedValues,
  UNDELETED,
  withoutBookkeeping,
  withStamps,
} from './field-stamps';
import { asPlain, STAMPS, type Plain } from './fields';
import { builtUpon, logEdit } from './history';
import type { Calculators } from './inputs';
import { mergeFields } from './merge-fields';
import { keepOverruled, overruledIn } from './overruled';
import {
  baseOf,
  fitsRecord,
  portable,
  readRecord,
  type DeviceRecord,
  type Portable,
  type StoredRecord,
} from './record';

export type Stamper = { now: () => number; newId: () => string };

/** What making and merging edits needs. */
export type Tools = Stamper & Calculators;

/** What undoing a delete needs, even when storage was too full to keep the body. */
export type Removed = { record: Portable; deletedAt: number };

/**
 * A write that the app makes by itself, or that one step of the user's makes in many rooms, never beats a delete.
 * The app's own also gives way, with no notice, to any user's edit of the same field.
 */
export type WriteOptions = { automatic?: boolean; manyRooms?: boolean };

type Lookup = { find: (id: string) => StoredRecord | undefined; children: (id: string) => StoredRecord[] };

const stampAbove = ({ now, newId }: Stamper, previous = -1) => ({
  updatedAt: Math.max(now(), previous + 1),
  editId: newId(),
});

/** The edits of one action, checked as they are made. `find` must give remembered tombstones too. */
export function createWriteBatch(stamper: Tools, { find, children }: Lookup) {
  const edits = new Map<string, StoredRecord>();
  const get = (id: string) => edits.get(id) ?? find(id);

  function stage(edit: Portable & Partial<DeviceRecord>, replaced: Plain = {}) {
    const before = get(edit.id);
    const fromServer = before?.syncState === 'synced' && !edit.deleted && edit.v <= RECORD_VERSION;
    const record = fromServer
      ? { ...edit, body: builtUpon(edit.body, { ...before, body: before.body ?? edit.body }) }
      : edit;
    if (!fitsRecord(record.body)) {
      throw new RecordError(
        `Not saved: it is larger than the ${LIMITS.recordBytes / 1024} kB that a record can hold.`,
      );
    }
    const stored = readRecord({
      ...record,
      syncState: 'pending',
      base: baseOf(before),
      unsent: logEdit(before, record.editId, replaced),
      madeIn: before?.madeIn,
    });
    if (!stored) throw new RecordError('Not saved: part of it is missing or out of range.');
    edits.set(stored.id, stored);
  }

  function editable(id: string): StoredRecord | undefined {
    const stored = get(id);
    if (stored && !stored.deleted && !stored.data)
      throw new RecordError(`${NEEDS_UPDATE} what a newer version saved.`);
    return stored;
  }

  function write(
    kind: Kind,
    id: string,
    fields: Plain,
    replaced?: Plain,
    { automatic, manyRooms }: WriteOptions = {},
  ) {
    const before = get(id);
    // The app's own write takes no time from the clock, so that a project's last-edited date stays.
    const stamp = stampAbove(automatic ? { ...stamper, now: () => 0 } : stamper, before?.updatedAt);
    const edited = automatic || manyRooms ? (before?.data ? editedAt(before) : 0) : undefined;
    const body = withStamps(fields, { [EDITED]: edited });
    stage(
      { id, kind, v: RECORD_VERSION, ...stamp, deleted: false, body, restored: before?.restored },
      replaced,
    );
  }

  /** Copies what it holds too, where that kind is duplicated. Returns the copy's id. */
  function copy<K extends Kind>(
    kind: K,
    fromId: string,
    fields: Partial<Body<K>>,
    id = stamper.newId(),
  ): string {
    write(kind, id, { ...withoutBookkeeping(editable(fromId)?.body), ...fields });
    const copies = new Map<unknown, string>(children(fromId).map((child) => [child.id, stamper.newId()]));
    for (const child of children(fromId)) {
      if (!isKind(child.kind) || !KINDS[child.kind].duplicated) continue;
      // A copied trade follows the copy of its room.
      const sourceId = copies.get(asPlain(child.body).sourceId);
      copy(child.kind, child.id, { [`${kind}Id`]: id, ...(sourceId && { sourceId }) }, copies.get(child.id));
    }
    return id;
  }

  const withContents = (id: string): string[] => [
    ...children(id).flatMap((child) => withContents(child.id)),
    id,
  ];

  /** Deletes records with all that they hold. The tombstones share one time, so that an edit is newer than all of them or than none. */
  function remove(...ids: string[]): Removed[] {
    const all = new Set(ids.flatMap(withContents));
    const live = [...all].flatMap((id) => get(id) ?? []).filter(({ deleted }) => !deleted);
    const deletedAt = live.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt + 1), stamper.now());
    return live.map((before) => {
      const [editId, parentId] = [stamper.newId(), parentIdOf(before)];
      stage({
        ...portable(before),
        updatedAt: deletedAt,
        editId: all.has(parentId) ? editIdWithParent(editId, parentId) : editId,
        deleted: true,
        body: null,
        lastBody: before.body,
        seenAt: stamper.now(),
      });
      return { record: portable(before), deletedAt };
    });
  }

  function undo({ record, deletedAt }: Removed): void {
    const current = get(record.id);
    if (current && !current.deleted) return;
    const latest = Math.max(deletedAt, current?.updatedAt ?? 0);
    // Sync may since have brought the tombstone edits that were made elsewhere before the delete.
    const merged =
      current?.lastBody && readRecord({ ...record, syncState: 'pending' })?.data
        ? mergeFields(stamper, record.kind, {
            mine: record.body,
            theirs: current.lastBody,
            tiesToMine: true,
          })
        : record.body;
    const body = withStamps(merged, { [UNDELETED]: latest, [EDITED]: undefined });
    stage({ ...portable(record), body, ...stampAbove(stamper, Math.max(latest, record.updatedAt)) });
  }

  return {
    edits,
    get,
    calculatorFor: stamper.calculatorFor,

    /** Creates a record, or changes the given fields of one and keeps the rest. Only those that differ count as edited. */
    put<K extends Kind>(kind: K, id: string, fields: Partial<Body<K>>, options?: WriteOptions): void {
      const before = editable(id);
      const shown = { ...asPlain(before?.body), ...before?.data };
      const body = {
        ...asPlain(before?.body),
        ...fields,
        ...keepOverruled(overruledIn(before?.body), stamper.now()),
      };
      if (!before?.data && !KINDS[kind].fixedId) return write(kind, id, body, {}, options);
      const replaced = replacedValues(stamper, kind, shown, { ...shown, ...fields });
      const stamps = editStamps(kind, shown, replaced, options?.automatic ? 'automatic' : stamper.now());
      write(kind, id, withStamps(body, stamps), KINDS[kind].partOfParent ? {} : replaced, options);
    },

    copy,
    remove,
    undo,

    /** Adds a record from a backup with its own id and stamp. A live record is never overwritten. */
    restore(record: Portable): void {
      const current = get(record.id);
      if (!current) return stage(fromOutside(portable(record)));
      // The server may still hold the body that was deleted here, and the backup's must win over that.
      const last = current.lastBody ?? record.body;
      const replaced = replacedValues(stamper, record.kind, last, record.body);
      const changed = editStamps(record.kind, last, replaced, stamper.now());
      const body = withStamps(record.body, { ...asPlain(asPlain(last)[STAMPS]), ...changed });
      undo({ record: { ...record, body }, deletedAt: current.updatedAt });
    },
  };
}

export type WriteBatch = ReturnType<typeof createWriteBatch>;

/** Marks a record as from outside the account. Branding loses its stamps, so that it only fills what the account lacks. */
export function fromOutside<Stored extends Portable>(record: Stored): Stored {
  const stamped = record.kind === 'branding' && STAMPS in asPlain(record.body);
  // A changed body needs a new edit id, or the server takes it for a repeat.
  const bare = stamped && {
    body: withoutBookkeeping(record.body),
    editId: `${record.editId.slice(0, 90)}.in`,
  };
  return { ...record, ...bare, restored: true };
}
