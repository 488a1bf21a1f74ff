import type { ImportFailure } from '@margenfox/contract';
import type Big from 'big.js';

export interface DocumentLine {
  title: string;
  ean: string | null;
  /** Above zero, and fractional for weighed goods. */
  quantity: Big;
  /** The line's net total, or its printed total where the VAT in it is unknown. */
  netAmount: Big;
  /** A fraction, such as 0.19. */
  vatRate: Big | null;
}

/** Both on one basis: `linesTotal` holds the charges and VAT that the printed total does. */
export interface TotalCheck {
  printedTotal: Big;
  linesTotal: Big;
}

export interface DocumentHeading {
  supplier: string | null;
  /** YYYY-MM-DD */
  date: string | null;
  number: string | null;
}

export interface PurchaseDocument extends DocumentHeading {
  /** Never empty. */
  lines: DocumentLine[];
  /** Null when no total was found, or when it agrees but a quantity is in doubt. */
  check: TotalCheck | null;
  /** Freight, discounts, deposits and amounts without a quantity. Never spread. */
  otherCharges: Big | null;
}

export class UnreadableDocument extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure, options?: ErrorOptions) {
    super(`The document cannot be read: ${failure}`, options);
    this.name = 'UnreadableDocument';
    this.failure = failure;
  }
}
