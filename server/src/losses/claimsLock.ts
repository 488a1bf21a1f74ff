import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';

/** One seller's returns, findings, cases and daily allowance, held for a change. */
export interface Claims {
  trx: Transaction;
  sellerId: string;
  now: Date;
  hasDesk: boolean;
}

/** Every change to claims goes through here, so workers and phones take turns. */
export function withClaims<Result>(
  context: Context,
  sellerId: string,
  change: (claims: Claims) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async trx => {
    await lock(trx, sellerId, 'claims');
    return change({
      trx,
      sellerId,
      now: context.clock.now(),
      hasDesk: context.caseDesk !== null,
    });
  });
}
