import type { ImportFailure } from '@margenfox/contract';
import { compact, difference, uniq } from 'es-toolkit';
import { sum } from '../amounts.ts';
import { readHeading } from './heading.ts';
import { CREDIT_NOTE, CURRENCY_LABEL } from './headingVocabulary.ts';
import { cellAbove, moneyIn, type Row } from './row.ts';
import { isGoods, type PricedRow, type Table } from './table.ts';
import { EURO, fold, OTHER_CURRENCY, PRICE } from './vocabulary.ts';

/** Why these rows must not become purchases, if there is a reason. */
export function findRefusal(table: Table, rows: Row[]): ImportFailure | null {
  if (table.totals.length === 0 && !table.priced.some(isItemised)) {
    return 'noLines';
  }
  if (isCreditNote(table, rows)) {
    return 'creditNote';
  }
  if (isOtherCurrency(table, rows)) {
    return 'otherCurrency';
  }
  if (holdsSeveralInvoices(table, rows)) {
    return 'severalInvoices';
  }
  return listsGoods(table) ? null : 'noLines';
}

function isCreditNote({ priced, totals }: Table, rows: Row[]): boolean {
  const [first] = [...priced, ...totals];
  const heading = rows.slice(0, first?.row.index);
  const isTitled = heading
    .flatMap(row => row.cells)
    .some(cell => CREDIT_NOTE.test(fold(cell.text)));
  const owed =
    totals.find(total => total.kind === 'final')?.amount ??
    sum(priced.map(({ amount }) => amount.value));
  return isTitled || owed.lt(0);
}

function isOtherCurrency({ headers, priced }: Table, rows: Row[]): boolean {
  const signs = priced.map(({ amount }) => amount.currency ?? '');
  function isTableIn(currency: RegExp): boolean {
    // One sign among many amounts is more likely a letter that OCR misread.
    const marked = signs.filter(sign => currency.test(sign));
    return (
      marked.length * 3 > signs.length ||
      headers.some(header => currency.test(header.text))
    );
  }
  if (isTableIn(OTHER_CURRENCY)) {
    return true;
  }
  // An invoice in euros may repeat its total in the supplier's own currency.
  if (isTableIn(EURO)) {
    return false;
  }
  return difference(
    rows,
    priced.map(({ row }) => row),
  ).some(namesOtherCurrency);
}

function namesOtherCurrency(row: Row): boolean {
  const labels = row.cells.flatMap(cell => [cell.text, cellAbove(row, cell)]);
  const isAboutMoney =
    PRICE.test(row.folded) ||
    labels.some(label => CURRENCY_LABEL.test(fold(label)));
  const signs = moneyIn(row).map(figure => figure.currency);
  return OTHER_CURRENCY.test(isAboutMoney ? row.text : signs.join(' '));
}

/** Goods start again after a final total, under another number or date. */
function holdsSeveralInvoices({ priced, totals }: Table, rows: Row[]): boolean {
  const end =
    totals.find(total => total.kind === 'final')?.row.page ?? Infinity;
  const restart = priced.filter(isGoods).find(({ row }) => row.page > end);
  if (!restart) {
    return false;
  }
  const headings = [
    readHeading(rows.filter(row => row.page <= end)),
    readHeading(rows.filter(row => row.page > end)),
  ];
  const numbers = compact(headings.map(heading => heading.number));
  const dates = compact(headings.map(heading => heading.date));
  return uniq(numbers.length === 2 ? numbers : dates).length > 1;
}

/** Adverts have prices too, but no header, no quantity and no total below them. */
function listsGoods({ priced, totals }: Table): boolean {
  const lastTotal = totals.at(-1)?.row.index ?? 0;
  return priced
    .filter(isGoods)
    .some(goods => isItemised(goods) || goods.row.index < lastTotal);
}

function isItemised({ columns, quantity }: PricedRow): boolean {
  return columns.length > 0 || quantity !== null;
}
