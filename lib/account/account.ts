import type { AccountEntitlement, Credentials, SignedIn } from '@calc/contract';
import * as v from 'valibot';

import type { Unclaimed } from '@/lib/records/ownership';
import { ACCOUNT_KEY } from '@/lib/records/profiles';
import { parseJson } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import type { KeyValue } from '@/lib/storage/key-value';
import { createQueue } from '@/lib/storage/queue';

import type { Backend } from './backend';
import { hasStatus } from './server-error';

/** The token is kept with its uid, so that it can never be paired with another account's records. */
const Session = v.object({ uid: v.string(), token: v.string() });
export type Session = v.InferOutput<typeof Session>;

/** Tokens that were signed out here, and that the server has not heard of yet. They share the session's entry. */
const Ended = v.object({ ended: v.array(v.string()) });
const ENDED_KEPT = 10;

const LastAccount = v.object({
  uid: v.string(),
  email: v.string(),
  /** Each sign-in earns one whole download, even without a subscription. */
  downloadOwed: v.boolean(),
});
type LastAccount = v.InferOutput<typeof LastAccount>;

export type AccountState = {
  session: Session | null;
  /** The account last signed in to here. It outlasts the session. */
  last: LastAccount | null;
  /** The server ended the session, and the user did not. */
  expired: boolean;
};

/** The device's place for one secret. */
export type Vault = {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
};

export type AccountOptions = {
  backend: Backend;
  records: RecordStore;
  storage: KeyValue;
  vault: Vault;
  onChange: (state: AccountState) => void;
  /** What the server says of the signed-in account; null once nobody is signed in. */
  onEntitlement: (entitlement: AccountEntitlement) => void;
};

function readStored<Schema extends v.GenericSchema>(schema: Schema, text: string | null) {
  const read = v.safeParse(schema, parseJson(text ?? ''));
  return read.success ? read.output : null;
}

/** Who is signed in on this device, kept in step with whose records are in use. */
export function createAccount({ backend, records, storage, vault, onChange, onEntitlement }: AccountOptions) {
  const inTurn = createQueue();
  let state: AccountState | null = null;
  let ended: string[] = [];

  const keepSecrets = (session: Session | null) =>
    session || ended.length ? vault.write(JSON.stringify({ v: 1, ...session, ended })) : vault.clear();

  function change(next: AccountState): AccountState {
    state = next;
    onChange(next);
    return next;
  }

  async function readState(): Promise<AccountState> {
    const last = readStored(LastAccount, await storage.getItem(ACCOUNT_KEY));
    const secrets = last && (await vault.read());
    const kept = readStored(Session, secrets);
    ended = readStored(Ended, secrets)?.ended ?? [];
    // The iOS keychain outlives the app, so a token counts only beside the account that it was for.
    const session = kept && kept.uid === last?.uid ? kept : null;
    if (session) await records.join(session.uid, last?.email);
    else if (last) onEntitlement(null);
    return change({ session, last, expired: false });
  }

  const loaded = <T>(job: (current: AccountState) => Promise<T>): Promise<T> =>
    inTurn(async () => job(state ?? (await readState())));

  const remember = (last: LastAccount) => storage.setItem(ACCOUNT_KEY, JSON.stringify({ v: 1, ...last }));

  const begin = ({ uid, email, token, entitlement }: SignedIn) =>
    loaded(async (current) => {
      if (current.session) await end(current);
      await records.join(uid, email);
      const last = { uid, email, downloadOwed: true };
      await remember(last);
      await keepSecrets({ uid, token });
      onEntitlement(entitlement);
      change({ session: { uid, token }, last, expired: false });
    });

  async function end({ session, last }: AccountState, expired = false): Promise<void> {
    if (session && last && !expired) ended = [...ended, session.token].slice(-ENDED_KEPT);
    await keepSecrets(null);
    onEntitlement(null);
    change({ session: null, last, expired });
  }

  /** Runs only if that session is still the current one. */
  const during = ({ token }: Session, job: (current: AccountState) => Promise<void>) =>
    loaded(async (current) => (current.session?.token === token ? job(current) : undefined));

  const expire = (session: Session) => during(session, (current) => end(current, true));

  /** Tells the server of sign-outs. Never rejects: what fails is tried again with the next sync. */
  async function finishSignOuts(): Promise<void> {
    try {
      for (const token of ended) {
        await backend.logOut({ token }).catch((error: unknown) => {
          if (!hasStatus(error, 401)) throw error;
        });
        await loaded(({ session }) => {
          ended = ended.filter((other) => other !== token);
          return keepSecrets(session);
        });
      }
    } catch {}
  }

  return {
    /** Safe to call again: it reads only until it has once succeeded. */
    load: (): Promise<AccountState> => loaded(async (current) => current),
    register: async (credentials: Credentials): Promise<void> => begin(await backend.register(credentials)),
    logIn: async (credentials: Credentials): Promise<void> => begin(await backend.logIn(credentials)),

    /** Works offline. The records stay in use, for this account's return. */
    logOut: (): Promise<void> =>
      loaded(async (current) => {
        await end(current);
        void finishSignOuts();
      }),
    finishSignOuts,

    /** Work on this device whose account no longer exists. Out of the server's reach, it gives what is already known. */
    async findUnclaimed(): Promise<Unclaimed[]> {
      const { session } = await loaded(async (current) => current);
      const uids = records.otherOwners();
      const reply =
        session && uids.length > 0 && (await backend.deletedAccounts(session, uids).catch(() => null));
      for (const uid of reply ? reply.deleted : []) await records.leave(uid);
      return records.unclaimed();
    },

    /** Deletes the account and its copies on the server. The records stay, and another account can claim them. */
    async erase(session: Session, password: string): Promise<void> {
      await backend.deleteAccount(session, password).catch(async (error: unknown) => {
        if (hasStatus(error, 401)) await expire(session);
        throw error;
      });
      await loaded(async (current) => {
        await records.leave(session.uid);
        if (current.last?.uid !== session.uid) return;
        await storage.removeItem(ACCOUNT_KEY);
        await end({ ...current, last: null });
      });
    },

    /** For a 401. */
    expire,
    takeEntitlement: (session: Session, entitlement: AccountEntitlement): Promise<void> =>
      during(session, async () => onEntitlement(entitlement)),
    noteDownloaded: (session: Session): Promise<void> =>
      during(session, async (current) => {
        if (!current.last?.downloadOwed) return;
        const last = { ...current.last, downloadOwed: false };
        await remember(last);
        change({ ...current, last });
      }),
  };
}

export type Account = ReturnType<typeof createAccount>;
