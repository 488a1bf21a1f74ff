import { randomUUID } from 'node:crypto';
import type { Market } from '@margenfox/contract';
import { marketOf } from '../../server/src/amazon/marketplaces.ts';
import type { LocalSeller, World } from './world.ts';

/** One authorised call to the local Amazon. */
export interface Call {
  world: World;
  seller: LocalSeller;
  now: number;
  /** The local Amazon's own address. */
  origin: string;
  /** The `:id` in the operation's path. */
  id: string;
  query: Record<string, string | undefined>;
  body: unknown;
}

export type Handler = (call: Call) => unknown;

export class AmazonRefusal extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, details = '') {
    super(details);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export function marketFor(marketplaceId: string | undefined): Market {
  const market = marketOf(marketplaceId);
  if (!market) {
    throw new AmazonRefusal(400, 'InvalidInput', 'Expected one marketplace id');
  }
  return market;
}

interface Page<Item> {
  items: Item[];
  nextToken?: string;
}

export function paged<Item>(
  all: Item[],
  token: string | undefined,
  size: number,
): Page<Item> {
  const end = Number(token ?? 0) + size;
  return {
    items: all.slice(end - size, end),
    nextToken: end < all.length ? String(end) : undefined,
  };
}

/** Like `paged`, for a search that is too long to repeat for every page. */
export function createPager<Item>(): (
  search: () => Item[],
  token: string | undefined,
  size: number,
) => Page<Item> {
  const results = new Map<string, Item[]>();
  return (search, token, size) => {
    const [id = randomUUID(), position] = token?.split('_') ?? [];
    const all = results.get(id) ?? search();
    const { items, nextToken } = paged(all, position, size);
    if (!nextToken) {
      results.delete(id);
      return { items };
    }
    results.set(id, all);
    return { items, nextToken: `${id}_${nextToken}` };
  };
}
