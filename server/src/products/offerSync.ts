import type { Market } from '@margenfox/contract';
import { chunk } from 'es-toolkit';
import { AMAZON_BATCH_SIZE } from '../amazon/fields.ts';
import { fetchOffers, type OfferReading } from '../amazon/offers.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import type { Routine } from '../jobs/routine.ts';
import { earlier } from '../time.ts';
import { alertsBetween } from './alerts.ts';

/** Just under the routine's five minutes, so that no round is skipped. */
const MONITORED_AGE = { minutes: 4 };
const UNMONITORED_AGE = { days: 1 };

/** A run is kept short, so that a product whose monitoring has just gone on is next. */
const LISTINGS_PER_RUN = 5 * AMAZON_BATCH_SIZE;

interface DueListing {
  productId: string;
  market: Market;
  sku: string;
}

/** One listing for each product and market: monitored products first, then the oldest reading. */
function dueListings(
  { db, clock }: Context,
  sellerId: string,
): Promise<DueListing[]> {
  const now = clock.now();
  const onePerMarket = db
    .selectFrom('listings')
    .distinctOn(['asin', 'market'])
    .select(['asin', 'market', 'sku'])
    .where('sellerId', '=', sellerId)
    .orderBy('asin')
    .orderBy('market')
    .orderBy(eb => eb('status', '=', 'active'), 'desc');
  return db
    .selectFrom('products')
    .innerJoin(onePerMarket.as('listing'), 'listing.asin', 'products.asin')
    .leftJoin('offers', join =>
      join
        .onRef('productId', '=', 'products.id')
        .onRef('offers.market', '=', 'listing.market'),
    )
    .select(['products.id as productId', 'listing.market', 'sku'])
    .where('sellerId', '=', sellerId)
    .where(eb =>
      eb.or([
        eb('askedAt', 'is', null),
        eb('askedAt', '<', earlier(now, UNMONITORED_AGE)),
        eb('askedAt', '<', earlier(now, MONITORED_AGE)).and(
          'monitored',
          '=',
          true,
        ),
      ]),
    )
    .orderBy('monitored', 'desc')
    .orderBy('askedAt', order => order.asc().nullsFirst())
    .limit(LISTINGS_PER_RUN)
    .execute();
}

/** A failed entry leaves the last reading in place. */
async function storeReading(
  trx: Transaction,
  { productId, market }: DueListing,
  reading: OfferReading | null,
  at: Date,
): Promise<void> {
  const before = await trx
    .insertInto('offers')
    .values({ productId, market, askedAt: at })
    .onConflict(conflict =>
      conflict.columns(['productId', 'market']).doUpdateSet({ askedAt: at }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!reading) {
    return;
  }

  const { monitored } = await trx
    .selectFrom('products')
    .select('monitored')
    .where('id', '=', productId)
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('offers')
    .set({ ...reading, updatedAt: at, wasMonitored: monitored })
    .where('productId', '=', productId)
    .where('market', '=', market)
    .execute();
  const alerts =
    monitored && before.wasMonitored ? alertsBetween(before, reading) : [];
  for (const alert of alerts) {
    await trx
      .insertInto('alerts')
      .values({ ...alert, productId, market, at })
      .execute();
  }
}

export const offersRoutine: Routine = {
  name: 'offers',
  lane: 'slow',
  every: { minutes: 5 },
  follows: ['listings'],
  async run(context, sellerId) {
    const { db, clock } = context;
    const amazon = await context.amazon.clientFor(sellerId);
    const due = await dueListings(context, sellerId);

    for (const batch of chunk(due, AMAZON_BATCH_SIZE)) {
      const questions = batch.map(({ sku, market }) => ({ id: sku, market }));
      const readings = await fetchOffers(amazon, 'listings', questions);
      for (const [index, listing] of batch.entries()) {
        await db
          .transaction()
          .execute(trx =>
            storeReading(trx, listing, readings[index] ?? null, clock.now()),
          );
      }
    }
    return due.length === LISTINGS_PER_RUN ? clock.now() : undefined;
  },
};
