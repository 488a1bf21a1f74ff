import type { Match, NewPurchase, PurchaseInput } from '@margenfox/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../context.ts';
import type { Tables, Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { notFound } from '../http/refusal.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import { changeCosts } from './costs.ts';
import { knownMatches, lookupKeyOf, matchPurchase } from './matching.ts';

type StoredPurchase = Selectable<Tables['purchases']>;

interface Key {
  sellerId: string;
  id: string;
}

function findStored(
  trx: Transaction,
  key: Key,
): Promise<StoredPurchase | undefined> {
  return trx
    .selectFrom('purchases')
    .selectAll()
    .where(eb => eb.and(key))
    .forUpdate()
    .executeTakeFirst();
}

/** Runs one write to a purchase, after any other to the same id. */
export async function writePurchase(
  { db }: Context,
  key: Key,
  write: (
    trx: Transaction,
    stored: StoredPurchase | undefined,
  ) => Promise<void>,
): Promise<void> {
  await db.transaction().execute(async trx => {
    await lock(trx, key.sellerId, `purchase ${key.id}`);
    await write(trx, await findStored(trx, key));
    const isLookingUp =
      (await findStored(trx, key))?.matchState === 'lookingUp';
    // A case can be waiting for its purchase price.
    await requestRoutines(
      trx,
      key.sellerId,
      isLookingUp ? ['handOvers', 'purchaseLookups'] : ['handOvers'],
    );
  });
}

/** An edit that keeps the product needs no new look-up. */
function storedMatch(
  stored: StoredPurchase | undefined,
  input: PurchaseInput,
): Match[] | null {
  const asin = lookupKeyOf(input);
  if (stored?.asin !== asin || !stored.packSize) {
    return null;
  }
  return [
    {
      asin,
      title: stored.title ?? asin,
      packSize: stored.packSize,
      imageUrl: null,
    },
  ];
}

interface Save {
  key: Key;
  input: PurchaseInput;
  source: NewPurchase['source'];
  matches: Match[] | null;
  stored?: StoredPurchase;
}

async function save(
  trx: Transaction,
  now: Date,
  { key, input, source, matches, stored }: Save,
): Promise<void> {
  const { replaces, editedAt, ...entered } = input;
  const columns = {
    ...entered,
    ...matchPurchase(input, matches ?? storedMatch(stored, input)),
    needsReview: false,
    // A time in the future would void every edit made before it comes.
    editedAt: editedAt && new Date(editedAt) < now ? new Date(editedAt) : now,
  };
  const replaced =
    replaces && replaces !== key.id
      ? await findStored(trx, { ...key, id: replaces })
      : undefined;

  await changeCosts(
    trx,
    key.sellerId,
    [stored?.asin, columns.asin, replaced?.asin],
    async () => {
      await trx
        .insertInto('purchases')
        .values({ ...columns, ...key, source, createdAt: now })
        .onConflict(conflict =>
          conflict.columns(['sellerId', 'id']).doUpdateSet(columns),
        )
        .execute();
      if (replaced) {
        await trx
          .updateTable('purchases')
          .set({ deletedAt: now })
          .where(eb => eb.and({ ...key, id: replaced.id }))
          .execute();
      }
    },
  );
}

/** Does nothing for an id that is stored already, even if that purchase has been deleted since. */
export async function createPurchase(
  context: Context,
  key: Key,
  { id, source, ...input }: NewPurchase,
): Promise<void> {
  const matches = await knownMatches(context, key.sellerId, lookupKeyOf(input));
  await writePurchase(context, key, async (trx, stored) => {
    if (!stored) {
      await save(trx, context.clock.now(), { key, input, source, matches });
    }
  });
}

/** A line under review has had no edit: its time is that of the import, by our clock. */
function isSuperseded(
  { editedAt }: PurchaseInput,
  stored: StoredPurchase,
): boolean {
  return (
    !stored.needsReview &&
    editedAt !== undefined &&
    new Date(editedAt) < stored.editedAt
  );
}

/** Also confirms an imported line. Of two edits the one made last wins, whichever arrives last. */
export async function updatePurchase(
  context: Context,
  key: Key,
  input: PurchaseInput,
): Promise<void> {
  const matches = await knownMatches(context, key.sellerId, lookupKeyOf(input));
  await writePurchase(context, key, async (trx, stored) => {
    if (!stored || stored.deletedAt) {
      throw notFound();
    }
    if (!isSuperseded(input, stored)) {
      await save(trx, context.clock.now(), {
        key,
        input,
        source: stored.source,
        matches,
        stored,
      });
    }
  });
}

export async function setDeleted(
  context: Context,
  key: Key,
  isDeleted: boolean,
): Promise<void> {
  await writePurchase(context, key, async (trx, stored) => {
    if (!stored) {
      throw notFound();
    }
    const deletedAt = isDeleted ? context.clock.now() : null;
    await changeCosts(trx, key.sellerId, [stored.asin], () =>
      trx
        .updateTable('purchases')
        .set({ deletedAt })
        .where(eb => eb.and(key))
        .execute(),
    );
  });
}
