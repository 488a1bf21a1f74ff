import { loadSeller } from '../account/seller.ts';
import { fetchReport } from '../amazon/reports/cycle.ts';
import type { Report } from '../amazon/reports/table.ts';
import { AmazonError } from '../amazon/transport/amazonError.ts';
import type { Context } from '../context.ts';
import { earlier, type TimeSpan } from '../time.ts';

export interface ReportRead<Row> {
  /** Under this name `report_reads` remembers how the read went. */
  name: string;
  report: Report<Row>;
  span: TimeSpan;
  /** Whether we already hold rows from the span. */
  hadRows: boolean;
  store(rows: Row[]): Promise<void>;
}

/**
 * Reads a report and stores its rows. Returns false if Amazon cancelled it:
 * that means "empty" only when it happens twice, a day apart, for a span that
 * never had rows. Otherwise it means "not now".
 */
export async function readReport<Row>(
  context: Context,
  sellerId: string,
  read: ReportRead<Row>,
): Promise<boolean> {
  const { db, clock } = context;
  const { name, report, span, hadRows } = read;
  const startedAt = clock.now();
  const { marketplaces } = await loadSeller(db, sellerId);
  const rows = await fetchReport(
    await context.amazon.clientFor(sellerId),
    report,
    marketplaces,
    span,
  );

  await db
    .insertInto('reportReads')
    .values({ sellerId, name })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const record = db
    .updateTable('reportReads')
    .where('sellerId', '=', sellerId)
    .where('name', '=', name);

  if (rows === 'cancelled') {
    const { firstCancelledAt } = await record
      .set(eb => ({
        firstCancelledAt: eb.fn.coalesce('firstCancelledAt', eb.val(startedAt)),
        lastCancelledAt: startedAt,
      }))
      .returning('firstCancelledAt')
      .executeTakeFirstOrThrow();
    const isEmpty =
      !hadRows &&
      (firstCancelledAt ?? startedAt) <= earlier(startedAt, { days: 1 });
    if (isEmpty) {
      await record.set({ readAt: startedAt }).execute();
    }
    return isEmpty;
  }

  if (hadRows && rows.length === 0) {
    throw new AmazonError(
      'unreadable',
      `${report.type} is empty, though it had rows before`,
    );
  }
  await read.store(rows);
  await record.set({ readAt: startedAt, firstCancelledAt: null }).execute();
  return true;
}
