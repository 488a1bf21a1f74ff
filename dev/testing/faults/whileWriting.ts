import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../../server/src/db/database.ts';
import type { TestStack } from '../testStack.ts';

const ASK_EVERY_MS = 50;

async function hasWaitingWriter(db: Database, table: string): Promise<boolean> {
  const { rows } = await sql`
    select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and relation = ${table}::regclass and not granted
  `.execute(db);
  return rows.length > 0;
}

/** Lets a fault strike inside the server's transaction, by locking the table that it is about to write. */
export function whileWriting(
  { context: { db } }: TestStack,
  table: 'sales' | 'purchases',
  { start, strike }: { start(): unknown; strike(): unknown },
): Promise<void> {
  return db.transaction().execute(async trx => {
    await sql`lock table ${sql.table(table)} in share mode`.execute(trx);
    await start();
    while (!(await hasWaitingWriter(db, table))) {
      await sleep(ASK_EVERY_MS);
    }
    await strike();
  });
}
