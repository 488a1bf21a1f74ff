import { sumOf } from '@margenfox/contract';
import { MARKETPLACE_IDS } from '../../../server/src/amazon/marketplaces.ts';

// Made-up parts of an answer to listTransactions.

export interface Amounts {
  [type: string]: number | Amounts;
}

interface Node {
  breakdownType: string;
  breakdownAmount: { currencyAmount: number };
  breakdowns: Node[] | null;
}

function nodeOf([breakdownType, value]: [string, number | Amounts]): Node {
  if (typeof value === 'number') {
    return {
      breakdownType,
      breakdownAmount: { currencyAmount: value },
      breakdowns: null,
    };
  }
  const breakdowns = Object.entries(value).map(nodeOf);
  const total = sumOf(
    breakdowns.map(node => node.breakdownAmount.currencyAmount),
  );
  return {
    breakdownType,
    breakdownAmount: { currencyAmount: total.toNumber() },
    breakdowns,
  };
}

/** 29.99 with 4.79 of VAT and 7.64 of fees. */
export const SALE_AMOUNTS = {
  ProductCharges: { OurPricePrincipal: 25.2 },
  Tax: { OurPriceTax: 4.79 },
  AmazonFees: {
    Commission: { Base: -4.5 },
    FBAPerUnitFulfillmentFee: { Base: -3.14 },
  },
};

export function postedItem(
  amounts: Amounts = SALE_AMOUNTS,
  quantityShipped: number | null = 1,
): object {
  return {
    contexts: [
      { contextType: 'ProductContext', sku: 'FROTHER', quantityShipped },
    ],
    breakdowns: Object.entries(amounts).map(nodeOf),
  };
}

export function transaction(
  details?: object,
  relatedIds?: Record<string, string>,
): object {
  const ids = {
    ORDER_ID: '302-0000001-0000001',
    OBFUSCATED_SHIPMENT_ID: 'S1',
    ...relatedIds,
  };
  return {
    transactionId: 'T1',
    transactionType: 'Shipment',
    transactionStatus: 'RELEASED',
    postedDate: '2026-03-03T08:00:00Z',
    totalAmount: { currencyCode: 'EUR' },
    marketplaceDetails: { marketplaceId: MARKETPLACE_IDS.DE },
    relatedIdentifiers: Object.entries(ids).map(([name, value]) => ({
      relatedIdentifierName: name,
      relatedIdentifierValue: value,
    })),
    items: [postedItem()],
    ...details,
  };
}
