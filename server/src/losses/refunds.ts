import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { MARKET_ZONE } from '../time.ts';
import type { Refund } from './openReturns.ts';

/** Every refund and replacement of a stored sale up to that time, oldest first. */
export async function loadRefunds(
  db: Database,
  sellerId: string,
  until: Date,
): Promise<Refund[]> {
  const { rows } = await sql<Refund>`
    with refunds as (
      select transaction_ref as ref, order_ref, sku, min(posted_at) as at,
        sum(units) as units, -sum(item_gross) as item_amount
      from postings
      where seller_id = ${sellerId} and kind = 'refund'
      group by 1, 2, 3
      union all
      select replacement_order_ref, order_ref, sku, min(at), sum(units), null
      from replacements
      where seller_id = ${sellerId}
      group by 1, 2, 3
    )
    select ref, order_ref, sku, refunds.units, item_amount, asin, market, sold_on,
      (at at time zone ${MARKET_ZONE})::date as occurred_on,
      sales.units as sold_units,
      coalesce(posted.unit_price, (order_gross - order_extras) / sales.units) as unit_price
    from refunds
    join sales using (order_ref, sku),
    lateral (
      select sum(item_gross) / nullif(sum(units), 0) as unit_price
      from postings
      where seller_id = ${sellerId} and order_ref = sales.order_ref and sku = sales.sku and kind = 'sale'
    ) as posted
    where sales.seller_id = ${sellerId} and at <= ${until}
    order by at, ref
  `.execute(db);
  return rows;
}
