import { compact, maxBy } from 'es-toolkit';
import { columnAt, hasColumn, type Column } from './columns.ts';
import { overlap } from './layout.ts';
import { moneyIn, type Figure, type Row } from './row.ts';
import { fold, QUANTITY, UNIT } from './vocabulary.ts';

/** A quantity that says so. `10 Stk` inside a title is a pack size, and is not one. */
export function statedQuantity(row: Row): Figure | undefined {
  return row.figures
    .filter(figure => figure.kind === 'count')
    .find(figure => isMarkedAsQuantity(figure) || standsAlone(figure, row));
}

function isMarkedAsQuantity(figure: Figure): boolean {
  const before = fold(figure.before);
  const after = fold(figure.after);
  const startsCell = /^[-*•]?$/.test(before);
  if (startsCell) {
    const hasUnitOnly = UNIT.test(after) && !after.includes(' ');
    return hasUnitOnly || /^[x×]( |$)/.test(after);
  }
  const label = before.replace(/ :$/, '').split(' ').at(-1) ?? '';
  return QUANTITY.test(label) || (/(^x|×)$/.test(before) && after === '');
}

/** A small number in a cell of its own, between the name and the amount. */
function standsAlone(figure: Figure, row: Row): boolean {
  const amountPosition = moneyIn(row).at(-1)?.position ?? 0;
  const isBetween = figure.position > 0 && figure.position < amountPosition;
  return (
    figure.before === '' &&
    figure.after === '' &&
    figure.value.lt(100) &&
    isBetween
  );
}

function canBeQuantity(figure: Figure): boolean {
  return figure.kind !== 'percent' && figure.currency === null;
}

export function quantityInColumn(
  row: Row,
  columns: Column[],
): Figure | undefined {
  const column = columns.findLast(({ kind }) => kind === 'quantity');
  if (!column) {
    return undefined;
  }
  const figures = row.figures
    .filter(canBeQuantity)
    .filter(figure => columnAt(columns, figure)?.kind === 'quantity')
    // A long title can end in a number close to the column.
    .filter(
      figure => !/\p{L}{4}/u.test(figure.before) || overlap(column, figure) > 0,
    );
  return maxBy(figures, figure => overlap(column, figure));
}

/** Right to left, so that a position number is tried last. */
export function possibleQuantities(row: Row, columns: Column[]): Figure[] {
  if (hasColumn(columns, 'quantity')) {
    return compact([statedQuantity(row)]);
  }
  const figures = row.figures.filter(canBeQuantity);
  const counts = figures.filter(figure => figure.kind === 'count');
  return [
    ...counts.toReversed(),
    ...figures.filter(figure => figure.kind === 'money'),
  ];
}
