import { compact, maxBy } from 'es-toolkit';
import { toEan } from '../ean.ts';
import { columnAt } from './columns.ts';
import { overlap, textOf } from './layout.ts';
import type { Row } from './row.ts';
import type { PricedRow } from './table.ts';
import {
  BARCODE,
  EURO,
  fold,
  NOT_A_BARCODE,
  QUANTITY,
  UNIT,
} from './vocabulary.ts';

/** The rows without an amount that belong to an item. */
export interface Surroundings {
  above: Row[];
  below: Row[];
}

const MOST_ROWS_BELOW = 6;
const CLEARLY_WIDER = 1.15;
// Such as `Colour: red`.
const DETAIL = /^\S+( \S+)? ?: /;

/** `taken` holds the rows that are something of their own: items, totals, headers. */
export function surroundingsOf(
  priced: PricedRow,
  rows: Row[],
  taken: Set<Row>,
): Surroundings {
  const { row } = priced;
  function isFree(other: Row | undefined): boolean {
    return other?.page === row.page && !taken.has(other);
  }
  const { index } = row;
  let first = index;
  while (isFree(rows[first - 1])) {
    first--;
  }
  let end = index + 1;
  while (isFree(rows[end])) {
    end++;
  }
  const above = rows.slice(first, index);
  // Outside a table, an amount without a name ends its item.
  if (priced.columns.length === 0 && !titleIn(row, priced)) {
    const start = above.findLastIndex(
      other => titleIn(other, priced) && !DETAIL.test(other.text),
    );
    if (start >= 0) {
      return { above: above.slice(start), below: [] };
    }
  }
  const below = rows.slice(index + 1, end);
  const next = rows[end];
  const belowCount =
    next?.page === row.page ? findBreak([...below, next]) : below.length;
  return {
    above: above.slice(findBreak([...above, row])),
    below: below.slice(0, Math.min(belowCount, MOST_ROWS_BELOW)),
  };
}

/** Where the last row's item starts: at the widest gap, or else at that row. */
function findBreak(rows: Row[]): number {
  const gaps = rows.map(row => row.baseline - (row.above ?? row).baseline);
  const widest = Math.max(...gaps);
  const isClear = widest > (gaps.at(-1) ?? 0) * CLEARLY_WIDER;
  return isClear ? gaps.lastIndexOf(widest) : rows.length - 1;
}

export function findTitle(
  priced: PricedRow,
  { above, below }: Surroundings,
): string {
  const titles = [...above, priced.row, ...below].map(row =>
    titleIn(row, priced),
  );
  return compact(titles)[0] ?? priced.row.cells[0]?.text ?? '';
}

function titleIn(row: Row, priced: PricedRow): string | undefined {
  const used =
    row === priced.row ? priced.used.map(figure => figure.position) : [];
  const words = row.words.filter(
    (word, position) =>
      !used.includes(position) && !/^(€|EUR)$/.test(word.text),
  );
  const texts = row.cells
    .filter(cell => !/^\S*\d\S*$/.test(cell.text))
    .map(cell => textOf(words.filter(word => overlap(word, cell) > 0)))
    .map(text => text.replace(/^([-*•x×] )+|( [-x×@=àa])+$/g, ''));
  return maxBy(
    texts.filter(text => countLetters(text) > 0),
    countLetters,
  );
}

function countLetters(text: string): number {
  const words = text.match(/\p{L}{3,}/gu) ?? [];
  const labels = [UNIT, QUANTITY, BARCODE];
  return words
    .filter(
      word => !EURO.test(word) && !labels.some(label => label.test(fold(word))),
    )
    .join('').length;
}

export function findEan(
  { row, columns }: PricedRow,
  { above, below }: Surroundings,
): string | null {
  const codes = [row, ...below, ...above].flatMap(candidate => {
    const isLabelled = BARCODE.test(candidate.folded);
    if (
      !isLabelled &&
      candidate !== row &&
      NOT_A_BARCODE.test(candidate.folded)
    ) {
      return [];
    }
    return candidate.words.map(word => {
      const code = /^(?:EAN|GTIN)?\W*(\d{8,14})\W*$/.exec(word.text)?.[1] ?? '';
      // One in ten article numbers passes the check digit by chance.
      const isBarcode =
        code.length >= 13 ||
        isLabelled ||
        columnAt(columns, word)?.kind === 'barcode';
      return isBarcode ? toEan(code) : null;
    });
  });
  return maxBy(compact(codes), code => code.length) ?? null;
}
