import { sumOf } from '@margenfox/contract';
import Big, { type BigSource } from 'big.js';
import { z } from 'zod';
import { AmazonRefusal, marketFor, type Call } from '../call.ts';
import { unitFeesOf } from '../charges.ts';
import { iso, listingOf, type Listing } from '../world.ts';

const RIVAL_ID = 'ARIVALSELLER01';
const RIVALS_ONLY = { holdsBuyBox: false, sellerCount: 4, undercutBy: 0 };

const offersBody = z.object({
  requests: z
    .array(z.object({ uri: z.string(), MarketplaceId: z.string() }))
    .max(20),
});

const feesBody = z
  .array(
    z.object({
      IdValue: z.string(),
      FeesEstimateRequest: z.object({
        Identifier: z.string(),
        MarketplaceId: z.string(),
        OptionalFulfillmentProgram: z.string(),
        PriceToEstimateFees: z.object({
          ListingPrice: z.object({ Amount: z.number() }),
        }),
      }),
    }),
  )
  .max(20);

function euros(amount: BigSource): unknown {
  return { CurrencyCode: 'EUR', Amount: Number(amount) };
}

function entriesOf(body: unknown): { id: string; MarketplaceId: string }[] {
  return offersBody.parse(body).requests.map(({ uri, MarketplaceId }) => ({
    id: decodeURIComponent(uri.split('/').at(-2) ?? ''),
    MarketplaceId,
  }));
}

function offersOf(
  { world, seller }: Call,
  asin: string,
  MarketplaceId: string,
  competition: Pick<Listing, keyof typeof RIVALS_ONLY>,
): object {
  const listed = world.catalog[asin]?.prices[marketFor(MarketplaceId)];
  if (listed === undefined) {
    return {
      status: { statusCode: 400 },
      body: {
        errors: [{ code: 'InvalidInput', message: 'Not in this marketplace' }],
      },
    };
  }

  const prices =
    listed === null ? [] : [euros(Big(listed).minus(competition.undercutBy))];
  const OfferCount = prices.length * competition.sellerCount;
  const payload = {
    status: OfferCount > 0 ? 'Success' : 'NoBuyableOffers',
    marketplaceId: MarketplaceId,
    ItemCondition: 'New',
    Identifier: { MarketplaceId, ItemCondition: 'New', ASIN: asin },
    Summary: {
      TotalOfferCount: OfferCount,
      NumberOfOffers: [
        { condition: 'new', fulfillmentChannel: 'Amazon', OfferCount },
      ],
      BuyBoxPrices: prices.map(price => ({
        condition: 'New',
        LandedPrice: price,
        ListingPrice: price,
        Shipping: euros(0),
      })),
    },
    Offers: prices.map(price => ({
      SellerId: competition.holdsBuyBox ? seller.id : RIVAL_ID,
      IsBuyBoxWinner: true,
      IsFulfilledByAmazon: true,
      SubCondition: 'new',
      ListingPrice: price,
      Shipping: euros(0),
      ShippingTime: { availabilityType: 'NOW' },
    })),
  };
  return { status: { statusCode: 200 }, body: { payload } };
}

export function getItemOffersBatch(call: Call): unknown {
  const entries = entriesOf(call.body);
  const product = call.world.catalog[entries[0]?.id ?? ''];
  if (product?.throttledLookups) {
    product.throttledLookups -= 1;
    throw new AmazonRefusal(429, 'QuotaExceeded');
  }
  return {
    responses: entries.map(({ id, MarketplaceId }) => ({
      ...offersOf(call, id, MarketplaceId, RIVALS_ONLY),
      request: { MarketplaceId, Asin: id, ItemCondition: 'New' },
    })),
  };
}

export function getListingOffersBatch(call: Call): unknown {
  return {
    responses: entriesOf(call.body).map(({ id, MarketplaceId }) => {
      const listing = listingOf(call.seller, id);
      const isHomeMarket = marketFor(MarketplaceId) === call.seller.markets[0];
      const competition = isHomeMarket
        ? listing
        : { holdsBuyBox: true, sellerCount: 2, undercutBy: 0 };
      return {
        ...offersOf(call, listing.asin, MarketplaceId, competition),
        request: { MarketplaceId, SellerSKU: id, ItemCondition: 'New' },
      };
    }),
  };
}

export function getMyFeesEstimates({ world, body, now }: Call): unknown {
  return feesBody.parse(body).map(({ IdValue, FeesEstimateRequest: asked }) => {
    const entry = world.catalog[IdValue];
    const price = asked.PriceToEstimateFees.ListingPrice.Amount;
    const fees =
      entry &&
      unitFeesOf(
        entry,
        marketFor(asked.MarketplaceId),
        price,
        asked.OptionalFulfillmentProgram === 'FBA_CORE',
      );
    const FeesEstimateIdentifier = { SellerInputIdentifier: asked.Identifier };
    if (!fees) {
      const error = {
        Type: 'Sender',
        Code: 'InvalidParameterValue',
        Message: 'There is a client-side error.',
        Detail: [],
      };
      return { Status: 'ClientError', FeesEstimateIdentifier, Error: error };
    }

    const lines = {
      ReferralFee: fees.referral,
      FBAFees: fees.fulfilment,
      VariableClosingFee: fees.closing,
    };
    return {
      Status: 'Success',
      FeesEstimateIdentifier,
      FeesEstimate: {
        TimeOfFeesEstimation: iso(now),
        TotalFeesEstimate: euros(sumOf(Object.values(lines))),
        FeeDetailList: Object.entries(lines).map(([FeeType, amount]) => ({
          FeeType,
          FeeAmount: euros(amount),
          FinalFee: euros(amount),
        })),
      },
    };
  });
}
