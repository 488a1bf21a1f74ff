import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMPORT_BYTES } from '@margenfox/contract';
import { makeCii, makeUbl } from '../../../dev/testing/documents/eInvoice.ts';
import { invoicePage } from '../../../dev/testing/documents/page.ts';
import {
  makePdf,
  nestAttachments,
} from '../../../dev/testing/documents/pdf.ts';
import { makeBlankPicture } from '../../../dev/testing/documents/photo.ts';
import { gapOf, linesOf } from '../../../dev/testing/documents/summary.ts';
import type { PurchaseDocument } from './document.ts';
import { readFile } from './readFile.ts';

const LINES = [
  '12 | Holzpuzzle Bauernhof | 90.00 | 0.19',
  '5 | Malbuch Tiere | 13.90 | 0.07',
];

async function read(bytes: Buffer): Promise<PurchaseDocument> {
  const document = await readFile(bytes);
  assert.ok(document !== 'needsOcr');
  return document;
}

test('XML behind a byte order mark is read', async () => {
  const xml = Buffer.concat([Buffer.from('\ufeff'), makeUbl()]);
  assert.deepEqual(linesOf(await read(xml)), LINES);
});

test('a text PDF gives its heading, its lines and a total that agrees', async () => {
  const document = await read(await makePdf([invoicePage()]));
  assert.equal(document.supplier, 'Spielwaren Nord GmbH');
  assert.equal(document.date, '2026-03-05');
  assert.equal(document.number, 'RE-1042');
  assert.deepEqual(linesOf(document), LINES);
  assert.deepEqual(
    document.lines.map(line => line.ean),
    ['4006381333931', null],
  );
  assert.equal(gapOf(document), '0.00');
});

test('embedded XML is picked by its root element, whatever its name', async () => {
  const attachments = {
    'factur-x.xml': Buffer.from('<DeliveryNote/>'),
    'C:/export/ZUGFeRD-invoice': makeCii(),
  };
  assert.deepEqual(
    linesOf(await read(await makePdf([''], { attachments }))),
    LINES,
  );
});

test('embedded XML is found under /Kids', async () => {
  const pdf = await makePdf([''], {
    attachments: { 'xrechnung.xml': makeCii() },
  });
  assert.deepEqual(linesOf(await read(await nestAttachments(pdf))), LINES);
});

test('XML without lines gives the heading, and the page gives the lines', async () => {
  const attachments = {
    'factur-x.xml': makeCii({ number: 'XML-7', lines: [] }),
  };
  const document = await read(await makePdf([invoicePage()], { attachments }));
  assert.equal(document.number, 'XML-7');
  assert.deepEqual(linesOf(document), LINES);
});

test('the page is read when the embedded XML is damaged', async () => {
  const attachments = { 'factur-x.xml': makeCii().subarray(0, 900) };
  assert.deepEqual(
    linesOf(await read(await makePdf([invoicePage()], { attachments }))),
    LINES,
  );
});

test('stray bytes before the PDF signature are allowed', async () => {
  const pdf = Buffer.concat([
    Buffer.from('\r\n\0junk'),
    await makePdf([invoicePage()]),
  ]);
  assert.deepEqual(linesOf(await read(pdf)), LINES);
});

test('two invoices in one PDF are refused', async () => {
  const pdf = await makePdf([
    invoicePage(),
    invoicePage({ number: 'RE-1043', date: '2026-04-01' }),
  ]);
  await assert.rejects(readFile(pdf), { failure: 'severalInvoices' });
});

test('a PDF with text but no line is a failure', async () => {
  const pdf = await makePdf([
    'Die Ware bleibt bis zur Zahlung unser Eigentum.\n'.repeat(3),
  ]);
  await assert.rejects(readFile(pdf), { failure: 'noLines' });
});

test('a photo and a scanned PDF are left to OCR', async () => {
  const picture = await makeBlankPicture(200, 300);
  assert.equal(await readFile(picture), 'needsOcr');
  assert.equal(await readFile(await makePdf([picture])), 'needsOcr');
});

test('a PDF with a password is refused as locked', async () => {
  const pdf = await makePdf([invoicePage()], { password: 'geheim' });
  await assert.rejects(readFile(pdf), { failure: 'lockedFile' });
});

test('a file that is cut off is refused as broken', async () => {
  const files = [
    makeCii(),
    await makePdf([invoicePage()]),
    await makeBlankPicture(200, 300),
  ];
  for (const file of files) {
    await assert.rejects(readFile(file.subarray(0, 100)), {
      failure: 'brokenFile',
    });
  }
});

test('XML of another syntax is refused', async () => {
  const xml = Buffer.from(
    '<FatturaElettronica><Numero>1</Numero></FatturaElettronica>',
  );
  await assert.rejects(readFile(xml), { failure: 'unsupportedXml' });
});

test('XML with a DOCTYPE is refused', async () => {
  const xml = makeUbl().toString().replace('?>', '?><!DOCTYPE Invoice>');
  await assert.rejects(readFile(Buffer.from(xml)), {
    failure: 'unsupportedXml',
  });
});

test('a spreadsheet is refused', async () => {
  await assert.rejects(readFile(Buffer.from('ean;price\n1;2')), {
    failure: 'unsupportedFile',
  });
});

test('a file one byte over the limit is refused', async () => {
  await assert.rejects(readFile(Buffer.alloc(MAX_IMPORT_BYTES + 1)), {
    failure: 'fileTooLarge',
  });
});

test('a PDF of 51 pages is refused', async () => {
  const pdf = await makePdf(Array(51).fill(''));
  await assert.rejects(readFile(pdf), { failure: 'tooManyPages' });
});

test('a picture of 50.4 megapixels is refused', async () => {
  await assert.rejects(readFile(await makeBlankPicture(7100, 7100)), {
    failure: 'tooManyPixels',
  });
});
