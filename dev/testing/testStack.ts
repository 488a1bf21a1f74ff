import { randomBytes } from 'node:crypto';
import getPort from 'get-port';
import { createLog } from '../../server/src/log.ts';
import type { Mail } from '../../server/src/mailer.ts';
import { newWorld } from '../demo/catalog.ts';
import { createClock } from '../server/clock.ts';
import {
  databaseUrlFor,
  dropDatabase,
  ensureDatabase,
} from '../server/databases.ts';
import { createStack, type Stack, type StackSetup } from '../server/stack.ts';

export interface TestStack extends Stack {
  mails: Mail[];
  logLines: string[];
}

/** A stack on a throw-away database and free ports. It is not started yet. */
export async function createTestStack(
  setup: Partial<StackSetup> = {},
): Promise<TestStack> {
  const databaseUrl = databaseUrlFor(
    `margenfox_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(databaseUrl);
  const mails: Mail[] = [];
  const logLines: string[] = [];

  const stack = await createStack({
    databaseUrl,
    port: await getPort({ host: '127.0.0.1' }),
    amazonPort: 0,
    orderMail: {
      domain: 'orders.margenfox.test',
      port: await getPort({ host: '127.0.0.1' }),
    },
    world: newWorld(),
    clock: createClock(),
    log: createLog('info', { write: line => logLines.push(line) }),
    mailer: {
      async send(mail) {
        mails.push(mail);
      },
    },
    ...setup,
  });
  return {
    ...stack,
    mails,
    logLines,
    async stop() {
      await stack.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
