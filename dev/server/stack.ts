import { setTimeout as sleep } from 'node:timers/promises';
import cors from '@fastify/cors';
import type { Pace } from '../../server/src/amazon/transport/operations.ts';
import type { Context, ServerSetup } from '../../server/src/context.ts';
import type { App } from '../../server/src/http/app.ts';
import { sweep } from '../../server/src/jobs/schedule.ts';
import { createServer } from '../../server/src/server.ts';
import { startLocalAmazon, type LocalAmazon } from '../amazon/localAmazon.ts';
import type { World } from '../amazon/world.ts';
import { addFreshSeller } from '../demo/sellers.ts';
import type { DevClock } from './clock.ts';
import { createInstantDesk } from './desk.ts';
import { createLocalIssuer, type LocalIssuer } from './identityIssuer.ts';

export const QUICK_PACE: Pace = {
  rateOf: () => ({ perSecond: 1000, burst: 1000 }),
  reportPollMs: 1,
  firstRetryMs: 1,
};
const NEW_SELLER_DAYS = 45;

export interface StackSetup extends Partial<ServerSetup> {
  databaseUrl: string;
  port: number;
  amazonPort: number;
  world: World;
  clock: DevClock;
  log: ServerSetup['log'];
  mailer: ServerSetup['mailer'];
  pace?: Pace;
}

/** The real server, with a stand-in for everything outside it but PostgreSQL. */
export interface Stack {
  url: string;
  app: App;
  context: Context;
  world: World;
  clock: DevClock;
  amazon: LocalAmazon;
  issuer: LocalIssuer;
  start(): Promise<void>;
  /** Waits until no routine is due or running. */
  settle(): Promise<void>;
  /** Puts the clock forward and waits for the work that falls due. */
  advance(milliseconds: number): Promise<void>;
  stop(): Promise<void>;
}

async function settle(context: Context): Promise<void> {
  const { db, clock } = context;
  for (;;) {
    await sweep(context);
    const due = await db
      .selectFrom('routines')
      .select('name')
      .where('dueAt', '<=', clock.now())
      .executeTakeFirst();
    if (!due) {
      return;
    }
    await sleep(40);
  }
}

export async function createStack({
  amazonPort,
  world,
  pace = QUICK_PACE,
  ...setup
}: StackSetup): Promise<Stack> {
  const { clock } = setup;
  const url = `http://127.0.0.1:${setup.port}`;
  const issuer = await createLocalIssuer(clock);
  // The local Amazon has no sign-in, so whoever has withdrawn their consent is taken to be reconnecting.
  const newSeller = () =>
    world.sellers.find(seller => seller.consentRevoked) ??
    addFreshSeller(world, clock.now().getTime(), NEW_SELLER_DAYS);
  const amazon = await startLocalAmazon({
    world,
    clock,
    port: amazonPort,
    newSeller,
  });

  const { app, context, start, stop } = await createServer({
    host: '127.0.0.1',
    publicUrl: url,
    proxyHops: 0,
    signingKey: Buffer.alloc(32, 'dev signing key'),
    encryptionKey: Buffer.alloc(32, 'dev encryption key'),
    amazonSettings: {
      apiUrl: amazon.url,
      tokenUrl: `${amazon.url}/auth/o2/token`,
      consentUrl: `${amazon.url}/apps/authorize/consent`,
      applicationId: 'local-application',
      clientId: 'local-client',
      clientSecret: 'local-secret',
      pace,
    },
    identityIssuers: issuer.issuers,
    caseDesk: createInstantDesk(world, clock),
    orderMail: null,
    ...setup,
  });
  // The browser preview comes from another port.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });

  return {
    url,
    app,
    context,
    world,
    clock,
    amazon,
    issuer,
    start,
    settle: () => settle(context),
    async advance(milliseconds) {
      await settle(context);
      clock.aheadMs += milliseconds;
      await settle(context);
    },
    async stop() {
      await stop();
      await amazon.stop();
    },
  };
}
