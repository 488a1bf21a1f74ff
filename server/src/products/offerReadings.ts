import type { Insertable, Selectable } from 'kysely';
import type { OfferReading } from '../amazon/offers.ts';
import type { Tables, Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { incoming, insertAll, isAnyOf } from '../db/rows.ts';
import { alertsBetween } from './alerts.ts';

type Offer = Selectable<Tables['offers']>;

interface Outcome {
  offer: Offer;
  alerts: Insertable<Tables['alerts']>[];
}

const READING_COLUMNS: (keyof Offer)[] = [
  'buyBoxPrice',
  'buyBoxIsOurs',
  'sellerCount',
  'updatedAt',
  'askedAt',
  'wasMonitored',
];

/** A failed entry leaves the last reading in place. */
function outcomeOf(
  { monitored, ...before }: Offer & { monitored: boolean },
  reading: OfferReading | null,
  at: Date,
): Outcome {
  const asked = { ...before, askedAt: at };
  if (!reading) {
    return { offer: asked, alerts: [] };
  }
  const { productId, market } = before;
  const changes =
    monitored && before.wasMonitored ? alertsBetween(before, reading) : [];
  return {
    offer: { ...asked, ...reading, updatedAt: at, wasMonitored: monitored },
    alerts: changes.map(change => ({ ...change, productId, market, at })),
  };
}

/** The readings stand in the order of the listings. */
export async function storeReadings(
  trx: Transaction,
  sellerId: string,
  listings: Pick<Offer, 'productId' | 'market'>[],
  readings: (OfferReading | null)[],
  at: Date,
): Promise<void> {
  await lock(trx, sellerId, 'products');
  const stored = await trx
    .selectFrom('offers')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('offers')
    .select('monitored')
    .where(
      isAnyOf(
        'productId',
        listings.map(listing => listing.productId),
      ),
    )
    .execute();
  const outcomes = stored.flatMap(offer => {
    const index = listings.findIndex(
      ({ productId, market }) =>
        productId === offer.productId && market === offer.market,
    );
    return index < 0 ? [] : outcomeOf(offer, readings[index] ?? null, at);
  });
  if (outcomes.length === 0) {
    return;
  }

  await trx
    .insertInto('offers')
    .values(outcomes.map(outcome => outcome.offer))
    .onConflict(conflict =>
      conflict
        .columns(['productId', 'market'])
        .doUpdateSet(incoming(READING_COLUMNS)),
    )
    .execute();
  await insertAll(
    trx,
    'alerts',
    outcomes.flatMap(outcome => outcome.alerts),
  );
}
