import { fileURLToPath } from 'node:url';
import { importFailureSchema } from '@margenfox/contract';
import Big from 'big.js';
import workerpool from 'workerpool';
import { z } from 'zod';
import { UnreadableDocument, type PurchaseDocument } from './document.ts';

/** The worker reads one document at a time, so the other process is free for requests. */
const PROCESSES = 2;
const TIME_LIMITS_MS = {
  readFile: 60_000,
  readScan: 1_800_000,
  readMail: 1_800_000,
};

const amount = z.string().transform(digits => Big(digits));
const text = z.string().nullable();

const documentSchema: z.ZodType<PurchaseDocument> = z.object({
  supplier: text,
  date: text,
  number: text,
  lines: z.array(
    z.object({
      title: z.string(),
      ean: text,
      quantity: amount,
      netAmount: amount,
      vatRate: amount.nullable(),
    }),
  ),
  check: z.object({ printedTotal: amount, linesTotal: amount }).nullable(),
  otherCharges: amount.nullable(),
});

const answerSchema = z.object({
  result: z.unknown().optional(),
  failure: importFailureSchema.optional(),
});

export interface DocumentReader {
  readFile(bytes: Buffer): Promise<PurchaseDocument | 'needsOcr'>;
  readScan(
    bytes: Buffer,
    onProgress: (fraction: number) => void,
  ): Promise<PurchaseDocument>;
  readMail(bytes: Buffer): Promise<PurchaseDocument>;
  stop(): Promise<void>;
}

/** Reads in child processes, started on first use, so that no document can stall the API or bring it down. */
export function createDocumentReader(): DocumentReader {
  const pool = workerpool.pool(
    fileURLToPath(new URL('readerProcess.ts', import.meta.url)),
    {
      workerType: 'process',
      maxWorkers: PROCESSES,
      forkOpts: {
        execArgv: ['--import', import.meta.resolve('tsx')],
        serialization: 'advanced',
      },
    },
  );

  async function read(
    method: keyof typeof TIME_LIMITS_MS,
    bytes: Buffer,
    on?: (fraction: number) => void,
  ): Promise<unknown> {
    const answer = await pool
      .exec(method, [bytes], { on })
      .timeout(TIME_LIMITS_MS[method]);
    const { result, failure } = answerSchema.parse(JSON.parse(answer));
    if (failure) {
      throw new UnreadableDocument(failure);
    }
    return result;
  }

  return {
    readFile: async bytes =>
      documentSchema
        .or(z.literal('needsOcr'))
        .parse(await read('readFile', bytes)),
    readScan: async (bytes, onProgress) =>
      documentSchema.parse(await read('readScan', bytes, onProgress)),
    readMail: async bytes =>
      documentSchema.parse(await read('readMail', bytes)),
    async stop() {
      await pool.terminate(true);
    },
  };
}
