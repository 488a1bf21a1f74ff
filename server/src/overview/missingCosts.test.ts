import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { MissingCost, Page } from '@margenfox/contract';
import { addTestSeller, startServer } from '../../../dev/testing/harness.ts';
import { buy } from '../../../dev/testing/sales/seller.ts';
import {
  clearSalesAndPurchases,
  orderLine,
  storeSale,
} from '../../../dev/testing/sales/storedSale.ts';

const stack = await startServer();
const { db } = stack.context;
const seller = await addTestSeller(stack);

/** The same order again is a change to it. */
function order(orderRef: string, units: number): Promise<void> {
  const line = orderLine({ orderRef, units, updatedAt: new Date() });
  return storeSale(db, seller.sellerId, line, null);
}

async function uncostedUnits(): Promise<number[]> {
  const { data } = await seller.api.get<Page<MissingCost>>('/missing-costs');
  return data.items.map(item => item.units);
}

beforeEach(async () => {
  await clearSalesAndPurchases(db);
  await order('first', 2);
  await order('second', 3);
});

test('a changed order counts with its new units alone', async () => {
  await order('first', 1);
  assert.deepEqual(await uncostedUnits(), [4]);
});

test('a cancelled order no longer counts', async () => {
  await order('third', 4);
  await order('third', 0);
  assert.deepEqual(await uncostedUnits(), [5]);
});

test('deleting the only purchase brings its units back', async () => {
  await buy(seller, { id: 'only-purchase' });
  assert.deepEqual(await uncostedUnits(), []);

  await seller.api.delete('/purchases/only-purchase');
  assert.deepEqual(await uncostedUnits(), [5]);
});

test('a seller with uncosted units can be deleted, and leaves no count', async () => {
  const { sellerId } = await addTestSeller(stack);
  await storeSale(db, sellerId, orderLine({}), null);

  await db.deleteFrom('sellers').where('id', '=', sellerId).execute();

  assert.deepEqual(
    await db.selectFrom('uncostedUnits').select('units').execute(),
    [{ units: 5 }],
  );
});
