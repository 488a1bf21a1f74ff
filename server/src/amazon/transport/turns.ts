import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Operation, Rate } from './operations.ts';

export interface TurnRequest {
  sellerId: string;
  operation: Operation;
  rate: Rate;
  /** Take a turn only if it is free right now. */
  nowOrNever: boolean;
}

/**
 * Books the next turn in Amazon's token bucket and returns the milliseconds
 * until it comes, or null if none was taken. The bucket is one row, the time
 * at which it will be full again, so every copy of the server shares it.
 */
export async function bookTurn(
  db: Database,
  { sellerId, operation, rate, nowOrNever }: TurnRequest,
): Promise<number | null> {
  const refill = sql`make_interval(secs => ${1 / rate.perSecond})`;
  const { rows } = await sql<{ waitMs: number }>`
    insert into amazon_turns as bucket values (${sellerId}, ${operation}, now() + ${refill})
    on conflict (seller_id, operation) do update
    set refilled_at = greatest(bucket.refilled_at, now()) + ${refill}
    where not ${nowOrNever} or bucket.refilled_at <= now() + ${refill} * ${rate.burst - 1}
    returning date_part('epoch', refilled_at - ${refill} * ${rate.burst} - now()) * 1000 as wait_ms
  `.execute(db);
  return rows[0] ? Math.max(rows[0].waitMs, 0) : null;
}
