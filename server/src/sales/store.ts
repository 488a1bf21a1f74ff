import { chunk, keyBy, partition, uniqBy } from 'es-toolkit';
import { fetchPostings, type Posting } from '../amazon/finances.ts';
import {
  saleKeyOf,
  type OrderLine,
  type SaleKey,
} from '../amazon/orderLine.ts';
import type { Context } from '../context.ts';
import type { Database, Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { BATCH_SIZE, insertAll, isAnyOf } from '../db/rows.ts';
import { addProducts } from '../products/addProducts.ts';
import type { TimeSpan } from '../time.ts';
import {
  salesOfOrders,
  writeSales,
  type OrderedSale,
  type Sale,
} from './writeSales.ts';

/** Removes these sales for good. */
export async function cancelSales(
  trx: Transaction,
  sellerId: string,
  sales: SaleKey[],
): Promise<void> {
  await lock(trx, sellerId, 'sales');
  for (const batch of chunk(sales, BATCH_SIZE)) {
    await trx
      .insertInto('cancellations')
      .values(batch.map(({ orderRef, sku }) => ({ sellerId, orderRef, sku })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await trx
      .deleteFrom('sales')
      .where('sellerId', '=', sellerId)
      .where(eb =>
        eb.or(batch.map(({ orderRef, sku }) => eb.and({ orderRef, sku }))),
      )
      .execute();
  }
}

/** The report and the poll overlap, and either can be the older. */
function bringsNews(line: OrderLine, stored: Sale | undefined): boolean {
  if (!stored || line.updatedAt > stored.updatedAt) {
    return true;
  }
  return (
    line.updatedAt >= stored.updatedAt &&
    line.orderGross !== null &&
    line.orderGross !== stored.orderGross
  );
}

function toSale(
  sellerId: string,
  { title, ...line }: OrderLine,
  stored: Sale | undefined,
  newsFrom: Date | null,
): OrderedSale {
  const atSamePrice =
    stored?.orderGross === line.orderGross && stored.units === line.units
      ? stored
      : undefined;
  const isNews = newsFrom !== null && line.soldAt >= newsFrom;
  return {
    ...line,
    sellerId,
    unitFeeEstimate: atSamePrice?.unitFeeEstimate ?? null,
    estimateAskedAt: atSamePrice?.estimateAskedAt ?? null,
    announced: stored?.announced ?? !isNews,
  };
}

async function storeBatch(
  trx: Transaction,
  sellerId: string,
  lines: OrderLine[],
  newsFrom: Date | null,
): Promise<void> {
  const [sold, cancelled] = partition(lines, line => line.units > 0);
  await lock(trx, sellerId, 'sales');
  await cancelSales(trx, sellerId, cancelled);

  const cancellations = await trx
    .selectFrom('cancellations')
    .select(['orderRef', 'sku'])
    .where('sellerId', '=', sellerId)
    .where(
      isAnyOf(
        'orderRef',
        sold.map(line => line.orderRef),
      ),
    )
    .execute();
  const cancelledKeys = new Set(cancellations.map(saleKeyOf));
  const stored = keyBy(await salesOfOrders(trx, sellerId, sold), saleKeyOf);
  const changed = sold.filter(
    line =>
      !cancelledKeys.has(saleKeyOf(line)) &&
      bringsNews(line, stored[saleKeyOf(line)]),
  );

  await addProducts(trx, sellerId, changed);
  await writeSales(
    trx,
    sellerId,
    changed.map(line =>
      toSale(sellerId, line, stored[saleKeyOf(line)], newsFrom),
    ),
  );
}

/** Sales not seen before and made from `newsFrom` on wait for their notification. */
export async function storeOrderLines(
  db: Database,
  sellerId: string,
  lines: OrderLine[],
  newsFrom: Date | null,
): Promise<void> {
  for (const batch of chunk(lines, BATCH_SIZE)) {
    await db
      .transaction()
      .execute(trx => storeBatch(trx, sellerId, batch, newsFrom));
  }
}

/** Amounts can change, so a transaction replaces what was stored under its id. */
async function storePostings(
  trx: Transaction,
  sellerId: string,
  page: Posting[],
): Promise<void> {
  const postings = uniqBy(
    page,
    posting => `${posting.transactionRef} ${posting.position}`,
  );
  await lock(trx, sellerId, 'sales');
  await trx
    .deleteFrom('postings')
    .where('sellerId', '=', sellerId)
    .where(
      isAnyOf(
        'transactionRef',
        postings.map(posting => posting.transactionRef),
      ),
    )
    .execute();
  await insertAll(
    trx,
    'postings',
    postings.map(posting => ({ ...posting, sellerId })),
  );
  for (const batch of chunk(
    await salesOfOrders(trx, sellerId, postings),
    BATCH_SIZE,
  )) {
    await writeSales(trx, sellerId, batch);
  }
}

export async function syncPostings(
  { db, amazon }: Context,
  sellerId: string,
  span: TimeSpan,
): Promise<void> {
  for await (const page of fetchPostings(
    await amazon.clientFor(sellerId),
    span,
  )) {
    await db.transaction().execute(trx => storePostings(trx, sellerId, page));
  }
}
