import type { CaseType, FindingType, Market } from '@margenfox/contract';
import { compact, groupBy, sortBy, sumBy, uniq } from 'es-toolkit';
import type { InboundItem } from '../amazon/inbound.ts';
import type { CustomerReturn } from '../amazon/reports/customerReturns.ts';
import type { LedgerEntry } from '../amazon/reports/ledger.ts';
import { marketDayOf } from '../time.ts';
import type { FoundLoss, Settlements } from './loss.ts';
import { creditOf, offset, type Credit } from './offsetting.ts';
import { stockPool, unitsPaidBy, type Payment } from './payments.ts';

export interface StockRecords {
  /** Oldest first. */
  ledger: LedgerEntry[];
  inbound: (InboundItem & { asin: string | null })[];
  arrivals: CustomerReturn[];
  /** Stock belongs to no market, so its claims are filed in the seller's main one. */
  homeMarket: Market;
}

interface Missing extends Omit<LedgerEntry, 'kind'> {
  caseType: FindingType;
}

const PAID_FOR: Record<Payment['reason'], CaseType[] | undefined> = {
  lost: ['lostInWarehouse'],
  damaged: ['damagedInWarehouse', 'damagedUnsellable'],
  inbound: ['inboundShortage'],
  other: undefined,
};

function missingInLedger({ kind, ...entry }: LedgerEntry): Missing[] {
  return kind === 'found' || kind === 'credited' || kind === 'received'
    ? []
    : [{ ...entry, caseType: kind }];
}

/** Amazon gives no delivery date, so a shortage dates from the shipment's first receipt. */
function missingOnInbound({ ledger, inbound }: StockRecords): Missing[] {
  const receipts = groupBy(
    ledger.filter(entry => entry.kind === 'received'),
    entry => entry.reference ?? '',
  );
  return inbound.flatMap(
    ({ shipmentRef, sku, fnsku, shipped, received, asin: listedAsin }) => {
      const ofShipment = receipts[shipmentRef] ?? [];
      const at = ofShipment[0]?.at;
      const asin =
        listedAsin ?? ofShipment.find(entry => entry.fnsku === fnsku)?.asin;
      const units = shipped - (received ?? shipped);
      if (!at || !asin || !fnsku || units <= 0) {
        return [];
      }
      return {
        caseType: 'inboundShortage',
        at,
        fnsku,
        asin,
        sku,
        title: asin,
        reference: shipmentRef,
        units,
        unreconciledUnits: null,
      };
    },
  );
}

function creditsOf(
  ledger: LedgerEntry[],
  payments: Payment[],
  arrivals: CustomerReturn[],
): Credit[] {
  const paid = payments.map(payment => ({
    ...creditOf(payment),
    day: marketDayOf(new Date(payment.at)),
    types: PAID_FOR[payment.reason],
    canTopUp: payment.reason !== 'other' && unitsPaidBy(payment) === 0,
  }));
  const found = ledger
    .filter(entry => entry.kind === 'found')
    .map(({ units, at }): Credit => ({
      units,
      day: marketDayOf(at),
      types: ['lostInWarehouse'],
    }));

  // A repayment in kind stands in the ledger too, and counts once.
  let inKindLeft = sumBy(payments, payment => payment.unitsInKind);
  const credited = ledger
    .filter(entry => entry.kind === 'credited')
    .map(({ units, at }): Credit => {
      const counted = Math.min(units, inKindLeft);
      inKindLeft -= counted;
      return { units: units - counted, day: marketDayOf(at) };
    });

  // A unit that came back damaged is claimed as a return, and not again when it is written off.
  const claimedAsReturns = arrivals
    .filter(arrival => arrival.amazonAtFault)
    .map(({ units }): Credit => ({ units, types: ['damagedUnsellable'] }));

  return [
    ...sortBy([...paid, ...found, ...credited], ['day']),
    ...claimedAsReturns,
  ];
}

function keyOf(missing: Missing): string {
  return `${stockPool(missing)} ${missing.caseType} ${marketDayOf(missing.at)}`;
}

function findingsOfPool(
  missing: Missing[],
  credits: Credit[],
  market: Market,
  { caseNumbersByKey }: Settlements,
): FoundLoss[] {
  const debts = Object.entries(groupBy(missing, keyOf)).flatMap(
    ([key, entries]) =>
      entries.slice(0, 1).map(first => ({
        ...first,
        key,
        occurredOn: marketDayOf(first.at),
        caseNumber: caseNumbersByKey.get(key) ?? null,
        refs: uniq(compact(entries.map(entry => entry.reference))),
        units: sumBy(entries, entry => entry.units),
        unreconciledUnits: sumBy(
          entries,
          entry => entry.unreconciledUnits ?? entry.units,
        ),
      })),
  );
  return offset(debts, credits).map(debt => ({
    ...debt,
    pool: stockPool(debt),
    // Never more than Amazon itself still counts as open.
    owedUnits: Math.min(debt.owedUnits, debt.unreconciledUnits),
    market,
    costedOn: debt.occurredOn,
    orderRef: null,
    wasReplaced: false,
  }));
}

/** A finding is the units of one FNSKU, type and day that went missing and were neither found nor paid for. */
export function findFindings(
  records: StockRecords,
  settlements: Settlements,
): FoundLoss[] {
  const missing = sortBy(
    [...records.ledger.flatMap(missingInLedger), ...missingOnInbound(records)],
    ['at'],
  );
  const ledgerByPool = groupBy(records.ledger, stockPool);
  const arrivalsByPool = groupBy(records.arrivals, stockPool);

  return Object.entries(groupBy(missing, stockPool)).flatMap(
    ([pool, ofPool]) => {
      const credits = creditsOf(
        ledgerByPool[pool] ?? [],
        settlements.paymentsByPool.get(pool) ?? [],
        arrivalsByPool[pool] ?? [],
      );
      return findingsOfPool(ofPool, credits, records.homeMarket, settlements);
    },
  );
}
