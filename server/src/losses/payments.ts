import { sumOf, toCents } from '@margenfox/contract';
import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import type { Reimbursement } from '../amazon/reports/reimbursements.ts';

/** A reimbursement, net of its reversals and top-ups. */
export interface Payment extends Pick<
  Reimbursement,
  'ref' | 'caseNumber' | 'reason' | 'euros' | 'cashUnits' | 'unitsInKind'
> {
  /** When it was first paid, as ISO text. */
  at: string;
}

export interface FiledCase {
  pool: string;
  orderRef: string | null;
  sku: string;
  caseNumber: string;
}

export function returnPool({
  orderRef,
  sku,
}: {
  orderRef: string;
  sku: string | null;
}): string {
  return `order ${orderRef} ${sku}`;
}

export function stockPool({ fnsku }: { fnsku: string | null }): string {
  return `stock ${fnsku}`;
}

type Chain = [first: Reimbursement, ...corrections: Reimbursement[]];

/** Money for an order is for a return and never for a finding, so no unit is both. */
function ownPool({ orderRef, sku, fnsku }: Reimbursement): string {
  return orderRef ? returnPool({ orderRef, sku }) : stockPool({ fnsku });
}

function isReversal(row: Reimbursement): boolean {
  return Big(row.euros ?? 0).lt(0) || row.cashUnits < 0 || row.unitsInKind < 0;
}

function correctedBy(row: Reimbursement, chains: Chain[]): Chain | undefined {
  if (!row.originalRef) {
    return isReversal(row)
      ? chains.findLast(
          ([first]) => first.at <= row.at && ownPool(first) === ownPool(row),
        )
      : undefined;
  }
  const named = chains.filter(chain =>
    chain.some(earlier => earlier.ref === row.originalRef),
  );
  return (
    named.find(([first]) => ownPool(first) === ownPool(row)) ??
    named.find(([first]) => first.sku === row.sku) ??
    named[0]
  );
}

function toChains(rows: Reimbursement[]): Chain[] {
  const isCorrection = (row: Reimbursement) =>
    row.originalRef !== null || isReversal(row);
  const chains = rows
    .filter(row => !isCorrection(row))
    .map((row): Chain => [row]);
  for (const row of rows.filter(isCorrection)) {
    const chain = correctedBy(row, chains);
    if (chain) {
      chain.push(row);
    } else if (!isReversal(row)) {
      chains.push([row]);
    }
  }
  return chains;
}

function toPayment(chain: Chain): Payment {
  const [first] = chain;
  const unitsInKind = Math.max(
    sumBy(chain, row => row.unitsInKind),
    0,
  );
  // A top-up can name the units again that the first row has paid for.
  const mostCashUnits =
    Math.max(...chain.map(row => row.cashUnits + row.unitsInKind)) -
    unitsInKind;
  const cashUnits = Math.min(
    sumBy(chain, row => row.cashUnits),
    mostCashUnits,
  );
  const isInEuros = chain.every(row => row.euros !== null);
  const euros = sumOf(chain.map(row => row.euros ?? 0));
  // A reversal need not name the units whose money it takes back.
  const isTakenBack = isInEuros && chain.some(isReversal) && euros.lte(0);
  return {
    ref: first.ref,
    at: first.at.toISOString(),
    reason: first.reason,
    caseNumber: chain.find(row => row.caseNumber)?.caseNumber ?? null,
    euros: isInEuros ? toCents(euros) : null,
    cashUnits: isTakenBack ? 0 : Math.max(cashUnits, 0),
    unitsInKind,
  };
}

export function unitsPaidBy(payment: Payment): number {
  return payment.cashUnits + payment.unitsInKind;
}

/** One case at Amazon can cover more orders and products than we know it for. */
function mayBeFor(filed: FiledCase, { orderRef, sku }: Reimbursement): boolean {
  return (
    (orderRef === null || orderRef === filed.orderRef) &&
    (sku === null || sku === filed.sku)
  );
}

/** Sorts reimbursements, oldest first, into pools: by case number, or else by order and SKU or by FNSKU. */
export function paymentsByPool(
  rows: Reimbursement[],
  cases: FiledCase[],
): Map<string, Payment[]> {
  const pools = new Map<string, Payment[]>();
  for (const chain of toChains(rows)) {
    const payment = toPayment(chain);
    const own = ownPool(chain[0]);
    const casePools = cases
      .filter(filed => filed.caseNumber === payment.caseNumber)
      .filter(filed => mayBeFor(filed, chain[0]))
      .map(filed => filed.pool);
    const pool = casePools.includes(own) ? own : (casePools[0] ?? own);
    pools.set(pool, [...(pools.get(pool) ?? []), payment]);
  }
  return pools;
}
