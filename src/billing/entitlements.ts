import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type {
  Billing,
  Entitlement,
  Plan,
  PurchaseResult,
} from '../services/billing';
import { StorageFullError } from '../services/file-system';
import type { JsonStore } from '../storage/json-store';
import type { Storage } from '../storage/storage';
import { applyStoreTimeout } from './store-timeout';

const entitlementSchema: z.ZodType<Entitlement> = z.object({
  isPro: z.boolean(),
  plan: z.enum(['monthly', 'yearly']).nullable(),
  trialActive: z.boolean(),
  expiresAt: z.string().nullable(),
  checkedAt: z.string(),
});

const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: null,
  trialActive: false,
  expiresAt: null,
  checkedAt: new Date(0).toISOString(),
};

function applyExpiry(entitlement: Entitlement): Entitlement {
  const { expiresAt, checkedAt } = entitlement;
  return expiresAt !== null && Date.parse(expiresAt) <= Date.now()
    ? { ...FREE_ENTITLEMENT, checkedAt }
    : entitlement;
}

/** The user's entitlement. While the store is unreachable, its last answer holds until `expiresAt`. */
export class Entitlements {
  readonly store: StoreApi<Entitlement>;
  private transactionCount = 0;

  constructor(
    private readonly billing: Billing,
    private readonly cache: JsonStore<Entitlement>,
  ) {
    this.store = createStore(() => applyExpiry(cache.getValue()));
  }

  /** Asks the store, and falls back to the last known entitlement if it does not answer. */
  async refreshEntitlement(): Promise<Entitlement> {
    const { transactionCount } = this;
    const entitlement = await applyStoreTimeout(
      this.billing.getEntitlement(),
    ).catch(() => applyExpiry(this.store.getState()));
    // Closing the payment sheet starts a refresh whose answer can predate the purchase.
    if (transactionCount === this.transactionCount) {
      await this.setEntitlement(entitlement);
    }
    return this.store.getState();
  }

  async purchasePlan(plan: Plan): Promise<PurchaseResult['status']> {
    const result = await this.billing.purchase(plan);
    if (result.status === 'purchased') {
      this.transactionCount++;
      await this.setEntitlement(result.entitlement);
    }
    return result.status;
  }

  /** Resolves to whether the store found a subscription. */
  async restorePurchases(): Promise<boolean> {
    const entitlement = await this.billing.restore();
    this.transactionCount++;
    await this.setEntitlement(entitlement);
    return entitlement.isPro;
  }

  /** On a full disk the entitlement lasts until the app closes. */
  private async setEntitlement(entitlement: Entitlement): Promise<void> {
    this.store.setState(entitlement, true);
    const { checkedAt } = entitlement;
    if (!shallow(entitlement, { ...this.cache.getValue(), checkedAt })) {
      await this.cache.saveValue(entitlement).catch(error => {
        if (!(error instanceof StorageFullError)) {
          throw error;
        }
      });
    }
  }
}

export async function openEntitlements(
  billing: Billing,
  storage: Pick<Storage, 'openJsonStore'>,
): Promise<Entitlements> {
  const cache = await storage.openJsonStore({
    name: 'entitlement',
    schema: entitlementSchema,
    defaultValue: FREE_ENTITLEMENT,
  });
  return new Entitlements(billing, cache);
}
