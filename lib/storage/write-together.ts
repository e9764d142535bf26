import * as v from 'valibot';

import type { KeyValue } from './key-value';

/** Null removes the key. */
export type KeyWrites = readonly (readonly [key: string, text: string | null])[];

const JOURNAL = 'unfinished';
/** Android can't read back a value of more than 2 MB. */
const PART_CHARACTERS = 200_000;

const Part = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ moreParts: v.number(), before: v.array(v.tuple([v.string(), v.nullable(v.string())])) }),
);

const partKeys = (count: number) => Array.from({ length: count }, (_, index) => `${JOURNAL}/${index}`);

export const isJournalPart = (key: string): boolean => key.startsWith(`${JOURNAL}/`);

/** In two calls however many keys there are. It can stop part-way; a moved value is written before it is removed. */
export async function writeMany(storage: KeyValue, changes: KeyWrites): Promise<void> {
  const set = changes.flatMap(([key, text]): [string, string][] => (text === null ? [] : [[key, text]]));
  const removed = changes.flatMap(([key, text]) => (text === null ? [key] : []));
  if (set.length) await storage.multiSet(set);
  if (removed.length) await storage.multiRemove(removed);
}

function inParts(changes: KeyWrites): KeyWrites[] {
  const parts: KeyWrites[number][][] = [];
  let size = Infinity;
  for (const change of changes) {
    if (size > PART_CHARACTERS) {
      parts.push([]);
      size = 0;
    }
    parts.at(-1)?.push(change);
    size += change[0].length + (change[1]?.length ?? 0);
  }
  return parts;
}

/** Writes many keys whole or not at all. Its user runs one call at a time, and `recover` before reading. */
export function createJournal(storage: KeyValue) {
  let clean = false;

  /** Takes back a write that was cut short. */
  async function recover(): Promise<void> {
    if (clean) return;
    const text = await storage.getItem(JOURNAL);
    if (text !== null) {
      const first = v.safeParse(Part, text);
      const keys = partKeys(first.success ? first.output.moreParts : 0);
      const others = keys.length ? await storage.multiGet(keys) : [];
      const before = [first, ...others.map(([, part]) => v.safeParse(Part, part))].flatMap((part) =>
        part.success ? part.output.before : [],
      );
      // Removals go first, to make room in a full store.
      for (const removing of [true, false]) {
        await writeMany(
          storage,
          before.filter(([, old]) => (old === null) === removing),
        );
      }
      await storage.removeItem(JOURNAL);
      if (keys.length) await storage.multiRemove(keys);
    }
    clean = true;
  }

  /** Notes what the keys held, changes them, and drops the note. Dropping it is the one write that commits. */
  async function writeTogether(changes: KeyWrites): Promise<void> {
    await recover();
    if (changes.length < 2) return writeMany(storage, changes);
    const [first, ...others] = inParts(await storage.multiGet(changes.map(([key]) => key)));
    const keys = partKeys(others.length);
    const partText = (before?: KeyWrites) => JSON.stringify({ v: 1, moreParts: others.length, before });
    try {
      clean = false;
      await writeMany(
        storage,
        keys.map((key, index) => [key, partText(others[index])]),
      );
      await storage.setItem(JOURNAL, partText(first));
      await writeMany(storage, changes);
      await storage.removeItem(JOURNAL);
      clean = true;
    } catch (failure) {
      await recover().catch(() => undefined);
      throw failure;
    } finally {
      if (clean && keys.length) await storage.multiRemove(keys).catch(() => undefined);
    }
  }

  return { recover, writeTogether };
}
