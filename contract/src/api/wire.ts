import { z } from 'zod';

/** An exact decimal, such as "7.20". */
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

/** A calendar day, such as "2027-01-07". */
export const daySchema = z.iso.date();

export const timeSchema = z.iso.datetime();

export const languageSchema = z.enum(['de', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
});

export const searchQuerySchema = pageQuerySchema.extend({
  search: z.string().trim().max(200).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(
  item: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
