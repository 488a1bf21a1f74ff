import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { AxiosInstance } from 'axios';
import { AmazonRefusal } from '../../../dev/amazon/call.ts';
import { addListing, addOrder } from '../../../dev/amazon/happenings.ts';
import type { LocalSeller } from '../../../dev/amazon/world.ts';
import { catalogEntry } from '../../../dev/demo/catalog.ts';
import samples from '../../../dev/samples.json' with { type: 'json' };
import {
  addSellerWithSale,
  purchase,
  purchasesOf,
  weeksProfit,
} from '../../../dev/testing/api/purchases.ts';
import {
  addTestSeller,
  ASIN,
  daysAgo,
  reset,
  startServer,
} from '../../../dev/testing/harness.ts';

const FIVE_MINUTES = 300_000;

const stack = await startServer();
beforeEach(() => reset(stack));

function sell(local: LocalSeller, asin: string): void {
  addListing(local, { sku: asin, asin });
  addOrder(stack.world, local, { sku: asin, at: daysAgo(stack, 0) });
}

async function buy(api: AxiosInstance, identifier: string) {
  await api.post('/purchases', purchase({ id: identifier, identifier }));
  await stack.settle();
  return (await purchasesOf(api)).find(({ id }) => id === identifier);
}

function takeCatalogueDown(): void {
  stack.amazon.twists.set('searchCatalogItems', () => {
    throw new AmazonRefusal(500, 'InternalFailure');
  });
}

test('an EAN saved while Amazon is down gets its ASIN later, and then counts', async () => {
  const { api } = await addSellerWithSale(stack);
  takeCatalogueDown();
  assert.equal((await buy(api, samples.priced.code))?.matchState, 'lookingUp');
  assert.equal(await weeksProfit(api), null);

  stack.amazon.twists.clear();
  await stack.advance(FIVE_MINUTES);

  assert.equal((await purchasesOf(api))[0]?.asin, ASIN);
  assert.equal(await weeksProfit(api), '7.56');
});

test('an identifier that Amazon refuses does not hold up the other purchases', async () => {
  const { api } = await addSellerWithSale(stack);
  takeCatalogueDown();
  await buy(api, samples.priced.code);
  stack.amazon.twists.set('searchCatalogItems', (call, usualAnswer) => {
    if (call.query.identifiers === 'XXXXXXXXXX') {
      throw new AmazonRefusal(400, 'InvalidInput');
    }
    return usualAnswer(call);
  });

  await buy(api, 'XXXXXXXXXX');

  assert.equal(await weeksProfit(api), '7.56');
});

test('an EAN with two products counts once the seller has chosen one', async () => {
  const { api } = await addTestSeller(stack, local =>
    sell(local, 'B0SAMPLE03'),
  );
  const identifier = samples.several.code;
  const saved = await buy(api, identifier);
  assert.equal(saved?.matchState, 'chooseProduct');
  assert.deepEqual(
    saved.candidates.map(({ asin }) => asin),
    ['B0SAMPLE03', 'B0SAMPLE04'],
  );
  assert.equal(await weeksProfit(api), null);

  await api.put(
    `/purchases/${saved.id}`,
    purchase({ identifier, asin: 'B0SAMPLE03' }),
  );

  assert.equal(await weeksProfit(api), '-4.24');
});

test('a six-pack counts once the seller says packs or pieces, and six pieces make a unit', async () => {
  const { api } = await addTestSeller(stack, local =>
    sell(local, 'B0SAMPLE05'),
  );
  const identifier = samples.multipack.code;
  const path = `/purchases/${identifier}`;
  assert.equal((await buy(api, identifier))?.matchState, 'chooseCountedIn');
  assert.equal(await weeksProfit(api), null);

  await api.put(path, purchase({ identifier, countedIn: 'packs' }));
  assert.equal(await weeksProfit(api), '14.47');

  await api.put(
    path,
    purchase({ identifier, countedIn: 'pieces', unitCostNet: '2.00' }),
  );
  assert.equal(await weeksProfit(api), '12.47');
});

for (const [kind, asin] of [
  ['asin', 'B0LATER001'],
  ['ean', 'B0LATER002'],
] as const) {
  test(`a purchase by an unknown ${kind} counts as soon as its product sells`, async () => {
    const { api, local } = await addTestSeller(stack);
    const entry = catalogEntry(asin, 'A new product', '29.99');
    assert.equal((await buy(api, entry[kind]))?.matchState, 'notFound');

    stack.world.catalog[asin] = entry;
    sell(local, asin);
    await stack.advance(FIVE_MINUTES);

    assert.equal(await weeksProfit(api), '7.56');
  });
}

test('a purchase needs no product, and costs its first sale', async () => {
  const { api, local } = await addTestSeller(stack);
  const saved = await buy(api, samples.gaps.code);
  assert.deepEqual(
    [saved?.productId, saved?.title],
    [null, 'Grünfink Regenmesser aus Glas'],
  );

  sell(local, 'B0SAMPLE02');
  await stack.advance(FIVE_MINUTES);

  assert.equal(await weeksProfit(api), '-0.72');
});
