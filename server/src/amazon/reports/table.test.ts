import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { z } from 'zod';
import { countCell } from './cells.ts';
import { defineReport, readTable } from './table.ts';

const HEADER = 'title\tfulfillment-channel\tquantity\n';
const MUGS = [['Mug', 'Amazon', 2]];

function read(text: string, quoted = false): Promise<unknown[]> {
  const report = defineReport({
    type: 'REPORT',
    quoted,
    columns: z.object({
      title: z.string(),
      'fulfillment-channel': z.string(),
      quantity: countCell,
    }),
    toRow: cells => Object.values(cells),
  });
  return readTable(report, Readable.from([text]));
}

test('columns are found by name, in any order and spelling', async () => {
  const text = 'QUANTITY\tFulfilment Channel\tTitle\r\n2\tAmazon\tMug\r\n';
  assert.deepEqual(await read(text), MUGS);
});

test('columns that we do not read may repeat', async () => {
  const text = `Deprecated column\tDeprecated column\t${HEADER}a\tb\tMug\tAmazon\t2`;
  assert.deepEqual(await read(text), MUGS);
});

test('translated headers fail with the missing names, even without rows', async () => {
  await assert.rejects(
    read('title\tVersandkanal\tMenge\n'),
    /lacks the columns fulfillment-channel, quantity/,
  );
});

test('a header alone is a report without rows', async () => {
  assert.deepEqual(await read(HEADER), []);
});

test('an empty file is not a report without rows', async () => {
  await assert.rejects(read(''), /has no header/);
});

test('byte-order marks and NULs are dropped', async () => {
  const text = `\uFEFF${HEADER}\uFEFFMug\t\0\t2\n`;
  assert.deepEqual(await read(text), [['Mug', '', 2]]);
});

test('empty cells at the start of a row do not shift the others', async () => {
  assert.deepEqual(await read(`${HEADER}\t\t2\n`), [['', '', 2]]);
});

test('a quote in a title is plain text', async () => {
  const text = `${HEADER}"Maxi" 12" pan\tAmazon\t2\n`;
  assert.deepEqual(await read(text), [['"Maxi" 12" pan', 'Amazon', 2]]);
});

test('a quoted report loses its quotes', async () => {
  const text = `${HEADER}"12"" pan"\t"Amazon"\t"2"\n`;
  assert.deepEqual(await read(text, true), [['12" pan', 'Amazon', 2]]);
});

test('one bad cell fails the report and names its row and value', async () => {
  const text = `${HEADER}Mug\tAmazon\t2\nPan\tAmazon\tmany\n`;
  await assert.rejects(read(text), /Row 2 of REPORT.*"many"/);
});

test('a row that is cut short fails the report', async () => {
  await assert.rejects(read(`${HEADER}Mug\tAmazon\t2\nPan\tAma`), /line 3/);
});
