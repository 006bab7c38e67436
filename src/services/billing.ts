export type Plan = 'monthly' | 'yearly';

export interface Price {
  plan: Plan;
  /** In major units of `currencyCode`, per billing period. */
  amount: number;
  /** ISO 4217. */
  currencyCode: string;
  trialDays: number;
}

export interface Entitlement {
  isPro: boolean;
  plan: Plan | null;
  trialActive: boolean;
  expiresAt: string | null;
  checkedAt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'refused' };

/** Thrown when the build has no store. Unlike a network failure, it is not retried. */
export class StoreUnavailableError extends Error {}

export interface Billing {
  getPrices(): Promise<Price[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
