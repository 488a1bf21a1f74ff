import { range, takeWhile } from 'es-toolkit';
import { loadSeller, updateSeller, type Seller } from '../account/seller.ts';
import { SETTLING_TIME } from '../amazon/fields.ts';
import { mergeOrderLines } from '../amazon/orderLine.ts';
import { ALL_ORDERS_REPORT } from '../amazon/reports/allOrders.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { readReport } from '../jobs/reportReads.ts';
import { AT_ONCE, type Routine } from '../jobs/routine.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import { earlier, later, type TimeSpan } from '../time.ts';
import { storeOrderLines, syncPostings } from './store.ts';

/** One report covers at most 30 days, so thirteen cover a year. */
const WINDOW_DAYS = 30;
const WINDOWS = 13;
const RETRY_CANCELLED_AFTER = { hours: 1 };

interface Window extends TimeSpan {
  name: string;
  isRead: boolean;
  cancelledAt: Date | null;
}

function windowEnd(seller: Seller, index: number): Date {
  return earlier(seller.connectedAt, {
    ...SETTLING_TIME,
    days: index * WINDOW_DAYS,
  });
}

export function isHistoryComplete(seller: Seller): boolean {
  return (
    seller.historyFrom !== null &&
    seller.historyFrom <= windowEnd(seller, WINDOWS)
  );
}

/** Newest first. */
async function loadWindows(db: Database, seller: Seller): Promise<Window[]> {
  const reads = await db
    .selectFrom('reportReads')
    .selectAll()
    .where('sellerId', '=', seller.id)
    .execute();
  return range(WINDOWS).map(index => {
    const name = `history ${index}`;
    const read = reads.find(candidate => candidate.name === name);
    return {
      name,
      from: windowEnd(seller, index + 1),
      to: windowEnd(seller, index),
      isRead: Boolean(read?.readAt),
      cancelledAt: read?.lastCancelledAt ?? null,
    };
  });
}

async function importWindow(
  context: Context,
  sellerId: string,
  window: Window,
): Promise<void> {
  const { db } = context;
  // Postings first: the sales then arrive with their actual fees and need no estimate.
  await syncPostings(context, sellerId, window);
  const knownSale = await db
    .selectFrom('sales')
    .select('orderRef')
    .where('sellerId', '=', sellerId)
    .where(eb => eb.between('soldAt', window.from, window.to))
    .limit(1)
    .executeTakeFirst();
  await readReport(context, sellerId, {
    name: window.name,
    report: ALL_ORDERS_REPORT,
    span: window,
    hadRows: knownSale !== undefined,
    store: lines => storeOrderLines(db, sellerId, mergeOrderLines(lines), null),
  });
}

/** The first import. Each run takes one window, so it resumes where it stopped and sellers take turns. */
export const historyRoutine: Routine = {
  name: 'history',
  lane: 'history',
  async run(context, sellerId) {
    const { db, clock } = context;
    const seller = await loadSeller(db, sellerId);
    const isDue = ({ isRead, cancelledAt }: Window) =>
      !isRead &&
      (!cancelledAt ||
        later(cancelledAt, RETRY_CANCELLED_AFTER) <= clock.now());

    const next = (await loadWindows(db, seller)).find(isDue);
    if (next) {
      await importWindow(context, sellerId, next);
    }

    const windows = await loadWindows(db, seller);
    const reached = takeWhile(windows, window => window.isRead);
    await updateSeller(db, sellerId, {
      historyFrom: reached.at(-1)?.from ?? null,
    });
    const hasMore = windows.some(isDue);
    // What builds on the sales is worked out for the newest window, and again for the whole.
    if (reached.length === 1 || !hasMore) {
      await requestRoutines(db, sellerId, ['homeMarket', 'catalog']);
    }
    if (hasMore) {
      return AT_ONCE;
    }
    return reached.length < WINDOWS
      ? later(clock.now(), RETRY_CANCELLED_AFTER)
      : undefined;
  },
};
