import { sql } from 'kysely';
import { lock } from '../db/locks.ts';
import type { Routine } from '../jobs/routine.ts';
import { SALE_SUMS, toFigures } from '../overview/sums.ts';
import { notify } from './notify.ts';
import { wordProfit } from './wording.ts';

/** Announces the sales of one poll together, once their fees have been asked for. */
export const saleNoticesRoutine: Routine = {
  name: 'saleNotices',
  lane: 'quick',
  follows: ['feeEstimates'],
  async run({ db, clock }, sellerId) {
    await db.transaction().execute(async trx => {
      await lock(trx, sellerId, 'sales');
      const { count, asins, ...sums } = await trx
        .with('news', query =>
          query
            .updateTable('sales')
            .set({ announced: true })
            .where('sellerId', '=', sellerId)
            .where('announced', '=', false)
            .where(eb =>
              eb.or([
                eb('fees', 'is not', null),
                eb('estimateAskedAt', 'is not', null),
                eb('orderGross', 'is', null),
              ]),
            )
            .returningAll(),
        )
        .selectFrom('news')
        .select(SALE_SUMS)
        .select([
          sql<number>`count(*)`.as('count'),
          sql<string[]>`array_agg(distinct asin)`.as('asins'),
        ])
        .executeTakeFirstOrThrow();
      if (count === 0) {
        return;
      }

      const products = await trx
        .selectFrom('products')
        .select(['id', 'title'])
        .where('sellerId', '=', sellerId)
        .where('asin', 'in', asins)
        .execute();
      const onlyProduct = products.length === 1 ? products[0] : undefined;
      await notify(trx, sellerId, {
        type: 'newSale',
        at: clock.now(),
        productId: onlyProduct?.id,
        word: words => [
          words.newSales(count),
          wordProfit(words, toFigures(sums, true)),
          onlyProduct?.title,
        ],
      });
    });
  },
};
