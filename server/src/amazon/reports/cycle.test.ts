import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import {
  fakeAmazon,
  serveHttp,
} from '../../../../dev/testing/sales/fakeAmazon.ts';
import { ordersReport } from '../../../../dev/testing/sales/ordersReport.ts';
import { ALL_ORDERS_REPORT } from './allOrders.ts';
import { fetchReport } from './cycle.ts';

const MARCH = { from: new Date('2026-03-01'), to: new Date('2026-03-31') };
const TITLE = '„Süße Grüße“, cœur, 5 €';
const TEXT = ordersReport({ 'product-name': TITLE });

/** The titles in a report that goes through these statuses. */
async function titlesAfter(
  statuses: string[],
  document?: object,
): Promise<string[] | 'cancelled'> {
  const answers = [
    { reportId: 'R1' },
    ...statuses.map(processingStatus => ({
      processingStatus,
      reportDocumentId: 'D1',
    })),
    document,
  ];
  const amazon = fakeAmazon(() => answers.shift());
  const lines = await fetchReport(amazon, ALL_ORDERS_REPORT, ['DE'], MARCH);
  return lines === 'cancelled' ? lines : lines.map(line => line.title);
}

async function download(
  context: TestContext,
  bytes: Buffer,
  { charset = 'UTF-8', status = 200, isZipped = false } = {},
): Promise<unknown> {
  const url = await serveHttp(context, (_request, response) => {
    response.writeHead(status, {
      'content-type': `text/plain; charset=${charset}`,
      'content-encoding': 'identity',
    });
    response.end(bytes);
  });
  return titlesAfter(['IN_QUEUE', 'IN_PROGRESS', 'DONE'], {
    url,
    compressionAlgorithm: isZipped ? 'GZIP' : undefined,
  });
}

test('a Cp1252 file keeps its quotation marks and euro sign', async context => {
  const bytes = iconv.encode(TEXT, 'windows-1252');
  assert.deepEqual(await download(context, bytes, { charset: 'Cp1252' }), [
    TITLE,
  ]);
});

test('a UTF-8 file keeps its umlauts', async context => {
  assert.deepEqual(await download(context, Buffer.from(TEXT)), [TITLE]);
});

test('a zipped file is unzipped before it is decoded', async context => {
  assert.deepEqual(
    await download(context, gzipSync(TEXT), { isZipped: true }),
    [TITLE],
  );
});

test('a zipped file that breaks off gives none of its rows', async context => {
  const bytes = gzipSync(TEXT).subarray(0, -8);
  await assert.rejects(
    download(context, bytes, { isZipped: true }),
    /unexpected end of file/,
  );
});

test('a connection that breaks off after a whole row gives none', async context => {
  const url = await serveHttp(context, (_request, response) => {
    response.writeHead(200, { 'content-type': 'text/plain; charset=UTF-8' });
    response.write(TEXT, () => response.destroy());
  });
  await assert.rejects(titlesAfter(['DONE'], { url }), /aborted/);
});

test('an expired address is a failure, not an empty report', async context => {
  await assert.rejects(
    download(context, Buffer.from('<Error/>'), { status: 403 }),
    /download answered 403/,
  );
});

test('a cancelled report is told apart from an empty one', async () => {
  assert.equal(await titlesAfter(['IN_QUEUE', 'CANCELLED']), 'cancelled');
});

test('a fatal report is a failure, though it has a document', async () => {
  await assert.rejects(titlesAfter(['FATAL']), /ended as FATAL/);
});

test('a report that never finishes is given up', async () => {
  await assert.rejects(
    titlesAfter(Array(1000).fill('IN_PROGRESS')),
    /did not finish/,
  );
});
