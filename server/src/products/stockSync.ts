import { sql } from 'kysely';
import { loadSeller } from '../account/seller.ts';
import { fetchStock, type Stock } from '../amazon/inventory.ts';
import { lock } from '../db/locks.ts';
import type { Routine } from '../jobs/routine.ts';

/** With Pan-EU every market reports the same pool, so markets are never added up. */
function poolStock(pools: Map<string, Stock>, stock: Stock): void {
  const known = pools.get(stock.fnsku) ?? stock;
  pools.set(stock.fnsku, {
    ...stock,
    available: Math.max(known.available, stock.available),
    inbound: Math.max(known.inbound, stock.inbound),
  });
}

export const stockRoutine: Routine = {
  name: 'stock',
  lane: 'slow',
  every: { hours: 1 },
  follows: ['listings'],
  async run({ db, amazon }, sellerId) {
    const { marketplaces } = await loadSeller(db, sellerId);
    const client = await amazon.clientFor(sellerId);
    const pools = new Map<string, Stock>();
    for (const market of marketplaces) {
      (await fetchStock(client, market)).forEach(stock =>
        poolStock(pools, stock),
      );
    }

    await db.transaction().execute(async trx => {
      await lock(trx, sellerId, 'products');
      await trx
        .updateTable('products')
        .set({ stockAvailable: 0, stockInbound: 0 })
        .where('sellerId', '=', sellerId)
        .execute();
      await sql`
        update products set stock_available = stock.available, stock_inbound = stock.inbound
        from (
          select asin, sum(available) as available, sum(inbound) as inbound
          from jsonb_to_recordset(${JSON.stringify([...pools.values()])})
            as pool (asin text, available integer, inbound integer)
          group by asin
        ) as stock
        where seller_id = ${sellerId} and products.asin = stock.asin
      `.execute(trx);
    });
  },
};
