import { StoreUnavailableError } from '../services/billing';
import { unavailableBilling } from './billing';

test.each(['getPrices', 'purchase', 'restore'] as const)(
  '%s reports that there is no store',
  async method => {
    await expect(unavailableBilling[method]('yearly')).rejects.toThrow(
      StoreUnavailableError,
    );
  },
);

test('never grants Pro', async () => {
  expect((await unavailableBilling.getEntitlement()).isPro).toBe(false);
});
