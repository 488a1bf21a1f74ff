import { toCents, toUnitCost, type Language } from '@margenfox/contract';
import Big, { type BigSource } from 'big.js';
import { parseISO } from 'date-fns/parseISO';

/** What is unknown shows as this, never as 0. */
const UNKNOWN = '–';

export interface Format {
  locale: string;
  euros(amount: BigSource | null): string;
  /** With up to four places. */
  unitCost(amount: string | null): string;
  percent(value: string | null): string;
  /** A fraction, such as a VAT rate, as a percentage. */
  rate(fraction: string): string;
  count(value: number | null): string;
  day(day: string): string;
  dayRange(from: string, to: string): string;
  time(time: string | number): string;
  /** As it is typed into a field. It never has three places, which would be ambiguous. */
  typed(amount: BigSource): string;
}

function createFormat(locale: string, decimalSign: string): Format {
  const euros = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: 'EUR',
  });
  const unitCosts = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: 'EUR',
    maximumFractionDigits: 4,
  });
  const percents = new Intl.NumberFormat(locale, {
    style: 'percent',
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const rates = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 2,
  });
  const counts = new Intl.NumberFormat(locale);
  const days = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const times = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  const day = (value: string) => days.format(parseISO(value));

  return {
    locale,
    euros: amount =>
      amount === null ? UNKNOWN : euros.format(Number(toCents(amount))),
    unitCost: amount =>
      amount === null ? UNKNOWN : unitCosts.format(Number(amount)),
    percent: value =>
      value === null ? UNKNOWN : percents.format(Number(value) / 100),
    rate: fraction => rates.format(Number(fraction)),
    count: value => (value === null ? UNKNOWN : counts.format(value)),
    day,
    dayRange: (from, to) =>
      from === to ? day(from) : `${day(from)} – ${day(to)}`,
    time: time => times.format(new Date(time)),
    typed(amount) {
      const isWholeCents = Big(toUnitCost(amount)).eq(toCents(amount));
      return (isWholeCents ? toCents(amount) : toUnitCost(amount)).replace(
        '.',
        decimalSign,
      );
    },
  };
}

export const FORMATS: Record<Language, Format> = {
  de: createFormat('de-DE', ','),
  en: createFormat('en-GB', '.'),
};

/** Short facts on one line. Those that are missing are left out. */
export function joinFacts(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}

export function zoneName(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function isLoss(amount: string | null): boolean {
  return amount !== null && Big(amount).lt(0);
}
