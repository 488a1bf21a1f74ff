import {
  addAbortSignal,
  PassThrough,
  pipeline,
  type Readable,
} from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { MIMEType } from 'node:util';
import { createGunzip } from 'node:zlib';
import type { Market } from '@margenfox/contract';
import { noop } from 'es-toolkit';
import iconv from 'iconv-lite';
import { z } from 'zod';
import type { TimeSpan } from '../../time.ts';
import { required } from '../fields.ts';
import { MARKETPLACE_IDS } from '../marketplaces.ts';
import { AmazonError } from '../transport/amazonError.ts';
import type { AmazonClient } from '../transport/client.ts';
import { send } from '../transport/http.ts';
import { readTable, type Report } from './table.ts';

/** An hour, at the published pace. */
const MAX_POLLS = 360;
/** A request's own time-out ends with the headers, and a body can stall after them. */
const MAX_DOWNLOAD_MS = 600_000;

const statusSchema = z.object({
  processingStatus: z.string(),
  reportDocumentId: z.string().nullish(),
});
const documentSchema = z.object({
  url: z.url(),
  compressionAlgorithm: z.literal('GZIP').nullish(),
});

async function awaitReport(
  amazon: AmazonClient,
  reportId: string,
): Promise<z.infer<typeof statusSchema>> {
  for (let poll = 0; poll < MAX_POLLS; poll += 1) {
    const status = await amazon.call({
      operation: 'getReport',
      id: reportId,
      answer: statusSchema,
    });
    if (!['IN_QUEUE', 'IN_PROGRESS'].includes(status.processingStatus)) {
      return status;
    }
    await sleep(amazon.pace.reportPollMs, undefined, {
      signal: amazon.stopping,
    });
  }
  throw new AmazonError('unavailable', `Report ${reportId} did not finish`);
}

async function downloadText(
  amazon: AmazonClient,
  documentId: string,
): Promise<AsyncIterable<string>> {
  const document = await amazon.call({
    operation: 'getReportDocument',
    id: documentId,
    answer: documentSchema,
  });
  // The address is signed by itself, and our token must not go there.
  const { status, headers, data } = await send<Readable>('A report download', {
    url: document.url,
    responseType: 'stream',
    decompress: false,
    headers: { 'accept-encoding': 'identity' },
    signal: amazon.stopping,
  });
  if (status !== 200) {
    data.destroy();
    throw new AmazonError(
      'unavailable',
      `A report download answered ${status}`,
    );
  }

  const charset =
    new MIMEType(String(headers['content-type'])).params.get('charset') ??
    'utf-8';
  const unzip = document.compressionAlgorithm
    ? createGunzip()
    : new PassThrough();
  // A failure at any stage ends the last one, where the reader meets it.
  return pipeline(
    addAbortSignal(AbortSignal.timeout(MAX_DOWNLOAD_MS), data),
    unzip,
    iconv.decodeStream(charset),
    new PassThrough({ encoding: 'utf8' }),
    noop,
  );
}

/**
 * Has Amazon make the report and reads it. Amazon cancels a report that has
 * no rows, and also one that was asked for too often.
 */
export async function fetchReport<Row>(
  amazon: AmazonClient,
  report: Report<Row>,
  markets: Market[],
  span: TimeSpan,
): Promise<Row[] | 'cancelled'> {
  const { reportId } = await amazon.call({
    operation: 'createReport',
    body: {
      reportType: report.type,
      marketplaceIds: markets.map(market => MARKETPLACE_IDS[market]),
      dataStartTime: span.from,
      dataEndTime: span.to,
    },
    answer: z.object({ reportId: z.string() }),
  });

  const { processingStatus, reportDocumentId } = await awaitReport(
    amazon,
    reportId,
  );
  if (processingStatus === 'CANCELLED') {
    return 'cancelled';
  }
  if (processingStatus !== 'DONE') {
    throw new AmazonError(
      'unavailable',
      `${report.type} ended as ${processingStatus}`,
    );
  }
  const documentId = required(
    reportDocumentId,
    `the document of ${report.type}`,
  );
  return readTable(report, await downloadText(amazon, documentId));
}
