import type { Receipt } from '@calc/contract';

import type { Account, Session } from '@/lib/account/account';
import { hasStatus } from '@/lib/account/server-error';

import type { Link } from './link';
import type { LogoSync } from './logo';
import { pullChanges } from './pull';
import { pushPending } from './push';

export type Round = {
  link: Link;
  session: Session;
  account: Account;
  logo: LogoSync;
  receipt: Receipt | null;
  downloadOwed: boolean;
  now: () => number;
};

export type RoundResult = {
  /** The account has no subscription: `lapsed` by its own dates, `refused` by the server's 403. */
  barred: 'lapsed' | 'refused' | null;
  logoRefusal: string | null;
  receiptRefusal: string | null;
};

async function askEntitlement({ link: { backend, caller }, receipt }: Round) {
  try {
    return { ...(await backend.sendReceipt(caller, receipt)), refusal: null };
  } catch (error) {
    if (!hasStatus(error, 400, 409, 422)) throw error;
    return { ...(await backend.sendReceipt(caller, null)), refusal: error.message };
  }
}

async function exchange({ link, session, account, logo }: Round, mayWrite: boolean): Promise<string | null> {
  if (mayWrite) {
    // Only a cursor shows that the server was restored from a backup, so no ack is taken without one.
    if (link.records.cursor() === '') await pullChanges(link);
    await pushPending(link);
  }
  const { logoHash } = await pullChanges(link);
  // A restored record that met a tombstone is pending again.
  if (mayWrite) await pushPending(link);
  const logoRefusal = await logo.reconcile(link, logoHash, mayWrite);
  await account.noteDownloaded(session);
  return logoRefusal;
}

async function exchangeOrStartOver(round: Round, mayWrite: boolean): Promise<string | null> {
  try {
    return await exchange(round, mayWrite);
  } catch (error) {
    if (!hasStatus(error, 409)) throw error;
    await round.link.records.markAllPending(round.link.uid);
    return exchange(round, mayWrite);
  }
}

/** One sync: the receipt, the pushes, the pull and the logo. It may be cut off anywhere without loss. */
export async function runRound(round: Round): Promise<RoundResult> {
  const { entitlement, refusal } = await askEntitlement(round);
  await round.account.takeEntitlement(round.session, entitlement);

  // Whose an ended subscription was is of no interest.
  const receiptRefusal = round.receipt && round.receipt.expiresAt > round.now() ? refusal : null;
  const entitled = entitlement !== null && entitlement.expiresAt > round.now();
  try {
    if (entitled)
      return { barred: null, logoRefusal: await exchangeOrStartOver(round, true), receiptRefusal };
  } catch (error) {
    if (!hasStatus(error, 403)) throw error;
  }
  if (round.downloadOwed) await exchangeOrStartOver(round, false);
  return { barred: entitled ? 'refused' : 'lapsed', logoRefusal: null, receiptRefusal };
}
