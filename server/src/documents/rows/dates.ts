import { DateTime, Info } from 'luxon';
import { fold } from './vocabulary.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = ['de', 'en', 'fr', 'it', 'es'].map(locale =>
  Info.months('long', { locale }).map(fold),
);

const ISO = /\b(?<year>20\d\d)[-/](?<month>\d\d)[-/](?<day>\d\d)(?!\d)/g;
const DAY_AND_NAME =
  /\b(?<day>\d\d?)(?:\.|st|nd|rd|th|er)?[ -](?:de )?(?<month>[a-z]{3,10})[.,]?[ -](?:del? )?(?<year>20\d\d)\b/g;
const NAME_AND_DAY =
  /\b(?<month>[a-z]{3,10})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>20\d\d)\b/g;
const NUMERIC: Record<DateOrder, RegExp> = {
  dayFirst:
    /(?<![\w./-])(?<day>\d\d?)([./-])(?<month>\d\d?)\2(?<year>(?:20)?\d\d)(?![./-]?\d)/g,
  monthFirst:
    /(?<![\w./-])(?<month>\d\d?)([./-])(?<day>\d\d?)\2(?<year>(?:20)?\d\d)(?![./-]?\d)/g,
};

/** The day comes first, unless one of the document's dates cannot be read so. */
export function findDateOrder(text: string): DateOrder {
  const provesMonthFirst = /\b(0?[1-9]|1[0-2])\/(1[3-9]|2\d|3[01])\/20\d\d\b/;
  return provesMonthFirst.test(text) ? 'monthFirst' : 'dayFirst';
}

/** The first date in the text, as YYYY-MM-DD. */
export function findDate(text: string, order: DateOrder): string | null {
  const folded = fold(text);
  const dates = [ISO, NUMERIC[order], DAY_AND_NAME, NAME_AND_DAY]
    .flatMap(pattern => [...folded.matchAll(pattern)])
    .sort((first, second) => first.index - second.index)
    .map(match => toIsoDate(match.groups ?? {}));
  return dates.find(date => date !== null) ?? null;
}

function toIsoDate({
  year = '',
  month = '',
  day = '',
}: Record<string, string>): string | null {
  return DateTime.utc(
    Number(year.padStart(4, '20')),
    monthNumber(month),
    Number(day),
  ).toISODate();
}

function monthNumber(month: string): number {
  if (/^\d+$/.test(month)) {
    return Number(month);
  }
  const numbers = MONTH_NAMES.map(
    names => names.findIndex(name => name.startsWith(month)) + 1,
  );
  return numbers.find(number => number > 0) ?? 0;
}
