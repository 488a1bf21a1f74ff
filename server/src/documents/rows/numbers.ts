import Big from 'big.js';

export type DecimalSeparator = ',' | '.';

export interface PrintedNumber {
  value: Big;
  decimals: number;
}

// Longer runs of digits, and those with a leading zero, are identifiers.
const PLAIN = /^(0|[1-9]\d{0,6})(?:[.,](\d{1,6}))?$/;
const GROUPED: Record<DecimalSeparator, RegExp> = {
  ',': /^([1-9]\d{0,2}(?:[.' ]\d{3}){1,2})(?:,(\d{1,6}))?$/,
  '.': /^([1-9]\d{0,2}(?:[,' ]\d{3}){1,2})(?:\.(\d{1,6}))?$/,
};

/** Only the document's amounts can tell whether its `1.250` is over a thousand. */
export function findDecimalSeparator(text: string): DecimalSeparator {
  const commas = text.match(/\d,\d\d(?![\d.,])/g) ?? [];
  const points = text.match(/(?<!\.\d?\d?)\d\.\d\d(?![\d.,])/g) ?? [];
  return points.length > commas.length ? '.' : ',';
}

export function parseNumber(
  text: string,
  separator: DecimalSeparator,
): PrintedNumber | null {
  const signed = text.replace(/^[(+]|[),;:*]+$/g, '').replace(/,-+$/, ',00');
  // Tills print the minus after the amount.
  const digits = signed.replace(/^-|-$/, '');
  const match = GROUPED[separator].exec(digits) ?? PLAIN.exec(digits);
  if (!match) {
    return null;
  }
  const [, whole = '', fraction = ''] = match;
  const value = Big(`${whole.replace(/\D/g, '')}.${fraction}0`);
  return {
    value: digits === signed ? value : value.neg(),
    decimals: fraction.length,
  };
}
