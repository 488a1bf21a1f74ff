import {
  VAT_RATES,
  type StockChoice,
  type VatChoice,
} from '@margenfox/contract';
import { chunk } from 'es-toolkit';
import type { Database } from '../db/database.ts';
import { lock, lockAsins } from '../db/locks.ts';
import { BATCH_SIZE } from '../db/rows.ts';
import { Refusal } from '../http/refusal.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import { writeSales } from '../sales/writeSales.ts';

/** The market's sales that Amazon has not posted yet are estimated anew. */
export async function chooseStock(
  db: Database,
  sellerId: string,
  choice: StockChoice,
): Promise<void> {
  await db.transaction().execute(async trx => {
    await lock(trx, sellerId, 'sales');
    await trx
      .insertInto('stockChoices')
      .values({ sellerId, ...choice })
      .onConflict(conflict =>
        conflict.columns(['sellerId', 'market']).doUpdateSet(choice),
      )
      .execute();
    await trx
      .updateTable('sales')
      .set({ unitFeeEstimate: null, estimateAskedAt: null })
      .where(eb => eb.and({ sellerId, market: choice.market }))
      .where('unpostedUnits', '>', 0)
      .execute();
    await requestRoutines(trx, sellerId, ['feeEstimates']);
  });
}

/** The rate also applies to the product's sales for which Amazon states no VAT. */
export async function chooseVatRate(
  db: Database,
  sellerId: string,
  choice: VatChoice,
): Promise<void> {
  const { asin, market, vatRate } = choice;
  if (!VAT_RATES[market].includes(vatRate)) {
    throw new Refusal('invalidRequest', {
      message: `The VAT rates of ${market} are ${VAT_RATES[market].join(', ')}`,
    });
  }

  await db.transaction().execute(async trx => {
    await lockAsins(trx, sellerId, [asin]);
    await trx
      .insertInto('vatChoices')
      .values({ sellerId, ...choice })
      .onConflict(conflict =>
        conflict
          .columns(['sellerId', 'asin', 'market'])
          .doUpdateSet({ vatRate }),
      )
      .execute();
    const sales = await trx
      .selectFrom('sales')
      .selectAll()
      .where(eb => eb.and({ sellerId, asin, market }))
      .where('orderVat', 'is', null)
      .execute();
    for (const batch of chunk(sales, BATCH_SIZE)) {
      await writeSales(trx, sellerId, batch);
    }
  });
}
