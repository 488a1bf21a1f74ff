import { MAX_PERIOD_DAYS, type PeriodQuery } from '@margenfox/contract';
import type { Seller } from '../account/seller.ts';
import { Refusal } from '../http/refusal.ts';
import { addDays, dayOf, startOfDay, type TimeSpan } from '../time.ts';

/** Whole days in the user's time zone. */
export interface Period {
  from: string;
  to: string;
  timeZone: string;
  span: TimeSpan;
  /** The first day that is imported whole, if the period begins before it. */
  missingBefore: string | null;
}

function customDays({ from, to }: PeriodQuery): [string, string] {
  if (!from || !to || from > to || to >= addDays(from, MAX_PERIOD_DAYS)) {
    throw new Refusal('invalidRequest', {
      message: `A custom period needs from and to, in that order, and spans at most ${MAX_PERIOD_DAYS} days`,
    });
  }
  return [from, to];
}

function firstAndLastDay(query: PeriodQuery, today: string): [string, string] {
  switch (query.period) {
    case 'today':
      return [today, today];
    case '7d':
      return [addDays(today, -6), today];
    case '30d':
      return [addDays(today, -29), today];
    case 'month':
      return [today.replace(/\d\d$/, '01'), today];
    case 'custom':
      return customDays(query);
  }
}

export function resolvePeriod(
  query: PeriodQuery,
  { timeZone, historyFrom }: Pick<Seller, 'timeZone' | 'historyFrom'>,
  now: Date,
): Period {
  const [from, to] = firstAndLastDay(query, dayOf(now, timeZone));
  const firstWholeDay = addDays(dayOf(historyFrom ?? now, timeZone), 1);
  return {
    from,
    to,
    timeZone,
    span: {
      from: startOfDay(from, timeZone),
      to: startOfDay(addDays(to, 1), timeZone),
    },
    missingBefore: from < firstWholeDay ? firstWholeDay : null,
  };
}
