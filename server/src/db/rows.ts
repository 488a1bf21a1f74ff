import { chunk } from 'es-toolkit';
import {
  sql,
  type Expression,
  type Insertable,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import type { Database, Tables } from './database.ts';

/** Keeps a statement under PostgreSQL's limit on parameters, and a lock short. */
export const BATCH_SIZE = 1000;

export function columnList(columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map(column => sql.ref(column)));
}

/**
 * Rows with the same keys as a relation named `given`. It is sent as one array
 * a column, which is several times quicker than one parameter a value, and so
 * cannot hold a column that is an array itself.
 */
export function givenRows(
  table: keyof Tables,
  rows: Record<string, unknown>[],
): RawBuilder<unknown> {
  const columns = Object.keys(rows[0] ?? {});
  const arrays = columns.map(column => {
    // Never the result of the `coalesce`: it only tells PostgreSQL the type.
    const typed = sql`array[(null::${sql.table(table)}).${sql.ref(column)}]`;
    return sql`coalesce(${rows.map(row => row[column])}, ${typed})`;
  });
  return sql`unnest(${sql.join(arrays)}) as given (${columnList(columns)})`;
}

export async function insertAll<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  onConflict: RawBuilder<unknown> = sql``,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await sql`
      insert into ${sql.table(table)} (${columnList(columns)})
      select * from ${givenRows(table, batch)} ${onConflict}
    `.execute(db);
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
