import { sortBy } from 'es-toolkit';
import {
  AmazonRefusal,
  createPager,
  marketFor,
  paged,
  type Call,
} from '../call.ts';
import { entryOf, iso, type Listing } from '../world.ts';

const SEARCH_LIMIT = 1000;

interface FoundListing extends Listing {
  /** How many were found, counting those past the limit. */
  ofResults: number;
}

const pageOfListings = createPager<FoundListing>();

const SUPPRESSION = {
  code: '18027',
  message: 'The main image does not meet the requirements.',
  severity: 'ERROR',
  categories: ['INVALID_IMAGE'],
  enforcements: {
    actions: [{ action: 'LISTING_SUPPRESSED' }],
    exemption: { status: 'NOT_EXEMPT' },
  },
};

export function searchCatalogItems({ world, query, origin }: Call): unknown {
  const marketplaceId = query.marketplaceIds;
  const market = marketFor(marketplaceId);
  const identifiers = query.identifiers?.split(',') ?? [];
  const entries =
    query.identifiersType === 'ASIN'
      ? identifiers.flatMap(asin => world.catalog[asin] ?? [])
      : Object.values(world.catalog).filter(entry =>
          identifiers.includes(entry.ean),
        );

  const items = entries
    .filter(entry => market in entry.prices)
    .map(({ asin, ean, title, packSize }) => ({
      asin,
      summaries: [
        {
          marketplaceId,
          itemName: title,
          packageQuantity: packSize,
          itemClassification: 'BASE_PRODUCT',
        },
      ],
      identifiers: [
        {
          marketplaceId,
          identifiers: [{ identifierType: 'EAN', identifier: ean }],
        },
      ],
      images: [
        {
          marketplaceId,
          images: [
            {
              variant: 'MAIN',
              link: `${origin}/images/I/${asin}.png`,
              width: 160,
              height: 160,
            },
          ],
        },
      ],
    }));
  return { numberOfResults: items.length, items };
}

export function searchListingsItems({
  world,
  seller,
  id,
  query,
}: Call): unknown {
  if (id !== seller.id) {
    throw new AmazonRefusal(403, 'Unauthorized');
  }
  const market = marketFor(query.marketplaceIds);
  const createdAfter = Date.parse(query.createdAfter ?? iso(0));
  function search(): FoundListing[] {
    const all = seller.listings.filter(
      listing =>
        listing.createdAt >= createdAfter &&
        market in entryOf(world, listing.asin).prices,
    );
    return sortBy(all, ['createdAt'])
      .slice(0, SEARCH_LIMIT)
      .map(listing => ({ ...listing, ofResults: all.length }));
  }
  const { items, nextToken } = pageOfListings(
    search,
    query.pageToken,
    Number(query.pageSize),
  );
  return {
    numberOfResults: items[0]?.ofResults ?? 0,
    pagination: { nextToken },
    items: items.map(({ sku, asin, status, createdAt }) => ({
      sku,
      summaries: [
        {
          marketplaceId: query.marketplaceIds,
          asin,
          itemName: entryOf(world, asin).title,
          productType: 'PRODUCT',
          status: status === 'active' ? ['BUYABLE', 'DISCOVERABLE'] : [],
          createdDate: iso(createdAt),
          lastUpdatedDate: iso(createdAt),
        },
      ],
      issues: status === 'blocked' ? [SUPPRESSION] : [],
    })),
  };
}

/** Pan-EU: every market reports the same pool. */
export function getInventorySummaries({ seller, query }: Call): unknown {
  const { items, nextToken } = paged(seller.listings, query.nextToken, 50);
  return {
    pagination: { nextToken },
    payload: {
      granularity: {
        granularityType: 'Marketplace',
        granularityId: query.granularityId,
      },
      inventorySummaries: items.map(listing => ({
        asin: listing.asin,
        fnSku: listing.fnsku,
        sellerSku: listing.sku,
        inventoryDetails: {
          fulfillableQuantity: listing.available,
          inboundShippedQuantity: listing.inbound,
          inboundReceivingQuantity: 0,
        },
      })),
    },
  };
}
