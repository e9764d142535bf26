import { UnfinishedUpload, type PushedRecord, type WireRecord } from '@calc/contract';
import * as v from 'valibot';

import { isForgotten, parentIdOf, projectIdOf } from './deleted';
import { RETURNED, stampOf } from './field-stamps';
import { mergeRecord } from './merge';
import { newsOf } from './news';
import { cursorKey, cursorText, type Profiles } from './profiles';
import { parseJson, readRecord, toWire, type StoredRecord } from './record';
import { returningRecords } from './returning';
import type { Table } from './table';

export type PushOutcome = {
  /** Each edit that the server answered. One with no refusal is acked. */
  sent: readonly { id: string; editId: string; refusal?: string }[];
  newer?: readonly WireRecord[];
};

type Push = { records: PushedRecord[]; unfinished?: UnfinishedUpload };

const asAcked = (stored: StoredRecord): StoredRecord => ({
  ...stored,
  syncState: 'synced',
  syncError: undefined,
  base: undefined,
  unsent: undefined,
  restored: undefined,
});

/** The record store's side of a sync. */
export function createExchange({ options, state, find, everything, commit, announce, ...table }: Table) {
  /** Whether a delete may have met an edit since the last look, which reads every record. */
  let lookForReturns = true;
  table.subscribe(({ cause }) => (lookForReturns ||= cause === 'switch'));

  async function merge(records: readonly WireRecord[]): Promise<Map<string, StoredRecord>> {
    const writes = new Map<string, StoredRecord>();
    for (const record of records) {
      const body = record.deleted ? null : parseJson(record.body ?? '');
      const seenAt = record.deleted ? options.now() : undefined;
      // A damaged record stays on the server, and never replaces a sound one here.
      const theirs = body !== undefined && readRecord({ ...record, body, seenAt, syncState: 'synced' });
      if (!theirs) continue;
      const own = writes.get(record.id) ?? find(record.id);
      if (!own && record.deleted && isForgotten(record.updatedAt, options.now())) continue;
      const merged = mergeRecord(options, own, theirs);
      // A merge can work a room again, which takes a while on a phone.
      if (merged.syncState === 'pending') await options.yieldToUi?.();
      if (merged === own) continue;
      writes.set(record.id, merged);
      lookForReturns ||=
        stampOf(merged.body, RETURNED) > 0 ||
        [merged, own, find(parentIdOf(merged))].some((each) => each?.lastBody !== undefined);
    }
    return writes;
  }

  async function store(current: Profiles, writes: Map<string, StoredRecord>) {
    if (lookForReturns) {
      const afterwards = [...everything().filter(({ id }) => !writes.has(id)), ...writes.values()];
      for (const back of returningRecords(options, afterwards)) writes.set(back.id, back);
    }
    const records = [...writes.values()];
    const news = records.flatMap((stored) => newsOf(find(stored.id), stored));
    await commit(current, records, { cause: 'sync', news });
    lookForReturns = false;
  }

  async function keepProgress([profile]: Profiles, cursor: string, incomplete: Set<string>) {
    const changed = [...incomplete, ...state.incomplete].filter(
      (id) => incomplete.has(id) !== state.incomplete.has(id),
    );
    if (cursor === state.cursor && !changed.length) return;
    await options.storage.setItem(cursorKey(profile.id), cursorText(profile, cursor, incomplete));
    Object.assign(state, { cursor, incomplete });
    if (changed.length) announce({ cause: 'sync', ids: changed });
  }

  return {
    counts: () => ({ pending: state.pending.count(), error: state.error.size }),
    refused: (): StoredRecord[] => [...state.error.values()],
    cursor: (): string => state.cursor,
    /** The projects that a download has touched without reaching its end, or that another device has sent only part of. */
    incomplete: (): ReadonlySet<string> => state.incomplete,

    /** The pending records that fit, and at least one. If they end part-way through a project, it says so. */
    nextPush(uid: string, mostRecords = Infinity, mostCharacters = Infinity): Push {
      const records: PushedRecord[] = [];
      // A sync can outlive its sign-in, and what is made after that may be someone else's.
      if (state.profiles?.[0].uid !== uid || state.profiles[0].signedOut) return { records };
      let characters = 0;
      let projectId = '';
      for (const stored of state.pending.inOrder()) {
        const record = { ...toWire(stored), base: stored.base ?? null };
        characters += record.body?.length ?? 0;
        if (records.length > 0 && (records.length >= mostRecords || characters > mostCharacters)) {
          const unfinished = { projectId, nextId: stored.id };
          const cut = projectIdOf(stored) === projectId && v.is(UnfinishedUpload, unfinished);
          return cut ? { records, unfinished } : { records };
        }
        records.push(record);
        projectId = projectIdOf(stored);
      }
      return { records };
    },

    /** Applies a push's reply. An ack or a refusal counts only while the record is still at that edit. */
    settle: (uid: string, { sent, newer = [] }: PushOutcome): Promise<void> =>
      table.pinned(uid, async (current) => {
        const writes = await merge(newer);
        for (const { id, editId, refusal } of sent) {
          const stored = state.pending.get(id);
          if (stored?.editId !== editId || writes.has(id)) continue;
          writes.set(id, refusal ? { ...stored, syncState: 'error', syncError: refusal } : asAcked(stored));
        }
        await store(current, writes);
      }),

    /** Applies one page of a pull: which projects it touches, then the records, and the cursor last. */
    takePulled: (
      uid: string,
      records: readonly WireRecord[],
      next: string,
      more = false,
      unfinished: readonly UnfinishedUpload[] = [],
    ): Promise<void> =>
      table.pinned(uid, async (current) => {
        const writes = await merge(records);
        const touched = [...writes.values()].flatMap((stored) => projectIdOf(stored, find) || []);
        // The device that has still to send the rest has all of it.
        const halfSent = unfinished.flatMap(({ projectId, nextId }) =>
          state.pending.get(nextId) || state.error.has(nextId) ? [] : projectId,
        );
        const incomplete = new Set([...state.incomplete, ...touched, ...halfSent]);
        if (more || writes.size > 1 || halfSent.length > 0)
          await keepProgress(current, state.cursor, incomplete);
        await store(current, writes);
        await keepProgress(current, next, more ? incomplete : new Set(halfSent));
      }),

    /** Makes every refused record pending again. */
    retryRefused: (): Promise<void> =>
      table.loaded((current) =>
        commit(
          current,
          [...state.error.values()].map((stored) => ({
            ...stored,
            syncState: 'pending',
            syncError: undefined,
          })),
          { cause: 'sync' },
        ),
      ),
  };
}
