import type { Database } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { notFound } from '../http/refusal.ts';
import { requestRoutines } from '../jobs/schedule.ts';

function ownProduct(
  db: Database,
  sellerId: string,
  id: string,
): Promise<{ monitored: boolean }> {
  return db
    .selectFrom('products')
    .select('monitored')
    .where('sellerId', '=', sellerId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export async function setMonitoring(
  db: Database,
  sellerId: string,
  id: string,
  monitored: boolean,
): Promise<void> {
  await db.transaction().execute(async trx => {
    await lock(trx, sellerId, 'products');
    const before = await ownProduct(trx, sellerId, id);
    await trx
      .updateTable('products')
      .set({ monitored })
      .where('id', '=', id)
      .execute();
    if (monitored && !before.monitored) {
      // Read the offers now. That reading is the first, and raises nothing.
      await trx
        .updateTable('offers')
        .set({ askedAt: null, wasMonitored: false })
        .where('productId', '=', id)
        .execute();
      await requestRoutines(trx, sellerId, ['offers']);
    }
  });
}

export async function markAlertsSeen(
  db: Database,
  sellerId: string,
  productId: string,
  alertIds: string[],
): Promise<void> {
  await ownProduct(db, sellerId, productId);
  await db
    .updateTable('alerts')
    .set({ read: true })
    .where('productId', '=', productId)
    .where('id', 'in', alertIds)
    .execute();
}
