import type { Figures, Market } from '@margenfox/contract';
import Big from 'big.js';
import { sumBy } from 'es-toolkit';

// The overview worked out the plain way. It shares no code with the server.

export interface PlainSale {
  asin: string;
  market: Market;
  soldAt: Date;
  units: number;
  gross: string;
  fees: string;
}

export interface PlainPurchase {
  identifier: string;
  date: string;
  quantity: number;
  unitCostNet: string;
}

const WITH_VAT = { DE: '1.19', FR: '1.20', IT: '1.22', ES: '1.21' };

export function dayIn(timeZone: string, time: Date): string {
  return time.toLocaleDateString('sv-SE', { timeZone });
}

function total<Item>(items: Item[], amountOf: (item: Item) => Big): Big {
  return items.reduce((sum, item) => sum.plus(amountOf(item)), Big(0));
}

function rounded(amount: Big): string {
  return amount.round(15).round(2).toFixed(2);
}

function costOf(sale: PlainSale, purchases: PlainPurchase[]): Big | null {
  const day = dayIn('Europe/Berlin', sale.soldAt);
  const before = purchases.filter(
    ({ identifier, date }) => identifier === sale.asin && date <= day,
  );
  if (before.length === 0) {
    return null;
  }
  return total(before, purchase =>
    Big(purchase.unitCostNet).times(purchase.quantity),
  )
    .times(sale.units)
    .div(sumBy(before, purchase => purchase.quantity));
}

export function recount(
  sales: PlainSale[],
  purchases: PlainPurchase[],
): Partial<Figures> {
  const costed = sales.flatMap(sale => {
    const cost = costOf(sale, purchases);
    return cost ? { ...sale, cost } : [];
  });
  const net = total(costed, sale => Big(sale.gross).div(WITH_VAT[sale.market]));
  const cost = total(costed, sale => sale.cost);
  const profit = net.minus(total(costed, sale => Big(sale.fees))).minus(cost);
  const percentOf = (whole: Big) =>
    whole.eq(0) ? null : rounded(profit.times(100).div(whole));
  const units = sumBy(sales, sale => sale.units);
  return {
    revenue: rounded(total(sales, sale => Big(sale.gross))),
    profit: units > 0 && costed.length === 0 ? null : rounded(profit),
    margin: percentOf(net),
    roi: percentOf(cost),
    units,
    uncostedUnits: units - sumBy(costed, sale => sale.units),
  };
}
