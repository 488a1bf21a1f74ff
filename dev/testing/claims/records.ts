import type { CustomerReturn } from '../../../server/src/amazon/reports/customerReturns.ts';
import type { LedgerEntry } from '../../../server/src/amazon/reports/ledger.ts';
import type { Reimbursement } from '../../../server/src/amazon/reports/reimbursements.ts';
import type { Settlements } from '../../../server/src/losses/loss.ts';
import type { Refund } from '../../../server/src/losses/openReturns.ts';
import {
  paymentsByPool,
  type FiledCase,
} from '../../../server/src/losses/payments.ts';

// Stored records for tests of the rules. Each is for one unit of the same product, in March 2026.

export const ORDER = '302-1111111-1111111';
const PRODUCT = { sku: 'FROTHER', fnsku: 'X001', asin: 'B0SAMPLE01' };

export function march(day: number): Date {
  return new Date(Date.UTC(2026, 2, day, 12));
}

export function refund(details: Partial<Refund> = {}): Refund {
  return {
    ...PRODUCT,
    ref: 'refund',
    orderRef: ORDER,
    occurredOn: '2026-03-08',
    units: 1,
    itemAmount: '29.99',
    market: 'DE',
    soldOn: '2026-03-01',
    soldUnits: 1,
    unitPrice: '29.99',
    ...details,
  };
}

export function arrival(details: Partial<CustomerReturn> = {}): CustomerReturn {
  return {
    ...PRODUCT,
    at: march(12),
    orderRef: ORDER,
    units: 1,
    amazonAtFault: false,
    ...details,
  };
}

export function reimbursement(
  details: Partial<Reimbursement> = {},
): Reimbursement {
  return {
    ...PRODUCT,
    at: march(20),
    ref: 'paid',
    originalRef: null,
    caseNumber: null,
    orderRef: null,
    reason: 'other',
    euros: '10.00',
    cashUnits: 1,
    unitsInKind: 0,
    ...details,
  };
}

export function entry(
  kind: LedgerEntry['kind'],
  day: number,
  details: Partial<LedgerEntry> = {},
): LedgerEntry {
  return {
    ...PRODUCT,
    kind,
    at: march(day),
    title: 'Frother',
    reference: null,
    units: 1,
    unreconciledUnits: null,
    ...details,
  };
}

export function settlements(
  rows: Reimbursement[] = [],
  cases: (FiledCase & { key: string })[] = [],
): Settlements {
  return {
    paymentsByPool: paymentsByPool(rows, cases),
    caseNumbersByKey: new Map(
      cases.map(filed => [filed.key, filed.caseNumber]),
    ),
  };
}
