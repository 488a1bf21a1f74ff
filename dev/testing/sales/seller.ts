import assert from 'node:assert/strict';
import type {
  NewPurchase,
  Overview,
  OverviewQuery,
  SellerAccount,
  User,
} from '@margenfox/contract';
import { addOrder } from '../../amazon/happenings.ts';
import { found, type LocalSeller, type Order } from '../../amazon/world.ts';
import { createClock } from '../../server/clock.ts';
import {
  ASIN,
  daysAgo,
  SKU,
  startServer,
  type TestSeller,
} from '../harness.ts';
import type { TestStack } from '../testStack.ts';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** Its clock starts at that time, whatever the real date is. */
export function startServerAt(time: string): Promise<TestStack> {
  return startServer({ clock: createClock(Date.parse(time) - Date.now()) });
}

/** An order of the test product at the local Amazon, that many days ago. */
export function sell(
  stack: TestStack,
  local: LocalSeller,
  days: number,
  details?: Partial<Order>,
): Order {
  return addOrder(stack.world, local, {
    sku: SKU,
    at: daysAgo(stack, days),
    ...details,
  });
}

/** Unless said otherwise: the test product for 10.00, before any sale. */
export function purchaseOf(
  details?: Partial<NewPurchase>,
): Partial<NewPurchase> {
  return {
    identifier: ASIN,
    quantity: 10,
    unitCostNet: '10.00',
    vatRate: '0.19',
    date: '2020-01-01',
    ...details,
  };
}

export async function buy(
  { api }: TestSeller,
  details?: Partial<NewPurchase>,
): Promise<void> {
  const { data } = await api.post('/purchases', purchaseOf(details));
  assert.equal(data.matchState, 'matched');
}

export async function overviewOf(
  { api }: TestSeller,
  params?: Partial<OverviewQuery>,
): Promise<Overview> {
  const { status, data } = await api.get<Overview>('/overview', { params });
  assert.equal(status, 200);
  return data;
}

export async function sellerAccountOf({
  api,
}: TestSeller): Promise<SellerAccount> {
  const { data } = await api.get<User>('/me');
  return found(data.sellerAccount, 'seller account');
}

/** Every stored sale and posting, for telling whether anything changed. */
export function storedSales({ context: { db } }: TestStack): Promise<unknown> {
  return Promise.all([
    db
      .selectFrom('sales')
      .selectAll()
      .orderBy('orderRef')
      .orderBy('sku')
      .execute(),
    db
      .selectFrom('postings')
      .selectAll()
      .orderBy('transactionRef')
      .orderBy('position')
      .execute(),
  ]);
}
