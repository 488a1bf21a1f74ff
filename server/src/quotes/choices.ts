import {
  VAT_RATES,
  type StockChoice,
  type VatChoice,
} from '@margenfox/contract';
import { chunk } from 'es-toolkit';
import type { Database } from '../db/database.ts';
import { lockAsins } from '../db/locks.ts';
import { BATCH_SIZE } from '../db/rows.ts';
import { Refusal } from '../http/refusal.ts';
import { estimateAnew } from '../sales/estimateAnew.ts';
import { writeSales } from '../sales/writeSales.ts';

export async function chooseStock(
  db: Database,
  sellerId: string,
  choice: StockChoice,
): Promise<void> {
  await db.transaction().execute(async trx => {
    await trx
      .insertInto('stockChoices')
      .values({ sellerId, ...choice })
      .onConflict(conflict =>
        conflict.columns(['sellerId', 'market']).doUpdateSet(choice),
      )
      .execute();
    await estimateAnew(trx, sellerId);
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
