import {
  NOTIFICATION_TYPES,
  type NotificationSettings,
  type NotificationType,
} from '@margenfox/contract';
import type { Caller } from '../access/sessions.ts';
import { isTimeZone } from '../account/timeZones.ts';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { requestRoutines } from '../jobs/schedule.ts';

export async function readSettings(
  db: Database,
  { sessionId }: Caller,
): Promise<NotificationSettings> {
  const { mutedNotifications, timeZone, pushToken } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['mutedNotifications', 'timeZone', 'pushToken'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow();
  const isOn = (type: NotificationType) => !mutedNotifications.includes(type);
  return {
    newSale: isOn('newSale'),
    caseReply: isOn('caseReply'),
    reimbursed: isOn('reimbursed'),
    tooLow: isOn('tooLow'),
    dailySummary: isOn('dailySummary'),
    timeZone,
    pushToken,
  };
}

/** What the change leaves out stays as it is. */
export async function changeSettings(
  db: Database,
  caller: Caller,
  sellerId: string,
  change: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  if (
    change.timeZone !== undefined &&
    !(await isTimeZone(db, change.timeZone))
  ) {
    throw new Refusal('invalidRequest', {
      message: 'timeZone is not an IANA time zone',
    });
  }

  return db.transaction().execute(async trx => {
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', caller.userId)
      .forNoKeyUpdate()
      .execute();
    const settings = { ...(await readSettings(trx, caller)), ...change };
    await trx
      .updateTable('users')
      .set({
        timeZone: settings.timeZone,
        mutedNotifications: NOTIFICATION_TYPES.filter(type => !settings[type]),
      })
      .where('id', '=', caller.userId)
      .execute();
    await trx
      .updateTable('sessions')
      .set({ pushToken: settings.pushToken })
      .where('id', '=', caller.sessionId)
      .execute();
    // Both go by the user's local time.
    await requestRoutines(trx, sellerId, ['dailySummary', 'autoOpen']);
    return settings;
  });
}
