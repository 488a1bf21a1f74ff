import type { Market } from '@margenfox/contract';
import type { Selectable } from 'kysely';
import { fetchFees } from '../amazon/fees.ts';
import { fetchOffers } from '../amazon/offers.ts';
import { hasFault } from '../amazon/transport/amazonError.ts';
import type { Context } from '../context.ts';
import type { Database, Tables } from '../db/database.ts';
import { incoming } from '../db/rows.ts';
import { earlier } from '../time.ts';
import { CACHE_LIFETIME } from './matches.ts';

export type StoredQuote = Selectable<Tables['feeQuotes']>;

export function cachedQuotes(
  { db, clock }: Context,
  sellerId: string,
  asin: string,
): Promise<StoredQuote[]> {
  return db
    .selectFrom('feeQuotes')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .where('asin', '=', asin)
    .where('fetchedAt', '>', earlier(clock.now(), CACHE_LIFETIME))
    .orderBy('market')
    .execute();
}

async function storeQuote(db: Database, quote: StoredQuote): Promise<void> {
  await db
    .insertInto('feeQuotes')
    .values(quote)
    .onConflict(conflict =>
      conflict
        .columns(['sellerId', 'asin', 'market'])
        .doUpdateSet(incoming(['salePrice', 'fees', 'fetchedAt'])),
    )
    .execute();
}

/** Caches the Buy Box price of each market that answers. Returns false if Amazon's one turn is used up. */
export async function cachePrices(
  { db, amazon, clock }: Context,
  sellerId: string,
  asin: string,
  markets: Market[],
): Promise<boolean> {
  try {
    const questions = markets.map(market => ({ id: asin, market }));
    const readings = await fetchOffers(
      await amazon.clientFor(sellerId),
      'items',
      questions,
    );
    for (const [index, market] of markets.entries()) {
      const reading = readings[index];
      if (reading) {
        await storeQuote(db, {
          sellerId,
          asin,
          market,
          salePrice: reading.buyBoxPrice,
          fees: null,
          fetchedAt: clock.now(),
        });
      }
    }
    return true;
  } catch (error) {
    if (hasFault(error, 'throttled')) {
      return false;
    }
    throw error;
  }
}

/** Adds the fees to each cached price that lacks them for where the stock now is. */
export async function cacheFees(
  context: Context,
  sellerId: string,
  asin: string,
  localMarkets: Market[],
): Promise<void> {
  const questions = (await cachedQuotes(context, sellerId, asin)).flatMap(
    quote => {
      const { market, salePrice, fees } = quote;
      const localStock = localMarkets.includes(market);
      return salePrice && fees?.localStock !== localStock
        ? { quote, asin, market, salePrice, localStock }
        : [];
    },
  );
  if (questions.length === 0) {
    return;
  }

  const answers = await fetchFees(
    await context.amazon.clientFor(sellerId),
    questions,
  );
  for (const [index, { quote, localStock }] of questions.entries()) {
    const fees = answers[index];
    await storeQuote(context.db, {
      ...quote,
      fees: fees ? { ...fees, localStock } : null,
    });
  }
}
