import { toCents } from '@margenfox/contract';
import { DateTime } from 'luxon';

const LOCALES = {
  de: 'de-DE',
  en: 'en-GB',
  fr: 'fr-FR',
  it: 'it-IT',
  es: 'es-ES',
};

/** The app's two languages, and those of the markets, in which claims are written. */
export type TextLanguage = keyof typeof LOCALES;

export function formatEuros(amount: string, language: TextLanguage): string {
  return Number(toCents(amount)).toLocaleString(LOCALES[language], {
    style: 'currency',
    currency: 'EUR',
  });
}

export function formatDay(day: string, language: TextLanguage): string {
  return DateTime.fromISO(day, { locale: LOCALES[language] }).toLocaleString(
    DateTime.DATE_FULL,
  );
}
