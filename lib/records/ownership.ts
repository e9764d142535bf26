import { isNewer } from '@calc/contract';

import type { KeyWrites } from '@/lib/storage/write-together';

import { BRANDING_ID } from './bodies';
import { blanksFilled } from './field-stamps';
import {
  cursorKey,
  cursorText,
  deletedPrefix,
  keepPlainKeys,
  neverJoined,
  profilesChange,
  recordPrefix,
  type Profile,
  type Profiles,
} from './profiles';
import { asUnsent, readProfile } from './read-profile';
import { recordText, type StoredRecord } from './record';
import type { Table } from './table';
import { createWriteBatch, fromOutside } from './write-batch';

/** Work on this device whose account is gone, or is not known. */
export type Unclaimed = { profileId: string; email?: string; calculations: number; projects: number };

/** Whose the records are: joining an account, switching to another, and taking in work that has none. */
export function createOwnership({ options, state, find, everything, show, loaded, pinned, ...table }: Table) {
  const { storage, newId } = options;

  /** The cursor names the owner too, for when the list of profiles is lost. */
  const startChanges = (next: Profiles, incomplete: Iterable<string> = []): KeyWrites => [
    profilesChange(next),
    [cursorKey(next[0].id), cursorText(next[0], '', incomplete)],
  ];

  async function startRound([active, ...others]: Profiles, owner: Partial<Profile>) {
    const next: Profiles = [{ ...active, ...owner, round: newId() }, ...others];
    const records = everything().map((stored) =>
      asUnsent(neverJoined(active) && stored.id === BRANDING_ID ? fromOutside(stored) : stored),
    );
    const branding = records.filter(({ id }) => id === BRANDING_ID);
    const incomplete = next[0].uid === null ? [] : [...state.incomplete];
    await table.writeTogether([
      ...startChanges(next, incomplete),
      ...branding.map((stored) => [recordPrefix(active.id) + stored.id, recordText(stored)] as const),
    ]);
    show(next, { records, cursor: '', incomplete, damaged: state.setAside });
  }

  async function switchTo(uid: string, email: string | undefined, current: Profiles) {
    const known = current.find((profile) => profile.uid === uid);
    const target = known
      ? { ...known, email: email ?? known.email }
      : { id: newId(), uid, email, round: newId() };
    const next: Profiles = [target, ...current.filter((other) => other !== known)];
    const contents = await readProfile(options, target);
    await keepPlainKeys(storage, current[0]);
    await table.writeTogether(known ? [profilesChange(next)] : startChanges(next));
    show(next, contents);
  }

  function takenIn(records: readonly StoredRecord[]): StoredRecord[] {
    const batch = createWriteBatch(options, { find, ...table });
    const taken = records.filter((stored) => {
      const own = find(stored.id);
      if (stored.deleted) return false;
      if (stored.id !== BRANDING_ID || !own) return !own || isNewer(stored, own);
      batch.put('branding', BRANDING_ID, blanksFilled(own.body, stored.body));
      return false;
    });
    return [...taken.map((stored) => fromOutside(asUnsent(stored))), ...batch.edits.values()];
  }

  const putAway = (): Profile[] => state.profiles?.slice(1) ?? [];

  return {
    profileId: (): string | null => state.profiles?.[0].id ?? null,
    /** The account that the profile in use belongs to, signed in or not. */
    owner: (): string | null => state.profiles?.[0].uid ?? null,
    /** The accounts whose work is put away on this device. */
    otherOwners: (): string[] => putAway().flatMap(({ uid }) => uid ?? []),

    /** On sign-in. Only work from before any sign-in joins unasked. Signing out needs no call. */
    join: (uid: string, email?: string): Promise<void> =>
      loaded(async (current) => {
        if (current[0].uid === uid) return;
        return neverJoined(current[0]) ? startRound(current, { uid, email }) : switchTo(uid, email, current);
      }),

    /** When an account no longer exists. Every record of it stays, for `claim`. */
    leave: (uid: string): Promise<void> =>
      loaded(async (current) => {
        const [active, ...others] = current;
        if (active.uid === uid) return startRound(current, { uid: null });
        const next: Profiles = [
          active,
          ...others.map((each) => (each.uid === uid ? { ...each, uid: null } : each)),
        ];
        await table.writeTogether([profilesChange(next)]);
        state.profiles = next;
      }),

    unclaimed: (): Promise<Unclaimed[]> =>
      loaded(async () => {
        const found: Unclaimed[] = [];
        for (const profile of putAway().filter(({ uid }) => uid === null)) {
          const live = (await readProfile(options, profile)).records.filter(({ deleted }) => !deleted);
          const count = (wanted: string) => live.filter(({ kind }) => kind === wanted).length;
          const [projects, calculations] = [count('project'), count('calculation')];
          if (live.length)
            found.push({ profileId: profile.id, email: profile.email, projects, calculations });
        }
        return found;
      }),

    /** Moves unclaimed work into the profile in use. Call it only once the user has agreed. */
    claim: (profileId: string): Promise<void> =>
      loaded(async (current) => {
        const [active, ...others] = current;
        const source = others.find(({ id, uid }) => id === profileId && uid === null);
        if (!source) return;
        const next: Profiles = [active, ...others.filter((other) => other !== source)];
        const { records } = await readProfile(options, source);
        await table.commit(next, takenIn(records), { cause: 'edit', together: [profilesChange(next)] });
        state.profiles = next;
        const keys = records.flatMap(({ id }) => [
          recordPrefix(source.id) + id,
          deletedPrefix(source.id) + id,
        ]);
        await storage.multiRemove([...keys, cursorKey(source.id)]);
      }),

    /** Clears the cursor too. */
    markAllPending: (uid: string): Promise<void> => pinned(uid, (current) => startRound(current, {})),
  };
}
