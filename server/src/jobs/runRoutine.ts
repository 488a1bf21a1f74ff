import { sql, type UpdateObject } from 'kysely';
import type { Context } from '../context.ts';
import type { Tables } from '../db/database.ts';
import { later } from '../time.ts';
import type { Routine, RoutineName } from './routine.ts';
import { requestRoutines, sweep } from './schedule.ts';

/** A run renews its lease while it lives. After a crash, the lease runs out. */
const LEASE = { seconds: 60 };
const RENEW_LEASE_MS = 15_000;
const RETRY_AFTER = { minutes: 1 };

type Change = UpdateObject<Tables, 'routines'>;

/** Runs the routine if it is due and no other worker has it. */
export async function runRoutine(
  context: Context,
  sellerId: string,
  routine: Routine,
  followers: RoutineName[],
): Promise<void> {
  const { db, clock, stopping } = context;
  const log = context.log.child({ sellerId, routine: routine.name });
  const row = db
    .updateTable('routines')
    .where('sellerId', '=', sellerId)
    .where('name', '=', routine.name);
  const lease = () => row.set({ leasedUntil: later(clock.now(), LEASE) });

  const startedAt = clock.now();
  const taken = await lease()
    .where('dueAt', '<=', startedAt)
    .where('leasedUntil', '<=', startedAt)
    .returning('requests')
    .executeTakeFirst();
  if (!taken) {
    return;
  }

  // A request that came in during the run keeps the routine due.
  const unlessRequested = (time: Date | null) =>
    sql<Date | null>`case when requests = ${taken.requests} then ${time} else due_at end`;

  async function attempt(): Promise<Change> {
    try {
      const ownTime = await routine.run(context, sellerId);
      await requestRoutines(db, sellerId, followers);
      const usualTime = routine.every ? later(startedAt, routine.every) : null;
      return {
        dueAt: unlessRequested(ownTime ?? usualTime),
        succeededAt: startedAt,
        failure: null,
      };
    } catch (err) {
      if (stopping.aborted) {
        return {};
      }
      log.error({ err }, 'Routine failed');
      const retryAt = later(clock.now(), routine.retryAfter ?? RETRY_AFTER);
      return { dueAt: unlessRequested(retryAt), failure: String(err) };
    }
  }

  const renewal = setInterval(() => {
    lease()
      .execute()
      .catch(err => log.warn({ err }, 'Could not renew the lease'));
  }, RENEW_LEASE_MS);
  const outcome = await attempt();
  clearInterval(renewal);

  await row.set({ ...outcome, leasedUntil: startedAt }).execute();
  await sweep(context, sellerId);
}
