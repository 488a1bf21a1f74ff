import type { MissingCost, Page } from '@margenfox/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { readPage } from '../db/paging.ts';

/** Products with sold units that no purchase covers, most units first. */
export function listMissingCosts(
  db: Database,
  sellerId: string,
  { identifier, cursor }: { identifier?: string; cursor?: string },
): Promise<Page<MissingCost>> {
  const firstSoldOn = sql<string>`(
    select min(sold_on) from sales
    where seller_id = ${sellerId} and asin = uncosted.asin and unit_cost is null
  )`;
  let query = db
    .selectFrom('uncostedUnits as uncosted')
    .innerJoin('products', join =>
      join
        .onRef('products.sellerId', '=', 'uncosted.sellerId')
        .onRef('products.asin', '=', 'uncosted.asin'),
    )
    .select([
      'id as productId',
      'products.asin',
      'title',
      'imageUrl',
      'packSize',
      'units',
      firstSoldOn.as('firstSoldOn'),
    ])
    .where('uncosted.sellerId', '=', sellerId)
    .where('units', '>', 0);
  if (identifier) {
    query = query.where(eb =>
      eb.or({ 'products.asin': identifier, ean: identifier }),
    );
  }
  return readPage(
    query,
    { by: [sql`units`, sql`uncosted.asin`], direction: 'desc' },
    cursor,
  );
}
