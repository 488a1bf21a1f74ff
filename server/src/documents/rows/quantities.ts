import { compact, maxBy } from 'es-toolkit';
import { columnAt, hasColumn, type Column } from './columns.ts';
import { overlap } from './layout.ts';
import { moneyIn, type Figure, type Row } from './row.ts';
import { fold, QUANTITY, UNIT } from './vocabulary.ts';

/** A quantity that says so. `10 Stk` inside a title is a pack size, and is not one. */
export function statedQuantity(row: Row): Figure | undefined {
  return row.figures.find(figure => {
    const before = fold(figure.before);
    const after = fold(figure.after);
    const startsCell = /^[-*•]?$/.test(before);
    const isLabelled = QUANTITY.test(
      before.replace(/ :$/, '').split(' ').at(-1) ?? '',
    );
    const isMultiplier =
      (startsCell && /^[x×]( |$)/.test(after)) ||
      (/(^x|×)$/.test(before) && after === '');
    const hasUnitOnly = startsCell && UNIT.test(after) && !after.includes(' ');
    const standsAlone =
      before === '' &&
      after === '' &&
      figure.value.lt(100) &&
      figure.left > (row.cells[0]?.right ?? 0) &&
      figure.left < (moneyIn(row).at(-1)?.left ?? 0);
    return (
      figure.kind === 'count' &&
      (isLabelled || isMultiplier || hasUnitOnly || standsAlone)
    );
  });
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
