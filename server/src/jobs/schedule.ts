import { sql, type RawBuilder } from 'kysely';
import type { DurationLike } from 'luxon';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { earlier } from '../time.ts';
import type { RoutineName } from './routine.ts';

/** A job only wakes a worker. What is due, and what failed, stands in `routines`. */
const ADD_JOB: RawBuilder<unknown> = sql`graphile_worker.add_job(
  name,
  json_build_object('sellerId', seller_id),
  max_attempts := 1,
  job_key := name || ' ' || seller_id
)`;

/** Makes routines due now. Called in a transaction, they run only if it commits. */
export async function requestRoutines(
  db: Database,
  sellerId: string,
  names: RoutineName[],
): Promise<void> {
  await sql`
    with requested as (
      insert into routines (seller_id, name)
      select ${sellerId}, unnest(${names.toSorted()}::text[])
      on conflict (seller_id, name)
      do update set due_at = '-infinity', requests = routines.requests + 1
      returning seller_id, name
    )
    select ${ADD_JOB} from requested
  `.execute(db);
}

/** Requests a routine unless it has just run, is due anyway, or is failing. */
export async function requestUnlessRecent(
  { db, clock }: Context,
  sellerId: string,
  name: RoutineName,
  age: DurationLike,
): Promise<void> {
  const stale = await db
    .selectFrom('routines')
    .select('name')
    .where(eb => eb.and({ sellerId, name, failure: null }))
    .where('succeededAt', '<', earlier(clock.now(), age))
    .where('dueAt', '>', clock.now())
    .executeTakeFirst();
  if (stale) {
    await requestRoutines(db, sellerId, [name]);
  }
}

/** Gives every seller the routines that it lacks, which are due at once. */
export async function enrolSellers(
  db: Database,
  names: RoutineName[],
): Promise<void> {
  await sql`
    insert into routines (seller_id, name)
    select id, unnest(${names}::text[]) from sellers
    on conflict do nothing
  `.execute(db);
}

/** Queues what has fallen due, for one seller or for all, including what a crash left. */
export async function sweep(
  { db, clock }: Context,
  sellerId?: string,
): Promise<void> {
  const now = clock.now();
  let due = db
    .selectFrom('routines')
    .select(['sellerId', 'name'])
    .where('dueAt', '<=', now)
    .where('leasedUntil', '<=', now)
    // Whoever holds a row is about to queue or run it.
    .forUpdate()
    .skipLocked();
  if (sellerId) {
    due = due.where('sellerId', '=', sellerId);
  }
  await sql`with due as materialized ${due} select ${ADD_JOB} from due`.execute(
    db,
  );
}
