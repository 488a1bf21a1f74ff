import type { Page, Purchase } from '@margenfox/contract';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/database.ts';
import { mapPage, readPage } from '../db/paging.ts';
import { matchesSearch } from '../db/rows.ts';
import { notFound } from '../http/refusal.ts';

const PURCHASES_BEHIND_COST = 20;

type Row = Selectable<Tables['purchases']> & { productId: string | null };

function purchasesOf(
  db: Database,
  sellerId: string,
): SelectQueryBuilder<Tables, 'purchases', Row> {
  return db
    .selectFrom('purchases')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('products')
        .select('products.id')
        .where('products.sellerId', '=', sellerId)
        .whereRef('products.asin', '=', 'purchases.asin')
        .as('productId'),
    )
    .where('sellerId', '=', sellerId);
}

function toPurchase(row: Row): Purchase {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt.toISOString(),
  };
}

export async function listPurchases(
  db: Database,
  sellerId: string,
  { search, cursor }: { search?: string; cursor?: string },
): Promise<Page<Purchase>> {
  const page = await readPage(
    purchasesOf(db, sellerId)
      .where('deletedAt', 'is', null)
      .where(matchesSearch('purchases', search)),
    { by: [sql`date`, sql`created_at`, sql`id`], direction: 'desc' },
    cursor,
  );
  return mapPage(page, toPurchase);
}

/** A deleted one too, since a repeated create is answered like the first. */
export async function readPurchase(
  db: Database,
  { sellerId, id }: { sellerId: string; id: string },
): Promise<Purchase> {
  return toPurchase(
    await purchasesOf(db, sellerId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound),
  );
}

/** The newest of the purchases that make up the product's cost on that day. */
export async function purchasesBehindCost(
  db: Database,
  sellerId: string,
  asin: string,
  day: string,
): Promise<Purchase[]> {
  const rows = await purchasesOf(db, sellerId)
    .where('asin', '=', asin)
    .where('counts', '=', true)
    .where('date', '<=', day)
    .orderBy('date', 'desc')
    .limit(PURCHASES_BEHIND_COST)
    .execute();
  return rows.map(toPurchase);
}

export async function linesOfImport(
  db: Database,
  sellerId: string,
  importId: string,
): Promise<Purchase[]> {
  const rows = await purchasesOf(db, sellerId)
    .where('importId', '=', importId)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
  return rows.map(toPurchase);
}
