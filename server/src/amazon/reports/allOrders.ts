import { MARKETS, sumOf, type Market } from '@margenfox/contract';
import type Big from 'big.js';
import { z } from 'zod';
import { expectEuros, required } from '../fields.ts';
import { amazonDomain } from '../marketplaces.ts';
import {
  orderMoney,
  UNPRICED,
  type OrderLine,
  type OrderMoney,
} from '../orderLine.ts';
import { AmazonError } from '../transport/amazonError.ts';
import { amountCell, countCell, orEmpty, textCell, timeCell } from './cells.ts';
import { defineReport } from './table.ts';

const KNOWN_SALES_CHANNEL = /^(amazon\.[a-z.]+$|non-amazon)/;

const money = orEmpty(amountCell);
const word = z.string().toLowerCase();

const columns = z.object({
  'amazon-order-id': textCell,
  'purchase-date': timeCell,
  'last-updated-date': timeCell,
  'order-status': word,
  'item-status': word,
  // An unknown channel is an error: passing over it would drop every sale.
  'fulfillment-channel': word.pipe(
    z.enum(['amazon', 'afn', 'merchant', 'mfn']),
  ),
  'sales-channel': word,
  'is-business-order': word,
  'product-name': z.string(),
  sku: orEmpty(textCell),
  asin: orEmpty(textCell),
  quantity: orEmpty(countCell),
  currency: z.string().toUpperCase(),
  'item-price': money,
  'item-tax': money,
  'shipping-price': money,
  'shipping-tax': money,
  'gift-wrap-price': money,
  'gift-wrap-tax': money,
  'item-promotion-discount': money,
  'ship-promotion-discount': money,
});
type Cells = z.infer<typeof columns>;

/** Discounts come with either sign. */
function size(...amounts: (Big | null)[]): Big {
  return sumOf(amounts.map(amount => amount?.abs() ?? 0));
}

/** Prices are for the whole line, with VAT. */
function moneyOf(market: Market, cells: Cells): OrderMoney {
  const items = cells['item-price'];
  if (!items || items.lte(0)) {
    return UNPRICED;
  }
  expectEuros(cells.currency, `Order ${cells['amazon-order-id']}`);

  const itemDiscount = size(cells['item-promotion-discount']);
  const shippingDiscount = size(cells['ship-promotion-discount']);
  const extras = size(cells['shipping-price'], cells['gift-wrap-price']).minus(
    shippingDiscount,
  );
  return orderMoney(market, {
    gross: items.minus(itemDiscount).plus(extras),
    tax: size(cells['item-tax'], cells['shipping-tax'], cells['gift-wrap-tax']),
    extras,
    isDiscounted: itemDiscount.plus(shippingDiscount).gt(0),
  });
}

/** Undefined for an order that the seller ships, or that was placed elsewhere. */
function fbaMarketOf(cells: Cells): Market | undefined {
  if (!['amazon', 'afn'].includes(cells['fulfillment-channel'])) {
    return undefined;
  }
  const channel = cells['sales-channel'];
  // One of our markets under another name would lose all its sales unnoticed.
  const earnsEuros = cells.currency === 'EUR' && cells['item-price']?.gt(0);
  if (earnsEuros && !KNOWN_SALES_CHANNEL.test(channel)) {
    throw new AmazonError(
      'unreadable',
      `Order ${cells['amazon-order-id']} has the unknown sales channel "${channel}"`,
    );
  }
  return MARKETS.find(market => amazonDomain(market) === channel);
}

function toRow(cells: Cells): OrderLine | null {
  const market = fbaMarketOf(cells);
  if (!market) {
    return null;
  }
  const isCancelled = [cells['order-status'], cells['item-status']].some(
    status => status.startsWith('cancel'),
  );
  // No units would cancel the sale for good, though it may yet be shipped.
  if (!isCancelled && cells.quantity === 0) {
    return null;
  }

  const orderRef = cells['amazon-order-id'];
  const asin = required(cells.asin, `an ASIN in order ${orderRef}`);
  return {
    orderRef,
    sku: required(cells.sku, `a SKU in order ${orderRef}`),
    asin,
    title: cells['product-name'] || asin,
    market,
    soldAt: cells['purchase-date'],
    updatedAt: cells['last-updated-date'],
    units: isCancelled
      ? 0
      : required(cells.quantity, `a quantity in order ${orderRef}`),
    isBusiness: cells['is-business-order'] === 'true',
    ...moneyOf(market, cells),
  };
}

export const ALL_ORDERS_REPORT = defineReport({
  type: 'GET_FLAT_FILE_ALL_ORDERS_DATA_BY_ORDER_DATE_GENERAL',
  columns,
  toRow,
});
