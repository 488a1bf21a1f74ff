import { DateTime, type DurationLike } from 'luxon';

export interface Clock {
  now(): Date;
}

export interface TimeSpan {
  from: Date;
  to: Date;
}

/** Central European time, which all four markets share. */
export const MARKET_ZONE = 'Europe/Berlin';

const DAY_FORMAT = 'yyyy-MM-dd';

export function later(time: Date, duration: DurationLike): Date {
  return DateTime.fromJSDate(time, { zone: 'utc' }).plus(duration).toJSDate();
}

export function earlier(time: Date, duration: DurationLike): Date {
  return DateTime.fromJSDate(time, { zone: 'utc' }).minus(duration).toJSDate();
}

export function dayOf(time: Date, zone: string): string {
  return DateTime.fromJSDate(time, { zone }).toFormat(DAY_FORMAT);
}

export function marketDayOf(time: Date): string {
  return dayOf(time, MARKET_ZONE);
}

export function startOfDay(day: string, zone: string): Date {
  return DateTime.fromISO(day, { zone }).toJSDate();
}

export function addDays(day: string, days: number): string {
  return DateTime.fromISO(day, { zone: 'utc' })
    .plus({ days })
    .toFormat(DAY_FORMAT);
}
