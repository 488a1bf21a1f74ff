import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** The local server as `psql` would reach it: through its socket, as the current user. */
function localServerUrl(): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const host =
    PGHOST ??
    SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return `postgresql://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/margenfox_dev`;
}

export const DEV_DATABASE_URL = process.env.DATABASE_URL || localServerUrl();

/** Another database on the same server. */
export function databaseUrlFor(name: string): string {
  return DEV_DATABASE_URL.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function administer(
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(databaseUrlFor('postgres'));
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${error}). Set DATABASE_URL to a role that may create databases: postgresql://USER:PASSWORD@localhost/margenfox_dev`,
    );
  } finally {
    await client.end();
  }
}

function nameIn(url: string): string {
  return new pg.Client(url).database ?? '';
}

export function ensureDatabase(url: string): Promise<void> {
  return administer(async client => {
    const existing = await client.query(
      'select from pg_database where datname = $1',
      [nameIn(url)],
    );
    if (existing.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(nameIn(url))} encoding 'UTF8' template template0`,
      );
    }
  });
}

export function dropDatabase(url: string): Promise<void> {
  return administer(client =>
    client.query(`drop database ${pg.escapeIdentifier(nameIn(url))}`),
  );
}
