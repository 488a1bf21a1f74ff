import { UnreadableDocument } from './document.ts';
import type { ReadRequest } from './readerChild.ts';
import { readFile } from './readFile.ts';
import { readMail } from './readMail.ts';
import { readScan } from './readScan.ts';

// The entry of the child process that `readerChild.ts` starts. It reports
// progress as numbers, and then answers once.

const READERS = { readFile, readScan, readMail };

async function answerTo({ method, bytes }: ReadRequest): Promise<object> {
  try {
    return {
      result: await READERS[method](bytes, fraction =>
        process.send?.(fraction),
      ),
    };
  } catch (error) {
    if (error instanceof UnreadableDocument) {
      return { failure: error.failure };
    }
    throw error;
  }
}

// As JSON, since neither big.js nor an error's class survives the way to the parent.
process.on('message', async (request: ReadRequest) =>
  process.send?.(JSON.stringify(await answerTo(request))),
);
process.on('disconnect', () => process.exit());
