import { z } from 'zod';
import { listField, required, timeField } from './fields.ts';
import { ALL_MARKETPLACE_IDS, marketOf } from './marketplaces.ts';
import { mergeOrderLines, type OrderLine } from './orderLine.ts';
import { itemSchema, moneyOf } from './ordersMoney.ts';
import type { AmazonClient } from './transport/client.ts';
import { eachPage } from './transport/paging.ts';

const orderSchema = z.object({
  orderId: z.string(),
  createdTime: timeField,
  lastUpdatedTime: timeField,
  programs: listField(z.string()),
  associatedOrders: listField(
    z.object({ associationType: z.string().nullish() }),
  ),
  salesChannel: z.object({
    channelName: z.string(),
    marketplaceId: z.string().nullish(),
  }),
  fulfillment: z.object({ fulfillmentStatus: z.string() }).nullish(),
  orderItems: z.array(itemSchema),
});

type Order = z.infer<typeof orderSchema>;

const NEVER_SHIPPED = ['CANCELLED', 'UNFULFILLABLE'];
const NOT_A_SALE = ['REPLACEMENT_ORIGINAL_ID', 'EXCHANGE_ORIGINAL_ID'];

function linesOf(order: Order): OrderLine[] {
  const market = marketOf(order.salesChannel.marketplaceId);
  if (!market || order.salesChannel.channelName !== 'AMAZON') {
    return [];
  }

  const { fulfillmentStatus } = required(
    order.fulfillment,
    `the status of order ${order.orderId}`,
  );
  const isReplacement = order.associatedOrders.some(other =>
    NOT_A_SALE.includes(other.associationType ?? ''),
  );
  const isSale = !NEVER_SHIPPED.includes(fulfillmentStatus) && !isReplacement;
  const isBusiness = order.programs.includes('AMAZON_BUSINESS');

  return order.orderItems.map(item => {
    const asin = required(
      item.product.asin,
      `an ASIN in order ${order.orderId}`,
    );
    return {
      orderRef: order.orderId,
      sku: required(item.product.sellerSku, `a SKU in order ${order.orderId}`),
      asin,
      title: item.product.title ?? asin,
      market,
      soldAt: order.createdTime,
      updatedAt: order.lastUpdatedTime,
      units: isSale ? item.quantityOrdered : 0,
      isBusiness,
      ...moneyOf(market, item, isBusiness),
    };
  });
}

const pageSchema = z.object({
  orders: z.array(orderSchema),
  lastUpdatedBefore: timeField.nullish(),
  pagination: z.object({ nextToken: z.string().nullish() }).nullish(),
});

/**
 * Hands over the FBA orders in our markets that changed since then, page by page,
 * and returns the time up to which Amazon says it looked. No buyer data is asked for.
 */
export async function readChangedOrders(
  amazon: AmazonClient,
  since: Date,
  store: (lines: OrderLine[]) => Promise<void>,
): Promise<Date | null> {
  let readTo: Date | null = null;
  const pages = eachPage(async paginationToken => {
    const { orders, pagination, lastUpdatedBefore } = await amazon.call({
      operation: 'searchOrders',
      query: {
        lastUpdatedAfter: since,
        marketplaceIds: ALL_MARKETPLACE_IDS,
        fulfilledBy: 'AMAZON',
        includedData: ['PROCEEDS', 'FULFILLMENT'],
        paginationToken,
      },
      answer: pageSchema,
    });
    readTo ??= lastUpdatedBefore ?? null;
    return {
      items: mergeOrderLines(orders.flatMap(linesOf)),
      nextToken: pagination?.nextToken,
    };
  });
  for await (const lines of pages) {
    await store(lines);
  }
  return readTo;
}
