import { isNewer } from '@calc/contract';

import type { KeyValue } from '@/lib/storage/key-value';
import { isJournalPart, writeMany, type KeyWrites } from '@/lib/storage/write-together';

import { aged } from './deleted';
import {
  cursorKey,
  cursorText,
  deletedPrefix,
  readCursor,
  recordPrefix,
  setAsideKey,
  type Profile,
} from './profiles';
import { parseJson, readRecord, recordText, type StoredRecord } from './record';

/** Each read is a trip to the platform, so there are few. */
const KEYS_A_READ = 500;

/** For a round in which the server has not seen it yet. */
export const asUnsent = (stored: StoredRecord): StoredRecord =>
  isSettledDelete(stored)
    ? stored
    : {
        ...stored,
        syncState: 'pending',
        syncError: undefined,
        round: undefined,
        base: undefined,
        unsent: stored.syncState === 'synced' ? [] : stored.unsent,
      };

export const isSettledDelete = ({ deleted, syncState }: StoredRecord): boolean =>
  deleted && syncState === 'synced';

export const keyFor = (profile: string, stored: StoredRecord): string =>
  (isSettledDelete(stored) ? deletedPrefix : recordPrefix)(profile) + stored.id;

export type Reader = {
  storage: KeyValue;
  now: () => number;
  /** Asked after each record of a load. It gives a promise when taps are due a turn. */
  yieldToUi?: () => Promise<void> | undefined;
};

/** Reads every record of a profile, and its remembered deletes. Damaged records are moved out of the way, never dropped. */
export async function readProfile({ storage, now, yieldToUi }: Reader, profile: Profile) {
  const [live, deleted] = [recordPrefix(profile.id), deletedPrefix(profile.id)];
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(live) || key.startsWith(deleted));
  const byId = new Map<string, StoredRecord>();
  const damaged: [key: string, text: string][] = [];
  // The journal has been recovered by now, so any part of it was left by a write that was cut short.
  const tidying = new Map<string, string | null>(allKeys.filter(isJournalPart).map((key) => [key, null]));

  function take(key: string, text: string) {
    const read = readRecord(parseJson(text));
    if (!read || key !== keyFor(profile.id, read)) {
      return key.startsWith(live) ? damaged.push([key, text]) : tidying.set(key, null);
    }
    const kept = isSettledDelete(read) ? aged(read, now()) : read;
    if (kept !== read) tidying.set(key, kept && recordText(kept));
    if (!kept) return;
    const stored = kept.round === profile.round ? kept : asUnsent(kept);
    // A record is under both keys when a sync was cut short while moving it.
    const twin = byId.get(stored.id);
    const [winner, loser] = twin && isNewer(twin, stored) ? [twin, stored] : [stored, twin];
    byId.set(stored.id, winner);
    if (loser) tidying.set(keyFor(profile.id, loser), null);
  }

  for (let from = 0; from < keys.length; from += KEYS_A_READ) {
    for (const [key, text] of await storage.multiGet(keys.slice(from, from + KEYS_A_READ))) {
      take(key, text ?? '');
      const turn = yieldToUi?.();
      if (turn) await turn;
    }
  }

  const cursor = await readCursor(storage, profile.id);
  const current = cursor?.round === profile.round && cursor.uid === profile.uid;
  const incomplete = cursor?.incomplete ?? [];
  try {
    // The cursor goes first, so that the next pull brings back the server's copy whatever happens after.
    if (damaged.length && cursor)
      await storage.setItem(cursorKey(profile.id), cursorText(profile, '', incomplete));
    const setAside = damaged.flatMap(([key, text]): KeyWrites => [
      [setAsideKey(key, now()), text],
      [key, null],
    ]);
    await writeMany(storage, [...setAside, ...tidying]);
  } catch {
    // With storage full they stay where they are, and are found again at the next start.
  }
  return {
    records: [...byId.values()],
    damaged: damaged.length,
    cursor: current && !damaged.length ? cursor.cursor : '',
    incomplete,
  };
}
