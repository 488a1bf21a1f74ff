import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeCii } from '../../../dev/testing/documents/eInvoice.ts';
import { makeMail, ORDER_TABLE } from '../../../dev/testing/documents/mail.ts';
import { invoicePage } from '../../../dev/testing/documents/page.ts';
import { makePdf } from '../../../dev/testing/documents/pdf.ts';
import { makeBlankPicture } from '../../../dev/testing/documents/photo.ts';
import { gapOf, linesOf } from '../../../dev/testing/documents/summary.ts';
import type { PurchaseDocument } from './document.ts';
import { readMail } from './readMail.ts';

const FORWARDER = {
  from: 'Sam Seller <seller@example.com>',
  subject: 'Fwd: Ihre Bestellung',
  date: new Date('2026-04-20T10:00:00Z'),
};

async function read(
  options: Parameters<typeof makeMail>[0],
): Promise<PurchaseDocument> {
  return readMail(await makeMail(options));
}

function attach(
  ...files: Buffer[]
): { content: Buffer; contentType: string }[] {
  return files.map(content => ({
    content,
    contentType: 'application/octet-stream',
  }));
}

test('an item table gives net lines, with the sender as supplier', async () => {
  const document = await read({ html: ORDER_TABLE });
  assert.deepEqual(linesOf(document), ['2 | Teekanne | 20.00 | 0.19']);
  assert.equal(document.supplier, 'Spielwaren Nord');
  assert.equal(document.otherCharges?.toFixed(2), '5.00');
  assert.equal(gapOf(document), '0.00');
});

test('a PDF labelled application/octet-stream comes before the body', async () => {
  const attachments = attach(await makePdf([invoicePage()]));
  assert.equal(
    (await read({ html: ORDER_TABLE, attachments })).number,
    'RE-1042',
  );
});

test('attached terms and a logo leave the body to be read', async () => {
  const terms = await makePdf([
    'Die Ware bleibt bis zur Zahlung unser Eigentum.\n'.repeat(3),
  ]);
  const attachments = attach(terms, await makeBlankPicture(200, 80));
  assert.deepEqual(linesOf(await read({ html: ORDER_TABLE, attachments })), [
    '2 | Teekanne | 20.00 | 0.19',
  ]);
});

test('one invoice attached as PDF and as XML is read once', async () => {
  const attachments = attach(await makePdf([invoicePage()]), makeCii());
  assert.equal((await read({ attachments })).lines.length, 2);
});

test('two different invoices in one mail are refused', async () => {
  const attachments = attach(makeCii(), makeCii({ number: 'RE-1043' }));
  await assert.rejects(read({ attachments }), { failure: 'severalInvoices' });
});

test('an attached credit note is not overruled by the table in the body', async () => {
  const attachments = attach(makeCii({ typeCode: '381' }));
  await assert.rejects(read({ html: ORDER_TABLE, attachments }), {
    failure: 'creditNote',
  });
});

test('a credit note in XML is not overruled by a PDF that looks like an invoice', async () => {
  const attachments = attach(
    await makePdf([invoicePage()]),
    makeCii({ typeCode: '381' }),
  );
  await assert.rejects(read({ attachments }), { failure: 'creditNote' });
});

test('a locked attachment is named as the cause when the body has no lines', async () => {
  const attachments = attach(
    await makePdf([invoicePage()], { password: 'geheim' }),
  );
  await assert.rejects(read({ text: 'Anbei die Rechnung.', attachments }), {
    failure: 'lockedFile',
  });
});

test('a mail enclosed inline keeps its own sender and date', async () => {
  const content = await makeMail({ html: ORDER_TABLE });
  const document = await read({
    ...FORWARDER,
    text: 'Siehe unten',
    attachments: [
      { content, contentType: 'message/rfc822', contentDisposition: 'inline' },
    ],
  });
  assert.equal(document.supplier, 'Spielwaren Nord');
  assert.equal(document.date, '2026-03-05');
});

test('a quoted forward takes sender and date from the quoted header', async () => {
  const text = [
    '---------- Forwarded message ---------',
    'De: Juguetes Sol <pedidos@sol.example>',
    'Date: mar, 3 feb 2026 a las 9:31',
    'Subject: Tu pedido',
    'To: <seller@example.com>',
    '',
    '3 x Cometa roja    27,00 €',
    'Total    27,00 €',
  ].join('\n');
  const document = await read({ ...FORWARDER, text });
  assert.equal(document.supplier, 'Juguetes Sol');
  assert.equal(document.date, '2026-02-03');
  assert.deepEqual(linesOf(document), ['3 | Cometa roja | 27.00 | null']);
});

test('a forward without a quoted header has no supplier and no date', async () => {
  const document = await read({ ...FORWARDER, html: ORDER_TABLE });
  assert.equal(document.supplier, null);
  assert.equal(document.date, null);
});

test('priced adverts under an order total are not purchases', async () => {
  const html =
    '<p>Gesamtsumme: 45,00 €</p><p>Das könnte Ihnen gefallen</p><p>Kaffeemühle 19,99 €</p>';
  await assert.rejects(read({ html }), { failure: 'noLines' });
});

test('a mail enclosed four times over is refused', async () => {
  let content = await makeMail({ html: ORDER_TABLE });
  for (let level = 0; level < 4; level++) {
    content = await makeMail({
      text: 'Siehe Anhang',
      attachments: [{ content, contentType: 'message/rfc822' }],
    });
  }
  await assert.rejects(readMail(content), { failure: 'nestedTooDeep' });
});

test('table cells without a row around them are read as one row', async () => {
  const html = '<table><td>Flasche × 2<br>Blau</td><td>39,80 €</td></table>';
  assert.deepEqual(linesOf(await read({ html })), [
    '2 | Flasche | 39.80 | null',
  ]);
});

test('a body longer than 50 pages is refused', async () => {
  await assert.rejects(read({ text: 'Kerze    1,00\n'.repeat(7000) }), {
    failure: 'tooManyPages',
  });
});
