import type { Market } from '@margenfox/contract';
import { chunk } from 'es-toolkit';
import { AMAZON_BATCH_SIZE } from '../amazon/fields.ts';
import { fetchOffers } from '../amazon/offers.ts';
import type { Context } from '../context.ts';
import { AT_ONCE, type Routine } from '../jobs/routine.ts';
import { earlier } from '../time.ts';
import { storeReadings } from './offerReadings.ts';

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

/** The oldest reading first. */
function dueListings(
  { db, clock }: Context,
  sellerId: string,
  { monitored }: { monitored: boolean },
): Promise<DueListing[]> {
  const dueBefore = earlier(
    clock.now(),
    monitored ? MONITORED_AGE : UNMONITORED_AGE,
  );
  return db
    .selectFrom('offers')
    .innerJoin('products', 'products.id', 'productId')
    .select(['productId', 'market', 'sku'])
    .where(eb =>
      eb.and({
        'offers.sellerId': sellerId,
        'products.sellerId': sellerId,
        monitored,
      }),
    )
    .where(eb => eb('askedAt', 'is', null).or('askedAt', '<', dueBefore))
    .orderBy('askedAt', order => order.asc().nullsFirst())
    .limit(LISTINGS_PER_RUN)
    .execute();
}

export const offersRoutine: Routine = {
  name: 'offers',
  lane: 'slow',
  every: { minutes: 5 },
  follows: ['listings'],
  async run(context, sellerId) {
    const { db, clock } = context;
    const amazon = await context.amazon.clientFor(sellerId);
    const due = [
      ...(await dueListings(context, sellerId, { monitored: true })),
      ...(await dueListings(context, sellerId, { monitored: false })),
    ].slice(0, LISTINGS_PER_RUN);

    for (const batch of chunk(due, AMAZON_BATCH_SIZE)) {
      const questions = batch.map(({ sku, market }) => ({ id: sku, market }));
      const readings = await fetchOffers(amazon, 'listings', questions);
      await db
        .transaction()
        .execute(trx =>
          storeReadings(trx, sellerId, batch, readings, clock.now()),
        );
    }
    return due.length === LISTINGS_PER_RUN ? AT_ONCE : undefined;
  },
};
