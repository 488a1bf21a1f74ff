import { groupBy } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import { saleKeyOf } from '../amazon/orderLine.ts';
import type { Tables, Transaction } from '../db/database.ts';
import { incoming, isAnyOf } from '../db/rows.ts';
import { figuresOf, type SaleFigures } from './figures.ts';
import { loadVatRates } from './vatRates.ts';

export type Sale = Selectable<Tables['sales']>;
export type OrderedSale = Omit<Sale, keyof SaleFigures | 'unitCost'>;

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

  const rows = sales.map(sale => ({
    ...sale,
    ...figuresOf(sale, postingsBySale[saleKeyOf(sale)] ?? [], {
      rate: vatRateOf(sale.asin, sale.market),
      amazonStatesVat,
    }),
    unitCost: sql<
      string | null
    >`average_cost(${sellerId}, ${sale.asin}, ${sale.soldOn})`,
  }));
  await trx
    .insertInto('sales')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .constraint('sales_pkey')
        .doUpdateSet(incoming(Object.keys(rows[0] ?? {}))),
    )
    .execute();
}
