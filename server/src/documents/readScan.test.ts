import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { invoicePage } from '../../../dev/testing/documents/page.ts';
import { makePdf } from '../../../dev/testing/documents/pdf.ts';
import {
  makeBlankPicture,
  makePhoto,
} from '../../../dev/testing/documents/photo.ts';
import { gapOf, linesOf } from '../../../dev/testing/documents/summary.ts';
import { readScan } from './readScan.ts';

const LINES = [
  '12 | Holzpuzzle Bauernhof | 90.00 | 0.19',
  '5 | Malbuch Tiere | 13.90 | 0.07',
];

test('a photo tilted by 4 degrees gives its lines', async () => {
  const document = await readScan(await makePhoto(invoicePage(), 4), noop);
  assert.deepEqual(linesOf(document), LINES);
  assert.equal(document.lines[0]?.ean, '4006381333931');
  assert.equal(gapOf(document), '0.00');
});

test('a scanned PDF is read with progress that only rises', async () => {
  const pdf = await makePdf([await makePhoto(invoicePage(), 0)]);
  const progress: number[] = [];
  const document = await readScan(pdf, fraction => progress.push(fraction));
  assert.deepEqual(linesOf(document), LINES);
  assert.deepEqual(
    progress,
    progress.toSorted((first, second) => first - second),
  );
  assert.equal(progress.at(-1), 1);
});

test('a sliver of a picture has no lines', async () => {
  await assert.rejects(readScan(await makeBlankPicture(3, 900), noop), {
    failure: 'noLines',
  });
});
