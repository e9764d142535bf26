import type { AccountEntitlement, Credentials, SignedIn } from '@calc/contract';
import * as v from 'valibot';

import { parseJson } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import type { KeyValue } from '@/lib/storage/key-value';
import { createQueue } from '@/lib/storage/queue';

import type { Backend } from './backend';
import { hasStatus } from './server-error';

const ACCOUNT_KEY = 'account';

/** The token is kept with its uid, so that it can never be paired with another account's records. */
const Session = v.object({ uid: v.string(), token: v.string() });
export type Session = v.InferOutput<typeof Session>;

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

  function change(next: AccountState): AccountState {
    state = next;
    onChange(next);
    return next;
  }

  async function readState(): Promise<AccountState> {
    const last = readStored(LastAccount, await storage.getItem(ACCOUNT_KEY));
    const kept = last && readStored(Session, await vault.read());
    // The iOS keychain outlives the app, so a token counts only beside the account that it was for.
    const session = kept && kept.uid === last?.uid ? kept : null;
    if (session) await records.join(session.uid);
    else if (last) onEntitlement(null);
    return change({ session, last, expired: false });
  }

  const loaded = <T>(job: (current: AccountState) => Promise<T>): Promise<T> =>
    inTurn(async () => job(state ?? (await readState())));

  const remember = (last: LastAccount) => storage.setItem(ACCOUNT_KEY, JSON.stringify({ v: 1, ...last }));

  const begin = ({ uid, email, token, entitlement }: SignedIn) =>
    loaded(async (current) => {
      if (current.session) await end(current);
      // The same address under a new uid: the old account was deleted elsewhere, which frees its records.
      if (current.last?.email === email && current.last.uid !== uid) await records.leave(current.last.uid);
      await records.join(uid);
      const last = { uid, email, downloadOwed: true };
      await remember(last);
      await vault.write(JSON.stringify({ v: 1, uid, token }));
      onEntitlement(entitlement);
      change({ session: { uid, token }, last, expired: false });
    });

  async function end({ last }: AccountState, expired = false): Promise<void> {
    await vault.clear();
    onEntitlement(null);
    change({ session: null, last, expired });
  }

  /** Runs only if that session is still the current one. */
  const during = ({ token }: Session, job: (current: AccountState) => Promise<void>) =>
    loaded(async (current) => (current.session?.token === token ? job(current) : undefined));

  const expire = (session: Session) => during(session, (current) => end(current, true));

  return {
    /** Safe to call again: it reads only until it has once succeeded. */
    load: (): Promise<AccountState> => loaded(async (current) => current),
    register: async (credentials: Credentials): Promise<void> => begin(await backend.register(credentials)),
    logIn: async (credentials: Credentials): Promise<void> => begin(await backend.logIn(credentials)),

    /** Works offline. The records stay in use, for this account's return. */
    logOut: (): Promise<void> =>
      loaded(async (current) => {
        await end(current);
        if (current.session) backend.logOut(current.session).catch(() => undefined);
      }),

    /** Deletes the account and its copies on the server. The records stay, free to join another. */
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
