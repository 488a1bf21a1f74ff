import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { Notification } from '@margenfox/contract';
import type { AxiosInstance } from 'axios';
import { addListing, addOrder } from '../../../dev/amazon/happenings.ts';
import { listOf, refusalOf } from '../../../dev/testing/api/answers.ts';
import { purchase } from '../../../dev/testing/api/purchases.ts';
import { apiWith, signIn } from '../../../dev/testing/api/users.ts';
import {
  addTestSeller,
  daysAgo,
  SKU,
  startServer,
} from '../../../dev/testing/harness.ts';

const FIVE_MINUTES = 300_000;
const TITLE = 'Kornblum Milchaufschäumer, elektrisch';
const SETTINGS = '/settings/notifications';

const stack = await startServer();
const { api, local, login } = await addTestSeller(stack, seller =>
  addListing(seller, { sku: 'GAUGE', asin: 'B0SAMPLE02' }),
);
const { db } = stack.context;

beforeEach(async () => {
  await stack.settle();
  await db.deleteFrom('notifications').execute();
  await db.deleteFrom('purchases').execute();
  await db
    .updateTable('users')
    .set({ language: 'en', mutedNotifications: [] })
    .execute();
});

async function sell(skus = [SKU]): Promise<void> {
  await stack.settle();
  for (const sku of skus) {
    addOrder(stack.world, local, { sku, at: daysAgo(stack, 0) });
  }
  await stack.advance(FIVE_MINUTES);
}

async function textsOf(
  device: AxiosInstance,
  cursor?: string,
): Promise<string[]> {
  const feed = await listOf<Notification>(device, '/notifications', { cursor });
  return feed
    .filter(({ type }) => type === 'newSale')
    .map(({ title, body }) => `${title}: ${body}`);
}

test('a new sale is announced once, with its profit, and opens its product', async () => {
  const { productId } = (await api.post('/purchases', purchase())).data;
  await sell();
  await stack.advance(FIVE_MINUTES);

  assert.deepEqual(await textsOf(api), [
    `New sale: about €7.56 profit · ${TITLE}`,
  ]);
  const feed = await listOf<Notification>(api, '/notifications');
  assert.equal(
    feed.find(({ type }) => type === 'newSale')?.productId,
    productId,
  );
});

test("a missing purchase price is said, in the user's language", async () => {
  await api.put('/me', { language: 'de' });
  await sell();
  assert.deepEqual(await textsOf(api), [
    `Neuer Verkauf: Gewinn unvollständig: 1 Einheit ohne Einkaufspreis · ${TITLE}`,
  ]);
});

test('a burst of sales arrives as one notification', async () => {
  await api.post('/purchases', purchase());
  await api.post(
    '/purchases',
    purchase({ identifier: 'B0SAMPLE02', unitCostNet: '5.00' }),
  );
  await sell([SKU, SKU, 'GAUGE']);
  assert.deepEqual(await textsOf(api), ['3 new sales: about €19.40 profit']);
});

test('a first import announces nothing, not even a sale of a moment ago', async () => {
  const newcomer = await addTestSeller(stack, seller => {
    addOrder(stack.world, seller, { sku: SKU, at: daysAgo(stack, 3) });
    addOrder(stack.world, seller, { sku: SKU, at: daysAgo(stack, 0) - 1000 });
  });
  const stored = await db
    .selectFrom('notifications')
    .selectAll()
    .where('type', '=', 'newSale')
    .execute();
  assert.equal((await newcomer.api.get('/overview?period=7d')).data.units, 2);
  assert.deepEqual(stored, []);
});

test('a sale while its type is off is never sent, not after switching it on either', async () => {
  await api.put(SETTINGS, { newSale: false });
  await sell();
  await api.put(SETTINGS, { newSale: true });
  await stack.advance(FIVE_MINUTES);
  assert.deepEqual(await textsOf(api), []);
});

test('switching a type off also holds back what the phone has not fetched yet', async () => {
  await sell();
  await api.put(SETTINGS, { newSale: false });
  assert.deepEqual(await textsOf(api), []);
});

test('the feed goes on from its cursor, and starts empty on a new device', async () => {
  await sell();
  const seen = (await listOf<Notification>(api, '/notifications')).at(-1);
  await sell([SKU, SKU]);

  assert.match((await textsOf(api, seen?.id)).join(), /^2 new sales/);
  assert.deepEqual(
    await textsOf(apiWith(stack, await signIn(stack, login))),
    [],
  );
});

test('the toggles belong to the user, and the push token to the device', async () => {
  const tablet = apiWith(stack, await signIn(stack, login));
  await api.put(SETTINGS, { tooLow: false, pushToken: 'phone' });

  const onTablet = (await tablet.put(SETTINGS, { newSale: false })).data;
  const onPhone = (await api.get(SETTINGS)).data;

  assert.deepEqual([onTablet.tooLow, onTablet.pushToken], [false, null]);
  assert.deepEqual([onPhone.newSale, onPhone.pushToken], [false, 'phone']);
});

test('an unknown zone, an offset and an abbreviation without summer time are refused', async () => {
  for (const timeZone of ['Mars/Base', '+02:00', 'CET', '']) {
    assert.equal(
      refusalOf(await api.put(SETTINGS, { timeZone })),
      '422 invalidRequest',
      timeZone,
    );
  }
  assert.equal((await api.put(SETTINGS, { timeZone: 'UTC' })).status, 200);
});
