import { setMaxListeners } from 'node:events';
import { createAmazonConnector } from './amazon/transport/connector.ts';
import { buildApp } from './app.ts';
import type { Context, ServerSetup } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { createDocumentReader } from './documents/documentReader.ts';
import type { App } from './http/app.ts';
import { startMailReceiver } from './imports/mailReceiver.ts';
import { ROUTINES } from './jobs/routines.ts';
import { startWorker } from './jobs/worker.ts';

export interface Server {
  context: Context;
  app: App;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** One process: the API, the worker and, where it is set up, the mail receiver. */
export async function createServer(setup: ServerSetup): Promise<Server> {
  const pool = createPool(setup.databaseUrl, setup.log);
  const db = createDatabase(pool);
  await migrate(db, pool);

  const shutdown = new AbortController();
  // Every call to Amazon that is under way listens for the shutdown.
  setMaxListeners(0, shutdown.signal);
  const base = { ...setup, db, stopping: shutdown.signal };
  const context = {
    ...base,
    amazon: createAmazonConnector(base),
    documents: createDocumentReader(),
  };
  const app = await buildApp(context);
  const stops: (() => Promise<void>)[] = [
    // Requests under way still need the reader. What the worker is reading is read again later.
    () => app.close().then(context.documents.stop),
  ];

  return {
    context,
    app,
    async start() {
      await app.ready();
      stops.push(await startWorker(context, pool, ROUTINES));
      if (setup.orderMail) {
        stops.push(await startMailReceiver(context, setup.orderMail.port));
      }
      // Last, so that a healthy answer means that every part has started.
      await app.listen({ host: setup.host, port: setup.port });
    },
    async stop() {
      shutdown.abort();
      await Promise.all(stops.map(stop => stop()));
      await db.destroy();
    },
  };
}
