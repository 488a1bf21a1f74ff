import { isValidEan } from '@margenfox/contract';

/** UPC-A, and a GTIN-14 that starts with 0, are spellings of an EAN-13. */
export function toEan(code: string | null): string | null {
  if (code === null) {
    return null;
  }
  const ean = code.replace(/^(\d{12})$/, '0$1').replace(/^0(\d{13})$/, '$1');
  const isPlaceholder = /^0+$/.test(ean);
  return isValidEan(ean) && !isPlaceholder ? ean : null;
}
