import { sumOf, type Market } from '@margenfox/contract';
import Big from 'big.js';
import { z } from 'zod';
import { expectEuros, listField, required, timeField } from './fields.ts';
import { ALL_MARKETPLACE_IDS, marketOf } from './marketplaces.ts';
import {
  mergeOrderLines,
  orderMoney,
  UNPRICED,
  type OrderLine,
  type OrderMoney,
} from './orderLine.ts';
import type { AmazonClient } from './transport/client.ts';
import { eachPage } from './transport/paging.ts';

const moneySchema = z.object({
  amount: z.string().regex(/^-?\d+(\.\d+)?$/),
  currencyCode: z.string(),
});

const breakdownSchema = z.object({
  type: z.string(),
  subtotal: moneySchema,
  detailedBreakdowns: listField(
    z.object({ subtype: z.string().nullish(), value: moneySchema.nullish() }),
  ),
});

const itemSchema = z.object({
  quantityOrdered: z.int().min(0),
  product: z.object({
    asin: z.string().nullish(),
    sellerSku: z.string().nullish(),
    title: z.string().nullish(),
    price: z.object({ unitPrice: moneySchema.nullish() }).nullish(),
  }),
  proceeds: z
    .object({
      proceedsTotal: moneySchema.nullish(),
      breakdowns: listField(breakdownSchema),
    })
    .nullish(),
});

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

type Breakdown = z.infer<typeof breakdownSchema>;
type Item = z.infer<typeof itemSchema>;
type Order = z.infer<typeof orderSchema>;

const NOT_A_SALE = ['REPLACEMENT_ORIGINAL_ID', 'EXCHANGE_ORIGINAL_ID'];

function sumOfTypes(breakdowns: Breakdown[], ...types: string[]): Big {
  return sumOf(
    breakdowns
      .filter(part => types.includes(part.type))
      .map(part => part.subtotal.amount),
  );
}

function shippingDiscountIn(breakdowns: Breakdown[]): Big {
  const details = breakdowns
    .filter(part => part.type === 'DISCOUNT')
    .flatMap(part => part.detailedBreakdowns);
  return sumOf(
    details
      .filter(detail => detail.subtype === 'SHIPPING')
      .map(detail => detail.value?.amount ?? 0),
  ).abs();
}

function moneyFromProceeds(
  market: Market,
  gross: Big,
  breakdowns: Breakdown[],
): OrderMoney {
  const items = sumOfTypes(breakdowns, 'ITEM');
  const extras = sumOfTypes(
    breakdowns,
    'SHIPPING',
    'GIFT_WRAP',
    'COD_FEE',
    'OTHER',
  );
  const discount = sumOfTypes(breakdowns, 'DISCOUNT').abs();
  const tax = sumOfTypes(breakdowns, 'TAX');

  // The parts include VAT or have it on top. A total that is neither waits for Finances.
  const charges = items.plus(extras).minus(discount);
  const addsUp = gross.eq(charges) || gross.eq(charges.plus(tax));
  if (items.lte(0) || !addsUp) {
    return UNPRICED;
  }
  return orderMoney(market, {
    gross,
    tax,
    extras: extras.minus(shippingDiscountIn(breakdowns)),
    isDiscounted: discount.gt(0),
  });
}

function moneyOf(
  market: Market,
  { proceeds, product, quantityOrdered }: Item,
): OrderMoney {
  const unitPrice = product.price?.unitPrice;
  expectEuros(
    (proceeds?.proceedsTotal ?? unitPrice)?.currencyCode,
    `An order in ${market}`,
  );

  if (proceeds?.proceedsTotal && proceeds.breakdowns.length > 0) {
    return moneyFromProceeds(
      market,
      Big(proceeds.proceedsTotal.amount),
      proceeds.breakdowns,
    );
  }
  const gross = Big(
    proceeds?.proceedsTotal?.amount ??
      Big(unitPrice?.amount ?? 0).times(quantityOrdered),
  );
  return gross.gt(0) ? { ...UNPRICED, orderGross: gross.toFixed(2) } : UNPRICED;
}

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
  const isSale = fulfillmentStatus !== 'CANCELLED' && !isReplacement;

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
      isBusiness: order.programs.includes('AMAZON_BUSINESS'),
      ...moneyOf(market, item),
    };
  });
}

const pageSchema = z.object({
  orders: z.array(orderSchema),
  pagination: z.object({ nextToken: z.string().nullish() }).nullish(),
});

/** The FBA orders in our markets that changed since then, page by page. No buyer data is asked for. */
export function fetchChangedOrders(
  amazon: AmazonClient,
  since: Date,
): AsyncGenerator<OrderLine[]> {
  return eachPage(async paginationToken => {
    const { orders, pagination } = await amazon.call({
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
    return {
      items: mergeOrderLines(orders.flatMap(linesOf)),
      nextToken: pagination?.nextToken,
    };
  });
}
