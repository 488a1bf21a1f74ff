import { z } from 'zod';
import type { SaleKey } from '../orderLine.ts';
import { countCell, orEmpty, textCell, timeCell } from './cells.ts';
import { defineReport } from './table.ts';

/** Units that have arrived back at Amazon. */
export interface CustomerReturn extends SaleKey {
  at: Date;
  fnsku: string | null;
  units: number;
  amazonAtFault: boolean;
}

/** Units sent to the buyer a second time. The order is the original one. */
export interface Replacement extends SaleKey {
  at: Date;
  replacementOrderRef: string;
  units: number;
}

const AMAZONS_FAULT = ['DAMAGED', 'CARRIER_DAMAGED'];

export const RETURNS_REPORT = defineReport({
  type: 'GET_FBA_FULFILLMENT_CUSTOMER_RETURNS_DATA',
  columns: z.object({
    'return-date': timeCell,
    'order-id': textCell,
    sku: textCell,
    fnsku: orEmpty(textCell),
    quantity: countCell,
    'detailed-disposition': z.string().toUpperCase(),
  }),
  toRow: (cells): CustomerReturn => ({
    at: cells['return-date'],
    orderRef: cells['order-id'],
    sku: cells.sku,
    fnsku: cells.fnsku,
    units: cells.quantity,
    amazonAtFault: AMAZONS_FAULT.includes(cells['detailed-disposition']),
  }),
});

export const REPLACEMENTS_REPORT = defineReport({
  type: 'GET_FBA_FULFILLMENT_CUSTOMER_SHIPMENT_REPLACEMENT_DATA',
  columns: z.object({
    'shipment-date': timeCell,
    'original-amazon-order-id': textCell,
    'replacement-amazon-order-id': textCell,
    sku: textCell,
    quantity: countCell,
  }),
  toRow: (cells): Replacement => ({
    at: cells['shipment-date'],
    orderRef: cells['original-amazon-order-id'],
    replacementOrderRef: cells['replacement-amazon-order-id'],
    sku: cells.sku,
    units: cells.quantity,
  }),
});
