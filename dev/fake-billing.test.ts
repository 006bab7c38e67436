import { SwitchableConnectivity } from './stand-ins/switchable-connectivity';
import { MemoryFileSystem } from '../test/fakes/memory-file-system';
import { FakeBilling } from './fake-billing';

function createBilling(
  fileSystem = new MemoryFileSystem(),
  connectivity = new SwitchableConnectivity(),
) {
  return new FakeBilling(fileSystem, connectivity);
}

test('keeps a purchase across a restart', async () => {
  const fileSystem = new MemoryFileSystem();
  await createBilling(fileSystem).purchase('yearly');
  expect(await createBilling(fileSystem).restore()).toMatchObject({
    isPro: true,
    plan: 'yearly',
  });
});

test.each(['refused', 'cancelled'] as const)(
  'grants nothing for a %s purchase',
  async status => {
    const billing = createBilling();
    billing.purchaseStatus = status;
    await billing.purchase('monthly');
    expect((await billing.getEntitlement()).isPro).toBe(false);
  },
);

test('revokes Pro when the subscription expires', async () => {
  const billing = createBilling();
  await billing.purchase('monthly');
  await billing.expireSubscription();
  expect((await billing.getEntitlement()).isPro).toBe(false);
});

test('fails to load prices while offline', async () => {
  const connectivity = new SwitchableConnectivity();
  const billing = createBilling(new MemoryFileSystem(), connectivity);
  connectivity.setOnline(false);
  await expect(billing.getPrices()).rejects.toThrow('offline');
});
