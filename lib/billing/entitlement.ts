import { GRACE_MS, Receipt } from '@calc/contract';
import * as v from 'valibot';

export const FREE_USES = 15;

export const PlanId = Receipt.entries.plan;
export type PlanId = v.InferOutput<typeof PlanId>;

/** A subscription as last heard of. Times are in milliseconds; `isPro` is what that check found. */
export const Entitlement = v.object({
  isPro: v.boolean(),
  plan: v.nullable(PlanId),
  expiresAt: v.nullable(v.number()),
  lastCheckedAt: v.number(),
});
export type Entitlement = v.InferOutput<typeof Entitlement>;

export type PaidTerm = { plan: PlanId; expiresAt: number };

export const NO_ENTITLEMENT: Entitlement = { isPro: false, plan: null, expiresAt: null, lastCheckedAt: 0 };

/** What a check that succeeded at `now` says. */
export const checked = (term: PaidTerm | null, now: number): Entitlement => ({
  isPro: term !== null && now < term.expiresAt,
  plan: term?.plan ?? null,
  expiresAt: term?.expiresAt ?? null,
  lastCheckedAt: now,
});

/** Past its end, a subscription is trusted for 7 days, unless a check has since found it ended. */
export function holdsPro({ expiresAt, lastCheckedAt }: Entitlement, now: number): boolean {
  if (expiresAt === null) return false;
  return now < expiresAt || (lastCheckedAt < expiresAt && now <= expiresAt + GRACE_MS);
}

/** The one that runs longer; of two that end together, the one checked last. */
export const laterOf = (one: Entitlement, other: Entitlement): Entitlement =>
  ((one.expiresAt ?? 0) - (other.expiresAt ?? 0) || one.lastCheckedAt - other.lastCheckedAt) >= 0
    ? one
    : other;

/** While a plan runs, only a longer one can be bought. */
export const isUpgrade = (from: PlanId, to: PlanId): boolean => from === 'monthly' && to === 'yearly';
