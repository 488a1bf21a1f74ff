import workerpool from 'workerpool';
import { UnreadableDocument } from './document.ts';
import { readFile } from './readFile.ts';
import { readMail } from './readMail.ts';
import { readScan } from './readScan.ts';

// The entry of the child processes that `documentReader.ts` starts.

/** Answers as JSON, since neither big.js nor an error's class survives the way to the parent. */
function answering(
  read: (bytes: Buffer) => Promise<unknown>,
): (bytes: Buffer) => Promise<string> {
  return async bytes => {
    try {
      return JSON.stringify({ result: await read(bytes) });
    } catch (error) {
      if (error instanceof UnreadableDocument) {
        return JSON.stringify({ failure: error.failure });
      }
      throw error;
    }
  };
}

workerpool.worker({
  readFile: answering(readFile),
  readScan: answering(bytes => readScan(bytes, workerpool.workerEmit)),
  readMail: answering(readMail),
});
