import type { Market } from '@margenfox/contract';
import Big from 'big.js';
import { groupBy, sumBy } from 'es-toolkit';
import type { SaleKey } from '../amazon/orderLine.ts';
import type { CustomerReturn } from '../amazon/reports/customerReturns.ts';
import type { FoundLoss, Settlements } from './loss.ts';
import { creditOf, offset } from './offsetting.ts';
import { returnPool, unitsPaidBy } from './payments.ts';

/** Allows for a price that does not divide evenly among the units. */
const ROUNDING_SLACK = '0.02';

/** A refund or a replacement, with the stored sale that it belongs to. */
export interface Refund extends SaleKey {
  ref: string;
  occurredOn: string;
  units: number;
  /** What the buyer got back for the item itself; null for a replacement. */
  itemAmount: string | null;
  asin: string;
  market: Market;
  soldOn: string;
  soldUnits: number;
  unitPrice: string | null;
}

/** A partial or shipping-only refund expects no unit back. */
function unitsExpectedBack({ units, itemAmount, unitPrice }: Refund): number {
  if (itemAmount === null) {
    return units;
  }
  if (unitPrice === null || Big(unitPrice).lte(0)) {
    return 0;
  }
  const paidInFull = Big(itemAmount)
    .plus(ROUNDING_SLACK)
    .div(unitPrice)
    .round(0, Big.roundDown);
  return Math.min(units, paidInFull.toNumber());
}

/** Amazon can book the return of a replaced unit, or its money, on the replacement order. */
function replacementPools(refunds: Refund[]): string[] {
  return refunds
    .filter(refund => refund.itemAmount === null)
    .map(({ ref, sku }) => returnPool({ orderRef: ref, sku }));
}

function lossesOfSale(
  refunds: Refund[],
  arrivalsByPool: Record<string, CustomerReturn[]>,
  settlements: Settlements,
  pool: string,
): FoundLoss[] {
  // A unit that was replaced and then refunded was still sold only once.
  let unitsLeft = refunds[0]?.soldUnits ?? 0;
  const debts = refunds.flatMap(refund => {
    const units = Math.min(unitsExpectedBack(refund), unitsLeft);
    if (units <= 0) {
      return [];
    }
    unitsLeft -= units;
    const key = `${pool} ${refund.ref}`;
    return {
      ...refund,
      key,
      units,
      caseType: 'notReturned',
      caseNumber: settlements.caseNumbersByKey.get(key) ?? null,
    } as const;
  });

  const pools = [pool, ...replacementPools(refunds)];
  const arrivals = pools.flatMap(name => arrivalsByPool[name] ?? []);
  const cameBack = arrivals
    .filter(arrival => !arrival.amazonAtFault)
    .map(({ units }) => ({ units }));
  const repaid = pools
    .flatMap(name => settlements.paymentsByPool.get(name) ?? [])
    .map(payment => ({ ...creditOf(payment), canTopUp: true }));
  let damagedLeft = sumBy(
    arrivals.filter(arrival => arrival.amazonAtFault),
    arrival => arrival.units,
  );

  return offset(debts, [...cameBack, ...repaid]).map(debt => {
    // A repayment does not say which unit it is for, so all must have been damaged.
    const lostUnits = debt.owedUnits + sumBy(debt.payments, unitsPaidBy);
    const isDamaged = damagedLeft > 0 && damagedLeft >= lostUnits;
    damagedLeft -= lostUnits;
    return {
      ...debt,
      pool,
      caseType: isDamaged ? 'returnedDamaged' : 'notReturned',
      title: debt.asin,
      costedOn: debt.soldOn,
      wasReplaced: debt.itemAmount === null,
      fnsku: null,
      refs: [],
    };
  });
}

/**
 * An open return is a refund or replacement, less the units that came back
 * without Amazon's fault, less the units repaid. Refunds stand oldest first.
 */
export function findReturns(
  refunds: Refund[],
  arrivals: CustomerReturn[],
  settlements: Settlements,
): FoundLoss[] {
  const arrivalsByPool = groupBy(arrivals, returnPool);
  return Object.entries(groupBy(refunds, returnPool)).flatMap(
    ([pool, ofSale]) => lossesOfSale(ofSale, arrivalsByPool, settlements, pool),
  );
}
