import type Big from 'big.js';
import type { DocumentHeading } from '../document.ts';

export interface EInvoiceLine {
  name: string | null;
  gtin: string | null;
  quantity: Big | null;
  amount: Big | null;
  vatPercent: Big | null;
}

export interface Adjustment {
  chargeIndicator: string | null;
  amount: Big | null;
}

/** The EN 16931 fields that we use, whichever syntax carried them. */
export interface EInvoice {
  heading: DocumentHeading;
  typeCode: string | null;
  currency: string | null;
  lines: EInvoiceLine[];
  adjustments: Adjustment[];
  sumOfLines: Big | null;
  grandTotal: Big | null;
}

export const CREDIT_NOTE = '381';
