import { toCents } from '@margenfox/contract';
import { z } from 'zod';
import { amountCell, countCell, orEmpty, textCell, timeCell } from './cells.ts';
import { defineReport } from './table.ts';

/** A payment by Amazon or, with negative figures, the reversal of one. */
export interface Reimbursement {
  at: Date;
  /** Not unique: one reimbursement can span several rows. */
  ref: string;
  originalRef: string | null;
  caseNumber: string | null;
  orderRef: string | null;
  sku: string | null;
  fnsku: string | null;
  reason: 'lost' | 'damaged' | 'inbound' | 'other';
  /** Null for a payment in another currency. */
  euros: string | null;
  cashUnits: number;
  unitsInKind: number;
}

const REASONS: Record<string, Reimbursement['reason']> = {
  lost_warehouse: 'lost',
  damaged_warehouse: 'damaged',
  lost_inbound: 'inbound',
  damaged_inbound: 'inbound',
};

const columns = z.object({
  'approval-date': timeCell,
  'reimbursement-id': textCell,
  'original-reimbursement-id': orEmpty(textCell),
  'case-id': orEmpty(textCell),
  'amazon-order-id': orEmpty(textCell),
  sku: orEmpty(textCell),
  fnsku: orEmpty(textCell),
  reason: z.string().toLowerCase(),
  'currency-unit': z
    .string()
    .toUpperCase()
    .regex(/^([A-Z]{3})?$/, 'Expected a currency code'),
  'amount-total': orEmpty(amountCell),
  'quantity-reimbursed-cash': orEmpty(countCell),
  'quantity-reimbursed-inventory': orEmpty(countCell),
});

type Cells = z.infer<typeof columns>;

/** Read as no units, such a payment would leave its loss looking unpaid. */
function lacksItsUnits(cells: Cells): boolean {
  return (
    /^(lost|damaged|customerreturn)/.test(cells.reason) &&
    cells['original-reimbursement-id'] === null &&
    cells['quantity-reimbursed-cash'] === null &&
    !cells['quantity-reimbursed-inventory']
  );
}

function eurosIn(cells: Cells): string | null {
  const amount = cells['amount-total'];
  if (amount && cells['currency-unit'] === 'EUR') {
    return toCents(amount);
  }
  const isOnlyInKind =
    !cells['quantity-reimbursed-cash'] && (!amount || amount.eq(0));
  return isOnlyInKind ? toCents(0) : null;
}

/** It covers the whole account, whichever markets are asked for. */
export const REIMBURSEMENTS_REPORT = defineReport({
  type: 'GET_FBA_REIMBURSEMENTS_DATA',
  columns: columns.refine(cells => !lacksItsUnits(cells), {
    path: ['quantity-reimbursed-cash'],
    error: 'Expected the number of units that were paid for',
  }),
  toRow: (cells): Reimbursement => ({
    at: cells['approval-date'],
    ref: cells['reimbursement-id'],
    originalRef: cells['original-reimbursement-id'],
    caseNumber: cells['case-id'],
    orderRef: cells['amazon-order-id'],
    sku: cells.sku,
    fnsku: cells.fnsku,
    reason: REASONS[cells.reason] ?? 'other',
    euros: eurosIn(cells),
    cashUnits: cells['quantity-reimbursed-cash'] ?? 0,
    unitsInKind: cells['quantity-reimbursed-inventory'] ?? 0,
  }),
});
