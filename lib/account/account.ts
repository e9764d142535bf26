import type { AccountEntitlement, Credentials, SignedIn } from '@calc/contract';
import * as v from 'valibot';

import { ACCOUNT_KEY } from '@/lib/records/profiles';
import { parseJson } from '@/lib/records/record';
import type { RecordStore } from '@/lib/records/store';
import type { Unclaimed } from '@/lib/records/unclaimed';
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

/** What becomes of a deleted account's work on this device: kept for the same address, offered to the next account, or erased. */
const AfterDelete = v.picklist(['keep', 'hand-on', 'erase']);
export type AfterDelete = v.InferOutput<typeof AfterDelete>;

const LastAccount = v.object({
  uid: v.string(),
  email: v.string(),
  /** Each sign-in earns one whole download, even without a subscription. */
  downloadOwed: v.boolean(),
  expired: v.optional(v.boolean()),
  /** The server ended the session, and has not yet said whether that was because the account is gone. */
  mayBeDeleted: v.optional(v.boolean()),
  /** A delete was asked for here, and its reply has not come. */
  deleting: v.optional(AfterDelete),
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
  /** The server has just ended the session. */
  onExpired?: () => void;
  /** The account is gone, whichever device deleted it. `logoHash` is of a logo that was erased with it. */
  onDeleted?: (after: AfterDelete, logoHash: string | null) => void;
};

function readStored<Schema extends v.GenericSchema>(schema: Schema, text: string | null) {
  const read = v.safeParse(schema, parseJson(text ?? ''));
  return read.success ? read.output : null;
}

/** Who is signed in on this device, kept in step with whose records are in use. */
export function createAccount({
  backend,
  records,
  storage,
  vault,
  onChange,
  onEntitlement,
  onExpired,
  onDeleted,
}: AccountOptions) {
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

  async function leaveSignedOut(): Promise<void> {
    onEntitlement(null);
    // A full store must not keep anyone signed in. The next start notes it again.
    await records.noteSignedOut().catch(() => undefined);
  }

  async function readState(): Promise<AccountState> {
    const last = readStored(LastAccount, await storage.getItem(ACCOUNT_KEY));
    const secrets = last && (await vault.read());
    const kept = readStored(Session, secrets);
    ended = readStored(Ended, secrets)?.ended ?? [];
    // The iOS keychain outlives the app, so a token counts only beside the account that it was for.
    const session = kept && kept.uid === last?.uid ? kept : null;
    if (session) await records.join(session.uid, last?.email);
    else if (last) await leaveSignedOut();
    return change({ session, last, expired: !session && !!last?.expired });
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
    const noted = last && expired ? { ...last, expired, mayBeDeleted: true } : last;
    if (noted && expired) await remember(noted).catch(() => undefined);
    await keepSecrets(null);
    await leaveSignedOut();
    change({ session: null, last: noted, expired });
    if (expired) onExpired?.();
  }

  /** Runs only if that session is still the current one. */
  const during = ({ token }: Session, job: (current: AccountState) => Promise<void>) =>
    loaded(async (current) => (current.session?.token === token ? job(current) : undefined));

  const amend = (uid: string, changes: Partial<LastAccount>) =>
    loaded(async (current) => {
      if (current.last?.uid !== uid) return;
      const last = { ...current.last, ...changes };
      await remember(last);
      change({ ...current, last });
    });

  const finishDelete = (uid: string, after: AfterDelete) =>
    loaded(async (current) => {
      const logoHash = after === 'erase' ? await records.erase(uid) : null;
      if (after !== 'erase') await records.leave(uid, after === 'hand-on');
      if (current.last?.uid !== uid) return;
      await storage.removeItem(ACCOUNT_KEY);
      await end({ ...current, last: null });
      onDeleted?.(after, logoHash);
    });

  /** Resolves to whether the last account has turned out to be gone. Never rejects: it is asked again with the next sync. */
  async function checkDeleted(): Promise<boolean> {
    try {
      const { last } = await loaded(async (current) => current);
      if (!last?.mayBeDeleted && !last?.deleting) return false;
      const { deleted } = await backend.wasDeleted(last.uid);
      if (deleted) await finishDelete(last.uid, last.deleting ?? 'keep');
      else if (last.mayBeDeleted) await amend(last.uid, { mayBeDeleted: undefined, deleting: undefined });
      return deleted;
    } catch {
      return false;
    }
  }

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

    /** Deletes the account and its copies on the server. The choice is stored first, in case the reply is lost. */
    async erase(session: Session, password: string, after: AfterDelete = 'keep'): Promise<void> {
      await amend(session.uid, { deleting: after }).catch(() => undefined);
      try {
        await backend.deleteAccount(session, password);
      } catch (error) {
        if (hasStatus(error, 400, 403, 429)) await amend(session.uid, { deleting: undefined });
        else if (await checkDeleted()) return;
        if (hasStatus(error, 401)) await expire(session);
        throw error;
      }
      await finishDelete(session.uid, after);
    },
    checkDeleted,

    /** For a 401. */
    expire,
    takeEntitlement: (session: Session, entitlement: AccountEntitlement): Promise<void> =>
      during(session, async () => onEntitlement(entitlement)),
    /** After a whole sync, which also shows that the account was not deleted. */
    async noteDownloaded({ uid, token }: Session): Promise<void> {
      const { session, last } = await loaded(async (current) => current);
      if (session?.token === token && (last?.downloadOwed || last?.deleting))
        await amend(uid, { downloadOwed: false, deleting: undefined });
    },
  };
}

export type Account = ReturnType<typeof createAccount>;
