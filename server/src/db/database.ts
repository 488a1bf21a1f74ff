import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { AccountTables } from './tables/accounts.ts';
import type { ClaimTables } from './tables/claims.ts';
import type { ProductTables } from './tables/products.ts';
import type { PurchaseTables } from './tables/purchases.ts';
import type { SaleTables } from './tables/sales.ts';

export interface Tables
  extends
    AccountTables,
    ProductTables,
    SaleTables,
    PurchaseTables,
    ClaimTables {}

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const MAX_CONNECTIONS = 16;

export function createPool(databaseUrl: string, log: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    types,
    // Compiling a query takes PostgreSQL longer than running ours does.
    onConnect: client => client.query('set jit = off'),
  });
  // Without listeners, a restart of PostgreSQL would end this process.
  const report = (err: Error) =>
    log.warn({ err }, 'Lost a database connection');
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
