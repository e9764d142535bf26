import type { Receipt } from '@calc/contract';

import type { Account, Session } from '@/lib/account/account';
import { hasStatus } from '@/lib/account/server-error';

import type { Link } from './link';
import type { LogoSync } from './logo';
import { pullChanges } from './pull';
import { pushPending } from './push';

export type SyncPass = {
  link: Link;
  session: Session;
  account: Account;
  logo: LogoSync;
  receipt: Receipt | null;
  onReceiptTaken?: (receipt: Receipt) => unknown;
  downloadOwed: boolean;
  now: () => number;
};

export type PassResult = {
  /** The account has no subscription: `lapsed` by its own dates, `refused` by the server's 403. */
  barred: 'lapsed' | 'refused' | null;
  logoRefusal: string | null;
  receiptRefusal: string | null;
};

async function askEntitlement({ link: { backend, caller }, receipt, onReceiptTaken }: SyncPass) {
  try {
    return { ...(await backend.sendReceipt(caller, receipt)), refusal: null };
  } catch (error) {
    if (!hasStatus(error, 400, 409, 422)) throw error;
    const reply = await backend.sendReceipt(caller, null);
    if (receipt && error.status === 409) onReceiptTaken?.(receipt);
    // The app then shows the account's own plan, so a receipt in use needs no other word.
    return { ...reply, refusal: error.status === 409 && reply.entitlement ? null : error.message };
  }
}

async function exchange(
  { link, session, account, logo }: SyncPass,
  mayWrite: boolean,
): Promise<string | null> {
  if (mayWrite) {
    // Only a cursor shows that the server was restored from a backup, so no ack is taken without one.
    if (link.records.cursor() === '') await pullChanges(link);
    await pushPending(link);
  }
  const { logoHash } = await pullChanges(link);
  // Merging can leave records pending.
  if (mayWrite) await pushPending(link);
  const logoRefusal = await logo.reconcile(link, logoHash, mayWrite);
  await account.noteDownloaded(session);
  return logoRefusal;
}

async function exchangeOrStartOver(pass: SyncPass, mayWrite: boolean): Promise<string | null> {
  try {
    return await exchange(pass, mayWrite);
  } catch (error) {
    if (!hasStatus(error, 409)) throw error;
    await pass.link.records.markAllPending(pass.link.uid);
    return exchange(pass, mayWrite);
  }
}

/** One sync: the receipt, the pushes, the pull and the logo. It may be cut off anywhere without loss. */
export async function syncOnce(pass: SyncPass): Promise<PassResult> {
  const { entitlement, refusal } = await askEntitlement(pass);
  await pass.account.takeEntitlement(pass.session, entitlement);

  // A refusal of a receipt that has already expired is not worth showing.
  const receiptRefusal = pass.receipt && pass.receipt.expiresAt > pass.now() ? refusal : null;
  const entitled = entitlement !== null && entitlement.expiresAt > pass.now();
  try {
    if (entitled) return { barred: null, logoRefusal: await exchangeOrStartOver(pass, true), receiptRefusal };
  } catch (error) {
    if (!hasStatus(error, 403)) throw error;
  }
  // A job that was left incomplete is finished, even if the subscription has ended since.
  if (pass.downloadOwed || pass.link.records.incomplete().size > 0) await exchangeOrStartOver(pass, false);
  return { barred: entitled ? 'refused' : 'lapsed', logoRefusal: null, receiptRefusal };
}
