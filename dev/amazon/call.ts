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

export function paged<Item>(
  all: Item[],
  token: string | undefined,
  size: number,
): { items: Item[]; nextToken?: string } {
  const end = Number(token ?? 0) + size;
  return {
    items: all.slice(end - size, end),
    nextToken: end < all.length ? String(end) : undefined,
  };
}
