import type { Market } from '@margenfox/contract';
import { chunk, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { loadSeller } from '../account/seller.ts';
import { searchCatalog, type CatalogItem } from '../amazon/catalog.ts';
import { AMAZON_BATCH_SIZE } from '../amazon/fields.ts';
import type { AmazonClient } from '../amazon/transport/client.ts';
import type { Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { givenRows } from '../db/rows.ts';
import type { Routine } from '../jobs/routine.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import { forgetNotFound } from '../quotes/matches.ts';

/** Each ASIN as the first of these markets that has it describes it. */
async function findItems(
  amazon: AmazonClient,
  markets: Market[],
  asins: string[],
): Promise<CatalogItem[]> {
  const items: CatalogItem[] = [];
  for (const market of markets) {
    const missing = asins.filter(
      asin => !items.some(item => item.asin === asin),
    );
    if (missing.length > 0) {
      items.push(...(await searchCatalog(amazon, market, missing)));
    }
  }
  return items;
}

/** A product that the catalogue does not have counts as a single piece. */
async function storeItems(
  trx: Transaction,
  sellerId: string,
  products: { id: string; asin: string }[],
  items: CatalogItem[],
): Promise<void> {
  await lock(trx, sellerId, 'products');
  const rows = products.map(({ id, asin }) => ({
    id,
    asin,
    title: null,
    ean: null,
    imageUrl: null,
    packSize: 1,
    ...items.find(item => item.asin === asin),
  }));
  await sql`
    update products
    set title = coalesce(given.title, products.title),
      ean = given.ean, image_url = given.image_url, pack_size = given.pack_size
    from ${givenRows('products', rows)}
    where products.id = given.id
  `.execute(trx);
}

/** Gives new products their title, image, EAN and pack size. */
export const catalogRoutine: Routine = {
  name: 'catalog',
  lane: 'slow',
  follows: ['listings', 'orders'],
  async run({ db, amazon }, sellerId) {
    const { homeMarket, marketplaces } = await loadSeller(db, sellerId);
    const client = await amazon.clientFor(sellerId);
    const products = await db
      .selectFrom('products')
      .select(['id', 'asin'])
      .where('sellerId', '=', sellerId)
      .where('packSize', 'is', null)
      .execute();

    for (const batch of chunk(products, AMAZON_BATCH_SIZE)) {
      const items = await findItems(
        client,
        uniq([homeMarket, ...marketplaces]),
        batch.map(product => product.asin),
      );
      await db
        .transaction()
        .execute(trx => storeItems(trx, sellerId, batch, items));
      // A purchase can be waiting for one of these products to appear.
      await forgetNotFound(db, sellerId);
      await requestRoutines(db, sellerId, ['purchaseLookups']);
    }
  },
};
