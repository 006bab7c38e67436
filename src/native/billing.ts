import { type Billing, StoreUnavailableError } from '../services/billing';

async function rejectStoreRequest(): Promise<never> {
  throw new StoreUnavailableError('this build has no billing vendor');
}

export const unavailableBilling: Billing = {
  getPrices: rejectStoreRequest,
  purchase: rejectStoreRequest,
  restore: rejectStoreRequest,
  // Resolving, rather than rejecting, also replaces any cached Pro entitlement.
  getEntitlement: async () => ({
    isPro: false,
    plan: null,
    trialActive: false,
    expiresAt: null,
    checkedAt: new Date().toISOString(),
  }),
};
