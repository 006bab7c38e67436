import { createFakeServices } from '../../test/fakes/create-fake-services';
import { openStorage } from '../storage/storage';
import { openEntitlements } from './entitlements';
import { STORE_TIMEOUT_MS } from './store-timeout';

let services;
let entitlements;

async function launchApp() {
  return openEntitlements(
    services.billing,
    await openStorage(services.fileSystem),
  );
}

beforeEach(async () => {
  services = createFakeServices();
  entitlements = await launchApp();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a purchase grants Pro', async () => {
  await entitlements.purchasePlan('monthly');
  expect(entitlements.store.getState()).toMatchObject({
    isPro: true,
    plan: 'monthly',
  });
});

test.each(['refused', 'cancelled'])(
  'a %s purchase changes nothing',
  async status => {
    const expected = entitlements.store.getState();
    services.billing.purchaseStatus = status;
    await entitlements.purchasePlan('yearly');
    expect(entitlements.store.getState()).toBe(expected);
  },
);

test('restoring finds a subscription from another installation', async () => {
  await services.billing.purchase('yearly');
  await entitlements.restorePurchases();
  expect(entitlements.store.getState().isPro).toBe(true);
});

test('restoring without a subscription resolves to false', async () => {
  expect(await entitlements.restorePurchases()).toBe(false);
});

test('a refresh that started before a purchase does not revoke it', async () => {
  const staleEntitlement = await services.billing.getEntitlement();
  let resolveRequest;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveRequest = resolve)));
  const refresh = entitlements.refreshEntitlement();
  await entitlements.purchasePlan('yearly');
  resolveRequest(staleEntitlement);
  expect((await refresh).isPro).toBe(true);
});

test('Pro is granted even if the cache cannot be written', async () => {
  await services.billing.purchase('yearly');
  services.fileSystem.setFreeBytes(0);
  expect((await entitlements.refreshEntitlement()).isPro).toBe(true);
});

describe('with a subscription', () => {
  beforeEach(() => entitlements.purchasePlan('yearly'));

  test('Pro holds offline after a restart', async () => {
    services.connectivity.setOnline(false);
    const relaunched = await launchApp();
    expect((await relaunched.refreshEntitlement()).isPro).toBe(true);
  });

  test('Pro ends offline at expiresAt', async () => {
    services.connectivity.setOnline(false);
    jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.parse(entitlements.store.getState().expiresAt));
    expect((await entitlements.refreshEntitlement()).isPro).toBe(false);
  });

  test('Pro holds if the store never answers', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockReturnValue(new Promise(() => {}));
    const refresh = entitlements.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    expect((await refresh).isPro).toBe(true);
  });

  test('an expiry that the store reports replaces the cache', async () => {
    await services.billing.expireSubscription();
    await entitlements.refreshEntitlement();
    expect((await launchApp()).store.getState().isPro).toBe(false);
  });
});
