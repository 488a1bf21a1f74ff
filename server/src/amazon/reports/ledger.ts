import { z } from 'zod';
import { countCell, orEmpty, textCell, timeCell } from './cells.ts';
import { defineReport } from './table.ts';

export type LedgerLoss =
  'lostInWarehouse' | 'damagedInWarehouse' | 'damagedUnsellable';

export interface LedgerEntry {
  at: Date;
  /** `credited` units were moved into the account, as a repayment in kind is. */
  kind: LedgerLoss | 'found' | 'credited' | 'received';
  fnsku: string;
  asin: string;
  sku: string;
  title: string;
  reference: string | null;
  /** Always positive; the kind gives the direction. */
  units: number;
  /** What Amazon itself still counts as open. */
  unreconciledUnits: number | null;
}

/** Other reasons are the second half of a pair, a change of label, or a disposal that the seller may have asked for. */
const TAKEN: Record<string, LedgerEntry['kind']> = {
  M: 'lostInWarehouse',
  5: 'lostInWarehouse',
  E: 'damagedInWarehouse',
  6: 'damagedUnsellable',
  7: 'damagedUnsellable',
  H: 'damagedUnsellable',
  K: 'damagedUnsellable',
  U: 'damagedUnsellable',
};
const GIVEN: Record<string, LedgerEntry['kind']> = {
  F: 'found',
  N: 'credited',
};

const columns = z.object({
  'Date and Time': timeCell,
  FNSKU: textCell,
  ASIN: textCell,
  MSKU: textCell,
  Title: z.string(),
  'Event Type': z.string().toLowerCase(),
  'Reference ID': orEmpty(textCell),
  Quantity: countCell,
  Reason: z.string().toUpperCase(),
  'Unreconciled Quantity': orEmpty(countCell),
});
type Cells = z.infer<typeof columns>;

function kindOf(cells: Cells): LedgerEntry['kind'] | undefined {
  if (cells['Event Type'] === 'receipts') {
    return 'received';
  }
  if (cells['Event Type'] !== 'adjustments') {
    return undefined;
  }
  return cells.Quantity < 0 ? TAKEN[cells.Reason] : GIVEN[cells.Reason];
}

function toRow(cells: Cells): LedgerEntry | null {
  const kind = kindOf(cells);
  if (!kind) {
    return null;
  }
  const unreconciled = cells['Unreconciled Quantity'];
  return {
    at: cells['Date and Time'],
    kind,
    fnsku: cells.FNSKU,
    asin: cells.ASIN,
    sku: cells.MSKU,
    title: cells.Title || cells.ASIN,
    reference: cells['Reference ID'],
    units: Math.abs(cells.Quantity),
    unreconciledUnits: unreconciled === null ? null : Math.abs(unreconciled),
  };
}

export const LEDGER_REPORT = defineReport({
  type: 'GET_LEDGER_DETAIL_VIEW_DATA',
  quoted: true,
  columns,
  toRow,
});
