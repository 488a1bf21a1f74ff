import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  amazonAnswering,
  OUR_ID,
} from '../../../dev/testing/api/cannedAmazon.ts';
import { MARKETPLACE_IDS } from './marketplaces.ts';
import { fetchOffers } from './offers.ts';

const OUR_WINNER = { SellerId: OUR_ID, IsBuyBoxWinner: true };
const RIVAL_WINNER = { SellerId: 'ARIVAL', IsBuyBoxWinner: true };

function entry(sku: string, body: object) {
  return {
    request: { MarketplaceId: MARKETPLACE_IDS.DE, SellerSKU: sku },
    body,
  };
}

function priced(Amount: number, details = {}) {
  return { condition: 'New', LandedPrice: { Amount }, ...details };
}

function readBatch(skus: string[], responses: object[]) {
  return fetchOffers(
    amazonAnswering({ responses }),
    'listings',
    skus.map(id => ({ id, market: 'DE' })),
  );
}

async function read(Summary: object, Offers: object[] = []) {
  const [reading] = await readBatch(
    ['A'],
    [entry('A', { payload: { Summary, Offers } })],
  );
  return reading;
}

test('the Buy Box is ours by our seller id, though MyOffer is missing', async () => {
  assert.equal((await read({}, [OUR_WINNER]))?.buyBoxIsOurs, true);
});

test('of two winners, one that is ours is enough', async () => {
  assert.equal(
    (await read({}, [RIVAL_WINNER, OUR_WINNER]))?.buyBoxIsOurs,
    true,
  );
});

test('an offer of ours that does not win holds no Buy Box', async () => {
  const offers = [RIVAL_WINNER, { SellerId: OUR_ID, MyOffer: true }];
  assert.equal((await read({}, offers))?.buyBoxIsOurs, false);
});

test('sellers are counted from the summary of new offers, not from the list', async () => {
  const NumberOfOffers = [
    { condition: 'new', OfferCount: 21 },
    { condition: 'New', OfferCount: 4 },
    { condition: 'used', OfferCount: 9 },
  ];
  assert.equal(
    (await read({ NumberOfOffers }, [RIVAL_WINNER, RIVAL_WINNER]))?.sellerCount,
    25,
  );
});

test('the price is the lower new Buy Box, not a used one or a quantity tier', async () => {
  const BuyBoxPrices = [
    priced(9, { condition: 'Used' }),
    priced(15, { quantityTier: 10 }),
    priced(21.5),
    priced(19.9, { condition: 'new' }),
  ];
  assert.equal((await read({ BuyBoxPrices }))?.buyBoxPrice, '19.90');
});

test('with nothing on sale the price is unknown, not zero', async () => {
  assert.deepEqual(await read({ TotalOfferCount: 0 }), {
    buyBoxPrice: null,
    buyBoxIsOurs: false,
    sellerCount: 0,
  });
});

test('answers are matched by their echo, and a failed entry is no reading', async () => {
  const [first, second] = await readBatch(
    ['A', 'B'],
    [
      entry('B', { errors: [{ code: 'InvalidInput' }] }),
      entry('A', { payload: { Summary: { BuyBoxPrices: [priced(19.9)] } } }),
    ],
  );
  assert.deepEqual([first?.buyBoxPrice, second], ['19.90', null]);
});
