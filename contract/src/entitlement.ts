import * as v from 'valibot';

import { Identifier, Instant, Protocol } from './values';

/** How long an entitlement is trusted past its expiry. */
export const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

const PlanId = v.picklist(['monthly', 'yearly'], 'The plan must be monthly or yearly.');

export const Receipt = v.object({ id: Identifier, plan: PlanId, expiresAt: Instant });
export type Receipt = v.InferOutput<typeof Receipt>;

/** The account's latest subscription, ended or not; null if it never had one. */
export const AccountEntitlement = v.nullable(v.object({ plan: PlanId, expiresAt: Instant }));
export type AccountEntitlement = v.InferOutput<typeof AccountEntitlement>;

/** A null receipt only asks; it never clears. */
export const EntitlementRequest = v.object({ receipt: v.nullable(Receipt), protocol: Protocol });

export const EntitlementReply = v.object({ entitlement: AccountEntitlement });
export type EntitlementReply = v.InferOutput<typeof EntitlementReply>;
