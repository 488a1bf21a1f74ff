import type { Import, Page } from '@margenfox/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { readPage } from '../db/paging.ts';
import { notFound } from '../http/refusal.ts';
import { linesOfImport } from '../purchases/queries.ts';

/** A document that repeats an earlier one answers with that one's lines. */
export async function readImport(
  db: Database,
  sellerId: string,
  id: string,
): Promise<Import> {
  const { repeats, createdAt, ...stored } = await db
    .selectFrom('imports')
    .select([
      'id',
      'source',
      'state',
      'progress',
      'failure',
      'repeats',
      'supplier',
      'date',
      'printedTotal',
      'gap',
      'otherCharges',
      'createdAt',
    ])
    .where(eb => eb.and({ sellerId, id }))
    .executeTakeFirstOrThrow(notFound);
  return {
    ...stored,
    repeated: repeats !== null,
    lines: await linesOfImport(db, sellerId, repeats ?? id),
    createdAt: createdAt.toISOString(),
  };
}

/** Imports that still want a look: being read, failed, repeated, or with lines to review. Newest first. */
export async function listOpenImports(
  db: Database,
  sellerId: string,
  cursor?: string,
): Promise<Page<Import>> {
  const open = db
    .selectFrom('imports')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where(eb =>
      eb.or([
        eb('state', '!=', 'done'),
        eb('repeats', 'is not', null),
        eb.exists(
          eb
            .selectFrom('purchases')
            .select('importId')
            .whereRef('importId', '=', 'imports.id')
            .where('needsReview', '=', true)
            .where('deletedAt', 'is', null),
        ),
      ]),
    );
  const { items, nextCursor } = await readPage(
    open,
    { by: [sql`created_at`, sql`id`], direction: 'desc' },
    cursor,
  );
  return {
    items: await Promise.all(
      items.map(({ id }) => readImport(db, sellerId, id)),
    ),
    nextCursor,
  };
}

/** Drops the lines that were not confirmed. With none confirmed, the document can be imported again. */
export async function discardImport(
  db: Database,
  sellerId: string,
  id: string,
): Promise<void> {
  await db.transaction().execute(async trx => {
    await trx
      .selectFrom('imports')
      .select('id')
      .where(eb => eb.and({ sellerId, id }))
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    await trx
      .deleteFrom('purchases')
      .where(eb => eb.and({ sellerId, importId: id, needsReview: true }))
      .execute();
    const confirmed = await linesOfImport(trx, sellerId, id);
    if (confirmed.length === 0) {
      await trx.deleteFrom('imports').where('id', '=', id).execute();
    }
  });
}
