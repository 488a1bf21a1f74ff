import { sql } from 'kysely';
import { loadSeller } from '../account/seller.ts';
import { fetchListings, type Listing } from '../amazon/listings.ts';
import type { Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { insertAll } from '../db/rows.ts';
import type { Routine } from '../jobs/routine.ts';
import { addProducts } from './addProducts.ts';

/** A product with any blocked listing is blocked; otherwise it is active if any listing can be bought. */
async function updateStatuses(
  trx: Transaction,
  sellerId: string,
): Promise<void> {
  await sql`
    update products set (status, skus) = (
      select
        case
          when bool_or(status = 'blocked') then 'blocked'
          when bool_or(status = 'active') then 'active'
          else 'inactive'
        end,
        coalesce(string_agg(distinct sku, ' '), products.skus)
      from listings
      where seller_id = products.seller_id and asin = products.asin
    )
    where seller_id = ${sellerId}
  `.execute(trx);
}

/** One offer for each product and market, read through an active listing if there is one. */
async function addListedOffers(
  trx: Transaction,
  sellerId: string,
): Promise<void> {
  await sql`
    insert into offers (product_id, market, seller_id, sku)
    select distinct on (asin, market)
      (select id from products where seller_id = listings.seller_id and asin = listings.asin),
      market, seller_id, sku
    from listings
    where seller_id = ${sellerId}
    order by asin, market, status = 'active' desc, sku
    on conflict (product_id, market) do update set sku = excluded.sku
    where offers.sku <> excluded.sku
  `.execute(trx);
}

/** Without a listing an offer is never read again, and would stand as it was for good. */
async function dropUnlistedOffers(
  trx: Transaction,
  sellerId: string,
): Promise<void> {
  await sql`
    delete from offers using products
    where products.id = offers.product_id and products.seller_id = ${sellerId}
      and not exists (
        select from listings
        where seller_id = ${sellerId} and asin = products.asin and market = offers.market
      )
  `.execute(trx);
}

export const listingsRoutine: Routine = {
  name: 'listings',
  lane: 'slow',
  every: { hours: 6 },
  async run({ db, amazon }, sellerId) {
    const { marketplaces } = await loadSeller(db, sellerId);
    const client = await amazon.clientFor(sellerId);
    let listings: Listing[] = [];
    for (const market of marketplaces) {
      listings = listings.concat(await fetchListings(client, market));
    }

    await addProducts(db, sellerId, listings);
    await db.transaction().execute(async trx => {
      await lock(trx, sellerId, 'products');
      await trx
        .deleteFrom('listings')
        .where('sellerId', '=', sellerId)
        .execute();
      await insertAll(
        trx,
        'listings',
        listings.map(({ title, ...listing }) => ({ ...listing, sellerId })),
      );
      await updateStatuses(trx, sellerId);
      await dropUnlistedOffers(trx, sellerId);
      await addListedOffers(trx, sellerId);
    });
  },
};
