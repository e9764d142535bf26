import type { KeyWrites } from '@/lib/storage/write-together';

import { BRANDING_ID } from './bodies';
import { asPlain } from './fields';
import { editOver, mergedBody } from './merge';
import { addsNothing } from './merge-fields';
import { newsOf } from './news';
import {
  cursorKey,
  deletedPrefix,
  keepPlainKeys,
  profilesChange,
  recordPrefix,
  sideKeys,
  type Profile,
  type Profiles,
} from './profiles';
import { asUnsent, readProfile } from './read-profile';
import { dataOf, parseJson, type StoredRecord } from './record';
import type { Table } from './table';
import { fromOutside } from './write-batch';

/** Work on this device that has no account, and that the account in use may take. */
export type Unclaimed = {
  profileId: string;
  from: 'same-address' | 'signed-out' | 'earlier-account';
  calculations: number;
  projects: number;
};

/** A deleted account keeps its address unless its owner handed the work on, and only that address is offered it. */
const offeredTo = ([active, ...others]: Profiles): Profile[] =>
  others.filter(
    ({ uid, email, declined }) => uid === null && !declined && (!email || email === active.email),
  );

/** Of two stored values under one key, the lists and the entries by id are joined. Anything else stays as `own` has it. */
function joined(own: unknown, other: unknown, name = ''): unknown {
  if (['items', 'owners', 'broughtOver'].includes(name) && Array.isArray(own) && Array.isArray(other))
    return [...own, ...other];
  if (name === 'byId') return { ...asPlain(other), ...asPlain(own) };
  if (name !== '' && name !== 'data') return own;
  return Object.fromEntries(
    Object.entries(asPlain(own)).map(([part, value]) => [part, joined(value, asPlain(other)[part], part)]),
  );
}

/** Finding the work that has no account, and adding it to one or erasing it. */
export function createUnclaimed({ options, find, loaded, ...table }: Table) {
  const { storage } = options;

  function takenIn(outside: StoredRecord, sameOwner: boolean): StoredRecord[] {
    const own = find(outside.id);
    // Its deletes count only for the same owner, whose other devices may still bring those records.
    if (outside.deleted) return !own && sameOwner ? [asUnsent(outside)] : [];
    const stored = fromOutside(asUnsent(outside));
    if (!own) return [stored];
    if (!own.data || !stored.data || own.kind !== stored.kind) return [];
    const body = mergedBody(options, stored, own);
    const merged = !addsNothing(own.kind, body, own.body) && editOver(options, own, stored, body);
    return merged
      ? [{ ...merged, restored: own.restored, unsent: [...(own.unsent ?? []), ...(merged.unsent ?? [])] }]
      : [];
  }

  async function sideValuesTakenIn(source: Profile, active: Profile): Promise<KeyWrites> {
    const [from, to] = [await sideKeys(storage, source), await sideKeys(storage, active)];
    return Promise.all(
      from.names.map(async (name) => {
        const [other, own] = await Promise.all(
          [from, to].map(({ prefix }) => storage.getItem(prefix + name)),
        );
        const [a, b] = [own, other].map((text) => parseJson(text ?? ''));
        return [to.prefix + name, a === undefined ? (other ?? null) : JSON.stringify(joined(a, b))] as const;
      }),
    );
  }

  async function removeKeysOf(profile: Profile): Promise<void> {
    const { prefix, names } = await sideKeys(storage, profile);
    const starts = [recordPrefix, deletedPrefix].map((start) => start(profile.id));
    const keys = (await storage.getAllKeys()).filter((key) =>
      starts.some((start) => key.replace(/^set-aside\//, '').startsWith(start)),
    );
    await storage.multiRemove([...keys, ...names.map((name) => prefix + name), cursorKey(profile.id)]);
  }

  return {
    unclaimed: (): Promise<Unclaimed[]> =>
      loaded(async (current) => {
        const found: Unclaimed[] = [];
        for (const profile of offeredTo(current)) {
          const live = (await readProfile(options, profile)).records.filter(({ deleted }) => !deleted);
          const count = (wanted: string) => live.filter(({ kind }) => kind === wanted).length;
          const from = profile.guest ? 'signed-out' : profile.email ? 'same-address' : 'earlier-account';
          if (live.length)
            found.push({
              profileId: profile.id,
              from,
              projects: count('project'),
              calculations: count('calculation'),
            });
        }
        return found;
      }),

    /** Merges unclaimed work, with its drafts, into the profile in use. Call it only once the user has agreed. */
    claim: (profileId: string): Promise<void> =>
      loaded(async (current) => {
        const [active, ...others] = current;
        const source = offeredTo(current).find(({ id }) => id === profileId);
        if (!source) return;
        const next: Profiles = [active, ...others.filter((other) => other !== source)];
        const taken = (await readProfile(options, source)).records.flatMap((stored) =>
          takenIn(stored, !!source.email),
        );
        const news = taken.flatMap((stored) => newsOf(find(stored.id), stored));
        const together = [profilesChange(next), ...(await sideValuesTakenIn(source, active))];
        await table.commit(next, taken, { cause: 'edit', together });
        table.state.profiles = next;
        // As after a switch, whatever holds drafts in memory reads them again.
        table.announce({ cause: 'switch', ids: [] });
        table.announce({ cause: 'sync', ids: [], news });
        await removeKeysOf(source);
      }),

    /** It is not offered again until the next sign-in. */
    decline: (profileId: string): Promise<void> =>
      loaded(([active, ...others]) =>
        table.keepProfiles([
          active,
          ...others.map((each) => (each.id === profileId ? { ...each, declined: true } : each)),
        ]),
      ),

    /** Removes all of a profile whose account is gone, by its id or that account's. Resolves to the hash of its logo. */
    erase: (id: string): Promise<string | null> =>
      loaded(async (current) => {
        const profile = current.find((each) => each.uid === id || (each.uid === null && each.id === id));
        if (!profile) return null;
        const branding = (await readProfile(options, profile)).records.find(
          (stored) => stored.id === BRANDING_ID,
        );
        const [active, ...others] = current;
        await keepPlainKeys(storage, active);
        await removeKeysOf(profile);
        const fresh: Profile = { id: options.newId(), uid: null, round: '' };
        const next: Profiles = [
          profile === active ? fresh : active,
          ...others.filter((other) => other !== profile),
        ];
        await table.writeTogether([profilesChange(next)]);
        if (profile === active) table.show(next, await readProfile(options, fresh));
        else table.state.profiles = next;
        return dataOf('branding', branding)?.logoHash ?? null;
      }),
  };
}
