import type { KeyValue } from '@/lib/storage/key-value';

import { cursorKey, readCursor, recordPrefix, setAsideKey, type Profile } from './profiles';
import { parseJson, readRecord, type StoredRecord } from './record';

/** Few enough to check within a frame or two on a slow phone. */
const BATCH = 25;

export const asPending = (stored: StoredRecord): StoredRecord => ({
  ...stored,
  syncState: 'pending',
  syncError: undefined,
  round: undefined,
});

type Reader = { storage: KeyValue; now: () => number; yieldToUi?: () => Promise<void> };

/** Reads every record of a profile. Damaged ones are moved out of the way, never dropped. */
export async function readProfile({ storage, now, yieldToUi }: Reader, profile: Profile) {
  const prefix = recordPrefix(profile.id);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const byId = new Map<string, StoredRecord>();
  const damaged: [key: string, text: string][] = [];
  for (let from = 0; from < keys.length; from += BATCH) {
    if (from) await yieldToUi?.();
    for (const [key, text] of await storage.multiGet(keys.slice(from, from + BATCH))) {
      const stored = readRecord(parseJson(text ?? ''));
      if (!stored || key !== prefix + stored.id) damaged.push([key, text ?? '']);
      else byId.set(stored.id, stored.round === profile.round ? stored : asPending(stored));
    }
  }

  const cursor = await readCursor(storage, profile.id);
  const current = cursor?.round === profile.round && cursor.uid === profile.uid;
  try {
    // The cursor goes first, so that the next pull brings back the server's copy whatever happens after.
    if (damaged.length && cursor) {
      await storage.setItem(cursorKey(profile.id), JSON.stringify({ v: 1, ...cursor, cursor: '' }));
    }
    for (const [key, text] of damaged) {
      await storage.setItem(setAsideKey(key, now()), text);
      await storage.removeItem(key);
    }
  } catch {
    // With storage full they stay where they are, and are found again at the next start.
  }
  return { byId, damaged: damaged.length, cursor: current && !damaged.length ? cursor.cursor : '' };
}
