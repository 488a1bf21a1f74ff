import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { ProductDetail } from '@margenfox/contract';
import { DAY } from '../../../dev/amazon/happenings.ts';
import { listingOf } from '../../../dev/amazon/world.ts';
import {
  addTestSeller,
  reset,
  SKU,
  startServer,
} from '../../../dev/testing/harness.ts';

const FIVE_MINUTES = 300_000;
const UNDERCUT = { holdsBuyBox: false, sellerCount: 4, undercutBy: 2 };

const stack = await startServer();
beforeEach(() => reset(stack));

async function addProduct() {
  const seller = await addTestSeller(stack);
  const { api, local } = seller;
  const path = `/products/${(await api.get('/products')).data.items[0].id}`;
  return {
    ...seller,
    path,
    read: async () => (await api.get<ProductDetail>(path)).data,
    undercut: () => Object.assign(listingOf(local, SKU), UNDERCUT),
    async monitor(monitored = true) {
      await api.put(`${path}/monitoring`, { monitored });
      await stack.settle();
    },
  };
}

test('a rival who takes the Buy Box raises three alerts within five minutes, once', async () => {
  const product = await addProduct();
  await product.monitor();
  product.undercut();

  await stack.advance(FIVE_MINUTES);
  const { alerts } = await product.read();
  assert.deepEqual(
    alerts
      .map(({ type, market, oldValue, newValue }) => [
        type,
        market,
        oldValue,
        newValue,
      ])
      .toSorted(),
    [
      ['buyBoxLost', 'DE', '29.99', '27.99'],
      ['newSeller', 'DE', '3', '4'],
      ['priceDrop', 'DE', '29.99', '27.99'],
    ],
  );

  await stack.advance(FIVE_MINUTES);
  assert.deepEqual((await product.read()).alerts, alerts);
});

test('switching monitoring on reads the offers at once, and that reading raises nothing', async () => {
  const product = await addProduct();
  await product.monitor();
  await product.monitor(false);
  product.undercut();

  await product.monitor();

  const { offers, alerts } = await product.read();
  assert.deepEqual([offers[0]?.buyBoxPrice, alerts], ['27.99', []]);
});

test('an unmonitored product is read daily and raises nothing', async () => {
  const product = await addProduct();
  await product.monitor();
  await product.monitor(false);
  product.undercut();

  await stack.advance(FIVE_MINUTES);
  assert.equal((await product.read()).offers[0]?.buyBoxPrice, '29.99');

  await stack.advance(DAY);
  const { offers, alerts } = await product.read();
  assert.deepEqual([offers[0]?.buyBoxPrice, alerts], ['27.99', []]);
});

test('a failed entry raises nothing and keeps the last reading to compare with', async () => {
  const product = await addProduct();
  await product.monitor();
  const before = await product.read();
  stack.amazon.twists.set('getListingOffersBatch', (call, usualAnswer) =>
    usualAnswer({ ...call, world: { ...call.world, catalog: {} } }),
  );

  await stack.advance(FIVE_MINUTES);
  const { offers, alerts } = await product.read();
  assert.deepEqual([offers, alerts], [before.offers, []]);

  stack.amazon.twists.clear();
  product.undercut();
  await stack.advance(FIVE_MINUTES);
  assert.equal((await product.read()).alerts.length, 3);
});

test('an alert is unread until it is marked as seen', async () => {
  const product = await addProduct();
  await product.monitor();
  product.undercut();
  await stack.advance(FIVE_MINUTES);
  const [seen] = (await product.read()).alerts;
  assert.equal((await product.read()).unreadAlerts, 3);

  await product.api.post(`${product.path}/alerts/seen`, { ids: [seen?.id] });

  const { unreadAlerts, alerts } = await product.read();
  assert.equal(unreadAlerts, 2);
  assert.deepEqual(
    alerts.map(alert => alert.read),
    [true, false, false],
  );
});

test('a listing that is gone no longer shows the Buy Box as ours', async () => {
  const product = await addProduct();
  assert.equal((await product.read()).offers.length, 4);
  product.local.listings = [];

  await product.sync();

  const { status, stockAvailable, offers } = await product.read();
  assert.deepEqual([status, stockAvailable, offers], ['inactive', 0, []]);
});
