import {
  netOf,
  outcomeOfOffer,
  toUnitCost,
  type CountedIn,
  type Market,
  type MarketQuote,
  type Outcome,
} from '@margenfox/contract';
import Big from 'big.js';

export interface ShelfPrice {
  amount: string;
  /** The VAT that the amount includes: 0 for a net price. */
  includedVatRate: string;
  packSize: number;
  countedIn: CountedIn | null;
}

/** The net cost of one unit as Amazon sells it. Null for a multipack until the seller says what the price is for. */
export function unitCostOf({
  amount,
  includedVatRate,
  packSize,
  countedIn,
}: ShelfPrice): string | null {
  if (packSize > 1 && !countedIn) {
    return null;
  }
  const piecesPerUnit = countedIn === 'pieces' ? packSize : 1;
  return toUnitCost(netOf(Big(amount).times(piecesPerUnit), includedVatRate));
}

export function outcomeIn(
  quote: MarketQuote,
  unitCost: string | null,
): Outcome | null {
  return quote.status === 'ok' && unitCost !== null
    ? outcomeOfOffer(quote, unitCost)
    : null;
}

/** The market with the highest profit. Among losses there is no best. */
export function bestMarket(
  quotes: MarketQuote[],
  unitCost: string | null,
): Market | null {
  let best: Market | null = null;
  let highest = Big(0);
  for (const quote of quotes) {
    const profit = Big(outcomeIn(quote, unitCost)?.profit ?? 0);
    if (profit.gt(highest)) {
      best = quote.market;
      highest = profit;
    }
  }
  return best;
}
