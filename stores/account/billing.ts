import { Receipt } from '@calc/contract';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import {
  checked,
  Entitlement,
  FREE_USES,
  holdsPro,
  laterOf,
  NO_ENTITLEMENT,
  type PlanId,
  type PaidTerm,
} from '@/lib/billing/entitlement';
import { localBilling, Sandbox } from '@/lib/billing/local-billing';
import type { BillingService, Purchase } from '@/lib/billing/service';
import { isOnline } from '@/lib/device/network';
import { goTo } from '@/stores/app/navigation';
import { persisted } from '@/stores/app/persisted';

const Billing = v.object({
  freeUsed: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  receipt: v.optional(v.nullable(Receipt), null),
  /** The id of a receipt that serves another account than the one signed in, so it brings no Pro for now. */
  refusedReceipt: v.optional(v.nullable(v.string()), null),
  /** The server ended the sign-in, which may have taken Pro with it. It is kept here so that Home has it at first paint. */
  signedOut: v.optional(v.boolean(), false),
  fromStore: v.optional(Entitlement, NO_ENTITLEMENT),
  fromAccount: v.optional(Entitlement, NO_ENTITLEMENT),
});
type Billing = v.InferOutput<typeof Billing>;

export const useBilling = persisted('billing', 'subscription details', Billing);
export const useSandbox = persisted('sandbox', 'sandbox purchases', Sandbox);

export const billingService = (): BillingService =>
  localBilling({
    async read() {
      if (!(await useSandbox.load())) throw new Error('The store could not be reached.');
      return useSandbox.getState();
    },
    keep: (receipt) => useSandbox.update({ receipt }),
    now: Date.now,
    newId: randomUUID,
  });

// Selectors for useBilling, which read the present state when called bare.
export const receiptIsAnothers = ({ receipt, refusedReceipt }: Billing = useBilling.getState()): boolean =>
  receipt !== null && receipt.id === refusedReceipt;
export const entitlement = (billing: Billing = useBilling.getState()) =>
  receiptIsAnothers(billing) ? billing.fromAccount : laterOf(billing.fromStore, billing.fromAccount);
/** The plan that is paid for at this moment, without the days of trust. */
export function runningPlan(billing: Billing = useBilling.getState()): PlanId | null {
  const { plan, expiresAt } = entitlement(billing);
  return (expiresAt ?? 0) > Date.now() ? plan : null;
}
export const isPro = (billing: Billing = useBilling.getState()): boolean =>
  holdsPro(entitlement(billing), Date.now());
export const freeUsesLeft = ({ freeUsed }: Billing = useBilling.getState()): number =>
  Math.max(0, FREE_USES - freeUsed);

export const openPaywall = (): void => goTo('/paywall');

/** Opens the Paywall over the present screen, saying what Pro is `needed` for, unless the user is Pro. */
export function requirePro(needed: 'projects' | 'calculating' = 'projects'): boolean {
  if (!isPro()) goTo({ pathname: '/paywall', params: { for: needed } });
  return isPro();
}

export function spendCredit(): void {
  if (!isPro()) void useBilling.update({ freeUsed: useBilling.getState().freeUsed + 1 });
}

const keepReceipt = (receipt: Receipt | null) =>
  useBilling.update({ receipt, fromStore: checked(receipt, Date.now()) });

/** What the server has just said of the signed-in account; null when it has none, or on signing out. */
export const setAccountTerm = (term: PaidTerm | null) =>
  useBilling.update({ fromAccount: checked(term, Date.now()) });

export async function showSignedOut(signedOut: boolean): Promise<void> {
  if (useBilling.getState().signedOut !== signedOut) await useBilling.update({ signedOut });
}

export const forgetRefusedReceipt = () => useBilling.update({ refusedReceipt: null });

const CLOCK_CHECK_MS = 60_000;

/** Pro can end with no change but the clock's, so selectors are run again now and then. Returns how to stop. */
export function watchTheClock(): () => void {
  const timer = setInterval(() => useBilling.setState({}), CLOCK_CHECK_MS);
  return () => clearInterval(timer);
}

export async function checkEntitlement(): Promise<void> {
  useBilling.setState({});
  try {
    if (await isOnline()) await keepReceipt(await billingService().getEntitlement());
  } catch {
    // A failed check leaves the cached entitlement, and its 7 days, standing.
  }
}

export async function buy(plan: PlanId): Promise<Purchase> {
  const purchase = await billingService().purchase(plan, {
    paidUntil: entitlement().expiresAt,
    separate: receiptIsAnothers(),
  });
  if (purchase.status === 'success') await keepReceipt(purchase.receipt);
  return purchase;
}

/** Resolves to where Pro now comes from, or to why there is none. */
export async function restorePurchase(): Promise<'store' | 'account' | 'anothers' | 'ended' | 'none'> {
  const receipt = await billingService().restore();
  if (receipt) await keepReceipt(receipt);
  if (receipt && useBilling.getState().fromStore.isPro && !receiptIsAnothers()) return 'store';
  if (isPro()) return 'account';
  if (!receipt) return 'none';
  return receiptIsAnothers() ? 'anothers' : 'ended';
}

/** The sandbox's "expire now". Offline, the 7 days of trust then begin, as they would at a real expiry. */
export async function expireNow(): Promise<void> {
  const { receipt, fromStore, fromAccount } = useBilling.getState();
  if (!receipt) return;
  const expiresAt = Math.min(receipt.expiresAt, Date.now());
  const ended = { ...receipt, expiresAt };
  const sameSubscription = fromAccount.expiresAt === receipt.expiresAt;
  await useSandbox.update({ receipt: ended });
  await useBilling.update({
    receipt: ended,
    fromStore: { ...fromStore, expiresAt },
    fromAccount: sameSubscription ? { ...fromAccount, expiresAt } : fromAccount,
  });
  await checkEntitlement();
}
