import Big from 'big.js';
import { compact } from 'es-toolkit';
import { nullIfZero, sum, sumNetAmounts } from '../amounts.ts';
import {
  UnreadableDocument,
  type DocumentLine,
  type PurchaseDocument,
} from '../document.ts';
import { toEan } from '../ean.ts';
import { CII_ROOT, mapCii } from './cii.ts';
import {
  CREDIT_NOTE,
  type Adjustment,
  type EInvoice,
  type EInvoiceLine,
} from './eInvoice.ts';
import { isUbl, mapUbl, UBL_ROOT } from './ubl.ts';
import { elementsAt, parseXml } from './xml.ts';

// 389 is missing on purpose: German calls it "Gutschrift", but it is an invoice.
const CREDIT_NOTE_TYPES = [
  CREDIT_NOTE,
  '81',
  '83',
  '261',
  '262',
  '296',
  '308',
  '396',
  '532',
];

/** Null for XML of any other syntax. */
export function parseEInvoice(bytes: Buffer): EInvoice | null {
  const xml = parseXml(bytes);
  const [cii] = elementsAt(xml, CII_ROOT);
  if (cii) {
    return mapCii(cii);
  }
  const [ubl] = elementsAt(xml, UBL_ROOT);
  return isUbl(ubl) ? mapUbl(ubl) : null;
}

/** Null when the invoice lists no goods, as in the MINIMUM and BASIC WL profiles. */
export function readEInvoice(invoice: EInvoice): PurchaseDocument | null {
  const linesTotal = sum(compact(invoice.lines.map(line => line.amount)));
  const total = invoice.grandTotal ?? linesTotal;
  if (CREDIT_NOTE_TYPES.includes(invoice.typeCode ?? '') || total.lt(0)) {
    throw new UnreadableDocument('creditNote');
  }
  if (invoice.currency !== 'EUR') {
    throw new UnreadableDocument('otherCurrency');
  }

  const lines = compact(invoice.lines.map(toGoodsLine));
  if (lines.length === 0) {
    return null;
  }
  const notGoods = linesTotal.minus(sumNetAmounts(lines));
  const adjustments = sum(invoice.adjustments.map(signedAmount));
  return {
    ...invoice.heading,
    lines,
    check: invoice.sumOfLines && {
      printedTotal: invoice.sumOfLines,
      linesTotal,
    },
    otherCharges: nullIfZero(notGoods.plus(adjustments)),
  };
}

// The price field is never read: it may be per 100 or before discounts.
function toGoodsLine(line: EInvoiceLine): DocumentLine | null {
  if (!line.quantity?.gt(0) || !line.amount?.gte(0)) {
    return null;
  }
  return {
    title: line.name ?? '',
    ean: toEan(line.gtin),
    quantity: line.quantity,
    netAmount: line.amount,
    vatRate: line.vatPercent?.div(100) ?? null,
  };
}

function signedAmount(adjustment: Adjustment): Big {
  const amount = adjustment.amount ?? Big(0);
  const isCharge = ['true', '1'].includes(adjustment.chargeIndicator ?? '');
  return isCharge ? amount : amount.neg();
}
