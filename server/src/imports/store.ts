import type { Import, ImportFailure } from '@margenfox/contract';
import type { Selectable } from 'kysely';
import { sha256 } from '../access/secrets.ts';
import type { Context } from '../context.ts';
import type { Database, Tables, Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { requestRoutines } from '../jobs/schedule.ts';

type NewImport = Pick<
  Selectable<Tables['imports']>,
  'sellerId' | 'source' | 'contentHash' | 'createdAt'
>;

export interface Started {
  id: string;
  /** These very bytes were imported before, under this id. */
  repeated: boolean;
}

export async function startImport(
  trx: Transaction,
  document: NewImport,
  content: Buffer | null = null,
): Promise<Started> {
  const { sellerId, contentHash } = document;
  await lock(trx, sellerId, 'imports');
  // What failed gets another try.
  await trx
    .deleteFrom('imports')
    .where(eb => eb.and({ sellerId, contentHash, state: 'failed' }))
    .execute();
  const earlier = await trx
    .selectFrom('imports')
    .select('id')
    .where(eb => eb.and({ sellerId, contentHash }))
    .executeTakeFirst();
  if (earlier) {
    return { id: earlier.id, repeated: true };
  }
  const { id } = await trx
    .insertInto('imports')
    .values({ ...document, content, state: 'reading' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, repeated: false };
}

/** Keeps a photo, scan or mail for the worker to read. */
export function queueImport(
  { db, clock }: Context,
  sellerId: string,
  source: Import['source'],
  content: Buffer,
): Promise<Started> {
  return db.transaction().execute(async trx => {
    const started = await startImport(
      trx,
      {
        sellerId,
        source,
        contentHash: sha256(content),
        createdAt: clock.now(),
      },
      content,
    );
    await requestRoutines(trx, sellerId, ['documents']);
    return started;
  });
}

export async function failImport(
  db: Database,
  id: string,
  failure: ImportFailure,
): Promise<void> {
  await db
    .updateTable('imports')
    .set({ state: 'failed', failure, content: null })
    .where(eb => eb.and({ id, state: 'reading' }))
    .execute();
}
