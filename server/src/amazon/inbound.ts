import type { Market } from '@margenfox/contract';
import { z } from 'zod';
import type { TimeSpan } from '../time.ts';
import { listField } from './fields.ts';
import { MARKETPLACE_IDS } from './marketplaces.ts';
import type { AmazonClient } from './transport/client.ts';
import { allPages } from './transport/paging.ts';

export interface InboundItem {
  shipmentRef: string;
  sku: string;
  fnsku: string | null;
  shipped: number;
  received: number | null;
}

const shipmentsSchema = z.object({
  payload: z.object({
    ShipmentData: listField(z.object({ ShipmentId: z.string() })),
    NextToken: z.string().nullish(),
  }),
});

const itemsSchema = z.object({
  payload: z.object({
    ItemData: listField(
      z.object({
        SellerSKU: z.string(),
        FulfillmentNetworkSKU: z.string().nullish(),
        QuantityShipped: z.int(),
        QuantityReceived: z.int().nullish(),
      }),
    ),
  }),
});

/** The ids of the shipments that Amazon has finished receiving and that changed in the span. */
export function fetchClosedShipments(
  amazon: AmazonClient,
  market: Market,
  span: TimeSpan,
): Promise<string[]> {
  const firstPage = {
    QueryType: 'DATE_RANGE',
    ShipmentStatusList: 'CLOSED',
    LastUpdatedAfter: span.from,
    LastUpdatedBefore: span.to,
  };
  return allPages(async NextToken => {
    const page = NextToken ? { QueryType: 'NEXT_TOKEN', NextToken } : firstPage;
    const { payload } = await amazon.call({
      operation: 'getShipments',
      query: { MarketplaceId: MARKETPLACE_IDS[market], ...page },
      answer: shipmentsSchema,
    });
    return {
      items: payload.ShipmentData.map(shipment => shipment.ShipmentId),
      nextToken: payload.NextToken,
    };
  });
}

export async function fetchShipmentItems(
  amazon: AmazonClient,
  shipmentRef: string,
): Promise<InboundItem[]> {
  const { payload } = await amazon.call({
    operation: 'getShipmentItemsByShipmentId',
    id: shipmentRef,
    answer: itemsSchema,
  });
  return payload.ItemData.map(item => ({
    shipmentRef,
    sku: item.SellerSKU,
    fnsku: item.FulfillmentNetworkSKU ?? null,
    shipped: item.QuantityShipped,
    received: item.QuantityReceived ?? null,
  }));
}
