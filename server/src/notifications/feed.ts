import type { Notification, Page } from '@margenfox/contract';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { PAGE_SIZE } from '../db/paging.ts';
import { earlier } from '../time.ts';

/** A phone that comes back after a day is not shown that whole day's sales. */
const SALE_IS_NEWS_FOR = { hours: 1 };

/** What has happened since the device signed in, oldest first. The cursor is the last id seen. */
export async function readFeed(
  { db, clock }: Context,
  sellerId: string,
  sessionId: string,
  cursor = '0',
): Promise<Page<Notification>> {
  const rows = await db
    .selectFrom(['notifications', 'sessions'])
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('notifications')
    .where('sessions.id', '=', sessionId)
    .where('sellerId', '=', sellerId)
    .where('notifications.id', '>', sql<number>`${cursor}`)
    .whereRef('notifications.createdAt', '>=', 'sessions.createdAt')
    .where(sql<boolean>`type <> all(muted_notifications)`)
    .where(eb =>
      eb('type', '!=', 'newSale').or(
        'notifications.createdAt',
        '>',
        earlier(clock.now(), SALE_IS_NEWS_FOR),
      ),
    )
    .orderBy('notifications.id')
    .limit(PAGE_SIZE + 1)
    .execute();

  const items = rows.slice(0, PAGE_SIZE).map(row => ({
    ...row,
    id: String(row.id),
    at: row.createdAt.toISOString(),
  }));
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last?.id ?? null };
}
