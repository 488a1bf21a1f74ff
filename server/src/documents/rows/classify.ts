import { hasColumn, reachesAmountColumn, type Column } from './columns.ts';
import type { Pricing } from './pricing.ts';
import type { Row } from './row.ts';
import type { Total } from './totals.ts';
import {
  DEPOSIT,
  DISCOUNT,
  FEE,
  FREIGHT,
  UNIT_PRICE,
  VAT,
  VOUCHER,
} from './vocabulary.ts';

export type RowKind = 'goods' | 'charge';

const CHARGES = [FREIGHT, FEE, DEPOSIT, DISCOUNT, VOUCHER];
// Such as `2 Stk x 2,99`.
const QUANTITY_TIMES_PRICE = /^\W*[\d.,]+ (\S+ )?[x×@*a] (€ )?\d+[.,]\d\d/;

/** What a row with an amount is. `closedBy` is the last total above it, if any. */
export function classify(
  row: Row,
  pricing: Pricing,
  columns: Column[],
  closedBy: Total['kind'] | null,
): RowKind | null {
  if (isRemark(row, pricing)) {
    return null;
  }
  if (closedBy === null) {
    return classifyInTable(row, pricing, columns);
  }
  // Goods can go on after a subtotal, but only a full calculation proves it.
  const isCalculated =
    pricing.arithmetic === 'holds' && pricing.used.length === 3;
  if (closedBy === 'subtotal' && isCalculated && !VAT.test(row.folded)) {
    return isReturn(pricing) ? 'charge' : 'goods';
  }
  return namesCharge(row) ? 'charge' : null;
}

function classifyInTable(
  row: Row,
  pricing: Pricing,
  columns: Column[],
): RowKind | null {
  const { amount, quantity, arithmetic } = pricing;
  if (arithmetic !== 'holds' && !reachesAmountColumn(columns, amount)) {
    return null;
  }
  const isTillDeposit = columns.length === 0 && DEPOSIT.test(row.folded);
  if (isReturn(pricing) || isTillDeposit || (namesCharge(row) && !quantity)) {
    return 'charge';
  }
  if (quantity) {
    return 'goods';
  }
  const lacksQuantity =
    hasColumn(columns, 'quantity') && arithmetic === 'untested';
  return lacksQuantity || VAT.test(row.folded) ? null : 'goods';
}

/** An amount inside a sentence, or a unit price that explains the item next to it. */
function isRemark(row: Row, { amount, arithmetic }: Pricing): boolean {
  if (arithmetic === 'holds') {
    return false;
  }
  const isInSentence =
    /\p{L}/u.test(amount.before) &&
    /\p{L}{4}/u.test(amount.after.replace(/euros?/i, ''));
  const isUnitPrice =
    QUANTITY_TIMES_PRICE.test(row.folded) || UNIT_PRICE.test(row.folded);
  return isInSentence || (isUnitPrice && arithmetic === 'untested');
}

function isReturn({ amount, quantity }: Pricing): boolean {
  return amount.value.lt(0) || (quantity?.lte(0) ?? false);
}

function namesCharge(row: Row): boolean {
  return CHARGES.some(wording => wording.test(row.folded));
}
