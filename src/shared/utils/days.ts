import { formatISO } from 'date-fns/formatISO';

/** The calendar day on this phone, as the API spells it. */
export function toDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function today(): string {
  return toDay(new Date());
}
