import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addOrder, DAY } from '../../../dev/amazon/happenings.ts';
import {
  addTestSeller,
  ASIN,
  daysAgo,
  SKU,
  startServer,
} from '../../../dev/testing/harness.ts';

const stack = await startServer();

test('once most units sell in France, an unposted German sale is estimated at the cross-border fee', async () => {
  const { api, local } = await addTestSeller(stack, seller =>
    addOrder(stack.world, seller, {
      sku: SKU,
      at: daysAgo(stack, 1),
      postedAt: Infinity,
    }),
  );
  await api.post('/purchases', {
    identifier: ASIN,
    quantity: 1,
    unitCostNet: '10.00',
    vatRate: '0.19',
    date: '2020-01-01',
  });
  addOrder(stack.world, local, {
    sku: SKU,
    market: 'FR',
    units: 5,
    at: daysAgo(stack, 0),
  });

  await stack.advance(DAY / 2);
  await stack.advance(DAY);

  assert.equal((await api.get('/overview?market=DE')).data.profit, '6.30');
});
