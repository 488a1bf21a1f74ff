import { chunk } from 'es-toolkit';
import {
  sql,
  type Expression,
  type InsertObject,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import type { Database, Tables } from './database.ts';

/** Keeps a statement under PostgreSQL's limit on parameters, and a lock short. */
export const BATCH_SIZE = 1000;

export async function insertAll<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: InsertObject<Tables, Table>[],
): Promise<void> {
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await db.insertInto(table).values(batch).execute();
  }
}

/** For an upsert: these columns take the values of the row that was to be inserted. */
export function incoming(columns: string[]): Record<string, RawBuilder<never>> {
  return Object.fromEntries(
    columns.map(column => [column, sql.ref<never>(`excluded.${column}`)]),
  );
}

/** Unlike `in`, this takes a list of any length, an empty one too. */
export function isAnyOf(column: string, values: string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Every word occurs in the table's `search_text`, ignoring case and accents. */
export function matchesSearch(
  table: 'products' | 'purchases',
  search = '',
): Expression<SqlBool> {
  const text = sql.ref(`${table}.searchText`);
  const words = search.match(/\S+/g) ?? [];
  const conditions = words.map(word => sql`strpos(${text}, fold(${word})) > 0`);
  return sql`${sql.join([sql`true`, ...conditions], sql` and `)}`;
}
