import type Big from 'big.js';
import { minBy } from 'es-toolkit';
import { isNear, sumAmounts, VAT_ROUNDING } from '../amounts.ts';
import type { TotalCheck } from '../document.ts';
import type { Entries } from './entries.ts';
import type { Total } from './totals.ts';

export interface Sums {
  /** Lines and charges without VAT. */
  net: Big;
  /** Lines and charges with VAT, or null when a rate is unknown. */
  gross: Big | null;
}

/**
 * The final total comes first, because a wrong VAT rate, an unread discount or
 * a missing page shows there even when a subtotal agrees.
 */
export function checkTotals(
  { items, charges }: Entries,
  totals: Total[],
  { net, gross }: Sums,
): TotalCheck | null {
  const goods = sumAmounts(items);
  const listed = goods.plus(sumAmounts(charges));
  const agreeing = totals.find(
    ({ amount }) => amount.eq(goods) || amount.eq(listed),
  );
  const agreement = agreeing && {
    printedTotal: agreeing.amount,
    linesTotal: agreeing.amount,
  };

  const final = nearest(totals, 'final', gross ?? listed);
  const isFinalOff =
    final && gross && !isNear(final.printedTotal, gross, VAT_ROUNDING);
  if (agreement) {
    return isFinalOff ? final : agreement;
  }
  if (final && gross && !isFinalOff) {
    return final;
  }
  return (
    nearest(totals, 'net', net) ?? nearest(totals, 'subtotal', goods) ?? final
  );
}

function nearest(
  totals: Total[],
  kind: Total['kind'],
  linesTotal: Big,
): TotalCheck | null {
  const total = minBy(
    totals.filter(candidate => candidate.kind === kind),
    ({ amount }) => amount.minus(linesTotal).abs().toNumber(),
  );
  return total ? { printedTotal: total.amount, linesTotal } : null;
}
