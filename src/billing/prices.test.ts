import { createFakeServices } from '../../test/fakes/create-fake-services';
import { createQueryClient } from '../api/query-client';
import { createPriceQuery, getSavingPercent } from './prices';

let billing;

/** Resolves to the prices, or to the error after the last retry. */
async function runPriceQuery() {
  const result = createQueryClient()
    .fetchQuery(createPriceQuery(billing))
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(60_000);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  ({ billing } = createFakeServices());
});
afterEach(() => jest.useRealTimers());

test('retries after 2, 4 and 8 seconds', async () => {
  billing.shouldFailPrices = true;
  await runPriceQuery();
  expect(billing.priceRequestTimes).toEqual([0, 2000, 6000, 14_000]);
});

test('does not retry without a store', async () => {
  billing.isStoreAvailable = false;
  await runPriceQuery();
  expect(billing.priceRequestTimes).toEqual([0]);
});

test('fails if the store never answers', async () => {
  billing.getPrices = () => new Promise(() => {});
  expect((await runPriceQuery()).message).toMatch('timed out');
});

test('fails if the store has no prices', async () => {
  billing.getPrices = async () => [];
  expect((await runPriceQuery()).message).toMatch('no prices');
});

test('lists the plan with the greatest saving first', async () => {
  const prices = await runPriceQuery();
  expect(prices.map(price => getSavingPercent(price, prices))).toEqual([50, 0]);
});
