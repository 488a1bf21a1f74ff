import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { OverviewQuery } from '@margenfox/contract';
import { sql } from 'kysely';
import { DAY } from '../../../dev/amazon/happenings.ts';
import type { ReportOutcome } from '../../../dev/amazon/operations/reports.ts';
import { iso } from '../../../dev/amazon/world.ts';
import {
  addTestSeller,
  daysAgo,
  reset,
  type TestSeller,
} from '../../../dev/testing/harness.ts';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import { ordersReport } from '../../../dev/testing/sales/ordersReport.ts';
import {
  HOUR,
  MINUTE,
  overviewOf,
  sell,
  sellerAccountOf,
  startServerAt,
} from '../../../dev/testing/sales/seller.ts';
import { ALL_ORDERS_REPORT } from '../amazon/reports/allOrders.ts';

const NOW = '2026-11-15T11:00:00Z';
const YEAR: OverviewQuery = {
  period: 'custom',
  from: '2025-11-15',
  to: '2026-11-15',
};

const stack = await startServerAt(NOW);
const { reportTwists } = stack.amazon;
beforeEach(async () => {
  await reset(stack);
  stack.clock.aheadMs = Date.parse(NOW) - Date.now();
});

/** The orders are named after their age in days. */
function addSellerWithHistory(): Promise<TestSeller> {
  return addTestSeller(stack, local => {
    for (const days of [365, 40, 2]) {
      sell(stack, local, days, { id: `order-${days}` });
    }
  });
}

function endReportOf(orderId: string, status: ReportOutcome['status']): void {
  reportTwists.set(ALL_ORDERS_REPORT.type, text =>
    text.includes(orderId) ? { status } : {},
  );
}

/** From now on every report succeeds, and its orders are noted. */
function watchReports(): string[] {
  const orderIds: string[] = [];
  reportTwists.set(ALL_ORDERS_REPORT.type, text => {
    orderIds.push(...(text.match(/order-\d+/g) ?? []));
    return {};
  });
  return orderIds;
}

test('the first import brings a year of sales with their actual fees, newest first', async () => {
  const orderIds = watchReports();

  const seller = await addSellerWithHistory();

  assert.deepEqual(orderIds, ['order-2', 'order-40', 'order-365']);
  assertFields(await overviewOf(seller, YEAR), {
    revenue: '89.97',
    estimatedUnits: 0,
    waitingUnits: 0,
    missingBefore: null,
  });
});

test('an import that has stopped part of the way', async context => {
  endReportOf('order-40', 'FATAL');
  const seller = await addSellerWithHistory();
  const year = await overviewOf(seller, YEAR);
  const week = await overviewOf(seller, { period: '7d' });

  await context.test(
    'marks only a period that begins before what it has reached',
    () => {
      assertFields(year, { revenue: '29.99', missingBefore: '2026-10-17' });
      assertFields(week, { revenue: '29.99', missingBefore: null });
    },
  );
  await context.test('shows the days before that as unknown, not as 0', () => {
    assert.deepEqual(year.days.slice(-31, -29), [
      { date: '2026-10-16', profit: null, incomplete: true },
      { date: '2026-10-17', profit: '0.00', incomplete: false },
    ]);
  });
  await context.test(
    'gives no sum of refunds, since they can be of older sales',
    () => {
      assertFields(week, { refunds: null });
    },
  );
});

test('after a failure the import goes on where it stopped', async () => {
  endReportOf('order-40', 'FATAL');
  const seller = await addSellerWithHistory();
  assertFields(await sellerAccountOf(seller), { syncState: 'error' });

  const orderIds = watchReports();
  await stack.advance(MINUTE);

  assert.deepEqual(orderIds, ['order-40', 'order-365']);
  assertFields(await sellerAccountOf(seller), { syncState: 'ok' });
  assertFields(await overviewOf(seller, YEAR), {
    units: 3,
    missingBefore: null,
  });
});

test('a cancelled report leaves a marked gap until it is read an hour later', async () => {
  endReportOf('order-40', 'CANCELLED');
  const seller = await addSellerWithHistory();
  assertFields(await overviewOf(seller, YEAR), {
    units: 2,
    missingBefore: '2026-10-17',
  });

  reportTwists.clear();
  await stack.advance(HOUR);

  assertFields(await overviewOf(seller, YEAR), {
    units: 3,
    missingBefore: null,
  });
});

test('a report counts as empty once it is cancelled twice, a day apart', async () => {
  endReportOf('order-40', 'CANCELLED');
  const seller = await addSellerWithHistory();

  await stack.advance(23 * HOUR);
  assertFields(await sellerAccountOf(seller), { syncState: 'syncing' });

  await stack.advance(HOUR);
  assertFields(await sellerAccountOf(seller), { syncState: 'ok' });
});

test('a cancelled report never counts as empty where a sale is known', async () => {
  endReportOf('polled', 'CANCELLED');
  const seller = await addTestSeller(stack, local =>
    sell(stack, local, 0.1, { id: 'polled' }),
  );

  await stack.advance(2 * DAY);

  assertFields(await sellerAccountOf(seller), { syncState: 'syncing' });
});

test("a buyer's address in the report reaches no table and no log", async () => {
  const { db } = stack.context;
  const text = ordersReport({
    'purchase-date': iso(daysAgo(stack, 2)),
    'ship-city': 'Buxtehude',
  });
  reportTwists.set(ALL_ORDERS_REPORT.type, () => ({ text }));

  await addTestSeller(stack);

  const { rows } =
    await sql`select schema_to_xml('public', false, false, '')`.execute(db);
  const everything = JSON.stringify([rows, stack.logLines]);
  assert.ok(everything.includes('302-0000001-0000001'));
  assert.ok(!everything.includes('Buxtehude'));
});
