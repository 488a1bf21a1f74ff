import Big from 'big.js';

/** Figures are plain decimals, such as '12.50'. */
export interface SampleLine {
  title: string;
  ean?: string;
  quantity: string;
  price: string;
  amount: string;
  vatPercent: string;
  /** E-invoices only: how many units the price is for. */
  baseQuantity?: string;
  /** E-invoices only: charges that the amount already holds. */
  charges?: string[];
  /** CII only. */
  status?: 'DETAIL' | 'GROUP' | 'INFORMATION';
}

export interface SampleInvoice {
  supplier: string;
  number: string;
  /** YYYY-MM-DD */
  date: string;
  currency: string;
  /** 380 is an invoice, 381 a credit note. */
  typeCode: string;
  lines: SampleLine[];
  /** E-invoices only: freight, or a discount when below zero. */
  charges: string[];
}

export const PUZZLES: SampleLine = {
  title: 'Holzpuzzle Bauernhof',
  ean: '4006381333931',
  quantity: '12',
  price: '7.50',
  amount: '90.00',
  vatPercent: '19',
};

export const BOOKS: SampleLine = {
  title: 'Malbuch Tiere',
  quantity: '5',
  price: '2.78',
  amount: '13.90',
  vatPercent: '7',
};

export function sampleInvoice(changes: Partial<SampleInvoice>): SampleInvoice {
  return {
    supplier: 'Spielwaren Nord GmbH',
    number: 'RE-1042',
    date: '2026-03-05',
    currency: 'EUR',
    typeCode: '380',
    lines: [PUZZLES, BOOKS],
    charges: [],
    ...changes,
  };
}

export function netOf(lines: SampleLine[]): Big {
  return lines.reduce((total, line) => total.plus(line.amount), Big(0));
}

export function vatOf(lines: SampleLine[]): Big {
  const taxes = lines.map(line =>
    Big(line.amount).times(line.vatPercent).div(100),
  );
  return taxes.reduce((total, tax) => total.plus(tax), Big(0)).round(2);
}
