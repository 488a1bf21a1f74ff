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

/** Claims for findings that the desk has not got yet go out today, so a new day starts with them. */
async function countLeftOver({
  trx,
  sellerId,
  hasDesk,
}: Claims): Promise<number> {
  if (!hasDesk) {
    return 0;
  }
  const drafts = await trx
    .selectFrom('cases')
    .innerJoin('losses', 'losses.id', 'lossId')
    .innerJoin('caseMessages', 'caseId', 'cases.id')
    .select('cases.id')
    .where('cases.sellerId', '=', sellerId)
    .where('cases.state', '=', 'draft')
    .where('losses.kind', '=', 'finding')
    .where('handedOver', '=', false)
    .execute();
  return drafts.length;
}

export async function readAllowance(
  claims: Claims,
): Promise<Automation & { count: Count }> {
  const { trx, sellerId, now } = claims;
  const { timeZone } = await loadSeller(trx, sellerId);
  const stored = await trx
    .selectFrom('automation')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .executeTakeFirstOrThrow();
  const count = countAt(now, timeZone, stored);
  if (count.countedDay !== stored.countedDay) {
    count.used = await countLeftOver(claims);
  }
  return {
    ...stored,
    count,
    usedToday: count.used,
    dayStart: count.countedDay,
  };
}

async function saveCount(
  { trx, sellerId }: Claims,
  count: Count,
): Promise<void> {
  await trx
    .updateTable('automation')
    .set(count)
    .where('sellerId', '=', sellerId)
    .execute();
}

/** Call it before a hand-over, after which the left-over claims can no longer be counted. */
export async function startTodaysCount(claims: Claims): Promise<void> {
  const { count } = await readAllowance(claims);
  if (count.used > 0) {
    await saveCount(claims, count);
  }
}

/** Uses up one of today's cases. Returns false if none is left. */
export async function takeAllowance(claims: Claims): Promise<boolean> {
  const { count, dailyLimit } = await readAllowance(claims);
  if (count.used >= dailyLimit) {
    return false;
  }
  await saveCount(claims, { ...count, used: count.used + 1 });
  return true;
}
