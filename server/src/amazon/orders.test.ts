import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asyncNoop } from 'es-toolkit';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import { fakeAmazon } from '../../../dev/testing/sales/fakeAmazon.ts';
import {
  euros,
  item,
  order,
  pendingItem,
} from '../../../dev/testing/sales/orderAnswers.ts';
import type { OrderLine } from './orderLine.ts';
import { readChangedOrders } from './orders.ts';

const SINCE = new Date('2026-03-01T00:00:00Z');
const PLAIN = item('29.99', { ITEM: '29.99', TAX: '4.79' });
const FREE = item('0.00', { ITEM: '29.99', TAX: '4.79', DISCOUNT: '29.99' });

async function read(items: object[], details?: object): Promise<OrderLine[]> {
  const amazon = fakeAmazon(() => ({ orders: [order(items, details)] }));
  const lines: OrderLine[] = [];
  await readChangedOrders(amazon, SINCE, async page => {
    lines.push(...page);
  });
  return lines;
}

test('a line total is not multiplied by its quantity again', async () => {
  const [line] = await read([item('59.98', { ITEM: '59.98', TAX: '9.58' }, 2)]);
  assertFields(line, {
    market: 'DE',
    units: 2,
    orderGross: '59.98',
    orderVat: '9.58',
  });
});

test('VAT on top of the item gives the same gross as VAT within it', async () => {
  const [line] = await read([item('29.99', { ITEM: '25.20', TAX: '4.79' })]);
  assertFields(line, { orderGross: '29.99', orderVat: '4.79' });
});

test('shipping with VAT on top counts with that VAT', async () => {
  const [line] = await read([
    item('35.70', { ITEM: '20.00', SHIPPING: '10.00', TAX: '5.70' }),
  ]);
  assertFields(line, { orderGross: '35.70', orderExtras: '11.90' });
});

test('a tax of 0 is unknown VAT', async () => {
  const [line] = await read([item('29.99', { ITEM: '29.99', TAX: '0.00' })]);
  assertFields(line, { orderGross: '29.99', orderVat: null });
});

test('a total that its parts do not explain is no price', async () => {
  const [line] = await read([item('22.35', { ITEM: '29.99', TAX: '4.79' })]);
  assertFields(line, { units: 1, orderGross: null });
});

for (const DISCOUNT of ['5.00', '-5.00']) {
  test(`a discount of ${DISCOUNT} lowers the price and its VAT`, async () => {
    const [line] = await read([
      item('24.99', { ITEM: '29.99', TAX: '4.79', DISCOUNT }),
    ]);
    assertFields(line, { orderGross: '24.99', orderVat: '3.99' });
  });
}

test('a free review copy is a unit without revenue', async () => {
  const [line] = await read([FREE]);
  assertFields(line, { units: 1, orderGross: '0.00', orderVat: null });
});

test('a pending order without a price is not booked at 0.00', async () => {
  const [line] = await read([pendingItem(2)]);
  assertFields(line, { units: 2, orderGross: null });
});

test('a pending order with a unit price counts it for each unit', async () => {
  const [line] = await read([pendingItem(2, euros('29.99'))]);
  assertFields(line, { orderGross: '59.98', orderVat: null });
});

test('a business price counts only once its VAT can be told', async () => {
  const [line] = await read([pendingItem(1, euros('29.99'))], {
    programs: ['AMAZON_BUSINESS'],
  });
  assertFields(line, { isBusiness: true, orderGross: null });
});

for (const fulfillmentStatus of ['CANCELLED', 'UNFULFILLABLE']) {
  test(`an order that is ${fulfillmentStatus} has no units`, async () => {
    const [line] = await read([PLAIN], { fulfillment: { fulfillmentStatus } });
    assertFields(line, { units: 0 });
  });
}

test('a replacement is no sale', async () => {
  const associatedOrders = [{ associationType: 'REPLACEMENT_ORIGINAL_ID' }];
  const [line] = await read([PLAIN], { associatedOrders });
  assertFields(line, { units: 0 });
});

test('lines of one SKU add up, without a cancelled one', async () => {
  const cancelled = item('29.99', { ITEM: '29.99' }, 0);
  const lines = await read([cancelled, PLAIN, PLAIN]);
  assert.equal(lines.length, 1);
  assertFields(lines[0], { units: 2, orderGross: '59.98', orderVat: '9.58' });
});

test('a free line keeps the VAT of the paid one', async () => {
  const [line] = await read([FREE, PLAIN]);
  assertFields(line, { units: 2, orderGross: '29.99', orderVat: '4.79' });
});

test('one line without a price leaves the whole sale without one', async () => {
  const [line] = await read([PLAIN, pendingItem(1)]);
  assertFields(line, { units: 2, orderGross: null });
});

test('a Dutch order is left out, though it is in euros', async () => {
  const salesChannel = {
    channelName: 'AMAZON',
    marketplaceId: 'A1805IZSGTT6HS',
  };
  assert.deepEqual(await read([PLAIN], { salesChannel }), []);
});

test("an order from the seller's own shop is left out", async () => {
  const salesChannel = {
    channelName: 'NON_AMAZON',
    marketplaceId: 'A1PA6795UKMFR9',
  };
  assert.deepEqual(await read([PLAIN], { salesChannel }), []);
});

test('pounds in one of our markets are not taken for euros', async () => {
  const pounds = pendingItem(1, { amount: '29.99', currencyCode: 'GBP' });
  await assert.rejects(read([pounds]), /in GBP, not in euros/);
});

test('an order without a status is not taken for a sale', async () => {
  await assert.rejects(
    read([PLAIN], { fulfillment: null }),
    /left out the status/,
  );
});

test('only FBA orders are asked for, without buyer or recipient', async () => {
  const amazon = fakeAmazon(({ query }) => {
    assertFields(query, {
      fulfilledBy: 'AMAZON',
      includedData: ['PROCEEDS', 'FULFILLMENT'],
    });
    return { orders: [order([PLAIN])] };
  });
  await readChangedOrders(amazon, SINCE, asyncNoop);
});
