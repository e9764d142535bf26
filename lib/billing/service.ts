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

/** All that the app asks of a store. */
export type BillingService = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Purchase>;
  /** The latest purchase that the store knows of, ended or not. */
  restore(): Promise<Receipt | null>;
  /** Rejects when the store can't be asked. */
  getEntitlement(): Promise<Receipt | null>;
};
