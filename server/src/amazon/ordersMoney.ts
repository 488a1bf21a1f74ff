import { sumOf, type Market } from '@margenfox/contract';
import Big from 'big.js';
import { z } from 'zod';
import { expectEuros, listField } from './fields.ts';
import { orderMoney, UNPRICED, type OrderMoney } from './orderLine.ts';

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

export const itemSchema = z.object({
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

type Breakdown = z.infer<typeof breakdownSchema>;
type Item = z.infer<typeof itemSchema>;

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
  const paidExtras = extras.minus(shippingDiscountIn(breakdowns));
  return orderMoney(market, {
    gross,
    tax,
    // With VAT on top, the extras get their share of it.
    extras: charges.gt(0) ? paidExtras.times(gross).div(charges) : paidExtras,
    isDiscounted: discount.gt(0),
  });
}

export function moneyOf(
  market: Market,
  { proceeds, product, quantityOrdered }: Item,
  isBusiness: boolean,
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
  // A bare business price may or may not hold VAT, and would pass for a net one.
  if (isBusiness) {
    return UNPRICED;
  }
  const gross = Big(
    proceeds?.proceedsTotal?.amount ??
      Big(unitPrice?.amount ?? 0).times(quantityOrdered),
  );
  return gross.gt(0) ? { ...UNPRICED, orderGross: gross.toFixed(2) } : UNPRICED;
}
