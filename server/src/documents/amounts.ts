import Big from 'big.js';
import type { DocumentLine } from './document.ts';

// VAT that is rounded line by line differs from VAT on the sum.
export const VAT_ROUNDING = '0.03';

export function sum(amounts: Big[]): Big {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0));
}

export function sumAmounts(entries: { amount: Big }[]): Big {
  return sum(entries.map(entry => entry.amount));
}

export function sumNetAmounts(lines: DocumentLine[]): Big {
  return sum(lines.map(line => line.netAmount));
}

export function isNear(
  first: Big,
  second: Big,
  tolerance: Big.BigSource = '0.01',
): boolean {
  return first.minus(second).abs().lte(tolerance);
}

export function nullIfZero(amount: Big): Big | null {
  return amount.eq(0) ? null : amount;
}

/** Reads a number as machines write it: a point, and no grouping. */
export function parseDecimal(text: string | null): Big | null {
  if (
    text === null ||
    !/^[+-]?(\d{1,15}(\.\d{0,30})?|\.\d{1,30})$/.test(text)
  ) {
    return null;
  }
  return Big(text.replace('+', ''));
}

export function vatOnTop(net: Big, rate: Big): Big {
  return net.times(rate).round(2);
}

export function vatInside(gross: Big, rate: Big): Big {
  return gross.minus(gross.div(rate.plus(1)).round(2));
}
