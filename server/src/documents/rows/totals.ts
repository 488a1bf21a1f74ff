import type Big from 'big.js';
import { textOf } from './layout.ts';
import { cellAbove, moneyIn, type Figure, type Row } from './row.ts';
import {
  DISCOUNT,
  fold,
  FREIGHT,
  GROSS,
  NET,
  SUBTOTAL,
  TOTAL,
  VAT,
  WITH,
  WITHOUT,
} from './vocabulary.ts';

export interface Total {
  amount: Big;
  /** A subtotal is on the lines' own basis. A final total holds charges and VAT. */
  kind: 'subtotal' | 'net' | 'final';
  row: Row;
}

export function totalsIn(row: Row): Total[] {
  const money = moneyIn(row);
  return money.flatMap((figure, index) => {
    const label = labelsOf(figure, money[index - 1], row).findLast(
      isTotalLabel,
    );
    return label ? [{ amount: figure.value, kind: kindOf(label), row }] : [];
  });
}

export function saysNet(label: string): boolean {
  return NET.test(label) || (VAT.test(label) && WITHOUT.test(label));
}

export function saysGross(label: string): boolean {
  return GROSS.test(label) || (VAT.test(label) && WITH.test(label));
}

/** The text from each cell up to the figure, or else the cell above it. */
function labelsOf(
  figure: Figure,
  previous: Figure | undefined,
  row: Row,
): string[] {
  const words = row.words.slice(
    previous ? previous.position + 1 : 0,
    figure.position,
  );
  if (!hasWords(textOf(words))) {
    return [fold(labelAbove(row, figure))];
  }
  return words.flatMap((word, index) => {
    const startsCell =
      index === 0 ||
      row.cells.some(
        cell => cell.left === word.left && cell.text.startsWith(word.text),
      );
    return startsCell ? [fold(textOf(words.slice(index)))] : [];
  });
}

function labelAbove(row: Row, figure: Figure): string {
  if (!row.above || moneyIn(row.above).length === 0) {
    return cellAbove(row, figure);
  }
  return hasWords(row.above.text) ? '' : labelAbove(row.above, figure);
}

function hasWords(text: string): boolean {
  return /\p{L}{2}/u.test(text.replaceAll('EUR', ''));
}

function isTotalLabel(label: string): boolean {
  const isOfVat = VAT.test(label) && !saysGross(label) && !saysNet(label);
  const isOfCharges =
    (FREIGHT.test(label) || DISCOUNT.test(label)) && !WITH.test(label);
  return (
    (TOTAL.test(label) || SUBTOTAL.test(label)) && !isOfVat && !isOfCharges
  );
}

function kindOf(label: string): Total['kind'] {
  if (SUBTOTAL.test(label)) {
    return 'subtotal';
  }
  return saysNet(label) ? 'net' : 'final';
}
