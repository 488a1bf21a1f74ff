import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { App } from './app.ts';
import { PUBLIC } from './guard.ts';

const schema = { response: { 200: z.object({ status: z.string() }) } };

/** Asks only the database: while Amazon is away, the server is still of use. */
export function healthRoutes(app: App, { db }: Context): void {
  app.get('/health', { config: PUBLIC, logLevel: 'warn', schema }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
}
