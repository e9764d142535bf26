import * as v from 'valibot';

import type { KeyValue } from '@/lib/storage/key-value';
import type { KeyWrites } from '@/lib/storage/write-together';

import { parseJson } from './record';

const PROFILES_KEY = 'profiles';
const PLAIN_KEYS_OWNER = 'plain-keys-owner';
export const ACCOUNT_KEY = 'account';
export const recordPrefix = (profile: string): string => `record/${profile}/`;
export const deletedPrefix = (profile: string): string => `deleted/${profile}/`;
export const cursorKey = (profile: string): string => `cursor/${profile}`;
export const setAsideKey = (key: string, time: number): string => `set-aside/${key}/${time}`;

const Profile = v.looseObject({
  id: v.string(),
  uid: v.nullable(v.string()),
  /** A new round makes every record pending and voids the cursor, in one write. */
  round: v.string(),
  /** Of the account that it belongs, or last belonged, to. */
  email: v.optional(v.string()),
  /** While nobody is signed in to it: an id for this spell, which marks the projects made during it. */
  signedOut: v.optional(v.string()),
  /** It holds only projects that were made while signed out, and nobody has yet said whose they are. */
  guest: v.optional(v.boolean()),
  /** Whoever is signed in has said that it is not theirs. */
  declined: v.optional(v.boolean()),
});
export type Profile = v.InferOutput<typeof Profile>;

/** The first is the one in use. */
const Profiles = v.looseObject({ v: v.number(), profiles: v.tupleWithRest([Profile], Profile) });
export type Profiles = [Profile, ...Profile[]];

const Cursor = v.object({
  uid: v.nullable(v.string()),
  round: v.string(),
  cursor: v.string(),
  /** The projects touched by a download that has not reached its end. */
  incomplete: v.optional(v.array(v.string()), () => []),
});

async function readJson<Schema extends v.GenericSchema>(storage: KeyValue, key: string, schema: Schema) {
  const read = v.safeParse(schema, parseJson((await storage.getItem(key)) ?? ''));
  return read.success ? read.output : null;
}

export const cursorText = ({ uid, round }: Profile, cursor: string, incomplete: Iterable<string>): string =>
  JSON.stringify({ v: 1, uid, round, cursor, incomplete: [...incomplete] });

export const readCursor = (storage: KeyValue, profile: string) =>
  readJson(storage, cursorKey(profile), Cursor);

export const profilesChange = (profiles: Profiles): KeyWrites[number] => [
  PROFILES_KEY,
  JSON.stringify({ v: 1, profiles }),
];

const FIRST: Profile = { id: 'first', uid: null, round: '' };

/** Joining an account starts a round, so only work from before any sign-in has none. */
export const neverJoined = ({ uid, round }: Profile): boolean => uid === null && round === '';

/** A lost or damaged list is rebuilt from the keys. Each cursor names its account, so no profile changes hands. */
export async function readProfiles(storage: KeyValue): Promise<Profiles> {
  const listed = await readJson(storage, PROFILES_KEY, Profiles);
  if (listed) return listed.profiles;

  const keys = await storage.getAllKeys();
  const signs = [PROFILES_KEY, ACCOUNT_KEY, cursorKey(FIRST.id)];
  const ids = [...new Set(keys.flatMap((key) => /^(?:record|cursor)\/([^/]+)/.exec(key)?.[1] ?? []))].sort();
  if (ids.every((id) => id === FIRST.id) && !keys.some((key) => signs.includes(key))) return [FIRST];

  const found = await Promise.all(
    ids.map(async (id): Promise<Profile> => {
      const cursor = await readCursor(storage, id);
      return { id, uid: cursor?.uid ?? null, round: cursor?.round ?? 'rebuilt' };
    }),
  );
  const last = await readJson(storage, ACCOUNT_KEY, v.object({ uid: v.string() }));
  const inUse =
    found.find(({ uid }) => uid === (last?.uid ?? null)) ??
    (last ? { id: last.uid, uid: last.uid, round: 'rebuilt' } : (found[0] ?? FIRST));
  return [inUse, ...found.filter((profile) => profile !== inUse)];
}

/** Whether any profile has a record. */
export const holdsRecords = async (storage: KeyValue): Promise<boolean> =>
  (await storage.getAllKeys()).some((key) => key.startsWith('record/'));

const prefixFor = (id: string, plainKeysOwner: string | null): string =>
  id === (plainKeysOwner ?? id) ? '' : `profile/${id}/`;

/** What goes before the keys of the drafts and lists of the profile in use. Those of one profile have nothing. */
export async function readKeyPrefix(storage: KeyValue): Promise<string> {
  const owner = await storage.getItem(PLAIN_KEYS_OWNER);
  if (owner === null) return '';
  const [{ id }] = await readProfiles(storage);
  return prefixFor(id, owner);
}

/** Before the first switch, the plain keys go for good to the profile that has been using them. */
export async function keepPlainKeys(storage: KeyValue, { id }: Profile): Promise<void> {
  if ((await storage.getItem(PLAIN_KEYS_OWNER)) === null) await storage.setItem(PLAIN_KEYS_OWNER, id);
}

/** The `calc:` values that are the whole device's. Every other belongs to a profile, so that one account's never shows to the next. */
export const DEVICE_WIDE = [
  'settings',
  'favourites',
  'billing',
  'sandbox',
  'project-list',
  'device-mark',
  'latest-jobs',
];

/** Where a profile keeps its drafts, unsaved edits and Recent lists: the prefix, and each key without it. */
export async function sideKeys(
  storage: KeyValue,
  { id }: Profile,
): Promise<{ prefix: string; names: string[] }> {
  const prefix = prefixFor(id, await storage.getItem(PLAIN_KEYS_OWNER));
  const names = (await storage.getAllKeys())
    .flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []))
    .filter(
      (name) =>
        /^(?:calc:|recent\/|plan-counts$)/.test(name) && !DEVICE_WIDE.includes(name.split(':')[1] ?? ''),
    );
  return { prefix, names };
}
