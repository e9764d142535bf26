import type { KeyValue } from '@/lib/key-value';

import { parseJson, readEntry, type Entry } from './entry';
import { cursorKey, readCursor, recordPrefix, setAsideKey, type Profile } from './profiles';

/** Few enough to check within a frame or two on a slow phone. */
const BATCH = 25;

export const asPending = (entry: Entry): Entry => ({
  ...entry,
  syncState: 'pending',
  syncError: undefined,
  round: undefined,
});

type Reader = { storage: KeyValue; now: () => number; breathe?: () => Promise<void> };

/** Reads every record of a profile. Damaged ones are moved out of the way, never dropped. */
export async function readProfile({ storage, now, breathe }: Reader, profile: Profile) {
  const prefix = recordPrefix(profile.id);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = new Map<string, Entry>();
  const damaged: [key: string, text: string][] = [];
  for (let from = 0; from < keys.length; from += BATCH) {
    if (from) await breathe?.();
    for (const [key, text] of await storage.multiGet(keys.slice(from, from + BATCH))) {
      const entry = readEntry(parseJson(text ?? ''));
      if (!entry || key !== prefix + entry.id) damaged.push([key, text ?? '']);
      else entries.set(entry.id, entry.round === profile.round ? entry : asPending(entry));
    }
  }

  const stored = await readCursor(storage, profile.id);
  const current = stored?.round === profile.round && stored.uid === profile.uid;
  try {
    // The cursor goes first, so that the next pull brings back the server's copy whatever happens after.
    if (damaged.length && stored) {
      await storage.setItem(cursorKey(profile.id), JSON.stringify({ v: 1, ...stored, cursor: '' }));
    }
    for (const [key, text] of damaged) {
      await storage.setItem(setAsideKey(key, now()), text);
      await storage.removeItem(key);
    }
  } catch {
    // With storage full they stay where they are, and are found again at the next start.
  }
  return { entries, damaged: damaged.length, cursor: current && !damaged.length ? stored.cursor : '' };
}
