import { DateTime } from 'luxon';
import { CREDIT_NOTE, type EInvoice, type EInvoiceLine } from './eInvoice.ts';
import { decimalAt, elementsAt, textAt } from './xml.ts';

export const UBL_ROOT = 'Invoice|CreditNote';

/** Other syntaxes call their root `Invoice` too. */
export function isUbl(root: unknown): boolean {
  return elementsAt(root, 'AccountingSupplierParty').length > 0;
}

export function mapUbl(root: unknown): EInvoice {
  const [party] = elementsAt(root, 'AccountingSupplierParty/Party');
  const [totals] = elementsAt(root, 'LegalMonetaryTotal');
  const isCreditNote = elementsAt(root, 'CreditNoteLine').length > 0;
  // A UBL date may end in a time zone.
  const issued = textAt(root, 'IssueDate')?.slice(0, 10) ?? '';
  return {
    heading: {
      supplier:
        textAt(party, 'PartyLegalEntity/RegistrationName') ??
        textAt(party, 'PartyName/Name'),
      date: DateTime.fromISO(issued).toISODate(),
      number: textAt(root, 'ID'),
    },
    typeCode: isCreditNote ? CREDIT_NOTE : textAt(root, 'InvoiceTypeCode'),
    currency: textAt(root, 'DocumentCurrencyCode'),
    lines: elementsAt(root, 'InvoiceLine').map(mapLine),
    adjustments: elementsAt(root, 'AllowanceCharge').map(adjustment => ({
      chargeIndicator: textAt(adjustment, 'ChargeIndicator'),
      amount: decimalAt(adjustment, 'Amount'),
    })),
    sumOfLines: decimalAt(totals, 'LineExtensionAmount'),
    grandTotal: decimalAt(totals, 'TaxInclusiveAmount'),
  };
}

function mapLine(line: unknown): EInvoiceLine {
  return {
    name: textAt(line, 'Item/Name'),
    gtin: textAt(line, 'Item/StandardItemIdentification/ID'),
    quantity: decimalAt(line, 'InvoicedQuantity'),
    amount: decimalAt(line, 'LineExtensionAmount'),
    vatPercent: decimalAt(line, 'Item/ClassifiedTaxCategory/Percent'),
  };
}
