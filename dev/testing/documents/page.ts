import Big from 'big.js';
import { groupBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { netOf, sampleInvoice, vatOf, type SampleInvoice } from './invoice.ts';

const TITLE_WIDTH = 26;
const COLUMN_WIDTHS = [15, 8, 10, 7, 11];

/** A German invoice as fixed-width text, for `makePdf`, `makePhoto` or a mail. */
export function invoicePage(changes: Partial<SampleInvoice> = {}): string {
  const { supplier, number, date, currency, typeCode, lines } =
    sampleInvoice(changes);

  function totalRow(label: string, amount: Big): string {
    return label.padEnd(57) + `${german(amount)} ${currency}`.padStart(20);
  }

  const byRate = Object.entries(groupBy(lines, line => line.vatPercent));
  return [
    supplier,
    '',
    `${typeCode === '381' ? 'Gutschrift' : 'Rechnung'} Nr. ${number}`,
    `Rechnungsdatum: ${DateTime.fromISO(date).toFormat('dd.MM.yyyy')}`,
    '',
    tableRow('Bezeichnung', ['EAN', 'Menge', 'Preis', 'MwSt', 'Betrag']),
    ...lines.map(line =>
      tableRow(line.title, [
        line.ean ?? '',
        line.quantity.replace('.', ','),
        line.price.replace('.', ','),
        `${line.vatPercent}%`,
        german(Big(line.amount)),
      ]),
    ),
    '',
    totalRow('Summe netto', netOf(lines)),
    ...byRate.map(([percent, taxed]) =>
      totalRow(`MwSt ${percent}%`, vatOf(taxed)),
    ),
    totalRow('Gesamtbetrag', netOf(lines).plus(vatOf(lines))),
  ].join('\n');
}

function tableRow(title: string, cells: string[]): string {
  const padded = cells.map((cell, index) =>
    cell.padStart(COLUMN_WIDTHS[index] ?? 0),
  );
  return title.padEnd(TITLE_WIDTH) + padded.join('');
}

function german(amount: Big): string {
  return amount.toFixed(2).replace('.', ',');
}
