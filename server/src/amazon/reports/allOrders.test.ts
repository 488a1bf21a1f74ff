import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { assertFields } from '../../../../dev/testing/sales/assertFields.ts';
import {
  ordersReport,
  type ReportRow,
} from '../../../../dev/testing/sales/ordersReport.ts';
import type { OrderLine } from '../orderLine.ts';
import { ALL_ORDERS_REPORT } from './allOrders.ts';
import { readTable } from './table.ts';

function read(...rows: ReportRow[]): Promise<OrderLine[]> {
  return readTable(ALL_ORDERS_REPORT, Readable.from([ordersReport(...rows)]));
}

test('a row becomes an order line with nothing of its buyer', async () => {
  assert.deepEqual(await read({}), [
    {
      orderRef: '302-0000001-0000001',
      sku: 'FROTHER',
      asin: 'B0SAMPLE01',
      title: 'Milchaufschäumer',
      market: 'DE',
      soldAt: new Date('2026-03-02T10:15:00Z'),
      updatedAt: new Date('2026-03-03T08:00:00Z'),
      units: 1,
      isBusiness: false,
      orderGross: '29.99',
      orderVat: '4.79',
      orderExtras: '0.00',
    },
  ]);
});

test('the item price is for all units of the line', async () => {
  const [line] = await read({ quantity: '3', 'item-price': '89.97' });
  assertFields(line, { units: 3, orderGross: '89.97' });
});

test('a tax that is empty or 0 is unknown VAT', async () => {
  const lines = await read({ 'item-tax': '' }, { 'item-tax': '0.00' });
  assert.deepEqual(
    lines.map(line => line.orderVat),
    [null, null],
  );
});

test('decimal commas and points can stand in one report', async () => {
  const lines = await read(
    { 'item-price': '1141,18' },
    { 'item-price': '5,05' },
    { 'item-price': '5.05' },
  );
  assert.deepEqual(
    lines.map(line => line.orderGross),
    ['1141.18', '5.05', '5.05'],
  );
});

test('shipping and gift wrap add to the gross, and discounts of either sign take from it', async () => {
  const [line] = await read({
    'shipping-price': '3.99',
    'gift-wrap-price': '2.00',
    'item-promotion-discount': '5.00',
    'ship-promotion-discount': '-1.00',
  });
  assertFields(line, { orderGross: '29.98', orderExtras: '4.99' });
});

test('a pending order without a price is not booked at 0.00', async () => {
  const [line] = await read({
    'order-status': 'Pending',
    currency: '',
    'item-price': '',
    'item-tax': '',
  });
  assertFields(line, { units: 1, orderGross: null });
});

test('a cancelled order or item has no units, whatever its quantity says', async () => {
  const lines = await read(
    { 'order-status': 'Cancelled' },
    { 'item-status': 'Cancelled', quantity: '0' },
    { 'order-status': 'Cancelled', quantity: '' },
  );
  assert.deepEqual(
    lines.map(line => line.units),
    [0, 0, 0],
  );
});

test('a pending line without units is not taken for a cancellation', async () => {
  assert.deepEqual(
    await read({ 'order-status': 'Pending', quantity: '0' }),
    [],
  );
});

test('a sale without a quantity fails the report', async () => {
  await assert.rejects(
    read({ quantity: '' }),
    /a quantity in order 302-0000001-0000001/,
  );
});

test('a business order is marked as one', async () => {
  const [line] = await read({ 'is-business-order': 'TRUE' });
  assertFields(line, { isBusiness: true });
});

test('other markets, other shops and orders that the seller ships are left out', async () => {
  const lines = await read(
    { 'sales-channel': 'Amazon.nl' },
    { 'sales-channel': 'Amazon.com.be' },
    { 'sales-channel': 'Amazon.co.uk', currency: 'GBP' },
    { 'sales-channel': 'Non-Amazon', asin: '' },
    { 'fulfillment-channel': 'Merchant' },
  );
  assert.deepEqual(lines, []);
});

test('euros from an unknown sales channel fail the report', async () => {
  await assert.rejects(
    read({ 'sales-channel': 'Amazon Deutschland' }),
    /unknown sales channel "amazon deutschland"/,
  );
});

test('an unknown fulfilment channel fails the report', async () => {
  await assert.rejects(
    read({ 'fulfillment-channel': 'Versand durch Amazon' }),
    /fulfillment-channel/,
  );
});

test('pounds in one of our markets fail the report', async () => {
  await assert.rejects(read({ currency: 'GBP' }), /in GBP, not in euros/);
});
