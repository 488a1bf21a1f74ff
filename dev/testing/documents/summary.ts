import type { PurchaseDocument } from '../../../server/src/documents/document.ts';
import { layOutText } from '../../../server/src/documents/mail/bodyRows.ts';
import { readRows } from '../../../server/src/documents/rows/readRows.ts';

/** Each line as `quantity | title | net amount | VAT rate`, to compare with literals. */
export function linesOf(document: PurchaseDocument): string[] {
  return document.lines.map(
    line =>
      `${line.quantity} | ${line.title} | ${line.netAmount.toFixed(2)} | ${line.vatRate}`,
  );
}

/** The printed total less the lines' total, or null when it was not checked. */
export function gapOf({ check }: PurchaseDocument): string | null {
  return check && check.printedTotal.minus(check.linesTotal).toFixed(2);
}

/** Runs the row reader on pages of fixed-width text. */
export function readText(...pages: string[]): PurchaseDocument {
  return readRows(pages.map(layOutText));
}
