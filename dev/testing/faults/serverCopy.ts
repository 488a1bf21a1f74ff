import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export const PRODUCTION_MAIN = 'server/src/main.ts';
export const QUICK_MAIN = 'dev/testing/faults/quickMain.ts';

const END_WITH_PARENT = './dev/testing/faults/endWithParent.ts';
const ASK_EVERY_MS = 100;

/** The server as a process of its own. */
export interface ServerCopy {
  url: string;
  setClock(aheadMs: number): void;
  /** Resolves once the process is gone, with what it has logged as a warning or an error. */
  end(
    signal: NodeJS.Signals,
  ): Promise<{ exitCode: number | null; log: string }>;
}

/** Null while nothing answers. */
export function healthOf(url: string): Promise<number | null> {
  return fetch(`${url}/health`).then(
    answer => answer.status,
    () => null,
  );
}

export async function untilHealthy(
  { url }: ServerCopy,
  signal: AbortSignal,
): Promise<void> {
  while ((await healthOf(url)) !== 200) {
    await sleep(ASK_EVERY_MS, undefined, { signal });
  }
}

/** A copy that ends by itself fails the test. */
export function forkCopy(main: string, env: NodeJS.ProcessEnv): ServerCopy {
  const child = fork(main, {
    execArgv: ['--import', 'tsx', '--import', END_WITH_PARENT],
    env: { ...env, HOST: '127.0.0.1', LOG_LEVEL: 'warn' },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  assert.ok(child.stdout);
  const log = text(child.stdout);
  const ended = once(child, 'exit').then(async () => {
    assert.ok(child.killed, `The server ended by itself:\n${await log}`);
    return { exitCode: child.exitCode, log: await log };
  });

  return {
    url: `http://127.0.0.1:${env.PORT}`,
    setClock(aheadMs) {
      if (!child.killed) {
        child.send(aheadMs);
      }
    },
    end(signal) {
      child.kill(signal);
      return ended;
    },
  };
}
