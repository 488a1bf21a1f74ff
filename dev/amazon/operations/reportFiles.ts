import { amazonDomain } from '../../../server/src/amazon/marketplaces.ts';
import type { Call } from '../call.ts';
import { chargeOf } from '../charges.ts';
import { entryOf, iso, listingOf } from '../world.ts';

type Cell = string | number | undefined;
type Columns<Row> = Record<string, (row: Row) => Cell>;

export interface Span {
  from: number;
  to: number;
}

/** Each file has the columns that we read. */
function table<Row extends { at: number }>(
  rows: Row[],
  { from, to }: Span,
  columns: Columns<Row>,
  quote = '',
): string {
  const line = (cells: Cell[]) =>
    cells.map(cell => `${quote}${cell ?? ''}${quote}`).join('\t');
  const body = rows
    .filter(row => row.at >= from && row.at <= to)
    .map(row => line(Object.values(columns).map(cellOf => cellOf(row))));
  return [line(Object.keys(columns)), ...body, ''].join('\r\n');
}

function allOrders({ world, seller }: Call, span: Span): string {
  return table(seller.orders, span, {
    'amazon-order-id': order => order.id,
    'purchase-date': order => iso(order.at),
    'last-updated-date': order => iso(order.updatedAt),
    'order-status': order => (order.cancelled ? 'Cancelled' : 'Shipped'),
    'fulfillment-channel': () => 'Amazon',
    'sales-channel': order => amazonDomain(order.market).replace('a', 'A'),
    'product-name': order => entryOf(world, order.asin).title,
    sku: order => order.sku,
    asin: order => order.asin,
    'item-status': order => (order.cancelled ? 'Cancelled' : 'Shipped'),
    quantity: order => order.units,
    currency: () => 'EUR',
    'item-price': order =>
      chargeOf(order.market, order.unitPrice, order.units).gross,
    'item-tax': order =>
      chargeOf(order.market, order.unitPrice, order.units).vat,
    'shipping-price': () => '',
    'shipping-tax': () => '',
    'gift-wrap-price': () => '',
    'gift-wrap-tax': () => '',
    'item-promotion-discount': () => '',
    'ship-promotion-discount': () => '',
    'is-business-order': () => 'false',
  });
}

function customerReturns({ seller }: Call, span: Span): string {
  return table(seller.returns, span, {
    'return-date': row => iso(row.at),
    'order-id': row => row.orderId,
    sku: row => row.sku,
    fnsku: row => listingOf(seller, row.sku).fnsku,
    quantity: row => row.units,
    'detailed-disposition': row => row.disposition,
  });
}

function replacements({ seller }: Call, span: Span): string {
  return table(seller.replacements, span, {
    'shipment-date': row => iso(row.at),
    sku: row => row.sku,
    quantity: row => row.units,
    'replacement-amazon-order-id': row => row.replacementOrderId,
    'original-amazon-order-id': row => row.orderId,
  });
}

function reimbursements({ seller }: Call, span: Span): string {
  return table(seller.reimbursements, span, {
    'approval-date': row => iso(row.at),
    'reimbursement-id': row => row.id,
    'case-id': row => row.caseId,
    'amazon-order-id': row => row.orderId,
    reason: row => row.reason,
    sku: row => row.sku,
    fnsku: row => listingOf(seller, row.sku).fnsku,
    'currency-unit': () => 'EUR',
    'amount-total': row => row.amount,
    'quantity-reimbursed-cash': row => row.cashUnits,
    'quantity-reimbursed-inventory': row => row.inventoryUnits ?? 0,
    'original-reimbursement-id': row => row.originalId,
  });
}

function ledger({ world, seller }: Call, span: Span): string {
  const rows = seller.ledger.map(row => ({
    ...listingOf(seller, row.sku),
    ...row,
  }));
  const columns: Columns<(typeof rows)[number]> = {
    FNSKU: row => row.fnsku,
    ASIN: row => row.asin,
    MSKU: row => row.sku,
    Title: row => entryOf(world, row.asin).title.replaceAll('"', '""'),
    'Event Type': row => row.eventType,
    'Reference ID': row => row.reference,
    Quantity: row => row.quantity,
    Reason: row => row.reason,
    'Unreconciled Quantity': row => row.unreconciled,
    'Date and Time': row => iso(row.at),
  };
  return table(rows, span, columns, '"');
}

export const REPORT_FILES: Record<string, (call: Call, span: Span) => string> =
  {
    GET_FLAT_FILE_ALL_ORDERS_DATA_BY_ORDER_DATE_GENERAL: allOrders,
    GET_FBA_FULFILLMENT_CUSTOMER_RETURNS_DATA: customerReturns,
    GET_FBA_FULFILLMENT_CUSTOMER_SHIPMENT_REPLACEMENT_DATA: replacements,
    GET_FBA_REIMBURSEMENTS_DATA: reimbursements,
    GET_LEDGER_DETAIL_VIEW_DATA: ledger,
  };
