import Big from 'big.js';
import { isNear, sumAmounts } from '../amounts.ts';
import {
  findEan,
  findTitle,
  surroundingsOf,
  type Surroundings,
} from './description.ts';
import { statedQuantity } from './quantities.ts';
import { moneyIn, type Row } from './row.ts';
import { isGoods, type PricedRow, type Table } from './table.ts';
import { DEPOSIT, DISCOUNT, fold, FREIGHT, VOUCHER } from './vocabulary.ts';

/** An amount as printed, which may or may not include VAT. */
export interface Entry {
  amount: Big;
  source: PricedRow;
}

export interface Item extends Entry {
  title: string;
  ean: string | null;
  quantity: Big;
}

export interface Entries {
  items: Item[];
  charges: Entry[];
}

export function readEntries(table: Table, rows: Row[]): Entries {
  const taken = new Set([
    ...table.headers,
    ...[...table.priced, ...table.totals].map(({ row }) => row),
  ]);
  const lastGoods = table.priced.findLastIndex(isGoods);
  const items: Item[] = [];
  const charges: Entry[] = [];

  for (const [index, source] of table.priced.entries()) {
    if (isGoods(source)) {
      const item = readItem(source, rows, taken);
      (isFreight(item) ? charges : items).push(item);
      continue;
    }
    const charge = { amount: signedAmount(source), source };
    const item = items.at(-1);
    const followsItem = item && item.source === table.priced[index - 1];
    if (followsItem && isDiscountOn(item, charge, index < lastGoods)) {
      item.amount = item.amount.plus(charge.amount);
    } else {
      charges.push(charge);
    }
  }
  return { items: withLineAmounts(items, charges, table), charges };
}

function readItem(source: PricedRow, rows: Row[], taken: Set<Row>): Item {
  const surroundings = surroundingsOf(source, rows, taken);
  return {
    title: findTitle(source, surroundings),
    ean: findEan(source, surroundings),
    quantity:
      source.quantity ??
      quantityNearby(source, surroundings, rows, taken) ??
      Big(1),
    amount: source.amount.value,
    source,
  };
}

/** Tills print `2 x 2,99` above the item or below it, and mails `Qty: 2`. */
function quantityNearby(
  source: PricedRow,
  { above, below }: Surroundings,
  rows: Row[],
  taken: Set<Row>,
): Big | undefined {
  const { index } = source.row;
  const neighbours = [rows[index + 1], rows[index - 1]]
    .filter(row => row !== undefined)
    .filter(row => !taken.has(row));
  const factors = neighbours.flatMap(row =>
    row.figures.filter(figure =>
      moneyIn(row).some(
        price =>
          price.position > figure.position &&
          isNear(figure.value.times(price.value), source.amount.value),
      ),
    ),
  );
  const stated = [...below, ...above]
    .filter(row => moneyIn(row).length === 0)
    .flatMap(row => statedQuantity(row) ?? []);
  return [...factors, ...stated][0]?.value;
}

function isFreight(item: Item): boolean {
  const title = fold(item.title);
  return (
    item.quantity.eq(1) && item.ean === null && title.search(FREIGHT) === 0
  );
}

function signedAmount({ amount, row, quantity }: PricedRow): Big {
  const isReduction =
    DISCOUNT.test(row.folded) || VOUCHER.test(row.folded) || quantity?.lt(0);
  return isReduction ? amount.value.abs().neg() : amount.value;
}

/** After the last item, a discount may be the whole order's, so it needs proof. */
function isDiscountOn(
  item: Item,
  charge: Entry,
  isBetweenItems: boolean,
): boolean {
  const { row, quantity } = charge.source;
  if (
    charge.amount.gte(0) ||
    charge.amount.abs().gt(item.amount) ||
    DEPOSIT.test(row.folded)
  ) {
    return false;
  }
  const references = row.text.match(/\d{5,}/g) ?? [];
  const namesItem = references.some(reference =>
    item.source.row.text.includes(reference),
  );
  const isItsPercentage = row.figures.some(
    figure =>
      figure.kind === 'percent' &&
      isNear(
        item.amount.times(figure.value.abs()).div(100),
        charge.amount.abs(),
      ),
  );
  const isDiscount = DISCOUNT.test(row.folded) || !/\p{L}{3}/u.test(row.text);
  const isRightBelow = row.above === item.source.row;
  return (
    (namesItem && !quantity) ||
    (isItsPercentage && isRightBelow) ||
    (isBetweenItems && isDiscount && !quantity)
  );
}

/** A lone price is the line's or the unit's, and only the total can tell which. */
function withLineAmounts(
  items: Item[],
  charges: Entry[],
  { totals }: Table,
): Item[] {
  function addsUp(candidates: Item[]): boolean {
    const sums = [
      sumAmounts(candidates),
      sumAmounts([...candidates, ...charges]),
    ];
    return totals.some(total => sums.some(amount => total.amount.eq(amount)));
  }
  const multiplied = items.map(item =>
    item.source.arithmetic === 'untested'
      ? { ...item, amount: item.amount.times(item.quantity).round(2) }
      : item,
  );
  return !addsUp(items) && addsUp(multiplied) ? multiplied : items;
}
