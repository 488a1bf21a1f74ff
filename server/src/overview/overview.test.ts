import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { MissingCost, Page } from '@margenfox/contract';
import { addRefundedOrder } from '../../../dev/amazon/happenings.ts';
import {
  addTestSeller,
  ASIN,
  daysAgo,
  SKU,
} from '../../../dev/testing/harness.ts';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import {
  buy,
  overviewOf,
  startServerAt,
} from '../../../dev/testing/sales/seller.ts';
import {
  clearSalesAndPurchases,
  orderLine,
  storeSale,
} from '../../../dev/testing/sales/storedSale.ts';
import type { OrderLine } from '../amazon/orderLine.ts';

const stack = await startServerAt('2026-11-15T11:00:00Z');
const { db } = stack.context;
const seller = await addTestSeller(stack);
beforeEach(() => clearSalesAndPurchases(db));

/** Unless said otherwise it leaves 14.00 after VAT and fees. */
function soldOn(
  day: string,
  details?: Partial<OrderLine>,
  fees: string | null = '6.00',
): Promise<void> {
  const line = orderLine({ soldAt: new Date(`${day}T09:00:00Z`), ...details });
  return storeSale(db, seller.sellerId, line, fees);
}

async function missingCosts(identifier?: string): Promise<unknown[]> {
  const { data } = await seller.api.get<Page<MissingCost>>('/missing-costs', {
    params: { identifier },
  });
  return data.items.map(item => [item.asin, item.units, item.firstSoldOn]);
}

test('a period without sales has a profit of 0, and no margin or ROI', async () => {
  assertFields(await overviewOf(seller), {
    revenue: '0.00',
    profit: '0.00',
    margin: null,
    roi: null,
    units: 0,
  });
});

test('revenue is gross, while the margin is of the net', async () => {
  await buy(seller);
  await soldOn('2026-11-15');

  assertFields(await overviewOf(seller), {
    revenue: '23.80',
    profit: '4.00',
    margin: '20.00',
    roi: '40.00',
  });
});

test('each period counts the sales of its own days', async () => {
  for (const day of [
    '11-15',
    '11-14',
    '11-09',
    '11-08',
    '11-01',
    '10-31',
    '10-17',
    '10-16',
  ]) {
    await soldOn(`2026-${day}`);
  }

  assertFields(await overviewOf(seller, { period: 'today' }), { units: 1 });
  assertFields(await overviewOf(seller, { period: '7d' }), { units: 3 });
  assertFields(await overviewOf(seller, { period: 'month' }), { units: 5 });
  assertFields(await overviewOf(seller, { period: '30d' }), { units: 7 });
});

test('a market shows its own sales, at its own VAT rate', async () => {
  await buy(seller);
  await soldOn('2026-11-14');
  await soldOn('2026-11-14', { market: 'IT', orderGross: '36.60' });

  assertFields(await overviewOf(seller, { market: 'IT' }), {
    revenue: '36.60',
    profit: '14.00',
  });
  assertFields(await overviewOf(seller), { revenue: '60.40', profit: '18.00' });
});

test('without any purchase the profit is unknown, not 0', async () => {
  await soldOn('2026-11-14');

  assertFields(await overviewOf(seller), {
    revenue: '23.80',
    profit: null,
    margin: null,
    uncostedUnits: 1,
  });
});

test('a cost of 0 is a known cost', async () => {
  await soldOn('2026-11-14');
  await buy(seller, { unitCostNet: '0' });

  assertFields(await overviewOf(seller), {
    profit: '14.00',
    roi: null,
    uncostedUnits: 0,
  });
});

test('uncosted units stay out of profit, margin and ROI', async () => {
  await soldOn('2026-11-13');
  await soldOn('2026-11-14');
  await buy(seller, { date: '2026-11-14' });

  assertFields(await overviewOf(seller), {
    revenue: '47.60',
    profit: '4.00',
    margin: '20.00',
    roi: '40.00',
    coveredUnits: 1,
    uncostedUnits: 1,
  });
});

test('units that wait for a price or for fees stay out of profit, margin and ROI', async () => {
  await buy(seller);
  await soldOn('2026-11-14');
  await soldOn('2026-11-14', {}, null);
  await soldOn('2026-11-14', { orderGross: null }, null);

  assertFields(await overviewOf(seller), {
    revenue: '47.60',
    profit: '4.00',
    margin: '20.00',
    roi: '40.00',
    units: 3,
    waitingUnits: 2,
    estimatedUnits: 0,
  });
});

test('revenue is unknown while no sale has a price', async () => {
  await soldOn('2026-11-14', { orderGross: null }, null);

  assertFields(await overviewOf(seller), { revenue: null, units: 1 });
});

test('the chart tells unknown, quiet, partly known and losing days apart', async () => {
  await buy(seller, { date: '2026-11-13' });
  await soldOn('2026-11-12');
  await soldOn('2026-11-14');
  await soldOn('2026-11-14', {}, null);
  await soldOn('2026-11-15', { orderGross: '11.90' });

  assert.deepEqual((await overviewOf(seller)).days.slice(-4), [
    { date: '2026-11-12', profit: null, incomplete: true },
    { date: '2026-11-13', profit: '0.00', incomplete: false },
    { date: '2026-11-14', profit: '4.00', incomplete: true },
    { date: '2026-11-15', profit: '-6.00', incomplete: false },
  ]);
});

test('a refund counts on its own day and in its own market, beside the profit', async () => {
  const refunded = await addTestSeller(stack, local => {
    addRefundedOrder(stack.world, local, daysAgo(stack, 2), { sku: SKU });
  });
  await buy(refunded);

  assertFields(await overviewOf(refunded), {
    profit: '7.56',
    refunds: '29.99',
  });
  assertFields(await overviewOf(refunded, { period: '7d' }), {
    units: 0,
    refunds: '29.99',
  });
  assertFields(await overviewOf(refunded, { period: 'today' }), {
    refunds: '0.00',
  });
  assertFields(await overviewOf(refunded, { market: 'FR' }), {
    refunds: '0.00',
  });
  assertFields(await overviewOf(seller), { units: 0, refunds: '0.00' });
});

test('Missing Costs lists the uncosted units of each product, most first', async () => {
  await soldOn('2026-11-10', { units: 2 });
  await soldOn('2026-03-01', { sku: 'SECOND-SKU' });
  await soldOn('2026-11-14', { units: 9 });
  await soldOn('2026-11-11', { asin: 'B0SAMPLE02', units: 10 });
  await soldOn('2026-11-12', { asin: 'B0SAMPLE03' });
  await buy(seller, { date: '2026-11-14' });

  assert.deepEqual(await missingCosts(), [
    ['B0SAMPLE02', 10, '2026-11-11'],
    [ASIN, 3, '2026-03-01'],
    ['B0SAMPLE03', 1, '2026-11-12'],
  ]);
  assert.deepEqual(await missingCosts(ASIN), [[ASIN, 3, '2026-03-01']]);
});
