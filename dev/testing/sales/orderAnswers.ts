import { MARKETPLACE_IDS } from '../../../server/src/amazon/marketplaces.ts';

// Made-up parts of an answer to searchOrders.

const PRODUCT = { asin: 'B0SAMPLE01', sellerSku: 'FROTHER' };

export function euros(amount: string): object {
  return { amount, currencyCode: 'EUR' };
}

export function item(
  total: string,
  parts: Record<string, string>,
  quantityOrdered = 1,
): object {
  const breakdowns = Object.entries(parts).map(([type, amount]) => ({
    type,
    subtotal: euros(amount),
  }));
  return {
    quantityOrdered,
    product: PRODUCT,
    proceeds: { proceedsTotal: euros(total), breakdowns },
  };
}

export function pendingItem(
  quantityOrdered: number,
  unitPrice?: object,
): object {
  return { quantityOrdered, product: { ...PRODUCT, price: { unitPrice } } };
}

export function order(orderItems: object[], details?: object): object {
  return {
    orderId: '302-0000001-0000001',
    createdTime: '2026-03-02T10:15:00Z',
    lastUpdatedTime: '2026-03-03T08:00:00Z',
    salesChannel: { channelName: 'AMAZON', marketplaceId: MARKETPLACE_IDS.DE },
    fulfillment: { fulfillmentStatus: 'PENDING' },
    orderItems,
    ...details,
  };
}
