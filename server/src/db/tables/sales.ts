import type { Posting } from '../../amazon/finances.ts';
import type { OrderLine } from '../../amazon/orderLine.ts';
import type { SaleFigures } from '../../sales/figures.ts';

interface SalesTable extends Omit<OrderLine, 'title'>, SaleFigures {
  sellerId: string;
  /** The day in Central European time, which the cost rule goes by. */
  soldOn: string;
  unitFeeEstimate: string | null;
  estimateAskedAt: Date | null;
  unitCost: string | null;
  /** False while a new sale waits for its notification. */
  announced: boolean;
}

export interface SaleTables {
  sales: SalesTable;
  /** Written by triggers on `sales` alone. */
  uncostedUnits: { sellerId: string; asin: string; units: number };
  cancellations: { sellerId: string; orderRef: string; sku: string };
  postings: Posting & { sellerId: string };
}
