import { DateTime } from 'luxon';
import type { EInvoice, EInvoiceLine } from './eInvoice.ts';
import { decimalAt, elementsAt, textAt } from './xml.ts';

// The second name of each pair is ZUGFeRD 1's.
export const CII_ROOT = 'CrossIndustryInvoice|CrossIndustryDocument';
const DOCUMENT = 'ExchangedDocument|HeaderExchangedDocument';
const TRANSACTION =
  'SupplyChainTradeTransaction|SpecifiedSupplyChainTradeTransaction';
const AGREEMENT =
  'ApplicableHeaderTradeAgreement|ApplicableSupplyChainTradeAgreement';
const SETTLEMENT =
  'ApplicableHeaderTradeSettlement|ApplicableSupplyChainTradeSettlement';
const TOTALS =
  'SpecifiedTradeSettlementHeaderMonetarySummation|SpecifiedTradeSettlementMonetarySummation';
const LINE_DELIVERY =
  'SpecifiedLineTradeDelivery|SpecifiedSupplyChainTradeDelivery';
const LINE_SETTLEMENT =
  'SpecifiedLineTradeSettlement|SpecifiedSupplyChainTradeSettlement';
const LINE_TOTALS =
  'SpecifiedTradeSettlementLineMonetarySummation|SpecifiedTradeSettlementMonetarySummation';
const PERCENT = 'RateApplicablePercent|ApplicablePercent';

export function mapCii(root: unknown): EInvoice {
  const [document] = elementsAt(root, DOCUMENT);
  const [transaction] = elementsAt(root, TRANSACTION);
  const [settlement] = elementsAt(transaction, SETTLEMENT);
  const issued = textAt(document, 'IssueDateTime/DateTimeString') ?? '';
  const adjustments = elementsAt(settlement, 'SpecifiedTradeAllowanceCharge');
  return {
    heading: {
      supplier: textAt(transaction, `${AGREEMENT}/SellerTradeParty/Name`),
      date: DateTime.fromISO(issued, { setZone: true }).toISODate(),
      number: textAt(document, 'ID'),
    },
    typeCode: textAt(document, 'TypeCode'),
    currency: textAt(settlement, 'InvoiceCurrencyCode'),
    lines: elementsAt(transaction, 'IncludedSupplyChainTradeLineItem')
      .filter(isBilled)
      .map(mapLine),
    adjustments: adjustments.map(adjustment => ({
      chargeIndicator: textAt(adjustment, 'ChargeIndicator/Indicator'),
      amount: decimalAt(adjustment, 'ActualAmount'),
    })),
    sumOfLines: decimalAt(settlement, `${TOTALS}/LineTotalAmount`),
    grandTotal: decimalAt(settlement, `${TOTALS}/GrandTotalAmount`),
  };
}

function isBilled(line: unknown): boolean {
  const status = textAt(
    line,
    'AssociatedDocumentLineDocument/LineStatusReasonCode',
  );
  return status !== 'GROUP' && status !== 'INFORMATION';
}

function mapLine(line: unknown): EInvoiceLine {
  const [settlement] = elementsAt(line, LINE_SETTLEMENT);
  return {
    name: textAt(line, 'SpecifiedTradeProduct/Name'),
    gtin: textAt(line, 'SpecifiedTradeProduct/GlobalID'),
    quantity: decimalAt(line, `${LINE_DELIVERY}/BilledQuantity`),
    amount: decimalAt(settlement, `${LINE_TOTALS}/LineTotalAmount`),
    vatPercent: decimalAt(settlement, `ApplicableTradeTax/${PERCENT}`),
  };
}
