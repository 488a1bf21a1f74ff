import type { Selectable } from 'kysely';
import type { Database, Tables } from '../db/database.ts';

type Preferences = Pick<
  Selectable<Tables['users']>,
  'timeZone' | 'language' | 'mutedNotifications'
>;

/** A seller account, with the preferences of the user who owns it. */
export type Seller = Selectable<Tables['sellers']> & Preferences;

export function loadSeller(db: Database, sellerId: string): Promise<Seller> {
  return db
    .selectFrom('sellers')
    .innerJoin('users', 'users.id', 'sellers.userId')
    .selectAll('sellers')
    .select(['timeZone', 'language', 'mutedNotifications'])
    .where('sellers.id', '=', sellerId)
    .executeTakeFirstOrThrow();
}

export async function updateSeller(
  db: Database,
  sellerId: string,
  change: Partial<Selectable<Tables['sellers']>>,
): Promise<void> {
  await db
    .updateTable('sellers')
    .set(change)
    .where('id', '=', sellerId)
    .execute();
}
