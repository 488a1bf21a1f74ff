import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MAX_IMPORT_BYTES, type Import } from '@margenfox/contract';
import { iso } from '../../../dev/amazon/world.ts';
import samples from '../../../dev/samples.json' with { type: 'json' };
import { listOf, refusalOf } from '../../../dev/testing/api/answers.ts';
import {
  addSellerWithSale,
  purchase,
  purchasesOf,
  upload,
  weeksProfit,
} from '../../../dev/testing/api/purchases.ts';
import { makeCii, makeUbl } from '../../../dev/testing/documents/eInvoice.ts';
import { BOOKS, PUZZLES } from '../../../dev/testing/documents/invoice.ts';
import { invoicePage } from '../../../dev/testing/documents/page.ts';
import { makePdf } from '../../../dev/testing/documents/pdf.ts';
import { makePhoto } from '../../../dev/testing/documents/photo.ts';
import { ASIN, daysAgo, startServer } from '../../../dev/testing/harness.ts';

const FROTHERS = makeCii({
  date: '2020-01-01',
  lines: [{ ...PUZZLES, ean: samples.priced.code }, BOOKS],
});

const stack = await startServer();
const { api } = await addSellerWithSale(stack);
const { db } = stack.context;

beforeEach(async () => {
  await stack.settle();
  await db.deleteFrom('purchases').execute();
  await db.deleteFrom('imports').execute();
  await db.updateTable('sales').set({ unitCost: null }).execute();
});

async function imported(content: Buffer): Promise<Import> {
  const { data } = await upload(api, content);
  await stack.settle();
  return (await api.get(`/purchases/import/${data.id}`)).data;
}

function confirmFirstLine({ lines }: Import, editedAt?: string) {
  return api.put(
    `/purchases/${lines[0]?.id}`,
    purchase({ unitCostNet: '7.50', editedAt }),
  );
}

test('every line arrives prefilled and marked for review', async () => {
  const { lines } = (await upload(api, makeCii())).data;
  assert.deepEqual(
    lines.map(line => [
      line.identifier,
      line.quantity,
      line.unitCostNet,
      line.vatRate,
    ]),
    [
      ['4006381333931', 12, '7.5000', '0.19'],
      [null, 5, '2.7800', '0.07'],
    ],
  );
  assert.deepEqual(
    lines.map(line => [
      line.needsReview,
      line.source,
      line.supplier,
      line.date,
    ]),
    Array(2).fill([true, 'invoice', 'Spielwaren Nord GmbH', '2026-03-05']),
  );
});

test('a line whose product is known stays out of the cost until it is confirmed', async () => {
  const invoice = await imported(FROTHERS);
  assert.equal(invoice.lines[0]?.asin, ASIN);
  assert.equal(await weeksProfit(api), null);

  const { data } = await confirmFirstLine(invoice);

  assert.deepEqual([data.needsReview, data.source], [false, 'invoice']);
  assert.equal(await weeksProfit(api), '10.06');
});

test('a phone whose clock is behind can confirm a line', async () => {
  const { data } = await confirmFirstLine(
    await imported(FROTHERS),
    iso(daysAgo(stack, 1)),
  );
  assert.equal(data.needsReview, false);
});

test('a quantity of 2.5 is left for the seller to give', async () => {
  const weighed = { ...PUZZLES, quantity: '2.5', amount: '18.75' };
  const [line] = (await imported(makeCii({ lines: [weighed] }))).lines;
  assert.deepEqual([line?.quantity, line?.lineTotal], [null, '18.7500']);
});

test('a line that was not read shows as a gap to the printed total', async () => {
  const page = invoicePage({
    lines: [PUZZLES, { ...BOOKS, vatPercent: '19' }],
  });
  const whole = await imported(await makePdf([page]));
  const short = await imported(
    await makePdf([page.replace(/Malbuch.*\n/, '')]),
  );
  assert.deepEqual([whole.gap, short.gap], ['0.00', '13.90']);
});

test('the same file twice at once adds its lines once', async () => {
  const answers = await Promise.all([
    upload(api, makeCii()),
    upload(api, makeCii()),
  ]);
  assert.deepEqual(answers.map(({ data }) => data.repeated).toSorted(), [
    false,
    true,
  ]);
  assert.equal((await purchasesOf(api)).length, 2);
});

test('the same invoice in another format adds nothing, and another number does', async () => {
  await imported(makeCii());
  assert.equal((await imported(makeUbl())).repeated, true);
  assert.equal((await imported(await makePdf([invoicePage()]))).repeated, true);
  await imported(makeCii({ number: 'RE-1043' }));
  assert.equal((await purchasesOf(api)).length, 4);
});

test('discarding an import keeps the lines that were confirmed', async () => {
  const invoice = await imported(FROTHERS);
  await confirmFirstLine(invoice);
  await api.delete(`/purchases/import/${invoice.id}`);
  assert.deepEqual(
    (await purchasesOf(api)).map(({ asin }) => asin),
    [ASIN],
  );
  assert.deepEqual(await listOf(api, '/purchases/import'), []);
});

test('a document discarded whole can be imported again', async () => {
  await api.delete(`/purchases/import/${(await imported(makeCii())).id}`);
  const { repeated, lines } = (await upload(api, makeCii())).data;
  assert.deepEqual([repeated, lines.length], [false, 2]);
});

test('a photo is read by the worker, and not kept', async () => {
  const { data } = await upload(api, await makePhoto(invoicePage()));
  assert.equal(data.state, 'reading');

  await stack.settle();

  const { lines } = (await api.get<Import>(`/purchases/import/${data.id}`))
    .data;
  assert.deepEqual(
    lines.map(line => line.unitCostNet),
    ['7.5000', '2.7800'],
  );
  assert.deepEqual(await db.selectFrom('imports').select('content').execute(), [
    { content: null },
  ]);
});

for (const [refusal, makeFile] of Object.entries({
  '422 creditNote': () => makeUbl({ typeCode: '381' }),
  '422 otherCurrency': () => makeCii({ currency: 'GBP' }),
  '422 unsupportedXml': () => Buffer.from('<FatturaElettronica/>'),
  '422 unsupportedFile': () => Buffer.alloc(0),
  '422 lockedFile': () => makePdf([invoicePage()], { password: 'secret' }),
  '422 brokenFile': () => Buffer.from('%PDF-1.7 and no more'),
  '422 noLines': () => makeCii({ lines: [] }),
  '413 tooManyPages': () => makePdf(Array(51).fill('A page')),
  '413 fileTooLarge': () => Buffer.alloc(MAX_IMPORT_BYTES + 1),
})) {
  test(`a file refused with ${refusal} makes no purchase`, async () => {
    assert.equal(refusalOf(await upload(api, await makeFile())), refusal);
    assert.deepEqual(await purchasesOf(api), []);
  });
}

test('a request without a file is refused', async () => {
  const form = new FormData();
  form.set('note', 'No file');
  for (const body of [{}, form]) {
    assert.equal(
      refusalOf(await api.post('/purchases/import', body)),
      '422 invalidRequest',
    );
  }
});
