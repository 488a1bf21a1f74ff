import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addOrder } from '../../../dev/amazon/happenings.ts';
import {
  addTestSeller,
  daysAgo,
  reset,
  SKU,
  startServer,
} from '../../../dev/testing/harness.ts';

const FIVE_MINUTES = 300_000;

const stack = await startServer();
beforeEach(() => reset(stack));

test('a new order is in the figures after five minutes', async () => {
  const { api, local } = await addTestSeller(stack);
  addOrder(stack.world, local, { sku: SKU, at: daysAgo(stack, 0) });

  await stack.advance(FIVE_MINUTES);

  assert.equal((await api.get('/overview')).data.revenue, '29.99');
});
