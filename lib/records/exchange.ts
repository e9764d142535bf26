import type { PushedRecord, WireRecord } from '@calc/contract';

import { isForgotten, projectIdOf } from './deleted';
import { RETURNED, stampOf } from './field-stamps';
import { mergeRecord } from './merge';
import { newsOf } from './news';
import { cursorKey, cursorText, type Profiles } from './profiles';
import { parseJson, readRecord, toWire, type StoredRecord } from './record';
import { returningProjects } from './returning-projects';
import type { Table } from './table';

export type PushOutcome = {
  acked?: readonly string[];
  newer?: readonly WireRecord[];
  refused?: readonly { editId: string; reason: string }[];
};

const asAcked = (stored: StoredRecord): StoredRecord => ({
  ...stored,
  syncState: 'synced',
  syncError: undefined,
  base: undefined,
  restored: undefined,
});

/** The record store's side of a sync. */
export function createExchange({ options, state, find, everything, commit, announce, ...table }: Table) {
  /** Whether a delete may have met an edit since the last look, which reads every record. */
  let lookForReturns = true;
  table.subscribe(({ cause }) => (lookForReturns ||= cause === 'switch'));

  function merge(records: readonly WireRecord[]): Map<string, StoredRecord> {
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
      if (merged === own) continue;
      writes.set(record.id, merged);
      lookForReturns ||=
        merged.lastBody !== undefined ||
        stampOf(merged.body, RETURNED) > 0 ||
        find(projectIdOf(merged))?.lastBody !== undefined;
    }
    return writes;
  }

  async function store(current: Profiles, writes: Map<string, StoredRecord>) {
    if (lookForReturns) {
      const afterwards = [...everything().filter(({ id }) => !writes.has(id)), ...writes.values()];
      for (const back of returningProjects(options, afterwards)) writes.set(back.id, back);
    }
    const records = [...writes.values()];
    const news = records.flatMap((stored) => newsOf(find(stored.id), stored) ?? []);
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
    counts: () => ({ pending: state.pending.size, error: state.error.size }),
    refused: (): StoredRecord[] => [...state.error.values()],
    cursor: (): string => state.cursor,
    /** The projects that a download has touched without reaching its end. */
    incomplete: (): ReadonlySet<string> => state.incomplete,

    /** The oldest edits first. */
    pending(uid: string, limit = Infinity): PushedRecord[] {
      const batch: PushedRecord[] = [];
      if (state.profiles?.[0].uid !== uid) return batch;
      for (const stored of state.pending.values()) {
        if (batch.length >= limit) break;
        batch.push({ ...toWire(stored), base: stored.base ?? null });
      }
      return batch;
    },

    /** Applies a push's reply. An ack or a refusal counts only while the record is still at that edit. */
    settle: (uid: string, { acked = [], newer = [], refused = [] }: PushOutcome): Promise<void> =>
      table.pinned(uid, async (current) => {
        const writes = merge(newer);
        const acks = new Set(acked);
        const reasons = new Map(refused.map(({ editId, reason }) => [editId, reason]));
        for (const [id, stored] of state.pending) {
          if (writes.has(id)) continue;
          const syncError = reasons.get(stored.editId);
          if (syncError !== undefined) writes.set(id, { ...stored, syncState: 'error', syncError });
          else if (acks.has(stored.editId)) writes.set(id, asAcked(stored));
        }
        await store(current, writes);
      }),

    /** Applies one page of a pull: which projects it touches, then the records, and the cursor last. */
    takePulled: (uid: string, records: readonly WireRecord[], next: string, more = false): Promise<void> =>
      table.pinned(uid, async (current) => {
        const writes = merge(records);
        const touched = [...writes.values()].flatMap((stored) => projectIdOf(stored) || []);
        const incomplete = new Set([...state.incomplete, ...touched]);
        if (more || writes.size > 1) await keepProgress(current, state.cursor, incomplete);
        await store(current, writes);
        await keepProgress(current, next, more ? incomplete : new Set());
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
