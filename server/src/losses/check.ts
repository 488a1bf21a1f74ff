import type { NotNull } from 'kysely';
import { loadSeller, updateSeller } from '../account/seller.ts';
import { reviewCases } from '../cases/review.ts';
import type { Transaction } from '../db/database.ts';
import type { Routine, RoutineName } from '../jobs/routine.ts';
import { noteReimbursements } from '../notifications/reimbursementNotices.ts';
import { withClaims } from './claimsLock.ts';
import { findFindings, type StockRecords } from './findings.ts';
import type { Settlements } from './loss.ts';
import { findReturns } from './openReturns.ts';
import { paymentsByPool } from './payments.ts';
import { loadRefunds } from './refunds.ts';
import { oldestRead } from './reportSync.ts';
import { moveFindings, storeLosses } from './store.ts';

const RETURN_REPORTS: RoutineName[] = [
  'returnsReport',
  'replacementsReport',
  'reimbursementsReport',
];
const FINDING_REPORTS: RoutineName[] = ['ledgerReport', 'reimbursementsReport'];

async function loadSettlements(
  trx: Transaction,
  sellerId: string,
): Promise<Settlements> {
  const reimbursements = await trx
    .selectFrom('reimbursements')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .orderBy('at')
    .orderBy('ref')
    .execute();
  const cases = await trx
    .selectFrom('cases')
    .innerJoin('losses', 'losses.id', 'lossId')
    .select([
      'key as lossKey',
      'pool',
      'orderRef',
      'sku',
      'externalCaseId as caseNumber',
    ])
    .where('cases.sellerId', '=', sellerId)
    .where('externalCaseId', 'is not', null)
    .$narrowType<{ caseNumber: NotNull }>()
    .orderBy('createdAt')
    .execute();
  return {
    paymentsByPool: paymentsByPool(reimbursements, cases),
    caseNumbersByKey: new Map(
      cases.map(filed => [filed.lossKey, filed.caseNumber]),
    ),
  };
}

async function loadStockRecords(
  trx: Transaction,
  sellerId: string,
): Promise<StockRecords> {
  const { homeMarket } = await loadSeller(trx, sellerId);
  const ledger = await trx
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .orderBy('at')
    .execute();
  const arrivals = await trx
    .selectFrom('customerReturns')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .execute();
  const inbound = await trx
    .selectFrom('inboundItems')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('listings')
        .select('asin')
        .where('listings.sellerId', '=', sellerId)
        .whereRef('listings.sku', '=', 'inboundItems.sku')
        .limit(1)
        .as('asin'),
    )
    .where('sellerId', '=', sellerId)
    .execute();
  return { ledger, inbound, arrivals, homeMarket };
}

/** Works out returns and findings from the stored reports. Until each of its reports has been read, a check finds nothing. */
export const lossCheckRoutine: Routine = {
  name: 'lossCheck',
  lane: 'history',
  follows: [
    ...RETURN_REPORTS,
    ...FINDING_REPORTS,
    'inboundShipments',
    'finances',
    'homeMarket',
  ],
  run: (context, sellerId) =>
    withClaims(context, sellerId, async claims => {
      const { trx } = claims;
      const returnsCheckedAt = await oldestRead(trx, sellerId, RETURN_REPORTS);
      const findingsCheckedAt = await oldestRead(
        trx,
        sellerId,
        FINDING_REPORTS,
      );
      const settlements = await loadSettlements(trx, sellerId);
      const stock = await loadStockRecords(trx, sellerId);

      if (returnsCheckedAt) {
        // A refund newer than the reports would look open for want of its return.
        const refunds = await loadRefunds(trx, sellerId, returnsCheckedAt);
        await storeLosses(
          trx,
          sellerId,
          'return',
          findReturns(refunds, stock.arrivals, settlements),
        );
      }
      if (findingsCheckedAt) {
        await storeLosses(
          trx,
          sellerId,
          'finding',
          findFindings(stock, settlements),
        );
        await moveFindings(trx, sellerId, stock.homeMarket);
      }
      await updateSeller(trx, sellerId, {
        returnsCheckedAt,
        findingsCheckedAt,
      });
      await reviewCases(claims);
      await noteReimbursements(trx, sellerId, { due: true });
    }),
};
