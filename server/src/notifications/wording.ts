import type { Figures, Language } from '@margenfox/contract';
import { formatDay, formatEuros } from '../format.ts';

const de = {
  euros: (amount: string) => formatEuros(amount, 'de'),
  units: (count: number) => (count === 1 ? '1 Einheit' : `${count} Einheiten`),
  profit: (amount: string) => `${amount} Gewinn`,
  estimatedProfit: (amount: string) => `ca. ${amount} Gewinn`,
  revenue: (amount: string) => `${amount} Umsatz`,
  uncosted: (units: string) =>
    `Gewinn unvollständig: ${units} ohne Einkaufspreis`,
  waiting: (units: string) =>
    `Gewinn unvollständig: Für ${units} fehlen Amazons Zahlen noch`,
  newSales: (count: number) =>
    count === 1 ? 'Neuer Verkauf' : `${count} neue Verkäufe`,
  summary: (day: string) => `Dein Tag: ${formatDay(day, 'de')}`,
  noSales: 'Keine Verkäufe.',
  figuresBehind:
    'Der Abgleich mit Amazon ist nicht aktuell, daher fehlen die Zahlen.',
  caseReply: 'Amazon hat geantwortet',
  reimbursed: (count: number) =>
    count === 1 ? 'Erstattung erhalten' : `${count} Erstattungen erhalten`,
  inKind: (units: string) => `${units} ersetzt`,
  otherCurrency: 'Zahlung in anderer Währung',
  tooLow: 'Erstattung zu niedrig',
  insteadOf: (paid: string, claimed: string) => `${paid} statt ${claimed}`,
};

export type Words = typeof de;

const en: Words = {
  euros: amount => formatEuros(amount, 'en'),
  units: count => (count === 1 ? '1 unit' : `${count} units`),
  profit: amount => `${amount} profit`,
  estimatedProfit: amount => `about ${amount} profit`,
  revenue: amount => `${amount} revenue`,
  uncosted: units => `Profit incomplete: ${units} without purchase price`,
  waiting: units =>
    `Profit incomplete: Amazon's figures for ${units} are still to come`,
  newSales: count => (count === 1 ? 'New sale' : `${count} new sales`),
  summary: day => `Your day: ${formatDay(day, 'en')}`,
  noSales: 'No sales.',
  figuresBehind: 'The sync with Amazon is behind, so there are no figures.',
  caseReply: 'Amazon has replied',
  reimbursed: count =>
    count === 1 ? 'Reimbursement received' : `${count} reimbursements received`,
  inKind: units => `${units} replaced`,
  otherCurrency: 'Payment in another currency',
  tooLow: 'Reimbursement too low',
  insteadOf: (paid, claimed) => `${paid} instead of ${claimed}`,
};

export const WORDS: Record<Language, Words> = { de, en };

/** Names a profit only when it covers every unit. */
export function wordProfit(words: Words, figures: Figures): string {
  if (figures.uncostedUnits > 0) {
    return words.uncosted(words.units(figures.uncostedUnits));
  }
  if (figures.waitingUnits > 0 || figures.profit === null) {
    return words.waiting(words.units(figures.waitingUnits));
  }
  const amount = words.euros(figures.profit);
  return figures.estimatedUnits > 0
    ? words.estimatedProfit(amount)
    : words.profit(amount);
}
