import { MARKETS, type Market } from '@margenfox/contract';
import { z } from 'zod';
import type { AmazonClient } from './transport/client.ts';

export const MARKETPLACE_IDS: Record<Market, string> = {
  DE: 'A1PA6795UKMFR9',
  FR: 'A13V1IB3VIYZZH',
  IT: 'APJ6JRA9NG5V4',
  ES: 'A1RKKUPIHCS9HS',
};

export const ALL_MARKETPLACE_IDS = Object.values(MARKETPLACE_IDS);

/** Undefined for the account's other markets, some of which trade in euros too. */
export function marketOf(
  marketplaceId: string | null | undefined,
): Market | undefined {
  return MARKETS.find(market => MARKETPLACE_IDS[market] === marketplaceId);
}

export function amazonDomain(market: Market): string {
  return `amazon.${market.toLowerCase()}`;
}

/** The case in Seller Central or, without a number, the page on which one is opened. */
export function sellerCentralUrl(
  market: Market,
  caseNumber: string | null,
): string {
  const site = `https://sellercentral.${amazonDomain(market)}`;
  return caseNumber
    ? `${site}/cu/case-dashboard/view-case?caseID=${encodeURIComponent(caseNumber)}`
    : `${site}/help/hub/support`;
}

const participationsSchema = z.object({
  payload: z.array(
    z.object({
      marketplace: z.object({ id: z.string() }),
      participation: z.object({ isParticipating: z.boolean() }),
    }),
  ),
});

export async function fetchMarkets(amazon: AmazonClient): Promise<Market[]> {
  const { payload } = await amazon.call({
    operation: 'getMarketplaceParticipations',
    answer: participationsSchema,
  });
  const ids = payload
    .filter(entry => entry.participation.isParticipating)
    .map(entry => entry.marketplace.id);
  return MARKETS.filter(market => ids.includes(MARKETPLACE_IDS[market]));
}
