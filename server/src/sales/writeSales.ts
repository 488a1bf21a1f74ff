import { groupBy, pick } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import { saleKeyOf } from '../amazon/orderLine.ts';
import type { Tables, Transaction } from '../db/database.ts';
import { columnList, givenRows, isAnyOf } from '../db/rows.ts';
import { MARKET_ZONE } from '../time.ts';
import { figuresOf, type SaleFigures } from './figures.ts';
import { loadVatRates } from './vatRates.ts';

const ORDERED_COLUMNS = [
  'sellerId',
  'orderRef',
  'sku',
  'asin',
  'market',
  'soldAt',
  'units',
  'updatedAt',
  'isBusiness',
  'orderGross',
  'orderVat',
  'orderExtras',
  'unitFeeEstimate',
  'estimateAskedAt',
  'announced',
] as const;

export type Sale = Selectable<Tables['sales']>;
export type OrderedSale = Omit<Sale, keyof SaleFigures | 'soldOn' | 'unitCost'>;

export function salesOfOrders(
  trx: Transaction,
  sellerId: string,
  orders: { orderRef: string }[],
): Promise<Sale[]> {
  return trx
    .selectFrom('sales')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .where(
      isAnyOf(
        'orderRef',
        orders.map(order => order.orderRef),
      ),
    )
    .execute();
}

async function hasSaleWithVat(
  trx: Transaction,
  sellerId: string,
): Promise<boolean> {
  const sale = await trx
    .selectFrom('sales')
    .select('sellerId')
    .where('sellerId', '=', sellerId)
    .where('orderVat', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return sale !== undefined;
}

async function storeWithCosts(
  trx: Transaction,
  sales: Omit<Sale, 'soldOn' | 'unitCost'>[],
): Promise<void> {
  const columns = [...Object.keys(sales[0] ?? {}), 'soldOn', 'unitCost'];
  await sql`
    insert into sales (${columnList(columns)})
    select given.*, sold_on, average_cost(seller_id, asin, sold_on)
    from ${givenRows('sales', sales)}, cast(sold_at at time zone ${MARKET_ZONE} as date) as sold_on
    on conflict (seller_id, order_ref, sku) do update
    set (${columnList(columns)}) = (${columnList(columns.map(column => `excluded.${column}`))})
  `.execute(trx);
}

/**
 * Works out the figures and the cost of one batch of sales and stores them.
 * The caller holds the lock on the seller's sales, or on their ASINs.
 */
export async function writeSales(
  trx: Transaction,
  sellerId: string,
  sales: OrderedSale[],
): Promise<void> {
  if (sales.length === 0) {
    return;
  }
  const postings = await trx
    .selectFrom('postings')
    .select(['orderRef', 'sku', 'units', 'gross', 'vat', 'fees'])
    .where('sellerId', '=', sellerId)
    .where('kind', '=', 'sale')
    .where(
      isAnyOf(
        'orderRef',
        sales.map(sale => sale.orderRef),
      ),
    )
    .execute();
  const postingsBySale = groupBy(postings, saleKeyOf);
  const vatRateOf = await loadVatRates(
    trx,
    sellerId,
    sales.map(sale => sale.asin),
  );
  const amazonStatesVat =
    sales.some(sale => sale.orderVat !== null) ||
    (await hasSaleWithVat(trx, sellerId));

  const rows = sales.map(sale =>
    Object.assign(
      pick(sale, ORDERED_COLUMNS),
      figuresOf(sale, postingsBySale[saleKeyOf(sale)] ?? [], {
        rate: vatRateOf(sale.asin, sale.market),
        amazonStatesVat,
      }),
    ),
  );
  await storeWithCosts(trx, rows);
}
