import { toCents, type Market } from '@margenfox/contract';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { listField } from './fields.ts';
import { MARKETPLACE_IDS } from './marketplaces.ts';
import type { AmazonClient } from './transport/client.ts';

export interface OfferReading {
  /** Null when nobody holds the Buy Box. */
  buyBoxPrice: string | null;
  buyBoxIsOurs: boolean;
  sellerCount: number;
}

const payloadSchema = z.object({
  Summary: z.object({
    BuyBoxPrices: listField(
      z.object({
        condition: z.string(),
        quantityTier: z.number().nullish(),
        LandedPrice: z.object({ Amount: z.number() }),
      }),
    ),
    NumberOfOffers: listField(
      z.object({
        condition: z.string().nullish(),
        OfferCount: z.int().nullish(),
      }),
    ),
  }),
  Offers: listField(
    z.object({
      SellerId: z.string().nullish(),
      MyOffer: z.boolean().nullish(),
      IsBuyBoxWinner: z.boolean().nullish(),
    }),
  ),
});

const batchSchema = z.object({
  responses: z.array(
    z.object({
      request: z
        .object({
          MarketplaceId: z.string(),
          Asin: z.string().nullish(),
          SellerSKU: z.string().nullish(),
        })
        .nullish(),
      body: z.object({ payload: payloadSchema.nullish() }),
    }),
  ),
});

function isNew(entry: { condition?: string | null }): boolean {
  return entry.condition?.toLowerCase() === 'new';
}

function readingOf(
  { Summary, Offers }: z.infer<typeof payloadSchema>,
  amazonSellerId: string,
): OfferReading {
  const prices = Summary.BuyBoxPrices.filter(
    price => isNew(price) && !price.quantityTier,
  )
    .map(price => price.LandedPrice.Amount)
    .filter(amount => amount > 0);
  // There can be two winners, one for Prime buyers and one for the rest.
  const winners = Offers.filter(offer => offer.IsBuyBoxWinner);
  return {
    buyBoxPrice: prices.length > 0 ? toCents(Math.min(...prices)) : null,
    buyBoxIsOurs: winners.some(
      offer => offer.MyOffer || offer.SellerId === amazonSellerId,
    ),
    // The list of offers stops at 20 and can lack Amazon's own.
    sellerCount: sumBy(
      Summary.NumberOfOffers.filter(isNew),
      entry => entry.OfferCount ?? 0,
    ),
  };
}

export interface OfferQuestion {
  /** An ASIN or one of our SKUs. */
  id: string;
  market: Market;
}

const BATCHES = {
  // Amazon allows one of these in ten seconds, too long for a request to wait.
  items: { operation: 'getItemOffersBatch', nowOrNever: true },
  listings: { operation: 'getListingOffersBatch' },
} as const;

/**
 * One batch, of `items` by ASIN or of `listings` by SKU. The readings stand
 * in the questions' order; null where Amazon failed an entry.
 */
export async function fetchOffers(
  amazon: AmazonClient,
  subject: keyof typeof BATCHES,
  questions: OfferQuestion[],
): Promise<(OfferReading | null)[]> {
  const { responses } = await amazon.call({
    ...BATCHES[subject],
    body: {
      requests: questions.map(({ id, market }) => ({
        uri: `/products/pricing/v0/${subject}/${encodeURIComponent(id)}/offers`,
        method: 'GET',
        MarketplaceId: MARKETPLACE_IDS[market],
        ItemCondition: 'New',
        CustomerType: 'Consumer',
      })),
    },
    answer: batchSchema,
  });

  return questions.map(({ id, market }) => {
    const payload = responses.find(
      ({ request }) =>
        request?.MarketplaceId === MARKETPLACE_IDS[market] &&
        (request.SellerSKU ?? request.Asin) === id,
    )?.body.payload;
    return payload ? readingOf(payload, amazon.amazonSellerId) : null;
  });
}
