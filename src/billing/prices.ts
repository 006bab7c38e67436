import type { FetchQueryOptions } from '@tanstack/react-query';
import {
  type Billing,
  type Price,
  StoreUnavailableError,
} from '../services/billing';
import { applyStoreTimeout } from './store-timeout';

const RETRY_DELAYS_MS = [2000, 4000, 8000];

/** Returns the price per month, in major units. */
export function getMonthlyAmount({ plan, amount }: Price): number {
  return plan === 'yearly' ? amount / 12 : amount;
}

/** Returns how much cheaper per month `price` is than the most expensive of `prices`, in whole percent. */
export function getSavingPercent(
  price: Price,
  prices: readonly Price[],
): number {
  const maxAmount = Math.max(...prices.map(getMonthlyAmount));
  return Math.round(100 * (1 - getMonthlyAmount(price) / maxAmount));
}

/** Resolves to at least one price, the cheapest per month first. */
async function loadPrices(billing: Billing): Promise<Price[]> {
  const prices = await applyStoreTimeout(billing.getPrices());
  if (prices.length === 0) {
    throw new Error('the store returned no prices');
  }
  return [...prices].sort(
    (first, second) => getMonthlyAmount(first) - getMonthlyAmount(second),
  );
}

export function createPriceQuery(billing: Billing): FetchQueryOptions<Price[]> {
  return {
    queryKey: ['prices'],
    queryFn: () => loadPrices(billing),
    retry: (failureCount, error) =>
      failureCount < RETRY_DELAYS_MS.length &&
      !(error instanceof StoreUnavailableError),
    retryDelay: failureCount => RETRY_DELAYS_MS[failureCount],
    // Prices and trial eligibility can change, so each Paywall loads its own.
    gcTime: 0,
  };
}
