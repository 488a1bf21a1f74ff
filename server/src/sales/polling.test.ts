import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { range } from 'es-toolkit';
import { AmazonRefusal } from '../../../dev/amazon/call.ts';
import { DAY } from '../../../dev/amazon/happenings.ts';
import { iso } from '../../../dev/amazon/world.ts';
import {
  addTestSeller,
  daysAgo,
  reset,
  startServer,
} from '../../../dev/testing/harness.ts';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import {
  buy,
  HOUR,
  MINUTE,
  overviewOf,
  sell,
  sellerAccountOf,
  storedSales,
} from '../../../dev/testing/sales/seller.ts';

const stack = await startServer();
const { twists } = stack.amazon;
beforeEach(() => reset(stack));

test('a new order is in the figures after five minutes, with estimated fees', async () => {
  const seller = await addTestSeller(stack);
  await buy(seller);
  sell(stack, seller.local, 0);

  await stack.advance(5 * MINUTE);

  assertFields(await overviewOf(seller), {
    revenue: '29.99',
    profit: '7.56',
    estimatedUnits: 1,
  });
});

test('orders on several pages each get the estimate for their own price', async () => {
  const seller = await addTestSeller(stack);
  await buy(seller);
  for (const step of range(105)) {
    sell(stack, seller.local, 0, {
      market: 'FR',
      unitPrice: `${30 + (step % 21) * 6}.00`,
    });
  }

  await stack.advance(5 * MINUTE);

  // 7875.00 net, less 1417.50 referral, 105 × 7.10 cross-border fulfilment and 1050.00 cost.
  assertFields(await overviewOf(seller), {
    revenue: '9450.00',
    profit: '4662.00',
    estimatedUnits: 105,
  });
});

test('a posting that Amazon lists two days late replaces the estimate', async () => {
  const seller = await addTestSeller(stack);
  twists.set('listTransactions', () => ({ payload: { transactions: [] } }));
  sell(stack, seller.local, 0);
  await stack.advance(3 * DAY);
  assertFields(await overviewOf(seller), { estimatedUnits: 1 });

  twists.clear();
  await stack.advance(HOUR);

  assertFields(await overviewOf(seller), {
    units: 1,
    estimatedUnits: 0,
    waitingUnits: 0,
  });
});

test('an order that is cancelled later leaves the figures', async () => {
  const seller = await addTestSeller(stack);
  const order = sell(stack, seller.local, 0);
  await stack.advance(HOUR);
  assertFields(await overviewOf(seller), { units: 1 });

  order.cancelled = true;
  order.updatedAt = daysAgo(stack, 0);
  await stack.advance(5 * MINUTE);

  assertFields(await overviewOf(seller), { revenue: '0.00', units: 0 });
});

test('the next poll starts where Amazon says the last one ended', async () => {
  const seller = await addTestSeller(stack);
  const order = sell(stack, seller.local, 0);
  twists.set('searchOrders', () => ({
    orders: [],
    lastUpdatedBefore: iso(order.updatedAt),
  }));
  await stack.advance(HOUR);

  twists.clear();
  await stack.advance(5 * MINUTE);

  assertFields(await overviewOf(seller), { units: 1 });
});

test('reading everything a second time changes nothing', async () => {
  const seller = await addTestSeller(stack, local => {
    sell(stack, local, 0.1);
    sell(stack, local, 2, { units: 2 });
    const { id, sku } = sell(stack, local, 40);
    local.refunds.push({ orderId: id, sku, units: 1, at: daysAgo(stack, 1) });
  });
  await buy(seller);
  const before = await storedSales(stack);

  await stack.context.db.deleteFrom('reportReads').execute();
  await seller.sync();

  assert.deepEqual(await storedSales(stack), before);
  assertFields(await overviewOf(seller), {
    revenue: '89.97',
    refunds: '29.99',
  });
  assertFields(await sellerAccountOf(seller), { syncState: 'ok' });
});

test('an unreadable answer is logged, shows as an error and leaves the sales whole', async () => {
  const seller = await addTestSeller(stack, local => sell(stack, local, 2));
  const before = await storedSales(stack);
  twists.set('listTransactions', () => ({
    payload: { transactions: [{ postedDate: 'soon' }] },
  }));

  await stack.advance(HOUR);

  assert.match(
    stack.logLines.join(''),
    /listTransactions cannot be read.*postedDate/,
  );
  assertFields(await sellerAccountOf(seller), { syncState: 'error' });
  assert.deepEqual(await storedSales(stack), before);
});

test('after ten days of failures the sync catches up on all it missed', async () => {
  const seller = await addTestSeller(stack);
  sell(stack, seller.local, 0);
  twists.set('searchOrders', () => ({ orders: 'none' }));
  twists.set('listTransactions', () => {
    throw new AmazonRefusal(500, 'InternalFailure');
  });
  await stack.advance(10 * DAY);
  assertFields(await sellerAccountOf(seller), { syncState: 'error' });

  twists.clear();
  await stack.advance(5 * MINUTE);

  assertFields(await sellerAccountOf(seller), { syncState: 'ok' });
  assertFields(await overviewOf(seller), {
    revenue: '29.99',
    estimatedUnits: 0,
    waitingUnits: 0,
  });
});

test('a failing poll is not repeated faster than Amazon grants calls', async () => {
  await addTestSeller(stack);
  let polls = 0;
  twists.set('searchOrders', () => {
    polls += 1;
    return {};
  });

  await stack.advance(5 * MINUTE);
  await stack.advance(2 * MINUTE);

  assert.equal(polls, 1);
});
