import {
  type Billing,
  type Entitlement,
  type Plan,
  type Price,
  type PurchaseResult,
  StoreUnavailableError,
} from '../src/services/billing';
import type { Connectivity } from '../src/services/connectivity';
import type { FileSystem } from '../src/services/file-system';

const TRIAL_DAYS = 7;
const DAY_MS = 24 * 60 * 60 * 1000;
const PRICES: Price[] = [
  { plan: 'monthly', amount: 4.99, currencyCode: 'USD', trialDays: TRIAL_DAYS },
  { plan: 'yearly', amount: 29.99, currencyCode: 'USD', trialDays: TRIAL_DAYS },
];

interface Subscription {
  plan: Plan;
  expiresAt: string;
}

/** A store that charges nothing. A subscription survives restarts and ends with its trial. */
export class FakeBilling implements Billing {
  isStoreAvailable = true;
  shouldFailPrices = false;
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  /** The time of each `getPrices` call, in milliseconds since the epoch. */
  readonly priceRequestTimes: number[] = [];
  private isOnline = true;
  private readonly fileSystem: FileSystem;

  constructor(fileSystem: FileSystem, connectivity: Connectivity) {
    this.fileSystem = fileSystem;
    connectivity.addListener(isOnline => {
      this.isOnline = isOnline;
    });
  }

  async getPrices(): Promise<Price[]> {
    this.priceRequestTimes.push(Date.now());
    this.assertReachable();
    if (this.shouldFailPrices) {
      throw new Error('simulated price request failure');
    }
    return PRICES;
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    this.assertReachable();
    if (this.purchaseStatus !== 'purchased') {
      return { status: this.purchaseStatus };
    }
    const subscription: Subscription = {
      plan,
      expiresAt: new Date(Date.now() + TRIAL_DAYS * DAY_MS).toISOString(),
    };
    await this.fileSystem.writeText(
      this.getSubscriptionPath(),
      JSON.stringify(subscription),
    );
    return { status: 'purchased', entitlement: await this.getEntitlement() };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    this.assertReachable();
    const subscription = await this.loadSubscription();
    const checkedAt = new Date().toISOString();
    return subscription && subscription.expiresAt > checkedAt
      ? { ...subscription, isPro: true, trialActive: true, checkedAt }
      : {
          isPro: false,
          plan: null,
          trialActive: false,
          expiresAt: null,
          checkedAt,
        };
  }

  /** The app sees the expiry at its next entitlement check. */
  expireSubscription(): Promise<void> {
    return this.fileSystem.deletePath(this.getSubscriptionPath());
  }

  private assertReachable(): void {
    if (!this.isStoreAvailable) {
      throw new StoreUnavailableError('isStoreAvailable is false');
    }
    if (!this.isOnline) {
      throw new Error('the store is unreachable while the device is offline');
    }
  }

  private getSubscriptionPath(): string {
    return `${this.fileSystem.documentsDirectory}/fake-subscription.json`;
  }

  private async loadSubscription(): Promise<Subscription | null> {
    const path = this.getSubscriptionPath();
    return (await this.fileSystem.pathExists(path))
      ? JSON.parse(await this.fileSystem.readText(path))
      : null;
  }
}
