import { z } from 'zod';
import { purchaseSchema } from './purchases.ts';
import { daySchema, decimalSchema, timeSchema } from './wire.ts';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

export const importFailureSchema = z.enum([
  'creditNote',
  'otherCurrency',
  'unsupportedXml',
  'unsupportedFile',
  'lockedFile',
  'brokenFile',
  'noLines',
  'severalInvoices',
  'fileTooLarge',
  'tooManyPages',
  'tooManyPixels',
  'nestedTooDeep',
]);
export type ImportFailure = z.infer<typeof importFailureSchema>;

export const importSchema = z.object({
  id: z.string(),
  source: z.enum(['invoice', 'email']),
  state: z.enum(['reading', 'done', 'failed']),
  /** From 0 to 1, while `reading`. */
  progress: z.number(),
  failure: importFailureSchema.nullable(),
  /** The document was imported before: this is that import, and nothing was added. */
  repeated: z.boolean(),
  supplier: z.string().nullable(),
  date: daySchema.nullable(),
  lines: z.array(purchaseSchema),
  /** Null when the document shows no total to check the lines against. */
  printedTotal: decimalSchema.nullable(),
  /** The printed total less what was read. */
  gap: decimalSchema.nullable(),
  /** Freight, deposits and discounts on the whole document, which no line carries. */
  otherCharges: decimalSchema.nullable(),
  createdAt: timeSchema,
});
export type Import = z.infer<typeof importSchema>;

export const orderMailSchema = z.object({
  /** Null where the server receives no mail. */
  address: z.string().nullable(),
});
export type OrderMail = z.infer<typeof orderMailSchema>;
