import { sumOf, toCents, type Market } from '@margenfox/contract';
import Big from 'big.js';
import { chunk, isEqual, uniqBy } from 'es-toolkit';
import { localStockMarkets } from '../account/markets.ts';
import { fetchFees } from '../amazon/fees.ts';
import { AMAZON_BATCH_SIZE } from '../amazon/fields.ts';
import type { Context } from '../context.ts';
import { lock } from '../db/locks.ts';
import { BATCH_SIZE } from '../db/rows.ts';
import { AT_ONCE, type Routine } from '../jobs/routine.ts';
import { earlier } from '../time.ts';
import { salesOfOrders, writeSales, type Sale } from './writeSales.ts';

const ASK_AGAIN_AFTER = { hours: 6 };

function unitPriceOf(sale: Sale): string {
  return toCents(
    Big(sale.orderGross ?? 0)
      .minus(sale.orderExtras)
      .div(sale.units),
  );
}

/** Fees jump at price thresholds, so an estimate holds for one price alone. */
function estimateKeyOf(sale: Sale): string {
  return `${sale.asin} ${sale.market} ${unitPriceOf(sale)}`;
}

function salesWithoutFees(
  { db, clock }: Context,
  sellerId: string,
): Promise<Sale[]> {
  return db
    .selectFrom('sales')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .where('unpostedUnits', '>', 0)
    .where('orderGross', 'is not', null)
    .where('unitFeeEstimate', 'is', null)
    .where(eb =>
      eb('estimateAskedAt', 'is', null).or(
        'estimateAskedAt',
        '<',
        earlier(clock.now(), ASK_AGAIN_AFTER),
      ),
    )
    .orderBy('soldAt', 'desc')
    .limit(BATCH_SIZE)
    .execute();
}

async function askAmazon(
  { amazon }: Context,
  sellerId: string,
  sales: Sale[],
  localMarkets: Market[],
): Promise<Map<string, string | null>> {
  const answers = await fetchFees(
    await amazon.clientFor(sellerId),
    sales.map(sale => ({
      asin: sale.asin,
      market: sale.market,
      salePrice: unitPriceOf(sale),
      localStock: localMarkets.includes(sale.market),
    })),
  );
  const totals = answers.map(
    fees => fees && toCents(sumOf(Object.values(fees))),
  );
  return new Map(
    sales.map((sale, index) => [estimateKeyOf(sale), totals[index] ?? null]),
  );
}

/** Estimates the fees of units that Amazon has not posted, one batch a run, newest first. */
export const feeEstimatesRoutine: Routine = {
  name: 'feeEstimates',
  lane: 'quick',
  follows: ['orders', 'homeMarket'],
  async run(context, sellerId) {
    const { db, clock } = context;
    const waiting = await salesWithoutFees(context, sellerId);
    const [batch] = chunk(uniqBy(waiting, estimateKeyOf), AMAZON_BATCH_SIZE);
    if (!batch) {
      return undefined;
    }
    const localMarkets = await localStockMarkets(db, sellerId);
    const estimates = await askAmazon(context, sellerId, batch, localMarkets);

    await db.transaction().execute(async trx => {
      await lock(trx, sellerId, 'sales');
      // Read again: the stock or a sale can have changed while Amazon answered.
      if (!isEqual(localMarkets, await localStockMarkets(trx, sellerId))) {
        return;
      }
      const current = await salesOfOrders(trx, sellerId, waiting);
      const estimated = current
        .filter(sale => estimates.has(estimateKeyOf(sale)))
        .map(sale => ({
          ...sale,
          unitFeeEstimate: estimates.get(estimateKeyOf(sale)) ?? null,
          estimateAskedAt: clock.now(),
        }));
      await writeSales(trx, sellerId, estimated);
    });
    return AT_ONCE;
  },
};
