import {
  MARKETS,
  toUnitCost,
  type Alert,
  type Offer,
  type Page,
  type PeriodQuery,
  type Product,
  type ProductCounts,
  type ProductDetail,
  type ProductsQuery,
  type ProductStatus,
} from '@margenfox/contract';
import { sql, type NotNull } from 'kysely';
import { loadSeller } from '../account/seller.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { mapPage, readPage } from '../db/paging.ts';
import { isAnyOf, matchesSearch } from '../db/rows.ts';
import { notFound } from '../http/refusal.ts';
import { resolvePeriod } from '../overview/period.ts';
import { readPeriodFigures } from '../overview/periodFigures.ts';
import { addSums, SALE_SUMS, toFigures } from '../overview/sums.ts';
import { purchasesBehindCost } from '../purchases/queries.ts';
import { marketDayOf } from '../time.ts';

const ALERTS_SHOWN = 20;

const PRODUCT_COLUMNS = [
  'id',
  'asin',
  'ean',
  'title',
  'imageUrl',
  'packSize',
  'status',
  'stockAvailable',
  'stockInbound',
  'monitored',
  sql<number>`(
    select count(*) filter (where not read)
    from (select read from alerts where product_id = products.id order by at desc, id limit ${ALERTS_SHOWN}) as shown
  )`.as('unreadAlerts'),
] as const;

export async function listProducts(
  { db, clock }: Context,
  sellerId: string,
  query: ProductsQuery,
): Promise<Page<Product>> {
  const period = resolvePeriod(
    query,
    await loadSeller(db, sellerId),
    clock.now(),
  );
  const page = await readPage(
    db
      .selectFrom('products')
      .select(PRODUCT_COLUMNS)
      .where(eb => eb.and({ sellerId, status: query.status }))
      .where(matchesSearch('products', query.search)),
    { by: [sql`fold(title)`, sql`asin`], direction: 'asc' },
    query.cursor,
  );
  const sums = await db
    .selectFrom('sales')
    .select(['asin', ...SALE_SUMS])
    .where('sellerId', '=', sellerId)
    .where(
      isAnyOf(
        'asin',
        page.items.map(product => product.asin),
      ),
    )
    .where('soldAt', '>=', period.span.from)
    .where('soldAt', '<', period.span.to)
    .groupBy('asin')
    .execute();

  const { missingBefore } = period;
  return mapPage(page, product => {
    const ownSums = addSums(sums.filter(entry => entry.asin === product.asin));
    return {
      ...product,
      ...toFigures(ownSums, missingBefore === null),
      missingBefore,
    };
  });
}

export function countProducts(
  db: Database,
  sellerId: string,
): Promise<ProductCounts> {
  const countOf = <Status extends ProductStatus>(status: Status) =>
    sql<number>`count(*) filter (where status = ${status})`.as(status);
  return db
    .selectFrom('products')
    .select([countOf('active'), countOf('inactive'), countOf('blocked')])
    .where('sellerId', '=', sellerId)
    .executeTakeFirstOrThrow();
}

async function readOffers(db: Database, productId: string): Promise<Offer[]> {
  const offers = await db
    .selectFrom('offers')
    .selectAll()
    .where('productId', '=', productId)
    .where('updatedAt', 'is not', null)
    .$narrowType<{ updatedAt: NotNull }>()
    .orderBy(sql`array_position(${MARKETS}, market)`)
    .execute();
  return offers.map(offer => ({
    ...offer,
    updatedAt: offer.updatedAt.toISOString(),
  }));
}

async function readAlerts(db: Database, productId: string): Promise<Alert[]> {
  const alerts = await db
    .selectFrom('alerts')
    .selectAll()
    .where('productId', '=', productId)
    .orderBy('at', 'desc')
    .orderBy('id')
    .limit(ALERTS_SHOWN)
    .execute();
  return alerts.map(alert => ({ ...alert, at: alert.at.toISOString() }));
}

export async function readProduct(
  { db, clock }: Context,
  sellerId: string,
  id: string,
  query: PeriodQuery,
): Promise<ProductDetail> {
  const today = marketDayOf(clock.now());
  const period = resolvePeriod(
    query,
    await loadSeller(db, sellerId),
    clock.now(),
  );
  const product = await db
    .selectFrom('products')
    .select(PRODUCT_COLUMNS)
    .select(
      sql<string | null>`average_cost(seller_id, asin, ${today})`.as(
        'averageCost',
      ),
    )
    .where('sellerId', '=', sellerId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

  const [figures, offers, alerts, purchases] = await Promise.all([
    readPeriodFigures(db, { sellerId, asin: product.asin }, period),
    readOffers(db, id),
    readAlerts(db, id),
    purchasesBehindCost(db, sellerId, product.asin, today),
  ]);
  const averageCost = product.averageCost && toUnitCost(product.averageCost);
  return { ...product, ...figures, averageCost, offers, alerts, purchases };
}
