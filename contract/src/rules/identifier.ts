import { z } from 'zod';

const ASIN = /^[A-Z0-9]{10}$/;
const EAN = /^(\d{8}|\d{13})$/;
const UPC = /^\d{12}$/;
const ASIN_IN_LINK =
  /AMAZON\.[A-Z.]+\/(?:\S*\/)?(?:DP|GP\/PRODUCT|GP\/AW\/D)\/([A-Z0-9]{10})(?![A-Z0-9])/;

export function isAsin(text: string): boolean {
  return ASIN.test(text);
}

export function eanCheckDigit(body: string): number {
  const weightedSum = [...body]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1))
    .reduce((sum, value) => sum + value, 0);
  return (10 - (weightedSum % 10)) % 10;
}

export function isValidEan(code: string): boolean {
  return (
    EAN.test(code) &&
    eanCheckDigit(code.slice(0, -1)) === Number(code.slice(-1))
  );
}

export type IdentifierFault = 'checkDigit' | 'identifierForm';

export function identifierFault(text: string): IdentifierFault | null {
  if (isAsin(text) || isValidEan(text)) {
    return null;
  }
  return EAN.test(text) ? 'checkDigit' : 'identifierForm';
}

export const identifierSchema = z
  .string()
  .refine(
    text => identifierFault(text) === null,
    'Expected a 10-character ASIN, or an EAN-8 or EAN-13 with its check digit',
  );

/** Turns what was typed, pasted or scanned into what the strict check expects. */
export function tidyIdentifier(input: string): string {
  const upperCase = input.toUpperCase();
  const linkedAsin = ASIN_IN_LINK.exec(upperCase)?.[1];
  if (linkedAsin) {
    return linkedAsin;
  }
  // Copying from a product page brings invisible direction marks along.
  const compact = upperCase.replace(/[\s\-\u2010-\u2015\u200e\u200f]/g, '');
  return UPC.test(compact) ? `0${compact}` : compact;
}
