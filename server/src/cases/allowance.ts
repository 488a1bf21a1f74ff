import type { Automation } from '@margenfox/contract';
import { loadSeller } from '../account/seller.ts';
import type { Claims } from '../losses/claimsLock.ts';
import { addDays, dayOf, startOfDay } from '../time.ts';

interface Count {
  used: number;
  countedDay: string;
  /** The midnight that ended the counted day, in the zone in which it began. */
  countedUntil: Date;
}

type StoredCount = { [Key in keyof Count]: Count[Key] | null };

/**
 * The count resets at midnight in the user's time zone. After a change of
 * zone, both the old midnight and the new must have passed.
 */
export function countAt(
  now: Date,
  timeZone: string,
  { used, countedDay, countedUntil }: StoredCount,
): Count {
  const today = dayOf(now, timeZone);
  if (
    countedDay &&
    countedUntil &&
    (now < countedUntil || today <= countedDay)
  ) {
    return { used: used ?? 0, countedDay, countedUntil };
  }
  return {
    used: 0,
    countedDay: today,
    countedUntil: startOfDay(addDays(today, 1), timeZone),
  };
}

export async function readAllowance({
  trx,
  sellerId,
  now,
}: Claims): Promise<Automation & { count: Count }> {
  const { timeZone } = await loadSeller(trx, sellerId);
  const stored = await trx
    .selectFrom('automation')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .executeTakeFirstOrThrow();
  const count = countAt(now, timeZone, stored);
  return {
    ...stored,
    count,
    usedToday: count.used,
    dayStart: count.countedDay,
  };
}

/** Uses up one of today's cases. Returns false if none is left. */
export async function takeAllowance(claims: Claims): Promise<boolean> {
  const { count, dailyLimit } = await readAllowance(claims);
  if (count.used >= dailyLimit) {
    return false;
  }
  await claims.trx
    .updateTable('automation')
    .set({ ...count, used: count.used + 1 })
    .where('sellerId', '=', claims.sellerId)
    .execute();
  return true;
}
