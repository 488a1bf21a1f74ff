import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addTestSeller, startServer } from '../../../dev/testing/harness.ts';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import { orderLine } from '../../../dev/testing/sales/storedSale.ts';
import { UNPRICED, type OrderLine } from '../amazon/orderLine.ts';
import { feeEstimatesRoutine } from './feeEstimates.ts';
import { storeOrderLines } from './store.ts';
import type { Sale } from './writeSales.ts';

const OLDER = { updatedAt: new Date('2026-03-03T08:00:00Z') };
const NEWER = { updatedAt: new Date('2026-03-03T09:00:00Z') };

const stack = await startServer();
const { db } = stack.context;
const { sellerId } = await addTestSeller(stack);

/** What is stored after these versions of one order have arrived in turn. */
async function saleAfter(
  ...versions: Partial<OrderLine>[]
): Promise<Sale | undefined> {
  const orderRef = randomUUID();
  for (const version of versions) {
    await storeOrderLines(
      db,
      sellerId,
      [orderLine({ orderRef, ...version })],
      null,
    );
    await feeEstimatesRoutine.run(stack.context, sellerId);
  }
  return db
    .selectFrom('sales')
    .selectAll()
    .where('orderRef', '=', orderRef)
    .executeTakeFirst();
}

test('an older version of an order does not replace a newer one', async () => {
  assertFields(
    await saleAfter(NEWER, { ...OLDER, units: 2, orderGross: '47.60' }),
    { units: 1 },
  );
});

test('an older version does not bring a cancelled sale back', async () => {
  assert.equal(await saleAfter({ ...NEWER, units: 0 }, OLDER), undefined);
});

test('of two equally old versions the one with a price counts', async () => {
  assertFields(await saleAfter(UNPRICED, {}, UNPRICED), {
    orderGross: '23.80',
  });
});

test('a new price gets a new estimate', async () => {
  const sale = await saleAfter(OLDER, { ...NEWER, orderGross: '100.00' });
  assertFields(sale, { unitFeeEstimate: '18.14' });
});

test('an estimate is for the price of one unit, without shipping', async () => {
  const sale = await saleAfter({
    units: 2,
    orderGross: '43.99',
    orderExtras: '3.99',
  });
  assertFields(sale, { unitFeeEstimate: '6.14' });
});

test('fees that Amazon cannot estimate stay unknown and are not asked for again at once', async () => {
  assertFields(await saleAfter({ asin: 'B0UNKNOWN1' }), { fees: null });
  assert.equal(
    await feeEstimatesRoutine.run(stack.context, sellerId),
    undefined,
  );
});
