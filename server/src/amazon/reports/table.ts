import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import type { z } from 'zod';
import { AmazonError } from '../transport/amazonError.ts';
import { readAnswer } from '../transport/http.ts';

export interface Report<Row> {
  type: string;
  /** Whether cells stand in double quotes. Elsewhere a quote is plain text. */
  quoted: boolean;
  columns: string[];
  /** Null for a row that is none of our business. */
  row: z.ZodType<Row | null>;
}

export function defineReport<Columns extends z.ZodObject, Row>(definition: {
  type: string;
  quoted?: boolean;
  columns: Columns;
  toRow(cells: z.infer<Columns>): Row | null;
}): Report<Row> {
  const { type, quoted = false, columns, toRow } = definition;
  return {
    type,
    quoted,
    columns: Object.keys(columns.shape),
    row: columns.transform<Row | null>(toRow),
  };
}

function bareName(header: string): string {
  return header
    .toLowerCase()
    .replace(/[\s_-]/g, '')
    .replace('fulfillment', 'fulfilment');
}

/** Names the columns that we read, and drops the rest, buyers' addresses among them. */
function nameColumns(
  report: Report<unknown>,
  headers: string[],
): (string | false)[] {
  const names = headers.map(
    header =>
      report.columns.find(column => bareName(column) === bareName(header)) ??
      false,
  );
  const missing = report.columns.filter(column => !names.includes(column));
  if (missing.length > 0) {
    throw new AmazonError(
      'unreadable',
      `${report.type} lacks the columns ${missing.join(', ')}`,
    );
  }
  return names;
}

/** Byte-order marks can start every line, and NULs fill empty cells. */
async function* withoutJunk(
  text: AsyncIterable<string>,
): AsyncGenerator<string> {
  for await (const chunk of text) {
    yield chunk.replaceAll('\0', '').replaceAll('\uFEFF', '');
  }
}

/** Reads a whole report or fails with the cause: a part of one is never returned. */
export async function readTable<Row>(
  report: Report<Row>,
  text: AsyncIterable<string>,
): Promise<Row[]> {
  let hasHeader = false;
  const parser = parse({
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: report.quoted,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns(headers: string[]) {
      hasHeader = true;
      return nameColumns(report, headers);
    },
  });

  const rows: Row[] = [];
  await pipeline(withoutJunk(text), parser, async records => {
    let number = 0;
    for await (const record of records) {
      number += 1;
      const row = readAnswer(
        `Row ${number} of ${report.type}`,
        report.row,
        record,
      );
      if (row) {
        rows.push(row);
      }
    }
  });
  if (!hasHeader) {
    throw new AmazonError('unreadable', `${report.type} has no header`);
  }
  return rows;
}
