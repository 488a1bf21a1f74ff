import { readTypedAmount } from '@margenfox/contract';
import Big from 'big.js';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { timeField } from '../fields.ts';

const UTC = { zone: 'utc' };

/** One report can spell its numbers both ways, so each cell is read by itself. */
function readNumber(text: string): Big | null {
  const { amount } = readTypedAmount(text.replace(/^[-+]/, ''));
  if (amount === null) {
    return null;
  }
  return text.startsWith('-') ? Big(amount).neg() : Big(amount);
}

function readWholeNumber(text: string): number | null {
  const value = readNumber(text)?.toNumber();
  return value !== undefined && Number.isInteger(value) ? value : null;
}

/** A date with slashes is refused: nothing in it tells the day from the month. */
function readOtherTime(text: string): Date | null {
  const iso = text
    .replace(/^(\d\d)\.(\d\d)\.(\d{4})/, '$3-$2-$1')
    .replace(/ UTC$/, 'Z')
    .replace(' ', 'T')
    .replace(' ', '');
  const time = DateTime.fromISO(iso, UTC);
  return /^\d{4}-\d\d-\d\d/.test(iso) && time.isValid ? time.toJSDate() : null;
}

/** Most reports write plain ISO times, which are much quicker to read. */
function readTime(text: string): Date | null {
  return timeField.safeParse(text).data ?? readOtherTime(text);
}

function cell<Value>(
  expected: string,
  read: (text: string) => Value | null,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value === null) {
      context.addIssue(`Expected ${expected}, found "${text}"`);
      return z.NEVER;
    }
    return value;
  });
}

export const textCell = cell('a value', text => text || null);
export const amountCell = cell('an unambiguous amount', readNumber);
export const countCell = cell('a whole number', readWholeNumber);
export const timeCell = cell('an unambiguous date', readTime);

export function orEmpty<Value>(
  filled: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform(text => text || null)
    .pipe(filled.nullable());
}
