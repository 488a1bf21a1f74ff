import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  makeMail,
  ORDER_TABLE,
  orderMarkup,
} from '../../../../dev/testing/documents/mail.ts';
import { gapOf, linesOf } from '../../../../dev/testing/documents/summary.ts';
import type { PurchaseDocument } from '../document.ts';
import { readMail } from '../readMail.ts';

const ORDER = {
  merchant: { name: 'Teehaus' },
  orderNumber: 881,
  priceCurrency: 'EUR',
  price: '29.75',
  acceptedOffer: {
    itemOffered: { name: 'Teekanne', gtin13: '4006381333931' },
    price: '11.90',
    eligibleQuantity: { value: 2 },
  },
};

async function read(body: { html: string }): Promise<PurchaseDocument> {
  return readMail(await makeMail(body));
}

test('order markup gives the full price, since it names no VAT', async () => {
  const document = await read({ html: orderMarkup(ORDER) });
  assert.equal(document.supplier, 'Teehaus');
  assert.deepEqual(linesOf(document), ['2 | Teekanne | 23.80 | null']);
  assert.equal(gapOf(document), '5.95');
});

test('a table of the same items adds its VAT to the markup', async () => {
  const document = await read({ html: orderMarkup(ORDER) + ORDER_TABLE });
  assert.deepEqual(linesOf(document), ['2 | Teekanne | 20.00 | 0.19']);
  assert.equal(document.lines[0]?.ean, '4006381333931');
});

test('order markup is read from microdata too', async () => {
  const html = `<div itemscope itemtype="http://schema.org/Order">
    <meta itemprop="priceCurrency" content="EUR">
    <div itemprop="acceptedOffer" itemscope>
      <div itemprop="itemOffered" itemscope><meta itemprop="name" content="Teekanne"></div>
      <meta itemprop="price" content="11.90">
    </div>
  </div>`;
  assert.deepEqual(linesOf(await read({ html })), [
    '1 | Teekanne | 11.90 | null',
  ]);
});

test('empty markup leaves the table to be read', async () => {
  const empty = {
    ...ORDER,
    acceptedOffer: [{ itemOffered: { name: '' }, price: '' }],
  };
  assert.deepEqual(
    linesOf(await read({ html: orderMarkup(empty) + ORDER_TABLE })),
    ['2 | Teekanne | 20.00 | 0.19'],
  );
});

test('markup in dollars is refused', async () => {
  const html = orderMarkup({ ...ORDER, priceCurrency: 'USD' });
  await assert.rejects(read({ html }), { failure: 'otherCurrency' });
});
