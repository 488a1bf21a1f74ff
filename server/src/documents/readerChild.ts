import { fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import { Mutex } from 'es-toolkit';

const TIME_LIMITS_MS = {
  readFile: 60_000,
  readScan: 1_800_000,
  readMail: 1_800_000,
};

export interface ReadRequest {
  method: keyof typeof TIME_LIMITS_MS;
  bytes: Buffer;
}

export type OnProgress = (fraction: number) => void;

export interface ReaderChild {
  ask(request: ReadRequest, onProgress?: OnProgress): Promise<unknown>;
  stop(): void;
}

async function answerOf(
  child: ChildProcess,
  request: ReadRequest,
  onProgress?: OnProgress,
): Promise<unknown> {
  const signal = AbortSignal.timeout(TIME_LIMITS_MS[request.method]);
  const messages = on(child, 'message', { close: ['exit'], signal });
  child.send(request);
  for await (const [message] of messages) {
    if (typeof message === 'string') {
      return JSON.parse(message);
    }
    onProgress?.(message);
  }
  throw new Error('The document reader ended without an answer');
}

/** A process that reads one document at a time. It starts on first use, and anew after a failure. */
export function createReaderChild(): ReaderChild {
  const turn = new Mutex();
  let child: ChildProcess | null = null;

  function stop(): void {
    child?.kill('SIGKILL');
    child = null;
  }

  return {
    stop,
    async ask(request, onProgress) {
      await turn.acquire();
      try {
        if (!child?.connected) {
          child = fork(new URL('readerProcess.ts', import.meta.url), {
            execArgv: ['--import', import.meta.resolve('tsx')],
            serialization: 'advanced',
          });
        }
        return await answerOf(child, request, onProgress);
      } catch (error) {
        stop();
        throw error;
      } finally {
        turn.release();
      }
    },
  };
}
