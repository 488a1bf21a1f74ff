import { SETTLING_TIME } from '../amazon/fields.ts';
import {
  REPLACEMENTS_REPORT,
  RETURNS_REPORT,
} from '../amazon/reports/customerReturns.ts';
import { LEDGER_REPORT } from '../amazon/reports/ledger.ts';
import { REIMBURSEMENTS_REPORT } from '../amazon/reports/reimbursements.ts';
import type { Report } from '../amazon/reports/table.ts';
import type { Database, Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { insertAll } from '../db/rows.ts';
import { readReport } from '../jobs/reportReads.ts';
import type { Routine, RoutineName } from '../jobs/routine.ts';
import { noteReimbursements } from '../notifications/reimbursementNotices.ts';
import { cancelSales } from '../sales/store.ts';
import { earlier } from '../time.ts';

/** Further back than the first import of sales, so that no stored refund lacks its return. */
const SALES_SPAN_DAYS = 400;
/** Further back than the longest claim window. */
export const LEDGER_SPAN_DAYS = 210;
/** A failure can be Amazon's way of saying that we ask too often. */
const ASK_AGAIN_AFTER = { minutes: 30 };

interface ReportSync<Row> {
  name: RoutineName;
  report: Report<Row>;
  table:
    'customerReturns' | 'replacements' | 'reimbursements' | 'ledgerEntries';
  days: number;
  insert(
    trx: Transaction,
    sellerId: string,
    rows: (Row & { sellerId: string })[],
  ): Promise<void>;
}

/** When the oldest of these reports was last read; null until each has been. */
export async function oldestRead(
  db: Database,
  sellerId: string,
  names: RoutineName[],
): Promise<Date | null> {
  const reads = await db
    .selectFrom('reportReads')
    .select('readAt')
    .where('sellerId', '=', sellerId)
    .where('name', 'in', names)
    .orderBy('readAt', order => order.asc().nullsFirst())
    .execute();
  return reads.length === names.length ? (reads[0]?.readAt ?? null) : null;
}

/** Rows have no key and old ones change, so each read replaces its whole span. */
function reportRoutine<Row extends { at: Date }>({
  name,
  report,
  table,
  days,
  insert,
}: ReportSync<Row>): Routine {
  return {
    name,
    lane: 'slow',
    // Three times a day, so that one miss does not leave the reports over a day old.
    every: { hours: 8 },
    retryAfter: ASK_AGAIN_AFTER,
    async run(context, sellerId) {
      const { db, clock } = context;
      const span = {
        from: earlier(clock.now(), { days }),
        to: earlier(clock.now(), SETTLING_TIME),
      };
      const stored = await db
        .selectFrom(table)
        .select('at')
        .where('sellerId', '=', sellerId)
        .where('at', '>=', span.from)
        .limit(1)
        .executeTakeFirst();

      const store = (rows: Row[]) =>
        db.transaction().execute(async trx => {
          await lock(trx, sellerId, 'claims');
          await trx
            .deleteFrom(table)
            .where('sellerId', '=', sellerId)
            .where('at', '>=', span.from)
            .execute();
          // Amazon can send rows from before the span, which are stored already.
          await insert(
            trx,
            sellerId,
            rows
              .filter(row => row.at >= span.from)
              .map(row => ({ ...row, sellerId })),
          );
        });
      await readReport(context, sellerId, {
        name,
        report,
        span,
        hadRows: stored !== undefined,
        store,
      });
    },
  };
}

export const REPORT_ROUTINES = [
  reportRoutine({
    name: 'returnsReport',
    report: RETURNS_REPORT,
    table: 'customerReturns',
    days: SALES_SPAN_DAYS,
    insert: (trx, _sellerId, rows) => insertAll(trx, 'customerReturns', rows),
  }),
  reportRoutine({
    name: 'replacementsReport',
    report: REPLACEMENTS_REPORT,
    table: 'replacements',
    days: SALES_SPAN_DAYS,
    async insert(trx, sellerId, rows) {
      await insertAll(trx, 'replacements', rows);
      // The orders report lists a replacement like a sale that has no price yet.
      await cancelSales(
        trx,
        sellerId,
        rows.map(row => ({ orderRef: row.replacementOrderRef, sku: row.sku })),
      );
    },
  }),
  reportRoutine({
    name: 'reimbursementsReport',
    report: REIMBURSEMENTS_REPORT,
    table: 'reimbursements',
    days: SALES_SPAN_DAYS,
    async insert(trx, sellerId, rows) {
      await insertAll(trx, 'reimbursements', rows);
      const isFirstImport = !(await oldestRead(trx, sellerId, [
        'reimbursementsReport',
      ]));
      if (isFirstImport) {
        await noteReimbursements(trx, sellerId, { due: false });
      }
    },
  }),
  reportRoutine({
    name: 'ledgerReport',
    report: LEDGER_REPORT,
    table: 'ledgerEntries',
    days: LEDGER_SPAN_DAYS,
    insert: (trx, _sellerId, rows) => insertAll(trx, 'ledgerEntries', rows),
  }),
];
