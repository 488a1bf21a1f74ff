import { z } from 'zod';
import { marketSchema } from '../rules/markets.ts';
import { daySchema, decimalSchema } from './wire.ts';

export const MAX_DAILY_LIMIT = 50;

export const findingTypeSchema = z.enum([
  'lostInWarehouse',
  'damagedInWarehouse',
  'damagedUnsellable',
  'inboundShortage',
]);
export type FindingType = z.infer<typeof findingTypeSchema>;

const returnTypeSchema = z.enum(['notReturned', 'returnedDamaged']);

export const caseTypeSchema = z.enum([
  ...findingTypeSchema.options,
  ...returnTypeSchema.options,
]);
export type CaseType = z.infer<typeof caseTypeSchema>;

/** What returns, findings and their cases share: units that Amazon may owe for. */
export const lossSchema = z.object({
  id: z.string(),
  caseType: caseTypeSchema,
  productId: z.string(),
  asin: z.string(),
  sku: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  packSize: z.int().nullable(),
  market: marketSchema,
  units: z.int(),
  /** A purchase on or before this day gives the units their price. */
  costedOn: daySchema,
  window: z.enum(['early', 'open', 'closed']),
  claimableFrom: daySchema,
  deadline: daySchema,
});
export type Loss = z.infer<typeof lossSchema>;
export type ClaimWindow = Loss['window'];

export const returnSchema = lossSchema.extend({
  orderRef: z.string(),
  /** The day of the refund or replacement. */
  openedAt: daySchema,
  /** Units × purchase price. */
  estimatedAmount: decimalSchema.nullable(),
  /** Net sale price less fees, which is what Amazon pays for a return. */
  expectedPayout: decimalSchema.nullable(),
  caseId: z.string().nullable(),
});
export type Return = z.infer<typeof returnSchema>;

export const findingSchema = lossSchema.extend({
  caseType: findingTypeSchema,
  fnsku: z.string(),
  occurredOn: daySchema,
  /** Ledger references or shipment ids to quote in the claim. */
  references: z.array(z.string()),
  estimatedAmount: decimalSchema.nullable(),
  autoOpenable: z.boolean(),
  state: z.enum(['found', 'approved', 'dismissed', 'caseOpened']),
  caseId: z.string().nullable(),
});
export type Finding = z.infer<typeof findingSchema>;
export type FindingState = Finding['state'];

export const automationChangeSchema = z.object({
  autoOpenApproved: z.boolean(),
  dailyLimit: z.int().min(0).max(MAX_DAILY_LIMIT),
});
export type AutomationChange = z.infer<typeof automationChangeSchema>;

export const automationSchema = automationChangeSchema.extend({
  usedToday: z.int(),
  dayStart: daySchema,
});
export type Automation = z.infer<typeof automationSchema>;
