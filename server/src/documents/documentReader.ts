import { importFailureSchema } from '@margenfox/contract';
import Big from 'big.js';
import { z } from 'zod';
import { UnreadableDocument, type PurchaseDocument } from './document.ts';
import { createReaderChild, type OnProgress } from './readerChild.ts';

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

function resultOf(answer: unknown): unknown {
  const { result, failure } = answerSchema.parse(answer);
  if (failure) {
    throw new UnreadableDocument(failure);
  }
  return result;
}

export interface DocumentReader {
  readFile(bytes: Buffer): Promise<PurchaseDocument | 'needsOcr'>;
  readScan(bytes: Buffer, onProgress: OnProgress): Promise<PurchaseDocument>;
  readMail(bytes: Buffer): Promise<PurchaseDocument>;
  stop(): void;
}

/** Reads in child processes, so that no document can stall the API or bring it down. */
export function createDocumentReader(): DocumentReader {
  const forRequests = createReaderChild();
  const forWorker = createReaderChild();
  return {
    async readFile(bytes) {
      const result = resultOf(
        await forRequests.ask({ method: 'readFile', bytes }),
      );
      return result === 'needsOcr' ? result : documentSchema.parse(result);
    },
    async readScan(bytes, onProgress) {
      const answer = await forWorker.ask(
        { method: 'readScan', bytes },
        onProgress,
      );
      return documentSchema.parse(resultOf(answer));
    },
    async readMail(bytes) {
      const answer = await forWorker.ask({ method: 'readMail', bytes });
      return documentSchema.parse(resultOf(answer));
    },
    stop() {
      forRequests.stop();
      forWorker.stop();
    },
  };
}
