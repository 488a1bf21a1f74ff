import { isAsin, type Market, type Match } from '@margenfox/contract';
import { minBy } from 'es-toolkit';
import { z } from 'zod';
import { AMAZON_BATCH_SIZE, listField } from './fields.ts';
import { MARKETPLACE_IDS } from './marketplaces.ts';
import type { AmazonClient } from './transport/client.ts';

export interface CatalogItem extends Match {
  ean: string | null;
}

/** Sharp as a thumbnail, and light on a poor signal. */
const IDEAL_IMAGE_WIDTH = 300;

const itemSchema = z.object({
  asin: z.string(),
  summaries: listField(
    z.object({
      itemName: z.string().nullish(),
      packageQuantity: z.int().nullish(),
      itemClassification: z.string().nullish(),
    }),
  ),
  identifiers: listField(
    z.object({
      identifiers: listField(
        z.object({ identifierType: z.string(), identifier: z.string() }),
      ),
    }),
  ),
  images: listField(
    z.object({
      images: listField(
        z.object({ variant: z.string(), link: z.string(), width: z.number() }),
      ),
    }),
  ),
});
type Item = z.infer<typeof itemSchema>;

function toCatalogItem({
  asin,
  summaries: [summary],
  identifiers,
  images,
}: Item): CatalogItem {
  const mainImages = images
    .flatMap(entry => entry.images)
    .filter(image => image.variant === 'MAIN');
  const ean = identifiers
    .flatMap(entry => entry.identifiers)
    .find(entry => entry.identifierType === 'EAN');
  return {
    asin,
    title: summary?.itemName ?? asin,
    packSize: Math.max(summary?.packageQuantity ?? 1, 1),
    imageUrl:
      minBy(mainImages, image => Math.abs(image.width - IDEAL_IMAGE_WIDTH))
        ?.link ?? null,
    ean: ean?.identifier ?? null,
  };
}

/** What one market lists under a batch of ASINs, or under one EAN. */
export async function searchCatalog(
  amazon: AmazonClient,
  market: Market,
  identifiers: string[],
): Promise<CatalogItem[]> {
  const { items } = await amazon.call({
    operation: 'searchCatalogItems',
    query: {
      identifiers,
      identifiersType: identifiers.every(isAsin) ? 'ASIN' : 'EAN',
      marketplaceIds: MARKETPLACE_IDS[market],
      includedData: ['summaries', 'identifiers', 'images'],
      pageSize: AMAZON_BATCH_SIZE,
    },
    answer: z.object({ items: z.array(itemSchema) }),
  });
  // The parent of a family of variants cannot be sold itself.
  return items
    .filter(
      item => item.summaries[0]?.itemClassification !== 'VARIATION_PARENT',
    )
    .map(toCatalogItem);
}
