import type Big from 'big.js';
import { isNear } from '../amounts.ts';
import { cellAbove, moneyIn, type Figure, type Row } from './row.ts';
import { fold, VAT } from './vocabulary.ts';

/** What the foot of a document says about one VAT rate. */
export interface VatNote {
  rate: Big;
  /** The letter or digit that marks this rate's items. It differs by shop. */
  code: string | null;
  /** What the rate's items add up to: net and gross. */
  bases: Big[];
  /** The tax, where it is printed without its base. */
  tax: Big | null;
}

// Rates in use in and around our markets, so that `3 % Skonto` is not taken for one.
const VAT_PERCENTS = [
  '0',
  '2.1',
  '4',
  '5',
  '5.5',
  '6',
  '7',
  '8',
  '8.5',
  '9',
  '10',
  '12',
  '13',
  '16',
  '17',
  '19',
  '20',
  '21',
  '22',
  '23',
  '24',
  '25',
  '27',
];

export function isVatPercent(figure: Figure): boolean {
  return (
    figure.currency === null && VAT_PERCENTS.includes(figure.value.toString())
  );
}

export function readVatNotes(row: Row): VatNote[] {
  const [amount, another] = moneyIn(row);
  const tax = amount && !another ? amount.value : null;
  return row.figures.filter(isVatPercent).flatMap(figure => {
    const bases = findBases(row, figure);
    const isNamed =
      VAT.test(row.folded) || VAT.test(fold(cellAbove(row, figure)));
    const code =
      figure.position > 0
        ? (/^\(?([A-Z\d])[^\s\d.,]{0,2} /.exec(row.text)?.[1] ?? null)
        : null;
    const isStated =
      figure.kind === 'percent' &&
      (isNamed || (code !== null && figure.position <= 2));
    return isStated || bases.length > 0
      ? [{ rate: figure.value.div(100), code, bases, tax }]
      : [];
  });
}

function findBases(row: Row, percent: Figure): Big[] {
  const rate = percent.value.div(100);
  const amounts = moneyIn(row)
    .filter(figure => figure !== percent && !figure.value.eq(0))
    .map(figure => figure.value);
  for (const base of amounts) {
    const onTop = amounts.find(
      tax => tax !== base && isNear(base.times(rate), tax),
    );
    if (onTop) {
      return [base, base.plus(onTop)];
    }
  }
  for (const gross of amounts) {
    const inside = amounts.find(
      tax => tax !== gross && isNear(gross.minus(tax).times(rate), tax),
    );
    if (inside) {
      return [gross.minus(inside), gross];
    }
  }
  return [];
}
