import { MARKETS, type Market } from '@margenfox/contract';
import { fetchMarkets } from '../amazon/marketplaces.ts';
import type { Database } from '../db/database.ts';
import type { Routine } from '../jobs/routine.ts';
import { estimateAnew } from '../sales/estimateAnew.ts';
import { earlier } from '../time.ts';
import { loadSeller, updateSeller } from './seller.ts';

const HOME_MARKET_SPAN = { days: 90 };

export const marketplacesRoutine: Routine = {
  name: 'marketplaces',
  lane: 'quick',
  every: { days: 1 },
  async run({ db, amazon }, sellerId) {
    const marketplaces = await fetchMarkets(await amazon.clientFor(sellerId));
    await updateSeller(db, sellerId, { marketplaces });
  },
};

export const homeMarketRoutine: Routine = {
  name: 'homeMarket',
  lane: 'slow',
  every: { days: 1 },
  async run({ db, clock }, sellerId) {
    const busiest = await db
      .selectFrom('sales')
      .select('market')
      .where('sellerId', '=', sellerId)
      .where('soldAt', '>', earlier(clock.now(), HOME_MARKET_SPAN))
      .groupBy('market')
      .orderBy(eb => eb.fn.sum('units'), 'desc')
      .orderBy('market')
      .executeTakeFirst();
    const { homeMarket } = await loadSeller(db, sellerId);
    if (busiest && busiest.market !== homeMarket) {
      await db.transaction().execute(async trx => {
        await updateSeller(trx, sellerId, { homeMarket: busiest.market });
        await estimateAnew(trx, sellerId);
      });
    }
  },
};

/** Stock counts as local only where the seller sells most, until they say otherwise. */
export async function localStockMarkets(
  db: Database,
  sellerId: string,
): Promise<Market[]> {
  const { homeMarket } = await loadSeller(db, sellerId);
  const choices = await db
    .selectFrom('stockChoices')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .execute();
  return MARKETS.filter(
    market =>
      choices.find(choice => choice.market === market)?.localStock ??
      market === homeMarket,
  );
}
