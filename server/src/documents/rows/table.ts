import { sum } from '../amounts.ts';
import { classify, type RowKind } from './classify.ts';
import { reachesAmountColumn, readHeader, type Column } from './columns.ts';
import { readPricing, type Pricing } from './pricing.ts';
import { moneyIn, type Row } from './row.ts';
import { totalsIn, type Total } from './totals.ts';
import { readVatNotes } from './vatSummary.ts';
import {
  ALREADY_INCLUDED,
  CARRIED_OVER,
  fold,
  SUBTOTAL,
  VAT,
} from './vocabulary.ts';

/** A row that adds to what is owed, or takes from it. */
export interface PricedRow extends Pricing {
  kind: RowKind;
  row: Row;
  columns: Column[];
}

export interface Table {
  headers: Row[];
  priced: PricedRow[];
  totals: Total[];
}

const LONGEST_UNLABELLED_LIST = 200;

/** Walks down the document and sorts its rows into goods, charges and totals. */
export function readTable(rows: Row[]): Table {
  const table = walk(rows, readHeader);
  // What looked like a header may have been none.
  return table.priced.some(isGoods) ? table : walk(rows, () => null);
}

export function isGoods(priced: PricedRow): boolean {
  return priced.kind === 'goods';
}

function walk(rows: Row[], findHeader: typeof readHeader): Table {
  const table: Table = { headers: [], priced: [], totals: [] };
  let columns: Column[] = [];
  let closedBy: Total['kind'] | null = null;

  for (const [index, row] of rows.entries()) {
    const header = findHeader(row, rows[index + 1]);
    if (header) {
      // Amounts above the first header belong to the letterhead.
      if (table.headers.length === 0) {
        table.priced = [];
      }
      table.headers.push(row);
      columns = header;
      closedBy = null;
      continue;
    }
    if (CARRIED_OVER.test(row.folded) || ALREADY_INCLUDED.test(row.folded)) {
      continue;
    }

    const pricing = readPricing(
      withAmountBelow(row, rows[index + 1], columns),
      columns,
    );
    const totals = findTotals(row, pricing, table, closedBy);
    if (totals.length > 0) {
      table.totals.push(...totals);
      closedBy = table.priced.length > 0 ? (totals.at(-1)?.kind ?? null) : null;
      continue;
    }
    if (isVatSummary(row, table)) {
      closedBy ??= 'subtotal';
      continue;
    }
    const belongsToRowAbove = pricing?.amount === table.priced.at(-1)?.amount;
    const kind =
      pricing &&
      !belongsToRowAbove &&
      classify(row, pricing, columns, closedBy);
    if (kind) {
      table.priced.push({ ...pricing, kind, row, columns });
    }
  }
  return withoutSmallPrint(table);
}

/** Terms below the last total name freight and discounts that are not charged. */
function withoutSmallPrint(table: Table): Table {
  const end = table.totals.at(-1)?.row.index ?? Infinity;
  const isTotalLast = table.priced
    .filter(isGoods)
    .every(({ row }) => row.index < end);
  return isTotalLast
    ? { ...table, priced: table.priced.filter(({ row }) => row.index < end) }
    : table;
}

function isVatSummary(row: Row, table: Table): boolean {
  const { above } = row;
  const isUnderOwnHeader =
    above !== null &&
    moneyIn(above).length === 0 &&
    above.cells.length > 2 &&
    !table.headers.includes(above) &&
    VAT.test(above.folded);
  const isNamed = VAT.test(fold(row.cells[0]?.text ?? '')) || isUnderOwnHeader;
  return (
    table.priced.length > 0 &&
    isNamed &&
    readVatNotes(row).some(note => note.bases.length > 0)
  );
}

function findTotals(
  row: Row,
  pricing: Pricing | null,
  table: Table,
  closedBy: Total['kind'] | null,
): Total[] {
  const totals = totalsIn(row);
  // An item may be called "Total Care", or stand right under the word "Total".
  const isItem =
    pricing?.quantity && pricing.price && !isVatSummary(row, table);
  if (closedBy === null && isItem) {
    const isGroup = row.cells.some(cell => SUBTOTAL.test(fold(cell.text)));
    return isGroup ? totals : [];
  }
  if (totals.length > 0 || !pricing || pricing.quantity || closedBy) {
    return totals;
  }
  // A total whose label is foreign or misread still equals the rows above it.
  const amounts = table.priced.map(priced => priced.amount.value);
  const isSum =
    amounts.length > 2 &&
    amounts.length < LONGEST_UNLABELLED_LIST &&
    sum(amounts).eq(pricing.amount.value);
  return isSum ? [{ amount: pricing.amount.value, kind: 'subtotal', row }] : [];
}

/** In a tall table row, the amount can sit one line below the quantity and price. */
function withAmountBelow(
  row: Row,
  below: Row | undefined,
  columns: Column[],
): Row {
  const price = moneyIn(row).at(-1);
  if (
    !price ||
    !below ||
    reachesAmountColumn(columns, price) ||
    totalsIn(below).length > 0
  ) {
    return row;
  }
  if (readPricing(below, columns)?.quantity !== null) {
    return row;
  }
  const joined = { ...row, figures: [...row.figures, ...below.figures] };
  return readPricing(joined, columns)?.arithmetic === 'holds' ? joined : row;
}
