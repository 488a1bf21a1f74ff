import {
  standardVatRate,
  toCents,
  vatIn,
  type Market,
} from '@margenfox/contract';
import Big from 'big.js';

export interface SaleKey {
  orderRef: string;
  sku: string;
}

export interface OrderMoney {
  /** What the buyer pays for all units; null while Amazon names no price. */
  orderGross: string | null;
  /** Null where Amazon states none. */
  orderVat: string | null;
  /** The part of the gross that is shipping or gift wrap, which Amazon takes back as a fee. */
  orderExtras: string;
}

/** One order's units of one SKU. With 0 units it is cancelled. */
export interface OrderLine extends SaleKey, OrderMoney {
  asin: string;
  title: string;
  market: Market;
  soldAt: Date;
  updatedAt: Date;
  units: number;
  isBusiness: boolean;
}

export const UNPRICED: OrderMoney = {
  orderGross: null,
  orderVat: null,
  orderExtras: '0.00',
};

export function saleKeyOf({ orderRef, sku }: SaleKey): string {
  return `${orderRef} ${sku}`;
}

export interface StatedMoney {
  gross: Big;
  tax: Big;
  extras: Big;
  isDiscounted: boolean;
}

export function orderMoney(
  market: Market,
  { gross, tax, extras, isDiscounted }: StatedMoney,
): OrderMoney {
  // The tax of a discounted line can be that of its full price.
  const mostVat = isDiscounted ? vatIn(gross, standardVatRate(market)) : tax;
  const vat = tax.gt(mostVat) ? mostVat : tax;
  return {
    orderGross: toCents(gross),
    orderVat: vat.gt(0) ? toCents(vat) : null,
    orderExtras: toCents(extras.gt(0) ? extras : 0),
  };
}

function addKnown(first: string | null, second: string | null): string | null {
  return first === null || second === null
    ? null
    : toCents(Big(first).plus(second));
}

function combinedVat(first: OrderLine, second: OrderLine): string | null {
  // A free line states no VAT, and takes nothing from the other's.
  if (first.orderGross === '0.00' || second.orderGross === '0.00') {
    return first.orderVat ?? second.orderVat;
  }
  return addKnown(first.orderVat, second.orderVat);
}

function combine(first: OrderLine, second: OrderLine): OrderLine {
  // A cancelled line can still show a price.
  if (first.units === 0 || second.units === 0) {
    return first.units === 0 ? second : first;
  }
  return {
    ...first,
    units: first.units + second.units,
    orderGross: addKnown(first.orderGross, second.orderGross),
    orderVat: combinedVat(first, second),
    orderExtras: toCents(Big(first.orderExtras).plus(second.orderExtras)),
  };
}

/** Adds up the lines that one order has for one SKU. */
export function mergeOrderLines(lines: OrderLine[]): OrderLine[] {
  const merged = new Map<string, OrderLine>();
  for (const line of lines) {
    const key = saleKeyOf(line);
    const earlier = merged.get(key);
    merged.set(key, earlier ? combine(earlier, line) : line);
  }
  return [...merged.values()];
}
