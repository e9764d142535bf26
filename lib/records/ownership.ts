import type { KeyWrites } from '@/lib/storage/write-together';

import { BRANDING_ID } from './bodies';
import { projectIdOf } from './deleted';
import {
  cursorKey,
  cursorText,
  keepPlainKeys,
  neverJoined,
  profilesChange,
  recordPrefix,
  type Profile,
  type Profiles,
} from './profiles';
import { asUnsent, keyFor, readProfile } from './read-profile';
import { recordText } from './record';
import type { Table } from './table';
import { fromOutside } from './write-batch';

const offeredAgain = (profile: Profile): Profile => ({ ...profile, declined: undefined });

/** Whose the records are: joining an account, leaving it, and switching to another. */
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

  /** The projects made since signing out may be anyone's, so they leave the last account for a profile of their own. */
  function splitOffGuests(
    last: Profile,
    spell: string | undefined,
  ): { guests: Profile[]; changes: KeyWrites } {
    const moving = everything().filter(
      (stored) => spell && find(projectIdOf(stored, find))?.madeIn === spell,
    );
    if (!moving.length) return { guests: [], changes: [] };
    const guest: Profile = { id: newId(), uid: null, round: newId(), guest: true };
    // A room that was moved into one of them is still the last account's on the server, and a full pull brings it back.
    const pullAgain = moving.some(({ base }) => base) ? [last] : [];
    const changes = moving.flatMap((stored): KeyWrites => [
      [keyFor(guest.id, stored), recordText(stored)],
      [keyFor(last.id, stored), null],
    ]);
    const cursors = [guest, ...pullAgain].map(
      (each) => [cursorKey(each.id), cursorText(each, '', [])] as const,
    );
    return { guests: [guest], changes: [...changes, ...cursors] };
  }

  async function switchTo(uid: string, email: string | undefined, current: Profiles) {
    const [last] = current;
    const known = current.find((profile) => profile.uid === uid);
    const target = {
      id: newId(),
      round: newId(),
      ...known,
      uid,
      email: email ?? known?.email,
      signedOut: undefined,
    };
    const sameOwner = last.uid === null && last.email === email;
    const { guests, changes } = splitOffGuests(last, sameOwner ? undefined : last.signedOut);
    const next: Profiles = [
      target,
      ...guests,
      ...current.filter((other) => other !== known).map(offeredAgain),
    ];
    const contents = await readProfile(options, target);
    await keepPlainKeys(storage, last);
    await table.writeTogether([...changes, ...(known ? [profilesChange(next)] : startChanges(next))]);
    show(next, contents);
  }

  return {
    profileId: (): string | null => state.profiles?.[0].id ?? null,
    /** The account that the profile in use belongs to, signed in or not. */
    owner: (): string | null => state.profiles?.[0].uid ?? null,
    /** The accounts whose work is put away on this device. */
    otherOwners: (): string[] => state.profiles?.slice(1).flatMap(({ uid }) => uid ?? []) ?? [],

    /** On sign-in. Only work from before any sign-in, or since this account signed out, joins unasked. */
    join: (uid: string, email?: string): Promise<void> =>
      loaded(async (current) => {
        const [active, ...others] = current;
        if (active.uid !== uid)
          return neverJoined(active) ? startRound(current, { uid, email }) : switchTo(uid, email, current);
        if (active.signedOut || (email && !active.email))
          await table.keepProfiles([
            { ...active, email: email ?? active.email, signedOut: undefined },
            ...others.map(offeredAgain),
          ]);
      }),

    /** The records stay in use, for this account's return. */
    noteSignedOut: (): Promise<void> =>
      loaded(async ([active, ...others]) => {
        if (!active.signedOut && !neverJoined(active))
          await table.keepProfiles([{ ...active, signedOut: newId() }, ...others]);
      }),

    /** When an account no longer exists. Its records stay, for the same address to claim, or with `forAnyone` any account. */
    leave: (uid: string, forAnyone = false): Promise<void> =>
      loaded(async (current) => {
        const [active, ...others] = current;
        const ownerless = { uid: null, ...(forAnyone && { email: undefined }) };
        if (active.uid === uid)
          return startRound(current, { ...ownerless, signedOut: active.signedOut ?? newId() });
        await table.keepProfiles([
          active,
          ...others.map((each) => (each.uid === uid ? { ...each, ...ownerless } : each)),
        ]);
      }),

    /** Clears the cursor too. */
    markAllPending: (uid: string): Promise<void> => pinned(uid, (current) => startRound(current, {})),
  };
}
