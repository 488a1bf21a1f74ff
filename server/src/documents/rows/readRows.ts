import type Big from 'big.js';
import {
  nullIfZero,
  sum,
  sumAmounts,
  vatInside,
  vatOnTop,
} from '../amounts.ts';
import { UnreadableDocument, type PurchaseDocument } from '../document.ts';
import { arePricesGross, vatByRate } from './basis.ts';
import { checkTotals } from './check.ts';
import { readEntries, type Entry } from './entries.ts';
import { readHeading } from './heading.ts';
import type { Page } from './layout.ts';
import { findRefusal } from './refusals.ts';
import { parseRows } from './row.ts';
import { readTable } from './table.ts';
import { findRates } from './vatRates.ts';
import { readVatNotes } from './vatSummary.ts';

/** The one reader of laid-out text, whether from a PDF, from OCR or from a mail. */
export function readRows(pages: Page[]): PurchaseDocument {
  const rows = parseRows(pages);
  const table = readTable(rows);
  const refusal = findRefusal(table, rows);
  const { items, charges } = readEntries(table, rows);
  if (refusal || items.length === 0) {
    throw new UnreadableDocument(refusal ?? 'noLines');
  }

  const entries = [...items, ...charges];
  const pricedRows = new Set(table.priced.map(({ row }) => row));
  const otherRows = rows.filter(row => !pricedRows.has(row));
  const rates = findRates(entries, otherRows.flatMap(readVatNotes));
  const isGross = arePricesGross(
    { items, charges },
    rates,
    table.totals,
    otherRows,
  );

  function netAmountOf(entry: Entry): Big {
    const rate = rates.get(entry);
    return isGross && rate
      ? entry.amount.minus(vatInside(entry.amount, rate))
      : entry.amount;
  }

  const addedVat = isGross ? [] : vatByRate(entries, rates, vatOnTop);
  const knowsVat = isGross || entries.every(entry => rates.has(entry));
  const check = checkTotals({ items, charges }, table.totals, {
    net: sum(entries.map(netAmountOf)),
    gross: knowsVat ? sumAmounts(entries).plus(sum(addedVat)) : null,
  });
  // A total that agrees says nothing about a misread quantity.
  const isFalseComfort =
    check?.printedTotal.eq(check.linesTotal) &&
    items.some(item => item.source.arithmetic === 'fails');
  return {
    ...readHeading(otherRows),
    lines: items.map(item => ({
      title: item.title,
      ean: item.ean,
      quantity: item.quantity,
      netAmount: netAmountOf(item),
      vatRate: rates.get(item) ?? null,
    })),
    check: isFalseComfort ? null : check,
    otherCharges: nullIfZero(sum(charges.map(netAmountOf))),
  };
}
