import Big from 'big.js';
import type { DocumentLine } from './document.ts';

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
