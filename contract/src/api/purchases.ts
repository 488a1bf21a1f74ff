import { z } from 'zod';
import { identifierSchema } from '../rules/identifier.ts';
import { asinSchema, matchSchema, unitCostSchema } from './quotes.ts';
import { daySchema, decimalSchema, timeSchema } from './wire.ts';

export const MAX_QUANTITY = 1_000_000;
export const MAX_SUPPLIER_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 1000;

const sourceSchema = z.enum(['manual', 'calculator', 'invoice', 'email']);
export type PurchaseSource = z.infer<typeof sourceSchema>;

/** For a multipack: what the quantity counts and the cost is for. */
const countedInSchema = z.enum(['packs', 'pieces']);
export type CountedIn = z.infer<typeof countedInSchema>;

const purchaseIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const purchaseInputSchema = z.object({
  identifier: identifierSchema,
  /** Which product is meant, where an EAN has several. */
  asin: asinSchema.nullable().default(null),
  title: z.string().max(MAX_TITLE_LENGTH).nullable().default(null),
  quantity: z.int().min(1).max(MAX_QUANTITY),
  unitCostNet: unitCostSchema,
  countedIn: countedInSchema.nullable().default(null),
  vatRate: z
    .string()
    .regex(/^0(\.\d{1,4})?$/, 'Expected a fraction such as "0.19"'),
  supplier: z.string().trim().max(MAX_SUPPLIER_LENGTH).default(''),
  date: daySchema,
  note: z.string().trim().max(MAX_NOTE_LENGTH).default(''),
  /** When the seller made this edit. An edit older than the stored one is ignored. */
  editedAt: timeSchema.optional(),
  /** An earlier record of the same goods, which is deleted with this write. */
  replaces: purchaseIdSchema.optional(),
});
export type PurchaseInput = z.infer<typeof purchaseInputSchema>;

export const newPurchaseSchema = purchaseInputSchema.extend({
  /** Made by the caller, so that sending a purchase twice stores it once. */
  id: purchaseIdSchema.optional(),
  source: sourceSchema.default('manual'),
});
export type NewPurchase = z.infer<typeof newPurchaseSchema>;

export const purchaseSchema = z.object({
  id: z.string(),
  /** Identifier, quantity and VAT rate can be null while `needsReview`. */
  identifier: z.string().nullable(),
  asin: z.string().nullable(),
  productId: z.string().nullable(),
  title: z.string().nullable(),
  quantity: z.int().nullable(),
  unitCostNet: decimalSchema,
  packSize: z.int().nullable(),
  countedIn: countedInSchema.nullable(),
  vatRate: decimalSchema.nullable(),
  supplier: z.string(),
  date: daySchema,
  note: z.string(),
  source: sourceSchema,
  needsReview: z.boolean(),
  /** Only a `matched` purchase enters the cost average. */
  matchState: z.enum([
    'matched',
    'lookingUp',
    'notFound',
    'chooseProduct',
    'chooseCountedIn',
  ]),
  /** With `chooseProduct`: the products that carry the EAN. */
  candidates: z.array(matchSchema),
  importId: z.string().nullable(),
  /** The net amount of the document's line that this purchase came from. */
  lineTotal: decimalSchema.nullable(),
  createdAt: timeSchema,
  editedAt: timeSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;
export type MatchState = Purchase['matchState'];
