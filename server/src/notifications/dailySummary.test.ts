import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { Notification } from '@margenfox/contract';
import type { AxiosInstance } from 'axios';
import { AmazonRefusal } from '../../../dev/amazon/call.ts';
import { addOrder } from '../../../dev/amazon/happenings.ts';
import { listOf } from '../../../dev/testing/api/answers.ts';
import { purchase } from '../../../dev/testing/api/purchases.ts';
import {
  addTestSeller,
  daysAgo,
  reset,
  SKU,
  startServer,
} from '../../../dev/testing/harness.ts';
import { createServer } from '../server.ts';
import { dailySummaryRoutine } from './dailySummary.ts';

const SETTINGS = '/settings/notifications';
const NO_SALES_ON_10TH = 'Your day: 10 June 2030: No sales.';
const NO_SALES_ON_11TH = 'Your day: 11 June 2030: No sales.';

const stack = await startServer();

/** A day of June 2030 and a time in Berlin, such as '10T22:00'. */
function june(dayAndTime: string): number {
  return Date.parse(`2030-06-${dayAndTime}+02:00`);
}

beforeEach(async () => {
  await reset(stack);
  stack.clock.aheadMs = june('10T12:00') - Date.now();
});

function advanceTo(dayAndTime: string): Promise<void> {
  return stack.advance(june(dayAndTime) - daysAgo(stack, 0));
}

async function summariesOf(api: AxiosInstance): Promise<string[]> {
  const feed = await listOf<Notification>(api, '/notifications');
  return feed
    .filter(({ type }) => type === 'dailySummary')
    .map(({ title, body }) => `${title}: ${body}`);
}

test('with two workers the summary goes out from 22:00, once a day', async t => {
  const second = await createServer({
    ...stack.context,
    port: 0,
    orderMail: null,
  });
  await second.start();
  t.after(() => second.stop());
  const { api } = await addTestSeller(stack);

  await advanceTo('10T21:50');
  assert.deepEqual(await summariesOf(api), []);
  await advanceTo('10T22:00');
  assert.deepEqual(await summariesOf(api), [NO_SALES_ON_10TH]);
  await advanceTo('11T21:50');
  await advanceTo('11T22:00');
  assert.deepEqual(await summariesOf(api), [
    NO_SALES_ON_10TH,
    NO_SALES_ON_11TH,
  ]);
});

test('two runs at once, as after a lost lease, send one summary', async () => {
  const { api, sellerId } = await addTestSeller(stack);
  await advanceTo('10T21:50');
  const atTen = {
    ...stack.context,
    clock: { now: () => new Date(june('10T22:00')) },
  };

  await Promise.all([
    dailySummaryRoutine.run(atTen, sellerId),
    dailySummaryRoutine.run(atTen, sellerId),
  ]);

  assert.deepEqual(await summariesOf(api), [NO_SALES_ON_10TH]);
});

test("after an outage over 22:00 it goes out once, with that day's sales alone", async () => {
  const { api, local } = await addTestSeller(stack);
  await api.post('/purchases', purchase());
  await stack.settle();
  addOrder(stack.world, local, { sku: SKU, units: 2, at: june('10T20:00') });
  addOrder(stack.world, local, { sku: SKU, at: june('11T00:30') });

  await advanceTo('11T03:00');
  await advanceTo('11T04:00');

  assert.deepEqual(await summariesOf(api), [
    'Your day: 10 June 2030: 2 units · €59.98 revenue · about €15.12 profit',
  ]);
});

test('a broken sync is said, and does not read as no sales', async () => {
  const { api } = await addTestSeller(stack);
  stack.amazon.twists.set('searchOrders', () => {
    throw new AmazonRefusal(500, 'InternalFailure');
  });

  await advanceTo('10T22:00');
  await advanceTo('10T22:10');

  assert.deepEqual(await summariesOf(api), [
    'Your day: 10 June 2030: The sync with Amazon is behind, so there are no figures.',
  ]);
});

test('moving west after the summary brings no second one that day', async () => {
  const { api } = await addTestSeller(stack);
  await advanceTo('10T22:00');
  await api.put(SETTINGS, { timeZone: 'Atlantic/Canary' });

  await advanceTo('10T23:10');
  await advanceTo('11T22:10');
  assert.deepEqual(await summariesOf(api), [NO_SALES_ON_10TH]);

  await advanceTo('11T23:00');
  assert.deepEqual(await summariesOf(api), [
    NO_SALES_ON_10TH,
    NO_SALES_ON_11TH,
  ]);
});

test('moving east past 22:00 brings the summary at once, and not again', async () => {
  const { api } = await addTestSeller(stack);
  await advanceTo('10T21:30');
  await api.put(SETTINGS, { timeZone: 'Europe/Athens' });
  await stack.settle();
  assert.deepEqual(await summariesOf(api), [NO_SALES_ON_10TH]);

  await advanceTo('10T22:10');
  assert.deepEqual(await summariesOf(api), [NO_SALES_ON_10TH]);
});

test('a summary that was off at 22:00 is not made up for', async () => {
  const { api } = await addTestSeller(stack);
  await api.put(SETTINGS, { dailySummary: false });
  await advanceTo('10T22:00');
  await api.put(SETTINGS, { dailySummary: true });
  await advanceTo('10T22:30');
  assert.deepEqual(await summariesOf(api), []);
});

test('a new account gets no summary of the evening before it', async () => {
  await addTestSeller(stack);
  assert.deepEqual(
    await stack.context.db.selectFrom('notifications').selectAll().execute(),
    [],
  );
});
