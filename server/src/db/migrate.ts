import fs from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Migrator, sql } from 'kysely';
import type pg from 'pg';
import type { Database } from './database.ts';

/** Brings our tables and the job queue's up to date. Copies of the server take turns. */
export async function migrate(db: Database, pool: pg.Pool): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });

  await db.transaction().execute(async turn => {
    await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(
      turn,
    );
    await runMigrations({ pgPool: pool });
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
      throw error;
    }
  });
}
