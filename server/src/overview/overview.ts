import {
  toCents,
  type Market,
  type Overview,
  type OverviewQuery,
} from '@margenfox/contract';
import { sql } from 'kysely';
import { loadSeller } from '../account/seller.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { isHistoryComplete } from '../sales/history.ts';
import type { TimeSpan } from '../time.ts';
import { resolvePeriod } from './period.ts';
import { readPeriodFigures } from './periodFigures.ts';

/** Only of stored sales: Finances also lists the refunds of orders that the seller ships. */
async function refundsIn(
  db: Database,
  sellerId: string,
  span: TimeSpan,
  market?: Market,
): Promise<string> {
  const { total } = await db
    .selectFrom('postings')
    .innerJoin('sales', join =>
      join
        .onRef('sales.sellerId', '=', 'postings.sellerId')
        .onRef('sales.orderRef', '=', 'postings.orderRef')
        .onRef('sales.sku', '=', 'postings.sku'),
    )
    .select(sql<string>`coalesce(-sum(gross), 0)`.as('total'))
    .where(eb =>
      eb.and({
        'postings.sellerId': sellerId,
        'postings.market': market,
        kind: 'refund',
      }),
    )
    .where('postedAt', '>=', span.from)
    .where('postedAt', '<', span.to)
    .executeTakeFirstOrThrow();
  return toCents(total);
}

async function reimbursementsIn(
  db: Database,
  sellerId: string,
  span: TimeSpan,
): Promise<string | null> {
  const total = db
    .selectFrom('reimbursements')
    .select(sql<string | null>`sum(euros)`.as('total'))
    .where('sellerId', '=', sellerId)
    .where('at', '>=', span.from)
    .where('at', '<', span.to);
  const read = await db
    .selectFrom('reportReads')
    .select(total.as('total'))
    .where('sellerId', '=', sellerId)
    .where('name', '=', 'reimbursementsReport')
    .where('readAt', 'is not', null)
    .executeTakeFirst();
  return read ? toCents(read.total ?? 0) : null;
}

export async function readOverview(
  { db, clock }: Context,
  sellerId: string,
  query: OverviewQuery,
): Promise<Overview> {
  const { market } = query;
  const seller = await loadSeller(db, sellerId);
  const period = resolvePeriod(query, seller, clock.now());
  const isImported = period.missingBefore === null;
  // A refund of today can belong to a sale that the import has not reached.
  const knowsRefunds = isImported && isHistoryComplete(seller);
  const [figures, refunds, reimbursements] = await Promise.all([
    readPeriodFigures(db, { sellerId, market }, period),
    knowsRefunds ? refundsIn(db, sellerId, period.span, market) : null,
    isImported && !market ? reimbursementsIn(db, sellerId, period.span) : null,
  ]);
  return { ...figures, refunds, reimbursements };
}
