import { compact } from 'es-toolkit';
import { UnreadableDocument } from '../document.ts';
import { joinWords, splitIntoCells } from './cells.ts';
import { overlap, textOf, type Page, type Span, type Word } from './layout.ts';
import {
  findDecimalSeparator,
  parseNumber,
  type DecimalSeparator,
  type PrintedNumber,
} from './numbers.ts';
import { EURO, fold, OTHER_CURRENCY } from './vocabulary.ts';

// 50 pages of small print.
const MOST_ROWS = 6000;
const NEARBY_WORDS = 3;
// Anything longer is a paragraph of a mail, and costly to search.
const LONGEST_ROW = 600;

export interface Figure extends Word, PrintedNumber {
  kind: 'money' | 'percent' | 'count';
  currency: string | null;
  /** Its place among the row's words. */
  position: number;
  /** The nearest words of the same cell, on either side. */
  before: string;
  after: string;
}

export interface Row {
  index: number;
  page: number;
  baseline: number;
  above: Row | null;
  cells: Word[];
  words: Word[];
  figures: Figure[];
  text: string;
  folded: string;
}

export function parseRows(pages: Page[]): Row[] {
  if (pages.flat().length > MOST_ROWS) {
    throw new UnreadableDocument('tooManyPages');
  }
  const separator = findDecimalSeparator(
    textOf(pages.flat().flatMap(row => row.words)),
  );
  const rows: Row[] = [];
  for (const [page, textRows] of pages.entries()) {
    for (const textRow of textRows) {
      const cells = splitIntoCells(textRow);
      const words = cells.flat();
      const text = textOf(words);
      if (!/[\p{L}\d]/u.test(text) || text.length > LONGEST_ROW) {
        continue;
      }
      rows.push({
        index: rows.length,
        page,
        baseline: textRow.baseline,
        above: rows.at(-1) ?? null,
        cells: cells.map(joinWords),
        words,
        figures: cells.flatMap(cell => findFigures(cell, words, separator)),
        text,
        folded: fold(text),
      });
    }
  }
  return rows;
}

export function moneyIn(row: Row): Figure[] {
  return row.figures.filter(figure => figure.kind === 'money');
}

export function cellAbove(row: Row, span: Span): string {
  return row.above?.cells.findLast(cell => overlap(cell, span) > 0)?.text ?? '';
}

function findFigures(
  cell: Word[],
  words: Word[],
  separator: DecimalSeparator,
): Figure[] {
  const figures = cell.map((word, index): Figure | null => {
    const number = parseNumber(word.text.replace('%', ''), separator);
    if (!number) {
      return null;
    }
    const currency = currencyBeside(cell, index, number);
    const isMoney = number.decimals >= 2 || currency !== null;
    const plainKind = isMoney ? 'money' : 'count';
    return {
      ...word,
      ...number,
      kind: word.text.includes('%') ? 'percent' : plainKind,
      currency,
      position: words.indexOf(word),
      before: textOf(cell.slice(Math.max(0, index - NEARBY_WORDS), index)),
      after: textOf(cell.slice(index + 1, index + 1 + NEARBY_WORDS)),
    };
  });
  return compact(figures);
}

function currencyBeside(
  cell: Word[],
  index: number,
  number: PrintedNumber,
): string | null {
  for (const side of [1, -1]) {
    const sign = cell[index + side]?.text ?? '';
    const beyond = cell[index + 2 * side]?.text ?? '';
    // In `2 € 9,99` the sign belongs to the price.
    const isTaken = number.decimals === 0 && /\d[.,]\d\d/.test(beyond);
    if (!isTaken && (EURO.test(sign) || OTHER_CURRENCY.test(sign))) {
      return sign;
    }
  }
  return null;
}
