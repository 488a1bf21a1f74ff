import type Big from 'big.js';
import { uniqBy } from 'es-toolkit';
import {
  isNear,
  sum,
  sumAmounts,
  VAT_ROUNDING,
  vatInside,
  vatOnTop,
} from '../amounts.ts';
import { columnAt, hasColumn } from './columns.ts';
import type { Entry } from './entries.ts';
import type { Figure } from './row.ts';
import type { PricedRow } from './table.ts';
import { isVatPercent, type VatNote } from './vatSummary.ts';
import { fold, RATE, VAT } from './vocabulary.ts';

export type Rates = Map<Entry, Big>;

// Every subset is tried, so each further entry doubles the work.
const MOST_ENTRIES_TO_MATCH = 12;

/** Each entry's VAT rate. An entry is left out when the document leaves it open. */
export function findRates(entries: Entry[], notes: VatNote[]): Rates {
  const noted = uniqBy(
    notes.map(note => note.rate),
    String,
  );
  const stated: Rates = new Map();
  for (const entry of entries) {
    const rate =
      codedRate(entry.source, notes) ?? printedRate(entry.source, noted);
    if (rate) {
      stated.set(entry, rate);
    }
  }

  const [onlyRate, secondRate] = uniqBy([...noted, ...stated.values()], String);
  if (
    onlyRate &&
    !secondRate &&
    !hintsAtAnotherRate(entries, notes, onlyRate)
  ) {
    return new Map(entries.map(entry => [entry, onlyRate]));
  }

  const matched = new Map(stated);
  for (const note of notes) {
    for (const entry of entriesMakingUp(note, entries, matched)) {
      matched.set(entry, note.rate);
    }
  }
  // A match that leaves amounts over is chance.
  const isComplete = entries.every(
    entry => matched.has(entry) || entry.amount.eq(0),
  );
  return isComplete ? matched : stated;
}

/** Two codes, or a base or tax too small for the lines, betray an unread rate. */
function hintsAtAnotherRate(
  entries: Entry[],
  notes: VatNote[],
  rate: Big,
): boolean {
  const codes = new Set(entries.flatMap(entry => codeOf(entry.source) ?? []));
  if (codes.size > 1) {
    return true;
  }
  const total = sumAmounts(entries);
  const bases = notes.flatMap(note => note.bases);
  if (bases.length > 0) {
    return bases.every(base => base.lt(total));
  }
  const taxes = notes.flatMap(note => note.tax ?? []);
  const leastTax = vatInside(total, rate).minus(VAT_ROUNDING);
  return taxes.length > 0 && sum(taxes).lt(leastTax);
}

/** The mark that tills print after an amount. */
export function codeOf({ row, amount }: PricedRow): string | undefined {
  return row.words
    .slice(amount.position + 1)
    .find(word => /^[A-Z\d]$/.test(word.text))?.text;
}

function codedRate(source: PricedRow, notes: VatNote[]): Big | undefined {
  const inColumn = source.row.words.find(
    word => columnAt(source.columns, word)?.kind === 'vat',
  );
  const code = codeOf(source) ?? inColumn?.text;
  return notes.find(note => note.code === code)?.rate;
}

function printedRate(source: PricedRow, noted: Big[]): Big | undefined {
  const { row, columns, used } = source;
  const percent = row.figures
    .filter(figure => isVatPercent(figure) && !used.includes(figure))
    .find(figure => {
      const { kind, label = '' } = columnAt(columns, figure) ?? {};
      const isNoted = noted.some(rate => rate.times(100).eq(figure.value));
      if (hasColumn(columns, 'vat')) {
        // The column may hold the tax itself, and that can be 19,00 too.
        const isRate =
          figure.kind !== 'money' || isNoted || RATE.test(fold(label));
        return kind === 'vat' && isRate;
      }
      const isVat =
        VAT.test(row.folded) ||
        (figure.before === '' && (isNoted || isUndiscounted(source, figure)));
      return figure.kind === 'percent' && kind !== 'discount' && isVat;
    });
  return percent?.value.div(100);
}

/** A percentage that has not come off the amount is no discount. */
function isUndiscounted(
  { quantity, price, amount }: PricedRow,
  percent: Figure,
): boolean {
  if (!price || !quantity) {
    return false;
  }
  return (
    percent.value.gt(0) && isNear(price.value.times(quantity), amount.value)
  );
}

/** The entries without a rate that give a note's base or tax, if only one set does. */
function entriesMakingUp(
  note: VatNote,
  entries: Entry[],
  rates: Rates,
): Entry[] {
  const open = entries.filter(
    entry => !rates.has(entry) && !entry.amount.eq(0),
  );
  const hasAmounts = note.bases.length > 0 || note.tax !== null;
  if (!hasAmounts || open.length > MOST_ENTRIES_TO_MATCH) {
    return [];
  }
  const known = sumAmounts(
    entries.filter(entry => rates.get(entry)?.eq(note.rate)),
  );
  let subsets: Entry[][] = [[]];
  for (const entry of open) {
    subsets = subsets.flatMap(subset => [subset, [...subset, entry]]);
  }
  const matches = subsets.filter(subset => {
    const total = known.plus(sumAmounts(subset));
    const taxes = [vatOnTop(total, note.rate), vatInside(total, note.rate)];
    return (
      note.bases.some(base => base.eq(total)) ||
      taxes.some(tax => note.tax?.eq(tax))
    );
  });
  return matches.length === 1 ? matches.flat() : [];
}
