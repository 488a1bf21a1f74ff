import type { Page } from '@margenfox/contract';
import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type Simplify,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';
import { Refusal } from '../http/refusal.ts';

export const PAGE_SIZE = 50;

/** Cannot occur in a value, since PostgreSQL's text never holds it. */
const SEPARATOR = '\0';

export interface Order {
  /** Together unique, and never null. */
  by: Expression<unknown>[];
  direction: 'asc' | 'desc';
}

const positionedSchema = z.object({ position: z.array(z.string()) });

function cursorAfter(row: unknown): string {
  const { position } = positionedSchema.parse(row);
  return Buffer.from(position.join(SEPARATOR)).toString('base64url');
}

function isAfter(
  cursor: string,
  { by, direction }: Order,
): Expression<SqlBool> {
  const position = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  if (position.length !== by.length) {
    throw new Refusal('invalidRequest', {
      message: 'The cursor is not from this list',
    });
  }
  const comparison = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.join(by)}) ${comparison} (${sql.join(position)})`;
}

/** A cursor names the last row's place in the order, so new rows do not shift a list. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  order: Order,
  cursor: string | undefined,
): Promise<Page<Simplify<Row>>> {
  const asText = order.by.map(key => sql`(${key})::text`);
  let page = query
    .select(sql<string[]>`array[${sql.join(asText)}]`.as('position'))
    .limit(PAGE_SIZE + 1);
  for (const key of order.by) {
    page = page.orderBy(key, order.direction);
  }
  if (cursor) {
    page = page.where(isAfter(cursor, order));
  }

  const rows = await page.execute();
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last ? cursorAfter(last) : null };
}

export function mapPage<Row, Item>(
  page: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
