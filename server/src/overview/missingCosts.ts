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
  const uncosted = db
    .selectFrom('sales')
    .select(eb => [
      'asin',
      eb.fn.sum<number>('units').as('units'),
      eb.fn.min('soldOn').as('firstSoldOn'),
    ])
    .where('sellerId', '=', sellerId)
    .where('unitCost', 'is', null)
    .groupBy('asin');
  let query = db
    .selectFrom('products')
    .innerJoin(uncosted.as('uncosted'), 'uncosted.asin', 'products.asin')
    .select([
      'id as productId',
      'products.asin',
      'title',
      'imageUrl',
      'packSize',
      'units',
      'firstSoldOn',
    ])
    .where('sellerId', '=', sellerId);
  if (identifier) {
    query = query.where(eb =>
      eb.or({ 'products.asin': identifier, ean: identifier }),
    );
  }
  return readPage(
    query,
    { by: [sql`units`, sql`products.asin`], direction: 'desc' },
    cursor,
  );
}
