import {
  MARKETS,
  outcomeOfOffer,
  type FeeQuote,
  type FeeQuoteQuery,
  type MarketQuote,
  type UnpricedMarket,
} from '@margenfox/contract';
import { localStockMarkets } from '../account/markets.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { loadVatRates } from '../sales/vatRates.ts';
import { findMatches } from './matches.ts';
import {
  cachedQuotes,
  cacheFees,
  cachePrices,
  type StoredQuote,
} from './prices.ts';

type Terms = Pick<MarketQuote, 'market' | 'vatRate' | 'localStock'>;

const NO_OUTCOME = { profit: null, margin: null, roi: null };
const NO_FEES = { referralFee: null, fulfilmentFee: null, otherFees: null };

function withoutFigures(
  terms: Terms,
  status: UnpricedMarket['status'],
): UnpricedMarket {
  return {
    ...terms,
    ...NO_FEES,
    ...NO_OUTCOME,
    status,
    salePrice: null,
    fetchedAt: null,
  };
}

function fromQuote(
  terms: Terms,
  quote: StoredQuote,
  unitCostNet: string | undefined,
): MarketQuote {
  const { salePrice, fees } = quote;
  const fetchedAt = quote.fetchedAt.toISOString();
  if (!salePrice || !fees) {
    return {
      ...withoutFigures(terms, salePrice ? 'feesUnavailable' : 'noPrice'),
      salePrice,
      fetchedAt,
    };
  }
  const offer = { ...terms, ...fees, salePrice, fetchedAt };
  return {
    ...offer,
    ...(unitCostNet ? outcomeOfOffer(offer, unitCostNet) : NO_OUTCOME),
    status: 'ok',
  };
}

/** `isStillWanted` keeps an item that the seller has left from using up the price look-up. */
export async function quoteFees(
  context: Context,
  sellerId: string,
  { id, price }: FeeQuoteQuery,
  isStillWanted: () => boolean,
): Promise<FeeQuote> {
  const matches = await findMatches(context, sellerId, id);
  const [match] = matches;
  if (!match) {
    throw new Refusal('productNotFound');
  }
  if (matches.length > 1) {
    return { matches, markets: [] };
  }

  const { asin, listedIn } = match;
  const cached = await cachedQuotes(context, sellerId, asin);
  const unpriced = listedIn.filter(
    market => !cached.some(quote => quote.market === market),
  );
  const hadTurn =
    unpriced.length > 0 &&
    isStillWanted() &&
    (await cachePrices(context, sellerId, asin, unpriced));
  const localMarkets = await localStockMarkets(context.db, sellerId);
  await cacheFees(context, sellerId, asin, localMarkets);

  const quotes = await cachedQuotes(context, sellerId, asin);
  const vatRateOf = await loadVatRates(context.db, sellerId, [asin]);
  const markets = MARKETS.map(market => {
    const terms = {
      market,
      vatRate: vatRateOf(asin, market),
      localStock: localMarkets.includes(market),
    };
    const quote = quotes.find(candidate => candidate.market === market);
    if (!listedIn.includes(market)) {
      return withoutFigures(terms, 'notListed');
    }
    if (!quote) {
      return withoutFigures(terms, hadTurn ? 'noPrice' : 'waiting');
    }
    return fromQuote(terms, quote, price);
  });
  return { matches, markets };
}
