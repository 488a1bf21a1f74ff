import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from './database.ts';

type Subject =
  | 'sales'
  | 'products'
  | 'imports'
  | 'claims'
  | 'notifications'
  | `asin ${string}`
  | `purchase ${string}`;

function keyOf(sellerId: string, subject: Subject): RawBuilder<unknown> {
  return sql`hashtextextended(${`${sellerId} ${subject}`}, 0)`;
}

/** Holds one subject of one seller until the transaction ends. */
export async function lock(
  trx: Transaction,
  sellerId: string,
  subject: Subject,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${keyOf(sellerId, subject)})`.execute(
    trx,
  );
}

/** Holds the sales of these ASINs against each other and against the sync, which locks all `sales`. */
export async function lockAsins(
  trx: Transaction,
  sellerId: string,
  asins: string[],
): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${keyOf(sellerId, 'sales')})`.execute(
    trx,
  );
  for (const asin of asins.toSorted()) {
    await lock(trx, sellerId, `asin ${asin}`);
  }
}
