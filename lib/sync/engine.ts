import type { Receipt } from '@calc/contract';

import type { Account } from '@/lib/account/account';
import type { Backend } from '@/lib/account/backend';
import { explainFailure, hasStatus, ServerError } from '@/lib/account/server-error';
import type { RecordStore } from '@/lib/records/store';

import { createLogoSync, type LogoFiles } from './logo';
import { syncOnce } from './pass';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 5 * 60_000;
const LONGEST_RETRY_AFTER_MS = 60 * 60_000;

export type SyncProgress = {
  /** `waiting` is the time between a failure and the next try; `barred` is for want of a subscription. */
  phase: 'idle' | 'syncing' | 'offline' | 'waiting' | 'barred';
  /** What went wrong last, fit to show. */
  problem: string | null;
  /** Why this device's subscription doesn't count for the account. */
  receiptRefusal?: string | null;
};

export type EngineOptions = {
  account: Account;
  backend: Backend;
  records: RecordStore;
  logos: LogoFiles;
  receipt: () => Promise<Receipt | null>;
  /** The device's receipt serves another account than the one signed in. */
  onReceiptTaken?: (receipt: Receipt) => unknown;
  isOnline: () => Promise<boolean>;
  now: () => number;
  random: () => number;
  /** Returns a way to cancel. */
  schedule: (job: () => void, afterMs: number) => () => void;
  onProgress: (progress: SyncProgress) => void;
  /** The server's 403: called once, and not again until a sync has got through or the user retries. */
  onPaywall: () => void;
};

/** Decides when to sync: one pass at a time, again if asked meanwhile, and with backoff after a failure. */
export function createSyncEngine(options: EngineOptions) {
  const { account, backend, records, now, onProgress } = options;
  const logo = createLogoSync(options.logos);
  let running: Promise<void> | null = null;
  let askedAgain = false;
  let attempt = new AbortController();
  let failures = 0;
  let paywallShown = false;
  let retry: { cancel: () => void; imposed: boolean } | null = null;

  async function syncAccount(signal: AbortSignal): Promise<SyncProgress> {
    const { session, last } = await account.load();
    void account.finishSignOuts();
    if (!session) {
      await account.checkDeleted();
      return { phase: 'idle', problem: null };
    }
    if (!(await options.isOnline())) return { phase: 'offline', problem: null };
    // A problem stays on show through the automatic tries, so that it doesn't blink.
    if (failures === 0) onProgress({ phase: 'syncing', problem: null });
    try {
      const { barred, logoRefusal, receiptRefusal } = await syncOnce({
        link: { backend, records, uid: session.uid, caller: { token: session.token, signal } },
        session,
        account,
        logo,
        receipt: await options.receipt(),
        onReceiptTaken: options.onReceiptTaken,
        downloadOwed: last?.downloadOwed ?? false,
        now,
      });
      if (barred === 'refused' && !paywallShown) options.onPaywall();
      paywallShown = barred === 'refused';
      return { phase: barred ? 'barred' : 'idle', problem: logoRefusal, receiptRefusal };
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      await account.expire(session);
      askedAgain = true;
      return { phase: 'idle', problem: null };
    }
  }

  function backOff(error: unknown): void {
    const imposed = error instanceof ServerError ? Math.min(error.retryAfterMs, LONGEST_RETRY_AFTER_MS) : 0;
    // Jitter keeps phones that lost the server together from all coming back together.
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS) * (1 - options.random() / 2);
    const cancel = options.schedule(
      () => {
        retry = null;
        void sync();
      },
      Math.max(imposed, wait),
    );
    retry = { cancel, imposed: imposed > 0 };
    onProgress({ phase: 'waiting', problem: explainFailure(error) });
  }

  async function runWhileAsked(): Promise<void> {
    do {
      askedAgain = false;
      retry?.cancel();
      retry = null;
      attempt = new AbortController();
      try {
        onProgress(await syncAccount(attempt.signal));
        failures = 0;
      } catch (error) {
        if (!attempt.signal.aborted) backOff(error);
      }
    } while (askedAgain && !heldByServer());
    running = null;
  }

  const heldByServer = (): boolean => retry?.imposed ?? false;

  /** Syncs now, unless the server has asked for a pause. Never rejects. */
  async function sync(): Promise<void> {
    if (heldByServer()) return;
    askedAgain = true;
    return (running ??= runWhileAsked());
  }

  return {
    sync,

    /** For a new account or a new connection: the request under way is no longer worth waiting for. */
    restart(): Promise<void> {
      attempt.abort();
      failures = 0;
      return sync();
    },

    /** The user's Retry: refused records and a refused logo go again. */
    retry(): Promise<void> {
      failures = 0;
      paywallShown = false;
      logo.forgetRefusal();
      return records
        .retryRefused()
        .then(sync, (error: unknown) => onProgress({ phase: 'waiting', problem: explainFailure(error) }));
    },
  };
}
