import type Big from 'big.js';
import { uniqBy } from 'es-toolkit';
import { isNear, sum, sumAmounts, vatInside, vatOnTop } from '../amounts.ts';
import { columnAt } from './columns.ts';
import type { Entries, Entry } from './entries.ts';
import { moneyIn, type Row } from './row.ts';
import { saysGross, saysNet, type Total } from './totals.ts';
import { codeOf, type Rates } from './vatRates.ts';
import { fold } from './vocabulary.ts';

type VatRule = (amount: Big, rate: Big) => Big;

export function vatByRate(
  entries: Entry[],
  rates: Rates,
  rule: VatRule,
): Big[] {
  return uniqBy([...rates.values()], String).map(rate => {
    const atRate = entries.filter(entry => rates.get(entry)?.eq(rate));
    return rule(sumAmounts(atRate), rate);
  });
}

/** Taking VAT out of a net price would flatter the margin, so it needs evidence. */
export function arePricesGross(
  { items, charges }: Entries,
  rates: Rates,
  totals: Total[],
  otherRows: Row[],
): boolean {
  const entries = [...items, ...charges];
  const printed = otherRows.flatMap(moneyIn).map(figure => figure.value);

  function countPrinted(rule: VatRule): number {
    const taxes = [items, entries]
      .map(part => vatByRate(part, rates, rule))
      .flatMap(byRate => [...byRate, sum(byRate)]);
    return taxes.filter(
      tax =>
        tax.gt(0) &&
        printed.some(amount => isNear(amount, tax, tax.gt(1) ? '0.02' : 0)),
    ).length;
  }

  const forGross = countPrinted(vatInside);
  const forNet = countPrinted(vatOnTop);
  if (forGross !== forNet) {
    return forGross > forNet;
  }
  const labels = items.map(({ source }) =>
    fold(columnAt(source.columns, source.amount)?.label ?? ''),
  );
  if (labels.some(saysNet)) {
    return false;
  }
  const isTillReceipt = items.some(
    ({ source }) =>
      source.columns.length === 0 && /[A-Z]/.test(codeOf(source) ?? ''),
  );
  const lastTotal = totals.findLast(total => total.kind === 'final');
  const isPaidAsListed = lastTotal?.amount.eq(sumAmounts(entries)) ?? false;
  return (
    labels.some(saysGross) ||
    isTillReceipt ||
    (isPaidAsListed && otherRows.some(row => saysGross(row.folded)))
  );
}
