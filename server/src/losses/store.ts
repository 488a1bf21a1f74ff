import type { Market } from '@margenfox/contract';
import { chunk, isEqual, pick } from 'es-toolkit';
import type { Transaction } from '../db/database.ts';
import { BATCH_SIZE, incoming, isAnyOf } from '../db/rows.ts';
import type { LossKind } from '../db/tables/claims.ts';
import { addProducts } from '../products/addProducts.ts';
import type { FoundLoss } from './loss.ts';
import { claimDaysOf } from './windows.ts';

const FIXED_COLUMNS = [
  'key',
  'pool',
  'asin',
  'sku',
  'market',
  'orderRef',
  'wasReplaced',
  'fnsku',
  'occurredOn',
  'costedOn',
] as const;
const CHANGING_COLUMNS = [
  'caseType',
  'refs',
  'owedUnits',
  'payments',
  'claimableFrom',
  'deadline',
] as const;

/** Keeps what the seller decided about a loss, and withdraws one that is no longer found. */
export async function storeLosses(
  trx: Transaction,
  sellerId: string,
  kind: LossKind,
  found: FoundLoss[],
): Promise<void> {
  const stored = await trx
    .selectFrom('losses')
    .select(['key', ...CHANGING_COLUMNS])
    .where(eb => eb.and({ sellerId, kind }))
    .execute();
  const storedByKey = new Map(stored.map(({ key, ...loss }) => [key, loss]));
  const losses = found
    .filter(loss => loss.owedUnits > 0 || storedByKey.has(loss.key))
    .map(loss => ({ ...loss, ...claimDaysOf(loss.caseType, loss.occurredOn) }));
  const changed = losses.filter(
    loss => !isEqual(pick(loss, CHANGING_COLUMNS), storedByKey.get(loss.key)),
  );

  await addProducts(trx, sellerId, changed);
  for (const batch of chunk(changed, BATCH_SIZE)) {
    const rows = batch.map(loss => ({
      ...pick(loss, [...FIXED_COLUMNS, ...CHANGING_COLUMNS]),
      payments: JSON.stringify(loss.payments),
      sellerId,
      kind,
    }));
    await trx
      .insertInto('losses')
      .values(rows)
      .onConflict(conflict =>
        conflict
          .columns(['sellerId', 'key'])
          .doUpdateSet(incoming([...CHANGING_COLUMNS])),
      )
      .execute();
  }
  await trx
    .updateTable('losses')
    .set({ owedUnits: 0 })
    .where(eb => eb.and({ sellerId, kind }))
    .where('owedUnits', '!=', 0)
    .where(eb =>
      eb.not(
        isAnyOf(
          'key',
          losses.map(loss => loss.key),
        ),
      ),
    )
    .execute();
}

/** The first check can come before the sales that show which market is the main one. */
export async function moveFindings(
  trx: Transaction,
  sellerId: string,
  market: Market,
): Promise<void> {
  await trx
    .updateTable('losses')
    .set({ market })
    .where(eb => eb.and({ sellerId, kind: 'finding' }))
    .where('state', '!=', 'caseOpened')
    .where('market', '!=', market)
    .execute();
}
