import { throttle } from 'es-toolkit';
import { sha256 } from '../access/secrets.ts';
import type { Context } from '../context.ts';
import {
  UnreadableDocument,
  type PurchaseDocument,
} from '../documents/document.ts';
import { Refusal } from '../http/refusal.ts';
import { AT_ONCE, type Routine } from '../jobs/routine.ts';
import { finishImport } from './lines.ts';
import { failImport, queueImport, startImport, type Started } from './store.ts';

/** A document that brings the worker down this often is given up. */
const MAX_ATTEMPTS = 3;
const PROGRESS_EVERY_MS = 500;

async function readOrRefuse(
  { documents }: Context,
  content: Buffer,
): Promise<PurchaseDocument | 'needsOcr'> {
  try {
    return await documents.readFile(content);
  } catch (error) {
    throw error instanceof UnreadableDocument
      ? new Refusal(error.failure)
      : error;
  }
}

/** Reads e-invoices and text PDFs at once, and leaves photos and scans to the worker. */
export async function importFile(
  context: Context,
  sellerId: string,
  content: Buffer,
): Promise<Started> {
  const document = await readOrRefuse(context, content);
  if (document === 'needsOcr') {
    return queueImport(context, sellerId, 'invoice', content);
  }
  return context.db.transaction().execute(async trx => {
    const started = await startImport(trx, {
      sellerId,
      source: 'invoice',
      contentHash: sha256(content),
      createdAt: context.clock.now(),
    });
    await finishImport(trx, sellerId, started.id, document);
    return started;
  });
}

function progressReporter(
  { db, log }: Context,
  id: string,
): (progress: number) => void {
  const store = (progress: number) =>
    db
      .updateTable('imports')
      .set({ progress })
      .where(eb => eb.and({ id, state: 'reading' }))
      .execute()
      .catch(err => log.warn({ err }, 'Could not store the progress'));
  return throttle(store, PROGRESS_EVERY_MS, { edges: ['leading'] });
}

/** Reads one waiting photo, scan or mail a run, so that sellers take turns. */
export const documentsRoutine: Routine = {
  name: 'documents',
  lane: 'documents',
  async run(context, sellerId) {
    const { db } = context;
    const oldest = db
      .selectFrom('imports')
      .select('id')
      .where(eb => eb.and({ sellerId, state: 'reading' }))
      .orderBy('createdAt')
      .limit(1);
    const waiting = await db
      .updateTable('imports')
      .set(eb => ({ attempts: eb('attempts', '+', 1) }))
      .where('id', '=', oldest)
      .returning(['id', 'source', 'content', 'attempts'])
      .executeTakeFirst();
    if (!waiting) {
      return undefined;
    }

    const { id, source, content, attempts } = waiting;
    try {
      if (!content || attempts > MAX_ATTEMPTS) {
        throw new UnreadableDocument('brokenFile');
      }
      const document =
        source === 'email'
          ? await context.documents.readMail(content)
          : await context.documents.readScan(
              content,
              progressReporter(context, id),
            );
      await db
        .transaction()
        .execute(trx => finishImport(trx, sellerId, id, document));
    } catch (error) {
      if (!(error instanceof UnreadableDocument)) {
        throw error;
      }
      await failImport(db, id, error.failure);
    }
    return AT_ONCE;
  },
};
