import type Big from 'big.js';
import { compact } from 'es-toolkit';
import { isNear } from '../amounts.ts';
import { columnAt, type Column, type ColumnKind } from './columns.ts';
import {
  possibleQuantities,
  quantityInColumn,
  statedQuantity,
} from './quantities.ts';
import { moneyIn, type Figure, type Row } from './row.ts';

export interface Pricing {
  amount: Figure;
  price: Figure | null;
  quantity: Big | null;
  /** Whether quantity times price gives the amount. `untested` has no price. */
  arithmetic: 'holds' | 'fails' | 'untested';
  /** The figures that this reading rests on, which are no part of the title. */
  used: Figure[];
}

const PRICE_BASES = [10, 100, 1000];
const NOT_PRICES: (ColumnKind | undefined)[] = ['vat', 'discount', 'reference'];
// No item row has more, and the search for a product grows with the cube.
const MOST_FIGURES = 14;

export function readPricing(row: Row, columns: Column[]): Pricing | null {
  if (row.figures.length > MOST_FIGURES) {
    return null;
  }
  const quantity = quantityInColumn(row, columns);
  const money = moneyIn(row).filter(
    figure =>
      figure !== quantity &&
      !NOT_PRICES.includes(columnAt(columns, figure)?.kind),
  );
  return (
    readByArithmetic(row, columns, money, quantity) ??
    readByPosition(columns, money, quantity ?? statedQuantity(row))
  );
}

function readByArithmetic(
  row: Row,
  columns: Column[],
  money: Figure[],
  known: Figure | undefined,
): Pricing | null {
  const quantities = known ? [known] : possibleQuantities(row, columns);
  const bases = known ? printedBases(row, columns, known) : [];
  const reductions = row.figures.filter(
    figure =>
      figure.kind === 'percent' ||
      columnAt(columns, figure)?.kind === 'discount',
  );
  for (const amount of money.toReversed()) {
    for (const quantity of quantities.filter(figure => figure !== amount)) {
      const price = money
        .filter(figure => figure !== amount && figure !== quantity)
        .find(figure =>
          multipliesTo(quantity, figure, amount, reductions, bases),
        );
      if (price) {
        return {
          amount,
          price,
          quantity: quantity.value,
          arithmetic: 'holds',
          used: [quantity, price, amount],
        };
      }
    }
  }
  return null;
}

/** An unprinted "per 100" proves nothing: OCR reads a quantity of 2,00 as 200. */
function printedBases(row: Row, columns: Column[], quantity: Figure): number[] {
  const words = row.words
    .toSpliced(quantity.position, 1)
    .map(word => word.text);
  const text = [...words, ...columns.map(column => column.label)].join(' ');
  const numbers: string[] = text.match(/\d[\d.,]*%?/g) ?? [];
  return PRICE_BASES.filter(base => numbers.includes(String(base)));
}

function readByPosition(
  columns: Column[],
  money: Figure[],
  quantity: Figure | undefined,
): Pricing | null {
  const amount = money.at(-1);
  if (!amount) {
    return null;
  }
  const price =
    money
      .slice(0, -1)
      .findLast(
        figure =>
          columnAt(columns, figure)?.kind !== 'title' &&
          !/\p{L}{4}/u.test(figure.before),
      ) ?? null;
  const reading = {
    amount,
    price,
    quantity: quantity?.value ?? null,
    used: compact([quantity, price, amount]),
  };
  if (!price) {
    return { ...reading, arithmetic: 'untested' };
  }
  // OCR often loses or misreads a lone digit, which price and amount give away.
  const implied = impliedQuantity(price, amount);
  if (implied && !quantity) {
    return { ...reading, quantity: implied, arithmetic: 'holds' };
  }
  const mayBePerBase = PRICE_BASES.some(
    base => implied && quantity?.value.eq(implied.times(base)),
  );
  // Of two readings, the smaller one cannot flatter the unit cost.
  if (implied && quantity?.value.gt(implied) && !mayBePerBase) {
    return { ...reading, quantity: implied, arithmetic: 'fails' };
  }
  return { ...reading, arithmetic: 'fails' };
}

function impliedQuantity(price: Figure, amount: Figure): Big | null {
  const divides =
    price.value.gt(0) &&
    amount.value.gt(0) &&
    amount.value.mod(price.value).eq(0);
  return divides ? amount.value.div(price.value) : null;
}

function multipliesTo(
  quantity: Figure,
  price: Figure,
  amount: Figure,
  reductions: Figure[],
  bases: number[],
): boolean {
  const units = quantity.value.abs();
  const full = units.times(price.value.abs());
  const printed = amount.value.abs();
  if (bases.some(base => isNear(full.div(base), printed))) {
    return true;
  }
  const steps = reductions.map(reduction => reduction.value.abs());
  const outcomes = [
    full,
    steps.slice(0, 2).reduce(lessPercent, full),
    ...steps.flatMap(step => [
      lessPercent(full, step),
      lessPercent(full, step.neg()),
      full.minus(step),
      full.minus(step.times(units)),
    ]),
  ];
  // The printed price is rounded, and the quantity multiplies that error.
  const tolerance = units
    .times(`0.5e-${Math.max(2, price.decimals)}`)
    .plus('0.01');
  return outcomes.some(outcome => isNear(outcome, printed, tolerance));
}

function lessPercent(amount: Big, percent: Big): Big {
  return amount.minus(amount.times(percent).div(100));
}
