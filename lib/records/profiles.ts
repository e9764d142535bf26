import * as v from 'valibot';

import type { KeyValue } from '@/lib/storage/key-value';

import { parseJson } from './record';

const PROFILES_KEY = 'profiles';
export const recordPrefix = (profile: string): string => `record/${profile}/`;
export const cursorKey = (profile: string): string => `cursor/${profile}`;
export const setAsideKey = (key: string, time: number): string => `set-aside/${key}/${time}`;

const Profile = v.looseObject({
  id: v.string(),
  uid: v.nullable(v.string()),
  /** A new round makes every record pending and voids the cursor, in one write. */
  round: v.string(),
});
export type Profile = v.InferOutput<typeof Profile>;

/** The first is the one in use. */
const Profiles = v.looseObject({ v: v.number(), profiles: v.tupleWithRest([Profile], Profile) });
export type Profiles = [Profile, ...Profile[]];

const Cursor = v.object({ uid: v.string(), round: v.string(), cursor: v.string() });

export const writeProfiles = (storage: KeyValue, profiles: Profiles): Promise<void> =>
  storage.setItem(PROFILES_KEY, JSON.stringify({ v: 1, profiles }));

export const writeCursor = (storage: KeyValue, { id, uid, round }: Profile, cursor: string): Promise<void> =>
  storage.setItem(cursorKey(id), JSON.stringify({ v: 1, uid, round, cursor }));

export async function readCursor(storage: KeyValue, profile: string) {
  const read = v.safeParse(Cursor, parseJson((await storage.getItem(cursorKey(profile))) ?? ''));
  return read.success ? read.output : null;
}

const FIRST: Profile = { id: 'first', uid: null, round: '' };

/** A damaged list is rebuilt from the keys. Each cursor names its account, so no profile changes hands. */
export async function readProfiles(storage: KeyValue, newId: () => string): Promise<Profiles> {
  const text = await storage.getItem(PROFILES_KEY);
  if (text === null) return [FIRST];
  const read = v.safeParse(Profiles, parseJson(text));
  if (read.success) return read.output.profiles;

  const sizes = new Map<string, number>();
  for (const key of await storage.getAllKeys()) {
    const id = /^record\/([^/]+)\//.exec(key)?.[1];
    if (id) sizes.set(id, (sizes.get(id) ?? 0) + 1);
  }
  const [largest = FIRST, ...others] = await Promise.all(
    [...sizes]
      .sort(([, a], [, b]) => b - a)
      .map(async ([id]) => ({ id, uid: (await readCursor(storage, id))?.uid ?? null, round: newId() })),
  );
  return [largest, ...others];
}
