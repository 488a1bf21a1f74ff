import { MARKETS, type Market } from '@margenfox/contract';
import { uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadSeller } from '../account/seller.ts';
import { searchCatalog } from '../amazon/catalog.ts';
import type { AmazonClient } from '../amazon/transport/client.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { incoming } from '../db/rows.ts';
import type { CatalogMatch } from '../db/tables/products.ts';
import { earlier } from '../time.ts';

export const CACHE_LIFETIME = { hours: 24 };

async function searchMarkets(
  amazon: AmazonClient,
  markets: Market[],
  identifier: string,
): Promise<CatalogMatch[]> {
  const answers = await Promise.all(
    markets.map(market => searchCatalog(amazon, market, [identifier])),
  );
  return uniqBy(answers.flat(), item => item.asin).map(({ ean, ...match }) => ({
    ...match,
    listedIn: markets.filter((_market, index) =>
      answers[index]?.some(item => item.asin === match.asin),
    ),
  }));
}

/** What the catalogue answered for an ASIN or EAN within the last day, if it was asked. */
export async function cachedMatches(
  { db, clock }: Context,
  sellerId: string,
  identifier: string,
): Promise<CatalogMatch[] | null> {
  const cached = await db
    .selectFrom('catalogLookups')
    .select('matches')
    .where('sellerId', '=', sellerId)
    .where('identifier', '=', identifier)
    .where('fetchedAt', '>', earlier(clock.now(), CACHE_LIFETIME))
    .executeTakeFirst();
  return cached?.matches ?? null;
}

/** The products that any of the four markets lists under an ASIN or EAN. */
export async function findMatches(
  context: Context,
  sellerId: string,
  identifier: string,
): Promise<CatalogMatch[]> {
  const { db, amazon, clock } = context;
  const cached = await cachedMatches(context, sellerId, identifier);
  if (cached) {
    return cached;
  }

  // The home market comes first, so that its title is the one shown.
  const { homeMarket } = await loadSeller(db, sellerId);
  const matches = await searchMarkets(
    await amazon.clientFor(sellerId),
    uniq([homeMarket, ...MARKETS]),
    identifier,
  );

  // Also under each ASIN, which is what the picker asks for next.
  const lookups = [
    { identifier, matches },
    ...matches.map(match => ({ identifier: match.asin, matches: [match] })),
  ];
  await db
    .insertInto('catalogLookups')
    .values(
      uniqBy(lookups, lookup => lookup.identifier).map(lookup => ({
        sellerId,
        identifier: lookup.identifier,
        matches: JSON.stringify(lookup.matches),
        fetchedAt: clock.now(),
      })),
    )
    .onConflict(conflict =>
      conflict
        .columns(['sellerId', 'identifier'])
        .doUpdateSet(incoming(['matches', 'fetchedAt'])),
    )
    .execute();
  return matches;
}

/** Makes the next look-up ask again for what the catalogue did not have. */
export async function forgetNotFound(
  db: Database,
  sellerId: string,
): Promise<void> {
  await db
    .deleteFrom('catalogLookups')
    .where('sellerId', '=', sellerId)
    .where(sql<boolean>`matches = '[]'`)
    .execute();
}
