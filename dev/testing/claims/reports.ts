import { Readable } from 'node:stream';
import {
  readTable,
  type Report,
} from '../../../server/src/amazon/reports/table.ts';

export type Cells = Record<string, string>;

export function reportText(report: Report<unknown>, cells: Cells): string {
  const quote = report.quoted ? '"' : '';
  return [Object.keys(cells), Object.values(cells)]
    .map(line => `${line.map(cell => quote + cell + quote).join('\t')}\n`)
    .join('');
}

export function readText<Row>(
  report: Report<Row>,
  text: string,
): Promise<Row[]> {
  return readTable(report, Readable.from([text]));
}

/** Reads a report of one line. Undefined if the line is of no interest. */
export async function readLine<Row>(
  report: Report<Row>,
  cells: Cells,
): Promise<Row | undefined> {
  const [row] = await readText(report, reportText(report, cells));
  return row;
}
