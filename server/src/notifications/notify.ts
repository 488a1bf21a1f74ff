import type { NotificationType } from '@margenfox/contract';
import { compact } from 'es-toolkit';
import { loadSeller } from '../account/seller.ts';
import type { Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { earlier } from '../time.ts';
import { WORDS, type Words } from './wording.ts';

const KEPT_FOR = { days: 30 };

interface Notice {
  type: NotificationType;
  at: Date;
  productId?: string;
  caseId?: string;
  /** The title, then the parts of the text. */
  word(words: Words): [string, ...(string | undefined | false)[]];
}

/** Puts a notification into the user's feed, in their language, unless its type is off. */
export async function notify(
  trx: Transaction,
  sellerId: string,
  { word, at, ...notice }: Notice,
): Promise<void> {
  const { language, mutedNotifications } = await loadSeller(trx, sellerId);
  if (mutedNotifications.includes(notice.type)) {
    return;
  }
  // Phones read the feed by id, so ids have to commit in their order.
  await lock(trx, sellerId, 'notifications');
  await trx
    .deleteFrom('notifications')
    .where('sellerId', '=', sellerId)
    .where('createdAt', '<', earlier(at, KEPT_FOR))
    .execute();

  const [title, ...parts] = word(WORDS[language]);
  await trx
    .insertInto('notifications')
    .values({
      ...notice,
      sellerId,
      title,
      body: compact(parts).join(' · '),
      createdAt: at,
    })
    .execute();
}
