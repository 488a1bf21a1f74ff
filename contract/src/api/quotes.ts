import { z } from 'zod';
import { identifierSchema, isAsin } from '../rules/identifier.ts';
import { marketSchema } from '../rules/markets.ts';
import { decimalSchema, timeSchema } from './wire.ts';

export const asinSchema = z.string().refine(isAsin, 'Expected an ASIN');

export const unitCostSchema = z
  .string()
  .regex(
    /^\d{1,6}(\.\d{1,4})?$/,
    'Expected an amount such as "7.20", with at most four places',
  );

export const feeQuoteQuerySchema = z.object({
  id: identifierSchema,
  /** The net purchase price. Without it, profit, margin and ROI are null. */
  price: unitCostSchema.optional(),
});
export type FeeQuoteQuery = z.infer<typeof feeQuoteQuerySchema>;

export const matchSchema = z.object({
  asin: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  packSize: z.int(),
});
export type Match = z.infer<typeof matchSchema>;

const marketBasics = z.object({
  market: marketSchema,
  vatRate: decimalSchema,
  /** Whether the fees are those for stock held in this market's country. */
  localStock: z.boolean(),
  profit: decimalSchema.nullable(),
  margin: decimalSchema.nullable(),
  roi: decimalSchema.nullable(),
});

const pricedMarketSchema = marketBasics.extend({
  status: z.literal('ok'),
  salePrice: decimalSchema,
  referralFee: decimalSchema,
  fulfilmentFee: decimalSchema,
  otherFees: decimalSchema,
  fetchedAt: timeSchema,
});
export type PricedMarket = z.infer<typeof pricedMarketSchema>;

const unpricedMarketSchema = marketBasics.extend({
  /** `waiting`: Amazon allows one price look-up in ten seconds. Ask again. */
  status: z.enum(['notListed', 'noPrice', 'feesUnavailable', 'waiting']),
  salePrice: decimalSchema.nullable(),
  referralFee: z.null(),
  fulfilmentFee: z.null(),
  otherFees: z.null(),
  fetchedAt: timeSchema.nullable(),
});
export type UnpricedMarket = z.infer<typeof unpricedMarketSchema>;

export type MarketQuote = PricedMarket | UnpricedMarket;

export const feeQuoteSchema = z.object({
  matches: z.array(matchSchema),
  /** Empty while several ASINs match: ask again with one of them. */
  markets: z.array(
    z.discriminatedUnion('status', [pricedMarketSchema, unpricedMarketSchema]),
  ),
});
export type FeeQuote = z.infer<typeof feeQuoteSchema>;

export const stockChoiceSchema = z.object({
  market: marketSchema,
  localStock: z.boolean(),
});
export type StockChoice = z.infer<typeof stockChoiceSchema>;

export const vatChoiceSchema = z.object({
  asin: asinSchema,
  market: marketSchema,
  vatRate: decimalSchema,
});
export type VatChoice = z.infer<typeof vatChoiceSchema>;
