import type { Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { requestRoutines } from '../jobs/schedule.ts';

/** For a change in where stock is held: the sales that Amazon has not posted yet are estimated again. */
export async function estimateAnew(
  trx: Transaction,
  sellerId: string,
): Promise<void> {
  await lock(trx, sellerId, 'sales');
  await trx
    .updateTable('sales')
    .set({ unitFeeEstimate: null, estimateAskedAt: null })
    .where('sellerId', '=', sellerId)
    .where('unpostedUnits', '>', 0)
    .execute();
  await requestRoutines(trx, sellerId, ['feeEstimates']);
}
