import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { FeeQuote } from '@margenfox/contract';
import { AmazonRefusal, type Call } from '../../../dev/amazon/call.ts';
import { entryOf } from '../../../dev/amazon/world.ts';
import { newWorld } from '../../../dev/demo/catalog.ts';
import samples from '../../../dev/samples.json' with { type: 'json' };
import { refusalOf } from '../../../dev/testing/api/answers.ts';
import {
  addTestSeller,
  ASIN,
  startServer,
} from '../../../dev/testing/harness.ts';

const HOUR = 3_600_000;
const OPERATIONS = [
  'searchCatalogItems',
  'getItemOffersBatch',
  'getMyFeesEstimates',
];

const stack = await startServer();
const { api } = await addTestSeller(stack);

beforeEach(async () => {
  stack.amazon.twists.clear();
  stack.world.catalog = newWorld().catalog;
  await stack.context.db.deleteFrom('feeQuotes').execute();
  await stack.context.db.deleteFrom('catalogLookups').execute();
});

async function quote(id: string, price?: string): Promise<FeeQuote> {
  return (await api.get('/fee-quote', { params: { id, price } })).data;
}

async function germanProfit(price = '10.00') {
  return (await quote(ASIN, price)).markets[0]?.profit;
}

function watch(operation: string): Call[] {
  const calls: Call[] = [];
  stack.amazon.twists.set(operation, (call, usualAnswer) => {
    calls.push(call);
    return usualAnswer(call);
  });
  return calls;
}

test('an EAN and 10.00 give profit, margin and ROI in four markets', async () => {
  const { markets } = await quote(samples.priced.code, '10.00');
  assert.deepEqual(
    markets.map(row => [row.market, row.profit, row.margin, row.roi]),
    [
      ['DE', '7.56', '30.00', '75.62'],
      ['FR', '6.81', '23.35', '68.08'],
      ['IT', '6.40', '22.97', '64.01'],
      ['ES', '7.07', '25.95', '70.74'],
    ],
  );
});

test('without a price there is no profit, and at a price of 0 no ROI', async () => {
  const [unpriced] = (await quote(ASIN)).markets;
  const [free] = (await quote(ASIN, '0')).markets;
  assert.deepEqual([unpriced?.status, unpriced?.profit], ['ok', null]);
  assert.deepEqual([free?.profit, free?.roi], ['17.56', null]);
});

test('a closing fee counts against the profit', async () => {
  const [book] = (await quote(samples.short.code, '2.00')).markets;
  assert.deepEqual([book?.otherFees, book?.profit], ['1.01', '3.51']);
});

for (const [query, refusal] of [
  ['id=2001000000013', '422 invalidIdentifier'],
  ['id=B0SHORT', '422 invalidIdentifier'],
  [`id=${ASIN}&price=-1`, '422 invalidRequest'],
  [`id=${samples.unknown.code}`, '404 productNotFound'],
  ['id=B0UNKNOWN1', '404 productNotFound'],
]) {
  test(`${query} answers ${refusal}`, async () => {
    assert.equal(refusalOf(await api.get(`/fee-quote?${query}`)), refusal);
  });
}

test('a product that only Spain lists is found', async () => {
  entryOf(stack.world, ASIN).prices = { ES: '32.99' };
  const { markets } = await quote(samples.priced.code, '10.00');
  assert.deepEqual(
    markets.map(row => row.profit),
    [null, null, null, '7.07'],
  );
});

test('an EAN with two ASINs gives both to pick from, and looks up no price', async () => {
  const lookups = watch('getItemOffersBatch');
  const { matches, markets } = await quote(samples.several.code);
  assert.deepEqual(
    matches.map(({ asin, packSize }) => [asin, packSize]),
    [
      ['B0SAMPLE03', 1],
      ['B0SAMPLE04', 3],
    ],
  );
  assert.deepEqual([markets, lookups], [[], []]);
});

test('a match that lists the EAN with a leading zero is kept', async () => {
  const identifiers = `0${samples.priced.code}`;
  entryOf(stack.world, ASIN).ean = identifiers;
  stack.amazon.twists.set('searchCatalogItems', (call, usualAnswer) =>
    usualAnswer({ ...call, query: { ...call.query, identifiers } }),
  );
  assert.equal((await quote(samples.priced.code)).matches[0]?.asin, ASIN);
});

test('not listed, no price and a refused fee estimate are three states, and none is zero', async () => {
  const { markets } = await quote(samples.gaps.code, '5.00');
  assert.deepEqual(
    markets.map(row => [
      row.status,
      row.salePrice,
      row.fulfilmentFee,
      row.profit,
    ]),
    [
      ['ok', '17.99', '3.14', '4.28'],
      ['notListed', null, null, null],
      ['noPrice', null, null, null],
      ['feesUnavailable', '19.99', null, null],
    ],
  );
});

test('a quote takes one batch of prices and one of fees, and another price asks nothing', async () => {
  const calls = OPERATIONS.map(watch);
  await quote(samples.priced.code, '10.00');
  assert.equal(await germanProfit('12.00'), '5.56');
  assert.deepEqual(
    calls.map(({ length }) => length),
    [4, 1, 1],
  );
});

test('a quote is cached for 24 hours', async () => {
  await germanProfit();
  entryOf(stack.world, ASIN).prices.DE = '19.99';
  await stack.advance(23 * HOUR);
  assert.equal(await germanProfit(), '7.56');
  await stack.advance(HOUR);
  assert.equal(await germanProfit(), '0.66');
});

for (const operation of OPERATIONS) {
  test(`a failure of ${operation} is not cached`, async () => {
    stack.amazon.twists.set(operation, () => {
      throw new AmazonRefusal(500, 'InternalFailure');
    });
    assert.equal(
      refusalOf(await api.get(`/fee-quote?id=${ASIN}`)),
      '503 amazonUnavailable',
    );
    stack.amazon.twists.clear();
    assert.equal(await germanProfit(), '7.56');
  });
}

for (const operation of ['getItemOffersBatch', 'getMyFeesEstimates']) {
  test(`a failed entry of ${operation} is not cached`, async () => {
    stack.amazon.twists.set(operation, (call, usualAnswer) =>
      usualAnswer({ ...call, world: { ...call.world, catalog: {} } }),
    );
    assert.equal(await germanProfit(), null);
    stack.amazon.twists.clear();
    assert.equal(await germanProfit(), '7.56');
  });
}
