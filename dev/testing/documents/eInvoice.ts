import Big from 'big.js';
import { escape } from 'es-toolkit';
import {
  netOf,
  sampleInvoice,
  vatOf,
  type SampleInvoice,
  type SampleLine,
} from './invoice.ts';

const UNECE = 'urn:un:unece:uncefact:data:standard';
const OASIS = 'urn:oasis:names:specification:ubl:schema:xsd';

export function makeCii(changes: Partial<SampleInvoice> = {}): Buffer {
  const invoice = sampleInvoice(changes);
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
    <rsm:CrossIndustryInvoice xmlns:rsm="${UNECE}:CrossIndustryInvoice:100"
      xmlns="${UNECE}:ReusableAggregateBusinessInformationEntity:100"
      xmlns:udt="${UNECE}:UnqualifiedDataType:100">
      <rsm:ExchangedDocument>
        <ID>${invoice.number}</ID>
        <TypeCode>${invoice.typeCode}</TypeCode>
        <IssueDateTime>
          <udt:DateTimeString format="102">${invoice.date.replaceAll('-', '')}</udt:DateTimeString>
        </IssueDateTime>
      </rsm:ExchangedDocument>
      <rsm:SupplyChainTradeTransaction>
        ${invoice.lines.map(ciiLine).join('')}
        <ApplicableHeaderTradeAgreement>
          <SellerTradeParty><Name>${escape(invoice.supplier)}</Name></SellerTradeParty>
        </ApplicableHeaderTradeAgreement>
        <ApplicableHeaderTradeSettlement>
          <InvoiceCurrencyCode>${invoice.currency}</InvoiceCurrencyCode>
          ${invoice.charges.map(ciiCharge).join('')}
          <SpecifiedTradeSettlementHeaderMonetarySummation>
            <LineTotalAmount>${netOf(invoice.lines)}</LineTotalAmount>
            <GrandTotalAmount>${grandTotal(invoice)}</GrandTotalAmount>
          </SpecifiedTradeSettlementHeaderMonetarySummation>
        </ApplicableHeaderTradeSettlement>
      </rsm:SupplyChainTradeTransaction>
    </rsm:CrossIndustryInvoice>`);
}

function ciiLine(line: SampleLine): string {
  return `<IncludedSupplyChainTradeLineItem>
    <AssociatedDocumentLineDocument>
      <LineStatusReasonCode>${line.status ?? 'DETAIL'}</LineStatusReasonCode>
    </AssociatedDocumentLineDocument>
    <SpecifiedTradeProduct>
      <GlobalID schemeID="0160">${line.ean ?? ''}</GlobalID>
      <Name>${escape(line.title)}</Name>
    </SpecifiedTradeProduct>
    <SpecifiedLineTradeAgreement><NetPriceProductTradePrice>
      <ChargeAmount>${line.price}</ChargeAmount>
      <BasisQuantity>${line.baseQuantity ?? 1}</BasisQuantity>
    </NetPriceProductTradePrice></SpecifiedLineTradeAgreement>
    <SpecifiedLineTradeDelivery>
      <BilledQuantity unitCode="H87">${line.quantity}</BilledQuantity>
    </SpecifiedLineTradeDelivery>
    <SpecifiedLineTradeSettlement>
      <ApplicableTradeTax>
        <RateApplicablePercent>${line.vatPercent}</RateApplicablePercent>
      </ApplicableTradeTax>
      ${(line.charges ?? []).map(ciiCharge).join('')}
      <SpecifiedTradeSettlementLineMonetarySummation>
        <LineTotalAmount>${line.amount}</LineTotalAmount>
      </SpecifiedTradeSettlementLineMonetarySummation>
    </SpecifiedLineTradeSettlement>
  </IncludedSupplyChainTradeLineItem>`;
}

function ciiCharge(amount: string): string {
  return `<SpecifiedTradeAllowanceCharge>
    <ChargeIndicator><udt:Indicator>${Big(amount).gt(0)}</udt:Indicator></ChargeIndicator>
    <ActualAmount>${Big(amount).abs()}</ActualAmount>
  </SpecifiedTradeAllowanceCharge>`;
}

export function makeUbl(changes: Partial<SampleInvoice> = {}): Buffer {
  const invoice = sampleInvoice(changes);
  const root = invoice.typeCode === '381' ? 'CreditNote' : 'Invoice';
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
    <${root} xmlns="${OASIS}:${root}-2"
      xmlns:cac="${OASIS}:CommonAggregateComponents-2"
      xmlns:cbc="${OASIS}:CommonBasicComponents-2">
      <cbc:ID>${invoice.number}</cbc:ID>
      <cbc:IssueDate>${invoice.date}</cbc:IssueDate>
      <cbc:${root}TypeCode>${invoice.typeCode}</cbc:${root}TypeCode>
      <cbc:DocumentCurrencyCode>${invoice.currency}</cbc:DocumentCurrencyCode>
      <cac:AccountingSupplierParty><cac:Party><cac:PartyLegalEntity>
        <cbc:RegistrationName>${escape(invoice.supplier)}</cbc:RegistrationName>
      </cac:PartyLegalEntity></cac:Party></cac:AccountingSupplierParty>
      ${invoice.charges.map(ublCharge).join('')}
      <cac:LegalMonetaryTotal>
        <cbc:LineExtensionAmount>${netOf(invoice.lines)}</cbc:LineExtensionAmount>
        <cbc:TaxInclusiveAmount>${grandTotal(invoice)}</cbc:TaxInclusiveAmount>
      </cac:LegalMonetaryTotal>
      ${invoice.lines.map(line => ublLine(line, root)).join('')}
    </${root}>`);
}

function ublLine(line: SampleLine, root: string): string {
  const quantity = root === 'Invoice' ? 'InvoicedQuantity' : 'CreditedQuantity';
  return `<cac:${root}Line>
    <cbc:${quantity} unitCode="H87">${line.quantity}</cbc:${quantity}>
    <cbc:LineExtensionAmount>${line.amount}</cbc:LineExtensionAmount>
    ${(line.charges ?? []).map(ublCharge).join('')}
    <cac:Item>
      <cbc:Name>${escape(line.title)}</cbc:Name>
      <cac:StandardItemIdentification>
        <cbc:ID schemeID="0160">${line.ean ?? ''}</cbc:ID>
      </cac:StandardItemIdentification>
      <cac:ClassifiedTaxCategory>
        <cbc:Percent>${line.vatPercent}</cbc:Percent>
      </cac:ClassifiedTaxCategory>
    </cac:Item>
    <cac:Price>
      <cbc:PriceAmount>${line.price}</cbc:PriceAmount>
      <cbc:BaseQuantity>${line.baseQuantity ?? 1}</cbc:BaseQuantity>
    </cac:Price>
  </cac:${root}Line>`;
}

function ublCharge(amount: string): string {
  return `<cac:AllowanceCharge>
    <cbc:ChargeIndicator>${Big(amount).gt(0)}</cbc:ChargeIndicator>
    <cbc:Amount>${Big(amount).abs()}</cbc:Amount>
  </cac:AllowanceCharge>`;
}

function grandTotal({ lines, charges }: SampleInvoice): Big {
  const goods = netOf(lines).plus(vatOf(lines));
  return charges.reduce((total, charge) => total.plus(charge), goods);
}
