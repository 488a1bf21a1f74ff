import type { Market } from '@margenfox/contract';
import { z } from 'zod';
import { required } from './fields.ts';
import { MARKETPLACE_IDS } from './marketplaces.ts';
import type { AmazonClient } from './transport/client.ts';
import { allPages } from './transport/paging.ts';

export interface Stock {
  fnsku: string;
  asin: string;
  available: number;
  inbound: number;
}

const quantity = z
  .int()
  .nullish()
  .transform(units => units ?? 0);

const summarySchema = z.object({
  asin: z.string().nullish(),
  fnSku: z.string().nullish(),
  inventoryDetails: z
    .object({
      fulfillableQuantity: quantity,
      inboundShippedQuantity: quantity,
      inboundReceivingQuantity: quantity,
    })
    .nullish(),
});

const pageSchema = z.object({
  payload: z.object({ inventorySummaries: z.array(summarySchema) }),
  pagination: z.object({ nextToken: z.string().nullish() }).nullish(),
});

function stockIn({
  asin,
  fnSku,
  inventoryDetails,
}: z.infer<typeof summarySchema>): Stock[] {
  if (!asin || !fnSku) {
    return [];
  }
  const details = required(inventoryDetails, `the stock of ${asin}`);
  // Units that are only announced have not left the seller, so they are not in transit.
  const inbound =
    details.inboundShippedQuantity + details.inboundReceivingQuantity;
  return [
    { fnsku: fnSku, asin, available: details.fulfillableQuantity, inbound },
  ];
}

export function fetchStock(
  amazon: AmazonClient,
  market: Market,
): Promise<Stock[]> {
  const marketplaceId = MARKETPLACE_IDS[market];
  return allPages(async nextToken => {
    const { payload, pagination } = await amazon.call({
      operation: 'getInventorySummaries',
      query: {
        details: true,
        granularityType: 'Marketplace',
        granularityId: marketplaceId,
        marketplaceIds: marketplaceId,
        nextToken,
      },
      answer: pageSchema,
    });
    return {
      items: payload.inventorySummaries.flatMap(stockIn),
      nextToken: pagination?.nextToken,
    };
  });
}
