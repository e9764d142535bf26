import { type AccountEntitlement, GRACE_MS, type Receipt } from '@calc/contract';

import type { Database } from './database/schema';
import { withUserLocked } from './database/user-lock';
import { Refusal } from './refusal';

const DAY_MS = 24 * 60 * 60 * 1000;
// The longest month and year, and a day for clocks and daylight saving. A year can follow a paid month.
const LONGEST_TERM_MS = { monthly: 32 * DAY_MS, yearly: (31 + 367) * DAY_MS };
const RECEIPTS_PER_ACCOUNT = 100;

/** Turns what a device claims into what is true, or throws a Refusal. */
export type ReceiptVerifier = (claim: Receipt, now: number) => Promise<Receipt>;

/** Believes the local billing service, for one term at most. It proves no payment. */
export const trustLocalReceipt: ReceiptVerifier = async (claim, now) => ({
  ...claim,
  expiresAt: Math.min(claim.expiresAt, now + LONGEST_TERM_MS[claim.plan]),
});

const latestReceipts = (db: Database, uid: string) =>
  db.selectFrom('receipts').where('uid', '=', uid).orderBy('expires_at', 'desc');

export async function entitlementOf(db: Database, uid: string): Promise<AccountEntitlement> {
  const latest = latestReceipts(db, uid).select(['plan', 'expires_at as expiresAt']).limit(1);
  return (await latest.executeTakeFirst()) ?? null;
}

export async function requireEntitlement(db: Database, uid: string, now: number): Promise<void> {
  const entitlement = await entitlementOf(db, uid);
  if (!entitlement || now > entitlement.expiresAt + GRACE_MS) {
    throw new Refusal(403, 'not_entitled', 'Syncing needs an active subscription.');
  }
}

/** Binds a verified receipt to the account. Sent again, it moves its own expiry either way. */
export function keepReceipt(db: Database, uid: string, { id, plan, expiresAt }: Receipt): Promise<void> {
  return withUserLocked(db, uid, async (trx) => {
    const term = { plan, expires_at: expiresAt };
    await trx
      .insertInto('receipts')
      .values({ id, uid, ...term })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(term).where('receipts.uid', '=', uid))
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new Refusal(409, 'receipt_in_use', "This device's subscription belongs to another account."),
      );
    const kept = latestReceipts(trx, uid).select('id').limit(RECEIPTS_PER_ACCOUNT);
    await trx.deleteFrom('receipts').where('uid', '=', uid).where('id', 'not in', kept).execute();
  });
}
