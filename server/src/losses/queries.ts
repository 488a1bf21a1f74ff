import {
  findingTypeSchema,
  toCents,
  type Claimable,
  type Finding,
  type Page,
  type Return,
} from '@margenfox/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Seller } from '../account/seller.ts';
import type { Context } from '../context.ts';
import type { Database, Tables } from '../db/database.ts';
import { mapPage, readPage } from '../db/paging.ts';
import type { LossKind } from '../db/tables/claims.ts';
import { notFound } from '../http/refusal.ts';
import { isHistoryComplete } from '../sales/history.ts';
import { marketDayOf } from '../time.ts';
import {
  amountFor,
  loadLossesById,
  toLoss,
  type LossDetails,
} from './lossView.ts';
import { AUTO_OPENABLE, checkedAtOf, isCurrent } from './windows.ts';

type LossQuery = SelectQueryBuilder<Tables, 'lossDetails', LossDetails>;
type IdQuery = SelectQueryBuilder<Tables, 'losses', { id: string }>;

function owedLosses(db: Database, sellerId: string, kind: LossKind): IdQuery {
  return db
    .selectFrom('losses')
    .select('id')
    .where(eb => eb.and({ sellerId, kind }))
    .where('owedUnits', '>', 0);
}

function lossesOf(db: Database, sellerId: string, kind: LossKind): LossQuery {
  return db
    .selectFrom('lossDetails')
    .selectAll()
    .where(eb => eb.and({ sellerId, kind }));
}

export function loadLoss(
  db: Database,
  sellerId: string,
  kind: LossKind,
  id: string,
): Promise<LossDetails> {
  return lossesOf(db, sellerId, kind)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** The nearest deadline first; then what has expired, the latest first. */
async function mostUrgentFirst(
  db: Database,
  query: IdQuery,
  today: string,
  cursor?: string,
): Promise<Page<LossDetails>> {
  const by = [
    sql`(deadline < ${today})`,
    sql`abs(deadline - ${today}::date)`,
    sql`id`,
  ];
  const order = { by, direction: 'asc' } as const;
  // What has expired piles up for good, so it is sorted only once the list reaches it.
  const current = await readPage(
    query.where('deadline', '>=', today),
    order,
    cursor,
  );
  const { items, nextCursor } = current.nextCursor
    ? current
    : await readPage(query, order, cursor);
  // Only now the details, which are too slow to work out for all that are sorted.
  const details = await loadLossesById(
    db,
    items.map(loss => loss.id),
  );
  return { items: items.flatMap(loss => details[loss.id] ?? []), nextCursor };
}

function toReturn(loss: LossDetails, today: string): Return {
  return {
    ...toLoss(loss, today),
    orderRef: loss.orderRef ?? '',
    openedAt: loss.occurredOn,
    estimatedAmount: amountFor(loss.owedUnits, loss.unitCost),
    expectedPayout: amountFor(loss.owedUnits, loss.unitPayout),
    caseId: loss.caseId,
  };
}

export function toFinding(loss: LossDetails, today: string): Finding {
  return {
    ...toLoss(loss, today),
    caseType: findingTypeSchema.parse(loss.caseType),
    fnsku: loss.fnsku ?? '',
    occurredOn: loss.occurredOn,
    references: loss.refs,
    estimatedAmount: amountFor(loss.owedUnits, loss.unitCost),
    autoOpenable: AUTO_OPENABLE.includes(loss.caseType),
    state: loss.state,
    caseId: loss.caseId,
  };
}

/** A return stays in the list with its case, until nothing is owed. */
export async function listReturns(
  { db, clock }: Context,
  sellerId: string,
  cursor?: string,
): Promise<Page<Return>> {
  const today = marketDayOf(clock.now());
  const returns = owedLosses(db, sellerId, 'return').where(
    'state',
    '!=',
    'dismissed',
  );
  return mapPage(await mostUrgentFirst(db, returns, today, cursor), loss =>
    toReturn(loss, today),
  );
}

/** A finding shows once Amazon's time to pay unasked is over, and until it has a case. */
export async function listFindings(
  { db, clock }: Context,
  sellerId: string,
  cursor?: string,
): Promise<Page<Finding>> {
  const today = marketDayOf(clock.now());
  const findings = owedLosses(db, sellerId, 'finding')
    .where('state', 'in', ['found', 'approved'])
    .where('claimableFrom', '<=', today);
  return mapPage(await mostUrgentFirst(db, findings, today, cursor), loss =>
    toFinding(loss, today),
  );
}

/** Losses that are owed, inside their window, and neither dismissed nor in a case. */
export function claimableLosses(
  db: Database,
  sellerId: string,
  kind: LossKind,
  now: Date,
): LossQuery {
  const today = marketDayOf(now);
  return lossesOf(db, sellerId, kind)
    .where('owedUnits', '>', 0)
    .where('state', 'in', ['found', 'approved'])
    .where('claimableFrom', '<=', today)
    .where('deadline', '>=', today);
}

export async function sumClaimable(
  { db, clock }: Context,
  seller: Seller,
  kind: LossKind,
): Promise<Claimable> {
  const unitAmount = sql.ref(kind === 'return' ? 'unitPayout' : 'unitCost');
  const { count, withAmount, amount } = await claimableLosses(
    db,
    seller.id,
    kind,
    clock.now(),
  )
    .clearSelect()
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`count(${unitAmount})`.as('withAmount'),
      sql<string>`coalesce(sum(round(owed_units * ${unitAmount}, 2)), 0)`.as(
        'amount',
      ),
    ])
    .executeTakeFirstOrThrow();

  // Returns come from stored sales, so until those are imported their total is unknown.
  const lacksSales = kind === 'return' && !isHistoryComplete(seller);
  const checkedAt = lacksSales ? null : checkedAtOf(seller, kind);
  const current = isCurrent(checkedAt, clock.now());
  const isKnown = current && (withAmount > 0 || count === 0);
  return {
    checkedAt: checkedAt?.toISOString() ?? null,
    current,
    count,
    amount: isKnown ? toCents(amount) : null,
    withoutAmount: count - withAmount,
  };
}
