import type { SellerAccount, User } from '@margenfox/contract';
import type { Caller } from '../access/sessions.ts';
import type { Database } from '../db/database.ts';
import { SYNC_ROUTINES } from '../jobs/routine.ts';
import { isHistoryComplete } from '../sales/history.ts';
import { loadSeller, type Seller } from './seller.ts';

function syncStateOf(
  seller: Seller,
  hasFailure: boolean,
): SellerAccount['syncState'] {
  if (hasFailure || seller.needsReconnect) {
    return 'error';
  }
  return isHistoryComplete(seller) ? 'ok' : 'syncing';
}

async function readSellerAccount(
  db: Database,
  sellerId: string,
): Promise<SellerAccount> {
  const seller = await loadSeller(db, sellerId);
  const routines = await db
    .selectFrom('routines')
    .select(['name', 'failure', 'succeededAt'])
    .where('sellerId', '=', sellerId)
    .where('name', 'in', SYNC_ROUTINES)
    .orderBy('succeededAt', order => order.asc().nullsFirst())
    .execute();
  const longestFailing = routines.find(routine => routine.failure !== null);
  const lastGood =
    longestFailing ?? routines.find(routine => routine.name === 'orders');
  return {
    id: seller.id,
    marketplaces: seller.marketplaces,
    homeMarket: seller.homeMarket,
    connectedAt: seller.connectedAt.toISOString(),
    syncState: syncStateOf(seller, longestFailing !== undefined),
    lastSyncedAt: lastGood?.succeededAt?.toISOString() ?? null,
    needsReconnect: seller.needsReconnect,
  };
}

export async function readMe(
  db: Database,
  { userId, sellerId, authProvider }: Caller,
): Promise<User> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'timeZone', 'language'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const identities = await db
    .selectFrom('identities')
    .select('provider')
    .where('userId', '=', userId)
    .execute();
  return {
    ...user,
    authProvider,
    linkedProviders: identities.map(identity => identity.provider),
    sellerAccountId: sellerId,
    sellerAccount: sellerId ? await readSellerAccount(db, sellerId) : null,
  };
}

/** Only password links go by address; all else hangs on the user by a cascading key. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.transaction().execute(async trx => {
    const email = trx
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId);
    await trx.deleteFrom('passwordLinks').where('email', '=', email).execute();
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
}
