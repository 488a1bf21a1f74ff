import type { Market, ProductStatus } from '@margenfox/contract';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { listField, timeField } from './fields.ts';
import { MARKETPLACE_IDS } from './marketplaces.ts';
import { AmazonError, hasFault } from './transport/amazonError.ts';
import type { AmazonClient, Call } from './transport/client.ts';
import { allPages } from './transport/paging.ts';

export interface Listing {
  sku: string;
  market: Market;
  asin: string;
  title: string;
  status: ProductStatus;
}

/** One search never returns more than this. */
const SEARCH_LIMIT = 1000;
const PAGE_SIZE = 20;
const BLOCKING_ACTIONS = [
  'LISTING_SUPPRESSED',
  'CATALOG_ITEM_REMOVED',
  'SEARCH_SUPPRESSED',
];

const issueSchema = z.object({
  enforcements: z
    .object({
      actions: listField(z.object({ action: z.string() })),
      exemption: z.object({ status: z.string() }).nullish(),
    })
    .nullish(),
});

const itemSchema = z.object({
  sku: z.string(),
  summaries: listField(
    z.object({
      asin: z.string().nullish(),
      itemName: z.string().nullish(),
      status: listField(z.string()),
      createdDate: timeField,
    }),
  ),
  issues: listField(issueSchema),
});
type Item = z.infer<typeof itemSchema>;

const pageSchema = z.object({
  items: z.array(itemSchema),
  pagination: z.object({ nextToken: z.string().nullish() }).nullish(),
});

function search(
  amazon: AmazonClient,
  market: Market,
  query: Call<unknown>['query'],
): Promise<z.infer<typeof pageSchema>> {
  return amazon.call({
    operation: 'searchListingsItems',
    id: amazon.amazonSellerId,
    query: { marketplaceIds: MARKETPLACE_IDS[market], ...query },
    answer: pageSchema,
  });
}

function blocks({ enforcements }: z.infer<typeof issueSchema>): boolean {
  if (!enforcements || enforcements.exemption?.status.startsWith('EXEMPT')) {
    return false;
  }
  return enforcements.actions.some(({ action }) =>
    BLOCKING_ACTIONS.includes(action),
  );
}

function statusOf({ issues, summaries }: Item): ProductStatus {
  if (issues.some(blocks)) {
    return 'blocked';
  }
  return summaries[0]?.status.includes('BUYABLE') ? 'active' : 'inactive';
}

/** Oldest first. Where a search stops at its limit, the next goes on from its last listing. */
async function itemsSince(
  amazon: AmazonClient,
  market: Market,
  createdAfter?: Date,
): Promise<Item[]> {
  const items = await allPages(async pageToken => {
    const page = await search(amazon, market, {
      includedData: ['summaries', 'issues'],
      sortBy: 'createdDate',
      sortOrder: 'ASC',
      pageSize: PAGE_SIZE,
      createdAfter,
      pageToken,
    });
    return { items: page.items, nextToken: page.pagination?.nextToken };
  });
  if (items.length < SEARCH_LIMIT) {
    return items;
  }

  const reached = items.flatMap(item => item.summaries).at(-1)?.createdDate;
  if (!reached || reached.getTime() === createdAfter?.getTime()) {
    throw new AmazonError(
      'unreadable',
      `Over ${SEARCH_LIMIT} listings in ${market} share one creation time`,
    );
  }
  return items.concat(await itemsSince(amazon, market, reached));
}

export async function fetchListings(
  amazon: AmazonClient,
  market: Market,
): Promise<Listing[]> {
  const items = uniqBy(await itemsSince(amazon, market), item => item.sku);
  return items.flatMap(item => {
    const { asin, itemName } = item.summaries[0] ?? {};
    // A listing that Amazon has not accepted yet has no ASIN.
    return asin
      ? {
          sku: item.sku,
          market,
          asin,
          title: itemName ?? asin,
          status: statusOf(item),
        }
      : [];
  });
}

/**
 * The seller id reaches us through the browser, where it can be changed.
 * Amazon shows listings only to the token of their own seller.
 */
export async function tokenBelongsToSeller(
  amazon: AmazonClient,
  market: Market,
): Promise<boolean> {
  try {
    await search(amazon, market, { pageSize: 1 });
    return true;
  } catch (error) {
    if (hasFault(error, 'forbidden', 'refused')) {
      return false;
    }
    throw error;
  }
}
