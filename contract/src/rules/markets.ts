import { z } from 'zod';

export const MARKETS = ['DE', 'FR', 'IT', 'ES'] as const;
export const marketSchema = z.enum(MARKETS);
export type Market = z.infer<typeof marketSchema>;

/** The standard rate first, then the reduced ones. */
export const VAT_RATES: Record<Market, [string, ...string[]]> = {
  DE: ['0.19', '0.07'],
  FR: ['0.20', '0.10', '0.055', '0.021'],
  IT: ['0.22', '0.10', '0.05', '0.04'],
  ES: ['0.21', '0.10', '0.04'],
};

export function standardVatRate(market: Market): string {
  return VAT_RATES[market][0];
}
