import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import { collect, fakeAmazon } from '../../../dev/testing/sales/fakeAmazon.ts';
import {
  postedItem,
  SALE_AMOUNTS,
  transaction,
  type Amounts,
} from '../../../dev/testing/sales/financeAnswers.ts';
import { fetchPostings, type Posting } from './finances.ts';

const MARCH = { from: new Date('2026-03-01'), to: new Date('2026-03-31') };

function read(...transactions: object[]): Promise<Posting[]> {
  const amazon = fakeAmazon(() => ({ payload: { transactions } }));
  return collect(fetchPostings(amazon, MARCH));
}

function readSale(changes: Amounts): Promise<Posting[]> {
  return read(
    transaction({ items: [postedItem({ ...SALE_AMOUNTS, ...changes })] }),
  );
}

test('one level of the tree of amounts is added, not two', async () => {
  const [posting] = await read(transaction());
  assertFields(posting, {
    kind: 'sale',
    units: 1,
    gross: '29.99',
    vat: '4.79',
    fees: '7.64',
  });
});

test('a sale whose money is held back counts', async () => {
  const [posting] = await read(transaction({ transactionStatus: 'DEFERRED' }));
  assertFields(posting, { gross: '29.99' });
});

test('a sale and the copy made at its release count once', async () => {
  const postings = await read(
    transaction(
      { transactionStatus: 'DEFERRED_RELEASED' },
      { RELEASE_TRANSACTION_ID: 'T2' },
    ),
    transaction({ transactionId: 'T2' }, { DEFERRED_TRANSACTION_ID: 'T1' }),
  );
  assert.deepEqual(
    postings.map(posting => posting.transactionRef),
    ['T1'],
  );
});

test('two identical items both count', async () => {
  const postings = await read(
    transaction({ items: [postedItem(), postedItem()] }),
  );
  assert.deepEqual(
    postings.map(posting => posting.position),
    [0, 1],
  );
});

test('fees are net of their VAT and of a promotion', async () => {
  const [posting] = await readSale({
    AmazonFees: { Commission: { Base: -4.5, Tax: -0.76, Promo: 0.5 } },
  });
  assertFields(posting, { vat: '4.79', fees: '4.00' });
});

test('a fee of an unknown name counts too', async () => {
  const [posting] = await readSale({ PackagingLevy: -0.3 });
  assertFields(posting, { gross: '29.99', fees: '7.94' });
});

test('VAT that Amazon withholds is still VAT, and no fee', async () => {
  const [posting] = await readSale({
    Tax: { OurPriceTax: 4.79, 'MarketplaceFacilitatorVAT-Principal': -4.79 },
  });
  assertFields(posting, { gross: '29.99', vat: '4.79', fees: '7.64' });
});

test('without a tax line the VAT is unknown', async () => {
  const [posting] = await readSale({ ProductCharges: 29.99, Tax: {} });
  assertFields(posting, { gross: '29.99', vat: null });
});

test('shipping adds to the gross and a rebate takes from it', async () => {
  const [posting] = await readSale({
    Shipping: { ShippingPrincipal: 3.35 },
    PromoRebates: { OurPriceDiscount: -4.2 },
    Tax: { OurPriceTax: 4.79, ShippingTax: 0.64, OurPriceTaxDiscount: -0.8 },
  });
  assertFields(posting, { gross: '28.98', itemGross: '24.99', vat: '4.63' });
});

test('a price of an unknown name is not taken for a negative fee', async () => {
  await assert.rejects(
    readSale({ ProductCharges: {}, Sales: 25.2 }),
    /no price in transaction T1/,
  );
});

test('a refund of shipping alone has no units', async () => {
  const items = [postedItem({ Shipping: { ShippingPrincipal: -3.99 } }, null)];
  const [posting] = await read(
    transaction({ transactionType: 'Refund', items }),
  );
  assertFields(posting, {
    kind: 'refund',
    units: 0,
    gross: '-3.99',
    itemGross: '0.00',
  });
});

test('payouts, service fees and other markets are left out', async () => {
  const postings = await read(
    transaction({
      transactionType: 'Transfer',
      items: null,
      relatedIdentifiers: null,
    }),
    transaction({ transactionType: 'ServiceFee' }),
    transaction({ marketplaceDetails: { marketplaceId: 'A1805IZSGTT6HS' } }),
  );
  assert.deepEqual(postings, []);
});

test('a sale without amounts is not booked at 0.00', async () => {
  await assert.rejects(
    read(transaction({ items: [postedItem({})] })),
    /left out the amounts/,
  );
});

test('another currency is not taken for euros', async () => {
  await assert.rejects(
    read(transaction({ totalAmount: { currencyCode: 'SEK' } })),
    /in SEK/,
  );
});
