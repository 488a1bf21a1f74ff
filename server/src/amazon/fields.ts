import { z } from 'zod';
import { AmazonError } from './transport/amazonError.ts';

/** The most entries that one of Amazon's batch calls takes. */
export const AMAZON_BATCH_SIZE = 20;

/** Amazon refuses an end of range that is less than two minutes old. */
export const SETTLING_TIME = { minutes: 3 };

export const timeField = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text));

/** Amazon leaves an empty list out, or sends null for it. */
export function listField<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(item)
    .nullish()
    .transform(items => items ?? []);
}

/** For a field that the model calls optional, but without which a figure would be wrong. */
export function required<Value>(
  value: Value | null | undefined,
  what: string,
): Value {
  if (value === null || value === undefined) {
    throw new AmazonError('unreadable', `Amazon left out ${what}`);
  }
  return value;
}

export function expectEuros(
  currency: string | null | undefined,
  where: string,
): void {
  if (currency && currency !== 'EUR') {
    throw new AmazonError(
      'unreadable',
      `${where} is in ${currency}, not in euros`,
    );
  }
}
