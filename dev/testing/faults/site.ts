import type { TestContext } from 'node:test';
import type { Context } from '../../../server/src/context.ts';
import { createTestStack, type TestStack } from '../testStack.ts';
import { startDatabaseRelay, type DatabaseRelay } from './databaseRelay.ts';
import { startMailSink, type MailSink } from './mailSink.ts';
import {
  forkCopy,
  QUICK_MAIN,
  untilHealthy,
  type ServerCopy,
} from './serverCopy.ts';

/** Everything around the server. Only its copies serve and run routines: the stack is never started. */
export interface Site {
  stack: TestStack;
  database: DatabaseRelay;
  desk: MailSink;
  /** Resolves once the copy is healthy. Unless given a port, it answers at the stack's address. */
  startCopy(options?: { main?: string; port?: number }): Promise<ServerCopy>;
  /** Puts every clock forward and waits for the work that falls due. */
  passMinutes(minutes: number): Promise<void>;
}

function settingsOf(context: Context): NodeJS.ProcessEnv {
  const amazon = context.amazonSettings;
  return {
    PUBLIC_URL: context.publicUrl,
    PROXY_HOPS: '0',
    SIGNING_KEY: Buffer.from(context.signingKey).toString('hex'),
    ENCRYPTION_KEY: Buffer.from(context.encryptionKey).toString('hex'),
    AMAZON_APPLICATION_ID: amazon.applicationId,
    AMAZON_CLIENT_ID: amazon.clientId,
    AMAZON_CLIENT_SECRET: amazon.clientSecret,
    AMAZON_API_URL: amazon.apiUrl,
    AMAZON_TOKEN_URL: amazon.tokenUrl,
    AMAZON_CONSENT_URL: amazon.consentUrl,
    MAIL_FROM: 'hello@margenfox.test',
    CASE_DESK_EMAIL: 'desk@margenfox.test',
  };
}

export async function createSite(test: TestContext): Promise<Site> {
  const stack = await createTestStack();
  const { context, clock } = stack;
  const database = await startDatabaseRelay(context.databaseUrl);
  const desk = await startMailSink();
  const copies: ServerCopy[] = [];

  test.after(async () => {
    await Promise.allSettled(copies.map(copy => copy.end('SIGKILL')));
    database.cut();
    await desk.stop();
    await stack.stop();
  });

  return {
    stack,
    database,
    desk,
    async startCopy({ main = QUICK_MAIN, port = context.port } = {}) {
      const copy = forkCopy(main, {
        ...settingsOf(context),
        DATABASE_URL: database.url,
        SMTP_URL: desk.url,
        PORT: String(port),
        CLOCK_AHEAD_MS: String(clock.aheadMs),
      });
      copies.push(copy);
      await untilHealthy(copy, test.signal);
      return copy;
    },
    async passMinutes(minutes) {
      clock.aheadMs += minutes * 60_000;
      copies.forEach(copy => copy.setClock(clock.aheadMs));
      await stack.settle();
    },
  };
}
