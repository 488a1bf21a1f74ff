import { sortBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { insertAll } from '../db/rows.ts';

interface Mention {
  asin: string;
  sku: string;
  title: string;
}

/** Makes a product of every ASIN that an order, a listing or a report mentions for the first time. */
export async function addProducts(
  db: Database,
  sellerId: string,
  mentions: Mention[],
): Promise<void> {
  // In one order, so that two syncs cannot wait for each other.
  const products = sortBy(
    uniqBy(mentions, mention => mention.asin),
    ['asin'],
  );
  await insertAll(
    db,
    'products',
    products.map(({ asin, sku, title }) => ({
      sellerId,
      asin,
      title,
      skus: sku,
    })),
    sql`on conflict do nothing`,
  );
}
