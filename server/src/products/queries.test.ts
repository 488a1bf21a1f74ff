import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Product, ProductDetail } from '@margenfox/contract';
import { range, uniq } from 'es-toolkit';
import { addListing, addOrder } from '../../../dev/amazon/happenings.ts';
import { found } from '../../../dev/amazon/world.ts';
import { catalogEntry } from '../../../dev/demo/catalog.ts';
import samples from '../../../dev/samples.json' with { type: 'json' };
import { listOf } from '../../../dev/testing/api/answers.ts';
import { purchase, weeksProfit } from '../../../dev/testing/api/purchases.ts';
import {
  addTestSeller,
  ASIN,
  daysAgo,
  SKU,
  startServer,
} from '../../../dev/testing/harness.ts';

const CREAM = 'B0DEMO1007';
const GAUGE = 'B0SAMPLE02';

const stack = await startServer();
const { api } = await addTestSeller(stack, local => {
  addListing(local, {
    sku: 'OLD-SKU',
    asin: ASIN,
    status: 'inactive',
    available: 5,
    inbound: 12,
  });
  addListing(local, { sku: 'CREAM', asin: CREAM });
  addListing(local, { sku: 'CREAM-2', asin: CREAM, status: 'blocked' });
  addListing(local, { sku: 'GAUGE', asin: GAUGE, status: 'inactive' });
  for (const sku of [SKU, 'OLD-SKU', 'CREAM', 'GAUGE']) {
    addOrder(stack.world, local, { sku, at: daysAgo(stack, 3) });
  }
  addOrder(stack.world, local, { sku: SKU, at: daysAgo(stack, 20) });
});
await api.post('/purchases', purchase({ id: 'counts' }));
await api.post(
  '/purchases',
  purchase({ date: '2999-01-01', unitCostNet: '1.00' }),
);
await api.post(
  '/purchases',
  purchase({ identifier: GAUGE, unitCostNet: '5.00' }),
);

async function asinsFor(params: object): Promise<string[]> {
  return (await listOf<Product>(api, '/products', params)).map(
    ({ asin }) => asin,
  );
}

async function rowOf(search: string, period = '7d'): Promise<Product> {
  const [product] = await listOf<Product>(api, '/products', { search, period });
  return found(product, search);
}

test('40 units that four markets report are 40, not 160', async () => {
  assert.equal((await rowOf(GAUGE)).stockAvailable, 40);
});

test("the stock of a product's SKUs adds up", async () => {
  const { stockAvailable, stockInbound } = await rowOf(ASIN);
  assert.deepEqual([stockAvailable, stockInbound], [45, 12]);
});

test('any blocked listing blocks a product; otherwise any buyable one makes it active', async () => {
  assert.deepEqual(await asinsFor({ status: 'blocked' }), [CREAM]);
  assert.deepEqual(await asinsFor({ status: 'active' }), [ASIN]);
  assert.deepEqual(await asinsFor({ status: 'inactive' }), [GAUGE]);
});

test('the search finds title, ASIN, EAN and every SKU, ignoring case and accents', async () => {
  for (const search of [
    'MILCHAUFSCHÄUMER',
    'schaumer kornblum',
    'b0sample01',
    samples.priced.code,
    'old-sku',
    'frother',
  ]) {
    assert.deepEqual(await asinsFor({ search }), [ASIN], search);
  }
  assert.deepEqual(await asinsFor({ search: 'CREME POUR' }), [CREAM]);
  assert.deepEqual(await asinsFor({ search: '%' }), []);
});

test("the products' profits add up to the overview's", async () => {
  assert.equal((await rowOf(ASIN)).profit, '15.12');
  assert.equal((await rowOf(GAUGE)).profit, '4.28');
  assert.equal(await weeksProfit(api), '19.40');
});

test('the profit is that of the period asked for', async () => {
  assert.equal((await rowOf(ASIN, '30d')).profit, '22.68');
});

test('a product without a purchase price has no profit', async () => {
  const { profit, uncostedUnits } = await rowOf(CREAM);
  assert.deepEqual([profit, uncostedUnits], [null, 1]);
});

test("the detail shows today's average cost and the purchases behind it", async () => {
  const { id } = await rowOf(ASIN);
  const { data } = await api.get<ProductDetail>(`/products/${id}?period=7d`);
  assert.deepEqual([data.profit, Number(data.averageCost)], ['15.12', 10]);
  assert.deepEqual(
    data.purchases.map(bought => bought.id),
    ['counts'],
  );
});

test('an account with 1,030 SKUs is complete, and its pages hold each product once', async () => {
  const large = await addTestSeller(stack, local => {
    local.markets = ['DE'];
    for (const number of range(1029)) {
      const asin = `B0MANY${3000 + number}`;
      stack.world.catalog[asin] = catalogEntry(asin, 'One of many', '9.99');
      addListing(local, { sku: asin, asin });
    }
  });

  const products = await listOf<Product>(large.api, '/products');
  assert.equal(products.length, 1030);
  assert.equal(uniq(products.map(({ asin }) => asin)).length, 1030);
  assert.ok(
    products.every(
      product => product.stockAvailable === 40 && product.imageUrl,
    ),
  );
  assert.deepEqual((await large.api.get('/products/counts')).data, {
    active: 1030,
    inactive: 0,
    blocked: 0,
  });
});
