import type { NotNull } from 'kysely';
import { hasFault } from '../amazon/transport/amazonError.ts';
import type { Context } from '../context.ts';
import type { Routine } from '../jobs/routine.ts';
import { findMatches } from '../quotes/matches.ts';
import { changeCosts } from './costs.ts';
import { knownMatches, lookupKeyOf, matchPurchase } from './matching.ts';
import { writePurchase } from './writes.ts';

async function lookUp(
  context: Context,
  sellerId: string,
  id: string,
  lookupKey: string,
): Promise<void> {
  const matches =
    (await knownMatches(context, sellerId, lookupKey)) ??
    (await findMatches(context, sellerId, lookupKey));

  await writePurchase(context, { sellerId, id }, async (trx, stored) => {
    const purchase = stored?.identifier
      ? { ...stored, identifier: stored.identifier }
      : null;
    // The seller can have changed the identifier while Amazon answered.
    if (!purchase || lookupKeyOf(purchase) !== lookupKey) {
      return;
    }
    const matched = matchPurchase(purchase, matches);
    await changeCosts(trx, sellerId, [matched.asin], () =>
      trx
        .updateTable('purchases')
        .set(matched)
        .where(eb => eb.and({ sellerId, id }))
        .execute(),
    );
  });
}

/** Finds the products of purchases that were saved without one, such as an EAN scanned offline. */
export const purchaseLookupsRoutine: Routine = {
  name: 'purchaseLookups',
  lane: 'quick',
  follows: ['listings'],
  async run(context, sellerId) {
    const unmatched = await context.db
      .selectFrom('purchases')
      .select(['id', 'identifier', 'asin'])
      .where('sellerId', '=', sellerId)
      .where('matchState', 'in', ['lookingUp', 'notFound'])
      .where('deletedAt', 'is', null)
      .where('identifier', 'is not', null)
      .$narrowType<{ identifier: NotNull }>()
      .orderBy('editedAt', 'desc')
      .execute();
    for (const purchase of unmatched) {
      try {
        await lookUp(context, sellerId, purchase.id, lookupKeyOf(purchase));
      } catch (err) {
        // One identifier that Amazon will not take must not hold up the rest.
        if (!hasFault(err, 'refused')) {
          throw err;
        }
        context.log.warn({ err, sellerId }, 'Could not look a purchase up');
      }
    }
  },
};
