import { standardVatRate, type Market } from '@margenfox/contract';
import type { Database } from '../db/database.ts';
import { isAnyOf } from '../db/rows.ts';

/** Looks up the rate of any of these products: the seller's choice, or the market's standard. */
export async function loadVatRates(
  db: Database,
  sellerId: string,
  asins: string[],
): Promise<(asin: string, market: Market) => string> {
  const choices = await db
    .selectFrom('vatChoices')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .where(isAnyOf('asin', asins))
    .execute();
  const chosen = new Map(
    choices.map(choice => [choice.asin + choice.market, choice.vatRate]),
  );
  return (asin, market) => chosen.get(asin + market) ?? standardVatRate(market);
}
