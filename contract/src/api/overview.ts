import { z } from 'zod';
import { marketSchema } from '../rules/markets.ts';
import { daySchema, decimalSchema, pageQuerySchema } from './wire.ts';

export const MAX_PERIOD_DAYS = 731;
export const PERIODS = ['today', '7d', '30d', 'month', 'custom'] as const;

export const periodQuerySchema = z.object({
  period: z.enum(PERIODS).default('30d'),
  /** With `custom`: the first and the last day. */
  from: daySchema.optional(),
  to: daySchema.optional(),
});
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const overviewQuerySchema = periodQuerySchema.extend({
  market: marketSchema.optional(),
});
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;

export const figuresSchema = z.object({
  /** Gross, of the sales whose price is known. */
  revenue: decimalSchema.nullable(),
  /** Of the covered units alone; null when units were sold and none is covered. */
  profit: decimalSchema.nullable(),
  margin: decimalSchema.nullable(),
  roi: decimalSchema.nullable(),
  units: z.int(),
  /** Units whose price, fees and cost are all known. */
  coveredUnits: z.int(),
  uncostedUnits: z.int(),
  /** Units whose fees are an estimate, since Amazon has not posted them. */
  estimatedUnits: z.int(),
  /** Units for which Amazon has given no price or no fees yet. */
  waitingUnits: z.int(),
});
export type Figures = z.infer<typeof figuresSchema>;

export const profitDaySchema = z.object({
  date: daySchema,
  profit: decimalSchema.nullable(),
  /** The profit leaves some of the day's units out. */
  incomplete: z.boolean(),
});
export type ProfitDay = z.infer<typeof profitDaySchema>;

export const periodFiguresSchema = figuresSchema.extend({
  from: daySchema,
  to: daySchema,
  days: z.array(profitDaySchema),
  /** Set when the period begins before this day, the first that is imported whole. */
  missingBefore: daySchema.nullable(),
});
export type PeriodFigures = z.infer<typeof periodFiguresSchema>;

export const overviewSchema = periodFiguresSchema.extend({
  /** Paid back to buyers, gross. Not part of the profit. */
  refunds: decimalSchema.nullable(),
  /** Null for a single market too, since Amazon does not split them by market. */
  reimbursements: decimalSchema.nullable(),
});
export type Overview = z.infer<typeof overviewSchema>;

export const missingCostsQuerySchema = pageQuerySchema.extend({
  /** Only the product with this ASIN or EAN. */
  identifier: z.string().max(20).optional(),
});

export const missingCostSchema = z.object({
  productId: z.string(),
  asin: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  packSize: z.int().nullable(),
  units: z.int(),
  firstSoldOn: daySchema,
});
export type MissingCost = z.infer<typeof missingCostSchema>;
