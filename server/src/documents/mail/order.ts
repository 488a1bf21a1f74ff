import { compact } from 'es-toolkit';
import { z } from 'zod';
import { parseDecimal, sumNetAmounts } from '../amounts.ts';
import {
  UnreadableDocument,
  type DocumentLine,
  type PurchaseDocument,
} from '../document.ts';
import { toEan } from '../ean.ts';
import { findDate } from '../rows/dates.ts';

/** In schema.org any property may be missing, single or a list. */
function first<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return z
    .preprocess(value => [value].flat()[0], schema.nullable())
    .catch(null);
}

const text = first(
  z.union([z.string().trim().min(1), z.number().transform(String)]),
);
const party = first(z.object({ name: text }));

const offerSchema = z.object({
  itemOffered: first(
    z.object({
      name: text,
      gtin: text,
      gtin8: text,
      gtin12: text,
      gtin13: text,
      gtin14: text,
    }),
  ),
  price: text,
  priceCurrency: text,
  eligibleQuantity: first(z.object({ value: text })),
});

const orderSchema = z.object({
  '@type': z.literal('Order'),
  merchant: party,
  seller: party,
  orderNumber: text,
  orderDate: text,
  price: text,
  priceCurrency: text,
  acceptedOffer: z.preprocess(value => [value].flat(), z.array(offerSchema)),
});

/** Null unless the thing is an order in a stated currency with a priced item. */
export function readOrder(thing: unknown): PurchaseDocument | null {
  const { data: order } = orderSchema.safeParse(thing);
  if (!order) {
    return null;
  }
  const offered = compact(order.acceptedOffer.map(toLine));
  const currencies = compact(
    [order, ...order.acceptedOffer].map(priced => priced.priceCurrency),
  );
  if (offered.length === 0 || currencies.length === 0) {
    return null;
  }
  if (currencies.some(currency => currency !== 'EUR')) {
    throw new UnreadableDocument('otherCurrency');
  }

  // An offer's price is the unit's, unless the order's total proves otherwise.
  const printedTotal = parseDecimal(order.price);
  const lines = printedTotal?.eq(sumNetAmounts(offered))
    ? offered
    : offered.map(timesQuantity);
  return {
    supplier: order.seller?.name ?? order.merchant?.name ?? null,
    date: findDate(order.orderDate ?? '', 'dayFirst'),
    number: order.orderNumber,
    lines,
    check: printedTotal && { printedTotal, linesTotal: sumNetAmounts(lines) },
    otherCharges: null,
  };
}

function toLine(offer: z.infer<typeof offerSchema>): DocumentLine | null {
  const price = parseDecimal(offer.price);
  const quantity = parseDecimal(offer.eligibleQuantity?.value ?? '1');
  if (!offer.itemOffered?.name || !price?.gte(0) || !quantity?.gt(0)) {
    return null;
  }
  const { name, ...gtins } = offer.itemOffered;
  const [ean = null] = compact(Object.values(gtins).map(toEan));
  return { title: name, ean, quantity, netAmount: price, vatRate: null };
}

function timesQuantity(line: DocumentLine): DocumentLine {
  return { ...line, netAmount: line.netAmount.times(line.quantity) };
}
