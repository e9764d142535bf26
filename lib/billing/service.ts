import type { Receipt } from '@calc/contract';

import type { PlanId } from './entitlement';

export type Plan = {
  id: PlanId;
  title: string;
  /** As the store writes it, with its currency. */ price: string;
  period: string;
};

export type Purchase =
  { status: 'success'; receipt: Receipt } | { status: 'cancelled' } | { status: 'failed'; reason: string };

export type Buyer = {
  /** The end of what the buyer has already paid for, on any device. The new term follows it. */
  paidUntil?: number | null;
  /** The subscription on this device is another account's, so this one must not carry it on. */
  separate?: boolean;
};

/** All that the app asks of a store. */
export type BillingService = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId, buyer?: Buyer): Promise<Purchase>;
  /** The latest purchase that the store knows of, ended or not. */
  restore(): Promise<Receipt | null>;
  /** Rejects when the store can't be asked. */
  getEntitlement(): Promise<Receipt | null>;
};
