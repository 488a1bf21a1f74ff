import { maxBy, uniq } from 'es-toolkit';
import { overlap, type Span, type Word } from './layout.ts';
import { moneyIn, type Row } from './row.ts';
import {
  BARCODE,
  DISCOUNT,
  fold,
  PRICE,
  QUANTITY,
  REFERENCE,
  TITLE,
  UNIT,
  VAT,
  WITH,
  WITHOUT,
} from './vocabulary.ts';

export type ColumnKind =
  | 'quantity'
  | 'title'
  | 'price'
  | 'vat'
  | 'discount'
  | 'barcode'
  | 'reference'
  | 'unit';

export interface Column extends Span {
  kind: ColumnKind;
  /** The whole header cell, as printed. */
  label: string;
}

// The first match wins: `Artikel-Nr.` is a reference, `MwSt-Betrag` is VAT.
const KINDS: [ColumnKind, RegExp][] = [
  ['quantity', QUANTITY],
  ['barcode', BARCODE],
  ['vat', VAT],
  ['discount', DISCOUNT],
  ['price', PRICE],
  ['reference', REFERENCE],
  ['title', TITLE],
  ['unit', UNIT],
];
const AMOUNT_OF = /^(betrag|amount|montant|importo|importe|totale?)$/;
const MOST_WORDS_IN_A_LABEL = 7;

/** The item table's columns, if this row is its header. */
export function readHeader(row: Row, below: Row | undefined): Column[] | null {
  const own = columnsIn(row);
  if (
    moneyIn(row).length > 0 ||
    uniq(own.map(column => column.kind)).length < 2
  ) {
    return null;
  }
  // Long labels wrap into the rows around the header.
  const wrapped = [row.above, below].flatMap(other =>
    other && isLabelsOnly(other) ? columnsIn(other) : [],
  );
  const extra = wrapped.filter(column =>
    own.every(known => overlap(known, column) <= 0),
  );
  const columns = [...own, ...extra];
  const listsItems =
    hasColumn(columns, 'quantity') || hasColumn(columns, 'title');
  if (!listsItems || !hasColumn(columns, 'price')) {
    return null;
  }
  if (hasColumn(columns, 'quantity')) {
    return columns.filter(column => column.kind !== 'unit');
  }
  return columns.map(column =>
    column.kind === 'unit' ? { ...column, kind: 'quantity' } : column,
  );
}

export function hasColumn(columns: Column[], kind: ColumnKind): boolean {
  return columns.some(column => column.kind === kind);
}

export function columnAt(columns: Column[], span: Span): Column | undefined {
  return maxBy(columns, column => overlap(column, span));
}

/** Line amounts stand in the last price column. Without a header, anywhere. */
export function reachesAmountColumn(columns: Column[], span: Span): boolean {
  return columns.every(
    column =>
      column.kind !== 'price' ||
      span.right > column.left ||
      columnAt(columns, span)?.label === column.label,
  );
}

function isLabelsOnly(row: Row): boolean {
  return (
    row.figures.length === 0 && columnsIn(row).length * 3 >= row.words.length
  );
}

function columnsIn(row: Row): Column[] {
  if (row.cells.length < 2) {
    return [];
  }
  return row.cells.flatMap(cell => {
    const words = row.words.filter(word => overlap(word, cell) > 0);
    if (words.length > MOST_WORDS_IN_A_LABEL) {
      return [];
    }
    // Word by word, since narrow columns stand only a space apart.
    return words.flatMap(word => {
      const kind = kindOf(word, fold(cell.text));
      return kind
        ? [{ kind, label: cell.text, left: word.left, right: word.right }]
        : [];
    });
  });
}

function kindOf(word: Word, label: string): ColumnKind | undefined {
  const text = fold(word.text);
  const kind = KINDS.find(([, wording]) => wording.test(text))?.[0];
  const describesPrice = WITH.test(label) || WITHOUT.test(label);
  if (
    (kind === 'vat' && describesPrice) ||
    (kind === 'unit' && PRICE.test(label))
  ) {
    return 'price';
  }
  if (
    AMOUNT_OF.test(text) &&
    VAT.test(label) &&
    !describesPrice &&
    !label.includes('%')
  ) {
    return 'vat';
  }
  return kind;
}
