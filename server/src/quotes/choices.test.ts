import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { FeeQuote } from '@margenfox/contract';
import type { AxiosInstance } from 'axios';
import { cloneDeepWith } from 'es-toolkit';
import { addOrder } from '../../../dev/amazon/happenings.ts';
import { refusalOf } from '../../../dev/testing/api/answers.ts';
import { purchase, weeksProfit } from '../../../dev/testing/api/purchases.ts';
import {
  addTestSeller,
  ASIN,
  daysAgo,
  SKU,
  startServer,
} from '../../../dev/testing/harness.ts';

const FIVE_MINUTES = 300_000;
const REDUCED_RATE = { asin: ASIN, market: 'DE', vatRate: '0.07' };

const stack = await startServer();
const { api, local } = await addTestSeller(stack);
const inFrance = await addTestSeller(stack, seller =>
  addOrder(stack.world, seller, {
    sku: SKU,
    market: 'FR',
    at: daysAgo(stack, 3),
  }),
);
await api.post('/purchases', purchase());

beforeEach(async () => {
  await stack.settle();
  stack.amazon.twists.clear();
  local.orders = [];
  for (const table of [
    'stockChoices',
    'vatChoices',
    'feeQuotes',
    'sales',
  ] as const) {
    await stack.context.db.deleteFrom(table).execute();
  }
});

async function profits(caller: AxiosInstance) {
  const { data } = await caller.get<FeeQuote>(
    `/fee-quote?id=${ASIN}&price=10.00`,
  );
  return data.markets.map(row => row.profit);
}

async function sellOne(): Promise<void> {
  addOrder(stack.world, local, { sku: SKU, at: daysAgo(stack, 0) });
  await stack.advance(FIVE_MINUTES);
  assert.equal(await weeksProfit(api), '7.56');
}

test('every estimate names its programme, and only the home market is local', async () => {
  let asked = '';
  stack.amazon.twists.set('getMyFeesEstimates', (call, usualAnswer) => {
    asked = JSON.stringify(call.body);
    return usualAnswer(call);
  });
  await profits(api);
  assert.deepEqual(asked.match(/FBA_\w+/g), [
    'FBA_CORE',
    'FBA_EFN',
    'FBA_EFN',
    'FBA_EFN',
  ]);
});

test('a seller who sells most in France has local stock there', async () => {
  assert.deepEqual(await profits(inFrance.api), [
    '6.30',
    '8.84',
    '6.40',
    '7.07',
  ]);
});

test("saying where stock is held changes that market's cached fees", async () => {
  await profits(api);
  await api.put('/settings/stock', { market: 'FR', localStock: true });
  assert.deepEqual(await profits(api), ['7.56', '8.84', '6.40', '7.07']);
  await api.put('/settings/stock', { market: 'FR', localStock: false });
  assert.deepEqual(await profits(api), ['7.56', '6.81', '6.40', '7.07']);
});

test('saying that stock is abroad raises the fee estimate of a sale not yet posted', async () => {
  await sellOne();
  await api.put('/settings/stock', { market: 'DE', localStock: false });
  await stack.settle();
  assert.equal(await weeksProfit(api), '6.30');
});

test('a reduced VAT rate holds for one seller, ASIN and market', async () => {
  await api.put('/settings/vat-rate', REDUCED_RATE);
  assert.deepEqual(await profits(api), ['10.39', '6.81', '6.40', '7.07']);
  assert.equal((await profits(inFrance.api))[0], '6.30');
  assert.equal(
    (await api.get('/fee-quote?id=B0SAMPLE07')).data.markets[0].vatRate,
    '0.19',
  );
});

test('a rate that the market does not have is refused', async () => {
  const answer = await api.put('/settings/vat-rate', {
    ...REDUCED_RATE,
    market: 'FR',
  });
  assert.equal(refusalOf(answer), '422 invalidRequest');
});

test('the chosen rate applies to a sale for which Amazon states no VAT', async () => {
  stack.amazon.twists.set('searchOrders', (call, usualAnswer) =>
    cloneDeepWith(usualAnswer(call), part =>
      part?.type === 'TAX'
        ? { type: 'TAX', subtotal: { amount: '0.00', currencyCode: 'EUR' } }
        : undefined,
    ),
  );
  await sellOne();
  await api.put('/settings/vat-rate', REDUCED_RATE);
  assert.equal(await weeksProfit(api), '10.39');
});

test('the VAT that Amazon states for a sale stands, whatever was chosen', async () => {
  await sellOne();
  await api.put('/settings/vat-rate', REDUCED_RATE);
  assert.equal(await weeksProfit(api), '7.56');
});
