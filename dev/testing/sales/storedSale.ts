import { randomUUID } from 'node:crypto';
import type { OrderLine } from '../../../server/src/amazon/orderLine.ts';
import type { Database } from '../../../server/src/db/database.ts';
import { storeOrderLines } from '../../../server/src/sales/store.ts';
import { found } from '../../amazon/world.ts';
import { ASIN, SKU } from '../harness.ts';

// Sales that go straight into the database, where the way from Amazon is not the point.

/** Unless said otherwise: one unit in DE for 23.80, which is 20.00 net. */
export function orderLine(details: Partial<OrderLine>): OrderLine {
  const soldAt = new Date('2026-03-02T10:15:00Z');
  return {
    orderRef: randomUUID(),
    sku: SKU,
    asin: ASIN,
    title: 'Milchaufschäumer',
    market: 'DE',
    soldAt,
    updatedAt: soldAt,
    units: 1,
    isBusiness: false,
    orderGross: '23.80',
    orderVat: null,
    orderExtras: '0.00',
    ...details,
  };
}

/** With fees the sale is posted; without, it waits for them. */
export async function storeSale(
  db: Database,
  sellerId: string,
  line: OrderLine,
  fees: string | null,
): Promise<void> {
  if (fees !== null) {
    const { orderRef, sku, market, units, soldAt, orderVat } = line;
    const gross = found(line.orderGross, 'price');
    await db
      .insertInto('postings')
      .values({
        sellerId,
        orderRef,
        sku,
        market,
        units,
        gross,
        fees,
        transactionRef: orderRef,
        position: 0,
        kind: 'sale',
        postedAt: soldAt,
        itemGross: gross,
        vat: orderVat,
      })
      .execute();
  }
  await storeOrderLines(db, sellerId, [line], null);
}

export async function clearSalesAndPurchases(db: Database): Promise<void> {
  await db.deleteFrom('sales').execute();
  await db.deleteFrom('postings').execute();
  await db.deleteFrom('purchases').execute();
}
